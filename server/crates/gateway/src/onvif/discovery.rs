//! WS-Discovery. oxvif's implementation has a fixed destination, and here that is a setting.

use std::collections::BTreeMap;
use std::net::IpAddr;
use std::time::Duration;

use oxvif::soap::{XmlNode, parse_soap_body};
use percent_encoding::percent_decode_str;
use tokio::net::UdpSocket;
use tokio::sync::watch;
use tokio::time::{Instant, timeout_at};
use url::Url;
use uuid::Uuid;
use yardlight_protocol::DeviceAddress;

use crate::config::DiscoveryConfig;

/// Older devices answer only the first type, and the current standard promises only the second.
const PROBE_TYPES: [&str; 2] = ["dn:NetworkVideoTransmitter", "tds:Device"];
/// UDP can lose a probe or its reply.
const ROUND_COUNT: usize = 2;
/// A device delays its reply by up to 500 ms.
const ROUND_DURATION: Duration = Duration::from_secs(1);
const MAX_DATAGRAM_SIZE: usize = 65_535;
const MAX_DEVICE_COUNT: usize = 256;
const MAX_SCOPE_LENGTH: usize = 60;

#[derive(Clone, Debug, PartialEq)]
pub struct ProbeMatch {
    pub endpoint_reference: String,
    pub address: DeviceAddress,
    pub name: Option<String>,
    pub model: Option<String>,
}

#[derive(Clone)]
pub struct Discovery {
    config: DiscoveryConfig,
    latest_matches: watch::Sender<Vec<ProbeMatch>>,
}

impl Discovery {
    pub fn new(config: DiscoveryConfig) -> Self {
        Self {
            config,
            latest_matches: watch::Sender::default(),
        }
    }

    /// Returns the devices that answer, in the order of their IP addresses.
    pub async fn probe_network(&self) -> std::io::Result<Vec<ProbeMatch>> {
        if !self.config.enabled {
            return Ok(Vec::new());
        }
        let socket = UdpSocket::bind((self.config.interface, 0)).await?;
        let mut datagram = vec![0; MAX_DATAGRAM_SIZE];
        let mut matches = BTreeMap::new();
        for _ in 0..ROUND_COUNT {
            for probe_type in PROBE_TYPES {
                socket
                    .send_to(build_probe(probe_type).as_bytes(), self.config.destination)
                    .await?;
            }
            let deadline = Instant::now() + ROUND_DURATION;
            while matches.len() < MAX_DEVICE_COUNT
                && let Ok(received) = timeout_at(deadline, socket.recv_from(&mut datagram)).await
            {
                let (size, sender) = received?;
                let reply = String::from_utf8_lossy(&datagram[..size]);
                if let Some(device) = parse_probe_match(&reply, sender.ip()) {
                    matches.insert((sender.ip(), device.endpoint_reference.clone()), device);
                }
            }
        }
        let matches: Vec<ProbeMatch> = matches.into_values().collect();
        self.latest_matches.send_replace(matches.clone());
        Ok(matches)
    }

    /// Looks `host` up in the result of the latest probe.
    pub fn find_endpoint_reference(&self, host: &str) -> Option<String> {
        let matches = self.latest_matches.borrow();
        let device = matches
            .iter()
            .find(|device| device.address.host() == host)?;
        Some(device.endpoint_reference.clone())
    }
}

fn build_probe(probe_type: &str) -> String {
    let message_id = Uuid::new_v4().urn();
    format!(
        r#"<?xml version="1.0" encoding="UTF-8"?>
<s:Envelope xmlns:s="http://www.w3.org/2003/05/soap-envelope"
  xmlns:a="http://schemas.xmlsoap.org/ws/2004/08/addressing"
  xmlns:d="http://schemas.xmlsoap.org/ws/2005/04/discovery"
  xmlns:dn="http://www.onvif.org/ver10/network/wsdl"
  xmlns:tds="http://www.onvif.org/ver10/device/wsdl">
  <s:Header>
    <a:Action>http://schemas.xmlsoap.org/ws/2005/04/discovery/Probe</a:Action>
    <a:MessageID>{message_id}</a:MessageID>
    <a:To>urn:schemas-xmlsoap-org:ws:2005:04:discovery</a:To>
  </s:Header>
  <s:Body><d:Probe><d:Types>{probe_type}</d:Types></d:Probe></s:Body>
</s:Envelope>"#
    )
}

pub fn parse_probe_match(reply: &str, sender: IpAddr) -> Option<ProbeMatch> {
    let body = parse_soap_body(reply).ok()?;
    let node = body.path(&["ProbeMatches", "ProbeMatch"])?;
    let scopes = node.child("Scopes").map_or("", XmlNode::text);
    // Printers and Windows hosts also speak WS-Discovery.
    if !scopes.contains("onvif://") {
        return None;
    }
    Some(ProbeMatch {
        endpoint_reference: node
            .path(&["EndpointReference", "Address"])?
            .text()
            .to_owned(),
        address: choose_address(node.child("XAddrs")?.text(), sender)?,
        name: find_scope(scopes, "name"),
        model: find_scope(scopes, "hardware"),
    })
}

/// A device lists an address for each of its interfaces. The one that it replied from is
/// reachable, and plain HTTP needs no trusted certificate.
fn choose_address(addresses: &str, sender: IpAddr) -> Option<DeviceAddress> {
    let mut url = addresses
        .split_whitespace()
        .filter_map(|address| Url::parse(address).ok())
        .min_by_key(|url| url.scheme() != "http")?;
    url.set_ip_host(sender).ok()?;
    url.as_str().parse().ok()
}

fn find_scope(scopes: &str, category: &str) -> Option<String> {
    let prefix = format!("onvif://www.onvif.org/{category}/");
    let value = scopes
        .split_whitespace()
        .find_map(|scope| scope.strip_prefix(&prefix))
        .filter(|value| !value.is_empty())?;
    let decoded = percent_decode_str(value).decode_utf8_lossy();
    Some(decoded.chars().take(MAX_SCOPE_LENGTH).collect())
}
