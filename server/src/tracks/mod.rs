//! The tracks that gateways report: their upload, state and behaviors.

mod batching;
mod behavior;
mod ingestion;
mod movement;
mod path;
mod progress;
mod queries;
mod routes;
mod track;
mod upload;

pub use batching::ReportQueue;
pub use behavior::{Behavior, Behaviors};
pub use path::{PathPoint, TrackPath};
pub use progress::{EventMembership, TrackProgress, ZoneVisit};
pub use queries::{
    add_track_behavior, delete_old_track_details, find_track, list_event_tracks,
    list_recent_tracks, save_track,
};
pub use routes::create_router;
pub use track::{Track, TrackSummary};
