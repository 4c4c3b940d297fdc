//! All of Yardlight's pixel code. docs/detection.md describes the pipeline.
//!
//! The gateway passes frames to a [`CameraAnalyzer`], which runs `motion`, `crops`, `detections`,
//! `tracker`, `confirmation`, `attributes` and `reporting` in that order. The server passes the
//! reported crops to [`verify_crops`]. Boxes are in pixels inside this crate, and in fractions in
//! reports.

mod analyzer;
mod attributes;
mod bag;
mod boxes;
mod classification;
mod color;
mod confirmation;
mod correlation;
mod covered_lens;
mod crops;
mod denoise;
mod detections;
mod detector;
mod enhancement;
mod error;
mod frame;
mod images;
mod jpeg;
mod kalman;
mod matching;
mod model;
mod motion;
mod noise;
mod observation;
mod overlaps;
mod points;
mod reporting;
mod scene;
mod search_throttle;
mod snapshot_selection;
mod snapshots;
mod statistics;
mod track;
mod tracker;
mod trajectory;
mod verification;

pub use analyzer::{AnalysisPriority, CameraAnalyzer};
pub use attributes::ClassVotes;
pub use boxes::measure_displacement;
pub use classification::{Candidate, Detection, Label, select_detections};
pub use covered_lens::CoveredLensDetector;
pub use detector::{Detector, disable_telemetry};
pub use error::VisionError;
pub use frame::{ANALYSIS_FPS, ANALYSIS_LONG_SIDE, Frame, FrameSize};
pub use jpeg::{MAX_JPEG_SIDE, read_jpeg_size};
pub use reporting::TrackUpdate;
pub use snapshot_selection::CROPS_PER_REPORT;
pub use snapshots::{crop_thumbnail, encode_snapshot};
pub use verification::{Crop, Verdict, Verification, verify_crops};
