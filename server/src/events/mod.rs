//! Spans of activity of one type on one camera. `docs/alerts.md` gives the rules.
//!
//! `builder` and `description` are pure. `pipeline` runs them inside a transaction, and starts what
//! follows from each change: a push, a snapshot, a clip, a socket message.

mod api;
mod builder;
mod changes;
mod context;
mod description;
mod list;
mod pipeline;
mod queries;
mod routes;
mod snapshots;
mod state;
mod store;
mod subject;
mod types;
mod user_state;

pub use api::Event;
pub use builder::{EventBuilder, MAX_REPORT_DELAY};
pub use changes::{publish_bulk_change, publish_change};
pub use context::{CameraContext, RuleContext};
pub use description::{EventDescription, describe_event, mark_groups};
pub use list::{EventScope, PageCursor};
pub use pipeline::{TrackChange, apply_track_change, end_silent_events};
pub use queries::{count_unread_events, get_event, get_events, get_org_event};
pub use routes::create_router;
pub use snapshots::{StoreSnapshot, delete_unused_frames};
pub use state::{EventState, MAX_DETECTION_GAP};
pub use types::{AiVerdict, EventId, EventType, UserState};
