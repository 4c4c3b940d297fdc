//! Predicts a track's box with a constant velocity.

use std::time::Duration;

use yardlight_protocol::{BoundingBox, Point, Timestamp};

/// The weights of the latest detection in the velocity and in the size. A partly hidden object has
/// a smaller box with another center, so neither follows one detection fully.
const VELOCITY_SAMPLE_WEIGHT: f32 = 0.4;
const SHRINK_SAMPLE_WEIGHT: f32 = 0.3;
const GROWTH_SAMPLE_WEIGHT: f32 = 0.7;
const MAX_EXTRAPOLATION: Duration = Duration::from_secs(1);
/// Frames that arrive in a burst have almost equal timestamps, which would give a huge velocity.
const MIN_STEP_DURATION: Duration = Duration::from_millis(130);

pub struct Trajectory {
    smoothed_box: BoundingBox,
    /// In pixels per second; `None` until the second detection.
    velocity: Option<Point>,
    pub last_seen_at: Timestamp,
}

impl Trajectory {
    pub fn new(bounding_box: BoundingBox, at: Timestamp) -> Self {
        Self {
            smoothed_box: bounding_box,
            velocity: None,
            last_seen_at: at,
        }
    }

    pub fn has_velocity(&self) -> bool {
        self.velocity.is_some()
    }

    pub fn predict_box(&self, at: Timestamp) -> BoundingBox {
        let Some(velocity) = self.velocity else {
            return self.smoothed_box;
        };
        let seconds = at
            .duration_since(self.last_seen_at)
            .min(MAX_EXTRAPOLATION)
            .as_secs_f32();
        self.smoothed_box
            .translate(velocity.x * seconds, velocity.y * seconds)
    }

    pub fn add_box(&mut self, observed_box: &BoundingBox, at: Timestamp) {
        if at <= self.last_seen_at {
            return;
        }
        let elapsed_seconds = at
            .duration_since(self.last_seen_at)
            .max(MIN_STEP_DURATION)
            .as_secs_f32();
        let width = smooth_side(self.smoothed_box.width, observed_box.width);
        let height = smooth_side(self.smoothed_box.height, observed_box.height);
        let center = observed_box.center();

        let previous_center = self.smoothed_box.center();
        let sample = Point {
            x: (center.x - previous_center.x) / elapsed_seconds,
            y: (center.y - previous_center.y) / elapsed_seconds,
        };
        let velocity = self.velocity.unwrap_or(sample);
        self.velocity = Some(Point {
            x: interpolate(velocity.x, sample.x, VELOCITY_SAMPLE_WEIGHT),
            y: interpolate(velocity.y, sample.y, VELOCITY_SAMPLE_WEIGHT),
        });
        self.smoothed_box = BoundingBox::from_center(center, width, height);
        self.last_seen_at = at;
    }
}

fn interpolate(from: f32, to: f32, weight: f32) -> f32 {
    from + (to - from) * weight
}

fn smooth_side(side: f32, observed_side: f32) -> f32 {
    let weight = if observed_side < side {
        SHRINK_SAMPLE_WEIGHT
    } else {
        GROWTH_SAMPLE_WEIGHT
    };
    interpolate(side, observed_side, weight)
}
