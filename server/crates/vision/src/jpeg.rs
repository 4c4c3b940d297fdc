use std::io::Cursor;

use image::codecs::jpeg::JpegDecoder;
use image::{DynamicImage, ImageDecoder, RgbImage};
use jpeg_encoder::{ColorType, Encoder};

use crate::error::VisionError;
use crate::frame::FrameSize;

/// The longest accepted side in pixels, which limits a decoded JPEG to 12 MiB.
pub const MAX_JPEG_SIDE: u32 = 2048;

/// Reads the size from the header, and fails if a side exceeds `MAX_JPEG_SIDE`.
pub fn read_jpeg_size(jpeg: &[u8]) -> Result<FrameSize, VisionError> {
    let (width, height) = create_decoder(jpeg)?.dimensions();
    Ok(FrameSize { width, height })
}

pub fn decode_jpeg(jpeg: &[u8]) -> Result<RgbImage, VisionError> {
    Ok(DynamicImage::from_decoder(create_decoder(jpeg)?)?.into_rgb8())
}

fn create_decoder(jpeg: &[u8]) -> Result<JpegDecoder<Cursor<&[u8]>>, VisionError> {
    let decoder = JpegDecoder::new(Cursor::new(jpeg))?;
    let (width, height) = decoder.dimensions();
    if width.min(height) == 0 || width.max(height) > MAX_JPEG_SIDE {
        return Err(VisionError::InvalidJpegSize(FrameSize { width, height }));
    }
    Ok(decoder)
}

pub fn encode_jpeg(image: &RgbImage, quality: u8) -> Vec<u8> {
    let (width, height) = (image.width() as u16, image.height() as u16);
    let mut jpeg = Vec::new();
    Encoder::new(&mut jpeg, quality)
        .encode(image, width, height, ColorType::Rgb)
        .expect("each side is from 1 to MAX_JPEG_SIDE, and writing to a Vec cannot fail");
    jpeg
}
