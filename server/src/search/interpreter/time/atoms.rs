//! The terminal symbols of the time grammar.

use jiff::civil::Weekday;

use super::HolidayDate;
use super::expression::{DayPart, Unit};
use crate::search::interpreter::tokens::Token;
use crate::search::interpreter::vocabulary::{Keyword, Term};

const WEEKDAY_NAMES: [&str; 7] = [
    "monday",
    "tuesday",
    "wednesday",
    "thursday",
    "friday",
    "saturday",
    "sunday",
];
const MONTH_NAMES: [&str; 12] = [
    "january",
    "february",
    "march",
    "april",
    "may",
    "june",
    "july",
    "august",
    "september",
    "october",
    "november",
    "december",
];

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Atom<'a> {
    /// The value, and the digits as they were typed.
    Number(i16, &'a str),
    Unit(Unit),
    Month(i8),
    DayPart(DayPart),
    Holiday(HolidayDate),
    /// An object or a color.
    Subject,
    Negation,
    Word(&'a str),
}

/// A parsed value and the atoms that follow it.
pub type Parsed<'a, Value> = Option<(Value, &'a [Atom<'a>])>;

/// Returns `None` for a token that the grammar skips.
pub fn to_atom(token: &Token) -> Option<Atom<'_>> {
    match token.term {
        Term::Holiday(date) => Some(Atom::Holiday(date)),
        Term::Object(_) | Term::ImpliedObject(_) | Term::Color(_) => Some(Atom::Subject),
        Term::Cameras(_) => Some(Atom::Word("camera")),
        // "No, yesterday" is a correction, also without its comma.
        Term::Keyword(Keyword::Negation) if token.text != "no" => Some(Atom::Negation),
        _ if token.text == "the" => None,
        _ => Some(classify_word(&token.text)),
    }
}

pub fn is_time_word(text: &str) -> bool {
    matches!(text, "today" | "yesterday") || !matches!(classify_word(text), Atom::Word(_))
}

fn classify_word(text: &str) -> Atom<'_> {
    if let Ok(value) = text.parse() {
        return Atom::Number(value, text);
    }
    let mut weekdays = WEEKDAY_NAMES
        .into_iter()
        .zip(Weekday::Monday.cycle_forward());
    if let Some((_, weekday)) = weekdays.find(|(name, _)| *name == text) {
        return Atom::Unit(Unit::Weekday(weekday));
    }
    if let Some((_, month)) = MONTH_NAMES
        .into_iter()
        .zip(1..)
        .find(|(name, _)| *name == text)
    {
        return Atom::Month(month);
    }
    match text {
        "minute" | "m" => Atom::Unit(Unit::Minute),
        "hour" => Atom::Unit(Unit::Hour),
        "day" | "d" => Atom::Unit(Unit::Day),
        "night" => Atom::Unit(Unit::Night),
        "weekend" => Atom::Unit(Unit::Weekend),
        "week" => Atom::Unit(Unit::Week),
        "month" => Atom::Unit(Unit::Month),
        "year" => Atom::Unit(Unit::Year),
        "morning" => Atom::DayPart(DayPart::Morning),
        "lunch" => Atom::DayPart(DayPart::Lunch),
        "afternoon" => Atom::DayPart(DayPart::Afternoon),
        "daytime" => Atom::DayPart(DayPart::Daytime),
        "evening" => Atom::DayPart(DayPart::Evening),
        "overnight" => Atom::DayPart(DayPart::Overnight),
        _ => Atom::Word(text),
    }
}

pub fn skip_word<'a>(atoms: &'a [Atom<'a>], optional_words: &[&str]) -> &'a [Atom<'a>] {
    match atoms {
        [Atom::Word(word), rest @ ..] if optional_words.contains(word) => rest,
        _ => atoms,
    }
}
