use yardlight_protocol::CameraFailure;

const MAX_DETAIL_LENGTH: usize = 200;

/// Fragments of the ffmpeg errors that end a connection attempt.
const FAILURE_PATTERNS: &[(&str, CameraFailure)] = &[
    ("failed: 401", CameraFailure::WrongPassword),
    ("failed: 403", CameraFailure::WrongPassword),
    ("failed: 400", CameraFailure::StreamNotFound),
    ("failed: 404", CameraFailure::StreamNotFound),
    ("not on whitelist", CameraFailure::UnsupportedCodec),
    (
        "Could not find tag for codec",
        CameraFailure::UnsupportedCodec,
    ),
    ("Connection to tcp://", CameraFailure::Unreachable),
    ("Failed to resolve hostname", CameraFailure::Unreachable),
    ("certificate", CameraFailure::Unreachable),
];

#[derive(Clone, Debug, PartialEq, thiserror::Error)]
#[error("{cause}: {detail}")]
pub struct StreamFailure {
    pub cause: CameraFailure,
    /// Safe to log.
    pub detail: String,
}

impl StreamFailure {
    pub fn no_video(detail: impl ToString) -> Self {
        Self {
            cause: CameraFailure::NoVideo,
            detail: detail.to_string(),
        }
    }

    /// The cause is `NoVideo` if `line` names no other.
    pub fn from_ffmpeg_error(line: &str) -> Self {
        let cause = FAILURE_PATTERNS
            .iter()
            .find(|(pattern, _)| line.contains(pattern))
            .map_or(CameraFailure::NoVideo, |(_, cause)| *cause);
        Self {
            cause,
            detail: redact_urls(line).chars().take(MAX_DETAIL_LENGTH).collect(),
        }
    }
}

/// ffmpeg prints its input URL with the login. The URL is percent-encoded, so it is one word.
fn redact_urls(line: &str) -> String {
    let words: Vec<&str> = line
        .split_whitespace()
        .map(|word| if word.contains("://") { "<url>" } else { word })
        .collect();
    words.join(" ")
}
