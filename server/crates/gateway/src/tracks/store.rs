//! The track queue's tables.

use sqlx::types::Json;
use sqlx::{SqliteConnection, SqlitePool};
use yardlight_protocol::{CameraId, TrackId, TrackReport};
use yardlight_vision::TrackUpdate;

use super::schedule::ReportId;
use crate::clock::ClockOffset;

/// Bounds the disk space of a long outage: about a day of ten simultaneous tracks.
const MAX_STORED_REPORT_COUNT: i64 = 1_000_000;

#[derive(Clone)]
pub struct QueuedReport {
    pub camera_id: CameraId,
    /// Its times are by `Clock::local_now`.
    pub update: TrackUpdate,
    pub clock_offset: Option<ClockOffset>,
}

#[derive(sqlx::FromRow)]
struct ReportRow {
    camera_id: CameraId,
    report: Json<TrackReport>,
    clock_offset: Option<ClockOffset>,
    frame_jpeg: Option<Vec<u8>>,
}

pub async fn list_report_ids(database: &SqlitePool) -> sqlx::Result<Vec<(ReportId, TrackId)>> {
    sqlx::query_as("SELECT id, track_id FROM queued_reports ORDER BY id")
        .fetch_all(database)
        .await
}

pub async fn find_report(
    database: &SqlitePool,
    report_id: ReportId,
) -> sqlx::Result<Option<QueuedReport>> {
    let crop_jpegs =
        sqlx::query_scalar("SELECT jpeg FROM queued_crops WHERE report_id = ? ORDER BY id")
            .bind(report_id)
            .fetch_all(database)
            .await?;
    let row: Option<ReportRow> = sqlx::query_as(
        "SELECT camera_id, report, clock_offset, frame_jpeg FROM queued_reports WHERE id = ?",
    )
    .bind(report_id)
    .fetch_optional(database)
    .await?;
    Ok(row.map(|row| QueuedReport {
        camera_id: row.camera_id,
        clock_offset: row.clock_offset,
        update: TrackUpdate {
            report: row.report.0,
            crop_jpegs,
            frame_jpeg: row.frame_jpeg,
        },
    }))
}

pub async fn insert_report(
    connection: &mut SqliteConnection,
    report_id: ReportId,
    queued: &QueuedReport,
) -> sqlx::Result<()> {
    // A commit that reports an I/O error may still have written the row.
    sqlx::query(
        "INSERT OR REPLACE INTO queued_reports
             (id, track_id, camera_id, report, clock_offset, frame_jpeg)
         VALUES (?, ?, ?, ?, ?, ?)",
    )
    .bind(report_id)
    .bind(queued.update.report.track_id)
    .bind(queued.camera_id)
    .bind(Json(&queued.update.report))
    .bind(queued.clock_offset)
    .bind(&queued.update.frame_jpeg)
    .execute(&mut *connection)
    .await?;
    for jpeg in &queued.update.crop_jpegs {
        sqlx::query("INSERT INTO queued_crops (report_id, jpeg) VALUES (?, ?)")
            .bind(report_id)
            .bind(jpeg)
            .execute(&mut *connection)
            .await?;
    }
    Ok(())
}

/// Deletes `report_ids`, and the oldest reports beyond `MAX_STORED_REPORT_COUNT`.
pub async fn delete_reports(
    connection: &mut SqliteConnection,
    report_ids: &[ReportId],
) -> sqlx::Result<()> {
    sqlx::query(
        "DELETE FROM queued_reports
         WHERE id IN (SELECT value FROM json_each(?))
            OR id <= (SELECT max(id) FROM queued_reports) - ?",
    )
    .bind(Json(report_ids))
    .bind(MAX_STORED_REPORT_COUNT)
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn set_missing_clock_offsets(
    database: &SqlitePool,
    offset: ClockOffset,
) -> sqlx::Result<()> {
    sqlx::query("UPDATE queued_reports SET clock_offset = ? WHERE clock_offset IS NULL")
        .bind(offset)
        .execute(database)
        .await?;
    Ok(())
}
