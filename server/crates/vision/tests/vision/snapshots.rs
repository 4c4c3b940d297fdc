use jpeg_encoder::{ColorType, Encoder};
use yardlight_protocol::BoundingBox;
use yardlight_vision::{Frame, VisionError, crop_thumbnail, encode_snapshot, read_jpeg_size};

use crate::support::{FRAME_SIZE, read_frame};

fn encode_gray_jpeg(width: u16, height: u16) -> Vec<u8> {
    let pixels = vec![128; usize::from(width) * usize::from(height)];
    let mut jpeg = Vec::new();
    Encoder::new(&mut jpeg, 80)
        .encode(&pixels, width, height, ColorType::Luma)
        .unwrap();
    jpeg
}

#[test]
fn frame_of_the_wrong_length_is_refused() {
    let error = Frame::from_yuv420p(FRAME_SIZE, vec![0; 10]).err().unwrap();
    assert_eq!(
        error.to_string(),
        "a 640x360 yuv420p frame has 345600 bytes, got 10"
    );
}

#[test]
fn oversized_jpeg_is_refused_with_the_limit() {
    let error = read_jpeg_size(&encode_gray_jpeg(2049, 8)).unwrap_err();
    assert_eq!(
        error.to_string(),
        "the JPEG is 2049x8 pixels; each side must be from 1 to 2048"
    );
}

#[test]
fn bytes_that_are_not_a_jpeg_are_refused() {
    assert!(matches!(
        read_jpeg_size(b"GIF89a"),
        Err(VisionError::InvalidJpeg(_))
    ));
}

#[test]
fn thumbnail_is_4_by_3_and_from_128_to_320_pixels_wide() {
    let jpeg = encode_snapshot(&read_frame("north-lot-empty", 0.0));
    for (subject, expected_size) in [
        (BoundingBox::from_edges(0.0, 0.0, 0.01, 0.01), "128x96"),
        (BoundingBox::from_edges(0.87, 0.63, 1.0, 1.0), "264x198"),
        (BoundingBox::from_edges(0.0, 0.0, 1.0, 1.0), "320x240"),
    ] {
        let thumbnail = crop_thumbnail(&jpeg, subject).unwrap();
        assert_eq!(
            read_jpeg_size(&thumbnail).unwrap().to_string(),
            expected_size
        );
    }
}

#[test]
fn thumbnail_of_a_one_pixel_jpeg_is_readable() {
    let subject = BoundingBox::from_edges(0.0, 0.0, 1.0, 1.0);
    let thumbnail = crop_thumbnail(&encode_gray_jpeg(1, 1), subject).unwrap();
    assert_eq!(read_jpeg_size(&thumbnail).unwrap().width, 1);
}
