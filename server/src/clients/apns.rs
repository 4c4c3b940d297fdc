//! Pushes to iOS through the Apple Push Notification service.

use std::path::PathBuf;
use std::time::Duration;

use anyhow::{Context, anyhow};
use clap::Args;
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use reqwest::{Response, StatusCode};
use serde::Deserialize;
use serde_json::{Value, json};
use url::Url;
use yardlight_protocol::Timestamp;

use super::http::{create_client_builder, parse_retry_after};
use super::token_cache::TokenCache;
use crate::config::parse_http_url;
use crate::push::{PushError, PushMessage, Urgency};

const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);
/// APNs refuses a token that is renewed within 20 minutes, or is older than 60.
const PROVIDER_TOKEN_LIFETIME: Duration = Duration::from_mins(40);

#[derive(Clone, Args)]
pub struct ApnsConfig {
    /// The .p8 file of an APNs key. Without it, iOS devices get no pushes
    #[arg(long, env = "YARDLIGHT_APNS_KEY_PATH")]
    pub apns_key_path: Option<PathBuf>,
    #[arg(long, env = "YARDLIGHT_APNS_KEY_ID", requires = "apns_key_path")]
    pub apns_key_id: Option<String>,
    #[arg(long, env = "YARDLIGHT_APNS_TEAM_ID", requires = "apns_key_path")]
    pub apns_team_id: Option<String>,
    /// The iOS app's bundle identifier
    #[arg(long, env = "YARDLIGHT_APNS_TOPIC", requires = "apns_key_path")]
    pub apns_topic: Option<String>,
    /// Development builds of the app need https://api.sandbox.push.apple.com
    #[arg(long, env = "YARDLIGHT_APNS_URL", value_parser = parse_http_url, default_value = "https://api.push.apple.com")]
    pub apns_url: Url,
}

pub struct ApnsClient {
    http: reqwest::Client,
    url: Url,
    key: EncodingKey,
    key_id: String,
    team_id: String,
    topic: String,
    provider_token: TokenCache,
}

#[derive(Default, Deserialize)]
struct ErrorBody {
    reason: String,
    /// With status 410, the Unix time in milliseconds at which the device token became invalid.
    timestamp: Option<i64>,
}

impl ApnsClient {
    /// Returns `None` if APNs is not configured.
    pub fn new(config: &ApnsConfig) -> anyhow::Result<Option<Self>> {
        let Some(key_path) = &config.apns_key_path else {
            return Ok(None);
        };
        let key_context = || format!("invalid YARDLIGHT_APNS_KEY_PATH {}", key_path.display());
        let key_pem = std::fs::read(key_path).with_context(key_context)?;
        let client = Self {
            http: create_client_builder(&config.apns_url)
                .http2_prior_knowledge()
                .pool_idle_timeout(None)
                .timeout(REQUEST_TIMEOUT)
                .build()?,
            url: config.apns_url.clone(),
            key: EncodingKey::from_ec_pem(&key_pem).with_context(key_context)?,
            key_id: config
                .apns_key_id
                .clone()
                .context("YARDLIGHT_APNS_KEY_ID is not set")?,
            team_id: config
                .apns_team_id
                .clone()
                .context("YARDLIGHT_APNS_TEAM_ID is not set")?,
            topic: config
                .apns_topic
                .clone()
                .context("YARDLIGHT_APNS_TOPIC is not set")?,
            provider_token: TokenCache::default(),
        };
        // Only signing shows whether the key is on the right curve.
        client
            .sign_provider_token(Timestamp::MIN)
            .with_context(key_context)?;
        Ok(Some(client))
    }

    pub async fn send_push(
        &self,
        device_token: &str,
        message: &PushMessage,
        now: Timestamp,
    ) -> Result<(), PushError> {
        let create_token = async { Ok((self.sign_provider_token(now)?, PROVIDER_TOKEN_LIFETIME)) };
        let provider_token = self.provider_token.get_or_create(now, create_token).await?;
        let mut url = self.url.clone();
        url.set_path(&format!("/3/device/{device_token}"));
        let response = self
            .http
            .post(url)
            .bearer_auth(&provider_token)
            .header("apns-topic", &self.topic)
            .header("apns-push-type", "alert")
            .header("apns-priority", 10)
            .header(
                "apns-expiration",
                jiff::Timestamp::from(message.expires_at).as_second(),
            )
            .header("apns-collapse-id", &message.replacement_key)
            .json(&build_payload(message))
            .send()
            .await?;
        if response.status().is_success() {
            return Ok(());
        }
        Err(self.convert_error(response, &provider_token).await)
    }

    fn sign_provider_token(&self, now: Timestamp) -> anyhow::Result<String> {
        let header = Header {
            kid: Some(self.key_id.clone()),
            ..Header::new(Algorithm::ES256)
        };
        let claims = json!({ "iss": self.team_id, "iat": jiff::Timestamp::from(now).as_second() });
        Ok(jsonwebtoken::encode(&header, &claims, &self.key)?)
    }

    async fn convert_error(&self, response: Response, provider_token: &str) -> PushError {
        let status = response.status();
        let retry_after = parse_retry_after(response.headers());
        let body: ErrorBody = response.json().await.unwrap_or_default();
        if body.reason == "ExpiredProviderToken" {
            self.provider_token.discard(provider_token).await;
        }
        // A refused provider token is no fault of the push, which can go out once that is fixed.
        let is_temporary = status.is_server_error()
            || status == StatusCode::TOO_MANY_REQUESTS
            || matches!(
                body.reason.as_str(),
                "ExpiredProviderToken" | "InvalidProviderToken" | "IdleTimeout"
            );
        let cause = anyhow!("APNs answered {status}: {}", body.reason);
        match status {
            StatusCode::GONE => PushError::Unregistered {
                since: body.timestamp.map(Timestamp::from_millis),
            },
            _ if is_temporary => PushError::Unavailable { retry_after, cause },
            _ => PushError::Rejected(cause),
        }
    }
}

fn build_payload(message: &PushMessage) -> Value {
    let mut aps = json!({
        "alert": { "title": message.title, "body": message.body },
        "interruption-level": match message.urgency {
            Urgency::Passive => "passive",
            Urgency::Normal => "active",
            Urgency::TimeSensitive => "time-sensitive",
        },
    });
    if message.urgency != Urgency::Passive {
        aps["sound"] = json!("default");
    }
    if let Some(site_id) = message.target.get_site_id() {
        aps["thread-id"] = json!(site_id);
    }
    // expo-notifications gives the app only the top-level `body` as a notification's data.
    json!({ "aps": aps, "body": message.target })
}
