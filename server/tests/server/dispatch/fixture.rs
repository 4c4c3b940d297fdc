use serde_json::{Value, json};
use yardlight_protocol::CameraId;
use yardlight_server::clients::monitoring_center::MonitoringCenterConfig;
use yardlight_server::orgs::PlanStatus;
use yardlight_server::plan::{PlanChange, change_plan};

use crate::support::gateway::TestGateway;
use crate::support::monitoring_center::{OPERATOR_TOKEN, TestCenter};
use crate::support::{TestApp, TestClient, TestOrg, TestResponse, wait_for};

/// 3:00 AM on a Tuesday in Chicago, when the site is armed.
pub const NIGHT: &str = "2027-03-16T08:00:00Z";
/// Noon of the same day, when the site is open and disarmed.
pub const NOON: &str = "2027-03-16T17:00:00Z";

/// A site with two cameras at `NIGHT`, on a server that has a monitoring center.
pub struct Fixture {
    pub app: TestApp,
    pub org: TestOrg,
    pub gateway: TestGateway,
    pub center: TestCenter,
    pub operator: TestClient,
    pub dock_camera_id: CameraId,
    pub gate_camera_id: CameraId,
}

impl Fixture {
    pub async fn start() -> Self {
        Self::start_with(|_| {}).await
    }

    pub async fn start_with(configure: impl FnOnce(&mut MonitoringCenterConfig)) -> Self {
        let mut center = TestCenter::start().await;
        configure(&mut center.config);
        let app =
            TestApp::start_with(|config| config.monitoring_center = center.config.clone()).await;
        app.set_time(NIGHT);
        let org = app.create_org().await;
        let gateway = app
            .pair_gateway(&org, &["Loading Dock", "Front Gate"])
            .await;
        Self {
            operator: app.anonymous.with_token(OPERATOR_TOKEN),
            dock_camera_id: gateway.camera_ids[0],
            gate_camera_id: gateway.camera_ids[1],
            app,
            org,
            gateway,
            center,
        }
    }

    pub fn build_site_path(&self, suffix: &str) -> String {
        format!("/sites/{}{suffix}", self.org.site_id)
    }

    /// A request for police at the loading dock, with the fields of `overrides` replaced.
    pub fn build_request(&self, overrides: Value) -> Value {
        let request = json!({ "siteId": self.org.site_id, "cameraId": self.dock_camera_id, "service": "police" });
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
