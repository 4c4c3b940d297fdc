use std::time::Duration;

use serde_json::json;
use sha2::{Digest, Sha256};

use super::fixture::{DAY, Fixture, SECOND, get_text};
use crate::support::{TestResponse, TestUser};

const HOUR: Duration = Duration::from_hours(1);

async fn create_export(fixture: &Fixture, user: &TestUser, duration: Duration) -> TestResponse {
    let from = fixture.app.now() - DAY;
    user.post(
        &fixture.build_camera_path("/exports"),
        json!({ "from": from, "to": from + duration }),
    )
    .await
}

#[tokio::test]
async fn downloaded_export_has_its_sha256() {
    let fixture = Fixture::start().await;
    let export = create_export(&fixture, &fixture.org.owner, HOUR)
        .await
        .expect_success();

    let bytes = fixture.download_text(&get_text(&export, "url")).await;

    let file = fixture
        .org
        .owner
        .get(&format!("/exports/{}", get_text(&export, "id")))
        .await
        .expect_success();
    assert_eq!(file["sha256"], hex::encode(Sha256::digest(bytes)));
}

#[tokio::test]
async fn interrupted_export_fails_its_download() {
    let fixture = Fixture::start().await;
    fixture.recorder.lock_script().truncates_uploads = true;
    let export = create_export(&fixture, &fixture.org.owner, HOUR)
        .await
        .expect_success();

    let download = async {
        fixture
            .app
            .anonymous
            .http
            .get(get_text(&export, "url"))
            .send()
            .await?
            .bytes()
            .await
    };

    assert!(download.await.is_err());
}

#[tokio::test]
async fn range_must_be_positive_and_at_most_an_hour() {
    let fixture = Fixture::start().await;

    for duration in [Duration::ZERO, HOUR + SECOND] {
        create_export(&fixture, &fixture.org.owner, duration)
            .await
            .assert_invalid_field("to");
    }
}

#[tokio::test]
async fn range_without_a_recording_fails_before_the_download() {
    let fixture = Fixture::start().await;
    fixture.recorder.lock_script().coverage = None;

    create_export(&fixture, &fixture.org.owner, HOUR)
        .await
        .assert_error(404, "not_recorded");
}

#[tokio::test]
async fn viewer_cannot_export() {
    let fixture = Fixture::start().await;
    let path = format!(
        "/events/{}/clip/export",
        fixture.create_ended_alert(DAY).await
    );

    create_export(&fixture, &fixture.org.viewer, HOUR)
        .await
        .assert_error(403, "forbidden");
    fixture
        .org
        .viewer
        .post(&path, json!({}))
        .await
        .assert_error(403, "forbidden");
}

#[tokio::test]
async fn each_export_is_in_the_activity_log() {
    let fixture = Fixture::start().await;
    let event_id = fixture.create_ended_alert(DAY).await;
    fixture.wait_for_clip(event_id, true).await;

    create_export(&fixture, &fixture.org.owner, HOUR)
        .await
        .expect_success();
    fixture
        .org
        .owner
        .post(&format!("/events/{event_id}/clip/export"), json!({}))
        .await
        .expect_success();

    assert_eq!(
        fixture.list_activity_subjects("video_exported").await,
        ["Loading dock"; 2]
    );
}
