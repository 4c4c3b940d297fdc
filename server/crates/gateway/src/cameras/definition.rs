use serde::{Deserialize, Serialize};
use yardlight_protocol::{CameraKey, CameraLogin, CameraOrigin, StreamUrl, StreamUrlError};

use crate::config::CameraConfig;

/// Everything that is needed to connect to a camera. The URLs carry the login.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct CameraDefinition {
    pub key: CameraKey,
    pub name: String,
    pub origin: CameraOrigin,
    pub main_url: StreamUrl,
    pub sub_url: Option<StreamUrl>,
    /// The ONVIF channel that the URLs came from.
    pub channel_token: Option<String>,
    /// The device's WS-Discovery identity, by which it is found after its IP address changes.
    pub endpoint_reference: Option<String>,
}

impl CameraDefinition {
    pub fn host(&self) -> &str {
        self.main_url.host()
    }

    /// `None` keeps the login that the URLs have.
    pub fn with_login(mut self, login: Option<CameraLogin>) -> Self {
        let login = login.or_else(|| self.main_url.login().cloned());
        if login.is_some() {
            self.sub_url = self.sub_url.map(|url| url.with_login(login.clone()));
            self.main_url = self.main_url.with_login(login);
        }
        self
    }

    pub fn with_host(mut self, host: &str) -> Result<Self, StreamUrlError> {
        self.main_url = self.main_url.with_host(host)?;
        self.sub_url = self.sub_url.map(|url| url.with_host(host)).transpose()?;
        Ok(self)
    }

    pub fn has_same_main_stream(&self, other: &Self) -> bool {
        self.main_url.clone().with_login(None) == other.main_url.clone().with_login(None)
    }
}

impl From<&CameraConfig> for CameraDefinition {
    fn from(config: &CameraConfig) -> Self {
        let login = config.username.clone().map(|username| CameraLogin {
            username,
            password: config.password.clone().unwrap_or_default(),
        });
        let definition = Self {
            key: config.key(),
            name: config.name.trim().to_owned(),
            origin: CameraOrigin::ConfigFile,
            main_url: config.main_url.clone(),
            sub_url: config.sub_url.clone(),
            channel_token: None,
            endpoint_reference: None,
        };
        definition.with_login(login)
    }
}
