//! Every operation of the API, sent by every kind of caller.

mod callers;
mod channels;
mod fixture;
mod input_limits;
mod media_urls;
mod operations;
mod policy;
mod resources;
