pub mod camera;
pub mod gateway;
pub mod onvif;
pub mod server;
#[path = "../../../../../tests/server/support/wait.rs"]
pub mod wait;

use std::time::Duration;

use yardlight_gateway::clock_checkpoint::Uptime;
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

pub fn build_uptime(boot_number: u32, seconds: u64) -> Option<Uptime> {
    Some(Uptime {
        boot_id: boot_number.to_string(),
        duration: Duration::from_secs(seconds),
    })
}

pub async fn start_camera_and_gateway(video: TestVideo) -> (TestCamera, TestGateway) {
    let camera = TestCamera::start(video).await;
    let gateway = TestGateway::start_paired(&camera.build_config("")).await;
    (camera, gateway)
}
