//! Pulls an RTSP stream through ffmpeg.

mod failure;
mod frame_reader;
mod process;

pub use failure::StreamFailure;
pub use frame_reader::{FrameReader, build_frame_output_arguments};
pub use process::{StreamOutputs, StreamProcess, check_ffmpeg, probe_stream};
