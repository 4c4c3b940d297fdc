//! Carries track reports to the server through outages and restarts.

mod queue;
mod schedule;
mod store;
mod uploader;

pub use queue::TrackQueue;
pub(crate) use store::set_missing_clock_offsets;
pub use uploader::TrackUploader;
