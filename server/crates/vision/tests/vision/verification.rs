use yardlight_protocol::{BoundingBox, ObjectKind};
use yardlight_vision::{Crop, Verdict, Verification, VisionError, encode_snapshot, verify_crops};

use crate::support::{FRAME_PHASES_SECONDS, find_alerts, load_detector, read_clip, read_frame};

const PERSON_SHAPED_BOX: BoundingBox = BoundingBox {
    x: 0.45,
    y: 0.4,
    width: 0.08,
    height: 0.35,
};

/// The walker at 14 s of his clip.
const WALKER_BOX: BoundingBox = BoundingBox {
    x: 0.41,
    y: 0.44,
    width: 0.06,
    height: 0.2,
};

fn count_detector_pixels(crops: &[Crop<'_>]) -> u64 {
    let mut detector = load_detector();
    verify_crops(&mut detector, ObjectKind::Person, crops).unwrap();
    detector.processed_pixel_count()
}

fn verify_person(jpeg: &[u8], bounding_box: BoundingBox) -> Result<Verification, VisionError> {
    verify_crops(
        &mut load_detector(),
        ObjectKind::Person,
        &[Crop { jpeg, bounding_box }],
    )
}

#[test]
fn walker_who_enters_at_the_border_is_verified_in_his_first_alert() {
    for phase_seconds in FRAME_PHASES_SECONDS {
        let frames = read_clip("loading-dock-person", 5.0 + phase_seconds..8.0);
        let (_, verdict) = find_alerts(frames, ObjectKind::Person)[0]
            .find_alert()
            .unwrap();
        assert_eq!(verdict, Verdict::Verified, "phase {phase_seconds} s");
    }
}

#[test]
fn snapshot_of_the_empty_lot_is_rejected_as_a_person() {
    let jpeg = encode_snapshot(&read_frame("north-lot-empty", 0.0));
    assert_eq!(
        verify_person(&jpeg, PERSON_SHAPED_BOX).unwrap().verdict,
        Verdict::Rejected
    );
}

#[test]
fn conclusive_first_crop_skips_the_second() {
    let jpeg = encode_snapshot(&read_frame("loading-dock-person", 14.0));
    let crop = Crop {
        jpeg: &jpeg,
        bounding_box: WALKER_BOX,
    };
    assert_eq!(
        count_detector_pixels(&[crop, crop]),
        count_detector_pixels(&[crop])
    );
}

#[test]
fn clear_first_view_skips_the_second() {
    let jpeg = encode_snapshot(&read_frame("loading-dock-person", 14.0));
    let crop = Crop {
        jpeg: &jpeg,
        bounding_box: WALKER_BOX,
    };
    assert_eq!(count_detector_pixels(&[crop]), 160 * 160);
}

#[test]
fn first_crop_without_the_subject_does_not_skip_the_second() {
    let jpeg = encode_snapshot(&read_frame("north-lot-empty", 0.0));
    let crop = Crop {
        jpeg: &jpeg,
        bounding_box: PERSON_SHAPED_BOX,
    };
    assert_eq!(
        count_detector_pixels(&[crop, crop]),
        2 * count_detector_pixels(&[crop])
    );
}

#[test]
fn unreadable_crop_is_an_error_and_not_a_rejection() {
    let result = verify_person(b"not a JPEG", PERSON_SHAPED_BOX);
    assert!(matches!(result, Err(VisionError::InvalidJpeg(_))));
}

#[test]
fn box_outside_the_crop_is_an_error() {
    let jpeg = encode_snapshot(&read_frame("north-lot-empty", 0.0));
    let result = verify_person(&jpeg, PERSON_SHAPED_BOX.translate(2.0, 0.0));
    assert!(matches!(result, Err(VisionError::InvalidBoundingBox(_))));
}
