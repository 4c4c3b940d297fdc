use std::cell::RefCell;
use std::time::Duration;

use futures_util::future::join_all;
use tokio::time::{Instant, sleep, timeout};
use yardlight_gateway::analysis::{DeadlinePool, get_scheduling_delay};
use yardlight_gateway::cameras::get_snapshot_interval;
use yardlight_vision::AnalysisPriority::{self, NewMotion, OpenTrack, PersistentMotion};

const DETECTION_DURATION: Duration = Duration::from_millis(100);

/// Lets cameras compete for one detector for a minute. Returns the index of each one served.
async fn simulate_overload(priorities: &[AnalysisPriority]) -> Vec<usize> {
    let pool = DeadlinePool::new(vec![()]);
    let served_indexes = RefCell::new(Vec::new());
    let run_camera = async |(index, priority): (usize, &AnalysisPriority)| {
        loop {
            let _lease = pool
                .acquire(Instant::now() + get_scheduling_delay(*priority).unwrap())
                .await;
            served_indexes.borrow_mut().push(index);
            sleep(DETECTION_DURATION).await;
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

#[test]
fn snapshots_of_any_size_stay_within_the_idle_upload_budget() {
    for byte_count in [2_000, 40_000, 400_000] {
        let bits_per_second =
            byte_count as f64 * 8.0 / get_snapshot_interval(byte_count).as_secs_f64();

        assert!(
            bits_per_second < 4_000.0,
            "{byte_count} bytes give {bits_per_second} bit/s"
        );
    }
}
