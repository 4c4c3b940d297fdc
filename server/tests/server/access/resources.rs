//! One resource of each kind that a route can name.

use std::collections::HashMap;

use serde_json::{Value, json};
use uuid::Uuid;
use yardlight_protocol::{UploadContent, UploadPriority};
use yardlight_server::video::{Upload, VideoSource, request_upload};

use super::policy::MediaKind;
use crate::support::TestUser;
use crate::video::fixture::{DAY, Fixture as VideoFixture, SECOND, get_text};

pub struct Resources {
    /// By the name of their placeholder.
    pub ids: Vec<(&'static str, String)>,
    pub media_tokens: HashMap<MediaKind, String>,
    /// The placeholders that are not ids.
    pub parameters: Vec<(&'static str, String)>,
    _pending_upload: Upload,
}

impl Resources {
    /// `user` is an owner, and holds the session, the passkey and the media URLs.
    pub async fn create(video: &VideoFixture, user: &TestUser) -> Self {
        let (site_id, camera_id) = (video.org.site_id, video.camera_id);
        let from = video.app.now() - DAY;
        let to = from + SECOND;
        let post = async |path: &str, body: Value| user.post(path, body).await.expect_success();

        let event_id = create_event_with_media(video).await;
        let request = json!({ "siteId": site_id, "cameraId": camera_id, "eventId": event_id, "service": "police" });
        let dispatch = post("/dispatches", request).await;
        let invitee = post(
            "/staff",
            json!({ "email": "invitee@example.com", "role": "viewer" }),
        )
        .await;
        let exception = json!({ "from": "2090-01-01", "to": "2090-01-01", "armed": true });
        let schedule = post(&format!("/sites/{site_id}/arming/exceptions"), exception).await;
        let export = post(
            &video.build_camera_path("/exports"),
            json!({ "from": from, "to": to }),
        )
        .await;
        let other_session = video.app.sign_in(&user.email).await;

        let get = async |suffix: &str| {
            user.get(&video.build_camera_path(suffix))
                .await
                .expect_success()
        };
        let coverage = get(&format!("/timeline/coverage?from={from}&to={to}")).await;
        let media_urls = [
            (MediaKind::Stream, get_text(&get("").await, "liveUrl")),
            (
                MediaKind::Preview,
                format!("{}?at={from}", get_text(&coverage, "previewUrl")),
            ),
            (MediaKind::Export, get_text(&export, "url")),
        ];
        let mut media_tokens = HashMap::new();
        for (kind, url) in media_urls {
            video.download_text(&url).await;
            media_tokens.insert(kind, url.rsplit('/').nth(1).unwrap().to_owned());
        }

        let (upload_id, pending_upload) = create_pending_upload(video).await;
        Self {
            ids: vec![
                ("cameraId", camera_id.to_string()),
                ("dispatchId", get_text(&dispatch, "id")),
                ("eventId", event_id),
                ("exceptionId", get_text(&schedule["exceptions"][0], "id")),
                ("exportId", get_text(&export, "id")),
                ("orgId", video.org.id.to_string()),
                ("passkeyId", insert_passkey(video, user).await),
                ("sessionId", other_session.session_id.to_string()),
                ("siteId", site_id.to_string()),
                ("uploadId", upload_id),
                ("userId", get_text(&invitee, "id")),
            ],
            media_tokens,
            parameters: vec![
                ("from", from.to_string()),
                ("to", to.to_string()),
                ("fileId", "1".to_owned()),
                ("index", "0".to_owned()),
            ],
            _pending_upload: pending_upload,
        }
    }

    pub fn fill_placeholders(&self, template: &str) -> String {
        let mut text = template.to_owned();
        for (name, value) in self.ids.iter().chain(&self.parameters) {
            text = text.replace(&format!("{{{name}}}"), value);
        }
        text
    }
}

async fn create_event_with_media(video: &VideoFixture) -> String {
    let event_id = video.create_ended_alert(DAY).await;
    video.wait_for_clip(event_id, true).await;
    let update = r#"UPDATE events SET snapshot_key = 'snapshot.jpg', snapshot_at = started_at,
                        snapshot_box = '{"x": 0, "y": 0, "width": 1, "height": 1}'"#;
    video.app.execute_sql(update).await;
    event_id.to_string()
}

async fn insert_passkey(video: &VideoFixture, user: &TestUser) -> String {
    let (id, user_id) = (Uuid::new_v4(), user.id);
    let insertion = format!(
        "INSERT INTO passkeys (id, user_id, credential_id, credential, name, created_at)
         VALUES ('{id}', '{user_id}', randomblob(16), 'null', 'Phone', 0)"
    );
    video.app.insert_rows(1, &insertion).await;
    id.to_string()
}

/// Returns the id of an upload that the gateway has accepted and does not send.
async fn create_pending_upload(video: &VideoFixture) -> (String, Upload) {
    let priority = UploadPriority::AlertClip;
    video.recorder.lock_script().stalled_priority = Some(priority);
    let source = VideoSource {
        site_id: video.org.site_id,
        camera_id: video.camera_id,
    };
    let content = UploadContent::Preview {
        at: video.app.now(),
    };
    let upload = request_upload(&video.app.state, source, content, priority, u64::MAX).await;
    let request = video.recorder.list_uploads().pop().unwrap();
    (request.upload_id.to_string(), upload.unwrap())
}
