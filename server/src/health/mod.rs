//! Notifications about a site's equipment. They are not events, and no alert rule suppresses them.

mod messages;
mod monitor;
mod problems;

pub use monitor::{HealthMonitor, check_site_health};
