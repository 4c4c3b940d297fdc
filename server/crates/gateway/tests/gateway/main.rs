//! The gateway's tests: one binary, with a module per feature.

mod addresses;
mod camera_connection;
mod camera_login;
mod camera_setup;
mod clock;
mod config;
mod lifecycle;
mod load_shedding;
mod onvif;
mod parser_properties;
mod recording;
mod relocation;
mod snapshots;
pub mod support;
mod track_queue;
mod uplink;
