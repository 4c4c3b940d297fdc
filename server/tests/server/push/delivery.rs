use serde_json::json;

use super::fixture::Fixture;
use crate::support::push::{ApnsFailure, TestPhone};

#[tokio::test]
async fn push_reaches_every_device_of_the_org() {
    let fixture = Fixture::start().await;
    let Fixture { app, org, phone } = &fixture;
    let second_phone = app
        .register_phone(&app.sign_in(&org.owner.email).await)
        .await;
    let viewer_phone = app.register_phone(&org.viewer).await;

    let recipient_count = fixture.send_notification("Alert", "key").await;

    assert_eq!(
        [phone, &second_phone, &viewer_phone].map(TestPhone::count_requests),
        [1, 1, 1]
    );
    assert_eq!(recipient_count, 2);
}

#[tokio::test]
async fn alert_is_time_sensitive_and_names_its_screen() {
    let fixture = Fixture::start().await;

    fixture.send_notification("Alert", "key").await;

    let push = fixture.phone.take_push().await;
    assert_eq!(push.interruption_level, "time-sensitive");
    assert_eq!(
        push.data,
        json!({ "kind": "alerts", "siteId": fixture.org.site_id })
    );
}

#[tokio::test]
async fn long_title_is_truncated() {
    let fixture = Fixture::start().await;

    fixture.send_notification(&"é".repeat(5000), "key").await;

    assert_eq!(fixture.list_titles(), ["é".repeat(149) + "…"]);
}

#[tokio::test]
async fn inactive_plan_stops_new_and_queued_pushes() {
    let fixture = Fixture::start().await;
    fixture.queue_notification("Queued", "first").await;

    fixture.deactivate_plan().await;
    fixture.send_notification("New", "second").await;
    fixture.advance_minutes(61).await;

    assert!(fixture.list_titles().is_empty());
}

#[tokio::test]
async fn retry_waits_for_retry_after() {
    let fixture = Fixture::start().await;
    fixture.queue_notification("Alert", "key").await;

    fixture.advance_minutes(55).await;
    assert!(fixture.list_titles().is_empty());

    fixture.advance_minutes(6).await;
    assert_eq!(fixture.list_titles(), ["Alert"]);
}

#[tokio::test]
async fn failed_push_is_retried_after_a_restart() {
    let fixture = Fixture::start().await;
    fixture
        .phone
        .set_failure(Some(ApnsFailure::new(503, "ServiceUnavailable")));
    fixture.send_notification("Alert", "key").await;

    let _app = fixture.app.restart().await;
    fixture.phone.set_failure(None);

    assert_eq!(fixture.phone.take_push().await.title, "Alert");
}

#[tokio::test]
async fn replacement_is_sent_after_the_push_that_it_replaces() {
    let fixture = Fixture::start().await;
    fixture.queue_notification("Offline", "key").await;

    fixture.send_notification("Back online", "key").await;
    fixture.advance_minutes(61).await;

    assert_eq!(fixture.list_titles(), ["Offline", "Back online"]);
}

#[tokio::test]
async fn queued_push_does_not_delay_an_unrelated_one() {
    let fixture = Fixture::start().await;
    fixture.queue_notification("Queued", "first").await;

    fixture.send_notification("New", "second").await;

    assert_eq!(fixture.list_titles(), ["New"]);
}

#[tokio::test]
async fn push_expires_after_a_day() {
    let fixture = Fixture::start().await;
    fixture.queue_notification("Alert", "key").await;

    fixture.advance_minutes(24 * 60).await;

    assert!(fixture.list_titles().is_empty());
}

#[tokio::test]
async fn rejected_push_is_not_retried() {
    let fixture = Fixture::start().await;
    fixture
        .phone
        .set_failure(Some(ApnsFailure::new(400, "BadDeviceToken")));

    fixture.send_notification("Alert", "key").await;
    fixture.advance_minutes(5).await;

    assert_eq!(fixture.phone.count_requests(), 1);
}

#[tokio::test]
async fn provider_token_is_renewed_between_20_and_60_minutes() {
    let fixture = Fixture::start().await;
    let mut tokens = Vec::new();

    for minute_count in [0, 20, 35] {
        fixture.advance_minutes(minute_count).await;
        fixture.send_notification("Alert", "key").await;
        tokens.push(fixture.phone.take_push().await.authorization);
    }

    assert_eq!(tokens[0], tokens[1]);
    assert_ne!(tokens[1], tokens[2]);
}

#[tokio::test]
async fn test_alert_reports_the_answer_of_the_provider() {
    let fixture = Fixture::start().await;
    let cases = [
        (None, "accepted"),
        (
            Some(ApnsFailure::new(503, "ServiceUnavailable")),
            "unavailable",
        ),
        (Some(ApnsFailure::new(400, "BadDeviceToken")), "rejected"),
        (
            Some(ApnsFailure::new(410, "Unregistered")),
            "not_registered",
        ),
    ];

    for (failure, expected_outcome) in cases {
        fixture.phone.set_failure(failure);
        let response = fixture
            .org
            .owner
            .post("/me/push-device/test", json!({}))
            .await;
        assert_eq!(response.expect_success()["outcome"], expected_outcome);
    }
}
