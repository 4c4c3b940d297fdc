use yardlight_protocol::Timestamp;

use super::DeliveryReason;
use super::summary::request_summary;
use crate::events::{AiVerdict, CameraContext, EventState, EventType, MAX_REPORT_DELAY};
use crate::monitoring::{ForwardableEvent, forward_event};
use crate::push::{Notification, NotificationTarget, PushMessage, enqueue_message};
use crate::tracks::{Track, ZoneVisit};
use crate::transaction::Transaction;

/// Queues the push of an event whose delivery `track` has just caused, and makes it unread.
pub async fn deliver_event(
    transaction: &mut Transaction,
    context: &CameraContext,
    event: &EventState,
    track: &Track,
    now: Timestamp,
) -> anyhow::Result<()> {
    // A dismissal from before the event became an alert does not apply to the alert.
    let note = sqlx::query_scalar!(
        "UPDATE events
         SET delivered_at = ?,
             user_state = iif(user_state = 'dismissed', 'new', user_state),
             user_state_changed_by = iif(user_state = 'dismissed', NULL, user_state_changed_by)
         WHERE id = ?
         RETURNING ai_note",
        now,
        event.id
    )
    .fetch_one(&mut **transaction)
    .await?;
    if event.delivery_reason == DeliveryReason::SentInSummary {
        return request_summary(transaction, context.site.id, event.id).await;
    }

    let message = PushMessage {
        detected_at: Some(event.started_at.max(track.summary.started_at)),
        ..compose_notification(context, event, track, &note, now).into()
    };
    let recipient_count = enqueue_message(transaction, context.site.org_id, &message).await?;
    sqlx::query!(
        "UPDATE events SET recipient_count = ? WHERE id = ?",
        i64::try_from(recipient_count)?,
        event.id
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

/// Returns whether this call forwarded the event. Monitoring can start while an event lasts, so
/// each report offers it again.
pub async fn offer_to_monitoring(
    transaction: &mut Transaction,
    context: &CameraContext,
    event: &EventState,
    now: Timestamp,
) -> anyhow::Result<bool> {
    if !event.is_listed() || !event.verdict.is_deliverable() {
        return Ok(false);
    }
    let forwardable_event = ForwardableEvent {
        id: event.id,
        occurred_at: event.last_seen_at,
        is_armed: context.rules.schedule.is_armed(event.last_seen_at),
        is_delayed: now > event.last_seen_at + MAX_REPORT_DELAY,
    };
    let (site, setting) = (&context.site, &context.monitoring_setting);
    forward_event(transaction, site, setting, forwardable_event, now).await
}

fn compose_notification(
    context: &CameraContext,
    event: &EventState,
    track: &Track,
    note: &str,
    now: Timestamp,
) -> Notification {
    let site = &context.site;
    let type_label = event.event_type.as_label();
    let subject = match event.verdict {
        AiVerdict::Verified => type_label.to_owned(),
        _ => format!("Unverified {}", type_label.to_lowercase()),
    };
    let time = site.time_zone.format_time(event.started_at);
    let visit = track.progress.visit.as_ref();
    let replaced_event_id = visit
        .filter(|_| event.event_type == EventType::Loitering)
        .and_then(ZoneVisit::find_presence_alert);
    Notification {
        title: format!("{subject} at {}", context.camera_name),
        body: format!("{}, {time}. {note}", site.name),
        target: NotificationTarget::Event {
            site_id: site.id,
            event_id: event.id.0,
        },
        replacement_key: replaced_event_id.unwrap_or(event.id).to_string(),
        created_at: now,
    }
}
