use yardlight_protocol::ObjectKind;

use crate::support::{find_alerts, freeze_clip};

/// A blue case with a handle, in the hand of the walker at 14 s of his clip.
const CASE: &str = "format=yuv444p,\
                    drawbox=x=286:y=200:w=9:h=5:t=1:c=0x141414,\
                    drawbox=x=282:y=204:w=18:h=24:t=fill:c=0x142878";

/// Whether the walker is reported with a bag when he stands at the dock, after the `filters`.
fn is_bag_reported(filters: &str) -> bool {
    let frames = [
        freeze_clip("loading-dock-person", 0.0, 1, "null"),
        freeze_clip("loading-dock-person", 14.0, 3, filters),
    ];
    let tracks = find_alerts(frames.concat(), ObjectKind::Person);
    tracks[0].last_report().has_bag
}

#[test]
fn person_with_a_case_has_a_bag() {
    assert!(is_bag_reported(CASE));
}

#[test]
fn person_with_empty_hands_has_no_bag() {
    assert!(!is_bag_reported("null"));
}
