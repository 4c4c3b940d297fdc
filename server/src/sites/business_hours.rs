use garde::Validate;
use jiff::ZonedDateTime;
use jiff::civil::Weekday;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::WallTime;
use crate::database::store_as_json;

/// `[open, close)` in site time. A `close` before `open` is on the next day.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, Validate)]
pub struct OpeningHours {
    #[garde(skip)]
    pub open: WallTime,
    #[garde(custom(WallTime::check_range_from(self.open)))]
    pub close: WallTime,
}

/// A day that is missing or null is closed.
#[derive(Clone, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, Validate)]
#[serde(deny_unknown_fields)]
pub struct BusinessHours {
    #[garde(dive)]
    pub sun: Option<OpeningHours>,
    #[garde(dive)]
    pub mon: Option<OpeningHours>,
    #[garde(dive)]
    pub tue: Option<OpeningHours>,
    #[garde(dive)]
    pub wed: Option<OpeningHours>,
    #[garde(dive)]
    pub thu: Option<OpeningHours>,
    #[garde(dive)]
    pub fri: Option<OpeningHours>,
    #[garde(dive)]
    pub sat: Option<OpeningHours>,
}

store_as_json!(BusinessHours);

impl OpeningHours {
    pub fn is_overnight(self) -> bool {
        self.close < self.open
    }
}

impl BusinessHours {
    pub fn get_opening_hours(&self, weekday: Weekday) -> Option<OpeningHours> {
        match weekday {
            Weekday::Sunday => self.sun,
            Weekday::Monday => self.mon,
            Weekday::Tuesday => self.tue,
            Weekday::Wednesday => self.wed,
            Weekday::Thursday => self.thu,
            Weekday::Friday => self.fri,
            Weekday::Saturday => self.sat,
        }
    }

    pub fn is_open(&self, site_time: &ZonedDateTime) -> bool {
        let time = WallTime::from(site_time.time());
        let today = self.get_opening_hours(site_time.weekday());
        let yesterday = self.get_opening_hours(site_time.weekday().previous());
        today
            .is_some_and(|hours| hours.open <= time && (time < hours.close || hours.is_overnight()))
            || yesterday.is_some_and(|hours| hours.is_overnight() && time < hours.close)
    }
}
