//! Decides whose motion it is where a person and a vehicle overlap in one frame.

use crate::observation::Observation;

/// The fraction of its box that a part of a vehicle has inside the vehicle's box.
const MIN_VEHICLE_PART_CONTAINMENT: f32 = 0.3;

pub fn resolve_overlaps(mut observations: Vec<Observation>) -> Vec<Observation> {
    subtract_motion_of_people(&mut observations);
    drop_vehicle_parts(observations)
}

/// People who walk in front of a parked vehicle would make it seem to move.
fn subtract_motion_of_people(observations: &mut [Observation]) {
    let (vehicles, people): (Vec<_>, Vec<_>) = observations
        .iter_mut()
        .partition(|observation| observation.is_vehicle());
    for vehicle in vehicles {
        let vehicle_box = &vehicle.detection.bounding_box;
        let explained_fraction: f32 = (people.iter())
            .map(|person| {
                vehicle_box.fraction_inside(&person.detection.bounding_box) * person.moving_fraction
            })
            .sum();
        vehicle.moving_fraction = (vehicle.moving_fraction - explained_fraction).max(0.0);
    }
}

/// The model takes the lamps and pillars of a vehicle for people. This drops each doubtful person or
/// animal that lies on a moving vehicle with a higher confidence.
fn drop_vehicle_parts(observations: Vec<Observation>) -> Vec<Observation> {
    let is_vehicle_part = |part: &Observation| {
        let part_box = &part.detection.bounding_box;
        !part.is_vehicle()
            && part.is_doubtful()
            && observations.iter().any(|other| {
                other.is_vehicle()
                    && other.is_moving()
                    && other.confidence() > part.confidence()
                    && part_box.fraction_inside(&other.detection.bounding_box)
                        >= MIN_VEHICLE_PART_CONTAINMENT
            })
    };
    let objects = observations
        .iter()
        .filter(|observation| !is_vehicle_part(observation));
    objects.cloned().collect()
}
