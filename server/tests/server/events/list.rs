use serde_json::{Value, json};

use crate::support::scene::{NIGHT, Scene, build_event_path, build_right_zone};
use crate::support::track::TestTrack;

const HOUR: u64 = 3600;

/// A scene with an intrusion, a rejected intrusion, a person outside the zone, and on the second
/// camera a vehicle, one minute apart.
async fn start_mixed_scene() -> Scene {
    let mut scene = Scene::start(NIGHT).await;
    scene
        .change_rule(json!({ "zone": build_right_zone(0.4) }))
        .await;
    scene.report_track(TestTrack::create_person(), 0..=1).await;
    scene
        .report_track(TestTrack::create_false_person(), 60..=61)
        .await;
    scene
        .report_track(TestTrack::create_person().with_position(0.1), 120..=121)
        .await;
    scene.camera_id = scene.gateway.camera_ids[1];
    scene.report_track(TestTrack::create_car(), 180..=181).await;
    scene
}

fn list_field(page: &Value, field: &str) -> Vec<Value> {
    let events = page["events"].as_array().unwrap();
    events.iter().map(|event| event[field].clone()).collect()
}

async fn assert_start_times(scene: &Scene, query: &str, expected_seconds: &[u64]) {
    let expected_times = expected_seconds
        .iter()
        .map(|&seconds| json!(scene.get_time(seconds)));
    let page = scene.get_page(query).await;
    assert_eq!(
        list_field(&page, "startedAt"),
        Vec::from_iter(expected_times),
        "{query}"
    );
}

#[tokio::test]
async fn each_filter_lists_its_events_newest_first() {
    let scene = start_mixed_scene().await;
    let dock_camera_id = scene.gateway.camera_ids[0];
    let (from, to) = (scene.get_time(60), scene.get_time(180));
    let cases: [(&str, &[u64]); 10] = [
        ("", &[180, 0]),
        ("scope=all", &[180, 120, 60, 0]),
        ("scope=not_rejected", &[180, 120, 0]),
        ("scope=rejected", &[60]),
        ("scope=unread&type=vehicle", &[180]),
        ("type=intrusion", &[0]),
        ("scope=all&type=intrusion", &[60, 0]),
        (&format!("cameraId={dock_camera_id}"), &[0]),
        (
            &format!("scope=all&type=person&cameraId={dock_camera_id}"),
            &[120],
        ),
        (&format!("scope=all&from={from}&to={to}"), &[120, 60]),
    ];

    for (query, expected_seconds) in cases {
        assert_start_times(&scene, query, expected_seconds).await;
    }
}

#[tokio::test]
async fn event_stays_listed_after_its_type_is_turned_off() {
    let scene = Scene::start(NIGHT).await;
    scene.report_track(TestTrack::create_car(), 0..=1).await;

    scene.change_rule(json!({ "vehicles": false })).await;

    assert_start_times(&scene, "", &[0]).await;
}

#[tokio::test]
async fn hour_filter_has_both_1_30_ams_of_the_day_that_daylight_saving_ends() {
    let scene = Scene::start("2026-11-01T00:30:00-05:00").await;
    for seconds in [0, HOUR, 2 * HOUR, 3 * HOUR, 26 * HOUR] {
        scene
            .report_track(TestTrack::create_person(), seconds..=seconds)
            .await;
    }

    assert_start_times(&scene, "weekday=0&hour=1", &[2 * HOUR, HOUR]).await;
    assert_start_times(&scene, "hour=1", &[26 * HOUR, 2 * HOUR, HOUR]).await;
}

#[tokio::test]
async fn pages_have_no_gap_between_events_with_the_same_start() {
    let scene = Scene::start(NIGHT).await;
    scene.report_track(TestTrack::create_person(), 0..=1).await;
    scene.report_track(TestTrack::create_car(), 0..=1).await;
    scene.report_track(TestTrack::create_car(), 60..=61).await;

    let first_page = scene.get_page("limit=2").await;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = scene.get_page(&format!("limit=2&cursor={cursor}")).await;

    let paged_ids = [
        list_field(&first_page, "id"),
        list_field(&second_page, "id"),
    ]
    .concat();
    assert_eq!(paged_ids, list_field(&scene.get_page("").await, "id"));
    assert_eq!(second_page["nextCursor"], json!(null));
}

#[tokio::test]
async fn since_returns_an_old_event_that_changed() {
    let scene = start_mixed_scene().await;
    let oldest_event = scene.end_events().await.remove(0);
    let change_cursor = scene.get_page("").await["changeCursor"].take();

    scene.set_user_state(&oldest_event, "dismissed").await;

    assert_start_times(&scene, &format!("since={change_cursor}"), &[0]).await;
}

#[tokio::test]
async fn since_pages_through_every_event_whatever_its_scope() {
    let scene = start_mixed_scene().await;
    scene.end_events().await;

    let first_page = scene.get_page("since=0&limit=3").await;
    let second_page = scene
        .get_page(&format!("since={}", first_page["changeCursor"]))
        .await;

    assert_eq!(
        (list_field(&first_page, "id").len(), &first_page["hasMore"]),
        (3, &json!(true))
    );
    assert_eq!(
        (
            list_field(&second_page, "id").len(),
            &second_page["hasMore"]
        ),
        (1, &json!(false))
    );
}

#[tokio::test]
async fn counts_cover_the_last_24_hours_except_for_unread_alerts() {
    let scene = start_mixed_scene().await;
    scene.app.clock.set_time(scene.get_time(24 * HOUR + 1));

    let response = scene
        .org
        .viewer
        .get(&scene.build_events_path("/counts"))
        .await;

    let expected_counts = json!({ "unreadCount": 2, "listedCount": 1, "rejectedCount": 1 });
    assert_eq!(response.expect_success(), expected_counts);
}

#[tokio::test]
async fn invalid_filter_is_refused_with_the_name_of_its_parameter() {
    let scene = Scene::start(NIGHT).await;
    let reversed_range = format!("from={}&to={}", scene.get_time(1), scene.get_time(0));
    let cases = [
        ("hour=24", "hour"),
        ("weekday=7", "weekday"),
        ("limit=201", "limit"),
        ("cursor=next", "cursor"),
        ("type=animal", "type"),
        (&reversed_range, "to"),
    ];

    for (query, expected_name) in cases {
        let response = scene
            .org
            .owner
            .get(&scene.build_events_path(&format!("?{query}")))
            .await;
        response.assert_error(422, "validation_failed");
        assert!(
            response.body["message"]
                .as_str()
                .unwrap()
                .contains(&format!("{expected_name}:"))
        );
    }
}

#[tokio::test]
async fn events_are_not_found_for_another_org() {
    let scene = Scene::start(NIGHT).await;
    scene.report_track(TestTrack::create_person(), 0..=1).await;
    let event_path = build_event_path(&scene.get_only_event().await);
    let outsider = scene.app.create_org().await.owner;

    let responses = [
        outsider.get(&scene.build_events_path("")).await,
        outsider.get(&event_path).await,
        outsider.get(&format!("{event_path}/snapshot")).await,
        outsider
            .patch(&event_path, json!({ "userState": "dismissed" }))
            .await,
    ];

    for response in responses {
        response.assert_error(404, "not_found");
    }
}
