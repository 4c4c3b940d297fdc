//! From a gateway's tracks to events, verdicts and pushes.

mod alert_rules;
mod batching;
mod classification;
mod delivery;
mod description;
mod grouping;
mod list;
mod loitering;
mod outages;
mod rule_preview;
mod snapshots;
mod upload;
mod user_state;
mod verification;

const INTRUSION_PUSH: &str = "Intrusion at Loading Dock";
const LOITERING_PUSH: &str = "Loitering at Loading Dock";
const VEHICLE_PUSH: &str = "Vehicle at Loading Dock";
const NO_PUSHES: [&str; 0] = [];
