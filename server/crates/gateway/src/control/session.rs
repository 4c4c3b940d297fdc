use std::io::Write;
use std::time::Duration;

use anyhow::{Context, ensure};
use futures_util::{SinkExt, StreamExt};
use tokio::sync::mpsc;
use tokio::time::{Instant, MissedTickBehavior, timeout};
use tokio_tungstenite::tungstenite::{Message, Utf8Bytes};
use yardlight_protocol::{
    CameraOrigin, CameraReport, ControlMessage, GatewayMessage, GatewayRequest, StatusReport,
    Timestamp,
};

use super::connection::{ControlClient, Socket};

const STATUS_POLL_INTERVAL: Duration = Duration::from_millis(500);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(20);
const SERVER_TIMEOUT: Duration = Duration::from_secs(20);

/// One open socket.
pub struct Session<'a> {
    client: &'a ControlClient,
    socket: Socket,
    is_paired: bool,
    /// Printed once the clock offset is known, because its lifetime is in server time.
    unprinted_code: Option<(String, Timestamp)>,
    last_status: Option<StatusReport>,
    last_heartbeat_at: Instant,
    is_awaiting_time: bool,
}

impl<'a> Session<'a> {
    pub fn new(client: &'a ControlClient, socket: Socket) -> Self {
        Self {
            client,
            socket,
            is_paired: false,
            unprinted_code: None,
            last_status: None,
            last_heartbeat_at: Instant::now(),
            is_awaiting_time: true,
        }
    }

    /// Runs until the connection fails.
    pub async fn run(mut self) -> anyhow::Result<()> {
        let (reply_sender, mut replies) = mpsc::unbounded_channel();
        let mut status_poll = tokio::time::interval(STATUS_POLL_INTERVAL);
        status_poll.set_missed_tick_behavior(MissedTickBehavior::Delay);
        // The first message tells whether the gateway is paired, and so what it may report.
        let first_text = timeout(SERVER_TIMEOUT, receive_text(&mut self.socket)).await;
        self.handle_message(
            &first_text.context("the server sent nothing")??,
            &reply_sender,
        )
        .await?;
        self.send_heartbeat().await?;
        loop {
            tokio::select! {
                text = receive_text(&mut self.socket) => {
                    self.handle_message(&text?, &reply_sender).await?;
                }
                Some(reply) = replies.recv() => {
                    // The server learns of a changed camera before it learns of the success.
                    self.send_status_if_changed().await?;
                    self.send_message(&reply).await?;
                }
                _ = status_poll.tick() => self.poll_status().await?,
            }
        }
    }

    async fn handle_message(
        &mut self,
        text: &str,
        replies: &mpsc::UnboundedSender<GatewayMessage>,
    ) -> anyhow::Result<()> {
        let Ok(message) = serde_json::from_str(text) else {
            // Neither the text nor the parser's error is logged: both can hold a password.
            tracing::warn!("ignored an unknown message; the server may be a newer release");
            return Ok(());
        };
        match message {
            ControlMessage::PairingCode { code, expires_at } => {
                self.unprinted_code = Some((code, expires_at));
            }
            ControlMessage::Paired(pairing) => {
                self.client.setup.cameras.set_pairing(pairing).await?;
                self.is_paired = true;
                print_line(&format!("Paired with site {}", pairing.site_id));
            }
            ControlMessage::Time { now } => {
                self.client
                    .clock
                    .synchronize(now, self.last_heartbeat_at.elapsed());
                self.is_awaiting_time = false;
            }
            ControlMessage::Request { id, request } => {
                tokio::spawn(answer_request(
                    self.client.clone(),
                    id,
                    request,
                    replies.clone(),
                ));
            }
        }
        if !self.is_awaiting_time {
            self.client.server.set_ready(self.is_paired);
            self.print_pairing_code();
        }
        Ok(())
    }

    fn print_pairing_code(&mut self) {
        if let Some((code, expires_at)) = self.unprinted_code.take() {
            let lifetime = expires_at.duration_since(self.client.clock.now());
            let minutes = lifetime.as_secs_f64() / 60.0;
            print_line(&format!(
                "Pairing code: {code} (valid for {minutes:.0} minutes)"
            ));
        }
    }

    async fn poll_status(&mut self) -> anyhow::Result<()> {
        let elapsed = self.last_heartbeat_at.elapsed();
        if self.is_awaiting_time {
            ensure!(
                elapsed < SERVER_TIMEOUT,
                "the server did not answer in {SERVER_TIMEOUT:?}"
            );
        } else if elapsed >= HEARTBEAT_INTERVAL {
            return self.send_heartbeat().await;
        }
        self.send_status_if_changed().await
    }

    /// The server handles messages in order, so its `Time` also confirms that it has the status.
    async fn send_heartbeat(&mut self) -> anyhow::Result<()> {
        self.last_status = None;
        self.send_status_if_changed().await?;
        self.last_heartbeat_at = Instant::now();
        self.is_awaiting_time = true;
        self.send_message(&GatewayMessage::TimeRequest).await
    }

    async fn send_status_if_changed(&mut self) -> anyhow::Result<()> {
        let mut status = self.client.setup.cameras.build_status_report().await;
        if !self.is_paired {
            remove_previous_site_data(&mut status);
        }
        if self
            .last_status
            .as_ref()
            .is_none_or(|last| has_urgent_change(last, &status))
        {
            self.send_message(&GatewayMessage::Status(status.clone()))
                .await?;
            self.last_status = Some(status);
        }
        Ok(())
    }

    async fn send_message(&mut self, message: &GatewayMessage) -> anyhow::Result<()> {
        let message = Message::text(serde_json::to_string(message)?);
        let send = timeout(SERVER_TIMEOUT, self.socket.send(message));
        Ok(send.await.context("the server stopped reading")??)
    }
}

async fn receive_text(socket: &mut Socket) -> anyhow::Result<Utf8Bytes> {
    loop {
        if let Message::Text(text) = socket
            .next()
            .await
            .context("the server closed the socket")??
        {
            return Ok(text);
        }
    }
}

/// Whoever pairs a revoked gateway next receives its status, and may be another org.
fn remove_previous_site_data(status: &mut StatusReport) {
    status
        .cameras
        .retain(|camera| camera.origin == CameraOrigin::ConfigFile);
    for camera in &mut status.cameras {
        camera.oldest_recording_at = None;
    }
}

/// Outlives its session, so that a lost socket leaves no camera half changed.
async fn answer_request(
    client: ControlClient,
    id: u64,
    request: GatewayRequest,
    replies: mpsc::UnboundedSender<GatewayMessage>,
) {
    let reply = match client.handle_request(request).await {
        Ok(value) => GatewayMessage::Reply { id, value },
        Err(error) => GatewayMessage::Failure { id, error },
    };
    if replies.send(reply).is_err() {
        tracing::debug!(id, "the socket closed before the reply");
    }
}

/// Times and sizes change all the time, and wait for the next heartbeat.
fn has_urgent_change(previous: &StatusReport, current: &StatusReport) -> bool {
    let clear_measurements = |camera: &CameraReport| CameraReport {
        last_frame_at: None,
        oldest_recording_at: camera.oldest_recording_at.and(Some(Timestamp::MIN)),
        keyframe_interval_millis: camera.keyframe_interval_millis.and(Some(0)),
        ..camera.clone()
    };
    let previous_cameras = previous.cameras.iter().map(clear_measurements);
    previous.disk.health != current.disk.health
        || previous_cameras.ne(current.cameras.iter().map(clear_measurements))
}

/// Unlike `println!`, this does not panic when standard output is closed.
fn print_line(line: &str) {
    if let Err(error) = writeln!(std::io::stdout(), "{line}") {
        tracing::warn!(%error, "cannot write to standard output");
    }
}
