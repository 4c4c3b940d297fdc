//! Finds ONVIF devices and asks them for their stream addresses.

mod channels;
mod device;
mod discovery;
mod soap;

pub use channels::{Channel, Profile};
pub use device::OnvifDevice;
pub use discovery::{Discovery, ProbeMatch};
