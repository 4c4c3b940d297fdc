use yardlight_protocol::{ObjectKind, Timestamp};

use crate::boxes::{find_border_edges, is_on_border};
use crate::classification::Detection;
use crate::frame::Frame;

/// A box moves when this fraction of its pixels do.
const MIN_PERSON_MOVING_FRACTION: f32 = 0.05;
const MIN_VEHICLE_MOVING_FRACTION: f32 = 0.2;
/// The detector scores vehicles lower than people by about this much.
const VEHICLE_SCORE_OFFSET: f32 = 0.1;
const MAX_DOUBTFUL_CONFIDENCE: f32 = 0.55;
/// The fraction of its box that a part of a vehicle has inside the vehicle's box.
const MIN_VEHICLE_PART_CONTAINMENT: f32 = 0.3;

/// A detection together with the frame in which it was made.
#[derive(Clone)]
pub struct Observation {
    pub detection: Detection,
    pub moving_fraction: f32,
    pub frame: Frame,
    pub at: Timestamp,
}

impl Observation {
    pub fn is_moving(&self) -> bool {
        let min_fraction = if self.is_vehicle() {
            MIN_VEHICLE_MOVING_FRACTION
        } else {
            MIN_PERSON_MOVING_FRACTION
        };
        self.moving_fraction >= min_fraction
    }

    /// The score, made comparable between people and vehicles.
    pub fn confidence(&self) -> f32 {
        self.detection.score
            + if self.is_vehicle() {
                VEHICLE_SCORE_OFFSET
            } else {
                0.0
            }
    }

    pub fn is_doubtful(&self) -> bool {
        self.confidence() < MAX_DOUBTFUL_CONFIDENCE
    }

    pub fn is_vehicle(&self) -> bool {
        self.detection.class.kind() == ObjectKind::Vehicle
    }

    pub fn is_on_border(&self) -> bool {
        is_on_border(&self.detection.bounding_box, self.frame.size())
    }

    /// Whether the box's left, top, right and bottom edges lie on the frame's border.
    pub fn find_border_edges(&self) -> [bool; 4] {
        find_border_edges(&self.detection.bounding_box, self.frame.size())
    }
}

/// The model takes the lamps and pillars of a vehicle for people. This drops each doubtful person or
/// animal that lies on a moving vehicle with a higher confidence, among one frame's `observations`.
pub fn drop_vehicle_parts(observations: Vec<Observation>) -> Vec<Observation> {
    let is_vehicle_part = |part: &Observation| {
        let part_box = &part.detection.bounding_box;
        !part.is_vehicle()
            && part.is_doubtful()
            && observations.iter().any(|other| {
                other.is_vehicle()
                    && other.is_moving()
                    && other.confidence() > part.confidence()
                    && part_box.fraction_inside(&other.detection.bounding_box)
                        >= MIN_VEHICLE_PART_CONTAINMENT
            })
    };
    let objects = observations
        .iter()
        .filter(|observation| !is_vehicle_part(observation));
    objects.cloned().collect()
}
