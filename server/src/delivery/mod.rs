//! Decides whether an event becomes an alert, and sends its push notification.

mod decision;

pub use decision::{DeliveryConditions, DeliveryReason, decide_delivery};
