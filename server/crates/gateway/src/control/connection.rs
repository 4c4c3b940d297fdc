use std::time::Duration;

use anyhow::{Context, bail};
use reqwest::header::AUTHORIZATION;
use reqwest::{Method, StatusCode};
use sqlx::SqlitePool;
use tokio::net::TcpStream;
use tokio::time::Instant;
use tokio_tungstenite::tungstenite::{self, ClientRequestBuilder};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async_with_config};
use yardlight_protocol::{GatewayRequest, RegistrationRequest, RequestError};

use super::session::Session;
use crate::backoff::Backoff;
use crate::cameras::CameraSetup;
use crate::clock::Clock;
use crate::identity::replace_token;
use crate::recording::Recorder;
use crate::server_client::ServerClient;
use crate::uplink::Uplink;

const HANDSHAKE_TIMEOUT: Duration = Duration::from_secs(15);
const MAX_RECONNECT_DELAY: Duration = Duration::from_secs(4);

pub type Socket = WebSocketStream<MaybeTlsStream<TcpStream>>;

#[derive(Clone)]
pub struct ControlClient {
    pub database: SqlitePool,
    pub server: ServerClient,
    pub clock: Clock,
    pub setup: CameraSetup,
    pub recorder: Recorder,
    pub uplink: Uplink,
}

impl ControlClient {
    /// Keeps a socket open for as long as the future is polled.
    pub async fn run(self) {
        let mut backoff = Backoff::new(MAX_RECONNECT_DELAY);
        let mut previous_error = String::new();
        loop {
            let started_at = Instant::now();
            let result = self.run_connection().await;
            self.server.set_ready(false);
            if started_at.elapsed() > HANDSHAKE_TIMEOUT {
                backoff.reset();
                previous_error.clear();
            }
            if let Err(error) = result.map_err(|error| format!("{error:#}"))
                && error != previous_error
            {
                tracing::warn!("no connection to the server, retrying: {error}");
                previous_error = error;
            }
            tokio::time::sleep(backoff.next_delay()).await;
        }
    }

    pub(super) async fn handle_request(
        &self,
        request: GatewayRequest,
    ) -> Result<serde_json::Value, RequestError> {
        match request {
            GatewayRequest::Camera(request) => self.setup.handle_request(request).await,
            GatewayRequest::Video(request) => {
                self.recorder
                    .handle_request(request, &self.server, &self.uplink)
                    .await
            }
        }
    }

    async fn run_connection(&self) -> anyhow::Result<()> {
        let handshake = tokio::time::timeout(HANDSHAKE_TIMEOUT, self.open_socket());
        match handshake.await.context("the handshake timed out")? {
            Ok(socket) => {
                tracing::info!("connected to the server");
                Session::new(self, socket).run().await
            }
            Err(tungstenite::Error::Http(response))
                if response.status() == StatusCode::UNAUTHORIZED =>
            {
                self.register().await
            }
            Err(error) => bail!("{error}"),
        }
    }

    async fn open_socket(&self) -> tungstenite::Result<Socket> {
        let http_url = self.server.build_url("/gateway/socket");
        let uri = http_url.as_str().replacen("http", "ws", 1).parse()?;
        let request = ClientRequestBuilder::new(uri).with_header(
            AUTHORIZATION.as_str(),
            format!("Bearer {}", self.server.token()),
        );
        let disable_nagle = true;
        let (socket, _) = connect_async_with_config(request, None, disable_nagle).await?;
        Ok(socket)
    }

    /// Registers the token, or replaces it if the server has revoked it.
    async fn register(&self) -> anyhow::Result<()> {
        let response = self
            .server
            .build_request(Method::POST, "/gateway/registration")
            .json(&RegistrationRequest {
                token: self.server.token(),
            })
            .timeout(HANDSHAKE_TIMEOUT)
            .send()
            .await?;
        if response.status() == StatusCode::GONE {
            tracing::warn!("the server revoked this gateway's token; registering a new one");
            self.server.set_token(replace_token(&self.database).await?);
        } else {
            response.error_for_status().context("registration failed")?;
        }
        Ok(())
    }
}
