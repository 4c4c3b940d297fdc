//! The grammar of days and longer periods: "last friday", "two weeks ago", "the night before".

use super::atoms::Atom::{self, Holiday, Month, Number, Word};
use super::atoms::{Parsed, skip_word};
use super::clock::parse_clock;
use super::dates::{parse_date, parse_year};
use super::expression::{Period, Unit};

pub fn parse_period<'a>(atoms: &'a [Atom<'a>]) -> Parsed<'a, Period> {
    parse_weekday_of_period(atoms)
        .or_else(|| parse_adjacent_period(atoms))
        .or_else(|| parse_counted_period(atoms))
        .or_else(|| parse_date(atoms))
        .or_else(|| parse_named_period(atoms))
}

/// "Friday, march 12", "tuesday of last week", "last week on tuesday".
fn parse_weekday_of_period<'a>(atoms: &'a [Atom<'a>]) -> Parsed<'a, Period> {
    let is_week = |period: &Period| {
        matches!(
            period,
            Period::Offset {
                unit: Unit::Week,
                ..
            }
        )
    };
    if let [Atom::Unit(weekday @ Unit::Weekday(_)), rest @ ..] = atoms {
        let rest = skip_word(rest, &[",", "of"]);
        let week = parse_named_period(rest).filter(|(period, _)| is_week(period));
        return parse_date(rest).or(week.map(|(week, rest)| (week.offset_by(0, *weekday), rest)));
    }
    let (week, rest) = parse_named_period(atoms).filter(|(period, _)| is_week(period))?;
    match skip_word(rest, &["on"]) {
        [Atom::Unit(weekday @ Unit::Weekday(_)), rest @ ..] => {
            Some((week.offset_by(0, *weekday), rest))
        }
        _ => None,
    }
}

/// "The day after christmas", "the night before last", "the week of march 1", "the day before".
fn parse_adjacent_period<'a>(atoms: &'a [Atom<'a>]) -> Parsed<'a, Period> {
    let (count, rest) = parse_count(atoms).unwrap_or((1, atoms));
    let [Atom::Unit(unit), Word(relation), rest @ ..] = rest else {
        return None;
    };
    let (unit, count) = match *relation {
        "before" | "earlier" | "previous" => (*unit, -count),
        "after" | "later" => (*unit, count),
        "of" => (*unit, 0),
        _ => return None,
    };
    if let Some((anchor, rest)) = parse_period(rest) {
        return Some((anchor.offset_by(count, unit), rest));
    }
    if let [Word("last"), rest @ ..] = rest {
        return Some((get_last_period(unit).offset_by(count, unit), rest));
    }
    // "Friday after 10" and "friday night before we opened" continue with a time of day.
    if count == 0 || starts_with_time_of_day(rest) {
        return None;
    }
    let period = match (unit, *relation) {
        (Unit::Minute | Unit::Hour, _) | (Unit::Day | Unit::Week, "earlier" | "later") => {
            Period::Shifted { count, unit }
        }
        _ => Period::Previous.offset_by(count, unit),
    };
    Some((period, skip_word(rest, &["that"])))
}

pub fn starts_with_time_of_day(atoms: &[Atom]) -> bool {
    let atoms = skip_word(atoms, &["around", "about", "like"]);
    matches!(atoms, [Word("closing" | "opening"), ..]) || parse_clock(atoms, true).is_some()
}

/// "The last 3 days", "two nights ago".
fn parse_counted_period<'a>(atoms: &'a [Atom<'a>]) -> Parsed<'a, Period> {
    if let [
        Word("last" | "past" | "previous" | "within"),
        Number(count, _),
        rest @ ..,
    ] = atoms
    {
        let [Atom::Unit(unit), rest @ ..] = skip_word(rest, &["-"]) else {
            return None;
        };
        return Some((
            Period::Rolling {
                count: *count,
                unit: *unit,
            },
            rest,
        ));
    }
    let (count, [Atom::Unit(unit), Word("ago" | "back"), rest @ ..]) = parse_count(atoms)? else {
        return None;
    };
    let period = match unit {
        Unit::Minute | Unit::Hour => return None,
        Unit::Week => Period::Today.offset_by(count.checked_mul(-7)?, Unit::Day),
        _ => get_last_period(*unit).offset_by(1 - count, *unit),
    };
    Some((period, rest))
}

fn parse_named_period<'a>(atoms: &'a [Atom<'a>]) -> Parsed<'a, Period> {
    use Unit::{Day, Hour, Minute, Week, Weekday, Weekend, Year};

    Some(match atoms {
        [Word("today"), rest @ ..] => (Period::Today, rest),
        [Word("yesterday"), rest @ ..] => (get_last_period(Day), rest),
        [
            Holiday(date),
            Atom::Unit(unit @ (Week | Weekend)),
            rest @ ..,
        ] => (Period::Holiday(*date).offset_by(0, *unit), rest),
        [
            Word("same"),
            Word("time") | Atom::Unit(Day | Unit::Night),
            Word("last"),
            Atom::Unit(unit @ (Week | Unit::Month)),
            rest @ ..,
        ] => (
            Period::Shifted {
                count: -1,
                unit: *unit,
            },
            rest,
        ),
        [Holiday(date), rest @ ..] => (Period::Holiday(*date), rest),
        [
            Word("last"),
            Atom::Unit(unit @ (Minute | Hour | Day)),
            rest @ ..,
        ]
        | [
            Word("past"),
            Atom::Unit(unit @ (Minute | Hour | Day | Week | Unit::Month | Year)),
            rest @ ..,
        ]
        | [
            Word("in" | "over" | "within"),
            Word("last"),
            Atom::Unit(unit @ (Week | Unit::Month | Year)),
            rest @ ..,
        ] => (
            Period::Rolling {
                count: 1,
                unit: *unit,
            },
            rest,
        ),
        [Word("last" | "past"), Atom::Unit(unit), rest @ ..] => (get_last_period(*unit), rest),
        [Atom::Unit(Weekday(weekday)), rest @ ..]
        | [
            Word("this" | "that"),
            Atom::Unit(Weekday(weekday)),
            rest @ ..,
        ] => (Period::Weekday(*weekday), rest),
        [Word("this" | "current"), Atom::Unit(unit), rest @ ..]
        | [
            Word("all"),
            Atom::Unit(unit @ (Week | Unit::Month | Year)),
            rest @ ..,
        ]
        | [Atom::Unit(unit @ Weekend), rest @ ..] => (Period::Today.offset_by(0, *unit), rest),
        [Word("previous"), Atom::Unit(unit), rest @ ..] => {
            (Period::Previous.offset_by(-1, *unit), rest)
        }
        [Word("that" | "same"), Atom::Unit(unit), rest @ ..] => {
            (Period::Previous.offset_by(0, *unit), rest)
        }
        [Word("next"), Atom::Unit(unit), rest @ ..] => (Period::Previous.offset_by(1, *unit), rest),
        // The day part stays in the input, as in "this morning".
        [Word(determiner), Atom::DayPart(_), ..] => (get_day_of_day_part(determiner)?, &atoms[1..]),
        // "May" is a verb unless a preposition or a number marks it as the month.
        [Month(5), Word(next), ..] if *next != "," => return None,
        [Month(month), rest @ ..] | [Word("in"), Month(month @ 5), rest @ ..] => {
            let (year, rest) = parse_year(rest);
            (
                Period::Month {
                    year,
                    month: *month,
                },
                rest,
            )
        }
        _ => return None,
    })
}

fn get_last_period(unit: Unit) -> Period {
    match unit {
        Unit::Night => Period::LastNight,
        _ => Period::Today.offset_by(-1, unit),
    }
}

fn get_day_of_day_part(determiner: &str) -> Option<Period> {
    match determiner {
        "this" => Some(Period::Today),
        "last" => Some(get_last_period(Unit::Day)),
        "previous" => Some(Period::Previous.offset_by(-1, Unit::Day)),
        "that" | "same" => Some(Period::Previous.offset_by(0, Unit::Day)),
        "next" => Some(Period::Previous.offset_by(1, Unit::Day)),
        _ => None,
    }
}

pub fn parse_count<'a>(atoms: &'a [Atom<'a>]) -> Parsed<'a, i16> {
    match atoms {
        [Number(count, _), rest @ ..] => Some((*count, rest)),
        [Word("a"), rest @ ..] => Some((1, rest)),
        _ => None,
    }
}
