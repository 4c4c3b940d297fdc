//! Decides a track's class, color and bag by a vote of its detections.

use std::collections::BTreeMap;

use yardlight_protocol::{Color, ObjectClass};

use crate::color::measure_color;
use crate::detections::find_touched_edges;
use crate::images::Window;
use crate::track::Observation;

/// The detector sees a bag from few angles, so a small share of the detections is enough.
const MIN_BAG_FRACTION: f32 = 0.1;
const MIN_BAG_COUNT: u32 = 2;

#[derive(Default)]
pub struct AttributeVotes {
    class_weights: BTreeMap<ObjectClass, f32>,
    color_weights: BTreeMap<Option<Color>, f32>,
    bag_count: u32,
    detection_count: u32,
}

impl AttributeVotes {
    pub fn add_observation(&mut self, observation: &Observation) {
        let detection = &observation.detection;
        *self.class_weights.entry(detection.class).or_default() += detection.score;
        if !is_torso_cut_off(observation) {
            let color = measure_color(&observation.frame, detection);
            *self.color_weights.entry(color).or_default() += detection.score;
        }
        self.bag_count += u32::from(detection.has_bag);
        self.detection_count += 1;
    }

    pub fn class(&self) -> ObjectClass {
        find_heaviest(&self.class_weights).expect("a track starts with a detection")
    }

    pub fn color(&self) -> Option<Color> {
        find_heaviest(&self.color_weights).flatten()
    }

    pub fn has_bag(&self) -> bool {
        self.bag_count >= MIN_BAG_COUNT
            && self.bag_count as f32 >= self.detection_count as f32 * MIN_BAG_FRACTION
    }
}

/// The clothing area of a person who is partly outside the frame shows mostly background.
fn is_torso_cut_off(observation: &Observation) -> bool {
    let detection = &observation.detection;
    let frame_window = Window::covering(observation.frame.size());
    let [left, top, right, _] = find_touched_edges(&detection.bounding_box, frame_window);
    detection.class == ObjectClass::Person && (left || top || right)
}

fn find_heaviest<Key: Copy>(weights: &BTreeMap<Key, f32>) -> Option<Key> {
    let heaviest = weights
        .iter()
        .max_by(|left, right| left.1.total_cmp(right.1));
    heaviest.map(|(&key, _)| key)
}
