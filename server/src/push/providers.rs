use std::time::Duration;

use anyhow::anyhow;
use yardlight_protocol::Timestamp;

use super::PushMessage;
use super::devices::{PushDevice, PushPlatform, delete_dead_token};
use crate::clients::apns::ApnsClient;
use crate::clients::fcm::FcmClient;
use crate::config::Config;
use crate::rate_limit::RateLimit;
use crate::state::AppState;

#[derive(Debug)]
pub enum PushError {
    /// The app was uninstalled, or its token expired.
    Unregistered { since: Option<Timestamp> },
    /// Sending the same push again would fail again.
    Rejected(anyhow::Error),
    Unavailable {
        retry_after: Option<Duration>,
        cause: anyhow::Error,
    },
}

impl From<anyhow::Error> for PushError {
    fn from(cause: anyhow::Error) -> Self {
        Self::Unavailable {
            retry_after: None,
            cause,
        }
    }
}

impl From<reqwest::Error> for PushError {
    /// An APNs URL holds the device token, which must stay out of the log.
    fn from(error: reqwest::Error) -> Self {
        anyhow::Error::from(error.without_url()).into()
    }
}

pub struct PushProviders {
    apns: Option<ApnsClient>,
    fcm: Option<FcmClient>,
    pub(super) test_alerts_per_user: RateLimit,
}

impl PushProviders {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let providers = Self {
            apns: ApnsClient::new(&config.apns)?,
            fcm: FcmClient::new(&config.fcm)?,
            test_alerts_per_user: RateLimit::new(5, Duration::from_secs(10)),
        };
        tracing::info!(
            apns = providers.apns.is_some(),
            fcm = providers.fcm.is_some(),
            "configured push providers"
        );
        Ok(providers)
    }

    pub fn is_configured(&self, platform: PushPlatform) -> bool {
        match platform {
            PushPlatform::Android => self.fcm.is_some(),
            PushPlatform::Ios => self.apns.is_some(),
        }
    }
}

/// Makes one attempt, and deletes the device if the provider reports its token as dead.
pub async fn send_to_device(
    state: &AppState,
    device: &PushDevice,
    message: &PushMessage,
) -> Result<(), PushError> {
    let now = state.now();
    let result = match (device.platform, &state.push.apns, &state.push.fcm) {
        (PushPlatform::Ios, Some(apns), _) => apns.send_push(&device.token, message, now).await,
        (PushPlatform::Android, _, Some(fcm)) => fcm.send_push(&device.token, message, now).await,
        (platform, ..) => Err(PushError::Rejected(anyhow!(
            "no push provider is configured for {platform:?}"
        ))),
    };
    if let Err(PushError::Unregistered { since }) = result {
        let unregistered_at = since.unwrap_or(device.registered_at);
        delete_dead_token(&state.database.writer, &device.token, unregistered_at)
            .await
            .map_err(anyhow::Error::from)?;
    }
    result
}
