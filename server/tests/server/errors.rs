use reqwest::Method;
use serde_json::json;

use crate::support::TestApp;
use crate::support::client::send_request;

#[tokio::test]
async fn unknown_route_gives_the_error_envelope() {
    let app = TestApp::start().await;

    app.anonymous
        .get("/missing")
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn malformed_json_gives_400() {
    let app = TestApp::start().await;
    let request = app
        .anonymous
        .build_request(Method::POST, "/auth/code/request")
        .body("{");

    send_request(request).await.assert_error(400, "bad_request");
}

#[tokio::test]
async fn value_of_the_wrong_form_names_its_field() {
    let app = TestApp::start().await;

    let response = app
        .anonymous
        .post("/auth/code/request", json!({ "email": "owner" }))
        .await;

    response.assert_invalid_field("email");
}

#[tokio::test]
async fn value_over_its_limit_names_its_field_in_camel_case() {
    let app = TestApp::start().await;
    let body = json!({ "email": "a@example.com", "code": "1", "deviceName": "x".repeat(101) });

    let response = app.anonymous.post("/auth/code/verify", body).await;

    assert_eq!(
        response.body["fields"],
        json!({ "deviceName": "Use at most 100 characters." })
    );
}

#[tokio::test]
async fn oversized_body_gives_413() {
    let app = TestApp::start().await;

    let response = app
        .anonymous
        .post("/auth/code/request", json!({ "email": "x".repeat(66_000) }))
        .await;

    response.assert_error(413, "payload_too_large");
}
