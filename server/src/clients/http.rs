//! What the HTTP clients of the external services share.

use std::time::{Duration, SystemTime};

use reqwest::ClientBuilder;
use reqwest::header::{HeaderMap, RETRY_AFTER};
use reqwest::redirect::Policy;
use url::Url;

/// A client that connects only to the address that it is given: it ignores redirects and proxy
/// variables. It loads the system's certificates only if `url` uses TLS.
pub fn create_client_builder(url: &Url) -> ClientBuilder {
    let builder = ClientBuilder::new().redirect(Policy::none()).no_proxy();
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
