//! The tracks that gateways report.

mod behavior;

pub use behavior::{Behavior, Behaviors};
