//! Input rules that several request types share. Their messages appear beside form fields.

use std::ops::RangeInclusive;

use serde::{Deserialize, Deserializer};
use yardlight_protocol::Timestamp;

/// Removes surrounding white space: `#[serde(deserialize_with = "trim_text")]`.
pub fn trim_text<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    Ok(String::deserialize(deserializer)?.trim().to_owned())
}

/// Limits the number of characters: `#[garde(custom(check_length(1..=60)))]`.
pub fn check_length(limits: RangeInclusive<usize>) -> impl Fn(&str, &()) -> garde::Result {
    move |text, ()| match text.chars().count() {
        count if limits.contains(&count) => Ok(()),
        0 => Err(garde::Error::new("Fill in this field.")),
        count if count < *limits.start() => Err(garde::Error::new(format!(
            "Use at least {} characters.",
            limits.start()
        ))),
        _ => Err(garde::Error::new(format!(
            "Use at most {} characters.",
            limits.end()
        ))),
    }
}

/// Limits a latitude or longitude, and requires it when the other one is given:
/// `#[garde(custom(check_coordinate(90.0, self.lng)))]`.
pub fn check_coordinate(
    max_degrees: f64,
    other_coordinate: Option<f64>,
) -> impl Fn(&Option<f64>, &()) -> garde::Result {
    move |coordinate, ()| match coordinate {
        Some(degrees) if degrees.abs() > max_degrees => Err(garde::Error::new(format!(
            "Use a number from -{max_degrees} to {max_degrees}."
        ))),
        None if other_coordinate.is_some() => {
            Err(garde::Error::new("Enter both latitude and longitude."))
        }
        _ => Ok(()),
    }
}

/// Refuses a reversed range: `#[garde(custom(check_time_order(self.from)))]` on `to`.
pub fn check_time_order(
    from: Option<Timestamp>,
) -> impl Fn(&Option<Timestamp>, &()) -> garde::Result {
    move |to, ()| match from.zip(*to) {
        Some((from, to)) if to < from => Err(garde::Error::new("The end is before the start.")),
        _ => Ok(()),
    }
}
