//! Settings, read from the environment and validated at start. `docs/settings.md` lists them.

use std::net::SocketAddr;
use std::path::PathBuf;

use clap::{Args, Parser, ValueEnum};
use url::Url;

use crate::clients::apns::ApnsConfig;
use crate::clients::fcm::FcmConfig;
use crate::clients::mail::MailConfig;
use crate::clients::monitoring_center::MonitoringCenterConfig;
use crate::clients::storage::StorageConfig;
use crate::passkeys::PasskeyConfig;
use crate::verification::DetectorConfig;

#[derive(Clone, Parser)]
pub struct Config {
    /// The IP address and port on which the API listens
    #[arg(
        long,
        env = "YARDLIGHT_LISTEN_ADDRESS",
        default_value = "127.0.0.1:4000"
    )]
    pub listen_address: SocketAddr,
    /// The IP address and port of GET /metrics, which takes no token [default: no metrics]
    #[arg(long, env = "YARDLIGHT_METRICS_LISTEN_ADDRESS")]
    pub metrics_listen_address: Option<SocketAddr>,
    /// The address at which phones and gateways reach the API
    #[arg(long, env = "YARDLIGHT_PUBLIC_URL", value_parser = parse_http_url)]
    pub public_url: Url,
    /// The number of reverse proxies in front of the server that append to X-Forwarded-For
    #[arg(long, env = "YARDLIGHT_TRUSTED_PROXY_COUNT", default_value_t = 0)]
    pub trusted_proxy_count: usize,
    #[arg(long, env = "YARDLIGHT_LOG_FORMAT", value_enum, default_value = "json")]
    pub log_format: LogFormat,
    /// Directives in the syntax of tracing-subscriber's EnvFilter
    #[arg(
        long,
        env = "YARDLIGHT_LOG_FILTER",
        default_value = "warn,yardlight_server=info"
    )]
    pub log_filter: String,

    #[command(flatten)]
    pub apns: ApnsConfig,

    #[command(flatten)]
    pub database: DatabaseConfig,

    #[command(flatten)]
    pub detector: DetectorConfig,

    #[command(flatten)]
    pub fcm: FcmConfig,

    #[command(flatten)]
    pub mail: MailConfig,

    #[command(flatten)]
    pub monitoring_center: MonitoringCenterConfig,

    #[command(flatten)]
    pub passkeys: PasskeyConfig,

    #[command(flatten)]
    pub storage: StorageConfig,
}

#[derive(Clone, Args)]
pub struct DatabaseConfig {
    /// The SQLite file
    #[arg(long, env = "YARDLIGHT_DATABASE_PATH")]
    pub database_path: PathBuf,
}

impl DatabaseConfig {
    pub(crate) fn describe_open_failure(&self) -> String {
        let path = self.database_path.display();
        format!("cannot open YARDLIGHT_DATABASE_PATH {path}")
    }
}

#[derive(Clone, Copy, ValueEnum)]
pub enum LogFormat {
    Json,
    Text,
}

pub fn parse_http_url(text: &str) -> Result<Url, String> {
    match Url::parse(text) {
        Ok(url) if matches!(url.scheme(), "http" | "https") => Ok(url),
        _ => Err("expected a URL that starts with https:// or http://".to_owned()),
    }
}
