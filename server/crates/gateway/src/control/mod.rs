//! The connection to the server: registration, pairing, status reports and requests.

mod connection;
mod session;

pub use connection::ControlClient;
