//! Collects the points of a track's next report.

use std::collections::VecDeque;
use std::time::Duration;

use yardlight_protocol::{BoundingBox, Timestamp, TrackPoint};

use crate::frame::ANALYSIS_FPS;
use crate::statistics::interpolate;

/// A track that takes long to confirm keeps only this many of its latest points.
const MAX_POINT_COUNT: usize = 25;
/// The box of an object that is less visible is imprecise.
const MIN_PRECISE_VISIBILITY: f32 = 0.75;
/// A shorter gap between precise points is interpolated. After this long, even an imprecise point
/// is reported, to show that the object is still there.
const MAX_POINT_GAP: Duration = Duration::from_secs(1);

#[derive(Default)]
pub struct PointBuffer {
    points: VecDeque<TrackPoint>,
    /// Outlives `take_points`.
    latest_point: Option<TrackPoint>,
}

impl PointBuffer {
    pub fn add_point(&mut self, point: TrackPoint, visibility: f32) {
        // The estimated box of an object that is leaving can lie outside the frame.
        if !point.bounding_box.is_within_frame() {
            return;
        }
        let recent_point = self
            .latest_point
            .filter(|latest| point.at < latest.at + MAX_POINT_GAP);
        if let Some(recent_point) = recent_point {
            if visibility < MIN_PRECISE_VISIBILITY {
                return;
            }
            self.points.extend(interpolate_points(recent_point, point));
        }
        self.points.push_back(point);
        self.latest_point = Some(point);
        self.points
            .drain(..self.points.len().saturating_sub(MAX_POINT_COUNT));
    }

    pub fn first_point_at(&self) -> Option<Timestamp> {
        self.points.front().map(|point| point.at)
    }

    pub fn take_points(&mut self) -> Vec<TrackPoint> {
        self.points.drain(..).collect()
    }
}

/// One point for each frame between `from` and `to`.
fn interpolate_points(from: TrackPoint, to: TrackPoint) -> impl Iterator<Item = TrackPoint> {
    let gap = to.at.duration_since(from.at);
    let step_count = (gap.as_secs_f32() * ANALYSIS_FPS as f32).round() as u32;
    (1..step_count).map(move |step| {
        let weight = step as f32 / step_count as f32;
        let (start, end) = (from.bounding_box, to.bounding_box);
        TrackPoint {
            at: from.at + gap * step / step_count,
            bounding_box: BoundingBox {
                x: interpolate(start.x, end.x, weight),
                y: interpolate(start.y, end.y, weight),
                width: interpolate(start.width, end.width, weight),
                height: interpolate(start.height, end.height, weight),
            },
            score: from.score.min(to.score),
        }
    })
}
