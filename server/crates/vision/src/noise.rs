//! Measures sensor noise.

use crate::frame::FrameSize;
use crate::statistics::select_quantile;

/// Compared pixels are this far apart, since compression correlates adjacent ones.
const PIXEL_DISTANCE: usize = 2;
const MAX_SAMPLES_PER_SIDE: usize = 48;
/// The median absolute value of a standard normal variable.
const NORMAL_MEDIAN_DEVIATION: f32 = 0.6745;

/// Estimates the noise's standard deviation in a plane of `size`, whose pixels `get_value` returns
/// by index. It sums the corners of small squares so that gradients and straight edges cancel.
pub fn measure_noise_level(size: FrameSize, get_value: impl Fn(usize) -> f32) -> f32 {
    let (width, height) = (size.width as usize, size.height as usize);
    let step = width.max(height).div_ceil(MAX_SAMPLES_PER_SIDE);
    let list_starts = |length: usize| (0..length.saturating_sub(PIXEL_DISTANCE)).step_by(step);
    let measure_difference = |index: usize| get_value(index) - get_value(index + PIXEL_DISTANCE);
    let mut deviations: Vec<f32> = list_starts(height)
        .flat_map(|top| list_starts(width).map(move |left| top * width + left))
        .map(|index| measure_difference(index) - measure_difference(index + PIXEL_DISTANCE * width))
        .map(|sum| sum.abs() / 2.0)
        .collect();
    select_quantile(&mut deviations, 0.5) / NORMAL_MEDIAN_DEVIATION
}
