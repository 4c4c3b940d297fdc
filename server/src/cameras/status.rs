//! Keeps camera rows equal to what gateways report.

use itertools::Itertools;
use sqlx::SqliteConnection;
use sqlx::types::Json;
use yardlight_protocol::{
    CameraFailure, CameraKey, CameraReport, GatewayId, MAX_CAMERA_NAME_LENGTH,
    MAX_CAMERAS_PER_GATEWAY, Pairing, SiteId, Timestamp,
};

use super::{Camera, list_site_cameras};
use crate::realtime::ServerMessage;
use crate::state::AppState;
use crate::transaction::Transaction;

/// Leaves room for the cameras of a replaced gateway beside those of its successor.
const MAX_CAMERAS_PER_SITE: usize = 2 * MAX_CAMERAS_PER_GATEWAY;
const MAX_HOST_LENGTH: usize = 253;

/// Returns the reported cameras that the owner has removed, and the gateway has not.
pub async fn apply_camera_reports(
    transaction: &mut Transaction,
    gateway_id: GatewayId,
    Pairing { org_id, site_id }: Pairing,
    reports: &[CameraReport],
    now: Timestamp,
) -> sqlx::Result<Vec<CameraKey>> {
    let previous_cameras = list_site_cameras(&mut **transaction, site_id).await?;
    detach_unreported_cameras(transaction, site_id, reports).await?;
    let removed_keys = sqlx::query_scalar!(
        "SELECT camera_key FROM cameras
         WHERE site_id = ? AND gateway_id = ? AND removed_at IS NOT NULL",
        site_id,
        gateway_id
    )
    .fetch_all(&mut **transaction)
    .await?;

    let (known_reports, new_reports): (Vec<_>, Vec<_>) = reports
        .iter()
        .filter(|report| !removed_keys.contains(&report.key))
        .partition(|report| {
            previous_cameras
                .iter()
                .any(|camera| camera.camera_key == report.key)
        });
    let free_count = MAX_CAMERAS_PER_SITE.saturating_sub(previous_cameras.len());
    for report in known_reports
        .into_iter()
        .chain(new_reports.into_iter().take(free_count))
    {
        upsert_camera(transaction, gateway_id, site_id, report, now).await?;
    }

    let cameras = list_site_cameras(&mut **transaction, site_id).await?;
    let previous_states = previous_cameras.into_iter().map(round_measurements);
    if previous_states.ne(cameras.into_iter().map(round_measurements)) {
        transaction.publish_to_org(org_id, ServerMessage::SiteUpdate { site_id });
    }
    Ok(removed_keys)
}

/// Removes the differences between routine reports, for which the app need not refetch.
fn round_measurements(camera: Camera) -> Camera {
    Camera {
        last_seen_at: None,
        oldest_recording_at: camera.oldest_recording_at.and(Some(Timestamp::MIN)),
        keyframe_interval_millis: camera
            .keyframe_interval_millis
            .map(|millis| millis.saturating_add(500) / 1000 * 1000),
        ..camera
    }
}

async fn detach_unreported_cameras(
    connection: &mut SqliteConnection,
    site_id: SiteId,
    reports: &[CameraReport],
) -> sqlx::Result<()> {
    let reported_keys = Json(reports.iter().map(|report| report.key).collect_vec());
    sqlx::query!(
        "UPDATE cameras
         SET gateway_id = NULL, is_online = 0, failure = ?, is_lens_covered = 0,
             oldest_recording_at = NULL
         WHERE site_id = ? AND gateway_id IS NOT NULL
           AND camera_key NOT IN (SELECT value FROM json_each(?))",
        CameraFailure::NotConfigured,
        site_id,
        reported_keys
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// A removed camera that a gateway reports anew has been added again, under the reported name.
async fn upsert_camera(
    connection: &mut SqliteConnection,
    gateway_id: GatewayId,
    site_id: SiteId,
    report: &CameraReport,
    now: Timestamp,
) -> sqlx::Result<()> {
    let camera_id = report.key.to_camera_id(site_id);
    let name: String = report.name.chars().take(MAX_CAMERA_NAME_LENGTH).collect();
    let host: String = report.host.chars().take(MAX_HOST_LENGTH).collect();
    let last_seen_at = report.last_frame_at.map(|time| time.min(now));
    sqlx::query!(
        "INSERT INTO cameras
             (id, site_id, camera_key, gateway_id, name, created_at, origin, host, is_online,
              last_seen_at, failure, is_lens_covered, has_substream, keyframe_interval_millis,
              oldest_recording_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
         ON CONFLICT (id) DO UPDATE SET
             gateway_id = excluded.gateway_id,
             name = iif(removed_at IS NULL, name, excluded.name),
             removed_at = NULL,
             origin = excluded.origin,
             host = excluded.host,
             is_online = excluded.is_online,
             last_seen_at = coalesce(excluded.last_seen_at, last_seen_at),
             failure = excluded.failure,
             is_lens_covered = excluded.is_lens_covered,
             has_substream = excluded.has_substream,
             keyframe_interval_millis =
                 coalesce(excluded.keyframe_interval_millis, keyframe_interval_millis),
             oldest_recording_at = excluded.oldest_recording_at",
        camera_id,
        site_id,
        report.key,
        gateway_id,
        name,
        now,
        report.origin,
        host,
        report.is_online,
        last_seen_at,
        report.failure,
        report.is_lens_covered,
        report.has_substream,
        report.keyframe_interval_millis,
        report.oldest_recording_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// For a site whose gateway is gone.
pub async fn mark_cameras_offline(
    transaction: &mut Transaction,
    Pairing { org_id, site_id }: Pairing,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE cameras SET is_online = 0 WHERE site_id = ?",
        site_id
    )
    .execute(&mut **transaction)
    .await?;
    transaction.publish_to_org(org_id, ServerMessage::SiteUpdate { site_id });
    Ok(())
}

/// Covers the sockets that ended with the previous server process.
pub async fn mark_disconnected_cameras_offline(state: AppState) -> anyhow::Result<()> {
    let mut transaction = state.database.begin().await?;
    let pairings = sqlx::query_as!(
        Pairing,
        "SELECT org_id, id AS site_id FROM sites
         WHERE id IN (SELECT site_id FROM cameras WHERE is_online)"
    )
    .fetch_all(&mut *transaction)
    .await?;
    for pairing in pairings {
        if !state.gateways.is_connected(pairing.site_id) {
            mark_cameras_offline(&mut transaction, pairing).await?;
        }
    }
    transaction.commit().await
}
