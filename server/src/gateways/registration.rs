use std::time::Duration;

use axum::extract::State;
use garde::Validate;
use serde::Deserialize;
use yardlight_protocol::{GatewayId, RegistrationRequest, RegistrationResponse};

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{ClientAddress, Json};
use crate::state::AppState;
use crate::token::hash_token;

const TOKEN_BYTE_COUNT: usize = 32;
/// A gateway that returns after this long registers again.
const UNPAIRED_GATEWAY_LIFETIME: Duration = Duration::from_hours(24);

#[derive(Deserialize, Validate)]
#[garde(allow_unvalidated)]
pub(super) struct Registration(RegistrationRequest);

/// Register a gateway's token
///
/// Repeating the call returns the same id. A revoked token gets 410 `gateway_revoked`.
#[utoipa::path(
    post, path = "/gateway/registration", tag = "gateway", security(()),
    request_body = RegistrationRequest,
    responses((status = OK, body = RegistrationResponse))
)]
pub(super) async fn register_gateway(
    State(state): State<AppState>,
    ClientAddress(client_address): ClientAddress,
    Json(Registration(request)): Json<Registration>,
) -> ApiResult<Json<RegistrationResponse>> {
    state
        .gateway_limits
        .registrations_per_client
        .check(client_address)?;
    if hex::decode_to_slice(&request.token, &mut [0; TOKEN_BYTE_COUNT]).is_err() {
        let message = format!("Expected {TOKEN_BYTE_COUNT} bytes in hexadecimal.");
        return Err(ApiError::invalid_field("token", message));
    }
    let (new_id, token_hash, now) = (
        GatewayId::generate(),
        hash_token(&request.token),
        state.now(),
    );

    let mut transaction = state.database.begin().await?;
    let gateway_id = sqlx::query_scalar!(
        r#"INSERT INTO gateways (id, token_hash, last_seen_at, created_at) VALUES (?1, ?2, ?3, ?3)
           ON CONFLICT (token_hash) DO UPDATE SET last_seen_at = ?3 WHERE revoked_at IS NULL
           RETURNING id AS "id!: GatewayId""#,
        new_id,
        token_hash,
        now
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| {
        ApiError::new(
            ErrorCode::GatewayRevoked,
            "This token is revoked. Register a new one.",
        )
    })?;
    transaction.commit().await?;
    Ok(Json(RegistrationResponse { gateway_id }))
}

/// Anyone can register, so the rows of gateways that were never paired do not stay.
pub async fn delete_abandoned_gateways(state: AppState) -> anyhow::Result<()> {
    let cutoff = state.now() - UNPAIRED_GATEWAY_LIFETIME;
    let mut transaction = state.database.begin().await?;
    sqlx::query!(
        "DELETE FROM gateways WHERE site_id IS NULL AND revoked_at IS NULL AND last_seen_at < ?",
        cutoff
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await
}
