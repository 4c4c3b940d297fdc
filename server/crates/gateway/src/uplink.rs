//! Orders uploads on the site's uplink.

use std::time::Duration;

use tokio::sync::watch;
use yardlight_protocol::UploadPriority;

/// A paused upload still sends one chunk at this interval, which keeps its connection open.
const MAX_PAUSE: Duration = Duration::from_secs(5);

/// The priorities of the uploads in progress.
#[derive(Clone, Default)]
pub struct Uplink(watch::Sender<Vec<UploadPriority>>);

impl Uplink {
    /// Registers an upload until the returned guard is dropped.
    pub fn begin(&self, priority: UploadPriority) -> UploadGuard {
        self.0.send_modify(|priorities| priorities.push(priority));
        UploadGuard {
            uplink: self.clone(),
            priority,
        }
    }
}

pub struct UploadGuard {
    uplink: Uplink,
    priority: UploadPriority,
}

impl UploadGuard {
    /// Waits, for at most `MAX_PAUSE`, until no more urgent upload is in progress.
    pub async fn yield_to_urgent_uploads(&self) {
        let mut receiver = self.uplink.0.subscribe();
        let is_most_urgent =
            receiver.wait_for(|priorities| priorities.iter().all(|other| *other >= self.priority));
        drop(tokio::time::timeout(MAX_PAUSE, is_most_urgent).await);
    }
}

impl Drop for UploadGuard {
    fn drop(&mut self) {
        self.uplink.0.send_modify(|priorities| {
            if let Some(index) = priorities.iter().position(|other| *other == self.priority) {
                priorities.swap_remove(index);
            }
        });
    }
}
