//! Runs the gateway's stages of the pipeline for one camera.

use yardlight_protocol::Timestamp;

use crate::detector::Detector;
use crate::error::VisionError;
use crate::frame::Frame;
use crate::reporting::TrackUpdate;
use crate::scene::Scene;
use crate::tracker::Tracker;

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
        let has_new_motion = scene
            .list_due_regions()
            .any(|region| region.is_new && !self.tracker.is_tracking(&region.bounding_box, at));
        if has_new_motion || self.tracker.has_unconfirmed_tracks() {
            AnalysisPriority::NewMotion
        } else if self.tracker.has_tracks() || !self.pending_updates.is_empty() {
            AnalysisPriority::OpenTrack
        } else if scene.list_due_regions().next().is_some() {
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
            .filter(|scene| scene.frame_size() == frame.size());
        let scene = scene.ok_or(VisionError::UnexpectedFrame)?;
        let at = scene.latest_frame_at();

        let observations = scene.observe_objects(detector, &self.tracker.take_searches(at))?;
        for observation in self.tracker.continue_tracks(observations) {
            let earlier_observation = scene.observe_in_previous_frame(detector, &observation)?;
            self.tracker
                .add_object(earlier_observation, observation, scene.reference_frame());
        }
        self.tracker.check_bags(detector, at)?;

        let mut updates = std::mem::take(&mut self.pending_updates);
        updates.extend(self.tracker.take_updates(at));
        Ok(updates)
    }

    /// Returns the closing update of every confirmed track. Call it when the stream ends.
    pub fn close_tracks(&mut self) -> Vec<TrackUpdate> {
        self.pending_updates.extend(self.tracker.close_tracks());
        std::mem::take(&mut self.pending_updates)
    }
}
