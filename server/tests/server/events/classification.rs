use serde_json::json;
use yardlight_protocol::{BoundingBox, ObjectClass};

use super::{INTRUSION_PUSH, NO_PUSHES, VEHICLE_PUSH};
use crate::support::scene::{NIGHT, NOON, Scene, build_right_zone, build_zone};
use crate::support::track::{PERSON_PICTURE, TestTrack};

fn create_animal() -> TestTrack {
    let mut animal = TestTrack::create_false_person();
    animal.object_class = ObjectClass::Animal;
    animal
}

/// Reports a car that arrives at second 0 and stands from second 4 to `last_second`.
async fn park_car(scene: &Scene, last_second: u64) -> TestTrack {
    let mut car = TestTrack::create_car();
    scene.report_points(&mut car, 0..=3).await;
    car.speed = 0.0;
    scene.report_points(&mut car, 4..=last_second).await;
    car
}

#[tokio::test]
async fn person_in_the_zone_after_hours_is_an_intrusion() {
    let scene = Scene::start(NIGHT).await;

    scene.report_track(TestTrack::create_person(), 0..=3).await;

    assert_eq!(scene.list_deliveries().await, ["intrusion: sent"]);
}

#[tokio::test]
async fn person_during_business_hours_is_a_person() {
    let scene = Scene::start(NOON).await;

    scene.report_track(TestTrack::create_person(), 0..=3).await;

    assert_eq!(scene.list_deliveries().await, ["person: disarmed"]);
}

#[tokio::test]
async fn zone_is_tested_at_the_bottom_center_of_the_box() {
    let scene = Scene::start(NIGHT).await;
    let all_but_the_feet = build_zone(&[(0.0, 0.0), (1.0, 0.0), (1.0, 0.58), (0.0, 0.58)]);
    scene.change_rule(json!({ "zone": all_but_the_feet })).await;

    scene.report_track(TestTrack::create_person(), 0..=3).await;

    assert_eq!(scene.list_deliveries().await, ["person: outside_zone"]);
}

#[tokio::test]
async fn zone_that_reaches_the_bottom_border_contains_a_box_that_the_border_cuts() {
    let scene = Scene::start(NIGHT).await;
    scene
        .change_rule(json!({ "zone": build_right_zone(0.25) }))
        .await;
    let mut person = TestTrack::create_person();
    person.bounding_box = BoundingBox::from_edges(0.4, 0.5, 0.6, 1.0);

    scene.report_track(person, 0..=3).await;

    assert_eq!(scene.list_push_titles(), [INTRUSION_PUSH]);
}

#[tokio::test]
async fn intrusion_starts_when_the_person_enters_the_zone() {
    let scene = Scene::start(NIGHT).await;
    scene
        .change_rule(json!({ "zone": build_right_zone(0.69) }))
        .await;

    scene
        .report_track(TestTrack::create_person().with_speed(0.04), 0..=8)
        .await;

    let events = scene.list_events().await;
    assert_eq!(events[1]["type"], "intrusion");
    assert_eq!(events[1]["startedAt"], json!(scene.get_time(5)));
}

#[tokio::test]
async fn leaving_the_zone_starts_no_event() {
    let scene = Scene::start(NIGHT).await;
    scene
        .change_rule(json!({ "zone": build_right_zone(0.4) }))
        .await;

    scene
        .report_track(TestTrack::create_person().with_speed(-0.04), 0..=8)
        .await;

    assert_eq!(scene.list_deliveries().await, ["intrusion: sent"]);
}

#[tokio::test]
async fn animal_is_a_rejected_person_event_labeled_animal() {
    let scene = Scene::start(NIGHT).await;

    scene.report_track(create_animal(), 0..=3).await;

    assert_eq!(scene.list_deliveries().await, ["person: rejected"]);
    assert_eq!(scene.get_only_event().await["labels"], json!(["animal"]));
}

#[tokio::test]
async fn rejected_intruder_that_turns_out_to_be_an_animal_becomes_a_person_event() {
    let scene = Scene::start(NIGHT).await;
    let mut track = TestTrack::create_false_person();
    scene.report_points(&mut track, 0..=1).await;

    track.object_class = ObjectClass::Animal;
    scene.report_track(track, 2..=3).await;

    assert_eq!(scene.list_deliveries().await, ["person: rejected"]);
}

#[tokio::test]
async fn animal_that_turns_out_to_be_a_person_alerts() {
    let scene = Scene::start(NIGHT).await;
    let mut track = create_animal();
    scene.report_points(&mut track, 0..=1).await;

    track.object_class = ObjectClass::Person;
    track.picture = Some(PERSON_PICTURE.clone());
    scene.report_track(track, 2..=3).await;

    assert_eq!(scene.list_push_titles(), [INTRUSION_PUSH]);
}

#[tokio::test]
async fn parked_car_that_a_walker_hides_and_headlights_sweep_alerts_once() {
    let scene = Scene::start(NIGHT).await;
    let mut car = park_car(&scene, 400).await;
    let parked_box = car.bounding_box;

    car.bounding_box.width /= 2.0;
    scene.report_points(&mut car, 401..=405).await;
    car.bounding_box = parked_box.translate(0.1, 0.0);
    scene.report_points(&mut car, 406..=406).await;
    car.bounding_box = parked_box;
    scene.report_track(car, 407..=420).await;

    assert_eq!(scene.list_deliveries().await, ["vehicle: sent"]);
}

#[tokio::test]
async fn parked_car_raises_nothing_when_the_site_becomes_armed() {
    let scene = Scene::start("2027-03-16T17:59:00-05:00").await;

    park_car(&scene, 90).await;

    assert_eq!(scene.list_push_titles(), NO_PUSHES);
}

#[tokio::test]
async fn parked_car_that_starts_to_move_alerts_again() {
    let scene = Scene::start(NIGHT).await;
    let car = park_car(&scene, 90).await;

    scene.report_track(car.with_speed(0.03), 91..=95).await;

    assert_eq!(scene.list_push_titles(), [VEHICLE_PUSH, VEHICLE_PUSH]);
}
