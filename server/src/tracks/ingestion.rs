use std::iter;
use std::sync::Arc;
use std::time::Duration;

use sqlx::SqliteConnection;
use yardlight_protocol::{CameraId, Timestamp, TrackReport};

use super::batching::try_store_in_batch;
use super::queries::{is_track_id_taken, list_preceding_tracks};
use super::upload::TrackUpload;
use super::{Track, find_track};
use crate::error::{ApiError, ApiResult};
use crate::events::{self, CameraContext, TrackChange};
use crate::state::AppState;
use crate::transaction::Transaction;
use crate::verification::request_verification;

/// A detection that is dated further ahead than this comes from a gateway with a wrong clock.
const MAX_CLOCK_SKEW: Duration = Duration::from_mins(5);

pub(super) struct ReceivedReport {
    context: CameraContext,
    upload: TrackUpload,
    received_at: Timestamp,
}

/// Commits the report together with its events and the jobs that it causes.
pub async fn ingest_report(
    state: &AppState,
    camera_id: CameraId,
    mut upload: TrackUpload,
) -> ApiResult<()> {
    let received_at = state.now();
    replace_future_times(&mut upload.report, received_at);
    // A track's first report is the one that usually raises its alert.
    let is_urgent = upload.report.sequence == 0;
    let report = Arc::new(ReceivedReport {
        context: CameraContext::load(state, camera_id).await?,
        upload,
        received_at,
    });
    if !is_urgent && try_store_in_batch(state, report.clone()).await {
        return Ok(());
    }
    // After a failed batch, this gives the error to the report that caused it, and to no other.
    state
        .run_on_write_thread(|state| store_report(state, report))
        .await
}

async fn store_report(state: AppState, report: Arc<ReceivedReport>) -> ApiResult<()> {
    let mut transaction = state.database.begin().await?;
    apply_report(&state, &mut transaction, &report).await?;
    Ok(transaction.commit().await?)
}

/// A repeated report changes nothing, but its first copy is on disk only after the commit.
pub(super) async fn apply_report(
    state: &AppState,
    transaction: &mut Transaction,
    received: &ReceivedReport,
) -> ApiResult<()> {
    let (context, upload) = (&received.context, &received.upload);
    let (camera_id, report) = (context.camera_id, &upload.report);
    let stored_track = find_track(transaction, camera_id, report.track_id).await?;
    let stored_summary = stored_track.as_ref().map(|track| track.summary.clone());
    let mut track = match stored_track {
        Some(track) if report.sequence <= track.progress.last_sequence => return Ok(()),
        Some(track) => track,
        None => start_track(transaction, report).await?,
    };

    let may_have_predecessor = track.may_have_predecessor();
    let points = track.apply_report(report);
    if may_have_predecessor {
        let started_at = track.summary.started_at;
        track.continue_visit(&list_preceding_tracks(transaction, camera_id, started_at).await?);
    }
    let change = TrackChange {
        stored_summary,
        points,
        frame: report.frame.zip(upload.frame_jpeg.clone()),
    };
    events::apply_track_change(state, transaction, context, &mut track, change).await?;

    let crops = iter::zip(report.crops.clone(), upload.crop_jpegs.clone()).collect();
    request_verification(transaction, camera_id, &track, crops, received.received_at).await?;
    Ok(())
}

async fn start_track(connection: &mut SqliteConnection, report: &TrackReport) -> ApiResult<Track> {
    if report.points.is_empty() {
        let message = "the first report of a track needs a point";
        return Err(ApiError::invalid_field("report.points", message));
    }
    if is_track_id_taken(connection, report.track_id).await? {
        let message = "the id belongs to another camera's track or to an expired one";
        return Err(ApiError::invalid_field("report.trackId", message));
    }
    Ok(Track::new(report))
}

/// Dates such a detection at its receipt, because refusing the report would lose its alert.
fn replace_future_times(report: &mut TrackReport, received_at: Timestamp) {
    let point_times = report.points.iter_mut().map(|point| &mut point.at);
    for at in point_times.chain(report.frame.as_mut().map(|frame| &mut frame.at)) {
        if *at > received_at + MAX_CLOCK_SKEW {
            *at = received_at;
        }
    }
}
