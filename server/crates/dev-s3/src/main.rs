use std::net::SocketAddr;
use std::path::PathBuf;

use anyhow::Context;
use clap::Parser;
use tokio::net::TcpListener;

#[derive(Parser)]
#[command(about)]
struct Arguments {
    #[arg(long)]
    listen_address: SocketAddr,
    #[arg(long)]
    directory: PathBuf,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let Arguments {
        listen_address,
        directory,
    } = Arguments::parse();
    let router = yardlight_dev_s3::create_router(&directory)?;
    let listener = TcpListener::bind(listen_address)
        .await
        .with_context(|| format!("cannot listen on {listen_address}"))?;
    Ok(axum::serve(listener, router).await?)
}
