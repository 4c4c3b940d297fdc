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
