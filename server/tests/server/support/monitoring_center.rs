use std::sync::{Arc, Mutex};

use axum::extract::State;
use axum::http::header::RETRY_AFTER;
use axum::http::{HeaderMap, StatusCode};
use axum::response::{IntoResponse, Redirect, Response};
use axum::routing::post;
use axum::{Json, Router};
use serde_json::Value;
use yardlight_server::clients::monitoring_center::MonitoringCenterConfig;

use super::app::serve_on_loopback;
use super::wait_for;

pub const OPERATOR_TOKEN: &str = "operator-token-of-the-test-monitoring-center";
pub const WEBHOOK_SECRET: &str = "whsec_MDEyMzQ1Njc4OWFiY2RlZjAxMjM0NTY3";

#[derive(Clone, Debug, PartialEq)]
pub struct ReceivedWebhook {
    pub id: String,
    pub body: Value,
}

#[derive(Clone, Copy, Default)]
pub enum CenterResponse {
    #[default]
    Success,
    ServerError,
    /// Answers 429 with this many seconds in `Retry-After`.
    RetryAfter(u64),
    /// Redirects to a path that answers 200.
    Redirect,
    Timeout,
}

#[derive(Default)]
struct CenterState {
    webhooks: Vec<ReceivedWebhook>,
    response: CenterResponse,
}

/// A webhook endpoint that keeps every attempt. The end-to-end tests verify the signatures.
pub struct TestCenter {
    pub config: MonitoringCenterConfig,
    state: Arc<Mutex<CenterState>>,
}

pub fn build_center_config(webhook_url: &str) -> MonitoringCenterConfig {
    MonitoringCenterConfig {
        monitoring_webhook_url: Some(webhook_url.parse().unwrap()),
        monitoring_webhook_secret: Some(WEBHOOK_SECRET.to_owned()),
        monitoring_operator_token: Some(OPERATOR_TOKEN.to_owned()),
    }
}

impl TestCenter {
    pub async fn start() -> Self {
        let state = Arc::default();
        let router = Router::new()
            .route("/webhooks", post(receive_webhook))
            .fallback(async || StatusCode::OK)
            .with_state(Arc::clone(&state));
        let address = serve_on_loopback(router).await;
        Self {
            config: build_center_config(&format!("http://{address}/webhooks")),
            state,
        }
    }

    pub fn set_response(&self, response: CenterResponse) {
        self.state.lock().unwrap().response = response;
    }

    pub fn list_webhooks(&self, webhook_type: &str) -> Vec<ReceivedWebhook> {
        let state = self.state.lock().unwrap();
        state
            .webhooks
            .iter()
            .filter(|webhook| webhook.body["type"] == webhook_type)
            .cloned()
            .collect()
    }

    /// Waits for the oldest attempt of `webhook_type`, and removes it.
    pub async fn take_webhook(&self, webhook_type: &str) -> ReceivedWebhook {
        wait_for(&format!("a {webhook_type} webhook"), async || {
            let webhooks = &mut self.state.lock().unwrap().webhooks;
            let index = webhooks
                .iter()
                .position(|webhook| webhook.body["type"] == webhook_type)?;
            Some(webhooks.remove(index))
        })
        .await
    }

    pub async fn take_webhook_data(&self, webhook_type: &str) -> Value {
        self.take_webhook(webhook_type).await.body["data"].take()
    }
}

async fn receive_webhook(
    State(state): State<Arc<Mutex<CenterState>>>,
    headers: HeaderMap,
    Json(body): Json<Value>,
) -> Response {
    let id = headers["webhook-id"].to_str().unwrap().to_owned();
    let response = {
        let mut state = state.lock().unwrap();
        state.webhooks.push(ReceivedWebhook { id, body });
        state.response
    };
    match response {
        CenterResponse::Success => StatusCode::NO_CONTENT.into_response(),
        CenterResponse::ServerError => StatusCode::INTERNAL_SERVER_ERROR.into_response(),
        CenterResponse::RetryAfter(seconds) => {
            (StatusCode::TOO_MANY_REQUESTS, [(RETRY_AFTER, seconds)]).into_response()
        }
        CenterResponse::Redirect => Redirect::to("/sign-in").into_response(),
        CenterResponse::Timeout => std::future::pending().await,
    }
}
