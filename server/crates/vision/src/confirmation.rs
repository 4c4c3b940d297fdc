//! Decides whether a track is an object that moves, or a fixed one under changing light or weather.

use yardlight_protocol::BoundingBox;

use crate::boxes::{measure_box_size, measure_displacement, measure_shift};
use crate::correlation::correlate_gradients;
use crate::frame::Frame;
use crate::observation::Observation;

/// A box has changed when it correlates with the reference frame by no more than this.
const MAX_CHANGED_CORRELATION: f32 = 0.7;
/// A vehicle's box must change more than people who walk in front of it would change it.
const MAX_MOVED_VEHICLE_CORRELATION: f32 = 0.55;
/// Displacements are in box sizes: the square root of the smaller box's area.
const MIN_VEHICLE_DISPLACEMENT: f32 = 0.25;
/// The smallest displacement that is more than the detector's jitter.
const MIN_DISPLACEMENT: f32 = 0.05;
/// Jitter does not shrink with the box, so a vehicle's shift and size have minimums, in pixels.
const MIN_VEHICLE_SHIFT: f32 = 5.0;
const MIN_VEHICLE_SIZE: f32 = 40.0;
/// Behind a fence, whose edges dominate the box, an object does not count as changed. It shows
/// movement once it has been displaced in this many successive steps, and this far in all.
const MIN_TRAVEL_STEP_COUNT: u32 = 3;
const MIN_TRAVEL_DISPLACEMENT: f32 = 1.0;

/// Evidence is the sum of the scores of successive detections that show movement. It takes
/// two confident detections, or more doubtful ones.
const REQUIRED_EVIDENCE: f32 = 1.0;
/// Two detections with more failed searches between them are not successive.
const MAX_MISS_COUNT: u32 = 2;
/// A vehicle's detection is evidence only if its score times the moving fraction of its box reaches
/// this. Below it, the box is usually a parked vehicle with a swinging door or a passer-by.
const MIN_VEHICLE_MOTION_SCORE: f32 = 0.16;
/// That limit does not apply to a displaced box that correlates by no more than this, since little
/// of a dark vehicle on a dark road counts as moving.
const MAX_ARRIVED_CORRELATION: f32 = 0.3;
/// This much evidence confirms a creeping vehicle before `MIN_VEHICLE_DISPLACEMENT`.
const CREEPING_VEHICLE_EVIDENCE: f32 = 2.0;
const MIN_CREEPING_DISPLACEMENT: f32 = 0.08;
/// A box has been vacated when no more than this fraction of it lies inside the next one.
const MAX_VACATED_CONTAINMENT: f32 = 0.8;
/// A box that overlaps the track's first box by less than this is at another position.
const MAX_OTHER_POSITION_IOU: f32 = 0.3;

pub struct Confirmation {
    reference_frame: Frame,
    first_box: BoundingBox,
    /// Kept until the second observation.
    first_observation: Option<Observation>,
    /// The latest box that had not changed, or else the first.
    resting_box: BoundingBox,
    evidence: f32,
    /// The searches that have failed since the latest observation.
    miss_count: u32,
    previous_box: BoundingBox,
    travel_step_count: u32,
    is_confirmed: bool,
}

impl Confirmation {
    pub fn new(reference_frame: Frame, first: &Observation) -> Self {
        let first_box = first.detection.bounding_box;
        Self {
            first_observation: Some(first.clone()),
            reference_frame,
            first_box,
            resting_box: first_box,
            evidence: 0.0,
            miss_count: 0,
            previous_box: first_box,
            travel_step_count: 0,
            is_confirmed: false,
        }
    }

    pub fn is_confirmed(&self) -> bool {
        self.is_confirmed
    }

    /// Whether the observation is a fixed object that the tracked one only passes.
    pub fn is_background(&self, observation: &Observation) -> bool {
        let overlap = self
            .first_box
            .intersection_over_union(&observation.detection.bounding_box);
        !observation.is_moving()
            && overlap < MAX_OTHER_POSITION_IOU
            && self.correlate_with_reference(observation) > MAX_CHANGED_CORRELATION
    }

    /// Call this for each search that does not find the object.
    pub fn add_miss(&mut self) {
        self.miss_count += 1;
        if self.miss_count > MAX_MISS_COUNT {
            self.evidence = 0.0;
            self.first_observation = None;
        }
    }

    pub fn add_observation(&mut self, observation: &Observation) {
        if self.is_confirmed() {
            return;
        }
        self.miss_count = 0;
        let current_box = observation.detection.bounding_box;
        let correlation = self.correlate_with_reference(observation);
        let has_changed = correlation <= MAX_CHANGED_CORRELATION;
        if !has_changed {
            self.resting_box = current_box;
        }
        let first_observation = self
            .first_observation
            .take_if(|first| first.at < observation.at);
        if let Some(first) = first_observation.filter(|first| has_driven_off(first, observation)) {
            // A first detection has no displacement, so it counts only once the vehicle has left it.
            self.evidence = first.confidence();
        }
        let is_ambiguous = self.is_ambiguous(observation);
        let is_traveling = self.update_travel(current_box);
        let displacement = self.measure_displacement_from_rest(observation);

        let is_vehicle = observation.is_vehicle();
        let has_moved = if is_vehicle {
            correlation <= MAX_MOVED_VEHICLE_CORRELATION && displacement >= MIN_DISPLACEMENT
        } else {
            has_changed
        };
        let has_arrived = observation.is_moving()
            && correlation <= MAX_ARRIVED_CORRELATION
            && displacement >= MIN_VEHICLE_DISPLACEMENT;
        let shows_movement =
            has_arrived || (is_credible(observation) && (has_moved || is_traveling));
        if !shows_movement {
            self.evidence = 0.0;
        } else if !is_ambiguous {
            self.evidence += observation.confidence();
        }
        let is_displaced = is_traveling || displacement >= MIN_VEHICLE_DISPLACEMENT;
        // On the border, one edge alone gives the displacement, and a passer-by can shift that edge.
        let is_creeping = self.evidence >= CREEPING_VEHICLE_EVIDENCE
            && displacement >= MIN_CREEPING_DISPLACEMENT
            && !observation.is_on_border();
        self.is_confirmed =
            self.evidence >= REQUIRED_EVIDENCE && (!is_vehicle || is_displaced || is_creeping);
    }

    /// Whether a doubtful detection is one of the model's usual errors, and so adds no evidence: a
    /// vehicle that stays where it was, such as an open car door, or a person at the frame's side,
    /// such as the front of an entering truck.
    fn is_ambiguous(&self, observation: &Observation) -> bool {
        if !observation.is_doubtful() {
            return false;
        }
        let edges_on_border @ [left, _, right, _] = observation.find_border_edges();
        if observation.is_vehicle() {
            let (from, to) = (&self.previous_box, &observation.detection.bounding_box);
            measure_shift(from, to, edges_on_border) < MIN_DISPLACEMENT * measure_box_size(from, to)
        } else {
            left || right
        }
    }

    /// Returns whether the object is traveling steadily.
    fn update_travel(&mut self, current_box: BoundingBox) -> bool {
        let has_stepped =
            measure_displacement(&self.previous_box, &current_box) >= MIN_DISPLACEMENT;
        self.travel_step_count = if has_stepped {
            self.travel_step_count + 1
        } else {
            0
        };
        self.previous_box = current_box;
        self.travel_step_count >= MIN_TRAVEL_STEP_COUNT
            && measure_displacement(&self.first_box, &current_box) >= MIN_TRAVEL_DISPLACEMENT
    }

    fn measure_displacement_from_rest(&self, observation: &Observation) -> f32 {
        let current_box = &observation.detection.bounding_box;
        let edges_on_border = observation.find_border_edges();
        let shift = measure_shift(&self.resting_box, current_box, edges_on_border);
        if shift < MIN_VEHICLE_SHIFT {
            return 0.0;
        }
        shift / measure_box_size(&self.resting_box, current_box).max(MIN_VEHICLE_SIZE)
    }

    fn correlate_with_reference(&self, observation: &Observation) -> f32 {
        let area = &observation.detection.bounding_box;
        correlate_gradients(&observation.frame, &self.reference_frame, area)
    }
}

fn has_driven_off(first: &Observation, second: &Observation) -> bool {
    let first_box = &first.detection.bounding_box;
    first.is_vehicle()
        && is_credible(first)
        && first_box.fraction_inside(&second.detection.bounding_box) <= MAX_VACATED_CONTAINMENT
        && correlate_gradients(&first.frame, &second.frame, first_box) <= MAX_CHANGED_CORRELATION
}

fn is_credible(observation: &Observation) -> bool {
    let motion_score = observation.detection.score * observation.moving_fraction;
    observation.is_moving()
        && (!observation.is_vehicle() || motion_score >= MIN_VEHICLE_MOTION_SCORE)
}
