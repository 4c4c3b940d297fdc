use std::time::Duration;

use serde_json::json;
use yardlight_protocol::{DiscoverDevicesRequest, DiskHealth};
use yardlight_server::gateways::{GatewayError, delete_abandoned_gateways};
use yardlight_server::token::generate_token;

use crate::support::org::build_site_input;
use crate::support::wait::WAIT_TIMEOUT;
use crate::support::{TestApp, TestClient, TestGateway, TestOrg, TestResponse};

async fn register_token(app: &TestApp, token: &str) -> TestResponse {
    app.anonymous
        .post("/gateway/registration", json!({ "token": token }))
        .await
}

async fn add_site(org: &TestOrg, pairing_code: &str) -> TestResponse {
    let mut input = build_site_input();
    input["pairingCode"] = json!(pairing_code);
    org.owner.post("/sites", input).await
}

async fn start_with_unpaired_gateway() -> (TestApp, TestOrg, TestGateway) {
    let app = TestApp::start().await;
    let org = app.create_org().await;
    let gateway = app.connect_gateway(&["Loading dock", "Front gate"]).await;
    (app, org, gateway)
}

async fn assert_token_is_refused(client: &TestClient) {
    assert_eq!(
        client.connect_socket("/gateway/socket").await.err(),
        Some(401)
    );
}

#[tokio::test]
async fn acceptance_check_2_a_valid_pairing_code_brings_the_gateways_cameras() {
    let (_app, org, gateway) = start_with_unpaired_gateway().await;

    let site = add_site(&org, &gateway.pairing_code).await.expect_success();

    let path = format!("/sites/{}/cameras", site["id"].as_str().unwrap());
    let cameras = org.owner.get(&path).await.expect_success();
    assert_eq!(
        [&cameras[0]["name"], &cameras[1]["name"]],
        ["Loading dock", "Front gate"]
    );
}

#[tokio::test]
async fn the_gateway_is_told_its_site() {
    let (_app, org, mut gateway) = start_with_unpaired_gateway().await;

    let site = add_site(&org, &gateway.pairing_code).await.expect_success();

    assert_eq!(
        gateway.socket.wait_for_message("paired").await["siteId"],
        site["id"]
    );
}

#[tokio::test]
async fn registering_a_token_twice_gives_one_gateway() {
    let app = TestApp::start().await;
    let token = generate_token();

    let first = register_token(&app, &token).await.expect_success();

    assert_eq!(register_token(&app, &token).await.expect_success(), first);
}

#[tokio::test]
async fn a_short_token_cannot_be_registered() {
    let app = TestApp::start().await;

    register_token(&app, "abcd")
        .await
        .assert_invalid_field("token");
}

#[tokio::test]
async fn the_token_and_the_code_are_stored_only_as_hashes() {
    let (app, _, gateway) = start_with_unpaired_gateway().await;

    let database = app.read_database_files();

    let code = &gateway.pairing_code;
    for secret in [
        gateway.token.as_ref().unwrap(),
        code,
        &code.replace('-', ""),
    ] {
        assert!(!database.contains(secret));
    }
}

#[tokio::test]
async fn a_code_is_accepted_as_people_type_it() {
    let (_app, org, gateway) = start_with_unpaired_gateway().await;
    let code = gateway
        .pairing_code
        .to_lowercase()
        .replace('0', "O")
        .replace('1', "l");

    add_site(&org, &format!(" {} ", code.replace('-', " \u{2013} ")))
        .await
        .expect_success();
}

#[tokio::test]
async fn an_unknown_code_adds_no_site() {
    let (_app, org, _gateway) = start_with_unpaired_gateway().await;

    let response = add_site(&org, "AAAA-AAAA").await;

    response.assert_error(422, "invalid_pairing_code");
    response.assert_invalid_field("pairingCode");
    assert!(org.owner.get("/sites").await.expect_success()[1].is_null());
}

#[tokio::test]
async fn a_code_works_once() {
    let (app, org, gateway) = start_with_unpaired_gateway().await;
    add_site(&org, &gateway.pairing_code).await.expect_success();

    let response = add_site(&app.create_org().await, &gateway.pairing_code).await;

    response.assert_error(422, "invalid_pairing_code");
}

#[tokio::test]
async fn an_expired_code_is_replaced() {
    let (app, org, mut gateway) = start_with_unpaired_gateway().await;

    app.advance_time(Duration::from_mins(15)).await;

    let message = gateway.socket.wait_for_message("pairingCode").await;
    add_site(&org, &gateway.pairing_code)
        .await
        .assert_error(422, "invalid_pairing_code");
    add_site(&org, message["code"].as_str().unwrap())
        .await
        .expect_success();
}

#[tokio::test]
async fn the_code_of_an_offline_gateway_works_once_it_reconnects() {
    let (app, org, gateway) = start_with_unpaired_gateway().await;
    let code = gateway.pairing_code.clone();
    let (client, status) = gateway.disconnect();
    let _app = app.restart().await;

    add_site(&org, &code)
        .await
        .assert_error(409, "gateway_offline");

    let _gateway = TestGateway::connect(client, status).await;
    add_site(&org, &code).await.expect_success();
}

#[tokio::test]
async fn guessing_codes_is_rate_limited() {
    let (_app, org, _gateway) = start_with_unpaired_gateway().await;

    let mut statuses = Vec::new();
    for _ in 0..30 {
        statuses.push(add_site(&org, "AAAA-AAAA").await.status);
    }

    assert!(statuses.contains(&429), "{statuses:?}");
}

#[tokio::test]
async fn a_replacement_gateway_revokes_its_predecessor() {
    let (app, org, old_gateway) = TestApp::start_with_gateway(&["Loading dock"]).await;

    let _new_gateway = app.pair_gateway(&org, &["Loading dock"]).await;

    assert_token_is_refused(&old_gateway).await;
}

#[tokio::test]
async fn removing_the_gateway_closes_its_socket_and_revokes_its_token() {
    let (app, org, mut gateway) = TestApp::start_with_gateway(&[]).await;

    org.owner
        .delete(&format!("/sites/{}/gateway", org.site_id))
        .await
        .expect_success();

    while gateway.socket.receive_message().await.is_some() {}
    assert_token_is_refused(&gateway).await;
    register_token(&app, gateway.token.as_ref().unwrap())
        .await
        .assert_error(410, "gateway_revoked");
}

#[tokio::test]
async fn a_session_token_is_no_gateway_token() {
    let app = TestApp::start().await;

    assert_token_is_refused(&app.create_org().await.owner).await;
}

#[tokio::test]
async fn the_site_shows_its_gateways_disk() {
    let (_app, org, mut gateway) = TestApp::start_with_gateway(&[]).await;

    gateway.status.disk.health = DiskHealth::Full;
    gateway.status.disk.used_bytes = 500;
    gateway.send_status().await;

    let body = org
        .viewer
        .get(&format!("/sites/{}/gateway", org.site_id))
        .await
        .expect_success();
    assert_eq!(
        (&body["diskHealth"], &body["diskUsedBytes"]),
        (&json!("full"), &json!(500))
    );
}

#[tokio::test]
async fn a_second_socket_replaces_the_first() {
    let (app, org, mut first) = TestApp::start_with_gateway(&[]).await;

    let _second = TestGateway::connect(first.clone(), first.status.clone()).await;

    while first.socket.receive_message().await.is_some() {}
    assert!(app.state.gateways.is_connected(org.site_id));
}

#[tokio::test]
async fn a_request_without_a_reply_times_out() {
    let (app, org, _gateway) = TestApp::start_with_gateway(&[]).await;

    let timeout = Duration::from_millis(50);
    let result = app
        .state
        .gateways
        .send_request(org.site_id, DiscoverDevicesRequest {}, timeout)
        .await;

    assert!(matches!(result, Err(GatewayError::Timeout)), "{result:?}");
}

#[tokio::test]
async fn a_request_fails_as_soon_as_its_socket_closes() {
    let (app, org, mut gateway) = TestApp::start_with_gateway(&[]).await;

    let (result, _) = tokio::join!(
        app.state
            .gateways
            .send_request(org.site_id, DiscoverDevicesRequest {}, WAIT_TIMEOUT),
        async {
            gateway.receive_request().await;
            gateway.disconnect()
        },
    );

    assert!(matches!(result, Err(GatewayError::Offline)), "{result:?}");
}

#[tokio::test]
async fn only_gateways_that_were_never_paired_are_forgotten() {
    let (app, _, paired_gateway) = TestApp::start_with_gateway(&[]).await;
    let (unpaired_client, _) = app.connect_gateway(&[]).await.disconnect();

    app.advance_time(Duration::from_hours(25)).await;
    delete_abandoned_gateways(app.state.clone()).await.unwrap();

    assert_token_is_refused(&unpaired_client).await;
    assert!(
        paired_gateway
            .connect_socket("/gateway/socket")
            .await
            .is_ok()
    );
}

#[tokio::test]
async fn an_unpaired_gateway_that_stays_connected_is_not_forgotten() {
    let (app, _, mut gateway) = start_with_unpaired_gateway().await;

    app.advance_time(Duration::from_hours(25)).await;
    gateway.socket.wait_for_message("pairingCode").await;
    delete_abandoned_gateways(app.state.clone()).await.unwrap();

    assert!(gateway.connect_socket("/gateway/socket").await.is_ok());
}

#[tokio::test]
async fn an_unpaired_gateway_reconnects_and_reports_without_the_write_connection() {
    let (app, _, gateway) = start_with_unpaired_gateway().await;
    let pairing_code = gateway.pairing_code.clone();
    let (client, status) = gateway.disconnect();
    let _transaction = app.state.database.begin().await.unwrap();

    let gateway = TestGateway::connect(client, status).await;

    assert_eq!(gateway.pairing_code, pairing_code);
}
