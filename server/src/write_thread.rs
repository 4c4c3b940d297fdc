//! Each SQLx statement is a round trip to the connection's own thread. On the main runtime, the
//! transaction then waits behind unrelated tasks, while it holds the only write connection.

use std::{io, panic, thread};

use tokio::runtime::{Builder, Handle};
use tokio_util::sync::{CancellationToken, DropGuard};
use tokio_util::task::AbortOnDropHandle;
use tracing::Instrument;

/// Runs the frequent write transactions and nothing else. It has no network driver.
pub struct WriteThread {
    runtime: Handle,
    _shutdown_guard: DropGuard,
}

impl WriteThread {
    pub fn start() -> io::Result<Self> {
        let runtime = Builder::new_current_thread().enable_time().build()?;
        let shutdown = CancellationToken::new();
        let write_thread = Self {
            runtime: runtime.handle().clone(),
            _shutdown_guard: shutdown.clone().drop_guard(),
        };
        thread::Builder::new()
            .name("write-thread".to_owned())
            .spawn(move || runtime.block_on(shutdown.cancelled()))?;
        Ok(write_thread)
    }

    /// Has the same effect as awaiting `task` directly, also when it panics or is dropped.
    pub async fn run<T: Send + 'static>(
        &self,
        task: impl Future<Output = T> + Send + 'static,
    ) -> T {
        let handle = AbortOnDropHandle::new(self.runtime.spawn(task.in_current_span()));
        // `self` keeps the runtime alive, so the task can only have failed by a panic.
        handle
            .await
            .unwrap_or_else(|error| panic::resume_unwind(error.into_panic()))
    }
}
