use sqlx::SqliteExecutor;
use yardlight_protocol::{OrgId, SiteId};

use super::Site;
use crate::error::{ApiError, ApiResult};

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
