use std::path::Path;

use proptest::prelude::*;
use yardlight_gateway::config::Config;

const REQUIRED_SETTINGS: &str = "server_url = 'https://yardlight.example.com'
data_directory = 'data'
model_path = '/opt/yardlight/detector.onnx'
onnx_runtime_path = 'libonnxruntime.so'
";
const CAMERA: &str = "[[cameras]]\nname = 'Dock'\nmain_url = 'rtsp://192.0.2.1/main'\n";

fn parse_config(other_settings: &str) -> anyhow::Result<Config> {
    Config::parse(
        &format!("{REQUIRED_SETTINGS}{other_settings}"),
        Path::new("/etc/yardlight"),
    )
}

fn get_error(other_settings: &str) -> String {
    format!("{:#}", parse_config(other_settings).unwrap_err())
}

#[test]
fn relative_paths_are_relative_to_the_file() {
    let config = parse_config("").unwrap();

    assert_eq!(
        config.recording_directory,
        Path::new("/etc/yardlight/data/recordings")
    );
    assert_eq!(
        config.onnx_runtime_path,
        Path::new("/etc/yardlight/libonnxruntime.so")
    );
    assert_eq!(config.model_path, Path::new("/opt/yardlight/detector.onnx"));
}

#[test]
fn a_file_saved_on_windows_reads_the_same() {
    let text = format!("\u{feff}{REQUIRED_SETTINGS}{CAMERA}").replace('\n', "\r\n");

    let config = Config::parse(&text, Path::new("/etc/yardlight")).unwrap();

    assert_eq!(config, parse_config(CAMERA).unwrap());
}

#[test]
fn a_misspelled_setting_is_named_with_its_line() {
    let error = get_error("recording_quota_gb = 500");

    assert!(
        error.starts_with("line 5: unknown field `recording_quota_gb`"),
        "{error}"
    );
}

#[test]
fn an_error_never_quotes_a_password() {
    for line in [
        "password = \"8675309",
        "password = 8675309",
        "sub_url = 'http://a:8675309@camera'",
    ] {
        let error = get_error(&format!("{CAMERA}{line}"));

        assert!(
            error.starts_with("line 8:") && !error.contains("8675309"),
            "{error}"
        );
    }
}

#[test]
fn camera_names_must_differ_in_more_than_case() {
    let error = get_error(&format!("{CAMERA}{}", CAMERA.replace("Dock", "dock ")));

    assert_eq!(error, "two cameras have the `name` \"dock \"");
}

#[test]
fn the_quota_must_be_positive() {
    for value in ["0", "-5", "nan"] {
        let error = get_error(&format!("recording_quota_gigabytes = {value}"));

        assert_eq!(error, "`recording_quota_gigabytes` must be greater than 0");
    }
}

proptest! {
    #[test]
    fn a_stream_url_under_the_wrong_key_is_not_quoted(
        key in "cameras|discovery|detector_thread_count|recording_quota_gigabytes",
        symbols in r#"[ "@:\\a-z]{0,8}"#,
        is_in_list: bool,
    ) {
        let url = format!("'rtsp://admin:{symbols}8675309@192.0.2.1/main'");
        let value = if is_in_list { format!("[{url}]") } else { url };

        let error = get_error(&format!("{key} = {value}"));

        prop_assert!(error.starts_with("line 5:") && !error.contains("8675309"), "{error}");
    }
}
