use yardlight_protocol::{Color, ObjectKind};
use yardlight_vision::Frame;

use crate::support::{FRAME_PHASES_SECONDS, find_alerts, read_clip, read_filtered_clip};

fn find_colors(frames: Vec<Frame>, kind: ObjectKind) -> Vec<Option<Color>> {
    find_alerts(frames, kind)
        .iter()
        .map(|track| track.last_report().color)
        .collect()
}

#[test]
fn white_car_is_white() {
    let frames = read_clip("front-gate-white-car", 4.0..15.0);
    assert_eq!(
        find_colors(frames, ObjectKind::Vehicle),
        [Some(Color::White)]
    );
}

#[test]
fn red_car_among_parked_cars_is_red() {
    let frames = read_clip("north-lot-red-car", 4.0..16.0);
    assert_eq!(find_colors(frames, ObjectKind::Vehicle), [Some(Color::Red)]);
}

#[test]
fn color_is_unknown_under_tinted_infrared() {
    let frames = read_filtered_clip("north-lot-red-car", 5.0..10.0, "lutyuv=u=140:v=136");
    assert_eq!(find_colors(frames, ObjectKind::Vehicle), [None]);
}

#[test]
fn person_has_the_color_of_the_jacket() {
    let frames = read_clip("loading-dock-person", 5.0..13.0);
    assert_eq!(find_colors(frames, ObjectKind::Person), [Some(Color::Red)]);
}

#[test]
fn person_who_is_entering_the_frame_gets_no_wrong_color() {
    for phase_seconds in FRAME_PHASES_SECONDS {
        let frames = read_clip("loading-dock-person", 4.0 + phase_seconds..9.0);
        let tracks = find_alerts(frames, ObjectKind::Person);

        let mut updates = tracks[0].updates.iter();
        let first_color = updates.find_map(|update| update.report.color);

        assert_eq!(first_color, Some(Color::Red), "phase {phase_seconds} s");
    }
}
