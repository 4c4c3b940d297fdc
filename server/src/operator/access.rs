use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use sqlx::SqliteConnection;
use yardlight_protocol::{SiteId, Timestamp};

use crate::arming::load_schedule;
use crate::dispatches::has_open_dispatch;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::events::EventId;
use crate::monitoring::load_setting;
use crate::plan::load_org;
use crate::sites::{Site, get_site};
use crate::state::AppState;
use crate::token::get_bearer_token;

/// A request that has the monitoring center's token.
pub struct Operator;

impl FromRequestParts<AppState> for Operator {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        match (&state.monitoring_center, get_bearer_token(&parts.headers)) {
            (Some(center), Some(token)) if center.is_operator_token(token) => Ok(Self),
            _ => Err(ApiError::new(
                ErrorCode::Unauthenticated,
                "The operator token is missing or wrong.",
            )),
        }
    }
}

/// The video relay calls this for each request of an operator's stream, which so ends with the access.
pub async fn require_video_access(state: &AppState, site_id: SiteId) -> ApiResult<()> {
    let mut connection = state.database.reader().acquire().await?;
    let site = get_site(&mut *connection, site_id).await?;
    require_site_access(&mut connection, &site, state.now()).await
}

/// Fails with 403 unless the site is monitored or has an open dispatch.
pub async fn require_site_access(
    connection: &mut SqliteConnection,
    site: &Site,
    now: Timestamp,
) -> ApiResult<()> {
    load_org(&mut *connection, site.org_id)
        .await?
        .plan_status
        .require_unlocked()?;
    if has_open_dispatch(&mut *connection, site.id).await? {
        return Ok(());
    }
    let is_armed = load_schedule(connection, site).await?.is_armed(now);
    if !load_setting(connection, site)
        .await?
        .is_monitored(now, is_armed)
    {
        let message = "This site is not monitored now and has no open dispatch.";
        return Err(ApiError::new(ErrorCode::SiteNotMonitored, message));
    }
    Ok(())
}

/// Fails with 404 unless the event was forwarded to the center or is part of a dispatch.
pub async fn get_shared_event_site(
    connection: &mut SqliteConnection,
    event_id: EventId,
) -> ApiResult<Site> {
    let site_id = sqlx::query_scalar!(
        "SELECT site_id FROM events
         WHERE id = ?1 AND (EXISTS (SELECT 1 FROM forwarded_events WHERE event_id = ?1)
                            OR EXISTS (SELECT 1 FROM dispatch_entries WHERE event_id = ?1))",
        event_id
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("event"))?;
    get_site(connection, site_id).await
}
