use reqwest::Method;
use serde_json::json;
use sha2::{Digest, Sha256};
use yardlight_protocol::{StreamKind, TimeSpan, Timestamp, UploadContent, UploadPriority};
use yardlight_server::clips::ClipEvent;
use yardlight_server::events::EventId;

use super::fixture::{DAY, Fixture, SECOND, build_ended_alert, get_text};
use crate::support::client::send_request;
use crate::support::track::TestTrack;
use crate::support::{wait_for, wait_until};

fn build_open_alert(fixture: &Fixture) -> ClipEvent {
    ClipEvent {
        has_ended: false,
        ..build_ended_alert(fixture.app.now())
    }
}

/// Returns the track's event, after its verdict.
async fn report_detection(fixture: &Fixture, track: &mut TestTrack, at: Timestamp) -> EventId {
    let update = track.build_update(&[at], false);
    let upload = fixture
        .gateway_client
        .upload_track(fixture.camera_id, update);
    upload.await.expect_success();
    fixture.app.wait_for_idle_jobs().await;
    let path = format!("/sites/{}/events", fixture.org.site_id);
    let page = fixture.org.owner.get(&path).await.expect_success();
    get_text(&page["events"][0], "id").parse().unwrap()
}

#[tokio::test]
async fn alert_gets_a_main_stream_clip_with_5_s_before_and_after() {
    let fixture = Fixture::start().await;
    let started_at = fixture.app.now() - DAY;

    let clip = fixture
        .wait_for_clip(
            fixture.create_event(build_ended_alert(started_at)).await,
            true,
        )
        .await;

    let span = TimeSpan {
        from: started_at - SECOND * 5,
        to: started_at + SECOND * 15,
    };
    let expected = UploadContent::Mp4 {
        stream: StreamKind::Main,
        span,
    };
    assert_eq!(
        fixture.download_content(&get_text(&clip, "url")).await,
        expected
    );
}

#[tokio::test]
async fn complete_clip_of_an_open_event_grows_when_its_subject_is_seen_again() {
    let fixture = Fixture::start().await;
    let mut track = TestTrack::create_person();
    let event_id = report_detection(&fixture, &mut track, fixture.app.now()).await;
    fixture.app.advance_time(SECOND * 12).await;
    fixture.wait_for_clip(event_id, true).await;

    let seen_again_at = fixture.app.now();
    report_detection(&fixture, &mut track, seen_again_at).await;
    fixture.app.advance_time(SECOND * 8).await;

    let clip = fixture.wait_for_clip(event_id, true).await;
    assert_eq!(clip["endedAt"], json!(seen_again_at + SECOND * 5));
}

#[tokio::test]
async fn clip_has_the_sha256_of_its_bytes() {
    let fixture = Fixture::start().await;

    let clip = fixture
        .wait_for_clip(fixture.create_ended_alert(DAY).await, true)
        .await;

    let bytes = fixture.download_text(&get_text(&clip, "url")).await;
    assert_eq!(clip["sha256"], hex::encode(Sha256::digest(bytes)));
}

#[tokio::test]
async fn stored_clip_is_announced_on_the_socket() {
    let fixture = Fixture::start().await;
    let mut socket = fixture.org.viewer.join_site(fixture.org.site_id).await;

    let clip = fixture
        .wait_for_clip(fixture.create_ended_alert(DAY).await, true)
        .await;

    assert_eq!(
        socket.wait_for_message("event:update").await["event"]["clipKey"],
        clip["clipKey"]
    );
}

#[tokio::test]
async fn replaced_clip_is_deleted_once_its_signed_urls_have_expired() {
    let fixture = Fixture::start().await;
    let event = build_ended_alert(fixture.app.now() - DAY);
    let event_id = fixture.create_event(event).await;
    let first_url = get_text(&fixture.wait_for_clip(event_id, true).await, "url");

    fixture
        .save_event(
            event_id,
            ClipEvent {
                last_seen_at: event.started_at + SECOND * 60,
                ..event
            },
        )
        .await;
    fixture.wait_for_clip(event_id, true).await;

    fixture.app.wait_for_idle_jobs().await;
    assert_eq!(fixture.request_url(&first_url).await.status, 200);
    fixture.app.advance_time(SECOND * 310).await;
    wait_until("the deletion", async || {
        fixture.request_url(&first_url).await.status == 404
    })
    .await;
}

#[tokio::test]
async fn request_survives_a_gateway_outage_and_a_server_restart() {
    let mut fixture = Fixture::start().await;
    fixture.disconnect_gateway().await;
    let event_id = fixture.create_ended_alert(DAY).await;
    fixture.app = fixture.app.restart().await;
    fixture
        .get_clip(event_id)
        .await
        .assert_error(409, "clip_pending");

    fixture.reconnect_gateway().await;

    assert!(fixture.wait_for_clip(event_id, true).await["url"].is_string());
}

#[tokio::test]
async fn truncated_upload_is_discarded_and_requested_again() {
    let fixture = Fixture::start().await;
    fixture.recorder.lock_script().truncates_uploads = true;
    let event_id = fixture.create_ended_alert(DAY).await;
    wait_until("the first upload", async || {
        !fixture.recorder.list_uploads().is_empty()
    })
    .await;

    fixture.recorder.lock_script().truncates_uploads = false;

    let url = get_text(&fixture.wait_for_clip(event_id, true).await, "url");
    assert_eq!(
        fixture.download_content(&url).await,
        fixture.recorder.list_uploads()[1].content
    );
}

#[tokio::test]
async fn clip_that_ends_before_its_subject_is_accepted_only_at_the_third_request() {
    let fixture = Fixture::start().await;
    let event = build_ended_alert(fixture.app.now() - DAY);
    fixture.recorder.lock_script().coverage = Some(TimeSpan {
        from: event.started_at - DAY,
        to: event.started_at,
    });

    fixture
        .wait_for_clip(fixture.create_event(event).await, true)
        .await;

    assert_eq!(fixture.recorder.list_uploads().len(), 3);
}

#[tokio::test]
async fn backlog_does_not_delay_the_first_clip_of_a_new_alert() {
    let fixture = Fixture::start().await;
    fixture.recorder.lock_script().stalled_priority = Some(UploadPriority::AlertClip);
    let old_event_id = fixture.create_ended_alert(DAY).await;
    wait_until("the backlog to start", async || {
        !fixture.recorder.list_uploads().is_empty()
    })
    .await;

    fixture
        .wait_for_clip(
            fixture.create_event(build_open_alert(&fixture)).await,
            false,
        )
        .await;

    fixture
        .get_clip(old_event_id)
        .await
        .assert_error(409, "clip_pending");
}

#[tokio::test]
async fn event_without_a_recording_says_so() {
    let fixture = Fixture::start().await;
    fixture.recorder.lock_script().coverage = None;

    let event_id = fixture.create_ended_alert(DAY).await;

    wait_until("the gateway's answer", async || {
        fixture.get_clip(event_id).await.status != 409
    })
    .await;
    fixture
        .get_clip(event_id)
        .await
        .assert_error(404, "not_recorded");
}

#[tokio::test]
async fn another_org_cannot_open_a_clip() {
    let fixture = Fixture::start().await;
    let event_id = fixture.create_ended_alert(DAY).await;
    let other_org = fixture.app.create_org().await;

    other_org
        .owner
        .get(&format!("/events/{event_id}/clip"))
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn another_gateway_cannot_send_a_requested_upload() {
    let fixture = Fixture::start().await;
    let other_gateway = fixture
        .app
        .pair_gateway(&fixture.app.create_org().await, &[])
        .await;
    fixture.recorder.lock_script().stalled_priority = Some(UploadPriority::AlertClip);
    fixture.create_ended_alert(DAY).await;
    let request = wait_for("the request", async || {
        fixture.recorder.list_uploads().pop()
    })
    .await;

    let upload = other_gateway.build_request(
        Method::PUT,
        &format!("/gateway/uploads/{}", request.upload_id),
    );

    send_request(upload.body("video"))
        .await
        .assert_error(404, "not_found");
}
