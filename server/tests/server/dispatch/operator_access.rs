use serde_json::{Value, json};
use yardlight_server::orgs::PlanStatus;

use super::fixture::{Fixture, collect_field};
use crate::support::TestResponse;
use crate::support::client::send_request;
use crate::support::scene::{NOON, build_event_path};

async fn open_live_video(fixture: &Fixture) -> TestResponse {
    fixture
        .post_as_operator(
            &format!("/operator/cameras/{}/live", fixture.camera_id),
            json!({}),
        )
        .await
}

async fn open_clip(fixture: &Fixture, event: &Value) -> TestResponse {
    fixture
        .post_as_operator(
            &format!("/operator{}/clip", build_event_path(event)),
            json!({}),
        )
        .await
}

async fn add_note(fixture: &Fixture, event: &Value, note: &str) -> TestResponse {
    fixture
        .post_as_operator(
            &format!("/operator{}/notes", build_event_path(event)),
            json!({ "note": note }),
        )
        .await
}

async fn create_forwarded_event(fixture: &Fixture) -> Value {
    fixture.set_monitoring_mode("always").await;
    fixture.create_event().await
}

#[tokio::test]
async fn a_site_without_monitoring_or_a_dispatch_is_closed_to_operators() {
    let fixture = Fixture::start().await;

    open_live_video(&fixture)
        .await
        .assert_error(403, "site_not_monitored");
    let site_path = format!("/operator{}", fixture.build_site_path(""));
    fixture
        .operator
        .get(&site_path)
        .await
        .assert_error(403, "site_not_monitored");
}

#[tokio::test]
async fn an_operator_lists_the_cameras_of_a_monitored_site() {
    let fixture = Fixture::start().await;
    fixture.start_on_demand().await;

    let details = fixture
        .operator
        .get(&format!("/operator{}", fixture.build_site_path("")))
        .await
        .expect_success();

    assert_eq!(
        collect_field(&details["cameras"], "name"),
        json!(["Front Gate", "Loading Dock"])
    );
}

#[tokio::test]
async fn schedule_mode_gives_video_only_while_the_site_is_armed() {
    let fixture = Fixture::start_at(NOON).await;
    fixture.set_monitoring_mode("schedule").await;
    open_live_video(&fixture)
        .await
        .assert_error(403, "site_not_monitored");

    fixture
        .post_arming("/override", json!({ "armed": true }))
        .await;

    assert_eq!(open_live_video(&fixture).await.status, 200);
}

#[tokio::test]
async fn a_stream_ends_when_the_dispatch_closes() {
    let fixture = Fixture::start().await;
    let dispatch = fixture.request_police().await;
    let video = open_live_video(&fixture).await.expect_success();

    fixture.set_dispatch_state(&dispatch, "closed").await;

    let playlist_request = fixture
        .app
        .anonymous
        .http
        .get(video["liveUrl"].as_str().unwrap());
    send_request(playlist_request)
        .await
        .assert_error(403, "site_not_monitored");
}

#[tokio::test]
async fn an_inactive_plan_locks_the_video_of_an_open_dispatch() {
    let fixture = Fixture::start().await;
    fixture.request_police().await;

    fixture.set_plan_status(PlanStatus::Inactive).await;

    open_live_video(&fixture)
        .await
        .assert_error(402, "plan_inactive");
}

#[tokio::test]
async fn the_clip_of_a_forwarded_event_is_closed_after_monitoring_ends() {
    let fixture = Fixture::start().await;
    let event = create_forwarded_event(&fixture).await;

    fixture.set_monitoring_mode("off").await;

    open_clip(&fixture, &event)
        .await
        .assert_error(403, "site_not_monitored");
}

#[tokio::test]
async fn an_event_that_was_not_sent_to_the_center_is_not_found() {
    let fixture = Fixture::start().await;
    let event = fixture.create_event().await;
    fixture.request_police().await;

    open_clip(&fixture, &event)
        .await
        .assert_error(404, "not_found");
    add_note(&fixture, &event, "Seen.")
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn notes_on_an_event_append_and_a_retry_adds_nothing() {
    let fixture = Fixture::start().await;
    let event = create_forwarded_event(&fixture).await;

    for note in ["Watching.", "The cleaning crew.", "The cleaning crew."] {
        add_note(&fixture, &event, note).await.expect_success();
    }

    let actions = &fixture.get_event_monitoring(&event).await["actions"];
    assert_eq!(
        collect_field(actions, "note"),
        json!(["Watching.", "The cleaning crew."])
    );
}

#[tokio::test]
async fn the_activity_log_has_a_note_on_the_event_of_a_dispatch() {
    let fixture = Fixture::start().await;
    let event = fixture.create_event().await;
    fixture
        .send_request(json!({ "eventId": event["id"] }))
        .await
        .expect_success();

    add_note(&fixture, &event, "One person.")
        .await
        .expect_success();

    assert_eq!(fixture.list_activity("event").await, ["Dana: event_noted"]);
}

#[tokio::test]
async fn another_org_cannot_read_the_notes_on_an_event() {
    let fixture = Fixture::start().await;
    let path = format!(
        "{}/monitoring",
        build_event_path(&create_forwarded_event(&fixture).await)
    );

    fixture
        .app
        .create_org()
        .await
        .owner
        .get(&path)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn an_event_has_at_most_100_notes() {
    let fixture = Fixture::start().await;
    let event = create_forwarded_event(&fixture).await;
    let insertion = "INSERT INTO operator_actions (event_id, kind, operator_name, note, created_at)
                     SELECT id, 'noted', 'Dana', 'Earlier', started_at FROM events, numbers";
    fixture.app.insert_rows(100, insertion).await;

    let response = add_note(&fixture, &event, "One more").await;

    response.assert_invalid_field("note");
}
