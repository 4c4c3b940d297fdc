//! Reads and validates the multipart body of a track report.

use std::ops::RangeInclusive;
use std::time::Duration;

use axum::extract::multipart::MultipartError;
use axum::extract::{FromRequest, Multipart, Request};
use axum::http::StatusCode;
use itertools::Itertools;
use utoipa::ToSchema;
use yardlight_protocol::{BoundingBox, TrackReport};
use yardlight_vision::{VisionError, read_jpeg_size};

use crate::error::{ApiError, ApiResult, ErrorCode};

pub const MAX_UPLOAD_BYTES: usize = 2 * 1024 * 1024;
const MAX_POINT_COUNT: usize = 300;
const MAX_POINT_SPAN: Duration = Duration::from_mins(10);
const MAX_CROP_COUNT: usize = 4;
const ASPECT_RATIO_LIMITS: RangeInclusive<f32> = 0.05..=20.0;

/// At most 2 MiB, 300 points within 10 minutes, and 4 crops of up to 2,048 pixels a side.
#[derive(ToSchema)]
pub struct TrackUpload {
    pub report: TrackReport,
    /// One part for each entry of the report's `crops`.
    #[schema(rename = "crop", required = false, value_type = Vec<String>)]
    pub crop_jpegs: Vec<Vec<u8>>,
    /// Present if the report has a `frame`.
    #[schema(rename = "frame", value_type = Option<String>, content_media_type = "image/jpeg")]
    pub frame_jpeg: Option<Vec<u8>>,
}

impl<S: Send + Sync> FromRequest<S> for TrackUpload {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let mut multipart = Multipart::from_request(request, state)
            .await
            .map_err(|rejection| ApiError::new(ErrorCode::BadRequest, rejection.body_text()))?;
        let (mut report, mut crop_jpegs, mut frame_jpeg) = (None, Vec::new(), None);
        while let Some(part) = multipart.next_field().await.map_err(convert_error)? {
            let name = part.name().unwrap_or_default().to_owned();
            let content = part.bytes().await.map_err(convert_error)?;
            match name.as_str() {
                "report" => report = Some(parse_report(&content)?),
                "crop" => crop_jpegs.push(content.into()),
                "frame" => frame_jpeg = Some(content.into()),
                // A newer gateway may send more parts.
                _ => {}
            }
        }
        let upload = Self {
            report: report.ok_or_else(|| ApiError::invalid_field("report", "missing part"))?,
            crop_jpegs,
            frame_jpeg,
        };
        validate_report(&upload.report)?;
        upload.validate_images()?;
        Ok(upload)
    }
}

impl TrackUpload {
    /// Accepts an unreadable image, which gives an unverified alert where an error would give none.
    fn validate_images(&self) -> ApiResult<()> {
        let (expected_count, crop_count) = (self.report.crops.len(), self.crop_jpegs.len());
        if crop_count != expected_count {
            let message = format!("expected {expected_count} parts, got {crop_count}");
            return Err(ApiError::invalid_field("crop", message));
        }
        if self.frame_jpeg.is_some() != self.report.frame.is_some() {
            let message = "expected a part exactly if report.frame is not null";
            return Err(ApiError::invalid_field("frame", message));
        }
        let crops = self.crop_jpegs.iter().map(|jpeg| ("crop", jpeg));
        for (name, jpeg) in crops.chain(self.frame_jpeg.iter().map(|jpeg| ("frame", jpeg))) {
            if let Err(error @ VisionError::InvalidJpegSize(_)) = read_jpeg_size(jpeg) {
                return Err(ApiError::invalid_field(name, error.to_string()));
            }
        }
        Ok(())
    }
}

fn parse_report(json: &[u8]) -> ApiResult<TrackReport> {
    serde_path_to_error::deserialize(&mut serde_json::Deserializer::from_slice(json))
        .map_err(|error| ApiError::invalid_field("report", error.to_string()))
}

fn validate_report(report: &TrackReport) -> ApiResult<()> {
    check_range("points", report.points.len(), 0..=MAX_POINT_COUNT)?;
    check_range("crops", report.crops.len(), 0..=MAX_CROP_COUNT)?;
    check_range("aspectRatio", report.aspect_ratio, ASPECT_RATIO_LIMITS)?;
    let time_limits = report.points.iter().map(|point| point.at).minmax();
    if let Some((earliest, latest)) = time_limits.into_option()
        && latest > earliest + MAX_POINT_SPAN
    {
        let message =
            format!("expected times within {MAX_POINT_SPAN:?}, got {earliest} to {latest}");
        return Err(ApiError::invalid_field("report.points", message));
    }
    for (index, point) in report.points.iter().enumerate() {
        check_range(&format!("points[{index}].score"), point.score, 0.0..=1.0)?;
        check_box(&format!("points[{index}]"), point.bounding_box)?;
    }
    for (index, crop) in report.crops.iter().enumerate() {
        check_box(&format!("crops[{index}]"), crop.bounding_box)?;
    }
    match report.frame {
        Some(frame) => check_box("frame", frame.bounding_box),
        None => Ok(()),
    }
}

fn check_range<T>(field: &str, value: T, limits: RangeInclusive<T>) -> ApiResult<()>
where
    T: PartialOrd + std::fmt::Display,
{
    if limits.contains(&value) {
        return Ok(());
    }
    let (min, max) = limits.into_inner();
    let message = format!("expected {min} to {max}, got {value}");
    Err(ApiError::invalid_field(format!("report.{field}"), message))
}

fn check_box(field: &str, bounding_box: BoundingBox) -> ApiResult<()> {
    if bounding_box.is_within_frame() {
        return Ok(());
    }
    Err(ApiError::invalid_field(
        format!("report.{field}.boundingBox"),
        VisionError::InvalidBoundingBox(bounding_box).to_string(),
    ))
}

fn convert_error(error: MultipartError) -> ApiError {
    if error.status() == StatusCode::PAYLOAD_TOO_LARGE {
        let message = format!("The request body exceeds {MAX_UPLOAD_BYTES} bytes.");
        ApiError::new(ErrorCode::PayloadTooLarge, message)
    } else {
        ApiError::new(ErrorCode::BadRequest, error.body_text())
    }
}
