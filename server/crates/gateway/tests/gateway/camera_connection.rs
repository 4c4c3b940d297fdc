use std::time::Duration;

use yardlight_protocol::{CameraFailure, ObjectClass};

use crate::support::{TestCamera, TestGateway, TestVideo, start_camera_and_gateway, wait_until};

#[tokio::test]
async fn a_person_on_an_rtsp_stream_is_reported_with_crops_and_a_frame() {
    let (_camera, gateway) = start_camera_and_gateway(TestVideo::WalkingPerson).await;

    let track = gateway.server.wait_for_tracks(1).await.remove(0);

    let part_names: Vec<_> = track.jpeg_parts.into_iter().map(|(name, _)| name).collect();
    assert_eq!(track.report.object_class, ObjectClass::Person);
    assert_eq!(part_names, ["crop", "crop", "frame"]);
}

async fn assert_analyzed_and_recorded(video: TestVideo) {
    let (_camera, gateway) = start_camera_and_gateway(video).await;

    let report = gateway
        .server
        .wait_for_camera(|report| report.is_online && report.oldest_recording_at.is_some())
        .await;

    assert_eq!(report.failure, None);
}

#[tokio::test]
async fn an_h265_stream_is_analyzed_and_recorded() {
    assert_analyzed_and_recorded(TestVideo::H265).await;
}

#[tokio::test]
async fn a_stream_with_g711_audio_is_analyzed_and_recorded() {
    assert_analyzed_and_recorded(TestVideo::WithAudio).await;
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
async fn quotes_and_backslashes_in_an_address_reach_the_camera() {
    let camera = TestCamera::start(TestVideo::Still).await;
    let url = camera.build_url(r"main?name='a'\b");
    let config = format!("[[cameras]]\nname = 'Dock'\nmain_url = {url:?}");
    let gateway = TestGateway::start_paired(&config).await;

    gateway.server.wait_for_online_camera().await;

    assert_eq!(camera.lock_state().played_urls, [url]);
}

#[tokio::test]
async fn a_camera_whose_frames_stop_on_an_open_connection_goes_offline_with_its_last_frame_time() {
    let (camera, gateway) = start_camera_and_gateway(TestVideo::Still).await;
    let online_report = gateway.server.wait_for_online_camera().await;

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
    gateway.server.wait_for_online_camera().await;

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

    gateway.server.wait_for_online_camera().await;

    assert_eq!(camera.lock_state().played_urls.len(), 1);
}

#[tokio::test]
async fn frames_keep_arriving_when_timestamps_repeat_and_jump_back() {
    let (camera, gateway) = start_camera_and_gateway(TestVideo::FaultyTimestamps).await;
    let first_report = gateway.server.wait_for_online_camera().await;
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

    let report = gateway.server.wait_for_online_camera().await;

    assert_eq!(report.failure, Some(CameraFailure::StreamNotFound));
}
