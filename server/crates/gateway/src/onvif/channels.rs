//! Groups a device's media profiles into channels, and picks each channel's two streams.

use std::cmp::Reverse;

use oxvif::soap::XmlNode;
use yardlight_protocol::{MAX_CAMERAS_PER_GATEWAY, Resolution};
use yardlight_vision::ANALYSIS_LONG_SIDE;

#[derive(Clone, Debug, PartialEq)]
pub struct Profile {
    pub token: String,
    pub resolution: Resolution,
    /// The video source configuration. The source itself would not do: a panoramic camera has
    /// one sensor and a configuration for each view.
    channel_token: String,
    has_supported_codec: bool,
}

#[derive(Clone, Debug, PartialEq)]
pub struct Channel {
    pub token: String,
    /// `None` if no profile is H.264 or H.265.
    pub main_profile: Option<Profile>,
    pub sub_profile: Option<Profile>,
}

impl Profile {
    fn pixel_count(&self) -> u64 {
        u64::from(self.resolution.width) * u64::from(self.resolution.height)
    }

    fn is_large_enough_for_analysis(&self) -> bool {
        self.resolution.width.max(self.resolution.height) >= ANALYSIS_LONG_SIDE
    }
}

/// Reads the `GetProfilesResponse` of either media service.
pub fn parse_channels(response: &XmlNode) -> Vec<Channel> {
    let profiles: Vec<Profile> = response
        .children_named("Profiles")
        .filter_map(parse_profile)
        .collect();
    let mut channels: Vec<Channel> = Vec::new();
    for profile in &profiles {
        let is_new = channels
            .iter()
            .all(|channel| channel.token != profile.channel_token);
        if is_new && channels.len() < MAX_CAMERAS_PER_GATEWAY {
            channels.push(build_channel(&profile.channel_token, &profiles));
        }
    }
    channels
}

/// Returns `None` for a profile without video.
fn parse_profile(node: &XmlNode) -> Option<Profile> {
    let (source, encoder) = match node.child("Configurations") {
        Some(media2) => (media2.child("VideoSource")?, media2.child("VideoEncoder")?),
        None => (
            node.child("VideoSourceConfiguration")?,
            node.child("VideoEncoderConfiguration")?,
        ),
    };
    let parse_side = |name| encoder.path(&["Resolution", name])?.text().parse().ok();
    let encoding = encoder.child("Encoding")?.text().to_ascii_uppercase();
    Some(Profile {
        token: node.attr("token")?.to_owned(),
        resolution: Resolution {
            width: parse_side("Width")?,
            height: parse_side("Height")?,
        },
        channel_token: source.attr("token")?.to_owned(),
        has_supported_codec: matches!(encoding.as_str(), "H264" | "H265"),
    })
}

/// The main stream is the largest profile. The substream is the smallest other one that analysis
/// need not enlarge, or else the largest other one.
fn build_channel(token: &str, profiles: &[Profile]) -> Channel {
    let mut largest_first: Vec<&Profile> = profiles
        .iter()
        .filter(|profile| profile.channel_token == token && profile.has_supported_codec)
        .collect();
    largest_first.sort_by_key(|profile| Reverse(profile.pixel_count()));
    largest_first.dedup_by_key(|profile| profile.pixel_count());

    let smaller_profiles = largest_first.get(1..).unwrap_or_default();
    let sub_profile = smaller_profiles
        .iter()
        .rfind(|profile| profile.is_large_enough_for_analysis())
        .or(smaller_profiles.first());
    Channel {
        token: token.to_owned(),
        main_profile: largest_first.first().copied().cloned(),
        sub_profile: sub_profile.copied().cloned(),
    }
}
