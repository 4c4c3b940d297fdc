//! Chooses the parts of a frame on which the detector runs.

use yardlight_protocol::{BoundingBox, Timestamp};

use crate::boxes::{enclose_boxes, is_on_border};
use crate::frame::FrameSize;
use crate::images::Window;
use crate::model::{INPUT_SIDE_MULTIPLE, MIN_SUBJECT_SIDE, PREFERRED_SUBJECT_SIDE};
use crate::motion::MotionRegion;
use crate::search_throttle::SearchThrottle;

/// The surroundings that the detector sees on each side of a subject, in input pixels.
const WIDE_CONTEXT_MARGIN: f32 = 46.0;
const NARROW_CONTEXT_MARGIN: f32 = 28.0;
/// A subject that the frame's border cuts shows more of itself one frame earlier or later.
const CUT_SUBJECT_SIZE_FACTOR: f32 = 1.3;
/// The largest subject, in frame pixels, that is looked for as a member of a group.
const MAX_GROUP_MEMBER_SIDE: f32 = 140.0;
/// The largest distance, in frame pixels, between two moving parts of one subject.
const MAX_PART_GAP: f32 = 40.0;
const MAX_REGION_CROP_COUNT: usize = 3;
/// A crop also serves a subject whose own scale would differ by less than this factor.
const MAX_SCALE_RATIO: f32 = 1.5;
const MIN_COVERED_FRACTION: f32 = 0.95;
/// A region this far inside a track's crop is that object's motion, and needs no search.
const MIN_TRACKED_FRACTION: f32 = 0.8;

/// The model often misses a faint subject in one view and finds it in the other.
#[derive(Clone, Copy, Debug, PartialEq)]
pub enum View {
    Wide,
    NarrowMirrored,
}

#[derive(Clone, Copy, Debug)]
pub struct CropPlan {
    pub window: Window,
    /// Detector input pixels per frame pixel.
    pub scale: f32,
    pub view: View,
}

impl CropPlan {
    pub fn around_subject(subject: &BoundingBox, frame_size: FrameSize) -> Self {
        let is_cut = is_on_border(subject, frame_size);
        let size_factor = if is_cut { CUT_SUBJECT_SIZE_FACTOR } else { 1.0 };
        Self::new(
            subject,
            subject.longer_side() * size_factor,
            View::Wide,
            frame_size,
        )
    }

    /// Shows all of `area`, at the scale that suits a subject with the given longer side.
    fn new(area: &BoundingBox, subject_side: f32, view: View, frame_size: FrameSize) -> Self {
        let scale = PREFERRED_SUBJECT_SIDE / subject_side.max(MIN_SUBJECT_SIDE);
        let margin = match view {
            View::Wide => WIDE_CONTEXT_MARGIN,
            View::NarrowMirrored => NARROW_CONTEXT_MARGIN,
        };
        // The detector pads its input to a multiple, so the window fills that size with picture.
        let fit_side = |side: f32| {
            let step = INPUT_SIDE_MULTIPLE as f32;
            let input_side = ((side * scale + 2.0 * margin) / step).round() * step;
            (input_side / scale).floor()
        };
        let area =
            BoundingBox::from_center(area.center(), fit_side(area.width), fit_side(area.height));
        Self {
            window: Window::fit(&area, frame_size),
            scale,
            view,
        }
    }

    fn covers(&self, area: &BoundingBox, own_crop: &Self) -> bool {
        let visible_area = area.intersect(&own_crop.window.to_bounding_box());
        (self.scale / own_crop.scale).max(own_crop.scale / self.scale) < MAX_SCALE_RATIO
            && visible_area.fraction_inside(&self.window.to_bounding_box()) >= MIN_COVERED_FRACTION
    }
}

/// Where a track is expected in the current frame.
pub struct TrackSearch {
    pub predicted_box: BoundingBox,
    /// Whether the track is confirmed, and its latest search found the object beyond doubt.
    pub is_reliable: bool,
}

/// Covers every track, then the first of the other `regions` that are due for a search.
pub fn plan_crops(
    track_searches: &[TrackSearch],
    regions: &[MotionRegion],
    throttle: &mut SearchThrottle,
    frame_size: FrameSize,
    at: Timestamp,
) -> Vec<CropPlan> {
    let mut crops: Vec<CropPlan> = Vec::new();
    let mut tracked_areas = Vec::new();
    for search in track_searches {
        let own_crop = CropPlan::around_subject(&search.predicted_box, frame_size);
        if search.is_reliable {
            tracked_areas.push(own_crop.window.to_bounding_box());
        }
        if !crops
            .iter()
            .any(|crop| crop.covers(&search.predicted_box, &own_crop))
        {
            crops.push(own_crop);
        }
    }
    let max_crop_count = crops.len() + MAX_REGION_CROP_COUNT;
    for region in regions {
        let area = &region.bounding_box;
        let is_tracked = tracked_areas
            .iter()
            .any(|tracked_area| area.fraction_inside(tracked_area) >= MIN_TRACKED_FRACTION);
        if crops.len() == max_crop_count || is_tracked || !throttle.is_search_due(region) {
            continue;
        }
        let own_crop = plan_search(area, regions, throttle.count_searches(region), frame_size);
        if !crops.iter().any(|crop| crop.covers(area, &own_crop)) {
            throttle.record_search(region, at);
            crops.push(own_crop);
        }
    }
    crops
}

/// A moving `area` is usually one subject. Every second search instead takes a small one for a part
/// of a subject, such as a face above dark clothes, and a large one for a group. The view changes
/// after each such pair.
fn plan_search(
    area: &BoundingBox,
    regions: &[MotionRegion],
    search_count: u32,
    frame_size: FrameSize,
) -> CropPlan {
    let side = area.longer_side().max(MIN_SUBJECT_SIDE);
    let (area, subject_side) = if search_count.is_multiple_of(2) {
        (*area, side)
    } else if side < PREFERRED_SUBJECT_SIDE {
        (enclose_nearby_parts(area, regions), side * 2.0)
    } else {
        (*area, (side / 2.0).min(MAX_GROUP_MEMBER_SIDE))
    };
    let view = if (search_count / 2).is_multiple_of(2) {
        View::Wide
    } else {
        View::NarrowMirrored
    };
    CropPlan::new(&area, subject_side, view, frame_size)
}

fn enclose_nearby_parts(part: &BoundingBox, regions: &[MotionRegion]) -> BoundingBox {
    let [width, height] = [part.width, part.height].map(|side| side + 2.0 * MAX_PART_GAP);
    let surroundings = BoundingBox::from_center(part.center(), width, height);
    regions
        .iter()
        .map(|region| region.bounding_box)
        .filter(|other| other.longer_side() < PREFERRED_SUBJECT_SIDE)
        .filter(|other| other.intersect(&surroundings).area() > 0.0)
        .fold(*part, enclose_boxes)
}
