//! Decides whether tracks with the same attributes answer a question.

use std::collections::BTreeSet;
use std::str::FromStr;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use yardlight_protocol::{Color, ObjectClass, ObjectKind};

use super::interpreter::{SearchCriteria, SearchObject, SearchTerms};
use crate::tracks::{Behavior, Behaviors};

/// Results are ordered by this first, and then by confidence.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum MatchQuality {
    Exact,
    /// Gray was asked for and white was measured, as silver paint often is.
    MayBeSilver,
    /// A color was asked for and none could be measured, as under infrared.
    ColorUnknown,
    /// Verification did not confirm the object.
    Rejected,
}

impl MatchQuality {
    /// A result's confidence is the detector's score times this factor.
    pub fn get_confidence_factor(self) -> f32 {
        match self {
            Self::Exact => 1.0,
            Self::MayBeSilver => 0.5,
            Self::ColorUnknown => 0.4,
            Self::Rejected => 0.25,
        }
    }
}

/// The value of the column `tracks.signature`.
pub struct Signature {
    object_class: ObjectClass,
    color: Option<Color>,
    behaviors: Behaviors,
    has_bag: bool,
    is_after_hours: bool,
    is_rejected: bool,
}

impl FromStr for Signature {
    type Err = serde_json::Error;

    fn from_str(json: &str) -> Result<Self, Self::Err> {
        let (object_class, color, behaviors, has_bag, is_after_hours, is_rejected): (
            _,
            _,
            _,
            u8,
            u8,
            u8,
        ) = serde_json::from_str(json)?;
        Ok(Self {
            object_class,
            color,
            behaviors,
            has_bag: has_bag != 0,
            is_after_hours: is_after_hours != 0,
            is_rejected: is_rejected != 0,
        })
    }
}

impl Signature {
    /// Tests everything in `criteria` but its cameras and its time range.
    pub fn match_criteria(&self, criteria: &SearchCriteria) -> Option<MatchQuality> {
        let SearchTerms {
            colors, behaviors, ..
        } = &criteria.included;
        let is_match = self.is_requested_object(&criteria.included)
            && (behaviors.is_empty() || self.has_any_behavior(behaviors))
            && criteria
                .after_hours
                .is_none_or(|expected| expected == self.is_after_hours)
            && !self.is_excluded(&criteria.excluded);
        let quality = self.match_color(colors).filter(|_| is_match)?;
        // An animal is always rejected, because it raises no alert.
        let is_doubtful = self.is_rejected && self.object_class != ObjectClass::Animal;
        Some(if is_doubtful {
            MatchQuality::Rejected
        } else {
            quality
        })
    }

    fn is_requested_object(&self, terms: &SearchTerms) -> bool {
        use SearchObject::{Backpack, Bicycle, Motorcycle, Person, Vehicle};

        let has_accessory = [Backpack, Bicycle, Motorcycle]
            .iter()
            .any(|object| terms.objects.contains(object));
        terms.objects.is_empty()
            || terms.objects.iter().any(|&object| match object {
                // "Someone on a bike" needs both, and the track of the second has both.
                Person if has_accessory => false,
                // "Someone parked at the gate" is about the vehicle.
                Person
                    if terms.behaviors.contains(&Behavior::Parked) && terms.objects.len() == 1 =>
                {
                    self.is_object(Person) || self.is_object(Vehicle)
                }
                _ => self.is_object(object),
            })
    }

    fn is_object(&self, object: SearchObject) -> bool {
        match object {
            SearchObject::Person => self.object_class.kind() == ObjectKind::Person,
            SearchObject::Vehicle => self.object_class.kind() == ObjectKind::Vehicle,
            SearchObject::Car => self.object_class == ObjectClass::Car,
            SearchObject::Truck => self.object_class == ObjectClass::Truck,
            SearchObject::Bus => self.object_class == ObjectClass::Bus,
            SearchObject::Motorcycle => self.object_class == ObjectClass::Motorcycle,
            SearchObject::Bicycle => self.object_class == ObjectClass::Bicycle,
            SearchObject::Animal => self.object_class == ObjectClass::Animal,
            SearchObject::Backpack => self.has_bag,
        }
    }

    fn has_any_behavior(&self, behaviors: &BTreeSet<Behavior>) -> bool {
        behaviors
            .iter()
            .any(|&behavior| self.behaviors.contains(behavior))
    }

    fn is_excluded(&self, excluded: &SearchTerms) -> bool {
        excluded
            .objects
            .iter()
            .any(|&object| self.is_object(object))
            || self
                .color
                .is_some_and(|color| excluded.colors.contains(&color))
            || self.has_any_behavior(&excluded.behaviors)
    }

    fn match_color(&self, colors: &BTreeSet<Color>) -> Option<MatchQuality> {
        match self.color {
            _ if colors.is_empty() => Some(MatchQuality::Exact),
            Some(color) if colors.contains(&color) => Some(MatchQuality::Exact),
            Some(Color::White)
                if colors.contains(&Color::Gray) && self.is_object(SearchObject::Vehicle) =>
            {
                Some(MatchQuality::MayBeSilver)
            }
            Some(_) => None,
            None => Some(MatchQuality::ColorUnknown),
        }
    }
}
