use proptest::prelude::*;
use yardlight_gateway::stream::StreamFailure;
use yardlight_protocol::{CameraLogin, DeviceAddress, StreamUrl, StreamUrlError};

use crate::support::build_login;

#[test]
fn a_stream_url_accepts_only_rtsp_and_rtsps() {
    for text in [
        "http://camera/a",
        "file:///etc/passwd",
        "concat:a|b",
        "-i",
        "192.0.2.1/main",
        "",
    ] {
        assert_eq!(
            text.parse::<StreamUrl>(),
            Err(StreamUrlError::UnsupportedScheme),
            "{text}"
        );
    }
}

#[test]
fn a_stream_url_requires_a_host() {
    for text in [
        "rtsp://",
        "rtsp:///main",
        "rtsp://admin:secret@/main",
        "rtsp://camera:port/main",
    ] {
        assert_eq!(
            text.parse::<StreamUrl>(),
            Err(StreamUrlError::InvalidHost),
            "{text}"
        );
    }
}

#[test]
fn a_stream_url_may_be_typed_with_capitals_and_surrounding_spaces() {
    let url: StreamUrl = " Rtsps://camera:7441/Path\n".parse().unwrap();

    assert_eq!(url.expose_secret(), "rtsps://camera:7441/Path");
}

#[test]
fn a_password_in_a_stream_url_needs_no_percent_encoding() {
    let url: StreamUrl = "rtsp://admin:a@b:/#?%^ &@192.0.2.1/main".parse().unwrap();

    assert_eq!(
        (url.host(), url.login()),
        ("192.0.2.1", Some(&build_login("a@b:/#?%^ &")))
    );
}

#[test]
fn a_stream_url_shows_no_secret_in_debug_output() {
    let url: StreamUrl = "rtsp://admin:secret@192.0.2.1/secret?password=secret"
        .parse()
        .unwrap();

    assert!(!format!("{url:?} {:?}", url.login()).contains("secret"));
}

#[test]
fn an_ffmpeg_error_loses_its_url() {
    let failure = StreamFailure::from_ffmpeg_error("rtsp://admin:secret@camera/main: End of file");

    assert_eq!(failure.detail, "<url> End of file");
}

#[test]
fn a_device_address_may_be_a_host_or_a_page_of_the_web_interface() {
    for text in [
        " 192.0.2.1 ",
        "192.0.2.1:80",
        "HTTP://192.0.2.1/",
        "192.0.2.1/doc/login.asp?_=1#top",
    ] {
        let address: DeviceAddress = text.parse().unwrap();

        assert_eq!(
            address.as_url().as_str(),
            "http://192.0.2.1/onvif/device_service",
            "{text}"
        );
    }
}

#[test]
fn a_device_address_refuses_other_schemes_and_logins() {
    for text in [
        "rtsp://192.0.2.1",
        "file:///etc/passwd",
        "admin:secret@192.0.2.1",
        "a b",
        "",
    ] {
        assert!(text.parse::<DeviceAddress>().is_err(), "{text}");
    }
}

proptest! {
    #[test]
    fn any_login_survives_serialization(username in ".*", password in ".*") {
        let url: StreamUrl = "rtsp://192.0.2.1/main".parse().unwrap();
        let url = url.with_login(Some(CameraLogin { username, password }));

        prop_assert_eq!(url.expose_secret().parse(), Ok(url));
    }

    #[test]
    fn any_accepted_stream_url_is_one_word_that_parses_to_itself(text in "rtsps?://[a-z:@/?#% \n]{0,20}") {
        if let Ok(url) = text.parse::<StreamUrl>() {
            prop_assert!(!url.expose_secret().contains(char::is_whitespace));
            prop_assert_eq!(url.expose_secret().parse(), Ok(url));
        }
    }
}
