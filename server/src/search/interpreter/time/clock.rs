//! The grammar of clock times: "2", "2:30 pm", "1430", "half past two", "noon".

use itertools::Itertools;

use super::atoms::Atom::{self, Number, Word};
use super::atoms::Parsed;
use super::expression::DayPart;

pub const MINUTES_PER_DAY: i16 = 24 * 60;
const NOON: i16 = 12 * 60;

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct ClockTime {
    /// The morning reading, if the time is ambiguous.
    minute_of_day: i16,
    /// Whether it can mean both am and pm.
    is_ambiguous: bool,
}

impl ClockTime {
    fn from_minute_of_day(minute_of_day: i16) -> Self {
        Self {
            minute_of_day,
            is_ambiguous: false,
        }
    }

    fn from_digits(hour_digits: &str, minute: i16) -> Option<Self> {
        let hour: i16 = hour_digits
            .parse()
            .ok()
            .filter(|hour| *hour <= 24 && minute < 60)?;
        let is_ambiguous = hour <= 12 && !hour_digits.starts_with('0');
        let hour = hour % if is_ambiguous { 12 } else { 24 };
        Some(Self {
            minute_of_day: hour * 60 + minute,
            is_ambiguous,
        })
    }

    /// The time between two consecutive readings.
    fn get_cycle_minutes(self) -> i16 {
        if self.is_ambiguous {
            NOON
        } else {
            MINUTES_PER_DAY
        }
    }

    fn add_minutes(self, minutes: i16) -> Self {
        let minute_of_day = (self.minute_of_day + minutes).rem_euclid(self.get_cycle_minutes());
        Self {
            minute_of_day,
            ..self
        }
    }

    /// Lists the minutes of the day that this time can mean.
    pub fn list_readings(self) -> Vec<i16> {
        let afternoon_reading = self.is_ambiguous.then_some(self.minute_of_day + NOON);
        [self.minute_of_day]
            .into_iter()
            .chain(afternoon_reading)
            .collect()
    }

    /// Lists the readings of the range from `self` to `end`, in minutes after the first midnight.
    /// Only the shortest count, so "2 to 4am" starts at 2am, and "10 to 2am" at 10pm.
    pub fn list_range_readings(self, end: Self) -> Vec<(i16, i16)> {
        let ranges = self.list_readings().into_iter().map(|start| {
            let length = (end.minute_of_day - start - 1).rem_euclid(end.get_cycle_minutes()) + 1;
            (start, start + length)
        });
        ranges.min_set_by_key(|(start, end)| end - start)
    }
}

/// A number alone, such as "3", is a clock time only if `allows_bare_number`.
pub fn parse_clock<'a>(atoms: &'a [Atom<'a>], allows_bare_number: bool) -> Parsed<'a, ClockTime> {
    let parse_offset = |minutes, rest| {
        parse_clock(rest, true).map(|(time, rest)| (time.add_minutes(minutes), rest))
    };
    let (time, rest, is_bare) = match atoms {
        [Word("noon"), rest @ ..] => (ClockTime::from_minute_of_day(NOON), rest, false),
        [Word("midnight"), rest @ ..] => (ClockTime::from_minute_of_day(0), rest, false),
        [Word("half"), Word("past"), rest @ ..] => return parse_offset(30, rest),
        [Word("quarter"), Word("past" | "after"), rest @ ..] => return parse_offset(15, rest),
        [Word("quarter"), Word("to" | "until"), rest @ ..] => return parse_offset(-15, rest),
        [Word(text), rest @ ..] => {
            let (hour, minute) = text.split_once([':', '.'])?;
            (
                ClockTime::from_digits(hour, minute.parse().ok()?)?,
                rest,
                false,
            )
        }
        [Number(1..=12, hour), Number(minute @ 10..=59, _), rest @ ..] => {
            (ClockTime::from_digits(hour, *minute)?, rest, true)
        }
        [Number(value, digits), rest @ ..] if matches!(digits.len(), 3 | 4) => (
            ClockTime::from_digits(&digits[..digits.len() - 2], value % 100)?,
            rest,
            true,
        ),
        [Number(_, hour), rest @ ..] => (ClockTime::from_digits(hour, 0)?, rest, true),
        _ => return None,
    };
    let (is_bare, rest) = match rest {
        [Word("oclock" | "ish"), rest @ ..] | [Word("-"), Word("ish"), rest @ ..] => (false, rest),
        _ => (is_bare, rest),
    };
    match parse_meridiem(rest) {
        Some((offset, rest)) if time.is_ambiguous || time.minute_of_day < NOON => Some((
            ClockTime::from_minute_of_day(time.minute_of_day + offset),
            rest,
        )),
        Some((_, rest)) => Some((time, rest)),
        None => (allows_bare_number || !is_bare).then_some((time, rest)),
    }
}

/// Returns the minutes that the suffix adds to a morning reading.
fn parse_meridiem<'a>(atoms: &'a [Atom<'a>]) -> Parsed<'a, i16> {
    match atoms {
        // In "at 3 a car left", the letter is an article.
        [Word("a"), Atom::Subject, ..] => None,
        [Word("am" | "a"), rest @ ..]
        | [
            Word("in"),
            Word("am") | Atom::DayPart(DayPart::Morning),
            rest @ ..,
        ] => Some((0, rest)),
        [Word("pm" | "p"), rest @ ..]
        | [
            Word("in"),
            Atom::DayPart(DayPart::Afternoon | DayPart::Evening),
            rest @ ..,
        ] => Some((NOON, rest)),
        _ => None,
    }
}
