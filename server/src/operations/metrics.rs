//! The counters and histograms that the server updates as it works.

use std::time::Duration;

use axum::http::StatusCode;
use prometheus_client::metrics::counter::Counter;
use prometheus_client::metrics::family::Family;
use prometheus_client::metrics::histogram::Histogram;
use prometheus_client::registry::{Registry, Unit};
use strum::IntoEnumIterator;

use crate::verification::VerificationOutcome;

const ALERT_LATENCY_BUCKETS: [f64; 10] = [0.25, 0.5, 1.0, 2.0, 3.0, 5.0, 10.0, 25.0, 60.0, 300.0];
const REQUEST_DURATION_BUCKETS: [f64; 7] = [0.005, 0.01, 0.05, 0.1, 0.5, 2.0, 10.0];

pub(super) type Label = [(&'static str, &'static str); 1];
type RequestLabels = [(&'static str, String); 2];

/// Clones share their values.
#[derive(Clone)]
pub struct Metrics {
    alert_latency: Histogram,
    job_failures: Family<Label, Counter>,
    request_duration: Family<RequestLabels, Histogram>,
    verdicts: Family<Label, Counter>,
}

impl Default for Metrics {
    fn default() -> Self {
        let metrics = Self {
            alert_latency: Histogram::new(ALERT_LATENCY_BUCKETS),
            job_failures: Family::default(),
            request_duration: Family::new_with_constructor(|| {
                Histogram::new(REQUEST_DURATION_BUCKETS)
            }),
            verdicts: Family::default(),
        };
        // Prometheus's `increase` misses the first count of a series that did not start at 0.
        for outcome in VerificationOutcome::iter() {
            metrics.get_verdict_counter(outcome);
        }
        metrics
    }
}

impl Metrics {
    pub fn record_alert_latency(&self, latency: Duration) {
        self.alert_latency.observe(latency.as_secs_f64());
    }

    pub fn record_job_failure(&self, queue: &'static str) {
        self.job_failures.get_or_create(&[("queue", queue)]).inc();
    }

    /// `route` is the pattern that the request matched, so the number of series is bounded.
    pub fn record_request(&self, route: Option<&str>, status: StatusCode, duration: Duration) {
        let labels = [
            ("route", route.unwrap_or("unmatched").to_owned()),
            ("status", status.as_str().to_owned()),
        ];
        let histogram = self.request_duration.get_or_create(&labels);
        histogram.observe(duration.as_secs_f64());
    }

    pub fn record_verdict(&self, outcome: VerificationOutcome) {
        self.get_verdict_counter(outcome).inc();
    }

    pub(super) fn register_in(&self, registry: &mut Registry) {
        registry.register_with_unit(
            "alert_latency",
            "Time from an alert's first detection until a push provider accepted it",
            Unit::Seconds,
            self.alert_latency.clone(),
        );
        registry.register(
            "job_failures",
            "Failed attempts of background jobs",
            self.job_failures.clone(),
        );
        registry.register_with_unit(
            "request_duration",
            "Time until the headers of an API response",
            Unit::Seconds,
            self.request_duration.clone(),
        );
        registry.register(
            "verdicts",
            "Attempts to verify a track",
            self.verdicts.clone(),
        );
    }

    fn get_verdict_counter(&self, outcome: VerificationOutcome) -> Counter {
        self.verdicts
            .get_or_create_owned(&[("outcome", outcome.into())])
    }
}
