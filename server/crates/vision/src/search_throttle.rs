//! Searches an area less often the longer it moves without a track, so that a tree or an on-screen
//! clock costs little.

use std::time::Duration;

use yardlight_protocol::{BoundingBox, Timestamp};

use crate::model::MIN_SUBJECT_SIDE;
use crate::motion::MotionRegion;

/// An area is searched in every frame this many times. Then each search adds a frame to its interval.
const UNTHROTTLED_SEARCH_COUNT: u32 = 6;
/// The interval counts only frames in which the area moves. A person moves in every frame and waits
/// for 2 s at most, while occasional gusts and flicker are rarely searched.
const MAX_INTERVAL_FRAME_COUNT: u32 = 10;
/// An area that is still for this long starts over.
const AREA_TIMEOUT: Duration = Duration::from_secs(20);
/// A person who walks into an area makes a region of another size, which is searched at once.
const MIN_SAME_AREA_IOU: f32 = 0.4;

struct SearchedArea {
    surroundings: BoundingBox,
    search_count: u32,
    /// The frames in which the area has moved since its latest search.
    moving_frame_count: u32,
    last_moved_at: Timestamp,
}

#[derive(Default)]
pub struct SearchThrottle {
    areas: Vec<SearchedArea>,
}

impl SearchThrottle {
    /// Call this for every frame, with its moving regions.
    pub fn record_motion(&mut self, regions: &[MotionRegion], at: Timestamp) {
        self.areas
            .retain(|area| at.duration_since(area.last_moved_at) < AREA_TIMEOUT);
        for region in regions {
            if let Some(index) = self.find_area_index(region) {
                let area = &mut self.areas[index];
                area.moving_frame_count += u32::from(area.last_moved_at < at);
                area.last_moved_at = at;
            }
        }
    }

    pub fn is_search_due(&self, region: &MotionRegion) -> bool {
        self.find_area_index(region).is_none_or(|index| {
            let area = &self.areas[index];
            let interval = area.search_count.saturating_sub(UNTHROTTLED_SEARCH_COUNT);
            area.moving_frame_count >= interval.min(MAX_INTERVAL_FRAME_COUNT)
        })
    }

    pub fn count_searches(&self, region: &MotionRegion) -> u32 {
        self.find_area_index(region)
            .map_or(0, |index| self.areas[index].search_count)
    }

    pub fn record_search(&mut self, region: &MotionRegion, at: Timestamp) {
        if let Some(index) = self.find_area_index(region) {
            self.areas[index].search_count += 1;
            self.areas[index].moving_frame_count = 0;
        } else {
            self.areas.push(SearchedArea {
                surroundings: get_surroundings(region),
                search_count: 1,
                moving_frame_count: 0,
                last_moved_at: at,
            });
        }
    }

    fn find_area_index(&self, region: &MotionRegion) -> Option<usize> {
        let surroundings = get_surroundings(region);
        self.areas.iter().position(|area| {
            area.surroundings.intersection_over_union(&surroundings) >= MIN_SAME_AREA_IOU
        })
    }
}

/// A square around the region, about as large as its crop.
fn get_surroundings(region: &MotionRegion) -> BoundingBox {
    let side = 2.0 * region.bounding_box.longer_side().max(MIN_SUBJECT_SIDE);
    BoundingBox::from_center(region.bounding_box.center(), side, side)
}
