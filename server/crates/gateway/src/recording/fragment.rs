//! A fragment: consecutive frames of one stream, stored as a `moof` box and an `mdat` box.

use std::time::Duration;

use anyhow::{Context, ensure};
use mp4_atom::{Atom, Encode, Header, Mdat, Mfhd, Moof, Tfdt, Tfhd, Traf, Trun, TrunEntry};

use super::ffmpeg::SHORT_FRAGMENT_DURATION;

/// Ticks per second of every recorded track.
pub const TIMESCALE: u32 = 90_000;

const TRACK_ID: u32 = 1;
/// Sample flags of ISO/IEC 14496-12, section 8.8.3.1.
const KEYFRAME_FLAGS: u32 = 0x0200_0000;
const DEPENDENT_FRAME_FLAGS: u32 = 0x0101_0000;
const NON_SYNC_FLAG: u32 = 0x0001_0000;

const MIN_MEAN_FRAME_TICKS: u32 = TIMESCALE / 500;
const MAX_FRAME_TICKS: u32 = TIMESCALE * 3 / 2;
const DEFAULT_FRAME_TICKS: u32 = TIMESCALE / 15;

pub fn ticks_to_duration(ticks: u64) -> Duration {
    Duration::from_secs(ticks) / TIMESCALE
}

/// Saturates at `u32::MAX` ticks, about 13 hours.
pub fn duration_to_ticks(duration: Duration) -> u32 {
    (duration.as_secs_f64() * f64::from(TIMESCALE)) as u32
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Sample {
    pub byte_count: u32,
    pub duration_ticks: u32,
    /// Presentation time minus decode time, which is not zero in a stream with B-frames.
    pub composition_offset_ticks: i64,
    pub is_keyframe: bool,
}

pub fn read_samples(moof: &Moof) -> anyhow::Result<Vec<Sample>> {
    let traf = moof.traf.first().context("moof has no traf box")?;
    let defaults = &traf.tfhd;
    let read_sample = |entry: TrunEntry| {
        Some(Sample {
            byte_count: entry.size.or(defaults.default_sample_size)?,
            duration_ticks: entry.duration.or(defaults.default_sample_duration)?,
            composition_offset_ticks: entry.cts.unwrap_or(0),
            is_keyframe: entry.flags.or(defaults.default_sample_flags)? & NON_SYNC_FLAG == 0,
        })
    };
    traf.trun
        .iter()
        .flat_map(|trun| &trun.samples)
        .map(|entry| read_sample(entry).context("trun entry has no size, duration or flags"))
        .collect()
}

#[derive(Clone, Debug)]
pub struct Fragment {
    pub samples: Vec<Sample>,
    /// The samples' length-prefixed NAL units.
    pub data: Vec<u8>,
    /// True if the next fragment is known to start with a keyframe.
    pub precedes_keyframe: bool,
}

impl Fragment {
    pub fn from_boxes(moof: &Moof, data: Vec<u8>) -> anyhow::Result<Self> {
        let samples = read_samples(moof)?;
        let byte_count: u64 = samples
            .iter()
            .map(|sample| u64::from(sample.byte_count))
            .sum();
        ensure!(
            byte_count == data.len() as u64,
            "moof describes {byte_count} bytes, but mdat has {}",
            data.len()
        );
        let mut fragment = Self {
            samples,
            data,
            precedes_keyframe: false,
        };
        fragment.precedes_keyframe = fragment.duration() <= SHORT_FRAGMENT_DURATION;
        Ok(fragment)
    }

    /// The first sample's bytes, if it is a keyframe.
    pub fn keyframe(&self) -> Option<&[u8]> {
        let first = self.samples.first().filter(|sample| sample.is_keyframe)?;
        self.data.get(..first.byte_count as usize)
    }

    pub fn duration_ticks(&self) -> u32 {
        self.samples.iter().fold(0, |total, sample| {
            total.saturating_add(sample.duration_ticks)
        })
    }

    pub fn duration(&self) -> Duration {
        ticks_to_duration(self.duration_ticks().into())
    }

    /// Replaces the durations that a jump in the camera's timestamps leaves. A forward jump
    /// gives one very long sample. After a backward jump ffmpeg gives every sample one tick, so
    /// they share `elapsed`, the time since the previous fragment arrived.
    pub fn repair_durations(&mut self, elapsed: Duration) {
        let sample_count = (self.samples.len() as u32).max(1);
        let has_collapsed = self.duration_ticks() / sample_count < MIN_MEAN_FRAME_TICKS;
        for sample in &mut self.samples {
            if has_collapsed {
                sample.duration_ticks = (duration_to_ticks(elapsed) / sample_count).max(1);
            }
            if sample.duration_ticks > MAX_FRAME_TICKS {
                sample.duration_ticks = DEFAULT_FRAME_TICKS;
            }
        }
    }

    /// Encodes the `moof` box and the header of the `mdat` box that `data` follows.
    pub fn encode_header(
        &self,
        sequence_number: u32,
        decode_ticks: u64,
    ) -> anyhow::Result<Vec<u8>> {
        let encode_with_offset = |data_offset| {
            let mut bytes = Vec::new();
            self.build_moof(sequence_number, decode_ticks, data_offset)
                .encode(&mut bytes)?;
            Header {
                kind: Mdat::KIND,
                size: Some(self.data.len()),
            }
            .encode(&mut bytes)?;
            anyhow::Ok(bytes)
        };
        encode_with_offset(encode_with_offset(0)?.len().try_into()?)
    }

    fn build_moof(&self, sequence_number: u32, decode_ticks: u64, data_offset: i32) -> Moof {
        let entries: Vec<TrunEntry> = self
            .samples
            .iter()
            .map(|sample| TrunEntry {
                duration: Some(sample.duration_ticks),
                size: Some(sample.byte_count),
                flags: Some(if sample.is_keyframe {
                    KEYFRAME_FLAGS
                } else {
                    DEPENDENT_FRAME_FLAGS
                }),
                cts: Some(sample.composition_offset_ticks),
            })
            .collect();
        Moof {
            mfhd: Mfhd { sequence_number },
            traf: vec![Traf {
                tfhd: Tfhd {
                    track_id: TRACK_ID,
                    default_base_is_moof: true,
                    ..Tfhd::default()
                },
                tfdt: Some(Tfdt {
                    base_media_decode_time: decode_ticks,
                }),
                trun: vec![Trun {
                    data_offset: Some(data_offset),
                    samples: entries.into(),
                }],
                ..Traf::default()
            }],
        }
    }
}
