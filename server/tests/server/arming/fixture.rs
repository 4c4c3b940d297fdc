use serde_json::{Value, json};
use yardlight_protocol::Timestamp;
use yardlight_server::arming::{self, Schedule};
use yardlight_server::sites::get_site;

use crate::support::org::build_site_input;
use crate::support::{TestApp, TestOrg};

pub const TUESDAY_NOON: &str = "2027-03-09T12:00:00-06:00";
pub const TUESDAY_NIGHT: &str = "2027-03-09T22:00:00-06:00";

pub struct Fixture {
    pub app: TestApp,
    pub org: TestOrg,
}

impl Fixture {
    pub async fn start_at(time: &str) -> Self {
        let app = TestApp::start().await;
        app.set_time(time);
        Self {
            org: app.create_org().await,
            app,
        }
    }

    pub fn build_path(&self, suffix: &str) -> String {
        format!("/sites/{}/arming{suffix}", self.org.site_id)
    }

    pub async fn get_arming(&self) -> Value {
        self.org
            .viewer
            .get(&self.build_path(""))
            .await
            .expect_success()
    }

    pub async fn replace_slots(&self, slots: Value) -> Value {
        self.org
            .owner
            .put(&self.build_path("/slots"), json!({ "slots": slots }))
            .await
            .expect_success()
    }

    pub async fn add_exception(&self, exception: Value) -> Value {
        self.org
            .owner
            .post(&self.build_path("/exceptions"), exception)
            .await
            .expect_success()
    }

    pub async fn start_override(&self, input: Value) -> Value {
        self.org
            .owner
            .post(&self.build_path("/override"), input)
            .await
            .expect_success()
    }

    pub async fn update_site(&self, field: &str, value: Value) {
        let mut input = build_site_input();
        input[field] = value;
        self.org
            .owner
            .put(&format!("/sites/{}", self.org.site_id), input)
            .await
            .expect_success();
    }

    pub async fn load_schedule(&self) -> Schedule {
        let mut connection = self.app.state.database.reader().acquire().await.unwrap();
        let site = get_site(&mut *connection, self.org.site_id).await.unwrap();
        arming::load_schedule(&mut connection, &site).await.unwrap()
    }

    pub fn build_first_exception_path(&self, arming: &Value) -> String {
        self.build_path(&format!(
            "/exceptions/{}",
            arming["exceptions"][0]["id"].as_str().unwrap()
        ))
    }
}

pub fn build_tuesday_exception(armed: bool) -> Value {
    json!({ "from": "2027-03-09", "to": "2027-03-09", "armed": armed })
}

/// Compares to the minute, because the test clock keeps running.
#[track_caller]
pub fn assert_state(arming: &Value, expected_armed: bool, expected_change: &str) {
    let to_minute = |text: &str| text.parse::<Timestamp>().unwrap().to_string()[..16].to_owned();
    assert_eq!(arming["armed"], expected_armed);
    assert_eq!(
        to_minute(arming["armedChangesAt"].as_str().unwrap()),
        to_minute(expected_change)
    );
}
