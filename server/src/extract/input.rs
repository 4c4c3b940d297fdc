use axum::body::Bytes;
use axum::extract::{FromRequest, FromRequestParts, Request};
use axum::http::StatusCode;
use axum::http::request::Parts;
use axum::response::{IntoResponse, Response};
use garde::Validate;
use heck::ToLowerCamelCase;
use itertools::Itertools;
use serde::Serialize;
use serde::de::DeserializeOwned;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::router::MAX_JSON_BODY_BYTES;

/// A JSON body. As an extractor it also applies the type's `garde` rules.
pub struct Json<T>(pub T);

impl<T, S> FromRequest<S> for Json<T>
where
    T: DeserializeOwned + Validate<Context = ()>,
    S: Send + Sync,
{
    type Rejection = ApiError;

    async fn from_request(request: Request, _: &S) -> ApiResult<Self> {
        let document = read_json_body(request).await?;
        let input = serde_path_to_error::deserialize(document).map_err(convert_type_error)?;
        validate_input(&input)?;
        Ok(Self(input))
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

/// A query string, with the type's `garde` rules applied.
pub struct Query<T>(pub T);

impl<T, S> FromRequestParts<S> for Query<T>
where
    T: DeserializeOwned + Validate<Context = ()>,
    S: Send + Sync,
{
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> ApiResult<Self> {
        let query = axum::extract::Query::try_from_uri(&parts.uri).map_err(|rejection| {
            ApiError::new(ErrorCode::ValidationFailed, rejection.body_text())
        })?;
        validate_input(&query.0)?;
        Ok(Self(query.0))
    }
}

/// Path parameters. A malformed id names no resource, so it gives 404.
pub struct Path<T>(pub T);

impl<T, S> FromRequestParts<S> for Path<T>
where
    T: DeserializeOwned + Send,
    S: Send + Sync,
{
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        let path = axum::extract::Path::from_request_parts(parts, state).await;
        path.map(|path| Self(path.0))
            .map_err(|_| ApiError::not_found("resource"))
    }
}

fn validate_input(input: &impl Validate<Context = ()>) -> ApiResult<()> {
    input.validate().map_err(convert_validation_report)
}

async fn read_json_body(request: Request) -> ApiResult<serde_json::Value> {
    let body = Bytes::from_request(request, &())
        .await
        .map_err(|rejection| {
            if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE {
                let message = format!("The request body exceeds {MAX_JSON_BODY_BYTES} bytes.");
                ApiError::new(ErrorCode::PayloadTooLarge, message)
            } else {
                ApiError::new(ErrorCode::BadRequest, rejection.body_text())
            }
        })?;
    serde_json::from_slice(&body).map_err(|error| {
        ApiError::new(
            ErrorCode::BadRequest,
            format!("The request body is not valid JSON: {error}."),
        )
    })
}

fn convert_type_error(error: serde_path_to_error::Error<serde_json::Error>) -> ApiError {
    let is_at_root = error.path().iter().next().is_none();
    if is_at_root {
        ApiError::new(ErrorCode::ValidationFailed, error.inner().to_string())
    } else {
        ApiError::invalid_field(error.path().to_string(), error.inner().to_string())
    }
}

fn convert_validation_report(report: garde::Report) -> ApiError {
    let fields = report
        .iter()
        .map(|(path, error)| (to_json_path(&path.to_string()), error.to_string()));
    ApiError::invalid_fields(fields.collect())
}

/// Converts `weekly_slots[0].start_time` to `weeklySlots[0].startTime`.
fn to_json_path(rust_path: &str) -> String {
    rust_path
        .split('.')
        .map(|segment| {
            let (field, indexes) = segment.split_at(segment.find('[').unwrap_or(segment.len()));
            field.to_lower_camel_case() + indexes
        })
        .join(".")
}
