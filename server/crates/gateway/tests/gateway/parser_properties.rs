//! Properties of the parsers of device replies and of ffmpeg's output.

use std::net::Ipv4Addr;
use std::time::Duration;

use futures_util::FutureExt;
use oxvif::soap::XmlNode;
use proptest::collection::vec;
use proptest::prelude::*;
use yardlight_gateway::onvif::{parse_channels, parse_probe_match};
use yardlight_gateway::stream::{FrameReader, StreamFailure};
use yardlight_protocol::{CameraLogin, DeviceAddress, StreamUrl};
use yardlight_vision::FrameSize;

const FRAME_SIZE: FrameSize = FrameSize {
    width: 16,
    height: 16,
};

fn build_probe_reply(host: &str, name: &str) -> String {
    format!(
        "<Envelope><Body><ProbeMatches><ProbeMatch>
           <EndpointReference><Address>urn:example:camera</Address></EndpointReference>
           <Scopes>onvif://www.onvif.org/name/{name}</Scopes>
           <XAddrs>http://{host}/onvif/device_service</XAddrs>
         </ProbeMatch></ProbeMatches></Body></Envelope>"
    )
}

fn build_profile(width: u32) -> String {
    format!(
        r#"<Profiles token="{width}"><VideoSourceConfiguration token="1"/>
             <VideoEncoderConfiguration><Encoding>H264</Encoding>
               <Resolution><Width>{width}</Width><Height>{width}</Height></Resolution>
             </VideoEncoderConfiguration></Profiles>"#
    )
}

proptest! {
    #[test]
    fn an_accepted_device_address_parses_to_itself(
        text in r"(https?://)?[a-z0-9.:\[\]@ ]{1,12}(/(onvif|[a-z.%?#/\\ ]){0,6})?",
    ) {
        if let Ok(address) = text.parse::<DeviceAddress>() {
            prop_assert_eq!(address.as_url().as_str().parse(), Ok(address));
        }
    }

    #[test]
    fn a_discovered_device_has_the_address_of_its_sender(
        host in r"[a-z]{1,8}\.example|192\.0\.2\.[1-9]",
        name in "[a-zA-Z0-9%é]{0,100}",
        sender: Ipv4Addr,
    ) {
        let device = parse_probe_match(&build_probe_reply(&host, &name), sender.into()).unwrap();

        prop_assert_eq!(device.address.host(), sender.to_string());
    }

    #[test]
    fn a_corrupt_probe_reply_names_no_other_host(
        offset: prop::sample::Index,
        insertion in r"[<>&/@:;# ]{1,4}|\PC{1,4}",
        sender: Ipv4Addr,
    ) {
        let mut reply = build_probe_reply("camera.example", "Dock");
        reply.insert_str(offset.index(reply.len()), &insertion);

        let device = parse_probe_match(&reply, sender.into());

        prop_assert!(device.is_none_or(|device| device.address.host() == sender.to_string()));
    }

    #[test]
    fn the_main_profile_is_the_largest_in_any_order(widths in vec(any::<u32>(), 1..6)) {
        let profiles: String = widths.iter().copied().map(build_profile).collect();

        let channels = parse_channels(&XmlNode::parse(&format!("<Response>{profiles}</Response>"))?);

        let main_width = channels[0].main_profile.as_ref().map(|profile| profile.resolution.width);
        prop_assert_eq!(main_width, widths.into_iter().max());
    }

    #[test]
    fn the_detail_of_an_ffmpeg_error_does_not_depend_on_the_login(username in ".*", password in ".*") {
        let url = "rtsp://192.0.2.1/main".parse::<StreamUrl>()?;
        let url = url.with_login(Some(CameraLogin { username, password }));

        let failure = StreamFailure::from_ffmpeg_error(&format!("{}: I/O error", url.expose_secret()));

        prop_assert_eq!(failure.detail, "<url> I/O error");
    }

    #[test]
    fn no_pixels_are_mistaken_for_a_frame_line(
        frames in vec((any::<u32>(), vec(any::<u8>(), FRAME_SIZE.byte_count())), 0..4),
    ) {
        let mut output = b"# timecode format v2\nYUV4MPEG2 W16 H16 F1000:1 Ip\n".to_vec();
        for (millis, pixels) in &frames {
            output.extend(format!("{millis}\nFRAME\n").bytes());
            output.extend(pixels);
        }

        let mut reader = FrameReader::new(output.as_slice());
        let read_frame = || reader.read_frame().now_or_never().unwrap().unwrap();
        let times = Vec::from_iter(std::iter::from_fn(read_frame).map(|(time, _)| time));

        let expected = frames.iter().map(|(millis, _)| Duration::from_millis((*millis).into()));
        prop_assert_eq!(times, Vec::from_iter(expected));
    }
}
