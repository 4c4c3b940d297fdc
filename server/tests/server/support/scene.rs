use std::ops::RangeInclusive;
use std::time::Duration;

use serde_json::{Value, json};
use yardlight_protocol::{CameraId, Timestamp};
use yardlight_server::config::Config;
use yardlight_vision::TrackUpdate;

use super::push::{ReceivedPush, TestPhone};
use super::track::TestTrack;
use super::{TestApp, TestGateway, TestOrg, TestResponse, wait_until};

/// Times on a Tuesday in the site's zone. The site is armed at night and open at noon.
pub const NIGHT: &str = "2027-03-16T22:00:00-05:00";
pub const NOON: &str = "2027-03-16T12:00:00-05:00";

const POINTS_PER_REPORT: usize = 30;

/// A camera whose tracks go through the real server down to the owner's phone. Times are in
/// seconds from the scene's start.
pub struct Scene {
    pub app: TestApp,
    pub org: TestOrg,
    pub gateway: TestGateway,
    pub phone: TestPhone,
    /// The camera that reports: "Loading Dock", until a test sets the gateway's other one.
    pub camera_id: CameraId,
    started_at: Timestamp,
}

impl Scene {
    pub async fn start(time: &str) -> Self {
        Self::start_with(time, |_| {}).await
    }

    pub async fn start_with(time: &str, configure: impl FnOnce(&mut Config)) -> Self {
        let app = TestApp::start_with(configure).await;
        app.set_time(time);
        let org = app.create_org().await;
        let gateway = app
            .pair_gateway(&org, &["Loading Dock", "Front Gate"])
            .await;
        Self {
            phone: app.register_phone(&org.owner).await,
            camera_id: gateway.camera_ids[0],
            started_at: time.parse().unwrap(),
            app,
            org,
            gateway,
        }
    }

    pub fn get_time(&self, seconds: u64) -> Timestamp {
        self.started_at + Duration::from_secs(seconds)
    }

    /// Moves the clock forward, never back, and waits for the jobs that become due.
    pub async fn advance_to(&self, seconds: u64) {
        let duration = self.get_time(seconds).duration_since(self.app.now());
        self.app.advance_time(duration).await;
        self.app.wait_for_idle_jobs().await;
    }

    /// Reports a point for each second, and leaves the track open.
    pub async fn report_points(&self, track: &mut TestTrack, seconds: RangeInclusive<u64>) {
        self.send_reports(track, seconds, false).await;
    }

    /// Reports a point for each second, and closes the track.
    pub async fn report_track(&self, mut track: TestTrack, seconds: RangeInclusive<u64>) {
        self.send_reports(&mut track, seconds, true).await;
    }

    async fn send_reports(
        &self,
        track: &mut TestTrack,
        seconds: RangeInclusive<u64>,
        closes: bool,
    ) {
        for chunk in Vec::from_iter(seconds.clone()).chunks(POINTS_PER_REPORT) {
            let last_second = *chunk.last().unwrap();
            self.advance_to(last_second).await;
            let times: Vec<_> = chunk.iter().map(|&second| self.get_time(second)).collect();
            let update = track.build_update(&times, closes && last_second == *seconds.end());
            self.upload_track(update).await.expect_success();
            // The next report moves the clock past this one's verification timeout.
            self.app.wait_for_idle_jobs().await;
        }
    }

    pub async fn upload_track(&self, update: TrackUpdate) -> TestResponse {
        self.gateway.upload_track(self.camera_id, update).await
    }

    /// Lets the open events end, and returns all events.
    pub async fn end_events(&self) -> Vec<Value> {
        self.app.advance_time(Duration::from_secs(15)).await;
        wait_until("the events to end", async || {
            let events = self.list_events().await;
            events.iter().all(|event| event["endedAt"].is_string())
        })
        .await;
        self.list_events().await
    }

    pub fn build_events_path(&self, suffix: &str) -> String {
        format!("/sites/{}/events{suffix}", self.org.site_id)
    }

    pub async fn get_page(&self, query: &str) -> Value {
        let path = self.build_events_path(&format!("?{query}"));
        self.org.owner.get(&path).await.expect_success()
    }

    /// Lists "All activity", oldest first.
    pub async fn list_events(&self) -> Vec<Value> {
        let page = self.get_page("scope=all").await;
        Vec::from_iter(page["events"].as_array().unwrap().iter().rev().cloned())
    }

    /// Lists "type: delivery reason" for each event, oldest first.
    pub async fn list_deliveries(&self) -> Vec<String> {
        let events = self.list_events().await;
        let deliveries = events.iter().map(|event| {
            let reason = event["delivery"]["reason"].as_str().unwrap();
            format!("{}: {reason}", event["type"].as_str().unwrap())
        });
        deliveries.collect()
    }

    pub async fn get_only_event(&self) -> Value {
        let mut events = self.list_events().await;
        assert_eq!(events.len(), 1, "{events:#?}");
        events.remove(0)
    }

    pub async fn set_user_state(&self, event: &Value, user_state: &str) -> Value {
        let body = json!({ "userState": user_state });
        let response = self.org.owner.patch(&build_event_path(event), body).await;
        response.expect_success()
    }

    /// Leaves out health notifications, which a jump of the clock can cause.
    pub fn list_alert_pushes(&self) -> Vec<ReceivedPush> {
        let mut pushes = self.phone.list_pushes();
        pushes.retain(|push| push.data["kind"] == "event" || push.data["kind"] == "alerts");
        pushes
    }

    pub fn list_push_titles(&self) -> Vec<String> {
        Vec::from_iter(self.list_alert_pushes().into_iter().map(|push| push.title))
    }

    pub fn build_rule_path(&self, suffix: &str) -> String {
        format!("/cameras/{}/alert-rule{suffix}", self.camera_id)
    }

    /// Returns the camera's rule with the fields of `changes` replaced.
    pub async fn build_rule(&self, changes: Value) -> Value {
        let response = self.org.owner.get(&self.build_rule_path("")).await;
        let mut rule = response.expect_success();
        for (field, value) in changes.as_object().unwrap() {
            rule[field] = value.clone();
        }
        rule
    }

    pub async fn put_rule(&self, changes: Value) -> TestResponse {
        let rule = self.build_rule(changes).await;
        self.org.owner.put(&self.build_rule_path(""), rule).await
    }

    pub async fn change_rule(&self, changes: Value) {
        self.put_rule(changes).await.expect_success();
    }

    pub async fn post_arming(&self, suffix: &str, body: Value) {
        let path = format!("/sites/{}/arming{suffix}", self.org.site_id);
        self.org.owner.post(&path, body).await.expect_success();
    }
}

pub fn build_event_path(event: &Value) -> String {
    format!("/events/{}", event["id"].as_str().unwrap())
}

pub fn build_zone(points: &[(f32, f32)]) -> Value {
    Value::from_iter(points.iter().map(|(x, y)| json!({ "x": x, "y": y })))
}

/// The part of the frame to the right of `left`.
pub fn build_right_zone(left: f32) -> Value {
    build_zone(&[(left, 0.0), (1.0, 0.0), (1.0, 1.0), (left, 1.0)])
}
