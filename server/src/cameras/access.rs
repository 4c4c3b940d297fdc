use axum::extract::FromRequestParts;
use axum::http::request::Parts;

use super::{Camera, get_camera};
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Member, get_path_id};
use crate::gateways::PairedGateway;
use crate::sites::{Site, get_site};
use crate::state::AppState;

/// A `Member` of the org that has the camera in the path's `cameraId`.
pub struct CameraMember {
    pub user: CurrentUser,
    pub site: Site,
    pub camera: Camera,
}

/// An `Owner` of the org that has the camera in the path's `cameraId`.
pub struct CameraOwner {
    pub user: CurrentUser,
    pub site: Site,
    pub camera: Camera,
}

/// The gateway of the site that has the camera in the path's `cameraId`.
pub struct GatewayCamera {
    pub gateway: PairedGateway,
    pub camera: Camera,
}

async fn get_path_camera(parts: &mut Parts, state: &AppState) -> ApiResult<Camera> {
    get_camera(
        state.database.reader(),
        get_path_id(parts, "cameraId").await?,
    )
    .await
}

impl FromRequestParts<AppState> for CameraMember {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let Member(user) = Member::from_request_parts(parts, state).await?;
        let camera = get_path_camera(parts, state).await?;
        let site = get_site(state.database.reader(), camera.site_id).await?;
        if site.org_id != user.org_id {
            return Err(ApiError::not_found("camera"));
        }
        Ok(Self { user, site, camera })
    }
}

impl FromRequestParts<AppState> for CameraOwner {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let CameraMember { user, site, camera } =
            CameraMember::from_request_parts(parts, state).await?;
        user.require_owner()?;
        Ok(Self { user, site, camera })
    }
}

impl FromRequestParts<AppState> for GatewayCamera {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let gateway = PairedGateway::from_request_parts(parts, state).await?;
        let camera = get_path_camera(parts, state).await?;
        if camera.site_id != gateway.site_id {
            return Err(ApiError::not_found("camera"));
        }
        Ok(Self { gateway, camera })
    }
}
