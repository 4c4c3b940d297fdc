use sqlx::SqliteExecutor;
use yardlight_protocol::CameraId;

use super::AlertRule;

pub async fn get_rule(
    executor: impl SqliteExecutor<'_>,
    camera_id: CameraId,
) -> sqlx::Result<AlertRule> {
    let rule = sqlx::query_as!(
        AlertRule,
        "SELECT vehicles, intruders, loitering, after_hours_only, loiter_seconds, zone
         FROM alert_rules WHERE camera_id = ?",
        camera_id
    )
    .fetch_optional(executor)
    .await?;
    Ok(rule.unwrap_or_default())
}

pub async fn save_rule(
    executor: impl SqliteExecutor<'_>,
    camera_id: CameraId,
    rule: &AlertRule,
) -> sqlx::Result<()> {
    sqlx::query!(
        "REPLACE INTO alert_rules
             (camera_id, vehicles, intruders, loitering, after_hours_only, loiter_seconds, zone)
         VALUES (?, ?, ?, ?, ?, ?, ?)",
        camera_id,
        rule.vehicles,
        rule.intruders,
        rule.loitering,
        rule.after_hours_only,
        rule.loiter_seconds,
        rule.zone
    )
    .execute(executor)
    .await?;
    Ok(())
}
