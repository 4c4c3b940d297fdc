use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::{self, ClientRequestBuilder, Message};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};
use yardlight_protocol::SiteId;

use super::TestClient;
use super::wait::WAIT_TIMEOUT;

/// A WebSocket that exchanges JSON text frames.
#[derive(Debug)]
pub struct TestSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl TestClient {
    /// Returns the HTTP status of a refused handshake as the error.
    pub async fn connect_socket(&self, path: &str) -> Result<TestSocket, u16> {
        let url = format!("{}{path}", self.base_url.replacen("http", "ws", 1));
        let mut request = ClientRequestBuilder::new(url.parse().unwrap());
        if let Some(token) = &self.token {
            request = request.with_header("Authorization", format!("Bearer {token}"));
        }
        match connect_async(request).await {
            Ok((stream, _)) => Ok(TestSocket(stream)),
            Err(tungstenite::Error::Http(response)) => Err(response.status().as_u16()),
            Err(error) => panic!("handshake failed: {error}"),
        }
    }

    /// Opens the app's socket and joins the site's channel.
    pub async fn join_site(&self, site_id: SiteId) -> TestSocket {
        let mut socket = self.connect_socket("/socket").await.unwrap();
        socket
            .send_message(json!({ "type": "join", "channel": format!("site:{site_id}") }))
            .await;
        socket.wait_for_message("joined").await;
        socket
    }
}

impl TestSocket {
    pub async fn send_message(&mut self, message: Value) {
        self.0
            .send(Message::text(message.to_string()))
            .await
            .unwrap();
    }

    /// Returns `None` when the socket closes.
    pub async fn receive_message(&mut self) -> Option<Value> {
        loop {
            let frame = tokio::time::timeout(WAIT_TIMEOUT, self.0.next()).await;
            if let Message::Text(text) = frame.expect("timed out waiting for a frame")?.ok()? {
                return Some(serde_json::from_str(&text).unwrap());
            }
        }
    }

    /// Skips messages of other types.
    pub async fn wait_for_message(&mut self, message_type: &str) -> Value {
        let search = async {
            while let Some(message) = self.receive_message().await {
                if message["type"] == message_type {
                    return message;
                }
            }
            panic!("the socket closed before {message_type}");
        };
        let message = tokio::time::timeout(WAIT_TIMEOUT, search).await;
        message.unwrap_or_else(|_| panic!("timed out waiting for {message_type}"))
    }
}
