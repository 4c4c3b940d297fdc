//! Resolves one moment, such as "friday night at 11".

use std::cmp::Reverse;
use std::ops::Range;
use std::time::Duration;

use jiff::ToSpan;

use super::business_days::{find_closed_window, find_opening};
use super::calendar::{Calendar, Window};
use super::expression::{DayPart, Moment, Period, TimeOfDay};

/// "Monday at 9" is 9am, and "monday at 5" is 5pm.
const DAYTIME_HOURS: Range<i8> = 7..19;
pub const ONE_DAY: Duration = Duration::from_hours(24);

/// A moment with a time of day gives an empty window at that instant.
pub fn resolve_moment(calendar: Calendar, moment: &Moment) -> Option<Window> {
    let Some(time) = moment.time else {
        return resolve_days(calendar, moment);
    };
    let scope = resolve_scope(calendar, moment)?;
    let date = scope.map(|window| calendar.to_date(window.from));
    let instant = match time {
        TimeOfDay::Clock(time) => {
            let readings = time
                .list_readings()
                .into_iter()
                .map(|minute| (minute, minute));
            return choose_reading(
                calendar,
                &readings.collect::<Vec<_>>(),
                scope,
                moment.day_part,
            );
        }
        TimeOfDay::Opening => find_opening(calendar, date)?,
        TimeOfDay::Closing => find_closed_window(calendar, date)?.from,
        TimeOfDay::MinutesAgo(minutes) => {
            calendar.context.now - Duration::from_mins(minutes.into())
        }
        TimeOfDay::Same => {
            let now = calendar.context.now;
            let window = calendar.previous.unwrap_or(Window { from: now, to: now });
            return calendar.shift_window(window, date? - calendar.to_date(window.from));
        }
    };
    Some(Window {
        from: instant,
        to: instant,
    })
}

/// Resolves the period and the day part of `moment`.
fn resolve_days(calendar: Calendar, moment: &Moment) -> Option<Window> {
    let window = match (&moment.period, moment.day_part) {
        (Some(period), _) => calendar.resolve_period(period)?,
        (None, Some(DayPart::Overnight)) => calendar.resolve_period(&Period::LastNight)?,
        (None, _) => get_inherited_day(calendar).unwrap_or(calendar.get_day(calendar.today)),
    };
    let date = calendar.to_date(window.from);
    let is_before_morning =
        calendar.context.now <= calendar.get_day_part(date, DayPart::Morning).from;
    let day_part = match moment.day_part {
        None => return Some(window),
        // Asked at 3am, "this morning" is not yesterday's.
        Some(DayPart::Morning) if moment.period == Some(Period::Today) && is_before_morning => {
            DayPart::EarlyMorning
        }
        Some(day_part) => day_part,
    };
    window
        .is_within_one_day()
        .then(|| calendar.get_day_part(date, day_part))
}

/// Returns the named or inherited window that a time of day is read in, which can be absent. The
/// outer `None` means that the named window is invalid or longer than a day.
pub fn resolve_scope(calendar: Calendar, moment: &Moment) -> Option<Option<Window>> {
    if moment.period.is_none() && moment.day_part.is_none() {
        return Some(get_inherited_day(calendar));
    }
    resolve_days(calendar, moment)
        .filter(|window| window.is_within_one_day())
        .map(Some)
}

fn get_inherited_day(calendar: Calendar) -> Option<Window> {
    calendar
        .previous
        .filter(|window| window.is_within_one_day())
}

/// Chooses among `readings`, which are ranges of minutes after a midnight. The best one has begun,
/// starts nearest to `scope`, ends inside it, is in the daytime, and is the latest.
pub fn choose_reading(
    calendar: Calendar,
    readings: &[(i16, i16)],
    scope: Option<Window>,
    day_part: Option<DayPart>,
) -> Option<Window> {
    let now = calendar.context.now;
    let prefers_daytime = scope.is_some();
    let mut scope = scope.unwrap_or(Window {
        from: now - ONE_DAY,
        to: now + ONE_DAY,
    });
    let first_date = calendar.to_date(scope.from);
    // "2 this morning" is earlier than the morning's usual start.
    if day_part == Some(DayPart::Morning) {
        scope.from = calendar.to_timestamp(first_date, 0);
    }
    let last_instant = scope.to - Duration::from_millis(1);

    itertools::iproduct!([first_date, first_date.saturating_add(1.day())], readings)
        .map(|(date, (start, end))| Window {
            from: calendar.to_timestamp(date, *start),
            to: calendar.to_timestamp(date, *end),
        })
        .filter(|reading| reading.from <= now)
        .min_by_key(|reading| {
            let distance =
                scope.from.duration_since(reading.from) + reading.from.duration_since(last_instant);
            let hour = reading.from.to_zoned(&calendar.context.time_zone).hour();
            let is_unlikely = prefers_daytime && !DAYTIME_HOURS.contains(&hour);
            (
                distance,
                reading.to > scope.to,
                is_unlikely,
                Reverse(reading.from),
            )
        })
}
