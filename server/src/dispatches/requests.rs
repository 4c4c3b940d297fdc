//! Requests to start a dispatch and to cancel one.

use std::time::Duration;

use axum::http::StatusCode;
use sqlx::SqliteConnection;
use yardlight_protocol::{CameraId, Timestamp};

use super::announcements::{publish_dispatch, push_status};
use super::jobs::{enqueue_dispatch_webhook, schedule_deadlines};
use super::model::JOIN_PERIOD;
use super::{
    Actor, Dispatch, DispatchEntry, DispatchId, DispatchService, EntryKind, load_dispatch,
};
use crate::activity::ActivityAction;
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::events::EventId;
use crate::monitoring::{MonitoredSite, WebhookContent};
use crate::plan::load_org;
use crate::sites::{Site, get_site};
use crate::transaction::Transaction;

/// Within this time, an identical request of the same person is a retry and adds nothing.
const RETRY_PERIOD: Duration = Duration::from_secs(60);
/// These bound the history, which each webhook and socket message repeats.
const MAX_JOIN_COUNT: usize = 100;
const MAX_CANCELLATION_COUNT: usize = 20;

/// The camera to which responders are requested, and the event that prompted the request.
pub struct DispatchTarget {
    pub site: Site,
    camera_id: CameraId,
    camera_name: String,
    lat: Option<f64>,
    lng: Option<f64>,
    event_id: Option<EventId>,
}

impl DispatchTarget {
    /// Derives the site from the camera. A removed camera counts, because its alerts stay listed.
    pub async fn load(
        connection: &mut SqliteConnection,
        camera_id: CameraId,
        event_id: Option<EventId>,
    ) -> ApiResult<Self> {
        let camera = sqlx::query!(
            "SELECT site_id, name, lat, lng FROM cameras WHERE id = ?",
            camera_id
        )
        .fetch_optional(&mut *connection)
        .await?
        .ok_or_else(|| ApiError::not_found("camera"))?;
        Ok(Self {
            site: get_site(connection, camera.site_id).await?,
            camera_id,
            camera_name: camera.name,
            lat: camera.lat,
            lng: camera.lng,
            event_id,
        })
    }

    async fn check_event(&self, connection: &mut SqliteConnection) -> ApiResult<()> {
        let Some(event_id) = self.event_id else {
            return Ok(());
        };
        let camera_id = sqlx::query_scalar!("SELECT camera_id FROM events WHERE id = ?", event_id)
            .fetch_optional(connection)
            .await?;
        if camera_id != Some(self.camera_id) {
            return Err(ApiError::invalid_field(
                "eventId",
                "This event is not from this camera.",
            ));
        }
        Ok(())
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum RequestOutcome {
    Created,
    Joined,
    Retried,
}

impl RequestOutcome {
    pub fn to_status_code(self) -> StatusCode {
        match self {
            Self::Created => StatusCode::CREATED,
            Self::Joined | Self::Retried => StatusCode::OK,
        }
    }
}

/// Creates a dispatch, or joins the site's open one for `service`.
pub async fn request_dispatch(
    transaction: &mut Transaction,
    actor: Actor<'_>,
    target: &DispatchTarget,
    service: DispatchService,
    now: Timestamp,
) -> ApiResult<(Dispatch, RequestOutcome)> {
    let site = &target.site;
    let org = load_org(&mut **transaction, site.org_id).await?;
    org.require_active_plan()?;
    target.check_event(transaction).await?;

    let (id, kind, outcome) = match find_joinable_dispatch(transaction, site, service, now).await? {
        Some(id) => (id, EntryKind::Joined, RequestOutcome::Joined),
        None => {
            let id = insert_dispatch(transaction, actor, target, service, &org.name, now).await?;
            (id, EntryKind::Requested, RequestOutcome::Created)
        }
    };
    let entry = DispatchEntry {
        camera_id: Some(target.camera_id),
        camera_name: Some(target.camera_name.clone()),
        event_id: target.event_id,
        ..DispatchEntry::new(kind, Some(actor), now)
    };
    let mut dispatch = load_dispatch(transaction, id).await?;
    // A request for help is never refused for a limit, and always withdraws a cancellation.
    let is_redundant =
        is_retry(&dispatch, &entry) || dispatch.count_entries(EntryKind::Joined) >= MAX_JOIN_COUNT;
    if is_redundant && !dispatch.is_cancel_requested {
        return Ok((dispatch, RequestOutcome::Retried));
    }

    entry.insert(transaction, id).await?;
    actor
        .create_activity(ActivityAction::DispatchRequested, site, service)
        .insert(transaction, now)
        .await?;
    dispatch.is_cancel_requested = false;
    Ok((
        publish_dispatch(transaction, site, &dispatch).await?,
        outcome,
    ))
}

/// Like `request_dispatch`, and also tells the monitoring center and starts waiting for an operator.
pub async fn request_dispatch_as_user(
    transaction: &mut Transaction,
    user: &CurrentUser,
    target: &DispatchTarget,
    service: DispatchService,
    now: Timestamp,
) -> ApiResult<(Dispatch, RequestOutcome)> {
    let (dispatch, outcome) =
        request_dispatch(transaction, Actor::User(user), target, service, now).await?;
    let site = MonitoredSite::load(transaction, &target.site).await?;
    let content = match outcome {
        RequestOutcome::Retried => return Ok((dispatch, outcome)),
        RequestOutcome::Joined => WebhookContent::DispatchJoined {
            site,
            dispatch: dispatch.clone(),
        },
        RequestOutcome::Created => {
            schedule_deadlines(transaction, dispatch.id).await?;
            push_status(transaction, &target.site, &dispatch, now).await?;
            WebhookContent::DispatchRequested {
                site,
                dispatch: dispatch.clone(),
            }
        }
    };
    enqueue_dispatch_webhook(transaction, dispatch.id, content, now).await?;
    Ok((dispatch, outcome))
}

/// Asks the monitoring center to cancel. The dispatch stays open until an operator closes it.
pub async fn request_cancellation(
    transaction: &mut Transaction,
    user: &CurrentUser,
    site: &Site,
    mut dispatch: Dispatch,
    now: Timestamp,
) -> ApiResult<Dispatch> {
    if dispatch.is_cancel_requested {
        return Ok(dispatch);
    }
    if !dispatch.state.is_open() {
        return Err(ApiError::new(
            ErrorCode::Conflict,
            "This help request has already ended.",
        ));
    }
    if dispatch.count_entries(EntryKind::CancelRequested) >= MAX_CANCELLATION_COUNT {
        let message = format!(
            "A help request can be canceled at most {MAX_CANCELLATION_COUNT} times. Call the monitoring center."
        );
        return Err(ApiError::new(ErrorCode::ValidationFailed, message));
    }
    let actor = Actor::User(user);
    DispatchEntry::new(EntryKind::CancelRequested, Some(actor), now)
        .insert(transaction, dispatch.id)
        .await?;
    actor
        .create_activity(
            ActivityAction::DispatchCancelRequested,
            site,
            dispatch.service,
        )
        .insert(transaction, now)
        .await?;
    dispatch.is_cancel_requested = true;
    let dispatch = publish_dispatch(transaction, site, &dispatch).await?;
    let content = WebhookContent::DispatchCancelRequested {
        site: MonitoredSite::load(transaction, site).await?,
        dispatch: dispatch.clone(),
    };
    enqueue_dispatch_webhook(transaction, dispatch.id, content, now).await?;
    Ok(dispatch)
}

fn is_retry(dispatch: &Dispatch, request: &DispatchEntry) -> bool {
    dispatch.entries.iter().any(|entry| {
        entry.actor_name == request.actor_name
            && entry.camera_id == request.camera_id
            && entry.event_id == request.event_id
            && request.created_at < entry.created_at + RETRY_PERIOD
    })
}

async fn find_joinable_dispatch(
    connection: &mut SqliteConnection,
    site: &Site,
    service: DispatchService,
    now: Timestamp,
) -> sqlx::Result<Option<DispatchId>> {
    sqlx::query_scalar!(
        "SELECT id FROM dispatches
         WHERE site_id = ? AND service = ? AND state NOT IN ('closed', 'failed')
           AND joinable_until > ?",
        site.id,
        service,
        now
    )
    .fetch_optional(connection)
    .await
}

async fn insert_dispatch(
    connection: &mut SqliteConnection,
    actor: Actor<'_>,
    target: &DispatchTarget,
    service: DispatchService,
    business_name: &str,
    now: Timestamp,
) -> sqlx::Result<DispatchId> {
    let id = DispatchId::generate();
    sqlx::query!(
        "INSERT INTO dispatches (id, site_id, camera_id, event_id, service, requested_by, state,
                                 business_name, camera_name, address, lat, lng, joinable_until,
                                 created_at)
         VALUES (?, ?, ?, ?, ?, ?, 'requested', ?, ?, ?, ?, ?, ?, ?)",
        id,
        target.site.id,
        target.camera_id,
        target.event_id,
        service,
        actor.get_user_id(),
        business_name,
        target.camera_name,
        target.site.address,
        target.lat,
        target.lng,
        now + JOIN_PERIOD,
        now
    )
    .execute(connection)
    .await?;
    Ok(id)
}
