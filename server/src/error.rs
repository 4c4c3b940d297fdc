//! The one error envelope of the API.

use std::collections::BTreeMap;
use std::time::Duration;

use axum::http::StatusCode;
use axum::http::header::RETRY_AFTER;
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

/// Identifies the cause of an error. Values are stable; messages are not.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    BadRequest,
    CameraNoVideo,
    CameraNotConfigured,
    CameraOnvifUnavailable,
    CameraStreamNotFound,
    CameraUnreachable,
    CameraUnsupportedCodec,
    CameraWrongPassword,
    ClipExpired,
    ClipPending,
    Conflict,
    Forbidden,
    GatewayFailed,
    GatewayOffline,
    GatewayRevoked,
    GatewayTimeout,
    Internal,
    InvalidCode,
    InvalidPairingCode,
    MediaUrlExpired,
    InvalidPasskey,
    MethodNotAllowed,
    MonitoringAddonRequired,
    NoMonitoringCenter,
    NotFound,
    NotReady,
    NotRecorded,
    PayloadTooLarge,
    PlanInactive,
    PlanPastDue,
    PushNotConfigured,
    RateLimited,
    SignInLocked,
    SiteNotMonitored,
    StorageUnavailable,
    Unauthenticated,
    ValidationFailed,
    VideoInterrupted,
}

impl ErrorCode {
    fn to_status_code(self) -> StatusCode {
        match self {
            Self::BadRequest => StatusCode::BAD_REQUEST,
            Self::CameraNoVideo => StatusCode::UNPROCESSABLE_ENTITY,
            Self::CameraNotConfigured => StatusCode::UNPROCESSABLE_ENTITY,
            Self::CameraOnvifUnavailable => StatusCode::UNPROCESSABLE_ENTITY,
            Self::CameraStreamNotFound => StatusCode::UNPROCESSABLE_ENTITY,
            Self::CameraUnreachable => StatusCode::UNPROCESSABLE_ENTITY,
            Self::CameraUnsupportedCodec => StatusCode::UNPROCESSABLE_ENTITY,
            Self::CameraWrongPassword => StatusCode::UNPROCESSABLE_ENTITY,
            Self::ClipExpired => StatusCode::GONE,
            Self::ClipPending => StatusCode::CONFLICT,
            Self::Conflict => StatusCode::CONFLICT,
            Self::Forbidden => StatusCode::FORBIDDEN,
            Self::GatewayFailed => StatusCode::FAILED_DEPENDENCY,
            Self::GatewayOffline => StatusCode::CONFLICT,
            Self::GatewayRevoked => StatusCode::GONE,
            Self::GatewayTimeout => StatusCode::FAILED_DEPENDENCY,
            Self::Internal => StatusCode::INTERNAL_SERVER_ERROR,
            Self::InvalidCode => StatusCode::UNPROCESSABLE_ENTITY,
            Self::InvalidPairingCode => StatusCode::UNPROCESSABLE_ENTITY,
            Self::MediaUrlExpired => StatusCode::FORBIDDEN,
            Self::InvalidPasskey => StatusCode::UNPROCESSABLE_ENTITY,
            Self::MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            Self::MonitoringAddonRequired => StatusCode::PAYMENT_REQUIRED,
            Self::NoMonitoringCenter => StatusCode::CONFLICT,
            Self::NotFound => StatusCode::NOT_FOUND,
            Self::NotReady => StatusCode::SERVICE_UNAVAILABLE,
            Self::NotRecorded => StatusCode::NOT_FOUND,
            Self::PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Self::PlanInactive => StatusCode::PAYMENT_REQUIRED,
            Self::PlanPastDue => StatusCode::PAYMENT_REQUIRED,
            Self::PushNotConfigured => StatusCode::CONFLICT,
            Self::RateLimited => StatusCode::TOO_MANY_REQUESTS,
            Self::SignInLocked => StatusCode::TOO_MANY_REQUESTS,
            Self::SiteNotMonitored => StatusCode::FORBIDDEN,
            Self::StorageUnavailable => StatusCode::SERVICE_UNAVAILABLE,
            Self::Unauthenticated => StatusCode::UNAUTHORIZED,
            Self::ValidationFailed => StatusCode::UNPROCESSABLE_ENTITY,
            Self::VideoInterrupted => StatusCode::FAILED_DEPENDENCY,
        }
    }
}

#[derive(Clone, Debug, Serialize, ToSchema, thiserror::Error)]
#[error("{message}")]
pub struct ApiError {
    pub code: ErrorCode,
    pub message: String,
    /// A message for each invalid field, by its path in the request, such as `slots[0].end`.
    #[serde(default, skip_serializing_if = "BTreeMap::is_empty")]
    pub fields: BTreeMap<String, String>,
    #[serde(skip)]
    retry_after: Option<Duration>,
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self {
            code,
            message: message.into(),
            fields: BTreeMap::new(),
            retry_after: None,
        }
    }

    /// Also the answer for a `resource` of another org.
    pub fn not_found(resource: &str) -> Self {
        Self::new(
            ErrorCode::NotFound,
            format!("This {resource} was not found."),
        )
    }

    pub fn invalid_field(field_path: impl Into<String>, message: impl Into<String>) -> Self {
        Self::invalid_fields(BTreeMap::from([(field_path.into(), message.into())]))
    }

    pub fn invalid_fields(fields: BTreeMap<String, String>) -> Self {
        let messages: Vec<_> = fields
            .iter()
            .map(|(path, message)| format!("{path}: {message}"))
            .collect();
        Self {
            fields,
            ..Self::new(ErrorCode::ValidationFailed, messages.join(" "))
        }
    }

    /// Repeats the message under `field_path`, so that a form shows it beside that field.
    pub fn with_field(mut self, field_path: &str) -> Self {
        self.fields
            .insert(field_path.to_owned(), self.message.clone());
        self
    }

    pub fn with_retry_after(self, delay: Duration) -> Self {
        Self {
            retry_after: Some(delay),
            ..self
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let retry_after = self
            .retry_after
            .map(|delay| [(RETRY_AFTER, delay.as_secs())]);
        (self.code.to_status_code(), retry_after, axum::Json(self)).into_response()
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        error.downcast().unwrap_or_else(|error| {
            tracing::error!("request failed: {error:#}");
            Self::new(
                ErrorCode::Internal,
                "Something went wrong on our side. Try again.",
            )
        })
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        anyhow::Error::from(error).into()
    }
}
