use clap::{Args, Subcommand};
use jiff::ToSpan;
use jiff::tz::TimeZone;
use yardlight_protocol::Timestamp;

use super::set_plan::{SetPlanArguments, set_plan};
use crate::config::DatabaseConfig;
use crate::database::Database;
use crate::orgs::{self, EmailAddress, NewOrg, PlanStatus};
use crate::realtime::Realtime;

#[derive(Subcommand)]
pub enum OrgCommand {
    /// Create an organization and its first owner, and print the organization's id
    Create(CreateArguments),
    /// Change an organization's plan, also while the server runs, and print the plan as JSON
    SetPlan(SetPlanArguments),
}

#[derive(Args)]
pub struct CreateArguments {
    #[command(flatten)]
    database: DatabaseConfig,
    /// The business name, which the app shows and the monitoring center receives
    #[arg(long)]
    name: String,
    /// The first owner's e-mail address
    #[arg(long)]
    owner: EmailAddress,
    #[arg(long, value_enum, default_value = "active")]
    plan: PlanStatus,
    /// The next renewal, in RFC 3339 [default: one month from now]
    #[arg(long)]
    renews_at: Option<Timestamp>,
    /// Include professional monitoring
    #[arg(long)]
    monitoring_addon: bool,
}

impl OrgCommand {
    pub async fn run(self) -> anyhow::Result<()> {
        match self {
            Self::Create(arguments) => create_org(arguments).await,
            Self::SetPlan(arguments) => set_plan(arguments).await,
        }
    }
}

async fn create_org(arguments: CreateArguments) -> anyhow::Result<()> {
    let name = arguments.name.trim().to_owned();
    anyhow::ensure!(!name.is_empty(), "--name is empty");
    let now = Timestamp::now();
    let next_month = now.to_zoned(&TimeZone::UTC).checked_add(1.month())?;
    let org = NewOrg {
        name,
        owner_email: arguments.owner,
        plan_status: arguments.plan,
        plan_renews_at: arguments.renews_at.unwrap_or(Timestamp::from(&next_month)),
        monitoring_addon: arguments.monitoring_addon,
    };

    let database = Database::open(&arguments.database, Realtime::default()).await?;
    let mut transaction = database.begin().await?;
    let org_id = orgs::create_org(&mut transaction, &org, now).await?;
    transaction.commit().await?;
    database.close().await;
    println!("{org_id}");
    Ok(())
}
