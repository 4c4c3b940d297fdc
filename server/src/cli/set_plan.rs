use anyhow::Context;
use clap::{ArgGroup, Args};
use sqlx::SqliteConnection;
use yardlight_protocol::{OrgId, Timestamp};

use crate::config::DatabaseConfig;
use crate::database::Database;
use crate::orgs::PlanStatus;
use crate::plan::{PlanChange, change_plan};
use crate::realtime::Realtime;

#[derive(Args)]
#[command(group = ArgGroup::new("change").required(true).multiple(true))]
pub struct SetPlanArguments {
    #[command(flatten)]
    database: DatabaseConfig,
    /// The organization's id, or the e-mail address of one of its users
    #[arg(long)]
    org: String,
    #[arg(long, value_enum, group = "change")]
    plan: Option<PlanStatus>,
    /// The next renewal, in RFC 3339
    #[arg(long, group = "change")]
    renews_at: Option<Timestamp>,
    /// Whether the plan includes professional monitoring
    #[arg(long, group = "change", num_args = 0..=1, default_missing_value = "true")]
    monitoring_addon: Option<bool>,
}

pub async fn set_plan(arguments: SetPlanArguments) -> anyhow::Result<()> {
    let change = PlanChange {
        status: arguments.plan,
        renews_at: arguments.renews_at,
        monitoring_addon: arguments.monitoring_addon,
    };
    let database = Database::open(&arguments.database, Realtime::default()).await?;
    let mut transaction = database.begin().await?;
    let org_id = find_org(&mut transaction, &arguments.org)
        .await?
        .with_context(|| {
            format!(
                "--org {} matches no organization's id and no user",
                arguments.org
            )
        })?;
    let org = change_plan(&mut transaction, org_id, change, Timestamp::now()).await?;
    transaction.commit().await?;
    database.close().await;
    println!("{}", serde_json::to_string(&org)?);
    Ok(())
}

async fn find_org(
    connection: &mut SqliteConnection,
    id_or_email: &str,
) -> sqlx::Result<Option<OrgId>> {
    sqlx::query_scalar!(
        "SELECT org_id FROM users WHERE (org_id = ?1 OR email = ?1) AND removed_at IS NULL LIMIT 1",
        id_or_email.trim().to_lowercase()
    )
    .fetch_optional(connection)
    .await
}
