//! Measurements of bounding boxes.

use yardlight_protocol::BoundingBox;

use crate::frame::FrameSize;
use crate::images::Window;

/// A box within this many frame pixels of an edge touches it.
const EDGE_MARGIN: f32 = 4.0;

/// Whether the box touches the window's left, top, right and bottom edges.
pub fn find_touched_edges(bounding_box: &BoundingBox, window: Window) -> [bool; 4] {
    let area = window.to_bounding_box();
    let gaps = [
        bounding_box.x - area.x,
        bounding_box.y - area.y,
        area.right() - bounding_box.right(),
        area.bottom() - bounding_box.bottom(),
    ];
    gaps.map(|gap| gap <= EDGE_MARGIN)
}

/// Like `find_touched_edges`, for the whole frame.
pub fn find_border_edges(bounding_box: &BoundingBox, frame_size: FrameSize) -> [bool; 4] {
    find_touched_edges(bounding_box, Window::covering(frame_size))
}

pub fn is_on_border(bounding_box: &BoundingBox, frame_size: FrameSize) -> bool {
    find_border_edges(bounding_box, frame_size).contains(&true)
}

/// The smallest box that contains both.
pub fn enclose_boxes(left: BoundingBox, right: BoundingBox) -> BoundingBox {
    BoundingBox::from_edges(
        left.x.min(right.x),
        left.y.min(right.y),
        left.right().max(right.right()),
        left.bottom().max(right.bottom()),
    )
}

/// The fraction of the smaller box that lies inside the larger one.
pub fn measure_overlap(left: &BoundingBox, right: &BoundingBox) -> f32 {
    left.fraction_inside(right).max(right.fraction_inside(left))
}

/// Measures, in box sizes, the shift that opposite edges share. A box that only grows or shrinks,
/// as when something passes in front of the object, has no displacement.
pub fn measure_displacement(from: &BoundingBox, to: &BoundingBox) -> f32 {
    measure_shift(from, to, [false; 4]) / measure_box_size(from, to)
}

pub fn measure_box_size(from: &BoundingBox, to: &BoundingBox) -> f32 {
    from.area().min(to.area()).sqrt()
}

/// An edge on the frame's border cannot shift, so the opposite edge's shift counts alone.
pub fn measure_shift(from: &BoundingBox, to: &BoundingBox, edges_on_border: [bool; 4]) -> f32 {
    let shifts = [
        to.x - from.x,
        to.y - from.y,
        to.right() - from.right(),
        to.bottom() - from.bottom(),
    ];
    let measure_axis = |near: usize, far: usize| match (edges_on_border[near], edges_on_border[far])
    {
        (true, false) => shifts[far].abs(),
        (false, true) => shifts[near].abs(),
        _ if shifts[near] * shifts[far] > 0.0 => shifts[near].abs().min(shifts[far].abs()),
        _ => 0.0,
    };
    measure_axis(0, 2).hypot(measure_axis(1, 3))
}
