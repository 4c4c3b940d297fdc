//! The TOML configuration file. docs/gateway.md lists every setting.

use std::collections::HashSet;
use std::net::{Ipv4Addr, SocketAddrV4};
use std::num::NonZeroUsize;
use std::path::{Path, PathBuf};

use anyhow::{Context, anyhow, ensure};
use serde::de::Error;
use serde::{Deserialize, Deserializer};
use url::Url;
use yardlight_protocol::{CameraKey, MAX_CAMERA_NAME_LENGTH, MAX_CAMERAS_PER_GATEWAY, StreamUrl};

const WS_DISCOVERY_ADDRESS: SocketAddrV4 =
    SocketAddrV4::new(Ipv4Addr::new(239, 255, 255, 250), 3702);
const BYTES_PER_GIGABYTE: f64 = 1e9;

#[derive(Clone, Debug, PartialEq, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Config {
    pub server_url: Url,
    pub data_directory: PathBuf,
    pub model_path: PathBuf,
    pub onnx_runtime_path: PathBuf,
    #[serde(default = "get_default_ffmpeg_path")]
    pub ffmpeg_path: PathBuf,
    /// In the file, a relative path is relative to `data_directory`.
    #[serde(default = "get_default_recording_directory")]
    pub recording_directory: PathBuf,
    pub recording_quota_gigabytes: Option<f64>,
    #[serde(default = "get_default_detector_thread_count")]
    pub detector_thread_count: NonZeroUsize,
    #[serde(default)]
    pub discovery: DiscoveryConfig,
    #[serde(default)]
    pub cameras: Vec<CameraConfig>,
}

#[derive(Clone, Copy, Debug, PartialEq, Deserialize)]
#[serde(default, deny_unknown_fields)]
pub struct DiscoveryConfig {
    pub enabled: bool,
    /// Where probes are sent.
    pub destination: SocketAddrV4,
    /// The local address of the cameras' network, on a host that has several.
    pub interface: Ipv4Addr,
}

#[derive(Clone, PartialEq, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct CameraConfig {
    pub name: String,
    pub main_url: StreamUrl,
    pub sub_url: Option<StreamUrl>,
    pub username: Option<String>,
    #[serde(default, deserialize_with = "deserialize_password")]
    pub password: Option<String>,
}

/// The usual error for a wrong type quotes the value, such as an unquoted numeric password.
fn deserialize_password<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<String>, D::Error> {
    Option::deserialize(deserializer).map_err(|_| D::Error::custom("expected a quoted string"))
}

fn get_default_ffmpeg_path() -> PathBuf {
    "ffmpeg".into()
}

fn get_default_recording_directory() -> PathBuf {
    "recordings".into()
}

/// Leaves half of the cores to ffmpeg and recording, and bounds the memory of detector sessions.
fn get_default_detector_thread_count() -> NonZeroUsize {
    let core_count = std::thread::available_parallelism().map_or(1, NonZeroUsize::get);
    NonZeroUsize::new((core_count / 2).min(4)).unwrap_or(NonZeroUsize::MIN)
}

impl Default for DiscoveryConfig {
    fn default() -> Self {
        Self {
            enabled: true,
            destination: WS_DISCOVERY_ADDRESS,
            interface: Ipv4Addr::UNSPECIFIED,
        }
    }
}

impl CameraConfig {
    /// The name is the identity, so the camera keeps its events when its address changes.
    pub fn key(&self) -> CameraKey {
        let words: Vec<&str> = self.name.split_whitespace().collect();
        CameraKey::from_identity(&format!("config:{}", words.join(" ").to_lowercase()))
    }

    fn validate(&self) -> anyhow::Result<()> {
        ensure!(
            (1..=MAX_CAMERA_NAME_LENGTH).contains(&self.name.trim().chars().count()),
            "`name` must have 1 to {MAX_CAMERA_NAME_LENGTH} characters"
        );
        ensure!(
            self.username.is_some() || self.password.is_none(),
            "`password` requires `username`"
        );
        Ok(())
    }
}

impl std::fmt::Debug for CameraConfig {
    fn fmt(&self, formatter: &mut std::fmt::Formatter<'_>) -> std::fmt::Result {
        formatter
            .debug_struct("CameraConfig")
            .field("name", &self.name)
            .finish_non_exhaustive()
    }
}

impl Config {
    pub fn load(path: &Path) -> anyhow::Result<Self> {
        let path = std::path::absolute(path)?;
        let text = std::fs::read_to_string(&path)
            .with_context(|| format!("cannot read configuration file {}", path.display()))?;
        Self::parse(&text, path.parent().unwrap_or(&path))
            .with_context(|| format!("invalid configuration file {}", path.display()))
    }

    /// Relative paths in `text` are resolved against `base_directory`.
    pub fn parse(text: &str, base_directory: &Path) -> anyhow::Result<Self> {
        let mut config: Self = toml::from_str(text).map_err(|error| describe_error(text, error))?;
        config.validate()?;
        config.data_directory = base_directory.join(&config.data_directory);
        config.model_path = base_directory.join(&config.model_path);
        config.onnx_runtime_path = base_directory.join(&config.onnx_runtime_path);
        config.recording_directory = config.data_directory.join(&config.recording_directory);
        Ok(config)
    }

    pub fn recording_quota_bytes(&self) -> Option<u64> {
        self.recording_quota_gigabytes
            .map(|gigabytes| (gigabytes * BYTES_PER_GIGABYTE) as u64)
    }

    fn validate(&self) -> anyhow::Result<()> {
        ensure!(
            matches!(self.server_url.scheme(), "http" | "https"),
            "`server_url` must start with https:// or http://"
        );
        ensure!(
            self.recording_quota_gigabytes
                .is_none_or(|gigabytes| gigabytes > 0.0),
            "`recording_quota_gigabytes` must be greater than 0"
        );
        ensure!(
            self.cameras.len() <= MAX_CAMERAS_PER_GATEWAY,
            "`cameras` has {} entries, and the limit is {MAX_CAMERAS_PER_GATEWAY}",
            self.cameras.len()
        );
        let mut keys = HashSet::new();
        for camera in &self.cameras {
            camera
                .validate()
                .with_context(|| format!("camera {:?}", camera.name))?;
            ensure!(
                keys.insert(camera.key()),
                "two cameras have the `name` {:?}",
                camera.name
            );
        }
        Ok(())
    }
}

/// The library's own text quotes the faulty line, which can hold a camera password.
fn describe_error(text: &str, mut error: toml::de::Error) -> anyhow::Error {
    let offset = error.span().map_or(0, |span| span.start);
    let line_number = 1 + text
        .bytes()
        .take(offset)
        .filter(|&byte| byte == b'\n')
        .count();
    error.set_input(None);
    let description = remove_quoted_string(&error.to_string());
    anyhow!(
        "line {line_number}: {}",
        description.trim().replace('\n', " ")
    )
}

/// Removes VALUE from serde's `invalid type: string "VALUE"`, which can be a URL with a password.
fn remove_quoted_string(description: &str) -> String {
    let Some((prefix, remainder)) = description.split_once("string \"") else {
        return description.to_owned();
    };
    let suffix = remainder.rsplit_once('"').map_or("", |(_, suffix)| suffix);
    format!("{prefix}string{suffix}")
}
