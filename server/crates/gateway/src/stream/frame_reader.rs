//! Decoded frames from ffmpeg. Its `tee` muxer writes a comment and a YUV4MPEG2 header line, then
//! for each frame a line with its time in milliseconds, the line `FRAME` and the raw pixels.

use std::time::Duration;

use anyhow::{Context, ensure};
use tokio::io::{AsyncBufReadExt, AsyncRead, BufReader};
use yardlight_vision::{ANALYSIS_FPS, ANALYSIS_LONG_SIDE, Frame, FrameSize};

use crate::pipe::read_bytes;

const HEADER_PREFIX: &str = "YUV4MPEG2 ";
const FRAME_MARKER: &[u8] = b"FRAME\n";

/// Returns the ffmpeg output options that write what `FrameReader` reads to `file_descriptor`.
pub fn build_frame_output_arguments(file_descriptor: u8) -> Vec<String> {
    // `select` passes the first frame of each interval at once, where `fps` would hold one back.
    let filters = format!(
        "select='not(eq(floor(t*{ANALYSIS_FPS}),floor(prev_selected_t*{ANALYSIS_FPS})))',\
         scale={ANALYSIS_LONG_SIDE}:{ANALYSIS_LONG_SIDE}\
         :force_original_aspect_ratio=decrease:force_divisible_by=2"
    );
    let outputs = format!(
        "[f=mkvtimestamp_v2:flush_packets=1]pipe:{file_descriptor}|\
         [f=yuv4mpegpipe:flush_packets=1]pipe:{file_descriptor}"
    );
    #[rustfmt::skip]
    let arguments = [
        "-map", "0:v:0",
        "-vf", &filters,
        "-filter_threads", "1",
        "-fps_mode", "passthrough",
        "-enc_time_base", "1:1000",
        // The encoder's frame threads would each hold a frame back.
        "-threads", "1",
        "-pix_fmt", "yuv420p",
        // Unlike `rawvideo`, this encoder does not copy the pixels.
        "-c:v", "wrapped_avframe",
        "-f", "tee", &outputs,
    ];
    arguments.map(String::from).into()
}

pub struct FrameReader<R> {
    reader: BufReader<R>,
    size: Option<FrameSize>,
}

impl<R: AsyncRead + Unpin> FrameReader<R> {
    pub fn new(reader: R) -> Self {
        Self {
            reader: BufReader::new(reader),
            size: None,
        }
    }

    /// Returns the next frame and its time in the stream, or `None` at the end.
    pub async fn read_frame(&mut self) -> anyhow::Result<Option<(Duration, Frame)>> {
        let Some(stream_time) = self.read_frame_time().await? else {
            return Ok(None);
        };
        let size = self.size.context("ffmpeg wrote no frame dimensions")?;
        let marker = read_bytes(&mut self.reader, FRAME_MARKER.len()).await?;
        ensure!(marker == FRAME_MARKER, "invalid frame marker {marker:?}");
        let pixels = read_bytes(&mut self.reader, size.byte_count()).await?;
        Ok(Some((stream_time, Frame::from_yuv420p(size, pixels)?)))
    }

    async fn read_frame_time(&mut self) -> anyhow::Result<Option<Duration>> {
        loop {
            let mut line = String::new();
            if self.reader.read_line(&mut line).await? == 0 {
                return Ok(None);
            }
            if let Some(header) = line.strip_prefix(HEADER_PREFIX) {
                self.size = parse_frame_size(header);
            } else if !line.starts_with('#') {
                let time = parse_frame_time(&line)
                    .with_context(|| format!("invalid frame time {line:?}"))?;
                return Ok(Some(time));
            }
        }
    }
}

fn parse_frame_size(header: &str) -> Option<FrameSize> {
    let parse_parameter = |tag: char| {
        let mut parameters = header.split_whitespace();
        parameters.find_map(|parameter| parameter.strip_prefix(tag)?.parse().ok())
    };
    Some(FrameSize {
        width: parse_parameter('W')?,
        height: parse_parameter('H')?,
    })
}

fn parse_frame_time(line: &str) -> Option<Duration> {
    let millis: i64 = line.trim().parse().ok()?;
    Some(Duration::from_millis(millis.try_into().unwrap_or(0)))
}
