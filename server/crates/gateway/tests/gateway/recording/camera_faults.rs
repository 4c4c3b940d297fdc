use std::time::Duration;

use mp4_atom::Codec;
use yardlight_gateway::recording::InitSegment;

use super::test_recorder::{
    CameraStream, H264, TestRecorder, at_second, find_box, span_seconds, write_fragments,
};

const H265: &str =
    "-c:v libx265 -preset ultrafast -x265-params log-level=none:keyint=20:open-gop=0:pools=none";

#[tokio::test]
async fn b_frames_play_in_order() {
    let test =
        TestRecorder::with_recording(4, "-c:v libx264 -g 20 -bf 2 -b_strategy 0 -sc_threshold 0")
            .await;

    assert_eq!(
        test.read_clip_frames(span_seconds(0, 4)).await,
        Vec::from_iter(0..40)
    );
    assert_eq!(
        test.read_playlist_frames(at_second(0)).await,
        Vec::from_iter(0..40)
    );
}

#[tokio::test]
async fn h265_is_tagged_hvc1() {
    let test = TestRecorder::with_recording(2, H265).await;

    let (clip, _) = test.download_clip(span_seconds(0, 2)).await.unwrap();
    let segments = test
        .download_segments(&test.list_segments(at_second(0)).await)
        .await;

    for bytes in [clip, segments] {
        assert!(find_box(&bytes, b"hvc1").is_some());
        assert_eq!(find_box(&bytes, b"hev1"), None);
    }
    assert_eq!(
        test.read_clip_frames(span_seconds(0, 2)).await,
        Vec::from_iter(0..20)
    );
}

/// Records 6 s in real time, with `duration_ticks` for each of the frames 20 to 39.
async fn record_with_faulty_timestamps(duration_ticks: u32) -> TestRecorder {
    let test = TestRecorder::open().await;
    let stream = CameraStream::encode(6, H264).await;
    let mut writer = test.create_writer(&stream);
    let mut time = at_second(0);
    for (index, mut fragment) in stream.fragments.into_iter().enumerate() {
        time = time + fragment.duration();
        if (4..8).contains(&index) {
            fragment
                .samples
                .iter_mut()
                .for_each(|sample| sample.duration_ticks = duration_ticks);
        }
        writer.write_fragment(fragment, time).await;
    }
    writer.close().await;
    test
}

#[tokio::test]
async fn frames_with_repeated_timestamps_keep_their_real_duration() {
    let test = record_with_faulty_timestamps(1).await;

    assert_eq!(
        test.list_segments(at_second(0)).await[1].duration(),
        Duration::from_secs(2)
    );
    assert_eq!(
        test.read_playlist_frames(at_second(0)).await,
        Vec::from_iter(0..60)
    );
}

#[tokio::test]
async fn forward_timestamp_jumps_do_not_lengthen_a_clip() {
    let test = record_with_faulty_timestamps(90_000 * 3_600).await;

    let (_, span) = test.download_clip(span_seconds(0, 6)).await.unwrap();

    assert!(span.duration().abs_diff(Duration::from_secs(6)) < Duration::from_secs(1));
}

async fn record_resolution_change() -> TestRecorder {
    let test = TestRecorder::open().await;
    let mut stream = CameraStream::encode(4, H264).await;
    stream.fragments.extend(
        CameraStream::encode(2, &format!("{H264} -s 256x144"))
            .await
            .fragments,
    );
    test.record(&stream, at_second(0)).await;
    test
}

#[tokio::test]
async fn resolution_change_starts_a_run_with_a_new_init_segment() {
    let test = record_resolution_change().await;

    let bytes = test
        .download_segments(&test.list_segments(at_second(4)).await)
        .await;

    let Codec::Avc1(codec) = InitSegment::decode(&bytes).unwrap().codec else {
        panic!("expected avc1");
    };
    assert_eq!((codec.visual.width, codec.visual.height), (256, 144));
    assert_eq!(
        test.read_playlist_frames(at_second(4)).await,
        Vec::from_iter(0..20)
    );
}

#[tokio::test]
async fn clip_across_a_resolution_change_has_every_frame() {
    let test = record_resolution_change().await;

    assert_eq!(
        test.read_clip_frames(span_seconds(0, 6)).await,
        Vec::from_iter((0..40).chain(0..20))
    );
}

#[tokio::test]
async fn long_keyframe_interval_is_reported() {
    for seconds in [10, 60] {
        let test = TestRecorder::open().await;
        let stream = CameraStream::encode(seconds + 1, &format!("{H264} -g {seconds}0")).await;
        let mut writer = test.create_writer(&stream);
        write_fragments(&mut writer, &stream.fragments, at_second(0)).await;

        let status = test.recorder.get_status(test.camera_id).await.unwrap();

        assert_eq!(
            status.keyframe_interval,
            Some(Duration::from_secs(seconds.into()))
        );
    }
}
