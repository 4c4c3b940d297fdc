//! Opens the data directories that released versions wrote, in the server's `tests/releases`.

use std::fs;
use std::process::Command;
use std::time::Duration;

use serde::Deserialize;
use sqlx::types::Json;
use tempfile::TempDir;
use yardlight_gateway::cameras::CameraDefinition;
use yardlight_gateway::database::open_database;
use yardlight_protocol::{CameraId, Timestamp};

use super::test_recorder::TestRecorder;
use crate::support::server::generate_pairing;
use crate::support::{TestGateway, TestServer};

const RECORDED_FPS: f64 = 5.0;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Manifest {
    written_at: Timestamp,
    camera_id: CameraId,
    gateway_token: String,
    queued_report_count: usize,
}

/// Copies the data directory of each release to `relative_path` in a new directory.
fn copy_releases(relative_path: &str) -> Vec<(TempDir, Manifest)> {
    let entries = fs::read_dir(concat!(env!("CARGO_MANIFEST_DIR"), "/../../tests/releases"));
    let releases = entries.unwrap().map(|entry| {
        let (release_path, directory) = (entry.unwrap().path(), TempDir::new().unwrap());
        let copy_status = Command::new("cp")
            .arg("-R")
            .arg(release_path.join("gateway/."))
            .arg(directory.path().join(relative_path))
            .status();
        assert!(copy_status.unwrap().success());
        let manifest_json = fs::read(release_path.join("manifest.json")).unwrap();
        (directory, serde_json::from_slice(&manifest_json).unwrap())
    });
    releases.collect()
}

#[tokio::test]
async fn queue_of_each_release_is_uploaded_under_its_token() {
    for (directory, manifest) in copy_releases("data") {
        let server = TestServer::start(Some(generate_pairing())).await;

        let gateway = TestGateway::start_in(directory, server, "");

        let expected_count = manifest.queued_report_count;
        let tracks = gateway.server.wait_for_tracks(expected_count).await;
        assert!(tracks.iter().any(|track| !track.jpeg_parts.is_empty()));
        let tokens = gateway.server.lock_state().tokens.clone();
        assert_eq!(tokens, [manifest.gateway_token].into());
    }
}

#[tokio::test]
async fn camera_of_each_release_can_be_decoded() {
    for (directory, _) in copy_releases(".") {
        let database = open_database(directory.path()).await.unwrap();

        let query = sqlx::query_scalar("SELECT definition FROM cameras");
        let camera: Json<CameraDefinition> = query.fetch_one(&database).await.unwrap();

        assert_eq!(camera.name, "Loading Dock");
    }
}

#[tokio::test]
async fn recordings_of_each_release_play() {
    for (directory, manifest) in copy_releases(".") {
        let mut test = TestRecorder::open_in(directory).await;
        test.camera_id = manifest.camera_id;

        let spans = test
            .get_coverage(manifest.written_at - Duration::from_mins(30))
            .await;

        assert!(!spans.is_empty());
        for span in spans {
            let frame_count = test.read_clip_frames(span).await.len();
            let missing_count = span.duration().as_secs_f64() * RECORDED_FPS - frame_count as f64;
            assert!(missing_count < RECORDED_FPS, "{frame_count} in {span:?}");
        }
    }
}
