use serde_json::{Value, json};

use crate::support::scene::{NIGHT, Scene, build_right_zone};
use crate::support::track::TestTrack;

const DAY: u64 = 24 * 3600;

async fn preview_rule(scene: &Scene, changes: Value) -> Value {
    let (path, rule) = (
        scene.build_rule_path("/preview"),
        scene.build_rule(changes).await,
    );
    scene.org.owner.post(&path, rule).await.expect_success()
}

/// A night with a car, a pair of people at the left, a false track, and a person who stays for
/// 70 seconds in two tracks: four alerts under the default rule.
async fn start_busy_scene() -> Scene {
    let scene = Scene::start(NIGHT).await;
    scene.report_track(TestTrack::create_car(), 0..=8).await;
    for _ in 0..2 {
        scene
            .report_track(TestTrack::create_person().with_position(0.1), 60..=70)
            .await;
    }
    scene
        .report_track(TestTrack::create_false_person(), 120..=125)
        .await;
    scene
        .report_track(TestTrack::create_person(), 200..=230)
        .await;
    scene
        .report_track(TestTrack::create_person(), 240..=270)
        .await;
    scene
}

#[tokio::test]
async fn preview_of_the_saved_rule_counts_the_pushes_that_were_sent() {
    let scene = start_busy_scene().await;

    let preview = preview_rule(&scene, json!({})).await;

    assert_eq!(scene.list_alert_pushes().len(), 4);
    assert_eq!(
        (&preview["alertCount"], &preview["savedRuleAlertCount"]),
        (&json!(4), &json!(4))
    );
}

#[tokio::test]
async fn preview_applies_each_setting_without_saving_it() {
    let scene = start_busy_scene().await;
    let cases = [
        (json!({ "vehicles": false }), 3),
        (json!({ "intruders": false }), 2),
        (json!({ "loiterSeconds": 90 }), 3),
        (json!({ "zone": build_right_zone(0.4) }), 3),
        (json!({ "zone": build_right_zone(0.7) }), 1),
    ];

    for (changes, expected_count) in cases {
        let preview = preview_rule(&scene, changes.clone()).await;
        assert_eq!(preview["alertCount"], expected_count, "{changes}");
        assert_eq!(preview["savedRuleAlertCount"], 4);
    }
}

#[tokio::test]
async fn preview_counts_alerts_that_the_saved_rule_suppressed() {
    let scene = Scene::start(NIGHT).await;
    scene.change_rule(json!({ "vehicles": false })).await;
    scene.report_track(TestTrack::create_car(), 0..=8).await;

    let preview = preview_rule(&scene, json!({ "vehicles": true })).await;

    assert_eq!(
        (&preview["alertCount"], &preview["savedRuleAlertCount"]),
        (&json!(1), &json!(0))
    );
}

#[tokio::test]
async fn preview_covers_7_days_in_site_time() {
    let scene = Scene::start(NIGHT).await;
    for seconds in [0, DAY, 7 * DAY] {
        scene
            .report_track(TestTrack::create_person(), seconds..=seconds)
            .await;
    }

    let preview = preview_rule(&scene, json!({})).await;

    let days = preview["days"].as_array().unwrap();
    let daily_counts: Vec<_> = days.iter().map(|day| day["alertCount"].clone()).collect();
    assert_eq!(daily_counts, [1, 0, 0, 0, 0, 0, 1]);
    assert_eq!(days[0]["date"], "2027-03-17");
}
