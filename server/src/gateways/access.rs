use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use sqlx::SqliteExecutor;
use yardlight_protocol::{GatewayId, OrgId, Pairing, SiteId};

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;
use crate::token::{get_bearer_token, hash_token};

/// A gateway with a registered token that is not revoked.
pub(super) struct RegisteredGateway {
    pub id: GatewayId,
    pub token: String,
    pub pairing: Option<Pairing>,
}

/// A registered gateway that is paired with a site. The org's plan does not matter to it.
pub struct PairedGateway {
    pub id: GatewayId,
    pub org_id: OrgId,
    pub site_id: SiteId,
}

pub(super) async fn authenticate_gateway(
    executor: impl SqliteExecutor<'_>,
    token: &str,
) -> ApiResult<RegisteredGateway> {
    let token_hash = hash_token(token);
    let row = sqlx::query!(
        r#"SELECT gateways.id, gateways.site_id, sites.org_id AS "org_id?: OrgId"
           FROM gateways LEFT JOIN sites ON sites.id = gateways.site_id
           WHERE token_hash = ? AND revoked_at IS NULL"#,
        token_hash
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| {
        ApiError::new(
            ErrorCode::Unauthenticated,
            "The gateway token is not valid.",
        )
    })?;
    Ok(RegisteredGateway {
        id: row.id,
        token: token.to_owned(),
        pairing: row
            .org_id
            .zip(row.site_id)
            .map(|(org_id, site_id)| Pairing { org_id, site_id }),
    })
}

impl FromRequestParts<AppState> for RegisteredGateway {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let token = get_bearer_token(&parts.headers).unwrap_or_default();
        authenticate_gateway(state.database.reader(), token).await
    }
}

impl FromRequestParts<AppState> for PairedGateway {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let gateway = RegisteredGateway::from_request_parts(parts, state).await?;
        let Pairing { org_id, site_id } = gateway.pairing.ok_or_else(|| {
            ApiError::new(
                ErrorCode::Forbidden,
                "The gateway is not paired with a site.",
            )
        })?;
        Ok(Self {
            id: gateway.id,
            org_id,
            site_id,
        })
    }
}
