//! Each camera's choice of what raises an alert.

mod preview;
mod queries;
mod routes;
mod rule;
mod zone;

pub use preview::create_preview_limit;
pub use queries::get_rule;
pub use routes::create_router;
pub use rule::AlertRule;
pub use zone::Zone;
