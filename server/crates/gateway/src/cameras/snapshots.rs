use std::sync::Arc;
use std::time::Duration;

use reqwest::Method;
use reqwest::header::CONTENT_TYPE;
use tokio::sync::watch;
use yardlight_protocol::CameraId;
use yardlight_vision::encode_snapshot;

use crate::analysis::TimedFrame;
use crate::backoff::Backoff;
use crate::server_client::ServerClient;

/// With status reports and protocol overhead, an idle camera stays under 5 kbit/s.
const SNAPSHOT_BITS_PER_SECOND: f64 = 3_000.0;
const MIN_INTERVAL: Duration = Duration::from_secs(60);
const UPLOAD_TIMEOUT: Duration = Duration::from_secs(30);

/// The wait after uploading a snapshot of `byte_count` bytes.
pub fn get_snapshot_interval(byte_count: usize) -> Duration {
    Duration::from_secs_f64(byte_count as f64 * 8.0 / SNAPSHOT_BITS_PER_SECOND).max(MIN_INTERVAL)
}

pub async fn upload_snapshots(
    server: &ServerClient,
    camera_id: CameraId,
    mut frames: watch::Receiver<Option<Arc<TimedFrame>>>,
) {
    let mut backoff = Backoff::new(MIN_INTERVAL);
    loop {
        server.wait_until_ready().await;
        // The server dates a snapshot by its arrival, so only a new frame will do.
        frames.mark_unchanged();
        let change = frames.changed().await;
        let (Ok(()), Some(frame)) = (change, frames.borrow().clone()) else {
            return;
        };
        let delay = match upload_snapshot(server, camera_id, frame).await {
            Ok(byte_count) => {
                backoff.reset();
                get_snapshot_interval(byte_count)
            }
            Err(error) => {
                tracing::warn!("snapshot upload failed: {error:#}");
                backoff.next_delay()
            }
        };
        tokio::time::sleep(delay).await;
    }
}

/// Returns the size of the JPEG.
async fn upload_snapshot(
    server: &ServerClient,
    camera_id: CameraId,
    frame: Arc<TimedFrame>,
) -> anyhow::Result<usize> {
    let jpeg = tokio::task::spawn_blocking(move || encode_snapshot(&frame.frame)).await?;
    let byte_count = jpeg.len();
    server
        .build_request(
            Method::PUT,
            &format!("/gateway/cameras/{camera_id}/snapshot"),
        )
        .header(CONTENT_TYPE, "image/jpeg")
        .body(jpeg)
        .timeout(UPLOAD_TIMEOUT)
        .send()
        .await?
        .error_for_status()?;
    Ok(byte_count)
}
