use std::io::IsTerminal;
use std::net::SocketAddr;
use std::sync::Arc;

use anyhow::Context;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tracing_subscriber::EnvFilter;

use crate::clock::SystemClock;
use crate::config::{Config, LogFormat};
use crate::operations::build_metrics_router;
use crate::server::Server;

/// Serves until SIGINT or SIGTERM, then finishes the running requests and jobs.
pub async fn run_server(config: Config) -> anyhow::Result<()> {
    initialize_logging(&config)?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;

    let (address, metrics_address) = (config.listen_address, config.metrics_listen_address);
    let mut server = Server::open(config, Arc::new(SystemClock)).await?;
    server.state.detectors.preload_detector().await?;
    if let Some(address) = metrics_address {
        let listener = bind_listener("YARDLIGHT_METRICS_LISTEN_ADDRESS", address).await?;
        server.serve_routes(listener, build_metrics_router(server.state.clone()));
    }
    server.start(bind_listener("YARDLIGHT_LISTEN_ADDRESS", address).await?);
    tracing::info!(%address, version = env!("CARGO_PKG_VERSION"), "listening");

    tokio::select! {
        _ = interrupt.recv() => {}
        _ = terminate.recv() => {}
    }
    tracing::info!("shutting down");
    server.shut_down().await;
    Ok(())
}

async fn bind_listener(setting_name: &str, address: SocketAddr) -> anyhow::Result<TcpListener> {
    TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot listen on {setting_name} {address}"))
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
