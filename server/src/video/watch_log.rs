//! Writes "watched" entries to the activity log.

use std::sync::Arc;
use std::time::Duration;

use moka::future::Cache;
use yardlight_protocol::{CameraId, SiteId};

use super::Viewer;
use crate::activity::{Activity, ActivityAction};
use crate::auth::authenticate_session;
use crate::error::ApiResult;
use crate::sites::get_site;
use crate::state::AppState;

/// Seeking and reconnecting start new playbacks, which within this time are one entry.
const REPEAT_INTERVAL: Duration = Duration::from_mins(15);

pub struct RecentEntries(Cache<(Viewer, SiteId, Option<CameraId>), ()>);

impl Default for RecentEntries {
    fn default() -> Self {
        Self(Cache::builder().time_to_live(REPEAT_INTERVAL).build())
    }
}

/// `camera_id` is `None` for the grid of live tiles, which is one entry for the whole site.
pub async fn record_watching(
    state: &AppState,
    viewer: &Viewer,
    site_id: SiteId,
    camera_id: Option<CameraId>,
) -> ApiResult<()> {
    let insertion = insert_entry(state, viewer, site_id, camera_id);
    let result = state
        .video
        .watch_log
        .0
        .try_get_with((viewer.clone(), site_id, camera_id), insertion)
        .await;
    result.map_err(Arc::unwrap_or_clone)
}

async fn insert_entry(
    state: &AppState,
    viewer: &Viewer,
    site_id: SiteId,
    camera_id: Option<CameraId>,
) -> ApiResult<()> {
    let reader = state.database.reader();
    let action = ActivityAction::VideoWatched;
    let activity = match viewer {
        Viewer::User(session_id) => {
            Activity::from_user(&authenticate_session(reader, *session_id).await?, action)
        }
        Viewer::Operator { name } => {
            Activity::from_operator(get_site(reader, site_id).await?.org_id, name, action)
        }
    };
    let camera_name = sqlx::query_scalar!("SELECT name FROM cameras WHERE id = ?", camera_id)
        .fetch_optional(reader)
        .await?;
    let mut transaction = state.database.begin().await?;
    activity
        .with_site(site_id)
        .with_subject(camera_name.as_deref().unwrap_or("All cameras"))
        .insert(&mut transaction, state.now())
        .await?;
    Ok(transaction.commit().await?)
}
