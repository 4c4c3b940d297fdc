use std::fmt;
use std::str::FromStr;

use percent_encoding::{NON_ALPHANUMERIC, percent_decode_str, utf8_percent_encode};
use serde::{Deserialize, Serialize};
use url::{Position, Url};

use crate::CameraLogin;

const MAX_STREAM_URL_LENGTH: usize = 1024;

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum StreamUrlError {
    #[error("the address must start with rtsp:// or rtsps://")]
    UnsupportedScheme,
    #[error("the address has no valid host and port")]
    InvalidHost,
    #[error("the address is longer than {MAX_STREAM_URL_LENGTH} bytes")]
    TooLong,
}

/// An `rtsp` or `rtsps` URL. `Debug` shows only the host, because the login, the path and the
/// query can each hold a secret.
#[derive(Clone, PartialEq, Eq, Serialize, Deserialize)]
#[serde(try_from = "String", into = "String")]
pub struct StreamUrl {
    url_without_login: Url,
    login: Option<CameraLogin>,
}

impl StreamUrl {
    pub fn host(&self) -> &str {
        &self.url_without_login[Position::BeforeHost..Position::AfterHost]
    }

    pub fn login(&self) -> Option<&CameraLogin> {
        self.login.as_ref()
    }

    pub fn with_login(mut self, login: Option<CameraLogin>) -> Self {
        self.login = login;
        self
    }

    pub fn with_host(mut self, host: &str) -> Result<Self, StreamUrlError> {
        self.url_without_login
            .set_host(Some(host))
            .map_err(|_| StreamUrlError::InvalidHost)?;
        Ok(self)
    }

    /// Returns the whole URL, with the login percent-encoded. Never log the result.
    pub fn expose_secret(&self) -> String {
        let url = &self.url_without_login;
        let Some(login) = &self.login else {
            return url.to_string();
        };
        format!(
            "{}://{}:{}@{}",
            url.scheme(),
            utf8_percent_encode(&login.username, NON_ALPHANUMERIC),
            utf8_percent_encode(&login.password, NON_ALPHANUMERIC),
            &url[Position::BeforeHost..],
        )
    }
}

impl FromStr for StreamUrl {
    type Err = StreamUrlError;

    /// The login ends at the last `@`, so a password may be typed without percent-encoding.
    fn from_str(text: &str) -> Result<Self, Self::Err> {
        let (scheme, remainder) = text
            .trim()
            .split_once("://")
            .ok_or(StreamUrlError::UnsupportedScheme)?;
        let scheme = scheme.to_ascii_lowercase();
        if scheme != "rtsp" && scheme != "rtsps" {
            return Err(StreamUrlError::UnsupportedScheme);
        }
        let (login, location) = match remainder.rsplit_once('@') {
            Some((user_info, location)) => (Some(parse_user_info(user_info)), location),
            None => (None, remainder),
        };
        let url_without_login = Url::parse(&format!("{scheme}://{location}"))
            .ok()
            .filter(Url::has_host)
            .ok_or(StreamUrlError::InvalidHost)?;
        if url_without_login.as_str().len() > MAX_STREAM_URL_LENGTH {
            return Err(StreamUrlError::TooLong);
        }
        Ok(Self {
            url_without_login,
            login,
        })
    }
}

fn parse_user_info(user_info: &str) -> CameraLogin {
    let (username, password) = user_info.split_once(':').unwrap_or((user_info, ""));
    CameraLogin {
        username: decode_percent_escapes(username),
        password: decode_percent_escapes(password),
    }
}

/// Text whose escapes are not UTF-8, such as `100%ff`, was not percent-encoded and is kept.
fn decode_percent_escapes(text: &str) -> String {
    percent_decode_str(text)
        .decode_utf8()
        .map_or_else(|_| text.to_owned(), String::from)
}

impl TryFrom<String> for StreamUrl {
    type Error = StreamUrlError;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        text.parse()
    }
}

impl From<StreamUrl> for String {
    fn from(url: StreamUrl) -> Self {
        url.expose_secret()
    }
}

impl fmt::Debug for StreamUrl {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter
            .debug_struct("StreamUrl")
            .field("host", &self.host())
            .finish_non_exhaustive()
    }
}
