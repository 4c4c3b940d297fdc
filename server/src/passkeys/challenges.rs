use anyhow::Context;
use moka::future::Cache;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use serde_json::Value;
use utoipa::ToSchema;
use uuid::Uuid;
use webauthn_rs::DEFAULT_AUTHENTICATOR_TIMEOUT;

use super::reject_passkey;
use crate::error::ApiResult;

const MAX_OPEN_CHALLENGE_COUNT: u64 = 50_000;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasskeyChallenge {
    challenge_id: Uuid,
    /// WebAuthn's creation or request options, in their JSON form.
    options: Value,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasskeyResponse {
    challenge_id: Uuid,
    /// WebAuthn's `PublicKeyCredential`, in its JSON form.
    credential: Value,
}

/// The server's state of each ceremony that has started and not finished.
pub(super) struct ChallengeStore<State>(Cache<Uuid, State>);

impl<State: Clone + Send + Sync + 'static> ChallengeStore<State> {
    pub fn new() -> Self {
        let builder = Cache::builder().max_capacity(MAX_OPEN_CHALLENGE_COUNT);
        Self(builder.time_to_live(DEFAULT_AUTHENTICATOR_TIMEOUT).build())
    }

    pub async fn open_challenge(
        &self,
        options: impl Serialize,
        state: State,
    ) -> ApiResult<PasskeyChallenge> {
        let options = serde_json::to_value(options).context("cannot serialize WebAuthn options")?;
        let challenge_id = Uuid::new_v4();
        self.0.insert(challenge_id, state).await;
        Ok(PasskeyChallenge {
            challenge_id,
            options,
        })
    }

    /// Removes the state, because webauthn-rs accepts a replayed response for the same state.
    pub async fn close_challenge<Credential: DeserializeOwned>(
        &self,
        response: PasskeyResponse,
    ) -> ApiResult<(Credential, State)> {
        let state = self.0.remove(&response.challenge_id).await;
        let state =
            state.ok_or_else(|| reject_passkey("the challenge is used, expired or unknown"))?;
        let credential = serde_json::from_value(response.credential)
            .map_err(|_| reject_passkey("the credential is malformed"))?;
        Ok((credential, state))
    }
}
