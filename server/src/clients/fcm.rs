//! Pushes to Android through the HTTP v1 API of Firebase Cloud Messaging.

use std::path::{Path, PathBuf};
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
use crate::push::{PushError, PushMessage};

const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);
const OAUTH_SCOPE: &str = "https://www.googleapis.com/auth/firebase.messaging";
const ASSERTION_LIFETIME_SECONDS: i64 = 3600;
/// An access token is renewed this long before it expires.
const RENEWAL_MARGIN: Duration = Duration::from_mins(5);
/// The delay that FCM asks for after a 429 without `Retry-After`.
const QUOTA_RETRY_DELAY: Duration = Duration::from_mins(1);

#[derive(Clone, Args)]
pub struct FcmConfig {
    /// The JSON key of a Firebase service account. Without it, Android devices get no pushes
    #[arg(long, env = "YARDLIGHT_FCM_SERVICE_ACCOUNT_PATH")]
    pub fcm_service_account_path: Option<PathBuf>,
    #[arg(long, env = "YARDLIGHT_FCM_URL", value_parser = parse_http_url, default_value = "https://fcm.googleapis.com")]
    pub fcm_url: Url,
}

#[derive(Deserialize)]
struct ServiceAccount {
    project_id: String,
    private_key_id: String,
    private_key: String,
    client_email: String,
    token_uri: Url,
}

#[derive(Deserialize)]
struct TokenResponse {
    access_token: String,
    expires_in: u64,
}

pub struct FcmClient {
    http: reqwest::Client,
    oauth_http: reqwest::Client,
    send_url: Url,
    account: ServiceAccount,
    key: EncodingKey,
    access_token: TokenCache,
}

impl FcmClient {
    /// Returns `None` if FCM is not configured.
    pub fn new(config: &FcmConfig) -> anyhow::Result<Option<Self>> {
        let Some(path) = &config.fcm_service_account_path else {
            return Ok(None);
        };
        let client = Self::from_service_account(path, &config.fcm_url).with_context(|| {
            format!(
                "invalid YARDLIGHT_FCM_SERVICE_ACCOUNT_PATH {}",
                path.display()
            )
        })?;
        Ok(Some(client))
    }

    fn from_service_account(path: &Path, base_url: &Url) -> anyhow::Result<Self> {
        let account: ServiceAccount = serde_json::from_slice(&std::fs::read(path)?)?;
        let create_client = |url| create_client_builder(url).timeout(REQUEST_TIMEOUT).build();
        Ok(Self {
            http: create_client(base_url)?,
            oauth_http: create_client(&account.token_uri)?,
            send_url: base_url.join(&format!(
                "/v1/projects/{}/messages:send",
                account.project_id
            ))?,
            key: EncodingKey::from_rsa_pem(account.private_key.as_bytes())?,
            account,
            access_token: TokenCache::default(),
        })
    }

    pub async fn send_push(
        &self,
        device_token: &str,
        message: &PushMessage,
        now: Timestamp,
    ) -> Result<(), PushError> {
        let token_request = self
            .access_token
            .get_or_create(now, self.fetch_access_token(now));
        // This timeout also covers the wait for other pushes' token requests.
        let access_token = tokio::time::timeout(REQUEST_TIMEOUT, token_request)
            .await
            .context("the FCM token endpoint did not answer")??;
        let response = self
            .http
            .post(self.send_url.clone())
            .bearer_auth(&access_token)
            .json(&build_request_body(device_token, message, now))
            .send()
            .await?;
        if response.status().is_success() {
            return Ok(());
        }
        if response.status() == StatusCode::UNAUTHORIZED {
            self.access_token.discard(&access_token).await;
        }
        Err(convert_error(response).await)
    }

    /// Exchanges a signed assertion for an OAuth 2.0 access token and its usable lifetime.
    async fn fetch_access_token(&self, now: Timestamp) -> anyhow::Result<(String, Duration)> {
        let issued_at = jiff::Timestamp::from(now).as_second();
        let header = Header {
            kid: Some(self.account.private_key_id.clone()),
            ..Header::new(Algorithm::RS256)
        };
        let claims = json!({
            "iss": self.account.client_email,
            "scope": OAUTH_SCOPE,
            "aud": self.account.token_uri,
            "iat": issued_at,
            "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
        });
        let assertion = jsonwebtoken::encode(&header, &claims, &self.key)?;
        let response: TokenResponse = self
            .oauth_http
            .post(self.account.token_uri.clone())
            .form(&[
                ("grant_type", "urn:ietf:params:oauth:grant-type:jwt-bearer"),
                ("assertion", &assertion),
            ])
            .send()
            .await
            .and_then(Response::error_for_status)
            .context("cannot get an FCM access token")?
            .json()
            .await?;
        let lifetime = Duration::from_secs(response.expires_in).saturating_sub(RENEWAL_MARGIN);
        Ok((response.access_token, lifetime))
    }
}

/// A data message in the form that expo-notifications displays. FCM keeps each of these for an
/// offline phone, whereas it keeps only the newest notification message.
fn build_request_body(device_token: &str, message: &PushMessage, now: Timestamp) -> Value {
    json!({
        "message": {
            "token": device_token,
            "android": {
                "priority": "HIGH",
                "ttl": format!("{}s", message.expires_at.duration_since(now).as_secs()),
            },
            "data": {
                "title": message.title,
                "message": message.body,
                "body": json!(message.target).to_string(),
                "channelId": message.urgency,
                "tag": message.replacement_key,
            },
        },
    })
}

async fn convert_error(response: Response) -> PushError {
    let status = response.status();
    let retry_after = parse_retry_after(response.headers());
    let body: Value = response.json().await.unwrap_or_default();
    let mut details = body["error"]["details"].as_array().into_iter().flatten();
    let error_code = details
        .find_map(|detail| detail["errorCode"].as_str())
        .or(body["error"]["status"].as_str())
        .unwrap_or_default();
    let cause = anyhow!("FCM answered {status}: {error_code}");
    // A 404 without this code means a wrong project id, not a dead token.
    if error_code == "UNREGISTERED" {
        PushError::Unregistered { since: None }
    } else if status == StatusCode::TOO_MANY_REQUESTS {
        PushError::Unavailable {
            retry_after: retry_after.or(Some(QUOTA_RETRY_DELAY)),
            cause,
        }
    } else if status.is_server_error() || status == StatusCode::UNAUTHORIZED {
        PushError::Unavailable { retry_after, cause }
    } else {
        PushError::Rejected(cause)
    }
}
