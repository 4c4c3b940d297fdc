use serde::Serialize;
use utoipa::ToSchema;
use yardlight_protocol::{CameraFailure, CameraId, CameraOrigin, SiteId, Timestamp};

use super::{Camera, sign_snapshot_url};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::state::AppState;
use crate::video::{Viewer, create_live_url};

/// HLS plays about three keyframe intervals behind, so a longer one delays live video by 15 s.
const MAX_ADVISED_KEYFRAME_INTERVAL_SECONDS: f64 = 5.0;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum CameraStatus {
    Online,
    Offline,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Camera)]
pub struct CameraResponse {
    id: CameraId,
    site_id: SiteId,
    name: String,
    /// Online only while frames arrive and the gateway is connected.
    status: CameraStatus,
    /// An HLS playlist of the main stream. It expires 5 minutes after its last use.
    live_url: String,
    /// The time of the latest frame. Null until the first one.
    #[schema(required)]
    last_seen_at: Option<Timestamp>,
    /// An online camera has one when one of its two streams fails.
    #[schema(required)]
    failure: Option<CameraFailure>,
    is_lens_covered: bool,
    #[schema(required)]
    lat: Option<f64>,
    #[schema(required)]
    lng: Option<f64>,
    #[schema(required)]
    snapshot_url: Option<String>,
    #[schema(required)]
    snapshot_at: Option<Timestamp>,
    origin: CameraOrigin,
    /// The IP address or host name on the site's network.
    host: String,
    has_substream: bool,
    #[schema(required)]
    keyframe_interval_seconds: Option<f64>,
    /// Whether the owner should shorten the interval in the camera's settings.
    has_long_keyframe_interval: bool,
    /// The start of the oldest recording on the gateway.
    #[schema(required)]
    oldest_recording_at: Option<Timestamp>,
}

impl CameraResponse {
    pub async fn build(state: &AppState, user: &CurrentUser, camera: Camera) -> ApiResult<Self> {
        let keyframe_interval_seconds = camera
            .keyframe_interval_millis
            .map(|millis| f64::from(millis) / 1000.0);
        let snapshot_url = match camera.snapshot_at {
            Some(_) => Some(sign_snapshot_url(&state.storage, camera.id).await?),
            None => None,
        };
        Ok(Self {
            id: camera.id,
            site_id: camera.site_id,
            name: camera.name,
            status: if camera.is_online {
                CameraStatus::Online
            } else {
                CameraStatus::Offline
            },
            live_url: create_live_url(state, camera.id, Viewer::User(user.session_id))?,
            last_seen_at: camera.last_seen_at,
            failure: camera.failure,
            is_lens_covered: camera.is_lens_covered,
            lat: camera.lat,
            lng: camera.lng,
            snapshot_url,
            snapshot_at: camera.snapshot_at,
            origin: camera.origin,
            host: camera.host,
            has_substream: camera.has_substream,
            keyframe_interval_seconds,
            has_long_keyframe_interval: keyframe_interval_seconds
                .is_some_and(|seconds| seconds > MAX_ADVISED_KEYFRAME_INTERVAL_SECONDS),
            oldest_recording_at: camera.oldest_recording_at,
        })
    }
}
