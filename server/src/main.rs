use std::process::ExitCode;

use clap::Parser;
use yardlight_server::cli::Cli;

fn main() -> ExitCode {
    yardlight_vision::disable_telemetry();
    match Cli::parse().run() {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}
