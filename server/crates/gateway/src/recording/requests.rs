//! Answers the server's video requests.

use std::sync::Arc;
use std::time::Duration;

use futures_util::StreamExt;
use reqwest::header::{CONTENT_LENGTH, CONTENT_TYPE};
use reqwest::{Body, Method};
use serde_json::{Value, to_value};
use tokio::sync::Notify;
use yardlight_protocol::{RequestError, UploadId, VideoRequest};

use super::recorder::Recorder;
use super::uploads::Upload;
use crate::server_client::ServerClient;
use crate::uplink::{Uplink, UploadGuard};

/// An upload is abandoned when the connection takes no chunk for this long.
const UPLOAD_IDLE_TIMEOUT: Duration = Duration::from_secs(60);

impl Recorder {
    /// An upload continues in a task of its own after the reply. The server repeats the request
    /// for one that fails.
    pub async fn handle_request(
        &self,
        request: VideoRequest,
        client: &ServerClient,
        uplink: &Uplink,
    ) -> Result<Value, RequestError> {
        self.build_reply(request, client, uplink)
            .await
            .map_err(RequestError::internal)
    }

    async fn build_reply(
        &self,
        request: VideoRequest,
        client: &ServerClient,
        uplink: &Uplink,
    ) -> anyhow::Result<Value> {
        Ok(match request {
            VideoRequest::ListLiveSegments(request) => to_value(
                self.list_live_segments(request.camera_id, request.stream)
                    .await?,
            )?,
            VideoRequest::ListRecordedSegments(request) => to_value(
                self.list_recorded_segments(request.camera_id, request.stream, request.from)
                    .await?,
            )?,
            VideoRequest::GetCoverage(request) => {
                to_value(self.get_coverage(request.camera_id, request.span).await?)?
            }
            VideoRequest::Upload(request) => {
                let Some(upload) = self
                    .prepare_upload(request.camera_id, request.content)
                    .await?
                else {
                    return Ok(Value::Null);
                };
                let reply = to_value(upload.prepared)?;
                let guard = uplink.begin(request.priority);
                tokio::spawn(send_upload(
                    client.clone(),
                    request.upload_id,
                    upload,
                    guard,
                ));
                reply
            }
        })
    }
}

async fn send_upload(
    client: ServerClient,
    upload_id: UploadId,
    upload: Upload,
    guard: UploadGuard,
) {
    let guard = Arc::new(guard);
    let progress = Arc::new(Notify::new());
    let shared = (guard.clone(), progress.clone());
    let body = upload.body.then(move |chunk| {
        let (guard, progress) = shared.clone();
        async move {
            guard.yield_to_urgent_uploads().await;
            progress.notify_one();
            chunk
        }
    });
    let response = client
        .build_request(Method::PUT, &format!("/gateway/uploads/{upload_id}"))
        .header(CONTENT_TYPE, "application/octet-stream")
        .header(CONTENT_LENGTH, upload.prepared.byte_count)
        .body(Body::wrap_stream(body))
        .send();
    let stall = async {
        while tokio::time::timeout(UPLOAD_IDLE_TIMEOUT, progress.notified())
            .await
            .is_ok()
        {}
    };
    tokio::select! {
        result = response => if let Err(error) = result.and_then(reqwest::Response::error_for_status) {
            tracing::warn!(%upload_id, %error, "video upload failed");
        },
        () = stall => tracing::warn!(%upload_id, "video upload stalled"),
    }
}
