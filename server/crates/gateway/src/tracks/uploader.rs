use std::time::Duration;

use futures_util::future::join_all;
use reqwest::header::CONTENT_TYPE;
use reqwest::multipart::{Form, Part};
use reqwest::{Method, Response, StatusCode};
use yardlight_protocol::{TrackReport, UploadPriority};
use yardlight_vision::TrackUpdate;

use super::TrackQueue;
use super::schedule::{TrackFilter, Upload};
use crate::backoff::Backoff;
use crate::clock::{Clock, ClockOffset};
use crate::server_client::ServerClient;
use crate::uplink::Uplink;

/// These workers never take a closed track, so a backlog leaves them free for a live alert.
const OPEN_TRACK_WORKER_COUNT: usize = 6;
const GENERAL_WORKER_COUNT: usize = 2;
const UPLOAD_TIMEOUT: Duration = Duration::from_secs(30);
const MAX_RETRY_DELAY: Duration = Duration::from_secs(2);
/// An older report does not pause video uploads, or a backlog would hold up a live alert's clip.
const MAX_URGENT_REPORT_AGE: Duration = Duration::from_secs(5 * 60);

pub struct TrackUploader {
    pub queue: TrackQueue,
    pub server: ServerClient,
    pub uplink: Uplink,
    pub clock: Clock,
}

impl TrackUploader {
    pub async fn run(self) {
        let filters = std::iter::repeat_n(TrackFilter::Open, OPEN_TRACK_WORKER_COUNT)
            .chain(std::iter::repeat_n(TrackFilter::All, GENERAL_WORKER_COUNT));
        join_all(filters.map(|filter| self.run_worker(filter))).await;
    }

    async fn run_worker(&self, filter: TrackFilter) {
        let mut backoff = Backoff::new(MAX_RETRY_DELAY);
        loop {
            self.server.wait_until_ready().await;
            let upload = self.queue.begin_upload(filter).await;
            match self.upload_report(upload).await {
                Ok(()) => {
                    self.queue.complete_upload(upload);
                    backoff.reset();
                }
                Err(error) => {
                    tracing::warn!(track_id = %upload.track_id, "track upload failed: {error:#}");
                    tokio::time::sleep(backoff.next_delay()).await;
                    self.queue.abort_upload(upload);
                }
            }
        }
    }

    /// An error means that a retry can succeed.
    async fn upload_report(&self, upload: Upload) -> anyhow::Result<()> {
        let Some(mut queued) = self.queue.load_report(upload).await? else {
            return Ok(());
        };
        let report = &mut queued.update.report;
        correct_times(report, queued.clock_offset.unwrap_or_default());
        let reported_at = report
            .points
            .last()
            .map_or(report.started_at, |point| point.at);
        let is_urgent = self.clock.now().duration_since(reported_at) < MAX_URGENT_REPORT_AGE;
        let _upload_guard = is_urgent.then(|| self.uplink.begin(UploadPriority::Track));

        let path = format!("/gateway/cameras/{}/tracks", queued.camera_id);
        let response = self
            .server
            .build_request(Method::POST, &path)
            .multipart(build_form(queued.update)?)
            .timeout(UPLOAD_TIMEOUT)
            .send()
            .await?;
        if is_permanent_rejection(&response) {
            let status = response.status();
            let body = response.text().await?;
            tracing::error!(track_id = %upload.track_id, %status, body, "the server rejected a track report");
        } else {
            let status = response.status();
            anyhow::ensure!(status.is_success(), "the server answered {status}");
        }
        Ok(())
    }
}

fn correct_times(report: &mut TrackReport, offset: ClockOffset) {
    report.started_at = offset.apply_to(report.started_at);
    for point in &mut report.points {
        point.at = offset.apply_to(point.at);
    }
    for snapshot in report.crops.iter_mut().chain(&mut report.frame) {
        snapshot.at = offset.apply_to(snapshot.at);
    }
}

fn build_form(update: TrackUpdate) -> anyhow::Result<Form> {
    let report = Part::text(serde_json::to_string(&update.report)?).mime_str("application/json")?;
    let mut form = Form::new().part("report", report);
    for jpeg in update.crop_jpegs {
        form = form.part("crop", Part::bytes(jpeg).mime_str("image/jpeg")?);
    }
    if let Some(jpeg) = update.frame_jpeg {
        form = form.part("frame", Part::bytes(jpeg).mime_str("image/jpeg")?);
    }
    Ok(form)
}

/// Only the server's own JSON errors count: a misconfigured proxy's 404 must not empty the queue.
fn is_permanent_rejection(response: &Response) -> bool {
    let is_json = response
        .headers()
        .get(CONTENT_TYPE)
        .is_some_and(|value| value.as_bytes().starts_with(b"application/json"));
    is_json
        && matches!(
            response.status(),
            StatusCode::BAD_REQUEST
                | StatusCode::NOT_FOUND
                | StatusCode::PAYLOAD_TOO_LARGE
                | StatusCode::UNPROCESSABLE_ENTITY
        )
}
