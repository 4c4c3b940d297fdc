use std::io::Write;
use std::net::Shutdown;
use std::os::fd::OwnedFd;
use std::process::Stdio;
use std::time::Duration;

use tokio::io::{AsyncBufReadExt, AsyncReadExt, BufReader, Split};
use tokio::net::UnixStream;
use tokio::process::{Child, ChildStderr, ChildStdout};
use yardlight_protocol::{CameraFailure, StreamUrl};

use super::{Ffmpeg, FrameReader, StreamFailure, build_frame_output_arguments};
use crate::recording;

const PROBE_TIMEOUT: Duration = Duration::from_secs(12);
const STANDARD_INPUT_DESCRIPTOR: u8 = 0;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum StreamOutputs {
    Recording,
    Frames,
    RecordingAndFrames,
}

/// One connection to a camera. Dropping it kills ffmpeg. ffmpeg writes only to this process, so
/// if this process is killed, ffmpeg's next write fails and it exits too.
pub struct StreamProcess {
    child: Child,
    error_lines: Split<BufReader<ChildStderr>>,
}

impl StreamProcess {
    /// Returns the process, its fragmented MP4 and its decoded frames. Both must be read without
    /// pause. One that `outputs` leaves out stays empty.
    pub fn spawn(
        ffmpeg: &Ffmpeg,
        url: &StreamUrl,
        outputs: StreamOutputs,
    ) -> std::io::Result<(Self, ChildStdout, FrameReader<UnixStream>)> {
        let mut command = ffmpeg.build_input_command();
        if outputs != StreamOutputs::Frames {
            command.args(recording::OUTPUT_ARGUMENTS).arg("pipe:1");
        }
        if outputs != StreamOutputs::Recording {
            command.args(build_frame_output_arguments(STANDARD_INPUT_DESCRIPTOR));
        }

        // A child inherits only three descriptors, so its standard input is a socket, which
        // carries the script to it and the frames from it.
        let (mut frame_socket, child_socket) = std::os::unix::net::UnixStream::pair()?;
        frame_socket.set_nonblocking(true)?;
        frame_socket.write_all(ffmpeg.build_input_script(url).as_bytes())?;
        frame_socket.shutdown(Shutdown::Write)?;
        let mut child = command
            .stdin(OwnedFd::from(child_socket))
            .stdout(Stdio::piped())
            .stderr(Stdio::piped())
            .kill_on_drop(true)
            .spawn()?;

        let recording = child.stdout.take().expect("stdout is piped");
        let stderr = child.stderr.take().expect("stderr is piped");
        let frames = FrameReader::new(UnixStream::from_std(frame_socket)?);
        let error_lines = BufReader::new(stderr).split(b'\n');
        Ok((Self { child, error_lines }, recording, frames))
    }

    /// Resolves when ffmpeg names a cause or exits. Its exit status is 0 after a stall, so it is
    /// not consulted.
    pub async fn wait_for_failure(&mut self) -> StreamFailure {
        let mut failure = StreamFailure::no_video("the stream ended");
        while failure.cause == CameraFailure::NoVideo
            && let Ok(Some(line)) = self.error_lines.next_segment().await
        {
            failure = StreamFailure::from_ffmpeg_error(&String::from_utf8_lossy(&line));
        }
        failure
    }

    /// Sends SIGKILL, because a stalled ffmpeg ignores SIGTERM.
    pub async fn kill(mut self) {
        if let Err(error) = self.child.kill().await {
            tracing::warn!(%error, "cannot kill ffmpeg");
        }
    }
}

/// Connects once. A stream that is still open after `PROBE_TIMEOUT` passes, because its first
/// keyframe can be a minute away.
pub async fn probe_stream(ffmpeg: &Ffmpeg, url: &StreamUrl) -> Result<(), StreamFailure> {
    let (mut process, mut recording, _) =
        StreamProcess::spawn(ffmpeg, url, StreamOutputs::Recording)
            .map_err(StreamFailure::no_video)?;
    let result = tokio::select! {
        biased;
        failure = process.wait_for_failure() => Err(failure),
        Ok(_) = recording.read_u8() => Ok(()),
        () = tokio::time::sleep(PROBE_TIMEOUT) => Ok(()),
    };
    process.kill().await;
    result
}
