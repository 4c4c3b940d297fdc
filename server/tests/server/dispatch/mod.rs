//! Dispatch, professional monitoring, the operator API and the plan.

mod contacts;
mod delivery;
mod fixture;
mod forwarding;
mod joining;
mod monitoring;
mod operator_access;
mod operator_dispatches;
mod plan;
mod requests;
