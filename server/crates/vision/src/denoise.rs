//! Non-local means denoising: each pixel becomes the average of the nearby pixels whose
//! surroundings look like its own, which removes noise and keeps edges.

use crate::statistics::compute_mean;

const SEARCH_RADIUS: usize = 3;
const PATCH_RADIUS: usize = 2;
const PATCH_SIDE: usize = 2 * PATCH_RADIUS + 1;
/// Patches get no weight when their root-mean-square difference is this many noise levels.
const MAX_DIFFERENCE_IN_NOISE_LEVELS: f32 = 2.5;
/// The noise level compares pixels this far apart, since compression correlates adjacent ones.
const NOISE_SAMPLE_DISTANCE: usize = 2;
/// A larger difference is an edge, and counts as this much noise.
const MAX_NOISE_SAMPLE: f32 = 12.0;

/// `pixels` holds rows of `width` values. The rows are treated as one sequence, so that the loops
/// vectorize; a patch that wraps around a side matches nothing, and its pixel stays as it is.
pub fn denoise_plane(pixels: &[f32], width: usize) -> Vec<f32> {
    let min_side = PATCH_SIDE + 2 * SEARCH_RADIUS;
    if width < min_side || pixels.len() / width < min_side {
        return pixels.to_vec();
    }
    let max_difference = (measure_noise_level(pixels) * MAX_DIFFERENCE_IN_NOISE_LEVELS).max(1.0);
    let max_distance = (max_difference * PATCH_SIDE as f32).powi(2);
    let patch_center = PATCH_RADIUS * width + PATCH_RADIUS;

    let mut sums = pixels.to_vec();
    let mut total_weights = vec![1.0; pixels.len()];
    for offset in list_forward_offsets(width) {
        let mut weights = measure_patch_distances(pixels, width, offset);
        for weight in &mut weights {
            *weight = (1.0 - *weight / max_distance).max(0.0).powi(2);
        }
        // The weight of a pair is symmetric, so it serves both of its pixels.
        let pair = (patch_center, patch_center + offset);
        for (target, source) in [pair, (pair.1, pair.0)] {
            let targets = sums[target..].iter_mut().zip(&mut total_weights[target..]);
            for (((sum, total_weight), pixel), weight) in
                targets.zip(&pixels[source..]).zip(&weights)
            {
                *sum += pixel * weight;
                *total_weight += weight;
            }
        }
    }
    sums.iter()
        .zip(&total_weights)
        .map(|(sum, weight)| sum / weight)
        .collect()
}

fn measure_noise_level(pixels: &[f32]) -> f32 {
    let pairs = pixels.iter().zip(&pixels[NOISE_SAMPLE_DISTANCE..]);
    let differences: Vec<f32> = pairs
        .map(|(left, right)| (left - right).abs().min(MAX_NOISE_SAMPLE))
        .collect();
    compute_mean(&differences)
}

/// The index offsets of the half of the search window that follows its center.
fn list_forward_offsets(width: usize) -> impl Iterator<Item = usize> {
    let lower_rows = (1..=SEARCH_RADIUS)
        .flat_map(move |row| row * width - SEARCH_RADIUS..=row * width + SEARCH_RADIUS);
    (1..=SEARCH_RADIUS).chain(lower_rows)
}

/// For the patch whose top left corner is at each index, the sum of squared differences from the
/// patch `offset` indexes later.
fn measure_patch_distances(pixels: &[f32], width: usize, offset: usize) -> Vec<f32> {
    let pairs = pixels.iter().zip(&pixels[offset..]);
    let squares: Vec<f32> = pairs.map(|(own, other)| (own - other).powi(2)).collect();
    sum_runs(&sum_runs(&squares, 1), width)
}

/// Sums each run of `PATCH_SIDE` values that are `step` indexes apart.
fn sum_runs(values: &[f32], step: usize) -> Vec<f32> {
    let mut sums = values[..values.len() - (PATCH_SIDE - 1) * step].to_vec();
    for position in 1..PATCH_SIDE {
        for (sum, value) in sums.iter_mut().zip(&values[position * step..]) {
            *sum += value;
        }
    }
    sums
}
