//! The subcommands of `yardlight-server`.

mod org;
mod serve;
mod set_plan;

use std::path::PathBuf;

use clap::{Parser, Subcommand};

use crate::config::{Config, DatabaseConfig};
use crate::openapi::build_openapi;
use crate::operations::write_backup;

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
    /// Copy the database to a new file, also while the server runs
    Backup {
        #[command(flatten)]
        database: DatabaseConfig,
        /// The file to create
        #[arg(value_name = "FILE")]
        output_path: PathBuf,
    },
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
            Command::Backup {
                database,
                output_path,
            } => write_backup(&database, &output_path).await,
            Command::ExportOpenapi => {
                println!("{}", build_openapi().to_pretty_json()?);
                Ok(())
            }
            Command::Org(command) => command.run().await,
        }
    }
}
