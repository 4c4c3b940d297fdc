use std::time::Duration;

use serde_json::json;

use super::fixture::{Fixture, TUESDAY_NIGHT, TUESDAY_NOON, assert_state};

#[tokio::test]
async fn arm_now_leaves_the_business_open() {
    let fixture = Fixture::start_at(TUESDAY_NOON).await;

    fixture.start_override(json!({ "armed": true })).await;

    assert!(
        !fixture
            .load_schedule()
            .await
            .is_after_hours(fixture.app.now())
    );
}

#[tokio::test]
async fn arm_now_joins_the_next_armed_period() {
    let fixture = Fixture::start_at(TUESDAY_NOON).await;

    let arming = fixture.start_override(json!({ "armed": true })).await;

    assert_state(&arming, true, "2027-03-10T08:00:00-06:00");
}

#[tokio::test]
async fn disarming_for_an_hour_lasts_an_hour_across_a_clock_change() {
    let fixture = Fixture::start_at("2027-11-07T01:30:00-05:00").await;

    let arming = fixture
        .start_override(json!({ "armed": false, "durationMinutes": 60 }))
        .await;

    assert_state(&arming, false, "2027-11-07T01:30:00-06:00");
}

#[tokio::test]
async fn shorter_disarming_replaces_a_longer_one() {
    let fixture = Fixture::start_at(TUESDAY_NIGHT).await;
    fixture
        .start_override(json!({ "armed": false, "durationMinutes": 240 }))
        .await;

    let arming = fixture
        .start_override(json!({ "armed": false, "durationMinutes": 30 }))
        .await;

    assert_state(&arming, false, "2027-03-09T22:30:00-06:00");
}

#[tokio::test]
async fn ended_override_still_applies_to_earlier_times() {
    let fixture = Fixture::start_at(TUESDAY_NIGHT).await;
    fixture
        .start_override(json!({ "armed": false, "durationMinutes": 120 }))
        .await;
    let earlier = fixture.app.now();
    fixture.app.advance_time(Duration::from_mins(10)).await;

    fixture
        .org
        .owner
        .delete(&fixture.build_path("/override"))
        .await
        .expect_success();

    let schedule = fixture.load_schedule().await;
    assert_eq!(
        [earlier, fixture.app.now()].map(|at| schedule.is_armed(at)),
        [false, true]
    );
}

#[tokio::test]
async fn change_reaches_open_apps() {
    let fixture = Fixture::start_at(TUESDAY_NOON).await;
    let mut socket = fixture.org.viewer.join_site(fixture.org.site_id).await;

    fixture.start_override(json!({ "armed": true })).await;

    assert_eq!(
        socket.wait_for_message("site:update").await["siteId"],
        json!(fixture.org.site_id)
    );
}
