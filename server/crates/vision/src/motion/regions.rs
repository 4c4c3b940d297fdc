use std::cmp::Reverse;
use std::time::Duration;

use yardlight_protocol::BoundingBox;

use super::compute_sample_weight;
use super::downscale::DOWNSCALE_FACTOR;
use super::flood_fill::{ALL_NEIGHBORS, take_connected_cells};
use crate::frame::FrameSize;

/// Moving pixels in touching cells of this side, in mask pixels, form one region.
const CELL_SIDE: usize = 2;
const MIN_REGION_PIXEL_COUNT: usize = 2;
const ACTIVITY_TIME_CONSTANT: Duration = Duration::from_secs(10);
/// A region is new while its cells have moved in less than this fraction of the recent frames.
const MAX_NEW_REGION_ACTIVITY: f32 = 0.2;
/// Keeps the activity of a static cell from decaying to subnormal floats, which are very slow.
const STATIC_CELL_ACTIVITY: f32 = 0.001;

#[derive(Clone, Copy, Debug)]
pub struct MotionRegion {
    /// In frame pixels.
    pub bounding_box: BoundingBox,
    /// False where something keeps moving, such as a tree, a flag or fog.
    pub is_new: bool,
    moving_pixel_count: usize,
}

/// Groups the moving pixels of a mask into connected regions.
pub struct RegionFinder {
    mask_width: usize,
    column_count: usize,
    /// For each cell, the fraction of the recent frames in which it moved.
    activities: Vec<f32>,
}

impl RegionFinder {
    pub fn new(mask_size: FrameSize) -> Self {
        let mask_width = mask_size.width as usize;
        let column_count = mask_width.div_ceil(CELL_SIDE);
        let row_count = (mask_size.height as usize).div_ceil(CELL_SIDE);
        Self {
            mask_width,
            column_count,
            activities: vec![STATIC_CELL_ACTIVITY; column_count * row_count],
        }
    }

    /// Returns new regions first, then by size.
    pub fn find_regions(&mut self, mask: &[bool], elapsed: Duration) -> Vec<MotionRegion> {
        let pixel_counts = self.count_moving_pixels(mask);
        let mut is_unvisited: Vec<bool> = pixel_counts.iter().map(|&count| count > 0).collect();
        let mut regions = Vec::new();
        for cell in 0..pixel_counts.len() {
            if is_unvisited[cell] {
                let cells =
                    take_connected_cells(&mut is_unvisited, self.column_count, cell, ALL_NEIGHBORS);
                regions.push(self.describe_region(&cells, &pixel_counts));
            }
        }
        regions.retain(|region| region.moving_pixel_count >= MIN_REGION_PIXEL_COUNT);
        regions.sort_by_key(|region| Reverse((region.is_new, region.moving_pixel_count)));

        let weight = compute_sample_weight(elapsed, ACTIVITY_TIME_CONSTANT);
        for (activity, &count) in self.activities.iter_mut().zip(&pixel_counts) {
            let sample = if count > 0 { 1.0 } else { STATIC_CELL_ACTIVITY };
            *activity += (sample - *activity) * weight;
        }
        regions
    }

    fn count_moving_pixels(&self, mask: &[bool]) -> Vec<u8> {
        let mut pixel_counts = vec![0; self.activities.len()];
        for (y, row) in mask.chunks_exact(self.mask_width).enumerate() {
            // Unlike `any`, a fold is vectorized, and most rows have no motion.
            if !row
                .iter()
                .fold(false, |has_motion, is_moving| has_motion | is_moving)
            {
                continue;
            }
            let row_counts = &mut pixel_counts[y / CELL_SIDE * self.column_count..];
            for (count, pixels) in row_counts.iter_mut().zip(row.chunks(CELL_SIDE)) {
                *count += pixels
                    .iter()
                    .map(|&is_moving| u8::from(is_moving))
                    .sum::<u8>();
            }
        }
        pixel_counts
    }

    fn describe_region(&self, cells: &[usize], pixel_counts: &[u8]) -> MotionRegion {
        let (mut left, mut top, mut right, mut bottom) = (usize::MAX, usize::MAX, 0, 0);
        let mut moving_pixel_count = 0;
        let mut total_activity = 0.0;
        for &cell in cells {
            let (column, row) = (cell % self.column_count, cell / self.column_count);
            (left, right) = (left.min(column), right.max(column + 1));
            (top, bottom) = (top.min(row), bottom.max(row + 1));
            moving_pixel_count += usize::from(pixel_counts[cell]);
            total_activity += self.activities[cell];
        }
        let cell_box =
            BoundingBox::from_edges(left as f32, top as f32, right as f32, bottom as f32);
        let frame_pixels_per_cell = CELL_SIDE as f32 * DOWNSCALE_FACTOR as f32;
        MotionRegion {
            bounding_box: cell_box.scale(frame_pixels_per_cell, frame_pixels_per_cell),
            is_new: total_activity / (cells.len() as f32) < MAX_NEW_REGION_ACTIVITY,
            moving_pixel_count,
        }
    }
}
