//! Notices when a camera shows no detail: its lens is covered, painted over or in total darkness.

use std::time::Duration;

use yardlight_protocol::Timestamp;

use crate::frame::Frame;

const CHECK_INTERVAL: Duration = Duration::from_secs(2);
/// The state changes after this many successive checks, which outlasts a switch to infrared or a
/// person who passes close to the lens.
const REQUIRED_CHECK_COUNT: u32 = 5;

/// Averaging cells of this side, in pixels, removes sensor noise.
const CELL_SIDE: usize = 8;
/// A cell has detail when its luma differs from the mean of its four neighbors by this much. The
/// smooth glow of an infrared lamp on a cover does not.
const MIN_DETAIL_CONTRAST: f32 = 2.5;
/// The picture is divided into this many tiles on each axis.
const TILES_PER_SIDE: usize = 6;
const MIN_DETAILED_CELLS_PER_TILE: usize = 2;
/// The clock and name that a camera draws on its picture leave detail in up to this many tiles.
const MAX_COVERED_DETAILED_TILE_COUNT: usize = 6;

#[derive(Default)]
pub struct CoveredLensDetector {
    is_covered: bool,
    last_checked_at: Option<Timestamp>,
    /// The number of successive checks that contradict `is_covered`.
    contrary_check_count: u32,
}

impl CoveredLensDetector {
    /// Returns whether the lens is covered. The result changes about 10 s after the picture does.
    pub fn update(&mut self, frame: &Frame, at: Timestamp) -> bool {
        let is_check_due = self
            .last_checked_at
            .is_none_or(|checked_at| at < checked_at || at >= checked_at + CHECK_INTERVAL);
        if !is_check_due {
            return self.is_covered;
        }
        self.last_checked_at = Some(at);

        let is_blank = count_detailed_tiles(frame) <= MAX_COVERED_DETAILED_TILE_COUNT;
        if is_blank == self.is_covered {
            self.contrary_check_count = 0;
        } else {
            self.contrary_check_count += 1;
        }
        if self.contrary_check_count == REQUIRED_CHECK_COUNT {
            self.is_covered = is_blank;
            self.contrary_check_count = 0;
        }
        self.is_covered
    }
}

fn count_detailed_tiles(frame: &Frame) -> usize {
    let cells = average_cells(frame);
    let (row_count, column_count) = (cells.len(), cells[0].len());
    let mut cell_counts = [[0; TILES_PER_SIDE]; TILES_PER_SIDE];
    for y in 1..row_count - 1 {
        for x in 1..column_count - 1 {
            let neighbor_sum =
                cells[y - 1][x] + cells[y + 1][x] + cells[y][x - 1] + cells[y][x + 1];
            if (cells[y][x] - neighbor_sum / 4.0).abs() >= MIN_DETAIL_CONTRAST {
                cell_counts[y * TILES_PER_SIDE / row_count][x * TILES_PER_SIDE / column_count] += 1;
            }
        }
    }
    let cell_counts = cell_counts.as_flattened().iter();
    cell_counts
        .filter(|&&count| count >= MIN_DETAILED_CELLS_PER_TILE)
        .count()
}

/// Returns the mean luma of each whole cell, by row and column.
fn average_cells(frame: &Frame) -> Vec<Vec<f32>> {
    let width = frame.size().width as usize;
    let average_band = |band: &[u8]| {
        let mut means = vec![0.0; width / CELL_SIDE];
        for row in band.chunks_exact(width) {
            for (mean, pixels) in means.iter_mut().zip(row.as_chunks::<CELL_SIDE>().0) {
                let sum: u32 = pixels.iter().map(|&luma| u32::from(luma)).sum();
                *mean += sum as f32 / (CELL_SIDE * CELL_SIDE) as f32;
            }
        }
        means
    };
    frame
        .luma()
        .chunks_exact(width * CELL_SIDE)
        .map(average_band)
        .collect()
}
