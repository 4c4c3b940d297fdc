//! Extends motion over the faint differences that touch it. In a dark picture, only the lamps and
//! highlights of an object exceed the threshold of motion, and its region would be a few fragments.

use super::flood_fill::{SIDE_NEIGHBORS, take_connected_cells};

/// One moving pixel among faint ones is usually noise.
const MIN_MOVING_PIXEL_COUNT: usize = 2;

/// Adds to `mask` each connected area of `faint_mask` that has enough of its pixels in `mask`.
/// Both have rows of `width` pixels. Visited pixels are cleared in `faint_mask`.
pub fn extend_motion(mask: &mut [bool], faint_mask: &mut [bool], width: usize) {
    for index in 0..mask.len() {
        if mask[index] && faint_mask[index] {
            let area = take_connected_cells(faint_mask, width, index, SIDE_NEIGHBORS);
            if area.iter().filter(|&&pixel| mask[pixel]).count() >= MIN_MOVING_PIXEL_COUNT {
                area.into_iter().for_each(|pixel| mask[pixel] = true);
            }
        }
    }
}
