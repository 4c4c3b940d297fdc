//! Runs the gateway's stages of the pipeline for one camera.

use std::collections::VecDeque;
use std::time::Duration;

use yardlight_protocol::Timestamp;

use crate::appearance::Appearance;
use crate::confirmation::REFERENCE_FRAME_AGE;
use crate::crops::CropPlanner;
use crate::detections::detect_in_crops;
use crate::detector::Detector;
use crate::error::VisionError;
use crate::frame::{Frame, FrameSize};
use crate::motion::MotionDetector;
use crate::reporting::TrackUpdate;
use crate::track::Observation;
use crate::tracker::Tracker;

/// After a longer gap between frames, or a larger backward clock step, the analysis starts over.
const MAX_FRAME_GAP: Duration = Duration::from_secs(10);
const MAX_BACKWARD_STEP: Duration = Duration::from_secs(1);
/// The spacing of the frames that are kept as references for confirmation.
const HISTORY_INTERVAL: Duration = Duration::from_millis(500);

/// How urgently a camera needs the detector, from least to most.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum AnalysisPriority {
    /// `detect_objects` has nothing to do.
    Idle,
    /// Only areas that keep moving, such as trees or fog.
    PersistentMotion,
    /// An object that has been reported already.
    OpenTrack,
    /// Motion in an area that was still, or an object that is not confirmed yet.
    NewMotion,
}

/// Turns one camera's frames into track reports.
#[derive(Default)]
pub struct CameraAnalyzer {
    scene: Option<Scene>,
    tracker: Tracker,
    /// The closing updates of tracks that a discontinuity in the stream ended.
    pending_updates: Vec<TrackUpdate>,
}

impl CameraAnalyzer {
    /// Runs `detect_motion`, then `detect_objects`.
    pub fn process_frame(
        &mut self,
        detector: &mut Detector,
        frame: &Frame,
        at: Timestamp,
    ) -> Result<Vec<TrackUpdate>, VisionError> {
        self.detect_motion(frame, at);
        self.detect_objects(detector, frame)
    }

    /// The cheap half of the analysis, which needs no detector. Call it for every frame.
    pub fn detect_motion(&mut self, frame: &Frame, at: Timestamp) -> AnalysisPriority {
        let scene = match &mut self.scene {
            Some(scene) if scene.is_continued_by(frame, at) => {
                scene.add_frame(frame, at);
                scene
            }
            previous_scene => {
                self.pending_updates.extend(self.tracker.close_tracks());
                previous_scene.insert(Scene::new(frame, at))
            }
        };
        let is_due = |region| scene.crop_planner.is_search_due(region, at);
        let regions = scene.motion.regions();
        let has_new_motion = regions.iter().any(|region| {
            region.is_new && is_due(region) && !self.tracker.is_tracking(&region.bounding_box, at)
        });
        if has_new_motion || self.tracker.has_unconfirmed_tracks() {
            AnalysisPriority::NewMotion
        } else if self.tracker.has_tracks() || !self.pending_updates.is_empty() {
            AnalysisPriority::OpenTrack
        } else if regions.iter().any(is_due) {
            AnalysisPriority::PersistentMotion
        } else {
            AnalysisPriority::Idle
        }
    }

    /// The expensive half, for the `frame` of the latest `detect_motion` call. An overloaded caller
    /// may skip it.
    pub fn detect_objects(
        &mut self,
        detector: &mut Detector,
        frame: &Frame,
    ) -> Result<Vec<TrackUpdate>, VisionError> {
        let scene = self
            .scene
            .as_mut()
            .filter(|scene| scene.size == frame.size());
        let scene = scene.ok_or(VisionError::UnexpectedFrame)?;
        let at = scene.latest_frame_at;

        let track_boxes = self.tracker.take_search_boxes(at);
        let crops = scene
            .crop_planner
            .plan_crops(&track_boxes, scene.motion.regions(), at);
        let observations: Vec<Observation> = detect_in_crops(detector, frame, &crops)?
            .into_iter()
            .map(|detection| Observation {
                detection,
                moving_fraction: scene
                    .motion
                    .measure_moving_fraction(&detection.bounding_box),
                appearance: Appearance::measure(frame, &detection.bounding_box),
                frame: frame.clone(),
                at,
            })
            .collect();

        let mut updates = std::mem::take(&mut self.pending_updates);
        updates.extend(
            self.tracker
                .update(observations, scene.reference_frame(), at),
        );
        Ok(updates)
    }

    /// Returns the closing update of every confirmed track. Call it when the stream ends.
    pub fn close_tracks(&mut self) -> Vec<TrackUpdate> {
        self.pending_updates.extend(self.tracker.close_tracks());
        std::mem::take(&mut self.pending_updates)
    }
}

/// The state of an unbroken run of frames of one size.
struct Scene {
    size: FrameSize,
    latest_frame_at: Timestamp,
    motion: MotionDetector,
    crop_planner: CropPlanner,
    /// Never empty. Only the first frame can be older than `REFERENCE_FRAME_AGE`.
    history: VecDeque<(Timestamp, Frame)>,
}

impl Scene {
    fn new(frame: &Frame, at: Timestamp) -> Self {
        Self {
            size: frame.size(),
            latest_frame_at: at,
            motion: MotionDetector::new(frame),
            crop_planner: CropPlanner::new(frame.size()),
            history: VecDeque::from([(at, frame.clone())]),
        }
    }

    fn is_continued_by(&self, frame: &Frame, at: Timestamp) -> bool {
        frame.size() == self.size
            && at.duration_since(self.latest_frame_at) <= MAX_FRAME_GAP
            && self.latest_frame_at.duration_since(at) <= MAX_BACKWARD_STEP
    }

    fn add_frame(&mut self, frame: &Frame, at: Timestamp) {
        // A track's points must have increasing times, even if the stream repeats a timestamp.
        let at = at.max(self.latest_frame_at + Duration::from_millis(1));
        self.motion
            .update(frame, at.duration_since(self.latest_frame_at));
        self.latest_frame_at = at;

        let is_older = |entry: Option<&(Timestamp, Frame)>, age: Duration| {
            entry.is_some_and(|(frame_at, _)| at.duration_since(*frame_at) >= age)
        };
        if is_older(self.history.back(), HISTORY_INTERVAL) {
            self.history.push_back((at, frame.clone()));
        }
        while is_older(self.history.get(1), REFERENCE_FRAME_AGE) {
            self.history.pop_front();
        }
    }

    fn reference_frame(&self) -> &Frame {
        &self.history[0].1
    }
}
