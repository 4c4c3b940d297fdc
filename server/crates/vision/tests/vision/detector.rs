use std::path::Path;

use yardlight_vision::Detector;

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
