use std::collections::HashMap;
use std::net::SocketAddr;
use std::path::Path;
use std::sync::{Arc, Mutex};

use aws_lc_rs::signature::{ECDSA_P256_SHA256_FIXED_SIGNING, EcdsaKeyPair};
use axum::extract::{self, State};
use axum::http::{HeaderMap, StatusCode};
use axum::response::{IntoResponse, Response};
use axum::routing::post;
use axum::{Json, Router};
use base64::prelude::{BASE64_STANDARD, Engine};
use serde_json::{Value, json};
use yardlight_server::clients::apns::ApnsConfig;

use super::app::serve_on_loopback;
use super::{TestApp, TestUser, wait_for};

#[derive(Clone, Debug)]
pub struct ReceivedPush {
    pub title: String,
    pub body: String,
    /// The `NotificationTarget`.
    pub data: Value,
    pub collapse_id: String,
    pub interruption_level: String,
    pub authorization: String,
}

/// An error response of APNs.
#[derive(Clone)]
pub struct ApnsFailure {
    pub status: u16,
    pub body: Value,
    pub retry_after_seconds: Option<u64>,
}

impl ApnsFailure {
    pub fn new(status: u16, reason: &str) -> Self {
        Self {
            status,
            body: json!({ "reason": reason }),
            retry_after_seconds: None,
        }
    }
}

#[derive(Default)]
struct DeviceState {
    pushes: Vec<ReceivedPush>,
    failure: Option<ApnsFailure>,
    request_count: usize,
}

/// Keeps what the server sends to APNs. The receivers in `dev/push` check the protocols themselves.
#[derive(Clone)]
pub struct ApnsSink {
    address: SocketAddr,
    devices: Devices,
}

type Devices = Arc<Mutex<HashMap<String, DeviceState>>>;

impl ApnsSink {
    pub async fn start() -> Self {
        let devices = Devices::default();
        let router = Router::new()
            .route("/3/device/{token}", post(receive_push))
            .with_state(devices.clone());
        Self {
            address: serve_on_loopback(router).await,
            devices,
        }
    }

    /// Writes a new signing key into `directory`, and returns the server's APNs settings.
    pub fn create_config(&self, directory: &Path) -> ApnsConfig {
        let key_pair = EcdsaKeyPair::generate(&ECDSA_P256_SHA256_FIXED_SIGNING).unwrap();
        let key = BASE64_STANDARD.encode(key_pair.to_pkcs8v1().unwrap());
        let key_path = directory.join("apns.p8");
        let key_pem = format!("-----BEGIN PRIVATE KEY-----\n{key}\n-----END PRIVATE KEY-----\n");
        std::fs::write(&key_path, key_pem).unwrap();
        ApnsConfig {
            apns_key_path: Some(key_path),
            apns_key_id: Some("TESTKEY001".to_owned()),
            apns_team_id: Some("TESTTEAM01".to_owned()),
            apns_topic: Some("com.example.yardlight".to_owned()),
            apns_url: format!("http://{}", self.address).parse().unwrap(),
        }
    }
}

async fn receive_push(
    State(devices): State<Devices>,
    extract::Path(token): extract::Path<String>,
    headers: HeaderMap,
    Json(payload): Json<Value>,
) -> Response {
    let mut devices = devices.lock().unwrap();
    let device = devices.entry(token).or_default();
    device.request_count += 1;
    if let Some(failure) = device.failure.clone() {
        let retry_after = failure
            .retry_after_seconds
            .map(|seconds| [("retry-after", seconds)]);
        return (
            StatusCode::from_u16(failure.status).unwrap(),
            retry_after,
            Json(failure.body),
        )
            .into_response();
    }
    let get_header = |name: &str| headers[name].to_str().unwrap().to_owned();
    let get_text = |pointer| {
        payload
            .pointer(pointer)
            .unwrap()
            .as_str()
            .unwrap()
            .to_owned()
    };
    device.pushes.push(ReceivedPush {
        title: get_text("/aps/alert/title"),
        body: get_text("/aps/alert/body"),
        data: payload["body"].clone(),
        collapse_id: get_header("apns-collapse-id"),
        interruption_level: get_text("/aps/interruption-level"),
        authorization: get_header("authorization"),
    });
    StatusCode::OK.into_response()
}

/// An iPhone that is registered for pushes.
pub struct TestPhone {
    pub token: String,
    devices: Devices,
}

impl TestApp {
    pub async fn register_phone(&self, user: &TestUser) -> TestPhone {
        let phone = TestPhone {
            token: hex::encode(rand::random::<[u8; 32]>()),
            devices: self.apns.devices.clone(),
        };
        phone.register_for(user).await;
        phone
    }
}

impl TestPhone {
    pub async fn register_for(&self, user: &TestUser) {
        let device = json!({ "platform": "ios", "token": self.token });
        user.put("/me/push-device", device).await.expect_success();
    }

    /// Waits for the oldest push, and removes it.
    pub async fn take_push(&self) -> ReceivedPush {
        wait_for("a push", async || {
            self.access_state(|state| (!state.pushes.is_empty()).then(|| state.pushes.remove(0)))
        })
        .await
    }

    /// The pushes that have arrived and were not taken. Call `wait_for_idle_jobs` first.
    pub fn list_pushes(&self) -> Vec<ReceivedPush> {
        self.access_state(|state| state.pushes.clone())
    }

    /// Makes APNs answer with `failure` for this phone, or accept pushes again for `None`.
    pub fn set_failure(&self, failure: Option<ApnsFailure>) {
        self.access_state(|state| state.failure = failure);
    }

    /// Counts failed requests too.
    pub fn count_requests(&self) -> usize {
        self.access_state(|state| state.request_count)
    }

    fn access_state<T>(&self, access: impl FnOnce(&mut DeviceState) -> T) -> T {
        access(
            self.devices
                .lock()
                .unwrap()
                .entry(self.token.clone())
                .or_default(),
        )
    }
}
