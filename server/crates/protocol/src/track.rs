use serde::{Deserialize, Serialize};
use strum::{AsRefStr, EnumString};
use utoipa::ToSchema;

use crate::{BoundingBox, Timestamp, TrackId};

#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    AsRefStr,
    EnumString,
)]
#[cfg_attr(feature = "sqlx", derive(sqlx::Type), sqlx(rename_all = "lowercase"))]
#[serde(rename_all = "lowercase")]
#[strum(serialize_all = "lowercase")]
pub enum ObjectClass {
    Person,
    Car,
    Truck,
    Bus,
    Motorcycle,
    Bicycle,
    Animal,
}

/// The group of classes to which one set of thresholds and alert rules applies.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub enum ObjectKind {
    Person,
    Vehicle,
    Animal,
}

impl ObjectClass {
    pub fn kind(self) -> ObjectKind {
        match self {
            // A moving bicycle has a rider, so it alerts as a person.
            Self::Person | Self::Bicycle => ObjectKind::Person,
            Self::Car | Self::Truck | Self::Bus | Self::Motorcycle => ObjectKind::Vehicle,
            Self::Animal => ObjectKind::Animal,
        }
    }
}

/// A vehicle's paint or a person's upper clothing.
#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    AsRefStr,
    EnumString,
)]
#[cfg_attr(feature = "sqlx", derive(sqlx::Type), sqlx(rename_all = "lowercase"))]
#[serde(rename_all = "lowercase")]
#[strum(serialize_all = "lowercase")]
pub enum Color {
    White,
    Black,
    Gray,
    Red,
    Blue,
    Green,
    Yellow,
    Orange,
    Brown,
}

/// One detection of a tracked object.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrackPoint {
    pub at: Timestamp,
    pub bounding_box: BoundingBox,
    /// The detector's score, from 0 to 1.
    pub score: f32,
}

/// Describes one JPEG that is uploaded with a track report.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SnapshotMetadata {
    pub at: Timestamp,
    /// The tracked object, in fractions of the JPEG.
    pub bounding_box: BoundingBox,
}

/// The state of a confirmed track. A gateway sends one on confirmation, then at least once a
/// second, and a last one when the track closes.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrackReport {
    pub track_id: TrackId,
    /// Counts this track's reports from 0. The server ignores a number that it already has.
    pub sequence: u32,
    pub object_class: ObjectClass,
    /// Null when it cannot be measured, as under infrared.
    pub color: Option<Color>,
    pub has_bag: bool,
    /// The time of the track's first detection.
    pub started_at: Timestamp,
    pub is_closed: bool,
    /// The frame's width divided by its height.
    pub aspect_ratio: f32,
    /// The detections since the previous report, oldest first.
    pub points: Vec<TrackPoint>,
    /// Close crops of the object for verification, in the order of the uploaded `crop` parts.
    pub crops: Vec<SnapshotMetadata>,
    /// The whole frame in the uploaded `frame` part. Sent with the first report, and again when
    /// the object is seen better.
    pub frame: Option<SnapshotMetadata>,
}
