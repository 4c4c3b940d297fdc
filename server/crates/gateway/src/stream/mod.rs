//! Pulls an RTSP stream through ffmpeg.

mod failure;
mod ffmpeg;
mod frame_reader;
mod process;

pub use failure::StreamFailure;
pub use ffmpeg::Ffmpeg;
pub use frame_reader::{FrameReader, build_frame_output_arguments};
pub use process::{StreamOutputs, StreamProcess, probe_stream};
