use std::fmt;
use std::ops::Deref;
use std::str::FromStr;

use anyhow::Context;
use jiff::civil::DateTime;
use jiff::tz::TimeZone;
use serde_with::{DeserializeFromStr, SerializeDisplay};
use utoipa::ToSchema;
use yardlight_protocol::{Timestamp, store_as_text};

/// A time zone by its IANA name, such as `America/Chicago`.
#[derive(Clone, Debug, PartialEq, Eq, SerializeDisplay, DeserializeFromStr, ToSchema)]
#[schema(value_type = String, examples("America/Chicago"))]
pub struct SiteTimeZone(TimeZone);

store_as_text!(SiteTimeZone);

#[derive(Debug, thiserror::Error)]
#[error("This time zone is not known. Use a name like America/Chicago.")]
pub struct UnknownTimeZone;

impl SiteTimeZone {
    /// The first instant at which the wall clock shows `datetime` or later: the first of a repeated
    /// time, and the clock change itself for a skipped time.
    pub fn find_first_instant(&self, datetime: DateTime) -> anyhow::Result<Timestamp> {
        let earlier = self.0.to_ambiguous_timestamp(datetime).earlier()?;
        if self.0.to_datetime(earlier) == datetime {
            return Ok(earlier.into());
        }
        let transition = self.0.following(earlier).next();
        Ok(transition
            .context("a skipped time has no transition")?
            .timestamp()
            .into())
    }

    /// Formats `at` as `2:14 AM CDT`.
    pub fn format_time(&self, at: Timestamp) -> String {
        at.to_zoned(self).strftime("%-I:%M %p %Z").to_string()
    }

    /// Formats `at` as `Mar 16, 2:14 AM CDT`.
    pub fn format_date_time(&self, at: Timestamp) -> String {
        format!(
            "{}, {}",
            at.to_zoned(self).strftime("%b %-d"),
            self.format_time(at)
        )
    }
}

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
