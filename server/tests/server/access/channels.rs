//! The channels of the app's socket: `site:{id}`, and the org's, which needs no join.

use serde_json::json;
use yardlight_server::realtime::ServerMessage;

use super::fixture::Fixture;
use super::policy::Caller;

/// Returns `joined`, the error code of a refused join, or the status of a refused handshake.
async fn join_site_channel(caller: Caller) -> String {
    let fixture = Fixture::start().await;
    let client = fixture.create_client(caller).await;
    let mut socket = match client.connect_socket("/socket").await {
        Ok(socket) => socket,
        Err(status) => return status.to_string(),
    };
    let channel = format!("site:{}", fixture.video.org.site_id);
    socket
        .send_message(json!({ "type": "join", "channel": channel }))
        .await;
    let reply = socket.receive_message().await.unwrap();
    let outcome = reply["error"]["code"].as_str().or(reply["type"].as_str());
    outcome.unwrap().to_owned()
}

#[tokio::test]
async fn only_members_join_the_channel_of_a_site() {
    let cases = [
        (Caller::Owner, "joined"),
        (Caller::Viewer, "joined"),
        (Caller::OwnerOfOtherOrg, "not_found"),
        (Caller::OwnerOfInactivePlan, "402"),
        (Caller::RemovedOwner, "401"),
        (Caller::Anonymous, "401"),
        (Caller::Operator, "401"),
        (Caller::GatewayOfOtherSite, "401"),
    ];

    for (caller, expected) in cases {
        assert_eq!(join_site_channel(caller).await, expected, "{caller:?}");
    }
}

#[tokio::test]
async fn no_operation_sends_a_message_to_another_org() {
    let fixture = Fixture::start().await;
    let app = &fixture.video.app;
    let other_org = app.create_org().await;
    let mut socket = other_org.owner.join_site(other_org.site_id).await;

    for caller in [Caller::Operator, Caller::Gateway, Caller::Owner] {
        fixture.send_operations(caller).await;
    }

    app.state
        .realtime
        .publish_to_org(other_org.id, &ServerMessage::Pong);
    assert_eq!(
        socket.receive_message().await,
        Some(json!({ "type": "pong" }))
    );
}
