//! Compares the structure inside a box between two frames. A change of light keeps the edges where
//! they were, while an object that arrives or leaves replaces them.

use yardlight_protocol::BoundingBox;

use crate::frame::Frame;
use crate::noise::measure_noise_level;

const MAX_CELLS_PER_SIDE: f32 = 24.0;
const MIN_CELL_SIDE: f32 = 2.0;
/// The camera shake, in frame pixels, that the comparison tolerates.
const MAX_SHIFT: f32 = 4.0;
/// Limits the correction for noise, which would magnify chance similarity in a box without edges.
const MAX_NOISE_ENERGY_FRACTION: f32 = 0.6;

/// The horizontal and vertical brightness gradients of a grid of square cells.
struct GradientGrid {
    column_count: usize,
    gradients: Vec<[f32; 2]>,
}

impl GradientGrid {
    /// Covers `area` and `margin` more cells on each side.
    fn sample(frame: &Frame, area: &BoundingBox, cell_side: f32, margin: usize) -> Self {
        let count_cells = |length: f32| (length / cell_side).ceil().max(1.0) as usize + 2 * margin;
        let (column_count, row_count) = (count_cells(area.width), count_cells(area.height));
        let offset = (margin as f32 + 0.5) * cell_side;
        let stride = column_count + 1;
        let sums: Vec<f32> = (0..stride * (row_count + 1))
            .map(|index| {
                let left = area.x - offset + (index % stride) as f32 * cell_side;
                let top = area.y - offset + (index / stride) as f32 * cell_side;
                sum_cell(frame, left, top, cell_side as usize)
            })
            .collect();
        let gradients = (0..column_count * row_count)
            .map(|cell| {
                let index = cell / column_count * stride + cell % column_count;
                [
                    sums[index + 1] - sums[index],
                    sums[index + stride] - sums[index],
                ]
            })
            .collect();
        Self {
            column_count,
            gradients,
        }
    }

    /// The cosine similarity with the part of `larger` that starts at `column`, `row`. It leaves
    /// out the energy of noise, which adds `noise_variance` to each gradient and never correlates.
    fn correlate(&self, larger: &Self, column: usize, row: usize, noise_variance: f32) -> f32 {
        let own_rows = self.gradients.chunks_exact(self.column_count);
        let other_rows = larger.gradients.chunks_exact(larger.column_count).skip(row);
        let (mut product, mut own_energy, mut other_energy) = (0.0, 0.0, 0.0);
        for (own_row, other_row) in own_rows.zip(other_rows) {
            for (own, other) in own_row
                .as_flattened()
                .iter()
                .zip(other_row[column..].as_flattened())
            {
                product += own * other;
                own_energy += own * own;
                other_energy += other * other;
            }
        }
        let noise_energy = noise_variance * self.gradients.as_flattened().len() as f32;
        let subtract_noise =
            |energy: f32| energy - noise_energy.min(energy * MAX_NOISE_ENERGY_FRACTION);
        product / f32::sqrt(subtract_noise(own_energy) * subtract_noise(other_energy)).max(1.0)
    }
}

/// Sums the luma of a square, repeating the frame's edge pixels outside it.
fn sum_cell(frame: &Frame, left: f32, top: f32, side: usize) -> f32 {
    let (width, height) = (frame.size().width as usize, frame.size().height as usize);
    let luma = frame.luma();
    let mut sum = 0;
    for y_offset in 0..side {
        let y = ((top + y_offset as f32) as usize).min(height - 1);
        for x_offset in 0..side {
            let x = ((left + x_offset as f32) as usize).min(width - 1);
            sum += u32::from(luma[y * width + x]);
        }
    }
    sum as f32
}

/// Returns about 1 where `area` shows the same edges in both frames, and about 0 where they are
/// unrelated.
pub fn correlate_gradients(frame: &Frame, reference: &Frame, area: &BoundingBox) -> f32 {
    let cell_side = (area.longer_side() / MAX_CELLS_PER_SIDE)
        .ceil()
        .max(MIN_CELL_SIDE);
    let margin = (MAX_SHIFT / cell_side).round() as usize;
    let grid = GradientGrid::sample(frame, area, cell_side, 0);
    let reference_grid = GradientGrid::sample(reference, area, cell_side, margin);
    // The scene cancels in the difference of the frames. That has the noise of two pixels, as a
    // gradient has that of two cells.
    let (luma, reference_luma) = (frame.luma(), reference.luma());
    let noise_level = measure_noise_level(frame.size(), |index| {
        f32::from(luma[index]) - f32::from(reference_luma[index])
    });
    let noise_variance = (noise_level * cell_side).powi(2);
    let shift_count = 2 * margin + 1;
    (0..shift_count * shift_count)
        .map(|shift| {
            grid.correlate(
                &reference_grid,
                shift % shift_count,
                shift / shift_count,
                noise_variance,
            )
        })
        .fold(f32::MIN, f32::max)
}
