//! Selects and orders the events that answer a question.

use std::collections::BTreeMap;
use std::time::Duration;

use itertools::Itertools;
use serde::{Deserialize, Serialize};
use sqlx::SqliteConnection;
use yardlight_protocol::Timestamp;

use super::index::{self, TrackEvent, TrackScope};
use super::interpreter::SearchCriteria;
use super::signature::{MatchQuality, Signature};
use crate::clips::is_expired;
use crate::events::{EventId, EventType};
use crate::tracks::Behavior;

pub const MAX_RESULT_COUNT: usize = 50;
/// More than `MAX_RESULT_COUNT`, because the tracks of one event give one result.
const MAX_TRACK_COUNT: u16 = 200;

/// What the history stores of a result.
#[derive(Clone, Debug, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Match {
    pub event_id: EventId,
    pub at: Timestamp,
    pub confidence: f32,
    pub quality: MatchQuality,
}

/// Returns the newest events of the best quality, followed by those of lower qualities while there
/// is room. Each quality is ordered by confidence.
pub async fn find_matches(
    connection: &mut SqliteConnection,
    criteria: &SearchCriteria,
    scope: &TrackScope,
    now: Timestamp,
) -> anyhow::Result<Vec<Match>> {
    let mut signatures_by_quality = BTreeMap::<MatchQuality, Vec<String>>::new();
    for signature in index::list_signatures(connection, scope.site_id).await? {
        if let Some(quality) = signature.parse::<Signature>()?.match_criteria(criteria) {
            signatures_by_quality
                .entry(quality)
                .or_default()
                .push(signature);
        }
    }

    let mut matches = Vec::new();
    for (quality, signatures) in signatures_by_quality {
        if matches.len() == MAX_RESULT_COUNT {
            break;
        }
        let mut rows =
            index::list_track_events(connection, scope, &signatures, MAX_TRACK_COUNT).await?;
        rows.retain(|row| !is_expired(row.event_started_at, now));
        let found = rows
            .chunk_by(|first, second| first.track_id == second.track_id)
            .filter_map(|track_events| choose_event(track_events, criteria, scope))
            .map(|row| Match {
                event_id: row.event_id,
                at: find_match_time(row, scope),
                confidence: row.score * quality.get_confidence_factor(),
                quality,
            });
        let distinct = matches
            .into_iter()
            .chain(found)
            .unique_by(|found| found.event_id);
        matches = distinct.take(MAX_RESULT_COUNT).collect();
    }
    matches.sort_by(|first, second| {
        first
            .quality
            .cmp(&second.quality)
            .then(second.confidence.total_cmp(&first.confidence))
    });
    Ok(matches)
}

/// Of one track's events, chooses the one that shows the requested behavior, and otherwise the one
/// nearest to the best view of the object.
fn choose_event<'a>(
    track_events: &'a [TrackEvent],
    criteria: &SearchCriteria,
    scope: &TrackScope,
) -> Option<&'a TrackEvent> {
    let behaviors = &criteria.included.behaviors;
    track_events.iter().min_by_key(|row| {
        let shows_behavior = match row.event_type {
            EventType::Loitering => behaviors.contains(&Behavior::Loitering),
            EventType::Intrusion => behaviors.contains(&Behavior::Intrusion),
            EventType::Person | EventType::Vehicle => false,
        };
        let distance = find_match_time(row, scope)
            .as_millis()
            .abs_diff(row.best_seen_at.as_millis());
        (!shows_behavior, distance, row.event_started_at)
    })
}

/// Returns the time nearest to the best view that is inside both the event and the searched range.
fn find_match_time(row: &TrackEvent, scope: &TrackScope) -> Timestamp {
    let earliest = row.event_started_at.max(scope.time_range.start);
    let latest = row
        .event_last_seen_at
        .min(scope.time_range.end - Duration::from_millis(1));
    row.best_seen_at.min(latest).max(earliest)
}
