use std::time::Duration;

use yardlight_protocol::{CameraFailure, ObjectClass};
use yardlight_vision::read_jpeg_size;

use crate::support::{TestCamera, TestGateway, TestVideo, wait_for, wait_until};

async fn start_camera_and_gateway(video: TestVideo) -> (TestCamera, TestGateway) {
    let camera = TestCamera::start(video).await;
    let gateway = TestGateway::start_paired(&camera.build_config("")).await;
    (camera, gateway)
}

#[tokio::test]
async fn a_person_on_an_rtsp_stream_is_reported_with_crops_and_a_frame() {
    let (_camera, gateway) = start_camera_and_gateway(TestVideo::WalkingPerson).await;

    let track = gateway.server.wait_for_tracks(1).await.remove(0);

    let part_names: Vec<_> = track.jpeg_parts.into_iter().map(|(name, _)| name).collect();
    assert_eq!(track.report.object_class, ObjectClass::Person);
    assert_eq!(part_names, ["crop", "crop", "frame"]);
}

#[tokio::test]
async fn a_snapshot_keeps_the_aspect_ratio_of_the_stream() {
    let (_camera, gateway) = start_camera_and_gateway(TestVideo::Still).await;

    let jpeg = wait_for("a snapshot", async || {
        gateway.server.lock_state().snapshots.pop()
    })
    .await;

    let size = read_jpeg_size(&jpeg).unwrap();
    assert_eq!((size.width, size.height), (640, 384));
}

#[tokio::test]
async fn each_stream_is_pulled_once() {
    let camera = TestCamera::start(TestVideo::Still).await;
    let config = camera.build_config(&format!("sub_url = '{}'", camera.build_url("sub")));
    let gateway = TestGateway::start_paired(&config).await;

    gateway
        .server
        .wait_for_camera(|report| report.is_online && report.oldest_recording_at.is_some())
        .await;

    let mut played_urls = camera.lock_state().played_urls.clone();
    played_urls.sort();
    assert_eq!(
        played_urls,
        [camera.build_url("main"), camera.build_url("sub")]
    );
}

#[tokio::test]
async fn a_password_made_of_url_delimiters_opens_the_stream() {
    let camera = TestCamera::start_with_password("a@b:/#?%^ &").await;
    let config = camera.build_config("username = 'admin'\npassword = 'a@b:/#?%^ &'");
    let gateway = TestGateway::start_paired(&config).await;

    let report = gateway
        .server
        .wait_for_camera(|report| report.is_online || report.failure.is_some())
        .await;

    assert_eq!(report.failure, None);
}

#[tokio::test]
async fn a_refused_password_is_named_and_neither_retried_nor_logged() {
    let camera = TestCamera::start_with_password("correct").await;
    let working_camera = TestCamera::start(TestVideo::Still).await;
    let config = camera.build_config("username = 'admin'\npassword = 'hunter2'\n")
        + &working_camera.build_config("").replace("Dock", "Gate");
    let gateway = TestGateway::start_paired(&config).await;

    let report = gateway
        .server
        .wait_for_camera(|report| report.failure.is_some())
        .await;
    // Any other failure is retried several times before a recording is first reported.
    gateway
        .server
        .wait_for_camera(|report| report.oldest_recording_at.is_some())
        .await;

    assert_eq!(report.failure, Some(CameraFailure::WrongPassword));
    assert_eq!(camera.lock_state().refused_login_count, 1);
    assert!(!gateway.read_output().contains("hunter2"));
}

#[tokio::test]
async fn a_camera_whose_frames_stop_on_an_open_connection_goes_offline_with_its_last_frame_time() {
    let (camera, gateway) = start_camera_and_gateway(TestVideo::Still).await;
    let online_report = gateway
        .server
        .wait_for_camera(|report| report.is_online)
        .await;

    camera.lock_state().is_frozen = true;

    let report = gateway
        .server
        .wait_for_camera(|report| !report.is_online)
        .await;
    assert_eq!(report.failure, Some(CameraFailure::NoVideo));
    assert!(report.last_frame_at >= online_report.last_frame_at);
}

#[tokio::test]
async fn a_dropped_stream_is_opened_again() {
    let (camera, gateway) = start_camera_and_gateway(TestVideo::Still).await;
    gateway
        .server
        .wait_for_camera(|report| report.is_online)
        .await;

    camera.disconnect_viewers();

    wait_until("a second connection", async || {
        camera.lock_state().played_urls.len() == 2
    })
    .await;
    gateway
        .server
        .wait_for_camera(|report| report.is_online && report.failure.is_none())
        .await;
}

#[tokio::test]
async fn a_first_keyframe_later_than_the_stall_timeout_causes_no_restart() {
    let (camera, gateway) = start_camera_and_gateway(TestVideo::LateKeyframe(12)).await;

    gateway
        .server
        .wait_for_camera(|report| report.is_online)
        .await;

    assert_eq!(camera.lock_state().played_urls.len(), 1);
}

#[tokio::test]
async fn frames_keep_arriving_when_timestamps_repeat_and_jump_back() {
    let (camera, gateway) = start_camera_and_gateway(TestVideo::FaultyTimestamps).await;
    let first_report = gateway
        .server
        .wait_for_camera(|report| report.is_online)
        .await;
    let expected = first_report.last_frame_at.unwrap() + Duration::from_secs(4);

    gateway
        .server
        .wait_for_camera(|report| report.last_frame_at > Some(expected))
        .await;

    assert_eq!(camera.lock_state().played_urls.len(), 1);
}

#[tokio::test]
async fn the_main_stream_is_analyzed_while_the_substream_fails() {
    let camera = TestCamera::start(TestVideo::Still).await;
    let config = camera.build_config(&format!("sub_url = '{}'", camera.build_url("missing")));
    let gateway = TestGateway::start_paired(&config).await;

    let report = gateway
        .server
        .wait_for_camera(|report| report.is_online)
        .await;

    assert_eq!(report.failure, Some(CameraFailure::StreamNotFound));
}
