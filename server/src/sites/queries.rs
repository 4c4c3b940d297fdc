use sqlx::{SqliteConnection, SqliteExecutor};
use yardlight_protocol::{OrgId, SiteId, Timestamp};

use super::{Site, SiteInput};
use crate::arming::{self, WeeklySchedule};
use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_SITES_PER_ORG: i64 = 250;

/// For ids that come from the database. An id from a user goes through `get_org_site`.
pub async fn get_site(executor: impl SqliteExecutor<'_>, site_id: SiteId) -> ApiResult<Site> {
    sqlx::query_as!(
        Site,
        "SELECT id, org_id, name, address, lat, lng, time_zone, business_hours
         FROM sites WHERE id = ?",
        site_id
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("site"))
}

/// Fails with 404 for a site of another org.
pub async fn get_org_site(
    executor: impl SqliteExecutor<'_>,
    org_id: OrgId,
    site_id: SiteId,
) -> ApiResult<Site> {
    let site = get_site(executor, site_id).await?;
    if site.org_id != org_id {
        return Err(ApiError::not_found("site"));
    }
    Ok(site)
}

pub async fn list_org_sites(
    executor: impl SqliteExecutor<'_>,
    org_id: OrgId,
) -> sqlx::Result<Vec<Site>> {
    sqlx::query_as!(
        Site,
        "SELECT id, org_id, name, address, lat, lng, time_zone, business_hours
         FROM sites WHERE org_id = ? ORDER BY name COLLATE NOCASE, id",
        org_id
    )
    .fetch_all(executor)
    .await
}

/// Creates a site that is armed outside its business hours. It pairs no gateway.
pub async fn create_site(
    connection: &mut SqliteConnection,
    org_id: OrgId,
    input: &SiteInput,
    now: Timestamp,
) -> ApiResult<Site> {
    let site_count = sqlx::query_scalar!("SELECT count(*) FROM sites WHERE org_id = ?", org_id)
        .fetch_one(&mut *connection)
        .await?;
    if site_count >= MAX_SITES_PER_ORG {
        let message = format!("An account can have at most {MAX_SITES_PER_ORG} sites.");
        return Err(ApiError::new(ErrorCode::ValidationFailed, message));
    }
    let site_id = SiteId::generate();
    sqlx::query!(
        "INSERT INTO sites (id, org_id, name, address, lat, lng, time_zone, business_hours, created_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)",
        site_id,
        org_id,
        input.name,
        input.address,
        input.lat,
        input.lng,
        input.time_zone,
        input.business_hours,
        now
    )
    .execute(&mut *connection)
    .await?;
    let week = WeeklySchedule::from_closed_hours(&input.business_hours);
    arming::replace_slots(connection, site_id, &week).await?;
    get_site(connection, site_id).await
}

/// Also adapts the arming schedule to changed business hours or a changed time zone.
pub async fn update_site(
    connection: &mut SqliteConnection,
    site_id: SiteId,
    input: &SiteInput,
) -> ApiResult<Site> {
    let old_site = get_site(&mut *connection, site_id).await?;
    if input.business_hours != old_site.business_hours {
        arming::follow_business_hours(connection, &old_site, &input.business_hours).await?;
    }
    if input.time_zone != old_site.time_zone {
        arming::move_exceptions_to_time_zone(connection, &old_site, &input.time_zone).await?;
    }
    sqlx::query!(
        "UPDATE sites SET name = ?, address = ?, lat = ?, lng = ?, time_zone = ?, business_hours = ?
         WHERE id = ?",
        input.name,
        input.address,
        input.lat,
        input.lng,
        input.time_zone,
        input.business_hours,
        site_id
    )
    .execute(&mut *connection)
    .await?;
    get_site(connection, site_id).await
}
