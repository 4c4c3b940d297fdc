use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::{Org, load_org};
use crate::error::ApiResult;
use crate::extract::{Json, SignedIn};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_org))
}

/// Get the user's organization and its plan, also while the plan is inactive
#[utoipa::path(get, path = "/org", tag = "plan", responses((status = OK, body = Org)))]
async fn get_org(State(state): State<AppState>, SignedIn(user): SignedIn) -> ApiResult<Json<Org>> {
    load_org(state.database.reader(), user.org_id)
        .await
        .map(Json)
}
