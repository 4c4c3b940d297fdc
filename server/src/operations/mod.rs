//! What the people who run the server use: probes, metrics and backups. See `docs/operations.md`.

mod backup;
mod metrics;
mod probes;
mod scrape;

pub use backup::write_backup;
pub use metrics::Metrics;
pub use probes::create_router;
pub use scrape::build_metrics_router;
