//! Reduces a frame to a small gray image in which most sensor noise is averaged out.

use crate::frame::{Frame, FrameSize, expand_luma};

pub const DOWNSCALE_FACTOR: usize = 4;
/// Each output pixel is the mean of a square of frame pixels, which overlaps the next square.
const KERNEL_SIDE: usize = 6;
const KERNEL_MARGIN: usize = (KERNEL_SIDE - DOWNSCALE_FACTOR) / 2;

pub fn get_downscaled_size(frame_size: FrameSize) -> FrameSize {
    FrameSize {
        width: frame_size.width / DOWNSCALE_FACTOR as u32,
        height: frame_size.height / DOWNSCALE_FACTOR as u32,
    }
}

/// Returns each output pixel's brightness, from 0 to 255. The frame's edges repeat outside it.
pub fn downscale_frame(frame: &Frame) -> Vec<f32> {
    let (width, height) = (frame.size().width as usize, frame.size().height as usize);
    let mut output = Vec::with_capacity(get_downscaled_size(frame.size()).pixel_count());
    let mut column_sums = vec![0u16; width + 2 * KERNEL_MARGIN];
    for output_row in 0..height / DOWNSCALE_FACTOR {
        column_sums.fill(0);
        for kernel_row in 0..KERNEL_SIDE {
            let row = (output_row * DOWNSCALE_FACTOR + kernel_row).saturating_sub(KERNEL_MARGIN);
            let luma = &frame.luma()[row.min(height - 1) * width..][..width];
            for (sum, &value) in column_sums[KERNEL_MARGIN..].iter_mut().zip(luma) {
                // The sum cannot overflow, and a debug build's check would prevent vectorization.
                *sum = sum.wrapping_add(u16::from(value));
            }
        }
        let (first_sum, last_sum) = (
            column_sums[KERNEL_MARGIN],
            column_sums[KERNEL_MARGIN + width - 1],
        );
        column_sums[..KERNEL_MARGIN].fill(first_sum);
        column_sums[KERNEL_MARGIN + width..].fill(last_sum);

        output.extend((0..width / DOWNSCALE_FACTOR).map(|column| {
            let sums = &column_sums[column * DOWNSCALE_FACTOR..][..KERNEL_SIDE];
            let sum: u32 = sums.iter().copied().map(u32::from).sum();
            expand_luma(sum as f32 * (1.0 / KERNEL_SIDE.pow(2) as f32))
        }));
    }
    output
}
