use std::fs;
use std::path::Path;
use std::time::Duration;

use yardlight_protocol::DiskHealth;

use super::test_recorder::{
    CameraStream, DAY, H264, TestRecorder, at_second, span_seconds, write_fragments,
};

#[tokio::test]
async fn power_cut_loses_only_the_fragment_being_written() {
    let mut test = TestRecorder::open().await;
    let stream = CameraStream::encode(30, &format!("{H264} -g 600")).await;
    write_fragments(
        &mut test.create_writer(&stream),
        &stream.fragments,
        at_second(0),
    )
    .await;
    let path = test.get_file_path(1);
    let file = fs::File::options().write(true).open(&path).unwrap();
    file.set_len(file.metadata().unwrap().len() - 10).unwrap();
    fs::write(path.with_extension("index"), [0; 7]).unwrap();

    test.restart().await;

    assert_eq!(
        test.read_clip_frames(span_seconds(0, 30)).await,
        Vec::from_iter(0..294)
    );
}

#[tokio::test]
async fn recordings_expire_after_90_days() {
    let mut test = TestRecorder::with_recording(2, H264).await;
    test.record(&CameraStream::encode(2, H264).await, at_second(60))
        .await;
    test.reboot(at_second(120)).await;

    test.clock
        .synchronize(at_second(30) + DAY * 90, Duration::ZERO);
    test.recorder.enforce_retention().await.unwrap();

    assert_eq!(
        [1, 2].map(|id| test.get_file_path(id).exists()),
        [false, true]
    );
    let status = test.recorder.get_status(test.camera_id).await.unwrap();
    assert_eq!(status.oldest_recording_at, Some(at_second(60)));
}

#[tokio::test]
async fn quota_deletes_the_oldest_recording_first() {
    let mut test = TestRecorder::open().await;
    let stream = CameraStream::encode(2, H264).await;
    for start_second in [0, 60, 120] {
        test.record(&stream, at_second(start_second)).await;
    }
    test.settings.quota_bytes = Some(test.recorder.get_disk_status().used_bytes - 1);
    test.restart().await;

    test.recorder.enforce_retention().await.unwrap();

    assert_eq!(
        test.get_coverage(at_second(0)).await,
        [span_seconds(60, 62), span_seconds(120, 122)]
    );
}

/// Records two files on a disk that lacks less space than the catalog gives as the first one's
/// size. As on Btrfs, deleting that file does not change the measured free space.
async fn record_on_a_full_disk() -> TestRecorder {
    const FIRST_FILE_BYTES: i64 = 1 << 60;
    let mut test = TestRecorder::with_recording(2, H264).await;
    test.record(&CameraStream::encode(2, H264).await, at_second(60))
        .await;
    sqlx::query("UPDATE recording_files SET byte_count = ? WHERE id = 1")
        .bind(FIRST_FILE_BYTES)
        .execute(&test.pool)
        .await
        .unwrap();
    test.settings.reserved_bytes = FIRST_FILE_BYTES as u64 / 2;
    test.restart().await;
    test
}

#[tokio::test]
async fn disk_that_frees_space_late_loses_only_the_oldest_recording() {
    let test = record_on_a_full_disk().await;

    test.recorder.enforce_retention().await.unwrap();

    assert_eq!(
        [1, 2].map(|id| test.get_file_path(id).exists()),
        [false, true]
    );
}

#[tokio::test]
async fn recording_that_is_no_longer_on_disk_frees_no_space() {
    let test = record_on_a_full_disk().await;
    fs::remove_file(test.get_file_path(1)).unwrap();

    test.recorder.enforce_retention().await.unwrap();

    assert!(!test.get_file_path(2).exists());
}

/// `unlink` refuses a directory, also when the test runs as root.
fn make_undeletable(path: &Path) {
    fs::remove_file(path).unwrap();
    fs::create_dir(path).unwrap();
}

#[tokio::test]
async fn undeletable_recording_does_not_keep_the_disk_full() {
    let test = record_on_a_full_disk().await;
    make_undeletable(&test.get_file_path(1));

    let error = test.recorder.enforce_retention().await.unwrap_err();

    assert_eq!(Path::new(&error.to_string()), test.get_file_path(1));
    assert!(!test.get_file_path(2).exists());
}

#[tokio::test]
async fn undeletable_recording_does_not_keep_later_ones_from_expiring() {
    let mut test = TestRecorder::with_recording(2, H264).await;
    test.record(&CameraStream::encode(2, H264).await, at_second(60))
        .await;
    test.reboot(at_second(120)).await;
    make_undeletable(&test.get_file_path(1));

    test.clock
        .synchronize(at_second(120) + DAY * 90, Duration::ZERO);
    test.recorder.enforce_retention().await.unwrap_err();

    assert!(!test.get_file_path(2).exists());
}

#[tokio::test]
async fn undeletable_recording_does_not_count_toward_the_quota() {
    let mut test = TestRecorder::with_recording(2, H264).await;
    test.record(&CameraStream::encode(2, H264).await, at_second(60))
        .await;
    test.settings.quota_bytes = Some(test.recorder.get_disk_status().used_bytes - 1);
    test.restart().await;
    make_undeletable(&test.get_file_path(1));

    test.recorder.enforce_retention().await.unwrap_err();

    assert!(test.get_file_path(2).exists());
}

#[tokio::test]
async fn full_disk_is_reported_and_leaves_the_reserve_to_the_database() {
    let mut test = TestRecorder::open().await;
    test.settings.reserved_bytes = u64::MAX;
    test.restart().await;

    test.record(&CameraStream::encode(2, H264).await, at_second(0))
        .await;

    let status = test.recorder.get_disk_status();
    assert_eq!((status.health, status.used_bytes), (DiskHealth::Full, 0));
}

#[tokio::test]
async fn missing_recording_directory_is_reported_until_it_returns() {
    let test = TestRecorder::open().await;
    let stream = CameraStream::encode(10, H264).await;
    let mut writer = test.create_writer(&stream);
    write_fragments(&mut writer, &stream.fragments, at_second(0)).await;

    fs::remove_dir_all(&test.settings.recording_directory).unwrap();
    write_fragments(&mut writer, &stream.fragments, at_second(10)).await;
    assert_eq!(test.recorder.get_disk_status().health, DiskHealth::Failing);

    fs::create_dir(&test.settings.recording_directory).unwrap();
    write_fragments(&mut writer, &stream.fragments, at_second(30)).await;
    assert_eq!(test.recorder.get_disk_status().health, DiskHealth::Healthy);
    assert_eq!(
        test.get_coverage(at_second(0)).await,
        [span_seconds(30, 40)]
    );
}
