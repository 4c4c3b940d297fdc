use std::time::Duration;

use tempfile::TempDir;
use yardlight_gateway::clock::Clock;
use yardlight_gateway::clock_checkpoint::{Uptime, restore_clock};
use yardlight_gateway::database::open_database;
use yardlight_protocol::Timestamp;

use crate::support::build_uptime;

fn parse_time(text: &str) -> Timestamp {
    text.parse().unwrap()
}

fn create_synchronized_clock() -> Clock {
    let clock = Clock::starting_at(parse_time("2020-01-01T00:00:00Z"));
    clock.synchronize(
        parse_time("2027-01-09T12:00:00Z"),
        Duration::from_millis(200),
    );
    clock
}

#[tokio::test(start_paused = true)]
async fn the_clock_takes_the_server_time_plus_half_the_round_trip() {
    assert_eq!(
        create_synchronized_clock().now(),
        parse_time("2027-01-09T12:00:00.100Z")
    );
}

#[tokio::test(start_paused = true)]
async fn local_time_does_not_step_when_the_clock_is_corrected() {
    assert_eq!(
        create_synchronized_clock().local_now(),
        parse_time("2020-01-01T00:00:00Z")
    );
}

#[tokio::test(start_paused = true)]
async fn a_slow_measurement_does_not_move_the_clock() {
    let clock = create_synchronized_clock();
    let expected = clock.now();

    clock.synchronize(expected, Duration::from_secs(8));

    assert_eq!(clock.now(), expected);
}

#[tokio::test(start_paused = true)]
async fn drift_is_corrected() {
    let clock = create_synchronized_clock();
    let expected = clock.now() + Duration::from_millis(300);

    clock.synchronize(expected, Duration::ZERO);

    assert_eq!(clock.now(), expected);
}

/// Returns the minute at which a process starts, after one that started at 12:00 in boot 1.
async fn restore_minute(system_time: &str, uptime: Option<Uptime>) -> String {
    let directory = TempDir::new().unwrap();
    let database = open_database(directory.path()).await.unwrap();
    restore_clock(
        &database,
        parse_time("2027-01-09T12:00:00Z"),
        build_uptime(1, 0),
    )
    .await
    .unwrap();

    let clock = restore_clock(&database, parse_time(system_time), uptime).await;

    jiff::Timestamp::from(clock.unwrap().now())
        .strftime("%F %H:%M")
        .to_string()
}

#[tokio::test]
async fn the_clock_continues_across_a_restart_whatever_the_system_time() {
    let minute = restore_minute("2030-01-01T00:00:00Z", build_uptime(1, 600)).await;

    assert_eq!(minute, "2027-01-09 12:10");
}

#[tokio::test]
async fn a_reboot_with_a_stale_system_clock_starts_after_the_last_checkpoint() {
    let minute = restore_minute("1970-01-01T00:00:00Z", build_uptime(2, 600)).await;

    assert_eq!(minute, "2027-01-09 12:01");
}

#[tokio::test]
async fn a_reboot_trusts_a_system_clock_after_the_last_checkpoint() {
    let minute = restore_minute("2027-01-09T15:00:00Z", build_uptime(2, 600)).await;

    assert_eq!(minute, "2027-01-09 15:00");
}

#[test]
fn two_uptime_readings_have_the_same_boot_id() {
    assert_eq!(
        Uptime::read().unwrap().boot_id,
        Uptime::read().unwrap().boot_id
    );
}
