use serde_json::{Value, json};

use crate::support::scene::{NIGHT, NOON, Scene, build_event_path};
use crate::support::track::TestTrack;

async fn start_scene_with_alerts(alert_count: u64) -> (Scene, Vec<Value>) {
    let scene = Scene::start(NIGHT).await;
    for minute in 0..alert_count {
        scene
            .report_track(TestTrack::create_person(), minute * 60..=minute * 60)
            .await;
    }
    let events = scene.list_events().await;
    (scene, events)
}

async fn dismiss_all(scene: &Scene) -> Value {
    let path = scene.build_events_path("/dismiss-all");
    scene
        .org
        .owner
        .post(&path, json!({}))
        .await
        .expect_success()
}

async fn list_user_states(scene: &Scene) -> Vec<Value> {
    let events = scene.list_events().await;
    events
        .iter()
        .map(|event| event["userState"].clone())
        .collect()
}

#[tokio::test]
async fn viewer_marks_an_alert_real_under_their_own_name() {
    let (scene, events) = start_scene_with_alerts(1).await;

    let body = json!({ "userState": "confirmed" });
    let event = scene
        .org
        .viewer
        .patch(&build_event_path(&events[0]), body)
        .await
        .expect_success();

    assert_eq!(event["userState"], "confirmed");
    assert_eq!(event["userStateChange"]["email"], scene.org.viewer.email);
}

#[tokio::test]
async fn undo_makes_a_dismissed_alert_unread_again() {
    let (scene, events) = start_scene_with_alerts(1).await;
    assert_eq!(
        scene.set_user_state(&events[0], "dismissed").await["isUnread"],
        false
    );

    let event = scene.set_user_state(&events[0], "new").await;

    assert_eq!(event["isUnread"], true);
}

#[tokio::test]
async fn event_that_was_not_delivered_is_not_unread() {
    let scene = Scene::start(NOON).await;

    scene.report_track(TestTrack::create_person(), 0..=1).await;

    assert_eq!(scene.get_only_event().await["isUnread"], false);
}

#[tokio::test]
async fn dismissal_reaches_the_sockets_of_other_users() {
    let (scene, events) = start_scene_with_alerts(1).await;
    scene.end_events().await;
    let mut socket = scene.org.viewer.join_site(scene.org.site_id).await;

    scene.set_user_state(&events[0], "dismissed").await;

    let message = socket.wait_for_message("event:update").await;
    assert_eq!(message["event"]["userState"], "dismissed");
}

#[tokio::test]
async fn dismiss_all_leaves_alerts_that_were_marked_real() {
    let (scene, events) = start_scene_with_alerts(3).await;
    scene.set_user_state(&events[0], "confirmed").await;

    let dismissal = dismiss_all(&scene).await;

    assert_eq!(dismissal["dismissedCount"], 2);
    assert_eq!(
        list_user_states(&scene).await,
        ["confirmed", "dismissed", "dismissed"]
    );
}

#[tokio::test]
async fn dismiss_all_is_announced_once_and_since_returns_its_events() {
    let (scene, _) = start_scene_with_alerts(2).await;
    scene.end_events().await;
    let change_cursor = scene.get_page("").await["changeCursor"].take();
    let mut socket = scene.org.viewer.join_site(scene.org.site_id).await;

    dismiss_all(&scene).await;

    socket.wait_for_message("event:bulk_update").await;
    let changes = scene.get_page(&format!("since={change_cursor}")).await;
    assert_eq!(changes["events"].as_array().unwrap().len(), 2);
}

#[tokio::test]
async fn undo_of_dismiss_all_leaves_an_earlier_dismissal() {
    let (scene, events) = start_scene_with_alerts(3).await;
    scene.set_user_state(&events[0], "dismissed").await;
    let dismissal = dismiss_all(&scene).await;

    let path = scene.build_events_path("/dismiss-all/undo");
    scene
        .org
        .owner
        .post(&path, dismissal)
        .await
        .expect_success();

    assert_eq!(list_user_states(&scene).await, ["dismissed", "new", "new"]);
}
