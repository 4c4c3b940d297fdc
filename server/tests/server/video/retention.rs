use yardlight_server::clips::expire_events;

use super::fixture::{DAY, Fixture, get_text};
use crate::support::wait_until;

#[tokio::test]
async fn acceptance_check_7_clip_of_91_days_answers_410_before_the_job_runs() {
    let fixture = Fixture::start().await;
    let event_id = fixture.create_ended_alert(DAY * 89).await;
    fixture.wait_for_clip(event_id, true).await;

    fixture.app.advance_time(DAY * 2).await;

    fixture
        .get_clip(event_id)
        .await
        .assert_error(410, "clip_expired");
}

#[tokio::test]
async fn job_deletes_the_clip_and_thumbnail_of_only_expired_events() {
    let fixture = Fixture::start().await;
    let state = &fixture.app.state;
    let old_id = fixture.create_ended_alert(DAY * 89).await;
    let old_clip = fixture.wait_for_clip(old_id, true).await;
    let recent_clip = fixture
        .wait_for_clip(fixture.create_ended_alert(DAY * 87).await, true)
        .await;
    state
        .storage
        .put_object("thumbnail.jpg", "image/jpeg", vec![1].into())
        .await
        .unwrap();
    let mut transaction = state.database.begin().await.unwrap();
    let update =
        sqlx::query("UPDATE events SET thumb_key = 'thumbnail.jpg' WHERE id = ?").bind(old_id);
    update.execute(&mut *transaction).await.unwrap();
    transaction.commit().await.unwrap();
    fixture.app.advance_time(DAY * 2).await;

    expire_events(state.clone()).await.unwrap();

    let get_object_status = async |key: &str| {
        let url = state.storage.sign_url(key).await.unwrap();
        fixture.request_url(&url).await.status
    };
    for key in [get_text(&old_clip, "clipKey"), "thumbnail.jpg".to_owned()] {
        wait_until("the deletion", async || {
            get_object_status(&key).await == 404
        })
        .await;
    }
    assert_eq!(
        get_object_status(&get_text(&recent_clip, "clipKey")).await,
        200
    );
    let event = fixture
        .org
        .viewer
        .get(&format!("/events/{old_id}"))
        .await
        .expect_success();
    assert_eq!(event["clipExpired"], true);
}

#[tokio::test]
async fn expiry_of_100_000_events_loses_no_concurrent_write() {
    let fixture = Fixture::start().await;
    fixture.disconnect_gateway().await;
    fixture
        .insert_history("vehicle", 100_000, fixture.app.now() - DAY * 91)
        .await;

    let expiry = tokio::spawn(expire_events(fixture.app.state.clone()));
    let mut new_event_count = 0;
    while !expiry.is_finished() {
        fixture.create_ended_alert(DAY).await;
        new_event_count += 1;
    }

    expiry.await.unwrap().unwrap();
    let counts: (i64, i64) =
        sqlx::query_as("SELECT sum(clip_expired), sum(NOT clip_expired) FROM events")
            .fetch_one(fixture.app.state.database.reader())
            .await
            .unwrap();
    assert_eq!(counts, (100_000, new_event_count));
    assert!(new_event_count > 10, "writes must run between the batches");
}
