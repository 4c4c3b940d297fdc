use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use yardlight_protocol::SiteId;

use super::exception_input::ArmingExceptionInput;
use super::exceptions::{
    ArmingExceptionId, check_exception_count, delete_exception, insert_exception, update_exception,
};
use super::response::ArmingSchedule;
use super::routes::{commit_change, describe_change};
use crate::error::ApiResult;
use crate::extract::{Json, Path, SiteOwner};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_arming_exception))
        .routes(routes!(update_arming_exception, delete_arming_exception))
}

/// Add an exception, which wins over the weekly slots and over older exceptions
#[utoipa::path(
    post, path = "/sites/{siteId}/arming/exceptions", tag = "arming",
    params(("siteId" = SiteId, Path)),
    responses((status = OK, body = ArmingSchedule))
)]
async fn create_arming_exception(
    State(state): State<AppState>,
    owner: SiteOwner,
    Json(input): Json<ArmingExceptionInput>,
) -> ApiResult<Json<ArmingSchedule>> {
    let exception = input.into_exception(ArmingExceptionId::generate(), &owner.site.time_zone)?;
    let mut transaction = state.database.begin().await?;
    let now = state.now();
    insert_exception(&mut transaction, owner.site.id, &exception, now).await?;
    check_exception_count(&mut transaction, owner.site.id, now).await?;
    let activity = describe_change(&owner, "Added an exception");
    commit_change(transaction, &owner, activity, now).await
}

/// Edit an exception, without changing which exceptions it wins over
#[utoipa::path(
    put, path = "/sites/{siteId}/arming/exceptions/{exceptionId}", tag = "arming",
    params(("siteId" = SiteId, Path), ("exceptionId" = ArmingExceptionId, Path)),
    responses((status = OK, body = ArmingSchedule))
)]
async fn update_arming_exception(
    State(state): State<AppState>,
    owner: SiteOwner,
    Path((site_id, exception_id)): Path<(SiteId, ArmingExceptionId)>,
    Json(input): Json<ArmingExceptionInput>,
) -> ApiResult<Json<ArmingSchedule>> {
    let exception = input.into_exception(exception_id, &owner.site.time_zone)?;
    let mut transaction = state.database.begin().await?;
    let now = state.now();
    update_exception(&mut transaction, site_id, &exception).await?;
    check_exception_count(&mut transaction, site_id, now).await?;
    let activity = describe_change(&owner, "Edited an exception");
    commit_change(transaction, &owner, activity, now).await
}

/// Delete an exception
#[utoipa::path(
    delete, path = "/sites/{siteId}/arming/exceptions/{exceptionId}", tag = "arming",
    params(("siteId" = SiteId, Path), ("exceptionId" = ArmingExceptionId, Path)),
    responses((status = OK, body = ArmingSchedule))
)]
async fn delete_arming_exception(
    State(state): State<AppState>,
    owner: SiteOwner,
    Path((site_id, exception_id)): Path<(SiteId, ArmingExceptionId)>,
) -> ApiResult<Json<ArmingSchedule>> {
    let mut transaction = state.database.begin().await?;
    delete_exception(&mut transaction, site_id, exception_id).await?;
    let activity = describe_change(&owner, "Deleted an exception");
    commit_change(transaction, &owner, activity, state.now()).await
}
