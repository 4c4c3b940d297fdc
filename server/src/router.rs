use std::time::Instant;

use axum::Router;
use axum::extract::{DefaultBodyLimit, MatchedPath, Request, State};
use axum::http::header::CACHE_CONTROL;
use axum::middleware::{self, Next};
use axum::response::{IntoResponse, Response};
use tracing::Instrument;
use utoipa_axum::router::OpenApiRouter;
use uuid::Uuid;

use crate::error::{ApiError, ErrorCode};
use crate::state::AppState;

/// Routes that take images or video set their own limit.
pub const MAX_JSON_BODY_BYTES: usize = 64 * 1024;

/// The routes and the OpenAPI document both come from this list.
pub fn collect_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(crate::activity::create_router())
        .merge(crate::alert_rules::create_router())
        .merge(crate::arming::create_router())
        .merge(crate::auth::create_router())
        .merge(crate::cameras::create_router())
        .merge(crate::clips::create_router())
        .merge(crate::dispatches::create_router())
        .merge(crate::events::create_router())
        .merge(crate::gateways::create_router())
        .merge(crate::insights::create_router())
        .merge(crate::monitoring::create_router())
        .merge(crate::operations::create_router())
        .merge(crate::operator::create_router())
        .merge(crate::passkeys::create_router())
        .merge(crate::plan::create_router())
        .merge(crate::push::create_router())
        .merge(crate::realtime::create_router())
        .merge(crate::search::create_router())
        .merge(crate::site_contacts::create_router())
        .merge(crate::sites::create_router())
        .merge(crate::staff::create_router())
        .merge(crate::tracks::create_router())
        .merge(crate::video::create_router())
}

pub fn build_router(state: AppState) -> Router {
    Router::from(collect_routes())
        .fallback(async || ApiError::not_found("route"))
        .method_not_allowed_fallback(async || {
            ApiError::new(
                ErrorCode::MethodNotAllowed,
                "This route does not accept the method.",
            )
        })
        .layer(DefaultBodyLimit::max(MAX_JSON_BODY_BYTES))
        .layer(middleware::map_response(forbid_caching))
        .layer(middleware::from_fn_with_state(state.clone(), log_request))
        .with_state(state)
}

/// A copy in a proxy's or a phone's HTTP cache would outlive its session.
async fn forbid_caching(response: Response) -> impl IntoResponse {
    ([(CACHE_CONTROL, "no-store")], response)
}

/// Logs the route's pattern and not the URL, which can hold a token.
async fn log_request(
    State(state): State<AppState>,
    route: Option<MatchedPath>,
    request: Request,
    next: Next,
) -> Response {
    let request_id = Uuid::now_v7().to_string();
    let route = route.as_ref().map(MatchedPath::as_str);
    let span = tracing::info_span!("request", request_id, method = %request.method(), route);
    let started_at = Instant::now();
    let response = next.run(request).instrument(span.clone()).await;
    let duration = started_at.elapsed();
    state
        .metrics
        .record_request(route, response.status(), duration);
    tracing::info!(
        parent: &span,
        status = response.status().as_u16(),
        duration_ms = duration.as_secs_f64() * 1000.0,
        "responded"
    );
    ([("x-request-id", request_id)], response).into_response()
}
