//! `now_or_never` leaves the writer's task no time to run, as a disk that hangs would.

use futures_util::FutureExt;
use yardlight_gateway::recording::{OUTPUT_ARGUMENTS, StreamRecorder};
use yardlight_protocol::{DiskHealth, StreamKind, TimeSpan, Timestamp};

use super::clock_video::{convert_video, encode_clock_video};
use super::test_recorder::{H264, TestRecorder};

const ALL_TIME: TimeSpan = TimeSpan {
    from: Timestamp::MIN,
    to: Timestamp::MAX,
};

fn encode_ffmpeg_output(seconds: u16) -> Vec<u8> {
    convert_video(encode_clock_video(seconds, H264).path(), OUTPUT_ARGUMENTS)
}

async fn start_recorder() -> (TestRecorder, StreamRecorder) {
    let test = TestRecorder::open().await;
    let recorder = StreamRecorder::start(test.recorder.clone(), test.camera_id, StreamKind::Main);
    (test, recorder)
}

#[tokio::test]
async fn stream_that_ends_inside_a_fragment_keeps_the_earlier_fragments() {
    let (test, recorder) = start_recorder().await;
    let bytes = encode_ffmpeg_output(4);

    recorder
        .record_connection(&bytes[..bytes.len() - 1])
        .await
        .unwrap();
    recorder.close().await;

    assert_eq!(test.read_clip_frames(ALL_TIME).await, Vec::from_iter(0..38));
}

#[tokio::test]
async fn output_that_cannot_be_parsed_is_an_error() {
    let (_test, recorder) = start_recorder().await;
    let bytes = [encode_ffmpeg_output(2), vec![0xff; 8]].concat();

    assert!(recorder.record_connection(bytes.as_slice()).await.is_err());
}

#[tokio::test]
async fn connection_ends_without_waiting_for_the_disk() {
    let (_test, recorder) = start_recorder().await;
    let bytes = encode_ffmpeg_output(2);

    let result = recorder.record_connection(bytes.as_slice()).now_or_never();

    assert!(matches!(result, Some(Ok(()))));
}

#[tokio::test]
async fn disk_that_falls_more_than_30_s_behind_is_reported() {
    let (test, recorder) = start_recorder().await;
    let bytes = encode_ffmpeg_output(32);

    recorder.record_connection(bytes.as_slice()).now_or_never();

    assert_eq!(test.recorder.get_disk_status().health, DiskHealth::Failing);
}
