//! Finds the periods, day parts and times of day in a question, wherever they stand.

use std::ops::Range;

use super::atoms::Atom::{self, Number, Word};
use super::atoms::Parsed;
use super::clock::parse_clock;
use super::expression::{DayPart, Period, TimeOfDay, Unit};
use super::periods::{parse_count, parse_period, starts_with_time_of_day};

/// How many atoms before "morning" the word "early" can be.
const MAX_MODIFIER_DISTANCE: usize = 3;

#[derive(Clone, Debug, PartialEq)]
pub enum PartValue {
    Period(Period),
    DayPart(DayPart),
    Time(TimeOfDay),
}

/// The meaning of the word before a part.
#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Preposition {
    At,
    From,
    Since,
    After,
    Before,
    Until,
    /// Joins the two ends of a range.
    To,
    Except,
}

#[derive(Clone, Debug, PartialEq)]
pub struct Part {
    pub preposition: Option<Preposition>,
    pub value: PartValue,
    /// The indexes of its atoms, without the preposition.
    pub atom_range: Range<usize>,
}

pub fn find_parts(atoms: &[Atom]) -> Vec<Part> {
    let mut parts: Vec<Part> = Vec::new();
    let mut index = 0;
    while index < atoms.len() {
        let previous_end = parts.last().map_or(0, |part| part.atom_range.end);
        let preposition = find_preposition(&atoms[previous_end..index]);
        let is_range_end = matches!(preposition, Some(Preposition::To | Preposition::Until));
        let range_start = parts
            .last()
            .filter(|_| is_range_end && index - previous_end <= 2);

        match parse_part(
            &atoms[index..],
            preposition,
            range_start.map(|part| &part.value),
        ) {
            Some((value, rest)) => {
                let end = atoms.len() - rest.len();
                parts.push(Part {
                    preposition,
                    value: apply_early_modifier(value, &atoms[..index]),
                    atom_range: index..end,
                });
                index = end;
            }
            None => index += 1,
        }
    }
    parts
}

/// A day can stand between the two words, as in "early last sunday morning".
fn apply_early_modifier(value: PartValue, preceding: &[Atom]) -> PartValue {
    let mut nearest_atoms = preceding.iter().rev().take(MAX_MODIFIER_DISTANCE);
    let is_early = nearest_atoms.any(|atom| matches!(atom, Word("early")));
    match value {
        PartValue::DayPart(DayPart::Morning) if is_early => {
            PartValue::DayPart(DayPart::EarlyMorning)
        }
        value => value,
    }
}

fn find_preposition(preceding: &[Atom]) -> Option<Preposition> {
    let (last, rest) = preceding.split_last()?;
    match last {
        Word("at" | "around" | "about" | "like" | "near" | "by") => {
            find_preposition(rest).or(Some(Preposition::At))
        }
        Word("on" | "in" | "for" | "during" | "this" | "late" | "early") => find_preposition(rest),
        Word("from" | "between") => Some(Preposition::From),
        Word("since") => Some(Preposition::Since),
        Word("after" | "past") => Some(Preposition::After),
        Word("before") => Some(Preposition::Before),
        Word("until") => Some(Preposition::Until),
        Word("to" | "through" | "-" | "and" | "or" | "/") => Some(Preposition::To),
        Atom::Negation => Some(Preposition::Except),
        // The last word of a phrase such as "what about" or "hanging around".
        Word(phrase) if phrase.ends_with(" about") || phrase.ends_with(" around") => {
            Some(Preposition::At)
        }
        _ => None,
    }
}

/// `range_start` is the part before this one, if a word such as "to" joins the two.
fn parse_part<'a>(
    atoms: &'a [Atom<'a>],
    preposition: Option<Preposition>,
    range_start: Option<&PartValue>,
) -> Parsed<'a, PartValue> {
    let period =
        parse_period(atoms).or_else(|| parse_elliptical_period(atoms, preposition, range_start));
    if let Some((period, rest)) = period {
        return Some((PartValue::Period(period), rest));
    }
    if let Some((time, rest)) = parse_time_of_day(atoms, preposition, range_start.is_some()) {
        return Some((PartValue::Time(time), rest));
    }
    let (day_part, rest) = match atoms {
        [Atom::DayPart(day_part), rest @ ..] => (*day_part, rest),
        [Atom::Unit(Unit::Night), rest @ ..] => (DayPart::Night, rest),
        [Word("this"), Word("am"), rest @ ..] => (DayPart::Morning, rest),
        _ => return None,
    };
    Some((PartValue::DayPart(day_part), rest))
}

/// Parses a period that only its context makes one.
fn parse_elliptical_period<'a>(
    atoms: &'a [Atom<'a>],
    preposition: Option<Preposition>,
    range_start: Option<&PartValue>,
) -> Parsed<'a, Period> {
    use Preposition::{After, Before, Since};

    match (atoms, preposition, range_start) {
        // The "5" of "march 1-5".
        ([Number(day @ 1..=31, _), rest @ ..], _, Some(PartValue::Period(Period::Date { .. })))
            if parse_clock(atoms, false).is_none() =>
        {
            Some((
                Period::Date {
                    year: None,
                    month: None,
                    day: i8::try_from(*day).ok()?,
                },
                rest,
            ))
        }
        ([Word("that"), Atom::Subject, ..], ..) => None,
        ([Word("that" | "then"), rest @ ..], Some(After | Before | Since), _) => {
            Some((Period::Previous, rest))
        }
        _ => None,
    }
}

fn parse_time_of_day<'a>(
    atoms: &'a [Atom<'a>],
    preposition: Option<Preposition>,
    is_range_end: bool,
) -> Parsed<'a, TimeOfDay> {
    let is_introduced = is_range_end
        || !matches!(
            preposition,
            None | Some(Preposition::To | Preposition::Except)
        );
    match (atoms, parse_count(atoms)) {
        ([Word("closing"), rest @ ..], _) if is_introduced => Some((TimeOfDay::Closing, rest)),
        ([Word("opening"), rest @ ..], _) if is_introduced => Some((TimeOfDay::Opening, rest)),
        ([Word("same" | "this"), Word("time"), rest @ ..], _) => Some((TimeOfDay::Same, rest)),
        ([Word("now"), rest @ ..], _) if is_range_end => Some((TimeOfDay::MinutesAgo(0), rest)),
        ([Word("right" | "just"), Word("now"), rest @ ..], _) => {
            Some((TimeOfDay::MinutesAgo(0), rest))
        }
        (_, Some((count, [Atom::Unit(unit @ (Unit::Minute | Unit::Hour)), rest @ ..]))) => {
            let [Word("ago" | "back"), rest @ ..] = rest else {
                return None;
            };
            let unit_minutes = if *unit == Unit::Hour { 60 } else { 1 };
            Some((
                TimeOfDay::MinutesAgo(u32::try_from(count).ok()? * unit_minutes),
                rest,
            ))
        }
        _ => {
            let allows_bare_number = is_introduced || is_followed_by_time(atoms);
            parse_clock(atoms, allows_bare_number)
                .map(|(time, rest)| (TimeOfDay::Clock(time), rest))
        }
    }
}

/// Whether the number that `atoms` starts with is an hour, as in "2-4am" and "11 last night".
fn is_followed_by_time(atoms: &[Atom]) -> bool {
    match parse_clock(atoms, true) {
        Some((_, [Word("-" | "to" | "until" | "through"), rest @ ..])) => {
            starts_with_time_of_day(rest)
        }
        // "The red one last night" has been normalized to "the red 1 last night".
        Some((_, rest)) => matches!(atoms, [Number(2..=12, _), ..]) && parse_period(rest).is_some(),
        None => false,
    }
}
