//! The server's tests: one binary, with a module per feature.

mod auth;
mod camera_setup;
mod cameras;
mod dispatch;
mod errors;
mod gateways;
mod jobs;
mod realtime;
mod staff;
pub mod support;
