//! Clients of the external services that the server is configured with.

pub mod mail;
pub mod storage;
