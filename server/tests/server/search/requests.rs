use serde_json::json;
use uuid::Uuid;

use super::api_support::{LAST_NIGHT, NOW, THIS_MORNING, list_event_ids};
use crate::support::sighting::{Sighting, SiteHistory};

const MIDNIGHT: &str = "2027-03-16T05:00:00.000Z";

#[tokio::test]
async fn text_over_500_characters_gets_an_error_that_names_the_limit() {
    let site = SiteHistory::start(NOW).await;
    site.post_search(json!({ "text": "é".repeat(500) })).await;

    let response = site
        .org
        .owner
        .post(
            &site.build_path("/search"),
            json!({ "text": "a".repeat(501) }),
        )
        .await;

    response.assert_invalid_field("text");
    assert_eq!(
        response.body["fields"]["text"],
        "Use at most 500 characters."
    );
}

#[tokio::test]
async fn a_reversed_range_is_refused() {
    let site = SiteHistory::start(NOW).await;
    let body = json!({ "text": "cars", "from": THIS_MORNING, "to": LAST_NIGHT });

    site.org
        .owner
        .post(&site.build_path("/search"), body)
        .await
        .assert_invalid_field("to");
}

#[tokio::test]
async fn the_request_range_narrows_the_time_in_the_text() {
    let site = SiteHistory::start(NOW).await;

    let interpretation = site
        .get_interpretation(json!({ "text": "last night", "from": MIDNIGHT }))
        .await;

    assert_eq!(interpretation["from"], MIDNIGHT);
    assert_eq!(interpretation["to"], "2027-03-16T11:00:00.000Z");
}

#[tokio::test]
async fn says_why_less_was_searched_than_asked_for() {
    let site = SiteHistory::start(NOW).await;

    for (body, expected) in [
        (json!({ "text": "cars" }), json!(null)),
        (
            json!({ "text": "cars since thanksgiving" }),
            json!("partly_expired"),
        ),
        (json!({ "text": "cars on halloween" }), json!("expired")),
        (
            json!({ "text": "cars yesterday", "from": THIS_MORNING }),
            json!("empty"),
        ),
    ] {
        assert_eq!(
            site.get_interpretation(body.clone()).await["rangeLimit"],
            expected,
            "{body}"
        );
    }
}

#[tokio::test]
async fn a_search_stops_at_90_days() {
    let site = SiteHistory::start(NOW).await;
    let kept = site
        .add_sighting(Sighting::of_car("2026-12-16T15:00:00-06:00"))
        .await;
    site.add_sighting(Sighting::of_car("2026-12-16T14:00:00-06:00"))
        .await;

    assert_eq!(site.find_events("cars since thanksgiving").await, [kept]);
}

#[tokio::test]
async fn a_follow_up_refines_the_previous_search() {
    let site = SiteHistory::start(NOW).await;
    site.add_sighting(Sighting::of_person(THIS_MORNING)).await;
    let person_last_night = site.add_sighting(Sighting::of_person(LAST_NIGHT)).await;
    let id = Uuid::new_v4();
    site.post_search(json!({ "id": id, "text": "cars last night" }))
        .await;

    let results = site
        .post_search(json!({ "previousId": id, "text": "what about people" }))
        .await;

    assert_eq!(list_event_ids(&results), [person_last_night]);
}

#[tokio::test]
async fn the_request_range_replaces_an_inherited_time() {
    let site = SiteHistory::start(NOW).await;
    site.add_sighting(Sighting::of_person(THIS_MORNING)).await;
    let car_this_morning = site.add_sighting(Sighting::of_car(THIS_MORNING)).await;
    let id = Uuid::new_v4();
    site.post_search(json!({ "id": id, "text": "cars yesterday" }))
        .await;

    let results = site
        .post_search(
            json!({ "previousId": id, "text": "Same search, other dates", "from": MIDNIGHT }),
        )
        .await;

    assert_eq!(list_event_ids(&results), [car_this_morning]);
}
