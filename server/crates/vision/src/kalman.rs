//! A Kalman filter for one coordinate that moves at a nearly constant velocity.

#[derive(Clone, Copy)]
pub struct Measurement {
    pub position: f32,
    pub variance: f32,
}

#[derive(Clone, Copy)]
pub struct KalmanFilter {
    pub position: f32,
    velocity: f32,
    position_variance: f32,
    velocity_variance: f32,
    covariance: f32,
}

impl KalmanFilter {
    /// Starts at rest.
    pub fn new(first: Measurement, velocity_variance: f32) -> Self {
        Self {
            position: first.position,
            velocity: 0.0,
            position_variance: first.variance,
            velocity_variance,
            covariance: 0.0,
        }
    }

    /// Returns the state after `seconds`, in each of which the velocity's variance grows by
    /// `process_noise`.
    pub fn predict(&self, seconds: f32, process_noise: f32) -> Self {
        Self {
            position: self.position + self.velocity * seconds,
            velocity: self.velocity,
            position_variance: self.position_variance
                + 2.0 * self.covariance * seconds
                + self.velocity_variance * seconds.powi(2)
                + process_noise * seconds.powi(3) / 3.0,
            velocity_variance: self.velocity_variance + process_noise * seconds,
            covariance: self.covariance
                + self.velocity_variance * seconds
                + process_noise * seconds.powi(2) / 2.0,
        }
    }

    /// Returns the measurement's difference from the position, in standard deviations.
    pub fn normalize_residual(&self, measurement: Measurement) -> f32 {
        (measurement.position - self.position)
            / (self.position_variance + measurement.variance).sqrt()
    }

    pub fn correct(&self, Measurement { position, variance }: Measurement) -> Self {
        let residual = position - self.position;
        let position_gain = self.position_variance / (self.position_variance + variance);
        let velocity_gain = self.covariance / (self.position_variance + variance);
        Self {
            position: self.position + position_gain * residual,
            velocity: self.velocity + velocity_gain * residual,
            position_variance: self.position_variance * (1.0 - position_gain),
            velocity_variance: self.velocity_variance - velocity_gain * self.covariance,
            covariance: self.covariance * (1.0 - position_gain),
        }
    }
}
