use serde::{Deserialize, Serialize};
use strum::{AsRefStr, EnumIter, EnumString, IntoEnumIterator};
use utoipa::ToSchema;

/// What a tracked object did.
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
    AsRefStr,
    EnumIter,
    EnumString,
)]
#[serde(rename_all = "lowercase")]
#[strum(serialize_all = "lowercase")]
// Each discriminant is the behavior's bit in the column `tracks.behaviors`.
pub enum Behavior {
    Loitering = 1,
    Running = 2,
    Arriving = 4,
    Leaving = 8,
    Parked = 16,
    Group = 32,
    Intrusion = 64,
}

/// A set of behaviors, stored as a bit mask.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Deserialize, sqlx::Type)]
#[sqlx(transparent)]
pub struct Behaviors(i64);

impl Behaviors {
    pub fn contains(self, behavior: Behavior) -> bool {
        self.0 & behavior as i64 != 0
    }

    pub fn insert(&mut self, behavior: Behavior) {
        self.0 |= behavior as i64;
    }

    pub fn iter(self) -> impl Iterator<Item = Behavior> {
        Behavior::iter().filter(move |&behavior| self.contains(behavior))
    }
}

impl FromIterator<Behavior> for Behaviors {
    fn from_iter<I: IntoIterator<Item = Behavior>>(behaviors: I) -> Self {
        let bits = behaviors.into_iter().map(|behavior| behavior as i64);
        Self(bits.fold(0, |mask, bit| mask | bit))
    }
}
