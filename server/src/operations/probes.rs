use std::time::Duration;

use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::jobs::has_recent_heartbeat;
use crate::state::AppState;

/// Each job worker writes a heartbeat to the database every 30 s.
const MAX_HEARTBEAT_AGE: Duration = Duration::from_secs(90);

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(check_health))
        .routes(routes!(check_readiness))
}

/// Check that the process answers
#[utoipa::path(get, path = "/health", tag = "operations", security(()), responses((status = OK)))]
async fn check_health() -> StatusCode {
    StatusCode::OK
}

/// Check that the database can be read and written, and that jobs run
#[utoipa::path(get, path = "/ready", tag = "operations", security(()), responses((status = OK)))]
async fn check_readiness(State(state): State<AppState>) -> ApiResult<StatusCode> {
    let message = match has_recent_heartbeat(state.database.reader(), MAX_HEARTBEAT_AGE).await {
        Ok(true) => return Ok(StatusCode::OK),
        Ok(false) => {
            format!("No job worker has written to the database in the last {MAX_HEARTBEAT_AGE:?}.")
        }
        Err(error) => {
            tracing::error!("readiness check failed: {error:#}");
            "The database cannot be read.".to_owned()
        }
    };
    Err(ApiError::new(ErrorCode::NotReady, message))
}
