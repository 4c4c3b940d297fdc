//! Carries track reports to the server through outages and restarts.

mod queue;
mod schedule;
mod store;
mod uploader;

pub use queue::TrackQueue;
pub use uploader::TrackUploader;
