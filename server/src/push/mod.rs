//! Notifications to the phones of an org's users. `docs/notifications.md` describes them.

mod devices;
mod notification;
mod outbox;
mod providers;
mod routes;

pub use devices::{PushPlatform, find_newest_push_token};
pub use notification::{Notification, NotificationTarget, PushMessage, Urgency};
pub use outbox::{SendApnsPush, SendFcmPush, enqueue_message, notify_org};
pub use providers::{PushError, PushProviders};
pub use routes::create_router;
