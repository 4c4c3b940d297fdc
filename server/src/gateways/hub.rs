use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard};
use std::time::Duration;

use serde_json::Value;
use tokio::sync::{mpsc, oneshot, watch};
use yardlight_protocol::{
    CameraFailure, GatewayId, GatewayRequest, Pairing, RequestError, SiteId, StatusReport,
    TypedRequest,
};

use crate::error::{ApiError, ErrorCode};

const REQUEST_QUEUE_CAPACITY: usize = 64;

#[derive(Clone, Debug, thiserror::Error)]
pub enum GatewayError {
    #[error("the site has no connected gateway")]
    Offline,
    #[error("the gateway did not reply in time")]
    Timeout,
    #[error("the gateway refused the request: {0}")]
    Failed(#[from] RequestError),
}

pub(super) type ReplySender = oneshot::Sender<Result<Value, RequestError>>;

/// The socket task's end of a connection. Both channels close when the hub drops the connection.
pub(super) struct ConnectionReceivers {
    pub requests: mpsc::Receiver<(GatewayRequest, ReplySender)>,
    pub pairing: watch::Receiver<Option<Pairing>>,
}

struct Connection {
    requests: mpsc::Sender<(GatewayRequest, ReplySender)>,
    pairing: watch::Sender<Option<Pairing>>,
    latest_status: Option<StatusReport>,
}

impl Connection {
    fn is_paired_with(&self, site_id: SiteId) -> bool {
        self.pairing
            .borrow()
            .is_some_and(|pairing| pairing.site_id == site_id)
    }
}

/// The open gateway sockets.
#[derive(Default)]
pub struct GatewayHub {
    connections: Mutex<HashMap<GatewayId, Connection>>,
}

impl GatewayHub {
    pub fn is_connected(&self, site_id: SiteId) -> bool {
        self.lock_connections()
            .values()
            .any(|connection| connection.is_paired_with(site_id))
    }

    pub async fn send_request<R: TypedRequest>(
        &self,
        site_id: SiteId,
        request: R,
        timeout: Duration,
    ) -> Result<R::Reply, GatewayError> {
        let requests = self
            .lock_connections()
            .values()
            .find(|connection| connection.is_paired_with(site_id))
            .map(|connection| connection.requests.clone())
            .ok_or(GatewayError::Offline)?;
        let exchange = async {
            let (reply_sender, reply) = oneshot::channel();
            requests.send((request.into(), reply_sender)).await.ok()?;
            reply.await.ok()
        };
        let reply = tokio::time::timeout(timeout, exchange)
            .await
            .map_err(|_| GatewayError::Timeout)?
            .ok_or(GatewayError::Offline)?;
        Ok(serde_json::from_value(reply?).map_err(RequestError::internal)?)
    }

    /// Replaces, and so closes, an earlier connection of the same gateway.
    pub(super) fn open_connection(&self, gateway_id: GatewayId) -> ConnectionReceivers {
        let (request_sender, requests) = mpsc::channel(REQUEST_QUEUE_CAPACITY);
        let (pairing_sender, pairing) = watch::channel(None);
        let connection = Connection {
            requests: request_sender,
            pairing: pairing_sender,
            latest_status: None,
        };
        self.lock_connections().insert(gateway_id, connection);
        ConnectionReceivers { requests, pairing }
    }

    pub(super) fn close_connection(&self, gateway_id: GatewayId) {
        self.lock_connections().remove(&gateway_id);
    }

    /// Forgets the connections whose `ConnectionReceivers` were dropped.
    pub(super) fn remove_ended_connections(&self) {
        self.lock_connections()
            .retain(|_, connection| !connection.requests.is_closed());
    }

    pub(super) fn set_pairing(&self, gateway_id: GatewayId, pairing: Pairing) {
        if let Some(connection) = self.lock_connections().get(&gateway_id) {
            connection.pairing.send_replace(Some(pairing));
        }
    }

    pub(super) fn get_latest_status(&self, gateway_id: GatewayId) -> Option<StatusReport> {
        self.lock_connections()
            .get(&gateway_id)?
            .latest_status
            .clone()
    }

    pub(super) fn set_latest_status(&self, gateway_id: GatewayId, status: StatusReport) {
        if let Some(connection) = self.lock_connections().get_mut(&gateway_id) {
            connection.latest_status = Some(status);
        }
    }

    fn lock_connections(&self) -> MutexGuard<'_, HashMap<GatewayId, Connection>> {
        self.connections.lock().expect("the lock is not poisoned")
    }
}

impl From<GatewayError> for ApiError {
    fn from(error: GatewayError) -> Self {
        let (code, message) = match error {
            GatewayError::Offline => (
                ErrorCode::GatewayOffline,
                "The gateway is offline. Check its power and internet connection.",
            ),
            GatewayError::Timeout => (
                ErrorCode::GatewayTimeout,
                "The gateway did not answer in time. Try again.",
            ),
            GatewayError::Failed(RequestError::Camera { failure }) => {
                describe_camera_failure(failure)
            }
            GatewayError::Failed(RequestError::NotFound) => {
                (ErrorCode::NotFound, "The gateway does not have this video.")
            }
            GatewayError::Failed(RequestError::LimitExceeded) => (
                ErrorCode::Conflict,
                "This is more than one gateway can handle.",
            ),
            GatewayError::Failed(RequestError::Internal { message }) => {
                tracing::warn!(cause = message, "a gateway failed to handle a request");
                (
                    ErrorCode::GatewayFailed,
                    "The gateway ran into a problem. Try again.",
                )
            }
        };
        Self::new(code, message)
    }
}

fn describe_camera_failure(failure: CameraFailure) -> (ErrorCode, &'static str) {
    match failure {
        CameraFailure::Unreachable => (
            ErrorCode::CameraUnreachable,
            "The gateway cannot reach this address. Check it, and the camera's power and cable.",
        ),
        CameraFailure::WrongPassword => (
            ErrorCode::CameraWrongPassword,
            "The camera refused this username or password.",
        ),
        CameraFailure::UnsupportedCodec => (
            ErrorCode::CameraUnsupportedCodec,
            "This video format is not supported. Set the camera's encoding to H.264 or H.265.",
        ),
        CameraFailure::StreamNotFound => (
            ErrorCode::CameraStreamNotFound,
            "The camera answered, but it has no stream at this address.",
        ),
        CameraFailure::NoVideo => (
            ErrorCode::CameraNoVideo,
            "The camera answered, but it sent no video. Restart it and try again.",
        ),
        CameraFailure::OnvifUnavailable => (
            ErrorCode::CameraOnvifUnavailable,
            "This device does not answer ONVIF requests. Turn ONVIF on in its settings, or add it \
             by its RTSP address.",
        ),
        CameraFailure::NotConfigured => (
            ErrorCode::CameraNotConfigured,
            "The gateway does not know this camera. Enter its address.",
        ),
    }
}
