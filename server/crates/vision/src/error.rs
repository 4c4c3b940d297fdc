use std::path::PathBuf;

use yardlight_protocol::BoundingBox;

use crate::frame::{FrameSize, MIN_FRAME_SIDE};
use crate::jpeg::MAX_JPEG_SIDE;

#[derive(Debug, thiserror::Error)]
pub enum VisionError {
    #[error("cannot load ONNX Runtime from {path}: {cause}")]
    RuntimeUnavailable {
        path: PathBuf,
        cause: ort::LoadDynamicError,
    },
    #[error("cannot load the detector model from {path}: {cause}")]
    ModelUnavailable { path: PathBuf, cause: ort::Error },
    #[error("the detector model has no output named {0}")]
    MissingModelOutput(&'static str),
    #[error("ONNX Runtime failed: {0}")]
    Inference(#[from] ort::Error),
    #[error("frame size is {0}; each side must be even, from {MIN_FRAME_SIDE} to {MAX_JPEG_SIDE}")]
    InvalidFrameSize(FrameSize),
    #[error("a {size} yuv420p frame has {} bytes, got {byte_count}", size.byte_count())]
    InvalidFrameLength { size: FrameSize, byte_count: usize },
    #[error("detect_objects needs the frame of the latest detect_motion call")]
    UnexpectedFrame,
    #[error("not a readable JPEG: {0}")]
    InvalidJpeg(#[from] image::ImageError),
    #[error("the JPEG is {0} pixels; each side must be from 1 to {MAX_JPEG_SIDE}")]
    InvalidJpegSize(FrameSize),
    #[error("the bounding box must have an area and lie between 0 and 1, got {0:?}")]
    InvalidBoundingBox(BoundingBox),
    #[error("verification needs at least one crop")]
    NoCrops,
}
