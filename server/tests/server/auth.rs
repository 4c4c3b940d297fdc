use std::time::Duration;

use serde_json::json;

use crate::support::{TestApp, TestResponse};

const WRONG_CODE: &str = "wrong";

async fn start_with_user() -> (TestApp, String) {
    let app = TestApp::start().await;
    let email = app.create_org().await.owner.email;
    (app, email)
}

async fn request_code(app: &TestApp, email: &str) -> TestResponse {
    app.anonymous
        .post("/auth/code/request", json!({ "email": email }))
        .await
}

async fn receive_code(app: &TestApp, email: &str) -> String {
    request_code(app, email).await.expect_success();
    app.smtp.take_email(email).await.subject[..6].to_owned()
}

async fn verify_code(app: &TestApp, email: &str, code: &str) -> TestResponse {
    app.anonymous
        .post("/auth/code/verify", json!({ "email": email, "code": code }))
        .await
}

async fn submit_wrong_codes(app: &TestApp, email: &str, count: usize) {
    for _ in 0..count {
        verify_code(app, email, WRONG_CODE)
            .await
            .assert_error(422, "invalid_code");
    }
}

#[tokio::test]
async fn emailed_code_gives_a_session() {
    let (app, email) = start_with_user().await;
    let code = receive_code(&app, &email).await;

    let session = verify_code(&app, &email, &code).await.expect_success();

    let client = app.anonymous.with_token(session["token"].as_str().unwrap());
    assert_eq!(client.get("/me").await.expect_success()["email"], email);
}

#[tokio::test]
async fn address_case_and_pasted_spaces_are_ignored() {
    let (app, email) = start_with_user().await;
    let code = receive_code(&app, &email).await;
    let pasted_code = format!(" {} {}\n", &code[..3], &code[3..]);

    let response = verify_code(&app, &format!(" {} ", email.to_uppercase()), &pasted_code).await;

    assert_eq!(response.status, 200);
}

#[tokio::test]
async fn code_works_once() {
    let (app, email) = start_with_user().await;
    let code = receive_code(&app, &email).await;
    verify_code(&app, &email, &code).await.expect_success();

    verify_code(&app, &email, &code)
        .await
        .assert_error(422, "invalid_code");
}

#[tokio::test]
async fn code_expires_after_ten_minutes() {
    let (app, email) = start_with_user().await;
    let code = receive_code(&app, &email).await;

    app.advance_time(Duration::from_secs(601)).await;

    verify_code(&app, &email, &code)
        .await
        .assert_error(422, "invalid_code");
}

#[tokio::test]
async fn unknown_address_gets_the_same_answer_and_no_email() {
    let (app, email) = start_with_user().await;

    let known = request_code(&app, &email).await;
    let unknown = request_code(&app, "stranger@example.com").await;

    assert_eq!((known.status, known.body), (unknown.status, unknown.body));
    app.wait_for_idle_jobs().await;
    assert_eq!(app.smtp.count_emails(), 1);
}

#[tokio::test]
async fn five_failures_lock_the_address() {
    let (app, email) = start_with_user().await;
    let code = receive_code(&app, &email).await;

    submit_wrong_codes(&app, &email, 5).await;

    verify_code(&app, &email, &code)
        .await
        .assert_error(429, "sign_in_locked");
}

#[tokio::test]
async fn unknown_address_locks_like_a_known_one() {
    let app = TestApp::start().await;

    submit_wrong_codes(&app, "stranger@example.com", 5).await;

    request_code(&app, "stranger@example.com")
        .await
        .assert_error(429, "sign_in_locked");
}

#[tokio::test]
async fn resend_keeps_the_failure_count() {
    let (app, email) = start_with_user().await;
    submit_wrong_codes(&app, &email, 4).await;

    let code = receive_code(&app, &email).await;
    submit_wrong_codes(&app, &email, 1).await;

    verify_code(&app, &email, &code)
        .await
        .assert_error(429, "sign_in_locked");
}

#[tokio::test]
async fn lock_ends_after_fifteen_minutes() {
    let (app, email) = start_with_user().await;
    submit_wrong_codes(&app, &email, 5).await;

    app.advance_time(Duration::from_secs(901)).await;

    let code = receive_code(&app, &email).await;
    assert_eq!(verify_code(&app, &email, &code).await.status, 200);
}

#[tokio::test]
async fn lock_leaves_sessions_valid() {
    let app = TestApp::start().await;
    let owner = app.create_org().await.owner;

    submit_wrong_codes(&app, &owner.email, 5).await;

    assert_eq!(owner.get("/me").await.status, 200);
}

#[tokio::test]
async fn database_holds_no_session_token() {
    let app = TestApp::start().await;
    let owner = app.create_org().await.owner;

    let hashes: Vec<String> = sqlx::query_scalar("SELECT token_hash FROM sessions")
        .fetch_all(app.state.database.reader())
        .await
        .unwrap();

    assert!(!hashes.contains(owner.token.as_ref().unwrap()));
}

#[tokio::test]
async fn sign_out_ends_the_session() {
    let app = TestApp::start().await;
    let owner = app.create_org().await.owner;

    owner
        .post("/auth/sign-out", json!({}))
        .await
        .expect_success();

    owner.get("/me").await.assert_error(401, "unauthenticated");
}

#[tokio::test]
async fn eleventh_code_request_is_rate_limited() {
    let app = TestApp::start().await;
    for _ in 0..10 {
        request_code(&app, "stranger@example.com")
            .await
            .expect_success();
    }

    let response = request_code(&app, "stranger@example.com").await;

    response.assert_error(429, "rate_limited");
    assert!(response.headers.contains_key("retry-after"));
}
