use serde_json::json;

use super::fixture::Fixture;
use crate::support::scene::{NIGHT, NOON, build_right_zone};
use crate::support::track::TestTrack;

async fn start_in_mode(mode: &str, time: &str) -> Fixture {
    let fixture = Fixture::start_at(time).await;
    fixture.set_monitoring_mode(mode).await;
    fixture
}

/// Reports `track`, and returns how many events the center has then received.
async fn count_forwarded_events(fixture: &Fixture, track: TestTrack) -> usize {
    fixture.report_track(track, 100..=102).await;
    fixture.center.list_webhooks("event.detected").len()
}

#[tokio::test]
async fn each_mode_forwards_events_at_its_own_times() {
    let cases = [
        ("off", NIGHT, 0),
        ("schedule", NIGHT, 1),
        ("schedule", NOON, 0),
        ("always", NOON, 1),
    ];

    for (mode, time, expected_count) in cases {
        let fixture = start_in_mode(mode, time).await;
        let count = count_forwarded_events(&fixture, TestTrack::create_person()).await;
        assert_eq!(count, expected_count, "{mode} at {time}");
    }
}

#[tokio::test]
async fn on_demand_forwards_an_event_of_a_disarmed_site_without_a_push() {
    let fixture = Fixture::start_at(NOON).await;
    fixture.start_on_demand().await;

    assert_eq!(
        count_forwarded_events(&fixture, TestTrack::create_person()).await,
        1
    );
    assert_eq!(fixture.list_alert_pushes().len(), 0);
}

#[tokio::test]
async fn the_webhook_describes_the_event() {
    let fixture = start_in_mode("always", NIGHT).await;

    let event = fixture.create_event().await;

    let received = fixture.center.take_webhook_data("event.detected").await;
    for field in ["id", "type", "cameraName", "startedAt", "aiVerdict"] {
        assert_eq!(received["event"][field], event[field], "{field}");
    }
    assert_ne!(received["event"]["aiNote"], "");
    assert_eq!(received["isDelayed"], false);
}

#[tokio::test]
async fn an_event_that_lasts_into_on_demand_monitoring_is_forwarded_once() {
    let fixture = Fixture::start().await;
    let mut track = TestTrack::create_person();
    fixture.report_points(&mut track, 0..=2).await;

    fixture.start_on_demand().await;
    fixture.change_rule(json!({ "loitering": false })).await;
    fixture.report_track(track, 3..=120).await;

    assert_eq!(fixture.center.list_webhooks("event.detected").len(), 1);
}

#[tokio::test]
async fn an_unverified_event_is_forwarded() {
    let fixture = start_in_mode("always", NOON).await;
    let mut update = TestTrack::create_person().build_update(&[fixture.get_time(0)], false);
    update
        .crop_jpegs
        .iter_mut()
        .for_each(|jpeg| jpeg.truncate(8));

    fixture.upload_track(update).await.expect_success();

    assert_eq!(
        fixture.center.take_webhook_data("event.detected").await["event"]["aiVerdict"],
        "unverified"
    );
}

#[tokio::test]
async fn an_event_of_a_disabled_type_is_not_forwarded() {
    let fixture = start_in_mode("always", NIGHT).await;
    fixture.change_rule(json!({ "intruders": false })).await;

    assert_eq!(
        count_forwarded_events(&fixture, TestTrack::create_person()).await,
        0
    );
}

#[tokio::test]
async fn an_event_outside_the_zone_is_not_forwarded() {
    let fixture = start_in_mode("always", NIGHT).await;
    fixture
        .change_rule(json!({ "zone": build_right_zone(0.8) }))
        .await;

    assert_eq!(
        count_forwarded_events(&fixture, TestTrack::create_person()).await,
        0
    );
}

#[tokio::test]
async fn no_event_is_forwarded_without_the_addon() {
    let fixture = start_in_mode("always", NIGHT).await;
    fixture.set_monitoring_addon(false).await;

    assert_eq!(
        count_forwarded_events(&fixture, TestTrack::create_person()).await,
        0
    );
}

#[tokio::test]
async fn a_late_event_from_an_on_demand_period_is_forwarded_as_delayed() {
    let fixture = Fixture::start().await;
    fixture.start_on_demand().await;
    fixture.advance_to(3 * 3600).await;

    fixture
        .report_track(TestTrack::create_person(), 600..=602)
        .await;

    assert_eq!(
        fixture.center.take_webhook_data("event.detected").await["isDelayed"],
        true
    );
}
