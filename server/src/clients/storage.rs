//! Clips, thumbnails and snapshots in an S3-compatible bucket.

use std::time::Duration;

use anyhow::anyhow;
use aws_sdk_s3::Client;
use aws_sdk_s3::config::timeout::TimeoutConfig;
use aws_sdk_s3::config::{
    Credentials, Region, RequestChecksumCalculation, ResponseChecksumValidation,
};
use aws_sdk_s3::presigning::PresigningConfig;
pub use aws_sdk_s3::primitives::ByteStream;
use clap::Args;
use futures_util::{StreamExt, TryStreamExt, stream};
use url::Url;

use crate::config::parse_http_url;
use crate::error::{ApiError, ErrorCode};

pub const SIGNED_URL_LIFETIME: Duration = Duration::from_mins(5);
const CONNECT_TIMEOUT: Duration = Duration::from_secs(5);
/// Short, because a site uploads one clip at a time and a hung request delays the others.
const RESPONSE_TIMEOUT: Duration = Duration::from_secs(15);
const MIN_UPLOAD_BYTES_PER_SECOND: u64 = 250_000;
const DELETE_CONCURRENCY: usize = 4;

#[derive(Clone, Args)]
pub struct StorageConfig {
    #[arg(long, env = "YARDLIGHT_S3_BUCKET")]
    pub s3_bucket: String,
    #[arg(long, env = "YARDLIGHT_S3_REGION", default_value = "us-east-1")]
    pub s3_region: String,
    /// The address of a store other than Amazon S3
    #[arg(long, env = "YARDLIGHT_S3_ENDPOINT", value_parser = parse_http_url)]
    pub s3_endpoint: Option<Url>,
    /// The address at which phones reach the store [default: the endpoint]
    #[arg(long, env = "YARDLIGHT_S3_PUBLIC_ENDPOINT", value_parser = parse_http_url)]
    pub s3_public_endpoint: Option<Url>,
    #[arg(long, env = "YARDLIGHT_S3_ACCESS_KEY_ID")]
    pub s3_access_key_id: String,
    #[arg(long, env = "YARDLIGHT_S3_SECRET_ACCESS_KEY", hide_env_values = true)]
    pub s3_secret_access_key: String,
}

#[derive(Debug, thiserror::Error)]
#[error("cannot {operation} object {key}: {cause:#}")]
pub struct StorageError {
    operation: &'static str,
    key: String,
    cause: anyhow::Error,
}

impl StorageError {
    fn new(operation: &'static str, key: &str, cause: impl Into<anyhow::Error>) -> Self {
        Self {
            operation,
            key: key.to_owned(),
            cause: cause.into(),
        }
    }
}

impl From<StorageError> for ApiError {
    fn from(error: StorageError) -> Self {
        tracing::error!("{error}");
        Self::new(
            ErrorCode::StorageUnavailable,
            "Video storage is not available. Try again.",
        )
    }
}

pub struct Storage {
    client: Client,
    /// The host is part of a signature, so URLs are signed for the address that phones use.
    signing_client: Client,
    bucket: String,
}

impl Storage {
    pub fn new(config: &StorageConfig) -> Self {
        let endpoint = config.s3_endpoint.as_ref();
        Self {
            client: create_client(config, endpoint),
            signing_client: create_client(config, config.s3_public_endpoint.as_ref().or(endpoint)),
            bucket: config.s3_bucket.clone(),
        }
    }

    pub async fn put_object(
        &self,
        key: &str,
        content_type: &str,
        body: ByteStream,
    ) -> Result<(), StorageError> {
        let transfer_time = Duration::from_secs(body.size_hint().0 / MIN_UPLOAD_BYTES_PER_SECOND);
        let request = self.client.put_object().bucket(&self.bucket).key(key);
        let response = request.content_type(content_type).body(body).send();
        await_response("put", key, RESPONSE_TIMEOUT + transfer_time, response).await?;
        Ok(())
    }

    /// Succeeds for a key that does not exist.
    pub async fn delete_object(&self, key: &str) -> Result<(), StorageError> {
        let request = self.client.delete_object().bucket(&self.bucket).key(key);
        await_response("delete", key, RESPONSE_TIMEOUT, request.send()).await?;
        Ok(())
    }

    /// Sends one request per key, because several stores refuse the SDK's `DeleteObjects` checksum.
    pub async fn delete_objects(&self, keys: Vec<String>) -> Result<(), StorageError> {
        stream::iter(keys)
            .map(Ok)
            .try_for_each_concurrent(DELETE_CONCURRENCY, |key| async move {
                self.delete_object(&key).await
            })
            .await
    }

    /// Returns a GET URL that is valid for `SIGNED_URL_LIFETIME`. Makes no network request.
    pub async fn sign_url(&self, key: &str) -> Result<String, StorageError> {
        let signing = async {
            let request = self
                .signing_client
                .get_object()
                .bucket(&self.bucket)
                .key(key);
            let config = PresigningConfig::expires_in(SIGNED_URL_LIFETIME)?;
            anyhow::Ok(request.presigned(config).await?.uri().to_owned())
        };
        signing
            .await
            .map_err(|error| StorageError::new("sign", key, error))
    }
}

async fn await_response<T, E: Into<anyhow::Error>>(
    operation: &'static str,
    key: &str,
    timeout: Duration,
    response: impl Future<Output = Result<T, E>>,
) -> Result<T, StorageError> {
    let result = match tokio::time::timeout(timeout, response).await {
        Ok(result) => result.map_err(Into::into),
        Err(_) => Err(anyhow!("no response within {timeout:?}")),
    };
    result.map_err(|cause: anyhow::Error| StorageError::new(operation, key, cause))
}

fn create_client(config: &StorageConfig, endpoint: Option<&Url>) -> Client {
    let credentials = Credentials::new(
        &config.s3_access_key_id,
        &config.s3_secret_access_key,
        None,
        None,
        "settings",
    );
    let timeouts = TimeoutConfig::builder()
        .connect_timeout(CONNECT_TIMEOUT)
        .build();
    let mut builder = aws_sdk_s3::Config::builder()
        .region(Region::new(config.s3_region.clone()))
        .credentials_provider(credentials)
        .timeout_config(timeouts)
        // Several S3-compatible stores reject the default aws-chunked checksums.
        .request_checksum_calculation(RequestChecksumCalculation::WhenRequired)
        .response_checksum_validation(ResponseChecksumValidation::WhenRequired);
    if let Some(endpoint) = endpoint {
        builder = builder
            .endpoint_url(endpoint.as_str())
            .force_path_style(true);
    }
    Client::from_conf(builder.build())
}
