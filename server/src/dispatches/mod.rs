//! Requests for police, fire or medical responders, which go to the monitoring center.

mod announcements;
mod entries;
mod jobs;
mod model;
mod queries;
mod requests;
mod routes;
mod updates;

pub use entries::{Actor, DispatchEntry, EntryKind};
pub use jobs::{CheckDispatchDeadline, DeliverDispatchWebhook};
pub use model::{
    Coordinates, Dispatch, DispatchId, DispatchLocation, DispatchService, DispatchState,
};
pub use queries::{has_open_dispatch, load_dispatch, load_dispatches};
pub use requests::{DispatchTarget, RequestOutcome, request_dispatch};
pub use routes::create_router;
pub use updates::{OperatorUpdate, apply_operator_update};
