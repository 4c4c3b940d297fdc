use std::sync::Arc;
use std::time::Duration;

use tokio::sync::watch;
use tokio::time::Instant;
use yardlight_protocol::{CameraId, Timestamp};
use yardlight_vision::{
    AnalysisPriority, CameraAnalyzer, CoveredLensDetector, Detector, Frame, TrackUpdate,
};

use super::{DeadlinePool, Lease};
use crate::cameras::CameraHealth;
use crate::tracks::TrackQueue;

/// Open tracks close when the camera sends no frame for this long.
const FRAME_TIMEOUT: Duration = Duration::from_secs(5);

pub type DetectorPool = DeadlinePool<Detector>;

pub struct TimedFrame {
    /// The arrival time, by `Clock::local_now`.
    pub at: Timestamp,
    pub frame: Frame,
}

/// Returns the time until which a frame yields to more urgent cameras while every detector is
/// busy, or `None` if it needs no detector. It inherits the deadline of a waiting frame that it
/// replaces, or each new frame would postpone the camera's turn.
pub fn compute_deadline(
    priority: AnalysisPriority,
    replaced_deadline: Option<Instant>,
) -> Option<Instant> {
    let delay = match priority {
        AnalysisPriority::NewMotion => Duration::ZERO,
        AnalysisPriority::OpenTrack => Duration::from_millis(200),
        AnalysisPriority::PersistentMotion => Duration::from_secs(1),
        AnalysisPriority::Idle => return None,
    };
    let deadline = Instant::now() + delay;
    Some(replaced_deadline.map_or(deadline, |replaced| replaced.min(deadline)))
}

/// One camera's analysis. Motion is measured on every frame. Object detection runs on the newest
/// frame whenever the pool lends a detector, so overload lowers its rate and builds no backlog.
#[derive(Clone)]
pub struct LiveAnalysis {
    pub camera_id: CameraId,
    pub frames: watch::Receiver<Option<Arc<TimedFrame>>>,
    pub detectors: DetectorPool,
    pub tracks: TrackQueue,
    pub health: CameraHealth,
}

struct PendingDetection {
    frame: Arc<TimedFrame>,
    deadline: Instant,
}

impl LiveAnalysis {
    /// Runs until the sender of `frames` is dropped.
    pub async fn run(mut self) {
        let mut analyzer = CameraAnalyzer::default();
        let mut covered_lens = CoveredLensDetector::default();
        let mut pending: Option<PendingDetection> = None;
        loop {
            tokio::select! {
                biased;
                Some((detector, frame)) = acquire_detector(&self.detectors, pending.as_ref()) => {
                    pending = None;
                    analyzer = self.detect_objects(analyzer, detector, frame).await;
                }
                change = self.frames.changed() => {
                    let frame = self.frames.borrow_and_update().clone();
                    let (Ok(()), Some(frame)) = (change, frame) else { break };
                    self.health.set_lens_covered(covered_lens.update(&frame.frame, frame.at));
                    let priority = analyzer.detect_motion(&frame.frame, frame.at);
                    pending = compute_deadline(priority, pending.map(|pending| pending.deadline))
                        .map(|deadline| PendingDetection { frame, deadline });
                }
                () = tokio::time::sleep(FRAME_TIMEOUT) => {
                    pending = None;
                    self.enqueue_updates(analyzer.close_tracks());
                }
            }
        }
        self.enqueue_updates(analyzer.close_tracks());
    }

    /// Returns `analyzer`, or a new one if detection panicked.
    async fn detect_objects(
        &self,
        mut analyzer: CameraAnalyzer,
        mut detector: Lease<Detector>,
        frame: Arc<TimedFrame>,
    ) -> CameraAnalyzer {
        let detection = tokio::task::spawn_blocking(move || {
            let result = analyzer.detect_objects(&mut detector, &frame.frame);
            (analyzer, result)
        });
        match detection.await {
            Ok((analyzer, Ok(updates))) => {
                self.enqueue_updates(updates);
                analyzer
            }
            Ok((analyzer, Err(error))) => {
                tracing::error!(%error, "object detection failed");
                analyzer
            }
            Err(error) => {
                tracing::error!(%error, "object detection panicked");
                CameraAnalyzer::default()
            }
        }
    }

    fn enqueue_updates(&self, updates: Vec<TrackUpdate>) {
        for update in updates {
            self.tracks.push(self.camera_id, update);
        }
    }
}

async fn acquire_detector(
    detectors: &DetectorPool,
    pending: Option<&PendingDetection>,
) -> Option<(Lease<Detector>, Arc<TimedFrame>)> {
    let pending = pending?;
    let detector = detectors.acquire(pending.deadline).await;
    Some((detector, Arc::clone(&pending.frame)))
}
