//! A site's cameras. Their addresses and logins are stored only on the gateway.

mod access;
mod connection;
mod queries;
mod response;
mod routes;
mod setup;
mod snapshots;
mod status;

pub use access::{CameraMember, CameraOwner, GatewayCamera};
pub use queries::{Camera, get_camera, list_site_cameras};
pub use response::CameraResponse;
pub use routes::create_router;
pub use snapshots::sign_snapshot_url;
pub use status::{apply_camera_reports, mark_cameras_offline, mark_disconnected_cameras_offline};
