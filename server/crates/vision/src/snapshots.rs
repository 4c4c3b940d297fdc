//! The JPEGs that users see.

use yardlight_protocol::BoundingBox;

use crate::error::VisionError;
use crate::frame::{Frame, FrameSize};
use crate::images::{Window, crop_image, scale_image};
use crate::jpeg::{decode_jpeg, encode_jpeg};

const SNAPSHOT_QUALITY: u8 = 75;
/// High, because the phone enlarges a small thumbnail together with its artifacts.
const THUMBNAIL_QUALITY: u8 = 90;
const MAX_THUMBNAIL_WIDTH: f32 = 320.0;
const THUMBNAIL_ASPECT_RATIO: f32 = 4.0 / 3.0;
/// The thumbnail shows this multiple of the subject's width or height.
const THUMBNAIL_CONTEXT: f32 = 1.5;
/// Limits the enlargement of a distant subject, which would otherwise be a blur.
const MIN_THUMBNAIL_WIDTH: f32 = 128.0;

/// Encodes a whole frame as a JPEG.
pub fn encode_snapshot(frame: &Frame) -> Vec<u8> {
    encode_jpeg(&frame.to_rgb(), SNAPSHOT_QUALITY)
}

/// Returns a 4:3 JPEG of at most 320x240 pixels around `bounding_box`, which is in fractions of
/// `frame_jpeg`.
pub fn crop_thumbnail(
    frame_jpeg: &[u8],
    bounding_box: BoundingBox,
) -> Result<Vec<u8>, VisionError> {
    let (image, subject) = decode_snapshot(frame_jpeg, bounding_box)?;
    let subject_width = subject.width.max(subject.height * THUMBNAIL_ASPECT_RATIO);
    let width = (subject_width * THUMBNAIL_CONTEXT)
        .round()
        .max(MIN_THUMBNAIL_WIDTH)
        .min(image.width() as f32)
        .min(image.height() as f32 * THUMBNAIL_ASPECT_RATIO);
    // A multiple of 4 gives a whole height.
    let width = (width / 4.0).floor() * 4.0;
    let area = BoundingBox::from_center(subject.center(), width, width / THUMBNAIL_ASPECT_RATIO);
    let crop = crop_image(&image, Window::fit(&area, FrameSize::of_image(&image)));
    let scale = (MAX_THUMBNAIL_WIDTH / crop.width() as f32).min(1.0);
    let thumbnail = scale_image(crop, scale);
    Ok(encode_jpeg(&thumbnail, THUMBNAIL_QUALITY))
}

/// Decodes an uploaded JPEG, and converts its `bounding_box` from fractions to pixels.
pub fn decode_snapshot(
    jpeg: &[u8],
    bounding_box: BoundingBox,
) -> Result<(image::RgbImage, BoundingBox), VisionError> {
    if !bounding_box.is_within_frame() {
        return Err(VisionError::InvalidBoundingBox(bounding_box));
    }
    let image = decode_jpeg(jpeg)?;
    let subject = FrameSize::of_image(&image).to_pixels(&bounding_box);
    Ok((image, subject))
}
