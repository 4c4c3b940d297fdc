//! Relays live and recorded video from gateways. The server decodes and stores none of it.

mod access;
mod exports;
mod media_routes;
mod playbacks;
mod playlist;
mod relay;
mod routes;
mod timeline;
mod timeline_events;
mod uploads;
mod watch_log;

use utoipa_axum::router::OpenApiRouter;

pub use exports::{VideoFile, record_export};
pub use playbacks::Viewer;
pub use playlist::{LivePlaylist, render_recorded_playlist};
pub use routes::create_live_url;
pub use uploads::{Upload, VideoSource, create_not_recorded_error, request_upload};
pub use watch_log::record_watching;

use crate::state::AppState;

#[derive(Default)]
pub struct VideoState {
    playbacks: playbacks::Playbacks,
    relay: relay::RelayCache,
    uploads: uploads::PendingUploads,
    watch_log: watch_log::RecentEntries,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(exports::create_router())
        .merge(media_routes::create_router())
        .merge(routes::create_router())
        .merge(timeline::create_router())
        .merge(uploads::create_router())
}
