//! The server's tests: one binary, with a module per feature.

mod auth;
mod errors;
mod jobs;
mod realtime;
mod staff;
pub mod support;
