use std::time::Duration;

use serde_json::{Value, json};
use yardlight_protocol::Timestamp;
use yardlight_server::clients::monitoring_center::MonitoringCenterConfig;

use super::fixture::Fixture;
use crate::support::{TestClient, TestResponse};

const TWO_HOURS: Duration = Duration::from_hours(2);

fn get_end(setting: &Value) -> Timestamp {
    setting["onDemandUntil"].as_str().unwrap().parse().unwrap()
}

async fn get_setting(fixture: &Fixture) -> TestResponse {
    fixture
        .org
        .viewer
        .get(&fixture.build_site_path("/monitoring"))
        .await
}

async fn extend_on_demand(fixture: &Fixture, setting: &Value) -> TestResponse {
    let body = json!({ "onDemandUntil": setting["onDemandUntil"] });
    fixture
        .org
        .owner
        .post(
            &fixture.build_site_path("/monitoring/on-demand/extend"),
            body,
        )
        .await
}

async fn stop_on_demand(fixture: &Fixture) -> Value {
    fixture
        .org
        .owner
        .delete(&fixture.build_site_path("/monitoring/on-demand"))
        .await
        .expect_success()
}

async fn send_every_change(fixture: &Fixture, user: &TestClient) -> [TestResponse; 4] {
    let path = fixture.build_site_path("/monitoring");
    let extension = json!({ "onDemandUntil": fixture.app.now() });
    [
        user.put(&path, json!({ "mode": "always" })).await,
        user.post(&format!("{path}/on-demand"), json!({})).await,
        user.post(&format!("{path}/on-demand/extend"), extension)
            .await,
        user.delete(&format!("{path}/on-demand")).await,
    ]
}

#[tokio::test]
async fn a_new_site_is_not_monitored() {
    let fixture = Fixture::start().await;

    assert_eq!(get_setting(&fixture).await.expect_success()["mode"], "off");
}

#[tokio::test]
async fn acceptance_check_11_start_now_gives_on_demand_until_2_hours_ahead() {
    let fixture = Fixture::start().await;
    let requested_at = fixture.app.now();

    let setting = fixture.start_on_demand().await;

    assert_eq!(setting["mode"], "on_demand");
    assert!((requested_at..=fixture.app.now()).contains(&(get_end(&setting) - TWO_HOURS)));
}

#[tokio::test]
async fn acceptance_check_10_a_viewer_cannot_change_monitoring() {
    let fixture = Fixture::start().await;

    for response in send_every_change(&fixture, &fixture.org.viewer).await {
        response.assert_error(403, "forbidden");
    }
}

#[tokio::test]
async fn monitoring_needs_the_addon() {
    let fixture = Fixture::start().await;
    fixture.set_monitoring_addon(false).await;

    get_setting(&fixture)
        .await
        .assert_error(402, "monitoring_addon_required");
    for response in send_every_change(&fixture, &fixture.org.owner).await {
        response.assert_error(402, "monitoring_addon_required");
    }
}

#[tokio::test]
async fn monitoring_cannot_start_if_no_center_is_configured() {
    let fixture = Fixture::start_with_config(MonitoringCenterConfig::default()).await;

    let [mode_change, start, ..] = send_every_change(&fixture, &fixture.org.owner).await;

    mode_change.assert_error(409, "no_monitoring_center");
    start.assert_error(409, "no_monitoring_center");
}

#[tokio::test]
async fn a_change_reaches_open_apps() {
    let fixture = Fixture::start().await;
    let mut socket = fixture.org.viewer.join_site(fixture.org.site_id).await;

    let setting = fixture.set_monitoring_mode("schedule").await;

    assert_eq!(
        socket.wait_for_message("monitoring:update").await["monitoring"],
        setting
    );
}

#[tokio::test]
async fn a_change_reaches_the_center() {
    let fixture = Fixture::start().await;

    let setting = fixture.set_monitoring_mode("always").await;

    assert_eq!(
        fixture.center.take_webhook_data("monitoring.changed").await["monitoring"],
        setting
    );
}

#[tokio::test]
async fn the_activity_log_has_a_repeated_change_once() {
    let fixture = Fixture::start().await;

    fixture.set_monitoring_mode("always").await;
    fixture.set_monitoring_mode("always").await;

    let expected = format!("{}: monitoring_changed", fixture.org.owner.email);
    assert_eq!(fixture.list_activity("monitoring").await, [expected]);
}

#[tokio::test]
async fn a_retried_start_adds_nothing() {
    let fixture = Fixture::start().await;
    let first = fixture.start_on_demand().await;
    fixture.app.advance_time(Duration::from_mins(1)).await;

    assert_eq!(fixture.start_on_demand().await, first);
}

#[tokio::test]
async fn an_extension_adds_2_hours_to_the_end() {
    let fixture = Fixture::start().await;
    let started = fixture.start_on_demand().await;
    fixture.app.advance_time(Duration::from_mins(30)).await;

    let extended = extend_on_demand(&fixture, &started).await.expect_success();

    assert_eq!(get_end(&extended), get_end(&started) + TWO_HOURS);
}

#[tokio::test]
async fn a_retried_extension_adds_nothing() {
    let fixture = Fixture::start().await;
    let started = fixture.start_on_demand().await;
    let first = extend_on_demand(&fixture, &started).await.expect_success();

    assert_eq!(
        extend_on_demand(&fixture, &started).await.expect_success(),
        first
    );
}

#[tokio::test]
async fn on_demand_runs_at_most_24_hours_ahead() {
    let fixture = Fixture::start().await;
    let mut setting = fixture.start_on_demand().await;
    for _ in 0..11 {
        setting = extend_on_demand(&fixture, &setting).await.expect_success();
    }

    extend_on_demand(&fixture, &setting)
        .await
        .assert_error(409, "conflict");
}

#[tokio::test]
async fn an_extension_does_not_restart_a_stopped_period() {
    let fixture = Fixture::start().await;
    let started = fixture.start_on_demand().await;
    stop_on_demand(&fixture).await;

    extend_on_demand(&fixture, &started)
        .await
        .assert_error(409, "conflict");
}

#[tokio::test]
async fn stopping_on_demand_returns_to_the_earlier_mode() {
    let fixture = Fixture::start().await;
    fixture.set_monitoring_mode("schedule").await;
    fixture.start_on_demand().await;

    let setting = stop_on_demand(&fixture).await;

    assert_eq!(
        (&setting["mode"], &setting["onDemandUntil"]),
        (&json!("schedule"), &Value::Null)
    );
}

#[tokio::test]
async fn the_end_of_on_demand_announces_the_earlier_mode() {
    let fixture = Fixture::start().await;
    fixture.set_monitoring_mode("schedule").await;
    fixture.start_on_demand().await;
    let mut socket = fixture.org.viewer.join_site(fixture.org.site_id).await;

    fixture.app.advance_time(TWO_HOURS).await;

    assert_eq!(
        socket.wait_for_message("monitoring:update").await["monitoring"]["mode"],
        "schedule"
    );
}

#[tokio::test]
async fn an_extended_period_continues_past_its_first_end() {
    let fixture = Fixture::start().await;
    let extended = extend_on_demand(&fixture, &fixture.start_on_demand().await)
        .await
        .expect_success();

    fixture.app.advance_time(Duration::from_hours(3)).await;
    fixture.app.wait_for_idle_jobs().await;

    assert_eq!(get_setting(&fixture).await.expect_success(), extended);
}

#[tokio::test]
async fn the_center_is_told_when_the_addon_is_removed() {
    let fixture = Fixture::start().await;
    fixture.set_monitoring_mode("always").await;
    fixture.center.take_webhook("monitoring.changed").await;

    fixture.set_monitoring_addon(false).await;

    assert_eq!(
        fixture.center.take_webhook_data("monitoring.changed").await["monitoring"]["mode"],
        "off"
    );
}

#[tokio::test]
async fn the_mode_returns_with_the_addon() {
    let fixture = Fixture::start().await;
    fixture.set_monitoring_mode("always").await;
    fixture.set_monitoring_addon(false).await;

    fixture.set_monitoring_addon(true).await;

    assert_eq!(
        get_setting(&fixture).await.expect_success()["mode"],
        "always"
    );
}
