//! Turns a time expression into a window of time at the site.

use std::time::Duration;

use jiff::ToSpan;
use yardlight_protocol::Timestamp;

use super::business_days::find_closed_window;
use super::calendar::{Calendar, Window};
use super::clock::ClockTime;
use super::expression::{DayPart, Moment, Period, TimeExpression, TimeOfDay};
use super::moments::{ONE_DAY, choose_reading, resolve_moment, resolve_scope};

/// "At 3" and "around 3" reach this far to each side.
const CLOCK_TOLERANCE: Duration = Duration::from_mins(30);

/// Returns the latest occurrence of `expression` that has begun, cut off at the current time. An
/// open start is `Timestamp::MIN`.
pub fn resolve_expression(calendar: Calendar, expression: &TimeExpression) -> Option<Window> {
    let now = calendar.context.now;
    [calendar.today, calendar.today.saturating_sub(1.day())]
        .into_iter()
        .filter_map(|today| resolve_occurrence(Calendar { today, ..calendar }, expression))
        .map(|window| Window {
            to: window.to.min(now),
            ..window
        })
        .find(|window| window.from < window.to)
}

fn resolve_occurrence(calendar: Calendar, expression: &TimeExpression) -> Option<Window> {
    match expression {
        TimeExpression::During(moment) => {
            let Window { from, to } = resolve_moment(calendar, moment)?;
            let tolerance = if from == to {
                CLOCK_TOLERANCE
            } else {
                Duration::ZERO
            };
            Some(Window {
                from: from - tolerance,
                to: to + tolerance,
            })
        }
        TimeExpression::Since(moment) => Some(Window {
            to: calendar.context.now,
            ..resolve_moment(calendar, moment)?
        }),
        TimeExpression::After(moment) => resolve_after(calendar, moment),
        TimeExpression::Before(moment) => resolve_before(calendar, moment),
        TimeExpression::Between(start, end) => resolve_between(calendar, start, end),
    }
}

fn resolve_after(calendar: Calendar, moment: &Moment) -> Option<Window> {
    let from = resolve_moment(calendar, moment)?.to;
    let to = match moment.time {
        Some(TimeOfDay::Closing) => {
            let date = resolve_scope(calendar, moment)?.map(|scope| calendar.to_date(scope.from));
            find_closed_window(calendar, date)?.to
        }
        Some(TimeOfDay::Clock(_) | TimeOfDay::Opening) => match resolve_scope(calendar, moment)? {
            Some(scope) if from < scope.to => scope.to,
            _ => find_end_of_night(calendar, from)?,
        },
        _ => calendar.context.now,
    };
    Some(Window { from, to })
}

fn find_end_of_night(calendar: Calendar, after: Timestamp) -> Option<Timestamp> {
    let date = calendar.to_date(after);
    [date.saturating_sub(1.day()), date]
        .map(|date| calendar.get_day_part(date, DayPart::Night).to)
        .into_iter()
        .find(|end| after < *end)
}

fn resolve_before(calendar: Calendar, moment: &Moment) -> Option<Window> {
    let to = resolve_moment(calendar, moment)?.from;
    if matches!(moment.time, None | Some(TimeOfDay::MinutesAgo(_))) {
        return Some(Window {
            from: Timestamp::MIN,
            to,
        });
    }
    Some(match resolve_scope(calendar, moment)? {
        Some(scope) if scope.from < to && moment.time != Some(TimeOfDay::Opening) => {
            Window { to, ..scope }
        }
        // "Yesterday before midnight" means the midnight that ends the day.
        Some(scope) if scope.from == to && scope == calendar.get_day(calendar.to_date(to)) => scope,
        _ => Window {
            to,
            ..calendar.get_day(calendar.to_date(to - Duration::from_millis(1)))
        },
    })
}

fn resolve_between(calendar: Calendar, start: &Moment, end: &Moment) -> Option<Window> {
    if start.period.is_some() && end.period.is_some() {
        return resolve_between_periods(calendar, start, end);
    }
    // One day is named for both ends, as in "between 2 and 4am on tuesday".
    let period = start.period.clone().or(end.period.clone());
    let start = Moment {
        period: period.clone(),
        ..*start
    };
    if let (Some(TimeOfDay::Clock(start_time)), Some(TimeOfDay::Clock(end_time))) =
        (start.time, end.time)
    {
        let day = Moment {
            day_part: start.day_part.or(end.day_part),
            ..start
        };
        return resolve_clock_range(calendar, &day, start_time, end_time);
    }
    if (start.time, end.time) == (Some(TimeOfDay::Closing), Some(TimeOfDay::Opening)) {
        return resolve_after(calendar, &start);
    }

    let from = resolve_moment(calendar, &start)?.from;
    let end = match end.time {
        None => resolve_moment(calendar, &Moment { period, ..*end })?,
        // The end is the first such time after the start.
        Some(time) => {
            let next_day = Window {
                from: from + Duration::from_millis(1),
                to: from + ONE_DAY,
            };
            let scope = resolve_scope(calendar, &start)
                .flatten()
                .filter(|_| start.time.is_none());
            let calendar = Calendar {
                previous: scope.or(Some(next_day)),
                ..calendar
            };
            resolve_moment(
                calendar,
                &Moment {
                    time: Some(time),
                    ..Moment::default()
                },
            )?
        }
    };
    Some(Window { from, to: end.to })
}

fn resolve_clock_range(
    calendar: Calendar,
    day: &Moment,
    start: ClockTime,
    end: ClockTime,
) -> Option<Window> {
    let scope = resolve_scope(calendar, day)?;
    let window = choose_reading(
        calendar,
        &start.list_range_readings(end),
        scope,
        day.day_part,
    )?;
    // Both ends of "2 to 3am" are 03:00 on the day that skips that hour.
    let to = if window.from == window.to {
        window.to + Duration::from_hours(1)
    } else {
        window.to
    };
    Some(Window { to, ..window })
}

fn resolve_between_periods(calendar: Calendar, start: &Moment, end: &Moment) -> Option<Window> {
    let start_window = resolve_moment(calendar, start)?;
    let end_window = resolve_moment(calendar, end)?;
    if start_window.from < end_window.to {
        return Some(Window {
            from: start_window.from,
            to: end_window.to,
        });
    }
    match (&start.period, &end.period) {
        // The end of "march 10 to march 20" has not come yet on march 16.
        (_, Some(Period::Date { year: None, .. } | Period::Holiday(_))) => Some(Window {
            to: calendar.context.now,
            ..start_window
        }),
        // On a tuesday, "monday to friday" is last week's.
        (Some(Period::Weekday(_)), _) => {
            let calendar = Calendar {
                today: calendar.to_date(end_window.from),
                ..calendar
            };
            Some(resolve_moment(calendar, start)?.extend_to(end_window))
        }
        // "Today and yesterday".
        _ => Some(start_window.extend_to(end_window)),
    }
}
