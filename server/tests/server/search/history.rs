use std::time::Duration;

use serde_json::{Value, json};
use uuid::Uuid;

use super::api_support::NOW;
use crate::support::TestClient;
use crate::support::sighting::{Sighting, SiteHistory};

async fn get_history(site: &SiteHistory, user: &TestClient, query: &str) -> Value {
    user.get(&site.build_path(&format!("/search/history{query}")))
        .await
        .expect_success()
}

fn list_texts(page: &Value) -> Vec<&str> {
    page["searches"]
        .as_array()
        .unwrap()
        .iter()
        .map(|search| search["text"].as_str().unwrap())
        .collect()
}

#[tokio::test]
async fn lists_searches_newest_first_in_pages() {
    let site = SiteHistory::start(NOW).await;
    for text in ["a", "b", "c", "d", "e", "f"] {
        site.find_events(text).await;
    }

    let first_page = get_history(&site, &site.org.owner, "").await;
    let cursor = format!("?cursor={}", first_page["nextCursor"].as_str().unwrap());
    let second_page = get_history(&site, &site.org.owner, &cursor).await;

    assert_eq!(list_texts(&first_page), ["f", "e", "d", "c", "b"]);
    assert_eq!(list_texts(&second_page), ["a"]);
    assert_eq!(second_page["nextCursor"], Value::Null);
}

#[tokio::test]
async fn a_retry_is_stored_once() {
    let site = SiteHistory::start(NOW).await;
    let body = json!({ "id": Uuid::new_v4(), "text": "cars" });

    site.post_search(body.clone()).await;
    site.post_search(body).await;

    assert_eq!(
        list_texts(&get_history(&site, &site.org.owner, "").await),
        ["cars"]
    );
}

#[tokio::test]
async fn each_user_sees_and_clears_only_their_own_searches() {
    let site = SiteHistory::start(NOW).await;
    let (owner, viewer) = (&site.org.owner, &site.org.viewer);
    site.find_events("cars").await;
    viewer
        .post(&site.build_path("/search"), json!({ "text": "people" }))
        .await
        .expect_success();

    owner
        .delete(&site.build_path("/search/history"))
        .await
        .expect_success();

    assert_eq!(get_history(&site, owner, "").await["searches"], json!([]));
    assert_eq!(
        list_texts(&get_history(&site, viewer, "").await),
        ["people"]
    );
}

#[tokio::test]
async fn acceptance_check_7_a_stored_result_expires_after_90_days() {
    let site = SiteHistory::start(NOW).await;
    let event_id = site
        .add_sighting(Sighting::of_car("2026-12-17T14:30:00-06:00"))
        .await;
    site.app
        .execute_sql("UPDATE events SET clip_key = 'clip.mp4'")
        .await;
    site.find_events("cars").await;

    site.app.advance_time(Duration::from_hours(48)).await;

    let result = &get_history(&site, &site.org.owner, "").await["searches"][0]["results"][0];
    assert_eq!(result["clipExpired"], true);
    assert_eq!(result["clipKey"], Value::Null);
    assert_eq!(result["thumbnailUrl"], Value::Null);
    site.org
        .owner
        .get(&format!("/events/{event_id}/clip"))
        .await
        .assert_error(410, "clip_expired");
}
