//! Types of the API between a gateway and the server.

mod camera;
mod camera_setup;
mod control;
mod device_address;
mod geometry;
mod ids;
mod status;
mod stream_url;
mod timestamp;
mod track;
mod video;

pub use camera::{
    CameraFailure, CameraKey, CameraLogin, MAX_CAMERA_NAME_LENGTH, MAX_CAMERAS_PER_GATEWAY,
};
pub use camera_setup::{
    AddCameraRequest, CameraRequest, CameraSource, DeviceChannel, DiscoverDevicesRequest,
    DiscoveredDevice, ListChannelsRequest, ReconnectCameraRequest, RemoveCameraRequest, Resolution,
};
pub use control::{
    ControlMessage, GatewayMessage, GatewayRequest, Pairing, RegistrationRequest,
    RegistrationResponse, RequestError, TypedRequest,
};
pub use device_address::{DeviceAddress, DeviceAddressError};
pub use geometry::{BoundingBox, Point};
pub use ids::{CameraId, GatewayId, OrgId, SiteId, TrackId};
pub use status::{CameraOrigin, CameraReport, DiskHealth, DiskStatus, StatusReport};
pub use stream_url::{StreamUrl, StreamUrlError};
pub use timestamp::Timestamp;
pub use track::{Color, ObjectClass, ObjectKind, SnapshotMetadata, TrackPoint, TrackReport};
pub use video::{
    GetCoverageRequest, ListLiveSegmentsRequest, ListRecordedSegmentsRequest,
    MAX_UPLOAD_BYTE_COUNT, PreparedUpload, RETENTION_PERIOD, Segment, SegmentId, StreamKind,
    TimeSpan, UploadContent, UploadId, UploadPriority, UploadRequest, VideoRequest,
};
