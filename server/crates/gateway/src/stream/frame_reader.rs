//! Decoded frames from ffmpeg. Its `tee` muxer writes the `framecrc` header lines, then for each
//! frame one `framecrc` line and the raw pixels.

use std::time::Duration;

use anyhow::Context;
use tokio::io::{AsyncBufReadExt, AsyncRead, AsyncReadExt, BufReader};
use yardlight_vision::{ANALYSIS_FPS, ANALYSIS_LONG_SIDE, Frame, FrameSize};

const DIMENSIONS_PREFIX: &str = "#dimensions 0:";
const PRESENTATION_TIME_COLUMN: usize = 2;

/// Returns the ffmpeg output options that write what `FrameReader` reads to `file_descriptor`.
pub fn build_frame_output_arguments(file_descriptor: u8) -> Vec<String> {
    // `select` passes the first frame of each interval at once, where `fps` would hold one back.
    let filters = format!(
        "select='not(eq(floor(t*{ANALYSIS_FPS}),floor(prev_selected_t*{ANALYSIS_FPS})))',\
         scale={ANALYSIS_LONG_SIDE}:{ANALYSIS_LONG_SIDE}\
         :force_original_aspect_ratio=decrease:force_divisible_by=2"
    );
    let outputs = format!(
        "[f=framecrc:flush_packets=1]pipe:{file_descriptor}|\
         [f=rawvideo:flush_packets=1]pipe:{file_descriptor}"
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
        "-c:v", "rawvideo",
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
        let mut pixels = vec![0; size.byte_count()];
        self.reader.read_exact(&mut pixels).await?;
        Ok(Some((stream_time, Frame::from_yuv420p(size, pixels)?)))
    }

    async fn read_frame_time(&mut self) -> anyhow::Result<Option<Duration>> {
        loop {
            let mut line = String::new();
            if self.reader.read_line(&mut line).await? == 0 {
                return Ok(None);
            }
            if let Some(dimensions) = line.strip_prefix(DIMENSIONS_PREFIX) {
                self.size = parse_dimensions(dimensions);
            } else if !line.starts_with('#') {
                let time = parse_frame_time(&line)
                    .with_context(|| format!("invalid frame line {line:?}"))?;
                return Ok(Some(time));
            }
        }
    }
}

fn parse_dimensions(text: &str) -> Option<FrameSize> {
    let (width, height) = text.trim().split_once('x')?;
    Some(FrameSize {
        width: width.parse().ok()?,
        height: height.parse().ok()?,
    })
}

fn parse_frame_time(line: &str) -> Option<Duration> {
    let column = line.split(',').nth(PRESENTATION_TIME_COLUMN)?;
    let millis: i64 = column.trim().parse().ok()?;
    Some(Duration::from_millis(millis.try_into().unwrap_or(0)))
}
