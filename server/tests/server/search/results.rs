use std::time::Duration;

use serde_json::json;
use yardlight_protocol::{Color, ObjectClass};
use yardlight_server::events::{AiVerdict, EventType};
use yardlight_server::tracks::Behavior;

use super::api_support::{LAST_NIGHT, NOW, THIS_MORNING};
use crate::support::sighting::{Sighting, SiteHistory};

fn build_car() -> Sighting {
    Sighting::of_car(THIS_MORNING)
}

fn build_person() -> Sighting {
    Sighting::of_person(THIS_MORNING)
}

#[tokio::test]
async fn a_result_has_its_clip_its_best_moment_and_the_detector_score() {
    let site = SiteHistory::start(NOW).await;
    let event_id = site.add_sighting(build_car()).await;

    let result = &site.post_search(json!({ "text": "find white cars" })).await[0];

    assert_eq!(result["clipKey"], format!("{event_id}.mp4"));
    assert_eq!(result["at"], "2027-03-16T14:00:01.000Z");
    assert_eq!(result["confidence"], 0.75);
    assert_eq!(result["cameraName"], "Front Gate");
    assert!(
        result["thumbnailUrl"]
            .as_str()
            .unwrap()
            .contains(&format!("{event_id}.jpg?"))
    );
}

#[tokio::test]
async fn attributes_belong_to_one_track() {
    let site = SiteHistory::start(NOW).await;
    let event_id = site
        .add_sighting(Sighting {
            color: Some(Color::Red),
            ..build_car()
        })
        .await;
    let white_truck = Sighting {
        object_class: ObjectClass::Truck,
        ..build_car()
    };
    site.link_track(event_id, site.insert_track(&white_truck).await)
        .await;

    assert_eq!(site.find_events("white car").await, []);
    assert_eq!(site.find_events("white truck").await, [event_id]);
    assert_eq!(site.find_events("vehicles").await, [event_id]);
}

#[tokio::test]
async fn uncertain_matches_rank_below_exact_ones_and_say_why() {
    let site = SiteHistory::start(NOW).await;
    let gray_car = Sighting {
        color: Some(Color::Gray),
        ..build_car()
    };
    site.add_sighting(Sighting {
        verdict: AiVerdict::Rejected,
        ..gray_car.clone()
    })
    .await;
    site.add_sighting(Sighting {
        color: None,
        score: 1.0,
        ..build_car()
    })
    .await;
    site.add_sighting(Sighting {
        score: 1.0,
        ..build_car()
    })
    .await;
    site.add_sighting(Sighting {
        score: 0.625,
        ..gray_car.clone()
    })
    .await;
    site.add_sighting(gray_car).await;

    let results = site.post_search(json!({ "text": "silver cars" })).await;

    let ranking: Vec<_> = results
        .iter()
        .map(|result| json!([result["quality"], result["confidence"]]))
        .collect();
    let expected = json!([
        ["exact", 0.75],
        ["exact", 0.625],
        ["may_be_silver", 0.5],
        ["color_unknown", 0.4],
        ["rejected", 0.1875]
    ]);
    assert_eq!(json!(ranking), expected);
}

#[tokio::test]
async fn an_animal_is_an_exact_match_although_its_event_is_rejected() {
    let site = SiteHistory::start(NOW).await;
    site.add_sighting(Sighting {
        object_class: ObjectClass::Animal,
        verdict: AiVerdict::Rejected,
        ..build_person()
    })
    .await;

    assert_eq!(
        site.post_search(json!({ "text": "dogs" })).await[0]["quality"],
        "exact"
    );
}

#[tokio::test]
async fn a_person_with_a_carried_or_ridden_object_needs_both() {
    let site = SiteHistory::start(NOW).await;
    site.add_sighting(build_person()).await;
    let with_bag = site
        .add_sighting(Sighting {
            has_bag: true,
            ..build_person()
        })
        .await;
    let cyclist = site
        .add_sighting(Sighting {
            object_class: ObjectClass::Bicycle,
            ..build_person()
        })
        .await;

    assert_eq!(
        site.find_events("someone with a backpack").await,
        [with_bag]
    );
    assert_eq!(site.find_events("someone on a bike").await, [cyclist]);
}

#[tokio::test]
async fn each_kind_of_term_selects_and_excludes() {
    let site = SiteHistory::start(NOW).await;
    let plain = site.add_sighting(build_car()).await;
    let marked = Sighting {
        camera_index: 1,
        object_class: ObjectClass::Truck,
        color: Some(Color::Red),
        behaviors: &[Behavior::Arriving, Behavior::Parked],
        is_after_hours: true,
        ..build_car()
    };
    let marked = site.add_sighting(marked).await;

    for term in ["trucks", "red", "parked", "at the dock", "after hours"] {
        assert_eq!(site.find_events(term).await, [marked], "{term}");
        assert_eq!(
            site.find_events(&format!("not {term}")).await,
            [plain],
            "not {term}"
        );
    }
}

#[tokio::test]
async fn time_words_use_the_site_zone() {
    let site = SiteHistory::start(NOW).await;
    // This is already March 16 in UTC.
    let last_night = site.add_sighting(Sighting::of_car(LAST_NIGHT)).await;
    site.add_sighting(build_car()).await;

    assert_eq!(site.find_events("cars yesterday").await, [last_night]);
}

#[tokio::test]
async fn a_track_that_lasts_into_the_range_opens_at_the_start_of_the_range() {
    let site = SiteHistory::start(NOW).await;
    site.add_sighting(Sighting {
        duration: Duration::from_mins(4),
        ..build_person()
    })
    .await;

    let results = site
        .post_search(json!({ "text": "people since 9:02am" }))
        .await;

    assert_eq!(results[0]["at"], "2027-03-16T14:02:00.000Z");
    assert_eq!(site.find_events("people since 9:05am").await, []);
}

#[tokio::test]
async fn a_track_with_two_events_gives_the_one_that_was_asked_for() {
    let site = SiteHistory::start(NOW).await;
    let loiterer = Sighting {
        behaviors: &[Behavior::Loitering, Behavior::Intrusion],
        ..build_person()
    };
    let track_id = site.insert_track(&loiterer).await;
    let mut event_ids = Vec::new();
    for event_type in [EventType::Intrusion, EventType::Loitering] {
        let event_id = site
            .insert_event(&Sighting {
                event_type,
                ..loiterer.clone()
            })
            .await;
        site.link_track(event_id, track_id).await;
        event_ids.push(event_id);
    }

    assert_eq!(site.find_events("intruders").await, [event_ids[0]]);
    assert_eq!(site.find_events("loitering").await, [event_ids[1]]);
}

#[tokio::test]
async fn finds_a_track_by_an_attribute_that_a_later_report_changed() {
    let site = SiteHistory::start(NOW).await;
    let event_id = site.add_sighting(build_car()).await;

    let update = "UPDATE tracks SET color = 'red'";
    site.app.execute_sql(update).await;

    assert_eq!(site.find_events("red cars").await, [event_id]);
}

#[tokio::test]
async fn returns_the_newest_fifty_matches() {
    let site = SiteHistory::start(NOW).await;
    let oldest = site
        .add_sighting(Sighting {
            score: 1.0,
            ..Sighting::of_car(LAST_NIGHT)
        })
        .await;
    for _ in 0..50 {
        site.add_sighting(build_car()).await;
    }

    let event_ids = site.find_events("cars").await;

    assert_eq!(event_ids.len(), 50);
    assert!(!event_ids.contains(&oldest));
}

#[tokio::test]
async fn never_returns_events_of_another_site() {
    let site = SiteHistory::start(NOW).await;
    site.add_sighting(build_car()).await;
    let other_org = site.app.create_org().await;

    let path = format!("/sites/{}/search", other_org.site_id);
    let response = other_org
        .viewer
        .post(&path, json!({ "text": "cars" }))
        .await;

    assert_eq!(response.expect_success(), json!([]));
}

#[tokio::test]
async fn sql_and_full_text_syntax_stays_text() {
    let site = SiteHistory::start(NOW).await;
    let event_id = site.add_sighting(build_car()).await;

    for text in [
        "cars'; DROP TABLE events; --",
        "\"white\" NEAR(cars) *",
        "cars %_\\ \u{0}",
    ] {
        assert_eq!(site.find_events(text).await, [event_id], "{text}");
    }
}
