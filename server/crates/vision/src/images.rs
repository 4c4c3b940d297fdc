//! Cropping and resizing of RGB images.

use image::{RgbImage, imageops};
use resize::{Pixel, Type};
use rgb::FromSlice;
use yardlight_protocol::{BoundingBox, Point};

use crate::frame::FrameSize;

/// A non-empty rectangle of whole pixels inside an image.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Window {
    pub left: u32,
    pub top: u32,
    pub size: FrameSize,
}

impl Window {
    pub fn covering(size: FrameSize) -> Self {
        Self {
            left: 0,
            top: 0,
            size,
        }
    }

    /// Moves `area` into the image, and shrinks it only where it is larger than the image.
    pub fn fit(area: &BoundingBox, image_size: FrameSize) -> Self {
        let fit_axis = |start: f32, length: f32, limit: u32| {
            let length = (length.round() as u32).clamp(1, limit);
            ((start.round() as u32).min(limit - length), length)
        };
        let (left, width) = fit_axis(area.x, area.width, image_size.width);
        let (top, height) = fit_axis(area.y, area.height, image_size.height);
        let size = FrameSize { width, height };
        Self { left, top, size }
    }

    pub fn fit_square(center: Point, side: f32, image_size: FrameSize) -> Self {
        Self::fit(&BoundingBox::from_center(center, side, side), image_size)
    }

    /// This window's part of each row of `plane`, whose rows have `plane_width` values.
    pub fn select_rows<T>(self, plane: &[T], plane_width: u32) -> impl Iterator<Item = &[T]> {
        plane
            .chunks_exact(plane_width as usize)
            .skip(self.top as usize)
            .take(self.size.height as usize)
            .map(move |row| &row[self.left as usize..][..self.size.width as usize])
    }

    pub fn to_bounding_box(self) -> BoundingBox {
        BoundingBox {
            x: self.left as f32,
            y: self.top as f32,
            width: self.size.width as f32,
            height: self.size.height as f32,
        }
    }

    /// Converts a box from the image's pixels to fractions of this window.
    pub fn to_fractions(self, bounding_box: &BoundingBox) -> BoundingBox {
        let relative_box = bounding_box.translate(-(self.left as f32), -(self.top as f32));
        self.size.to_fractions(&relative_box)
    }

    /// Converts a box from fractions of this window to the image's pixels.
    pub fn to_pixels(self, bounding_box: &BoundingBox) -> BoundingBox {
        let relative_box = self.size.to_pixels(bounding_box);
        relative_box.translate(self.left as f32, self.top as f32)
    }
}

pub fn crop_image(image: &RgbImage, window: Window) -> RgbImage {
    let FrameSize { width, height } = window.size;
    imageops::crop_imm(image, window.left, window.top, width, height).to_image()
}

pub fn scale_image(image: RgbImage, scale: f32) -> RgbImage {
    if scale == 1.0 {
        return image;
    }
    let scale_side = |side: usize| ((side as f32 * scale).round() as usize).max(1);
    let (source_width, source_height) = (image.width() as usize, image.height() as usize);
    let (width, height) = (scale_side(source_width), scale_side(source_height));
    let mut output = RgbImage::new(width as u32, height as u32);
    // A cubic filter keeps the outline of an enlarged subject sharper.
    let filter = if scale > 1.0 {
        Type::Catrom
    } else {
        Type::Triangle
    };
    resize::new(
        source_width,
        source_height,
        width,
        height,
        Pixel::RGB8,
        filter,
    )
    .and_then(|mut resizer| resizer.resize(image.as_rgb(), output.as_rgb_mut()))
    .expect("both images have pixels, and buffers that match their sizes");
    output
}
