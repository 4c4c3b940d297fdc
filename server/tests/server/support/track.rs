//! Scripted tracks whose pictures come from the demo footage, so that the real detector judges them.

use std::path::{Path, PathBuf};
use std::process::Command;
use std::sync::LazyLock;

use reqwest::Method;
use reqwest::multipart::{Form, Part};
use yardlight_protocol::{
    BoundingBox, CameraId, Color, ObjectClass, SnapshotMetadata, Timestamp, TrackId, TrackPoint,
    TrackReport,
};
use yardlight_vision::TrackUpdate;

use super::client::send_request;
use super::{TestClient, TestResponse};

/// A frame, and the box of its subject.
#[derive(Clone)]
pub struct Picture {
    pub jpeg: Vec<u8>,
    pub bounding_box: BoundingBox,
}

pub static PERSON_PICTURE: LazyLock<Picture> =
    LazyLock::new(|| extract_picture("loading-dock-person.mp4", 14, [0.41, 0.44, 0.47, 0.64]));
pub static CAR_PICTURE: LazyLock<Picture> =
    LazyLock::new(|| extract_picture("front-gate-white-car.mp4", 10, [0.26, 0.32, 0.53, 0.59]));
pub static EMPTY_LOT_PICTURE: LazyLock<Picture> =
    LazyLock::new(|| extract_picture("north-lot-empty.mp4", 5, [0.6, 0.55, 0.66, 0.75]));

pub fn get_footage_path(file_name: &str) -> PathBuf {
    Path::new(concat!(env!("CARGO_MANIFEST_DIR"), "/../dev/footage")).join(file_name)
}

pub fn extract_frame(file_name: &str, seconds: u32, width: u32) -> Vec<u8> {
    let output = Command::new("ffmpeg")
        .args(["-ss", &seconds.to_string(), "-i"])
        .arg(get_footage_path(file_name))
        .args(["-frames:v", "1", "-vf", &format!("scale={width}:-2")])
        .args(["-q:v", "3", "-f", "mjpeg", "-"])
        .output()
        .expect("ffmpeg is installed");
    assert!(output.status.success(), "{output:?}");
    output.stdout
}

fn extract_picture(file_name: &str, seconds: u32, [left, top, right, bottom]: [f32; 4]) -> Picture {
    Picture {
        jpeg: extract_frame(file_name, seconds, 640),
        bounding_box: BoundingBox::from_edges(left, top, right, bottom),
    }
}

/// A track that moves horizontally at a constant speed. Its fields can change between reports.
pub struct TestTrack {
    pub id: TrackId,
    pub object_class: ObjectClass,
    pub color: Option<Color>,
    pub has_bag: bool,
    /// The box of the next point.
    pub bounding_box: BoundingBox,
    /// In frame widths per point.
    pub speed: f32,
    /// The next report's crop and frame, after which it is `None`.
    pub picture: Option<Picture>,
    next_sequence: u32,
}

impl TestTrack {
    /// A person in red who stands in the middle of the frame.
    pub fn create_person() -> Self {
        Self {
            id: TrackId::generate(),
            object_class: ObjectClass::Person,
            color: Some(Color::Red),
            has_bag: false,
            bounding_box: BoundingBox::from_edges(0.47, 0.4, 0.53, 0.6),
            speed: 0.0,
            picture: Some(PERSON_PICTURE.clone()),
            next_sequence: 0,
        }
    }

    /// A white car that drives in from the left border, and reaches the right one in 8 seconds.
    pub fn create_car() -> Self {
        Self {
            object_class: ObjectClass::Car,
            color: Some(Color::White),
            bounding_box: BoundingBox::from_edges(0.0, 0.4, 0.2, 0.6),
            speed: 0.1,
            picture: Some(CAR_PICTURE.clone()),
            ..Self::create_person()
        }
    }

    /// Empty pavement that is reported as a person.
    pub fn create_false_person() -> Self {
        Self {
            picture: Some(EMPTY_LOT_PICTURE.clone()),
            ..Self::create_person()
        }
    }

    pub fn with_position(mut self, left: f32) -> Self {
        self.bounding_box.x = left;
        self
    }

    pub fn with_speed(self, speed: f32) -> Self {
        Self { speed, ..self }
    }

    /// Builds the next report, with a point at each of `times`.
    pub fn build_update(&mut self, times: &[Timestamp], is_closed: bool) -> TrackUpdate {
        let mut points = Vec::new();
        for &at in times {
            points.push(TrackPoint {
                at,
                bounding_box: self.bounding_box,
                score: 0.75,
            });
            self.bounding_box.x += self.speed;
        }
        let picture = self.picture.take();
        let metadata = picture.as_ref().map(|picture| SnapshotMetadata {
            at: times[0],
            bounding_box: picture.bounding_box,
        });
        let jpeg = picture.map(|picture| picture.jpeg);
        let report = TrackReport {
            track_id: self.id,
            sequence: self.next_sequence,
            object_class: self.object_class,
            color: self.color,
            has_bag: self.has_bag,
            started_at: times[0],
            is_closed,
            aspect_ratio: 16.0 / 9.0,
            points,
            crops: Vec::from_iter(metadata),
            frame: metadata,
        };
        self.next_sequence += 1;
        TrackUpdate {
            report,
            crop_jpegs: Vec::from_iter(jpeg.clone()),
            frame_jpeg: jpeg,
        }
    }
}

impl TestClient {
    /// The client has a gateway's token.
    pub async fn upload_track(&self, camera_id: CameraId, update: TrackUpdate) -> TestResponse {
        let mut form = Form::new().text("report", serde_json::to_string(&update.report).unwrap());
        for jpeg in update.crop_jpegs {
            form = form.part("crop", Part::bytes(jpeg));
        }
        if let Some(jpeg) = update.frame_jpeg {
            form = form.part("frame", Part::bytes(jpeg));
        }
        let path = format!("/gateway/cameras/{camera_id}/tracks");
        send_request(self.build_request(Method::POST, &path).multipart(form)).await
    }
}
