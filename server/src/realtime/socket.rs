use std::collections::HashSet;
use std::time::Duration;

use anyhow::bail;
use axum::extract::State;
use axum::extract::ws::{Message, WebSocket};
use axum::response::Response;
use bytes::Bytes;
use tokio::time::{Instant, interval_at};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use yardlight_protocol::SiteId;

use super::hub::{Broadcast, Subscription};
use super::{ClientMessage, ServerMessage};
use crate::auth::{CurrentUser, authenticate_session};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::Member;
use crate::sites::get_org_site;
use crate::state::AppState;
use crate::websocket::{Handshake, accept_handshake, send_frame};

const MAX_MESSAGE_BYTES: usize = 4096;
const PING_INTERVAL: Duration = Duration::from_secs(30);
const IDLE_TIMEOUT: Duration = Duration::from_secs(75);

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(open_socket))
}

/// Open the WebSocket
///
/// The app sends `ClientMessage` and receives `ServerMessage`, each as one JSON text frame.
#[utoipa::path(get, path = "/socket", tag = "realtime", responses((status = SWITCHING_PROTOCOLS)))]
async fn open_socket(
    State(state): State<AppState>,
    Member(user): Member,
    handshake: Handshake,
) -> ApiResult<Response> {
    let upgrade = accept_handshake(handshake, MAX_MESSAGE_BYTES)?;
    let subscription = state.realtime.subscribe(&user)?;
    Ok(upgrade.on_upgrade(async move |socket| {
        let mut connection = Connection {
            state,
            user,
            socket,
            joined_site_ids: HashSet::new(),
        };
        if let Err(error) = connection.exchange_messages(subscription).await {
            tracing::debug!("closing socket: {error:#}");
            // The peer may already be gone, and the socket is dropped in either case.
            send_frame(&mut connection.socket, Message::Close(None))
                .await
                .ok();
        }
    }))
}

struct Connection {
    state: AppState,
    user: CurrentUser,
    socket: WebSocket,
    joined_site_ids: HashSet<SiteId>,
}

impl Connection {
    async fn exchange_messages(&mut self, mut subscription: Subscription) -> anyhow::Result<()> {
        // Covers a session that ended between the handshake and the subscription.
        self.revalidate_session().await?;
        let mut ping_timer = interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL);
        let mut last_received_at = Instant::now();
        loop {
            tokio::select! {
                frame = self.socket.recv() => {
                    last_received_at = Instant::now();
                    match frame.transpose()? {
                        Some(Message::Text(text)) => self.handle_text(&text).await?,
                        Some(_) => {}
                        None => return Ok(()),
                    }
                }
                broadcast = subscription.receiver.recv() => self.handle_broadcast(broadcast?).await?,
                _ = ping_timer.tick() => {
                    if last_received_at.elapsed() > IDLE_TIMEOUT {
                        bail!("no frame received for {IDLE_TIMEOUT:?}");
                    }
                    send_frame(&mut self.socket, Message::Ping(Bytes::new())).await?;
                }
                () = self.state.shutdown.cancelled() => bail!("the server is shutting down"),
            }
        }
    }

    async fn handle_text(&mut self, text: &str) -> anyhow::Result<()> {
        match self.apply_client_message(text).await {
            Ok(None) => Ok(()),
            Ok(Some(reply)) => self.send_message(reply).await,
            Err(error) => self.send_message(ServerMessage::Error { error }).await,
        }
    }

    async fn apply_client_message(&mut self, text: &str) -> ApiResult<Option<ServerMessage>> {
        let message = serde_json::from_str(text).map_err(|error| {
            ApiError::new(ErrorCode::BadRequest, format!("Invalid message: {error}."))
        })?;
        match message {
            ClientMessage::Join { channel } => {
                let site_id = parse_channel(&channel)?;
                get_org_site(self.state.database.reader(), self.user.org_id, site_id).await?;
                self.joined_site_ids.insert(site_id);
                Ok(Some(ServerMessage::Joined { channel }))
            }
            ClientMessage::Leave { channel } => {
                self.joined_site_ids.remove(&parse_channel(&channel)?);
                Ok(None)
            }
            ClientMessage::Ping => Ok(Some(ServerMessage::Pong)),
        }
    }

    async fn handle_broadcast(&mut self, broadcast: Broadcast) -> anyhow::Result<()> {
        match broadcast {
            Broadcast::SiteMessage(site_id, _) if !self.joined_site_ids.contains(&site_id) => {
                Ok(())
            }
            Broadcast::SiteMessage(_, json) | Broadcast::OrgMessage(json) => {
                send_frame(&mut self.socket, Message::Text(json)).await
            }
            Broadcast::Revalidate => self.revalidate_session().await,
        }
    }

    /// Tells the client why, and fails, if the session has ended or the plan is inactive.
    async fn revalidate_session(&mut self) -> anyhow::Result<()> {
        let user = authenticate_session(self.state.database.reader(), self.user.session_id).await;
        if let Err(error) = user.and_then(|user| user.plan_status.require_unlocked()) {
            self.send_message(ServerMessage::Error {
                error: error.clone(),
            })
            .await?;
            bail!(error);
        }
        Ok(())
    }

    async fn send_message(&mut self, message: ServerMessage) -> anyhow::Result<()> {
        send_frame(&mut self.socket, Message::text(message.to_json())).await
    }
}

fn parse_channel(channel: &str) -> ApiResult<SiteId> {
    let site_id = channel.strip_prefix("site:").and_then(|id| id.parse().ok());
    site_id.ok_or_else(|| ApiError::not_found("channel"))
}
