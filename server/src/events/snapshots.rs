//! Moves an event's snapshot from the database to object storage, off the path of its alert.

use std::time::Duration;

use serde::{Deserialize, Serialize};
use sqlx::SqliteConnection;
use sqlx::types::Json;
use yardlight_protocol::{BoundingBox, SnapshotMetadata, Timestamp, TrackId};
use yardlight_vision::crop_thumbnail;

use super::{EventId, EventState, publish_change};
use crate::clips::DeleteObjects;
use crate::delivery::DeliveryReason;
use crate::jobs::{Job, JobResult};
use crate::state::AppState;
use crate::tracks::Track;
use crate::transaction::Transaction;

/// An open track can start another event at any time, also after its gateway's outage.
const OPEN_TRACK_FRAME_LIFETIME: Duration = Duration::from_hours(24);

/// Keeps `frame` as the track's best one, and lets it expire when the track closes.
pub async fn store_frame(
    connection: &mut SqliteConnection,
    track: &Track,
    frame: Option<(SnapshotMetadata, Vec<u8>)>,
    now: Timestamp,
) -> sqlx::Result<()> {
    if let Some((metadata, jpeg)) = frame {
        sqlx::query!(
            "INSERT INTO track_frames (track_id, expires_at, captured_at, bounding_box, jpeg)
             VALUES (?1, ?2, ?3, ?4, ?5)
             ON CONFLICT (track_id) DO UPDATE
             SET expires_at = ?2, captured_at = ?3, bounding_box = ?4, jpeg = ?5",
            track.summary.id,
            now + OPEN_TRACK_FRAME_LIFETIME,
            metadata.at,
            Json(metadata.bounding_box),
            jpeg
        )
        .execute(&mut *connection)
        .await?;
    }
    if track.progress.is_closed {
        sqlx::query!(
            "UPDATE track_frames SET expires_at = ? WHERE track_id = ?",
            now,
            track.summary.id
        )
        .execute(connection)
        .await?;
    }
    Ok(())
}

/// A frame stays while its track is being verified, because a verdict can make it a snapshot.
pub async fn delete_unused_frames(state: AppState) -> anyhow::Result<()> {
    sqlx::query!(
        "DELETE FROM track_frames
         WHERE expires_at <= ?
             AND track_id NOT IN (SELECT track_id FROM pending_snapshots)
             AND track_id NOT IN (SELECT track_id FROM pending_crops)",
        state.now()
    )
    .execute(&state.database.writer)
    .await?;
    Ok(())
}

/// Makes the frame of the event's subject its snapshot, if that track has a frame.
pub async fn request_snapshot(
    transaction: &mut Transaction,
    event: &EventState,
) -> anyhow::Result<()> {
    let earlier_request = sqlx::query!(
        "SELECT track_id FROM pending_snapshots WHERE event_id = ?",
        event.id
    )
    .fetch_optional(&mut **transaction)
    .await?;
    let request = sqlx::query!(
        "REPLACE INTO pending_snapshots (event_id, track_id)
         SELECT ?, track_id FROM track_frames WHERE track_id = ?",
        event.id,
        event.subject_track_id
    )
    .execute(&mut **transaction)
    .await?;
    // An event has one job at a time, so that two uploads never race for its keys.
    if earlier_request.is_none() && request.rows_affected() > 0 {
        let job = StoreSnapshot {
            event_id: event.id,
            may_alert: matches!(
                event.delivery_reason,
                DeliveryReason::Sent | DeliveryReason::AwaitingVerdict
            ),
        };
        transaction.enqueue_job(&job).await?;
    }
    Ok(())
}

#[derive(Serialize, Deserialize)]
pub struct StoreSnapshot {
    event_id: EventId,
    may_alert: bool,
}

struct PendingSnapshot {
    track_id: TrackId,
    captured_at: Timestamp,
    bounding_box: Json<BoundingBox>,
    jpeg: Vec<u8>,
}

struct ImageKeys {
    thumbnail: String,
    snapshot: String,
}

impl Job for StoreSnapshot {
    const QUEUE: &'static str = "store_snapshot";
    /// About a month at `MAX_RETRY_DELAY`.
    const MAX_ATTEMPTS: usize = 45_000;

    fn get_priority(&self) -> usize {
        usize::from(self.may_alert)
    }

    async fn run(self, state: AppState) -> JobResult {
        let snapshot = sqlx::query_as!(
            PendingSnapshot,
            "SELECT track_frames.track_id, captured_at, bounding_box, jpeg
             FROM pending_snapshots JOIN track_frames USING (track_id) WHERE event_id = ?",
            self.event_id
        )
        .fetch_optional(state.database.reader())
        .await?;
        let Some(snapshot) = snapshot else {
            return Ok(());
        };

        let (jpeg, bounding_box) = (snapshot.jpeg.clone(), snapshot.bounding_box.0);
        let cropping = tokio::task::spawn_blocking(move || crop_thumbnail(&jpeg, bounding_box));
        let keys = match cropping.await? {
            Ok(thumbnail_jpeg) => Some(
                self.upload_images(&state, &snapshot, thumbnail_jpeg)
                    .await?,
            ),
            Err(error) => {
                tracing::warn!(event_id = %self.event_id, "unusable frame: {error}");
                None
            }
        };

        let finish_upload = |state| self.finish_upload(state, snapshot, keys);
        Ok(state.run_on_write_thread(finish_upload).await?)
    }
}

impl StoreSnapshot {
    /// A better view overwrites the objects of an earlier one, so none is left unreferenced.
    async fn upload_images(
        &self,
        state: &AppState,
        snapshot: &PendingSnapshot,
        thumbnail_jpeg: Vec<u8>,
    ) -> anyhow::Result<ImageKeys> {
        let keys = ImageKeys {
            thumbnail: format!("events/{}/thumbnail.jpg", self.event_id),
            snapshot: format!("events/{}/snapshot.jpg", self.event_id),
        };
        let storage = &state.storage;
        futures_util::future::try_join(
            storage.put_object(&keys.thumbnail, "image/jpeg", thumbnail_jpeg.into()),
            storage.put_object(&keys.snapshot, "image/jpeg", snapshot.jpeg.clone().into()),
        )
        .await?;
        Ok(keys)
    }

    async fn finish_upload(
        self,
        state: AppState,
        snapshot: PendingSnapshot,
        keys: Option<ImageKeys>,
    ) -> anyhow::Result<()> {
        let mut transaction = state.database.begin().await?;
        if let Some(keys) = keys {
            self.save_keys(&state, &mut transaction, &snapshot, keys)
                .await?;
        }
        self.complete_request(&mut transaction, &snapshot).await?;
        transaction.commit().await
    }

    async fn save_keys(
        &self,
        state: &AppState,
        transaction: &mut Transaction,
        snapshot: &PendingSnapshot,
        keys: ImageKeys,
    ) -> anyhow::Result<()> {
        let update = sqlx::query!(
            "UPDATE events SET thumb_key = ?, snapshot_key = ?, snapshot_at = ?, snapshot_box = ?
             WHERE id = ? AND NOT clip_expired",
            keys.thumbnail,
            keys.snapshot,
            snapshot.captured_at,
            snapshot.bounding_box,
            self.event_id
        )
        .execute(&mut **transaction)
        .await?;
        if update.rows_affected() == 0 {
            // Retention has passed this event and will not return to it.
            let keys = vec![keys.thumbnail, keys.snapshot];
            return transaction.enqueue_job(&DeleteObjects { keys }).await;
        }
        publish_change(state, transaction, self.event_id).await?;
        Ok(())
    }

    /// Runs the job again if a better view arrived during the upload.
    async fn complete_request(
        &self,
        transaction: &mut Transaction,
        snapshot: &PendingSnapshot,
    ) -> anyhow::Result<()> {
        let deletion = sqlx::query!(
            "DELETE FROM pending_snapshots
             WHERE event_id = ?1 AND track_id = ?2
                 AND ?3 = (SELECT captured_at FROM track_frames WHERE track_id = ?2)",
            self.event_id,
            snapshot.track_id,
            snapshot.captured_at
        )
        .execute(&mut **transaction)
        .await?;
        if deletion.rows_affected() == 0 {
            transaction.enqueue_job(self).await?;
        }
        Ok(())
    }
}
