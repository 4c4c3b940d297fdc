//! The server's second look at each track, and the timeout that bounds it.

mod outcome;
mod pool;
mod queue;
mod timeout;
mod verify_track;

pub use outcome::VerificationOutcome;
pub use pool::{DetectorConfig, DetectorPool};
pub use queue::request_verification;
pub use timeout::TimeOutVerification;
pub use verify_track::VerifyTrack;
