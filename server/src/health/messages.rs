use std::collections::BTreeSet;

use itertools::Itertools;
use yardlight_protocol::{CameraId, DiskHealth, Timestamp};

use super::problems::Problems;
use crate::cameras::Camera;
use crate::push::{Notification, NotificationTarget, PushMessage, Urgency};
use crate::sites::Site;

const MAX_LISTED_CAMERA_COUNT: usize = 3;

/// The wording of one kind of camera problem.
struct CameraTopic {
    key: &'static str,
    problem: &'static str,
    recovery: &'static str,
    advice: &'static str,
}

const OFFLINE_TOPIC: CameraTopic = CameraTopic {
    key: "offline",
    problem: "offline",
    recovery: "back online",
    advice: "Check the power and the network.",
};

const COVERED_TOPIC: CameraTopic = CameraTopic {
    key: "covered",
    problem: "covered",
    recovery: "clear again",
    advice: "Something blocks the view.",
};

/// Words a site's health notifications. A phone's tray holds one per site and topic.
pub struct MessageComposer {
    pub site: Site,
    pub cameras: Vec<Camera>,
    pub is_armed: bool,
    pub gateway_last_seen_at: Timestamp,
    pub now: Timestamp,
}

impl MessageComposer {
    pub fn compose_messages(&self, reported: &Problems, current: &Problems) -> Vec<PushMessage> {
        let mut messages = Vec::new();
        if current.is_gateway_offline != reported.is_gateway_offline {
            messages.push(self.compose_gateway_message(current.is_gateway_offline));
        }
        if current.disk_health != reported.disk_health {
            messages.push(self.compose_disk_message(current.disk_health));
        }
        let camera_topics = [
            (
                OFFLINE_TOPIC,
                &reported.offline_camera_ids,
                &current.offline_camera_ids,
            ),
            (
                COVERED_TOPIC,
                &reported.covered_camera_ids,
                &current.covered_camera_ids,
            ),
        ];
        for (topic, reported_ids, current_ids) in camera_topics {
            let affected_cameras = self.select_cameras(current_ids);
            let mut recovered_cameras = self.select_cameras(&(reported_ids - current_ids));
            recovered_cameras.retain(|camera| camera.is_online);
            if !recovered_cameras.is_empty() {
                messages.push(self.compose_camera_recovery(
                    &topic,
                    &recovered_cameras,
                    &affected_cameras,
                ));
            }
            if affected_cameras
                .iter()
                .any(|camera| !reported_ids.contains(&camera.id))
            {
                messages.push(self.compose_camera_problem(&topic, &affected_cameras));
            }
        }
        messages
    }

    fn compose_gateway_message(&self, is_offline: bool) -> PushMessage {
        let Site {
            name, time_zone, ..
        } = &self.site;
        if is_offline {
            let time = time_zone.format_time(self.gateway_last_seen_at);
            let body = format!(
                "No contact since {time}, so no alerts can be sent. Check the power and the internet connection."
            );
            self.build_message(
                "gateway",
                format!("{name} is offline"),
                body,
                self.get_outage_urgency(),
            )
        } else {
            let body = format!("It reconnected at {}.", time_zone.format_time(self.now));
            self.build_message(
                "gateway",
                format!("{name} is back online"),
                body,
                Urgency::Passive,
            )
        }
    }

    fn compose_disk_message(&self, disk_health: DiskHealth) -> PushMessage {
        let (title, detail, urgency) = match disk_health {
            DiskHealth::Full => (
                "Recording has stopped",
                "The gateway's disk is full. Alerts continue.",
                Urgency::Normal,
            ),
            DiskHealth::Failing => (
                "Recording has stopped",
                "The gateway cannot write to its disk. Alerts continue.",
                Urgency::Normal,
            ),
            DiskHealth::Healthy => (
                "Recording has resumed",
                "The gateway's disk works again.",
                Urgency::Passive,
            ),
        };
        self.build_message("disk", title.to_owned(), self.compose_body(detail), urgency)
    }

    fn compose_camera_problem(&self, topic: &CameraTopic, cameras: &[&Camera]) -> PushMessage {
        let detail = match cameras {
            [_] => topic.advice.to_owned(),
            _ => format!("{}. {}", format_camera_names(cameras), topic.advice),
        };
        let title = format_camera_title(cameras, topic.problem);
        self.build_message(
            topic.key,
            title,
            self.compose_body(&detail),
            self.get_outage_urgency(),
        )
    }

    fn compose_camera_recovery(
        &self,
        topic: &CameraTopic,
        recovered_cameras: &[&Camera],
        affected_cameras: &[&Camera],
    ) -> PushMessage {
        let detail = match affected_cameras {
            [] => String::new(),
            _ => format!(
                "Still {}: {}.",
                topic.problem,
                format_camera_names(affected_cameras)
            ),
        };
        let title = format_camera_title(recovered_cameras, topic.recovery);
        self.build_message(
            topic.key,
            title,
            self.compose_body(&detail),
            Urgency::Passive,
        )
    }

    /// At an armed site, lost video can be the first step of a break-in.
    fn get_outage_urgency(&self) -> Urgency {
        if self.is_armed {
            Urgency::TimeSensitive
        } else {
            Urgency::Normal
        }
    }

    fn select_cameras(&self, camera_ids: &BTreeSet<CameraId>) -> Vec<&Camera> {
        self.cameras
            .iter()
            .filter(|camera| camera_ids.contains(&camera.id))
            .collect()
    }

    fn compose_body(&self, detail: &str) -> String {
        let time = self.site.time_zone.format_time(self.now);
        format!("{} · {time}\n{detail}", self.site.name)
            .trim_end()
            .to_owned()
    }

    fn build_message(
        &self,
        topic_key: &str,
        title: String,
        body: String,
        urgency: Urgency,
    ) -> PushMessage {
        let site_id = self.site.id;
        let notification = Notification {
            title,
            body,
            target: NotificationTarget::Cameras { site_id },
            replacement_key: format!("{topic_key}:{site_id}"),
            created_at: self.now,
        };
        PushMessage {
            urgency,
            ..notification.into()
        }
    }
}

fn format_camera_title(cameras: &[&Camera], state: &str) -> String {
    match cameras {
        [camera] => format!("{} is {state}", camera.name),
        _ => format!("{} cameras are {state}", cameras.len()),
    }
}

fn format_camera_names(cameras: &[&Camera]) -> String {
    let names = cameras
        .iter()
        .take(MAX_LISTED_CAMERA_COUNT)
        .map(|camera| &camera.name)
        .join(", ");
    match cameras.len().saturating_sub(MAX_LISTED_CAMERA_COUNT) {
        0 => names,
        unlisted_count => format!("{names} and {unlisted_count} more"),
    }
}
