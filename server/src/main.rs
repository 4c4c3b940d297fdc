use std::process::ExitCode;

use clap::Parser;
use yardlight_server::cli::Cli;

fn main() -> ExitCode {
    // SAFETY: no other thread exists yet, so nothing reads the environment concurrently.
    #[expect(
        unsafe_code,
        reason = "ONNX Runtime has no other switch for its telemetry"
    )]
    unsafe {
        std::env::set_var("ORT_DISABLE_TELEMETRY", "1");
    }
    match Cli::parse().run() {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}
