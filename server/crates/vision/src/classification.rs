//! Turns the model's overlapping candidates into one detection per object.

use yardlight_protocol::{BoundingBox, ObjectClass, ObjectKind};

const SUPPRESSION_IOU: f32 = 0.5;
/// The fraction of a bag's, bicycle's or phone's box that lies inside the box of its owner.
const MIN_ACCESSORY_OVERLAP: f32 = 0.15;

const PERSON: Label = Label::Object(ObjectClass::Person);

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Label {
    Object(ObjectClass),
    Bag,
    Bicycle,
    /// The model gives this class to cars seen from above.
    CellPhone,
}

/// One class of one output cell, before suppression.
#[derive(Clone, Copy, Debug)]
pub struct Candidate {
    pub label: Label,
    pub score: f32,
    pub bounding_box: BoundingBox,
}

/// One object in one image.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Detection {
    pub class: ObjectClass,
    /// From 0 to 1; not a probability.
    pub score: f32,
    pub bounding_box: BoundingBox,
    pub has_bag: bool,
}

/// Keeps the best candidate for each object, and attaches bags and bicycles to people.
pub fn select_detections(candidates: Vec<Candidate>) -> Vec<Detection> {
    let candidates = suppress_duplicates(candidates);
    let detections = candidates.iter().filter_map(|candidate| {
        Some(Detection {
            class: classify_candidate(candidate, &candidates)?,
            score: candidate.score,
            bounding_box: candidate.bounding_box,
            has_bag: candidate.label == PERSON && has_accessory(candidate, Label::Bag, &candidates),
        })
    });
    detections.collect()
}

/// Non-maximum suppression. Returns the remaining candidates, best first.
fn suppress_duplicates(mut candidates: Vec<Candidate>) -> Vec<Candidate> {
    candidates.sort_by(|left, right| right.score.total_cmp(&left.score));
    let mut kept_candidates: Vec<Candidate> = Vec::new();
    for candidate in candidates {
        let is_duplicate = kept_candidates.iter().any(|kept| {
            get_suppression_group(kept.label) == get_suppression_group(candidate.label)
                && kept
                    .bounding_box
                    .intersection_over_union(&candidate.bounding_box)
                    > SUPPRESSION_IOU
        });
        if !is_duplicate {
            kept_candidates.push(candidate);
        }
    }
    kept_candidates
}

/// Labels that the model confuses share a group, so that a bicycle is not also a motorcycle.
fn get_suppression_group(label: Label) -> Option<ObjectKind> {
    match label {
        Label::Object(class) => Some(class.kind()),
        Label::Bicycle | Label::CellPhone => Some(ObjectKind::Vehicle),
        Label::Bag => None,
    }
}

/// Returns `None` for a candidate that is not an object of its own.
fn classify_candidate(candidate: &Candidate, candidates: &[Candidate]) -> Option<ObjectClass> {
    match candidate.label {
        PERSON if has_accessory(candidate, Label::Bicycle, candidates) => {
            Some(ObjectClass::Bicycle)
        }
        Label::Object(class) => Some(class),
        Label::Bag | Label::Bicycle => None,
        Label::CellPhone => {
            let is_held = candidates
                .iter()
                .any(|owner| owner.label == PERSON && is_attached(candidate, owner));
            (!is_held).then_some(ObjectClass::Car)
        }
    }
}

fn has_accessory(owner: &Candidate, label: Label, candidates: &[Candidate]) -> bool {
    candidates
        .iter()
        .any(|accessory| accessory.label == label && is_attached(accessory, owner))
}

fn is_attached(accessory: &Candidate, owner: &Candidate) -> bool {
    accessory.bounding_box.fraction_inside(&owner.bounding_box) >= MIN_ACCESSORY_OVERLAP
}
