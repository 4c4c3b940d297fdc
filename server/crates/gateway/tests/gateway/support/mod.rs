pub mod camera;
pub mod gateway;
pub mod onvif;
pub mod server;
#[path = "../../../../../tests/server/support/wait.rs"]
pub mod wait;

use yardlight_protocol::CameraLogin;

pub use camera::{TestCamera, TestVideo};
pub use gateway::TestGateway;
pub use server::TestServer;
pub use wait::{wait_for, wait_until};

pub fn build_login(password: &str) -> CameraLogin {
    CameraLogin {
        username: "admin".to_owned(),
        password: password.to_owned(),
    }
}
