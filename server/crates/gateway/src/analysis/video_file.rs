use std::ffi::OsString;
use std::path::Path;
use std::process::{Output, Stdio};
use std::time::Duration;

use anyhow::{Context, ensure};
use tokio::process::{ChildStdout, Command};
use tokio_util::task::AbortOnDropHandle;
use yardlight_protocol::Timestamp;
use yardlight_vision::{CameraAnalyzer, Detector, Frame, TrackUpdate};

use crate::stream::{FrameReader, build_frame_output_arguments};

const STANDARD_OUTPUT_DESCRIPTOR: u8 = 1;

/// Decodes a file into the frames that a camera with the same video would give.
pub struct VideoFileReader {
    frames: FrameReader<ChildStdout>,
    /// `None` once the exit status has been checked.
    exit: Option<AbortOnDropHandle<std::io::Result<Output>>>,
}

impl VideoFileReader {
    pub fn open(ffmpeg_path: &Path, video_path: &Path) -> anyhow::Result<Self> {
        // Without the prefix, ffmpeg reads the text before a colon as a protocol.
        let mut input = OsString::from("file:");
        input.push(video_path);
        let mut child = Command::new(ffmpeg_path)
            .args(["-nostdin", "-v", "error", "-threads", "1", "-i"])
            .arg(input)
            .args(build_frame_output_arguments(STANDARD_OUTPUT_DESCRIPTOR))
            .stdout(Stdio::piped())
            .stderr(Stdio::piped())
            .kill_on_drop(true)
            .spawn()
            .with_context(|| format!("cannot run {}", ffmpeg_path.display()))?;
        let frames = FrameReader::new(child.stdout.take().expect("stdout is piped"));
        let exit = Some(AbortOnDropHandle::new(tokio::spawn(
            child.wait_with_output(),
        )));
        Ok(Self { frames, exit })
    }

    /// Returns the next frame and its time in the file, or `None` at the end.
    pub async fn read_frame(&mut self) -> anyhow::Result<Option<(Duration, Frame)>> {
        let frame = self.frames.read_frame().await?;
        if frame.is_none()
            && let Some(exit) = self.exit.take()
        {
            let output = exit.await??;
            let errors = String::from_utf8_lossy(&output.stderr);
            ensure!(
                output.status.success(),
                "ffmpeg cannot decode the video: {}",
                errors.lines().last().unwrap_or_default()
            );
        }
        Ok(frame)
    }
}

/// Analyzes a file by its own timestamps, as if it began at `start_time`. Returns each update
/// with the time of the frame that produced it. Detection blocks the calling thread.
pub async fn analyze_video_file(
    ffmpeg_path: &Path,
    video_path: &Path,
    detector: &mut Detector,
    start_time: Timestamp,
) -> anyhow::Result<Vec<(Timestamp, TrackUpdate)>> {
    let mut reader = VideoFileReader::open(ffmpeg_path, video_path)?;
    let mut analyzer = CameraAnalyzer::default();
    let mut timed_updates = Vec::new();
    let mut frame_time = start_time;
    while let Some((file_time, frame)) = reader.read_frame().await? {
        frame_time = start_time + file_time;
        let updates = analyzer.process_frame(detector, &frame, frame_time)?;
        timed_updates.extend(updates.into_iter().map(|update| (frame_time, update)));
    }
    let updates = analyzer.close_tracks();
    timed_updates.extend(updates.into_iter().map(|update| (frame_time, update)));
    Ok(timed_updates)
}
