//! Types of the API between a gateway and the server.

mod geometry;
mod ids;
mod timestamp;
mod track;

pub use geometry::{BoundingBox, Point};
pub use ids::{CameraId, GatewayId, OrgId, SiteId, TrackId};
pub use timestamp::Timestamp;
pub use track::{Color, ObjectClass, ObjectKind, SnapshotMetadata, TrackPoint, TrackReport};
