use serde_json::json;
use yardlight_vision::TrackUpdate;

use super::INTRUSION_PUSH;
use crate::support::scene::{NIGHT, Scene};
use crate::support::track::{TestTrack, extract_frame};

fn build_first_update(scene: &Scene) -> TrackUpdate {
    TestTrack::create_person().build_update(&[scene.get_time(0)], false)
}

#[tokio::test]
async fn repeated_report_changes_nothing() {
    let scene = Scene::start(NIGHT).await;
    let update = build_first_update(&scene);
    scene.upload_track(update.clone()).await.expect_success();
    scene.app.wait_for_idle_jobs().await;
    let change_sequence = scene.end_events().await[0]["changeSequence"].take();

    scene.upload_track(update).await.expect_success();

    assert_eq!(
        scene.get_only_event().await["changeSequence"],
        change_sequence
    );
}

#[tokio::test]
async fn concurrent_copies_of_a_report_give_one_alert() {
    let scene = Scene::start(NIGHT).await;
    let update = build_first_update(&scene);

    let uploads = (0..10).map(|_| scene.upload_track(update.clone()));
    for response in futures_util::future::join_all(uploads).await {
        response.expect_success();
    }

    scene.app.wait_for_idle_jobs().await;
    assert_eq!(scene.list_push_titles(), [INTRUSION_PUSH]);
}

#[tokio::test]
async fn invalid_report_is_refused_with_the_name_of_its_field() {
    let scene = Scene::start(NIGHT).await;
    type Mutation = fn(&mut TrackUpdate);
    let cases: [(&str, Mutation); 9] = [
        ("report.points", |update| update.report.points.clear()),
        ("report.points", |update| {
            update.report.points = vec![update.report.points[0]; 301]
        }),
        ("report.points[0].score", |update| {
            update.report.points[0].score = 1.5
        }),
        ("report.points[0].boundingBox", |update| {
            update.report.points[0].bounding_box.x = 0.99
        }),
        ("report.crops", |update| {
            update.report.crops = vec![update.report.crops[0]; 5]
        }),
        ("report.crops[0].boundingBox", |update| {
            update.report.crops[0].bounding_box.width = 0.0
        }),
        ("report.aspectRatio", |update| {
            update.report.aspect_ratio = 0.0
        }),
        ("crop", |update| update.crop_jpegs.clear()),
        ("frame", |update| {
            update.frame_jpeg = Some(extract_frame("north-lot-empty.mp4", 0, 2050))
        }),
    ];

    for (expected_field, mutate) in cases {
        let mut update = build_first_update(&scene);
        mutate(&mut update);
        scene
            .upload_track(update)
            .await
            .assert_invalid_field(expected_field);
    }

    assert!(scene.list_events().await.is_empty());
}

#[tokio::test]
async fn report_that_spans_over_10_minutes_is_refused() {
    let scene = Scene::start(NIGHT).await;
    let times = [scene.get_time(0), scene.get_time(601)];

    let update = TestTrack::create_person().build_update(&times, false);

    scene
        .upload_track(update)
        .await
        .assert_invalid_field("report.points");
}

#[tokio::test]
async fn body_over_2_mib_is_refused() {
    let scene = Scene::start(NIGHT).await;
    let mut update = build_first_update(&scene);
    update.frame_jpeg = Some(vec![0; 2 * 1024 * 1024 - update.crop_jpegs[0].len()]);

    scene
        .upload_track(update)
        .await
        .assert_error(413, "payload_too_large");
}

#[tokio::test]
async fn body_that_is_not_multipart_is_refused() {
    let scene = Scene::start(NIGHT).await;
    let path = format!("/gateway/cameras/{}/tracks", scene.camera_id);

    scene
        .gateway
        .post(&path, json!({}))
        .await
        .assert_error(400, "bad_request");
}

#[tokio::test]
async fn gateway_cannot_report_for_the_camera_of_another_site() {
    let scene = Scene::start(NIGHT).await;
    let other_org = scene.app.create_org().await;
    let other_gateway = scene.app.pair_gateway(&other_org, &["Yard"]).await;

    let response = other_gateway
        .upload_track(scene.camera_id, build_first_update(&scene))
        .await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn camera_cannot_continue_the_track_of_another_camera() {
    let mut scene = Scene::start(NIGHT).await;
    let mut person = TestTrack::create_person();
    scene.report_points(&mut person, 0..=1).await;

    scene.camera_id = scene.gateway.camera_ids[1];
    let response = scene
        .upload_track(person.build_update(&[scene.get_time(2)], true))
        .await;

    response.assert_invalid_field("report.trackId");
}

#[tokio::test]
async fn track_from_a_clock_that_is_12_hours_ahead_alerts_at_its_receipt() {
    let scene = Scene::start(NIGHT).await;
    let update = TestTrack::create_person().build_update(&[scene.get_time(12 * 3600)], true);

    scene.upload_track(update).await.expect_success();

    assert_eq!(scene.phone.take_push().await.title, INTRUSION_PUSH);
}
