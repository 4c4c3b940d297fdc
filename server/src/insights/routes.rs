use axum::extract::State;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use yardlight_protocol::{SiteId, Timestamp};

use super::counts::{self, CameraActivity};
use super::period::Period;
use super::summary::{DayActivity, count_by_day, count_by_weekday_and_hour};
use crate::error::ApiResult;
use crate::extract::{Json, Query, SiteMember};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_insights))
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
struct InsightsParameters {
    /// 7, 30 or 90, counting today.
    #[garde(custom(check_day_count))]
    days: u8,
}

fn check_day_count(day_count: &u8, (): &()) -> garde::Result {
    match day_count {
        7 | 30 | 90 => Ok(()),
        _ => Err(garde::Error::new("Use 7, 30 or 90.")),
    }
}

/// Events count at their `startedAt`, in site time. Only `rejectedCount` includes rejected events.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Insights {
    from: Timestamp,
    /// The end of today, exclusive.
    to: Timestamp,
    event_count: i64,
    /// In as many days before `from`, up to the present time of day on the last.
    previous_event_count: i64,
    /// False if the site was added after the previous period began.
    is_previous_period_complete: bool,
    /// The events that the AI filtered out.
    rejected_count: i64,
    /// Oldest first.
    days: Vec<DayActivity>,
    /// Seven lists, from Sunday, of the counts for hours 0 to 23.
    #[schema(value_type = Vec<Vec<i64>>)]
    hourly_counts: [[i64; 24]; 7],
    /// Every camera with events, busiest first.
    top_cameras: Vec<CameraActivity>,
}

/// Get the trends of a site's events
#[utoipa::path(
    get, path = "/sites/{siteId}/insights", tag = "insights",
    params(("siteId" = SiteId, Path), InsightsParameters), responses((status = OK, body = Insights))
)]
async fn get_insights(
    State(state): State<AppState>,
    SiteMember { site, .. }: SiteMember,
    Query(parameters): Query<InsightsParameters>,
) -> ApiResult<Json<Insights>> {
    let period = Period::ending_today(parameters.days, &site.time_zone, state.now())?;
    let (current, previous) = (&period.time_range, &period.previous_time_range);

    // One read transaction, so that the charts agree with each other.
    let mut snapshot = state.database.reader().begin().await?;
    let buckets = counts::list_buckets(&mut snapshot, site.id, current).await?;
    Ok(Json(Insights {
        from: current.start,
        to: current.end,
        event_count: buckets.iter().map(|bucket| bucket.counts.get_total()).sum(),
        previous_event_count: counts::count_events(&mut snapshot, site.id, previous).await?,
        is_previous_period_complete: counts::has_existed_since(
            &mut snapshot,
            site.id,
            previous.start,
        )
        .await?,
        rejected_count: buckets.iter().map(|bucket| bucket.rejected_count).sum(),
        days: count_by_day(&buckets, &period),
        hourly_counts: count_by_weekday_and_hour(&buckets, &site.time_zone),
        top_cameras: counts::rank_cameras(&mut snapshot, site.id, current).await?,
    }))
}
