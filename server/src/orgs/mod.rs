//! Customer organizations and their users.

mod email_address;
mod queries;

use clap::ValueEnum;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use yardlight_protocol::define_id;

pub use email_address::EmailAddress;
pub use queries::{NewOrg, create_org, create_user, find_user_by_email};

use crate::error::{ApiError, ApiResult, ErrorCode};

define_id!(UserId);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum Role {
    Owner,
    Viewer,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type, ValueEnum,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
#[value(rename_all = "snake_case")]
pub enum PlanStatus {
    Active,
    PastDue,
    Inactive,
}

impl PlanStatus {
    /// Video and alerts work in every status but `Inactive`.
    pub fn require_unlocked(self) -> ApiResult<()> {
        if self == Self::Inactive {
            let message = "Your plan is inactive, so video and alerts are locked.";
            return Err(ApiError::new(ErrorCode::PlanInactive, message));
        }
        Ok(())
    }
}
