//! The answer that each kind of caller must get.

use serde::Deserialize;

use super::operations::Operation;
use crate::support::TestResponse;

pub const SUCCESS: &str = "success";
pub const NOT_FOUND: &str = "404 not_found";
pub const URL_EXPIRED: &str = "403 media_url_expired";
const UNAUTHENTICATED: &str = "401 unauthenticated";
const PLAN_INACTIVE: &str = "402 plan_inactive";
const FORBIDDEN: &str = "403 forbidden";

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Caller {
    Anonymous,
    Owner,
    Viewer,
    RemovedOwner,
    OwnerOfInactivePlan,
    OwnerOfOtherOrg,
    Operator,
    Gateway,
    GatewayOfOtherSite,
    UnpairedGateway,
}

#[derive(Clone, Copy, PartialEq, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Access {
    Public,
    /// Any session, also of an inactive plan.
    SignedIn,
    Member,
    Owner,
    Operator,
    RegisteredGateway,
    PairedGateway,
    /// Anyone who has the URL, while the user who requested it may still request it.
    Media(MediaKind),
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum MediaKind {
    Stream,
    Preview,
    Export,
}

impl Caller {
    fn has_session(self) -> bool {
        matches!(
            self,
            Self::Owner | Self::Viewer | Self::OwnerOfInactivePlan | Self::OwnerOfOtherOrg
        )
    }

    fn is_gateway(self) -> bool {
        matches!(
            self,
            Self::Gateway | Self::GatewayOfOtherSite | Self::UnpairedGateway
        )
    }
}

/// Returns `SUCCESS`, or the status and the error code.
pub fn describe_outcome(response: &TestResponse) -> String {
    if response.status < 300 {
        return SUCCESS.to_owned();
    }
    let code = response.body["code"].as_str().unwrap_or_default();
    format!("{} {code}", response.status)
}

pub fn get_expected_outcome(operation: &Operation, caller: Caller) -> &str {
    let has_credential = match operation.access {
        Access::Public | Access::Media(_) => true,
        Access::SignedIn | Access::Member | Access::Owner => caller.has_session(),
        Access::Operator => caller == Caller::Operator,
        Access::RegisteredGateway | Access::PairedGateway => caller.is_gateway(),
    };
    match (caller, operation.access) {
        _ if !has_credential => UNAUTHENTICATED,
        (Caller::Viewer, Access::Owner | Access::Media(MediaKind::Export)) => FORBIDDEN,
        (Caller::RemovedOwner, Access::Media(_)) => URL_EXPIRED,
        (Caller::OwnerOfInactivePlan, Access::Member | Access::Owner | Access::Media(_)) => {
            PLAN_INACTIVE
        }
        (Caller::OwnerOfOtherOrg, Access::SignedIn | Access::Member | Access::Owner)
            if operation.has_resource_id() =>
        {
            NOT_FOUND
        }
        (Caller::GatewayOfOtherSite, Access::PairedGateway) => NOT_FOUND,
        (Caller::UnpairedGateway, Access::PairedGateway) => FORBIDDEN,
        _ => operation.error.as_deref().unwrap_or(SUCCESS),
    }
}
