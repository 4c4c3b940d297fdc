use std::time::Duration;

use serde::{Deserialize, Serialize};
use sqlx::SqliteConnection;
use yardlight_protocol::{CameraId, Timestamp, TrackId};

use super::VerificationOutcome;
use super::queue::{list_queued_sequences, record_outcome};
use crate::events::{AiVerdict, CameraContext};
use crate::jobs::{Job, JobResult};
use crate::state::AppState;
use crate::tracks::{Track, find_track};
use crate::transaction::Transaction;

const VERIFICATION_TIMEOUT: Duration = Duration::from_secs(20);
/// A scheduled job can start this much late, so this one is scheduled early and waits the rest.
const SCHEDULING_MARGIN: Duration = Duration::from_secs(2);

/// Makes a track `unverified` if a report of it still waits for the verifier at the deadline.
#[derive(Serialize, Deserialize)]
pub struct TimeOutVerification {
    camera_id: CameraId,
    track_id: TrackId,
    report_sequence: u32,
    deadline: Timestamp,
}

impl TimeOutVerification {
    pub(super) async fn schedule(
        transaction: &mut Transaction,
        camera_id: CameraId,
        track: &Track,
        received_at: Timestamp,
    ) -> anyhow::Result<()> {
        let job = Self {
            camera_id,
            track_id: track.summary.id,
            report_sequence: track.progress.last_sequence,
            deadline: received_at + VERIFICATION_TIMEOUT,
        };
        let delay = VERIFICATION_TIMEOUT - SCHEDULING_MARGIN;
        transaction.schedule_job(&job, delay).await
    }

    async fn find_waiting_track(
        &self,
        connection: &mut SqliteConnection,
    ) -> sqlx::Result<Option<Track>> {
        let Some(track) = find_track(connection, self.camera_id, self.track_id).await? else {
            return Ok(None);
        };
        let is_waiting = match track.summary.verdict {
            AiVerdict::Pending => true,
            AiVerdict::Rejected => list_queued_sequences(connection, self.track_id)
                .await?
                .contains(&self.report_sequence),
            AiVerdict::Unverified | AiVerdict::Verified => false,
        };
        Ok(is_waiting.then_some(track))
    }
}

impl Job for TimeOutVerification {
    const QUEUE: &'static str = "time_out_verification";
    /// High, because each job of a stalled verifier sleeps until its deadline.
    const CONCURRENCY: usize = 256;

    async fn run(self, state: AppState) -> JobResult {
        // Nearly every track has its verdict by now, which needs no write transaction to see.
        let mut connection = state.database.reader().acquire().await?;
        if self.find_waiting_track(&mut connection).await?.is_none() {
            return Ok(());
        }
        drop(connection);
        let remaining_time = self.deadline.duration_since(state.now());
        tokio::time::sleep(remaining_time.min(SCHEDULING_MARGIN)).await;

        let context = CameraContext::load(&state, self.camera_id).await?;
        let mut transaction = state.database.begin().await?;
        if let Some(mut track) = self.find_waiting_track(&mut transaction).await? {
            tracing::warn!(track_id = %self.track_id, "verification timed out");
            let outcome = VerificationOutcome::TimedOut;
            record_outcome(&state, &mut transaction, &context, &mut track, outcome).await?;
        }
        Ok(transaction.commit().await?)
    }
}
