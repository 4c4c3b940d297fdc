//! Stage 7: sorts the terms into included, excluded and unsupported ones.

use std::mem::discriminant;
use std::ops::Range;

use itertools::Itertools;

use super::tokens::{Token, contains_keyword};
use super::vocabulary::{Keyword, Term};
use super::{SearchCriteria, SearchObject, SearchTerms};
use crate::tracks::Behavior;

/// `text` is the lower-cased question that the spans of `tokens` refer to.
pub fn collect_criteria(text: &str, tokens: &[Token]) -> SearchCriteria {
    let mut criteria = SearchCriteria {
        unsupported_terms: list_unsupported_terms(text, tokens),
        ..SearchCriteria::default()
    };

    let mut remaining = tokens;
    while let [token, rest @ ..] = remaining {
        let (scope, rest) = rest.split_at(measure_scope(token, rest));
        include_term(&mut criteria, &token.term);
        if !token.is_keyword(Keyword::Replacement) {
            scope
                .iter()
                .for_each(|negated| exclude_term(&mut criteria, &negated.term));
        }
        remaining = rest;
    }

    let included = &mut criteria.included;
    let has_subject =
        !included.objects.is_empty() || included.behaviors.contains(&Behavior::Parked);
    if contains_keyword(tokens, Keyword::Who) && !has_subject {
        included.objects.insert(SearchObject::Person);
    }
    // "Cars but not white cars" excludes only the color.
    criteria.excluded.remove_all(&criteria.included);
    criteria
}

fn include_term(criteria: &mut SearchCriteria, term: &Term) {
    match term {
        Term::Keyword(Keyword::AfterHours) => criteria.after_hours = Some(true),
        Term::Keyword(Keyword::BusinessHours) => criteria.after_hours = Some(false),
        Term::ImpliedObject(object) => criteria.included.objects.extend([object]),
        _ => add_term(&mut criteria.included, term),
    }
}

/// An implied object is not excluded: "no vans" must not hide every vehicle.
fn exclude_term(criteria: &mut SearchCriteria, term: &Term) {
    match term {
        Term::Keyword(Keyword::AfterHours) => criteria.after_hours = Some(false),
        Term::Keyword(Keyword::BusinessHours) => criteria.after_hours = Some(true),
        _ => add_term(&mut criteria.excluded, term),
    }
}

fn add_term(terms: &mut SearchTerms, term: &Term) {
    match term {
        Term::Object(object) => terms.objects.extend([object]),
        Term::Color(color) => terms.colors.extend([color]),
        Term::Behavior(behavior) => terms.behaviors.extend([behavior]),
        Term::Cameras(names) => terms.cameras.extend(names.iter().cloned()),
        _ => {}
    }
}

/// Returns how many of the `following` tokens `token` negates.
fn measure_scope(token: &Token, following: &[Token]) -> usize {
    match token.term {
        Term::Keyword(Keyword::Negation | Keyword::Replacement) => measure_list(following),
        Term::Keyword(Keyword::NegatingPrefix) => following.len().min(1),
        Term::Keyword(Keyword::Outside) => find_noun_phrase(following, 0)
            .filter(|phrase| following[phrase.start].is_keyword(Keyword::BusinessHours))
            .map_or(0, |phrase| phrase.end),
        _ => 0,
    }
}

/// Returns the length of the list of like terms that `tokens` starts with, such as "the trucks,
/// buses or vans". In "a backpack at the back door", the list ends before the camera.
fn measure_list(tokens: &[Token]) -> usize {
    let Some(mut item) = find_noun_phrase(tokens, 0) else {
        return 0;
    };
    while let Some(separator) = tokens.get(item.end) {
        // "Not red, blue" is a correction, and "not red, blue or green" is a list.
        let is_list = separator.is_keyword(Keyword::Conjunction)
            || (separator.is_keyword(Keyword::Separator)
                && contains_keyword(&tokens[item.end..], Keyword::Conjunction));
        match find_noun_phrase(tokens, item.end + 1) {
            Some(next) if is_list && is_same_kind(&tokens[item.clone()], &tokens[next.clone()]) => {
                item = next;
            }
            _ => break,
        }
    }
    item.end
}

/// Finds the first term from index `start` on, with the object that it describes, as in "the white
/// delivery trucks".
fn find_noun_phrase(tokens: &[Token], start: usize) -> Option<Range<usize>> {
    let is_skipped = |token: &Token| {
        use Keyword::{AnyObject, Conjunction, Filler, Request};
        matches!(
            token.term,
            Term::Keyword(Filler | Request | AnyObject | Conjunction)
        )
    };
    let first = (start..tokens.len()).find(|&index| !is_skipped(&tokens[index]))?;
    let is_modifier = |token: &&Token| {
        matches!(token.term, Term::Color(_) | Term::Behavior(_)) || is_unsupported(token)
    };
    let modifier_count = tokens[first..].iter().take_while(is_modifier).count();
    let length = match tokens.get(first + modifier_count).map(|token| &token.term) {
        Some(Term::Object(_)) => modifier_count + 1,
        _ => tokens[first..]
            .iter()
            .take_while(|token| is_unsupported(token))
            .count(),
    };
    Some(first..first + length.max(1))
}

fn is_same_kind(first_phrase: &[Token], second_phrase: &[Token]) -> bool {
    first_phrase
        .iter()
        .cartesian_product(second_phrase)
        .any(|(first, second)| {
            discriminant(&first.term) == discriminant(&second.term)
                || is_unsupported(first)
                || is_unsupported(second)
        })
}

fn is_unsupported(token: &Token) -> bool {
    use Keyword::{Place, PlaceModifier, Shade, Time, Uncolored, Unsupported, UpperClothing};
    match token.term {
        // "The red one" has been normalized to "the red 1".
        Term::Unknown => token.text != "1",
        Term::ImpliedObject(_) | Term::Holiday(_) => true,
        Term::Keyword(keyword) => {
            matches!(
                keyword,
                Place | PlaceModifier | Shade | Time | Uncolored | Unsupported | UpperClothing
            )
        }
        _ => false,
    }
}

/// Returns the unsupported words as they were typed, with adjacent ones joined.
fn list_unsupported_terms(text: &str, tokens: &[Token]) -> Vec<String> {
    tokens
        .iter()
        .filter(|token| is_unsupported(token))
        .map(|token| token.span.clone())
        .coalesce(|first, second| {
            let gap = text.get(first.end..second.start).unwrap_or_default();
            if gap
                .chars()
                .all(|character| matches!(character, ' ' | '-' | '#' | '.'))
            {
                Ok(first.start..second.end)
            } else {
                Err((first, second))
            }
        })
        .map(|span| text[span].to_owned())
        .unique()
        .collect()
}
