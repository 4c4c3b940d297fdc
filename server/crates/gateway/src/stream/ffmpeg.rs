use std::net::IpAddr;
use std::path::{Path, PathBuf};

use anyhow::{Context, ensure};
use tokio::process::Command;
use yardlight_protocol::StreamUrl;

/// Every local user can read a command line, so the URL and its login are in a script for the
/// `concat` demuxer, on standard input.
#[rustfmt::skip]
const INPUT_ARGUMENTS: &[&str] = &[
    "-nostdin",
    "-v", "repeat+error",
    "-protocol_whitelist", "pipe,tcp,tls",
    "-codec_whitelist", "h264,hevc",
    "-threads", "1",
    "-fpsprobesize", "0",
    "-f", "concat",
    // Allows a URL and options in the script.
    "-safe", "0",
    "-i", "pipe:0",
];

const RTSP_OPTIONS: &[(&str, &str)] = &[
    ("rtsp_transport", "tcp"),
    ("timeout", "5000000"),
    ("allowed_media_types", "video"),
    // Probing ends at the first keyframe, which can be a minute away.
    ("fpsprobesize", "0"),
    ("analyzeduration", "70M"),
    ("probesize", "80M"),
];

/// The installed ffmpeg program.
#[derive(Clone)]
pub struct Ffmpeg {
    path: PathBuf,
    /// Releases before 8.0 verify no certificate, and lack the option.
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

    /// Returns a command that reads the script of `build_input_script`. The caller adds outputs.
    pub(super) fn build_input_command(&self) -> Command {
        let mut command = Command::new(&self.path);
        // ffmpeg would open an `rtsps` camera through this proxy.
        command.env_remove("http_proxy").args(INPUT_ARGUMENTS);
        command
    }

    /// Never log the result.
    pub(super) fn build_input_script(&self, url: &StreamUrl) -> String {
        let mut options = RTSP_OPTIONS.to_vec();
        if self.has_tls_verify_option {
            // A camera that is addressed by IP has a self-signed certificate.
            let is_ip_address = url
                .host()
                .trim_matches(['[', ']'])
                .parse::<IpAddr>()
                .is_ok();
            options.push(("tls_verify", if is_ip_address { "0" } else { "1" }));
        }
        let mut script = format!("file '{}'\n", url.expose_secret().replace('\'', r"'\''"));
        for (name, value) in options {
            script += &format!("option {name} {value}\n");
        }
        script
    }
}
