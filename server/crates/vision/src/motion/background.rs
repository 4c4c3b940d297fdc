use std::time::Duration;

use super::compute_sample_weight;
use crate::statistics::{compute_standard_deviation, select_quantile};

const BACKGROUND_TIME_CONSTANT: Duration = Duration::from_secs(2);
const NOISE_TIME_CONSTANT: Duration = Duration::from_secs(10);

/// The smallest difference that counts as motion follows the frame's contrast, within these limits.
const FLOOR_PER_STANDARD_DEVIATION: f32 = 0.2;
const MIN_DIFFERENCE_FLOOR: f32 = 3.0;
const MAX_DIFFERENCE_FLOOR: f32 = 10.0;
/// In a shadow, the floor is at most this fraction of the pixel's brightness.
const FLOOR_PER_BRIGHTNESS: f32 = 0.25;
/// A pixel moves when its difference exceeds the floor plus this multiple of its noise. A faint
/// difference exceeds each of the two, if not their sum.
const MOTION_NOISE_FACTOR: f32 = 3.0;
/// Caps a noise sample in the same way, so that a passing object barely raises the noise.
const SAMPLE_CAP_NOISE_FACTOR: f32 = 2.0;
/// Caps a sample of the mean, so that a passing object leaves no trail of motion behind it.
const MAX_MEAN_STEP_IN_THRESHOLDS: f32 = 2.0;

/// Keeps the noise of a static pixel from decaying to subnormal floats, which are very slow.
const MIN_NOISE_SAMPLE: f32 = 0.001;

/// Whole-frame statistics use every 29th pixel; a prime avoids sampling the same columns.
const SAMPLING_STEP: usize = 29;

/// A running average of the scene, and of each pixel's usual deviation from it.
pub struct BackgroundModel {
    means: Vec<f32>,
    noise_levels: Vec<f32>,
}

impl BackgroundModel {
    pub fn new(pixels: &[f32]) -> Self {
        Self {
            means: pixels.to_vec(),
            noise_levels: vec![0.0; pixels.len()],
        }
    }

    /// Writes to `mask` which of `pixels` move, and to `faint_mask` which differ at least faintly.
    /// Then blends them into the model.
    pub fn update(
        &mut self,
        pixels: &[f32],
        elapsed: Duration,
        mask: &mut [bool],
        faint_mask: &mut [bool],
    ) {
        let exposure_ratio = self.measure_exposure_ratio(pixels);
        let frame_floor = compute_difference_floor(pixels);
        let mean_weight = compute_sample_weight(elapsed, BACKGROUND_TIME_CONSTANT);
        let noise_weight = compute_sample_weight(elapsed, NOISE_TIME_CONSTANT);

        let model = self.means.iter_mut().zip(&mut self.noise_levels);
        let masks = mask.iter_mut().zip(faint_mask);
        for (((mean, noise), pixel), (is_moving, is_faint)) in model.zip(pixels).zip(masks) {
            let expected = *mean * exposure_ratio;
            let difference = (pixel - expected).abs();
            let floor = (expected * FLOOR_PER_BRIGHTNESS)
                .max(MIN_DIFFERENCE_FLOOR)
                .min(frame_floor);
            let threshold = floor + MOTION_NOISE_FACTOR * *noise;
            *is_moving = difference > threshold;
            *is_faint = difference > floor.max(MOTION_NOISE_FACTOR * *noise);
            let noise_sample = difference.min(floor + SAMPLE_CAP_NOISE_FACTOR * *noise);
            *noise += (noise_sample + MIN_NOISE_SAMPLE - *noise) * noise_weight;
            let step = difference.min(threshold * MAX_MEAN_STEP_IN_THRESHOLDS);
            *mean = expected + step.copysign(pixel - expected) * mean_weight;
        }
    }

    /// The median brightness ratio of frame to background, which cancels auto-exposure.
    fn measure_exposure_ratio(&self, pixels: &[f32]) -> f32 {
        let mut ratios: Vec<f32> = (0..pixels.len())
            .step_by(SAMPLING_STEP)
            .map(|index| pixels[index].max(1.0) / self.means[index].max(1.0))
            .collect();
        select_quantile(&mut ratios, 0.5)
    }
}

fn compute_difference_floor(pixels: &[f32]) -> f32 {
    let samples: Vec<f32> = pixels.iter().step_by(SAMPLING_STEP).copied().collect();
    (compute_standard_deviation(&samples) * FLOOR_PER_STANDARD_DEVIATION)
        .clamp(MIN_DIFFERENCE_FLOOR, MAX_DIFFERENCE_FLOOR)
}
