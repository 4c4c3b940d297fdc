use std::path::Path;

use yardlight_protocol::ObjectKind;
use yardlight_vision::Detector;

use crate::support::{find_alerts, load_detector, read_filtered_clip};

/// From 12.6 to 14.6 s, the walker of `loading-dock-person` is about this tall, near 300, 195.
const WALKER_HEIGHT: f32 = 68.0;

/// Builds a filter that zooms on the walker until he is `height` pixels tall.
fn zoom_to_height(height: f32) -> String {
    let zoom = height / WALKER_HEIGHT;
    if zoom < 1.0 {
        format!("scale=2*trunc(320*{zoom}):-2,pad=640:360:-1:-1:gray")
    } else {
        format!("crop=640/{zoom}:360/{zoom}:300-ow/2:195-oh/2,scale=640x360")
    }
}

#[test]
fn model_finds_a_person_of_48_to_100_input_pixels() {
    let mut detector = load_detector();
    for height in [48.0, 64.0, 80.0, 100.0] {
        let frame = read_filtered_clip("loading-dock-person", 14.0..14.4, &zoom_to_height(height))
            .remove(0);
        let detections = detector.detect(&frame.to_rgb(), 0.5).unwrap();
        let is_found = detections
            .iter()
            .any(|detection| detection.class.kind() == ObjectKind::Person);
        assert!(is_found, "height {height}: {detections:?}");
    }
}

#[test]
fn pipeline_verifies_a_person_of_any_size_including_the_weak_sizes_of_the_model() {
    for height in [32.0, 48.0, 100.0, 150.0, 200.0, 300.0] {
        let frames = read_filtered_clip("loading-dock-person", 12.6..14.6, &zoom_to_height(height));
        let tracks = find_alerts(frames, ObjectKind::Person);
        assert_eq!(tracks.len(), 1, "height {height}");
        assert!(tracks[0].is_verified(), "height {height}");
    }
}

#[test]
fn missing_model_error_names_the_path() {
    let onnx_runtime_path = Path::new(env!("YARDLIGHT_ONNX_RUNTIME_PATH"));
    let error = Detector::load(Path::new("absent.onnx"), onnx_runtime_path)
        .err()
        .unwrap();
    assert!(
        error
            .to_string()
            .starts_with("cannot load the detector model from absent.onnx")
    );
}
