//! Decides a track's class, color and bag by a vote of its detections.

use std::collections::BTreeMap;

use yardlight_protocol::{Color, ObjectClass, ObjectKind};

use crate::bag::BagChecks;
use crate::color::measure_color;
use crate::observation::Observation;

/// The model misses a bicycle from the front and from behind, so this share of a rider's votes is
/// enough.
const MIN_BICYCLE_SHARE: f32 = 0.3;

#[derive(Default)]
pub struct Attributes {
    pub class_votes: ClassVotes,
    pub bag: BagChecks,
    color_weights: BTreeMap<Option<Color>, f32>,
}

impl Attributes {
    pub fn add_observation(&mut self, observation: &Observation) {
        let detection = &observation.detection;
        self.class_votes.add_vote(detection.class, detection.score);
        if !is_torso_cut_off(observation) {
            let color = measure_color(&observation.frame, detection);
            *self.color_weights.entry(color).or_default() += detection.score;
        }
    }

    pub fn decide_color(&self) -> Option<Color> {
        find_heaviest(&self.color_weights).flatten()
    }
}

#[derive(Default)]
pub struct ClassVotes {
    /// A cyclist counts as a person here.
    weights: BTreeMap<ObjectClass, f32>,
    bicycle_weight: f32,
}

impl ClassVotes {
    pub fn add_vote(&mut self, mut class: ObjectClass, score: f32) {
        if class == ObjectClass::Bicycle {
            self.bicycle_weight += score;
            class = ObjectClass::Person;
        }
        *self.weights.entry(class).or_default() += score;
    }

    /// Returns `None` before the first vote.
    pub fn decide_class(&self) -> Option<ObjectClass> {
        let class = find_heaviest(&self.weights)?;
        let is_cyclist = class == ObjectClass::Person
            && self.bicycle_weight >= self.weights[&class] * MIN_BICYCLE_SHARE;
        Some(if is_cyclist {
            ObjectClass::Bicycle
        } else {
            class
        })
    }
}

/// The clothing area of a person who is partly outside the frame shows mostly background.
fn is_torso_cut_off(observation: &Observation) -> bool {
    let [left, top, right, _] = observation.find_border_edges();
    observation.detection.class.kind() == ObjectKind::Person && (left || top || right)
}

fn find_heaviest<Key: Copy>(weights: &BTreeMap<Key, f32>) -> Option<Key> {
    let heaviest = weights
        .iter()
        .max_by(|left, right| left.1.total_cmp(right.1));
    heaviest.map(|(&key, _)| key)
}
