use serde_json::{Value, json};
use yardlight_protocol::CameraFailure;

use crate::support::gateway::build_camera_report;
use crate::support::{TestApp, TestGateway, TestOrg, TestResponse};

const PASSWORD: &str = "camera-secret";

fn build_new_camera(main_url: &str) -> Value {
    json!({
        "name": "Front gate",
        "source": { "type": "rtsp", "mainUrl": main_url, "subUrl": " " },
        "login": { "username": " admin ", "password": PASSWORD },
    })
}

async fn post_camera(org: &TestOrg, main_url: &str) -> TestResponse {
    org.owner
        .post(
            &format!("/sites/{}/cameras", org.site_id),
            build_new_camera(main_url),
        )
        .await
}

/// Returns the created camera, and the request that the gateway received.
async fn add_camera(app: &TestApp, org: &TestOrg, gateway: &mut TestGateway) -> (Value, Value) {
    let accept_camera = async {
        let (id, request) = gateway.receive_request().await;
        gateway.status.cameras = vec![build_camera_report("Front gate", app.now())];
        gateway.send_status().await;
        gateway.send_reply(id, gateway.status.cameras[0].key).await;
        json!(request)
    };
    let (response, request) = tokio::join!(
        post_camera(org, "RTSP://192.0.2.20/secret-path"),
        accept_camera
    );
    (response.expect_success(), request)
}

#[tokio::test]
async fn the_gateway_receives_the_normalized_address_and_the_login() {
    let (app, org, mut gateway) = TestApp::start_with_gateway(&[]).await;

    let (_, request) = add_camera(&app, &org, &mut gateway).await;

    let expected = json!({
        "type": "addCamera",
        "name": "Front gate",
        "source": { "type": "rtsp", "mainUrl": "rtsp://192.0.2.20/secret-path", "subUrl": null },
        "login": { "username": "admin", "password": PASSWORD },
    });
    assert_eq!(request, expected);
}

#[tokio::test]
async fn the_password_and_the_stream_path_never_reach_the_database() {
    let (app, org, mut gateway) = TestApp::start_with_gateway(&[]).await;

    add_camera(&app, &org, &mut gateway).await;

    let database = app.read_database_files();
    assert!(database.contains("Front gate"));
    assert!(!database.contains(PASSWORD) && !database.contains("secret-path"));
}

#[tokio::test]
async fn a_removed_camera_that_is_added_again_has_its_old_id() {
    let (app, org, mut gateway) = TestApp::start_with_gateway(&["Front gate"]).await;
    let path = format!("/cameras/{}", gateway.camera_ids[0]);
    tokio::join!(org.owner.delete(&path), async {
        let (id, _) = gateway.receive_request().await;
        gateway.status.cameras.clear();
        gateway.send_status().await;
        gateway.send_reply(id, ()).await;
    });

    let (camera, _) = add_camera(&app, &org, &mut gateway).await;

    assert_eq!(camera["id"], json!(gateway.camera_ids[0]));
}

#[tokio::test]
async fn each_connection_failure_has_its_own_error_code() {
    let (_app, org, mut gateway) = TestApp::start_with_gateway(&[]).await;

    for (failure, expected_code) in [
        (CameraFailure::Unreachable, "camera_unreachable"),
        (CameraFailure::WrongPassword, "camera_wrong_password"),
        (CameraFailure::UnsupportedCodec, "camera_unsupported_codec"),
    ] {
        let (response, ()) = tokio::join!(post_camera(&org, "rtsp://192.0.2.20/main"), async {
            let (id, _) = gateway.receive_request().await;
            gateway.send_failure(id, failure).await;
        });

        response.assert_error(422, expected_code);
    }
}

#[tokio::test]
async fn only_rtsp_addresses_are_accepted_and_none_is_echoed() {
    let (_app, org, _gateway) = TestApp::start_with_gateway(&[]).await;

    for url in [
        "http://admin:secret@192.0.2.20",
        "file:///secret",
        "-i secret",
        "rtsp://a:secret@",
    ] {
        let response = post_camera(&org, url).await;

        response.assert_invalid_field("source.mainUrl");
        assert!(!response.body.to_string().contains("secret"));
    }
}

#[tokio::test]
async fn a_camera_cannot_be_added_without_a_connected_gateway() {
    let app = TestApp::start().await;

    let response = post_camera(&app.create_org().await, "rtsp://192.0.2.20/main").await;

    response.assert_error(409, "gateway_offline");
}

#[tokio::test]
async fn a_typed_device_address_becomes_its_service_url() {
    let (_app, org, mut gateway) = TestApp::start_with_gateway(&[]).await;
    let path = format!("/sites/{}/devices/channels", org.site_id);

    let (response, request) = tokio::join!(
        org.owner
            .post(&path, json!({ "address": " 192.0.2.20:8000" })),
        async {
            let (id, request) = gateway.receive_request().await;
            gateway.send_reply(id, json!([])).await;
            json!(request)
        }
    );

    assert_eq!(response.expect_success(), json!([]));
    assert_eq!(
        request["address"],
        "http://192.0.2.20:8000/onvif/device_service"
    );
}

#[tokio::test]
async fn a_viewer_cannot_search_the_sites_network() {
    let (_app, org, _gateway) = TestApp::start_with_gateway(&[]).await;

    let response = org
        .viewer
        .get(&format!("/sites/{}/devices", org.site_id))
        .await;

    response.assert_error(403, "forbidden");
}
