use axum::extract::Request;
use axum::http::StatusCode;
use axum::middleware::{self, Next};
use axum::response::IntoResponse;
use serde_json::json;
use tempfile::TempDir;
use tokio::sync::watch;
use yardlight_protocol::BoundingBox;
use yardlight_server::events::delete_unused_frames;
use yardlight_vision::read_jpeg_size;

use super::INTRUSION_PUSH;
use crate::support::app::serve_on_loopback;
use crate::support::scene::{NIGHT, Scene, build_event_path};
use crate::support::track::{CAR_PICTURE, PERSON_PICTURE, TestTrack};
use crate::support::wait_for;

#[derive(Clone, Copy, PartialEq)]
enum StorageState {
    Available,
    Failing,
    Stalled,
}

/// Starts a scene whose object storage, in `directory`, follows `state`.
async fn start_scene(directory: &TempDir, state: watch::Receiver<StorageState>) -> Scene {
    let apply_state = move |request: Request, next: Next| {
        let mut state = state.clone();
        async move {
            let current_state = *state
                .wait_for(|state| *state != StorageState::Stalled)
                .await
                .unwrap();
            match current_state {
                StorageState::Available => next.run(request).await,
                _ => StatusCode::SERVICE_UNAVAILABLE.into_response(),
            }
        }
    };
    let router = yardlight_dev_s3::create_router(directory.path()).unwrap();
    let address = serve_on_loopback(router.layer(middleware::from_fn(apply_state))).await;
    let endpoint = format!("http://{address}").parse().unwrap();
    Scene::start_with(NIGHT, |config| config.storage.s3_endpoint = Some(endpoint)).await
}

async fn download_file(scene: &Scene, url: &serde_json::Value) -> Vec<u8> {
    let response = scene
        .app
        .anonymous
        .http
        .get(url.as_str().unwrap())
        .send()
        .await
        .unwrap();
    response
        .error_for_status()
        .unwrap()
        .bytes()
        .await
        .unwrap()
        .into()
}

/// Waits for the snapshot of the newest event, and returns its JPEG and box.
async fn download_snapshot(scene: &Scene) -> (Vec<u8>, BoundingBox) {
    let event = scene.list_events().await.pop().unwrap();
    let path = format!("{}/snapshot", build_event_path(&event));
    let mut snapshot = wait_for("the snapshot", async || {
        let response = scene.org.viewer.get(&path).await;
        (response.status == 200).then_some(response.body)
    })
    .await;
    let jpeg = download_file(scene, &snapshot["url"]).await;
    (
        jpeg,
        serde_json::from_value(snapshot["boundingBox"].take()).unwrap(),
    )
}

async fn assert_alert_precedes_snapshot(outage: StorageState) {
    let (directory, storage) = (TempDir::new().unwrap(), watch::Sender::new(outage));
    let scene = start_scene(&directory, storage.subscribe()).await;
    let update = TestTrack::create_person().build_update(&[scene.get_time(0)], true);

    scene.upload_track(update).await.expect_success();

    assert_eq!(scene.phone.take_push().await.title, INTRUSION_PUSH);
    assert_eq!(scene.get_only_event().await["thumbKey"], json!(null));
    delete_unused_frames(scene.app.state.clone()).await.unwrap();
    storage.send_replace(StorageState::Available);
    assert_eq!(download_snapshot(&scene).await.0, PERSON_PICTURE.jpeg);
}

#[tokio::test]
async fn alert_goes_out_while_storage_fails_and_its_snapshot_follows() {
    assert_alert_precedes_snapshot(StorageState::Failing).await;
}

#[tokio::test]
async fn alert_goes_out_while_storage_stalls_and_its_snapshot_follows() {
    assert_alert_precedes_snapshot(StorageState::Stalled).await;
}

#[tokio::test]
async fn snapshot_is_the_frame_with_the_box_of_its_subject() {
    let scene = Scene::start(NIGHT).await;

    scene.report_track(TestTrack::create_person(), 0..=3).await;

    let (jpeg, bounding_box) = download_snapshot(&scene).await;
    assert_eq!(jpeg, PERSON_PICTURE.jpeg);
    assert_eq!(bounding_box, PERSON_PICTURE.bounding_box);
}

#[tokio::test]
async fn thumbnail_is_a_crop_of_the_frame() {
    let scene = Scene::start(NIGHT).await;

    scene.report_track(TestTrack::create_person(), 0..=3).await;

    let thumbnail = download_file(&scene, &scene.get_only_event().await["thumbnailUrl"]).await;
    let size = read_jpeg_size(&thumbnail).unwrap();
    assert_eq!((size.width, size.height), (144, 108));
}

#[tokio::test]
async fn better_view_replaces_the_snapshot() {
    let scene = Scene::start(NIGHT).await;
    let mut person = TestTrack::create_person();
    scene.report_points(&mut person, 0..=1).await;

    person.picture = Some(CAR_PICTURE.clone());
    scene.report_track(person, 2..=3).await;

    assert_eq!(
        scene.get_only_event().await["snapshotAt"],
        json!(scene.get_time(2))
    );
    assert_eq!(download_snapshot(&scene).await.0, CAR_PICTURE.jpeg);
}

#[tokio::test]
async fn snapshot_shows_the_verified_track_and_not_a_rejected_one_before_it() {
    let scene = Scene::start(NIGHT).await;
    scene
        .report_track(TestTrack::create_false_person(), 0..=1)
        .await;

    scene.report_track(TestTrack::create_person(), 2..=3).await;

    assert_eq!(download_snapshot(&scene).await.0, PERSON_PICTURE.jpeg);
}

#[tokio::test]
async fn loitering_event_gets_the_frame_that_its_track_sent_earlier() {
    let scene = Scene::start(NIGHT).await;
    let mut person = TestTrack::create_person();
    scene.report_points(&mut person, 0..=59).await;
    delete_unused_frames(scene.app.state.clone()).await.unwrap();

    scene.report_track(person, 60..=60).await;

    assert_eq!(download_snapshot(&scene).await.0, PERSON_PICTURE.jpeg);
}

#[tokio::test]
async fn database_keeps_no_image_of_a_closed_track() {
    let scene = Scene::start(NIGHT).await;
    scene.report_track(TestTrack::create_person(), 0..=3).await;

    delete_unused_frames(scene.app.state.clone()).await.unwrap();

    let query = "SELECT (SELECT count(*) FROM track_frames) + (SELECT count(*) FROM pending_crops)";
    let image_count: i64 = sqlx::query_scalar(query)
        .fetch_one(scene.app.state.database.reader())
        .await
        .unwrap();
    assert_eq!(image_count, 0);
}

#[tokio::test]
async fn event_has_no_images_after_90_days() {
    let scene = Scene::start(NIGHT).await;
    scene.report_track(TestTrack::create_person(), 0..=3).await;

    scene.app.clock.set_time(scene.get_time(90 * 24 * 3600));

    let event = scene.get_only_event().await;
    assert_eq!(event["clipExpired"], true);
    assert_eq!(event["thumbnailUrl"], json!(null));
    let snapshot_path = format!("{}/snapshot", build_event_path(&event));
    scene
        .org
        .owner
        .get(&snapshot_path)
        .await
        .assert_error(404, "not_found");
}
