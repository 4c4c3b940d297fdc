use std::collections::HashMap;

use serde::Serialize;
use utoipa::ToSchema;
use yardlight_protocol::{CameraId, Timestamp};

use super::ranking::Match;
use super::signature::MatchQuality;
use crate::error::ApiResult;
use crate::events::{EventId, get_events};
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SearchResult {
    event_id: EventId,
    /// Null until the clip is stored.
    #[schema(required)]
    clip_key: Option<String>,
    /// The moment in the clip that shows the match best.
    at: Timestamp,
    /// From 0 to 1: the detector's best score for the object, reduced unless `quality` is `exact`.
    confidence: f32,
    quality: MatchQuality,
    camera_id: CameraId,
    camera_name: String,
    clip_expired: bool,
    #[schema(required)]
    thumbnail_url: Option<String>,
    /// Changes when the thumbnail does.
    #[schema(required)]
    snapshot_at: Option<Timestamp>,
}

/// Adds the present state of each match's event, so that a stored match can have expired.
pub async fn load_results(state: &AppState, matches: &[Match]) -> ApiResult<Vec<SearchResult>> {
    let event_ids: Vec<_> = matches.iter().map(|found| found.event_id).collect();
    let events = get_events(state, state.database.reader(), &event_ids).await?;
    let mut events: HashMap<_, _> = events.into_iter().map(|event| (event.id, event)).collect();
    let results = matches.iter().filter_map(|found| {
        let event = events.remove(&found.event_id)?;
        Some(SearchResult {
            event_id: event.id,
            clip_key: event.clip_key,
            at: found.at,
            confidence: found.confidence,
            quality: found.quality,
            camera_id: event.camera_id,
            camera_name: event.camera_name,
            clip_expired: event.clip_expired,
            thumbnail_url: event.thumbnail_url,
            snapshot_at: event.snapshot_at,
        })
    });
    Ok(results.collect())
}
