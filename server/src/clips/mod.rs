//! Each event's MP4: requested from the gateway, kept in object storage for 90 days.

mod delete_objects;
mod plan;
mod requests;
mod retention;
mod routes;
mod scheduler;
mod upload;

pub use delete_objects::DeleteObjects;
pub use plan::{CLIP_PADDING, ClipEvent, ClipPlan, ClipQueue, ClipRange, plan_clip};
pub use requests::request_clips;
pub use retention::expire_events;
pub use retention::is_expired;
pub use routes::{Clip, create_router, get_clip};
pub use scheduler::{ClipScheduler, start_clip_uploads};
