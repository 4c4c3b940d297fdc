use std::num::NonZeroU32;
use std::time::Duration;

use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota};

use crate::error::{ApiError, ApiResult, ErrorCode};

/// One check in this many also forgets the keys whose allowance is full again.
const CLEANUP_RATIO: u32 = 1000;

/// Allows each key a burst of requests, then one request per interval.
pub struct RateLimit(DefaultKeyedRateLimiter<String>);

impl RateLimit {
    pub fn new(burst_size: u32, refill_interval: Duration) -> Self {
        let quota = Quota::with_period(refill_interval)
            .expect("refill_interval is not zero")
            .allow_burst(NonZeroU32::new(burst_size).expect("burst_size is not zero"));
        Self(DefaultKeyedRateLimiter::keyed(quota))
    }

    /// Counts one request for `key`, and fails with 429 when the key is over its limit.
    pub fn check(&self, key: impl ToString) -> ApiResult<()> {
        if rand::random_ratio(1, CLEANUP_RATIO) {
            self.0.retain_recent();
        }
        self.0.check_key(&key.to_string()).map_err(|not_until| {
            let wait_seconds = not_until.wait_time_from(self.0.clock().now()).as_secs() + 1;
            let message = format!("Too many requests. Try again in {wait_seconds} seconds.");
            ApiError::new(ErrorCode::RateLimited, message)
                .with_retry_after(Duration::from_secs(wait_seconds))
        })
    }
}
