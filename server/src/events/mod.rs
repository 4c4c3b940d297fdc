//! Spans of activity of one type on one camera. `docs/alerts.md` gives the rules.

mod api;
mod changes;
mod list;
mod queries;
mod routes;
mod types;
mod user_state;

pub use api::Event;
pub use changes::{publish_bulk_change, publish_change};
pub use list::EventScope;
pub use queries::{count_unread_events, get_event, get_org_event};
pub use routes::create_router;
pub use types::{AiVerdict, EventId, EventType, UserState};
