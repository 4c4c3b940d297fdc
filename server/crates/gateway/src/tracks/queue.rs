use std::collections::BTreeMap;
use std::sync::{Arc, Mutex, MutexGuard};
use std::time::Duration;

use sqlx::SqlitePool;
use tokio::sync::Notify;
use tokio_util::sync::CancellationToken;
use yardlight_protocol::CameraId;
use yardlight_vision::TrackUpdate;

use super::schedule::{ReportId, TrackFilter, Upload, UploadSchedule};
use super::store::{self, QueuedReport};
use crate::clock::Clock;

const SAVE_INTERVAL: Duration = Duration::from_millis(200);
const SAVE_RETRY_INTERVAL: Duration = Duration::from_secs(5);
/// Bounds memory while both the server and the disk are unavailable.
const MAX_UNSAVED_REPORT_COUNT: usize = 5_000;

/// A write-behind queue. A report can be uploaded as soon as it is pushed, so a slow or full disk
/// never delays an alert; one that is not acknowledged within `SAVE_INTERVAL` moves to disk.
#[derive(Clone)]
pub struct TrackQueue {
    database: SqlitePool,
    clock: Clock,
    state: Arc<Mutex<QueueState>>,
    schedule_changed: Arc<Notify>,
}

#[derive(Default)]
struct QueueState {
    schedule: UploadSchedule,
    last_report_id: ReportId,
    unsaved_reports: BTreeMap<ReportId, Arc<QueuedReport>>,
    /// Uploaded reports that may still be on disk.
    completed_report_ids: Vec<ReportId>,
}

impl TrackQueue {
    pub async fn open(database: SqlitePool, clock: Clock) -> sqlx::Result<Self> {
        let mut state = QueueState::default();
        for (report_id, track_id) in store::list_report_ids(&database).await? {
            state.schedule.add_report(track_id, report_id, false);
            state.last_report_id = report_id;
        }
        Ok(Self {
            database,
            clock,
            state: Arc::new(Mutex::new(state)),
            schedule_changed: Arc::default(),
        })
    }

    /// The times in `update` are by `Clock::local_now`.
    pub fn push(&self, camera_id: CameraId, update: TrackUpdate) {
        let mut state = self.lock_state();
        state.last_report_id += 1;
        let report_id = state.last_report_id;
        let report = &update.report;
        state
            .schedule
            .add_report(report.track_id, report_id, !report.is_closed);
        let queued = QueuedReport {
            camera_id,
            update,
            clock_offset: self.clock.offset(),
        };
        state.unsaved_reports.insert(report_id, Arc::new(queued));
        if state.unsaved_reports.len() > MAX_UNSAVED_REPORT_COUNT {
            state.unsaved_reports.pop_first();
            tracing::error!(
                "dropped the oldest track report: the disk and the server are unavailable"
            );
        }
        self.schedule_changed.notify_waiters();
    }

    /// Saves until `shutdown` is canceled, and once more after that.
    pub async fn run_persistence(self, shutdown: CancellationToken) {
        let mut interval = SAVE_INTERVAL;
        let mut is_offset_saved = false;
        let mut is_running = true;
        while is_running {
            is_running = shutdown
                .run_until_cancelled(tokio::time::sleep(interval))
                .await
                .is_some();
            let offset = self.clock.offset();
            if let Err(error) = self.save_changes().await {
                tracing::error!(%error, "cannot save the track queue");
                interval = SAVE_RETRY_INTERVAL;
                continue;
            }
            interval = SAVE_INTERVAL;
            if !is_offset_saved && let Some(offset) = offset {
                let result = store::set_missing_clock_offsets(&self.database, offset);
                is_offset_saved = result.await.is_ok();
            }
        }
    }

    pub(super) async fn begin_upload(&self, filter: TrackFilter) -> Upload {
        loop {
            let schedule_changed = self.schedule_changed.notified();
            if let Some(upload) = self.lock_state().schedule.begin_upload(filter) {
                return upload;
            }
            schedule_changed.await;
        }
    }

    /// Returns `None` for a report that was dropped at a size limit.
    pub(super) async fn load_report(&self, upload: Upload) -> sqlx::Result<Option<QueuedReport>> {
        let unsaved = self
            .lock_state()
            .unsaved_reports
            .get(&upload.report_id)
            .cloned();
        let mut queued = match unsaved {
            Some(queued) => Some(Arc::unwrap_or_clone(queued)),
            None => store::find_report(&self.database, upload.report_id).await?,
        };
        if let Some(queued) = &mut queued {
            queued.clock_offset = queued.clock_offset.or(self.clock.offset());
        }
        Ok(queued)
    }

    pub(super) fn complete_upload(&self, upload: Upload) {
        let mut state = self.lock_state();
        state.schedule.complete_upload(upload);
        state.unsaved_reports.remove(&upload.report_id);
        state.completed_report_ids.push(upload.report_id);
        self.schedule_changed.notify_waiters();
    }

    pub(super) fn abort_upload(&self, upload: Upload) {
        self.lock_state().schedule.abort_upload(upload);
        self.schedule_changed.notify_waiters();
    }

    async fn save_changes(&self) -> sqlx::Result<()> {
        let (reports, completed_ids) = {
            let state = self.lock_state();
            (
                state.unsaved_reports.clone(),
                state.completed_report_ids.clone(),
            )
        };
        if reports.is_empty() && completed_ids.is_empty() {
            return Ok(());
        }

        let mut transaction = self.database.begin_with("BEGIN IMMEDIATE").await?;
        for (report_id, queued) in &reports {
            store::insert_report(&mut transaction, *report_id, queued).await?;
        }
        store::delete_reports(&mut transaction, &completed_ids).await?;
        transaction.commit().await?;

        let mut state = self.lock_state();
        state
            .unsaved_reports
            .retain(|report_id, _| !reports.contains_key(report_id));
        state.completed_report_ids.drain(..completed_ids.len());
        Ok(())
    }

    fn lock_state(&self) -> MutexGuard<'_, QueueState> {
        self.state.lock().expect("track queue lock is poisoned")
    }
}
