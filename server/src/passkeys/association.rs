//! The files that iOS and Android fetch before they let the app use this domain's passkeys.

use axum::extract::State;
use serde_json::{Value, json};

use super::config::CertificateFingerprint;
use crate::extract::Json;
use crate::state::AppState;

/// Get the iOS association file
#[utoipa::path(
    get, path = "/.well-known/apple-app-site-association", tag = "passkeys", security(()),
    responses((status = OK, body = Value))
)]
pub async fn get_apple_association(State(state): State<AppState>) -> Json<Value> {
    let app_ids: Vec<_> = state
        .config
        .passkeys
        .ios_app_ids
        .iter()
        .map(|id| id.trim())
        .collect();
    Json(json!({ "webcredentials": { "apps": app_ids } }))
}

/// Get the Android association file
#[utoipa::path(
    get, path = "/.well-known/assetlinks.json", tag = "passkeys", security(()),
    responses((status = OK, body = Value))
)]
pub async fn get_android_association(State(state): State<AppState>) -> Json<Value> {
    let config = &state.config.passkeys;
    let fingerprints: Vec<_> = config
        .android_fingerprints
        .iter()
        .map(CertificateFingerprint::to_colon_hex)
        .collect();
    Json(json!([{
        "relation": [
            "delegate_permission/common.get_login_creds",
            "delegate_permission/common.handle_all_urls",
        ],
        "target": {
            "namespace": "android_app",
            "package_name": config.android_package,
            "sha256_cert_fingerprints": fingerprints,
        },
    }]))
}
