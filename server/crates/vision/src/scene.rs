//! The state of an unbroken run of frames of one size, and the detector's runs on those frames.

use std::collections::VecDeque;
use std::time::Duration;

use yardlight_protocol::Timestamp;

use crate::crops::{CropPlan, TrackSearch, plan_crops};
use crate::detections::detect_in_crops;
use crate::detector::Detector;
use crate::error::VisionError;
use crate::frame::{Frame, FrameSize};
use crate::motion::{MotionDetector, MotionRegion};
use crate::observation::Observation;
use crate::overlaps::resolve_overlaps;
use crate::search_throttle::SearchThrottle;

/// After a longer gap between frames, or a larger backward clock step, the analysis starts over.
const MAX_FRAME_GAP: Duration = Duration::from_secs(10);
const MAX_BACKWARD_STEP: Duration = Duration::from_secs(1);
const REFERENCE_FRAME_AGE: Duration = Duration::from_secs(2);
/// The spacing of the frames that are kept to become the reference frame.
const HISTORY_INTERVAL: Duration = Duration::from_millis(500);
/// The overlap of one object's boxes in two successive frames.
const MIN_LOOK_BACK_IOU: f32 = 0.3;

#[derive(Clone)]
struct TimedFrame {
    frame: Frame,
    at: Timestamp,
}

pub struct Scene {
    latest: TimedFrame,
    previous: TimedFrame,
    /// Never empty. Only the first frame can be older than `REFERENCE_FRAME_AGE`.
    history: VecDeque<TimedFrame>,
    motion: MotionDetector,
    throttle: SearchThrottle,
}

impl Scene {
    pub fn new(frame: &Frame, at: Timestamp) -> Self {
        let first = TimedFrame {
            frame: frame.clone(),
            at,
        };
        Self {
            latest: first.clone(),
            previous: first.clone(),
            history: VecDeque::from([first]),
            motion: MotionDetector::new(frame),
            throttle: SearchThrottle::default(),
        }
    }

    pub fn frame_size(&self) -> FrameSize {
        self.latest.frame.size()
    }

    pub fn latest_frame_at(&self) -> Timestamp {
        self.latest.at
    }

    /// Shows the scene before the objects that are new in the latest frame arrived.
    pub fn reference_frame(&self) -> &Frame {
        &self.history[0].frame
    }

    pub fn is_continued_by(&self, frame: &Frame, at: Timestamp) -> bool {
        frame.size() == self.frame_size()
            && at.duration_since(self.latest.at) <= MAX_FRAME_GAP
            && self.latest.at.duration_since(at) <= MAX_BACKWARD_STEP
    }

    pub fn add_frame(&mut self, frame: &Frame, at: Timestamp) {
        // A track's points must have increasing times, even if the stream repeats a timestamp.
        let at = at.max(self.latest.at + Duration::from_millis(1));
        self.motion.update(frame, at.duration_since(self.latest.at));
        self.throttle.record_motion(self.motion.regions(), at);
        let frame = frame.clone();
        self.previous = std::mem::replace(&mut self.latest, TimedFrame { frame, at });

        let is_older = |entry: Option<&TimedFrame>, age: Duration| {
            entry.is_some_and(|entry| at.duration_since(entry.at) >= age)
        };
        if is_older(self.history.back(), HISTORY_INTERVAL) {
            self.history.push_back(self.latest.clone());
        }
        while is_older(self.history.get(1), REFERENCE_FRAME_AGE) {
            self.history.pop_front();
        }
    }

    /// The moving regions of the latest frame that are due for a search.
    pub fn list_due_regions(&self) -> impl Iterator<Item = &MotionRegion> {
        let regions = self.motion.regions().iter();
        regions.filter(|region| self.throttle.is_search_due(region))
    }

    /// Runs the detector on the latest frame, around the tracks and on the regions that are due.
    pub fn observe_objects(
        &mut self,
        detector: &mut Detector,
        track_searches: &[TrackSearch],
    ) -> Result<Vec<Observation>, VisionError> {
        let TimedFrame { frame, at } = &self.latest;
        let regions = self.motion.regions();
        let crops = plan_crops(
            track_searches,
            regions,
            &mut self.throttle,
            frame.size(),
            *at,
        );
        let detections = detect_in_crops(detector, frame, &crops)?;
        let observations = detections.into_iter().map(|detection| Observation {
            detection,
            moving_fraction: self.motion.measure_moving_fraction(&detection.bounding_box),
            frame: frame.clone(),
            at: *at,
        });
        Ok(resolve_overlaps(observations.collect()))
    }

    /// Looks for a new object in the frame before, now that its position and size are known. This
    /// confirms it a frame sooner, or at all if it is about to leave the view.
    pub fn observe_in_previous_frame(
        &self,
        detector: &mut Detector,
        observation: &Observation,
    ) -> Result<Option<Observation>, VisionError> {
        let TimedFrame { frame, at } = &self.previous;
        let subject = &observation.detection;
        let crop = CropPlan::around_subject(&subject.bounding_box, frame.size());
        let mut detections = detect_in_crops(detector, frame, &[crop])?.into_iter();
        let detection = detections.find(|detection| {
            let overlap = detection
                .bounding_box
                .intersection_over_union(&subject.bounding_box);
            detection.class.kind() == subject.class.kind() && overlap >= MIN_LOOK_BACK_IOU
        });
        Ok(detection.map(|detection| Observation {
            detection,
            moving_fraction: observation.moving_fraction,
            frame: frame.clone(),
            at: *at,
        }))
    }
}
