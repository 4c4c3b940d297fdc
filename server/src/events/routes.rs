use std::time::Duration;

use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use yardlight_protocol::{BoundingBox, SiteId, Timestamp};

use super::list::{EventFilter, PageCursor, list_changed_event_ids, list_event_ids};
use super::queries::{get_change_cursor, get_events};
use super::{Event, EventId, count_unread_events, get_org_event, user_state};
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Member, Path, Query, SiteMember};
use crate::state::AppState;

const DEFAULT_PAGE_SIZE: u16 = 30;
const COUNT_PERIOD: Duration = Duration::from_hours(24);

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_events))
        .routes(routes!(count_events))
        .routes(routes!(get_event))
        .routes(routes!(get_event_snapshot))
        .merge(user_state::create_router())
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct EventPage {
    events: Vec<Event>,
    has_more: bool,
    /// The `cursor` of the next page. Null on the last page, and with `since`.
    #[schema(required, value_type = Option<String>)]
    next_cursor: Option<PageCursor>,
    /// The `since` that returns every change that this response does not reflect.
    change_cursor: i64,
}

/// List a site's events, newest first, or those that changed since a cursor
#[utoipa::path(
    get, path = "/sites/{siteId}/events", tag = "events",
    params(("siteId" = SiteId, Path), EventFilter),
    responses((status = OK, body = EventPage))
)]
async fn list_events(
    State(state): State<AppState>,
    SiteMember { site, .. }: SiteMember,
    Query(filter): Query<EventFilter>,
) -> ApiResult<Json<EventPage>> {
    let limit = filter.limit.unwrap_or(DEFAULT_PAGE_SIZE);
    // One read transaction, so that the page and its change cursor are of the same moment.
    let mut connection = state.database.reader().begin().await?;
    let latest_change = get_change_cursor(&mut *connection, site.id).await?;
    let mut event_ids = match filter.since {
        Some(since) => list_changed_event_ids(&mut connection, site.id, since, limit + 1).await?,
        None => list_event_ids(&mut connection, &site, &filter, limit + 1, state.now()).await?,
    };
    let has_more = event_ids.len() > usize::from(limit);
    event_ids.truncate(usize::from(limit));
    let events = get_events(&state, &mut *connection, &event_ids).await?;

    let (next_cursor, change_cursor) = match events.last().filter(|_| has_more) {
        None => (None, latest_change),
        Some(last_event) if filter.since.is_some() => (None, last_event.change_sequence),
        Some(last_event) => {
            let cursor = PageCursor {
                started_at: last_event.started_at,
                event_id: last_event.id,
            };
            (Some(cursor), latest_change)
        }
    };
    Ok(Json(EventPage {
        events,
        has_more,
        next_cursor,
        change_cursor,
    }))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct EventCounts {
    /// At most 1000.
    unread_count: i64,
    /// The events of the last 24 hours that the default filter lists.
    listed_count: i64,
    /// The events of the last 24 hours that verification filtered out.
    rejected_count: i64,
}

/// Count a site's unread alerts and its events of the last 24 hours
#[utoipa::path(
    get, path = "/sites/{siteId}/events/counts", tag = "events",
    params(("siteId" = SiteId, Path)),
    responses((status = OK, body = EventCounts))
)]
async fn count_events(
    State(state): State<AppState>,
    SiteMember { site, .. }: SiteMember,
) -> ApiResult<Json<EventCounts>> {
    let reader = state.database.reader();
    let recent = sqlx::query!(
        r#"SELECT
               (SELECT count(*) FROM events INDEXED BY listed_events_by_site
                WHERE site_id = ?1 AND started_at >= ?2 AND is_listed) AS "listed_count!: i64",
               (SELECT count(*) FROM events INDEXED BY rejected_events
                WHERE site_id = ?1 AND started_at >= ?2 AND ai_verdict = 'rejected')
                   AS "rejected_count!: i64""#,
        site.id,
        state.now() - COUNT_PERIOD
    )
    .fetch_one(reader)
    .await?;
    Ok(Json(EventCounts {
        unread_count: count_unread_events(reader, site.id).await?,
        listed_count: recent.listed_count,
        rejected_count: recent.rejected_count,
    }))
}

/// Get an event
#[utoipa::path(
    get, path = "/events/{eventId}", tag = "events",
    params(("eventId" = EventId, Path)),
    responses((status = OK, body = Event))
)]
async fn get_event(
    State(state): State<AppState>,
    Member(user): Member,
    Path(event_id): Path<EventId>,
) -> ApiResult<Json<Event>> {
    get_org_event(&state, user.org_id, event_id).await.map(Json)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct EventSnapshot {
    /// A signed URL of the whole frame.
    url: String,
    at: Timestamp,
    /// The subject, in fractions of the frame.
    bounding_box: BoundingBox,
}

/// Get an event's snapshot with the box of its subject; 404 while `snapshotAt` is null
#[utoipa::path(
    get, path = "/events/{eventId}/snapshot", tag = "events",
    params(("eventId" = EventId, Path)),
    responses((status = OK, body = EventSnapshot))
)]
async fn get_event_snapshot(
    State(state): State<AppState>,
    Member(user): Member,
    Path(event_id): Path<EventId>,
) -> ApiResult<Json<EventSnapshot>> {
    let event = get_org_event(&state, user.org_id, event_id).await?;
    let row = sqlx::query!(
        "SELECT snapshot_key, snapshot_box FROM events WHERE id = ?",
        event_id
    )
    .fetch_one(state.database.reader())
    .await?;
    let (Some(at), Some(key), Some(bounding_box)) =
        (event.snapshot_at, row.snapshot_key, row.snapshot_box)
    else {
        return Err(ApiError::not_found("snapshot"));
    };
    Ok(Json(EventSnapshot {
        url: state.storage.sign_url(&key).await?,
        at,
        bounding_box: bounding_box.0,
    }))
}
