use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{CameraFailure, CameraKey, Timestamp};

/// A gateway's whole state. It is sent on connection, on each change, and every 20 s.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StatusReport {
    #[schema(max_items = 128)]
    pub cameras: Vec<CameraReport>,
    pub disk: DiskStatus,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CameraReport {
    pub key: CameraKey,
    /// The initial name. The server keeps later changes.
    pub name: String,
    pub origin: CameraOrigin,
    /// The IP address or host name, without port, path or login.
    pub host: String,
    /// True only while frames arrive.
    pub is_online: bool,
    /// Null until the first frame after the gateway starts.
    pub last_frame_at: Option<Timestamp>,
    /// Null while all streams work, and during the first connection attempt.
    pub failure: Option<CameraFailure>,
    pub has_substream: bool,
    /// The longest recent interval among the camera's streams.
    pub keyframe_interval_millis: Option<u32>,
    pub is_lens_covered: bool,
    /// The start of the oldest recording on disk.
    pub oldest_recording_at: Option<Timestamp>,
}

/// How a camera was added to its gateway.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[cfg_attr(feature = "sqlx", derive(sqlx::Type), sqlx(rename_all = "snake_case"))]
#[serde(rename_all = "snake_case")]
pub enum CameraOrigin {
    ConfigFile,
    Onvif,
    Rtsp,
}

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DiskStatus {
    pub health: DiskHealth,
    /// The size of all recordings.
    pub used_bytes: u64,
    /// The size that recordings may reach before the oldest are deleted.
    pub capacity_bytes: u64,
}

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[cfg_attr(feature = "sqlx", derive(sqlx::Type), sqlx(rename_all = "snake_case"))]
#[serde(rename_all = "snake_case")]
pub enum DiskHealth {
    #[default]
    Healthy,
    /// Writes fail for lack of space.
    Full,
    /// Writes fail for another reason, such as a missing directory.
    Failing,
}
