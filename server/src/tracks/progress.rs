//! The state that one report of a track leaves for the next.

use std::collections::BTreeMap;
use std::time::Duration;

use serde::{Deserialize, Serialize};
use yardlight_protocol::Timestamp;
use yardlight_vision::measure_displacement;

use super::PathPoint;
use crate::database::store_as_json;
use crate::delivery::DeliveryConditions;
use crate::events::{EventId, EventType, MAX_DETECTION_GAP};

/// A vehicle that stays within `MAX_PARKED_DISPLACEMENT` box sizes for this long is parked.
const PARKING_DURATION: Duration = Duration::from_secs(20);
const MAX_PARKED_DISPLACEMENT: f32 = 0.25;

#[derive(Clone, Debug, Default, Serialize, Deserialize)]
#[serde(default)]
pub struct TrackProgress {
    /// The `sequence` of the latest report.
    pub last_sequence: u32,
    pub is_closed: bool,
    /// The events to which the track's next verdict applies, oldest first.
    pub memberships: Vec<EventMembership>,
    pub visit: Option<ZoneVisit>,
    /// Where a vehicle was when it last moved.
    last_movement: Option<PathPoint>,
    /// Whether the previous detection was away from `last_movement`.
    was_displaced: bool,
}

store_as_json!(TrackProgress);

#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct EventMembership {
    pub event_id: EventId,
    pub last_seen_at: Timestamp,
    /// Those of the first detection at which they were met, or else of the latest one.
    pub conditions: DeliveryConditions,
}

/// A stay in the zone, with no gap longer than `MAX_DETECTION_GAP`.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct ZoneVisit {
    pub started_at: Timestamp,
    pub last_seen_at: Timestamp,
    /// The events under which this visit was pushed.
    pub alerts: BTreeMap<EventType, EventId>,
}

impl ZoneVisit {
    pub fn is_open(&self, at: Timestamp) -> bool {
        at <= self.last_seen_at + MAX_DETECTION_GAP
    }

    /// An intruder who stays past opening time becomes a `person`, which is no news.
    pub fn has_alerted(&self, event_type: EventType) -> bool {
        self.alerts.contains_key(&event_type)
            || (event_type == EventType::Person && self.alerts.contains_key(&EventType::Intrusion))
    }

    /// The alert that the visit's loitering alert replaces in the notification tray.
    pub fn find_presence_alert(&self) -> Option<EventId> {
        let intrusion = self.alerts.get(&EventType::Intrusion);
        intrusion.or(self.alerts.get(&EventType::Person)).copied()
    }
}

impl TrackProgress {
    pub fn find_membership(&self, event_id: EventId) -> Option<&EventMembership> {
        let mut memberships = self.memberships.iter();
        memberships.find(|membership| membership.event_id == event_id)
    }

    pub fn record_membership(&mut self, latest: EventMembership) {
        let mut memberships = self.memberships.iter_mut();
        match memberships.find(|membership| membership.event_id == latest.event_id) {
            Some(membership) if membership.conditions.are_met() => {
                membership.last_seen_at = latest.last_seen_at;
            }
            Some(membership) => *membership = latest,
            None => self.memberships.push(latest),
        }
    }

    pub fn find_open_visit(&self, at: Timestamp) -> Option<&ZoneVisit> {
        self.visit.as_ref().filter(|visit| visit.is_open(at))
    }

    /// Records a detection in the zone, and returns the start of its visit.
    pub fn extend_visit(&mut self, at: Timestamp) -> Timestamp {
        self.visit.take_if(|visit| !visit.is_open(at));
        let visit = self.visit.get_or_insert(ZoneVisit {
            started_at: at,
            last_seen_at: at,
            alerts: BTreeMap::new(),
        });
        visit.last_seen_at = at;
        visit.started_at
    }

    /// Movement takes two successive displaced detections, because one may be a detector error.
    pub fn record_vehicle_position(&mut self, point: PathPoint) {
        let last_movement = self.last_movement.get_or_insert(point);
        let displacement = measure_displacement(&last_movement.bounding_box, &point.bounding_box);
        let is_displaced = displacement > MAX_PARKED_DISPLACEMENT;
        let has_moved = is_displaced && self.was_displaced;
        if has_moved {
            *last_movement = point;
        }
        self.was_displaced = is_displaced && !has_moved;
    }

    pub fn is_parked(&self, at: Timestamp) -> bool {
        self.last_movement
            .is_some_and(|movement| at >= movement.at + PARKING_DURATION)
    }
}
