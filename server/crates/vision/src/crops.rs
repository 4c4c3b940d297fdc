//! Chooses the parts of a frame on which the detector runs.

use std::time::Duration;

use yardlight_protocol::{BoundingBox, Timestamp};

use crate::frame::FrameSize;
use crate::images::Window;
use crate::model::{INPUT_SIDE_MULTIPLE, PREFERRED_SUBJECT_SIDE};
use crate::motion::MotionRegion;

/// The surroundings that the detector sees on each side of a subject, in input pixels.
const CONTEXT_MARGIN: f32 = 46.0;
/// A smaller subject is treated as this large, in frame pixels, which limits the enlargement.
const MIN_SUBJECT_SIDE: f32 = 40.0;
/// The largest subject, in frame pixels, that is looked for as a member of a group.
const MAX_GROUP_MEMBER_SIDE: f32 = 140.0;
const MAX_REGION_CROP_COUNT: usize = 3;
/// A crop also serves a subject whose own scale would differ by less than this factor.
const MAX_SCALE_RATIO: f32 = 1.5;
const MIN_COVERED_FRACTION: f32 = 0.95;
/// A region this far inside a track's crop is that object's motion, and needs no search.
const MIN_TRACKED_FRACTION: f32 = 0.8;

/// A place is searched in every frame this many times. Then each search adds `SEARCH_INTERVAL_STEP`
/// to its interval, so that a tree or an on-screen clock costs little.
const UNTHROTTLED_SEARCH_COUNT: u32 = 6;
const SEARCH_INTERVAL_STEP: Duration = Duration::from_millis(200);
const MAX_SEARCH_INTERVAL: Duration = Duration::from_secs(2);
const SEARCH_RECORD_TIMEOUT: Duration = Duration::from_secs(20);
/// Two searches have one place when their windows overlap by this much. A person who walks into
/// the place makes a region of another size, which is searched at once.
const MIN_SAME_PLACE_IOU: f32 = 0.4;

#[derive(Clone, Copy, Debug)]
pub struct CropPlan {
    pub window: Window,
    /// Detector input pixels per frame pixel.
    pub scale: f32,
}

impl CropPlan {
    /// Shows all of `area`, at the scale that suits a subject with the given longer side.
    fn new(area: &BoundingBox, subject_side: f32, frame_size: FrameSize) -> Self {
        let scale = PREFERRED_SUBJECT_SIDE / subject_side.max(MIN_SUBJECT_SIDE);
        // The detector pads its input to a multiple, so the window fills that size with picture.
        let fit_side = |side: f32| {
            let step = INPUT_SIDE_MULTIPLE as f32;
            let input_side = ((side * scale + 2.0 * CONTEXT_MARGIN) / step).round() * step;
            (input_side / scale).floor()
        };
        let area =
            BoundingBox::from_center(area.center(), fit_side(area.width), fit_side(area.height));
        Self {
            window: Window::fit(&area, frame_size),
            scale,
        }
    }

    fn covers(&self, area: &BoundingBox, own_crop: &Self) -> bool {
        let visible_area = area.intersect(&own_crop.window.to_bounding_box());
        (self.scale / own_crop.scale).max(own_crop.scale / self.scale) < MAX_SCALE_RATIO
            && visible_area.fraction_inside(&self.window.to_bounding_box()) >= MIN_COVERED_FRACTION
    }
}

/// One search of a moving region that no track explains.
struct SearchRecord {
    place: BoundingBox,
    /// Includes the earlier searches of the place.
    search_count: u32,
    searched_at: Timestamp,
}

impl SearchRecord {
    fn is_due(&self, at: Timestamp) -> bool {
        let interval =
            SEARCH_INTERVAL_STEP * self.search_count.saturating_sub(UNTHROTTLED_SEARCH_COUNT);
        at.duration_since(self.searched_at) >= interval.min(MAX_SEARCH_INTERVAL)
    }
}

pub struct CropPlanner {
    frame_size: FrameSize,
    records: Vec<SearchRecord>,
}

impl CropPlanner {
    pub fn new(frame_size: FrameSize) -> Self {
        Self {
            frame_size,
            records: Vec::new(),
        }
    }

    pub fn is_search_due(&self, region: &MotionRegion, at: Timestamp) -> bool {
        self.find_latest_record(region)
            .is_none_or(|record| record.is_due(at))
    }

    /// Covers every one of `track_boxes`, then the first of `regions` that are due for a search.
    pub fn plan_crops(
        &mut self,
        track_boxes: &[BoundingBox],
        regions: &[MotionRegion],
        at: Timestamp,
    ) -> Vec<CropPlan> {
        self.records
            .retain(|record| at.duration_since(record.searched_at) < SEARCH_RECORD_TIMEOUT);
        let mut crops: Vec<CropPlan> = Vec::new();
        for track_box in track_boxes {
            let own_crop = CropPlan::new(track_box, track_box.longer_side(), self.frame_size);
            if !crops.iter().any(|crop| crop.covers(track_box, &own_crop)) {
                crops.push(own_crop);
            }
        }
        let track_crop_count = crops.len();
        for region in regions {
            if crops.len() == track_crop_count + MAX_REGION_CROP_COUNT {
                break;
            }
            let is_tracked = crops[..track_crop_count].iter().any(|crop| {
                region
                    .bounding_box
                    .fraction_inside(&crop.window.to_bounding_box())
                    >= MIN_TRACKED_FRACTION
            });
            if !is_tracked && self.is_search_due(region, at) {
                crops.extend(self.plan_search(region, &crops, at));
            }
        }
        crops
    }

    fn plan_search(
        &mut self,
        region: &MotionRegion,
        crops: &[CropPlan],
        at: Timestamp,
    ) -> Option<CropPlan> {
        let search_count = self
            .find_latest_record(region)
            .map_or(0, |record| record.search_count);
        let area = &region.bounding_box;
        let own_crop = CropPlan::new(
            area,
            guess_subject_side(area, search_count),
            self.frame_size,
        );
        if crops.iter().any(|crop| crop.covers(area, &own_crop)) {
            return None;
        }
        self.records.push(SearchRecord {
            place: get_place(region),
            search_count: search_count + 1,
            searched_at: at,
        });
        Some(own_crop)
    }

    fn find_latest_record(&self, region: &MotionRegion) -> Option<&SearchRecord> {
        let place = get_place(region);
        self.records
            .iter()
            .rfind(|record| record.place.intersection_over_union(&place) >= MIN_SAME_PLACE_IOU)
    }
}

/// A square around the region, about as large as its crop.
fn get_place(region: &MotionRegion) -> BoundingBox {
    let side = 2.0 * region.bounding_box.longer_side().max(MIN_SUBJECT_SIDE);
    BoundingBox::from_center(region.bounding_box.center(), side, side)
}

/// A region is usually one subject. Every second search instead takes a small region for a part of
/// a subject, such as a face above dark clothes, and a large one for a group.
fn guess_subject_side(area: &BoundingBox, search_count: u32) -> f32 {
    let side = area.longer_side().max(MIN_SUBJECT_SIDE);
    if search_count.is_multiple_of(2) {
        side
    } else if side < PREFERRED_SUBJECT_SIDE {
        side * 2.0
    } else {
        (side / 2.0).min(MAX_GROUP_MEMBER_SIDE)
    }
}
