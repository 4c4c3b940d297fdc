//! Stage 6: changes the meaning of the tokens that depend on their neighbors.

use super::SearchObject;
use super::tokens::{Token, contains_subject};
use super::vocabulary::{Keyword, Term};
use crate::tracks::Behavior;

pub fn disambiguate_tokens(tokens: &mut [Token]) {
    for index in 1..tokens.len() {
        if let [first, second] = &mut tokens[index - 1..=index] {
            disambiguate_pair(first, second);
        }
    }
    for index in 0..tokens.len() {
        let (before, after) = (&tokens[..index], &tokens[index + 1..]);
        tokens[index].term = match tokens[index].term {
            // "Ford pickup" is a truck, and "customer cars" are not people.
            Term::ImpliedObject(_) if starts_with_object(after) => Term::Unknown,
            // "Pull up the trucks" is an order, and "did a truck pull up" is an arrival.
            Term::Behavior(_) if tokens[index].text == "pull up" && !contains_subject(before) => {
                Term::Keyword(Keyword::Request)
            }
            _ => continue,
        };
    }
}

fn disambiguate_pair(first: &mut Token, second: &mut Token) {
    use Keyword::{Filler, PlaceModifier, Shade, Uncolored, UpperClothing, WholeSite};
    use SearchObject::{Animal, Backpack, Person};

    match (&first.term, &second.term) {
        (Term::Keyword(Shade), Term::Color(_)) => first.term = Term::Keyword(Filler),
        (Term::Color(_), Term::Keyword(UpperClothing)) => second.term = Term::Keyword(Filler),
        (Term::Color(_), Term::Keyword(Uncolored) | Term::Object(Animal | Backpack)) => {
            first.term = Term::Unknown;
        }
        // Directly before a person, a color describes skin, which is never measured.
        (Term::Color(_), Term::Object(Person) | Term::ImpliedObject(Person))
            if matches!(first.text.as_str(), "white" | "black" | "brown") =>
        {
            first.term = Term::Unknown;
        }
        // "Side gate" is not the camera "Front Gate".
        (Term::Keyword(PlaceModifier), Term::Cameras(_) | Term::Keyword(WholeSite))
            if !second.text.contains(' ') =>
        {
            second.term = Term::Unknown;
        }
        (Term::Unknown, Term::Object(Person) | Term::ImpliedObject(Person))
            if first.text.parse().is_ok_and(|count: u8| count >= 2) =>
        {
            first.term = Term::Behavior(Behavior::Group);
        }
        _ => {}
    }
}

fn starts_with_object(tokens: &[Token]) -> bool {
    tokens
        .first()
        .is_some_and(|token| matches!(token.term, Term::Object(_) | Term::ImpliedObject(_)))
}
