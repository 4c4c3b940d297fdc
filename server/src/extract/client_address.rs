use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use anyhow::Context;
use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::HeaderMap;
use axum::http::request::Parts;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// One IPv6 subscriber has every address of a /64 network.
const IPV6_NETWORK_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);

/// The key of rate limits per client: the caller's IPv4 address or IPv6 network, as the outermost
/// trusted proxy saw it.
pub struct ClientAddress(pub IpAddr);

impl ClientAddress {
    pub fn new(peer: IpAddr, headers: &HeaderMap, trusted_proxy_count: usize) -> Self {
        let address = get_forwarded_address(headers, trusted_proxy_count).unwrap_or(peer);
        match address.to_canonical() {
            IpAddr::V4(address) => Self(address.into()),
            IpAddr::V6(address) => Self((address & IPV6_NETWORK_MASK).into()),
        }
    }
}

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo(peer) = parts
            .extensions
            .get::<ConnectInfo<SocketAddr>>()
            .context("the router is served without ConnectInfo")?;
        Ok(Self::new(
            peer.ip(),
            &parts.headers,
            state.config.trusted_proxy_count,
        ))
    }
}

/// Counts from the right, because a client can put any entries at the left.
fn get_forwarded_address(headers: &HeaderMap, trusted_proxy_count: usize) -> Option<IpAddr> {
    let entry = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.as_bytes().split(|byte| *byte == b','))
        .nth_back(trusted_proxy_count.checked_sub(1)?)?;
    let entry = str::from_utf8(entry).ok()?.trim();
    // Some proxies append the client's port.
    let address = entry.parse::<SocketAddr>().map(|address| address.ip());
    address.or_else(|_| entry.parse()).ok()
}
