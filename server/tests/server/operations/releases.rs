//! Opens the databases that released versions wrote, in `tests/releases`.

use std::collections::BTreeMap;
use std::fs;
use std::path::{Path, PathBuf};

use serde::Deserialize;
use serde_json::{Value, json};
use sqlx::types::Json;
use webauthn_rs::prelude::Passkey;

use crate::support::monitoring_center::TestCenter;
use crate::support::{TestApp, TestClient, wait_until};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Manifest {
    written_at: String,
    session_token: String,
    pending_event_id: String,
    /// What that release answered, by path.
    responses: BTreeMap<String, Value>,
}

struct Release {
    app: TestApp,
    owner: TestClient,
    manifest: Manifest,
}

fn list_releases() -> Vec<PathBuf> {
    let entries = fs::read_dir(concat!(env!("CARGO_MANIFEST_DIR"), "/tests/releases")).unwrap();
    entries.map(|entry| entry.unwrap().path()).collect()
}

/// Serves a copy of the release's database, at the time at which it was written.
async fn open_release(directory: &Path) -> Release {
    let manifest_json = fs::read(directory.join("manifest.json")).unwrap();
    let manifest: Manifest = serde_json::from_slice(&manifest_json).unwrap();
    let app = TestApp::start().await;
    let mut config = app.state.config.clone();
    config.monitoring_center = TestCenter::start().await.config;
    config.database.database_path = app.directory.path().join("release.sqlite");
    fs::copy(
        directory.join("yardlight.sqlite"),
        &config.database.database_path,
    )
    .unwrap();
    app.set_time(&manifest.written_at);
    let app = app.restart_with(config).await;
    Release {
        owner: app.anonymous.with_token(&manifest.session_token),
        app,
        manifest,
    }
}

/// Like `assert_eq`, except that objects in `actual` may have more properties.
fn assert_includes(actual: &Value, expected: &Value, path: &str) {
    match (actual, expected) {
        (Value::Object(_), Value::Object(properties)) => {
            for (name, value) in properties {
                assert_includes(&actual[name], value, &format!("{path}.{name}"));
            }
        }
        (Value::Array(actual), Value::Array(expected)) if actual.len() == expected.len() => {
            for (index, value) in expected.iter().enumerate() {
                assert_includes(&actual[index], value, &format!("{path}[{index}]"));
            }
        }
        (Value::Number(actual), Value::Number(expected)) => {
            assert_eq!(actual.as_f64(), expected.as_f64(), "{path}");
        }
        _ => assert_eq!(actual, expected, "{path}"),
    }
}

#[tokio::test]
async fn records_of_each_release_read_back_unchanged() {
    for directory in list_releases() {
        let release = open_release(&directory).await;

        for (path, expected) in &release.manifest.responses {
            let actual = release.owner.get(path).await.expect_success();
            assert_includes(&actual, expected, path);
        }
    }
}

#[tokio::test]
async fn tracks_of_each_release_can_be_searched() {
    for directory in list_releases() {
        let release = open_release(&directory).await;
        let sites = release.owner.get("/sites").await.expect_success();
        let path = format!("/sites/{}/search", sites[0]["id"].as_str().unwrap());

        let question = json!({ "text": "people in red" });
        let results = release.owner.post(&path, question).await.expect_success();

        assert_eq!(results[0]["quality"], "exact");
    }
}

#[tokio::test]
async fn passkeys_of_each_release_can_be_decoded() {
    for directory in list_releases() {
        let release = open_release(&directory).await;

        let passkeys: Vec<Json<Passkey>> = sqlx::query_scalar("SELECT credential FROM passkeys")
            .fetch_all(release.app.state.database.reader())
            .await
            .unwrap();

        assert_eq!(passkeys.len(), 1);
    }
}

#[tokio::test]
async fn work_that_each_release_left_queued_is_finished() {
    for directory in list_releases() {
        let release = open_release(&directory).await;

        wait_until("the queued crops, snapshots and pushes", async || {
            sqlx::query_scalar(
                "SELECT NOT EXISTS (SELECT 1 FROM pending_crops
                     UNION SELECT 1 FROM pending_snapshots UNION SELECT 1 FROM push_outbox)",
            )
            .fetch_one(release.app.state.database.reader())
            .await
            .unwrap()
        })
        .await;

        let path = format!("/events/{}", release.manifest.pending_event_id);
        let event = release.owner.get(&path).await.expect_success();
        assert_eq!(event["delivery"]["reason"], "sent");
    }
}
