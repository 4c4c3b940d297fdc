mod clip_plan;
mod clips;
mod exports;
pub mod fixture;
mod playlists;
mod relay;
mod retention;
mod scripted_recorder;
mod timeline;
