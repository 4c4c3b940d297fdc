//! The grammar of calendar dates.

use itertools::Itertools;

use super::atoms::Atom::{self, Month, Number, Subject, Word};
use super::atoms::{Parsed, skip_word};
use super::clock::parse_clock;
use super::expression::{Period, Unit};

/// "March 5th", "the 5th of march", "the 5th", "3/5/27", "2027-03-05".
pub fn parse_date<'a>(atoms: &'a [Atom<'a>]) -> Parsed<'a, Period> {
    let (month, day, rest) = match atoms {
        [Word(text), rest @ ..] => return Some((parse_numeric_date(text)?, rest)),
        // In "at 5 march 3", the first number is an hour.
        [Number(..), Month(_), Number(1..=31, _), ..]
            if parse_clock(&atoms[2..], false).is_none() =>
        {
            return None;
        }
        [Month(month), Number(day @ 1..=31, _), rest @ ..] => {
            (Some(*month), day, skip_word(rest, &["th"]))
        }
        [
            Number(day, _),
            Word("th"),
            Word("of"),
            Month(month),
            rest @ ..,
        ]
        | [Number(day, _), Word("th"), Month(month), rest @ ..]
        | [Number(day, _), Month(month), rest @ ..] => (Some(*month), day, rest),
        // "The second car" and "the first one" are not dates.
        [
            Number(..),
            Word("th"),
            Subject | Word("time" | "thing" | "floor" | "shift"),
            ..,
        ]
        | [Number(..), Word("th"), Number(1, _)] => return None,
        [
            Number(day, _),
            Word("th"),
            Word("of"),
            Atom::Unit(Unit::Month),
            rest @ ..,
        ]
        | [
            Number(day, _),
            Word("th"),
            Word("of"),
            Word("this"),
            Atom::Unit(Unit::Month),
            rest @ ..,
        ]
        | [Number(day, _), Word("th"), rest @ ..] => (None, day, rest),
        _ => return None,
    };
    let (year, rest) = parse_year(rest);
    Some((
        Period::Date {
            year,
            month,
            day: i8::try_from(*day).ok()?,
        },
        rest,
    ))
}

fn parse_numeric_date(text: &str) -> Option<Period> {
    let numbers: Vec<i16> = text.split(['/', '-']).map(str::parse).try_collect().ok()?;
    let (year, month, day) = match numbers[..] {
        [month, day] => (None, month, day),
        [year @ 1000..=9999, month, day] | [month, day, year @ 1000..=9999] => {
            (Some(year), month, day)
        }
        [month, day, year] => (Some(2000 + year), month, day),
        _ => return None,
    };
    Some(Period::Date {
        year,
        month: Some(month.try_into().ok()?),
        day: day.try_into().ok()?,
    })
}

pub fn parse_year<'a>(atoms: &'a [Atom<'a>]) -> (Option<i16>, &'a [Atom<'a>]) {
    match skip_word(atoms, &[","]) {
        [Number(year @ 2001..=2099, _), rest @ ..] => (Some(*year), rest),
        _ => (None, atoms),
    }
}
