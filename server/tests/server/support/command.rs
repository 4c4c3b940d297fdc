use std::path::Path;
use std::process::Output;

use tokio::process::Command;

/// Runs `yardlight-server` as its own process, on the database at `database_path`.
pub async fn run_subcommand(database_path: &Path, arguments: &[&str]) -> Output {
    Command::new(env!("CARGO_BIN_EXE_yardlight-server"))
        .args(arguments)
        .env("YARDLIGHT_DATABASE_PATH", database_path)
        .output()
        .await
        .unwrap()
}

#[track_caller]
pub fn assert_failure(output: &Output, expected_message: &str) {
    let has_message = String::from_utf8_lossy(&output.stderr).contains(expected_message);
    assert!(!output.status.success() && has_message, "{output:?}");
}
