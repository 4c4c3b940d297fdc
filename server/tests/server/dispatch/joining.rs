//! Requests that meet an open dispatch: joins, retries and cancellations.

use std::time::Duration;

use futures_util::future::join_all;
use itertools::Itertools;
use serde_json::{Value, json};

use super::fixture::{Fixture, collect_field};

#[tokio::test]
async fn twenty_concurrent_requests_give_one_dispatch() {
    let fixture = Fixture::start().await;
    let users = [&fixture.org.owner, &fixture.org.viewer]
        .into_iter()
        .cycle()
        .take(20);

    let responses =
        join_all(users.map(|user| user.post("/dispatches", fixture.build_request(json!({})))))
            .await;

    let status_counts = responses.iter().counts_by(|response| response.status);
    assert_eq!(status_counts, [(201, 1), (200, 19)].into());
    assert!(
        responses
            .iter()
            .map(|response| &response.body["id"])
            .all_equal()
    );
    fixture.app.wait_for_idle_jobs().await;
    assert_eq!(fixture.center.list_webhooks("dispatch.requested").len(), 1);
}

#[tokio::test]
async fn the_database_refuses_a_second_open_dispatch() {
    let fixture = Fixture::start().await;
    fixture.request_police().await;
    let mut transaction = fixture.app.state.database.begin().await.unwrap();

    let insertion = sqlx::query(
        "INSERT INTO dispatches (id, site_id, camera_id, service, state, business_name,
                                 camera_name, address, joinable_until, created_at)
         SELECT 'copy', site_id, camera_id, service, state, business_name,
                camera_name, address, joinable_until, created_at + 1000
         FROM dispatches",
    );

    let error = insertion.execute(&mut *transaction).await.unwrap_err();
    assert!(
        error.to_string().contains("joinable open dispatch"),
        "{error}"
    );
}

#[tokio::test]
async fn a_later_request_adds_its_camera_and_notifies_the_center() {
    let fixture = Fixture::start().await;
    let dispatch = fixture.request_police().await;
    fixture.app.advance_time(Duration::from_mins(25)).await;

    fixture
        .send_request(json!({ "cameraId": fixture.gate_camera_id }))
        .await
        .expect_success();

    let joined = &fixture.center.take_webhook_data("dispatch.joined").await["dispatch"];
    assert_eq!(joined["id"], dispatch["id"]);
    assert_eq!(
        collect_field(&joined["entries"], "cameraName"),
        json!(["Loading Dock", "Front Gate"])
    );
}

#[tokio::test]
async fn a_later_request_adds_its_event() {
    let fixture = Fixture::start().await;
    let dispatch = fixture.request_police().await;
    let event = fixture.create_event().await;

    fixture
        .send_request(json!({ "eventId": event["id"] }))
        .await
        .expect_success();

    let dispatches = &fixture.get_event_monitoring(&event).await["dispatches"];
    assert_eq!(collect_field(dispatches, "id"), json!([dispatch["id"]]));
}

#[tokio::test]
async fn a_retried_request_adds_nothing() {
    let fixture = Fixture::start().await;
    let first = fixture.request_police().await;

    let second = fixture.request_police().await;

    assert_eq!(second["entries"], first["entries"]);
}

#[tokio::test]
async fn another_service_gets_its_own_dispatch() {
    let fixture = Fixture::start().await;
    fixture.request_police().await;

    assert_eq!(
        fixture
            .send_request(json!({ "service": "fire" }))
            .await
            .status,
        201
    );
}

#[tokio::test]
async fn a_request_after_30_minutes_gets_a_new_dispatch() {
    let fixture = Fixture::start().await;
    fixture
        .set_dispatch_state(&fixture.request_police().await, "dispatched")
        .await;

    fixture.app.advance_time(Duration::from_mins(30)).await;

    assert_eq!(fixture.send_request(json!({})).await.status, 201);
}

#[tokio::test]
async fn a_request_after_a_failed_dispatch_gets_a_new_one() {
    let fixture = Fixture::start().await;
    fixture
        .set_dispatch_state(&fixture.request_police().await, "failed")
        .await;

    assert_eq!(fixture.send_request(json!({})).await.status, 201);
}

#[tokio::test]
async fn a_cancellation_reaches_the_center_and_leaves_the_dispatch_open() {
    let fixture = Fixture::start().await;
    let dispatch = fixture.request_police().await;

    fixture.cancel_dispatch(&dispatch).await.expect_success();

    let received = fixture
        .center
        .take_webhook_data("dispatch.cancel_requested")
        .await;
    assert_eq!(received["dispatch"]["isCancelRequested"], true);
    assert_eq!(fixture.get_dispatch(&dispatch).await["state"], "requested");
}

#[tokio::test]
async fn a_repeated_cancellation_adds_nothing() {
    let fixture = Fixture::start().await;
    let dispatch = fixture.request_police().await;
    let first = fixture.cancel_dispatch(&dispatch).await.expect_success();

    let second = fixture.cancel_dispatch(&dispatch).await.expect_success();

    assert_eq!(second["entries"], first["entries"]);
}

#[tokio::test]
async fn a_later_request_withdraws_the_cancellation() {
    let fixture = Fixture::start().await;
    fixture
        .cancel_dispatch(&fixture.request_police().await)
        .await
        .expect_success();

    fixture.request_police().await;

    let received = fixture.center.take_webhook_data("dispatch.joined").await;
    assert_eq!(received["dispatch"]["isCancelRequested"], false);
}

#[tokio::test]
async fn a_closed_dispatch_cannot_be_canceled() {
    let fixture = Fixture::start().await;
    let dispatch = fixture
        .set_dispatch_state(&fixture.request_police().await, "closed")
        .await;

    fixture
        .cancel_dispatch(&dispatch)
        .await
        .assert_error(409, "conflict");
}

#[tokio::test]
async fn the_21st_cancellation_is_refused() {
    let fixture = Fixture::start().await;
    let dispatch = fixture.request_police().await;
    for _ in 0..20 {
        fixture.cancel_dispatch(&dispatch).await.expect_success();
        fixture.request_police().await;
    }

    let response = fixture.cancel_dispatch(&dispatch).await;

    response.assert_error(422, "validation_failed");
}

async fn create_dispatch_with_100_joins(fixture: &Fixture) -> Value {
    let dispatch = fixture.request_police().await;
    let insertion = "INSERT INTO dispatch_entries (dispatch_id, kind, created_at)
                     SELECT id, 'joined', created_at FROM dispatches, numbers";
    fixture.app.insert_rows(100, insertion).await;
    fixture.get_dispatch(&dispatch).await
}

#[tokio::test]
async fn a_request_after_100_joins_succeeds_and_adds_nothing() {
    let fixture = Fixture::start().await;
    let dispatch = create_dispatch_with_100_joins(&fixture).await;

    let response = fixture
        .send_request(json!({ "cameraId": fixture.gate_camera_id }))
        .await;

    assert_eq!(response.expect_success()["entries"], dispatch["entries"]);
}

#[tokio::test]
async fn a_request_after_100_joins_still_withdraws_the_cancellation() {
    let fixture = Fixture::start().await;
    let dispatch = create_dispatch_with_100_joins(&fixture).await;
    fixture.cancel_dispatch(&dispatch).await.expect_success();

    let dispatch = fixture.request_police().await;

    assert_eq!(dispatch["isCancelRequested"], false);
}
