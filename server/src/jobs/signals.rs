use std::collections::HashMap;
use std::sync::{Arc, Mutex};

use tokio::sync::watch;

/// Wakes a queue's worker when a job is committed, instead of at its next poll.
#[derive(Clone, Default)]
pub struct JobSignals(Arc<Mutex<HashMap<&'static str, watch::Sender<()>>>>);

impl JobSignals {
    pub fn wake_worker(&self, queue: &'static str) {
        self.get_sender(queue).send_replace(());
    }

    pub fn subscribe(&self, queue: &'static str) -> watch::Receiver<()> {
        self.get_sender(queue).subscribe()
    }

    fn get_sender(&self, queue: &'static str) -> watch::Sender<()> {
        let mut senders = self.0.lock().expect("the lock is not poisoned");
        senders.entry(queue).or_default().clone()
    }
}
