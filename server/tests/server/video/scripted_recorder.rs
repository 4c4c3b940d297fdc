//! Answers a test gateway's video requests. The bytes of each upload are its `UploadContent` as
//! JSON, so a test can tell what a response contains.

use std::sync::{Arc, Mutex, MutexGuard};

use reqwest::Method;
use tokio_util::task::AbortOnDropHandle;
use yardlight_protocol::{
    GatewayRequest, PreparedUpload, Segment, TimeSpan, UploadContent, UploadPriority,
    UploadRequest, VideoRequest,
};

use crate::support::gateway::TestGateway;

#[derive(Clone, Default)]
pub struct Script {
    pub segments: Vec<Segment>,
    /// Without it, nothing was recorded.
    pub coverage: Option<TimeSpan>,
    /// Uploads end one byte early.
    pub truncates_uploads: bool,
    /// Uploads of this priority are accepted and never sent.
    pub stalled_priority: Option<UploadPriority>,
    pub requests: Vec<VideoRequest>,
}

#[derive(Clone, Default)]
pub struct ScriptedRecorder(Arc<Mutex<Script>>);

impl ScriptedRecorder {
    pub fn lock_script(&self) -> MutexGuard<'_, Script> {
        self.0.lock().unwrap()
    }

    pub fn list_uploads(&self) -> Vec<UploadRequest> {
        let requests = self.lock_script().requests.clone().into_iter();
        requests
            .filter_map(|request| match request {
                VideoRequest::Upload(upload) => Some(upload),
                _ => None,
            })
            .collect()
    }

    /// Dropping the handle disconnects the gateway.
    pub fn serve_requests(&self, mut gateway: TestGateway) -> AbortOnDropHandle<()> {
        let recorder = self.clone();
        AbortOnDropHandle::new(tokio::spawn(async move {
            while let (id, GatewayRequest::Video(request)) = gateway.receive_request().await {
                let script = recorder.lock_script().clone();
                recorder.lock_script().requests.push(request.clone());
                match request {
                    VideoRequest::ListLiveSegments(_) | VideoRequest::ListRecordedSegments(_) => {
                        gateway.send_reply(id, script.segments).await;
                    }
                    VideoRequest::GetCoverage(_) => {
                        gateway.send_reply(id, script.coverage.as_slice()).await
                    }
                    VideoRequest::Upload(request) => {
                        send_upload(&mut gateway, id, request, script).await
                    }
                }
            }
        }))
    }
}

async fn send_upload(gateway: &mut TestGateway, id: u64, request: UploadRequest, script: Script) {
    let mut body = serde_json::to_vec(&request.content).unwrap();
    let prepared = script.coverage.map(|coverage| PreparedUpload {
        byte_count: body.len() as u64,
        span: match request.content {
            UploadContent::Mp4 { span, .. } => TimeSpan {
                to: span.to.min(coverage.to),
                ..span
            },
            _ => coverage,
        },
    });
    gateway.send_reply(id, prepared).await;
    if prepared.is_none() || script.stalled_priority == Some(request.priority) {
        return;
    }
    if script.truncates_uploads {
        body.pop();
    }
    let path = format!("/gateway/uploads/{}", request.upload_id);
    gateway
        .build_request(Method::PUT, &path)
        .body(body)
        .send()
        .await
        .ok();
}
