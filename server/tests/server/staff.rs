use serde_json::{Value, json};

use crate::support::{TestApp, TestOrg, TestResponse};

const INVITEE: &str = "sam@example.com";

async fn invite_user(org: &TestOrg, email: &str, role: &str) -> TestResponse {
    org.owner
        .post("/staff", json!({ "email": email, "role": role }))
        .await
}

fn get_member_path(member: &Value) -> String {
    format!("/staff/{}", member["id"].as_str().unwrap())
}

#[tokio::test]
async fn invitation_goes_to_the_normalized_address() {
    let app = TestApp::start().await;
    let org = app.create_org().await;

    invite_user(&org, " Sam@Example.com ", "viewer")
        .await
        .expect_success();

    assert_eq!(
        app.smtp.take_email(INVITEE).await.subject,
        "Join Lakeside Auto Group on Yardlight"
    );
}

#[tokio::test]
async fn org_name_stays_text_in_an_invitation() {
    let app = TestApp::start().await;
    let org = app.create_org().await;
    let mut transaction = app.state.database.begin().await.unwrap();
    sqlx::query("UPDATE orgs SET name = '<b>Tom & Sons</b>'")
        .execute(&mut *transaction)
        .await
        .unwrap();
    transaction.commit().await.unwrap();

    invite_user(&org, INVITEE, "viewer").await.expect_success();

    let email = app.smtp.take_email(INVITEE).await;
    assert!(email.text.contains("<b>Tom & Sons</b>"));
    assert!(email.html.contains("&#60;b&#62;Tom &#38; Sons&#60;/b&#62;"));
}

#[tokio::test]
async fn invitation_can_be_sent_again() {
    let app = TestApp::start().await;
    let org = app.create_org().await;
    let member = invite_user(&org, INVITEE, "viewer").await.expect_success();

    org.owner
        .post(
            &format!("{}/invitation", get_member_path(&member)),
            json!({}),
        )
        .await
        .expect_success();

    app.wait_for_idle_jobs().await;
    assert_eq!(app.smtp.count_emails(), 2);
}

#[tokio::test]
async fn existing_user_cannot_be_invited() {
    let app = TestApp::start().await;
    let org = app.create_org().await;

    invite_user(&org, &org.viewer.email.to_uppercase(), "owner")
        .await
        .assert_error(409, "conflict");
}

#[tokio::test]
async fn revoked_invitee_gets_no_sign_in_code() {
    let app = TestApp::start().await;
    let org = app.create_org().await;
    let member = invite_user(&org, INVITEE, "viewer").await.expect_success();
    app.smtp.take_email(INVITEE).await;

    org.owner
        .delete(&get_member_path(&member))
        .await
        .expect_success();
    app.anonymous
        .post("/auth/code/request", json!({ "email": INVITEE }))
        .await
        .expect_success();

    app.wait_for_idle_jobs().await;
    assert_eq!(app.smtp.count_emails(), 0);
}

#[tokio::test]
async fn role_change_applies_to_an_open_session() {
    let app = TestApp::start().await;
    let org = app.create_org().await;

    org.owner
        .patch(
            &format!("/staff/{}", org.viewer.id),
            json!({ "role": "owner" }),
        )
        .await
        .expect_success();

    assert_eq!(org.viewer.get("/staff").await.status, 200);
}

#[tokio::test]
async fn removal_closes_the_socket_of_the_user() {
    let app = TestApp::start().await;
    let org = app.create_org().await;
    let mut socket = org.viewer.join_site(org.site_id).await;

    org.owner
        .delete(&format!("/staff/{}", org.viewer.id))
        .await
        .expect_success();

    assert_eq!(
        socket.wait_for_message("error").await["error"]["code"],
        "unauthenticated"
    );
    assert_eq!(socket.receive_message().await, None);
}

#[tokio::test]
async fn removed_user_can_be_invited_again() {
    let app = TestApp::start().await;
    let org = app.create_org().await;
    org.owner
        .delete(&format!("/staff/{}", org.viewer.id))
        .await
        .expect_success();

    let member = invite_user(&org, &org.viewer.email, "viewer")
        .await
        .expect_success();

    assert_eq!(member["hasJoined"], false);
}

#[tokio::test]
async fn last_owner_cannot_be_removed() {
    let app = TestApp::start().await;
    let owner = app.create_org().await.owner;

    owner
        .delete(&format!("/staff/{}", owner.id))
        .await
        .assert_error(409, "conflict");

    assert_eq!(owner.get("/me").await.status, 200);
}

#[tokio::test]
async fn invited_owner_does_not_replace_the_last_owner() {
    let app = TestApp::start().await;
    let org = app.create_org().await;
    invite_user(&org, INVITEE, "owner").await.expect_success();

    let response = org
        .owner
        .patch(
            &format!("/staff/{}", org.owner.id),
            json!({ "role": "viewer" }),
        )
        .await;

    response.assert_error(409, "conflict");
}

#[tokio::test]
async fn list_shows_who_cannot_receive_alerts() {
    let app = TestApp::start().await;
    let org = app.create_org().await;
    app.register_phone(&org.owner).await;

    let staff = org.owner.get("/staff").await.expect_success();

    assert_eq!(
        (&staff[0]["role"], &staff[0]["canReceiveAlerts"]),
        (&json!("owner"), &json!(true))
    );
    assert_eq!(
        (&staff[1]["role"], &staff[1]["canReceiveAlerts"]),
        (&json!("viewer"), &json!(false))
    );
}
