//! Runs the detector on a frame's crops, and merges the results.

use yardlight_protocol::{BoundingBox, ObjectKind};

use crate::boxes::{find_border_edges, find_touched_edges, is_on_border, measure_overlap};
use crate::classification::Detection;
use crate::crops::{CropPlan, View};
use crate::detector::Detector;
use crate::enhancement::prepare_crop;
use crate::error::VisionError;
use crate::frame::{Frame, FrameSize};
use crate::images::Window;

/// Low, because confirmation asks for more detections when their scores are low.
const MIN_DETECTION_SCORE: f32 = 0.3;
/// The model often takes a whole crop for one object, with a low score.
const MIN_ARTIFACT_AREA_FRACTION: f32 = 0.45;
const MAX_ARTIFACT_SCORE: f32 = 0.55;
/// The model takes some distant people for cars or motorcycles. No vehicle in full view
/// is both this narrow, in frame pixels, and this much taller than wide.
const MAX_PERSON_SHAPE_WIDTH: f32 = 32.0;
const MIN_PERSON_SHAPE_RATIO: f32 = 1.5;
/// A person this wide, in frame pixels, is easy to detect. With a low score it is a patch of light
/// or a car seen from above.
const MIN_LARGE_PERSON_WIDTH: f32 = 120.0;
/// Two boxes of one kind are one object when they overlap by more than this.
const DUPLICATE_IOU: f32 = 0.5;
/// A doubtful box, or one that its crop's edge cuts, is a duplicate from this overlap on.
const MIN_FRAGMENT_OVERLAP: f32 = 0.6;
const MIN_CONFIDENT_SCORE: f32 = 0.5;

struct CropDetection {
    detection: Detection,
    is_cut: bool,
}

/// Returns one detection per object, with its box in frame pixels.
pub fn detect_in_crops(
    detector: &mut Detector,
    frame: &Frame,
    crops: &[CropPlan],
) -> Result<Vec<Detection>, VisionError> {
    let mut candidates = Vec::new();
    for crop in crops {
        let image = prepare_crop(frame, crop.window, crop.scale);
        let detections = match crop.view {
            View::Wide => detector.detect(&image, MIN_DETECTION_SCORE)?,
            View::NarrowMirrored => detector.detect_mirrored(image, MIN_DETECTION_SCORE)?,
        };
        for mut detection in detections {
            if is_whole_crop_artifact(&detection) {
                continue;
            }
            detection.bounding_box = crop.window.to_pixels(&detection.bounding_box);
            if is_person_shaped_vehicle(&detection, frame.size())
                || is_large_doubtful_person(&detection)
            {
                continue;
            }
            let is_cut = is_cut_by_window(&detection.bounding_box, crop.window, frame.size());
            candidates.push(CropDetection { detection, is_cut });
        }
    }
    Ok(merge_duplicates(candidates))
}

/// The box of `detection` is in fractions of its crop.
fn is_whole_crop_artifact(detection: &Detection) -> bool {
    detection.bounding_box.area() >= MIN_ARTIFACT_AREA_FRACTION
        && detection.score <= MAX_ARTIFACT_SCORE
}

fn is_person_shaped_vehicle(detection: &Detection, frame_size: FrameSize) -> bool {
    let bounding_box = &detection.bounding_box;
    detection.class.kind() == ObjectKind::Vehicle
        && bounding_box.width <= MAX_PERSON_SHAPE_WIDTH
        && bounding_box.height >= bounding_box.width * MIN_PERSON_SHAPE_RATIO
        && !is_on_border(bounding_box, frame_size)
}

fn is_large_doubtful_person(detection: &Detection) -> bool {
    detection.class.kind() == ObjectKind::Person
        && detection.bounding_box.width >= MIN_LARGE_PERSON_WIDTH
        && detection.score < MIN_CONFIDENT_SCORE
}

fn is_cut_by_window(bounding_box: &BoundingBox, window: Window, frame_size: FrameSize) -> bool {
    find_touched_edges(bounding_box, window) != find_border_edges(bounding_box, frame_size)
}

/// Prefers a whole box to a cut one, then the higher score.
fn merge_duplicates(mut candidates: Vec<CropDetection>) -> Vec<Detection> {
    candidates.sort_by(|left, right| {
        let by_score = right.detection.score.total_cmp(&left.detection.score);
        left.is_cut.cmp(&right.is_cut).then(by_score)
    });
    let mut detections: Vec<Detection> = Vec::new();
    for CropDetection { detection, is_cut } in candidates {
        let own_box = detection.bounding_box;
        let may_be_fragment = is_cut || detection.score < MIN_CONFIDENT_SCORE;
        let is_duplicate = detections
            .iter()
            .filter(|kept| kept.class.kind() == detection.class.kind())
            .any(|kept| {
                own_box.intersection_over_union(&kept.bounding_box) > DUPLICATE_IOU
                    || (may_be_fragment
                        && measure_overlap(&own_box, &kept.bounding_box) > MIN_FRAGMENT_OVERLAP)
            });
        if !is_duplicate {
            detections.push(detection);
        }
    }
    detections
}
