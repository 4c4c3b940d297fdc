use jiff::ToSpan;
use jiff::civil::{Date, Weekday};
use serde::Deserialize;

/// The rule that gives a holiday's date in any year.
#[derive(Clone, Copy, Debug, PartialEq, Deserialize)]
#[serde(untagged)]
pub enum HolidayDate {
    Fixed {
        month: i8,
        day: i8,
    },
    /// `weekday` 0 is Sunday. A negative `nth` counts from the end of the month.
    NthWeekday {
        month: i8,
        weekday: i8,
        nth: i8,
    },
    Easter {
        days_from_easter: i8,
    },
}

impl HolidayDate {
    pub fn find_in_year(self, year: i16) -> Option<Date> {
        match self {
            Self::Fixed { month, day } => Date::new(year, month, day).ok(),
            Self::NthWeekday {
                month,
                weekday,
                nth,
            } => {
                let weekday = Weekday::from_sunday_zero_offset(weekday).ok()?;
                Date::new(year, month, 1)
                    .ok()?
                    .nth_weekday_of_month(nth, weekday)
                    .ok()
            }
            Self::Easter { days_from_easter } => {
                find_easter(year)?.checked_add(days_from_easter.days()).ok()
            }
        }
    }
}

/// Easter is the first Sunday after the Paschal full moon of the Gregorian calendar.
fn find_easter(year: i16) -> Option<Date> {
    let lunar_cycle_year = year % 19;
    let century = year / 100;
    let century_correction = century - century / 4 - (8 * century + 13) / 25;
    let moon_offset = (19 * lunar_cycle_year + 15 + century_correction) % 30;
    let is_moon_a_day_early = moon_offset == 29 || (moon_offset == 28 && lunar_cycle_year > 10);
    let days_after_equinox = moon_offset - i16::from(is_moon_a_day_early);
    let full_moon = Date::new(year, 3, 21)
        .ok()?
        .checked_add(days_after_equinox.days())
        .ok()?;
    full_moon.nth_weekday(1, Weekday::Sunday).ok()
}
