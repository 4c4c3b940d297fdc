//! Later reports of tracks that wait for the write connection together.

use futures_util::future::join_all;
use serde_json::json;
use yardlight_protocol::TrackId;
use yardlight_vision::TrackUpdate;

use super::INTRUSION_PUSH;
use crate::support::scene::{NIGHT, Scene};
use crate::support::track::TestTrack;
use crate::support::wait_until;

/// Reports a person at second 0, and returns the next report, at `next_second`.
async fn start_track(scene: &Scene, next_second: u64) -> TrackUpdate {
    let mut track = TestTrack::create_person();
    scene.report_points(&mut track, 0..=0).await;
    track.build_update(&[scene.get_time(next_second)], false)
}

/// Holds the write connection until all of `updates` wait for it. Returns their HTTP statuses.
async fn upload_together(scene: &Scene, updates: Vec<TrackUpdate>) -> Vec<u16> {
    let (state, report_count) = (&scene.app.state, updates.len());
    let transaction = state.database.begin().await.unwrap();
    let release_connection = async {
        wait_until("the queued reports", async || {
            state.report_queue.count_reports() == report_count
        })
        .await;
        drop(transaction);
    };
    let uploads = join_all(updates.into_iter().map(|update| scene.upload_track(update)));
    let (responses, ()) = tokio::join!(uploads, release_connection);
    Vec::from_iter(responses.iter().map(|response| response.status))
}

#[tokio::test]
async fn every_report_is_stored_when_there_are_more_than_one_batch_holds() {
    let scene = Scene::start(NIGHT).await;
    let mut updates = Vec::new();
    for _ in 0..20 {
        updates.push(start_track(&scene, 3).await);
    }

    upload_together(&scene, updates).await;

    let query = sqlx::query_scalar("SELECT count(*) FROM tracks WHERE last_seen_at = ?");
    let query = query.bind(scene.get_time(3));
    let track_count: i64 = query
        .fetch_one(scene.app.state.database.reader())
        .await
        .unwrap();
    assert_eq!(track_count, 20);
}

#[tokio::test]
async fn invalid_report_does_not_fail_the_others_of_its_batch() {
    let scene = Scene::start(NIGHT).await;
    let valid_update = start_track(&scene, 3).await;
    let mut update_without_points = valid_update.clone();
    update_without_points.report.track_id = TrackId::generate();
    update_without_points.report.points.clear();

    let statuses = upload_together(&scene, vec![valid_update, update_without_points]).await;

    assert_eq!(statuses, [204, 422]);
    let events = scene.end_events().await;
    assert_eq!(events[0]["endedAt"], json!(scene.get_time(3)));
}

#[tokio::test]
async fn copies_of_a_report_in_one_batch_give_one_alert() {
    let scene = Scene::start(NIGHT).await;
    let mut update = TestTrack::create_person().build_update(&[scene.get_time(0)], false);
    update.report.sequence = 1;

    upload_together(&scene, vec![update; 3]).await;

    scene.app.wait_for_idle_jobs().await;
    assert_eq!(scene.list_push_titles(), [INTRUSION_PUSH]);
}
