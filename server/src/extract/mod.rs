//! Extractors whose rejections use the error envelope.

mod access;
mod client_address;
mod input;

pub use access::{Member, Owner, SignedIn, SiteMember, SiteOwner, get_path_id};
pub use client_address::ClientAddress;
pub use input::{Json, Path, Query};
