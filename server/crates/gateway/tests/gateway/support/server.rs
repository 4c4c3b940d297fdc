//! The server's side of the gateway API, with what it receives open to inspection.

use std::collections::{HashMap, HashSet};
use std::sync::{Arc, Mutex, MutexGuard};
use std::time::Duration;

use axum::body::Bytes;
use axum::extract::ws::{Message, WebSocket, WebSocketUpgrade};
use axum::extract::{Multipart, Path, State};
use axum::http::{HeaderMap, StatusCode};
use axum::response::{IntoResponse, Response};
use axum::routing::{get, post, put};
use axum::{Json, Router};
use serde_json::{Value, json};
use tokio::net::TcpListener;
use tokio::sync::mpsc;
use url::Url;
use yardlight_protocol::{
    CameraId, CameraReport, ControlMessage, GatewayMessage, OrgId, Pairing, RegistrationRequest,
    RequestError, SiteId, StatusReport, Timestamp, TrackReport, TypedRequest,
};

use super::wait_for;

pub const PAIRING_CODE: &str = "7KQ4-M2XD";

#[derive(Clone)]
pub struct ReceivedTrack {
    pub camera_id: CameraId,
    pub report: TrackReport,
    /// The name and content of each part after the report.
    pub jpeg_parts: Vec<(String, Bytes)>,
}

#[derive(Default)]
pub struct ServerState {
    pub tokens: HashSet<String>,
    pub revoked_tokens: HashSet<String>,
    pub pairing: Option<Pairing>,
    /// How far the server's clock is ahead of the system's.
    pub clock_offset: Duration,
    pub status: Option<StatusReport>,
    pub tracks: Vec<ReceivedTrack>,
    /// Answers track uploads in place of accepting them.
    pub track_rejection: Option<fn() -> Response>,
    pub rejected_track_count: usize,
    pub snapshots: Vec<Bytes>,
    socket: Option<mpsc::UnboundedSender<ControlMessage>>,
    replies: HashMap<u64, Result<Value, RequestError>>,
}

#[derive(Clone)]
pub struct TestServer {
    pub url: Url,
    state: Arc<Mutex<ServerState>>,
}

pub fn generate_pairing() -> Pairing {
    Pairing {
        org_id: OrgId::generate(),
        site_id: SiteId::generate(),
    }
}

impl TestServer {
    pub async fn start(pairing: Option<Pairing>) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let server = Self {
            url: format!("http://{}", listener.local_addr().unwrap())
                .parse()
                .unwrap(),
            state: Arc::new(Mutex::new(ServerState {
                pairing,
                ..ServerState::default()
            })),
        };
        let router = Router::new()
            .route("/gateway/registration", post(register_gateway))
            .route("/gateway/socket", get(open_socket))
            .route("/gateway/cameras/{id}/tracks", post(receive_track))
            .route("/gateway/cameras/{id}/snapshot", put(receive_snapshot))
            .with_state(server.clone());
        tokio::spawn(axum::serve(listener, router).into_future());
        server
    }

    pub fn lock_state(&self) -> MutexGuard<'_, ServerState> {
        self.state.lock().unwrap()
    }

    pub fn now(&self) -> Timestamp {
        Timestamp::now() + self.lock_state().clock_offset
    }

    /// Closes the socket and forgets the status.
    pub fn disconnect_gateway(&self) {
        let mut state = self.lock_state();
        state.socket = None;
        state.status = None;
    }

    pub async fn send_request<R: TypedRequest>(
        &self,
        request: R,
    ) -> Result<R::Reply, RequestError> {
        let socket = wait_for("the socket", async || self.lock_state().socket.clone()).await;
        let id = rand::random();
        socket
            .send(ControlMessage::Request {
                id,
                request: request.into(),
            })
            .unwrap();
        let reply = wait_for("the reply", async || self.lock_state().replies.remove(&id)).await;
        reply.map(|value| serde_json::from_value(value).unwrap())
    }

    pub async fn wait_for_status(&self) -> StatusReport {
        wait_for("a status report", async || self.lock_state().status.clone()).await
    }

    pub async fn wait_for_camera(&self, condition: impl Fn(&CameraReport) -> bool) -> CameraReport {
        wait_for("a matching camera report", async || {
            self.lock_state()
                .status
                .clone()?
                .cameras
                .into_iter()
                .find(&condition)
        })
        .await
    }

    pub async fn wait_for_online_camera(&self) -> CameraReport {
        self.wait_for_camera(|report| report.is_online).await
    }

    pub async fn wait_for_tracks(&self, min_count: usize) -> Vec<ReceivedTrack> {
        wait_for(&format!("{min_count} track reports"), async || {
            Some(self.lock_state().tracks.clone()).filter(|tracks| tracks.len() >= min_count)
        })
        .await
    }

    async fn serve_socket(self, mut socket: WebSocket) {
        let (sender, mut outgoing) = mpsc::unbounded_channel();
        let code = ControlMessage::PairingCode {
            code: PAIRING_CODE.to_owned(),
            expires_at: self.now() + Duration::from_mins(15),
        };
        sender
            .send(
                self.lock_state()
                    .pairing
                    .map_or(code, ControlMessage::Paired),
            )
            .unwrap();
        self.lock_state().socket = Some(sender);
        loop {
            let reply = tokio::select! {
                biased;
                message = outgoing.recv() => match message {
                    Some(message) => Some(message),
                    None => return,
                },
                frame = socket.recv() => match frame {
                    Some(Ok(Message::Text(text))) => self.handle_message(&text),
                    _ => return,
                },
            };
            if let Some(reply) = reply {
                socket
                    .send(Message::text(json!(reply).to_string()))
                    .await
                    .ok();
            }
        }
    }

    fn handle_message(&self, text: &str) -> Option<ControlMessage> {
        let now = self.now();
        let mut state = self.lock_state();
        match serde_json::from_str(text).unwrap() {
            GatewayMessage::TimeRequest => return Some(ControlMessage::Time { now }),
            GatewayMessage::Status(status) => state.status = Some(status),
            GatewayMessage::Reply { id, value } => drop(state.replies.insert(id, Ok(value))),
            GatewayMessage::Failure { id, error } => drop(state.replies.insert(id, Err(error))),
        }
        None
    }
}

async fn register_gateway(
    State(server): State<TestServer>,
    Json(request): Json<RegistrationRequest>,
) -> StatusCode {
    let mut state = server.lock_state();
    if state.revoked_tokens.contains(&request.token) {
        return StatusCode::GONE;
    }
    state.tokens.insert(request.token);
    StatusCode::OK
}

async fn open_socket(
    State(server): State<TestServer>,
    headers: HeaderMap,
    upgrade: WebSocketUpgrade,
) -> Response {
    let token = headers["authorization"]
        .to_str()
        .unwrap()
        .trim_start_matches("Bearer ");
    if !server.lock_state().tokens.contains(token) {
        return StatusCode::UNAUTHORIZED.into_response();
    }
    upgrade.on_upgrade(|socket| server.serve_socket(socket))
}

async fn receive_track(
    State(server): State<TestServer>,
    Path(camera_id): Path<CameraId>,
    mut multipart: Multipart,
) -> Response {
    let mut parts = Vec::new();
    while let Some(field) = multipart.next_field().await.unwrap() {
        parts.push((
            field.name().unwrap().to_owned(),
            field.bytes().await.unwrap(),
        ));
    }
    let mut state = server.lock_state();
    if let Some(build_rejection) = state.track_rejection {
        state.rejected_track_count += 1;
        return build_rejection();
    }
    let report = serde_json::from_slice(&parts.remove(0).1).unwrap();
    state.tracks.push(ReceivedTrack {
        camera_id,
        report,
        jpeg_parts: parts,
    });
    StatusCode::NO_CONTENT.into_response()
}

async fn receive_snapshot(State(server): State<TestServer>, jpeg: Bytes) {
    server.lock_state().snapshots.push(jpeg);
}
