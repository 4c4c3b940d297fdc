//! Estimates a track's box, including any part of the object that is hidden.

use std::time::Duration;

use yardlight_protocol::{BoundingBox, Point, Timestamp};

use crate::classification::Detection;
use crate::kalman::{KalmanFilter, Measurement};
use crate::statistics::interpolate;

/// Standard deviations, in box lengths: of a detected center, of a new object's velocity, and of
/// the change in velocity over one second. A tilted camera foreshortens vertical movement.
const CENTER_NOISE: f32 = 0.03;
const INITIAL_VELOCITY_NOISE: f32 = 1.5;
const HORIZONTAL_ACCELERATION_NOISE: f32 = 0.5;
const VERTICAL_ACCELERATION_NOISE: f32 = 0.25;
/// A box of the wrong size, as of a half-hidden object, misplaces the center by this fraction of
/// the difference.
const CENTER_NOISE_PER_SIZE_ERROR: f32 = 0.4;
/// The weights of a fully visible detection in the estimated size.
const SHRINK_SAMPLE_WEIGHT: f32 = 0.3;
const GROWTH_SAMPLE_WEIGHT: f32 = 0.6;
const MAX_EXTRAPOLATION: Duration = Duration::from_secs(1);
/// Frames that arrive in a burst have almost equal timestamps, though the object has moved.
const MIN_STEP_DURATION: Duration = Duration::from_millis(130);

pub struct Trajectory {
    /// The horizontal and the vertical axis, as in every pair below.
    center: [KalmanFilter; 2],
    size: [f32; 2],
    best_score: f32,
    updated_at: Timestamp,
}

impl Trajectory {
    pub fn new(detection: &Detection, at: Timestamp) -> Self {
        let bounding_box = &detection.bounding_box;
        let Point { x, y } = bounding_box.center();
        let [variance, velocity_variance] = [CENTER_NOISE, INITIAL_VELOCITY_NOISE]
            .map(|noise| (noise * bounding_box.longer_side()).powi(2));
        Self {
            center: [x, y].map(|position| {
                KalmanFilter::new(Measurement { position, variance }, velocity_variance)
            }),
            size: [bounding_box.width, bounding_box.height],
            best_score: detection.score,
            updated_at: at,
        }
    }

    pub fn predict_box(&self, at: Timestamp) -> BoundingBox {
        let [x, y] = self.predict_center(at).map(|filter| filter.position);
        BoundingBox::from_center(Point { x, y }, self.size[0], self.size[1])
    }

    /// The score as a fraction of the track's best one, which falls when the object is partly hidden.
    pub fn measure_visibility(&self, detection: &Detection) -> f32 {
        (detection.score / self.best_score).min(1.0)
    }

    /// The distance from the predicted center, in standard deviations.
    pub fn measure_mahalanobis_distance(&self, detection: &Detection, at: Timestamp) -> f32 {
        let (predictions, measurements) = (self.predict_center(at), self.measure_center(detection));
        let [x, y] = [0, 1].map(|axis| predictions[axis].normalize_residual(measurements[axis]));
        x.hypot(y)
    }

    pub fn add_detection(&mut self, detection: &Detection, at: Timestamp) {
        if at <= self.updated_at {
            return;
        }
        let (predictions, measurements) = (self.predict_center(at), self.measure_center(detection));
        self.center = [0, 1].map(|axis| predictions[axis].correct(measurements[axis]));

        let visibility = self.measure_visibility(detection);
        let BoundingBox { width, height, .. } = detection.bounding_box;
        for (side, detected_side) in self.size.iter_mut().zip([width, height]) {
            let weight = if detected_side < *side {
                SHRINK_SAMPLE_WEIGHT
            } else {
                GROWTH_SAMPLE_WEIGHT
            };
            *side = interpolate(*side, detected_side, weight * visibility);
        }
        self.best_score = self.best_score.max(detection.score);
        self.updated_at = at;
    }

    fn box_length(&self) -> f32 {
        self.size[0].max(self.size[1])
    }

    fn predict_center(&self, at: Timestamp) -> [KalmanFilter; 2] {
        if at <= self.updated_at {
            return self.center;
        }
        let elapsed = at
            .duration_since(self.updated_at)
            .clamp(MIN_STEP_DURATION, MAX_EXTRAPOLATION);
        let process_noises = [HORIZONTAL_ACCELERATION_NOISE, VERTICAL_ACCELERATION_NOISE]
            .map(|noise| (noise * self.box_length()).powi(2));
        [0, 1].map(|axis| self.center[axis].predict(elapsed.as_secs_f32(), process_noises[axis]))
    }

    fn measure_center(&self, detection: &Detection) -> [Measurement; 2] {
        let bounding_box = &detection.bounding_box;
        let noise = CENTER_NOISE * self.box_length() / self.measure_visibility(detection).powi(2);
        let measure_axis = |position: f32, size_error: f32| Measurement {
            position,
            variance: noise.powi(2) + (size_error * CENTER_NOISE_PER_SIZE_ERROR).powi(2),
        };
        [
            measure_axis(bounding_box.center().x, bounding_box.width - self.size[0]),
            measure_axis(bounding_box.center().y, bounding_box.height - self.size[1]),
        ]
    }
}
