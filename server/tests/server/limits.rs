//! The limits on counts and socket messages in `docs/limits.md`.

use serde_json::json;
use yardlight_protocol::GatewayMessage;

use crate::support::TestApp;
use crate::support::org::build_site_input;

#[tokio::test]
async fn an_org_has_at_most_250_sites() {
    let app = TestApp::start().await;
    let owner = app.create_org().await.owner;
    let insertion =
        "INSERT INTO sites (id, org_id, name, address, time_zone, business_hours, created_at)
                     SELECT number, org_id, name, address, time_zone, business_hours, created_at
                     FROM sites, numbers";
    app.insert_rows(248, insertion).await;
    owner
        .post("/sites", build_site_input())
        .await
        .expect_success();

    let response = owner.post("/sites", build_site_input()).await;

    response.assert_error(422, "validation_failed");
}

#[tokio::test]
async fn an_org_has_at_most_500_users() {
    let app = TestApp::start().await;
    let owner = app.create_org().await.owner;
    let insertion = "INSERT INTO users (id, org_id, email, role, created_at)
                     SELECT printf('%032x', number), id, number || '@example.com', 'viewer', 0
                     FROM orgs, numbers";
    app.insert_rows(497, insertion).await;
    let invite_user = |email| owner.post("/staff", json!({ "email": email, "role": "viewer" }));
    invite_user("500@example.com").await.expect_success();

    invite_user("501@example.com")
        .await
        .assert_invalid_field("email");
}

#[tokio::test]
async fn a_site_has_at_most_100_upcoming_exceptions() {
    let app = TestApp::start().await;
    let org = app.create_org().await;
    let path = format!("/sites/{}/arming/exceptions", org.site_id);
    let exception = json!({ "from": "2090-01-01", "to": "2090-01-01", "armed": true });
    for _ in 0..100 {
        org.owner
            .post(&path, exception.clone())
            .await
            .expect_success();
    }

    let response = org.owner.post(&path, exception).await;

    response.assert_error(422, "validation_failed");
}

#[tokio::test]
async fn a_message_over_4_kib_closes_the_socket_of_the_app() {
    let app = TestApp::start().await;
    let owner = app.create_org().await.owner;
    let mut socket = owner.connect_socket("/socket").await.unwrap();

    socket
        .send_message(json!({ "type": "join", "channel": "a".repeat(4096) }))
        .await;

    assert_eq!(socket.receive_message().await, None);
}

#[tokio::test]
async fn a_status_with_129_cameras_closes_the_socket_of_the_gateway() {
    let app = TestApp::start().await;
    let mut gateway = app.connect_gateway(&["Dock"; 128]).await;
    let mut status = gateway.status.clone();
    status.cameras.push(status.cameras[0].clone());

    gateway
        .socket
        .send_message(json!(GatewayMessage::Status(status)))
        .await;

    assert_eq!(gateway.socket.receive_message().await, None);
}
