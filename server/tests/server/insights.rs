use serde_json::{Value, json};
use yardlight_server::events::{AiVerdict, EventType};

use crate::support::org::build_site_input;
use crate::support::sighting::{Sighting, SiteHistory};

const NOW: &str = "2027-03-16T15:30:00-05:00";
const SUNDAY: usize = 0;
const MONDAY: usize = 1;
const TUESDAY: usize = 2;

async fn get_insights(site: &SiteHistory, day_count: u8) -> Value {
    let path = site.build_path(&format!("/insights?days={day_count}"));
    site.org.viewer.get(&path).await.expect_success()
}

async fn add_cars(site: &SiteHistory, times: &[&str]) {
    for time in times {
        site.add_sighting(Sighting::of_car(time)).await;
    }
}

async fn set_time_zone(site: &SiteHistory, time_zone: &str) {
    let mut input = build_site_input();
    input["timeZone"] = json!(time_zone);
    site.org
        .owner
        .put(&site.build_path(""), input)
        .await
        .expect_success();
}

/// Lists the date and the count of each day that has vehicles.
fn list_vehicle_days(insights: &Value) -> Vec<(&str, i64)> {
    let days = insights["days"].as_array().unwrap().iter();
    days.map(|day| {
        (
            day["date"].as_str().unwrap(),
            day["counts"]["vehicle"].as_i64().unwrap(),
        )
    })
    .filter(|(_, count)| *count != 0)
    .collect()
}

/// Lists the weekday, hour and count of each cell that has events.
fn list_cells(insights: &Value) -> Vec<(usize, usize, i64)> {
    itertools::iproduct!(0..7, 0..24)
        .map(|(weekday, hour)| {
            (
                weekday,
                hour,
                insights["hourlyCounts"][weekday][hour].as_i64().unwrap(),
            )
        })
        .filter(|(.., count)| *count != 0)
        .collect()
}

#[tokio::test]
async fn a_period_is_whole_days_of_site_time_up_to_today() {
    let site = SiteHistory::start(NOW).await;

    for (day_count, from) in [
        (7, "2027-03-10T06:00:00.000Z"),
        (30, "2027-02-15T06:00:00.000Z"),
        (90, "2026-12-17T06:00:00.000Z"),
    ] {
        let insights = get_insights(&site, day_count).await;
        assert_eq!(
            insights["days"].as_array().unwrap().len(),
            usize::from(day_count)
        );
        assert_eq!(insights["from"], from);
        assert_eq!(insights["to"], "2027-03-17T05:00:00.000Z");
    }
}

#[tokio::test]
async fn refuses_another_day_count() {
    let site = SiteHistory::start(NOW).await;

    site.org
        .owner
        .get(&site.build_path("/insights?days=8"))
        .await
        .assert_invalid_field("days");
}

#[tokio::test]
async fn buckets_follow_the_half_hour_offset_of_adelaide() {
    let site = SiteHistory::start("2027-03-16T12:00:00+10:30").await;
    set_time_zone(&site, "Australia/Adelaide").await;
    add_cars(
        &site,
        &[
            "2027-03-15T17:59:59+10:30",
            "2027-03-15T18:06:00+10:30",
            "2027-03-15T23:59:59+10:30",
            "2027-03-16T00:00:00+10:30",
        ],
    )
    .await;

    let insights = get_insights(&site, 7).await;

    assert_eq!(
        list_vehicle_days(&insights),
        [("2027-03-15", 3), ("2027-03-16", 1)]
    );
    assert_eq!(
        list_cells(&insights),
        [
            (MONDAY, 17, 1),
            (MONDAY, 18, 1),
            (MONDAY, 23, 1),
            (TUESDAY, 0, 1)
        ]
    );
}

#[tokio::test]
async fn the_day_on_which_clocks_go_forward_has_23_hours() {
    let site = SiteHistory::start(NOW).await;
    add_cars(
        &site,
        &[
            "2027-03-14T01:59:00-06:00",
            "2027-03-14T03:00:00-05:00",
            "2027-03-14T23:59:00-05:00",
            "2027-03-15T00:00:00-05:00",
        ],
    )
    .await;

    let insights = get_insights(&site, 7).await;

    assert_eq!(
        list_vehicle_days(&insights),
        [("2027-03-14", 3), ("2027-03-15", 1)]
    );
    assert_eq!(
        list_cells(&insights),
        [
            (SUNDAY, 1, 1),
            (SUNDAY, 3, 1),
            (SUNDAY, 23, 1),
            (MONDAY, 0, 1)
        ]
    );
}

#[tokio::test]
async fn the_day_on_which_clocks_go_back_has_25_hours() {
    let site = SiteHistory::start("2026-11-03T12:00:00-06:00").await;
    add_cars(
        &site,
        &[
            "2026-11-01T00:00:00-05:00",
            "2026-11-01T01:30:00-05:00",
            "2026-11-01T01:30:00-06:00",
            "2026-11-01T23:59:00-06:00",
        ],
    )
    .await;

    let insights = get_insights(&site, 7).await;

    assert_eq!(list_vehicle_days(&insights), [("2026-11-01", 4)]);
    assert_eq!(
        list_cells(&insights),
        [(SUNDAY, 0, 1), (SUNDAY, 1, 2), (SUNDAY, 23, 1)]
    );
}

#[tokio::test]
async fn earlier_events_follow_an_edited_time_zone() {
    let site = SiteHistory::start(NOW).await;
    add_cars(&site, &["2027-03-15T13:20:00-05:00"]).await;

    set_time_zone(&site, "Asia/Kathmandu").await;

    let insights = get_insights(&site, 7).await;
    assert_eq!(list_vehicle_days(&insights), [("2027-03-16", 1)]);
    assert_eq!(list_cells(&insights), [(TUESDAY, 0, 1)]);
}

#[tokio::test]
async fn ranks_cameras_by_their_events_in_the_period() {
    let site = SiteHistory::start("2027-03-16T23:00:00-05:00").await;
    add_cars(
        &site,
        &["2027-03-09T23:59:00-06:00", "2027-03-12T12:00:00-06:00"],
    )
    .await;
    for time in [
        "2027-03-10T00:00:00-06:00",
        "2027-03-12T12:00:00-06:00",
        "2027-03-16T22:00:00-05:00",
    ] {
        site.add_sighting(Sighting {
            camera_index: 1,
            ..Sighting::of_car(time)
        })
        .await;
    }

    let expected = json!([
        { "cameraId": site.gateway.camera_ids[1], "name": "Loading Dock", "eventCount": 3 },
        { "cameraId": site.gateway.camera_ids[0], "name": "Front Gate", "eventCount": 1 },
    ]);
    assert_eq!(get_insights(&site, 7).await["topCameras"], expected);
}

#[tokio::test]
async fn the_previous_period_ends_at_the_present_time_of_day() {
    let site = SiteHistory::start(NOW).await;
    add_cars(
        &site,
        &[
            "2027-03-02T23:59:00-06:00",
            "2027-03-03T00:00:00-06:00",
            "2027-03-09T15:00:00-06:00",
            "2027-03-09T16:00:00-06:00",
        ],
    )
    .await;

    assert_eq!(get_insights(&site, 7).await["previousEventCount"], 2);
}

#[tokio::test]
async fn the_previous_period_is_complete_once_the_site_is_old_enough() {
    let site = SiteHistory::start("2027-03-01T12:00:00-06:00").await;

    site.app.set_time(NOW);

    assert_eq!(
        get_insights(&site, 7).await["isPreviousPeriodComplete"],
        true
    );
    assert_eq!(
        get_insights(&site, 30).await["isPreviousPeriodComplete"],
        false
    );
}

#[tokio::test]
async fn a_rejected_event_counts_only_as_filtered_out() {
    let site = SiteHistory::start(NOW).await;
    site.add_sighting(Sighting {
        verdict: AiVerdict::Rejected,
        ..Sighting::of_car(NOW)
    })
    .await;

    let insights = get_insights(&site, 7).await;

    assert_eq!(
        (&insights["eventCount"], &insights["rejectedCount"]),
        (&json!(0), &json!(1))
    );
    assert_eq!(insights["topCameras"], json!([]));
}

#[tokio::test]
async fn counts_follow_a_change_of_verdict_type_and_start() {
    let site = SiteHistory::start(NOW).await;
    site.add_sighting(Sighting {
        verdict: AiVerdict::Rejected,
        ..Sighting::of_person("2027-03-16T00:00:00-05:00")
    })
    .await;

    let update =
        sqlx::query("UPDATE events SET ai_verdict = ?, type = ?, started_at = started_at - 1");
    site.execute_query(update.bind(AiVerdict::Verified).bind(EventType::Intrusion))
        .await;

    let insights = get_insights(&site, 7).await;
    assert_eq!(
        (&insights["eventCount"], &insights["rejectedCount"]),
        (&json!(1), &json!(0))
    );
    assert_eq!(insights["days"][5]["counts"]["intrusion"], 1);
}

#[tokio::test]
async fn the_event_list_opens_the_events_of_a_cell() {
    let site = SiteHistory::start(NOW).await;
    add_cars(
        &site,
        &[
            "2027-03-08T09:10:00-06:00",
            "2027-03-15T09:50:00-05:00",
            "2027-03-15T10:00:00-05:00",
        ],
    )
    .await;
    let insights = get_insights(&site, 30).await;

    let [from, to] = ["from", "to"].map(|key| insights[key].as_str().unwrap());
    let query = format!("/events?scope=not_rejected&from={from}&to={to}&weekday={MONDAY}&hour=9");
    let page = site
        .org
        .owner
        .get(&site.build_path(&query))
        .await
        .expect_success();

    assert_eq!(insights["hourlyCounts"][MONDAY][9], 2);
    assert_eq!(page["events"].as_array().unwrap().len(), 2);
}
