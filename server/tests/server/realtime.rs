use serde_json::json;
use yardlight_server::realtime::ServerMessage;

use crate::support::{TestApp, TestOrg};

fn publish_site_update(app: &TestApp, org: &TestOrg) {
    let message = ServerMessage::SiteUpdate {
        site_id: org.site_id,
    };
    app.state
        .realtime
        .publish_to_site(org.id, org.site_id, &message);
}

#[tokio::test]
async fn handshake_without_a_session_gives_401() {
    let app = TestApp::start().await;

    assert_eq!(
        app.anonymous.connect_socket("/socket").await.unwrap_err(),
        401
    );
}

#[tokio::test]
async fn joined_socket_receives_the_messages_of_its_site() {
    let app = TestApp::start().await;
    let org = app.create_org().await;
    let mut socket = org.viewer.join_site(org.site_id).await;

    publish_site_update(&app, &org);

    let expected = json!({ "type": "site:update", "siteId": org.site_id });
    assert_eq!(socket.receive_message().await, Some(expected));
}

#[tokio::test]
async fn socket_receives_nothing_from_a_channel_that_it_did_not_join() {
    let app = TestApp::start().await;
    let org = app.create_org().await;
    let mut socket = org.owner.connect_socket("/socket").await.unwrap();

    publish_site_update(&app, &org);
    app.state
        .realtime
        .publish_to_org(org.id, &ServerMessage::OrgUpdate);

    assert_eq!(
        socket.receive_message().await.unwrap()["type"],
        "org:update"
    );
}

#[tokio::test]
async fn site_of_another_org_cannot_be_joined() {
    let app = TestApp::start().await;
    let (org, other_org) = (app.create_org().await, app.create_org().await);
    let mut socket = other_org.owner.connect_socket("/socket").await.unwrap();

    socket
        .send_message(json!({ "type": "join", "channel": format!("site:{}", org.site_id) }))
        .await;

    assert_eq!(
        socket.receive_message().await.unwrap()["error"]["code"],
        "not_found"
    );
}

#[tokio::test]
async fn sign_out_closes_the_socket() {
    let app = TestApp::start().await;
    let org = app.create_org().await;
    let mut socket = org.owner.join_site(org.site_id).await;

    org.owner
        .post("/auth/sign-out", json!({}))
        .await
        .expect_success();

    assert_eq!(
        socket.wait_for_message("error").await["error"]["code"],
        "unauthenticated"
    );
    assert_eq!(socket.receive_message().await, None);
}

#[tokio::test]
async fn seventeenth_socket_of_a_session_gives_429() {
    let app = TestApp::start().await;
    let owner = app.create_org().await.owner;
    let mut open_sockets = Vec::new();
    for _ in 0..16 {
        open_sockets.push(owner.connect_socket("/socket").await.unwrap());
    }

    assert_eq!(owner.connect_socket("/socket").await.unwrap_err(), 429);
}
