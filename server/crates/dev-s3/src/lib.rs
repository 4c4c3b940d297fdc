//! An S3 server on a local directory, for `npm run dev` and the tests.

use std::path::Path;

use anyhow::anyhow;
use axum::Router;
use axum::error_handling::HandleError;
use axum::http::StatusCode;
use s3s::auth::SimpleAuth;
use s3s::service::S3ServiceBuilder;
use tower_http::cors::CorsLayer;

pub const BUCKET: &str = "yardlight";
pub const ACCESS_KEY_ID: &str = "development";
pub const SECRET_ACCESS_KEY: &str = "development-secret";

/// Serves `BUCKET`, whose objects are the files under `directory/BUCKET`.
pub fn create_router(directory: &Path) -> anyhow::Result<Router> {
    std::fs::create_dir_all(directory.join(BUCKET))?;
    let file_system = s3s_fs::FileSystem::new(directory)
        .map_err(|error| anyhow!("cannot open {}: {error:?}", directory.display()))?;
    let mut builder = S3ServiceBuilder::new(file_system);
    builder.set_auth(SimpleAuth::from_single(ACCESS_KEY_ID, SECRET_ACCESS_KEY));
    let service = HandleError::new(builder.build(), async |error: s3s::HttpError| {
        (StatusCode::INTERNAL_SERVER_ERROR, format!("{error:?}"))
    });
    Ok(Router::new()
        .fallback_service(service)
        .layer(CorsLayer::permissive()))
}
