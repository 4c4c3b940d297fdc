//! What the sockets of the app and of gateways share.

use std::time::Duration;

use anyhow::Context;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{Message, WebSocket, WebSocketUpgrade};

use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_READ_BUFFER_BYTES: usize = 16 * 1024;
const SEND_TIMEOUT: Duration = Duration::from_secs(10);

pub type Handshake = Result<WebSocketUpgrade, WebSocketUpgradeRejection>;

/// Fails with 400 if the request is not a WebSocket handshake.
pub fn accept_handshake(
    handshake: Handshake,
    max_message_bytes: usize,
) -> ApiResult<WebSocketUpgrade> {
    Ok(handshake
        .map_err(|rejection| ApiError::new(ErrorCode::BadRequest, rejection.body_text()))?
        .read_buffer_size(max_message_bytes.min(MAX_READ_BUFFER_BYTES))
        .max_frame_size(max_message_bytes)
        .max_message_size(max_message_bytes))
}

pub async fn send_frame(socket: &mut WebSocket, frame: Message) -> anyhow::Result<()> {
    let result = tokio::time::timeout(SEND_TIMEOUT, socket.send(frame)).await;
    Ok(result.context("the peer is not reading")??)
}
