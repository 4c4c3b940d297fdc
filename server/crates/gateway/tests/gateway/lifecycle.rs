use std::time::Duration;

use rustix::process::Signal;

use crate::support::server::{PAIRING_CODE, generate_pairing};
use crate::support::{TestCamera, TestGateway, TestServer, TestVideo, wait_until};

async fn start_with_two_streams() -> (TestCamera, TestGateway) {
    let camera = TestCamera::start(TestVideo::Still).await;
    let config = camera.build_config(&format!("sub_url = '{}'", camera.build_url("sub")));
    let gateway = TestGateway::start_paired(&config).await;
    gateway.server.wait_for_online_camera().await;
    wait_until("two streams", async || {
        camera.lock_state().viewer_count == 2
    })
    .await;
    (camera, gateway)
}

#[tokio::test]
async fn a_new_gateway_registers_and_prints_its_pairing_code() {
    let gateway = TestGateway::start(TestServer::start(None).await, "");

    gateway
        .wait_for_output(&format!(
            "Pairing code: {PAIRING_CODE} (valid for 15 minutes)"
        ))
        .await;

    assert_eq!(gateway.server.lock_state().tokens.len(), 1);
}

#[tokio::test]
async fn the_token_survives_a_restart() {
    let mut gateway = TestGateway::start_paired("").await;
    gateway.server.wait_for_status().await;

    gateway.restart("").await;
    gateway.server.wait_for_status().await;

    assert_eq!(gateway.server.lock_state().tokens.len(), 1);
}

#[tokio::test]
async fn the_token_is_never_printed() {
    let gateway = TestGateway::start_paired("").await;

    gateway.server.wait_for_status().await;

    let tokens = Vec::from_iter(gateway.server.lock_state().tokens.clone());
    assert!(!gateway.read_output().contains(&tokens[0]));
}

#[tokio::test]
async fn a_revoked_token_is_replaced() {
    let gateway = TestGateway::start_paired("").await;
    gateway.server.wait_for_status().await;

    let revoked_tokens = std::mem::take(&mut gateway.server.lock_state().tokens);
    gateway.server.lock_state().revoked_tokens = revoked_tokens.clone();
    gateway.server.disconnect_gateway();

    gateway.server.wait_for_status().await;
    assert_eq!(
        gateway
            .server
            .lock_state()
            .tokens
            .difference(&revoked_tokens)
            .count(),
        1
    );
}

#[tokio::test]
async fn a_gateway_with_a_stale_clock_files_video_at_the_server_time() {
    let camera = TestCamera::start(TestVideo::Still).await;
    let server = TestServer::start(Some(generate_pairing())).await;
    server.lock_state().clock_offset = Duration::from_hours(180 * 24);
    let started_at = server.now() - Duration::from_mins(1);

    let gateway = TestGateway::start(server, &camera.build_config(""));

    let report = gateway
        .server
        .wait_for_camera(|report| report.oldest_recording_at.is_some())
        .await;
    assert!((started_at..gateway.server.now()).contains(&report.oldest_recording_at.unwrap()));
}

#[tokio::test]
async fn another_site_sees_no_earlier_recording() {
    let (_camera, gateway) = start_with_two_streams().await;
    let earlier = gateway
        .server
        .wait_for_camera(|report| report.oldest_recording_at.is_some())
        .await;

    gateway.server.lock_state().pairing = Some(generate_pairing());
    gateway.server.disconnect_gateway();

    let later = gateway
        .server
        .wait_for_camera(|report| report.oldest_recording_at.is_some())
        .await;
    assert!(later.oldest_recording_at > earlier.oldest_recording_at);
}

#[tokio::test]
async fn sigterm_ends_the_gateway_and_its_streams_cleanly() {
    let (camera, mut gateway) = start_with_two_streams().await;

    let exit_status = gateway.stop(Signal::TERM).await;

    assert!(exit_status.success());
    wait_until("ffmpeg to exit", async || {
        camera.lock_state().viewer_count == 0
    })
    .await;
}

#[tokio::test]
async fn sigkill_leaves_no_ffmpeg_running() {
    let (camera, mut gateway) = start_with_two_streams().await;

    gateway.stop(Signal::KILL).await;

    wait_until("ffmpeg to exit", async || {
        camera.lock_state().viewer_count == 0
    })
    .await;
}

#[tokio::test]
async fn a_second_process_cannot_use_the_data_directory() {
    let gateway = TestGateway::start_paired("").await;
    gateway.server.wait_for_status().await;

    let exit_status = gateway.spawn_another_process("").wait().await.unwrap();

    assert!(!exit_status.success());
    assert!(
        gateway
            .read_output()
            .contains("another gateway uses `data_directory`")
    );
}
