//! Properties of the parsers of ffmpeg's MP4 stream and of recording files.

use std::sync::LazyLock;

use futures_util::FutureExt;
use proptest::collection::vec;
use proptest::prelude::*;
use proptest::sample::Index;
use yardlight_gateway::recording::{
    ENTRY_BOX_SIZE, IndexEntry, StreamReader, read_index, recover_file,
};

use super::test_recorder::{CameraStream, H264};

static STREAM: LazyLock<CameraStream> =
    LazyLock::new(|| CameraStream::encode(2, H264).now_or_never().unwrap());

/// Returns the boxes of each of the stream's fragments.
fn encode_fragments() -> Vec<Vec<u8>> {
    let fragments = STREAM.fragments.iter();
    Vec::from_iter(
        fragments.map(|fragment| {
            [fragment.encode_header(1, 0).unwrap(), fragment.data.clone()].concat()
        }),
    )
}

/// Returns a recording file with a fragment of each of `data_sizes`, and its index.
fn build_recording(data_sizes: &[u32]) -> (Vec<u8>, Vec<IndexEntry>) {
    let (mut bytes, mut entries) = (STREAM.init_segment.encode().unwrap(), Vec::new());
    for &data_size in data_sizes {
        let entry = IndexEntry {
            offset: (bytes.len() + ENTRY_BOX_SIZE) as u64,
            header_size: 100,
            data_size,
            duration_ticks: 45_000,
            arrival_millis: 500,
            starts_with_keyframe: entries.is_empty(),
            precedes_keyframe: entries.len() == 1,
        };
        bytes.extend(entry.encode_box());
        bytes.resize(entry.end_offset() as usize, 0xff);
        entries.push(entry);
    }
    (bytes, entries)
}

fn recover_entries(bytes: &[u8]) -> Vec<IndexEntry> {
    let directory = tempfile::tempdir().unwrap();
    let path = directory.path().join("recording.mp4");
    std::fs::write(&path, bytes).unwrap();
    recover_file(&path).unwrap();
    read_index(&path).unwrap()
}

proptest! {
    #![proptest_config(ProptestConfig::with_cases(64))]

    #[test]
    fn a_stream_that_ends_anywhere_gives_its_complete_fragments(length: Index) {
        let fragment_boxes = encode_fragments();
        let bytes = fragment_boxes.concat();
        let length = length.index(bytes.len() + 1);

        let mut reader = StreamReader::new(&bytes[..length]);

        let mut end_offset = 0;
        for (fragment, boxes) in STREAM.fragments.iter().zip(fragment_boxes) {
            end_offset += boxes.len();
            let actual = reader.read_fragment().now_or_never().unwrap().unwrap();
            let expected = (end_offset <= length).then_some((&fragment.samples, &fragment.data));
            prop_assert_eq!(actual.as_ref().map(|actual| (&actual.samples, &actual.data)), expected);
        }
    }

    #[test]
    fn a_corrupt_fragment_is_refused_or_describes_exactly_its_data(offset in 0..120_usize, byte: u8) {
        let mut bytes = encode_fragments().concat();
        bytes[offset] = byte;

        let result = StreamReader::new(bytes.as_slice()).read_fragment().now_or_never().unwrap();

        if let Ok(Some(fragment)) = result {
            let sizes = fragment.samples.iter().map(|sample| sample.byte_count as usize);
            prop_assert_eq!(sizes.sum::<usize>(), fragment.data.len());
        }
    }

    #[test]
    fn a_truncated_keyframe_is_no_change_of_resolution(length: Index) {
        let keyframe = STREAM.fragments[0].keyframe().unwrap();

        prop_assert!(!STREAM.init_segment.is_outdated_by(&keyframe[..length.index(keyframe.len())]));
    }

    #[test]
    fn a_file_that_ends_anywhere_recovers_its_complete_fragments(
        data_sizes in vec(0..2000_u32, 1..6),
        length: Index,
    ) {
        let (bytes, mut entries) = build_recording(&data_sizes);
        let length = length.index(bytes.len() + 1);

        entries.retain(|entry| entry.end_offset() <= length as u64);
        prop_assert_eq!(recover_entries(&bytes[..length]), entries);
    }

    #[test]
    fn arbitrary_bytes_after_the_last_fragment_are_dropped(
        data_sizes in vec(0..2000_u32, 1..6),
        suffix in vec(any::<u8>(), 0..200),
    ) {
        let (bytes, entries) = build_recording(&data_sizes);

        prop_assert_eq!(recover_entries(&[bytes, suffix].concat()), entries);
    }
}
