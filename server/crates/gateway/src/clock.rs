//! The gateway's time source. It advances on the monotonic clock, so a step of the system clock
//! has no effect, and it is corrected by its measured offset from the server's clock.

use std::time::Duration;

use tokio::sync::watch;
use tokio::time::Instant;
use yardlight_protocol::Timestamp;

/// A smaller error is not corrected, so that network jitter does not move timestamps.
const DRIFT_TOLERANCE: Duration = Duration::from_millis(50);

/// Server time minus `Clock::local_now`.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, sqlx::Type)]
#[sqlx(transparent)]
pub struct ClockOffset(i64);

impl ClockOffset {
    pub fn as_millis(self) -> i64 {
        self.0
    }

    pub fn apply_to(self, local_time: Timestamp) -> Timestamp {
        Timestamp::from_millis(local_time.as_millis() + self.0)
    }

    pub fn abs_diff(self, other: Self) -> Duration {
        Duration::from_millis(self.0.abs_diff(other.0))
    }
}

#[derive(Clone, Debug)]
pub struct Clock {
    start_instant: Instant,
    start_time: Timestamp,
    offset: watch::Sender<Option<ClockOffset>>,
}

impl Clock {
    /// `start_time` is the best estimate of the present until the server answers.
    pub fn starting_at(start_time: Timestamp) -> Self {
        Self {
            start_instant: Instant::now(),
            start_time,
            offset: watch::Sender::new(None),
        }
    }

    /// Server time once `offset` is known, and `local_now` until then.
    pub fn now(&self) -> Timestamp {
        self.offset().unwrap_or_default().apply_to(self.local_now())
    }

    /// Uncorrected time, which never steps.
    pub fn local_now(&self) -> Timestamp {
        self.start_time + self.start_instant.elapsed()
    }

    /// `None` until the server first answers in this process.
    pub fn offset(&self) -> Option<ClockOffset> {
        *self.offset.borrow()
    }

    /// Takes a measurement that has just completed: `server_time` was read during `round_trip`.
    pub fn synchronize(&self, server_time: Timestamp, round_trip: Duration) {
        let uncertainty = round_trip / 2;
        let measured =
            ClockOffset((server_time + uncertainty).as_millis() - self.local_now().as_millis());
        let is_within_tolerance = self
            .offset()
            .is_some_and(|offset| offset.abs_diff(measured) <= uncertainty + DRIFT_TOLERANCE);
        if !is_within_tolerance {
            self.offset.send_replace(Some(measured));
        }
    }
}
