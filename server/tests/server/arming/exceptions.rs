use serde_json::json;

use super::fixture::{Fixture, TUESDAY_NIGHT, TUESDAY_NOON, assert_state, build_tuesday_exception};

#[tokio::test]
async fn invalid_exception_names_its_field() {
    let fixture = Fixture::start_at(TUESDAY_NOON).await;
    let cases = [
        ("to", json!("2027-03-08")),
        ("to", json!("9999-12-31")),
        ("from", json!("2027-02-30")),
        ("endTime", json!("00:00")),
        ("note", json!("x".repeat(101))),
    ];

    for (field, value) in cases {
        let mut exception = build_tuesday_exception(true);
        exception[field] = value;
        let response = fixture
            .org
            .owner
            .post(&fixture.build_path("/exceptions"), exception)
            .await;
        response.assert_invalid_field(field);
    }
}

#[tokio::test]
async fn exception_lasts_through_its_last_day() {
    let fixture = Fixture::start_at(TUESDAY_NIGHT).await;

    let arming = fixture.add_exception(build_tuesday_exception(false)).await;

    assert_state(&arming, false, "2027-03-10T00:00:00-06:00");
}

#[tokio::test]
async fn exception_that_starts_at_a_skipped_time_starts_at_the_clock_change() {
    let fixture = Fixture::start_at("2027-03-14T01:00:00-06:00").await;

    let exception =
        json!({ "from": "2027-03-14", "to": "2027-03-14", "startTime": "02:30", "armed": false });

    assert_state(
        &fixture.add_exception(exception).await,
        true,
        "2027-03-14T03:00:00-05:00",
    );
}

#[tokio::test]
async fn edited_exception_still_loses_to_a_newer_one() {
    let fixture = Fixture::start_at(TUESDAY_NOON).await;
    let arming = fixture.add_exception(build_tuesday_exception(false)).await;
    let older_path = fixture.build_first_exception_path(&arming);
    fixture.add_exception(build_tuesday_exception(true)).await;

    let arming = fixture
        .org
        .owner
        .put(&older_path, build_tuesday_exception(false))
        .await
        .expect_success();

    assert_eq!(arming["armed"], true);
    assert_eq!(arming["exceptions"][0]["isPartlySuperseded"], true);
}

#[tokio::test]
async fn deleted_exception_stops_applying() {
    let fixture = Fixture::start_at(TUESDAY_NIGHT).await;
    let arming = fixture.add_exception(build_tuesday_exception(false)).await;

    let response = fixture
        .org
        .owner
        .delete(&fixture.build_first_exception_path(&arming))
        .await;

    assert_eq!(response.expect_success()["armed"], true);
}

#[tokio::test]
async fn exception_keeps_its_dates_in_a_new_time_zone() {
    let fixture = Fixture::start_at(TUESDAY_NOON).await;
    let original = fixture
        .add_exception(json!({ "from": "2027-03-14", "to": "2027-03-14", "armed": true }))
        .await;

    // Havana skips that day's midnight.
    fixture
        .update_site("timeZone", json!("America/Havana"))
        .await;

    assert_eq!(
        fixture.get_arming().await["exceptions"],
        original["exceptions"]
    );
}

#[tokio::test]
async fn armed_exception_closes_the_business_by_default() {
    let fixture = Fixture::start_at(TUESDAY_NOON).await;

    fixture.add_exception(build_tuesday_exception(true)).await;

    assert!(
        fixture
            .load_schedule()
            .await
            .is_after_hours(fixture.app.now())
    );
}
