//! The app's WebSocket.

mod hub;
mod messages;
mod socket;

pub use hub::Realtime;
pub use messages::{ClientMessage, ServerMessage};
pub use socket::create_router;
