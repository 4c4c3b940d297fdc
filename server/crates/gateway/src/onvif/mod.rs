//! Finds ONVIF devices and asks them for their stream addresses.

mod channels;
mod device;
mod discovery;
mod soap;

pub use channels::{Channel, Profile, parse_channels};
pub use device::OnvifDevice;
pub use discovery::{Discovery, ProbeMatch, parse_probe_match};
