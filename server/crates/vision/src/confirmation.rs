//! Decides whether a track is an object that moves, or a fixed one under changing light or weather.

use std::time::Duration;

use yardlight_protocol::{BoundingBox, ObjectKind};

use crate::correlation::correlate_gradients;
use crate::detections::find_touched_edges;
use crate::frame::Frame;
use crate::images::Window;
use crate::track::Observation;

/// How long before a track's start its reference frame is taken.
pub const REFERENCE_FRAME_AGE: Duration = Duration::from_secs(2);
/// A box has changed when it correlates with the reference frame by no more than this.
const MAX_CHANGED_CORRELATION: f32 = 0.7;
/// Displacements are in box sizes: the square root of the smaller box's area.
const MIN_VEHICLE_DISPLACEMENT: f32 = 0.25;
/// This displacement passes without a change, as behind a fence whose edges dominate the box.
const CONCLUSIVE_DISPLACEMENT: f32 = 1.0;
const REQUIRED_PASS_COUNT: u32 = 2;

pub struct Confirmation {
    reference_frame: Frame,
    first_box: BoundingBox,
    /// The latest box that had not changed, or else the first.
    resting_box: BoundingBox,
    successive_pass_count: u32,
}

impl Confirmation {
    pub fn new(reference_frame: Frame, first_box: BoundingBox) -> Self {
        Self {
            reference_frame,
            first_box,
            resting_box: first_box,
            successive_pass_count: 0,
        }
    }

    pub fn is_confirmed(&self) -> bool {
        self.successive_pass_count >= REQUIRED_PASS_COUNT
    }

    /// Whether the observed box shows something that was not there before the track began.
    pub fn has_changed(&self, observation: &Observation) -> bool {
        let area = &observation.detection.bounding_box;
        correlate_gradients(&observation.frame, &self.reference_frame, area)
            <= MAX_CHANGED_CORRELATION
    }

    pub fn add_observation(&mut self, observation: &Observation) {
        if self.is_confirmed() {
            return;
        }
        let has_changed = self.has_changed(observation);
        if !has_changed {
            self.resting_box = observation.detection.bounding_box;
        }
        if observation.is_moving() && self.has_moved(observation, has_changed) {
            self.successive_pass_count += 1;
        } else {
            self.successive_pass_count = 0;
        }
    }

    fn has_moved(&self, observation: &Observation, has_changed: bool) -> bool {
        let current_box = &observation.detection.bounding_box;
        if measure_displacement(&self.first_box, current_box) >= CONCLUSIVE_DISPLACEMENT {
            return true;
        }
        if observation.detection.class.kind() != ObjectKind::Vehicle {
            return has_changed;
        }
        let frame_window = Window::covering(observation.frame.size());
        let edges_on_border = find_touched_edges(current_box, frame_window);
        has_changed
            && measure_edge_displacement(&self.resting_box, current_box, edges_on_border)
                >= MIN_VEHICLE_DISPLACEMENT
    }
}

/// Measures, in box sizes, the shift that opposite edges share. A box that only grows or shrinks,
/// as when something passes in front of the object, has no displacement.
pub fn measure_displacement(from: &BoundingBox, to: &BoundingBox) -> f32 {
    measure_edge_displacement(from, to, [false; 4])
}

/// An edge on the frame's border cannot shift, so the opposite edge's shift counts alone.
fn measure_edge_displacement(
    from: &BoundingBox,
    to: &BoundingBox,
    edges_on_border: [bool; 4],
) -> f32 {
    let shifts = [
        to.x - from.x,
        to.y - from.y,
        to.right() - from.right(),
        to.bottom() - from.bottom(),
    ];
    let [x_shift, y_shift] =
        [(0, 2), (1, 3)].map(
            |(near, far)| match (edges_on_border[near], edges_on_border[far]) {
                (true, false) => shifts[far].abs(),
                (false, true) => shifts[near].abs(),
                _ if shifts[near] * shifts[far] > 0.0 => shifts[near].abs().min(shifts[far].abs()),
                _ => 0.0,
            },
        );
    x_shift.hypot(y_shift) / from.area().min(to.area()).sqrt()
}
