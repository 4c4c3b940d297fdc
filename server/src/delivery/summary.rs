//! One push for all the alerts that an outage delayed.

use std::time::Duration;

use itertools::Itertools;
use serde::{Deserialize, Serialize};
use sqlx::SqliteConnection;
use yardlight_protocol::{SiteId, Timestamp};

use crate::events::{EventId, EventType, MAX_REPORT_DELAY, publish_bulk_change};
use crate::jobs::{Job, JobResult};
use crate::push::{Notification, NotificationTarget, notify_org};
use crate::sites::{Site, get_site};
use crate::state::AppState;
use crate::transaction::Transaction;

const BACKLOG_POLL_INTERVAL: Duration = Duration::from_secs(10);
/// A backlog that takes longer to upload gets a summary anyway, which a later one replaces.
const MAX_BACKLOG_WAIT: Duration = Duration::from_mins(5);

/// Schedules the site's summary, unless an event other than `event_id` already did.
pub async fn request_summary(
    transaction: &mut Transaction,
    site_id: SiteId,
    event_id: EventId,
) -> anyhow::Result<()> {
    let earlier_event = sqlx::query!(
        "SELECT id FROM events INDEXED BY events_awaiting_summary
         WHERE site_id = ? AND delivery_reason = 'sent_in_summary' AND recipient_count IS NULL
             AND id != ?
         LIMIT 1",
        site_id,
        event_id
    )
    .fetch_optional(&mut **transaction)
    .await?;
    if earlier_event.is_none() {
        let job = SendDelayedSummary { site_id };
        transaction
            .schedule_job(&job, BACKLOG_POLL_INTERVAL)
            .await?;
    }
    Ok(())
}

#[derive(Serialize, Deserialize)]
pub struct SendDelayedSummary {
    site_id: SiteId,
}

struct DelayedAlert {
    id: EventId,
    event_type: EventType,
    started_at: Timestamp,
    delivered_at: Timestamp,
}

impl Job for SendDelayedSummary {
    const QUEUE: &'static str = "send_delayed_summary";

    async fn run(self, state: AppState) -> JobResult {
        let now = state.now();
        let mut transaction = state.database.begin().await?;
        let alerts = list_delayed_alerts(&mut transaction, self.site_id).await?;
        let Some(first_alert) = alerts.first() else {
            return Ok(());
        };
        if now < first_alert.delivered_at + MAX_BACKLOG_WAIT
            && is_backlog_arriving(&mut transaction, self.site_id).await?
        {
            transaction
                .schedule_job(&self, BACKLOG_POLL_INTERVAL)
                .await?;
        } else {
            send_summary(&mut transaction, self.site_id, &alerts, now).await?;
        }
        Ok(transaction.commit().await?)
    }
}

/// In the order of their arrival.
async fn list_delayed_alerts(
    connection: &mut SqliteConnection,
    site_id: SiteId,
) -> sqlx::Result<Vec<DelayedAlert>> {
    sqlx::query_as!(
        DelayedAlert,
        r#"SELECT id, type AS event_type, started_at, delivered_at AS "delivered_at!"
           FROM events INDEXED BY events_awaiting_summary
           WHERE site_id = ? AND delivery_reason = 'sent_in_summary' AND recipient_count IS NULL
           ORDER BY delivered_at"#,
        site_id
    )
    .fetch_all(connection)
    .await
}

/// Whether a delayed event of the site is open, which means that it had a report moments ago.
async fn is_backlog_arriving(
    connection: &mut SqliteConnection,
    site_id: SiteId,
) -> anyhow::Result<bool> {
    let open_event = sqlx::query!(
        "SELECT id FROM events INDEXED BY open_events
         WHERE ended_at IS NULL AND site_id = ? AND last_reported_at - last_seen_at > ?
         LIMIT 1",
        site_id,
        i64::try_from(MAX_REPORT_DELAY.as_millis())?
    )
    .fetch_optional(connection)
    .await?;
    Ok(open_event.is_some())
}

async fn send_summary(
    transaction: &mut Transaction,
    site_id: SiteId,
    alerts: &[DelayedAlert],
    now: Timestamp,
) -> anyhow::Result<()> {
    let site = get_site(&mut **transaction, site_id).await?;
    let notification = compose_notification(&site, alerts, now);
    let recipient_count = notify_org(transaction, site.org_id, notification).await?;
    sqlx::query!(
        "UPDATE events INDEXED BY events_awaiting_summary SET recipient_count = ?
         WHERE site_id = ? AND delivery_reason = 'sent_in_summary' AND recipient_count IS NULL",
        i64::try_from(recipient_count)?,
        site_id
    )
    .execute(&mut **transaction)
    .await?;
    let event_ids: Vec<_> = alerts.iter().map(|alert| alert.id).collect();
    Ok(publish_bulk_change(transaction, site.org_id, site_id, &event_ids).await?)
}

fn compose_notification(site: &Site, alerts: &[DelayedAlert], now: Timestamp) -> Notification {
    let title = match alerts.len() {
        1 => format!("1 delayed alert at {}", site.name),
        count => format!("{count} delayed alerts at {}", site.name),
    };
    let type_counts = alerts.iter().counts_by(|alert| alert.event_type);
    // The most serious type comes first.
    let breakdown = type_counts.into_iter().sorted().rev();
    let breakdown = breakdown
        .map(|(event_type, count)| format!("{} ({count})", event_type.as_label()))
        .join(", ");
    let first_started_at = alerts.iter().map(|alert| alert.started_at).min();
    let first_time = site
        .time_zone
        .format_date_time(first_started_at.unwrap_or(now));
    Notification {
        title,
        body: format!("Recorded while the site was offline, from {first_time}: {breakdown}."),
        target: NotificationTarget::Alerts { site_id: site.id },
        replacement_key: format!("delayed-{}", site.id),
        created_at: now,
    }
}
