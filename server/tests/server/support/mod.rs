pub mod app;
pub mod client;
pub mod clock;
pub mod gateway;
pub mod mail;
pub mod monitoring_center;
pub mod org;
pub mod push;
pub mod scene;
pub mod sighting;
pub mod socket;
pub mod track;
pub mod wait;

pub use app::TestApp;
pub use client::{TestClient, TestResponse};
pub use gateway::TestGateway;
pub use org::{TestOrg, TestUser};
pub use wait::{wait_for, wait_until};
