//! Records and analyzes a site's cameras and connects them to the server.
//! [`gateway::run_gateway`] assembles these modules.

pub mod analysis;
mod backoff;
pub mod cameras;
pub mod clock;
pub mod clock_checkpoint;
pub mod config;
mod control;
pub mod database;
pub mod gateway;
mod identity;
pub mod onvif;
mod pipe;
pub mod recording;
pub mod server_client;
pub mod stream;
pub mod tracks;
pub mod uplink;
