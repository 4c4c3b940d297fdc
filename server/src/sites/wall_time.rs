use std::fmt;
use std::str::FromStr;
use std::time::Duration;

use jiff::civil::{Date, DateTime, Time};
use serde_with::{DeserializeFromStr, SerializeDisplay};
use utoipa::ToSchema;
use yardlight_protocol::store_as_text;

/// A wall-clock time as `HH:mm`, from `00:00` to `24:00`, the end of the day.
#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    SerializeDisplay,
    DeserializeFromStr,
    ToSchema,
)]
#[schema(value_type = String, examples("18:00"))]
pub struct WallTime(i16);

store_as_text!(WallTime);

#[derive(Debug, thiserror::Error)]
#[error("Use a time from 00:00 to 24:00.")]
pub struct InvalidWallTime;

impl WallTime {
    pub const START_OF_DAY: Self = Self(0);
    pub const END_OF_DAY: Self = Self(24 * 60);

    pub fn as_minute_of_day(self) -> i16 {
        self.0
    }

    /// The wall-clock time since midnight.
    pub fn as_duration(self) -> Duration {
        Duration::from_mins(self.0.unsigned_abs().into())
    }

    /// 24:00 gives the start of the day after `date`.
    pub fn to_datetime(self, date: Date) -> DateTime {
        DateTime::from(date).saturating_add(self.as_duration())
    }

    /// Rejects the end of a range that has no length: `#[garde(custom(check_range_from(start)))]`.
    pub fn check_range_from(start: Self) -> impl Fn(&Self, &()) -> garde::Result {
        move |end, ()| {
            if start == *end || (start, *end) == (Self::END_OF_DAY, Self::START_OF_DAY) {
                return Err(garde::Error::new(
                    "The start and the end cannot be the same time.",
                ));
            }
            Ok(())
        }
    }
}

impl From<Time> for WallTime {
    fn from(time: Time) -> Self {
        Self(i16::from(time.hour()) * 60 + i16::from(time.minute()))
    }
}

impl FromStr for WallTime {
    type Err = InvalidWallTime;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        match text.trim() {
            "24:00" => Ok(Self::END_OF_DAY),
            text => Time::strptime("%H:%M", text)
                .map(Self::from)
                .map_err(|_| InvalidWallTime),
        }
    }
}

impl fmt::Display for WallTime {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{:02}:{:02}", self.0 / 60, self.0 % 60)
    }
}
