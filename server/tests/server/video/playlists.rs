//! Holds playlists to the rules of RFC 8216 and of Apple's authoring specification, as an
//! independent parser reads them.

use std::collections::HashMap;

use m3u8_rs::{MediaPlaylist, MediaPlaylistType, parse_media_playlist_res};
use proptest::prelude::*;
use yardlight_server::video::{LivePlaylist, render_recorded_playlist};

use super::fixture::build_segments;

fn parse_playlist(text: &str) -> MediaPlaylist {
    parse_media_playlist_res(text.as_bytes()).unwrap()
}

/// What happens between two reloads: the new segment count, and whether the camera reconnected.
fn generate_steps() -> impl Strategy<Value = Vec<(u32, bool)>> {
    prop::collection::vec(
        (
            prop_oneof![4 => 0..3u32, 1 => 3..20u32],
            prop::bool::weighted(0.2),
        ),
        1..40,
    )
}

/// Returns the playlist of each reload.
fn reload_playlist(steps: &[(u32, bool)]) -> Vec<MediaPlaylist> {
    let (mut run_id, mut segment_count) = (1, 8u32);
    let mut playlist = LivePlaylist::new(&build_segments(run_id, 0..segment_count));
    let reload = |&(new_segment_count, has_reconnected)| {
        if has_reconnected {
            (run_id, segment_count) = (run_id + 1, 0);
        }
        segment_count += new_segment_count;
        playlist.update(&build_segments(
            run_id,
            segment_count.saturating_sub(8)..segment_count,
        ));
        parse_playlist(&playlist.render())
    };
    steps.iter().map(reload).collect()
}

/// Returns the file id and index in a segment's URI.
fn parse_uri(uri: &str) -> (u32, u32) {
    let parts: Vec<&str> = uri.split('/').collect();
    (parts[1].parse().unwrap(), parts[2].parse().unwrap())
}

proptest! {
    #![proptest_config(ProptestConfig::with_cases(48))]

    #[test]
    fn live_playlist_keeps_its_header_and_six_segments(steps in generate_steps()) {
        for playlist in reload_playlist(&steps) {
            prop_assert_eq!((playlist.version, playlist.target_duration), (Some(6), 2));
            prop_assert_eq!((playlist.playlist_type, playlist.end_list), (None, false));
            prop_assert!(playlist.independent_segments);
            prop_assert_eq!(playlist.segments.len(), 6);
        }
    }

    #[test]
    fn media_sequence_never_falls(steps in generate_steps()) {
        prop_assert!(reload_playlist(&steps).is_sorted_by_key(|playlist| playlist.media_sequence));
    }

    #[test]
    fn sequence_number_keeps_its_uri_map_date_and_discontinuity_number(steps in generate_steps()) {
        let mut seen_segments = HashMap::new();
        for playlist in reload_playlist(&steps) {
            let (mut discontinuity_number, mut map_uri) = (playlist.discontinuity_sequence, None);
            for (sequence_number, segment) in (playlist.media_sequence..).zip(playlist.segments) {
                discontinuity_number += u64::from(segment.discontinuity);
                map_uri = segment.map.map(|map| map.uri).or(map_uri);
                let identity = (segment.uri, map_uri.clone().unwrap(), segment.program_date_time.unwrap(), discontinuity_number);
                prop_assert_eq!(&*seen_segments.entry(sequence_number).or_insert(identity.clone()), &identity);
            }
        }
    }

    #[test]
    fn each_break_in_the_video_has_a_discontinuity_and_a_map(steps in generate_steps()) {
        for playlist in reload_playlist(&steps) {
            for [previous, segment] in playlist.segments.array_windows() {
                let (file_id, index) = parse_uri(&previous.uri);
                let is_break = parse_uri(&segment.uri) != (file_id, index + 1);
                prop_assert_eq!((segment.discontinuity, segment.map.is_some()), (is_break, is_break));
            }
        }
    }
}

#[test]
fn dates_do_not_jump_within_a_run() {
    let mut segments = build_segments(1, 0..2);
    segments[1].started_at = segments[1].started_at + std::time::Duration::from_secs(5);

    assert!(
        LivePlaylist::new(&segments)
            .render()
            .contains("#EXT-X-PROGRAM-DATE-TIME:1970-01-01T01:00:02.000Z")
    );
}

#[test]
fn segment_longer_than_the_target_duration_ends_the_playlist() {
    let mut segments = build_segments(1, 0..5);
    segments[3].duration_micros = 2_600_000;
    let mut playlist = LivePlaylist::new(&segments[..3]);

    playlist.update(&segments);

    let playlist = parse_playlist(&playlist.render());
    assert_eq!(
        (
            playlist.target_duration,
            playlist.segments.len(),
            playlist.end_list
        ),
        (2, 3, true)
    );
}

#[test]
fn live_window_spans_three_target_durations() {
    let mut segments = build_segments(1, 0..40);
    segments[0].duration_micros = 10_000_000;
    let mut playlist = LivePlaylist::new(&segments[..8]);

    playlist.update(&segments);

    let playlist = parse_playlist(&playlist.render());
    assert_eq!(
        (playlist.target_duration, playlist.segments.len()),
        (10, 15)
    );
}

#[test]
fn recorded_playlist_is_complete_video_on_demand() {
    let playlist = parse_playlist(&render_recorded_playlist(&build_segments(1, 0..450)));

    assert_eq!(
        (playlist.playlist_type, playlist.end_list),
        (Some(MediaPlaylistType::Vod), true)
    );
    assert_eq!(
        playlist
            .segments
            .iter()
            .map(|segment| segment.duration)
            .sum::<f32>(),
        900.0
    );
}
