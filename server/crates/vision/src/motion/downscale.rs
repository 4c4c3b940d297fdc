use crate::frame::{Frame, FrameSize, expand_luma};

pub const DOWNSCALE_FACTOR: u32 = 2;
/// Each output pixel sums 3x3 blocks of 2x2 frame pixels.
const SUMMED_PIXEL_COUNT: f32 = 36.0;

/// Halves a frame's luma and blurs it 3x3, which removes most sensor noise. The loops work on whole
/// rows so that the compiler vectorizes them.
pub struct Downscaler {
    size: FrameSize,
    block_sums: Vec<u16>,
    output: Vec<f32>,
}

impl Downscaler {
    pub fn new(output_size: FrameSize) -> Self {
        Self {
            size: output_size,
            block_sums: vec![0; output_size.pixel_count()],
            output: vec![0.0; output_size.pixel_count()],
        }
    }

    /// Returns each output pixel's brightness, from 0 to 255.
    pub fn downscale_frame(&mut self, frame: &Frame) -> &[f32] {
        self.sum_blocks(frame.luma());
        self.blur_blocks();
        &self.output
    }

    fn sum_blocks(&mut self, luma: &[u8]) {
        let width = self.size.width as usize;
        let (pixel_pairs, _) = luma.as_chunks::<2>();
        // Reading a pair as one word lets the compiler use 16-bit lanes without shuffles.
        let sum_pair = |pair: &[u8; 2]| {
            let word = u16::from_le_bytes(*pair);
            (word & 0xff) + (word >> 8)
        };
        let row_pairs = pixel_pairs.chunks_exact(2 * width);
        for (sums, row_pair) in self.block_sums.chunks_exact_mut(width).zip(row_pairs) {
            let (upper_row, lower_row) = row_pair.split_at(width);
            for ((sum, upper), lower) in sums.iter_mut().zip(upper_row).zip(lower_row) {
                *sum = sum_pair(upper).wrapping_add(sum_pair(lower));
            }
        }
    }

    fn blur_blocks(&mut self) {
        let (width, last_row) = (self.size.width as usize, self.size.height as usize - 1);
        let get_row = |row: usize| &self.block_sums[row * width..][..width];
        // The first and last columns are repeated as padding.
        let mut column_sums = vec![0; width + 2];
        let mut sums = vec![0; width];
        for (row, output_row) in self.output.chunks_exact_mut(width).enumerate() {
            let rows = [row.saturating_sub(1), row, (row + 1).min(last_row)];
            add_slices(rows.map(get_row), &mut column_sums[1..=width]);
            column_sums[0] = column_sums[1];
            column_sums[width + 1] = column_sums[width];
            add_slices([0, 1, 2].map(|offset| &column_sums[offset..]), &mut sums);
            for (output, &sum) in output_row.iter_mut().zip(&sums) {
                *output = expand_luma(f32::from(sum) * (1.0 / SUMMED_PIXEL_COUNT));
            }
        }
    }
}

/// The sums stay below 36 x 255; `wrapping_add` only avoids the overflow check of a debug build.
fn add_slices([first, second, third]: [&[u16]; 3], sums: &mut [u16]) {
    for (((sum, first), second), third) in sums.iter_mut().zip(first).zip(second).zip(third) {
        *sum = first.wrapping_add(*second).wrapping_add(*third);
    }
}
