use std::collections::HashMap;
use std::sync::{Arc, Mutex};

use axum::extract::ws::Utf8Bytes;
use tokio::sync::{OwnedSemaphorePermit, Semaphore, broadcast};
use yardlight_protocol::{OrgId, SiteId};

use super::ServerMessage;
use crate::auth::{CurrentUser, SessionId};
use crate::error::{ApiError, ApiResult, ErrorCode};

/// A socket that falls this many broadcasts behind is closed; a publisher never waits for it.
const BROADCAST_CAPACITY: usize = 512;
const MAX_SOCKETS_PER_SESSION: usize = 16;

#[derive(Clone)]
pub(super) enum Broadcast {
    OrgMessage(Utf8Bytes),
    SiteMessage(SiteId, Utf8Bytes),
    Revalidate,
}

pub(super) struct Subscription {
    pub receiver: broadcast::Receiver<Broadcast>,
    _socket_permit: OwnedSemaphorePermit,
}

struct OrgChannel {
    sender: broadcast::Sender<Broadcast>,
    socket_permits: HashMap<SessionId, Arc<Semaphore>>,
}

/// Distributes messages to open sockets, on one broadcast channel per org.
#[derive(Clone, Default)]
pub struct Realtime(Arc<Mutex<HashMap<OrgId, OrgChannel>>>);

impl Realtime {
    pub fn publish_to_site(&self, org_id: OrgId, site_id: SiteId, message: &ServerMessage) {
        self.send_broadcast(
            org_id,
            Broadcast::SiteMessage(site_id, message.to_json().into()),
        );
    }

    pub fn publish_to_org(&self, org_id: OrgId, message: &ServerMessage) {
        self.send_broadcast(org_id, Broadcast::OrgMessage(message.to_json().into()));
    }

    pub fn revalidate_sockets(&self, org_id: OrgId) {
        self.send_broadcast(org_id, Broadcast::Revalidate);
    }

    pub fn count_sockets(&self) -> usize {
        let channels = self.0.lock().expect("the lock is not poisoned");
        channels
            .values()
            .map(|channel| channel.sender.receiver_count())
            .sum()
    }

    pub(super) fn subscribe(&self, user: &CurrentUser) -> ApiResult<Subscription> {
        let mut channels = self.0.lock().expect("the lock is not poisoned");
        let channel = channels.entry(user.org_id).or_insert_with(|| OrgChannel {
            sender: broadcast::Sender::new(BROADCAST_CAPACITY),
            socket_permits: HashMap::new(),
        });
        channel
            .socket_permits
            .retain(|_, permits| permits.available_permits() < MAX_SOCKETS_PER_SESSION);
        let permits = channel
            .socket_permits
            .entry(user.session_id)
            .or_insert_with(|| Arc::new(Semaphore::new(MAX_SOCKETS_PER_SESSION)));
        let socket_permit = permits.clone().try_acquire_owned().map_err(|_| {
            let message =
                format!("A session can have at most {MAX_SOCKETS_PER_SESSION} open sockets.");
            ApiError::new(ErrorCode::RateLimited, message)
        })?;
        Ok(Subscription {
            receiver: channel.sender.subscribe(),
            _socket_permit: socket_permit,
        })
    }

    fn send_broadcast(&self, org_id: OrgId, broadcast: Broadcast) {
        let mut channels = self.0.lock().expect("the lock is not poisoned");
        let has_receivers = channels
            .get(&org_id)
            .is_some_and(|channel| channel.sender.send(broadcast).is_ok());
        if !has_receivers {
            channels.remove(&org_id);
        }
    }
}
