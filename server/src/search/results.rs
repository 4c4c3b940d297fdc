use std::collections::HashMap;

use serde::Serialize;
use sqlx::types::Json;
use utoipa::ToSchema;
use yardlight_protocol::{CameraId, Timestamp};

use super::ranking::Match;
use super::signature::MatchQuality;
use crate::clips::is_expired;
use crate::error::ApiResult;
use crate::events::EventId;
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
    let event_ids = Json(
        matches
            .iter()
            .map(|found| found.event_id)
            .collect::<Vec<_>>(),
    );
    let rows = sqlx::query!(
        "SELECT events.id, camera_id, cameras.name AS camera_name, started_at, clip_key,
                clip_expired, thumb_key, events.snapshot_at
         FROM events JOIN cameras ON cameras.id = camera_id
         WHERE events.id IN (SELECT value FROM json_each(?))",
        event_ids
    )
    .fetch_all(state.database.reader())
    .await?;
    let mut events: HashMap<_, _> = rows.into_iter().map(|row| (row.id, row)).collect();

    let mut results = Vec::new();
    for found in matches {
        let Some(event) = events.remove(&found.event_id) else {
            continue;
        };
        let clip_expired = event.clip_expired || is_expired(event.started_at, state.now());
        let thumbnail_url = match event.thumb_key.filter(|_| !clip_expired) {
            Some(key) => Some(state.storage.sign_url(&key).await?),
            None => None,
        };
        results.push(SearchResult {
            event_id: found.event_id,
            clip_key: event.clip_key.filter(|_| !clip_expired),
            at: found.at,
            confidence: found.confidence,
            quality: found.quality,
            camera_id: event.camera_id,
            camera_name: event.camera_name,
            clip_expired,
            thumbnail_url,
            snapshot_at: event.snapshot_at,
        });
    }
    Ok(results)
}
