//! Finds recorded video from a typed question. `docs/search.md` describes the design.

mod history;
mod index;
mod interpretation;
pub mod interpreter;
mod ranking;
mod request;
mod results;
mod routes;
mod signature;

pub use history::SearchId;
pub use interpretation::Interpretation;
pub use ranking::Match;
pub use routes::create_router;
