use yardlight_protocol::{CameraFailure, CameraReport};

use crate::support::{TestCamera, TestGateway, TestVideo};

const PASSWORD: &str = "hunter2";

fn build_login_config(camera: &TestCamera, password: &str) -> String {
    camera.build_config(&format!("username = 'admin'\npassword = '{password}'\n"))
}

/// Returns the gateway and the result of its first connection.
async fn connect_with_password(camera: &TestCamera, password: &str) -> (TestGateway, CameraReport) {
    let gateway = TestGateway::start_paired(&build_login_config(camera, password)).await;
    let report = gateway
        .server
        .wait_for_camera(|report| report.is_online || report.failure.is_some())
        .await;
    (gateway, report)
}

#[tokio::test]
async fn a_password_made_of_url_delimiters_opens_the_stream() {
    let camera = TestCamera::start_with_password("a@b:/#?%^ &").await;

    let (_gateway, report) = connect_with_password(&camera, "a@b:/#?%^ &").await;

    assert_eq!(report.failure, None);
}

#[tokio::test]
async fn a_password_is_not_on_the_command_line_of_ffmpeg() {
    let camera = TestCamera::start_with_password(PASSWORD).await;
    let (gateway, _) = connect_with_password(&camera, PASSWORD).await;

    let command_lines = gateway.list_child_command_lines();

    assert_eq!(command_lines.len(), 1);
    assert!(!command_lines[0].contains(PASSWORD));
}

#[tokio::test]
async fn a_refused_password_is_named() {
    let camera = TestCamera::start_with_password("another password").await;

    let (_gateway, report) = connect_with_password(&camera, PASSWORD).await;

    assert_eq!(report.failure, Some(CameraFailure::WrongPassword));
}

#[tokio::test]
async fn a_refused_password_is_not_logged() {
    let camera = TestCamera::start_with_password("another password").await;

    let (gateway, _) = connect_with_password(&camera, PASSWORD).await;

    assert!(!gateway.read_output().contains(PASSWORD));
}

#[tokio::test]
async fn a_refused_password_is_not_retried() {
    let camera = TestCamera::start_with_password("another password").await;
    let working_camera = TestCamera::start(TestVideo::Still).await;
    let config = build_login_config(&camera, PASSWORD)
        + &working_camera.build_config("").replace("Dock", "Gate");
    let gateway = TestGateway::start_paired(&config).await;
    let server = &gateway.server;

    server
        .wait_for_camera(|report| report.failure.is_some())
        .await;
    // Any other failure is retried several times before a recording is first reported.
    server
        .wait_for_camera(|report| report.oldest_recording_at.is_some())
        .await;

    assert_eq!(camera.lock_state().refused_login_count, 1);
}
