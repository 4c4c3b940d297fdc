//! Trends of a site's events, in site time. `docs/search.md` describes the design.

mod counts;
mod period;
mod routes;
mod summary;

pub use routes::create_router;
