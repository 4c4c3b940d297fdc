use std::str::FromStr;

use serde::{Deserialize, Serialize};
use url::{Position, Url};
use utoipa::ToSchema;

const MAX_LENGTH: usize = 256;
const DEVICE_SERVICE_PATH: &str = "/onvif/device_service";

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
#[error("expected a host, a host and port, or an http or https URL without a login")]
pub struct DeviceAddressError;

/// The URL of an ONVIF device service.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String)]
pub struct DeviceAddress(Url);

impl DeviceAddress {
    pub fn as_url(&self) -> &Url {
        &self.0
    }

    pub fn host(&self) -> &str {
        &self.0[Position::BeforeHost..Position::AfterHost]
    }
}

impl FromStr for DeviceAddress {
    type Err = DeviceAddressError;

    /// Accepts `192.168.1.20`, `nvr.local:8000`, a device service URL, or the URL of a page of
    /// the device's web interface.
    fn from_str(text: &str) -> Result<Self, Self::Err> {
        let text = text.trim();
        let parsed = if text.contains("://") {
            Url::parse(text)
        } else {
            Url::parse(&format!("http://{text}"))
        };
        let mut url = parsed.map_err(|_| DeviceAddressError)?;
        let has_login = !url.username().is_empty() || url.password().is_some();
        if has_login || !matches!(url.scheme(), "http" | "https") {
            return Err(DeviceAddressError);
        }
        if !url.path().to_ascii_lowercase().contains("onvif") {
            url.set_path(DEVICE_SERVICE_PATH);
        }
        url.set_query(None);
        url.set_fragment(None);
        if url.as_str().len() > MAX_LENGTH {
            return Err(DeviceAddressError);
        }
        Ok(Self(url))
    }
}

impl TryFrom<String> for DeviceAddress {
    type Error = DeviceAddressError;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        text.parse()
    }
}
