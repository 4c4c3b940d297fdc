//! Follows a camera to a new IP address, by the endpoint reference in its discovery replies.

use std::net::Ipv4Addr;
use std::time::Duration;

use super::{CameraDefinition, CameraManager, CameraState};
use crate::onvif::{Discovery, ProbeMatch};

const DISCOVERY_INTERVAL: Duration = Duration::from_secs(20);

pub async fn run_relocation(cameras: CameraManager, discovery: Discovery) {
    loop {
        tokio::time::sleep(DISCOVERY_INTERVAL).await;
        if let Err(error) = relocate_cameras(&cameras, &discovery).await {
            tracing::debug!("cannot look for moved cameras: {error:#}");
        }
    }
}

async fn relocate_cameras(cameras: &CameraManager, discovery: &Discovery) -> anyhow::Result<()> {
    let devices = discovery.probe_network().await?;
    let states = cameras.list_cameras().await;
    for camera in &states {
        if let Some(definition) = relocate_camera(camera, &states, &devices) {
            tracing::info!(
                camera = definition.name,
                host = definition.host(),
                "located camera"
            );
            cameras
                .replace_camera(&camera.definition, definition)
                .await?;
        }
    }
    Ok(())
}

/// Returns the changed definition if `devices` show the camera's endpoint reference for the
/// first time, or show it at another address.
pub fn relocate_camera(
    camera: &CameraState,
    all_cameras: &[CameraState],
    devices: &[ProbeMatch],
) -> Option<CameraDefinition> {
    let definition = &camera.definition;
    // A host name follows its camera through DNS.
    definition.host().parse::<Ipv4Addr>().ok()?;

    let has_own_reference = |device: &&ProbeMatch| {
        definition.endpoint_reference.as_ref() == Some(&device.endpoint_reference)
    };
    let device_at_host = devices
        .iter()
        .find(|device| device.address.host() == definition.host());
    if device_at_host.as_ref().is_some_and(has_own_reference) {
        return None;
    }
    if definition.endpoint_reference.is_none() {
        let device = device_at_host.filter(|_| camera.is_online)?;
        return Some(CameraDefinition {
            endpoint_reference: Some(device.endpoint_reference.clone()),
            ..definition.clone()
        });
    }
    // A working stream is abandoned only when its address now belongs to another device.
    if camera.is_online && device_at_host.is_none() {
        return None;
    }

    let device = devices.iter().find(has_own_reference)?;
    let moved = definition.clone().with_host(device.address.host()).ok()?;
    // Some models ship with one endpoint reference for all units.
    let is_another_unit = all_cameras.iter().any(|other| {
        other.definition.endpoint_reference == moved.endpoint_reference
            && other.definition.has_same_main_stream(&moved)
    });
    (!is_another_unit).then_some(moved)
}
