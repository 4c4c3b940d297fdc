use std::sync::atomic::{AtomicI64, Ordering};

use yardlight_protocol::Timestamp;
use yardlight_server::clock::Clock;

/// Runs at the speed of the system clock, at an offset from it.
#[derive(Default)]
pub struct TestClock {
    offset_millis: AtomicI64,
}

impl TestClock {
    pub fn set_time(&self, time: Timestamp) {
        let offset_millis = time.as_millis() - Timestamp::now().as_millis();
        self.offset_millis.store(offset_millis, Ordering::SeqCst);
    }
}

impl Clock for TestClock {
    fn now(&self) -> Timestamp {
        Timestamp::from_millis(
            Timestamp::now().as_millis() + self.offset_millis.load(Ordering::SeqCst),
        )
    }
}
