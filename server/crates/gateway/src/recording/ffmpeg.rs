use std::path::Path;
use std::process::Stdio;
use std::time::Duration;

use anyhow::{Context, ensure};
use tokio::io::AsyncWriteExt;
use tokio::process::Command;

/// The ffmpeg output options that produce what `StreamRecorder` reads: the video track,
/// not re-encoded, in fragments that end before a keyframe or after just over 0.5 s.
#[rustfmt::skip]
pub const OUTPUT_ARGUMENTS: &[&str] = &[
    "-map", "0:v:0",
    "-map_metadata", "-1",
    "-c", "copy",
    "-f", "mp4",
    "-movflags", "frag_keyframe+empty_moov+default_base_moof+skip_trailer",
    // 0.5 s would divide the usual keyframe intervals evenly, and leave no short fragment.
    "-frag_duration", "510000",
    "-video_track_timescale", "90000",
    "-flush_packets", "1",
];

/// Under `-frag_duration`, so only a keyframe can have ended a fragment this short.
pub const SHORT_FRAGMENT_DURATION: Duration = Duration::from_millis(500);

const CONVERSION_TIMEOUT: Duration = Duration::from_secs(20);

/// Converts `input`, which is in the container `input_format`, and returns the output.
pub async fn run_ffmpeg(
    ffmpeg_path: &Path,
    input_format: &str,
    input: &[u8],
    output_arguments: &[&str],
) -> anyhow::Result<Vec<u8>> {
    let mut child = Command::new(ffmpeg_path)
        .args([
            "-v",
            "error",
            "-threads",
            "1",
            "-f",
            input_format,
            "-i",
            "pipe:0",
        ])
        .args(output_arguments)
        .arg("pipe:1")
        .stdin(Stdio::piped())
        .stdout(Stdio::piped())
        .stderr(Stdio::piped())
        .kill_on_drop(true)
        .spawn()
        .context("failed to start ffmpeg")?;
    let mut stdin = child.stdin.take().context("ffmpeg has no standard input")?;
    // ffmpeg may exit before it has read everything, so its exit status decides the result.
    let write_input = async move { stdin.write_all(input).await };
    let conversion = async { tokio::join!(write_input, child.wait_with_output()).1 };
    let output = tokio::time::timeout(CONVERSION_TIMEOUT, conversion)
        .await
        .context("ffmpeg timed out")??;
    ensure!(
        output.status.success() && !output.stdout.is_empty(),
        "ffmpeg failed to convert {input_format}: {}",
        String::from_utf8_lossy(&output.stderr).trim()
    );
    Ok(output.stdout)
}
