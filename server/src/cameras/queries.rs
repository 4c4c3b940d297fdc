use sqlx::SqliteExecutor;
use yardlight_protocol::{CameraFailure, CameraId, CameraKey, CameraOrigin, SiteId, Timestamp};

use crate::error::{ApiError, ApiResult};

/// A camera that has not been removed.
#[derive(Clone, Debug, PartialEq)]
pub struct Camera {
    pub id: CameraId,
    pub site_id: SiteId,
    pub camera_key: CameraKey,
    pub name: String,
    pub lat: Option<f64>,
    pub lng: Option<f64>,
    pub snapshot_at: Option<Timestamp>,
    pub origin: CameraOrigin,
    pub host: String,
    pub is_online: bool,
    pub last_seen_at: Option<Timestamp>,
    pub failure: Option<CameraFailure>,
    pub is_lens_covered: bool,
    pub has_substream: bool,
    pub keyframe_interval_millis: Option<u32>,
    pub oldest_recording_at: Option<Timestamp>,
}

/// Does not check the caller's access to the camera's site.
pub async fn get_camera(
    executor: impl SqliteExecutor<'_>,
    camera_id: CameraId,
) -> ApiResult<Camera> {
    sqlx::query_as!(
        Camera,
        "SELECT id, site_id, camera_key, name, lat, lng, snapshot_at, origin, host, is_online,
                last_seen_at, failure, is_lens_covered, has_substream, keyframe_interval_millis,
                oldest_recording_at
         FROM cameras WHERE id = ? AND removed_at IS NULL",
        camera_id
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("camera"))
}

/// In the order in which they were added.
pub async fn list_site_cameras(
    executor: impl SqliteExecutor<'_>,
    site_id: SiteId,
) -> sqlx::Result<Vec<Camera>> {
    sqlx::query_as!(
        Camera,
        "SELECT id, site_id, camera_key, name, lat, lng, snapshot_at, origin, host, is_online,
                last_seen_at, failure, is_lens_covered, has_substream, keyframe_interval_millis,
                oldest_recording_at
         FROM cameras WHERE site_id = ? AND removed_at IS NULL ORDER BY rowid",
        site_id
    )
    .fetch_all(executor)
    .await
}
