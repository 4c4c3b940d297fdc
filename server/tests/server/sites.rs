use serde_json::{Value, json};

use crate::support::org::build_site_input;
use crate::support::{TestApp, TestOrg, wait_until};

fn build_input_with(field: &str, value: Value) -> Value {
    let mut input = build_site_input();
    input[field] = value;
    input
}

fn build_site_path(org: &TestOrg) -> String {
    format!("/sites/{}", org.site_id)
}

async fn get_site(org: &TestOrg) -> Value {
    org.viewer.get(&build_site_path(org)).await.expect_success()
}

async fn list_site_names(org: &TestOrg) -> Vec<Value> {
    let sites = org.viewer.get("/sites").await.expect_success();
    sites
        .as_array()
        .unwrap()
        .iter()
        .map(|site| site["name"].clone())
        .collect()
}

#[tokio::test]
async fn sites_are_listed_by_trimmed_name() {
    let app = TestApp::start().await;
    let org = app.create_org().await;

    org.owner
        .post("/sites", build_input_with("name", json!("  annex ")))
        .await
        .expect_success();

    assert_eq!(list_site_names(&org).await, ["annex", "North Yard"]);
}

#[tokio::test]
async fn pairing_code_adds_the_gateway_and_its_cameras() {
    let app = TestApp::start().await;
    let org = app.create_org().await;
    let gateway = app.connect_gateway(&["Gate", "Dock"]).await;

    let input = build_input_with("pairingCode", json!(gateway.pairing_code));
    let site = org.owner.post("/sites", input).await.expect_success();

    assert_eq!(site["isGatewayOnline"], true);
    assert_eq!(site["cameraCount"], 2);
}

#[tokio::test]
async fn failed_pairing_creates_no_site() {
    let app = TestApp::start().await;
    let org = app.create_org().await;

    let response = org
        .owner
        .post(
            "/sites",
            build_input_with("pairingCode", json!("AAAA-AAAA")),
        )
        .await;

    response.assert_invalid_field("pairingCode");
    assert_eq!(list_site_names(&org).await.len(), 1);
}

#[tokio::test]
async fn failed_pairing_changes_no_detail() {
    let app = TestApp::start().await;
    let org = app.create_org().await;
    let mut input = build_input_with("pairingCode", json!("AAAA-AAAA"));
    input["name"] = json!("Renamed");

    org.owner
        .put(&build_site_path(&org), input)
        .await
        .assert_invalid_field("pairingCode");

    assert_eq!(list_site_names(&org).await, ["North Yard"]);
}

#[tokio::test]
async fn blank_pairing_code_keeps_the_gateway() {
    let app = TestApp::start().await;
    let org = app.create_org().await;
    let _gateway = app.pair_gateway(&org, &["Gate"]).await;

    let input = build_input_with("pairingCode", json!(" "));
    let site = org
        .owner
        .put(&build_site_path(&org), input)
        .await
        .expect_success();

    assert_eq!(site["isGatewayOnline"], true);
}

#[tokio::test]
async fn site_counts_its_offline_cameras() {
    let app = TestApp::start().await;
    let org = app.create_org().await;
    let mut gateway = app.pair_gateway(&org, &["Gate", "Dock"]).await;

    gateway.status.cameras[0].is_online = false;
    gateway.send_status().await;

    assert_eq!(get_site(&org).await["offlineCameraCount"], 1);
}

#[tokio::test]
async fn site_shows_a_disconnected_gateway() {
    let app = TestApp::start().await;
    let org = app.create_org().await;

    drop(app.pair_gateway(&org, &["Gate"]).await);

    wait_until("the gateway to be offline", async || {
        get_site(&org).await["isGatewayOnline"] == false
    })
    .await;
    assert!(get_site(&org).await["gatewayLastSeenAt"].is_string());
}

#[tokio::test]
async fn invalid_details_name_their_field() {
    let app = TestApp::start().await;
    let org = app.create_org().await;
    let cases = [
        ("name", json!("  "), "name"),
        ("name", json!("x".repeat(61)), "name"),
        ("address", json!(""), "address"),
        ("timeZone", json!("America/Springfield"), "timeZone"),
        ("lat", json!(91), "lat"),
        ("lat", json!(41.9), "lng"),
        (
            "businessHours",
            json!({ "mon": { "open": "25:00", "close": "18:00" } }),
            "businessHours.mon.open",
        ),
        (
            "businessHours",
            json!({ "mon": { "open": "08:00", "close": "08:00" } }),
            "businessHours.mon.close",
        ),
    ];

    for (field, value, expected_path) in cases {
        let response = org
            .owner
            .post("/sites", build_input_with(field, value))
            .await;
        response.assert_invalid_field(expected_path);
    }
}

#[tokio::test]
async fn viewer_cannot_add_or_edit_a_site() {
    let app = TestApp::start().await;
    let org = app.create_org().await;

    org.viewer
        .post("/sites", build_site_input())
        .await
        .assert_error(403, "forbidden");
    org.viewer
        .put(&build_site_path(&org), build_site_input())
        .await
        .assert_error(403, "forbidden");
}

#[tokio::test]
async fn site_of_another_org_is_not_found() {
    let app = TestApp::start().await;
    let (org, other_org) = (app.create_org().await, app.create_org().await);

    other_org
        .owner
        .get(&build_site_path(&org))
        .await
        .assert_error(404, "not_found");
}
