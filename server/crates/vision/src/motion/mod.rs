//! Finds the parts of a frame that move. This is the only stage that runs on an idle camera.

mod background;
mod downscale;
mod flood_fill;
mod hysteresis;
mod regions;

use std::time::Duration;

use yardlight_protocol::BoundingBox;

use self::background::BackgroundModel;
use self::downscale::{DOWNSCALE_FACTOR, downscale_frame, get_downscaled_size};
use self::hysteresis::extend_motion;
pub use self::regions::MotionRegion;
use self::regions::RegionFinder;
use crate::frame::{Frame, FrameSize};
use crate::images::Window;

pub struct MotionDetector {
    background: BackgroundModel,
    region_finder: RegionFinder,
    /// Whether each pixel of the latest downscaled frame moves.
    mask: Vec<bool>,
    mask_size: FrameSize,
    regions: Vec<MotionRegion>,
}

impl MotionDetector {
    pub fn new(first_frame: &Frame) -> Self {
        let mask_size = get_downscaled_size(first_frame.size());
        Self {
            background: BackgroundModel::new(&downscale_frame(first_frame)),
            region_finder: RegionFinder::new(mask_size),
            mask: vec![false; mask_size.pixel_count()],
            mask_size,
            regions: Vec::new(),
        }
    }

    /// `frame` has the size of the first frame, and follows the previous one after `elapsed`.
    pub fn update(&mut self, frame: &Frame, elapsed: Duration) {
        let pixels = downscale_frame(frame);
        let mut faint_mask = vec![false; pixels.len()];
        self.background
            .update(&pixels, elapsed, &mut self.mask, &mut faint_mask);
        extend_motion(
            &mut self.mask,
            &mut faint_mask,
            self.mask_size.width as usize,
        );
        self.regions = self.region_finder.find_regions(&self.mask, elapsed);
    }

    /// The moving regions of the latest frame: new ones first, then by size.
    pub fn regions(&self) -> &[MotionRegion] {
        &self.regions
    }

    /// The fraction of the pixels in `bounding_box` that move in the latest frame.
    pub fn measure_moving_fraction(&self, bounding_box: &BoundingBox) -> f32 {
        let scale = 1.0 / DOWNSCALE_FACTOR as f32;
        let window = Window::fit(&bounding_box.scale(scale, scale), self.mask_size);
        let pixels = window
            .select_rows(&self.mask, self.mask_size.width)
            .flatten();
        let moving_count = pixels.filter(|&&is_moving| is_moving).count();
        moving_count as f32 / window.size.pixel_count() as f32
    }
}

/// The weight of a new sample in an exponential moving average.
fn compute_sample_weight(elapsed: Duration, time_constant: Duration) -> f32 {
    1.0 - (-elapsed.div_duration_f32(time_constant)).exp()
}
