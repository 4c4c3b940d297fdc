use std::io::IsTerminal;
use std::sync::Arc;

use anyhow::Context;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tracing_subscriber::EnvFilter;

use crate::clock::SystemClock;
use crate::config::{Config, LogFormat};
use crate::server::Server;

/// Serves until SIGINT or SIGTERM, then finishes the running requests and jobs.
pub async fn run_server(config: Config) -> anyhow::Result<()> {
    initialize_logging(&config)?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;

    let address = config.listen_address;
    let listener = TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot listen on YARDLIGHT_LISTEN_ADDRESS {address}"))?;
    let server = Server::start(config, Arc::new(SystemClock), listener).await?;
    server.state.detectors.preload_detector().await?;
    tracing::info!(%address, "listening");

    tokio::select! {
        _ = interrupt.recv() => {}
        _ = terminate.recv() => {}
    }
    tracing::info!("shutting down");
    server.shut_down().await;
    Ok(())
}

fn initialize_logging(config: &Config) -> anyhow::Result<()> {
    let filter = EnvFilter::try_new(&config.log_filter).context("invalid YARDLIGHT_LOG_FILTER")?;
    let subscriber = tracing_subscriber::fmt().with_env_filter(filter);
    match config.log_format {
        LogFormat::Json => subscriber.json().init(),
        LogFormat::Text => subscriber.with_ansi(std::io::stdout().is_terminal()).init(),
    }
    Ok(())
}
