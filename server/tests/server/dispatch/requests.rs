use serde_json::{Value, json};
use yardlight_server::clients::monitoring_center::MonitoringCenterConfig;
use yardlight_server::orgs::PlanStatus;

use super::fixture::{Fixture, build_dispatch_path, collect_field};
use crate::support::org::build_site_input;

async fn move_site(fixture: &Fixture, address: &str) {
    let mut input = build_site_input();
    input["address"] = json!(address);
    input["lat"] = json!(39.7392);
    input["lng"] = json!(-104.9903);
    fixture
        .org
        .owner
        .put(&fixture.build_site_path(""), input)
        .await
        .expect_success();
}

#[tokio::test]
async fn acceptance_check_8_a_requested_dispatch_becomes_dispatched_when_the_operator_acts() {
    let fixture = Fixture::start().await;
    let dispatch = fixture.request_police().await;
    assert_eq!(dispatch["state"], "requested");
    let received = fixture.center.take_webhook_data("dispatch.requested").await;
    fixture.app.wait_for_idle_jobs().await;
    let mut socket = fixture.org.viewer.join_site(fixture.org.site_id).await;

    fixture
        .set_dispatch_state(&received["dispatch"], "dispatched")
        .await;

    let message = socket.wait_for_message("dispatch:update").await;
    assert_eq!(message["dispatch"]["id"], dispatch["id"]);
    assert_eq!(message["dispatch"]["state"], "dispatched");
}

#[tokio::test]
async fn a_viewer_can_request_help() {
    let fixture = Fixture::start().await;

    let response = fixture
        .org
        .viewer
        .post("/dispatches", fixture.build_request(json!({})))
        .await;

    assert_eq!(
        response.expect_success()["requestedBy"],
        json!(fixture.org.viewer.id)
    );
}

#[tokio::test]
async fn the_location_is_the_site_address_if_the_camera_has_no_coordinates() {
    let fixture = Fixture::start().await;
    move_site(&fixture, "82 Depot St, Denver, CO").await;

    fixture.request_police().await;

    let received = fixture.center.take_webhook_data("dispatch.requested").await;
    let expected = json!({
        "businessName": "Lakeside Auto Group",
        "address": "82 Depot St, Denver, CO",
        "cameraName": "Loading Dock",
        "coordinates": null,
    });
    assert_eq!(received["dispatch"]["location"], expected);
}

#[tokio::test]
async fn the_location_has_the_coordinates_of_the_camera() {
    let fixture = Fixture::start().await;
    let camera = json!({ "name": "Loading Dock", "lat": 41.9561, "lng": -87.7312 });
    fixture
        .org
        .owner
        .put(&format!("/cameras/{}", fixture.camera_id), camera)
        .await
        .expect_success();

    fixture.request_police().await;

    let received = fixture.center.take_webhook_data("dispatch.requested").await;
    let location = &received["dispatch"]["location"];
    assert_eq!(
        location["coordinates"],
        json!({ "lat": 41.9561, "lng": -87.7312 })
    );
    assert_eq!(location["address"], "4100 Foundry Rd, Chicago, IL");
}

#[tokio::test]
async fn a_dispatch_keeps_its_address_when_the_site_moves() {
    let fixture = Fixture::start().await;
    let dispatch = fixture.request_police().await;

    move_site(&fixture, "82 Depot St, Denver, CO").await;

    assert_eq!(
        fixture.get_dispatch(&dispatch).await["location"],
        dispatch["location"]
    );
}

#[tokio::test]
async fn an_event_of_another_camera_is_refused() {
    let fixture = Fixture::start().await;
    let event = fixture.create_event().await;

    let response = fixture
        .send_request(json!({ "cameraId": fixture.gate_camera_id, "eventId": event["id"] }))
        .await;

    response.assert_invalid_field("eventId");
}

#[tokio::test]
async fn a_site_that_is_not_the_site_of_the_camera_is_refused() {
    let fixture = Fixture::start().await;
    let other_site = fixture
        .org
        .owner
        .post("/sites", build_site_input())
        .await
        .expect_success();

    let response = fixture
        .send_request(json!({ "siteId": other_site["id"] }))
        .await;

    response.assert_invalid_field("siteId");
}

#[tokio::test]
async fn a_camera_of_another_org_is_not_found() {
    let fixture = Fixture::start().await;
    let other_org = fixture.app.create_org().await;

    let request = fixture.build_request(json!({ "siteId": other_org.site_id }));

    other_org
        .owner
        .post("/dispatches", request)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn a_dispatch_of_another_org_is_not_found() {
    let fixture = Fixture::start().await;
    let path = build_dispatch_path(&fixture.request_police().await);
    let other_owner = fixture.app.create_org().await.owner;

    other_owner.get(&path).await.assert_error(404, "not_found");
    other_owner
        .post(&format!("{path}/cancel"), json!({}))
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn a_past_due_plan_cannot_request_help() {
    let fixture = Fixture::start().await;
    fixture.set_plan_status(PlanStatus::PastDue).await;

    fixture
        .send_request(json!({}))
        .await
        .assert_error(402, "plan_past_due");
}

#[tokio::test]
async fn a_dispatch_needs_no_monitoring_addon() {
    let fixture = Fixture::start().await;
    fixture.set_monitoring_addon(false).await;

    assert_eq!(fixture.send_request(json!({})).await.status, 201);
}

#[tokio::test]
async fn a_request_is_refused_if_no_center_is_configured() {
    let fixture = Fixture::start_with_config(MonitoringCenterConfig::default()).await;

    fixture
        .send_request(json!({}))
        .await
        .assert_error(409, "no_monitoring_center");
}

#[tokio::test]
async fn the_list_pages_through_past_dispatches_newest_first() {
    let fixture = Fixture::start().await;
    let mut expected_ids = Vec::new();
    for _ in 0..21 {
        let dispatch = fixture
            .set_dispatch_state(&fixture.request_police().await, "closed")
            .await;
        expected_ids.insert(0, dispatch["id"].clone());
    }
    let path = fixture.build_site_path("/dispatches");

    let first_page = fixture.org.viewer.get(&path).await.expect_success();
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let last_page = fixture
        .org
        .viewer
        .get(&format!("{path}?cursor={cursor}"))
        .await
        .expect_success();

    assert_eq!(
        collect_field(&first_page["dispatches"], "id"),
        json!(expected_ids[..20])
    );
    assert_eq!(
        collect_field(&last_page["dispatches"], "id"),
        json!(expected_ids[20..])
    );
    assert_eq!(last_page["nextCursor"], Value::Null);
}

#[tokio::test]
async fn the_activity_log_has_each_action_on_a_dispatch() {
    let fixture = Fixture::start().await;
    let dispatch = fixture.request_police().await;
    fixture.cancel_dispatch(&dispatch).await.expect_success();
    fixture.set_dispatch_state(&dispatch, "closed").await;

    let email = &fixture.org.owner.email;
    let expected = [
        format!("{email}: dispatch_requested"),
        format!("{email}: dispatch_cancel_requested"),
        "Dana: dispatch_updated".to_owned(),
    ];
    assert_eq!(fixture.list_activity("dispatch").await, expected);
}
