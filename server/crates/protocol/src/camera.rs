use std::fmt;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{CameraId, SiteId};

pub const MAX_CAMERAS_PER_GATEWAY: usize = 128;
pub const MAX_CAMERA_NAME_LENGTH: usize = 60;

/// A gateway's identifier for a video source. It does not depend on the IP address, and a
/// replacement gateway derives the same key for the same source.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, Deserialize, ToSchema,
)]
#[serde(transparent)]
#[schema(value_type = String, format = Uuid)]
pub struct CameraKey(Uuid);

impl CameraKey {
    /// `identity` is any text that names the source, such as a serial number and a channel.
    pub fn from_identity(identity: &str) -> Self {
        Self(Uuid::new_v5(&Uuid::NAMESPACE_OID, identity.as_bytes()))
    }

    /// Both ends derive the id, so a gateway cannot name another site's camera, and a gateway
    /// that moves to another site files its video under new ids.
    pub fn to_camera_id(self, site_id: SiteId) -> CameraId {
        CameraId(Uuid::new_v5(&site_id.0, self.0.as_bytes()))
    }
}

impl fmt::Display for CameraKey {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.0.fmt(formatter)
    }
}

impl std::str::FromStr for CameraKey {
    type Err = uuid::Error;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        text.parse().map(Self)
    }
}

crate::store_id_as_text!(CameraKey);

/// Why a camera delivers no video.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, thiserror::Error)]
#[cfg_attr(feature = "sqlx", derive(sqlx::Type), sqlx(rename_all = "snake_case"))]
#[serde(rename_all = "snake_case")]
pub enum CameraFailure {
    #[error("the camera is unreachable")]
    Unreachable,
    #[error("the camera refused the username or password")]
    WrongPassword,
    #[error("the stream is neither H.264 nor H.265")]
    UnsupportedCodec,
    #[error("the camera has no stream at that path")]
    StreamNotFound,
    #[error("the camera accepts connections but sends no frames")]
    NoVideo,
    #[error("the device does not answer ONVIF requests")]
    OnvifUnavailable,
    /// Set by the server for a camera that the site's present gateway does not report.
    #[error("the gateway has no connection settings for the camera")]
    NotConfigured,
}

/// A camera's own account. The server passes it to the gateway and never stores it.
#[derive(Clone, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub struct CameraLogin {
    pub username: String,
    pub password: String,
}

impl fmt::Debug for CameraLogin {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter
            .debug_struct("CameraLogin")
            .finish_non_exhaustive()
    }
}
