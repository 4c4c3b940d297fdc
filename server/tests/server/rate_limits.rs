//! The request rates in `docs/limits.md`. A limit refills in real time, so on a slow machine more
//! requests than its burst can precede the 429.

use std::net::{IpAddr, Ipv4Addr};

use reqwest::Method;
use reqwest::header::HeaderMap;
use serde_json::json;
use yardlight_server::extract::ClientAddress;

use crate::support::client::send_request;
use crate::support::{TestApp, TestResponse};

const MAX_REQUEST_COUNT: usize = 600;
const PROXY_ADDRESS: IpAddr = IpAddr::V4(Ipv4Addr::LOCALHOST);

/// `send_request` takes the index of the request.
async fn assert_limited_after(
    burst_size: usize,
    send_request: impl AsyncFn(usize) -> TestResponse,
) {
    for index in 0..MAX_REQUEST_COUNT {
        let response = send_request(index).await;
        if response.status == 429 {
            assert!(index >= burst_size, "limited after {index} requests");
            assert!(response.headers.contains_key("retry-after"));
            return;
        }
    }
    panic!("no 429 in {MAX_REQUEST_COUNT} requests");
}

/// The empty body counts toward the limit, and then gets 422.
async fn request_sign_in(app: &TestApp, forwarded_for: &str) -> TestResponse {
    let request = app
        .anonymous
        .build_request(Method::POST, "/auth/code/verify");
    send_request(
        request
            .header("x-forwarded-for", forwarded_for)
            .json(&json!({})),
    )
    .await
}

async fn start_behind_proxy() -> TestApp {
    TestApp::start_with(|config| config.trusted_proxy_count = 1).await
}

fn find_client_address(forwarded_for: &[&str], trusted_proxy_count: usize) -> String {
    let mut headers = HeaderMap::new();
    for value in forwarded_for {
        headers.append("x-forwarded-for", value.parse().unwrap());
    }
    let ClientAddress(address) = ClientAddress::new(PROXY_ADDRESS, &headers, trusted_proxy_count);
    address.to_string()
}

#[tokio::test]
async fn without_a_proxy_a_forwarded_address_does_not_evade_the_limit() {
    let app = TestApp::start().await;

    assert_limited_after(120, async |index| {
        request_sign_in(&app, &format!("2001:db8:{index}::1")).await
    })
    .await;
}

#[tokio::test]
async fn behind_a_proxy_the_clients_own_entries_do_not_evade_the_limit() {
    let app = start_behind_proxy().await;

    assert_limited_after(120, async |index| {
        request_sign_in(&app, &format!("2001:db8:{index}::1, 192.0.2.1")).await
    })
    .await;
}

#[tokio::test]
async fn behind_a_proxy_one_client_does_not_limit_another() {
    let app = start_behind_proxy().await;
    assert_limited_after(120, async |_| request_sign_in(&app, "192.0.2.1").await).await;

    assert_eq!(request_sign_in(&app, "192.0.2.2").await.status, 422);
}

#[test]
fn two_proxies_can_each_add_a_header_line() {
    assert_eq!(
        find_client_address(&["192.0.2.9, 192.0.2.1", "192.0.2.2"], 2),
        "192.0.2.1"
    );
}

#[test]
fn each_form_of_a_forwarded_address_gives_its_client() {
    let cases = [
        ("192.0.2.1:52000", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::"),
        ("[2001:db8:1:2::7]:52000", "2001:db8:1:2::"),
        ("unknown", "127.0.0.1"),
    ];

    for (entry, expected) in cases {
        assert_eq!(find_client_address(&[entry], 1), expected);
    }
}

#[tokio::test]
async fn a_client_registers_300_gateways_at_once() {
    let app = TestApp::start().await;

    assert_limited_after(300, async |_| {
        app.anonymous
            .post("/gateway/registration", json!({ "token": "" }))
            .await
    })
    .await;
}

#[tokio::test]
async fn an_org_sends_100_invitations_at_once() {
    let app = TestApp::start().await;
    let org = app.create_org().await;
    let path = format!("/staff/{}/invitation", org.viewer.id);

    assert_limited_after(100, async |_| org.owner.post(&path, json!({})).await).await;
}

#[tokio::test]
async fn a_user_sends_5_test_alerts_at_once() {
    let app = TestApp::start().await;
    let viewer = app.create_org().await.viewer;

    assert_limited_after(5, async |_| {
        viewer.post("/me/push-device/test", json!({})).await
    })
    .await;
}

#[tokio::test]
async fn a_site_takes_60_camera_setup_requests_at_once() {
    let app = TestApp::start().await;
    let org = app.create_org().await;
    let path = format!("/sites/{}/devices", org.site_id);

    assert_limited_after(60, async |_| org.owner.get(&path).await).await;
}

#[tokio::test]
async fn a_user_previews_60_rules_at_once() {
    let (_app, org, gateway) = TestApp::start_with_gateway(&["Dock"]).await;
    let rule_path = format!("/cameras/{}/alert-rule", gateway.camera_ids[0]);
    let rule = org.owner.get(&rule_path).await.expect_success();
    let path = format!("{rule_path}/preview");

    assert_limited_after(60, async |_| org.owner.post(&path, rule.clone()).await).await;
}
