//! The server's tests: one binary, with a module per feature.

mod auth;
mod dispatch;
mod errors;
mod jobs;
mod realtime;
mod staff;
pub mod support;
