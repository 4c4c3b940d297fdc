//! Clients of the external services that the server is configured with.

pub mod apns;
pub mod fcm;
pub mod http;
pub mod mail;
pub mod monitoring_center;
pub mod storage;
mod token_cache;
