//! The subcommands of `yardlight-server`.

mod org;
mod serve;
mod set_plan;

use clap::{Parser, Subcommand};

use crate::config::Config;
use crate::openapi::build_openapi;

#[derive(Parser)]
#[command(version, about)]
pub struct Cli {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Serve the API and run background jobs
    Serve(Box<Config>),
    /// Print the OpenAPI document
    ExportOpenapi,
    /// Manage customer organizations
    #[command(subcommand)]
    Org(org::OrgCommand),
}

impl Cli {
    #[tokio::main]
    pub async fn run(self) -> anyhow::Result<()> {
        match self.command {
            Command::Serve(config) => serve::run_server(*config).await,
            Command::ExportOpenapi => {
                println!("{}", build_openapi().to_pretty_json()?);
                Ok(())
            }
            Command::Org(command) => command.run().await,
        }
    }
}
