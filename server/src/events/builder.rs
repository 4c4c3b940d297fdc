//! Turns the detections of one camera's tracks into events. The server, the rule preview and the
//! analysis of a video file all run this code.

use std::time::Duration;

use yardlight_protocol::{ObjectKind, Timestamp};

use super::{AiVerdict, EventId, EventState, EventType, MAX_DETECTION_GAP, RuleContext};
use crate::delivery::{DeliveryConditions, DeliveryReason, decide_delivery};
use crate::tracks::{Behavior, EventMembership, PathPoint, Track};

/// A detection that reaches the server later than this is delayed.
pub const MAX_REPORT_DELAY: Duration = Duration::from_mins(5);

pub struct EventBuilder<'a> {
    rules: &'a RuleContext,
    events: Vec<EventState>,
}

impl<'a> EventBuilder<'a> {
    /// `events` are the camera's events around the time of the detections that follow.
    pub fn new(rules: &'a RuleContext, events: Vec<EventState>) -> Self {
        Self { rules, events }
    }

    pub fn as_events(&self) -> &[EventState] {
        &self.events
    }

    /// Removes the events that no detection at or after `at` can extend.
    pub fn take_ended_events(&mut self, at: Timestamp) -> Vec<EventState> {
        let has_ended = |event: &mut EventState| at > event.last_seen_at + MAX_DETECTION_GAP;
        let ended_events = self.events.extract_if(.., has_ended);
        Vec::from_iter(ended_events.map(|event| EventState {
            has_ended: true,
            ..event
        }))
    }

    /// Evaluates the rules at the time of `point`, and returns the events that it belongs to.
    pub fn add_detection(
        &mut self,
        track: &mut Track,
        point: PathPoint,
        received_at: Timestamp,
    ) -> Vec<EventId> {
        let (rule, schedule) = (&self.rules.rule, &self.rules.schedule);
        let is_in_zone = rule.is_in_zone(&point.bounding_box);
        let is_after_hours = schedule.is_after_hours(point.at);
        track.summary.is_after_hours |= is_after_hours;
        if track.summary.verdict != AiVerdict::Pending {
            let memberships = &mut track.progress.memberships;
            memberships
                .retain(|membership| point.at <= membership.last_seen_at + MAX_DETECTION_GAP);
        }
        if track.summary.is_kind(ObjectKind::Animal) {
            self.reclassify_animal_events(track);
        }

        let mut event_ids = Vec::new();
        for event_type in self.classify_detection(track, point, is_in_zone, is_after_hours) {
            let conditions = DeliveryConditions {
                is_in_zone,
                is_type_enabled: rule.is_type_enabled(event_type),
                is_after_hours_only: rule.after_hours_only,
                is_after_hours,
                is_armed: schedule.is_armed(point.at),
                is_plan_inactive: self.rules.is_plan_inactive,
                is_delayed: received_at > point.at + MAX_REPORT_DELAY,
            };
            event_ids.push(self.add_to_event(track, event_type, conditions, point.at));
        }
        self.apply_verdict(track);
        event_ids
    }

    /// Passes the track's verdict to its events, and decides their delivery.
    pub fn apply_verdict(&mut self, track: &mut Track) {
        let (summary, visit) = (&track.summary, &mut track.progress.visit);
        for membership in &track.progress.memberships {
            let mut events = self.events.iter_mut();
            let Some(event) = events.find(|event| event.id == membership.event_id) else {
                continue;
            };
            if summary.verdict > event.verdict {
                event.verdict = summary.verdict;
                event.subject_track_id = summary.id;
            }

            let has_alerted = visit
                .iter()
                .any(|visit| visit.has_alerted(event.event_type));
            let reason = decide_delivery(membership.conditions, summary.verdict, has_alerted);
            // A summary does not count, so an intruder who outlasts an outage gets a push.
            if let (DeliveryReason::Sent, Some(visit)) = (reason, visit.as_mut()) {
                visit.alerts.insert(event.event_type, event.id);
            }
            if event.delivery_reason.is_sent() {
                continue;
            }
            if reason.is_sent() {
                event.subject_track_id = summary.id;
                event.is_dismissed = false;
            }
            if reason.is_sent() || summary.verdict == event.verdict {
                event.delivery_reason = reason;
            }
        }
    }

    /// The first detections of an animal can pass for a person, and so start an intrusion.
    fn reclassify_animal_events(&mut self, animal: &Track) {
        for event in &mut self.events {
            if event.subject_track_id == animal.summary.id {
                event.event_type = EventType::Person;
            }
        }
    }

    /// Returns the types of the events that the detection belongs to, and records the behaviors
    /// that it shows.
    fn classify_detection(
        &self,
        track: &mut Track,
        point: PathPoint,
        is_in_zone: bool,
        is_after_hours: bool,
    ) -> Vec<EventType> {
        let (kind, behaviors) = (
            track.summary.object_class.kind(),
            &mut track.summary.behaviors,
        );
        let mut presence_type = EventType::Person;
        if kind == ObjectKind::Vehicle {
            presence_type = EventType::Vehicle;
            track.progress.record_vehicle_position(point);
            if track.progress.is_parked(point.at) {
                behaviors.insert(Behavior::Parked);
                return Vec::new();
            }
        }
        if !is_in_zone {
            // Leaving the zone is the end of an event, not the start of another one.
            let is_leaving = track.progress.find_open_visit(point.at).is_some();
            return Vec::from_iter((!is_leaving).then_some(presence_type));
        }

        let visit_started_at = track.progress.extend_visit(point.at);
        let dwell_time = point.at.duration_since(visit_started_at);
        if kind == ObjectKind::Person && is_after_hours {
            behaviors.insert(Behavior::Intrusion);
            presence_type = EventType::Intrusion;
        }
        if kind == ObjectKind::Person && self.rules.rule.is_loitering(dwell_time) {
            behaviors.insert(Behavior::Loitering);
            return vec![presence_type, EventType::Loitering];
        }
        vec![presence_type]
    }

    fn add_to_event(
        &mut self,
        track: &mut Track,
        event_type: EventType,
        conditions: DeliveryConditions,
        at: Timestamp,
    ) -> EventId {
        let index = self.find_event_index(track, event_type, conditions, at);
        let event = match index {
            Some(index) => &mut self.events[index],
            None => self
                .events
                .push_mut(create_event(track, event_type, conditions, at)),
        };
        event.extend_to(at);
        event.is_type_enabled |= conditions.is_type_enabled;
        track.progress.record_membership(EventMembership {
            event_id: event.id,
            last_seen_at: at,
            conditions,
        });
        event.id
    }

    /// Prefers the event that the track is in, then one that was sent, then the newest.
    fn find_event_index(
        &self,
        track: &Track,
        event_type: EventType,
        conditions: DeliveryConditions,
        at: Timestamp,
    ) -> Option<usize> {
        let is_member = |event: &EventState| track.progress.find_membership(event.id).is_some();
        let can_join = |event: &EventState| match track.summary.object_class.kind() {
            ObjectKind::Animal => event.verdict == AiVerdict::Rejected,
            ObjectKind::Person | ObjectKind::Vehicle => !event.would_hide_track(conditions, at),
        };
        let candidates = self.events.iter().enumerate().filter(|(_, event)| {
            event.event_type == event_type
                && event.is_in_zone == conditions.is_in_zone
                && event.can_extend_to(at)
                && (is_member(event) || can_join(event))
        });
        let best_candidate = candidates.max_by_key(|(_, event)| {
            let is_sent = event.delivery_reason.is_sent();
            (is_member(event), is_sent, event.started_at)
        });
        best_candidate.map(|(index, _)| index)
    }
}

fn create_event(
    track: &Track,
    event_type: EventType,
    conditions: DeliveryConditions,
    at: Timestamp,
) -> EventState {
    let visit = track.progress.visit.as_ref();
    let loitering_visit = visit.filter(|_| event_type == EventType::Loitering);
    EventState {
        id: EventId::generate(),
        event_type,
        is_in_zone: conditions.is_in_zone,
        is_type_enabled: conditions.is_type_enabled,
        started_at: at,
        last_seen_at: at,
        dwell_started_at: loitering_visit.map(|visit| visit.started_at),
        has_ended: false,
        is_dismissed: false,
        verdict: AiVerdict::Pending,
        delivery_reason: DeliveryReason::AwaitingVerdict,
        subject_track_id: track.summary.id,
    }
}
