use itertools::Itertools;
use sqlx::{SqliteConnection, SqliteExecutor};
use yardlight_protocol::SiteId;

use super::entries::list_entries;
use super::model::CONFIRMATION_TIMEOUT;
use super::{Coordinates, Dispatch, DispatchId, DispatchLocation, DispatchState};
use crate::error::{ApiError, ApiResult};

/// Reads two tables, so `connection` is in a transaction.
pub async fn load_dispatch(
    connection: &mut SqliteConnection,
    id: DispatchId,
) -> ApiResult<Dispatch> {
    let row = sqlx::query!(
        "SELECT site_id, camera_id, event_id, service, requested_by, state, business_name,
                camera_name, address, lat, lng, is_unconfirmed, is_cancel_requested, delivered_at,
                revision, created_at
         FROM dispatches WHERE id = ?",
        id
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("help request"))?;
    let entries = list_entries(connection, id).await?;
    Ok(Dispatch {
        id,
        site_id: row.site_id,
        camera_id: row.camera_id,
        event_id: row.event_id,
        service: row.service,
        requested_by: row.requested_by,
        state: row.state,
        location: DispatchLocation {
            business_name: row.business_name,
            address: row.address,
            camera_name: row.camera_name,
            coordinates: row
                .lat
                .zip(row.lng)
                .map(|(lat, lng)| Coordinates { lat, lng }),
        },
        operator_note: entries
            .iter()
            .filter_map(|entry| entry.note.as_deref())
            .join("\n"),
        is_cancel_requested: row.is_cancel_requested,
        delivered_at: row.delivered_at,
        confirm_by: row.created_at + CONFIRMATION_TIMEOUT,
        is_unconfirmed: row.is_unconfirmed && row.state == DispatchState::Requested,
        entries,
        revision: row.revision,
        created_at: row.created_at,
    })
}

pub async fn load_dispatches(
    connection: &mut SqliteConnection,
    ids: &[DispatchId],
) -> ApiResult<Vec<Dispatch>> {
    let mut dispatches = Vec::with_capacity(ids.len());
    for id in ids {
        dispatches.push(load_dispatch(connection, *id).await?);
    }
    Ok(dispatches)
}

pub async fn has_open_dispatch(
    executor: impl SqliteExecutor<'_>,
    site_id: SiteId,
) -> sqlx::Result<bool> {
    let id = sqlx::query_scalar!(
        "SELECT id FROM dispatches WHERE site_id = ? AND state NOT IN ('closed', 'failed') LIMIT 1",
        site_id
    )
    .fetch_optional(executor)
    .await?;
    Ok(id.is_some())
}

/// Writes the fields of `dispatch` that change after its creation, under the next revision.
pub async fn save_dispatch(
    executor: impl SqliteExecutor<'_>,
    dispatch: &Dispatch,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE dispatches
         SET state = ?, is_unconfirmed = ?, is_cancel_requested = ?, delivered_at = ?,
             revision = revision + 1
         WHERE id = ?",
        dispatch.state,
        dispatch.is_unconfirmed,
        dispatch.is_cancel_requested,
        dispatch.delivered_at,
        dispatch.id
    )
    .execute(executor)
    .await?;
    Ok(())
}
