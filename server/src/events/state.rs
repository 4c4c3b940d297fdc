use std::time::Duration;

use yardlight_protocol::{Timestamp, TrackId};

use super::{AiVerdict, EventId, EventType};
use crate::delivery::{DeliveryConditions, DeliveryReason};

/// An event ends, and a dwell time restarts, after this long without a detection.
pub const MAX_DETECTION_GAP: Duration = Duration::from_secs(15);
/// Longer activity continues as a new event.
pub const MAX_EVENT_DURATION: Duration = Duration::from_mins(5);
/// The members of a group enter the view within this time of the first one.
const GROUP_ENTRY_DURATION: Duration = Duration::from_secs(15);

/// The part of an event that the `EventBuilder` reads and changes.
#[derive(Clone, Debug, PartialEq)]
pub struct EventState {
    pub id: EventId,
    pub event_type: EventType,
    pub is_in_zone: bool,
    pub is_type_enabled: bool,
    pub started_at: Timestamp,
    pub last_seen_at: Timestamp,
    /// When the subject of a loitering event entered the zone.
    pub dwell_started_at: Option<Timestamp>,
    pub has_ended: bool,
    pub is_dismissed: bool,
    /// The best verdict among the event's tracks.
    pub verdict: AiVerdict,
    pub delivery_reason: DeliveryReason,
    /// The track that the snapshot shows.
    pub subject_track_id: TrackId,
}

impl EventState {
    /// Whether the default filter of the Alerts list has the event.
    pub fn is_listed(&self) -> bool {
        self.is_in_zone && self.is_type_enabled && self.verdict != AiVerdict::Rejected
    }

    /// Whether the two differ at most in the time of the last detection, which the app does not see.
    pub fn has_same_attributes(&self, other: &Self) -> bool {
        let other = Self {
            last_seen_at: self.last_seen_at,
            ..*other
        };
        *self == other
    }

    /// `at` can be before the event, because tracks arrive newest first after an outage.
    pub(super) fn can_extend_to(&self, at: Timestamp) -> bool {
        at >= self.started_at - MAX_DETECTION_GAP
            && at <= self.last_seen_at + MAX_DETECTION_GAP
            && self.last_seen_at.max(at) <= self.started_at.min(at) + MAX_EVENT_DURATION
    }

    pub(super) fn extend_to(&mut self, at: Timestamp) {
        self.started_at = self.started_at.min(at);
        self.last_seen_at = self.last_seen_at.max(at);
        self.has_ended = false;
    }

    /// Whether a track that joined at `at` would be hidden: behind a dismissal, or in an event
    /// whose time and clip begin long before it with something that did not alert.
    pub(super) fn would_hide_track(&self, conditions: DeliveryConditions, at: Timestamp) -> bool {
        let is_less_important = match self.delivery_reason {
            DeliveryReason::Rejected => true,
            DeliveryReason::OutsideZone
            | DeliveryReason::TypeDisabled
            | DeliveryReason::Disarmed
            | DeliveryReason::BusinessHours
            | DeliveryReason::PlanInactive => conditions.are_met(),
            DeliveryReason::Sent
            | DeliveryReason::SentInSummary
            | DeliveryReason::AwaitingVerdict
            | DeliveryReason::AlreadySent => false,
        };
        self.is_dismissed || (is_less_important && at > self.started_at + GROUP_ENTRY_DURATION)
    }
}
