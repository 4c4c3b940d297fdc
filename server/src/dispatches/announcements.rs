//! Tells open apps and phones that a dispatch changed.

use yardlight_protocol::Timestamp;

use super::queries::save_dispatch;
use super::{Dispatch, DispatchState, load_dispatch};
use crate::error::ApiResult;
use crate::push::{self, Notification, NotificationTarget};
use crate::realtime::ServerMessage;
use crate::sites::Site;
use crate::transaction::Transaction;

const CALL_INSTRUCTION: &str = "Call local emergency services.";

/// Saves `dispatch` and sends `dispatch:update`. The result has the entries added since it was loaded.
pub async fn publish_dispatch(
    transaction: &mut Transaction,
    site: &Site,
    dispatch: &Dispatch,
) -> ApiResult<Dispatch> {
    save_dispatch(&mut **transaction, dispatch).await?;
    let saved = load_dispatch(transaction, dispatch.id).await?;
    let message = ServerMessage::DispatchUpdate {
        dispatch: Box::new(saved.clone()),
    };
    transaction.publish_to_site(site.org_id, site.id, message);
    Ok(saved)
}

/// Pushes the dispatch's status, which replaces its earlier one in the notification tray.
pub async fn push_status(
    transaction: &mut Transaction,
    site: &Site,
    dispatch: &Dispatch,
    now: Timestamp,
) -> anyhow::Result<()> {
    let (status, explanation) = describe_status(dispatch);
    let mut lines = vec![
        format!("{} · {}", site.name, site.time_zone.format_time(now)),
        explanation.to_owned(),
    ];
    lines.extend(dispatch.entries.last().and_then(|entry| entry.note.clone()));
    let notification = Notification {
        title: format!("{} {status}", dispatch.service.to_label()),
        body: lines.join("\n"),
        target: NotificationTarget::Dispatch {
            site_id: site.id,
            dispatch_id: dispatch.id.0,
        },
        replacement_key: dispatch.id.to_string(),
        created_at: now,
    };
    push::notify_org(transaction, site.org_id, notification).await?;
    Ok(())
}

fn describe_status(dispatch: &Dispatch) -> (&'static str, &'static str) {
    match dispatch.state {
        DispatchState::Requested if dispatch.is_unconfirmed => {
            ("request not confirmed", CALL_INSTRUCTION)
        }
        DispatchState::Requested => ("requested", "Waiting for an operator."),
        DispatchState::Accepted => ("request accepted", "An operator is contacting responders."),
        DispatchState::Dispatched => ("dispatched", "Responders have been sent."),
        DispatchState::Closed => (
            "request closed",
            "The monitoring center closed the request.",
        ),
        DispatchState::Failed => ("request failed", CALL_INSTRUCTION),
    }
}
