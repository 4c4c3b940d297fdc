use std::time::Duration;

use serde_json::json;
use yardlight_protocol::DiskHealth;
use yardlight_server::health::check_site_health;

use crate::support::gateway::TestGateway;
use crate::support::push::TestPhone;
use crate::support::{TestApp, TestClient, TestOrg, wait_until};

const CHECK_INTERVAL_SECONDS: u64 = 10;

/// A site that is armed, with the cameras Gate, Dock and Lot.
struct Fixture {
    app: TestApp,
    org: TestOrg,
    phone: TestPhone,
}

impl Fixture {
    async fn start() -> (Self, TestGateway) {
        let app = TestApp::start().await;
        app.set_time("2027-03-09T22:00:00-06:00");
        let org = app.create_org().await;
        let gateway = app.pair_gateway(&org, &["Gate", "Dock", "Lot"]).await;
        let fixture = Self {
            phone: app.register_phone(&org.viewer).await,
            app,
            org,
        };
        fixture.run_checks_for(90).await;
        (fixture, gateway)
    }

    /// Sets the clock for each check, so that the speed of the machine has no effect.
    async fn run_checks_for(&self, second_count: u64) {
        let start = self.app.now();
        for step in 0..=second_count / CHECK_INTERVAL_SECONDS {
            self.app
                .clock
                .set_time(start + Duration::from_secs(step * CHECK_INTERVAL_SECONDS));
            check_site_health(self.app.state.clone()).await.unwrap();
        }
    }

    async fn set_camera_online(&self, gateway: &mut TestGateway, index: usize, is_online: bool) {
        gateway.status.cameras[index].is_online = is_online;
        gateway.status.cameras[index].last_frame_at = Some(self.app.now());
        gateway.send_status().await;
    }

    /// Returns the client with which the gateway can reconnect.
    async fn disconnect_gateway(&self, mut gateway: TestGateway) -> TestClient {
        gateway.send_status().await;
        let (client, _) = gateway.disconnect();
        let gateways = &self.app.state.gateways;
        wait_until("the socket to close", async || {
            !gateways.is_connected(self.org.site_id)
        })
        .await;
        client
    }

    async fn list_titles(&self) -> Vec<String> {
        self.app.wait_for_idle_jobs().await;
        self.phone
            .list_pushes()
            .into_iter()
            .map(|push| push.title)
            .collect()
    }
}

#[tokio::test]
async fn camera_without_frames_for_a_minute_is_reported() {
    let (fixture, mut gateway) = Fixture::start().await;

    fixture.set_camera_online(&mut gateway, 1, false).await;
    fixture.run_checks_for(60).await;

    let push = fixture.phone.take_push().await;
    assert_eq!(push.title, "Dock is offline");
    assert_eq!(
        push.body,
        "North Yard · 10:02 PM CST\nCheck the power and the network."
    );
    assert_eq!(
        push.data,
        json!({ "kind": "cameras", "siteId": fixture.org.site_id })
    );
}

#[tokio::test]
async fn short_camera_dropout_is_not_reported() {
    let (fixture, mut gateway) = Fixture::start().await;

    fixture.set_camera_online(&mut gateway, 1, false).await;
    fixture.run_checks_for(40).await;
    fixture.set_camera_online(&mut gateway, 1, true).await;
    fixture.run_checks_for(120).await;

    assert!(fixture.list_titles().await.is_empty());
}

#[tokio::test]
async fn cameras_that_fail_together_share_a_notification() {
    let (fixture, mut gateway) = Fixture::start().await;

    fixture.set_camera_online(&mut gateway, 0, false).await;
    fixture.run_checks_for(10).await;
    fixture.set_camera_online(&mut gateway, 1, false).await;
    fixture.run_checks_for(180).await;

    assert_eq!(fixture.list_titles().await, ["2 cameras are offline"]);
}

#[tokio::test]
async fn recovery_silently_replaces_the_problem() {
    let (fixture, mut gateway) = Fixture::start().await;
    fixture.set_camera_online(&mut gateway, 1, false).await;
    fixture.run_checks_for(60).await;
    let problem = fixture.phone.take_push().await;

    fixture.set_camera_online(&mut gateway, 1, true).await;
    fixture.run_checks_for(10).await;

    let recovery = fixture.phone.take_push().await;
    assert_eq!(recovery.title, "Dock is back online");
    assert_eq!(recovery.collapse_id, problem.collapse_id);
    assert_eq!(
        [problem.interruption_level, recovery.interruption_level],
        ["time-sensitive", "passive"]
    );
}

#[tokio::test]
async fn camera_that_leaves_the_gateway_is_not_reported_as_recovered() {
    let (fixture, mut gateway) = Fixture::start().await;
    fixture.set_camera_online(&mut gateway, 1, false).await;
    fixture.run_checks_for(60).await;

    gateway.status.cameras.remove(1);
    gateway.send_status().await;
    fixture.run_checks_for(120).await;

    assert_eq!(fixture.list_titles().await, ["Dock is offline"]);
}

#[tokio::test]
async fn site_outage_gives_one_notification() {
    let (fixture, gateway) = Fixture::start().await;

    fixture.disconnect_gateway(gateway).await;
    fixture.run_checks_for(600).await;

    assert_eq!(fixture.list_titles().await, ["North Yard is offline"]);
}

#[tokio::test]
async fn gateway_that_is_silent_for_under_two_minutes_is_not_reported() {
    let (fixture, gateway) = Fixture::start().await;

    fixture.disconnect_gateway(gateway).await;
    fixture.run_checks_for(90).await;

    assert!(fixture.list_titles().await.is_empty());
}

#[tokio::test]
async fn cameras_that_boot_after_their_gateway_are_not_reported() {
    let (fixture, gateway) = Fixture::start().await;
    let mut status = gateway.status.clone();
    let client = fixture.disconnect_gateway(gateway).await;
    fixture.run_checks_for(300).await;

    status
        .cameras
        .iter_mut()
        .for_each(|camera| camera.is_online = false);
    let _gateway = TestGateway::connect(client, status).await;
    fixture.run_checks_for(30).await;

    assert_eq!(
        fixture.list_titles().await,
        ["North Yard is offline", "North Yard is back online"]
    );
}

#[tokio::test]
async fn server_downtime_is_not_reported_as_a_site_outage() {
    let (mut fixture, gateway) = Fixture::start().await;
    fixture.disconnect_gateway(gateway).await;

    fixture.app.advance_time(Duration::from_hours(1)).await;
    fixture.app = fixture.app.restart().await;
    fixture.run_checks_for(90).await;

    assert!(fixture.list_titles().await.is_empty());
}

#[tokio::test]
async fn restart_does_not_repeat_a_notification() {
    let (mut fixture, gateway) = Fixture::start().await;
    fixture.disconnect_gateway(gateway).await;
    fixture.run_checks_for(120).await;

    fixture.app = fixture.app.restart().await;
    fixture.run_checks_for(180).await;

    assert_eq!(fixture.list_titles().await, ["North Yard is offline"]);
}

#[tokio::test]
async fn covered_lens_and_its_recovery_are_reported() {
    let (fixture, mut gateway) = Fixture::start().await;

    for is_covered in [true, false] {
        gateway.status.cameras[0].is_lens_covered = is_covered;
        gateway.send_status().await;
        fixture.run_checks_for(20).await;
    }

    assert_eq!(
        fixture.list_titles().await,
        ["Gate is covered", "Gate is clear again"]
    );
}

#[tokio::test]
async fn intermittent_disk_fault_is_reported_once() {
    let (fixture, mut gateway) = Fixture::start().await;

    for health in [
        DiskHealth::Full,
        DiskHealth::Healthy,
        DiskHealth::Failing,
        DiskHealth::Healthy,
    ] {
        gateway.status.disk.health = health;
        gateway.send_status().await;
        fixture.run_checks_for(60).await;
    }
    fixture.run_checks_for(600).await;

    assert_eq!(
        fixture.list_titles().await,
        ["Recording has stopped", "Recording has resumed"]
    );
}
