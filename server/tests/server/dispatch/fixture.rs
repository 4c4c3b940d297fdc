use std::ops::Deref;

use serde_json::{Value, json};
use yardlight_protocol::CameraId;
use yardlight_server::clients::monitoring_center::MonitoringCenterConfig;
use yardlight_server::orgs::PlanStatus;
use yardlight_server::plan::{PlanChange, change_plan};

use crate::support::monitoring_center::{OPERATOR_TOKEN, TestCenter};
use crate::support::scene::{NIGHT, Scene, build_event_path};
use crate::support::track::TestTrack;
use crate::support::{TestClient, TestResponse, wait_for};

/// A `Scene`, to which it dereferences, on a server that has a monitoring center.
pub struct Fixture {
    scene: Scene,
    pub center: TestCenter,
    pub operator: TestClient,
    pub gate_camera_id: CameraId,
}

impl Deref for Fixture {
    type Target = Scene;

    fn deref(&self) -> &Scene {
        &self.scene
    }
}

impl Fixture {
    pub async fn start() -> Self {
        Self::start_at(NIGHT).await
    }

    pub async fn start_at(time: &str) -> Self {
        Self::start_with_center(time, TestCenter::start().await).await
    }

    pub async fn start_with_config(config: MonitoringCenterConfig) -> Self {
        let mut center = TestCenter::start().await;
        center.config = config;
        Self::start_with_center(NIGHT, center).await
    }

    async fn start_with_center(time: &str, center: TestCenter) -> Self {
        let scene = Scene::start_with(time, |config| {
            config.monitoring_center = center.config.clone()
        })
        .await;
        Self {
            operator: scene.app.anonymous.with_token(OPERATOR_TOKEN),
            gate_camera_id: scene.gateway.camera_ids[1],
            scene,
            center,
        }
    }

    /// Reports a person at the loading dock, and returns the event.
    pub async fn create_event(&self) -> Value {
        self.report_track(TestTrack::create_person(), 0..=2).await;
        self.get_only_event().await
    }

    pub async fn get_event_monitoring(&self, event: &Value) -> Value {
        let path = format!("{}/monitoring", build_event_path(event));
        self.org.viewer.get(&path).await.expect_success()
    }

    pub fn build_site_path(&self, suffix: &str) -> String {
        format!("/sites/{}{suffix}", self.org.site_id)
    }

    /// A request for police at the loading dock, with the fields of `overrides` replaced.
    pub fn build_request(&self, overrides: Value) -> Value {
        let request =
            json!({ "siteId": self.org.site_id, "cameraId": self.camera_id, "service": "police" });
        merge_objects(request, overrides)
    }

    pub async fn send_request(&self, overrides: Value) -> TestResponse {
        self.org
            .owner
            .post("/dispatches", self.build_request(overrides))
            .await
    }

    pub async fn request_police(&self) -> Value {
        self.send_request(json!({})).await.expect_success()
    }

    pub async fn cancel_dispatch(&self, dispatch: &Value) -> TestResponse {
        self.org
            .owner
            .post(
                &format!("{}/cancel", build_dispatch_path(dispatch)),
                json!({}),
            )
            .await
    }

    pub async fn get_dispatch(&self, dispatch: &Value) -> Value {
        self.org
            .owner
            .get(&build_dispatch_path(dispatch))
            .await
            .expect_success()
    }

    pub async fn wait_for_dispatch(
        &self,
        dispatch: &Value,
        condition: impl Fn(&Value) -> bool,
    ) -> Value {
        wait_for("the dispatch to change", async || {
            Some(self.get_dispatch(dispatch).await).filter(&condition)
        })
        .await
    }

    pub async fn post_as_operator(&self, path: &str, body: Value) -> TestResponse {
        self.operator.post(path, add_operator_name(body)).await
    }

    pub async fn update_dispatch(&self, dispatch: &Value, update: Value) -> TestResponse {
        let path = format!("/operator{}", build_dispatch_path(dispatch));
        self.operator.patch(&path, add_operator_name(update)).await
    }

    pub async fn set_dispatch_state(&self, dispatch: &Value, state: &str) -> Value {
        self.update_dispatch(dispatch, json!({ "state": state }))
            .await
            .expect_success()
    }

    pub async fn set_monitoring_mode(&self, mode: &str) -> Value {
        self.org
            .owner
            .put(
                &self.build_site_path("/monitoring"),
                json!({ "mode": mode }),
            )
            .await
            .expect_success()
    }

    pub async fn start_on_demand(&self) -> Value {
        self.org
            .owner
            .post(&self.build_site_path("/monitoring/on-demand"), json!({}))
            .await
            .expect_success()
    }

    pub async fn set_plan_status(&self, status: PlanStatus) {
        self.change_plan(PlanChange {
            status: Some(status),
            ..PlanChange::default()
        })
        .await;
    }

    pub async fn set_monitoring_addon(&self, has_addon: bool) {
        self.change_plan(PlanChange {
            monitoring_addon: Some(has_addon),
            ..PlanChange::default()
        })
        .await;
    }

    /// Returns "actor: action" for each entry whose action starts with `prefix`, oldest first.
    pub async fn list_activity(&self, prefix: &str) -> Vec<String> {
        sqlx::query_scalar(
            "SELECT actor_name || ': ' || action FROM activity_entries
             WHERE action LIKE ? || '%' ORDER BY id",
        )
        .bind(prefix)
        .fetch_all(self.app.state.database.reader())
        .await
        .unwrap()
    }

    async fn change_plan(&self, change: PlanChange) {
        let mut transaction = self.app.state.database.begin().await.unwrap();
        change_plan(&mut transaction, self.org.id, change, self.app.now())
            .await
            .unwrap();
        transaction.commit().await.unwrap();
    }
}

pub fn build_dispatch_path(dispatch: &Value) -> String {
    format!("/dispatches/{}", dispatch["id"].as_str().unwrap())
}

/// Returns `field` of each element of the JSON array `items`.
pub fn collect_field(items: &Value, field: &str) -> Value {
    items
        .as_array()
        .unwrap()
        .iter()
        .map(|item| item[field].clone())
        .collect()
}

fn add_operator_name(body: Value) -> Value {
    merge_objects(json!({ "operatorName": "Dana" }), body)
}

fn merge_objects(mut base: Value, mut overrides: Value) -> Value {
    base.as_object_mut()
        .unwrap()
        .append(overrides.as_object_mut().unwrap());
    base
}
