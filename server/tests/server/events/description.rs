use serde_json::{Value, json};
use yardlight_protocol::{Color, ObjectClass};

use crate::support::scene::{NIGHT, NOON, Scene};
use crate::support::track::TestTrack;

/// Returns the labels of a daytime event that has only `track`.
async fn get_labels(track: TestTrack, last_second: u64) -> Value {
    let scene = Scene::start(NOON).await;
    scene.report_track(track, 0..=last_second).await;
    scene.get_only_event().await["labels"].take()
}

#[tokio::test]
async fn labels_name_the_object_its_color_and_its_bag() {
    let mut person = TestTrack::create_person();
    person.has_bag = true;

    assert_eq!(
        get_labels(person, 3).await,
        json!(["person", "red", "backpack"])
    );
}

#[tokio::test]
async fn vehicle_that_crosses_the_view_is_neither_arriving_nor_leaving() {
    let labels = get_labels(TestTrack::create_car(), 8).await;

    assert_eq!(labels, json!(["vehicle", "car", "white"]));
}

#[tokio::test]
async fn person_who_walks_in_from_the_border_is_arriving() {
    let walker = TestTrack::create_person()
        .with_position(0.0)
        .with_speed(0.09);

    assert_eq!(
        get_labels(walker, 5).await,
        json!(["person", "red", "arriving"])
    );
}

#[tokio::test]
async fn person_who_walks_out_to_the_border_is_leaving() {
    let walker = TestTrack::create_person()
        .with_position(0.45)
        .with_speed(-0.09);

    assert_eq!(
        get_labels(walker, 5).await,
        json!(["person", "red", "leaving"])
    );
}

#[tokio::test]
async fn person_who_covers_two_body_lengths_a_second_is_running() {
    let runner = TestTrack::create_person()
        .with_position(0.0)
        .with_speed(0.235);

    assert_eq!(
        get_labels(runner, 4).await,
        json!(["person", "red", "running"])
    );
}

#[tokio::test]
async fn person_who_jogs_at_1_4_body_lengths_a_second_is_running() {
    let jogger = TestTrack::create_person()
        .with_position(0.1)
        .with_speed(0.16);

    assert_eq!(
        get_labels(jogger, 4).await,
        json!(["person", "red", "running"])
    );
}

#[tokio::test]
async fn person_who_walks_briskly_at_1_1_body_lengths_a_second_is_not_running() {
    let walker = TestTrack::create_person()
        .with_position(0.1)
        .with_speed(0.125);

    assert_eq!(get_labels(walker, 4).await, json!(["person", "red"]));
}

#[tokio::test]
async fn car_that_stops_for_20_seconds_arrived_and_parked() {
    let scene = Scene::start(NIGHT).await;
    let mut car = TestTrack::create_car();
    scene.report_points(&mut car, 0..=3).await;

    scene.report_track(car.with_speed(0.0), 4..=34).await;

    let event = scene.get_only_event().await;
    assert_eq!(
        event["labels"],
        json!(["vehicle", "car", "white", "arriving", "parked"])
    );
    assert_eq!(
        event["aiNote"],
        "A white car arrived and parked after hours."
    );
}

#[tokio::test]
async fn note_counts_a_group_and_gives_its_clothing_and_stay() {
    let scene = Scene::start(NIGHT).await;

    for _ in 0..2 {
        let mut person = TestTrack::create_person();
        person.color = Some(Color::Black);
        scene.report_track(person, 0..=24).await;
    }

    let event = &scene.end_events().await[0];
    assert_eq!(
        event["labels"],
        json!(["person", "black", "group", "intrusion"])
    );
    assert_eq!(
        event["aiNote"],
        "Two people in dark clothing entered the area after hours and stayed 24 seconds."
    );
}

#[tokio::test]
async fn tracks_in_sequence_are_not_a_group() {
    let scene = Scene::start(NOON).await;

    scene.report_track(TestTrack::create_person(), 0..=4).await;
    scene.report_track(TestTrack::create_person(), 8..=12).await;

    assert_eq!(
        scene.get_only_event().await["labels"],
        json!(["person", "red"])
    );
}

#[tokio::test]
async fn rejected_track_adds_nothing_to_a_verified_event() {
    let scene = Scene::start(NOON).await;
    let mut false_person = TestTrack::create_false_person();
    false_person.color = Some(Color::Gray);

    scene.report_track(TestTrack::create_person(), 0..=4).await;
    scene.report_track(false_person, 0..=4).await;

    assert_eq!(
        scene.get_only_event().await["labels"],
        json!(["person", "red"])
    );
}

#[tokio::test]
async fn note_names_each_of_two_vehicles() {
    let scene = Scene::start(NOON).await;
    let mut truck = TestTrack::create_car();
    (truck.object_class, truck.color) = (ObjectClass::Truck, Some(Color::Orange));

    scene.report_track(TestTrack::create_car(), 0..=8).await;
    scene.report_track(truck, 2..=10).await;

    assert_eq!(
        scene.end_events().await[0]["aiNote"],
        "A white car and an orange truck drove by during business hours."
    );
}

#[tokio::test]
async fn loitering_note_gives_the_whole_dwell_time() {
    let scene = Scene::start(NIGHT).await;

    scene.report_track(TestTrack::create_person(), 0..=90).await;

    assert_eq!(
        scene.end_events().await[1]["aiNote"],
        "A person in red stayed for 1 minute 30 seconds after hours."
    );
}
