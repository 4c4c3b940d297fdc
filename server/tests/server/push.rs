use std::time::Duration;

use serde_json::{Value, json};
use yardlight_server::push::{Notification, NotificationTarget, notify_org};

use crate::support::push::{ApnsFailure, TestPhone};
use crate::support::{TestApp, TestOrg};

struct Fixture {
    app: TestApp,
    org: TestOrg,
    /// The owner's phone.
    phone: TestPhone,
}

impl Fixture {
    async fn start() -> Self {
        let app = TestApp::start().await;
        let org = app.create_org().await;
        Self {
            phone: app.register_phone(&org.owner).await,
            app,
            org,
        }
    }

    /// Returns the number of recipients, after the first delivery attempt.
    async fn notify(&self, title: &str, replacement_key: &str) -> usize {
        let notification = Notification {
            title: title.to_owned(),
            body: "Body".to_owned(),
            target: NotificationTarget::Alerts {
                site_id: self.org.site_id,
            },
            replacement_key: replacement_key.to_owned(),
            created_at: self.app.now(),
        };
        let mut transaction = self.app.state.database.begin().await.unwrap();
        let recipient_count = notify_org(&mut transaction, self.org.id, notification)
            .await
            .unwrap();
        transaction.commit().await.unwrap();
        self.app.wait_for_idle_jobs().await;
        recipient_count
    }

    /// Leaves a push in the outbox for an hour.
    async fn notify_while_throttled(&self, title: &str, replacement_key: &str) {
        let failure = ApnsFailure {
            retry_after_seconds: Some(3600),
            ..ApnsFailure::new(429, "TooManyRequests")
        };
        self.phone.set_failure(Some(failure));
        self.notify(title, replacement_key).await;
        self.phone.set_failure(None);
    }

    async fn advance_minutes(&self, minute_count: u64) {
        self.app
            .advance_time(Duration::from_mins(minute_count))
            .await;
        self.app.wait_for_idle_jobs().await;
    }

    async fn deactivate_plan(&self) {
        let mut transaction = self.app.state.database.begin().await.unwrap();
        sqlx::query("UPDATE orgs SET plan_status = 'inactive'")
            .execute(&mut *transaction)
            .await
            .unwrap();
        transaction.commit().await.unwrap();
    }

    async fn get_push_token(&self) -> Value {
        self.org.owner.get("/me").await.expect_success()["pushToken"].take()
    }

    fn list_titles(&self) -> Vec<String> {
        self.phone
            .list_pushes()
            .into_iter()
            .map(|push| push.title)
            .collect()
    }
}

#[tokio::test]
async fn push_reaches_every_device_of_the_org() {
    let fixture = Fixture::start().await;
    let Fixture { app, org, phone } = &fixture;
    let second_phone = app
        .register_phone(&app.sign_in(&org.owner.email).await)
        .await;
    let viewer_phone = app.register_phone(&org.viewer).await;

    let recipient_count = fixture.notify("Alert", "key").await;

    assert_eq!(
        [phone, &second_phone, &viewer_phone].map(TestPhone::count_requests),
        [1, 1, 1]
    );
    assert_eq!(recipient_count, 2);
}

#[tokio::test]
async fn alert_is_time_sensitive_and_names_its_screen() {
    let fixture = Fixture::start().await;

    fixture.notify("Alert", "key").await;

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

    fixture.notify(&"é".repeat(5000), "key").await;

    assert_eq!(fixture.list_titles(), ["é".repeat(149) + "…"]);
}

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
    fixture.notify_while_throttled("Alert", "key").await;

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

    assert_eq!(fixture.notify("Alert", "key").await, 0);
}

#[tokio::test]
async fn sign_out_discards_the_queued_push() {
    let fixture = Fixture::start().await;
    fixture.notify_while_throttled("Alert", "key").await;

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
async fn inactive_plan_stops_new_and_queued_pushes() {
    let fixture = Fixture::start().await;
    fixture.notify_while_throttled("Queued", "first").await;

    fixture.deactivate_plan().await;
    fixture.notify("New", "second").await;
    fixture.advance_minutes(61).await;

    assert!(fixture.list_titles().is_empty());
}

#[tokio::test]
async fn retry_waits_for_retry_after() {
    let fixture = Fixture::start().await;
    fixture.notify_while_throttled("Alert", "key").await;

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
    fixture.notify("Alert", "key").await;

    let _app = fixture.app.restart().await;
    fixture.phone.set_failure(None);

    assert_eq!(fixture.phone.take_push().await.title, "Alert");
}

#[tokio::test]
async fn replacement_is_sent_after_the_push_that_it_replaces() {
    let fixture = Fixture::start().await;
    fixture.notify_while_throttled("Offline", "key").await;

    fixture.notify("Back online", "key").await;
    fixture.advance_minutes(61).await;

    assert_eq!(fixture.list_titles(), ["Offline", "Back online"]);
}

#[tokio::test]
async fn queued_push_does_not_delay_an_unrelated_one() {
    let fixture = Fixture::start().await;
    fixture.notify_while_throttled("Queued", "first").await;

    fixture.notify("New", "second").await;

    assert_eq!(fixture.list_titles(), ["New"]);
}

#[tokio::test]
async fn push_expires_after_a_day() {
    let fixture = Fixture::start().await;
    fixture.notify_while_throttled("Alert", "key").await;

    fixture.advance_minutes(24 * 60).await;

    assert!(fixture.list_titles().is_empty());
}

#[tokio::test]
async fn rejected_push_is_not_retried() {
    let fixture = Fixture::start().await;
    fixture
        .phone
        .set_failure(Some(ApnsFailure::new(400, "BadDeviceToken")));

    fixture.notify("Alert", "key").await;
    fixture.advance_minutes(5).await;

    assert_eq!(fixture.phone.count_requests(), 1);
}

#[tokio::test]
async fn unregistered_token_is_removed() {
    let fixture = Fixture::start().await;
    fixture
        .phone
        .set_failure(Some(ApnsFailure::new(410, "Unregistered")));

    fixture.notify("Alert", "key").await;

    assert_eq!(fixture.get_push_token().await, Value::Null);
}

#[tokio::test]
async fn token_that_was_registered_again_is_kept() {
    let fixture = Fixture::start().await;
    let mut failure = ApnsFailure::new(410, "Unregistered");
    failure.body["timestamp"] = json!((fixture.app.now() - Duration::from_hours(1)).as_millis());
    fixture.phone.set_failure(Some(failure));

    fixture.notify("Alert", "key").await;

    assert_eq!(fixture.get_push_token().await, fixture.phone.token);
}

#[tokio::test]
async fn provider_token_is_renewed_between_20_and_60_minutes() {
    let fixture = Fixture::start().await;
    let mut tokens = Vec::new();

    for minute_count in [0, 20, 35] {
        fixture.advance_minutes(minute_count).await;
        fixture.notify("Alert", "key").await;
        tokens.push(fixture.phone.take_push().await.authorization);
    }

    assert_eq!(tokens[0], tokens[1]);
    assert_ne!(tokens[1], tokens[2]);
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
