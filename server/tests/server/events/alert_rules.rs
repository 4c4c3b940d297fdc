use serde_json::json;
use yardlight_protocol::Point;
use yardlight_server::alert_rules::Zone;

use crate::support::scene::{NIGHT, Scene, build_right_zone, build_zone};

#[tokio::test]
async fn new_camera_has_every_toggle_on_and_no_zone() {
    let scene = Scene::start(NIGHT).await;

    let path = format!("/sites/{}/alert-rules", scene.org.site_id);
    let rules = scene.org.viewer.get(&path).await.expect_success();

    let expected_rule = json!({
        "id": scene.camera_id, "cameraId": scene.camera_id,
        "vehicles": true, "intruders": true, "loitering": true,
        "afterHoursOnly": false, "loiterSeconds": 60, "zone": null,
    });
    assert_eq!(rules[0], expected_rule);
}

#[tokio::test]
async fn saved_rule_is_read_back() {
    let scene = Scene::start(NIGHT).await;
    let changes = json!({ "vehicles": false, "loiterSeconds": 600, "zone": build_right_zone(0.5) });
    let expected_rule = scene.build_rule(changes.clone()).await;

    scene.change_rule(changes).await;

    assert_eq!(scene.build_rule(json!({})).await, expected_rule);
}

#[tokio::test]
async fn invalid_rule_is_refused_with_its_field_and_changes_nothing() {
    let scene = Scene::start(NIGHT).await;
    let saved_rule = scene.build_rule(json!({})).await;
    let cases = [
        (
            "zone",
            build_zone(&[(0.0, 0.0), (1.0, 1.0)]),
            "3 to 20 points",
        ),
        ("zone", build_zone(&[(0.5, 0.5); 21]), "3 to 20 points"),
        (
            "zone",
            build_zone(&[(0.0, 0.0), (1.1, 0.0), (1.0, 1.0)]),
            "from 0 to 1",
        ),
        (
            "zone",
            build_zone(&[(0.0, 0.0), (1.0, 1.0), (1.0, 0.0), (0.0, 0.5)]),
            "edges cross",
        ),
        (
            "zone",
            build_zone(&[(0.0, 0.0), (0.5, 0.5), (1.0, 1.0)]),
            "too small",
        ),
        ("loiterSeconds", json!(29), "30 to 600"),
        ("loiterSeconds", json!(601), "30 to 600"),
    ];

    for (field, value, expected_text) in cases {
        let response = scene
            .put_rule(json!({ "vehicles": false, field: value }))
            .await;
        response.assert_invalid_field(field);
        let message = response.body["fields"][field].as_str().unwrap();
        assert!(message.contains(expected_text), "{message}");
    }

    assert_eq!(scene.build_rule(json!({})).await, saved_rule);
}

#[test]
fn concave_zone_does_not_contain_its_notch() {
    let corners = [(0.1, 0.1), (0.5, 0.6), (0.9, 0.1), (0.9, 0.9), (0.1, 0.9)];
    let zone = Zone(corners.map(|(x, y)| Point { x, y }).to_vec());

    assert!(zone.contains(Point { x: 0.15, y: 0.3 }));
    assert!(!zone.contains(Point { x: 0.5, y: 0.3 }));
}

#[tokio::test]
async fn viewer_cannot_change_or_copy_a_rule() {
    let scene = Scene::start(NIGHT).await;
    let (viewer, rule) = (&scene.org.viewer, scene.build_rule(json!({})).await);
    let copy = json!({ "cameraIds": scene.gateway.camera_ids });

    viewer
        .put(&scene.build_rule_path(""), rule)
        .await
        .assert_error(403, "forbidden");
    viewer
        .post(&scene.build_rule_path("/copy"), copy)
        .await
        .assert_error(403, "forbidden");
}

#[tokio::test]
async fn copy_replaces_everything_but_the_zone() {
    let scene = Scene::start(NIGHT).await;
    scene
        .change_rule(json!({ "vehicles": false, "zone": build_right_zone(0.5) }))
        .await;
    let target_id = scene.gateway.camera_ids[1];

    let copy = json!({ "cameraIds": [target_id] });
    scene
        .org
        .owner
        .post(&scene.build_rule_path("/copy"), copy)
        .await
        .expect_success();

    let target_rule = scene
        .org
        .owner
        .get(&format!("/cameras/{target_id}/alert-rule"))
        .await
        .body;
    assert_eq!(target_rule["vehicles"], false);
    assert_eq!(target_rule["zone"], json!(null));
}

#[tokio::test]
async fn copy_to_the_camera_of_another_site_is_refused_and_changes_nothing() {
    let mut scene = Scene::start(NIGHT).await;
    scene.change_rule(json!({ "vehicles": false })).await;
    let other_org = scene.app.create_org().await;
    let other_gateway = scene.app.pair_gateway(&other_org, &["Yard"]).await;

    let copy = json!({ "cameraIds": [scene.gateway.camera_ids[1], other_gateway.camera_ids[0]] });
    let response = scene
        .org
        .owner
        .post(&scene.build_rule_path("/copy"), copy)
        .await;

    response.assert_invalid_field("cameraIds");
    scene.camera_id = scene.gateway.camera_ids[1];
    assert_eq!(scene.build_rule(json!({})).await["vehicles"], true);
}
