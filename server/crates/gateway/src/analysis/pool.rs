use std::ops::{Deref, DerefMut};
use std::sync::{Arc, Mutex, MutexGuard};

use tokio::sync::oneshot;
use tokio::time::Instant;

/// Lends a fixed set of resources. When all are lent, the waiter with the earliest deadline is
/// next, so urgent work goes first and no waiter starves.
pub struct DeadlinePool<T>(Arc<Mutex<PoolState<T>>>);

struct PoolState<T> {
    idle_resources: Vec<T>,
    waiters: Vec<Waiter<T>>,
}

struct Waiter<T> {
    deadline: Instant,
    sender: oneshot::Sender<Lease<T>>,
}

/// Returns its resource to the pool when dropped.
pub struct Lease<T> {
    pool: DeadlinePool<T>,
    resource: Option<T>,
}

impl<T> DeadlinePool<T> {
    pub fn new(resources: Vec<T>) -> Self {
        Self(Arc::new(Mutex::new(PoolState {
            idle_resources: resources,
            waiters: Vec::new(),
        })))
    }

    /// Cancel safe.
    pub async fn acquire(&self, deadline: Instant) -> Lease<T> {
        let (sender, receiver) = oneshot::channel();
        {
            let mut state = self.lock_state();
            if let Some(resource) = state.idle_resources.pop() {
                return self.create_lease(resource);
            }
            state.waiters.push(Waiter { deadline, sender });
        }
        receiver.await.expect("`self` holds the sender")
    }

    fn release(&self, resource: T) {
        let mut state = self.lock_state();
        state.waiters.retain(|waiter| !waiter.sender.is_closed());
        let next_index =
            (0..state.waiters.len()).min_by_key(|&index| state.waiters[index].deadline);
        let Some(next_index) = next_index else {
            state.idle_resources.push(resource);
            return;
        };
        let waiter = state.waiters.remove(next_index);
        drop(state);
        // If the waiter has just been canceled, dropping the returned lease releases it again.
        drop(waiter.sender.send(self.create_lease(resource)));
    }

    fn create_lease(&self, resource: T) -> Lease<T> {
        Lease {
            pool: self.clone(),
            resource: Some(resource),
        }
    }

    fn lock_state(&self) -> MutexGuard<'_, PoolState<T>> {
        self.0.lock().expect("pool lock is poisoned")
    }
}

impl<T> Clone for DeadlinePool<T> {
    fn clone(&self) -> Self {
        Self(Arc::clone(&self.0))
    }
}

impl<T> Deref for Lease<T> {
    type Target = T;

    fn deref(&self) -> &T {
        self.resource.as_ref().expect("taken only in `drop`")
    }
}

impl<T> DerefMut for Lease<T> {
    fn deref_mut(&mut self) -> &mut T {
        self.resource.as_mut().expect("taken only in `drop`")
    }
}

impl<T> Drop for Lease<T> {
    fn drop(&mut self) {
        if let Some(resource) = self.resource.take() {
            self.pool.release(resource);
        }
    }
}
