//! All of Yardlight's pixel code. docs/detection.md describes the pipeline.
//!
//! The gateway passes frames to a [`CameraAnalyzer`], which runs `motion`, `crops`, `detections`,
//! `tracker`, `confirmation` and `reporting` in that order. The server passes the reported crops to
//! [`verify_crops`]. Boxes are in pixels inside this crate, and in fractions in reports.

mod analyzer;
mod appearance;
mod attributes;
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
mod matching;
mod model;
mod motion;
mod reporting;
mod snapshots;
mod statistics;
mod track;
mod tracker;
mod trajectory;
mod verification;

pub use analyzer::{AnalysisPriority, CameraAnalyzer};
pub use confirmation::measure_displacement;
pub use covered_lens::CoveredLensDetector;
pub use detector::{Detector, disable_telemetry};
pub use error::VisionError;
pub use frame::{ANALYSIS_FPS, ANALYSIS_LONG_SIDE, Frame, FrameSize};
pub use jpeg::{MAX_JPEG_SIDE, read_jpeg_size};
pub use model::Detection;
pub use reporting::{CROPS_PER_REPORT, TrackUpdate};
pub use snapshots::{crop_thumbnail, encode_snapshot};
pub use verification::{Crop, Verdict, Verification, verify_crops};
