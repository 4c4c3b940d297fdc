use std::time::Duration;

use yardlight_gateway::clock::Clock;
use yardlight_gateway::gateway::estimate_start_time;
use yardlight_protocol::Timestamp;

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

#[test]
fn a_stale_system_clock_starts_after_the_last_checkpoint() {
    let checkpoint = parse_time("2027-01-09T12:00:00Z");

    assert!(estimate_start_time(Timestamp::MIN, Some(checkpoint)) > checkpoint);
}

#[test]
fn a_system_clock_after_the_last_checkpoint_is_trusted() {
    let system_time = parse_time("2027-01-09T12:00:05Z");

    let start_time = estimate_start_time(system_time, Some(parse_time("2027-01-09T12:00:00Z")));

    assert_eq!(start_time, system_time);
}
