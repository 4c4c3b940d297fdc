use std::time::Duration;

use yardlight_protocol::TimeSpan;

use super::clock_video::FRAMES_PER_SECOND;
use super::test_recorder::{
    CameraStream, DAY, H264, TestRecorder, at_second, span_seconds, write_fragments,
};

#[tokio::test]
async fn clip_shows_the_event_after_a_day_on_a_camera_clock_400_ppm_fast() {
    let test = TestRecorder::open().await;
    let stream = CameraStream::encode(60, H264).await;
    let mut ten_minutes = stream.fragments[0].clone();
    for fragment in &stream.fragments[1..] {
        ten_minutes.samples.extend(&fragment.samples);
        ten_minutes.data.extend(&fragment.data);
    }
    ten_minutes
        .samples
        .iter_mut()
        .for_each(|sample| sample.duration_ticks = 90_036);
    let mut writer = test.create_writer(&stream);
    for index in 1..=144 {
        writer
            .write_fragment(ten_minutes.clone(), at_second(index * 600))
            .await;
    }
    write_fragments(&mut writer, &stream.fragments, at_second(0) + DAY).await;

    let event = TimeSpan {
        from: at_second(40) + DAY,
        to: at_second(44) + DAY,
    };

    assert_eq!(test.read_clip_frames(event).await, Vec::from_iter(400..440));
}

#[tokio::test]
async fn video_delayed_on_the_network_is_dated_within_a_second() {
    let test = TestRecorder::open().await;
    let stream = CameraStream::encode(20, H264).await;
    let mut writer = test.create_writer(&stream);
    write_fragments(&mut writer, &stream.fragments[..8], at_second(0)).await;
    for fragment in &stream.fragments[8..24] {
        writer.write_fragment(fragment.clone(), at_second(12)).await;
    }
    write_fragments(&mut writer, &stream.fragments[24..], at_second(12)).await;

    let started_at = test.list_segments(at_second(7)).await[0].started_at;
    let first_frame = test.read_playlist_frames(at_second(7)).await[0];

    let true_start = at_second((first_frame / FRAMES_PER_SECOND).into());
    assert!(started_at.as_millis().abs_diff(true_start.as_millis()) < 1_000);
}

#[tokio::test]
async fn video_recorded_on_a_stale_clock_moves_to_its_true_time_and_is_kept() {
    let test = TestRecorder::with_recording(10, H264).await;

    test.clock
        .synchronize(test.clock.local_now() + DAY * 200, Duration::ZERO);
    test.recorder.enforce_retention().await.unwrap();

    assert_eq!(test.get_coverage(at_second(0)).await, []);
    assert_eq!(
        test.read_playlist_frames(at_second(5) + DAY * 200).await[0],
        40
    );
}

#[tokio::test]
async fn video_recorded_on_a_stale_clock_moves_to_its_true_time_after_a_restart() {
    let mut test = TestRecorder::with_recording(10, H264).await;
    test.restart().await;

    test.clock
        .synchronize(test.clock.local_now() + DAY, Duration::ZERO);

    assert_eq!(test.read_playlist_frames(at_second(5) + DAY).await[0], 40);
}

#[tokio::test]
async fn video_from_before_a_reboot_is_not_moved_by_the_error_of_the_new_clock() {
    let mut test = TestRecorder::with_recording(10, H264).await;
    test.reboot(at_second(60)).await;

    test.clock
        .synchronize(test.clock.local_now() + DAY, Duration::ZERO);

    assert_eq!(test.get_coverage(at_second(0)).await, [span_seconds(0, 10)]);
}

#[tokio::test]
async fn video_after_a_clock_step_is_dated_by_the_new_time() {
    let test = TestRecorder::open().await;
    test.clock
        .synchronize(test.clock.local_now(), Duration::ZERO);
    let stream = CameraStream::encode(8, H264).await;
    let mut writer = test.create_writer(&stream);
    write_fragments(&mut writer, &stream.fragments[..8], at_second(0)).await;

    test.clock
        .synchronize(test.clock.local_now() + DAY, Duration::ZERO);
    write_fragments(&mut writer, &stream.fragments[8..], at_second(4)).await;

    assert_eq!(test.read_playlist_frames(at_second(5) + DAY).await[0], 40);
}

#[tokio::test]
async fn nothing_expires_before_the_server_confirms_the_time() {
    let mut test = TestRecorder::with_recording(2, H264).await;
    test.reboot(at_second(0) + DAY * 200).await;

    test.recorder.enforce_retention().await.unwrap();

    assert!(test.get_file_path(1).exists());
}

#[tokio::test]
async fn video_whose_stale_time_was_never_corrected_outlives_its_predecessors() {
    let mut test = TestRecorder::with_recording(2, H264).await;
    test.record(
        &CameraStream::encode(2, H264).await,
        at_second(0) - DAY * 200,
    )
    .await;
    test.reboot(at_second(0)).await;

    test.clock.synchronize(at_second(0) + DAY, Duration::ZERO);
    test.recorder.enforce_retention().await.unwrap();

    assert!(test.get_file_path(2).exists());
}
