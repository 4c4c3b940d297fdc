use yardlight_protocol::{ObjectKind, Timestamp};

use crate::support::{find_alerts, get_frame_time, read_clip, read_frame, render_scene};

#[test]
fn two_people_at_night_are_two_verified_tracks() {
    let frames = read_clip("loading-dock-night-two-people", 5.0..18.0);
    let tracks = find_alerts(frames, ObjectKind::Person);
    assert_eq!(tracks.len(), 2);
    assert!(tracks.iter().all(|track| track.is_verified()));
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

#[test]
fn walker_who_is_hidden_for_two_frames_has_a_point_in_every_frame() {
    let mut frames = read_clip("loading-dock-person", 12.0..14.0);
    frames[5..7].fill(read_frame("loading-dock-person", 0.0));
    let expected_times: Vec<Timestamp> = (0..frames.len()).map(get_frame_time).collect();

    let tracks = find_alerts(frames, ObjectKind::Person);

    let times: Vec<Timestamp> = tracks[0].points().map(|point| point.at).collect();
    assert_eq!(times, expected_times);
}

#[test]
fn fast_car_that_shows_only_in_the_first_two_frames_alerts() {
    let frames = [9.0, 9.8, 0.0].map(|seconds| read_frame("north-lot-red-car", seconds));
    assert_eq!(find_alerts(frames.to_vec(), ObjectKind::Vehicle).len(), 1);
}

#[test]
fn track_of_a_walker_who_disappears_behind_a_fixed_figure_ends() {
    let frames = render_scene(
        &[
            ("loading-dock-person", 11.0..14.0),
            ("loading-dock-person", 0.0..4.0),
            ("loading-dock-person", 14.0..14.4),
        ],
        "[0][1]concat,fps=5,scale=640x360[walk];\
         [2]scale=640x360,trim=end_frame=1,crop=60:100:256:140[figure];\
         [walk][figure]overlay=256:140",
    );

    let tracks = find_alerts(frames, ObjectKind::Person);

    assert!(tracks[0].points().last().unwrap().at < Timestamp::from_millis(4_000));
}
