//! Decides whether a person carries a bag. The model sees one only in a close-up of the person,
//! which costs too much to run in every frame.

use std::time::Duration;

use yardlight_protocol::{BoundingBox, ObjectKind, Timestamp};

use crate::detector::Detector;
use crate::enhancement::prepare_crop;
use crate::error::VisionError;
use crate::images::Window;
use crate::model::CLOSE_UP_SUBJECT_SIDE;
use crate::observation::Observation;

/// The close-up's size, in input pixels.
const CLOSE_UP_WIDTH: f32 = 160.0;
const CLOSE_UP_HEIGHT: f32 = 256.0;
/// In frame pixels. On a shorter person, a bag is a blur.
const MIN_PERSON_HEIGHT: f32 = 50.0;
const MIN_OWNER_IOU: f32 = 0.5;
const MIN_BAG_SCORE: f32 = 0.45;
const REQUIRED_SIGHTING_COUNT: u32 = 2;
/// A bag shows from few angles, so each check adds this much to the interval before the next.
const CHECK_INTERVAL_STEP: Duration = Duration::from_millis(200);
const MAX_CHECK_COUNT: u32 = 12;

#[derive(Default)]
pub struct BagChecks {
    check_count: u32,
    sighting_count: u32,
    next_check_at: Option<Timestamp>,
}

impl BagChecks {
    pub fn has_bag(&self) -> bool {
        self.sighting_count >= REQUIRED_SIGHTING_COUNT
    }

    pub fn run_due_check(
        &mut self,
        detector: &mut Detector,
        observation: &Observation,
    ) -> Result<(), VisionError> {
        let is_due = !self.has_bag()
            && self.check_count < MAX_CHECK_COUNT
            && self.next_check_at.is_none_or(|at| observation.at >= at);
        if !is_due || !is_whole_person(observation) {
            return Ok(());
        }
        self.check_count += 1;
        if detect_bag(detector, observation)? {
            // The next check stays due, while the bag is still in view.
            self.sighting_count += 1;
        } else {
            self.next_check_at = Some(observation.at + CHECK_INTERVAL_STEP * self.check_count);
        }
        Ok(())
    }
}

fn is_whole_person(observation: &Observation) -> bool {
    observation.detection.class.kind() == ObjectKind::Person
        && observation.detection.bounding_box.height >= MIN_PERSON_HEIGHT
        && !observation.is_on_border()
}

fn detect_bag(detector: &mut Detector, observation: &Observation) -> Result<bool, VisionError> {
    let person = &observation.detection.bounding_box;
    let scale = CLOSE_UP_SUBJECT_SIDE / person.longer_side();
    let [width, height] = [CLOSE_UP_WIDTH, CLOSE_UP_HEIGHT].map(|side| (side / scale).floor());
    let area = BoundingBox::from_center(person.center(), width, height);
    let window = Window::fit(&area, observation.frame.size());
    let image = prepare_crop(&observation.frame, window, scale);
    let detections = detector.detect(&image, MIN_BAG_SCORE)?;
    Ok(detections.iter().any(|detection| {
        let owner = window.to_pixels(&detection.bounding_box);
        detection.has_bag && owner.intersection_over_union(person) >= MIN_OWNER_IOU
    }))
}
