use yardlight_protocol::{ObjectKind, Timestamp};
use yardlight_vision::{AnalysisPriority, CameraAnalyzer, Verdict};

use crate::support::{find_alerts, get_frame_time, read_clip};

#[test]
fn empty_lot_never_needs_the_detector() {
    let mut analyzer = CameraAnalyzer::default();
    for (index, frame) in read_clip("north-lot-empty", 0.0..10.0).iter().enumerate() {
        assert_eq!(
            analyzer.detect_motion(frame, get_frame_time(index)),
            AnalysisPriority::Idle
        );
    }
}

#[test]
fn two_people_at_night_are_two_verified_tracks() {
    let frames = read_clip("loading-dock-night-two-people", 5.0..18.0);
    let tracks = find_alerts(frames, ObjectKind::Person);
    let verdicts: Vec<Verdict> = tracks.iter().map(|track| track.verdict).collect();
    assert_eq!(verdicts, [Verdict::Verified; 2]);
}

#[test]
fn person_who_stands_still_for_30_seconds_stays_one_track() {
    let frames = read_clip("entrance-night-loitering", 26.0..68.0);
    let tracks = find_alerts(frames, ObjectKind::Person);
    assert_eq!(tracks.len(), 1);
    assert!(tracks[0].last_report().started_at < Timestamp::from_millis(6_000));
    assert!(tracks[0].points().last().unwrap().at > Timestamp::from_millis(40_000));
}
