//! Answers Prometheus, on a listener of its own. Gauges are measured at each scrape.

use axum::Router;
use axum::extract::State;
use axum::http::header::CONTENT_TYPE;
use axum::response::IntoResponse;
use axum::routing::get;
use prometheus_client::encoding::text::encode;
use prometheus_client::metrics::family::Family;
use prometheus_client::metrics::gauge::{ConstGauge, Gauge};
use prometheus_client::registry::Registry;

use super::metrics::Label;
use crate::error::ApiResult;
use crate::jobs::count_waiting_jobs;
use crate::state::AppState;
use crate::workers::create_job_workers;

const OPENMETRICS_CONTENT_TYPE: &str = "application/openmetrics-text; version=1.0.0; charset=utf-8";

pub fn build_metrics_router(state: AppState) -> Router {
    Router::new()
        .route("/metrics", get(get_metrics))
        .with_state(state)
}

async fn get_metrics(State(state): State<AppState>) -> ApiResult<impl IntoResponse> {
    let text = encode_metrics(&state).await?;
    Ok(([(CONTENT_TYPE, OPENMETRICS_CONTENT_TYPE)], text))
}

async fn encode_metrics(state: &AppState) -> anyhow::Result<String> {
    let mut registry = Registry::with_prefix("yardlight");
    state.metrics.register_in(&mut registry);
    registry.register(
        "app_sockets",
        "Open WebSockets of the app",
        ConstGauge::new(i64::try_from(state.realtime.count_sockets())?),
    );
    registry.register("gateways", "Paired gateways", count_gateways(state).await?);
    registry.register(
        "queue_depth",
        "Jobs that are due, running or waiting for a retry",
        measure_queue_depths(state).await?,
    );
    let mut text = String::new();
    encode(&mut text, &registry)?;
    Ok(text)
}

async fn count_gateways(state: &AppState) -> sqlx::Result<Family<Label, Gauge>> {
    let site_ids = sqlx::query_scalar!(
        r#"SELECT site_id AS "site_id!" FROM gateways WHERE site_id IS NOT NULL"#
    )
    .fetch_all(state.database.reader())
    .await?;
    let counts = Family::<Label, Gauge>::default();
    let connected_count = counts.get_or_create_owned(&[("state", "connected")]);
    let disconnected_count = counts.get_or_create_owned(&[("state", "disconnected")]);
    for site_id in site_ids {
        if state.gateways.is_connected(site_id) {
            connected_count.inc();
        } else {
            disconnected_count.inc();
        }
    }
    Ok(counts)
}

async fn measure_queue_depths(state: &AppState) -> sqlx::Result<Family<Label, Gauge>> {
    let reader = state.database.reader();
    let depths = Family::<Label, Gauge>::default();
    for worker in create_job_workers() {
        let depth = count_waiting_jobs(reader, worker.queue).await?;
        depths.get_or_create(&[("queue", worker.queue)]).set(depth);
    }
    let clip_count = sqlx::query_scalar!(
        "SELECT count(*) FROM clip_requests
         WHERE due_at IS NOT NULL AND (due_at <= ? OR failure_count > 0)",
        state.now()
    )
    .fetch_one(reader)
    .await?;
    depths
        .get_or_create(&[("queue", "upload_clip")])
        .set(clip_count);
    depths
        .get_or_create(&[("queue", "store_report")])
        .set(state.report_queue.count_reports() as i64);
    Ok(depths)
}
