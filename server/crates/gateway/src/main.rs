use std::io::IsTerminal;
use std::path::PathBuf;
use std::process::ExitCode;

use anyhow::Context;
use clap::Parser;
use tokio::signal::unix::{SignalKind, signal};
use tokio_util::sync::CancellationToken;
use tracing_subscriber::EnvFilter;
use yardlight_gateway::config::Config;
use yardlight_gateway::gateway::run_gateway;

#[derive(Parser)]
#[command(version, about)]
struct Arguments {
    /// The TOML configuration file
    #[arg(long, value_name = "FILE", env = "YARDLIGHT_GATEWAY_CONFIG")]
    config: PathBuf,
    /// Validate the file, print its settings without secrets, and exit
    #[arg(long)]
    check: bool,
    /// The level of the log on standard error, or a `tracing` filter
    #[arg(long, env = "YARDLIGHT_LOG_FILTER", default_value = "info")]
    log_filter: String,
}

fn main() -> ExitCode {
    yardlight_vision::disable_telemetry();
    match run_until_signal(Arguments::parse()) {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

#[tokio::main]
async fn run_until_signal(arguments: Arguments) -> anyhow::Result<()> {
    tracing_subscriber::fmt()
        .with_env_filter(EnvFilter::try_new(&arguments.log_filter).context("invalid --log-filter")?)
        .with_writer(std::io::stderr)
        .with_ansi(std::io::stderr().is_terminal())
        .init();
    let config = Config::load(&arguments.config)?;
    if arguments.check {
        println!("{config:#?}");
        return Ok(());
    }

    let shutdown = CancellationToken::new();
    for kind in [SignalKind::interrupt(), SignalKind::terminate()] {
        let (mut signals, shutdown) = (signal(kind)?, shutdown.clone());
        tokio::spawn(async move {
            signals.recv().await;
            shutdown.cancel();
        });
    }
    run_gateway(config, shutdown).await
}
