use serde_json::json;
use yardlight_protocol::{Timestamp, UploadContent};

use super::fixture::{DAY, Fixture, SECOND, get_text};

fn build_query(from: Timestamp, to: Timestamp) -> String {
    format!("from={from}&to={to}")
}

#[tokio::test]
async fn coverage_stops_at_90_days() {
    let fixture = Fixture::start().await;
    let now = fixture.app.now();

    let response = fixture
        .get_camera_route(&format!(
            "/timeline/coverage?{}",
            build_query(now - DAY * 100, now)
        ))
        .await;

    let from: Timestamp = get_text(&response.expect_success()["spans"][0], "from")
        .parse()
        .unwrap();
    assert!((now - DAY * 90..=fixture.app.now() - DAY * 90).contains(&from));
}

#[tokio::test]
async fn reversed_range_is_refused() {
    let fixture = Fixture::start().await;
    let query = build_query(fixture.app.now(), fixture.app.now() - DAY);

    for route in ["coverage", "events"] {
        fixture
            .get_camera_route(&format!("/timeline/{route}?{query}"))
            .await
            .assert_invalid_field("to");
    }
}

#[tokio::test]
async fn preview_url_gives_the_frame_at_a_time() {
    let fixture = Fixture::start().await;
    let at = fixture.app.now();
    let coverage = fixture
        .get_camera_route(&format!("/timeline/coverage?{}", build_query(at - DAY, at)))
        .await;

    let url = format!(
        "{}?at={at}",
        get_text(&coverage.expect_success(), "previewUrl")
    );

    assert_eq!(
        fixture.download_content(&url).await,
        UploadContent::Preview { at }
    );
}

#[tokio::test]
async fn crowded_timeline_is_thinned_without_hiding_a_rare_type() {
    let fixture = Fixture::start().await;
    let now = fixture.app.now();
    fixture.insert_history("vehicle", 1_200, now).await;
    let intrusion_id = fixture.create_ended_alert(SECOND * 605).await;

    let query = build_query(now - SECOND * 1_200, now);
    let events = fixture
        .get_camera_route(&format!("/timeline/events?{query}"))
        .await
        .expect_success();

    let events = events.as_array().unwrap();
    assert!(
        (100..=121).contains(&events.len()),
        "{} events",
        events.len()
    );
    assert_eq!(events.last().unwrap()["id"], json!(intrusion_id));
}

#[tokio::test]
async fn adjacent_events_are_the_nearest_of_any_type() {
    let fixture = Fixture::start().await;
    let at = fixture.app.now() - DAY * 3;
    fixture.insert_history("vehicle", 5, at).await;
    fixture.create_ended_alert(DAY * 4).await;
    let next_id = fixture.create_ended_alert(DAY * 2).await;
    fixture.insert_history("person", 5, fixture.app.now()).await;

    let events = fixture
        .get_camera_route(&format!("/timeline/adjacent-events?at={at}"))
        .await
        .expect_success();

    assert_eq!(events["previous"]["startedAt"], json!(at - SECOND));
    assert_eq!(events["next"]["id"], json!(next_id));
}

#[tokio::test]
async fn previous_event_stops_at_90_days() {
    let fixture = Fixture::start().await;
    fixture.create_ended_alert(DAY * 91).await;

    let response = fixture
        .get_camera_route(&format!(
            "/timeline/adjacent-events?at={}",
            fixture.app.now()
        ))
        .await;

    assert_eq!(
        response.expect_success(),
        json!({ "previous": null, "next": null })
    );
}
