//! Storage of the weekly slots.

use serde::Serialize;
use sqlx::SqliteConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use yardlight_protocol::{SiteId, define_id};

use super::{Slot, WeeklySchedule};
use crate::sites::{BusinessHours, Site, WallTime};

define_id!(ArmingSlotId);

/// `[start, end)` in site time, within one day.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ArmingSlot {
    id: ArmingSlotId,
    site_id: SiteId,
    /// 0 is Sunday.
    weekday: i8,
    start: WallTime,
    end: WallTime,
}

pub async fn list_slots(
    connection: &mut SqliteConnection,
    site_id: SiteId,
) -> sqlx::Result<Vec<ArmingSlot>> {
    sqlx::query_as!(
        ArmingSlot,
        r#"SELECT id, site_id, weekday, start_time AS start, end_time AS "end"
           FROM arming_slots WHERE site_id = ? ORDER BY weekday, start_time"#,
        site_id
    )
    .fetch_all(connection)
    .await
}

pub async fn load_week(
    connection: &mut SqliteConnection,
    site_id: SiteId,
) -> sqlx::Result<WeeklySchedule> {
    // Every track report runs this, and SQLx passes each row between threads, so it is one row.
    let Json(slots) = sqlx::query_scalar!(
        r#"SELECT json_group_array(
               json_object('weekday', weekday, 'start', start_time, 'end', end_time)
           ) AS "slots!: Json<Vec<Slot>>"
           FROM arming_slots WHERE site_id = ?"#,
        site_id
    )
    .fetch_one(connection)
    .await?;
    Ok(WeeklySchedule::from_slots(slots))
}

pub async fn replace_slots(
    connection: &mut SqliteConnection,
    site_id: SiteId,
    week: &WeeklySchedule,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM arming_slots WHERE site_id = ?", site_id)
        .execute(&mut *connection)
        .await?;
    for slot in week.as_slots() {
        sqlx::query!(
            "INSERT INTO arming_slots (id, site_id, weekday, start_time, end_time)
             VALUES (?, ?, ?, ?, ?)",
            ArmingSlotId::generate(),
            site_id,
            slot.weekday,
            slot.start,
            slot.end
        )
        .execute(&mut *connection)
        .await?;
    }
    Ok(())
}

/// Keeps a site that is armed exactly outside its business hours that way when they change to
/// `new_hours`. A week that the owner has customized stays as it is.
pub async fn follow_business_hours(
    connection: &mut SqliteConnection,
    site: &Site,
    new_hours: &BusinessHours,
) -> sqlx::Result<()> {
    let week = load_week(connection, site.id).await?;
    if week == WeeklySchedule::from_closed_hours(&site.business_hours) {
        replace_slots(
            connection,
            site.id,
            &WeeklySchedule::from_closed_hours(new_hours),
        )
        .await?;
    }
    Ok(())
}
