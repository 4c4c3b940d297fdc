//! Names the people or vehicles of an event, as the subject of a sentence.

use std::time::Duration;

use itertools::Itertools;
use yardlight_protocol::{Color, ObjectClass};

use crate::tracks::TrackSummary;

/// Two tracks of one object can overlap for a moment; tracks that overlap longer are two objects.
const MIN_CONCURRENT_DURATION: Duration = Duration::from_millis(1500);

pub fn are_concurrent(first: &TrackSummary, second: &TrackSummary) -> bool {
    let overlap_start = first.started_at.max(second.started_at);
    let overlap_end = first.last_seen_at.min(second.last_seen_at);
    first.id != second.id && overlap_end >= overlap_start + MIN_CONCURRENT_DURATION
}

/// One object can leave several tracks in sequence, so a sentence names only the largest set of
/// tracks that were in view together. Among equal sets it takes that of the longest track.
fn find_largest_group<'a>(tracks: &[&'a TrackSummary]) -> Vec<&'a TrackSummary> {
    let latest_members = tracks
        .iter()
        .sorted_by_key(|track| track.last_seen_at.duration_since(track.started_at));
    let groups = latest_members.map(|latest| {
        let members = tracks.iter().copied().filter(|track| {
            track.id == latest.id
                || (track.started_at <= latest.started_at && are_concurrent(track, latest))
        });
        members.collect::<Vec<_>>()
    });
    groups.max_by_key(Vec::len).unwrap_or_default()
}

/// For example, "A person in red carrying a bag" or "Two people in dark clothing".
pub fn describe_people(tracks: &[&TrackSummary]) -> String {
    let people = find_largest_group(tracks);
    let colors: Option<Vec<_>> = people.iter().map(|person| person.color).unique().collect();
    let clothing = match colors.as_deref() {
        Some([Color::Black]) => " in dark clothing".to_owned(),
        Some([color]) => format!(" in {}", color.as_ref()),
        Some([first, second]) => format!(" in {} and {}", first.as_ref(), second.as_ref()),
        _ => String::new(),
    };
    match people.as_slice() {
        [person] if person.object_class == ObjectClass::Bicycle => "A cyclist".to_owned(),
        [person] if person.has_bag => format!("A person{clothing} carrying a bag"),
        [] | [_] => format!("A person{clothing}"),
        [_, _] => format!("Two people{clothing}"),
        [_, _, _] => format!("Three people{clothing}"),
        _ => format!("A group of {} people", people.len()),
    }
}

/// For example, "A white car", "A white car and a red truck" or "Several vehicles".
pub fn describe_vehicles(tracks: &[&TrackSummary]) -> String {
    let names = tracks.iter().map(|track| name_vehicle(track));
    let names: Vec<_> = names.unique().collect();
    let mut text = match (names.as_slice(), find_largest_group(tracks).len()) {
        ([name], 1) => name.clone(),
        ([first, second], _) if tracks.len() == 2 => format!("{first} and {second}"),
        _ if tracks.len() == 2 => "two vehicles".to_owned(),
        _ => "several vehicles".to_owned(),
    };
    text[..1].make_ascii_uppercase();
    text
}

fn name_vehicle(track: &TrackSummary) -> String {
    let class = track.object_class.as_ref();
    match track.color {
        Some(Color::Orange) => format!("an orange {class}"),
        Some(color) => format!("a {} {class}", color.as_ref()),
        None => format!("a {class}"),
    }
}
