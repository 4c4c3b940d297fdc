//! Sign-in by e-mailed code or passkey, and the sessions that it creates.

mod codes;
mod devices;
mod jobs;
mod routes;
mod sessions;

pub use jobs::{ExpireSignInCode, SendSignInCode, delete_stale_sign_in_codes};
pub use routes::{SignInLimits, create_router};
pub use sessions::{
    CurrentUser, SessionId, authenticate_session, authenticate_token, create_session,
    delete_expired_sessions,
};
