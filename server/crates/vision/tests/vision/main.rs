mod colors;
mod detector;
mod reporting;
mod snapshots;
mod support;
mod tracking;
mod verification;
