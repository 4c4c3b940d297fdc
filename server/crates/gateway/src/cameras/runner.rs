//! Runs one camera: an ffmpeg process per stream, analysis and snapshots.

use std::sync::Arc;
use std::time::Duration;

use tokio::net::UnixStream;
use tokio::process::ChildStdout;
use tokio::sync::watch;
use tokio::time::{Instant, sleep};
use tokio_util::io::InspectReader;
use tokio_util::sync::CancellationToken;
use tracing::Instrument;
use yardlight_protocol::{CameraFailure, CameraId, StreamKind, StreamUrl};

use super::health::STALL_TIMEOUT;
use super::snapshots::upload_snapshots;
use super::{CameraDefinition, CameraHealth};
use crate::analysis::{DetectorPool, LiveAnalysis, TimedFrame};
use crate::backoff::Backoff;
use crate::clock::Clock;
use crate::recording::{Recorder, StreamRecorder};
use crate::server_client::ServerClient;
use crate::stream::{Ffmpeg, FrameReader, StreamFailure, StreamOutputs, StreamProcess};
use crate::tracks::TrackQueue;

/// Allows for a camera that sends one keyframe a minute.
const FIRST_FRAME_TIMEOUT: Duration = Duration::from_secs(75);
const MAX_RECONNECT_DELAY: Duration = Duration::from_secs(4);
/// A camera that is starting up, or has too many viewers, can refuse a correct login.
const FIRST_LOGIN_RETRY_DELAY: Duration = Duration::from_secs(60);
/// Cameras lock an account for about this long after a few refused logins.
const LOGIN_RETRY_DELAY: Duration = Duration::from_secs(30 * 60);
const RECORDING_POLL_INTERVAL: Duration = Duration::from_secs(5);
const HEALTH_POLL_INTERVAL: Duration = Duration::from_secs(1);

/// What all cameras share.
#[derive(Clone)]
pub struct CameraServices {
    pub ffmpeg: Ffmpeg,
    pub clock: Clock,
    pub recorder: Recorder,
    pub detectors: DetectorPool,
    pub tracks: TrackQueue,
    pub server: ServerClient,
}

pub struct CameraRunner {
    pub services: CameraServices,
    pub camera_id: CameraId,
    pub definition: CameraDefinition,
    pub health: CameraHealth,
    /// Holds only the newest frame, so a slow analyzer never blocks ffmpeg or the recording.
    pub frames: watch::Sender<Option<Arc<TimedFrame>>>,
    pub stop: CancellationToken,
}

impl CameraRunner {
    /// Returns after `stop` is canceled, when ffmpeg has exited and the open tracks are closed.
    pub async fn run(self) {
        let analysis = LiveAnalysis {
            camera_id: self.camera_id,
            frames: self.frames.subscribe(),
            detectors: self.services.detectors.clone(),
            tracks: self.services.tracks.clone(),
            health: self.health.clone(),
        };
        let analysis_task = tokio::spawn(supervise_analysis(analysis).in_current_span());
        let snapshots = upload_snapshots(
            &self.services.server,
            self.camera_id,
            self.frames.subscribe(),
        );
        tokio::join!(
            self.run_streams(),
            self.stop.run_until_cancelled(snapshots),
            self.stop.run_until_cancelled(self.poll_recording_status()),
        );

        drop(self.frames);
        if let Err(error) = analysis_task.await {
            tracing::error!(%error, "analysis did not finish");
        }
    }

    /// Each stream is pulled once: the smaller one is both recorded and analyzed.
    async fn run_streams(&self) {
        use StreamOutputs::{Recording, RecordingAndFrames};

        let main_url = &self.definition.main_url;
        let Some(sub_url) = &self.definition.sub_url else {
            return self
                .supervise_stream(StreamKind::Main, main_url, RecordingAndFrames)
                .await;
        };
        tokio::join!(
            self.supervise_stream(StreamKind::Main, main_url, Recording),
            self.supervise_stream(StreamKind::Sub, sub_url, RecordingAndFrames),
            self.stop.run_until_cancelled(self.run_fallback_analysis()),
        );
    }

    async fn supervise_stream(&self, kind: StreamKind, url: &StreamUrl, outputs: StreamOutputs) {
        let recorder = StreamRecorder::start(self.services.recorder.clone(), self.camera_id, kind);
        let mut backoff = Backoff::new(MAX_RECONNECT_DELAY);
        while !self.stop.is_cancelled() {
            let started_at = Instant::now();
            let Err(failure) = self.pull_stream(kind, url, outputs, &recorder).await else {
                break;
            };
            let is_new_cause = self.health.stream_failure(kind) != Some(failure.cause);
            if is_new_cause {
                tracing::warn!(stream = ?kind, "{failure}");
            }
            self.health.record_failure(kind, failure.cause);
            if started_at.elapsed() > STALL_TIMEOUT {
                backoff.reset();
            }
            let delay = match failure.cause {
                CameraFailure::WrongPassword if is_new_cause => FIRST_LOGIN_RETRY_DELAY,
                CameraFailure::WrongPassword => LOGIN_RETRY_DELAY,
                _ => backoff.next_delay(),
            };
            self.stop.run_until_cancelled(sleep(delay)).await;
        }
        recorder.close().await;
    }

    /// Runs one ffmpeg process. Returns `Ok` only when the camera is stopped.
    async fn pull_stream(
        &self,
        kind: StreamKind,
        url: &StreamUrl,
        outputs: StreamOutputs,
        recorder: &StreamRecorder,
    ) -> Result<(), StreamFailure> {
        let (mut process, recording, frames) =
            StreamProcess::spawn(&self.services.ffmpeg, url, outputs)
                .map_err(StreamFailure::no_video)?;
        let supervision = async {
            let result = tokio::select! {
                biased;
                () = self.stop.cancelled() => Ok(()),
                failure = process.wait_for_failure() => Err(failure),
                () = self.wait_for_stall(kind, outputs) => {
                    Err(StreamFailure::no_video("the stream stalled"))
                }
            };
            // This ends both readers.
            process.kill().await;
            result
        };
        let (result, (), ()) = tokio::join!(
            supervision,
            self.record_output(kind, recorder, recording),
            self.publish_frames(frames),
        );
        result
    }

    /// Reads `output` to its end whatever fails, since a full pipe would also stop the analysis.
    /// Bytes that are discarded do not count as data, so `wait_for_stall` then ends the process.
    async fn record_output(
        &self,
        kind: StreamKind,
        recorder: &StreamRecorder,
        mut output: ChildStdout,
    ) {
        let input = InspectReader::new(&mut output, |bytes: &[u8]| {
            if !bytes.is_empty() {
                self.health.record_data(kind);
            }
        });
        if let Err(error) = recorder.record_connection(input).await {
            tracing::error!(stream = %kind, "cannot record the stream: {error:#}");
            tokio::io::copy(&mut output, &mut tokio::io::sink())
                .await
                .ok();
        }
    }

    async fn wait_for_stall(&self, kind: StreamKind, outputs: StreamOutputs) {
        let is_healthy = || {
            self.health.is_receiving(kind)
                && (outputs == StreamOutputs::Recording || self.health.is_online())
        };
        // Until then, ffmpeg's own socket timeout ends a connection that sends nothing.
        sleep(FIRST_FRAME_TIMEOUT).await;
        wait_until(|| !is_healthy()).await;
    }

    /// Decodes the main stream while only the substream is failing, so that alerts continue.
    async fn run_fallback_analysis(&self) {
        let is_needed = || {
            self.health.is_receiving(StreamKind::Main)
                && self.health.stream_failure(StreamKind::Sub).is_some()
        };
        loop {
            wait_until(is_needed).await;
            tokio::select! {
                Err(failure) = self.decode_main_stream() => {
                    tracing::warn!("cannot analyze the main stream: {failure}");
                }
                () = wait_until(|| !is_needed()) => {}
            }
            sleep(STALL_TIMEOUT).await;
        }
    }

    async fn decode_main_stream(&self) -> Result<(), StreamFailure> {
        let url = &self.definition.main_url;
        let (mut process, _, frames) =
            StreamProcess::spawn(&self.services.ffmpeg, url, StreamOutputs::Frames)
                .map_err(StreamFailure::no_video)?;
        tokio::select! {
            failure = process.wait_for_failure() => Err(failure),
            () = self.publish_frames(frames) => Err(StreamFailure::no_video("the frames ended")),
        }
    }

    /// Status reports read the copy in `health`, so that they never wait for the disk.
    async fn poll_recording_status(&self) {
        loop {
            match self.services.recorder.get_status(self.camera_id).await {
                Ok(status) => self.health.set_recording_status(status),
                Err(error) => tracing::warn!(%error, "cannot read the recording status"),
            }
            sleep(RECORDING_POLL_INTERVAL).await;
        }
    }

    async fn publish_frames(&self, mut reader: FrameReader<UnixStream>) {
        // Camera clocks are not trusted, so a frame's time is its arrival.
        while let Ok(Some((_, frame))) = reader.read_frame().await {
            let at = self.services.clock.local_now();
            self.frames
                .send_replace(Some(Arc::new(TimedFrame { at, frame })));
            self.health.record_frame();
        }
    }
}

/// Restarts after a panic, which would otherwise leave an online camera that never alerts.
async fn supervise_analysis(analysis: LiveAnalysis) {
    while let Err(error) = tokio::spawn(analysis.clone().run().in_current_span()).await {
        tracing::error!(%error, "restarting analysis");
        sleep(HEALTH_POLL_INTERVAL).await;
    }
}

async fn wait_until(condition: impl Fn() -> bool) {
    while !condition() {
        sleep(HEALTH_POLL_INTERVAL).await;
    }
}
