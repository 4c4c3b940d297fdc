use axum::body::{Body, to_bytes};
use axum::extract::State;
use axum::http::StatusCode;
use yardlight_protocol::{CameraId, OrgId, Timestamp};
use yardlight_vision::read_jpeg_size;

use super::{Camera, GatewayCamera};
use crate::clients::storage::{Storage, StorageError};
use crate::clips::DeleteObjects;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::realtime::ServerMessage;
use crate::state::AppState;
use crate::transaction::Transaction;

const MAX_SNAPSHOT_BYTES: usize = 1024 * 1024;

/// Each upload overwrites the previous one.
fn build_snapshot_key(camera_id: CameraId) -> String {
    format!("cameras/{camera_id}/snapshot.jpg")
}

/// The object exists if the camera has a `snapshot_at`.
pub async fn sign_snapshot_url(
    storage: &Storage,
    camera_id: CameraId,
) -> Result<String, StorageError> {
    storage.sign_url(&build_snapshot_key(camera_id)).await
}

/// Retention covers only events, so it would never delete the picture of a removed camera.
pub(super) async fn delete_snapshot(
    transaction: &mut Transaction,
    camera_id: CameraId,
) -> anyhow::Result<()> {
    sqlx::query!(
        "UPDATE cameras SET snapshot_at = NULL WHERE id = ?",
        camera_id
    )
    .execute(&mut **transaction)
    .await?;
    let keys = vec![build_snapshot_key(camera_id)];
    transaction.enqueue_job(&DeleteObjects { keys }).await
}

/// Upload a camera's current picture
#[utoipa::path(
    put, path = "/gateway/cameras/{cameraId}/snapshot", tag = "gateway",
    security(("gateway" = [])), params(("cameraId" = CameraId, Path)),
    request_body(content_type = "image/jpeg", description = "At most 1 MiB"),
    responses((status = NO_CONTENT))
)]
pub(super) async fn upload_camera_snapshot(
    State(state): State<AppState>,
    GatewayCamera { gateway, camera }: GatewayCamera,
    body: Body,
) -> ApiResult<StatusCode> {
    let now = state.now();
    let jpeg = to_bytes(body, MAX_SNAPSHOT_BYTES).await.map_err(|_| {
        let message = format!("The snapshot exceeds {MAX_SNAPSHOT_BYTES} bytes.");
        ApiError::new(ErrorCode::PayloadTooLarge, message)
    })?;
    read_jpeg_size(&jpeg).map_err(|error| {
        ApiError::new(
            ErrorCode::ValidationFailed,
            format!("Invalid snapshot: {error}."),
        )
    })?;
    let key = build_snapshot_key(camera.id);
    state
        .storage
        .put_object(&key, "image/jpeg", jpeg.into())
        .await?;
    state
        .run_on_write_thread(|state| record_snapshot(state, gateway.org_id, camera, now))
        .await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn record_snapshot(
    state: AppState,
    org_id: OrgId,
    camera: Camera,
    now: Timestamp,
) -> anyhow::Result<()> {
    let mut transaction = state.database.begin_with_low_priority().await?;
    sqlx::query!(
        "UPDATE cameras SET snapshot_at = ? WHERE id = ?",
        now,
        camera.id
    )
    .execute(&mut *transaction)
    .await?;
    if camera.snapshot_at.is_none() {
        let site_id = camera.site_id;
        transaction.publish_to_org(org_id, ServerMessage::SiteUpdate { site_id });
    }
    transaction.commit().await
}
