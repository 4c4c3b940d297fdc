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

/// How long a camera yields to more urgent cameras while every detector is busy. `None` means
/// that the frame needs no detector.
pub fn get_scheduling_delay(priority: AnalysisPriority) -> Option<Duration> {
    match priority {
        AnalysisPriority::NewMotion => Some(Duration::ZERO),
        AnalysisPriority::OpenTrack => Some(Duration::from_millis(200)),
        AnalysisPriority::PersistentMotion => Some(Duration::from_secs(1)),
        AnalysisPriority::Idle => None,
    }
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
                    pending = schedule_detection(frame, priority, pending);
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

/// A frame that replaces a waiting one inherits its deadline.
fn schedule_detection(
    frame: Arc<TimedFrame>,
    priority: AnalysisPriority,
    replaced: Option<PendingDetection>,
) -> Option<PendingDetection> {
    let own_deadline = Instant::now() + get_scheduling_delay(priority)?;
    let deadline = replaced.map_or(own_deadline, |replaced| replaced.deadline.min(own_deadline));
    Some(PendingDetection { frame, deadline })
}
