use axum::extract::State;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use yardlight_protocol::{SiteId, Timestamp};

use super::{ActivityAction, ActorKind};
use crate::error::ApiResult;
use crate::extract::{Json, Owner, Query};
use crate::state::AppState;

const PAGE_SIZE: u8 = 50;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_activity))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ActivityEntry {
    id: i64,
    actor_kind: ActorKind,
    /// A user's e-mail address, or an operator's name.
    actor_name: String,
    action: ActivityAction,
    #[schema(required)]
    site_id: Option<SiteId>,
    /// What the action applied to, as text to show.
    #[schema(required)]
    subject: Option<String>,
    created_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ActivityPage {
    entries: Vec<ActivityEntry>,
    /// Null on the last page.
    #[schema(required)]
    next_cursor: Option<i64>,
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
struct ActivityParameters {
    /// The `nextCursor` of the previous page.
    cursor: Option<i64>,
}

/// List who did what in the org, newest first, 50 entries a page
#[utoipa::path(
    get, path = "/activity", tag = "staff", params(ActivityParameters),
    responses((status = OK, body = ActivityPage))
)]
async fn list_activity(
    State(state): State<AppState>,
    Owner(owner): Owner,
    Query(parameters): Query<ActivityParameters>,
) -> ApiResult<Json<ActivityPage>> {
    let mut entries = sqlx::query_as!(
        ActivityEntry,
        "SELECT id, actor_kind, actor_name, action, site_id, subject, created_at
         FROM activity_entries WHERE org_id = ? AND id <= ? ORDER BY id DESC LIMIT ?",
        owner.org_id,
        parameters.cursor.unwrap_or(i64::MAX),
        PAGE_SIZE + 1
    )
    .fetch_all(state.database.reader())
    .await?;
    let next_cursor = entries.get(usize::from(PAGE_SIZE)).map(|entry| entry.id);
    entries.truncate(PAGE_SIZE.into());
    Ok(Json(ActivityPage {
        entries,
        next_cursor,
    }))
}
