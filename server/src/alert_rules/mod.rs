//! Each camera's choice of what raises an alert.

mod zone;

pub use zone::Zone;
