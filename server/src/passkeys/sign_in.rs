use sqlx::SqliteConnection;
use webauthn_rs::prelude::PublicKeyCredential;

use super::{PasskeyChallenge, PasskeyResponse, reject_passkey};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::orgs::UserId;
use crate::state::AppState;

/// The challenge names no account: the phone offers the passkeys that it has for this domain.
pub async fn start_sign_in(state: &AppState) -> ApiResult<PasskeyChallenge> {
    let webauthn = state.passkeys.get_webauthn()?;
    let (options, ceremony) = webauthn
        .start_discoverable_authentication()
        .map_err(anyhow::Error::from)?;
    state
        .passkeys
        .sign_ins
        .open_challenge(options.public_key, ceremony)
        .await
}

/// Returns the user whose passkey signed the challenge.
pub async fn finish_sign_in(
    state: &AppState,
    connection: &mut SqliteConnection,
    response: PasskeyResponse,
) -> ApiResult<UserId> {
    let (assertion, ceremony) = state
        .passkeys
        .sign_ins
        .close_challenge::<PublicKeyCredential>(response)
        .await?;
    let mut passkey = sqlx::query!(
        "SELECT id, user_id, credential FROM passkeys WHERE credential_id = ?",
        assertion.get_credential_id()
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| {
        let message = "That passkey was removed from its account. Sign in with an e-mailed code.";
        ApiError::new(ErrorCode::InvalidPasskey, message)
    })?;

    let result = state
        .passkeys
        .get_webauthn()?
        .finish_discoverable_authentication_v2(&assertion, ceremony, &passkey.credential.0)
        .map_err(reject_passkey)?;
    passkey.credential.update_credential(&result);
    sqlx::query!(
        "UPDATE passkeys SET credential = ?, last_used_at = ? WHERE id = ?",
        passkey.credential,
        state.now(),
        passkey.id
    )
    .execute(connection)
    .await?;
    Ok(passkey.user_id)
}
