use std::time::Duration;

use axum::Json;
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use serde_json::json;
use sqlx::SqlitePool;
use tempfile::TempDir;
use tokio_util::sync::CancellationToken;
use yardlight_gateway::clock::Clock;
use yardlight_gateway::clock_checkpoint::restore_clock;
use yardlight_gateway::database::open_database;
use yardlight_gateway::server_client::ServerClient;
use yardlight_gateway::tracks::{TrackQueue, TrackUploader};
use yardlight_gateway::uplink::Uplink;
use yardlight_protocol::{CameraId, ObjectClass, Timestamp, TrackId, TrackReport};
use yardlight_vision::TrackUpdate;

use crate::support::{TestServer, build_uptime, wait_until};

const CLOCK_ERROR: Duration = Duration::from_hours(180 * 24);

async fn start_clock(database: &SqlitePool, boot_number: u32) -> Clock {
    let clock = restore_clock(database, Timestamp::now(), build_uptime(boot_number, 0));
    clock.await.unwrap()
}

struct TestQueue {
    server: TestServer,
    queue: TrackQueue,
    clock: Clock,
    database: SqlitePool,
    _directory: TempDir,
}

impl TestQueue {
    async fn open() -> Self {
        let directory = TempDir::new().unwrap();
        let database = open_database(directory.path()).await.unwrap();
        let clock = start_clock(&database, 1).await;
        Self {
            server: TestServer::start(None).await,
            queue: TrackQueue::open(database.clone(), clock.clone())
                .await
                .unwrap(),
            clock,
            database,
            _directory: directory,
        }
    }

    fn push_track(&self, report_count: u32, is_closed: bool) -> TrackId {
        let track_id = TrackId::generate();
        for sequence in 0..report_count {
            let report = TrackReport {
                track_id,
                sequence,
                object_class: ObjectClass::Person,
                color: None,
                has_bag: false,
                started_at: self.clock.local_now(),
                is_closed: is_closed && sequence + 1 == report_count,
                aspect_ratio: 1.5,
                points: Vec::new(),
                crops: Vec::new(),
                frame: None,
            };
            let update = TrackUpdate {
                report,
                crop_jpegs: vec![b"first crop".to_vec(), b"second crop".to_vec()],
                frame_jpeg: Some(b"whole frame".to_vec()),
            };
            self.queue.push(CameraId::generate(), update);
        }
        track_id
    }

    fn start_persistence(&self) {
        tokio::spawn(self.queue.clone().run_persistence(CancellationToken::new()));
    }

    /// The server answers with a time `CLOCK_ERROR` ahead of the gateway's.
    fn correct_clock(&self) {
        self.clock
            .synchronize(self.clock.local_now() + CLOCK_ERROR, Duration::ZERO);
    }

    fn start_uploads(&self) {
        let server = ServerClient::new(self.server.url.clone(), "token".to_owned()).unwrap();
        server.set_ready(true);
        let uploader = TrackUploader {
            queue: self.queue.clone(),
            server,
            uplink: Uplink::default(),
            clock: self.clock.clone(),
        };
        tokio::spawn(uploader.run());
    }

    async fn wait_for_stored_reports(&self, expected_count: i64) {
        wait_until(&format!("{expected_count} stored reports"), async || {
            let query = sqlx::query_scalar("SELECT count(*) = ? FROM queued_reports");
            query
                .bind(expected_count)
                .fetch_one(&self.database)
                .await
                .unwrap()
        })
        .await;
    }

    async fn restart(&mut self) {
        self.restart_in_boot(1).await;
    }

    async fn restart_in_boot(&mut self, boot_number: u32) {
        let shutdown = CancellationToken::new();
        shutdown.cancel();
        self.queue.clone().run_persistence(shutdown).await;
        self.clock = start_clock(&self.database, boot_number).await;
        self.queue = TrackQueue::open(self.database.clone(), self.clock.clone())
            .await
            .unwrap();
    }

    /// Starts uploads, and lets the server accept them after `count` rejections.
    async fn reject_uploads(&self, count: usize, build_rejection: fn() -> Response) {
        self.server.lock_state().track_rejection = Some(build_rejection);
        self.start_uploads();
        wait_until("rejections", async || {
            self.server.lock_state().rejected_track_count >= count
        })
        .await;
        self.server.lock_state().track_rejection = None;
    }

    /// Uploads the first report, and returns whether its time has moved by `CLOCK_ERROR`.
    async fn is_uploaded_time_corrected(&self) -> bool {
        self.start_uploads();
        let started_at = self.server.wait_for_tracks(1).await[0].report.started_at;
        let error = started_at
            .duration_since(Timestamp::now())
            .abs_diff(CLOCK_ERROR);
        error < Duration::from_mins(2)
    }

    async fn wait_for_sequences(&self, count: usize) -> Vec<u32> {
        let tracks = self.server.wait_for_tracks(count).await;
        tracks.iter().map(|track| track.report.sequence).collect()
    }
}

#[tokio::test]
async fn reports_wait_out_a_server_outage_and_arrive_in_order() {
    let queue = TestQueue::open().await;
    queue.push_track(4, true);

    queue
        .reject_uploads(2, || StatusCode::SERVICE_UNAVAILABLE.into_response())
        .await;

    assert_eq!(queue.wait_for_sequences(4).await, [0, 1, 2, 3]);
}

#[tokio::test]
async fn a_report_and_its_jpegs_survive_a_restart() {
    let mut queue = TestQueue::open().await;
    queue.push_track(1, false);

    queue.restart().await;
    queue.start_uploads();

    let track = queue.server.wait_for_tracks(1).await.remove(0);
    let jpegs: Vec<_> = track.jpeg_parts.into_iter().map(|(_, jpeg)| jpeg).collect();
    assert_eq!(jpegs, ["first crop", "second crop", "whole frame"]);
}

#[tokio::test]
async fn a_report_is_on_disk_only_until_it_is_acknowledged() {
    let queue = TestQueue::open().await;
    queue.start_persistence();

    queue.push_track(3, true);
    queue.wait_for_stored_reports(3).await;

    queue.start_uploads();
    queue.wait_for_stored_reports(0).await;
}

#[tokio::test]
async fn a_live_track_overtakes_a_backlog() {
    let mut queue = TestQueue::open().await;
    for _ in 0..500 {
        queue.push_track(2, true);
    }
    queue.restart().await;

    let live_track_id = queue.push_track(1, false);
    queue.start_uploads();

    let first_tracks = &queue.server.wait_for_tracks(20).await[..20];
    assert!(
        first_tracks
            .iter()
            .any(|track| track.report.track_id == live_track_id)
    );
}

#[tokio::test]
async fn reports_are_uploaded_while_the_database_is_unusable() {
    let queue = TestQueue::open().await;
    queue.start_persistence();
    queue.database.close().await;

    queue.push_track(2, false);
    queue
        .reject_uploads(2, || StatusCode::BAD_GATEWAY.into_response())
        .await;

    assert_eq!(queue.wait_for_sequences(2).await, [0, 1]);
}

#[tokio::test]
async fn a_report_that_the_server_calls_invalid_is_not_retried() {
    let queue = TestQueue::open().await;
    queue.start_persistence();
    queue.push_track(1, true);
    queue.wait_for_stored_reports(1).await;

    let build_rejection = || {
        (
            StatusCode::UNPROCESSABLE_ENTITY,
            Json(json!({ "code": "validation_failed" })),
        )
            .into_response()
    };
    queue.reject_uploads(1, build_rejection).await;

    queue.wait_for_stored_reports(0).await;
    assert!(queue.server.lock_state().tracks.is_empty());
}

#[tokio::test]
async fn a_404_from_a_proxy_loses_no_report() {
    let queue = TestQueue::open().await;
    queue.push_track(1, true);

    queue
        .reject_uploads(1, || {
            (StatusCode::NOT_FOUND, "no such site").into_response()
        })
        .await;

    assert_eq!(queue.wait_for_sequences(1).await, [0]);
}

#[tokio::test]
async fn a_clock_correction_stays_with_a_queued_report_across_a_reboot() {
    let mut queue = TestQueue::open().await;
    queue.push_track(1, true);

    queue.correct_clock();
    queue.restart_in_boot(2).await;

    assert!(queue.is_uploaded_time_corrected().await);
}

#[tokio::test]
async fn a_clock_correction_applies_to_a_report_from_before_a_restart() {
    let mut queue = TestQueue::open().await;
    queue.push_track(1, true);

    queue.restart().await;
    queue.correct_clock();

    assert!(queue.is_uploaded_time_corrected().await);
}

#[tokio::test]
async fn a_clock_correction_does_not_apply_to_a_report_from_before_a_reboot() {
    let mut queue = TestQueue::open().await;
    queue.push_track(1, true);

    queue.restart_in_boot(2).await;
    queue.correct_clock();

    assert!(!queue.is_uploaded_time_corrected().await);
}
