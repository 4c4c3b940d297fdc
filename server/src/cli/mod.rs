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
    /// Async tasks get half of the cores. SQLite and the detector run on threads of their own, and
    /// with more async workers, each statement of a write transaction would wait for a core.
    pub fn run(self) -> anyhow::Result<()> {
        let core_count = std::thread::available_parallelism()?.get();
        tokio::runtime::Builder::new_multi_thread()
            .worker_threads(core_count.div_ceil(2))
            .enable_all()
            .build()?
            .block_on(self.run_command())
    }

    async fn run_command(self) -> anyhow::Result<()> {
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
