use std::fmt;
use std::ops::Deref;
use std::str::FromStr;

use jiff::tz::TimeZone;
use serde_with::{DeserializeFromStr, SerializeDisplay};
use utoipa::ToSchema;
use yardlight_protocol::store_as_text;

/// A time zone by its IANA name, such as `America/Chicago`.
#[derive(Clone, Debug, PartialEq, Eq, SerializeDisplay, DeserializeFromStr, ToSchema)]
#[schema(value_type = String, examples("America/Chicago"))]
pub struct SiteTimeZone(TimeZone);

store_as_text!(SiteTimeZone);

#[derive(Debug, thiserror::Error)]
#[error("This time zone is not known. Use a name like America/Chicago.")]
pub struct UnknownTimeZone;

impl FromStr for SiteTimeZone {
    type Err = UnknownTimeZone;

    fn from_str(name: &str) -> Result<Self, Self::Err> {
        let time_zone = TimeZone::get(name.trim())
            .ok()
            .filter(|zone| zone.iana_name().is_some());
        time_zone.map(Self).ok_or(UnknownTimeZone)
    }
}

impl fmt::Display for SiteTimeZone {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(
            self.0
                .iana_name()
                .expect("from_str accepts only named zones"),
        )
    }
}

impl Deref for SiteTimeZone {
    type Target = TimeZone;

    fn deref(&self) -> &TimeZone {
        &self.0
    }
}
