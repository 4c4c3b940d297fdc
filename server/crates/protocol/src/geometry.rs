use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// A position in a frame: 0 to 1 on each axis, from the top left corner.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Point {
    pub x: f32,
    pub y: f32,
}

/// A rectangle with its top left corner at `x`, `y`. The API uses fractions of the frame.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct BoundingBox {
    pub x: f32,
    pub y: f32,
    pub width: f32,
    pub height: f32,
}

impl BoundingBox {
    /// The point at which the object touches the ground.
    pub fn bottom_center(&self) -> Point {
        Point {
            x: self.x + self.width / 2.0,
            y: self.y + self.height,
        }
    }
}
