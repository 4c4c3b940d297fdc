//! The log of who did what, which owners read.

mod routes;

use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;
use yardlight_protocol::{OrgId, SiteId, Timestamp};

pub use routes::create_router;

use crate::auth::CurrentUser;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum ActorKind {
    User,
    Operator,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum ActivityAction {
    AlertRuleChanged,
    Armed,
    CameraAdded,
    CameraChanged,
    CameraRemoved,
    Disarmed,
    DispatchCancelRequested,
    DispatchRequested,
    DispatchUpdated,
    EventConfirmed,
    EventDismissed,
    EventNoted,
    EventReopened,
    GatewayPaired,
    GatewayRemoved,
    MonitoringChanged,
    ScheduleChanged,
    SignedIn,
    SiteAdded,
    SiteChanged,
    SiteContactsChanged,
    StaffInvited,
    StaffRemoved,
    StaffRoleChanged,
    VideoExported,
    VideoWatched,
}

pub struct Activity {
    org_id: OrgId,
    actor_kind: ActorKind,
    actor_name: String,
    action: ActivityAction,
    site_id: Option<SiteId>,
    subject: Option<String>,
}

impl Activity {
    pub fn from_user(user: &CurrentUser, action: ActivityAction) -> Self {
        Self::new(user.org_id, ActorKind::User, user.email.to_string(), action)
    }

    pub fn from_operator(org_id: OrgId, operator_name: &str, action: ActivityAction) -> Self {
        Self::new(
            org_id,
            ActorKind::Operator,
            operator_name.to_owned(),
            action,
        )
    }

    fn new(
        org_id: OrgId,
        actor_kind: ActorKind,
        actor_name: String,
        action: ActivityAction,
    ) -> Self {
        Self {
            org_id,
            actor_kind,
            actor_name,
            action,
            site_id: None,
            subject: None,
        }
    }

    pub fn with_site(self, site_id: SiteId) -> Self {
        Self {
            site_id: Some(site_id),
            ..self
        }
    }

    /// `subject` is what the action applied to, as the owner knows it: a camera's name, an e-mail
    /// address, a responder type.
    pub fn with_subject(self, subject: impl Into<String>) -> Self {
        Self {
            subject: Some(subject.into()),
            ..self
        }
    }

    pub async fn insert(
        self,
        connection: &mut SqliteConnection,
        now: Timestamp,
    ) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO activity_entries
                 (org_id, actor_kind, actor_name, action, site_id, subject, created_at)
             VALUES (?, ?, ?, ?, ?, ?, ?)",
            self.org_id,
            self.actor_kind,
            self.actor_name,
            self.action,
            self.site_id,
            self.subject,
            now
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}
