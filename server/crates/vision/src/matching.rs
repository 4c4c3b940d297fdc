//! Decides which detection continues which track.

use crate::observation::Observation;
use crate::track::Track;

/// A detection is near a track within this many standard deviations of its predicted center. That
/// radius is kept between two limits, in box lengths, the lower of which allows for a sudden turn.
const MAX_MAHALANOBIS_DISTANCE: f32 = 3.0;
const MIN_MATCH_RADIUS: f32 = 0.5;
const MAX_MATCH_RADIUS: f32 = 1.2;
const MAX_MATCH_SIZE_RATIO: f32 = 2.0;
/// A box this far inside the predicted one may have any size: it is the object's visible part.
const MIN_PART_OVERLAP: f32 = 0.6;
/// A box that does not move must overlap the predicted box by this much.
const MIN_STILL_MATCH_IOU: f32 = 0.3;

/// The weights of the terms in the cost of a match.
const DISTANCE_COST_WEIGHT: f32 = 0.15;
const UNCERTAINTY_COST_WEIGHT: f32 = 0.1;
const SIZE_COST_WEIGHT: f32 = 0.3;
const SCORE_COST_WEIGHT: f32 = 1.0;
/// Lets a confirmed track take its object back from a duplicate, as after passing a post.
const UNCONFIRMED_TRACK_COST: f32 = 0.3;

/// Matches greedily, cheapest pair first. Returns the track index for each observation.
pub fn match_observations(tracks: &[Track], observations: &[Observation]) -> Vec<Option<usize>> {
    let mut pairs = Vec::new();
    for (track_index, track) in tracks.iter().enumerate() {
        for (observation_index, observation) in observations.iter().enumerate() {
            if let Some(cost) = measure_cost(track, observation) {
                pairs.push((cost, track_index, observation_index));
            }
        }
    }
    pairs.sort_by(|left, right| left.0.total_cmp(&right.0));

    let mut track_indexes = vec![None; observations.len()];
    for (_, track_index, observation_index) in pairs {
        if track_indexes[observation_index].is_none() && !track_indexes.contains(&Some(track_index))
        {
            track_indexes[observation_index] = Some(track_index);
        }
    }
    track_indexes
}

/// Returns `None` if the observation cannot belong to the track.
fn measure_cost(track: &Track, observation: &Observation) -> Option<f32> {
    let trajectory = &track.trajectory;
    let predicted_box = trajectory.predict_box(observation.at);
    let observed_box = &observation.detection.bounding_box;
    let distance = predicted_box.center().distance_to(&observed_box.center())
        / predicted_box.longer_side().max(observed_box.longer_side());
    let size_change = (observed_box.longer_side() / predicted_box.longer_side())
        .ln()
        .abs();
    let fit = trajectory.measure_fit(&observation.detection, observation.at);

    let is_near = distance <= MIN_MATCH_RADIUS
        || (distance <= MAX_MATCH_RADIUS && fit.mahalanobis_distance <= MAX_MAHALANOBIS_DISTANCE);
    let has_plausible_size = size_change <= MAX_MATCH_SIZE_RATIO.ln()
        || observed_box.fraction_inside(&predicted_box) >= MIN_PART_OVERLAP;
    if track.is_vehicle() != observation.is_vehicle() || !is_near || !has_plausible_size {
        return None;
    }
    if !observation.is_moving()
        && (predicted_box.intersection_over_union(observed_box) < MIN_STILL_MATCH_IOU
            || track.confirmation.is_background(observation))
    {
        return None;
    }
    Some(
        DISTANCE_COST_WEIGHT * fit.mahalanobis_distance
            + UNCERTAINTY_COST_WEIGHT * fit.log_uncertainty
            + UNCONFIRMED_TRACK_COST * f32::from(!track.confirmation.is_confirmed())
            + SIZE_COST_WEIGHT * size_change
            + SCORE_COST_WEIGHT * (1.0 - observation.detection.score),
    )
}
