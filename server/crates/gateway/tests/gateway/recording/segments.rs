use std::time::Duration;

use mp4_atom::{Any, DecodeMaybe};
use yardlight_protocol::{CameraId, StreamKind, Timestamp, UploadContent};

use super::test_recorder::{
    CameraStream, H264, TestRecorder, at_second, span_seconds, write_fragments,
};

fn decode_boxes(mut bytes: &[u8]) -> Vec<Any> {
    std::iter::from_fn(|| Any::decode_maybe(&mut bytes).unwrap()).collect()
}

#[tokio::test]
async fn init_segment_follows_the_hls_rules() {
    let test = TestRecorder::with_recording(2, H264).await;
    let id = test.list_segments(at_second(0)).await[0].id;

    let (bytes, _) = test
        .download(UploadContent::InitSegment { id })
        .await
        .unwrap();

    let [Any::Ftyp(ftyp), Any::Moov(moov)] = &decode_boxes(&bytes)[..] else {
        panic!("expected ftyp and moov");
    };
    assert!(ftyp.compatible_brands.contains(&b"iso6".into()));
    assert_eq!((moov.mvhd.duration, moov.trak[0].tkhd.duration), (0, 0));
    assert_eq!(moov.trak[0].mdia.minf.stbl.stts.entries, []);
    assert_eq!(
        moov.mvex.as_ref().unwrap().trex[0].track_id,
        moov.trak[0].tkhd.track_id
    );
}

#[tokio::test]
async fn decode_times_are_continuous_across_files() {
    let test = TestRecorder::open().await;
    let mut stream = CameraStream::encode(100, H264).await;
    for sample in stream
        .fragments
        .iter_mut()
        .flat_map(|fragment| &mut fragment.samples)
    {
        sample.duration_ticks = 90_000;
    }
    test.record(&stream, at_second(0)).await;

    let segments = test.list_segments(at_second(880)).await;

    assert_ne!(segments[0].id.file_id, segments[1].id.file_id);
    let decode_seconds: Vec<u64> = decode_boxes(&test.download_segments(&segments[..2]).await)
        .iter()
        .filter_map(|atom| match atom {
            Any::Moof(moof) => Some(moof.traf[0].tfdt.as_ref()?.base_media_decode_time / 90_000),
            _ => None,
        })
        .collect();
    assert_eq!(decode_seconds, [880, 886, 892, 898, 900, 906, 912, 918]);
}

#[tokio::test]
async fn each_segment_decodes_on_its_own() {
    let test = TestRecorder::with_recording(6, H264).await;

    assert_eq!(
        test.read_playlist_frames(at_second(5)).await,
        Vec::from_iter(40..60)
    );
}

#[tokio::test]
async fn short_keyframe_intervals_are_joined() {
    let test = TestRecorder::with_recording(3, "-c:v libx264 -preset ultrafast -g 2").await;

    let segments = test.list_segments(at_second(0)).await;

    assert_eq!(
        Vec::from_iter(segments.iter().map(|segment| segment.duration())),
        [Duration::from_secs(1); 3]
    );
}

/// Returns the start of each live segment once the first `fragment_count` fragments are written.
async fn list_live_start_times(encoder_arguments: &str, fragment_count: usize) -> Vec<Timestamp> {
    let test = TestRecorder::open().await;
    let stream = CameraStream::encode(6, encoder_arguments).await;
    let mut writer = test.create_writer(&stream);
    write_fragments(
        &mut writer,
        &stream.fragments[..fragment_count],
        at_second(0),
    )
    .await;

    let segments = test
        .recorder
        .list_live_segments(test.camera_id, StreamKind::Main);
    Vec::from_iter(
        segments
            .await
            .unwrap()
            .iter()
            .map(|segment| segment.started_at),
    )
}

#[tokio::test]
async fn live_segments_leave_out_the_unfinished_keyframe_interval() {
    // A keyframe interval of 2 s has four fragments.
    assert_eq!(list_live_start_times(H264, 7).await, [at_second(0)]);
}

#[tokio::test]
async fn live_segment_is_listed_as_soon_as_its_last_fragment_is_written() {
    assert_eq!(
        list_live_start_times(H264, 8).await,
        [at_second(0), at_second(2)]
    );
}

#[tokio::test]
async fn live_segment_without_a_short_fragment_is_listed_with_the_next_keyframe() {
    // A keyframe interval of 3 s has five fragments of 0.6 s.
    let encoder_arguments = format!("{H264} -g 30");

    assert_eq!(list_live_start_times(&encoder_arguments, 5).await, []);
    assert_eq!(
        list_live_start_times(&encoder_arguments, 6).await,
        [at_second(0)]
    );
}

#[tokio::test]
async fn disconnected_camera_has_no_live_segments() {
    let test = TestRecorder::with_recording(6, H264).await;

    assert_eq!(
        test.recorder
            .list_live_segments(test.camera_id, StreamKind::Main)
            .await
            .unwrap(),
        []
    );
}

async fn record_with_gap() -> TestRecorder {
    let test = TestRecorder::open().await;
    let stream = CameraStream::encode(4, H264).await;
    test.record(&stream, at_second(0)).await;
    test.record(&stream, at_second(60)).await;
    test
}

#[tokio::test]
async fn recorded_segments_end_at_a_gap() {
    let test = record_with_gap().await;

    assert_eq!(test.list_segments(at_second(0)).await.len(), 2);
}

#[tokio::test]
async fn recorded_segments_requested_in_a_gap_start_after_it() {
    let test = record_with_gap().await;

    assert_eq!(
        test.list_segments(at_second(30)).await[0].started_at,
        at_second(60)
    );
}

#[tokio::test]
async fn coverage_shows_a_gap() {
    let test = record_with_gap().await;

    assert_eq!(
        test.get_coverage(at_second(0)).await,
        [span_seconds(0, 4), span_seconds(60, 64)]
    );
}

#[tokio::test]
async fn segment_is_not_served_under_another_camera_id() {
    let test = TestRecorder::with_recording(2, H264).await;
    let id = test.list_segments(at_second(0)).await[0].id;

    let upload = test
        .recorder
        .prepare_upload(CameraId::generate(), UploadContent::MediaSegment { id })
        .await;

    assert!(upload.unwrap().is_none());
}
