//! Professional monitoring: when a site is monitored, and the webhooks to the monitoring center.

mod announcements;
mod forwarding;
mod outbox;
mod routes;
mod settings;
mod webhooks;

pub use announcements::{AnnounceMonitoringChange, announce_org_settings};
pub use forwarding::{ForwardableEvent, forward_event, load_monitored_event};
pub use outbox::{DeliverWebhook, OutboxMessage, enqueue_webhook};
pub use routes::create_router;
pub use settings::{BaseMode, MonitoringMode, MonitoringSetting, StoredSetting, load_setting};
pub use webhooks::{MonitoredEvent, MonitoredSite, Webhook, WebhookContent, describe_webhooks};

use crate::clients::monitoring_center::MonitoringCenter;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

/// Fails with 409 if the server has no monitoring center configured.
pub fn require_center(state: &AppState) -> ApiResult<&MonitoringCenter> {
    state.monitoring_center.as_ref().ok_or_else(|| {
        ApiError::new(
            ErrorCode::NoMonitoringCenter,
            "No monitoring center is connected to your service.",
        )
    })
}
