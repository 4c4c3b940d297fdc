use std::collections::HashMap;
use std::time::Duration;

use anyhow::{Context, bail, ensure};
use axum::extract::State;
use axum::extract::ws::{Message, WebSocket};
use axum::response::Response;
use tokio::time::{Instant, interval};
use yardlight_protocol::{
    ControlMessage, GatewayMessage, GatewayRequest, MAX_CAMERAS_PER_GATEWAY, Pairing,
    RemoveCameraRequest, StatusReport, Timestamp,
};

use super::access::{RegisteredGateway, authenticate_gateway};
use super::hub::{ConnectionReceivers, ReplySender};
use super::pairing::issue_pairing_code;
use super::status::store_status;
use crate::cameras::mark_cameras_offline;
use crate::error::ApiResult;
use crate::realtime::ServerMessage;
use crate::state::AppState;
use crate::websocket::{Handshake, accept_handshake, send_frame};

const MAX_MESSAGE_BYTES: usize = 1024 * 1024;
/// A gateway reports every 20 s.
const IDLE_TIMEOUT: Duration = Duration::from_secs(50);
const TIMER_INTERVAL: Duration = Duration::from_secs(1);

/// Open a gateway's WebSocket
///
/// The gateway sends `GatewayMessage` and receives `ControlMessage`, each as one JSON text frame.
#[utoipa::path(
    get, path = "/gateway/socket", tag = "gateway", security(("gateway" = [])),
    responses((status = SWITCHING_PROTOCOLS))
)]
pub(super) async fn open_gateway_socket(
    State(state): State<AppState>,
    gateway: RegisteredGateway,
    handshake: Handshake,
) -> ApiResult<Response> {
    let upgrade = accept_handshake(handshake, MAX_MESSAGE_BYTES)?;
    Ok(upgrade.on_upgrade(|socket| {
        let session = Session {
            state,
            gateway,
            socket,
            code_expires_at: None,
            last_request_id: 0,
            reply_senders: HashMap::new(),
        };
        session.run()
    }))
}

struct Session {
    state: AppState,
    gateway: RegisteredGateway,
    socket: WebSocket,
    /// `None` once the gateway is paired.
    code_expires_at: Option<Timestamp>,
    last_request_id: u64,
    reply_senders: HashMap<u64, ReplySender>,
}

impl Session {
    async fn run(mut self) {
        let gateway_id = self.gateway.id;
        let receivers = self.state.gateways.open_connection(gateway_id);
        if let Err(error) = self.exchange_messages(receivers).await {
            tracing::info!(%gateway_id, "gateway disconnected: {error:#}");
        }
        self.state.gateways.remove_ended_connections();
        if let Some(pairing) = self.gateway.pairing
            && !self.state.shutdown.is_cancelled()
            && let Err(error) = record_disconnection(&self.state, pairing).await
        {
            tracing::error!(%gateway_id, "cannot mark cameras offline: {error:#}");
        }
    }

    async fn exchange_messages(
        &mut self,
        mut receivers: ConnectionReceivers,
    ) -> anyhow::Result<()> {
        // Covers a pairing or a revocation between the handshake and `open_connection`.
        self.gateway =
            authenticate_gateway(self.state.database.reader(), &self.gateway.token).await?;
        match self.gateway.pairing {
            Some(pairing) => self.state.gateways.set_pairing(self.gateway.id, pairing),
            None => self.send_pairing_code().await?,
        }

        let mut timer = interval(TIMER_INTERVAL);
        let mut last_received_at = Instant::now();
        loop {
            tokio::select! {
                biased;
                () = self.state.shutdown.cancelled() => return Ok(()),
                change = receivers.pairing.changed() => {
                    change.context("the token is revoked, or has opened another socket")?;
                    let pairing = *receivers.pairing.borrow_and_update();
                    self.announce_pairing(pairing.context("a pairing is never cleared")?).await?;
                }
                Some((request, reply_sender)) = receivers.requests.recv() => {
                    let id = self.send_request(request).await?;
                    self.reply_senders.insert(id, reply_sender);
                }
                frame = self.socket.recv() => {
                    last_received_at = Instant::now();
                    match frame.transpose()? {
                        Some(Message::Text(text)) => self.handle_text(&text).await?,
                        Some(_) => {}
                        None => bail!("the socket closed"),
                    }
                }
                _ = timer.tick() => {
                    ensure!(last_received_at.elapsed() < IDLE_TIMEOUT, "silent for {IDLE_TIMEOUT:?}");
                    self.reply_senders.retain(|_, sender| !sender.is_closed());
                    if self.code_expires_at.is_some_and(|expiry| expiry <= self.state.now()) {
                        self.send_pairing_code().await?;
                    }
                }
            }
        }
    }

    async fn handle_text(&mut self, text: &str) -> anyhow::Result<()> {
        let (id, result) = match serde_json::from_str(text).context("invalid message")? {
            GatewayMessage::TimeRequest => {
                return self
                    .send_message(ControlMessage::Time {
                        now: self.state.now(),
                    })
                    .await;
            }
            GatewayMessage::Status(status) => return self.handle_status(status).await,
            GatewayMessage::Reply { id, value } => (id, Ok(value)),
            GatewayMessage::Failure { id, error } => (id, Err(error)),
        };
        if let Some(reply_sender) = self.reply_senders.remove(&id) {
            // Sending fails when the caller has timed out.
            reply_sender.send(result).ok();
        }
        Ok(())
    }

    async fn handle_status(&mut self, status: StatusReport) -> anyhow::Result<()> {
        ensure!(
            status.cameras.len() <= MAX_CAMERAS_PER_GATEWAY,
            "the status lists more than {MAX_CAMERAS_PER_GATEWAY} cameras"
        );
        self.state
            .gateway_limits
            .status_reports_per_gateway
            .check(self.gateway.id)?;
        self.state
            .gateways
            .set_latest_status(self.gateway.id, status.clone());
        // Anyone can register a gateway, so an unpaired one must not occupy the write connection.
        if self.gateway.pairing.is_some() {
            self.apply_status(status).await?;
        }
        Ok(())
    }

    async fn apply_status(&mut self, status: StatusReport) -> anyhow::Result<()> {
        let store = |state| store_status(state, self.gateway.id, status);
        let removed_keys = self.state.run_on_write_thread(store).await?;
        for key in removed_keys {
            self.send_request(RemoveCameraRequest { key }.into())
                .await?;
        }
        Ok(())
    }

    async fn send_pairing_code(&mut self) -> anyhow::Result<()> {
        let code = issue_pairing_code(&self.state, &self.gateway).await?;
        self.code_expires_at = Some(code.expires_at);
        self.send_message(ControlMessage::PairingCode {
            code: code.text,
            expires_at: code.expires_at,
        })
        .await
    }

    async fn announce_pairing(&mut self, pairing: Pairing) -> anyhow::Result<()> {
        self.gateway.pairing = Some(pairing);
        self.code_expires_at = None;
        let update = ServerMessage::SiteUpdate {
            site_id: pairing.site_id,
        };
        self.state.realtime.publish_to_org(pairing.org_id, &update);
        self.send_message(ControlMessage::Paired(pairing)).await?;
        // Covers a report that arrived during the pairing's transaction.
        if let Some(status) = self.state.gateways.get_latest_status(self.gateway.id) {
            self.apply_status(status).await?;
        }
        Ok(())
    }

    /// Returns the id that the reply will carry.
    async fn send_request(&mut self, request: GatewayRequest) -> anyhow::Result<u64> {
        self.last_request_id += 1;
        let id = self.last_request_id;
        self.send_message(ControlMessage::Request { id, request })
            .await?;
        Ok(id)
    }

    async fn send_message(&mut self, message: ControlMessage) -> anyhow::Result<()> {
        let frame = Message::text(serde_json::to_string(&message)?);
        send_frame(&mut self.socket, frame).await
    }
}

async fn record_disconnection(state: &AppState, pairing: Pairing) -> anyhow::Result<()> {
    let mut transaction = state.database.begin().await?;
    // Checked inside the transaction, so that a newer socket's status is not overwritten.
    if !state.gateways.is_connected(pairing.site_id) {
        mark_cameras_offline(&mut transaction, pairing).await?;
    }
    transaction.commit().await
}
