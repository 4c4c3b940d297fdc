use serde_json::{Value, json};
use yardlight_server::orgs::PlanStatus;

use super::fixture::{Fixture, collect_field};
use crate::support::TestResponse;

async fn start_dispatch(fixture: &Fixture) -> TestResponse {
    let request =
        json!({ "cameraId": fixture.gate_camera_id, "service": "police", "note": "Fence is cut." });
    fixture
        .post_as_operator("/operator/dispatches", request)
        .await
}

#[tokio::test]
async fn the_operator_api_accepts_only_the_operator_token() {
    let fixture = Fixture::start().await;

    for client in [
        &fixture.app.anonymous,
        &*fixture.org.owner,
        &*fixture.gateway,
    ] {
        client
            .get("/operator/dispatches")
            .await
            .assert_error(401, "unauthenticated");
    }
}

#[tokio::test]
async fn the_operator_token_is_not_a_session() {
    let fixture = Fixture::start().await;

    fixture
        .operator
        .get("/sites")
        .await
        .assert_error(401, "unauthenticated");
}

#[tokio::test]
async fn the_operator_lists_only_open_dispatches() {
    let fixture = Fixture::start().await;
    fixture
        .set_dispatch_state(&fixture.request_police().await, "closed")
        .await;
    let open_dispatch = fixture.request_police().await;

    let dispatches = fixture
        .operator
        .get("/operator/dispatches")
        .await
        .expect_success();

    assert_eq!(
        collect_field(&dispatches, "id"),
        json!([open_dispatch["id"]])
    );
}

#[tokio::test]
async fn a_state_cannot_move_backward() {
    let fixture = Fixture::start().await;
    let dispatch = fixture
        .set_dispatch_state(&fixture.request_police().await, "dispatched")
        .await;

    for state in ["requested", "accepted"] {
        fixture
            .update_dispatch(&dispatch, json!({ "state": state }))
            .await
            .assert_error(409, "conflict");
    }
}

#[tokio::test]
async fn closed_and_failed_are_final() {
    let fixture = Fixture::start().await;

    for (final_state, next_state) in [("closed", "failed"), ("failed", "closed")] {
        let dispatch = fixture
            .set_dispatch_state(&fixture.request_police().await, final_state)
            .await;
        fixture
            .update_dispatch(&dispatch, json!({ "state": next_state }))
            .await
            .assert_error(409, "conflict");
    }
}

#[tokio::test]
async fn notes_append() {
    let fixture = Fixture::start().await;
    let dispatch = fixture.request_police().await;
    fixture
        .update_dispatch(
            &dispatch,
            json!({ "state": "closed", "note": "Arrest made." }),
        )
        .await
        .expect_success();

    let response = fixture
        .update_dispatch(&dispatch, json!({ "note": " Case 27-1043. " }))
        .await;

    assert_eq!(
        response.expect_success()["operatorNote"],
        "Arrest made.\nCase 27-1043."
    );
}

#[tokio::test]
async fn a_note_accepts_a_requested_dispatch() {
    let fixture = Fixture::start().await;

    let response = fixture
        .update_dispatch(
            &fixture.request_police().await,
            json!({ "note": "Checking." }),
        )
        .await;

    assert_eq!(response.expect_success()["state"], "accepted");
}

#[tokio::test]
async fn a_retried_update_adds_nothing() {
    let fixture = Fixture::start().await;
    let dispatch = fixture.request_police().await;
    let update = json!({ "state": "dispatched", "note": "Two cars." });
    let first = fixture
        .update_dispatch(&dispatch, update.clone())
        .await
        .expect_success();

    let second = fixture
        .update_dispatch(&dispatch, update)
        .await
        .expect_success();

    assert_eq!(second["entries"], first["entries"]);
}

#[tokio::test]
async fn an_invalid_update_names_its_field() {
    let fixture = Fixture::start().await;
    let dispatch = fixture.request_police().await;
    let cases = [
        ("note", "x".repeat(1001)),
        ("operatorName", " ".to_owned()),
        ("state", "done".to_owned()),
    ];

    for (field, value) in cases {
        fixture
            .update_dispatch(&dispatch, json!({ field: value }))
            .await
            .assert_invalid_field(field);
    }
}

#[tokio::test]
async fn an_operator_starts_an_accepted_dispatch_at_a_monitored_site() {
    let fixture = Fixture::start().await;
    fixture.set_monitoring_mode("always").await;

    let dispatch = fixture
        .get_dispatch(&start_dispatch(&fixture).await.expect_success())
        .await;

    assert_eq!(dispatch["state"], "accepted");
    assert_eq!(dispatch["requestedBy"], Value::Null);
    assert_eq!(dispatch["operatorNote"], "Fence is cut.");
}

#[tokio::test]
async fn a_dispatch_that_an_operator_starts_is_pushed() {
    let fixture = Fixture::start().await;
    let phone = fixture.app.register_phone(&fixture.org.owner).await;
    fixture.set_monitoring_mode("always").await;

    let dispatch = start_dispatch(&fixture).await.expect_success();

    assert_eq!(phone.take_push().await.data["dispatchId"], dispatch["id"]);
}

#[tokio::test]
async fn an_operator_cannot_start_a_dispatch_at_an_unmonitored_site() {
    let fixture = Fixture::start().await;

    start_dispatch(&fixture)
        .await
        .assert_error(403, "site_not_monitored");
}

#[tokio::test]
async fn an_operator_joins_and_accepts_the_open_dispatch_of_a_user() {
    let fixture = Fixture::start().await;
    let requested = fixture.request_police().await;

    let joined = start_dispatch(&fixture).await.expect_success();

    assert_eq!(
        (&joined["id"], &joined["state"]),
        (&requested["id"], &json!("accepted"))
    );
}

#[tokio::test]
async fn an_operator_can_close_a_dispatch_after_the_plan_became_inactive() {
    let fixture = Fixture::start().await;
    let dispatch = fixture.request_police().await;

    fixture.set_plan_status(PlanStatus::Inactive).await;

    assert_eq!(
        fixture.set_dispatch_state(&dispatch, "closed").await["state"],
        "closed"
    );
}

#[tokio::test]
async fn a_dispatch_has_at_most_100_notes() {
    let fixture = Fixture::start().await;
    let dispatch = fixture.request_police().await;
    fixture.set_dispatch_state(&dispatch, "accepted").await;
    let insertion = "INSERT INTO dispatch_entries (dispatch_id, kind, note, created_at)
                     SELECT id, 'noted', 'Earlier', created_at FROM dispatches, numbers";
    fixture.app.insert_rows(100, insertion).await;

    let response = fixture
        .update_dispatch(&dispatch, json!({ "note": "One more" }))
        .await;

    response.assert_invalid_field("note");
}
