//! The server's second look at a track: the detector runs again on close crops from several frames.

use image::RgbImage;
use yardlight_protocol::{BoundingBox, ObjectKind};

use crate::detector::Detector;
use crate::error::VisionError;
use crate::frame::FrameSize;
use crate::images::{Window, crop_image, scale_image};
use crate::model::MIN_SUBJECT_SIDE;
use crate::snapshots::decode_snapshot;
use crate::statistics::compute_mean;

/// One way of presenting a crop to the detector.
struct View {
    input_side: f32,
    is_mirrored: bool,
}

/// A view's side, as a multiple of the subject's longer side.
const VIEW_CONTEXT: f32 = 2.0;
/// Both views differ from the gateway's, so that a chance error is not repeated. The smaller one
/// hides blur and noise.
const VIEWS: [View; 2] = [
    View {
        input_side: 160.0,
        is_mirrored: true,
    },
    View {
        input_side: 128.0,
        is_mirrored: false,
    },
];

/// A lower score counts as 0.
const MIN_VIEW_SCORE: f32 = 0.15;
const MIN_SUBJECT_IOU: f32 = 0.4;
/// A score this far above the `verified` threshold skips the remaining views and crops.
const CONCLUSIVE_MARGIN: f32 = 0.15;

struct Thresholds {
    verified: f32,
    unverified: f32,
}

const PERSON_THRESHOLDS: Thresholds = Thresholds {
    verified: 0.5,
    unverified: 0.4,
};
/// Lower than for people, because a vehicle's track is confirmed only after real displacement.
const VEHICLE_THRESHOLDS: Thresholds = Thresholds {
    verified: 0.4,
    unverified: 0.3,
};

/// One uploaded crop of a track.
#[derive(Clone, Copy, Debug)]
pub struct Crop<'a> {
    pub jpeg: &'a [u8],
    /// The tracked object, in fractions of the JPEG.
    pub bounding_box: BoundingBox,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum Verdict {
    Rejected,
    Unverified,
    Verified,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Verification {
    /// The mean detector score of the checked crops, from 0 to 1.
    pub score: f32,
    pub verdict: Verdict,
}

/// Checks that the crops of one report show an object of `kind`. An animal is always rejected.
pub fn verify_crops(
    detector: &mut Detector,
    kind: ObjectKind,
    crops: &[Crop<'_>],
) -> Result<Verification, VisionError> {
    if crops.is_empty() {
        return Err(VisionError::NoCrops);
    }
    let mut scores = Vec::new();
    for crop in crops {
        scores.push(score_crop(detector, kind, crop)?);
        if is_conclusive(kind, compute_mean(&scores)) {
            break;
        }
    }
    let score = compute_mean(&scores);
    let verdict = decide_verdict(kind, score);
    Ok(Verification { score, verdict })
}

fn is_conclusive(kind: ObjectKind, score: f32) -> bool {
    decide_verdict(kind, score - CONCLUSIVE_MARGIN) == Verdict::Verified
}

fn decide_verdict(kind: ObjectKind, score: f32) -> Verdict {
    let thresholds = match kind {
        ObjectKind::Person => PERSON_THRESHOLDS,
        ObjectKind::Vehicle => VEHICLE_THRESHOLDS,
        ObjectKind::Animal => return Verdict::Rejected,
    };
    if score >= thresholds.verified {
        Verdict::Verified
    } else if score >= thresholds.unverified {
        Verdict::Unverified
    } else {
        Verdict::Rejected
    }
}

/// A person's score is the mean of the views. A vehicle has shown displacement already, so its
/// better view counts.
fn score_crop(
    detector: &mut Detector,
    kind: ObjectKind,
    crop: &Crop<'_>,
) -> Result<f32, VisionError> {
    let (image, subject) = decode_snapshot(crop.jpeg, crop.bounding_box)?;
    let mut scores = Vec::new();
    for view in &VIEWS {
        scores.push(score_view(detector, kind, &image, &subject, view)?);
        if is_conclusive(kind, compute_mean(&scores)) {
            break;
        }
    }
    Ok(match kind {
        ObjectKind::Vehicle => scores.into_iter().fold(0.0, f32::max),
        _ => compute_mean(&scores),
    })
}

fn score_view(
    detector: &mut Detector,
    kind: ObjectKind,
    image: &RgbImage,
    subject: &BoundingBox,
    view: &View,
) -> Result<f32, VisionError> {
    let side = (subject.longer_side().max(MIN_SUBJECT_SIDE) * VIEW_CONTEXT).ceil();
    let window = Window::fit_square(subject.center(), side, FrameSize::of_image(image));
    let input = scale_image(crop_image(image, window), view.input_side / side);
    let detections = if view.is_mirrored {
        detector.detect_mirrored(input, MIN_VIEW_SCORE)?
    } else {
        detector.detect(&input, MIN_VIEW_SCORE)?
    };

    let expected_box = window.to_fractions(subject);
    let best_detection = detections.iter().find(|detection| {
        let overlap = detection
            .bounding_box
            .intersection_over_union(&expected_box);
        detection.class.kind() == kind && overlap > MIN_SUBJECT_IOU
    });
    Ok(best_detection.map_or(0.0, |detection| detection.score))
}
