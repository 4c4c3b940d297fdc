use std::time::Duration;

use serde::{Deserialize, Serialize};
use yardlight_protocol::{BoundingBox, Timestamp};

use crate::database::store_as_json;

/// A path keeps a point after this much movement, in fractions of the frame, or after this time.
const POINT_SPACING: f32 = 0.01;
const MAX_POINT_INTERVAL: Duration = Duration::from_secs(5);
const MAX_POINT_COUNT: usize = 1500;

/// A box that is this close to the frame's border may be cut by it.
const BORDER_MARGIN: f32 = 0.02;

/// One detection of a track.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
#[serde(from = "StoredPoint", into = "StoredPoint")]
pub struct PathPoint {
    pub at: Timestamp,
    pub bounding_box: BoundingBox,
}

impl PathPoint {
    pub fn is_at_border(&self) -> bool {
        let bounds = &self.bounding_box;
        bounds.x.min(bounds.y) < BORDER_MARGIN
            || bounds.right().max(bounds.bottom()) > 1.0 - BORDER_MARGIN
    }

    /// The distance between the bottom centers of the boxes, in fractions of the frame.
    pub fn measure_distance(&self, other: &Self) -> f32 {
        let position = self.bounding_box.bottom_center();
        position.distance_to(&other.bounding_box.bottom_center())
    }
}

/// Unix milliseconds, x, y, width and height.
type StoredPoint = (i64, f32, f32, f32, f32);

impl From<StoredPoint> for PathPoint {
    fn from((millis, x, y, width, height): StoredPoint) -> Self {
        Self {
            at: Timestamp::from_millis(millis),
            bounding_box: BoundingBox::from_edges(x, y, x + width, y + height),
        }
    }
}

impl From<PathPoint> for StoredPoint {
    fn from(point: PathPoint) -> Self {
        let bounds = point.bounding_box;
        let [x, y, width, height] = [bounds.x, bounds.y, bounds.width, bounds.height]
            .map(|fraction| (fraction * 1000.0).round() / 1000.0);
        (point.at.as_millis(), x, y, width, height)
    }
}

/// A sample of a track's detections, oldest first. It always has the first and the latest one.
#[derive(Clone, Debug, Default, Serialize, Deserialize)]
pub struct TrackPath(Vec<PathPoint>);

store_as_json!(TrackPath);

impl TrackPath {
    pub fn as_points(&self) -> &[PathPoint] {
        &self.0
    }

    pub fn push(&mut self, point: PathPoint) {
        if let [.., previous, latest] = self.0.as_slice() {
            let is_latest_redundant = latest.measure_distance(previous) < POINT_SPACING
                && point.at <= previous.at + MAX_POINT_INTERVAL;
            if is_latest_redundant || self.0.len() >= MAX_POINT_COUNT {
                self.0.pop();
            }
        }
        self.0.push(point);
    }
}
