use serde_json::json;

use super::INTRUSION_PUSH;
use super::delivery::start_monitored_scene;
use crate::support::scene::{NIGHT, Scene};
use crate::support::track::TestTrack;

const OUTAGE_SECONDS: u64 = 3600;

/// Reports two intruders and a car an hour late, newest first as a gateway does.
async fn report_backlog(scene: &Scene) {
    scene.advance_to(OUTAGE_SECONDS).await;
    scene
        .report_track(TestTrack::create_person(), 1200..=1203)
        .await;
    scene.advance_to(OUTAGE_SECONDS + 12).await;
    scene.report_track(TestTrack::create_car(), 600..=603).await;
    scene.report_track(TestTrack::create_person(), 0..=3).await;
}

#[tokio::test]
async fn events_over_5_minutes_late_share_one_summary_push() {
    let scene = Scene::start(NIGHT).await;

    report_backlog(&scene).await;
    scene.end_events().await;
    scene.advance_to(OUTAGE_SECONDS + 120).await;

    assert_eq!(scene.list_push_titles(), ["3 delayed alerts at North Yard"]);
    assert_eq!(
        scene.list_alert_pushes()[0].body,
        "Recorded while the site was offline, from Mar 16, 10:00 PM CDT: Intrusion (2), Vehicle (1)."
    );
}

#[tokio::test]
async fn late_events_are_unread_and_have_their_real_times() {
    let scene = Scene::start(NIGHT).await;

    report_backlog(&scene).await;

    let page = scene.get_page("scope=unread").await;
    let start_times = [0, 1, 2].map(|index| page["events"][index]["startedAt"].clone());
    assert_eq!(
        start_times,
        [1200, 600, 0].map(|seconds| json!(scene.get_time(seconds)))
    );
}

#[tokio::test]
async fn monitoring_center_is_told_that_an_event_is_delayed() {
    let (scene, center) = start_monitored_scene(NIGHT).await;
    scene.advance_to(OUTAGE_SECONDS).await;

    scene
        .report_track(TestTrack::create_person(), 60..=63)
        .await;

    assert_eq!(
        center.take_webhook_data("event.detected").await["isDelayed"],
        true
    );
}

#[tokio::test]
async fn intruder_who_is_still_there_after_an_outage_gets_a_push() {
    let scene = Scene::start(NIGHT).await;
    scene.change_rule(json!({ "loitering": false })).await;
    scene.advance_to(400).await;

    scene
        .report_points(&mut TestTrack::create_person(), 0..=400)
        .await;

    assert!(
        scene
            .list_push_titles()
            .contains(&INTRUSION_PUSH.to_owned())
    );
}

#[tokio::test]
async fn overlapping_tracks_that_arrive_newest_first_form_one_event() {
    let scene = Scene::start(NIGHT).await;
    scene.advance_to(OUTAGE_SECONDS).await;

    scene.report_track(TestTrack::create_person(), 5..=15).await;
    scene.report_track(TestTrack::create_person(), 0..=10).await;

    assert_eq!(
        scene.get_only_event().await["startedAt"],
        json!(scene.get_time(0))
    );
}

#[tokio::test]
async fn event_ends_when_its_gateway_vanishes() {
    let scene = Scene::start(NIGHT).await;

    scene
        .report_points(&mut TestTrack::create_person(), 0..=5)
        .await;

    assert_eq!(
        scene.end_events().await[0]["endedAt"],
        json!(scene.get_time(5))
    );
}

#[tokio::test]
async fn event_that_an_outage_interrupts_resumes_without_a_second_push() {
    let scene = Scene::start(NIGHT).await;
    let mut person = TestTrack::create_person();
    scene.report_points(&mut person, 0..=5).await;
    scene.end_events().await;

    scene.report_track(person, 6..=30).await;

    assert_eq!(
        scene.end_events().await[0]["endedAt"],
        json!(scene.get_time(30))
    );
    assert_eq!(scene.list_push_titles(), [INTRUSION_PUSH]);
}
