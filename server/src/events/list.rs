//! Selects the ids of one page of a site's events.

use std::fmt;
use std::ops::Range;
use std::str::FromStr;
use std::time::Duration;

use garde::Validate;
use jiff::tz::TimeZone;
use serde::Deserialize;
use serde_with::{DeserializeFromStr, SerializeDisplay};
use sqlx::{QueryBuilder, Sqlite, SqliteConnection};
use utoipa::{IntoParams, ToSchema};
use yardlight_protocol::{CameraId, RETENTION_PERIOD, SiteId, Timestamp};

use super::{EventId, EventType};
use crate::sites::Site;
use crate::validation::check_time_order;

/// Every time zone's offset from UTC is a multiple of this, so the hour is constant in one step.
const HOUR_FILTER_STEP: Duration = Duration::from_mins(15);

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum EventScope {
    /// In the zone, not rejected, and of a type that was enabled at the time.
    #[default]
    Alerts,
    All,
    NotRejected,
    Rejected,
    Unread,
}

#[derive(Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct EventFilter {
    #[serde(default)]
    pub scope: EventScope,
    #[serde(rename = "type")]
    pub event_type: Option<EventType>,
    pub camera_id: Option<CameraId>,
    /// The earliest `startedAt`.
    pub from: Option<Timestamp>,
    /// The exclusive upper limit of `startedAt`.
    #[garde(custom(check_time_order(self.from)))]
    pub to: Option<Timestamp>,
    /// In site time; 0 is Sunday. Limits the range to its last 91 days.
    #[garde(range(min = 0, max = 6))]
    #[param(minimum = 0, maximum = 6)]
    pub weekday: Option<i8>,
    /// In site time. Limits the range to its last 91 days.
    #[garde(range(min = 0, max = 23))]
    #[param(minimum = 0, maximum = 23)]
    pub hour: Option<i8>,
    /// The previous page's `nextCursor`.
    #[param(value_type = Option<String>)]
    pub cursor: Option<PageCursor>,
    /// An earlier `changeCursor`. Returns the events that changed after it, oldest change first,
    /// and ignores every other parameter but `limit`.
    #[garde(range(min = 0))]
    #[param(minimum = 0)]
    pub since: Option<i64>,
    /// 30 by default.
    #[garde(range(min = 1, max = 200))]
    #[param(minimum = 1, maximum = 200)]
    pub limit: Option<u16>,
}

/// The position of an event in the newest-first order.
#[derive(Clone, Copy, SerializeDisplay, DeserializeFromStr)]
pub struct PageCursor {
    pub started_at: Timestamp,
    pub event_id: EventId,
}

impl fmt::Display for PageCursor {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let millis = self.started_at.as_millis();
        write!(formatter, "{millis}_{}", self.event_id)
    }
}

impl FromStr for PageCursor {
    type Err = &'static str;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        let cursor = text.split_once('_').and_then(|(millis, event_id)| {
            Some(Self {
                started_at: Timestamp::from_millis(millis.parse().ok()?),
                event_id: event_id.parse().ok()?,
            })
        });
        cursor.ok_or("expected the nextCursor of a page")
    }
}

/// Returns up to `limit` matching events, newest first.
pub async fn list_event_ids(
    connection: &mut SqliteConnection,
    site: &Site,
    filter: &EventFilter,
    limit: u16,
    now: Timestamp,
) -> sqlx::Result<Vec<EventId>> {
    let mut event_ids = Vec::new();
    for range in list_time_ranges(filter, &site.time_zone, now) {
        let mut query = build_query(site.id, filter, range, limit);
        let query = query.build_query_scalar::<EventId>();
        event_ids.extend(query.fetch_all(&mut *connection).await?);
        if event_ids.len() >= usize::from(limit) {
            break;
        }
    }
    event_ids.truncate(usize::from(limit));
    Ok(event_ids)
}

/// Returns up to `limit` events that changed after `since`, oldest change first.
pub async fn list_changed_event_ids(
    connection: &mut SqliteConnection,
    site_id: SiteId,
    since: i64,
    limit: u16,
) -> sqlx::Result<Vec<EventId>> {
    sqlx::query_scalar!(
        "SELECT id FROM events WHERE site_id = ? AND change_sequence > ?
         ORDER BY change_sequence LIMIT ?",
        site_id,
        since,
        limit
    )
    .fetch_all(connection)
    .await
}

/// Returns the ranges of `started_at` that the filter selects, newest first.
fn list_time_ranges(
    filter: &EventFilter,
    time_zone: &TimeZone,
    now: Timestamp,
) -> Vec<Range<Timestamp>> {
    let millisecond = Duration::from_millis(1);
    let from = filter.from.unwrap_or(Timestamp::MIN);
    let cursor_end = filter
        .cursor
        .map_or(Timestamp::MAX, |cursor| cursor.started_at + millisecond);
    if filter.weekday.is_none() && filter.hour.is_none() {
        let range = from..filter.to.unwrap_or(Timestamp::MAX).min(cursor_end);
        return vec![range];
    }

    let to = filter.to.unwrap_or(now + HOUR_FILTER_STEP);
    let from = from.max(to - RETENTION_PERIOD - Duration::from_hours(24));
    let step_millis = HOUR_FILTER_STEP.as_millis() as i64;
    let mut ranges: Vec<Range<Timestamp>> = Vec::new();
    let mut end = to.min(cursor_end);
    while end > from {
        let step_index = (end - millisecond).as_millis() / step_millis;
        let start = Timestamp::from_millis(step_index * step_millis).max(from);
        let site_time = start.to_zoned(time_zone);
        let weekday = site_time.weekday().to_sunday_zero_offset();
        if filter.weekday.is_none_or(|expected| expected == weekday)
            && filter.hour.is_none_or(|hour| hour == site_time.hour())
        {
            match ranges.last_mut() {
                Some(next_range) if next_range.start == end => next_range.start = start,
                _ => ranges.push(start..end),
            }
        }
        end = start;
    }
    ranges
}

fn build_query(
    site_id: SiteId,
    filter: &EventFilter,
    range: Range<Timestamp>,
    limit: u16,
) -> QueryBuilder<Sqlite> {
    let mut query = QueryBuilder::new("SELECT id FROM events INDEXED BY ");
    query.push(choose_index(filter));
    query.push(" WHERE site_id = ").push_bind(site_id);
    query.push(" AND started_at >= ").push_bind(range.start);
    query.push(" AND started_at < ").push_bind(range.end);
    query.push(match filter.scope {
        EventScope::Alerts => " AND is_listed",
        EventScope::All => "",
        EventScope::NotRejected => " AND ai_verdict != 'rejected'",
        EventScope::Rejected => " AND ai_verdict = 'rejected'",
        EventScope::Unread => " AND delivered_at IS NOT NULL AND user_state = 'new'",
    });
    if let Some(event_type) = filter.event_type {
        query.push(" AND type = ").push_bind(event_type);
    }
    if let Some(camera_id) = filter.camera_id {
        // The subquery is null for another site's camera, whose events are then not scanned.
        query.push(" AND camera_id = (SELECT id FROM cameras WHERE id = ");
        query.push_bind(camera_id);
        query.push(" AND cameras.site_id = ").push_bind(site_id);
        query.push(")");
    }
    if let Some(cursor) = filter.cursor {
        query.push(" AND (started_at, id) < (");
        query.push_bind(cursor.started_at).push(", ");
        query.push_bind(cursor.event_id).push(")");
    }
    query.push(" ORDER BY started_at DESC, id DESC LIMIT ");
    query.push_bind(limit);
    query
}

/// SQLite's planner cannot know which condition is selective, and a wrong guess reads every event.
fn choose_index(filter: &EventFilter) -> &'static str {
    match (filter.scope, filter.camera_id, filter.event_type) {
        (EventScope::Rejected, ..) => "rejected_events",
        (EventScope::Unread, ..) => "unread_events",
        (_, Some(_), _) => "events_by_camera",
        (EventScope::Alerts, None, Some(_)) => "listed_events_by_type",
        (EventScope::Alerts, None, None) => "listed_events_by_site",
        (EventScope::All | EventScope::NotRejected, None, Some(_)) => "events_by_type",
        (EventScope::All | EventScope::NotRejected, None, None) => "events_by_site",
    }
}
