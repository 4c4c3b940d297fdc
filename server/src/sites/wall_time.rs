use std::fmt;
use std::str::FromStr;

use jiff::civil::Time;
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
