use std::sync::{Arc, RwLock};
use std::time::Duration;

use reqwest::{Method, RequestBuilder};
use tokio::sync::watch;
use url::Url;

const CONNECT_TIMEOUT: Duration = Duration::from_secs(10);

/// Sends authorized HTTP requests to the server. Clones share connections and the token.
#[derive(Clone)]
pub struct ServerClient {
    http: reqwest::Client,
    server_url: Url,
    token: Arc<RwLock<String>>,
    is_ready: watch::Sender<bool>,
}

impl ServerClient {
    pub fn new(server_url: Url, token: String) -> reqwest::Result<Self> {
        let http = reqwest::Client::builder()
            .connect_timeout(CONNECT_TIMEOUT)
            .redirect(reqwest::redirect::Policy::none())
            .no_proxy()
            .build()?;
        Ok(Self {
            http,
            server_url,
            token: Arc::new(RwLock::new(token)),
            is_ready: watch::Sender::new(false),
        })
    }

    /// `path` starts with a slash. The request has no total timeout.
    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.http
            .request(method, self.build_url(path))
            .bearer_auth(self.token())
    }

    /// Keeps the path of `server_url`, under which a reverse proxy may serve the API.
    pub fn build_url(&self, path: &str) -> Url {
        let prefix = self.server_url.path().trim_end_matches('/');
        let mut url = self.server_url.clone();
        url.set_path(&format!("{prefix}{path}"));
        url
    }

    pub fn token(&self) -> String {
        self.token.read().expect("token lock is poisoned").clone()
    }

    pub fn set_token(&self, token: String) {
        *self.token.write().expect("token lock is poisoned") = token;
    }

    /// Ready means that the gateway is connected and paired, that the server knows its cameras,
    /// and that the clock offset is measured.
    pub fn set_ready(&self, is_ready: bool) {
        self.is_ready.send_replace(is_ready);
    }

    pub async fn wait_until_ready(&self) {
        let mut receiver = self.is_ready.subscribe();
        let result = receiver.wait_for(|is_ready| *is_ready).await;
        result.expect("`self` holds the sender");
    }
}
