//! The users of an org, which its owners manage.

mod invitation;
mod queries;
mod routes;

pub use invitation::SendInvitation;
pub use routes::{create_invitation_limit, create_router};
