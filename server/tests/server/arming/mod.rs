//! The arming schedule: weekly slots, exceptions, and "Arm now" and "Disarm" overrides.

mod exceptions;
mod fixture;
mod overrides;
mod properties;
mod roles;
mod slots;
