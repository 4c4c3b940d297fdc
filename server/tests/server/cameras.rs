use reqwest::Method;
use serde_json::{Value, json};
use yardlight_protocol::{CameraFailure, CameraId, RemoveCameraRequest};
use yardlight_vision::{Frame, FrameSize, encode_snapshot};

use crate::support::client::send_request;
use crate::support::track::extract_frame;
use crate::support::{TestApp, TestClient, TestGateway, TestOrg, TestResponse, wait_until};

async fn start_with_camera() -> (TestApp, TestOrg, TestGateway) {
    TestApp::start_with_gateway(&["Loading dock"]).await
}

fn build_camera_path(gateway: &TestGateway) -> String {
    format!("/cameras/{}", gateway.camera_ids[0])
}

async fn list_cameras(org: &TestOrg) -> Value {
    org.viewer
        .get(&format!("/sites/{}/cameras", org.site_id))
        .await
        .expect_success()
}

async fn wait_until_offline(org: &TestOrg) {
    wait_until("the camera to be offline", async || {
        list_cameras(org).await[0]["status"] == "offline"
    })
    .await;
}

fn encode_gray_jpeg() -> Vec<u8> {
    let size = FrameSize {
        width: 64,
        height: 36,
    };
    encode_snapshot(&Frame::from_yuv420p(size, vec![128; size.byte_count()]).unwrap())
}

async fn upload_snapshot(client: &TestClient, camera_id: CameraId, body: Vec<u8>) -> TestResponse {
    let path = format!("/gateway/cameras/{camera_id}/snapshot");
    send_request(client.build_request(Method::PUT, &path).body(body)).await
}

#[tokio::test]
async fn an_offline_camera_shows_its_cause_and_keeps_its_last_seen_time() {
    let (_app, org, mut gateway) = start_with_camera().await;
    let report = &mut gateway.status.cameras[0];
    let last_frame_at = report.last_frame_at.take();

    report.is_online = false;
    report.failure = Some(CameraFailure::WrongPassword);
    gateway.send_status().await;

    let camera = &list_cameras(&org).await[0];
    assert_eq!(
        [&camera["status"], &camera["failure"]],
        ["offline", "wrong_password"]
    );
    assert_eq!(camera["lastSeenAt"], json!(last_frame_at));
}

#[tokio::test]
async fn a_change_of_status_reaches_the_app() {
    let (_app, org, mut gateway) = start_with_camera().await;
    gateway.socket.wait_for_message("paired").await;
    let mut socket = org.viewer.join_site(org.site_id).await;

    gateway.status.cameras[0].is_lens_covered = true;
    gateway.send_status().await;

    assert_eq!(
        socket.wait_for_message("site:update").await["siteId"],
        json!(org.site_id)
    );
}

#[tokio::test]
async fn cameras_go_offline_with_their_gateway() {
    let (_app, org, gateway) = start_with_camera().await;

    gateway.disconnect();

    wait_until_offline(&org).await;
}

#[tokio::test]
async fn cameras_are_offline_after_a_server_restart_until_the_gateway_returns() {
    let (app, org, gateway) = start_with_camera().await;

    let _app = app.restart().await;
    wait_until_offline(&org).await;

    let (client, status) = gateway.disconnect();
    let _gateway = TestGateway::connect(client, status).await;
    assert_eq!(list_cameras(&org).await[0]["status"], "online");
}

#[tokio::test]
async fn only_a_long_keyframe_interval_is_flagged() {
    let (_app, org, mut gateway) = start_with_camera().await;

    for (interval_millis, expected) in [(4_000, false), (10_000, true), (60_000, true)] {
        gateway.status.cameras[0].keyframe_interval_millis = Some(interval_millis);
        gateway.send_status().await;

        assert_eq!(
            list_cameras(&org).await[0]["hasLongKeyframeInterval"],
            expected
        );
    }
}

#[tokio::test]
async fn a_name_and_coordinates_outlast_later_status_reports() {
    let (_app, org, mut gateway) = start_with_camera().await;

    let details = json!({ "name": "  Back door ", "lat": 41.8781, "lng": -87.6298 });
    org.owner
        .put(&build_camera_path(&gateway), details)
        .await
        .expect_success();
    gateway.send_status().await;

    let camera = &list_cameras(&org).await[0];
    assert_eq!(
        json!([camera["name"], camera["lat"], camera["lng"]]),
        json!(["Back door", 41.8781, -87.6298])
    );
}

#[tokio::test]
async fn invalid_details_name_their_field() {
    let (_app, org, gateway) = start_with_camera().await;

    for (details, field) in [
        (json!({ "name": " " }), "name"),
        (json!({ "name": "x".repeat(61) }), "name"),
        (json!({ "name": "Dock", "lat": 91, "lng": 0 }), "lat"),
        (json!({ "name": "Dock", "lat": 41.9 }), "lng"),
    ] {
        org.owner
            .put(&build_camera_path(&gateway), details)
            .await
            .assert_invalid_field(field);
    }
}

#[tokio::test]
async fn a_viewer_cannot_change_or_remove_a_camera() {
    let (_app, org, gateway) = start_with_camera().await;
    let path = build_camera_path(&gateway);

    org.viewer
        .put(&path, json!({ "name": "Dock" }))
        .await
        .assert_error(403, "forbidden");
    org.viewer
        .delete(&path)
        .await
        .assert_error(403, "forbidden");
}

#[tokio::test]
async fn another_org_does_not_find_the_camera() {
    let (app, _, gateway) = start_with_camera().await;

    let response = app
        .create_org()
        .await
        .owner
        .get(&build_camera_path(&gateway))
        .await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn a_camera_removed_during_an_outage_is_removed_from_the_gateway_afterwards() {
    let (_app, org, gateway) = start_with_camera().await;
    let path = build_camera_path(&gateway);
    let (client, status) = gateway.disconnect();

    org.owner.delete(&path).await.expect_success();
    let mut gateway = TestGateway::connect(client, status).await;

    let expected = RemoveCameraRequest {
        key: gateway.status.cameras[0].key,
    };
    assert_eq!(gateway.receive_request().await.1, expected.into());
    assert_eq!(list_cameras(&org).await, json!([]));
}

#[tokio::test]
async fn a_replacement_gateway_takes_over_the_cameras_that_it_shares() {
    let (app, org, old_gateway) =
        TestApp::start_with_gateway(&["Loading dock", "Front gate"]).await;

    let _new_gateway = app.pair_gateway(&org, &["Loading dock"]).await;

    let cameras = list_cameras(&org).await;
    assert_eq!(
        json!([cameras[0]["id"], cameras[1]["id"]]),
        json!(old_gateway.camera_ids)
    );
    assert_eq!(
        [&cameras[0]["status"], &cameras[1]["failure"]],
        ["online", "not_configured"]
    );
}

#[tokio::test]
async fn the_same_source_at_another_site_is_another_camera() {
    let (app, _, gateway) = start_with_camera().await;
    let other_org = app.create_org().await;

    let _other_gateway = app.pair_gateway(&other_org, &["Loading dock"]).await;

    let camera = &list_cameras(&other_org).await[0];
    assert_eq!(camera["name"], "Loading dock");
    assert_ne!(camera["id"], json!(gateway.camera_ids[0]));
}

#[tokio::test]
async fn an_uploaded_snapshot_is_served_from_a_signed_url() {
    let (_app, org, gateway) = start_with_camera().await;

    upload_snapshot(&gateway, gateway.camera_ids[0], encode_gray_jpeg())
        .await
        .expect_success();

    let cameras = list_cameras(&org).await;
    let download = gateway
        .http
        .get(cameras[0]["snapshotUrl"].as_str().unwrap())
        .send()
        .await
        .unwrap();
    assert_eq!(download.bytes().await.unwrap(), encode_gray_jpeg());
}

#[tokio::test]
async fn a_snapshot_must_be_a_jpeg() {
    let (_app, _, gateway) = start_with_camera().await;

    let response = upload_snapshot(&gateway, gateway.camera_ids[0], b"<html>".to_vec()).await;

    response.assert_error(422, "validation_failed");
}

#[tokio::test]
async fn a_gateway_cannot_upload_for_another_sites_camera() {
    let (app, _, gateway) = start_with_camera().await;
    let other_gateway = app.pair_gateway(&app.create_org().await, &[]).await;

    let response = upload_snapshot(&other_gateway, gateway.camera_ids[0], encode_gray_jpeg()).await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn removing_a_camera_deletes_its_snapshot() {
    let (app, org, gateway) = start_with_camera().await;
    upload_snapshot(&gateway, gateway.camera_ids[0], encode_gray_jpeg())
        .await
        .expect_success();
    let cameras = list_cameras(&org).await;
    let path = build_camera_path(&gateway);
    drop(gateway);

    org.owner.delete(&path).await.expect_success();

    app.wait_for_idle_jobs().await;
    let download = org
        .owner
        .http
        .get(cameras[0]["snapshotUrl"].as_str().unwrap());
    assert_eq!(send_request(download).await.status, 404);
}

#[tokio::test]
async fn a_snapshot_over_1_mib_is_refused() {
    let (_app, _, gateway) = start_with_camera().await;

    let response = upload_snapshot(&gateway, gateway.camera_ids[0], vec![0; 1024 * 1024 + 1]).await;

    response.assert_error(413, "payload_too_large");
}

#[tokio::test]
async fn a_snapshot_over_2048_pixels_wide_is_refused() {
    let (_app, _, gateway) = start_with_camera().await;
    let jpeg = extract_frame("north-lot-empty.mp4", 0, 2050);

    let response = upload_snapshot(&gateway, gateway.camera_ids[0], jpeg).await;

    response.assert_error(422, "validation_failed");
}
