//! Posts Standard Webhooks (<https://www.standardwebhooks.com>) to the monitoring center.

use std::ops::RangeInclusive;
use std::time::Duration;

use anyhow::Context;
use base64::prelude::{BASE64_STANDARD, Engine};
use clap::Args;
use hmac::{Hmac, Mac};
use reqwest::StatusCode;
use reqwest::header::CONTENT_TYPE;
use sha2::Sha256;
use url::Url;

use super::http::{create_client_builder, parse_retry_after};
use crate::config::parse_http_url;
use crate::token::hash_token;

/// Short, because the user is told to call emergency services when a dispatch's attempt fails.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);
const SECRET_BYTE_COUNTS: RangeInclusive<usize> = 24..=64;
const MIN_OPERATOR_TOKEN_LENGTH: usize = 32;

/// All three settings, or none of them.
#[derive(Clone, Default, Args)]
pub struct MonitoringCenterConfig {
    /// The monitoring center's webhook endpoint. Without it, help cannot be requested
    #[arg(long, env = "YARDLIGHT_MONITORING_WEBHOOK_URL", value_parser = parse_http_url)]
    pub monitoring_webhook_url: Option<Url>,
    /// The key that signs webhooks: whsec_ and 24 to 64 bytes in base64
    #[arg(
        long,
        env = "YARDLIGHT_MONITORING_WEBHOOK_SECRET",
        hide_env_values = true
    )]
    pub monitoring_webhook_secret: Option<String>,
    /// The bearer token with which the monitoring center calls the operator API
    #[arg(
        long,
        env = "YARDLIGHT_MONITORING_OPERATOR_TOKEN",
        hide_env_values = true
    )]
    pub monitoring_operator_token: Option<String>,
}

#[derive(Debug, thiserror::Error)]
pub enum WebhookError {
    #[error("the monitoring center did not answer")]
    NoResponse(#[source] reqwest::Error),
    #[error("the monitoring center answered with status {status}")]
    Refused {
        status: StatusCode,
        retry_after: Option<Duration>,
    },
}

pub struct MonitoringCenter {
    http: reqwest::Client,
    webhook_url: Url,
    signer: Hmac<Sha256>,
    operator_token_hash: String,
}

impl MonitoringCenter {
    /// Returns `None` if `config` has no setting.
    pub fn new(config: &MonitoringCenterConfig) -> anyhow::Result<Option<Self>> {
        let (webhook_url, secret, operator_token) = match (
            &config.monitoring_webhook_url,
            &config.monitoring_webhook_secret,
            &config.monitoring_operator_token,
        ) {
            (None, None, None) => return Ok(None),
            (Some(url), Some(secret), Some(token)) => (url, secret.trim(), token.trim()),
            _ => anyhow::bail!(
                "set all or none of YARDLIGHT_MONITORING_WEBHOOK_URL, \
                 YARDLIGHT_MONITORING_WEBHOOK_SECRET and YARDLIGHT_MONITORING_OPERATOR_TOKEN"
            ),
        };
        anyhow::ensure!(
            operator_token.len() >= MIN_OPERATOR_TOKEN_LENGTH,
            "YARDLIGHT_MONITORING_OPERATOR_TOKEN has fewer than {MIN_OPERATOR_TOKEN_LENGTH} characters"
        );
        let key = decode_secret(secret).context(
            "invalid YARDLIGHT_MONITORING_WEBHOOK_SECRET: expected whsec_ and 24 to 64 bytes in base64",
        )?;
        Ok(Some(Self {
            http: create_client_builder(webhook_url)
                .timeout(REQUEST_TIMEOUT)
                .build()?,
            webhook_url: webhook_url.clone(),
            signer: Hmac::new_from_slice(&key)?,
            operator_token_hash: hash_token(operator_token),
        }))
    }

    /// Compares hashes, so the time taken reveals nothing about the token.
    pub fn is_operator_token(&self, token: &str) -> bool {
        hash_token(token) == self.operator_token_hash
    }

    /// Makes one attempt. Only a 2xx status is success.
    pub async fn post_webhook(&self, webhook_id: &str, body: &str) -> Result<(), WebhookError> {
        // The receiver compares the timestamp with its own clock, so it is the system's time.
        let timestamp = jiff::Timestamp::now().as_second();
        let response = self
            .http
            .post(self.webhook_url.clone())
            .header(CONTENT_TYPE, "application/json")
            .header("webhook-id", webhook_id)
            .header("webhook-timestamp", timestamp)
            .header(
                "webhook-signature",
                self.sign_webhook(webhook_id, timestamp, body),
            )
            .body(body.to_owned())
            .send()
            .await
            .map_err(|error| WebhookError::NoResponse(error.without_url()))?;
        if response.status().is_success() {
            return Ok(());
        }
        Err(WebhookError::Refused {
            status: response.status(),
            retry_after: parse_retry_after(response.headers()),
        })
    }

    /// Returns the value of the `webhook-signature` header.
    pub fn sign_webhook(&self, webhook_id: &str, unix_seconds: i64, body: &str) -> String {
        let signer = self
            .signer
            .clone()
            .chain_update(format!("{webhook_id}.{unix_seconds}.{body}"));
        format!(
            "v1,{}",
            BASE64_STANDARD.encode(signer.finalize().into_bytes())
        )
    }
}

fn decode_secret(secret: &str) -> Option<Vec<u8>> {
    let key = BASE64_STANDARD
        .decode(secret.strip_prefix("whsec_")?)
        .ok()?;
    SECRET_BYTE_COUNTS.contains(&key.len()).then_some(key)
}
