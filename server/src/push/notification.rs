use std::time::Duration;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use yardlight_protocol::{SiteId, Timestamp};

use crate::database::store_as_json;

/// The outbox, and then the provider, try to deliver a push for this long.
const TIME_TO_LIVE: Duration = Duration::from_hours(24);
/// These keep a payload under the providers' 4,096 bytes, at 6 bytes per escaped character.
const MAX_TITLE_LENGTH: usize = 150;
const MAX_BODY_LENGTH: usize = 400;

/// The screen that a tap opens. The app receives it as the notification's data.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum NotificationTarget {
    #[serde(rename_all = "camelCase")]
    Alerts {
        site_id: SiteId,
    },
    #[serde(rename_all = "camelCase")]
    Cameras {
        site_id: SiteId,
    },
    #[serde(rename_all = "camelCase")]
    Dispatch {
        site_id: SiteId,
        dispatch_id: Uuid,
    },
    #[serde(rename_all = "camelCase")]
    Event {
        site_id: SiteId,
        event_id: Uuid,
    },
    Plan,
    /// A test alert, which only opens the app.
    Test,
}

impl NotificationTarget {
    pub fn get_site_id(self) -> Option<SiteId> {
        match self {
            Self::Alerts { site_id }
            | Self::Cameras { site_id }
            | Self::Dispatch { site_id, .. }
            | Self::Event { site_id, .. } => Some(site_id),
            Self::Plan | Self::Test => None,
        }
    }

    fn get_default_urgency(self) -> Urgency {
        match self {
            Self::Alerts { .. } | Self::Dispatch { .. } | Self::Event { .. } | Self::Test => {
                Urgency::TimeSensitive
            }
            Self::Cameras { .. } | Self::Plan => Urgency::Normal,
        }
    }
}

/// How strongly a notification interrupts. Each value is also the id of an Android channel.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = NotificationUrgency)]
pub enum Urgency {
    /// Silent.
    Passive,
    Normal,
    /// Passes through an iOS Focus.
    TimeSensitive,
}

#[derive(Clone, Debug)]
pub struct Notification {
    pub title: String,
    pub body: String,
    pub target: NotificationTarget,
    /// Notifications with the same key are sent in order, and each replaces the one before it in
    /// the phone's tray. At most 64 ASCII characters.
    pub replacement_key: String,
    pub created_at: Timestamp,
}

/// A notification as the outbox stores it and the providers receive it.
#[derive(Debug, Serialize, Deserialize)]
pub struct PushMessage {
    pub title: String,
    pub body: String,
    pub target: NotificationTarget,
    pub replacement_key: String,
    pub urgency: Urgency,
    pub expires_at: Timestamp,
    /// For an alert, when the camera first saw its cause.
    pub detected_at: Option<Timestamp>,
}

store_as_json!(PushMessage);

impl From<Notification> for PushMessage {
    fn from(notification: Notification) -> Self {
        Self {
            title: truncate_text(notification.title, MAX_TITLE_LENGTH),
            body: truncate_text(notification.body, MAX_BODY_LENGTH),
            target: notification.target,
            replacement_key: notification.replacement_key,
            urgency: notification.target.get_default_urgency(),
            expires_at: notification.created_at + TIME_TO_LIVE,
            detected_at: None,
        }
    }
}

fn truncate_text(text: String, max_length: usize) -> String {
    if text.chars().count() <= max_length {
        return text;
    }
    text.chars().take(max_length - 1).chain(['…']).collect()
}
