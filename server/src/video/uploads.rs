//! Requests bytes from a gateway, which sends them in an HTTP request of its own.

use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard};
use std::time::Duration;

use axum::body::Body;
use axum::extract::State;
use axum::http::StatusCode;
use bytes::Bytes;
use futures_util::StreamExt;
use tokio::sync::mpsc;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use yardlight_protocol::{
    CameraId, PreparedUpload, SiteId, UploadContent, UploadId, UploadPriority, UploadRequest,
};

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::Path;
use crate::gateways::{GatewayError, PairedGateway};
use crate::state::AppState;

/// The longest wait for the gateway's reply, and for each chunk after it.
const UPLOAD_TIMEOUT: Duration = Duration::from_secs(15);
/// Before it replies for an MP4, the gateway reads the header of every fragment in it.
const MP4_REPLY_TIMEOUT: Duration = Duration::from_secs(90);
const BUFFERED_CHUNK_COUNT: usize = 4;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(receive_upload))
}

/// A camera, and the site whose gateway records it.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub struct VideoSource {
    pub site_id: SiteId,
    pub camera_id: CameraId,
}

type ChunkSenders = HashMap<(SiteId, UploadId), mpsc::Sender<Bytes>>;

/// The uploads that were requested and have not started.
#[derive(Default)]
pub struct PendingUploads(Mutex<ChunkSenders>);

impl PendingUploads {
    fn lock_senders(&self) -> MutexGuard<'_, ChunkSenders> {
        self.0.lock().expect("upload lock is poisoned")
    }
}

/// Withdraws the request when dropped.
struct Registration {
    state: AppState,
    key: (SiteId, UploadId),
}

impl Drop for Registration {
    fn drop(&mut self) {
        self.state.video.uploads.lock_senders().remove(&self.key);
    }
}

/// Dropping it ends the gateway's request.
pub struct Upload {
    pub prepared: PreparedUpload,
    remaining_byte_count: u64,
    chunks: mpsc::Receiver<Bytes>,
    _registration: Registration,
}

impl Upload {
    /// Returns `None` after exactly `prepared.byte_count` bytes, and fails on any other length.
    pub async fn read_chunk(&mut self) -> ApiResult<Option<Bytes>> {
        if self.is_complete() {
            return Ok(None);
        }
        let chunk = tokio::time::timeout(UPLOAD_TIMEOUT, self.chunks.recv())
            .await
            .map_err(|_| GatewayError::Timeout)?
            .filter(|chunk| chunk.len() as u64 <= self.remaining_byte_count)
            .ok_or_else(|| {
                ApiError::new(
                    ErrorCode::VideoInterrupted,
                    "The video from the site was interrupted. Try again.",
                )
            })?;
        self.remaining_byte_count -= chunk.len() as u64;
        Ok(Some(chunk))
    }

    pub fn is_complete(&self) -> bool {
        self.remaining_byte_count == 0
    }
}

pub fn create_not_recorded_error() -> ApiError {
    ApiError::new(
        ErrorCode::NotRecorded,
        "No video was recorded at this time.",
    )
}

/// Fails with `ErrorCode::NotRecorded` if the gateway does not have `content`.
pub async fn request_upload(
    state: &AppState,
    source: VideoSource,
    content: UploadContent,
    priority: UploadPriority,
    max_byte_count: u64,
) -> ApiResult<Upload> {
    let upload_id = UploadId::generate();
    let registration = Registration {
        state: state.clone(),
        key: (source.site_id, upload_id),
    };
    let (sender, chunks) = mpsc::channel(BUFFERED_CHUNK_COUNT);
    state
        .video
        .uploads
        .lock_senders()
        .insert(registration.key, sender);

    let request = UploadRequest {
        upload_id,
        camera_id: source.camera_id,
        priority,
        content,
    };
    let timeout = if matches!(content, UploadContent::Mp4 { .. }) {
        MP4_REPLY_TIMEOUT
    } else {
        UPLOAD_TIMEOUT
    };
    let reply = state
        .gateways
        .send_request(source.site_id, request, timeout)
        .await?;
    let prepared = reply.ok_or_else(create_not_recorded_error)?;
    if prepared.byte_count > max_byte_count {
        let message = format!("This video exceeds the limit of {max_byte_count} bytes.");
        return Err(ApiError::new(ErrorCode::PayloadTooLarge, message));
    }
    Ok(Upload {
        prepared,
        remaining_byte_count: prepared.byte_count,
        chunks,
        _registration: registration,
    })
}

/// Send the bytes that an upload request asked for
#[utoipa::path(
    put, path = "/gateway/uploads/{uploadId}", tag = "gateway", security(("gateway" = [])),
    params(("uploadId" = UploadId, Path)),
    request_body(content_type = "application/octet-stream"),
    responses((status = NO_CONTENT, description = "The server needs no more of the body"))
)]
async fn receive_upload(
    State(state): State<AppState>,
    gateway: PairedGateway,
    Path(upload_id): Path<UploadId>,
    body: Body,
) -> ApiResult<StatusCode> {
    let sender = state
        .video
        .uploads
        .lock_senders()
        .remove(&(gateway.site_id, upload_id));
    let sender = sender.ok_or_else(|| ApiError::not_found("upload"))?;
    let mut chunks = body.into_data_stream();
    // A body that fails ends early, which `Upload::read_chunk` reports.
    let forwarding = async {
        while let Some(Ok(chunk)) = chunks.next().await
            && sender.send(chunk).await.is_ok()
        {}
    };
    tokio::select! {
        () = forwarding => {}
        () = sender.closed() => {}
    }
    Ok(StatusCode::NO_CONTENT)
}
