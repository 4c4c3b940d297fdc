//! When the site opened and closed.

use jiff::ToSpan;
use jiff::civil::Date;
use yardlight_protocol::Timestamp;

use super::calendar::{Calendar, Window};
use super::clock::MINUTES_PER_DAY;

/// Any eight consecutive days contain a whole business day, if the site has one.
const SEARCHED_DAY_COUNT: usize = 8;

/// Without a `date`, finds the latest opening. A closed day is before opening until it ends.
pub fn find_opening(calendar: Calendar, date: Option<Date>) -> Option<Timestamp> {
    match date {
        Some(date) => Some(
            get_open_window(calendar, date).map_or(calendar.get_day(date).to, |open| open.from),
        ),
        None => list_open_windows(calendar, calendar.today, -1)
            .map(|open| open.from)
            .find(|opening| *opening <= calendar.context.now),
    }
}

/// Returns the window from the closing on `date`, or the latest closing, to the next opening. A
/// closed day is after closing from its start.
pub fn find_closed_window(calendar: Calendar, date: Option<Date>) -> Option<Window> {
    let from = match date {
        Some(date) => {
            get_open_window(calendar, date).map_or(calendar.get_day(date).from, |open| open.to)
        }
        None => list_open_windows(calendar, calendar.today, -1)
            .map(|open| open.to)
            .find(|closing| *closing <= calendar.context.now)?,
    };
    let closing_date = calendar.to_date(from);
    let next_opening = list_open_windows(calendar, closing_date, 1)
        .map(|open| open.from)
        .find(|opening| *opening > from);
    Some(Window {
        from,
        to: next_opening.unwrap_or(calendar.get_day(closing_date).to),
    })
}

fn list_open_windows(
    calendar: Calendar,
    first_date: Date,
    step_days: i8,
) -> impl Iterator<Item = Window> {
    let dates = first_date.series(step_days.days()).take(SEARCHED_DAY_COUNT);
    dates.filter_map(move |date| get_open_window(calendar, date))
}

fn get_open_window(calendar: Calendar, date: Date) -> Option<Window> {
    let hours = calendar
        .context
        .business_hours
        .get_opening_hours(date.weekday())?;
    let overnight_minutes = if hours.is_overnight() {
        MINUTES_PER_DAY
    } else {
        0
    };
    Some(Window {
        from: calendar.to_timestamp(date, hours.open.as_minute_of_day()),
        to: calendar.to_timestamp(date, hours.close.as_minute_of_day() + overnight_minutes),
    })
}
