//! Plays the parts of gateway and server around the vision crate. The benchmark uses it too.

use std::path::Path;
use std::process::Command;

use yardlight_protocol::{Timestamp, TrackPoint, TrackReport};
use yardlight_vision::{
    ANALYSIS_FPS, CameraAnalyzer, Crop, Detector, Frame, FrameSize, TrackUpdate, Verdict,
    verify_crops,
};

pub fn load_detector() -> Detector {
    let model_path = Path::new(env!("YARDLIGHT_MODEL_PATH"));
    let onnx_runtime_path = Path::new(env!("YARDLIGHT_ONNX_RUNTIME_PATH"));
    Detector::load(model_path, onnx_runtime_path).expect("`npm ci` writes the model")
}

/// Runs an ffmpeg `command` that lacks only its output, and returns its frames.
pub fn read_frames(mut command: Command, size: FrameSize) -> Vec<Frame> {
    let output = command
        .args(["-nostdin", "-v", "error"])
        .args(["-filter_threads", "1", "-threads", "1"])
        .args(["-pix_fmt", "yuv420p", "-f", "rawvideo", "pipe:1"])
        .output()
        .expect("ffmpeg is on the PATH");
    let errors = String::from_utf8_lossy(&output.stderr);
    assert!(output.status.success(), "{command:?} failed: {errors}");
    let create_frame = |data: &[u8]| Frame::from_yuv420p(size, data.to_vec()).unwrap();
    output
        .stdout
        .chunks(size.byte_count())
        .map(create_frame)
        .collect()
}

/// Video time starts at the Unix epoch.
pub fn get_frame_time(frame_index: usize) -> Timestamp {
    Timestamp::from_millis(frame_index as i64 * 1000 / i64::from(ANALYSIS_FPS))
}

#[derive(Default)]
pub struct AnalyzedTrack {
    pub updates: Vec<TrackUpdate>,
    /// The time and the result of each verification. Only the last can be `Verified`.
    verdicts: Vec<(Timestamp, Verdict)>,
}

impl AnalyzedTrack {
    pub fn last_report(&self) -> &TrackReport {
        &self.updates.last().unwrap().report
    }

    pub fn points(&self) -> impl Iterator<Item = &TrackPoint> {
        self.updates.iter().flat_map(|update| &update.report.points)
    }

    /// The first verification that did not reject the track, after which the server pushes it.
    pub fn find_alert(&self) -> Option<(Timestamp, Verdict)> {
        let mut verdicts = self.verdicts.iter().copied();
        verdicts.find(|&(_, verdict)| verdict != Verdict::Rejected)
    }

    pub fn is_verified(&self) -> bool {
        matches!(self.verdicts.last(), Some((_, Verdict::Verified)))
    }

    fn add_update(&mut self, detector: &mut Detector, update: TrackUpdate, at: Timestamp) {
        let report = &update.report;
        if !self.is_verified() && !report.crops.is_empty() {
            let crops: Vec<Crop> = (update.crop_jpegs.iter().zip(&report.crops))
                .map(|(jpeg, metadata)| Crop {
                    jpeg,
                    bounding_box: metadata.bounding_box,
                })
                .collect();
            let verification = verify_crops(detector, report.object_class.kind(), &crops).unwrap();
            self.verdicts.push((at, verification.verdict));
        }
        self.updates.push(update);
    }
}

/// Tracks the objects in `frames`, and verifies each track until it is verified.
pub fn analyze_frames(
    detector: &mut Detector,
    frames: impl IntoIterator<Item = Frame>,
) -> Vec<AnalyzedTrack> {
    let mut analyzer = CameraAnalyzer::default();
    let mut timed_updates = Vec::new();
    let mut at = get_frame_time(0);
    for (frame_index, frame) in frames.into_iter().enumerate() {
        at = get_frame_time(frame_index);
        let updates = analyzer.process_frame(detector, &frame, at).unwrap();
        timed_updates.extend(updates.into_iter().map(|update| (update, at)));
    }
    timed_updates.extend(
        analyzer
            .close_tracks()
            .into_iter()
            .map(|update| (update, at)),
    );

    let mut tracks: Vec<AnalyzedTrack> = Vec::new();
    for (update, at) in timed_updates {
        let track_id = update.report.track_id;
        let known_index = tracks
            .iter()
            .position(|track| track.last_report().track_id == track_id);
        let index = known_index.unwrap_or_else(|| {
            tracks.push(AnalyzedTrack::default());
            tracks.len() - 1
        });
        tracks[index].add_update(detector, update, at);
    }
    tracks
}
