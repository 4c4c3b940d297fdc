use std::collections::VecDeque;
use std::ops::Deref;

use serde::Serialize;
use serde_json::json;
use yardlight_protocol::{
    CameraId, CameraKey, CameraOrigin, CameraReport, ControlMessage, DiskStatus, GatewayMessage,
    GatewayRequest, RequestError, StatusReport, Timestamp,
};
use yardlight_server::gateways::pair_gateway;
use yardlight_server::token::generate_token;

use super::socket::TestSocket;
use super::{TestApp, TestClient, TestOrg};

/// A scripted gateway on the real socket, which dereferences to its API client. Dropping it
/// disconnects it.
pub struct TestGateway {
    /// Empty if the gateway was already paired when it connected.
    pub pairing_code: String,
    /// Set by `TestApp::pair_gateway`, in the order of the camera names.
    pub camera_ids: Vec<CameraId>,
    /// What `send_status` reports.
    pub status: StatusReport,
    pub socket: TestSocket,
    client: TestClient,
    unread_requests: VecDeque<(u64, GatewayRequest)>,
}

impl Deref for TestGateway {
    type Target = TestClient;

    fn deref(&self) -> &TestClient {
        &self.client
    }
}

/// An online camera whose key derives from `name`.
pub fn build_camera_report(name: &str, now: Timestamp) -> CameraReport {
    CameraReport {
        key: CameraKey::from_identity(name),
        name: name.to_owned(),
        origin: CameraOrigin::ConfigFile,
        host: "192.0.2.20".to_owned(),
        is_online: true,
        last_frame_at: Some(now),
        failure: None,
        has_substream: true,
        keyframe_interval_millis: Some(2000),
        is_lens_covered: false,
        oldest_recording_at: None,
    }
}

impl TestApp {
    /// Starts a server with one org, whose site has a gateway with online cameras.
    pub async fn start_with_gateway(camera_names: &[&str]) -> (Self, TestOrg, TestGateway) {
        let app = Self::start().await;
        let org = app.create_org().await;
        let gateway = app.pair_gateway(&org, camera_names).await;
        (app, org, gateway)
    }

    /// Registers and connects a gateway that is not yet paired.
    pub async fn connect_gateway(&self, camera_names: &[&str]) -> TestGateway {
        let token = generate_token();
        let registration = self
            .anonymous
            .post("/gateway/registration", json!({ "token": token }));
        registration.await.expect_success();
        let status = StatusReport {
            cameras: camera_names
                .iter()
                .map(|name| build_camera_report(name, self.now()))
                .collect(),
            disk: DiskStatus::default(),
        };
        TestGateway::connect(self.anonymous.with_token(&token), status).await
    }

    /// Connects a gateway with online cameras, and pairs it with the org's site.
    pub async fn pair_gateway(&self, org: &TestOrg, camera_names: &[&str]) -> TestGateway {
        let mut gateway = self.connect_gateway(camera_names).await;
        let mut transaction = self.state.database.begin().await.unwrap();
        pair_gateway(
            &self.state,
            &mut transaction,
            org.id,
            org.site_id,
            &gateway.pairing_code,
        )
        .await
        .unwrap();
        transaction.commit().await.unwrap();
        let cameras = gateway.status.cameras.iter();
        gateway.camera_ids = cameras
            .map(|camera| camera.key.to_camera_id(org.site_id))
            .collect();
        gateway
    }
}

impl TestGateway {
    /// `client` has a registered token.
    pub async fn connect(client: TestClient, status: StatusReport) -> Self {
        let mut socket = client.connect_socket("/gateway/socket").await.unwrap();
        let first_message = socket.receive_message().await.unwrap();
        let mut gateway = Self {
            pairing_code: first_message["code"]
                .as_str()
                .unwrap_or_default()
                .to_owned(),
            camera_ids: Vec::new(),
            status,
            socket,
            client,
            unread_requests: VecDeque::new(),
        };
        gateway.send_status().await;
        gateway
    }

    /// Returns the arguments with which `connect` reconnects.
    pub fn disconnect(self) -> (TestClient, StatusReport) {
        (self.client, self.status)
    }

    /// Returns when the server has stored `status`.
    pub async fn send_status(&mut self) {
        self.send_message(GatewayMessage::Status(self.status.clone()))
            .await;
        self.send_message(GatewayMessage::TimeRequest).await;
        while !matches!(self.receive_message().await, ControlMessage::Time { .. }) {}
    }

    /// Returns the next request, and the id to pass to `send_reply` or `send_failure`.
    pub async fn receive_request(&mut self) -> (u64, GatewayRequest) {
        while self.unread_requests.is_empty() {
            self.receive_message().await;
        }
        self.unread_requests.pop_front().unwrap()
    }

    pub async fn send_reply(&mut self, id: u64, reply: impl Serialize) {
        self.send_message(GatewayMessage::Reply {
            id,
            value: json!(reply),
        })
        .await;
    }

    pub async fn send_failure(&mut self, id: u64, error: impl Into<RequestError>) {
        self.send_message(GatewayMessage::Failure {
            id,
            error: error.into(),
        })
        .await;
    }

    async fn send_message(&mut self, message: GatewayMessage) {
        self.socket.send_message(json!(message)).await;
    }

    async fn receive_message(&mut self) -> ControlMessage {
        let json = self
            .socket
            .receive_message()
            .await
            .expect("the socket closed");
        let message = serde_json::from_value(json).unwrap();
        if let ControlMessage::Request { id, request } = &message {
            self.unread_requests.push_back((*id, request.clone()));
        }
        message
    }
}
