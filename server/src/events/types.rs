use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use yardlight_protocol::define_id;

define_id!(EventId);

/// A person in the zone outside business hours is an `intrusion`; any other person is a `person`.
#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
)]
#[serde(rename_all = "lowercase")]
#[sqlx(rename_all = "lowercase")]
pub enum EventType {
    Vehicle,
    Person,
    Loitering,
    Intrusion,
}

impl EventType {
    /// The type's name in text that people read.
    pub fn as_label(self) -> &'static str {
        match self {
            Self::Vehicle => "Vehicle",
            Self::Person => "Person",
            Self::Loitering => "Loitering",
            Self::Intrusion => "Intrusion",
        }
    }
}

/// A verdict only moves forward in this order, so a late one never hides a delivered alert.
/// `unverified` follows a timeout, an error or a borderline score, and is delivered.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "lowercase")]
#[sqlx(rename_all = "lowercase")]
pub enum AiVerdict {
    Pending,
    Rejected,
    Unverified,
    Verified,
}

impl AiVerdict {
    pub fn is_deliverable(self) -> bool {
        self >= Self::Unverified
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(rename_all = "lowercase")]
pub enum UserState {
    New,
    Dismissed,
    Confirmed,
}
