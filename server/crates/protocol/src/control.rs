//! Registration, and the JSON messages of the WebSocket at `/gateway/socket`.

use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    CameraFailure, CameraRequest, GatewayId, OrgId, SiteId, StatusReport, Timestamp, VideoRequest,
};

/// The gateway generates its own token, so repeating a registration changes nothing.
#[derive(Clone, Serialize, Deserialize, ToSchema)]
pub struct RegistrationRequest {
    /// 32 random bytes in hexadecimal. It is the bearer token of every later call.
    #[schema(pattern = "^[0-9a-f]{64}$")]
    pub token: String,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RegistrationResponse {
    pub gateway_id: GatewayId,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Pairing {
    pub org_id: OrgId,
    pub site_id: SiteId,
}

/// From the server to a gateway. The first message is `pairingCode` or `paired`.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum ControlMessage {
    /// Sent to an unpaired gateway, and again when the code expires.
    #[serde(rename_all = "camelCase")]
    PairingCode {
        code: String,
        expires_at: Timestamp,
    },
    Paired(Pairing),
    /// Answers `timeRequest`.
    Time {
        now: Timestamp,
    },
    Request {
        id: u64,
        request: GatewayRequest,
    },
}

/// From a gateway to the server.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum GatewayMessage {
    /// Measures the clock offset, and proves to both ends that the connection is alive.
    TimeRequest,
    Status(StatusReport),
    /// The successful result of the request with this `id`.
    Reply {
        id: u64,
        value: serde_json::Value,
    },
    Failure {
        id: u64,
        error: RequestError,
    },
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(untagged)]
pub enum GatewayRequest {
    Camera(CameraRequest),
    Video(VideoRequest),
}

/// Ties a request to the type of its reply.
pub trait TypedRequest: Into<GatewayRequest> {
    type Reply: Serialize + DeserializeOwned;
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema, thiserror::Error)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum RequestError {
    #[error(transparent)]
    Camera {
        #[from]
        failure: CameraFailure,
    },
    #[error("the gateway does not have the requested camera or recording")]
    NotFound,
    #[error("the request exceeds a limit of the gateway")]
    LimitExceeded,
    #[error("{message}")]
    Internal { message: String },
}

impl RequestError {
    pub fn internal(error: impl std::fmt::Display) -> Self {
        Self::Internal {
            message: format!("{error:#}"),
        }
    }
}

/// Defines the enum inside one variant of `GatewayRequest`, and the reply type of each member.
macro_rules! define_requests {
    (
        $(#[$attribute:meta])*
        $group:ident in $group_variant:ident {
            $($variant:ident($request:ident) -> $reply:ty,)+
        }
    ) => {
        $(#[$attribute])*
        #[derive(Clone, Debug, PartialEq, serde::Serialize, serde::Deserialize, utoipa::ToSchema)]
        #[serde(tag = "type", rename_all = "camelCase")]
        pub enum $group {
            $($variant($request),)+
        }

        $(
            impl From<$request> for $crate::GatewayRequest {
                fn from(request: $request) -> Self {
                    Self::$group_variant($group::$variant(request))
                }
            }

            impl $crate::TypedRequest for $request {
                type Reply = $reply;
            }
        )+
    };
}

pub(crate) use define_requests;
