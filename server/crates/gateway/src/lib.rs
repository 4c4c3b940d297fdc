//! Records and analyzes a site's cameras and connects them to the server.

pub mod clock;
pub mod config;
pub mod database;
pub mod recording;
pub mod server_client;
pub mod uplink;
