//! Derives running, arriving and leaving from the path of a closed track.

use std::time::Duration;

use yardlight_protocol::{ObjectClass, ObjectKind};
use yardlight_vision::measure_displacement;

use super::{Behavior, PathPoint, TrackPath, TrackSummary};

/// In body lengths per second. People change from a walk to a run at about 2.1 m/s, which is 1.2.
const MIN_RUNNING_SPEED: f32 = 1.25;
/// A speed is measured over at least this time, which averages out the jitter of boxes.
const SPEED_INTERVAL: Duration = Duration::from_millis(800);

/// An object whose size changes by this factor moved toward or away from the camera.
const MIN_SIZE_RATIO: f32 = 1.5;
/// A shorter trip, in box sizes, has no direction.
const MIN_TRIP_DISPLACEMENT: f32 = 1.0;
/// A vehicle that moves less in its first `STARTING_DURATION`, in box sizes, started from rest.
const MAX_STARTING_DISPLACEMENT: f32 = 0.3;
const STARTING_DURATION: Duration = Duration::from_millis(1400);

pub fn classify_movement(
    summary: &TrackSummary,
    path: &TrackPath,
    aspect_ratio: f32,
) -> Vec<Behavior> {
    let points = path.as_points();
    // The size and center of a box that the border cuts are not those of the object.
    let whole_points: Vec<_> = points
        .iter()
        .filter(|point| !point.is_at_border())
        .collect();
    let mut behaviors = Vec::from_iter(classify_direction(summary, points, &whole_points));
    if summary.object_class == ObjectClass::Person && has_run(&whole_points, aspect_ratio) {
        behaviors.push(Behavior::Running);
    }
    behaviors
}

/// Cameras are mounted on the property, so an object that comes toward one, or into its view to
/// stay, is arriving. One that only crosses the view is neither arriving nor leaving.
fn classify_direction(
    summary: &TrackSummary,
    points: &[PathPoint],
    whole_points: &[&PathPoint],
) -> Option<Behavior> {
    let (first, last) = (points.first()?, points.last()?);
    let area_ratio =
        whole_points.last()?.bounding_box.area() / whole_points.first()?.bounding_box.area();
    let size_ratio = area_ratio.sqrt();
    let displacement = measure_displacement(&first.bounding_box, &last.bounding_box);

    if summary.behaviors.contains(Behavior::Parked) {
        Some(Behavior::Arriving)
    } else if displacement < MIN_TRIP_DISPLACEMENT {
        None
    } else if summary.is_kind(ObjectKind::Vehicle) && has_started_from_rest(points) {
        Some(Behavior::Leaving)
    } else if size_ratio >= MIN_SIZE_RATIO {
        Some(Behavior::Arriving)
    } else if size_ratio <= 1.0 / MIN_SIZE_RATIO {
        Some(Behavior::Leaving)
    } else {
        match (first.is_at_border(), last.is_at_border()) {
            (true, false) => Some(Behavior::Arriving),
            (false, true) => Some(Behavior::Leaving),
            _ => None,
        }
    }
}

fn has_started_from_rest(points: &[PathPoint]) -> bool {
    let Some(first) = points.first().filter(|first| !first.is_at_border()) else {
        return false;
    };
    let mut points = points.iter();
    let later = points.find(|point| point.at >= first.at + STARTING_DURATION);
    later.is_some_and(|later| {
        measure_displacement(&first.bounding_box, &later.bounding_box) < MAX_STARTING_DISPLACEMENT
    })
}

/// Whether the speed is that of a run in half of the path, which a jump of the box cannot cause.
fn has_run(points: &[&PathPoint], aspect_ratio: f32) -> bool {
    let speeds: Vec<f32> = points
        .iter()
        .map_while(|start| {
            let end_index = points.partition_point(|point| point.at < start.at + SPEED_INTERVAL);
            Some(measure_speed(start, points.get(end_index)?, aspect_ratio))
        })
        .collect();
    let running_speeds = speeds.iter().filter(|&&speed| speed >= MIN_RUNNING_SPEED);
    !speeds.is_empty() && running_speeds.count() * 2 >= speeds.len()
}

/// In box lengths per second.
fn measure_speed(start: &PathPoint, end: &PathPoint, aspect_ratio: f32) -> f32 {
    let [from, to] = [start, end].map(|point| point.bounding_box.scale(aspect_ratio, 1.0));
    let box_length = from.longer_side().max(to.longer_side());
    let seconds = end.at.duration_since(start.at).as_secs_f32();
    from.center().distance_to(&to.center()) / box_length / seconds
}
