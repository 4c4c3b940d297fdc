use std::time::Duration;

use serde_json::Value;
use tokio_util::task::AbortOnDropHandle;
use yardlight_protocol::{
    CameraId, Segment, SegmentId, StatusReport, TimeSpan, Timestamp, UploadContent,
};
use yardlight_server::clips::{ClipEvent, request_clips};
use yardlight_server::config::Config;
use yardlight_server::events::EventId;

use super::scripted_recorder::{Script, ScriptedRecorder};
use crate::support::client::send_request;
use crate::support::gateway::TestGateway;
use crate::support::{TestApp, TestClient, TestOrg, TestResponse, wait_for, wait_until};

pub const SECOND: Duration = Duration::from_secs(1);
pub const DAY: Duration = Duration::from_hours(24);

/// Consecutive 2 s segments of the run `run_id`, which starts `run_id` hours after `Timestamp::MIN`.
pub fn build_segments(run_id: u32, indexes: std::ops::Range<u32>) -> Vec<Segment> {
    let build_segment = |index| Segment {
        id: SegmentId {
            file_id: run_id.into(),
            index,
        },
        run_id: run_id.into(),
        started_at: Timestamp::MIN + SECOND * (run_id * 3600 + index * 2),
        duration_micros: 2_000_000,
    };
    indexes.map(build_segment).collect()
}

/// An alert that lasted 10 s.
pub fn build_ended_alert(started_at: Timestamp) -> ClipEvent {
    ClipEvent {
        started_at,
        last_seen_at: started_at + SECOND * 10,
        has_ended: true,
        is_alert: true,
    }
}

/// A site whose gateway has one camera, which has always been recorded.
pub struct Fixture {
    pub app: TestApp,
    pub org: TestOrg,
    pub camera_id: CameraId,
    pub recorder: ScriptedRecorder,
    pub gateway_client: TestClient,
    gateway_status: StatusReport,
    connection: AbortOnDropHandle<()>,
}

impl Fixture {
    pub async fn start() -> Self {
        Self::start_with(|_| {}).await
    }

    pub async fn start_with(configure: impl FnOnce(&mut Config)) -> Self {
        let app = TestApp::start_with(configure).await;
        let org = app.create_org().await;
        let gateway = app.pair_gateway(&org, &["Loading dock"]).await;
        let recorder = ScriptedRecorder::default();
        *recorder.lock_script() = Script {
            segments: build_segments(1, 0..6),
            coverage: Some(TimeSpan {
                from: Timestamp::MIN,
                to: Timestamp::MAX,
            }),
            ..Script::default()
        };
        Self {
            app,
            org,
            camera_id: gateway.camera_ids[0],
            gateway_client: gateway.clone(),
            gateway_status: gateway.status.clone(),
            connection: recorder.serve_requests(gateway),
            recorder,
        }
    }

    pub async fn disconnect_gateway(&self) {
        self.connection.abort();
        wait_until("the disconnection", async || {
            !self.app.state.gateways.is_connected(self.org.site_id)
        })
        .await;
    }

    pub async fn reconnect_gateway(&mut self) {
        let gateway =
            TestGateway::connect(self.gateway_client.clone(), self.gateway_status.clone()).await;
        self.connection = self.recorder.serve_requests(gateway);
    }

    pub fn build_camera_path(&self, suffix: &str) -> String {
        format!("/cameras/{}{suffix}", self.camera_id)
    }

    /// Requests a route of the camera as the viewer.
    pub async fn get_camera_route(&self, suffix: &str) -> TestResponse {
        self.org.viewer.get(&self.build_camera_path(suffix)).await
    }

    /// Requests a media or storage URL, without a bearer token.
    pub async fn request_url(&self, url: &str) -> TestResponse {
        send_request(self.app.anonymous.http.get(url)).await
    }

    pub async fn download_text(&self, url: &str) -> String {
        let response = self.app.anonymous.http.get(url).send().await.unwrap();
        response.error_for_status().unwrap().text().await.unwrap()
    }

    pub async fn download_content(&self, url: &str) -> UploadContent {
        serde_json::from_str(&self.download_text(url).await).unwrap()
    }

    /// Stores a listed intrusion, or updates it, and requests its clip.
    pub async fn save_event(&self, id: EventId, event: ClipEvent) {
        let mut transaction = self.app.state.database.begin().await.unwrap();
        sqlx::query(
            "INSERT INTO events
                 (id, site_id, camera_id, type, started_at, last_seen_at, ended_at, last_reported_at,
                  is_in_zone, is_type_enabled, ai_verdict, is_listed, delivery_reason, delivered_at,
                  subject_track_id)
             VALUES (?1, ?2, ?3, 'intrusion', ?4, ?8, ?5, ?6, 1, 1, 'verified', 1, 'sent', ?7, ?1)
             ON CONFLICT (id) DO UPDATE SET last_seen_at = ?8, ended_at = ?5, delivered_at = ?7",
        )
        .bind(id)
        .bind(self.org.site_id)
        .bind(self.camera_id)
        .bind(event.started_at)
        .bind(event.has_ended.then_some(event.last_seen_at))
        .bind(Timestamp::MAX)
        .bind(event.is_alert.then_some(event.started_at))
        .bind(event.last_seen_at)
        .execute(&mut *transaction)
        .await
        .unwrap();
        request_clips(&mut transaction, id, self.app.now())
            .await
            .unwrap();
        transaction.commit().await.unwrap();
    }

    pub async fn create_event(&self, event: ClipEvent) -> EventId {
        let id = EventId::generate();
        self.save_event(id, event).await;
        id
    }

    /// An alert that started `age` ago.
    pub async fn create_ended_alert(&self, age: Duration) -> EventId {
        self.create_event(build_ended_alert(self.app.now() - age))
            .await
    }

    /// Stores `count` listed events without media, a second apart, which end before `before`.
    pub async fn insert_history(&self, event_type: &str, count: u32, before: Timestamp) {
        let mut transaction = self.app.state.database.begin().await.unwrap();
        sqlx::query(
            "WITH RECURSIVE times (time) AS (
                 SELECT ?1 - ?2 * 1000 UNION ALL SELECT time + 1000 FROM times LIMIT ?2
             )
             INSERT INTO events
                 (id, site_id, camera_id, type, started_at, last_seen_at, ended_at, last_reported_at,
                  is_in_zone, is_type_enabled, ai_verdict, is_listed, delivery_reason, subject_track_id)
             SELECT printf('00000000-0000-7000-8000-%012x', time), ?3, ?4, ?5, time, time, time, time,
                    1, 1, 'verified', 1, 'disarmed', ?4
             FROM times",
        )
        .bind(before)
        .bind(count)
        .bind(self.org.site_id)
        .bind(self.camera_id)
        .bind(event_type)
        .execute(&mut *transaction)
        .await
        .unwrap();
        transaction.commit().await.unwrap();
    }

    pub async fn get_clip(&self, event_id: EventId) -> TestResponse {
        self.org
            .viewer
            .get(&format!("/events/{event_id}/clip"))
            .await
    }

    pub async fn wait_for_clip(&self, event_id: EventId, is_complete: bool) -> Value {
        wait_for("the clip", async || {
            Some(self.get_clip(event_id).await.body)
                .filter(|clip| clip["isComplete"] == is_complete)
        })
        .await
    }

    /// Returns the subjects of the activity log's entries with `action`, oldest first.
    pub async fn list_activity_subjects(&self, action: &str) -> Vec<String> {
        sqlx::query_scalar("SELECT subject FROM activity_entries WHERE action = ? ORDER BY id")
            .bind(action)
            .fetch_all(self.app.state.database.reader())
            .await
            .unwrap()
    }
}

pub fn get_text(body: &Value, field: &str) -> String {
    body[field].as_str().unwrap().to_owned()
}
