use serde_json::{Value, json};

use super::fixture::{Fixture, TUESDAY_NOON, assert_state};

fn list_slots(arming: &Value) -> Value {
    let slots = arming["slots"].as_array().unwrap().iter();
    slots
        .map(|slot| json!([slot["weekday"], slot["start"], slot["end"]]))
        .collect()
}

#[tokio::test]
async fn new_site_is_armed_until_it_opens() {
    let fixture = Fixture::start_at("2027-03-06T19:00:00-06:00").await;

    let sites = fixture.org.viewer.get("/sites").await.expect_success();

    assert_state(&sites[0], true, "2027-03-08T08:00:00-06:00");
}

#[tokio::test]
async fn default_week_follows_the_business_hours() {
    let fixture = Fixture::start_at(TUESDAY_NOON).await;

    fixture.update_site("businessHours", json!({})).await;

    let arming = fixture.get_arming().await;
    assert_eq!(
        (&arming["armed"], &arming["armedChangesAt"]),
        (&json!(true), &Value::Null)
    );
}

#[tokio::test]
async fn customized_week_ignores_the_business_hours() {
    let fixture = Fixture::start_at(TUESDAY_NOON).await;
    fixture
        .replace_slots(json!([{ "weekday": 1, "start": "01:00", "end": "02:00" }]))
        .await;

    fixture.update_site("businessHours", json!({})).await;

    assert_eq!(
        list_slots(&fixture.get_arming().await),
        json!([[1, "01:00", "02:00"]])
    );
}

#[tokio::test]
async fn overnight_slot_is_split_at_midnight() {
    let fixture = Fixture::start_at(TUESDAY_NOON).await;

    let arming = fixture
        .replace_slots(json!([{ "weekday": 6, "start": "22:00", "end": "6:00" }]))
        .await;

    assert_eq!(
        list_slots(&arming),
        json!([[0, "00:00", "06:00"], [6, "22:00", "24:00"]])
    );
}

#[tokio::test]
async fn invalid_slot_names_its_field_and_changes_nothing() {
    let fixture = Fixture::start_at(TUESDAY_NOON).await;
    let original = fixture.get_arming().await;
    let cases = [
        (
            json!({ "weekday": 1, "start": "09:00", "end": "09:00" }),
            "slots[0].end",
        ),
        (
            json!({ "weekday": 1, "start": "24:00", "end": "00:00" }),
            "slots[0].end",
        ),
        (
            json!({ "weekday": 1, "start": "24:01", "end": "09:00" }),
            "slots[0].start",
        ),
        (
            json!({ "weekday": 7, "start": "08:00", "end": "09:00" }),
            "slots[0].weekday",
        ),
    ];

    for (slot, expected_path) in cases {
        let response = fixture
            .org
            .owner
            .put(&fixture.build_path("/slots"), json!({ "slots": [slot] }))
            .await;
        response.assert_invalid_field(expected_path);
    }

    assert_eq!(fixture.get_arming().await, original);
}
