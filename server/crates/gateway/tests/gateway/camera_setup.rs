use tokio::net::TcpSocket;
use yardlight_protocol::{
    AddCameraRequest, CameraFailure, CameraKey, CameraOrigin, CameraSource, DeviceAddress,
    ListChannelsRequest, ReconnectCameraRequest, RemoveCameraRequest, RequestError,
};

use crate::support::onvif::{PASSWORD, TestDevice};
use crate::support::server::generate_pairing;
use crate::support::{TestCamera, TestGateway, TestVideo, build_login};

fn build_rtsp_source(url: &str) -> Box<CameraSource> {
    Box::new(CameraSource::Rtsp {
        main_url: url.parse().unwrap(),
        sub_url: None,
    })
}

async fn add_source(
    gateway: &TestGateway,
    source: Box<CameraSource>,
) -> Result<CameraKey, RequestError> {
    let request = AddCameraRequest {
        name: "Gate".to_owned(),
        source,
        login: Some(build_login(PASSWORD)),
    };
    gateway.server.send_request(request).await
}

async fn assert_not_added(url: &str, expected: CameraFailure) {
    let gateway = TestGateway::start_paired("").await;

    let result = add_source(&gateway, build_rtsp_source(url)).await;

    assert_eq!(result, Err(expected.into()));
    assert_eq!(gateway.server.wait_for_status().await.cameras, []);
}

async fn start_with_added_camera() -> (TestCamera, TestGateway, CameraKey) {
    let camera = TestCamera::start_with_password(PASSWORD).await;
    let gateway = TestGateway::start_paired("").await;
    let key = add_source(&gateway, build_rtsp_source(&camera.build_url("main")))
        .await
        .unwrap();
    (camera, gateway, key)
}

/// `change` sets what differs from the stored camera.
async fn reconnect_camera(
    gateway: &TestGateway,
    key: CameraKey,
    change: impl FnOnce(&mut ReconnectCameraRequest),
) {
    let mut request = ReconnectCameraRequest {
        key,
        name: "Gate".to_owned(),
        source: None,
        host: None,
        login: None,
    };
    change(&mut request);
    gateway.server.send_request(request).await.unwrap();
}

async fn start_with_added_channel() -> (DeviceAddress, TestGateway, CameraKey) {
    let camera = TestCamera::start_with_password(PASSWORD).await;
    let device = TestDevice {
        rtsp_port: camera.address.port(),
        ..TestDevice::with_two_streams()
    };
    let address = device.serve().await;
    let gateway = TestGateway::start_paired("").await;
    let source = CameraSource::Onvif {
        address: address.clone(),
        channel_token: "1".to_owned(),
    };
    let key = add_source(&gateway, Box::new(source)).await.unwrap();
    (address, gateway, key)
}

#[tokio::test]
async fn an_onvif_channel_is_added_with_both_streams() {
    let (_, gateway, key) = start_with_added_channel().await;

    let report = gateway.server.wait_for_online_camera().await;

    assert_eq!(
        (report.key, report.origin, report.has_substream),
        (key, CameraOrigin::Onvif, true)
    );
}

#[tokio::test]
async fn an_added_onvif_channel_is_listed_as_added() {
    let (address, gateway, _) = start_with_added_channel().await;
    gateway.server.wait_for_online_camera().await;

    let login = Some(build_login(PASSWORD));
    let request = ListChannelsRequest { address, login };

    assert!(gateway.server.send_request(request).await.unwrap()[0].is_added);
}

#[tokio::test]
async fn an_unreachable_camera_is_not_added() {
    // Bound but not listening, so no other test can take the port.
    let socket = TcpSocket::new_v4().unwrap();
    socket.bind("127.0.0.1:0".parse().unwrap()).unwrap();

    let url = format!("rtsp://{}/main", socket.local_addr().unwrap());
    assert_not_added(&url, CameraFailure::Unreachable).await;
}

#[tokio::test]
async fn a_camera_that_refuses_the_password_is_not_added() {
    let camera = TestCamera::start_with_password("another password").await;

    assert_not_added(&camera.build_url("main"), CameraFailure::WrongPassword).await;
}

#[tokio::test]
async fn a_path_without_a_stream_is_not_added() {
    let camera = TestCamera::start(TestVideo::Still).await;

    assert_not_added(&camera.build_url("missing"), CameraFailure::StreamNotFound).await;
}

#[tokio::test]
async fn a_motion_jpeg_stream_is_not_added() {
    let camera = TestCamera::start(TestVideo::MotionJpeg).await;

    assert_not_added(&camera.build_url("main"), CameraFailure::UnsupportedCodec).await;
}

#[tokio::test]
async fn adding_a_stream_twice_gives_one_camera() {
    let (camera, gateway, key) = start_with_added_camera().await;

    let second_key = add_source(&gateway, build_rtsp_source(&camera.build_url("main"))).await;

    assert_eq!(second_key, Ok(key));
    assert_eq!(gateway.server.wait_for_status().await.cameras.len(), 1);
}

#[tokio::test]
async fn an_added_camera_and_its_login_survive_a_restart() {
    let (_camera, mut gateway, key) = start_with_added_camera().await;

    gateway.restart("").await;

    assert_eq!(gateway.server.wait_for_online_camera().await.key, key);
}

#[tokio::test]
async fn a_new_address_keeps_the_key_and_the_login() {
    let (_camera, gateway, key) = start_with_added_camera().await;
    let moved_camera = TestCamera::start_with_password(PASSWORD).await;

    let source = Some(build_rtsp_source(&moved_camera.build_url("main")));
    reconnect_camera(&gateway, key, |request| request.source = source).await;

    assert_eq!(gateway.server.wait_for_online_camera().await.key, key);
    assert_eq!(moved_camera.lock_state().viewer_count, 1);
}

#[tokio::test]
async fn a_new_host_keeps_the_port_and_the_path() {
    let (camera, gateway, key) = start_with_added_camera().await;

    let host = Some("localhost".to_owned());
    reconnect_camera(&gateway, key, |request| request.host = host).await;

    let expected = format!("rtsp://localhost:{}/main", camera.address.port());
    assert!(camera.lock_state().played_urls.contains(&expected));
}

#[tokio::test]
async fn a_corrected_password_reconnects_at_once() {
    let camera = TestCamera::start_with_password(PASSWORD).await;
    let gateway = TestGateway::start_paired(&camera.build_config("username = 'admin'")).await;
    let key = gateway
        .server
        .wait_for_camera(|report| report.failure.is_some())
        .await
        .key;

    let login = Some(build_login(PASSWORD));
    reconnect_camera(&gateway, key, |request| request.login = login).await;

    assert_eq!(gateway.server.wait_for_online_camera().await.failure, None);
}

#[tokio::test]
async fn a_removed_camera_of_the_configuration_file_stays_removed_after_a_restart() {
    let config = TestCamera::start(TestVideo::Still).await.build_config("");
    let mut gateway = TestGateway::start_paired(&config).await;
    let key = gateway.server.wait_for_status().await.cameras[0].key;

    gateway
        .server
        .send_request(RemoveCameraRequest { key })
        .await
        .unwrap();
    gateway.restart(&config).await;

    assert_eq!(gateway.server.wait_for_status().await.cameras, []);
}

#[tokio::test]
async fn a_new_address_in_the_configuration_file_keeps_the_key() {
    let camera = TestCamera::start(TestVideo::Still).await;
    let mut gateway =
        TestGateway::start_paired(&camera.build_config("").replace("/main", "/old")).await;
    let key = gateway.server.wait_for_status().await.cameras[0].key;

    gateway.restart(&camera.build_config("")).await;

    assert_eq!(gateway.server.wait_for_online_camera().await.key, key);
}

#[tokio::test]
async fn another_org_inherits_no_added_camera() {
    let (_camera, gateway, _) = start_with_added_camera().await;
    let pairing = generate_pairing();

    gateway.server.lock_state().pairing = Some(pairing);
    gateway.server.disconnect_gateway();

    gateway
        .wait_for_output(&format!("Paired with site {}", pairing.site_id))
        .await;
    assert_eq!(gateway.server.wait_for_status().await.cameras, []);
}

#[tokio::test]
async fn an_unpaired_gateway_reports_no_camera_of_its_previous_owner() {
    let (_camera, gateway, _) = start_with_added_camera().await;

    gateway.server.lock_state().pairing = None;
    gateway.server.disconnect_gateway();

    assert_eq!(gateway.server.wait_for_status().await.cameras, []);
}
