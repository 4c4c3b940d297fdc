//! How the model's candidates become detections, and detections a track's class.

use yardlight_protocol::ObjectClass::{Animal, Bicycle, Bus, Car, Motorcycle, Person, Truck};
use yardlight_protocol::{BoundingBox, ObjectClass};
use yardlight_vision::{Candidate, ClassVotes, Label, select_detections};

/// Left, top, right and bottom edges.
const BODY: [f32; 4] = [40.0, 20.0, 70.0, 100.0];
const AT_HIP: [f32; 4] = [62.0, 55.0, 78.0, 75.0];
const UNDER_BODY: [f32; 4] = [20.0, 60.0, 90.0, 110.0];
const FAR_FROM_BODY: [f32; 4] = [120.0, 80.0, 150.0, 100.0];

fn create_candidate(label: Label, score: f32, [left, top, right, bottom]: [f32; 4]) -> Candidate {
    let bounding_box = BoundingBox::from_edges(left, top, right, bottom);
    Candidate {
        label,
        score,
        bounding_box,
    }
}

fn create_person() -> Candidate {
    create_candidate(Label::Object(Person), 0.8, BODY)
}

fn list_classes(candidates: Vec<Candidate>) -> Vec<ObjectClass> {
    let detections = select_detections(candidates);
    detections.iter().map(|detection| detection.class).collect()
}

fn decide_class(classes: &[ObjectClass]) -> Option<ObjectClass> {
    let mut votes = ClassVotes::default();
    for &class in classes {
        votes.add_vote(class, 0.5);
    }
    votes.decide_class()
}

#[test]
fn vehicle_gets_the_class_with_the_highest_score() {
    let candidates = [(Car, 0.4), (Bus, 0.6), (Truck, 0.5)]
        .map(|(class, score)| create_candidate(Label::Object(class), score, UNDER_BODY));
    assert_eq!(list_classes(candidates.to_vec()), [Bus]);
}

#[test]
fn person_on_a_bicycle_is_one_cyclist() {
    let bicycle = create_candidate(Label::Bicycle, 0.5, UNDER_BODY);
    assert_eq!(list_classes(vec![create_person(), bicycle]), [Bicycle]);
}

#[test]
fn bicycle_that_scores_lower_as_a_motorcycle_is_no_vehicle() {
    let bicycle = create_candidate(Label::Bicycle, 0.5, UNDER_BODY);
    let motorcycle = create_candidate(Label::Object(Motorcycle), 0.4, UNDER_BODY);
    assert_eq!(
        list_classes(vec![create_person(), bicycle, motorcycle]),
        [Bicycle]
    );
}

#[test]
fn rider_of_a_motorcycle_is_no_cyclist() {
    let bicycle = create_candidate(Label::Bicycle, 0.4, UNDER_BODY);
    let motorcycle = create_candidate(Label::Object(Motorcycle), 0.5, UNDER_BODY);
    assert_eq!(
        list_classes(vec![create_person(), bicycle, motorcycle]),
        [Person, Motorcycle]
    );
}

#[test]
fn bag_at_the_hip_is_carried() {
    let bag = create_candidate(Label::Bag, 0.5, AT_HIP);
    assert!(select_detections(vec![create_person(), bag])[0].has_bag);
}

#[test]
fn bag_far_from_the_person_is_not_carried() {
    let bag = create_candidate(Label::Bag, 0.5, FAR_FROM_BODY);
    assert!(!select_detections(vec![create_person(), bag])[0].has_bag);
}

#[test]
fn cell_phone_that_nobody_holds_is_a_car_seen_from_above() {
    let phone = create_candidate(Label::CellPhone, 0.5, FAR_FROM_BODY);
    assert_eq!(list_classes(vec![create_person(), phone]), [Person, Car]);
}

#[test]
fn cell_phone_in_a_hand_is_no_car() {
    let phone = create_candidate(Label::CellPhone, 0.5, AT_HIP);
    assert_eq!(list_classes(vec![create_person(), phone]), [Person]);
}

#[test]
fn animal_that_is_once_taken_for_a_person_is_an_animal() {
    assert_eq!(decide_class(&[Person, Animal, Animal]), Some(Animal));
}

#[test]
fn rider_whose_bicycle_shows_in_a_third_of_the_frames_is_a_cyclist() {
    assert_eq!(decide_class(&[Person, Bicycle, Person]), Some(Bicycle));
}

#[test]
fn walker_who_passes_a_parked_bicycle_is_a_person() {
    assert_eq!(
        decide_class(&[Person, Person, Bicycle, Person, Person]),
        Some(Person)
    );
}
