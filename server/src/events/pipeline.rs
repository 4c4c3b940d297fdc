//! Applies a report or a verdict to the stored events, and starts what follows from each change.

use std::collections::HashSet;

use itertools::Itertools;
use sqlx::SqliteConnection;
use yardlight_protocol::{CameraId, SnapshotMetadata};

use super::changes::record_change;
use super::snapshots::{request_snapshot, store_frame};
use super::store::{
    add_event_track, list_event_states, record_detections, refresh_description, save_event,
};
use super::{
    AiVerdict, CameraContext, EventBuilder, EventState, EventType, MAX_DETECTION_GAP,
    publish_change,
};
use crate::clips::{CLIP_PADDING, request_clips};
use crate::delivery::{deliver_event, offer_to_monitoring};
use crate::realtime::ServerMessage;
use crate::state::AppState;
use crate::tracks::{PathPoint, Track, TrackSummary, save_track};
use crate::transaction::Transaction;

/// A note's durations and group size grow without any other change, so every report whose
/// sequence is a multiple of this refreshes the note.
const DESCRIPTION_REFRESH_INTERVAL: u32 = 5;
/// The events that one transaction ends.
const END_BATCH_SIZE: u8 = 20;

/// What a report or a verdict added to a track.
pub struct TrackChange {
    /// The track's row as it was read, or `None` for a new track.
    pub stored_summary: Option<TrackSummary>,
    pub points: Vec<PathPoint>,
    pub frame: Option<(SnapshotMetadata, Vec<u8>)>,
}

/// One event before and after a `TrackChange`.
struct EventChange<'a> {
    stored: Option<&'a EventState>,
    event: &'a EventState,
    has_new_detections: bool,
    has_new_track: bool,
    has_new_frame: bool,
    is_description_stale: bool,
}

impl EventChange<'_> {
    /// True for a new event.
    fn has_changed<T: PartialEq>(&self, get_value: impl Fn(&EventState) -> T) -> bool {
        self.stored.map(&get_value) != Some(get_value(self.event))
    }
}

/// Saves the track and every event that the change touches.
pub async fn apply_track_change(
    state: &AppState,
    transaction: &mut Transaction,
    context: &CameraContext,
    track: &mut Track,
    change: TrackChange,
) -> anyhow::Result<()> {
    let now = state.now();
    let stored_events =
        load_nearby_events(transaction, context.camera_id, track, &change.points).await?;
    let memberships = track.progress.memberships.iter();
    let earlier_event_ids: HashSet<_> = memberships.map(|membership| membership.event_id).collect();
    let mut builder = EventBuilder::new(&context.rules, stored_events.clone());
    let mut extended_event_ids = HashSet::new();
    for point in change.points {
        extended_event_ids.extend(builder.add_detection(track, point, now));
    }
    builder.apply_verdict(track);

    let stored_summary = change.stored_summary.as_ref();
    save_track(transaction, context, track, stored_summary, now).await?;
    let has_new_frame = change.frame.is_some();
    store_frame(transaction, track, change.frame, now).await?;

    let sequence = track.progress.last_sequence;
    let is_description_stale = sequence.is_multiple_of(DESCRIPTION_REFRESH_INTERVAL)
        || !stored_summary.is_some_and(|stored| stored.has_same_attributes(&track.summary));
    // Loitering goes last, so that its push replaces that of an intrusion from the same report.
    let events = builder.as_events().iter();
    for event in events.sorted_by_key(|event| event.event_type == EventType::Loitering) {
        let has_new_detections = extended_event_ids.contains(&event.id);
        if has_new_detections || track.progress.find_membership(event.id).is_some() {
            let event_change = EventChange {
                stored: stored_events.iter().find(|stored| stored.id == event.id),
                event,
                has_new_detections,
                has_new_track: has_new_detections && !earlier_event_ids.contains(&event.id),
                has_new_frame: has_new_frame && has_new_detections,
                is_description_stale,
            };
            save_event_change(state, transaction, context, track, event_change).await?;
        }
    }
    Ok(())
}

/// Loads the events that the track is in, and those that `points` could extend.
async fn load_nearby_events(
    connection: &mut SqliteConnection,
    camera_id: CameraId,
    track: &Track,
    points: &[PathPoint],
) -> sqlx::Result<Vec<EventState>> {
    let memberships = track.progress.memberships.iter();
    let time_limits = memberships
        .map(|membership| membership.last_seen_at)
        .chain(points.iter().map(|point| point.at))
        .minmax();
    let Some((earliest, latest)) = time_limits.into_option() else {
        return Ok(Vec::new());
    };
    let period = earliest - MAX_DETECTION_GAP..=latest + MAX_DETECTION_GAP;
    list_event_states(connection, camera_id, period).await
}

async fn save_event_change(
    state: &AppState,
    transaction: &mut Transaction,
    context: &CameraContext,
    track: &Track,
    change: EventChange<'_>,
) -> anyhow::Result<()> {
    let (event, track_id, now) = (change.event, track.summary.id, state.now());
    let mut is_visible = !change
        .stored
        .is_some_and(|stored| stored.has_same_attributes(event));
    if is_visible {
        save_event(transaction, context, event, now).await?;
    }
    if change.has_new_detections {
        record_detections(transaction, event, now).await?;
    }
    if change.has_new_track {
        add_event_track(transaction, event.id, track_id).await?;
    }
    if is_visible || change.has_new_track || change.is_description_stale {
        is_visible |= refresh_description(transaction, event).await?;
    }

    let is_sent = |event: &EventState| event.delivery_reason.is_sent();
    if is_sent(event) && change.has_changed(is_sent) {
        deliver_event(transaction, context, event, track, now).await?;
    }
    let has_new_view = change.has_new_frame || change.has_changed(|event| event.subject_track_id);
    if has_new_view && event.subject_track_id == track_id {
        request_snapshot(transaction, event).await?;
    }
    let is_newly_forwarded = offer_to_monitoring(transaction, context, event, now).await?;
    let is_clip_outdated =
        change.has_changed(|event| (event.started_at, event.has_ended, is_sent(event)));
    // The clip of an open event is complete once it has the video after the last detection.
    let has_resumed = change.has_new_detections
        && change
            .stored
            .is_some_and(|stored| now >= stored.last_seen_at + CLIP_PADDING);
    if is_clip_outdated || has_resumed || is_newly_forwarded {
        request_clips(transaction, event.id, now).await?;
    }
    if is_visible {
        publish_event_change(state, transaction, &change).await?;
    }
    Ok(())
}

/// An event that is created with its verdict, as loitering is, gets both of its messages.
async fn publish_event_change(
    state: &AppState,
    transaction: &mut Transaction,
    change: &EventChange<'_>,
) -> anyhow::Result<()> {
    let (org_id, event) = record_change(state, transaction, change.event.id).await?;
    let (site_id, event) = (event.site_id, Box::new(event));
    let is_new = change.stored.is_none();
    if is_new {
        let event = event.clone();
        transaction.publish_to_site(org_id, site_id, ServerMessage::EventNew { event });
    }
    if event.ai_verdict != AiVerdict::Pending && change.has_changed(|event| event.verdict) {
        transaction.publish_to_site(org_id, site_id, ServerMessage::EventVerified { event });
    } else if !is_new {
        transaction.publish_to_site(org_id, site_id, ServerMessage::EventUpdate { event });
    }
    Ok(())
}

/// Ends the events for which no report has arrived for `MAX_DETECTION_GAP`. This needs no message
/// from the gateway, so it also ends the events of one that vanished.
pub async fn end_silent_events(state: AppState) -> anyhow::Result<()> {
    loop {
        let now = state.now();
        let mut transaction = state.database.begin().await?;
        let ended_rows = sqlx::query!(
            r#"UPDATE events SET ended_at = last_seen_at
               WHERE id IN (
                   SELECT id FROM events INDEXED BY open_events
                   WHERE ended_at IS NULL AND last_reported_at <= ? LIMIT ?
               )
               RETURNING id, camera_id, last_seen_at"#,
            now - MAX_DETECTION_GAP,
            END_BATCH_SIZE
        )
        .fetch_all(&mut *transaction)
        .await?;
        for row in &ended_rows {
            let period = row.last_seen_at..=row.last_seen_at;
            let events = list_event_states(&mut transaction, row.camera_id, period).await?;
            if let Some(event) = events.iter().find(|event| event.id == row.id) {
                refresh_description(&mut transaction, event).await?;
            }
            request_clips(&mut transaction, row.id, now).await?;
            publish_change(&state, &mut transaction, row.id).await?;
        }
        transaction.commit().await?;
        if ended_rows.len() < usize::from(END_BATCH_SIZE) {
            return Ok(());
        }
    }
}
