//! What the HTTP clients of the external services share.

use std::time::{Duration, SystemTime};

use reqwest::ClientBuilder;
use reqwest::header::{HeaderMap, RETRY_AFTER};
use reqwest::redirect::Policy;
use url::Url;

/// A request's timeout leaves its HTTP/2 connection in use. One that is silent for this long during
/// a request gets a ping, and is replaced if that has no answer in as long again.
const HTTP2_PING_TIMEOUT: Duration = Duration::from_secs(5);

/// A client that connects only to the address that it is given: it ignores redirects and proxy
/// variables. It loads the system's certificates only if `url` uses TLS.
pub fn create_client_builder(url: &Url) -> ClientBuilder {
    let builder = ClientBuilder::new()
        .redirect(Policy::none())
        .no_proxy()
        .http2_keep_alive_interval(HTTP2_PING_TIMEOUT)
        .http2_keep_alive_timeout(HTTP2_PING_TIMEOUT);
    match url.scheme() {
        "https" => builder,
        _ => builder.tls_certs_only([]),
    }
}

/// Reads a `Retry-After` header, which holds a number of seconds or a date.
pub fn parse_retry_after(headers: &HeaderMap) -> Option<Duration> {
    let text = headers.get(RETRY_AFTER)?.to_str().ok()?;
    match text.parse() {
        Ok(seconds) => Some(Duration::from_secs(seconds)),
        Err(_) => httpdate::parse_http_date(text)
            .ok()?
            .duration_since(SystemTime::now())
            .ok(),
    }
}
