//! Reads the counts that the triggers of `0009_search.sql` maintain.

use std::ops::{AddAssign, Range};

use serde::{Deserialize, Serialize};
use sqlx::SqliteConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use yardlight_protocol::{CameraId, SiteId, Timestamp};

const QUARTER_HOUR_MILLIS: i64 = 15 * 60 * 1000;
const DAY_MILLIS: i64 = 24 * 60 * 60 * 1000;

/// Events by type, without the rejected ones.
#[derive(Clone, Copy, Default, Serialize, Deserialize, ToSchema)]
pub struct TypeCounts {
    vehicle: i64,
    person: i64,
    loitering: i64,
    intrusion: i64,
}

impl TypeCounts {
    pub fn get_total(self) -> i64 {
        self.vehicle + self.person + self.loitering + self.intrusion
    }
}

impl AddAssign for TypeCounts {
    fn add_assign(&mut self, other: Self) {
        self.vehicle += other.vehicle;
        self.person += other.person;
        self.loitering += other.loitering;
        self.intrusion += other.intrusion;
    }
}

/// The events that started in one quarter hour.
#[derive(Deserialize)]
pub struct Bucket {
    pub start_millis: i64,
    pub counts: TypeCounts,
    pub rejected_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CameraActivity {
    camera_id: CameraId,
    name: String,
    event_count: i64,
}

pub async fn list_buckets(
    connection: &mut SqliteConnection,
    site_id: SiteId,
    time_range: &Range<Timestamp>,
) -> sqlx::Result<Vec<Bucket>> {
    // One JSON value, because passing 8,640 rows through SQLx takes longer than the query.
    let Json(buckets) = sqlx::query_scalar!(
        r#"SELECT json_group_array(json_array(
               bucket_start,
               json_array(vehicle_count, person_count, loitering_count, intrusion_count),
               rejected_count
           )) AS "buckets!: Json<Vec<Bucket>>"
           FROM site_event_counts WHERE site_id = ? AND bucket_start >= ? AND bucket_start < ?"#,
        site_id,
        time_range.start,
        time_range.end
    )
    .fetch_one(connection)
    .await?;
    Ok(buckets)
}

pub async fn count_events(
    connection: &mut SqliteConnection,
    site_id: SiteId,
    time_range: &Range<Timestamp>,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT coalesce(sum(vehicle_count + person_count + loitering_count + intrusion_count), 0)
               AS "event_count!: i64"
           FROM site_event_counts WHERE site_id = ? AND bucket_start >= ? AND bucket_start < ?"#,
        site_id,
        time_range.start,
        time_range.end
    )
    .fetch_one(connection)
    .await
}

pub async fn has_existed_since(
    connection: &mut SqliteConnection,
    site_id: SiteId,
    at: Timestamp,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT created_at <= ? AS "existed!: bool" FROM sites WHERE id = ?"#,
        at,
        site_id
    )
    .fetch_one(connection)
    .await
}

/// Lists the cameras that have events in `time_range`, busiest first.
pub async fn rank_cameras(
    connection: &mut SqliteConnection,
    site_id: SiteId,
    time_range: &Range<Timestamp>,
) -> sqlx::Result<Vec<CameraActivity>> {
    // Whole days of UTC are in the middle of the range, and quarter hours at its two ends.
    let days_start = (time_range.start.as_millis() / DAY_MILLIS + 1) * DAY_MILLIS;
    let days_end = time_range.end.as_millis() / DAY_MILLIS * DAY_MILLIS;
    sqlx::query_as!(
        CameraActivity,
        r#"WITH spans (size, start, end) AS (VALUES (?1, ?3, ?4), (?2, ?4, ?5), (?1, ?5, ?6))
           SELECT cameras.id AS "camera_id!", name AS "name!",
                  sum(event_count) AS "event_count!: i64"
           FROM cameras CROSS JOIN spans CROSS JOIN camera_event_counts
           WHERE site_id = ?7 AND camera_id = cameras.id
             AND bucket_millis = size AND bucket_start >= start AND bucket_start < end
           GROUP BY cameras.rowid HAVING sum(event_count) > 0
           ORDER BY sum(event_count) DESC, name"#,
        QUARTER_HOUR_MILLIS,
        DAY_MILLIS,
        time_range.start,
        days_start,
        days_end,
        time_range.end,
        site_id
    )
    .fetch_all(connection)
    .await
}
