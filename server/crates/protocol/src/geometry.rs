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

impl Point {
    pub fn distance_to(&self, other: &Self) -> f32 {
        (self.x - other.x).hypot(self.y - other.y)
    }
}

impl BoundingBox {
    /// Allows for rounding in `x + width` and `y + height`.
    const EDGE_TOLERANCE: f32 = 1e-3;

    /// Reversed edges give a width or height of zero.
    pub fn from_edges(left: f32, top: f32, right: f32, bottom: f32) -> Self {
        Self {
            x: left,
            y: top,
            width: (right - left).max(0.0),
            height: (bottom - top).max(0.0),
        }
    }

    pub fn from_center(center: Point, width: f32, height: f32) -> Self {
        Self {
            x: center.x - width / 2.0,
            y: center.y - height / 2.0,
            width,
            height,
        }
    }

    pub fn right(&self) -> f32 {
        self.x + self.width
    }

    pub fn bottom(&self) -> f32 {
        self.y + self.height
    }

    pub fn area(&self) -> f32 {
        self.width * self.height
    }

    pub fn longer_side(&self) -> f32 {
        self.width.max(self.height)
    }

    pub fn center(&self) -> Point {
        Point {
            x: self.x + self.width / 2.0,
            y: self.y + self.height / 2.0,
        }
    }

    /// The point at which the object touches the ground.
    pub fn bottom_center(&self) -> Point {
        Point {
            x: self.center().x,
            y: self.bottom(),
        }
    }

    /// Whether the box has an area and lies between 0 and 1 on both axes. False for NaN.
    pub fn is_within_frame(&self) -> bool {
        let range = -Self::EDGE_TOLERANCE..=1.0 + Self::EDGE_TOLERANCE;
        let edges = [self.x, self.y, self.right(), self.bottom()];
        self.width > 0.0 && self.height > 0.0 && edges.iter().all(|edge| range.contains(edge))
    }

    pub fn translate(&self, x_offset: f32, y_offset: f32) -> Self {
        Self {
            x: self.x + x_offset,
            y: self.y + y_offset,
            ..*self
        }
    }

    /// Scales position and size, as when converting between fractions and pixels.
    pub fn scale(&self, x_factor: f32, y_factor: f32) -> Self {
        Self {
            x: self.x * x_factor,
            y: self.y * y_factor,
            width: self.width * x_factor,
            height: self.height * y_factor,
        }
    }

    pub fn intersect(&self, other: &Self) -> Self {
        Self::from_edges(
            self.x.max(other.x),
            self.y.max(other.y),
            self.right().min(other.right()),
            self.bottom().min(other.bottom()),
        )
    }

    pub fn intersection_over_union(&self, other: &Self) -> f32 {
        let intersection_area = self.intersect(other).area();
        let union_area = self.area() + other.area() - intersection_area;
        intersection_area / union_area.max(f32::MIN_POSITIVE)
    }

    /// The fraction of this box's area that lies inside `other`.
    pub fn fraction_inside(&self, other: &Self) -> f32 {
        self.intersect(other).area() / self.area().max(f32::MIN_POSITIVE)
    }
}
