use std::ops::RangeInclusive;

use itertools::Itertools;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use yardlight_protocol::Point;

use crate::database::store_as_json;

const POINT_COUNT_LIMITS: RangeInclusive<usize> = 3..=20;
/// The smallest area, as a fraction of the frame.
const MIN_AREA: f32 = 0.001;
/// A box that the frame's border cuts ends exactly on it. Its point is moved this far inward, so
/// that a zone drawn to the border contains it.
const BORDER_INSET: f32 = 0.005;

/// A simple polygon of 3 to 20 points, in fractions of the frame.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Zone(pub Vec<Point>);

store_as_json!(Zone);

type Edge = (Point, Point);

impl Zone {
    /// Counts the edges that a ray from `point` to the right crosses.
    pub fn contains(&self, point: Point) -> bool {
        let [x, y] = [point.x, point.y].map(|value| value.clamp(BORDER_INSET, 1.0 - BORDER_INSET));
        let crossed_edges = self.list_edges().filter(|(start, end)| {
            (start.y > y) != (end.y > y)
                && x < start.x + (y - start.y) / (end.y - start.y) * (end.x - start.x)
        });
        crossed_edges.count() % 2 == 1
    }

    /// The `garde` rule for a zone from a request.
    pub fn check_shape(&self, (): &()) -> garde::Result {
        let mut coordinates = self.0.iter().flat_map(|point| [point.x, point.y]);
        let message = if !POINT_COUNT_LIMITS.contains(&self.0.len()) {
            let (min, max) = POINT_COUNT_LIMITS.into_inner();
            format!("A zone needs {min} to {max} points.")
        } else if !coordinates.all(|coordinate| (0.0..=1.0).contains(&coordinate)) {
            "Every point must be inside the picture, from 0 to 1.".to_owned()
        } else if self.has_crossing_edges() {
            "The zone’s edges cross. Move a point to untangle them.".to_owned()
        } else if self.compute_area() < MIN_AREA {
            "The zone is too small. Move its points apart.".to_owned()
        } else {
            return Ok(());
        };
        Err(garde::Error::new(message))
    }

    fn list_edges(&self) -> impl Iterator<Item = Edge> + Clone {
        self.0.iter().copied().circular_tuple_windows()
    }

    fn has_crossing_edges(&self) -> bool {
        self.list_edges()
            .tuple_combinations()
            .any(|(first, second)| is_straddling(first, second) && is_straddling(second, first))
    }

    /// The shoelace formula.
    fn compute_area(&self) -> f32 {
        let cross_products = self
            .list_edges()
            .map(|(start, end)| start.x * end.y - end.x * start.y);
        cross_products.sum::<f32>().abs() / 2.0
    }
}

/// Whether the ends of `edge` are strictly on opposite sides of the line through `line`.
fn is_straddling(edge: Edge, line: Edge) -> bool {
    let (start, end) = line;
    let compute_side = |point: Point| {
        (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x)
    };
    compute_side(edge.0) * compute_side(edge.1) < 0.0
}
