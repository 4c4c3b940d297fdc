//! The crops that wait for verification, and the recording of their outcome.

use sqlx::SqliteConnection;
use sqlx::types::Json;
use yardlight_protocol::{CameraId, SnapshotMetadata, Timestamp, TrackId};

use super::{TimeOutVerification, VerificationOutcome, VerifyTrack};
use crate::events::{AiVerdict, CameraContext, TrackChange, apply_track_change};
use crate::state::AppState;
use crate::tracks::Track;
use crate::transaction::Transaction;

/// The crops of further reports are dropped while this many of one track's reports wait.
const MAX_QUEUED_REPORT_COUNT: usize = 10;

/// Queues the crops of the track's latest report, and starts their timeout.
pub async fn request_verification(
    transaction: &mut Transaction,
    camera_id: CameraId,
    track: &Track,
    crops: Vec<(SnapshotMetadata, Vec<u8>)>,
    received_at: Timestamp,
) -> anyhow::Result<()> {
    if !track.summary.needs_verification() {
        return Ok(());
    }
    let is_queued = !crops.is_empty() && queue_crops(transaction, camera_id, track, crops).await?;
    let verdict = track.summary.verdict;
    // A track without crops gets a timeout too, so that no verdict stays pending.
    if verdict == AiVerdict::Pending || (verdict == AiVerdict::Rejected && is_queued) {
        TimeOutVerification::schedule(transaction, camera_id, track, received_at).await?;
    }
    Ok(())
}

async fn queue_crops(
    transaction: &mut Transaction,
    camera_id: CameraId,
    track: &Track,
    crops: Vec<(SnapshotMetadata, Vec<u8>)>,
) -> anyhow::Result<bool> {
    let queued_sequences = list_queued_sequences(transaction, track.summary.id).await?;
    if queued_sequences.len() >= MAX_QUEUED_REPORT_COUNT {
        return Ok(false);
    }
    for (metadata, jpeg) in crops {
        sqlx::query!(
            "INSERT INTO pending_crops (track_id, report_sequence, bounding_box, jpeg)
             VALUES (?, ?, ?, ?)",
            track.summary.id,
            track.progress.last_sequence,
            Json(metadata.bounding_box),
            jpeg
        )
        .execute(&mut **transaction)
        .await?;
    }
    // A track has one job at a time, because its first verified report makes the others needless.
    if queued_sequences.is_empty() {
        let job = VerifyTrack::new(camera_id, track);
        transaction.enqueue_job(&job).await?;
    }
    Ok(true)
}

/// Returns the `sequence` of each of the track's reports whose crops wait.
pub async fn list_queued_sequences(
    connection: &mut SqliteConnection,
    track_id: TrackId,
) -> sqlx::Result<Vec<u32>> {
    sqlx::query_scalar!(
        "SELECT DISTINCT report_sequence FROM pending_crops WHERE track_id = ?",
        track_id
    )
    .fetch_all(connection)
    .await
}

pub async fn record_outcome(
    state: &AppState,
    transaction: &mut Transaction,
    context: &CameraContext,
    track: &mut Track,
    outcome: VerificationOutcome,
) -> anyhow::Result<()> {
    let change = TrackChange {
        stored_summary: Some(track.summary.clone()),
        points: Vec::new(),
        frame: None,
    };
    track.summary.apply_outcome(outcome);
    let metrics = state.metrics.clone();
    transaction.run_after_commit(move || metrics.record_verdict(outcome));
    apply_track_change(state, transaction, context, track, change).await
}
