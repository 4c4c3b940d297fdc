use std::time::Duration;

use crate::support::TestApp;

const DAY: Duration = Duration::from_hours(24);

#[tokio::test]
async fn list_starts_with_the_current_session() {
    let app = TestApp::start().await;
    let phone = app.create_org().await.owner;
    app.sign_in(&phone.email).await;

    let sessions = phone.get("/sessions").await.expect_success();

    assert_eq!(sessions[0]["id"], phone.session_id.to_string());
    assert_eq!(
        [&sessions[0]["isCurrent"], &sessions[1]["isCurrent"]],
        [true, false]
    );
}

#[tokio::test]
async fn signing_out_another_device_closes_its_socket() {
    let app = TestApp::start().await;
    let org = app.create_org().await;
    let tablet = app.sign_in(&org.owner.email).await;
    let mut socket = tablet.join_site(org.site_id).await;

    org.owner
        .delete(&format!("/sessions/{}", tablet.session_id))
        .await
        .expect_success();

    assert_eq!(
        socket.wait_for_message("error").await["error"]["code"],
        "unauthenticated"
    );
    assert_eq!(org.owner.get("/me").await.status, 200);
}

#[tokio::test]
async fn session_of_another_user_cannot_be_ended() {
    let app = TestApp::start().await;
    let org = app.create_org().await;

    let response = org
        .viewer
        .delete(&format!("/sessions/{}", org.owner.session_id))
        .await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn signing_out_everywhere_ends_only_that_users_sessions() {
    let app = TestApp::start().await;
    let org = app.create_org().await;
    let tablet = app.sign_in(&org.owner.email).await;

    org.owner.delete("/sessions").await.expect_success();

    assert_eq!(org.owner.get("/me").await.status, 401);
    assert_eq!(tablet.get("/me").await.status, 401);
    assert_eq!(org.viewer.get("/me").await.status, 200);
}

#[tokio::test]
async fn session_expires_after_90_days_unused() {
    let app = TestApp::start().await;
    let owner = app.create_org().await.owner;

    app.advance_time(90 * DAY).await;

    owner.get("/me").await.assert_error(401, "unauthenticated");
}

#[tokio::test]
async fn use_restarts_the_90_days() {
    let app = TestApp::start().await;
    let owner = app.create_org().await.owner;
    app.advance_time(89 * DAY).await;
    owner.get("/me").await.expect_success();

    app.advance_time(89 * DAY).await;

    assert_eq!(owner.get("/me").await.status, 200);
}

#[tokio::test]
async fn session_with_a_push_token_does_not_expire() {
    let app = TestApp::start().await;
    let owner = app.create_org().await.owner;
    app.register_phone(&owner).await;

    app.advance_time(200 * DAY).await;

    assert_eq!(owner.get("/me").await.status, 200);
}
