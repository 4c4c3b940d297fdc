use std::time::Duration;

use serde_json::{Value, json};
use yardlight_protocol::Timestamp;
use yardlight_server::events::AiVerdict;
use yardlight_server::verification::VerificationOutcome;
use yardlight_vision::Verdict;

use super::{INTRUSION_PUSH, NO_PUSHES};
use crate::support::scene::{NIGHT, Scene};
use crate::support::track::{PERSON_PICTURE, TestTrack};

const UNVERIFIED_PUSH: &str = "Unverified intrusion at Loading Dock";
const STALL_SECONDS: u64 = 3600;

/// Holds each later verification job in its queue for `STALL_SECONDS`, across restarts too.
async fn stall_verifier(scene: &Scene) {
    let trigger = format!(
        "CREATE TRIGGER stall_verifier AFTER INSERT ON Jobs WHEN new.job_type = 'verify_track'
         BEGIN UPDATE Jobs SET run_at = run_at + {STALL_SECONDS} WHERE id = new.id; END"
    );
    let mut transaction = scene.app.state.database.begin().await.unwrap();
    sqlx::query(sqlx::AssertSqlSafe(trigger))
        .execute(&mut *transaction)
        .await
        .unwrap();
    transaction.commit().await.unwrap();
}

/// Reports `track` to a stalled verifier, lets it time out, and then lets the verifier finish.
async fn verify_late(scene: &Scene, track: TestTrack) -> Value {
    stall_verifier(scene).await;
    scene.report_track(track, 0..=0).await;
    scene.advance_to(60).await;
    scene.advance_to(STALL_SECONDS + 60).await;
    scene.get_only_event().await
}

fn create_person_with_unreadable_picture() -> TestTrack {
    let mut person = TestTrack::create_person();
    person.picture.as_mut().unwrap().jpeg = b"not a JPEG".to_vec();
    person
}

#[tokio::test]
async fn empty_lot_reported_as_a_person_is_rejected() {
    let scene = Scene::start(NIGHT).await;

    scene
        .report_track(TestTrack::create_false_person(), 0..=3)
        .await;
    scene.advance_to(60).await;

    assert_eq!(scene.get_only_event().await["aiVerdict"], "rejected");
    assert_eq!(scene.list_push_titles(), NO_PUSHES);
}

#[tokio::test]
async fn false_track_that_scores_0_75_for_10_minutes_raises_no_alert() {
    let scene = Scene::start(NIGHT).await;

    scene
        .report_track(TestTrack::create_false_person(), 0..=600)
        .await;

    assert_eq!(scene.list_push_titles(), NO_PUSHES);
    assert_eq!(scene.get_page("").await["events"], json!([]));
}

#[tokio::test]
async fn socket_announces_the_pending_event_and_then_its_verdict() {
    let scene = Scene::start(NIGHT).await;
    let mut socket = scene.org.viewer.join_site(scene.org.site_id).await;

    scene.report_track(TestTrack::create_person(), 0..=3).await;

    let new_event = &socket.wait_for_message("event:new").await["event"];
    let verified_event = &socket.wait_for_message("event:verified").await["event"];
    assert_eq!(new_event["aiVerdict"], "pending");
    assert_eq!(verified_event["aiVerdict"], "verified");
    assert_eq!(verified_event["id"], new_event["id"]);
}

#[tokio::test]
async fn socket_announces_a_rejection() {
    let scene = Scene::start(NIGHT).await;
    let mut socket = scene.org.viewer.join_site(scene.org.site_id).await;

    scene
        .report_track(TestTrack::create_false_person(), 0..=3)
        .await;

    let message = socket.wait_for_message("event:verified").await;
    assert_eq!(message["event"]["aiVerdict"], "rejected");
}

#[tokio::test]
async fn stalled_verifier_gives_an_unverified_alert_at_20_seconds() {
    let scene = Scene::start(NIGHT).await;
    stall_verifier(&scene).await;
    let sent_at = scene.app.now();
    scene.report_track(TestTrack::create_person(), 0..=0).await;

    scene.app.advance_time(Duration::from_secs(18)).await;

    assert_eq!(scene.phone.take_push().await.title, UNVERIFIED_PUSH);
    let event = scene.get_only_event().await;
    let delivered_at: Timestamp = event["delivery"]["at"].as_str().unwrap().parse().unwrap();
    assert_eq!(event["aiVerdict"], "unverified");
    assert!(delivered_at >= sent_at + Duration::from_secs(20));
}

#[tokio::test]
async fn timeout_survives_a_restart() {
    let mut scene = Scene::start(NIGHT).await;
    stall_verifier(&scene).await;
    scene.report_track(TestTrack::create_person(), 0..=0).await;
    scene.app.advance_time(Duration::from_secs(10)).await;

    scene.app = scene.app.restart().await;
    scene.app.advance_time(Duration::from_secs(10)).await;

    scene.app.wait_for_idle_jobs().await;
    assert_eq!(scene.list_push_titles(), [UNVERIFIED_PUSH]);
}

#[tokio::test]
async fn crops_survive_a_restart() {
    let mut scene = Scene::start(NIGHT).await;
    stall_verifier(&scene).await;
    scene.report_track(TestTrack::create_person(), 0..=0).await;

    scene.app = scene.app.restart().await;
    scene.advance_to(STALL_SECONDS + 60).await;

    assert_eq!(scene.get_only_event().await["aiVerdict"], "verified");
}

#[tokio::test]
async fn track_without_crops_times_out() {
    let scene = Scene::start(NIGHT).await;
    let mut person = TestTrack::create_person();
    person.picture = None;

    scene.report_track(person, 0..=0).await;
    scene.advance_to(60).await;

    assert_eq!(scene.list_push_titles(), [UNVERIFIED_PUSH]);
}

#[tokio::test]
async fn later_crops_of_a_rejected_track_time_out_too() {
    let scene = Scene::start(NIGHT).await;
    let mut person = TestTrack::create_false_person();
    scene.report_points(&mut person, 0..=1).await;
    stall_verifier(&scene).await;

    person.picture = Some(PERSON_PICTURE.clone());
    scene.report_track(person, 2..=3).await;
    scene.advance_to(60).await;

    assert_eq!(scene.list_push_titles(), [UNVERIFIED_PUSH]);
}

#[tokio::test]
async fn unreadable_image_gives_an_unverified_alert() {
    let scene = Scene::start(NIGHT).await;

    scene
        .report_track(create_person_with_unreadable_picture(), 0..=3)
        .await;

    assert_eq!(scene.list_push_titles(), [UNVERIFIED_PUSH]);
}

#[test]
fn borderline_score_gives_unverified() {
    let outcome = VerificationOutcome::from(Verdict::Unverified);

    assert_eq!(outcome.to_verdict(), AiVerdict::Unverified);
}

#[tokio::test]
async fn verifier_error_gives_an_unverified_alert() {
    let scene = Scene::start_with(NIGHT, |config| {
        config.detector.model_path = "missing.onnx".into()
    })
    .await;

    scene
        .report_track(TestTrack::create_false_person(), 0..=3)
        .await;

    assert_eq!(scene.list_push_titles(), [UNVERIFIED_PUSH]);
}

#[tokio::test]
async fn unverified_event_still_needs_the_other_conditions() {
    let scene = Scene::start(NIGHT).await;
    scene.change_rule(json!({ "intruders": false })).await;

    scene
        .report_track(create_person_with_unreadable_picture(), 0..=3)
        .await;

    assert_eq!(scene.get_only_event().await["aiVerdict"], "unverified");
    assert_eq!(scene.list_push_titles(), NO_PUSHES);
}

#[tokio::test]
async fn later_snapshot_delivers_a_rejected_event() {
    let scene = Scene::start(NIGHT).await;
    let mut person = TestTrack::create_false_person();
    scene.report_points(&mut person, 0..=1).await;

    person.picture = Some(PERSON_PICTURE.clone());
    scene.report_track(person, 2..=3).await;

    assert_eq!(scene.get_only_event().await["aiVerdict"], "verified");
    assert_eq!(scene.list_push_titles(), [INTRUSION_PUSH]);
}

#[tokio::test]
async fn late_confirmation_upgrades_the_event_without_a_second_push() {
    let scene = Scene::start(NIGHT).await;

    let event = verify_late(&scene, TestTrack::create_person()).await;

    assert_eq!(event["aiVerdict"], "verified");
    assert_eq!(scene.list_push_titles(), [UNVERIFIED_PUSH]);
}

#[tokio::test]
async fn late_rejection_updates_the_note_and_keeps_the_alert_listed() {
    let scene = Scene::start(NIGHT).await;

    let event = verify_late(&scene, TestTrack::create_false_person()).await;

    let note = event["aiNote"].as_str().unwrap();
    assert!(
        note.ends_with("A later AI check did not confirm this."),
        "{note}"
    );
    assert_eq!(event["aiVerdict"], "unverified");
    assert_eq!(event["isListed"], true);
}

#[tokio::test]
async fn track_that_can_alert_is_verified_before_earlier_ones_that_are_only_indexed() {
    const INDEXED_TRACK_COUNT: u64 = 20;
    let scene = Scene::start_with(NIGHT, |config| config.detector.verifier_thread_count = 1).await;
    scene.change_rule(json!({ "vehicles": false })).await;
    scene.advance_to(600).await;
    stall_verifier(&scene).await;
    for index in 0..INDEXED_TRACK_COUNT {
        scene
            .report_track(TestTrack::create_car(), index * 20..=index * 20)
            .await;
    }
    scene
        .report_track(TestTrack::create_person(), 600..=600)
        .await;
    scene.advance_to(900).await;
    let mut socket = scene.org.owner.join_site(scene.org.site_id).await;

    scene.advance_to(STALL_SECONDS + 900).await;

    let mut earlier_verdict_count = 0;
    while socket.wait_for_message("event:verified").await["event"]["type"] == "vehicle" {
        earlier_verdict_count += 1;
    }
    // The worker takes 8 jobs at once, which then finish in any order.
    assert!(earlier_verdict_count < 8, "{earlier_verdict_count}");
}
