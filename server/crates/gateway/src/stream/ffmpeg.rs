use std::net::Ipv4Addr;
use std::path::{Path, PathBuf};

use anyhow::{Context, ensure};
use tokio::process::Command;
use yardlight_protocol::StreamUrl;

#[rustfmt::skip]
const INPUT_ARGUMENTS: &[&str] = &[
    "-nostdin",
    "-v", "repeat+error",
    "-rtsp_transport", "tcp",
    "-timeout", "5000000",
    "-allowed_media_types", "video",
    "-codec_whitelist", "h264,hevc",
    "-threads", "1",
    // Probing ends at the first keyframe, which can be a minute away.
    "-fpsprobesize", "0",
    "-analyzeduration", "70M",
    "-probesize", "80M",
];

/// The installed ffmpeg program.
#[derive(Clone)]
pub struct Ffmpeg {
    path: PathBuf,
    /// Older releases verify no certificate, and refuse the option.
    has_tls_verify_option: bool,
}

impl Ffmpeg {
    pub async fn inspect(path: &Path) -> anyhow::Result<Self> {
        let output = Command::new(path)
            .args(["-help", "demuxer=rtsp"])
            .output()
            .await;
        let output = output.with_context(|| {
            format!(
                "cannot run {}: install ffmpeg 5.1 or later, or set `ffmpeg_path`",
                path.display()
            )
        })?;
        let rtsp_help = String::from_utf8_lossy(&output.stdout);
        ensure!(
            rtsp_help.contains("-rtsp_transport"),
            "{} cannot read RTSP",
            path.display()
        );
        Ok(Self {
            path: path.to_owned(),
            has_tls_verify_option: rtsp_help.contains("-tls_verify"),
        })
    }

    /// Returns a command that reads `url`, to which the caller adds outputs.
    pub(super) fn build_input_command(&self, url: &StreamUrl) -> Command {
        let mut command = Command::new(&self.path);
        command.args(INPUT_ARGUMENTS);
        // A camera that is addressed by IP has a self-signed certificate.
        if self.has_tls_verify_option && url.host().parse::<Ipv4Addr>().is_ok() {
            command.args(["-tls_verify", "0"]);
        }
        command.arg("-i").arg(url.expose_secret());
        command
    }
}
