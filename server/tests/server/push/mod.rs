//! Push notifications: registering devices and delivering to them.

mod delivery;
mod devices;
mod fixture;
