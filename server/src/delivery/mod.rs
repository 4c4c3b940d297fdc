//! Decides whether an event becomes an alert, and sends its push notification.

mod alert;
mod decision;
mod summary;

pub use alert::{deliver_event, offer_to_monitoring};
pub use decision::{DeliveryConditions, DeliveryReason, decide_delivery};
pub use summary::SendDelayedSummary;
