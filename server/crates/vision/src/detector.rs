//! Runs the model on ONNX Runtime.

use std::path::Path;
use std::sync::{Mutex, PoisonError};

use image::{RgbImage, imageops};
use ort::environment::Environment;
use ort::session::Session;
use ort::value::TensorRef;

use crate::classification::{Detection, select_detections};
use crate::error::VisionError;
use crate::frame::FrameSize;
use crate::model;

/// ONNX Runtime allows one environment per process.
static ENVIRONMENT: Mutex<Option<Environment>> = Mutex::new(None);

/// Turns off the telemetry that ONNX Runtime starts as it loads, before its API can be called.
///
/// This sets an environment variable, so call it first in `main`, before any thread starts.
#[expect(
    unsafe_code,
    reason = "ONNX Runtime reads this setting only from the environment"
)]
pub fn disable_telemetry() {
    // SAFETY: no other thread exists yet, so nothing reads the environment concurrently.
    unsafe { std::env::set_var("ORT_DISABLE_TELEMETRY", "1") };
}

/// An object detector that runs on the calling thread. Load one per worker thread.
pub struct Detector {
    session: Session,
    processed_pixel_count: u64,
}

impl Detector {
    /// The first successful call in a process decides which ONNX Runtime library is used.
    pub fn load(model_path: &Path, onnx_runtime_path: &Path) -> Result<Self, VisionError> {
        let session = Session::builder(&load_environment(onnx_runtime_path)?)?
            .with_intra_threads(1)
            .map_err(ort::Error::<()>::from)?
            .commit_from_file(model_path)
            .map_err(|cause| VisionError::ModelUnavailable {
                path: model_path.to_owned(),
                cause,
            })?;
        Ok(Self {
            session,
            processed_pixel_count: 0,
        })
    }

    /// Returns the objects that score at least `min_score`, best first, with boxes in fractions of
    /// `image`. The image is not resized.
    pub fn detect(
        &mut self,
        image: &RgbImage,
        min_score: f32,
    ) -> Result<Vec<Detection>, VisionError> {
        let input = model::encode_input(image);
        self.processed_pixel_count += (input.width * input.height) as u64;
        let shape = [1, 3, input.height, input.width];
        let tensor = TensorRef::from_array_view((shape, input.values.as_slice()))?;
        let outputs = self
            .session
            .run(ort::inputs![model::INPUT_NAME => tensor])?;

        let mut candidates = Vec::new();
        for (name, stride) in model::HEADS {
            let output = outputs
                .get(name)
                .ok_or(VisionError::MissingModelOutput(name))?;
            let (_, values) = output.try_extract_tensor::<f32>()?;
            candidates.extend(model::decode_head(values, stride, &input, min_score));
        }
        let mut detections = select_detections(candidates);
        for detection in &mut detections {
            detection.bounding_box =
                FrameSize::of_image(image).to_fractions(&detection.bounding_box);
        }
        // A box that lies in the input's padding has no area in the image.
        detections.retain(|detection| detection.bounding_box.area() > 0.0);
        Ok(detections)
    }

    /// Like `detect`, but the model sees the mirror image, in which it makes other errors.
    pub(crate) fn detect_mirrored(
        &mut self,
        mut image: RgbImage,
        min_score: f32,
    ) -> Result<Vec<Detection>, VisionError> {
        imageops::flip_horizontal_in_place(&mut image);
        let mut detections = self.detect(&image, min_score)?;
        for detection in &mut detections {
            detection.bounding_box.x = 1.0 - detection.bounding_box.right();
        }
        Ok(detections)
    }

    /// The total input size of all runs, to which the detector's CPU time is proportional.
    pub fn processed_pixel_count(&self) -> u64 {
        self.processed_pixel_count
    }
}

fn load_environment(onnx_runtime_path: &Path) -> Result<Environment, VisionError> {
    let mut cached_environment = ENVIRONMENT.lock().unwrap_or_else(PoisonError::into_inner);
    if let Some(environment) = cached_environment.as_ref() {
        return Ok(environment.clone());
    }
    let environment = ort::init_from(onnx_runtime_path)
        .map_err(|cause| VisionError::RuntimeUnavailable {
            path: onnx_runtime_path.to_owned(),
            cause,
        })?
        .with_telemetry(false)
        .build()?;
    Ok(cached_environment.insert(environment).clone())
}
