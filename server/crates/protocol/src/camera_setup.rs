//! Requests with which the server finds, adds, changes and removes a gateway's cameras.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::control::define_requests;
use crate::{CameraKey, CameraLogin, DeviceAddress, StreamUrl};

define_requests! {
    /// Before it replies to a request that changes a camera, the gateway sends a status report.
    CameraRequest in Camera {
        DiscoverDevices(DiscoverDevicesRequest) -> Vec<DiscoveredDevice>,
        ListChannels(ListChannelsRequest) -> Vec<DeviceChannel>,
        AddCamera(AddCameraRequest) -> CameraKey,
        ReconnectCamera(ReconnectCameraRequest) -> (),
        RemoveCamera(RemoveCameraRequest) -> (),
    }
}

/// Probes the local network. The reply is a list of `DiscoveredDevice`.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct DiscoverDevicesRequest {}

/// An ONVIF camera or recorder.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DiscoveredDevice {
    pub address: DeviceAddress,
    pub host: String,
    #[schema(required)]
    pub name: Option<String>,
    #[schema(required)]
    pub model: Option<String>,
    /// How many of the gateway's cameras stream from this host.
    pub added_camera_count: usize,
}

/// Signs in to an ONVIF device. The reply is a list of `DeviceChannel`.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct ListChannelsRequest {
    pub address: DeviceAddress,
    pub login: Option<CameraLogin>,
}

/// One video source of an ONVIF device: a camera's lens, or a recorder's input.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeviceChannel {
    pub token: String,
    /// Null if the channel offers neither H.264 nor H.265.
    #[schema(required)]
    pub main_stream: Option<Resolution>,
    #[schema(required)]
    pub substream: Option<Resolution>,
    pub is_added: bool,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub struct Resolution {
    pub width: u32,
    pub height: u32,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum CameraSource {
    #[serde(rename_all = "camelCase")]
    Onvif {
        address: DeviceAddress,
        channel_token: String,
    },
    #[serde(rename_all = "camelCase")]
    Rtsp {
        #[schema(value_type = String)]
        main_url: StreamUrl,
        #[schema(value_type = Option<String>)]
        sub_url: Option<StreamUrl>,
    },
}

/// Opens the streams and, if they deliver video, stores the camera. The reply is its `CameraKey`.
/// A source that is already stored keeps its key.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct AddCameraRequest {
    pub name: String,
    pub source: Box<CameraSource>,
    pub login: Option<CameraLogin>,
}

/// Gives an existing camera a new source, host or login, if the result delivers video.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct ReconnectCameraRequest {
    pub key: CameraKey,
    pub name: String,
    pub source: Option<Box<CameraSource>>,
    /// Moves the streams to this IP address or host name, with the same ports and paths.
    pub host: Option<String>,
    pub login: Option<CameraLogin>,
}

/// Stops a camera and deletes its login. An unknown key is not an error.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct RemoveCameraRequest {
    pub key: CameraKey,
}
