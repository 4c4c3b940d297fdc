use yardlight_gateway::cameras::get_snapshot_interval;
use yardlight_vision::read_jpeg_size;

use crate::support::{TestVideo, start_camera_and_gateway, wait_for};

#[tokio::test]
async fn a_snapshot_keeps_the_aspect_ratio_of_the_stream() {
    let (_camera, gateway) = start_camera_and_gateway(TestVideo::Still).await;

    let jpeg = wait_for("a snapshot", async || {
        gateway.server.lock_state().snapshots.pop()
    })
    .await;

    let size = read_jpeg_size(&jpeg).unwrap();
    assert_eq!((size.width, size.height), (640, 384));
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
