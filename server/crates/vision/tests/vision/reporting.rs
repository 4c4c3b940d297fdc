use std::sync::LazyLock;
use std::time::Duration;

use yardlight_vision::{CROPS_PER_REPORT, read_jpeg_size};

use crate::support::{AnalyzedTrack, FRAME_SIZE, find_tracks, read_clip};

/// A person who is in view for 16 s.
static WALKER: LazyLock<AnalyzedTrack> =
    LazyLock::new(|| find_tracks(read_clip("loading-dock-person", 4.0..28.0)).remove(0));

#[test]
fn first_report_has_crops_and_the_whole_frame() {
    let update = &WALKER.updates[0];
    assert_eq!(update.crop_jpegs.len(), CROPS_PER_REPORT);
    assert_eq!(
        read_jpeg_size(update.frame_jpeg.as_ref().unwrap()).unwrap(),
        FRAME_SIZE
    );
}

#[test]
fn every_jpeg_has_its_metadata() {
    for update in &WALKER.updates {
        assert_eq!(update.crop_jpegs.len(), update.report.crops.len());
        assert_eq!(update.frame_jpeg.is_some(), update.report.frame.is_some());
    }
}

#[test]
fn reports_are_numbered_from_zero() {
    for (index, update) in WALKER.updates.iter().enumerate() {
        assert_eq!(update.report.sequence as usize, index);
    }
}

#[test]
fn only_the_last_report_is_closed() {
    let closed_index = WALKER
        .updates
        .iter()
        .position(|update| update.report.is_closed);
    assert_eq!(closed_index, Some(WALKER.updates.len() - 1));
}

#[test]
fn points_are_sent_once_and_in_order() {
    assert!(
        WALKER
            .points()
            .is_sorted_by(|earlier, later| earlier.at < later.at)
    );
}

#[test]
fn boxes_lie_within_the_frame() {
    assert!(
        WALKER
            .points()
            .all(|point| point.bounding_box.is_within_frame())
    );
}

#[test]
fn most_crops_are_sent_in_the_first_three_seconds() {
    let cutoff = WALKER.last_report().started_at + Duration::from_secs(3);
    let crops = WALKER
        .updates
        .iter()
        .flat_map(|update| update.report.crops.clone());
    let (early_crops, late_crops): (Vec<_>, Vec<_>) = crops.partition(|crop| crop.at <= cutoff);
    assert!(!late_crops.is_empty());
    assert!(early_crops.len() > late_crops.len());
}
