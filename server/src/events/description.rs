//! An event's labels and AI note, from what was measured about its tracks.

use std::time::Duration;

use itertools::Itertools;
use yardlight_protocol::{ObjectKind, TrackId};

use super::subject::{are_concurrent, describe_people, describe_vehicles};
use super::{AiVerdict, EventState, EventType};
use crate::tracks::{Behavior, TrackSummary};
use crate::verification::VerificationOutcome;

/// A note leaves out a shorter duration.
const MIN_NOTED_DURATION: Duration = Duration::from_secs(5);

#[derive(Debug, PartialEq)]
pub struct EventDescription {
    pub labels: Vec<String>,
    pub note: String,
}

/// Adds `Behavior::Group` to people who were in view together, and returns the changed tracks.
pub fn mark_groups(tracks: &mut [TrackSummary]) -> Vec<TrackId> {
    let people = tracks
        .iter()
        .filter(|track| track.is_kind(ObjectKind::Person) && track.verdict.is_deliverable());
    let new_member_ids: Vec<_> = people
        .clone()
        .filter(|person| !person.behaviors.contains(Behavior::Group))
        .filter(|person| people.clone().any(|other| are_concurrent(person, other)))
        .map(|person| person.id)
        .collect();
    for track in tracks {
        if new_member_ids.contains(&track.id) {
            track.behaviors.insert(Behavior::Group);
        }
    }
    new_member_ids
}

pub fn describe_event(event: &EventState, tracks: &[TrackSummary]) -> EventDescription {
    // A track that is rejected, or pending beside a verified one, may be nothing at all.
    let subjects: Vec<_> = tracks
        .iter()
        .filter(|track| track.verdict.is_deliverable() || event.verdict == AiVerdict::Pending)
        .sorted_by_key(|track| track.started_at)
        .collect();
    let has_animal = tracks.iter().any(|track| track.is_kind(ObjectKind::Animal));
    let labels = subjects.iter().flat_map(|track| list_labels(track));
    let labels = labels.chain(has_animal.then(|| "animal".to_owned()));
    EventDescription {
        labels: labels.unique().collect(),
        note: write_note(event, &subjects, has_animal),
    }
}

fn list_labels(track: &TrackSummary) -> Vec<String> {
    let attributes = [
        track.is_kind(ObjectKind::Vehicle).then_some("vehicle"),
        track.is_kind(ObjectKind::Person).then_some("person"),
        Some(track.object_class.as_ref()),
        track.color.as_ref().map(AsRef::as_ref),
        track.has_bag.then_some("backpack"),
    ];
    let attributes = attributes.into_iter().flatten().map(str::to_owned);
    let behaviors = track.behaviors.iter();
    Vec::from_iter(attributes.chain(behaviors.map(|behavior| behavior.as_ref().to_owned())))
}

fn write_note(event: &EventState, subjects: &[&TrackSummary], has_animal: bool) -> String {
    let noun = match event.event_type {
        EventType::Vehicle => "vehicle",
        EventType::Person | EventType::Intrusion | EventType::Loitering => "person",
    };
    match event.verdict {
        AiVerdict::Pending => format!("Checking what looks like a {noun}."),
        AiVerdict::Rejected if has_animal => "It was an animal, not a person.".to_owned(),
        AiVerdict::Rejected => format!("Something moved, but a closer look found no {noun}."),
        AiVerdict::Verified => describe_activity(event, subjects),
        AiVerdict::Unverified => {
            let outcomes = subjects.iter().map(|track| track.verification_outcome);
            let caveat = match outcomes.max().flatten() {
                Some(VerificationOutcome::TimedOut) => "The AI check did not finish in time.",
                Some(VerificationOutcome::Failed) => "The AI could not check the pictures.",
                Some(VerificationOutcome::NotFound) => "A later AI check did not confirm this.",
                _ => "The AI is not certain.",
            };
            format!("{} {caveat}", describe_activity(event, subjects))
        }
    }
}

fn describe_activity(event: &EventState, subjects: &[&TrackSummary]) -> String {
    let is_shared = |behavior| {
        let mut subjects = subjects.iter();
        subjects.all(|track| track.behaviors.contains(behavior))
    };
    let is_after_hours = match event.event_type {
        EventType::Intrusion => true,
        EventType::Person if event.is_in_zone => false,
        _ => subjects.iter().any(|track| track.is_after_hours),
    };
    let circumstance = match (event.is_in_zone, is_after_hours) {
        (false, _) => "outside the zone",
        (true, true) => "after hours",
        (true, false) => "during business hours",
    };
    let stay_started_at = event.dwell_started_at.unwrap_or(event.started_at);
    let duration = event.last_seen_at.duration_since(stay_started_at);

    if event.event_type == EventType::Vehicle {
        let action = if is_shared(Behavior::Parked) {
            "arrived and parked"
        } else if is_shared(Behavior::Arriving) {
            "drove up"
        } else if is_shared(Behavior::Leaving) {
            "drove away"
        } else if event.has_ended {
            "drove by"
        } else {
            "drove into view"
        };
        return format!("{} {action} {circumstance}.", describe_vehicles(subjects));
    }

    let people = describe_people(subjects);
    if event.event_type == EventType::Loitering {
        let stay = describe_dwell_time(duration, event.has_ended);
        return format!("{people} stayed for {stay} {circumstance}.");
    }
    let action = if is_shared(Behavior::Running) {
        "ran through the area"
    } else if event.event_type == EventType::Intrusion {
        "entered the area"
    } else {
        "came into view"
    };
    if event.has_ended && duration >= MIN_NOTED_DURATION {
        let stay = format_seconds(duration.as_secs());
        format!("{people} {action} {circumstance} and stayed {stay}.")
    } else {
        format!("{people} {action} {circumstance}.")
    }
}

/// While the event is open the text counts whole half minutes, so that it rarely changes.
fn describe_dwell_time(duration: Duration, has_ended: bool) -> String {
    let seconds = duration.as_secs();
    if has_ended {
        format_seconds(seconds)
    } else {
        format!("over {}", format_seconds(seconds - seconds % 30))
    }
}

fn format_seconds(seconds: u64) -> String {
    let parts = [
        (seconds / 3600, "hour"),
        (seconds / 60 % 60, "minute"),
        (seconds % 60, "second"),
    ];
    let parts = parts.into_iter().filter(|(count, _)| *count > 0).take(2);
    parts
        .map(|(count, unit)| format!("{count} {unit}{}", if count == 1 { "" } else { "s" }))
        .join(" ")
}
