//! What the gateway relies on: priorities, skipped frames and breaks in the stream.

use std::time::Duration;

use yardlight_vision::{AnalysisPriority, CameraAnalyzer, Detector, Frame, FrameSize, TrackUpdate};

use crate::support::{get_frame_time, load_detector, read_clip, read_filtered_clip, read_frame};

/// An analyzer that has seen a walker come into view and has his track open.
struct TrackedWalker {
    analyzer: CameraAnalyzer,
    detector: Detector,
    last_frame: Frame,
    last_frame_index: usize,
}

fn track_walker() -> TrackedWalker {
    let (mut analyzer, mut detector) = (CameraAnalyzer::default(), load_detector());
    let mut frames = read_clip("loading-dock-person", 5.0..9.0);
    for (index, frame) in frames.iter().enumerate() {
        analyzer
            .process_frame(&mut detector, frame, get_frame_time(index))
            .unwrap();
    }
    let last_frame = frames.pop().unwrap();
    TrackedWalker {
        analyzer,
        detector,
        last_frame,
        last_frame_index: frames.len(),
    }
}

fn list_priorities(frames: &[Frame]) -> Vec<AnalysisPriority> {
    let (mut analyzer, mut detector) = (CameraAnalyzer::default(), load_detector());
    let analyze_frame = |(index, frame)| {
        let priority = analyzer.detect_motion(frame, get_frame_time(index));
        analyzer.detect_objects(&mut detector, frame).unwrap();
        priority
    };
    frames.iter().enumerate().map(analyze_frame).collect()
}

fn count_closed_tracks(updates: &[TrackUpdate]) -> usize {
    updates
        .iter()
        .filter(|update| update.report.is_closed)
        .count()
}

#[test]
fn empty_lot_never_needs_the_detector() {
    let priorities = list_priorities(&read_clip("north-lot-empty", 0.0..10.0));
    assert_eq!(priorities.iter().max(), Some(&AnalysisPriority::Idle));
}

#[test]
fn walker_is_new_motion_and_then_an_open_track() {
    let mut priorities = list_priorities(&read_clip("loading-dock-person", 5.0..9.0));
    priorities.dedup();
    let expected = [
        AnalysisPriority::Idle,
        AnalysisPriority::NewMotion,
        AnalysisPriority::OpenTrack,
    ];
    assert_eq!(priorities[..3], expected);
}

#[test]
fn lamp_that_keeps_swinging_needs_the_detector_less_than_once_a_second() {
    let lamp = "split[lot][copy];[copy]scale=10x10,lutyuv=y=235[lamp];[lot][lamp]overlay=400+12*sin(t*4):280+12*cos(t*3)";
    let frames = read_filtered_clip("north-lot-empty", 0.0..10.0, lamp);
    let priorities = list_priorities(&[frames.clone(), frames].concat());
    let last_10_seconds = &priorities[50..];
    assert!(
        last_10_seconds
            .iter()
            .filter(|&&priority| priority != AnalysisPriority::Idle)
            .count()
            < 10
    );
}

#[test]
fn walker_is_one_track_when_overload_leaves_one_detection_pass_a_second() {
    let (mut analyzer, mut detector) = (CameraAnalyzer::default(), load_detector());
    let mut updates = Vec::new();
    for (index, frame) in read_clip("loading-dock-person", 5.0..16.0)
        .iter()
        .enumerate()
    {
        analyzer.detect_motion(frame, get_frame_time(index));
        if index.is_multiple_of(5) {
            updates.extend(analyzer.detect_objects(&mut detector, frame).unwrap());
        }
    }
    updates.extend(analyzer.close_tracks());
    assert_eq!(count_closed_tracks(&updates), 1);
}

#[test]
fn resolution_change_closes_the_open_track() {
    let mut walker = track_walker();
    let size = FrameSize {
        width: 640,
        height: 480,
    };
    let frame = Frame::from_yuv420p(size, vec![128; size.byte_count()]).unwrap();
    let at = get_frame_time(walker.last_frame_index + 1);
    let updates = walker
        .analyzer
        .process_frame(&mut walker.detector, &frame, at)
        .unwrap();
    assert_eq!(count_closed_tracks(&updates), 1);
}

#[test]
fn backward_clock_step_closes_the_open_track() {
    let mut walker = track_walker();
    let at = get_frame_time(walker.last_frame_index) - Duration::from_secs(2);
    let updates = walker
        .analyzer
        .process_frame(&mut walker.detector, &walker.last_frame, at)
        .unwrap();
    assert_eq!(count_closed_tracks(&updates), 1);
}

#[test]
fn burst_of_frames_with_one_timestamp_keeps_one_track() {
    let mut walker = track_walker();
    let mut updates = Vec::new();
    for (index, frame) in read_clip("loading-dock-person", 9.0..13.0)
        .iter()
        .enumerate()
    {
        let at = get_frame_time(walker.last_frame_index + 1 + index.max(3));
        updates.extend(
            walker
                .analyzer
                .process_frame(&mut walker.detector, frame, at)
                .unwrap(),
        );
    }
    updates.extend(walker.analyzer.close_tracks());
    assert_eq!(count_closed_tracks(&updates), 1);
}

#[test]
fn detecting_objects_before_motion_is_an_error() {
    let frame = read_frame("north-lot-empty", 0.0);
    assert!(
        CameraAnalyzer::default()
            .detect_objects(&mut load_detector(), &frame)
            .is_err()
    );
}
