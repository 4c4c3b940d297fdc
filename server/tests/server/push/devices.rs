use std::time::Duration;

use serde_json::{Value, json};

use super::fixture::Fixture;
use crate::support::push::ApnsFailure;

#[tokio::test]
async fn user_push_token_is_the_newest() {
    let fixture = Fixture::start().await;
    fixture.advance_minutes(1).await;

    let second_session = fixture.app.sign_in(&fixture.org.owner.email).await;
    let second_phone = fixture.app.register_phone(&second_session).await;

    assert_eq!(fixture.get_push_token().await, second_phone.token);
}

#[tokio::test]
async fn refreshed_token_receives_the_queued_push() {
    let fixture = Fixture::start().await;
    fixture.queue_notification("Alert", "key").await;

    let refreshed_phone = fixture.app.register_phone(&fixture.org.owner).await;
    fixture.advance_minutes(61).await;

    assert_eq!(refreshed_phone.take_push().await.title, "Alert");
}

#[tokio::test]
async fn phone_that_signs_in_to_another_org_leaves_the_first() {
    let fixture = Fixture::start().await;

    fixture
        .phone
        .register_for(&fixture.app.create_org().await.owner)
        .await;

    assert_eq!(fixture.send_notification("Alert", "key").await, 0);
}

#[tokio::test]
async fn sign_out_discards_the_queued_push() {
    let fixture = Fixture::start().await;
    fixture.queue_notification("Alert", "key").await;

    fixture
        .org
        .owner
        .post("/auth/sign-out", json!({}))
        .await
        .expect_success();
    fixture.advance_minutes(61).await;

    assert!(fixture.list_titles().is_empty());
}

#[tokio::test]
async fn unregistered_token_is_removed() {
    let fixture = Fixture::start().await;
    fixture
        .phone
        .set_failure(Some(ApnsFailure::new(410, "Unregistered")));

    fixture.send_notification("Alert", "key").await;

    assert_eq!(fixture.get_push_token().await, Value::Null);
}

#[tokio::test]
async fn token_that_was_registered_again_is_kept() {
    let fixture = Fixture::start().await;
    let mut failure = ApnsFailure::new(410, "Unregistered");
    failure.body["timestamp"] = json!((fixture.app.now() - Duration::from_hours(1)).as_millis());
    fixture.phone.set_failure(Some(failure));

    fixture.send_notification("Alert", "key").await;

    assert_eq!(fixture.get_push_token().await, fixture.phone.token);
}

#[tokio::test]
async fn ios_token_must_be_hexadecimal() {
    let fixture = Fixture::start().await;

    let device = json!({ "platform": "ios", "token": "not/hexadecimal" });

    fixture
        .org
        .owner
        .put("/me/push-device", device)
        .await
        .assert_invalid_field("token");
}

#[tokio::test]
async fn platform_without_a_provider_cannot_register() {
    let fixture = Fixture::start().await;

    let device = json!({ "platform": "android", "token": "token" });

    fixture
        .org
        .owner
        .put("/me/push-device", device)
        .await
        .assert_error(409, "push_not_configured");
}
