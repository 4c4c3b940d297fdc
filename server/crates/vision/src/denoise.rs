//! Sliding DCT denoising: in each of many overlapping blocks, the frequencies that are no stronger
//! than noise are removed, and the blocks are averaged.

use std::f32::consts::PI;
use std::sync::LazyLock;

use crate::frame::FrameSize;
use crate::noise::measure_noise_level;

const BLOCK_SIDE: usize = 8;
const BLOCK_STEP: usize = 2;
/// A coefficient below this many standard deviations of the noise is removed.
const THRESHOLD_IN_NOISE_LEVELS: f32 = 2.7;

type Vector = [f32; BLOCK_SIDE];
type Matrix = [Vector; BLOCK_SIDE];

/// The orthonormal DCT-II, indexed by frequency and then by position.
static BASIS: LazyLock<Matrix> = LazyLock::new(|| {
    let side = BLOCK_SIDE as f32;
    std::array::from_fn(|frequency| {
        let norm = (if frequency == 0 { 1.0 } else { 2.0 } / side).sqrt();
        std::array::from_fn(|position| {
            norm * (PI * (position as f32 + 0.5) * frequency as f32 / side).cos()
        })
    })
});

pub fn denoise_plane(pixels: &[f32], size: FrameSize) -> Vec<f32> {
    let (width, height) = (size.width as usize, size.height as usize);
    if width.min(height) < BLOCK_SIDE {
        return pixels.to_vec();
    }
    let noise_level = measure_noise_level(size, |index| pixels[index]);
    let threshold = noise_level * THRESHOLD_IN_NOISE_LEVELS;
    let basis = &*BASIS;
    let transposed_basis: Matrix =
        std::array::from_fn(|position| basis.map(|function| function[position]));

    let mut sums = vec![0.0; pixels.len()];
    let mut total_weights = vec![0.0; pixels.len()];
    for top in list_block_starts(height) {
        // The blocks of one strip share the vertical half of the transform, and of its inverse.
        let index = |row: usize, column: usize| (top + row) * width + column;
        let columns: Vec<Vector> = (0..width)
            .map(|column| std::array::from_fn(|row| pixels[index(row, column)]))
            .map(|values| combine_vectors(&values, &transposed_basis))
            .collect();
        let mut column_sums = vec![[0.0; BLOCK_SIDE]; width];
        let mut column_weights = vec![0.0; width];
        for left in list_block_starts(width) {
            let block = columns[left..]
                .first_chunk()
                .expect("left + BLOCK_SIDE <= width");
            let mut coefficients = basis.map(|function| combine_vectors(&function, block));
            let weight = remove_noise(&mut coefficients, threshold);
            for (column, factors) in (left..).zip(&transposed_basis) {
                add_scaled(
                    &mut column_sums[column],
                    &combine_vectors(factors, &coefficients),
                    weight,
                );
                column_weights[column] += weight;
            }
        }
        for (column, (sum, weight)) in column_sums.iter().zip(column_weights).enumerate() {
            for (row, value) in combine_vectors(sum, basis).into_iter().enumerate() {
                sums[index(row, column)] += value;
                total_weights[index(row, column)] += weight;
            }
        }
    }
    let pairs = sums.iter().zip(&total_weights);
    pairs.map(|(sum, weight)| sum / weight).collect()
}

fn list_block_starts(length: usize) -> impl Iterator<Item = usize> {
    let last_start = length - BLOCK_SIDE;
    (0..last_start).step_by(BLOCK_STEP).chain([last_start])
}

/// Returns the block's weight, which is higher the fewer coefficients, and so the less noise, remain.
fn remove_noise(coefficients: &mut Matrix, threshold: f32) -> f32 {
    let mean = std::mem::take(&mut coefficients[0][0]);
    let mut kept_count = 1u32;
    for coefficient in coefficients.as_flattened_mut() {
        let is_kept = coefficient.abs() > threshold;
        *coefficient = if is_kept { *coefficient } else { 0.0 };
        kept_count += u32::from(is_kept);
    }
    coefficients[0][0] = mean;
    1.0 / kept_count as f32
}

/// The sum of `vectors`, each multiplied by its factor.
fn combine_vectors(factors: &Vector, vectors: &Matrix) -> Vector {
    let mut sum = [0.0; BLOCK_SIDE];
    for (vector, &factor) in vectors.iter().zip(factors) {
        add_scaled(&mut sum, vector, factor);
    }
    sum
}

fn add_scaled(sum: &mut Vector, vector: &Vector, factor: f32) {
    for (total, value) in sum.iter_mut().zip(vector) {
        *total += value * factor;
    }
}
