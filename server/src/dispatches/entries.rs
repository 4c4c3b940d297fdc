//! The history of a dispatch.

use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;
use yardlight_protocol::{CameraId, Timestamp};

use super::{DispatchId, DispatchService, DispatchState};
use crate::activity::{Activity, ActivityAction};
use crate::auth::CurrentUser;
use crate::events::EventId;
use crate::orgs::UserId;
use crate::sites::Site;

#[derive(Clone, Copy)]
pub enum Actor<'a> {
    User(&'a CurrentUser),
    Operator { name: &'a str },
}

impl Actor<'_> {
    pub fn get_user_id(self) -> Option<UserId> {
        match self {
            Self::User(user) => Some(user.id),
            Self::Operator { .. } => None,
        }
    }

    pub fn create_activity(
        self,
        action: ActivityAction,
        site: &Site,
        service: DispatchService,
    ) -> Activity {
        let activity = match self {
            Self::User(user) => Activity::from_user(user, action),
            Self::Operator { name } => Activity::from_operator(site.org_id, name, action),
        };
        activity.with_site(site.id).with_subject(service.to_label())
    }

    fn get_name(self) -> String {
        match self {
            Self::User(user) => user.email.to_string(),
            Self::Operator { name } => name.to_owned(),
        }
    }
}

/// A state that the dispatch entered, a later request, a request to cancel, or a note by itself.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
#[schema(as = DispatchEntryKind)]
pub enum EntryKind {
    Requested,
    Joined,
    CancelRequested,
    Noted,
    Accepted,
    Dispatched,
    Closed,
    Failed,
}

impl From<DispatchState> for EntryKind {
    fn from(state: DispatchState) -> Self {
        match state {
            DispatchState::Requested => Self::Requested,
            DispatchState::Accepted => Self::Accepted,
            DispatchState::Dispatched => Self::Dispatched,
            DispatchState::Closed => Self::Closed,
            DispatchState::Failed => Self::Failed,
        }
    }
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DispatchEntry {
    pub kind: EntryKind,
    /// Null unless a user made the entry.
    #[schema(required)]
    pub user_id: Option<UserId>,
    /// A user's e-mail address or an operator's name. Null if the dispatch expired.
    #[schema(required)]
    pub actor_name: Option<String>,
    /// Set for `requested` and `joined`.
    #[schema(required)]
    pub camera_id: Option<CameraId>,
    #[schema(required)]
    pub camera_name: Option<String>,
    #[schema(required)]
    pub event_id: Option<EventId>,
    #[schema(required)]
    pub note: Option<String>,
    pub created_at: Timestamp,
}

impl DispatchEntry {
    pub fn new(kind: EntryKind, actor: Option<Actor>, now: Timestamp) -> Self {
        Self {
            kind,
            user_id: actor.and_then(Actor::get_user_id),
            actor_name: actor.map(Actor::get_name),
            camera_id: None,
            camera_name: None,
            event_id: None,
            note: None,
            created_at: now,
        }
    }

    pub async fn insert(
        &self,
        connection: &mut SqliteConnection,
        dispatch_id: DispatchId,
    ) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO dispatch_entries (dispatch_id, kind, user_id, actor_name, camera_id,
                                           camera_name, event_id, note, created_at)
             VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)",
            dispatch_id,
            self.kind,
            self.user_id,
            self.actor_name,
            self.camera_id,
            self.camera_name,
            self.event_id,
            self.note,
            self.created_at
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}

pub async fn list_entries(
    connection: &mut SqliteConnection,
    dispatch_id: DispatchId,
) -> sqlx::Result<Vec<DispatchEntry>> {
    sqlx::query_as!(
        DispatchEntry,
        "SELECT kind, user_id, actor_name, camera_id, camera_name, event_id, note, created_at
         FROM dispatch_entries WHERE dispatch_id = ? ORDER BY id",
        dispatch_id
    )
    .fetch_all(connection)
    .await
}
