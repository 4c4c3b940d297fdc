//! Sites with more tracks in the searched range than a search reads in time order.

use yardlight_server::events::EventId;

use super::api_support::{LAST_NIGHT, NOW, THIS_MORNING};
use crate::support::sighting::{Sighting, SiteHistory};

/// Adds 3,000 tracks of cars at the front gate from this morning on, a second apart.
async fn start_site_with_traffic() -> SiteHistory {
    let site = SiteHistory::start(NOW).await;
    site.insert_track(&Sighting::of_car(THIS_MORNING)).await;
    let insertion = "
        INSERT INTO tracks (id, site_id, camera_id, object_class, color, has_bag, behaviors,
            is_after_hours, verdict, score, best_seen_at, started_at, last_seen_at)
        SELECT format('%08x%s', number, substr(id, 9)), site_id, camera_id, object_class, color,
            has_bag, behaviors, is_after_hours, verdict, score, best_seen_at + number * 1000,
            started_at + number * 1000, last_seen_at + number * 1000
        FROM (SELECT * FROM tracks LIMIT 1), numbers";
    site.app.insert_rows(3000, insertion).await;
    site
}

async fn add_car_at_the_dock(site: &SiteHistory, time: &str) -> EventId {
    let sighting = Sighting {
        camera_index: 1,
        ..Sighting::of_car(time)
    };
    site.add_sighting(sighting).await
}

#[tokio::test]
async fn finds_a_rare_object_before_and_after_thousands_of_other_tracks() {
    let site = start_site_with_traffic().await;
    let earlier = site.add_sighting(Sighting::of_person(LAST_NIGHT)).await;
    let later = Sighting::of_person("2027-03-16T15:00:00-05:00");
    let later = site.add_sighting(later).await;

    assert_eq!(site.find_events("people").await, [later, earlier]);
}

#[tokio::test]
async fn finds_an_old_track_of_the_requested_camera() {
    let site = start_site_with_traffic().await;
    let event_id = add_car_at_the_dock(&site, LAST_NIGHT).await;

    assert_eq!(site.find_events("cars at the dock").await, [event_id]);
}

#[tokio::test]
async fn finds_an_old_track_when_the_busy_camera_is_excluded() {
    let site = start_site_with_traffic().await;
    let event_id = add_car_at_the_dock(&site, LAST_NIGHT).await;

    let event_ids = site.find_events("cars except at the front gate").await;

    assert_eq!(event_ids, [event_id]);
}

#[tokio::test]
async fn finds_the_newest_track_of_a_common_object() {
    let site = start_site_with_traffic().await;
    let event_id = add_car_at_the_dock(&site, "2027-03-16T15:00:00-05:00").await;

    assert_eq!(site.find_events("cars").await.first(), Some(&event_id));
}
