//! Turns a period into a window of time at the site.

use std::time::Duration;

use jiff::civil::{Date, Weekday};
use jiff::{Span, ToSpan};
use yardlight_protocol::Timestamp;

use super::expression::{DayPart, Period, Unit};
use crate::search::interpreter::QuestionContext;

/// How many months or years to go back for a recurring date. February 29 can be 8 years ago.
const MAX_RECURRENCE_COUNT: i16 = 8;

/// `[from, to)`. `to` can be in the future.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Window {
    pub from: Timestamp,
    pub to: Timestamp,
}

#[derive(Clone, Copy)]
pub struct Calendar<'a> {
    pub context: &'a QuestionContext,
    /// The day that periods are resolved from.
    pub today: Date,
    /// The window of the question that this one follows up on.
    pub previous: Option<Window>,
}

impl<'a> Calendar<'a> {
    pub fn new(context: &'a QuestionContext, previous: Option<Window>) -> Self {
        Self {
            context,
            today: context.now.to_zoned(&context.time_zone).date(),
            previous,
        }
    }

    pub fn to_date(self, timestamp: Timestamp) -> Date {
        timestamp.to_zoned(&self.context.time_zone).date()
    }

    /// `minutes` counts wall-clock minutes from the midnight that starts `date`.
    pub fn to_timestamp(self, date: Date, minutes: i16) -> Timestamp {
        let wall_time = date.at(0, 0, 0, 0).saturating_add(minutes.minutes());
        let instant = self.context.time_zone.find_first_instant(wall_time);
        // It fails only in the years -9999 and 9999.
        instant.unwrap_or(if date < self.today {
            Timestamp::MIN
        } else {
            Timestamp::MAX
        })
    }

    pub fn get_day(self, date: Date) -> Window {
        self.get_days(date, 1.day())
    }

    fn get_days(self, first_date: Date, length: Span) -> Window {
        Window {
            from: self.to_timestamp(first_date, 0),
            to: self.to_timestamp(first_date.saturating_add(length), 0),
        }
    }

    pub fn get_day_part(self, date: Date, day_part: DayPart) -> Window {
        let (start_hour, end_hour) = day_part.get_hours();
        Window {
            from: self.to_timestamp(date, start_hour * 60),
            to: self.to_timestamp(date, end_hour * 60),
        }
    }

    pub fn resolve_period(self, period: &Period) -> Option<Window> {
        let today = self.today;
        let date = match *period {
            Period::Today => today,
            Period::Weekday(weekday) => find_latest_weekday(today, weekday),
            Period::Date {
                year,
                month: Some(month),
                day,
            } => self.find_in_year(year, |year| Date::new(year, month, day).ok())?,
            Period::Date {
                month: None, day, ..
            } => (0..MAX_RECURRENCE_COUNT)
                .map(|count| today.first_of_month().saturating_sub(count.months()))
                .filter_map(|month| Date::new(month.year(), month.month(), day).ok())
                .find(|date| *date <= today)?,
            Period::Holiday(holiday) => {
                self.find_in_year(None, |year| holiday.find_in_year(year))?
            }
            Period::Month { year, month } => {
                let first_date = self.find_in_year(year, |year| Date::new(year, month, 1).ok())?;
                return Some(self.get_days(first_date, 1.month()));
            }
            Period::LastNight => return self.find_last_night(),
            Period::Previous => return self.previous.or(Some(self.get_day(today))),
            Period::Rolling { count, unit } => return self.resolve_rolling(count, unit),
            Period::Offset {
                count,
                unit,
                ref anchor,
            } => return self.resolve_offset(anchor, count, unit),
            Period::Shifted { count, unit } => {
                return self.shift_window(
                    self.resolve_period(&Period::Previous)?,
                    to_span(count, unit)?,
                );
            }
        };
        Some(self.get_day(date))
    }

    /// Without a `year`, finds the latest occurrence that has begun.
    fn find_in_year(
        self,
        year: Option<i16>,
        to_date: impl Fn(i16) -> Option<Date>,
    ) -> Option<Date> {
        match year {
            Some(year) => to_date(year),
            None => (0..=MAX_RECURRENCE_COUNT)
                .filter_map(|count| to_date(self.today.year() - count))
                .find(|date| *date <= self.today),
        }
    }

    fn find_last_night(self) -> Option<Window> {
        [1.day(), 2.days()]
            .map(|span| self.get_day_part(self.today.saturating_sub(span), DayPart::Night))
            .into_iter()
            .find(|night| night.to <= self.context.now)
    }

    fn resolve_rolling(self, count: i16, unit: Unit) -> Option<Window> {
        let now = self.context.now;
        let from = match unit {
            Unit::Night | Unit::Weekend | Unit::Weekday(_) => {
                self.resolve_offset(&Period::Today, -count, unit)?.from
            }
            _ => self.add_span(now, to_span(-count, unit)?)?,
        };
        Some(Window { from, to: now })
    }

    fn resolve_offset(self, anchor: &Period, count: i16, unit: Unit) -> Option<Window> {
        let window = self.resolve_period(anchor)?;
        let date = self.to_date(window.from);
        let monday = find_latest_weekday(date, Weekday::Monday);
        let offset = to_span(count, unit)?;
        let move_date = |date: Date| date.checked_add(offset).ok();

        Some(match unit {
            Unit::Minute | Unit::Hour if *anchor == Period::Previous && self.previous.is_some() => {
                self.shift_window(window, offset)?
            }
            Unit::Minute | Unit::Hour => return None,
            Unit::Day => self.get_day(move_date(date)?),
            Unit::Night => {
                self.get_day_part(move_date(self.find_night_date(window))?, DayPart::Night)
            }
            Unit::Weekday(weekday) if count == 0 => {
                self.get_day(monday.saturating_add(weekday.to_monday_zero_offset().days()))
            }
            Unit::Weekday(weekday) => self.get_day(date.nth_weekday(count.into(), weekday).ok()?),
            Unit::Weekend if count == 0 && !matches!(anchor, Period::Today | Period::Previous) => {
                self.find_long_weekend(window)
            }
            Unit::Weekend => {
                // On a weekday, "this weekend" and "last weekend" are both the one that has passed.
                let saturday = match count {
                    0 => find_latest_weekday(date, Weekday::Saturday),
                    _ => move_date(monday.saturating_add(5.days()))?,
                };
                self.get_days(saturday, 2.days())
            }
            // After "the past 7 days", "the week before" is the 7 days before those.
            Unit::Week
                if self.previous == Some(window)
                    && window.from != self.to_timestamp(date, 0)
                    && count != 0 =>
            {
                self.shift_window(window, offset)?
            }
            Unit::Week => self.get_days(move_date(monday)?, 1.week()),
            Unit::Month => self.get_days(move_date(date.first_of_month())?, 1.month()),
            Unit::Year => self.get_days(move_date(date.first_of_year())?, 1.year()),
        })
    }

    /// A window in the small hours belongs to the night that began the day before.
    fn find_night_date(self, window: Window) -> Date {
        let date = self.to_date(window.from);
        let day_before = date.saturating_sub(1.day());
        if window.to <= self.get_day_part(day_before, DayPart::Night).to {
            day_before
        } else {
            date
        }
    }

    /// Returns the weekend nearest to `day`, extended to include it, as in "labor day weekend".
    fn find_long_weekend(self, day: Window) -> Window {
        let date = self.to_date(day.from).saturating_add(3.days());
        let weekend = self.get_days(find_latest_weekday(date, Weekday::Saturday), 2.days());
        weekend.extend_to(day)
    }

    pub fn shift_window(self, window: Window, offset: Span) -> Option<Window> {
        Some(Window {
            from: self.add_span(window.from, offset)?,
            to: self.add_span(window.to, offset)?,
        })
    }

    /// Days and longer units keep the wall-clock time. Hours and minutes are elapsed time.
    fn add_span(self, timestamp: Timestamp, span: Span) -> Option<Timestamp> {
        let zoned = timestamp
            .to_zoned(&self.context.time_zone)
            .checked_add(span)
            .ok()?;
        Some(Timestamp::from(&zoned))
    }
}

impl Window {
    pub fn extend_to(self, other: Self) -> Self {
        Self {
            from: self.from.min(other.from),
            to: self.to.max(other.to),
        }
    }

    /// The day on which clocks go back has 25 hours.
    pub fn is_within_one_day(self) -> bool {
        self.to.duration_since(self.from) <= Duration::from_hours(25)
    }
}

fn find_latest_weekday(latest_date: Date, weekday: Weekday) -> Date {
    latest_date.saturating_sub(latest_date.weekday().since(weekday).days())
}

fn to_span(count: i16, unit: Unit) -> Option<Span> {
    let span = match unit {
        Unit::Minute => Span::new().try_minutes(count),
        Unit::Hour => Span::new().try_hours(count),
        Unit::Day | Unit::Night => Span::new().try_days(count),
        Unit::Weekday(_) | Unit::Weekend | Unit::Week => Span::new().try_weeks(count),
        Unit::Month => Span::new().try_months(count),
        Unit::Year => Span::new().try_years(count),
    };
    span.ok()
}
