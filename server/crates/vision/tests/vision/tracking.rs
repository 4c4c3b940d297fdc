use yardlight_protocol::{ObjectKind, Timestamp};
use yardlight_vision::Verdict;

use crate::support::{find_alerts, read_clip};

#[test]
fn two_people_at_night_are_two_verified_tracks() {
    let frames = read_clip("loading-dock-night-two-people", 5.0..18.0);
    let tracks = find_alerts(frames, ObjectKind::Person);
    let verdicts: Vec<Verdict> = tracks.iter().map(|track| track.verdict).collect();
    assert_eq!(verdicts, [Verdict::Verified; 2]);
}

#[test]
fn car_that_leaves_a_minute_after_parking_is_a_new_track() {
    let arrival = read_clip("north-lot-red-car", 5.0..10.2);
    let rest = vec![arrival.last().unwrap().clone(); 300];
    let frames = [arrival, rest, read_clip("north-lot-red-car", 10.2..13.0)].concat();
    assert_eq!(find_alerts(frames, ObjectKind::Vehicle).len(), 2);
}

#[test]
fn person_who_stands_still_for_30_seconds_stays_one_track() {
    let frames = read_clip("entrance-night-loitering", 26.0..68.0);
    let tracks = find_alerts(frames, ObjectKind::Person);
    assert_eq!(tracks.len(), 1);
    assert!(tracks[0].last_report().started_at < Timestamp::from_millis(6_000));
    assert!(tracks[0].points().last().unwrap().at > Timestamp::from_millis(40_000));
}
