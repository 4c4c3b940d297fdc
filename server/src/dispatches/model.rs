use std::time::Duration;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use yardlight_protocol::{CameraId, SiteId, Timestamp, define_id};

use super::{DispatchEntry, EntryKind};
use crate::events::EventId;
use crate::orgs::UserId;

/// Without an operator's action in this time, the user is told to call emergency services.
pub const CONFIRMATION_TIMEOUT: Duration = Duration::from_secs(60);
/// A request joins an open dispatch of this age or less. A dispatch that is still `requested` at
/// this age fails.
pub const JOIN_PERIOD: Duration = Duration::from_mins(30);

define_id!(DispatchId);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum DispatchService {
    Police,
    Fire,
    Medical,
}

impl DispatchService {
    pub fn to_label(self) -> &'static str {
        match self {
            Self::Police => "Police",
            Self::Fire => "Fire department",
            Self::Medical => "Medical help",
        }
    }
}

/// `closed` and `failed` are final; a dispatch in any other state is open.
#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
    strum::Display,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum DispatchState {
    Requested,
    Accepted,
    Dispatched,
    Closed,
    Failed,
}

impl DispatchState {
    pub fn is_open(self) -> bool {
        !matches!(self, Self::Closed | Self::Failed)
    }

    /// States only move forward, and may skip.
    pub fn can_advance_to(self, next: Self) -> bool {
        self.is_open() && next > self
    }
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
pub struct Coordinates {
    pub lat: f64,
    pub lng: f64,
}

/// Where responders go, as it was when the dispatch was requested.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DispatchLocation {
    pub business_name: String,
    /// The site's street address.
    pub address: String,
    pub camera_name: String,
    /// The camera's position. If it is null, `address` is the location.
    #[schema(required)]
    pub coordinates: Option<Coordinates>,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Dispatch {
    pub id: DispatchId,
    pub site_id: SiteId,
    /// The camera of the first request. `entries` has those of later ones.
    pub camera_id: CameraId,
    #[schema(required)]
    pub event_id: Option<EventId>,
    pub service: DispatchService,
    /// Null if an operator started the dispatch.
    #[schema(required)]
    pub requested_by: Option<UserId>,
    pub state: DispatchState,
    pub location: DispatchLocation,
    /// The notes of `entries`, one per line.
    pub operator_note: String,
    pub is_cancel_requested: bool,
    /// When the monitoring center's system acknowledged the request.
    #[schema(required)]
    pub delivered_at: Option<Timestamp>,
    /// The time by which an operator is expected to act.
    pub confirm_by: Timestamp,
    /// No operator has acted, and a delivery attempt has failed or `confirmBy` has passed.
    pub is_unconfirmed: bool,
    /// The history, oldest first.
    pub entries: Vec<DispatchEntry>,
    /// Increases with each change. Of two copies, the one with the higher value is current.
    pub revision: i64,
    pub created_at: Timestamp,
}

impl Dispatch {
    pub fn count_entries(&self, kind: EntryKind) -> usize {
        let entries = self.entries.iter();
        entries.filter(|entry| entry.kind == kind).count()
    }
}
