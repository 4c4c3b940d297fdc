//! Replays a camera's stored tracks through the production `EventBuilder`.

use std::collections::HashMap;
use std::time::Duration;

use itertools::Itertools;
use jiff::ToSpan;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;
use yardlight_protocol::{CameraId, Timestamp};

use super::AlertRule;
use crate::events::{CameraContext, EventBuilder, MAX_DETECTION_GAP, RuleContext};
use crate::rate_limit::RateLimit;
use crate::state::AppState;
use crate::tracks::{Track, TrackPath, TrackSummary, list_recent_tracks};

const DAY_COUNT: u8 = 7;
/// Bounds the time and memory of one preview.
const MAX_TRACK_COUNT: u16 = 20_000;

/// Limits the previews of one user.
pub fn create_preview_limit() -> RateLimit {
    RateLimit::new(60, Duration::from_secs(1))
}

/// Both counts use the site's current business hours and arming schedule.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RulePreview {
    /// Under the rule in the request.
    alert_count: usize,
    /// Under the saved rule.
    saved_rule_alert_count: usize,
    track_count: usize,
    /// True if the camera has more tracks than the 20,000 newest, which are replayed.
    is_partial: bool,
    /// Oldest first; the last one is today.
    days: Vec<RulePreviewDay>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RulePreviewDay {
    /// In site time.
    date: Date,
    alert_count: usize,
    saved_rule_alert_count: usize,
}

pub async fn build_preview(
    state: &AppState,
    camera_id: CameraId,
    rule: AlertRule,
) -> anyhow::Result<RulePreview> {
    let saved_rules = CameraContext::load(state, camera_id).await?.rules;
    let site_time = state.now().to_zoned(&saved_rules.schedule.time_zone);
    let first_day = site_time.checked_sub(i32::from(DAY_COUNT - 1).days())?;
    let from = Timestamp::from(&first_day.start_of_day()?);
    let reader = state.database.reader();
    let tracks = list_recent_tracks(reader, camera_id, from, MAX_TRACK_COUNT).await?;
    let draft_rules = RuleContext {
        rule,
        ..saved_rules.clone()
    };

    let replay = tokio::task::spawn_blocking(move || {
        let draft_counts = count_daily_alerts(&tracks, &draft_rules);
        let saved_counts = count_daily_alerts(&tracks, &saved_rules);
        let dates = first_day.date().series(1.day()).take(DAY_COUNT.into());
        let days: Vec<_> = dates
            .map(|date| RulePreviewDay {
                date,
                alert_count: draft_counts.get(&date).copied().unwrap_or(0),
                saved_rule_alert_count: saved_counts.get(&date).copied().unwrap_or(0),
            })
            .collect();
        RulePreview {
            alert_count: days.iter().map(|day| day.alert_count).sum(),
            saved_rule_alert_count: days.iter().map(|day| day.saved_rule_alert_count).sum(),
            track_count: tracks.len(),
            is_partial: tracks.len() == usize::from(MAX_TRACK_COUNT),
            days,
        }
    });
    Ok(replay.await?)
}

fn count_daily_alerts(
    stored_tracks: &[(TrackSummary, TrackPath)],
    rules: &RuleContext,
) -> HashMap<Date, usize> {
    let mut builder = EventBuilder::new(rules, Vec::new());
    let mut ended_events = Vec::new();
    let mut recent_tracks: Vec<Track> = Vec::new();
    let stored_tracks = stored_tracks.iter();
    for (summary, path) in stored_tracks.sorted_by_key(|(summary, _)| summary.started_at) {
        ended_events.extend(builder.take_ended_events(summary.started_at));
        recent_tracks
            .retain(|track| track.summary.last_seen_at + MAX_DETECTION_GAP >= summary.started_at);

        let mut track = Track::from_history(summary.clone(), path.clone());
        track.continue_visit(&recent_tracks);
        for point in path.as_points() {
            builder.add_detection(&mut track, *point, point.at);
        }
        recent_tracks.push(track);
    }
    ended_events.extend(builder.take_ended_events(Timestamp::MAX));
    ended_events
        .iter()
        .filter(|event| event.delivery_reason.is_sent())
        .map(|event| event.started_at.to_zoned(&rules.schedule.time_zone).date())
        .counts()
}
