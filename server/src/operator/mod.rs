//! The API that a monitoring center's console calls, and the record of what its operators did.

mod access;
mod actions;
mod dispatch_routes;
mod event_routes;
mod input;
mod site_routes;

use utoipa_axum::router::OpenApiRouter;

pub use access::require_video_access;
pub use actions::OperatorActionKind;

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(actions::create_router())
        .merge(dispatch_routes::create_router())
        .merge(event_routes::create_router())
        .merge(site_routes::create_router())
}
