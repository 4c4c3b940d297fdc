//! WebAuthn passkeys: registration, sign-in, and the files that link the app to this domain.

mod association;
mod challenges;
mod config;
mod queries;
mod routes;
mod sign_in;

use webauthn_rs::prelude::{DiscoverableAuthentication, PasskeyRegistration, Webauthn};
use yardlight_protocol::define_id;

pub use challenges::{PasskeyChallenge, PasskeyResponse};
pub use config::PasskeyConfig;
pub use routes::create_router;
pub use sign_in::{finish_sign_in, start_sign_in};

use crate::config::Config;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::orgs::UserId;
use challenges::ChallengeStore;

define_id!(PasskeyId);

pub struct PasskeyState {
    webauthn: Option<Webauthn>,
    registrations: ChallengeStore<(UserId, PasskeyRegistration)>,
    sign_ins: ChallengeStore<DiscoverableAuthentication>,
}

impl PasskeyState {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        Ok(Self {
            webauthn: config.passkeys.build_webauthn(&config.public_url)?,
            registrations: ChallengeStore::new(),
            sign_ins: ChallengeStore::new(),
        })
    }

    fn get_webauthn(&self) -> ApiResult<&Webauthn> {
        let message = "Passkeys are not set up on this server. Use an e-mailed code.";
        self.webauthn
            .as_ref()
            .ok_or_else(|| ApiError::new(ErrorCode::Conflict, message))
    }
}

fn reject_passkey(cause: impl std::fmt::Display) -> ApiError {
    tracing::info!("passkey rejected: {cause}");
    ApiError::new(
        ErrorCode::InvalidPasskey,
        "That passkey was not accepted. Try again.",
    )
}
