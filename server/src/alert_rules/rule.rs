use std::ops::RangeInclusive;
use std::time::Duration;

use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use yardlight_protocol::BoundingBox;

use super::Zone;
use crate::events::EventType;

const LOITER_SECONDS_LIMITS: RangeInclusive<u32> = 30..=600;

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[schema(as = AlertRuleInput)]
#[garde(allow_unvalidated)]
pub struct AlertRule {
    pub vehicles: bool,
    /// Governs both `intrusion` and `person` events.
    pub intruders: bool,
    pub loitering: bool,
    pub after_hours_only: bool,
    #[garde(custom(check_loiter_seconds))]
    #[schema(minimum = 30, maximum = 600)]
    pub loiter_seconds: u32,
    /// Null means the whole frame.
    #[garde(inner(custom(Zone::check_shape)))]
    #[schema(required)]
    pub zone: Option<Zone>,
}

impl Default for AlertRule {
    fn default() -> Self {
        Self {
            vehicles: true,
            intruders: true,
            loitering: true,
            after_hours_only: false,
            loiter_seconds: 60,
            zone: None,
        }
    }
}

impl AlertRule {
    pub fn is_type_enabled(&self, event_type: EventType) -> bool {
        match event_type {
            EventType::Vehicle => self.vehicles,
            EventType::Person | EventType::Intrusion => self.intruders,
            EventType::Loitering => self.loitering,
        }
    }

    pub fn is_in_zone(&self, bounding_box: &BoundingBox) -> bool {
        let zone = self.zone.as_ref();
        zone.is_none_or(|zone| zone.contains(bounding_box.bottom_center()))
    }

    pub fn is_loitering(&self, dwell_time: Duration) -> bool {
        dwell_time >= Duration::from_secs(self.loiter_seconds.into())
    }
}

fn check_loiter_seconds(seconds: &u32, (): &()) -> garde::Result {
    if LOITER_SECONDS_LIMITS.contains(seconds) {
        return Ok(());
    }
    let (min, max) = LOITER_SECONDS_LIMITS.into_inner();
    let message = format!("Choose a time from {min} to {max} seconds.");
    Err(garde::Error::new(message))
}
