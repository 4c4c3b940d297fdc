use std::time::Duration;

use serde_json::{Value, json};
use yardlight_protocol::Timestamp;
use yardlight_server::arming::{self, Schedule};
use yardlight_server::sites::get_site;

use crate::support::org::build_site_input;
use crate::support::{TestApp, TestOrg};

const TUESDAY_NOON: &str = "2027-03-09T12:00:00-06:00";
const TUESDAY_NIGHT: &str = "2027-03-09T22:00:00-06:00";

struct Fixture {
    app: TestApp,
    org: TestOrg,
}

impl Fixture {
    async fn start_at(time: &str) -> Self {
        let app = TestApp::start().await;
        app.set_time(time);
        Self {
            org: app.create_org().await,
            app,
        }
    }

    fn build_path(&self, suffix: &str) -> String {
        format!("/sites/{}/arming{suffix}", self.org.site_id)
    }

    async fn get_arming(&self) -> Value {
        self.org
            .viewer
            .get(&self.build_path(""))
            .await
            .expect_success()
    }

    async fn replace_slots(&self, slots: Value) -> Value {
        self.org
            .owner
            .put(&self.build_path("/slots"), json!({ "slots": slots }))
            .await
            .expect_success()
    }

    async fn add_exception(&self, exception: Value) -> Value {
        self.org
            .owner
            .post(&self.build_path("/exceptions"), exception)
            .await
            .expect_success()
    }

    async fn start_override(&self, input: Value) -> Value {
        self.org
            .owner
            .post(&self.build_path("/override"), input)
            .await
            .expect_success()
    }

    async fn update_site(&self, field: &str, value: Value) {
        let mut input = build_site_input();
        input[field] = value;
        self.org
            .owner
            .put(&format!("/sites/{}", self.org.site_id), input)
            .await
            .expect_success();
    }

    async fn load_schedule(&self) -> Schedule {
        let mut connection = self.app.state.database.reader().acquire().await.unwrap();
        let site = get_site(&mut *connection, self.org.site_id).await.unwrap();
        arming::load_schedule(&mut connection, &site).await.unwrap()
    }

    fn build_first_exception_path(&self, arming: &Value) -> String {
        self.build_path(&format!(
            "/exceptions/{}",
            arming["exceptions"][0]["id"].as_str().unwrap()
        ))
    }
}

fn build_tuesday_exception(armed: bool) -> Value {
    json!({ "from": "2027-03-09", "to": "2027-03-09", "armed": armed })
}

fn list_slots(arming: &Value) -> Value {
    let slots = arming["slots"].as_array().unwrap().iter();
    slots
        .map(|slot| json!([slot["weekday"], slot["start"], slot["end"]]))
        .collect()
}

/// Compares to the minute, because the test clock keeps running.
#[track_caller]
fn assert_state(arming: &Value, expected_armed: bool, expected_change: &str) {
    let to_minute = |text: &str| text.parse::<Timestamp>().unwrap().to_string()[..16].to_owned();
    assert_eq!(arming["armed"], expected_armed);
    assert_eq!(
        to_minute(arming["armedChangesAt"].as_str().unwrap()),
        to_minute(expected_change)
    );
}

#[tokio::test]
async fn new_site_is_armed_until_it_opens() {
    let fixture = Fixture::start_at("2027-03-06T19:00:00-06:00").await;

    let sites = fixture.org.viewer.get("/sites").await.expect_success();

    assert_state(&sites[0], true, "2027-03-08T08:00:00-06:00");
}

#[tokio::test]
async fn default_week_follows_the_business_hours() {
    let fixture = Fixture::start_at(TUESDAY_NOON).await;

    fixture.update_site("businessHours", json!({})).await;

    let arming = fixture.get_arming().await;
    assert_eq!(
        (&arming["armed"], &arming["armedChangesAt"]),
        (&json!(true), &Value::Null)
    );
}

#[tokio::test]
async fn customized_week_ignores_the_business_hours() {
    let fixture = Fixture::start_at(TUESDAY_NOON).await;
    fixture
        .replace_slots(json!([{ "weekday": 1, "start": "01:00", "end": "02:00" }]))
        .await;

    fixture.update_site("businessHours", json!({})).await;

    assert_eq!(
        list_slots(&fixture.get_arming().await),
        json!([[1, "01:00", "02:00"]])
    );
}

#[tokio::test]
async fn overnight_slot_is_split_at_midnight() {
    let fixture = Fixture::start_at(TUESDAY_NOON).await;

    let arming = fixture
        .replace_slots(json!([{ "weekday": 6, "start": "22:00", "end": "6:00" }]))
        .await;

    assert_eq!(
        list_slots(&arming),
        json!([[0, "00:00", "06:00"], [6, "22:00", "24:00"]])
    );
}

#[tokio::test]
async fn invalid_slot_names_its_field_and_changes_nothing() {
    let fixture = Fixture::start_at(TUESDAY_NOON).await;
    let original = fixture.get_arming().await;
    let cases = [
        (
            json!({ "weekday": 1, "start": "09:00", "end": "09:00" }),
            "slots[0].end",
        ),
        (
            json!({ "weekday": 1, "start": "24:00", "end": "00:00" }),
            "slots[0].end",
        ),
        (
            json!({ "weekday": 1, "start": "24:01", "end": "09:00" }),
            "slots[0].start",
        ),
        (
            json!({ "weekday": 7, "start": "08:00", "end": "09:00" }),
            "slots[0].weekday",
        ),
    ];

    for (slot, expected_path) in cases {
        let response = fixture
            .org
            .owner
            .put(&fixture.build_path("/slots"), json!({ "slots": [slot] }))
            .await;
        response.assert_invalid_field(expected_path);
    }

    assert_eq!(fixture.get_arming().await, original);
}

#[tokio::test]
async fn invalid_exception_names_its_field() {
    let fixture = Fixture::start_at(TUESDAY_NOON).await;
    let cases = [
        ("to", json!("2027-03-08")),
        ("to", json!("9999-12-31")),
        ("from", json!("2027-02-30")),
        ("endTime", json!("00:00")),
        ("note", json!("x".repeat(101))),
    ];

    for (field, value) in cases {
        let mut exception = build_tuesday_exception(true);
        exception[field] = value;
        let response = fixture
            .org
            .owner
            .post(&fixture.build_path("/exceptions"), exception)
            .await;
        response.assert_invalid_field(field);
    }
}

#[tokio::test]
async fn exception_lasts_through_its_last_day() {
    let fixture = Fixture::start_at(TUESDAY_NIGHT).await;

    let arming = fixture.add_exception(build_tuesday_exception(false)).await;

    assert_state(&arming, false, "2027-03-10T00:00:00-06:00");
}

#[tokio::test]
async fn exception_that_starts_at_a_skipped_time_starts_at_the_clock_change() {
    let fixture = Fixture::start_at("2027-03-14T01:00:00-06:00").await;

    let exception =
        json!({ "from": "2027-03-14", "to": "2027-03-14", "startTime": "02:30", "armed": false });

    assert_state(
        &fixture.add_exception(exception).await,
        true,
        "2027-03-14T03:00:00-05:00",
    );
}

#[tokio::test]
async fn edited_exception_still_loses_to_a_newer_one() {
    let fixture = Fixture::start_at(TUESDAY_NOON).await;
    let arming = fixture.add_exception(build_tuesday_exception(false)).await;
    let older_path = fixture.build_first_exception_path(&arming);
    fixture.add_exception(build_tuesday_exception(true)).await;

    let arming = fixture
        .org
        .owner
        .put(&older_path, build_tuesday_exception(false))
        .await
        .expect_success();

    assert_eq!(arming["armed"], true);
    assert_eq!(arming["exceptions"][0]["isPartlySuperseded"], true);
}

#[tokio::test]
async fn deleted_exception_stops_applying() {
    let fixture = Fixture::start_at(TUESDAY_NIGHT).await;
    let arming = fixture.add_exception(build_tuesday_exception(false)).await;

    let response = fixture
        .org
        .owner
        .delete(&fixture.build_first_exception_path(&arming))
        .await;

    assert_eq!(response.expect_success()["armed"], true);
}

#[tokio::test]
async fn exception_keeps_its_dates_in_a_new_time_zone() {
    let fixture = Fixture::start_at(TUESDAY_NOON).await;
    let original = fixture
        .add_exception(json!({ "from": "2027-03-14", "to": "2027-03-14", "armed": true }))
        .await;

    // Havana skips that day's midnight.
    fixture
        .update_site("timeZone", json!("America/Havana"))
        .await;

    assert_eq!(
        fixture.get_arming().await["exceptions"],
        original["exceptions"]
    );
}

#[tokio::test]
async fn armed_exception_closes_the_business_by_default() {
    let fixture = Fixture::start_at(TUESDAY_NOON).await;

    fixture.add_exception(build_tuesday_exception(true)).await;

    assert!(
        fixture
            .load_schedule()
            .await
            .is_after_hours(fixture.app.now())
    );
}

#[tokio::test]
async fn arm_now_leaves_the_business_open() {
    let fixture = Fixture::start_at(TUESDAY_NOON).await;

    fixture.start_override(json!({ "armed": true })).await;

    assert!(
        !fixture
            .load_schedule()
            .await
            .is_after_hours(fixture.app.now())
    );
}

#[tokio::test]
async fn arm_now_joins_the_next_armed_period() {
    let fixture = Fixture::start_at(TUESDAY_NOON).await;

    let arming = fixture.start_override(json!({ "armed": true })).await;

    assert_state(&arming, true, "2027-03-10T08:00:00-06:00");
}

#[tokio::test]
async fn disarming_for_an_hour_lasts_an_hour_across_a_clock_change() {
    let fixture = Fixture::start_at("2027-11-07T01:30:00-05:00").await;

    let arming = fixture
        .start_override(json!({ "armed": false, "durationMinutes": 60 }))
        .await;

    assert_state(&arming, false, "2027-11-07T01:30:00-06:00");
}

#[tokio::test]
async fn shorter_disarming_replaces_a_longer_one() {
    let fixture = Fixture::start_at(TUESDAY_NIGHT).await;
    fixture
        .start_override(json!({ "armed": false, "durationMinutes": 240 }))
        .await;

    let arming = fixture
        .start_override(json!({ "armed": false, "durationMinutes": 30 }))
        .await;

    assert_state(&arming, false, "2027-03-09T22:30:00-06:00");
}

#[tokio::test]
async fn ended_override_still_applies_to_earlier_times() {
    let fixture = Fixture::start_at(TUESDAY_NIGHT).await;
    fixture
        .start_override(json!({ "armed": false, "durationMinutes": 120 }))
        .await;
    let earlier = fixture.app.now();
    fixture.app.advance_time(Duration::from_mins(10)).await;

    fixture
        .org
        .owner
        .delete(&fixture.build_path("/override"))
        .await
        .expect_success();

    let schedule = fixture.load_schedule().await;
    assert_eq!(
        [earlier, fixture.app.now()].map(|at| schedule.is_armed(at)),
        [false, true]
    );
}

#[tokio::test]
async fn change_reaches_open_apps() {
    let fixture = Fixture::start_at(TUESDAY_NOON).await;
    let mut socket = fixture.org.viewer.join_site(fixture.org.site_id).await;

    fixture.start_override(json!({ "armed": true })).await;

    assert_eq!(
        socket.wait_for_message("site:update").await["siteId"],
        json!(fixture.org.site_id)
    );
}

#[tokio::test]
async fn acceptance_check_10_viewer_cannot_change_the_schedule() {
    let fixture = Fixture::start_at(TUESDAY_NOON).await;
    let arming = fixture.add_exception(build_tuesday_exception(true)).await;
    let exception_path = fixture.build_first_exception_path(&arming);
    let viewer = &fixture.org.viewer;

    let responses = [
        viewer
            .put(&fixture.build_path("/slots"), json!({ "slots": [] }))
            .await,
        viewer
            .post(
                &fixture.build_path("/exceptions"),
                build_tuesday_exception(false),
            )
            .await,
        viewer
            .put(&exception_path, build_tuesday_exception(false))
            .await,
        viewer.delete(&exception_path).await,
        viewer
            .post(&fixture.build_path("/override"), json!({ "armed": false }))
            .await,
        viewer.delete(&fixture.build_path("/override")).await,
    ];

    responses
        .iter()
        .for_each(|response| response.assert_error(403, "forbidden"));
}
