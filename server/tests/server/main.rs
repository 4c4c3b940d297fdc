//! The server's tests: one binary, with a module per feature.

mod access;
mod activity;
mod arming;
mod auth;
mod camera_setup;
mod cameras;
mod commits;
mod dispatch;
mod errors;
mod events;
mod gateways;
mod health;
mod insights;
mod jobs;
mod limits;
mod operations;
mod parser_properties;
mod passkeys;
mod push;
mod rate_limits;
mod realtime;
mod search;
mod sessions;
mod sites;
mod staff;
pub mod support;
mod video;
