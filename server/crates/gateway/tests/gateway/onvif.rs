use std::net::Ipv4Addr;
use std::sync::atomic::Ordering;
use std::time::Duration;

use yardlight_gateway::config::DiscoveryConfig;
use yardlight_gateway::onvif::{Discovery, OnvifDevice, ProbeMatch};
use yardlight_protocol::CameraFailure;

use crate::support::onvif::{
    Authentication, Generation, PASSWORD, TestDevice, TestProfile, build_probe_match,
    serve_discovery,
};
use crate::support::{TestServer, build_login};

const SCOPES: &str =
    "onvif://www.onvif.org/name/Dock%20camera onvif://www.onvif.org/hardware/C-410";

/// Returns `channel: main profile + sub profile` for each channel.
async fn list_channels(device: TestDevice, password: &str) -> Result<Vec<String>, CameraFailure> {
    let mut device =
        OnvifDevice::connect(&device.serve().await, Some(build_login(password))).await?;
    let channels = device.list_channels().await?;
    let descriptions = channels.into_iter().map(|channel| {
        let [main, sub] = [channel.main_profile, channel.sub_profile]
            .map(|profile| profile.map_or("none".to_owned(), |profile| profile.token));
        format!("{}: {main} + {sub}", channel.token)
    });
    Ok(descriptions.collect())
}

async fn choose_streams(profiles: &[TestProfile]) -> Vec<String> {
    let device = TestDevice {
        profiles: profiles.to_vec(),
        ..TestDevice::default()
    };
    list_channels(device, PASSWORD).await.unwrap()
}

async fn discover(probe_type: &'static str, replies: Vec<String>) -> Vec<ProbeMatch> {
    let config = DiscoveryConfig {
        enabled: true,
        destination: serve_discovery(probe_type, replies).await,
        interface: Ipv4Addr::LOCALHOST,
    };
    Discovery::new(config).probe_network().await.unwrap()
}

#[tokio::test]
async fn signs_in_to_a_camera_whose_clock_is_six_months_behind() {
    let device = TestDevice {
        clock_lag: Duration::from_hours(182 * 24),
        ..TestDevice::with_two_streams()
    };

    assert_eq!(
        list_channels(device, PASSWORD).await.unwrap(),
        ["1: main + sub"]
    );
}

#[tokio::test]
async fn sends_only_http_digest_to_a_device_that_asks_for_it() {
    let device = TestDevice {
        authentication: Authentication::HttpDigest,
        ..TestDevice::with_two_streams()
    };

    assert_eq!(
        list_channels(device, PASSWORD).await.unwrap(),
        ["1: main + sub"]
    );
}

#[tokio::test]
async fn a_refused_password_is_named() {
    let result = list_channels(TestDevice::with_two_streams(), "wrong").await;

    assert_eq!(result, Err(CameraFailure::WrongPassword));
}

#[tokio::test]
async fn a_refused_password_is_tried_once() {
    let device = TestDevice::with_two_streams();

    list_channels(device.clone(), "wrong").await.unwrap_err();

    assert_eq!(device.refused_login_count.load(Ordering::SeqCst), 1);
}

#[tokio::test]
async fn a_web_server_without_onvif_is_named() {
    let address = TestServer::start(None).await.url.as_str().parse().unwrap();

    let result = OnvifDevice::connect(&address, None).await;

    assert_eq!(result.err(), Some(CameraFailure::OnvifUnavailable));
}

#[tokio::test]
async fn finds_the_media_service_of_a_device_without_get_services() {
    let device = TestDevice {
        generation: Generation::Legacy,
        ..TestDevice::with_two_streams()
    };

    assert_eq!(
        list_channels(device, PASSWORD).await.unwrap(),
        ["1: main + sub"]
    );
}

#[tokio::test]
async fn finds_an_h265_main_stream_through_media2() {
    let device = TestDevice {
        generation: Generation::Media2,
        profiles: vec![
            ("main", "1", "H265", 3840, 2160),
            ("sub", "1", "H264", 640, 360),
        ],
        ..TestDevice::default()
    };

    assert_eq!(
        list_channels(device, PASSWORD).await.unwrap(),
        ["1: main + sub"]
    );
}

#[tokio::test]
async fn stream_urls_are_unescaped_and_use_the_host_that_answered() {
    for generation in [Generation::Media, Generation::Media2] {
        let address = TestDevice {
            generation,
            ..TestDevice::with_two_streams()
        }
        .serve()
        .await;
        let mut device = OnvifDevice::connect(&address, Some(build_login(PASSWORD)))
            .await
            .unwrap();

        let (main_url, sub_url) = device.get_stream_urls("1").await.unwrap();

        assert_eq!(
            main_url.expose_secret(),
            "rtsp://127.0.0.1:554/main?a=1&b=2"
        );
        assert_eq!(
            sub_url.unwrap().expose_secret(),
            "rtsp://127.0.0.1:554/sub?a=1&b=2"
        );
    }
}

#[tokio::test]
async fn each_recorder_input_is_a_channel() {
    let channels = choose_streams(&[
        ("101", "1", "H264", 1920, 1080),
        ("202", "2", "H264", 704, 480),
        ("201", "2", "H264", 2560, 1440),
        ("102", "1", "H264", 640, 360),
    ]);

    assert_eq!(channels.await, ["1: 101 + 102", "2: 201 + 202"]);
}

#[tokio::test]
async fn the_substream_is_the_smallest_profile_that_analysis_need_not_enlarge() {
    let channels = choose_streams(&[
        ("1080p", "1", "H264", 1920, 1080),
        ("864p", "1", "H264", 1536, 864),
        ("720p", "1", "H264", 1280, 720),
        ("288p", "1", "H264", 512, 288),
    ]);

    assert_eq!(channels.await, ["1: 1080p + 720p"]);
}

#[tokio::test]
async fn a_jpeg_profile_or_one_of_full_size_is_no_substream() {
    let channels = choose_streams(&[
        ("first", "1", "H264", 1920, 1080),
        ("second", "1", "H264", 1920, 1080),
        ("jpeg", "1", "JPEG", 640, 360),
    ]);

    assert_eq!(channels.await, ["1: first + none"]);
}

#[tokio::test]
async fn a_channel_with_only_jpeg_has_no_main_stream() {
    assert_eq!(
        choose_streams(&[("jpeg", "1", "JPEG", 1920, 1080)]).await,
        ["1: none + none"]
    );
}

#[tokio::test]
async fn discovery_lists_a_device_once_at_the_address_that_answered() {
    let addresses =
        "https://127.0.0.8/onvif/device_service http://127.0.0.9:8000/onvif/device_service";
    let reply = build_probe_match("urn:uuid:1", SCOPES, addresses);

    let devices = discover("dn:NetworkVideoTransmitter", vec![reply.clone(), reply]).await;

    let expected = ProbeMatch {
        endpoint_reference: "urn:uuid:1".to_owned(),
        address: "127.0.0.1:8000".parse().unwrap(),
        name: Some("Dock camera".to_owned()),
        model: Some("C-410".to_owned()),
    };
    assert_eq!(devices, [expected]);
}

#[tokio::test]
async fn discovery_skips_printers_and_malformed_replies() {
    let replies = vec![
        "<unclosed".to_owned(),
        build_probe_match("urn:uuid:printer", "", "http://127.0.0.1:5357/print"),
        build_probe_match(
            "urn:uuid:camera",
            SCOPES,
            "http://127.0.0.1/onvif/device_service",
        ),
    ];

    let devices = discover("tds:Device", replies).await;

    let references: Vec<_> = devices
        .into_iter()
        .map(|device| device.endpoint_reference)
        .collect();
    assert_eq!(references, ["urn:uuid:camera"]);
}
