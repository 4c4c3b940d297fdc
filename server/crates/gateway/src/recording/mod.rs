//! Continuous recording, and the video that the server requests from it.
//!
//! docs/video.md describes the files and states the invariants that make a crash safe.

mod catalog;
mod coverage;
mod ffmpeg;
mod file_reader;
mod file_writer;
mod fragment;
mod fragment_index;
mod init_segment;
mod mp4;
mod recorder;
mod requests;
mod retention;
mod segments;
mod stream_reader;
mod stream_recorder;
mod stream_writer;
mod uploads;

pub(crate) use catalog::Catalog;
pub use ffmpeg::OUTPUT_ARGUMENTS;
pub use fragment::Fragment;
pub use fragment_index::{ENTRY_BOX_SIZE, IndexEntry, read_index, recover_file};
pub use init_segment::InitSegment;
pub use recorder::{Recorder, RecorderSettings, RecordingStatus};
pub use stream_reader::StreamReader;
pub use stream_recorder::StreamRecorder;
pub use stream_writer::StreamWriter;
pub use uploads::Upload;

/// Runs file I/O on the blocking thread pool.
async fn run_blocking<T: Send + 'static>(
    operation: impl FnOnce() -> anyhow::Result<T> + Send + 'static,
) -> anyhow::Result<T> {
    tokio::task::spawn_blocking(operation).await?
}
