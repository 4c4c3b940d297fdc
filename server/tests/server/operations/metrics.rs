use std::time::Duration;

use yardlight_server::operations::build_metrics_router;

use crate::support::app::serve_on_loopback;
use crate::support::push::ApnsFailure;
use crate::support::scene::{NIGHT, Scene};
use crate::support::track::TestTrack;
use crate::support::{TestApp, wait_until};

/// `series` is a metric's name without its prefix, with its labels.
async fn read_metric(app: &TestApp, series: &str) -> f64 {
    let address = serve_on_loopback(build_metrics_router(app.state.clone())).await;
    let request = app.anonymous.http.get(format!("http://{address}/metrics"));
    let text = request.send().await.unwrap().text().await.unwrap();
    let prefix = format!("yardlight_{series} ");
    let value = text.lines().find_map(|line| line.strip_prefix(&prefix));
    let value = value.unwrap_or_else(|| panic!("no {series} in:\n{text}"));
    value.parse().unwrap()
}

async fn start_with_refused_push() -> Scene {
    let scene = Scene::start(NIGHT).await;
    let failure = ApnsFailure::new(503, "ServiceUnavailable");
    scene.phone.set_failure(Some(failure));
    scene.report_track(TestTrack::create_person(), 0..=2).await;
    scene
}

#[tokio::test]
async fn api_listener_has_no_metrics() {
    let app = TestApp::start().await;

    let response = app.anonymous.get("/metrics").await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn verdicts_are_counted_by_outcome() {
    let scene = Scene::start(NIGHT).await;

    scene.report_track(TestTrack::create_person(), 0..=2).await;
    scene
        .report_track(TestTrack::create_false_person(), 3..=5)
        .await;

    for (outcome, expected_count) in [("confirmed", 1.0), ("not_found", 1.0), ("failed", 0.0)] {
        let series = format!(r#"verdicts_total{{outcome="{outcome}"}}"#);
        assert_eq!(read_metric(&scene.app, &series).await, expected_count);
    }
}

#[tokio::test]
async fn alert_latency_includes_the_outage_of_a_push_provider() {
    let scene = start_with_refused_push().await;
    scene.app.advance_time(Duration::from_mins(2)).await;

    scene.phone.set_failure(None);

    wait_until("the latency sample", async || {
        read_metric(&scene.app, "alert_latency_seconds_count").await == 1.0
    })
    .await;
    assert!(read_metric(&scene.app, "alert_latency_seconds_sum").await >= 120.0);
}

#[tokio::test]
async fn refused_push_counts_as_queued_and_as_a_failure() {
    let scene = start_with_refused_push().await;

    let depth = read_metric(&scene.app, r#"queue_depth{queue="send_apns_push"}"#).await;
    let failure_count =
        read_metric(&scene.app, r#"job_failures_total{queue="send_apns_push"}"#).await;

    assert_eq!(depth, 1.0);
    assert!(failure_count >= 1.0);
}

#[tokio::test]
async fn gateway_that_closes_its_socket_counts_as_disconnected() {
    let (app, _, gateway) = TestApp::start_with_gateway(&["Loading Dock"]).await;
    let count_disconnected = async || read_metric(&app, r#"gateways{state="disconnected"}"#).await;
    assert_eq!(count_disconnected().await, 0.0);

    drop(gateway);

    wait_until("the disconnection", async || {
        count_disconnected().await == 1.0
    })
    .await;
}
