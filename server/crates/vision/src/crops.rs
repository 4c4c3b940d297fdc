//! Chooses the parts of a frame on which the detector runs.

use yardlight_protocol::BoundingBox;

use crate::frame::FrameSize;
use crate::images::Window;
use crate::model::PREFERRED_SUBJECT_SIDE;
use crate::motion::MotionRegion;

/// A crop's side, as a multiple of its subject's longer side.
pub const CROP_CONTEXT: f32 = 2.0;
/// A smaller subject is treated as this large, in frame pixels, which limits the enlargement.
const MIN_SUBJECT_SIDE: f32 = 40.0;
const MAX_REGION_CROP_COUNT: usize = 3;
/// A crop also serves a subject whose own scale would differ by less than this factor.
const MAX_SCALE_RATIO: f32 = 1.5;
const MIN_COVERED_FRACTION: f32 = 0.95;

#[derive(Clone, Copy, Debug)]
pub struct CropPlan {
    pub window: Window,
    /// Detector input pixels per frame pixel.
    pub scale: f32,
}

impl CropPlan {
    fn around(subject: &BoundingBox, frame_size: FrameSize) -> Self {
        let subject_side = subject.longer_side().max(MIN_SUBJECT_SIDE);
        Self {
            window: Window::fit_square(subject.center(), subject_side * CROP_CONTEXT, frame_size),
            scale: PREFERRED_SUBJECT_SIDE / subject_side,
        }
    }

    fn covers(&self, subject: &BoundingBox, scale: f32) -> bool {
        (self.scale / scale).max(scale / self.scale) < MAX_SCALE_RATIO
            && subject.fraction_inside(&self.window.to_bounding_box()) >= MIN_COVERED_FRACTION
    }
}

/// Covers every one of `track_boxes`, then the first of `regions` that are not covered yet.
pub fn plan_crops(
    track_boxes: &[BoundingBox],
    regions: &[MotionRegion],
    frame_size: FrameSize,
) -> Vec<CropPlan> {
    let mut crops = Vec::new();
    for track_box in track_boxes {
        cover_subject(&mut crops, track_box, frame_size);
    }
    let max_crop_count = crops.len() + MAX_REGION_CROP_COUNT;
    for region in regions {
        if crops.len() == max_crop_count {
            break;
        }
        cover_subject(&mut crops, &region.bounding_box, frame_size);
    }
    crops
}

fn cover_subject(crops: &mut Vec<CropPlan>, subject: &BoundingBox, frame_size: FrameSize) {
    let own_crop = CropPlan::around(subject, frame_size);
    let visible_part = subject.intersect(&own_crop.window.to_bounding_box());
    if !crops
        .iter()
        .any(|crop| crop.covers(&visible_part, own_crop.scale))
    {
        crops.push(own_crop);
    }
}
