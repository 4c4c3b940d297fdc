//! Runs the detector on a frame's crops, and merges the results.

use yardlight_protocol::BoundingBox;

use crate::crops::CropPlan;
use crate::detector::Detector;
use crate::error::VisionError;
use crate::frame::{Frame, FrameSize};
use crate::images::{Window, brighten_image, scale_image};
use crate::model::Detection;

const MIN_DETECTION_SCORE: f32 = 0.4;
/// Two boxes of one kind are one object when they overlap by more than this.
const DUPLICATE_IOU: f32 = 0.5;
/// A box that a crop's edge cuts is part of another box that contains this fraction of it.
const MIN_CUT_BOX_OVERLAP: f32 = 0.6;
/// A box within this many frame pixels of an edge touches it.
const EDGE_MARGIN: f32 = 2.0;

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
        let mut image = frame.crop_to_rgb(crop.window);
        brighten_image(&mut image);
        for mut detection in
            detector.detect(&scale_image(&image, crop.scale), MIN_DETECTION_SCORE)?
        {
            detection.bounding_box = crop.window.to_pixels(&detection.bounding_box);
            let is_cut = is_cut_by_window(&detection.bounding_box, crop.window, frame.size());
            candidates.push(CropDetection { detection, is_cut });
        }
    }
    Ok(merge_duplicates(candidates))
}

/// Whether the box touches the window's left, top, right and bottom edges.
pub fn find_touched_edges(bounding_box: &BoundingBox, window: Window) -> [bool; 4] {
    let area = window.to_bounding_box();
    let gaps = [
        bounding_box.x - area.x,
        bounding_box.y - area.y,
        area.right() - bounding_box.right(),
        area.bottom() - bounding_box.bottom(),
    ];
    gaps.map(|gap| gap <= EDGE_MARGIN)
}

fn is_cut_by_window(bounding_box: &BoundingBox, window: Window, frame_size: FrameSize) -> bool {
    find_touched_edges(bounding_box, window)
        != find_touched_edges(bounding_box, Window::covering(frame_size))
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
        let is_duplicate = detections
            .iter()
            .filter(|kept| kept.class.kind() == detection.class.kind())
            .any(|kept| {
                own_box.intersection_over_union(&kept.bounding_box) > DUPLICATE_IOU
                    || (is_cut && own_box.fraction_inside(&kept.bounding_box) > MIN_CUT_BOX_OVERLAP)
            });
        if !is_duplicate {
            detections.push(detection);
        }
    }
    detections
}
