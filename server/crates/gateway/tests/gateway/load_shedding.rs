use std::cell::RefCell;
use std::time::Duration;

use futures_util::future::join_all;
use tokio::time::{Instant, sleep, timeout};
use yardlight_gateway::analysis::{DeadlinePool, compute_deadline};
use yardlight_gateway::cameras::{CameraManager, CameraServices};
use yardlight_gateway::config::CameraConfig;
use yardlight_gateway::server_client::ServerClient;
use yardlight_gateway::stream::Ffmpeg;
use yardlight_gateway::tracks::TrackQueue;
use yardlight_vision::AnalysisPriority::{self, NewMotion, OpenTrack, PersistentMotion};

use crate::recording::test_recorder::{TestRecorder, span_seconds};
use crate::support::server::generate_pairing;
use crate::support::{TestCamera, TestServer, TestVideo, wait_until};

const FRAME_INTERVAL: Duration = Duration::from_millis(200);
const DETECTION_DURATION: Duration = Duration::from_millis(100);

/// Lets cameras compete for one detector for a minute. Returns the index of each one served.
async fn simulate_overload(priorities: &[AnalysisPriority]) -> Vec<usize> {
    let pool = DeadlinePool::new(vec![()]);
    let served_indexes = RefCell::new(Vec::new());
    let run_camera = async |(index, priority): (usize, &AnalysisPriority)| {
        let mut deadline = None;
        loop {
            deadline = compute_deadline(*priority, deadline);
            if let Ok(_lease) = timeout(FRAME_INTERVAL, pool.acquire(deadline.unwrap())).await {
                deadline = None;
                served_indexes.borrow_mut().push(index);
                sleep(DETECTION_DURATION).await;
            }
        }
    };
    let cameras = join_all(priorities.iter().enumerate().map(run_camera));
    timeout(Duration::from_secs(60), cameras).await.unwrap_err();
    served_indexes.into_inner()
}

fn count_occurrences(indexes: &[usize], camera_index: usize) -> usize {
    indexes
        .iter()
        .filter(|index| **index == camera_index)
        .count()
}

async fn build_services_without_detectors(test: &TestRecorder) -> CameraServices {
    let tracks = TrackQueue::open(test.pool.clone(), test.clock.clone());
    let server_url = TestServer::start(None).await.url;
    CameraServices {
        ffmpeg: Ffmpeg::inspect(&test.settings.ffmpeg_path).await.unwrap(),
        clock: test.clock.clone(),
        recorder: test.recorder.clone(),
        detectors: DeadlinePool::new(Vec::new()),
        tracks: tracks.await.unwrap(),
        server: ServerClient::new(server_url, "token".to_owned()).unwrap(),
    }
}

#[tokio::test(start_paused = true)]
async fn new_motion_is_served_before_open_tracks_and_fog() {
    let served =
        simulate_overload(&[PersistentMotion, PersistentMotion, OpenTrack, NewMotion]).await;

    // Camera 0 finds the detector idle.
    assert_eq!(served[..2], [0, 3]);
}

#[tokio::test(start_paused = true)]
async fn cameras_of_equal_priority_share_the_detector_equally() {
    let served = simulate_overload(&[PersistentMotion; 5]).await;

    let counts = [0, 1, 2, 3, 4].map(|index| count_occurrences(&served[..500], index));
    assert_eq!(counts, [100; 5]);
}

#[tokio::test(start_paused = true)]
async fn a_foggy_camera_is_still_analyzed_beside_constant_new_motion() {
    let served = simulate_overload(&[NewMotion, NewMotion, NewMotion, PersistentMotion]).await;

    assert!(count_occurrences(&served, 3) >= 30);
}

#[tokio::test(start_paused = true)]
async fn a_canceled_waiter_does_not_keep_the_resource() {
    let pool = DeadlinePool::new(vec!["detector"]);
    let lease = pool.acquire(Instant::now()).await;
    assert!(
        timeout(DETECTION_DURATION, pool.acquire(Instant::now()))
            .await
            .is_err()
    );

    drop(lease);

    assert_eq!(*pool.acquire(Instant::now()).await, "detector");
}

#[tokio::test]
async fn recording_continues_while_a_camera_with_motion_gets_no_detector() {
    let camera = TestCamera::start(TestVideo::WalkingPerson).await;
    let config = CameraConfig {
        name: "Dock".to_owned(),
        main_url: camera.build_url("main").parse().unwrap(),
        sub_url: None,
        username: None,
        password: None,
    };
    let pairing = generate_pairing();
    let mut test = TestRecorder::open().await;
    test.camera_id = config.key().to_camera_id(pairing.site_id);
    let services = build_services_without_detectors(&test).await;

    let cameras = CameraManager::start(test.pool.clone(), services, &[config], Some(pairing))
        .await
        .unwrap();

    wait_until("6 s of recording", async || {
        let clip = test.download_clip(span_seconds(0, 3_600)).await;
        clip.is_some_and(|(_, span)| span.duration() >= Duration::from_secs(6))
    })
    .await;
    cameras.stop_cameras().await;
    // A dropped fragment or a reconnection would have started a second file.
    assert!(!test.get_file_path(2).exists());
}
