use std::fmt;
use std::sync::Arc;

use image::{Rgb, RgbImage};
use yardlight_protocol::BoundingBox;

use crate::error::VisionError;
use crate::images::Window;
use crate::jpeg::MAX_JPEG_SIDE;

/// The frame rate for which the pipeline is tuned. A lower rate works, with later alerts.
pub const ANALYSIS_FPS: u32 = 5;
/// A stream is scaled to this many pixels on its long side for analysis.
pub const ANALYSIS_LONG_SIDE: u32 = 640;
pub const MIN_FRAME_SIDE: u32 = 16;

/// Video luma runs from 16 (black) to 235 (white).
const LUMA_BLACK_LEVEL: f32 = 16.0;
const LUMA_GAIN: f32 = 255.0 / 219.0;
const NEUTRAL_CHROMA: f32 = 128.0;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct FrameSize {
    pub width: u32,
    pub height: u32,
}

impl FrameSize {
    /// The length of a yuv420p frame of this size.
    pub fn byte_count(self) -> usize {
        self.pixel_count() * 3 / 2
    }

    pub(crate) fn of_image(image: &RgbImage) -> Self {
        let (width, height) = image.dimensions();
        Self { width, height }
    }

    pub(crate) fn pixel_count(self) -> usize {
        self.width as usize * self.height as usize
    }

    /// Converts a box from fractions of this size to pixels.
    pub fn to_pixels(self, bounding_box: &BoundingBox) -> BoundingBox {
        bounding_box.scale(self.width as f32, self.height as f32)
    }

    /// Converts a box from pixels to fractions of this size.
    pub fn to_fractions(self, bounding_box: &BoundingBox) -> BoundingBox {
        bounding_box
            .scale(1.0 / self.width as f32, 1.0 / self.height as f32)
            .intersect(&BoundingBox::from_edges(0.0, 0.0, 1.0, 1.0))
    }
}

impl fmt::Display for FrameSize {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{}x{}", self.width, self.height)
    }
}

/// One decoded picture in limited-range yuv420p. Clones share the pixels.
#[derive(Clone)]
pub struct Frame {
    size: FrameSize,
    data: Arc<Vec<u8>>,
}

impl Frame {
    pub fn from_yuv420p(size: FrameSize, data: Vec<u8>) -> Result<Self, VisionError> {
        let is_valid_side =
            |side: u32| side.is_multiple_of(2) && (MIN_FRAME_SIDE..=MAX_JPEG_SIDE).contains(&side);
        if !is_valid_side(size.width) || !is_valid_side(size.height) {
            return Err(VisionError::InvalidFrameSize(size));
        }
        let byte_count = data.len();
        if byte_count != size.byte_count() {
            return Err(VisionError::InvalidFrameLength { size, byte_count });
        }
        let data = Arc::new(data);
        Ok(Self { size, data })
    }

    pub fn size(&self) -> FrameSize {
        self.size
    }

    pub fn to_rgb(&self) -> RgbImage {
        self.crop_to_rgb(Window::covering(self.size))
    }

    pub(crate) fn luma(&self) -> &[u8] {
        &self.data[..self.size.pixel_count()]
    }

    /// The U and V planes, each at half the frame's width and height.
    pub(crate) fn chroma(&self) -> (&[u8], &[u8]) {
        let pixel_count = self.size.pixel_count();
        self.data[pixel_count..].split_at(pixel_count / 4)
    }

    /// Returns a gray image of the unexpanded luma, which keeps the values below the black level.
    pub(crate) fn crop_luma_to_rgb(&self, window: Window) -> RgbImage {
        let mut image = RgbImage::new(window.size.width, window.size.height);
        let luma = window.select_rows(self.luma(), self.size.width).flatten();
        for (pixel, &luma) in image.pixels_mut().zip(luma) {
            *pixel = Rgb([luma; 3]);
        }
        image
    }

    pub(crate) fn crop_to_rgb(&self, window: Window) -> RgbImage {
        let width = self.size.width as usize;
        let luma = self.luma();
        let (u_plane, v_plane) = self.chroma();
        RgbImage::from_fn(window.size.width, window.size.height, |column, row| {
            let (x, y) = ((window.left + column) as usize, (window.top + row) as usize);
            let chroma_index = (y / 2) * (width / 2) + x / 2;
            convert_to_rgb(
                luma[y * width + x],
                u_plane[chroma_index],
                v_plane[chroma_index],
            )
        })
    }
}

/// Converts limited-range luma to a brightness from 0 to 255.
pub fn expand_luma(luma: f32) -> f32 {
    (luma - LUMA_BLACK_LEVEL) * LUMA_GAIN
}

/// Applies the ITU-R BT.601 matrix.
fn convert_to_rgb(luma: u8, u: u8, v: u8) -> Rgb<u8> {
    let brightness = expand_luma(f32::from(luma));
    let (u, v) = (f32::from(u) - NEUTRAL_CHROMA, f32::from(v) - NEUTRAL_CHROMA);
    let offsets = [1.596 * v, -0.392 * u - 0.813 * v, 2.017 * u];
    Rgb(offsets.map(|offset| (brightness + offset + 0.5) as u8))
}
