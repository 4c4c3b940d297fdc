use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use yardlight_protocol::{BoundingBox, CameraId, ObjectClass, ObjectKind, TrackId};
use yardlight_vision::{Crop, verify_crops};

use super::VerificationOutcome;
use super::pool::MAX_THREAD_COUNT;
use super::queue::{list_queued_sequences, record_outcome};
use crate::delivery::DeliveryConditions;
use crate::events::CameraContext;
use crate::jobs::{Job, JobResult};
use crate::state::AppState;
use crate::tracks::{Track, find_track};

/// What a verdict can cause, from least to most urgent.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize)]
enum VerificationPriority {
    IndexEntry,
    DelayedAlert,
    /// A row of the Alerts list, which may also go to the monitoring center.
    ListedEvent,
    LiveAlert,
}

impl From<DeliveryConditions> for VerificationPriority {
    fn from(conditions: DeliveryConditions) -> Self {
        let is_listed = conditions.is_in_zone && conditions.is_type_enabled;
        match (conditions.are_met(), conditions.is_delayed) {
            (true, false) => Self::LiveAlert,
            (true, true) => Self::DelayedAlert,
            (false, false) if is_listed => Self::ListedEvent,
            (false, _) => Self::IndexEntry,
        }
    }
}

/// Verifies the crops of a track's oldest waiting report.
#[derive(Serialize, Deserialize)]
pub struct VerifyTrack {
    camera_id: CameraId,
    track_id: TrackId,
    priority: VerificationPriority,
}

struct QueuedCrop {
    object_class: ObjectClass,
    report_sequence: u32,
    bounding_box: Json<BoundingBox>,
    jpeg: Vec<u8>,
}

impl VerifyTrack {
    pub(super) fn new(camera_id: CameraId, track: &Track) -> Self {
        // A better verdict for a track that is already deliverable sends nothing.
        let memberships = track.progress.memberships.iter();
        let priority = memberships
            .filter(|_| !track.summary.verdict.is_deliverable())
            .map(|membership| VerificationPriority::from(membership.conditions))
            .max();
        Self {
            camera_id,
            track_id: track.summary.id,
            priority: priority.unwrap_or(VerificationPriority::IndexEntry),
        }
    }

    async fn finish_report(
        self,
        state: AppState,
        context: CameraContext,
        report_sequence: u32,
        outcome: VerificationOutcome,
    ) -> anyhow::Result<()> {
        let mut transaction = state.database.begin().await?;
        let mut track = find_track(&mut transaction, self.camera_id, self.track_id).await?;
        if let Some(track) = &mut track {
            record_outcome(&state, &mut transaction, &context, track, outcome).await?;
        }

        let unfinished_track = track.filter(|track| track.summary.needs_verification());
        sqlx::query!(
            "DELETE FROM pending_crops WHERE track_id = ? AND (report_sequence = ? OR ?)",
            self.track_id,
            report_sequence,
            unfinished_track.is_none()
        )
        .execute(&mut *transaction)
        .await?;
        if let Some(track) = unfinished_track {
            let queued_sequences = list_queued_sequences(&mut transaction, self.track_id).await?;
            if !queued_sequences.is_empty() {
                let next_job = Self::new(self.camera_id, &track);
                transaction.enqueue_job(&next_job).await?;
            }
        }
        transaction.commit().await
    }
}

impl Job for VerifyTrack {
    const QUEUE: &'static str = "verify_track";
    const CONCURRENCY: usize = MAX_THREAD_COUNT as usize;

    fn get_priority(&self) -> usize {
        self.priority as usize
    }

    async fn run(self, state: AppState) -> JobResult {
        let crops = sqlx::query_as!(
            QueuedCrop,
            "SELECT object_class, report_sequence, bounding_box, jpeg
             FROM pending_crops JOIN tracks ON tracks.id = track_id
             WHERE track_id = ?1 AND report_sequence = (
                 SELECT min(report_sequence) FROM pending_crops WHERE track_id = ?1
             )",
            self.track_id
        )
        .fetch_all(state.database.reader())
        .await?;
        let Some(first_crop) = crops.first() else {
            return Ok(());
        };
        let (kind, report_sequence) = (first_crop.object_class.kind(), first_crop.report_sequence);
        let outcome = run_detector(&state, kind, crops).await;
        let outcome = outcome.unwrap_or_else(|error| {
            tracing::warn!(track_id = %self.track_id, "verification failed: {error:#}");
            VerificationOutcome::Failed
        });
        let context = CameraContext::load(&state, self.camera_id).await?;
        let finish_report = |state| self.finish_report(state, context, report_sequence, outcome);
        Ok(state.run_on_write_thread(finish_report).await?)
    }
}

async fn run_detector(
    state: &AppState,
    kind: ObjectKind,
    queued_crops: Vec<QueuedCrop>,
) -> anyhow::Result<VerificationOutcome> {
    let verification = state.detectors.run_blocking(move |detector| {
        let crops = queued_crops.iter().map(|crop| Crop {
            jpeg: &crop.jpeg,
            bounding_box: crop.bounding_box.0,
        });
        verify_crops(detector, kind, &crops.collect::<Vec<_>>())
    });
    Ok(verification.await?.verdict.into())
}
