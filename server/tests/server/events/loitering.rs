use std::path::Path;

use serde_json::json;
use yardlight_gateway::analysis::analyze_video_file;
use yardlight_vision::Detector;

use super::{INTRUSION_PUSH, LOITERING_PUSH};
use crate::support::scene::{NIGHT, Scene, build_right_zone};
use crate::support::track::{TestTrack, get_footage_path};

#[tokio::test(flavor = "multi_thread", worker_threads = 1)]
async fn acceptance_check_4_person_present_for_90_seconds_at_22_00_gives_one_loitering_alert() {
    let scene = Scene::start(NIGHT).await;
    scene
        .change_rule(json!({ "afterHoursOnly": true, "loiterSeconds": 60 }))
        .await;
    let config = &scene.app.state.config.detector;
    let mut detector = Detector::load(&config.model_path, &config.onnx_runtime_path).unwrap();
    let video_path = get_footage_path("entrance-night-loitering.mp4");
    let analysis = analyze_video_file(
        Path::new("ffmpeg"),
        &video_path,
        &mut detector,
        scene.get_time(0),
    );

    for (reported_at, update) in analysis.await.unwrap() {
        scene.app.clock.set_time(reported_at);
        scene.upload_track(update).await.expect_success();
        scene.app.wait_for_idle_jobs().await;
    }

    let mut titles = scene.list_push_titles();
    titles.retain(|title| title.to_lowercase().contains("loitering"));
    assert_eq!(titles, [LOITERING_PUSH]);
    assert_eq!(
        scene.list_deliveries().await,
        ["intrusion: sent", "loitering: sent"]
    );
}

#[tokio::test]
async fn acceptance_check_4_loitering_is_the_only_push_when_intruders_are_off() {
    let scene = Scene::start(NIGHT).await;
    scene
        .change_rule(json!({ "afterHoursOnly": true, "intruders": false }))
        .await;

    scene.report_track(TestTrack::create_person(), 0..=90).await;

    assert_eq!(scene.list_push_titles(), [LOITERING_PUSH]);
}

#[tokio::test]
async fn loitering_is_raised_when_the_dwell_time_reaches_loiter_seconds() {
    let scene = Scene::start(NIGHT).await;
    scene.change_rule(json!({ "loiterSeconds": 45 })).await;
    let mut person = TestTrack::create_person();
    scene.report_points(&mut person, 0..=44).await;
    assert_eq!(scene.list_push_titles(), [INTRUSION_PUSH]);

    scene.report_points(&mut person, 45..=45).await;

    assert_eq!(scene.list_push_titles(), [INTRUSION_PUSH, LOITERING_PUSH]);
}

#[tokio::test]
async fn dwell_time_spans_the_5_minute_limit_of_an_event() {
    let scene = Scene::start(NIGHT).await;
    scene.change_rule(json!({ "loiterSeconds": 600 })).await;

    scene
        .report_track(TestTrack::create_person(), 0..=600)
        .await;

    assert_eq!(scene.list_push_titles(), [INTRUSION_PUSH, LOITERING_PUSH]);
}

#[tokio::test]
async fn loitering_push_replaces_the_intrusion_push() {
    let scene = Scene::start(NIGHT).await;

    scene.report_track(TestTrack::create_person(), 0..=60).await;

    let pushes = scene.list_alert_pushes();
    assert_eq!(pushes[1].collapse_id, pushes[0].collapse_id);
    assert_ne!(pushes[1].data["eventId"], pushes[0].data["eventId"]);
}

#[tokio::test]
async fn dwell_time_bridges_a_gap_of_15_seconds() {
    let scene = Scene::start(NIGHT).await;
    let mut person = TestTrack::create_person();

    scene.report_points(&mut person, 0..=25).await;
    scene.report_track(person, 40..=60).await;

    assert_eq!(scene.list_push_titles(), [INTRUSION_PUSH, LOITERING_PUSH]);
}

#[tokio::test]
async fn dwell_time_restarts_after_a_gap_of_16_seconds() {
    let scene = Scene::start(NIGHT).await;
    let mut person = TestTrack::create_person();

    scene.report_points(&mut person, 0..=25).await;
    scene.report_track(person, 41..=90).await;

    assert_eq!(scene.list_push_titles(), [INTRUSION_PUSH, INTRUSION_PUSH]);
}

#[tokio::test]
async fn dwell_time_carries_over_to_a_track_that_starts_where_the_last_one_was_lost() {
    let scene = Scene::start(NIGHT).await;

    for start in [0, 25, 50] {
        scene
            .report_track(TestTrack::create_person(), start..=start + 15)
            .await;
    }

    assert_eq!(scene.list_push_titles(), [INTRUSION_PUSH, LOITERING_PUSH]);
}

#[tokio::test]
async fn ten_overlapping_passersby_of_10_seconds_each_are_not_loitering() {
    let scene = Scene::start(NIGHT).await;

    for index in 0..10 {
        // The directions vary, so that some enter where an earlier one left.
        let (left, speed) = if index % 3 == 0 {
            (0.0, 0.094)
        } else {
            (0.94, -0.094)
        };
        let passerby = TestTrack::create_person()
            .with_position(left)
            .with_speed(speed);
        scene
            .report_track(passerby, index * 8..=index * 8 + 10)
            .await;
    }

    assert_eq!(scene.list_deliveries().await, ["intrusion: sent"]);
}

#[tokio::test]
async fn time_outside_the_zone_is_not_dwell_time() {
    let scene = Scene::start(NIGHT).await;
    scene
        .change_rule(json!({ "zone": build_right_zone(0.4) }))
        .await;
    let mut person = TestTrack::create_person().with_position(0.1);
    scene.report_points(&mut person, 0..=70).await;

    scene.report_track(person.with_position(0.5), 71..=90).await;

    assert_eq!(scene.list_push_titles(), [INTRUSION_PUSH]);
}
