//! The access levels of the app's routes. A handler takes the one that it requires.

use std::collections::HashMap;
use std::str::FromStr;

use axum::extract::FromRequestParts;
use axum::http::request::Parts;

use super::Path;
use crate::auth::{self, CurrentUser};
use crate::error::{ApiError, ApiResult};
use crate::sites::{self, Site};
use crate::state::AppState;
use crate::token::get_bearer_token;

/// A valid session, whatever the plan's status.
pub struct SignedIn(pub CurrentUser);

/// An owner or viewer whose org's plan is not inactive.
pub struct Member(pub CurrentUser);

/// An owner whose org's plan is not inactive.
pub struct Owner(pub CurrentUser);

/// A `Member` of the org that has the site in the path's `siteId`.
pub struct SiteMember {
    pub user: CurrentUser,
    pub site: Site,
}

/// An `Owner` of the org that has the site in the path's `siteId`.
pub struct SiteOwner {
    pub user: CurrentUser,
    pub site: Site,
}

impl FromRequestParts<AppState> for SignedIn {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let token = get_bearer_token(&parts.headers).unwrap_or_default();
        auth::authenticate_token(state, token).await.map(Self)
    }
}

impl FromRequestParts<AppState> for Member {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let SignedIn(user) = SignedIn::from_request_parts(parts, state).await?;
        user.plan_status.require_unlocked()?;
        Ok(Self(user))
    }
}

impl FromRequestParts<AppState> for Owner {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let Member(user) = Member::from_request_parts(parts, state).await?;
        user.require_owner()?;
        Ok(Self(user))
    }
}

impl FromRequestParts<AppState> for SiteMember {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let Member(user) = Member::from_request_parts(parts, state).await?;
        let site_id = get_path_id(parts, "siteId").await?;
        let site = sites::get_org_site(state.database.reader(), user.org_id, site_id).await?;
        Ok(Self { user, site })
    }
}

impl FromRequestParts<AppState> for SiteOwner {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        // The org is checked before the role, so that another org's viewer also gets 404.
        let SiteMember { user, site } = SiteMember::from_request_parts(parts, state).await?;
        user.require_owner()?;
        Ok(Self { user, site })
    }
}

/// Parses the path parameter `name`, for extractors that load the resource with that id.
pub async fn get_path_id<Id: FromStr>(parts: &mut Parts, name: &str) -> ApiResult<Id> {
    let Path(parameters) = Path::<HashMap<String, String>>::from_request_parts(parts, &()).await?;
    let id = parameters.get(name).and_then(|text| text.parse().ok());
    id.ok_or_else(|| ApiError::not_found("resource"))
}
