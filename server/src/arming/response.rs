//! The schedule as the app shows it.

use std::time::Duration;

use itertools::Itertools;
use jiff::civil::Date;
use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;
use yardlight_protocol::{SiteId, Timestamp};

use super::exceptions::{ArmingExceptionId, Exception, list_exceptions};
use super::slots::{ArmingSlot, list_slots};
use super::{Slot, WeeklySchedule, load_schedule};
use crate::sites::{Site, SiteTimeZone, WallTime};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ArmingSchedule {
    armed: bool,
    /// Null if the state never changes.
    #[schema(required)]
    armed_changes_at: Option<Timestamp>,
    slots: Vec<ArmingSlot>,
    /// The slots that arm the site exactly outside its business hours.
    after_hours_slots: Vec<Slot>,
    /// The exceptions that have not ended, by their start.
    exceptions: Vec<ArmingException>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ArmingException {
    id: ArmingExceptionId,
    site_id: SiteId,
    from: Date,
    /// Inclusive.
    to: Date,
    /// Null if the exception starts with the day `from`.
    #[schema(required)]
    start_time: Option<WallTime>,
    /// Null if the exception ends with the day `to`.
    #[schema(required)]
    end_time: Option<WallTime>,
    armed: bool,
    is_business_closed: bool,
    /// True for "Arm now" and "Disarm for".
    is_override: bool,
    /// True if a newer exception with the other state wins during part of this one.
    is_partly_superseded: bool,
    note: String,
}

impl ArmingSchedule {
    pub async fn load(
        connection: &mut SqliteConnection,
        site: &Site,
        now: Timestamp,
    ) -> sqlx::Result<Self> {
        let schedule = load_schedule(connection, site).await?;
        let mut exceptions = list_exceptions(connection, site.id).await?;
        exceptions.retain(|exception| exception.period.ends_at > now);
        Ok(Self {
            armed: schedule.is_armed(now),
            armed_changes_at: schedule.find_next_change(now),
            slots: list_slots(connection, site.id).await?,
            after_hours_slots: WeeklySchedule::from_closed_hours(&site.business_hours)
                .as_slots()
                .to_vec(),
            exceptions: exceptions
                .iter()
                .enumerate()
                .map(|(index, exception)| {
                    ArmingException::new(site, exception, &exceptions[index + 1..])
                })
                .sorted_by_key(|exception| (exception.from, exception.start_time))
                .collect(),
        })
    }
}

impl ArmingException {
    fn new(site: &Site, exception: &Exception, newer_exceptions: &[Exception]) -> Self {
        let period = exception.period;
        let is_partly_superseded = newer_exceptions.iter().any(|newer| {
            newer.period.armed != period.armed
                && newer.period.starts_at < period.ends_at
                && period.starts_at < newer.period.ends_at
        });
        Self {
            id: exception.id,
            site_id: site.id,
            from: period.starts_at.to_zoned(&site.time_zone).date(),
            to: get_date_before(period.ends_at, &site.time_zone),
            start_time: get_time_within_day(period.starts_at, &site.time_zone),
            end_time: get_time_within_day(period.ends_at, &site.time_zone),
            armed: period.armed,
            is_business_closed: period.is_business_closed,
            is_override: exception.is_override,
            is_partly_superseded,
            note: exception.note.clone(),
        }
    }
}

/// The site's date in the last millisecond before `at`.
fn get_date_before(at: Timestamp, time_zone: &SiteTimeZone) -> Date {
    (at - Duration::from_millis(1)).to_zoned(time_zone).date()
}

/// Returns `None` if a day starts at `at`, which is not 00:00 where a clock change skips midnight.
fn get_time_within_day(at: Timestamp, time_zone: &SiteTimeZone) -> Option<WallTime> {
    let site_time = at.to_zoned(time_zone);
    (site_time.date() == get_date_before(at, time_zone)).then(|| site_time.time().into())
}
