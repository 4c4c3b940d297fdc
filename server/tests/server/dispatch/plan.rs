use std::process::Output;

use serde_json::json;
use yardlight_protocol::OrgId;
use yardlight_server::orgs::PlanStatus;

use super::fixture::Fixture;
use crate::support::command::run_subcommand;

/// Runs the admin command as its own process, beside the running server.
async fn run_set_plan(fixture: &Fixture, org: &str, arguments: &[&str]) -> Output {
    let arguments = [&["org", "set-plan", "--org", org], arguments].concat();
    run_subcommand(&fixture.app.state.config.database.database_path, &arguments).await
}

async fn set_plan(fixture: &Fixture, arguments: &[&str]) {
    let output = run_set_plan(fixture, &fixture.org.id.to_string(), arguments).await;
    assert!(output.status.success(), "{output:?}");
}

#[tokio::test]
async fn set_plan_changes_the_plan_that_get_org_returns() {
    let fixture = Fixture::start().await;

    set_plan(
        &fixture,
        &[
            "--plan=past_due",
            "--renews-at=2027-04-01T17:00:00Z",
            "--monitoring-addon=false",
        ],
    )
    .await;

    let expected = json!({
        "id": fixture.org.id,
        "name": "Lakeside Auto Group",
        "planStatus": "past_due",
        "planRenewsAt": "2027-04-01T17:00:00.000Z",
        "monitoringAddon": false,
    });
    assert_eq!(
        fixture.org.viewer.get("/org").await.expect_success(),
        expected
    );
}

#[tokio::test]
async fn set_plan_keeps_the_fields_that_it_is_not_given() {
    let fixture = Fixture::start().await;
    let mut expected = fixture.org.owner.get("/org").await.expect_success();

    set_plan(&fixture, &["--plan=inactive"]).await;

    expected["planStatus"] = json!("inactive");
    assert_eq!(
        fixture.org.owner.get("/org").await.expect_success(),
        expected
    );
}

#[tokio::test]
async fn set_plan_finds_the_org_by_the_email_address_of_a_user() {
    let fixture = Fixture::start().await;

    run_set_plan(
        &fixture,
        &fixture.org.viewer.email.to_uppercase(),
        &["--plan=past_due"],
    )
    .await;

    assert_eq!(
        fixture.org.owner.get("/org").await.expect_success()["planStatus"],
        "past_due"
    );
}

#[tokio::test]
async fn set_plan_names_an_unknown_org() {
    let fixture = Fixture::start().await;
    let unknown_id = OrgId::generate().to_string();

    let output = run_set_plan(&fixture, &unknown_id, &["--plan=active"]).await;

    assert!(!output.status.success());
    assert!(
        String::from_utf8_lossy(&output.stderr).contains(&unknown_id),
        "{output:?}"
    );
}

#[tokio::test]
async fn set_plan_reaches_open_apps() {
    let fixture = Fixture::start().await;
    let mut socket = fixture.org.viewer.join_site(fixture.org.site_id).await;

    set_plan(&fixture, &["--plan=past_due"]).await;

    assert_eq!(
        socket.wait_for_message("org:update").await,
        json!({ "type": "org:update" })
    );
}

#[tokio::test]
async fn an_inactive_plan_closes_open_sockets() {
    let fixture = Fixture::start().await;
    let mut socket = fixture.org.viewer.join_site(fixture.org.site_id).await;

    set_plan(&fixture, &["--plan=inactive"]).await;

    assert_eq!(
        socket.wait_for_message("error").await["error"]["code"],
        "plan_inactive"
    );
    assert_eq!(socket.receive_message().await, None);
}

#[tokio::test]
async fn an_inactive_plan_locks_video_alerts_and_dispatch() {
    let fixture = Fixture::start().await;
    fixture.set_plan_status(PlanStatus::Inactive).await;

    for suffix in [
        "/cameras",
        "/events",
        "/dispatches",
        "/monitoring",
        "/contacts",
    ] {
        fixture
            .org
            .owner
            .get(&fixture.build_site_path(suffix))
            .await
            .assert_error(402, "plan_inactive");
    }
    fixture
        .send_request(json!({}))
        .await
        .assert_error(402, "plan_inactive");
}

#[tokio::test]
async fn a_past_due_plan_keeps_video_and_alerts() {
    let fixture = Fixture::start().await;
    fixture.set_plan_status(PlanStatus::PastDue).await;

    for suffix in ["/cameras", "/events"] {
        assert_eq!(
            fixture
                .org
                .owner
                .get(&fixture.build_site_path(suffix))
                .await
                .status,
            200
        );
    }
}

#[tokio::test]
async fn an_inactive_plan_is_pushed_once() {
    let fixture = Fixture::start().await;
    let phone = fixture.app.register_phone(&fixture.org.viewer).await;

    fixture.set_plan_status(PlanStatus::Inactive).await;
    fixture.set_plan_status(PlanStatus::Inactive).await;

    assert_eq!(phone.take_push().await.title, "Your plan is inactive");
    fixture.app.wait_for_idle_jobs().await;
    assert_eq!(phone.list_pushes().len(), 0);
}
