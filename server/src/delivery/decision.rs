use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::events::AiVerdict;

/// Why an event was or was not sent to phones.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum DeliveryReason {
    Sent,
    /// It reached the server more than 5 minutes late, so one push covers all such events.
    SentInSummary,
    AwaitingVerdict,
    /// It continues an event that was sent, and has no new track.
    AlreadySent,
    Rejected,
    OutsideZone,
    TypeDisabled,
    Disarmed,
    /// The rule is `afterHoursOnly`, and the business was open.
    BusinessHours,
    PlanInactive,
}

impl DeliveryReason {
    pub fn is_sent(self) -> bool {
        matches!(self, Self::Sent | Self::SentInSummary)
    }
}

/// Everything but the verdict on which delivery depends, at the time of one detection.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
pub struct DeliveryConditions {
    pub is_in_zone: bool,
    pub is_type_enabled: bool,
    pub is_after_hours_only: bool,
    pub is_after_hours: bool,
    pub is_armed: bool,
    pub is_plan_inactive: bool,
    pub is_delayed: bool,
}

/// The only place that decides delivery. `is_already_sent` is true if the track caused an alert in
/// an event that this one continues.
pub fn decide_delivery(
    conditions: DeliveryConditions,
    verdict: AiVerdict,
    is_already_sent: bool,
) -> DeliveryReason {
    if verdict == AiVerdict::Rejected {
        DeliveryReason::Rejected
    } else if !conditions.is_in_zone {
        DeliveryReason::OutsideZone
    } else if !conditions.is_type_enabled {
        DeliveryReason::TypeDisabled
    } else if !conditions.is_armed {
        DeliveryReason::Disarmed
    } else if conditions.is_after_hours_only && !conditions.is_after_hours {
        DeliveryReason::BusinessHours
    } else if conditions.is_plan_inactive {
        DeliveryReason::PlanInactive
    } else if is_already_sent {
        DeliveryReason::AlreadySent
    } else if verdict == AiVerdict::Pending {
        DeliveryReason::AwaitingVerdict
    } else if conditions.is_delayed {
        DeliveryReason::SentInSummary
    } else {
        DeliveryReason::Sent
    }
}

impl DeliveryConditions {
    /// Whether a verified track would be delivered.
    pub fn are_met(self) -> bool {
        decide_delivery(self, AiVerdict::Verified, false).is_sent()
    }
}
