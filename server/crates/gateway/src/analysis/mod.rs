//! Turns frames into track updates, live or from a file.

mod live;
mod pool;
mod video_file;

pub use live::{DetectorPool, LiveAnalysis, TimedFrame, compute_deadline};
pub use pool::{DeadlinePool, Lease};
pub use video_file::{VideoFileReader, analyze_video_file};
