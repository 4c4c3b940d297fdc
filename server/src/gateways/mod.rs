//! On-site gateways: registration, pairing, and the socket on which the server sends requests.

mod access;
mod hub;
mod pairing;
mod registration;
mod routes;
mod socket;
mod status;

pub use access::PairedGateway;
pub use hub::{GatewayError, GatewayHub};
pub use pairing::{pair_gateway, revoke_site_gateway};
pub use registration::delete_abandoned_gateways;
pub use routes::{GatewayLimits, create_router};
