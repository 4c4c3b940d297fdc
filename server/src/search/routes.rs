use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use yardlight_protocol::{SiteId, Timestamp};

use super::history::{self, Conversation, SearchId, StoredSearch};
use super::interpretation::Interpretation;
use super::ranking::find_matches;
use super::request::SearchRequest;
use super::results::{SearchResult, load_results};
use crate::error::ApiResult;
use crate::extract::{Json, Query, SiteMember};
use crate::state::AppState;

/// Small, because each search has up to 50 thumbnail URLs to sign.
const HISTORY_PAGE_SIZE: u16 = 5;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(search_video))
        .routes(routes!(interpret_search))
        .routes(routes!(list_search_history, clear_search_history))
}

impl From<&SiteMember> for Conversation {
    fn from(member: &SiteMember) -> Self {
        Self {
            user_id: member.user.id,
            site_id: member.site.id,
        }
    }
}

/// Find recorded video, and add the search to the user's history
#[utoipa::path(
    post, path = "/sites/{siteId}/search", tag = "search", params(("siteId" = SiteId, Path)),
    responses((status = OK, body = Vec<SearchResult>, description = "Up to 50, best match first"))
)]
async fn search_video(
    State(state): State<AppState>,
    member: SiteMember,
    Json(request): Json<SearchRequest>,
) -> ApiResult<Json<Vec<SearchResult>>> {
    let conversation = Conversation::from(&member);
    let (interpretation, scope) = request.interpret(&state, member.site, conversation).await?;
    let matches = {
        let mut connection = state.database.reader().acquire().await?;
        find_matches(
            &mut connection,
            &interpretation.criteria,
            &scope,
            state.now(),
        )
        .await?
    };
    let results = load_results(&state, &matches).await?;

    let search = StoredSearch {
        id: request.id.unwrap_or_else(SearchId::generate),
        text: request.text,
        interpretation,
        matches: matches.into(),
        created_at: state.now(),
    };
    let mut transaction = state.database.begin().await?;
    history::store_search(&mut transaction, conversation, &search).await?;
    transaction.commit().await?;
    Ok(Json(results))
}

/// Get what a search would look for, without running it
#[utoipa::path(
    post, path = "/sites/{siteId}/search/interpretation", tag = "search",
    params(("siteId" = SiteId, Path)), responses((status = OK, body = Interpretation))
)]
async fn interpret_search(
    State(state): State<AppState>,
    member: SiteMember,
    Json(request): Json<SearchRequest>,
) -> ApiResult<Json<Interpretation>> {
    let conversation = Conversation::from(&member);
    let (interpretation, _) = request.interpret(&state, member.site, conversation).await?;
    Ok(Json(interpretation))
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
struct HistoryParameters {
    /// The previous page's `nextCursor`.
    cursor: Option<SearchId>,
}

/// A past search. Its results are those that it found then, in their present state.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SearchQuery {
    id: SearchId,
    site_id: SiteId,
    text: String,
    #[serde(flatten)]
    interpretation: Interpretation,
    results: Vec<SearchResult>,
    created_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SearchHistoryPage {
    /// Newest first.
    searches: Vec<SearchQuery>,
    #[schema(required)]
    next_cursor: Option<SearchId>,
}

/// List the user's past searches
#[utoipa::path(
    get, path = "/sites/{siteId}/search/history", tag = "search",
    params(("siteId" = SiteId, Path), HistoryParameters),
    responses((status = OK, body = SearchHistoryPage))
)]
async fn list_search_history(
    State(state): State<AppState>,
    member: SiteMember,
    Query(parameters): Query<HistoryParameters>,
) -> ApiResult<Json<SearchHistoryPage>> {
    let reader = state.database.reader();
    let conversation = Conversation::from(&member);
    let stored = history::list_searches(
        reader,
        conversation,
        parameters.cursor,
        HISTORY_PAGE_SIZE + 1,
    )
    .await?;
    let has_more = stored.len() > HISTORY_PAGE_SIZE.into();

    let mut searches = Vec::new();
    for search in stored.into_iter().take(HISTORY_PAGE_SIZE.into()) {
        searches.push(SearchQuery {
            id: search.id,
            site_id: member.site.id,
            text: search.text,
            interpretation: search.interpretation,
            results: load_results(&state, &search.matches).await?,
            created_at: search.created_at,
        });
    }
    let next_cursor = searches.last().filter(|_| has_more).map(|search| search.id);
    Ok(Json(SearchHistoryPage {
        searches,
        next_cursor,
    }))
}

/// Delete the user's past searches
#[utoipa::path(
    delete, path = "/sites/{siteId}/search/history", tag = "search",
    params(("siteId" = SiteId, Path)), responses((status = NO_CONTENT))
)]
async fn clear_search_history(
    State(state): State<AppState>,
    member: SiteMember,
) -> ApiResult<StatusCode> {
    let mut transaction = state.database.begin().await?;
    history::delete_searches(&mut transaction, Conversation::from(&member)).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
