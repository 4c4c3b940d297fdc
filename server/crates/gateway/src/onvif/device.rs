use oxvif::soap::XmlNode;
use url::Url;
use yardlight_protocol::{CameraFailure, CameraLogin, DeviceAddress, StreamUrl, Timestamp};

use super::channels::{Channel, Profile, parse_channels};
use super::soap::{Service, ServiceKind, SoapClient, escape_xml_text};

/// A camera or recorder. Every address that it returns is rewritten to the host at which it was
/// reached: devices advertise stale and internal addresses, and the login must go nowhere else.
pub struct OnvifDevice {
    client: SoapClient,
    address: DeviceAddress,
    /// In order of preference. Only Media2 can describe H.265.
    media_services: Vec<Service>,
}

impl OnvifDevice {
    pub async fn connect(
        address: &DeviceAddress,
        login: Option<CameraLogin>,
    ) -> Result<Self, CameraFailure> {
        let mut client = SoapClient::new(login);
        let service = Service {
            kind: ServiceKind::Device,
            url: address.as_url().clone(),
        };
        let time = ignore_unsupported(client.call(&service, "GetSystemDateAndTime", "").await)?;
        if let Some(device_time) = time.as_ref().and_then(parse_device_time) {
            client.clock_offset_seconds =
                (device_time.as_millis() - Timestamp::now().as_millis()) / 1000;
        }
        let media_services = find_media_services(&mut client, &service).await?;
        Ok(Self {
            client,
            address: address.clone(),
            media_services,
        })
    }

    pub async fn list_channels(&mut self) -> Result<Vec<Channel>, CameraFailure> {
        Ok(self.query_channels().await?.1)
    }

    /// Returns the addresses of the channel's main stream and substream.
    pub async fn get_stream_urls(
        &mut self,
        channel_token: &str,
    ) -> Result<(StreamUrl, Option<StreamUrl>), CameraFailure> {
        let (service, channels) = self.query_channels().await?;
        let channel = channels
            .into_iter()
            .find(|channel| channel.token == channel_token)
            .ok_or(CameraFailure::StreamNotFound)?;
        let main_profile = channel
            .main_profile
            .ok_or(CameraFailure::UnsupportedCodec)?;
        let main_url = self.get_stream_url(&service, &main_profile).await?;
        let sub_url = match channel.sub_profile {
            Some(profile) => Some(self.get_stream_url(&service, &profile).await?),
            None => None,
        };
        Ok((main_url, sub_url))
    }

    /// Returns the first media service that lists any channel, with those channels.
    async fn query_channels(&mut self) -> Result<(Service, Vec<Channel>), CameraFailure> {
        for service in &self.media_services {
            let arguments = match service.kind {
                ServiceKind::Media2 => "<tr2:Type>All</tr2:Type>",
                _ => "",
            };
            let response =
                ignore_unsupported(self.client.call(service, "GetProfiles", arguments).await)?;
            let channels = response.as_ref().map(parse_channels).unwrap_or_default();
            if !channels.is_empty() {
                return Ok((service.clone(), channels));
            }
        }
        Err(CameraFailure::OnvifUnavailable)
    }

    async fn get_stream_url(
        &mut self,
        service: &Service,
        profile: &Profile,
    ) -> Result<StreamUrl, CameraFailure> {
        let token = escape_xml_text(&profile.token);
        let arguments = match service.kind {
            ServiceKind::Media2 => format!(
                "<tr2:Protocol>RTSP</tr2:Protocol><tr2:ProfileToken>{token}</tr2:ProfileToken>"
            ),
            _ => format!(
                "<trt:StreamSetup><tt:Stream>RTP-Unicast</tt:Stream>\
                 <tt:Transport><tt:Protocol>RTSP</tt:Protocol></tt:Transport></trt:StreamSetup>\
                 <trt:ProfileToken>{token}</trt:ProfileToken>"
            ),
        };
        let response =
            ignore_unsupported(self.client.call(service, "GetStreamUri", &arguments).await)?;
        response
            .and_then(|response| parse_stream_url(&response, self.address.host()))
            .ok_or(CameraFailure::StreamNotFound)
    }
}

/// Maps a fault to `None`, and keeps the failures that every later call would share.
fn ignore_unsupported(
    result: Result<XmlNode, CameraFailure>,
) -> Result<Option<XmlNode>, CameraFailure> {
    match result {
        Err(CameraFailure::OnvifUnavailable) => Ok(None),
        other => other.map(Some),
    }
}

async fn find_media_services(
    client: &mut SoapClient,
    device: &Service,
) -> Result<Vec<Service>, CameraFailure> {
    let arguments = "<tds:IncludeCapability>false</tds:IncludeCapability>";
    let response = ignore_unsupported(client.call(device, "GetServices", arguments).await)?;
    let response = response.unwrap_or_default();
    let find_service = |kind: ServiceKind| {
        let node = response.children_named("Service").find(|node| {
            node.child("Namespace")
                .is_some_and(|namespace| namespace.text() == kind.namespace())
        })?;
        parse_service(kind, node, &device.url)
    };
    let services: Vec<Service> = [ServiceKind::Media2, ServiceKind::Media]
        .into_iter()
        .filter_map(find_service)
        .collect();
    if !services.is_empty() {
        return Ok(services);
    }

    // Devices from before ONVIF 2.0 have no `GetServices`.
    let arguments = "<tds:Category>All</tds:Category>";
    let response = client.call(device, "GetCapabilities", arguments).await?;
    let node = response.path(&["Capabilities", "Media"]);
    Ok(Vec::from_iter(node.and_then(|node| {
        parse_service(ServiceKind::Media, node, &device.url)
    })))
}

fn parse_service(kind: ServiceKind, node: &XmlNode, device_url: &Url) -> Option<Service> {
    let advertised_url = Url::parse(node.child("XAddr")?.text()).ok()?;
    let mut url = device_url.clone();
    url.set_path(advertised_url.path());
    Some(Service { kind, url })
}

fn parse_stream_url(response: &XmlNode, host: &str) -> Option<StreamUrl> {
    let parent = response.child("MediaUri").unwrap_or(response);
    let url: StreamUrl = parent.child("Uri")?.text().parse().ok()?;
    url.with_host(host).ok()
}

fn parse_device_time(response: &XmlNode) -> Option<Timestamp> {
    let utc = response.path(&["SystemDateAndTime", "UTCDateTime"])?;
    let parse_field = |group, name| utc.path(&[group, name])?.text().parse::<u16>().ok();
    let text = format!(
        "{:04}-{:02}-{:02}T{:02}:{:02}:{:02}Z",
        parse_field("Date", "Year")?,
        parse_field("Date", "Month")?,
        parse_field("Date", "Day")?,
        parse_field("Time", "Hour")?,
        parse_field("Time", "Minute")?,
        parse_field("Time", "Second")?,
    );
    text.parse().ok()
}
