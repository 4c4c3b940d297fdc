use std::ops::Range;
use std::time::Duration;

use tokio::sync::Mutex;
use yardlight_protocol::Timestamp;

/// A token from further in the future than this predates a backward step of the clock.
const CLOCK_TOLERANCE: Duration = Duration::from_mins(1);

/// One short-lived bearer token that concurrent requests share.
#[derive(Default)]
pub struct TokenCache(Mutex<Option<CachedToken>>);

struct CachedToken {
    token: String,
    validity: Range<Timestamp>,
}

impl TokenCache {
    /// Awaits `create_token`, which gives a token and its lifetime, only if none is valid at `now`.
    pub async fn get_or_create(
        &self,
        now: Timestamp,
        create_token: impl Future<Output = anyhow::Result<(String, Duration)>>,
    ) -> anyhow::Result<String> {
        let mut entry = self.0.lock().await;
        if let Some(cached) = entry
            .as_ref()
            .filter(|cached| cached.validity.contains(&now))
        {
            return Ok(cached.token.clone());
        }
        let (token, lifetime) = create_token.await?;
        *entry = Some(CachedToken {
            token: token.clone(),
            validity: now - CLOCK_TOLERANCE..now + lifetime,
        });
        Ok(token)
    }

    /// Forgets `refused_token`, unless another request has already replaced it.
    pub async fn discard(&self, refused_token: &str) {
        self.0
            .lock()
            .await
            .take_if(|cached| cached.token == refused_token);
    }
}
