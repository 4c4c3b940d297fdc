//! Answers the server's requests to find, add, reconnect and remove cameras.

use serde::Serialize;
use serde_json::Value;
use uuid::Uuid;
use yardlight_protocol::{
    AddCameraRequest, CameraFailure, CameraKey, CameraLogin, CameraOrigin, CameraRequest,
    CameraSource, DeviceChannel, DiscoveredDevice, ListChannelsRequest, ReconnectCameraRequest,
    RequestError,
};

use super::{CameraDefinition, CameraManager, CameraState};
use crate::onvif::{Channel, Discovery, OnvifDevice, ProbeMatch};
use crate::stream::{Ffmpeg, probe_stream};

#[derive(Clone)]
pub struct CameraSetup {
    pub cameras: CameraManager,
    pub discovery: Discovery,
    pub ffmpeg: Ffmpeg,
}

impl CameraSetup {
    pub async fn handle_request(&self, request: CameraRequest) -> Result<Value, RequestError> {
        match request {
            CameraRequest::DiscoverDevices(_) => to_reply(self.discover_devices().await?),
            CameraRequest::ListChannels(request) => to_reply(self.list_channels(request).await?),
            CameraRequest::AddCamera(request) => to_reply(self.add_camera(request).await?),
            CameraRequest::ReconnectCamera(request) => {
                self.reconnect_camera(request).await?;
                Ok(Value::Null)
            }
            CameraRequest::RemoveCamera(request) => {
                let removal = self.cameras.remove_camera(request.key).await;
                removal.map_err(RequestError::internal)?;
                Ok(Value::Null)
            }
        }
    }

    async fn discover_devices(&self) -> Result<Vec<DiscoveredDevice>, RequestError> {
        let devices = self
            .discovery
            .probe_network()
            .await
            .map_err(RequestError::internal)?;
        let cameras = self.cameras.list_cameras().await;
        let describe_device = |device: ProbeMatch| DiscoveredDevice {
            host: device.address.host().to_owned(),
            added_camera_count: filter_by_host(&cameras, device.address.host()).count(),
            address: device.address,
            name: device.name,
            model: device.model,
        };
        Ok(devices.into_iter().map(describe_device).collect())
    }

    async fn list_channels(
        &self,
        request: ListChannelsRequest,
    ) -> Result<Vec<DeviceChannel>, RequestError> {
        let mut device = OnvifDevice::connect(&request.address, request.login).await?;
        let channels = device.list_channels().await?;
        let cameras = self.cameras.list_cameras().await;
        let describe_channel = |channel: Channel| DeviceChannel {
            // An offline channel can be added again, which renews its stream addresses.
            is_added: filter_by_host(&cameras, request.address.host()).any(|camera| {
                camera.is_online && camera.definition.channel_token.as_ref() == Some(&channel.token)
            }),
            main_stream: channel.main_profile.map(|profile| profile.resolution),
            substream: channel.sub_profile.map(|profile| profile.resolution),
            token: channel.token,
        };
        Ok(channels.into_iter().map(describe_channel).collect())
    }

    async fn add_camera(&self, request: AddCameraRequest) -> Result<CameraKey, RequestError> {
        let mut definition = self
            .resolve_source(request.name, *request.source, request.login)
            .await?;
        self.probe_streams(&definition).await?;
        let key = choose_key(&definition, &self.cameras.list_cameras().await);
        definition.key = key;
        self.cameras.save_camera(definition).await?;
        Ok(key)
    }

    async fn reconnect_camera(&self, request: ReconnectCameraRequest) -> Result<(), RequestError> {
        let cameras = self.cameras.list_cameras().await;
        let mut definitions = cameras.into_iter().map(|camera| camera.definition);
        let stored = definitions.find(|definition| definition.key == request.key);
        let mut definition = match request.source {
            Some(source) => {
                let login = request
                    .login
                    .or_else(|| get_embedded_login(&source))
                    .or_else(|| stored?.main_url.login().cloned());
                self.resolve_source(request.name, *source, login).await?
            }
            None => stored
                .ok_or(CameraFailure::NotConfigured)?
                .with_login(request.login),
        };
        if let Some(host) = request.host.filter(|host| host != definition.host()) {
            definition = definition
                .with_host(&host)
                .map_err(|_| CameraFailure::Unreachable)?;
            definition.endpoint_reference = self.discovery.find_endpoint_reference(&host);
        }
        definition.key = request.key;
        self.probe_streams(&definition).await?;
        self.cameras.save_camera(definition).await
    }

    /// The key of the result derives from the source.
    async fn resolve_source(
        &self,
        name: String,
        source: CameraSource,
        login: Option<CameraLogin>,
    ) -> Result<CameraDefinition, CameraFailure> {
        let definition = match source {
            CameraSource::Rtsp { main_url, sub_url } => CameraDefinition {
                key: CameraKey::from_identity(&main_url.clone().with_login(None).expose_secret()),
                name,
                origin: CameraOrigin::Rtsp,
                endpoint_reference: self.discovery.find_endpoint_reference(main_url.host()),
                main_url,
                sub_url,
                channel_token: None,
            },
            CameraSource::Onvif {
                address,
                channel_token,
            } => {
                let mut device = OnvifDevice::connect(&address, login.clone()).await?;
                let (main_url, sub_url) = device.get_stream_urls(&channel_token).await?;
                let endpoint_reference = self.discovery.find_endpoint_reference(address.host());
                let identity = endpoint_reference
                    .as_deref()
                    .unwrap_or(address.as_url().as_str());
                CameraDefinition {
                    key: CameraKey::from_identity(&format!("{identity} {channel_token}")),
                    name,
                    origin: CameraOrigin::Onvif,
                    main_url,
                    sub_url,
                    channel_token: Some(channel_token),
                    endpoint_reference,
                }
            }
        };
        Ok(definition.with_login(login))
    }

    /// Probes one stream at a time, so that a wrong password costs one refused login.
    async fn probe_streams(&self, definition: &CameraDefinition) -> Result<(), CameraFailure> {
        for url in std::iter::once(&definition.main_url).chain(&definition.sub_url) {
            if let Err(failure) = probe_stream(&self.ffmpeg, url).await {
                tracing::info!(host = url.host(), "stream probe failed: {failure}");
                return Err(failure.cause);
            }
        }
        Ok(())
    }
}

fn to_reply(value: impl Serialize) -> Result<Value, RequestError> {
    serde_json::to_value(value).map_err(RequestError::internal)
}

fn get_embedded_login(source: &CameraSource) -> Option<CameraLogin> {
    match source {
        CameraSource::Rtsp { main_url, .. } => main_url.login().cloned(),
        CameraSource::Onvif { .. } => None,
    }
}

fn filter_by_host<'a>(
    cameras: &'a [CameraState],
    host: &str,
) -> impl Iterator<Item = &'a CameraState> {
    cameras
        .iter()
        .filter(move |camera| camera.definition.host() == host)
}

/// A stream that is already stored keeps its key, so a repeated request adds nothing. A derived
/// key that another working stream has is not taken from it.
fn choose_key(definition: &CameraDefinition, cameras: &[CameraState]) -> CameraKey {
    let duplicate = cameras
        .iter()
        .find(|camera| camera.definition.has_same_main_stream(definition));
    if let Some(duplicate) = duplicate {
        return duplicate.definition.key;
    }
    if cameras
        .iter()
        .any(|camera| camera.is_online && camera.definition.key == definition.key)
    {
        return CameraKey::from_identity(&Uuid::new_v4().to_string());
    }
    definition.key
}
