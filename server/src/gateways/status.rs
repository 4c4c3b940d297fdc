use yardlight_protocol::{CameraKey, GatewayId, Pairing, StatusReport, Timestamp};

use crate::cameras::apply_camera_reports;
use crate::realtime::ServerMessage;
use crate::state::AppState;
use crate::transaction::Transaction;

/// Returns the cameras that the gateway has yet to remove.
pub(super) async fn store_status(
    state: AppState,
    gateway_id: GatewayId,
    status: StatusReport,
) -> anyhow::Result<Vec<CameraKey>> {
    let mut transaction = state.database.begin().await?;
    let removed_keys = apply_status(&mut transaction, gateway_id, &status, state.now()).await?;
    transaction.commit().await?;
    Ok(removed_keys)
}

pub(super) async fn apply_status(
    transaction: &mut Transaction,
    gateway_id: GatewayId,
    status: &StatusReport,
    now: Timestamp,
) -> sqlx::Result<Vec<CameraKey>> {
    let paired_gateway = sqlx::query!(
        "SELECT sites.id AS site_id, sites.org_id, gateways.disk_health
         FROM gateways JOIN sites ON sites.id = gateways.site_id WHERE gateways.id = ?",
        gateway_id
    )
    .fetch_optional(&mut **transaction)
    .await?;

    let [used_bytes, capacity_bytes] = [status.disk.used_bytes, status.disk.capacity_bytes]
        .map(|byte_count| i64::try_from(byte_count).unwrap_or(i64::MAX));
    sqlx::query!(
        "UPDATE gateways
         SET last_seen_at = ?, disk_health = ?, disk_used_bytes = ?, disk_capacity_bytes = ?
         WHERE id = ?",
        now,
        status.disk.health,
        used_bytes,
        capacity_bytes,
        gateway_id
    )
    .execute(&mut **transaction)
    .await?;

    let Some(previous) = paired_gateway else {
        return Ok(Vec::new());
    };
    let (org_id, site_id) = (previous.org_id, previous.site_id);
    if previous.disk_health != status.disk.health {
        transaction.publish_to_org(org_id, ServerMessage::SiteUpdate { site_id });
    }
    let pairing = Pairing { org_id, site_id };
    apply_camera_reports(transaction, gateway_id, pairing, &status.cameras, now).await
}
