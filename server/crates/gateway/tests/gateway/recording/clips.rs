use yardlight_gateway::recording::OUTPUT_ARGUMENTS;
use yardlight_protocol::{StreamKind, TimeSpan, Timestamp, UploadContent};

use super::clock_video::{
    convert_video, encode_clock_video, read_frame_numbers, write_temporary_file,
};
use super::test_recorder::{
    CameraStream, H264, TestRecorder, at_second, find_box, span_seconds, write_fragments,
};

#[tokio::test]
async fn clip_runs_from_the_preceding_keyframe_to_the_end_of_the_span() {
    let test = TestRecorder::with_recording(20, H264).await;

    let (bytes, span) = test.download_clip(span_seconds(5, 11)).await.unwrap();

    assert_eq!(span, span_seconds(4, 11));
    assert_eq!(
        read_frame_numbers(write_temporary_file(&bytes).path()),
        Vec::from_iter(40..110)
    );
}

#[tokio::test]
async fn clip_is_unfragmented_with_moov_first() {
    let test = TestRecorder::with_recording(4, H264).await;

    let (bytes, _) = test.download_clip(span_seconds(0, 4)).await.unwrap();

    assert!(find_box(&bytes, b"moov").unwrap() < find_box(&bytes, b"mdat").unwrap());
    assert_eq!(
        (find_box(&bytes, b"moof"), find_box(&bytes, b"mvex")),
        (None, None)
    );
}

#[tokio::test]
async fn clip_includes_the_unfinished_keyframe_interval_of_an_open_file() {
    let test = TestRecorder::open().await;
    let stream = CameraStream::encode(3, H264).await;
    let mut writer = test.create_writer(&stream);
    write_fragments(&mut writer, &stream.fragments, at_second(0)).await;

    assert_eq!(
        test.read_clip_frames(span_seconds(0, 10)).await,
        Vec::from_iter(0..30)
    );
}

#[tokio::test]
async fn clip_holds_the_last_frame_over_a_gap() {
    let test = TestRecorder::open().await;
    let stream = CameraStream::encode(4, H264).await;
    test.record(&stream, at_second(0)).await;
    test.record(&stream, at_second(30)).await;

    let (_, span) = test.download_clip(span_seconds(0, 60)).await.unwrap();

    assert_eq!(span, span_seconds(0, 34));
}

#[tokio::test]
async fn span_without_recording_has_no_clip() {
    let test = TestRecorder::with_recording(4, H264).await;

    assert_eq!(test.download_clip(span_seconds(10, 20)).await, None);
}

#[tokio::test]
async fn main_stream_replaces_a_missing_substream() {
    let test = TestRecorder::with_recording(4, H264).await;
    let span = span_seconds(0, 4);

    let clip = test
        .download(UploadContent::Mp4 {
            stream: StreamKind::Sub,
            span,
        })
        .await;

    assert_eq!(clip.unwrap(), test.download_clip(span).await.unwrap());
}

#[tokio::test]
async fn preview_shows_the_preceding_keyframe() {
    let test = TestRecorder::with_recording(10, H264).await;

    let (jpeg, _) = test
        .download(UploadContent::Preview { at: at_second(7) })
        .await
        .unwrap();

    assert_eq!(read_frame_numbers(write_temporary_file(&jpeg).path()), [60]);
}

#[tokio::test]
async fn stream_that_ends_inside_a_fragment_keeps_the_earlier_fragments() {
    let test = TestRecorder::open().await;
    let bytes = convert_video(encode_clock_video(4, H264).path(), OUTPUT_ARGUMENTS);

    test.recorder
        .record_stream(test.camera_id, StreamKind::Main, &bytes[..bytes.len() - 1])
        .await;

    let all_time = TimeSpan {
        from: Timestamp::MIN,
        to: Timestamp::MAX,
    };
    assert_eq!(test.read_clip_frames(all_time).await, Vec::from_iter(0..35));
}
