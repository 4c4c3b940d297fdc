//! The gateway's cameras: their stored settings, their running tasks and their health.

mod definition;
mod health;
mod manager;
mod relocation;
mod runner;
mod setup;
mod snapshots;
mod store;

pub use definition::CameraDefinition;
pub use health::CameraHealth;
pub use manager::{CameraManager, CameraState};
pub use relocation::{relocate_camera, run_relocation};
pub use runner::CameraServices;
pub use setup::CameraSetup;
pub use snapshots::get_snapshot_interval;
