use std::collections::BTreeSet;
use std::time::Duration;

use serde::{Deserialize, Serialize};
use yardlight_protocol::{CameraId, DiskHealth, Timestamp};

use crate::database::store_as_json;

const GATEWAY_OFFLINE_DELAY: Duration = Duration::from_mins(2);
const CAMERA_OFFLINE_DELAY: Duration = Duration::from_mins(1);
/// Cameras that fail within this time of each other, as behind one switch, are reported together.
const GROUPING_WINDOW: Duration = Duration::from_secs(15);
/// A gateway that has just started needs this long to notice a covered lens again.
const STARTUP_PERIOD: Duration = Duration::from_mins(1);
/// A disk that is nearly full or about to fail alternates between its states.
const DISK_RECOVERY_DELAY: Duration = Duration::from_mins(10);

#[derive(Clone, Debug, Default, PartialEq, Eq, Serialize, Deserialize)]
#[serde(default)]
pub struct Problems {
    pub is_gateway_offline: bool,
    pub disk_health: DiskHealth,
    pub offline_camera_ids: BTreeSet<CameraId>,
    pub covered_camera_ids: BTreeSet<CameraId>,
}

store_as_json!(Problems);

/// Neither time is earlier than the end of the server's own last downtime.
pub enum GatewayConnection {
    Connected { since: Timestamp },
    Silent { since: Timestamp },
}

/// A camera that is offline or has a covered lens.
pub struct FaultyCamera {
    pub id: CameraId,
    pub is_online: bool,
    /// The time of the last frame, or at which the camera was added if it has sent none.
    pub last_seen_at: Timestamp,
}

pub struct EquipmentState {
    pub connection: GatewayConnection,
    pub disk_health: DiskHealth,
    /// The last check at which the disk was not known to be healthy.
    pub disk_healthy_since: Timestamp,
    pub faulty_cameras: Vec<FaultyCamera>,
}

impl EquipmentState {
    /// What users should know at `now`, given that they have been told of `reported`.
    pub fn find_problems(&self, reported: &Problems, now: Timestamp) -> Problems {
        let connected_at = match self.connection {
            GatewayConnection::Connected { since } => since,
            // Nothing is known about the equipment behind a silent gateway.
            GatewayConnection::Silent { since } => {
                let is_overdue = now.duration_since(since) >= GATEWAY_OFFLINE_DELAY;
                return Problems {
                    is_gateway_offline: reported.is_gateway_offline || is_overdue,
                    ..reported.clone()
                };
            }
        };
        let mut problems = Problems {
            is_gateway_offline: false,
            disk_health: self.find_disk_health(reported, now),
            offline_camera_ids: self.find_offline_cameras(reported, connected_at, now),
            covered_camera_ids: self.find_covered_cameras(reported),
        };
        if now.duration_since(connected_at) < STARTUP_PERIOD {
            problems
                .covered_camera_ids
                .extend(&reported.covered_camera_ids);
        }
        problems
    }

    fn find_disk_health(&self, reported: &Problems, now: Timestamp) -> DiskHealth {
        let has_recovered = now.duration_since(self.disk_healthy_since) >= DISK_RECOVERY_DELAY;
        if reported.disk_health == DiskHealth::Healthy || has_recovered {
            self.disk_health
        } else {
            reported.disk_health
        }
    }

    /// The delay restarts when the gateway connects, which gives cameras time to boot with it.
    fn find_offline_cameras(
        &self,
        reported: &Problems,
        connected_at: Timestamp,
        now: Timestamp,
    ) -> BTreeSet<CameraId> {
        let get_downtime =
            |camera: &FaultyCamera| now.duration_since(camera.last_seen_at.max(connected_at));
        let (mut cameras, mut unreported_cameras): (Vec<_>, Vec<_>) = self
            .faulty_cameras
            .iter()
            .filter(|camera| !camera.is_online)
            .partition(|camera| reported.offline_camera_ids.contains(&camera.id));
        if unreported_cameras
            .iter()
            .any(|camera| get_downtime(camera) >= CAMERA_OFFLINE_DELAY)
        {
            unreported_cameras
                .retain(|camera| get_downtime(camera) >= CAMERA_OFFLINE_DELAY - GROUPING_WINDOW);
            cameras.extend(unreported_cameras);
        }
        cameras.iter().map(|camera| camera.id).collect()
    }

    /// A lens that was covered when its camera went offline still counts as covered.
    fn find_covered_cameras(&self, reported: &Problems) -> BTreeSet<CameraId> {
        self.faulty_cameras
            .iter()
            .filter(|camera| camera.is_online || reported.covered_camera_ids.contains(&camera.id))
            .map(|camera| camera.id)
            .collect()
    }
}
