use std::time::Duration;

use backon::{BackoffBuilder, ExponentialBackoff, ExponentialBuilder};

const MIN_DELAY: Duration = Duration::from_millis(250);

/// Endless retry delays that double up to `max_delay`. Jitter adds up to as much again.
pub struct Backoff {
    builder: ExponentialBuilder,
    delays: ExponentialBackoff,
}

impl Backoff {
    pub fn new(max_delay: Duration) -> Self {
        let builder = ExponentialBuilder::new()
            .with_min_delay(MIN_DELAY)
            .with_max_delay(max_delay)
            .with_jitter()
            .without_max_times();
        Self {
            builder,
            delays: builder.build(),
        }
    }

    pub fn next_delay(&mut self) -> Duration {
        self.delays.next().expect("the sequence has no limit")
    }

    pub fn reset(&mut self) {
        self.delays = self.builder.build();
    }
}
