//! The Yardlight server. `docs/architecture.md` follows an alert through these modules.

pub mod activity;
pub mod arming;
pub mod auth;
pub mod cameras;
pub mod cli;
pub mod clients;
pub mod clock;
pub mod config;
pub mod database;
pub mod error;
pub mod extract;
pub mod gateways;
pub mod jobs;
pub mod openapi;
pub mod orgs;
pub mod rate_limit;
pub mod realtime;
pub mod router;
pub mod server;
pub mod sites;
pub mod staff;
pub mod state;
pub mod token;
pub mod transaction;
pub mod validation;
pub mod workers;
