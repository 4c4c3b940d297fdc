use serde_json::json;

use super::{INTRUSION_PUSH, VEHICLE_PUSH};
use crate::support::scene::{NIGHT, Scene, build_right_zone};
use crate::support::track::{PERSON_PICTURE, TestTrack};

#[tokio::test]
async fn group_is_one_alert() {
    let scene = Scene::start(NIGHT).await;

    for _ in 0..3 {
        scene.report_track(TestTrack::create_person(), 0..=5).await;
    }

    assert_eq!(scene.list_deliveries().await, ["intrusion: sent"]);
    assert_eq!(scene.list_push_titles(), [INTRUSION_PUSH]);
}

#[tokio::test]
async fn group_whose_first_member_is_rejected_at_first_is_one_alert() {
    let scene = Scene::start(NIGHT).await;
    let mut first_person = TestTrack::create_false_person();
    scene.report_points(&mut first_person, 0..=1).await;

    scene.report_track(TestTrack::create_person(), 1..=5).await;
    first_person.picture = Some(PERSON_PICTURE.clone());
    scene.report_track(first_person, 2..=5).await;

    assert_eq!(scene.list_push_titles(), [INTRUSION_PUSH]);
}

#[tokio::test]
async fn person_and_vehicle_are_separate_alerts() {
    let scene = Scene::start(NIGHT).await;

    scene.report_track(TestTrack::create_person(), 0..=5).await;
    scene.report_track(TestTrack::create_car(), 0..=5).await;

    assert_eq!(scene.list_push_titles(), [INTRUSION_PUSH, VEHICLE_PUSH]);
}

#[tokio::test]
async fn each_camera_has_its_own_events() {
    let mut scene = Scene::start(NIGHT).await;
    scene.report_track(TestTrack::create_person(), 0..=5).await;

    scene.camera_id = scene.gateway.camera_ids[1];
    scene.report_track(TestTrack::create_person(), 0..=5).await;

    assert_eq!(
        scene.list_push_titles(),
        [INTRUSION_PUSH, "Intrusion at Front Gate"]
    );
}

#[tokio::test]
async fn walk_with_three_6_second_gaps_is_one_push() {
    let scene = Scene::start(NIGHT).await;

    for start in [0, 10, 20, 30] {
        scene
            .report_track(TestTrack::create_person(), start..=start + 4)
            .await;
    }

    assert_eq!(scene.list_push_titles(), [INTRUSION_PUSH]);
}

#[tokio::test]
async fn track_16_seconds_after_the_last_one_is_a_new_alert() {
    let scene = Scene::start(NIGHT).await;

    scene.report_track(TestTrack::create_person(), 0..=4).await;
    scene
        .report_track(TestTrack::create_person(), 20..=24)
        .await;

    assert_eq!(scene.list_push_titles(), [INTRUSION_PUSH, INTRUSION_PUSH]);
}

#[tokio::test]
async fn event_is_open_at_first_and_then_ends_at_its_last_detection() {
    let scene = Scene::start(NIGHT).await;
    let mut socket = scene.org.owner.join_site(scene.org.site_id).await;

    scene.report_track(TestTrack::create_person(), 0..=4).await;

    let new_event = &socket.wait_for_message("event:new").await["event"];
    assert_eq!(new_event["endedAt"], json!(null));
    assert_eq!(
        scene.end_events().await[0]["endedAt"],
        json!(scene.get_time(4))
    );
}

#[tokio::test]
async fn person_outside_the_zone_does_not_hide_an_intruder_10_seconds_later() {
    let scene = Scene::start(NIGHT).await;
    scene
        .change_rule(json!({ "zone": build_right_zone(0.4) }))
        .await;
    let mut passerby = TestTrack::create_person().with_position(0.1);
    scene.report_points(&mut passerby, 0..=10).await;

    scene
        .report_track(TestTrack::create_person(), 10..=12)
        .await;

    assert_eq!(scene.list_push_titles(), [INTRUSION_PUSH]);
}

#[tokio::test]
async fn rejected_event_does_not_hide_a_later_track() {
    let scene = Scene::start(NIGHT).await;
    scene
        .report_points(&mut TestTrack::create_false_person(), 0..=30)
        .await;

    scene
        .report_track(TestTrack::create_person(), 30..=32)
        .await;

    assert_eq!(
        scene.list_deliveries().await,
        ["intrusion: rejected", "intrusion: sent"]
    );
}

#[tokio::test]
async fn dismissed_event_does_not_hide_a_later_track() {
    let scene = Scene::start(NIGHT).await;
    scene
        .report_points(&mut TestTrack::create_person(), 0..=5)
        .await;
    scene
        .set_user_state(&scene.get_only_event().await, "dismissed")
        .await;

    scene.report_track(TestTrack::create_person(), 5..=7).await;

    assert_eq!(scene.list_push_titles(), [INTRUSION_PUSH, INTRUSION_PUSH]);
}

#[tokio::test]
async fn dismissed_track_does_not_alert_again() {
    let scene = Scene::start(NIGHT).await;
    let mut person = TestTrack::create_person();
    scene.report_points(&mut person, 0..=5).await;
    scene
        .set_user_state(&scene.get_only_event().await, "dismissed")
        .await;

    scene.report_track(person, 6..=20).await;

    assert_eq!(scene.get_only_event().await["userState"], "dismissed");
    assert_eq!(scene.list_push_titles(), [INTRUSION_PUSH]);
}

#[tokio::test]
async fn undelivered_event_does_not_hide_a_later_track() {
    let scene = Scene::start("2027-03-16T17:59:40-05:00").await;
    scene.report_track(TestTrack::create_car(), 0..=8).await;

    scene.report_track(TestTrack::create_car(), 21..=29).await;

    assert_eq!(
        scene.list_deliveries().await,
        ["vehicle: disarmed", "vehicle: sent"]
    );
}

#[tokio::test]
async fn event_continues_past_5_minutes_as_a_new_one_without_a_push() {
    let scene = Scene::start(NIGHT).await;

    scene
        .report_track(TestTrack::create_person(), 0..=370)
        .await;

    let expected_deliveries = [
        "intrusion: sent",
        "loitering: sent",
        "intrusion: already_sent",
        "loitering: already_sent",
    ];
    assert_eq!(scene.list_deliveries().await, expected_deliveries);
    assert_eq!(scene.list_alert_pushes().len(), 2);
}

#[tokio::test]
async fn continued_event_pushes_for_a_new_track() {
    let scene = Scene::start(NIGHT).await;
    scene
        .report_points(&mut TestTrack::create_person(), 0..=330)
        .await;

    scene
        .report_track(TestTrack::create_person(), 330..=332)
        .await;

    let expected_deliveries = ["intrusion: sent", "loitering: sent", "intrusion: sent"];
    assert_eq!(scene.list_deliveries().await, expected_deliveries);
}
