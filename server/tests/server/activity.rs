use serde_json::json;

use crate::support::TestApp;

#[tokio::test]
async fn log_names_who_disarmed_the_site() {
    let app = TestApp::start().await;
    let org = app.create_org().await;
    let path = format!("/sites/{}/arming/override", org.site_id);
    org.owner
        .post(&path, json!({ "armed": false, "durationMinutes": 60 }))
        .await
        .expect_success();

    let entry = &org.owner.get("/activity").await.expect_success()["entries"][0];

    assert_eq!(
        [&entry["actorName"], &entry["action"]],
        [org.owner.email.as_str(), "disarmed"]
    );
}

#[tokio::test]
async fn pages_hold_each_entry_once() {
    let app = TestApp::start().await;
    let owner = app.create_org().await.owner;
    for _ in 0..50 {
        app.sign_in(&owner.email).await;
    }

    let first_page = owner.get("/activity").await.expect_success();
    let last_page = owner
        .get(&format!("/activity?cursor={}", first_page["nextCursor"]))
        .await
        .expect_success();

    let entries = [&first_page, &last_page]
        .into_iter()
        .flat_map(|page| page["entries"].as_array().unwrap());
    let ids: Vec<_> = entries.map(|entry| entry["id"].as_i64().unwrap()).collect();
    assert_eq!(ids, (1..=52).rev().collect::<Vec<_>>());
    assert!(last_page["nextCursor"].is_null());
}

#[tokio::test]
async fn log_holds_nothing_of_another_org() {
    let app = TestApp::start().await;
    let org = app.create_org().await;
    app.create_org().await;

    let page = org.owner.get("/activity").await.expect_success();

    let names: Vec<_> = page["entries"]
        .as_array()
        .unwrap()
        .iter()
        .map(|entry| &entry["actorName"])
        .collect();
    assert_eq!(names, [&org.viewer.email, &org.owner.email]);
}
