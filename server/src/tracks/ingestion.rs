use std::time::Duration;

use sqlx::SqliteConnection;
use yardlight_protocol::{CameraId, Timestamp, TrackReport};

use super::queries::{is_track_id_taken, list_preceding_tracks};
use super::upload::TrackUpload;
use super::{Track, find_track};
use crate::error::{ApiError, ApiResult};
use crate::events::{self, CameraContext, TrackChange};
use crate::state::AppState;
use crate::verification::request_verification;

/// A detection that is dated further ahead than this comes from a gateway with a wrong clock.
const MAX_CLOCK_SKEW: Duration = Duration::from_mins(5);

/// Commits the report together with its events and the jobs that it causes.
pub async fn ingest_report(
    state: &AppState,
    camera_id: CameraId,
    upload: TrackUpload,
) -> ApiResult<()> {
    let received_at = state.now();
    let mut report = upload.report;
    replace_future_times(&mut report, received_at);
    let context = CameraContext::load(state, camera_id).await?;

    // A track's first report is the one that usually raises its alert.
    let mut transaction = match report.sequence {
        0 => state.database.begin().await?,
        _ => state.database.begin_with_low_priority().await?,
    };
    let stored_track = find_track(&mut transaction, camera_id, report.track_id).await?;
    let stored_summary = stored_track.as_ref().map(|track| track.summary.clone());
    let mut track = match stored_track {
        Some(track) if report.sequence <= track.progress.last_sequence => {
            // The first copy may be committed but not yet on disk.
            return Ok(transaction.commit().await?);
        }
        Some(track) => track,
        None => start_track(&mut transaction, &report).await?,
    };

    let may_have_predecessor = track.may_have_predecessor();
    let points = track.apply_report(&report);
    if may_have_predecessor {
        let started_at = track.summary.started_at;
        track
            .continue_visit(&list_preceding_tracks(&mut transaction, camera_id, started_at).await?);
    }
    let change = TrackChange {
        stored_summary,
        points,
        frame: report.frame.zip(upload.frame_jpeg),
    };
    events::apply_track_change(state, &mut transaction, &context, &mut track, change).await?;

    let crops = report.crops.into_iter().zip(upload.crop_jpegs).collect();
    request_verification(&mut transaction, camera_id, &track, crops, received_at).await?;
    Ok(transaction.commit().await?)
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
