use yardlight_vision::{CoveredLensDetector, Frame};

use crate::support::{DARKNESS, get_frame_time, read_filtered_clip};

/// Black with sensor noise, and the camera's clock in a corner.
const TAPE: &str = "lutyuv=y=22:u=128:v=128,noise=c0s=8:c0f=t,drawbox=420:8:200:14:white:2";
const SPRAY_PAINT: &str = "gblur=sigma=40:steps=3";

fn hold_picture(filters: &str, seconds: usize) -> Vec<Frame> {
    vec![read_filtered_clip("entrance-night-loitering", 0.0..0.4, filters).remove(0); seconds * 5]
}

/// The states that the detector goes through, without repetitions.
fn list_states(frames: &[Frame]) -> Vec<bool> {
    let mut detector = CoveredLensDetector::default();
    let mut states: Vec<bool> = frames
        .iter()
        .enumerate()
        .map(|(index, frame)| detector.update(frame, get_frame_time(index)))
        .collect();
    states.dedup();
    states
}

#[test]
fn taped_lens_is_covered_until_the_picture_returns() {
    let frames = [hold_picture(TAPE, 12), hold_picture("null", 12)].concat();
    assert_eq!(list_states(&frames), [false, true, false]);
}

#[test]
fn sprayed_lens_is_covered() {
    assert_eq!(list_states(&hold_picture(SPRAY_PAINT, 12)), [false, true]);
}

#[test]
fn five_black_seconds_are_not_a_covered_lens() {
    let frames = [hold_picture(TAPE, 5), hold_picture("null", 12)].concat();
    assert_eq!(list_states(&frames), [false]);
}

#[test]
fn dark_scene_is_not_a_covered_lens() {
    assert_eq!(list_states(&hold_picture(DARKNESS, 12)), [false]);
}
