//! What the monitoring center did about an event, which Alert detail shows.

use axum::extract::State;
use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use yardlight_protocol::Timestamp;

use crate::activity::{Activity, ActivityAction};
use crate::dispatches::{Dispatch, load_dispatches};
use crate::error::{ApiError, ApiResult};
use crate::events::EventId;
use crate::extract::{Json, Member, Path};
use crate::monitoring::load_monitored_event;
use crate::realtime::ServerMessage;
use crate::sites::Site;
use crate::state::AppState;
use crate::transaction::Transaction;

const MAX_NOTE_COUNT: usize = 100;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_event_monitoring))
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum OperatorActionKind {
    VideoOpened,
    Noted,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OperatorAction {
    pub kind: OperatorActionKind,
    pub operator_name: String,
    #[schema(required)]
    pub note: Option<String>,
    pub created_at: Timestamp,
}

/// Ignores a repeat of the latest action, so a retried request adds nothing.
pub async fn record_action(
    transaction: &mut Transaction,
    site: &Site,
    event_id: EventId,
    action: OperatorAction,
) -> ApiResult<()> {
    let earlier_actions = list_actions(transaction, event_id).await?;
    let is_repeat = earlier_actions.last().is_some_and(|latest| {
        latest.operator_name == action.operator_name && latest.note == action.note
    });
    if is_repeat {
        return Ok(());
    }
    let note_count = earlier_actions
        .iter()
        .filter(|earlier| earlier.note.is_some())
        .count();
    if action.note.is_some() && note_count >= MAX_NOTE_COUNT {
        let message = format!("An event can have at most {MAX_NOTE_COUNT} notes.");
        return Err(ApiError::invalid_field("note", message));
    }

    sqlx::query!(
        "INSERT INTO operator_actions (event_id, kind, operator_name, note, created_at)
         VALUES (?, ?, ?, ?, ?)",
        event_id,
        action.kind,
        action.operator_name,
        action.note,
        action.created_at
    )
    .execute(&mut **transaction)
    .await?;
    let activity_action = match action.kind {
        OperatorActionKind::VideoOpened => ActivityAction::VideoWatched,
        OperatorActionKind::Noted => ActivityAction::EventNoted,
    };
    let event = load_monitored_event(&mut **transaction, event_id).await?;
    Activity::from_operator(site.org_id, &action.operator_name, activity_action)
        .with_site(site.id)
        .with_subject(event.camera_name)
        .insert(transaction, action.created_at)
        .await?;
    transaction.publish_to_site(
        site.org_id,
        site.id,
        ServerMessage::OperatorUpdate { event_id },
    );
    Ok(())
}

async fn list_actions(
    connection: &mut SqliteConnection,
    event_id: EventId,
) -> sqlx::Result<Vec<OperatorAction>> {
    sqlx::query_as!(
        OperatorAction,
        "SELECT kind, operator_name, note, created_at FROM operator_actions
         WHERE event_id = ? ORDER BY id",
        event_id
    )
    .fetch_all(connection)
    .await
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct EventMonitoring {
    /// When professional monitoring sent the event to the center.
    #[schema(required)]
    forwarded_at: Option<Timestamp>,
    /// Oldest first.
    actions: Vec<OperatorAction>,
    /// The dispatches that the event is part of, oldest first.
    dispatches: Vec<Dispatch>,
}

/// Get the operators' actions and notes on an event, and its dispatches
#[utoipa::path(
    get, path = "/events/{eventId}/monitoring", tag = "monitoring",
    params(("eventId" = EventId, Path)),
    responses((status = OK, body = EventMonitoring))
)]
async fn get_event_monitoring(
    State(state): State<AppState>,
    Member(user): Member,
    Path(event_id): Path<EventId>,
) -> ApiResult<Json<EventMonitoring>> {
    let mut snapshot = state.database.reader().begin().await?;
    let forwarded_at = sqlx::query_scalar!(
        r#"SELECT forwarded_at AS "forwarded_at?" FROM events
           JOIN sites ON sites.id = events.site_id
           LEFT JOIN forwarded_events ON event_id = events.id
           WHERE events.id = ? AND sites.org_id = ?"#,
        event_id,
        user.org_id
    )
    .fetch_optional(&mut *snapshot)
    .await?
    .ok_or_else(|| ApiError::not_found("event"))?;
    let dispatch_ids = sqlx::query_scalar!(
        "SELECT DISTINCT dispatch_id FROM dispatch_entries WHERE event_id = ? ORDER BY id",
        event_id
    )
    .fetch_all(&mut *snapshot)
    .await?;
    Ok(Json(EventMonitoring {
        forwarded_at,
        actions: list_actions(&mut snapshot, event_id).await?,
        dispatches: load_dispatches(&mut snapshot, &dispatch_ids).await?,
    }))
}
