use std::time::Duration;

use serde_json::{Value, json};
use tokio::net::TcpSocket;
use yardlight_server::clients::monitoring_center::{MonitoringCenter, MonitoringCenterConfig};

use super::fixture::Fixture;
use crate::support::monitoring_center::{CenterResponse, build_center_config};
use crate::support::push::{ReceivedPush, TestPhone};

async fn wait_for_push(phone: &TestPhone, title: &str) -> ReceivedPush {
    loop {
        let push = phone.take_push().await;
        if push.title == title {
            return push;
        }
    }
}

/// Requests police, and asserts that the failed delivery, not the deadline, makes it unconfirmed.
async fn assert_request_is_undelivered(fixture: &Fixture) {
    let dispatch = fixture.request_police().await;
    let unconfirmed = fixture
        .wait_for_dispatch(&dispatch, |dispatch| dispatch["isUnconfirmed"] == true)
        .await;
    assert_eq!(unconfirmed["deliveredAt"], Value::Null);
    assert!(fixture.app.now() < dispatch["confirmBy"].as_str().unwrap().parse().unwrap());
}

async fn start_with_response(response: CenterResponse) -> Fixture {
    let fixture = Fixture::start().await;
    fixture.center.set_response(response);
    fixture
}

#[tokio::test]
async fn a_center_that_is_down_leaves_the_dispatch_unconfirmed() {
    // A socket that is bound but does not listen refuses connections, and keeps its port reserved.
    let socket = TcpSocket::new_v4().unwrap();
    socket.bind("127.0.0.1:0".parse().unwrap()).unwrap();
    let url = format!("http://{}", socket.local_addr().unwrap());

    assert_request_is_undelivered(&Fixture::start_with_config(build_center_config(&url)).await)
        .await;
}

#[tokio::test]
async fn a_center_that_does_not_answer_leaves_the_dispatch_unconfirmed() {
    assert_request_is_undelivered(&start_with_response(CenterResponse::Timeout).await).await;
}

#[tokio::test]
async fn a_center_that_answers_500_leaves_the_dispatch_unconfirmed() {
    assert_request_is_undelivered(&start_with_response(CenterResponse::ServerError).await).await;
}

#[tokio::test]
async fn a_center_that_redirects_leaves_the_dispatch_unconfirmed() {
    assert_request_is_undelivered(&start_with_response(CenterResponse::Redirect).await).await;
}

#[tokio::test]
async fn a_retry_has_the_same_id_and_body() {
    let fixture = start_with_response(CenterResponse::ServerError).await;
    fixture.request_police().await;

    let first_attempt = fixture.center.take_webhook("dispatch.requested").await;
    let second_attempt = fixture.center.take_webhook("dispatch.requested").await;

    assert_eq!(second_attempt, first_attempt);
}

#[tokio::test]
async fn a_dispatch_is_delivered_when_the_center_recovers() {
    let fixture = start_with_response(CenterResponse::ServerError).await;
    let dispatch = fixture.request_police().await;
    fixture.center.take_webhook("dispatch.requested").await;

    fixture.center.set_response(CenterResponse::Success);

    let delivered = fixture
        .wait_for_dispatch(&dispatch, |dispatch| dispatch["deliveredAt"].is_string())
        .await;
    assert_eq!(delivered["state"], "requested");
}

#[tokio::test]
async fn a_retry_waits_for_the_delay_of_retry_after() {
    let fixture = start_with_response(CenterResponse::RetryAfter(60)).await;
    fixture.set_monitoring_mode("always").await;
    fixture.app.wait_for_idle_jobs().await;

    fixture.app.advance_time(Duration::from_secs(10)).await;
    fixture.app.wait_for_idle_jobs().await;

    assert_eq!(fixture.center.list_webhooks("monitoring.changed").len(), 1);
}

#[tokio::test]
async fn without_an_operator_for_60_seconds_a_push_says_to_call() {
    let fixture = Fixture::start().await;
    let phone = fixture.app.register_phone(&fixture.org.viewer).await;
    let dispatch = fixture.request_police().await;

    fixture.app.advance_time(Duration::from_secs(61)).await;

    let push = wait_for_push(&phone, "Police request not confirmed").await;
    assert!(
        push.body.contains("Call local emergency services"),
        "{}",
        push.body
    );
    assert_eq!(push.data["dispatchId"], dispatch["id"]);
}

#[tokio::test]
async fn a_late_operator_confirms_an_unconfirmed_dispatch() {
    let fixture = start_with_response(CenterResponse::ServerError).await;
    let dispatch = fixture.request_police().await;
    fixture
        .wait_for_dispatch(&dispatch, |dispatch| dispatch["isUnconfirmed"] == true)
        .await;

    assert_eq!(
        fixture.set_dispatch_state(&dispatch, "accepted").await["isUnconfirmed"],
        false
    );
}

#[tokio::test]
async fn the_deadlines_do_not_affect_an_accepted_dispatch() {
    let fixture = Fixture::start().await;
    let dispatch = fixture.request_police().await;
    fixture.app.wait_for_idle_jobs().await;
    let accepted = fixture.set_dispatch_state(&dispatch, "accepted").await;

    fixture.app.advance_time(Duration::from_mins(31)).await;
    fixture.app.wait_for_idle_jobs().await;

    assert_eq!(fixture.get_dispatch(&dispatch).await, accepted);
}

#[tokio::test]
async fn a_dispatch_fails_after_30_minutes_without_an_operator() {
    let fixture = Fixture::start().await;
    fixture.request_police().await;

    fixture.app.advance_time(Duration::from_mins(31)).await;

    let received = fixture.center.take_webhook_data("dispatch.expired").await;
    assert_eq!(received["dispatch"]["state"], "failed");
}

#[tokio::test]
async fn a_dispatch_that_has_ended_is_not_sent_again() {
    let fixture = start_with_response(CenterResponse::RetryAfter(60)).await;
    let dispatch = fixture.request_police().await;
    fixture.app.wait_for_idle_jobs().await;
    fixture.set_dispatch_state(&dispatch, "failed").await;

    fixture.app.advance_time(Duration::from_mins(2)).await;
    fixture.app.wait_for_idle_jobs().await;

    assert_eq!(fixture.center.list_webhooks("dispatch.requested").len(), 1);
}

#[tokio::test]
async fn a_state_change_is_pushed_with_the_site_time_and_the_note() {
    let fixture = Fixture::start().await;
    let dispatch = fixture.request_police().await;
    let phone = fixture.app.register_phone(&fixture.org.viewer).await;
    fixture.app.set_time("2027-03-17T03:14:00Z");

    fixture
        .update_dispatch(
            &dispatch,
            json!({ "state": "dispatched", "note": "Two cars." }),
        )
        .await
        .expect_success();

    let push = wait_for_push(&phone, "Police dispatched").await;
    assert_eq!(
        push.body,
        "North Yard · 10:14 PM CDT\nResponders have been sent.\nTwo cars."
    );
}

/// The npm package standardwebhooks gives this signature for the same input.
#[test]
fn the_signature_matches_the_reference_implementation() {
    let center = MonitoringCenter::new(&build_center_config("http://center.example"))
        .unwrap()
        .unwrap();

    let signature = center.sign_webhook("msg_1", 1_700_000_000, r#"{"a":1}"#);

    assert_eq!(signature, "v1,WUgAXU8H0NQ1/7M+TtMwKma2b74a3/TCgekiM3YUdN8=");
}

#[test]
fn an_invalid_setting_is_named_without_its_value() {
    let valid = build_center_config("http://center.example");
    let invalid_value = Some("whsec_c2hvcnQ=".to_owned());
    let cases = [
        (
            MonitoringCenterConfig {
                monitoring_webhook_url: None,
                ..valid.clone()
            },
            "WEBHOOK_URL",
        ),
        (
            MonitoringCenterConfig {
                monitoring_webhook_secret: invalid_value.clone(),
                ..valid.clone()
            },
            "WEBHOOK_SECRET",
        ),
        (
            MonitoringCenterConfig {
                monitoring_operator_token: invalid_value,
                ..valid
            },
            "OPERATOR_TOKEN",
        ),
    ];

    for (config, expected_name) in cases {
        let message = format!("{:#}", MonitoringCenter::new(&config).err().unwrap());
        assert!(
            message.contains(expected_name) && !message.contains("c2hvcnQ"),
            "{message}"
        );
    }
}
