use serde_json::json;
use yardlight_server::orgs::PlanStatus;
use yardlight_server::plan::{PlanChange, change_plan};

use super::{INTRUSION_PUSH, LOITERING_PUSH, NO_PUSHES};
use crate::support::monitoring_center::TestCenter;
use crate::support::scene::{NIGHT, NOON, Scene};
use crate::support::track::TestTrack;

async fn set_plan_status(scene: &Scene, status: PlanStatus) {
    let change = PlanChange {
        status: Some(status),
        ..PlanChange::default()
    };
    let mut transaction = scene.app.state.database.begin().await.unwrap();
    change_plan(&mut transaction, scene.org.id, change, scene.app.now())
        .await
        .unwrap();
    transaction.commit().await.unwrap();
}

/// Starts a scene that a monitoring center watches around the clock.
pub async fn start_monitored_scene(time: &str) -> (Scene, TestCenter) {
    let center = TestCenter::start().await;
    let scene = Scene::start_with(time, |config| {
        config.monitoring_center = center.config.clone()
    })
    .await;
    let path = format!("/sites/{}/monitoring", scene.org.site_id);
    scene
        .org
        .owner
        .put(&path, json!({ "mode": "always" }))
        .await
        .expect_success();
    (scene, center)
}

#[tokio::test]
async fn acceptance_check_3_verified_vehicle_is_neither_pushed_nor_listed_when_vehicles_are_off() {
    let scene = Scene::start(NIGHT).await;
    scene.change_rule(json!({ "vehicles": false })).await;

    scene.report_track(TestTrack::create_car(), 0..=8).await;

    let event = scene.get_only_event().await;
    assert_eq!(event["aiVerdict"], "verified");
    assert_eq!(event["delivery"]["reason"], "type_disabled");
    assert_eq!(scene.list_push_titles(), NO_PUSHES);
    assert_eq!(scene.get_page("").await["events"], json!([]));
}

#[tokio::test]
async fn acceptance_check_5_exception_that_disarms_today_stops_an_intrusion_push() {
    let scene = Scene::start(NIGHT).await;
    let exception = json!({ "from": "2027-03-16", "to": "2027-03-16", "armed": false });
    scene.post_arming("/exceptions", exception).await;

    scene.report_track(TestTrack::create_person(), 0..=3).await;

    assert_eq!(scene.list_deliveries().await, ["intrusion: disarmed"]);
    assert_eq!(scene.list_push_titles(), NO_PUSHES);
}

#[tokio::test]
async fn push_names_the_camera_the_site_and_the_site_time() {
    let scene = Scene::start(NIGHT).await;

    scene.report_track(TestTrack::create_person(), 0..=3).await;

    let push = &scene.list_alert_pushes()[0];
    assert_eq!(push.title, "Intrusion at Loading Dock");
    assert_eq!(
        push.body,
        "North Yard, 10:00 PM CDT. A person in red entered the area after hours."
    );
    assert_eq!(push.data["eventId"], scene.get_only_event().await["id"]);
}

#[tokio::test]
async fn delivery_counts_people_and_not_phones() {
    let scene = Scene::start(NIGHT).await;
    scene.app.register_phone(&scene.org.viewer).await;
    let second_session = scene.app.sign_in(&scene.org.viewer.email).await;
    scene.app.register_phone(&second_session).await;

    scene.report_track(TestTrack::create_person(), 0..=3).await;

    let event = scene.get_only_event().await;
    assert_eq!(event["delivery"]["recipientCount"], 2);
}

#[tokio::test]
async fn after_hours_only_rule_is_silent_at_an_armed_site_that_is_open() {
    let scene = Scene::start(NOON).await;
    scene.change_rule(json!({ "afterHoursOnly": true })).await;
    scene
        .post_arming("/override", json!({ "armed": true }))
        .await;

    scene
        .report_track(TestTrack::create_person(), 60..=63)
        .await;

    assert_eq!(scene.list_deliveries().await, ["person: business_hours"]);
}

#[tokio::test]
async fn after_hours_only_rule_alerts_on_a_holiday() {
    let scene = Scene::start(NOON).await;
    scene.change_rule(json!({ "afterHoursOnly": true })).await;
    let holiday = json!({ "from": "2027-03-16", "to": "2027-03-16", "armed": true, "isBusinessClosed": true });
    scene.post_arming("/exceptions", holiday).await;

    scene.report_track(TestTrack::create_person(), 0..=3).await;

    assert_eq!(scene.list_push_titles(), [INTRUSION_PUSH]);
}

#[tokio::test]
async fn intruders_toggle_also_governs_person_events() {
    let scene = Scene::start(NOON).await;
    scene.change_rule(json!({ "intruders": false })).await;

    scene.report_track(TestTrack::create_person(), 0..=3).await;

    assert_eq!(scene.list_deliveries().await, ["person: type_disabled"]);
}

#[tokio::test]
async fn person_who_enters_at_17_58_and_stays_alerts_at_18_00() {
    let scene = Scene::start("2027-03-16T17:58:00-05:00").await;
    let mut person = TestTrack::create_person();
    scene.report_points(&mut person, 0..=119).await;
    assert_eq!(scene.list_push_titles(), NO_PUSHES);

    scene.report_points(&mut person, 120..=120).await;

    assert_eq!(scene.list_push_titles(), [INTRUSION_PUSH, LOITERING_PUSH]);
}

#[tokio::test]
async fn arming_the_site_delivers_the_event_that_is_open() {
    let scene = Scene::start(NOON).await;
    let mut person = TestTrack::create_person();
    scene.report_points(&mut person, 0..=5).await;

    scene
        .post_arming("/override", json!({ "armed": true }))
        .await;
    scene.report_track(person, 6..=50).await;

    assert_eq!(scene.list_deliveries().await, ["person: sent"]);
}

#[tokio::test]
async fn conditions_are_those_of_the_event_time_and_not_of_its_arrival() {
    let scene = Scene::start("2027-03-16T07:59:00-05:00").await;
    scene.advance_to(180).await;

    scene.report_track(TestTrack::create_person(), 0..=3).await;

    assert_eq!(scene.list_push_titles(), [INTRUSION_PUSH]);
}

#[tokio::test]
async fn event_during_an_inactive_plan_is_stored_and_not_pushed() {
    let scene = Scene::start(NIGHT).await;
    set_plan_status(&scene, PlanStatus::Inactive).await;

    scene.report_track(TestTrack::create_person(), 0..=3).await;

    set_plan_status(&scene, PlanStatus::Active).await;
    assert_eq!(scene.list_deliveries().await, ["intrusion: plan_inactive"]);
    assert_eq!(scene.list_push_titles(), NO_PUSHES);
}

#[tokio::test]
async fn monitoring_center_gets_the_event_of_a_disarmed_site_once() {
    let (scene, center) = start_monitored_scene(NOON).await;

    scene.report_track(TestTrack::create_person(), 0..=40).await;

    assert_eq!(center.list_webhooks("event.detected").len(), 1);
    assert_eq!(scene.list_push_titles(), NO_PUSHES);
}

#[tokio::test]
async fn monitoring_center_gets_no_rejected_event() {
    let (scene, center) = start_monitored_scene(NIGHT).await;

    scene
        .report_track(TestTrack::create_false_person(), 0..=3)
        .await;

    assert_eq!(center.list_webhooks("event.detected").len(), 0);
}
