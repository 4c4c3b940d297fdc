use std::time::Duration;

use yardlight_protocol::{StreamKind, UploadContent};

use super::clock_video::{read_frame_numbers, write_temporary_file};
use super::test_recorder::{
    CameraStream, H264, TestRecorder, at_second, find_box, span_seconds, write_fragments,
};

#[tokio::test]
async fn clip_runs_from_the_preceding_keyframe_through_the_last_fragment_of_the_span() {
    let test = TestRecorder::with_recording(20, H264).await;

    let (bytes, span) = test.download_clip(span_seconds(5, 11)).await.unwrap();

    let fragment_end = at_second(11) + Duration::from_millis(200);
    assert_eq!((span.from, span.to), (at_second(4), fragment_end));
    assert_eq!(
        read_frame_numbers(write_temporary_file(&bytes).path()),
        Vec::from_iter(40..112)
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
async fn span_after_the_last_fragment_of_a_stalled_stream_has_no_clip() {
    let test = TestRecorder::open().await;
    let stream = CameraStream::encode(4, H264).await;
    write_fragments(
        &mut test.create_writer(&stream),
        &stream.fragments,
        at_second(0),
    )
    .await;

    assert_eq!(test.download_clip(span_seconds(10, 20)).await, None);
}

/// Records 10 s of the substream and the first `main_seconds` of the main stream.
async fn record_both_streams(main_seconds: u16) -> TestRecorder {
    let mut test = TestRecorder::with_recording(main_seconds, H264).await;
    test.stream_kind = StreamKind::Sub;
    test.record(&CameraStream::encode(10, H264).await, at_second(0))
        .await;
    test
}

#[tokio::test]
async fn substream_replaces_a_main_stream_that_failed_during_the_span() {
    let test = record_both_streams(4).await;

    assert_eq!(test.read_clip_frames(span_seconds(0, 10)).await.len(), 100);
}

#[tokio::test]
async fn main_stream_is_kept_when_it_lacks_little_of_the_span() {
    let test = record_both_streams(9).await;

    assert_eq!(test.read_clip_frames(span_seconds(0, 10)).await.len(), 90);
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
