use std::collections::BTreeSet;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use yardlight_protocol::{Color, Timestamp};

use crate::tracks::Behavior;

/// `vehicle` covers car, truck, bus and motorcycle. `backpack` is any carried bag.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum SearchObject {
    Person,
    Vehicle,
    Car,
    Truck,
    Bus,
    Motorcycle,
    Bicycle,
    Animal,
    Backpack,
}

#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct SearchTerms {
    pub objects: BTreeSet<SearchObject>,
    pub colors: BTreeSet<Color>,
    pub behaviors: BTreeSet<Behavior>,
    /// Camera names.
    pub cameras: BTreeSet<String>,
}

impl SearchTerms {
    pub(super) fn add_all(&mut self, other: Self) {
        self.objects.extend(other.objects);
        self.colors.extend(other.colors);
        self.behaviors.extend(other.behaviors);
        self.cameras.extend(other.cameras);
    }

    pub(super) fn remove_all(&mut self, other: &Self) {
        self.objects = &self.objects - &other.objects;
        self.colors = &self.colors - &other.colors;
        self.behaviors = &self.behaviors - &other.behaviors;
        self.cameras = &self.cameras - &other.cameras;
    }
}

/// What a question asks for.
#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SearchCriteria {
    /// A track matches one value of each list that is not empty.
    pub included: SearchTerms,
    /// A track matches none of these values.
    pub excluded: SearchTerms,
    #[schema(required)]
    pub from: Option<Timestamp>,
    /// Exclusive.
    #[schema(required)]
    pub to: Option<Timestamp>,
    /// True for outside business hours, false for inside them, and null for either.
    #[schema(required)]
    pub after_hours: Option<bool>,
    /// Lower-case spans of the question that were not searched for.
    pub unsupported_terms: Vec<String>,
}
