//! Prepares a part of a frame for the detector, which was trained on well-exposed photographs.

use image::{Rgb, RgbImage};
use yardlight_protocol::BoundingBox;

use crate::denoise::denoise_plane;
use crate::frame::{Frame, FrameSize, expand_luma};
use crate::images::{Window, crop_image, scale_image};
use crate::statistics::select_quantile;

/// This fraction of a crop's pixels may be clipped to black, and as many to white.
const CLIPPED_FRACTION: f32 = 0.01;
const MAX_CONTRAST_GAIN: f32 = 8.0;
/// A lit crop has enough contrast, and more gain would distort its colors.
const MAX_COLOR_CONTRAST_GAIN: f32 = 2.0;
/// A crop is dark, and its color mostly noise, when its highlights are below the first brightness,
/// of 255, or when its median is below the second, as in an unlit doorway with a lamp above it.
const MAX_DARK_HIGHLIGHT: f32 = 90.0;
const MAX_DARK_MEDIAN: f32 = 45.0;
/// The part of a crop in which its subject is, in fractions of the crop.
const METERED_AREA: BoundingBox = BoundingBox {
    x: 0.375,
    y: 0.3,
    width: 0.25,
    height: 0.4,
};
/// The shadows are raised when the metered area has a lower mean, as with dark clothes.
const TARGET_MEAN_BRIGHTNESS: f32 = 100.0;
const MAX_SHADOW_GAIN: f32 = 4.0;
const LEVEL_SAMPLES_PER_SIDE: u32 = 40;
const DENOISED_SAMPLING_STEP: usize = 7;

/// Returns `window` resized by `scale`, with full contrast. A dark crop becomes gray and is denoised.
pub fn prepare_crop(frame: &Frame, window: Window, scale: f32) -> RgbImage {
    // Working at the smaller of the two sizes is faster.
    let (reduction, enlargement) = (scale.min(1.0), scale.max(1.0));
    let mut luma_samples = sample_luma(frame, window);
    let mut image;
    if is_dark(&mut luma_samples) {
        image = scale_image(frame.crop_luma_to_rgb(window), reduction);
        denoise_and_stretch(&mut image);
    } else {
        image = scale_image(frame.crop_to_rgb(window), reduction);
        stretch_contrast(
            &mut image,
            measure_range(&mut luma_samples).map(expand_luma),
        );
    }
    raise_shadows(&mut image);
    scale_image(image, enlargement)
}

fn sample_luma(frame: &Frame, window: Window) -> Vec<f32> {
    let step =
        (window.size.width.max(window.size.height)).div_ceil(LEVEL_SAMPLES_PER_SIDE) as usize;
    let rows = window
        .select_rows(frame.luma(), frame.size().width)
        .step_by(step);
    rows.flat_map(|row| row.iter().step_by(step))
        .map(|&luma| f32::from(luma))
        .collect()
}

fn is_dark(luma_samples: &mut [f32]) -> bool {
    let [_, highlight] = measure_range(luma_samples).map(expand_luma);
    highlight < MAX_DARK_HIGHLIGHT
        || expand_luma(select_quantile(luma_samples, 0.5)) < MAX_DARK_MEDIAN
}

/// Returns the levels of the shadows and of the highlights.
fn measure_range(samples: &mut [f32]) -> [f32; 2] {
    [CLIPPED_FRACTION, 1.0 - CLIPPED_FRACTION].map(|fraction| select_quantile(samples, fraction))
}

fn compute_gain(range: f32, max_gain: f32) -> f32 {
    (255.0 / range).clamp(1.0, max_gain)
}

/// Measures the range after denoising, since noise would widen it and leave the shadows gray.
fn denoise_and_stretch(gray_image: &mut RgbImage) {
    let luma: Vec<f32> = gray_image
        .pixels()
        .map(|pixel| f32::from(pixel[0]))
        .collect();
    let luma = denoise_plane(&luma, FrameSize::of_image(gray_image));
    let mut samples: Vec<f32> = luma
        .iter()
        .step_by(DENOISED_SAMPLING_STEP)
        .copied()
        .collect();
    let [shadow, highlight] = measure_range(&mut samples);
    let gain = compute_gain(highlight - shadow, MAX_CONTRAST_GAIN);
    for (pixel, luma) in gray_image.pixels_mut().zip(luma) {
        *pixel = Rgb([((luma - shadow) * gain) as u8; 3]);
    }
}

fn stretch_contrast(image: &mut RgbImage, [shadow, highlight]: [f32; 2]) {
    let gain = compute_gain(highlight - shadow, MAX_COLOR_CONTRAST_GAIN);
    let midpoint = f32::midpoint(shadow, highlight);
    apply_curve(image, |value| (value - midpoint) * gain + 255.0 / 2.0);
}

/// Applies a curve that leaves black and white unchanged.
fn raise_shadows(image: &mut RgbImage) {
    let center = Window::covering(FrameSize::of_image(image)).to_pixels(&METERED_AREA);
    let subject = crop_image(image, Window::fit(&center, FrameSize::of_image(image)));
    let total: u64 = subject.iter().map(|&value| u64::from(value)).sum();
    let mean = total as f32 / subject.len() as f32;
    let gain = (TARGET_MEAN_BRIGHTNESS / mean).clamp(1.0, MAX_SHADOW_GAIN);
    apply_curve(image, |value| {
        gain * value / (1.0 + (gain - 1.0) * value / 255.0)
    });
}

fn apply_curve(image: &mut RgbImage, curve: impl Fn(f32) -> f32) {
    let table: [u8; 256] = std::array::from_fn(|value| curve(value as f32).round() as u8);
    for value in image.iter_mut() {
        *value = table[usize::from(*value)];
    }
}
