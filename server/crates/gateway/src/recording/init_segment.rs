//! The init segment: the `ftyp` and `moov` boxes that describe a stream's codec.

use std::path::Path;

use anyhow::{Context, bail};
use mp4_atom::{Codec, Decode, Encode, Ftyp, Hvc1, Moov, Trak};

use super::ffmpeg::{OUTPUT_ARGUMENTS, run_ffmpeg};
use super::stream_reader::StreamReader;

const H264_SPS_TYPE: u8 = 7;
const H265_SPS_TYPE: u8 = 33;
const ANNEX_B_START_CODE: [u8; 4] = [0, 0, 0, 1];

#[derive(Clone, Debug, PartialEq)]
pub struct InitSegment {
    /// Has no tracks; `build_moov` adds `track`.
    moov: Moov,
    pub track: Trak,
    pub codec: Codec,
}

impl InitSegment {
    pub fn from_moov(mut moov: Moov) -> anyhow::Result<Self> {
        moov.udta = None;
        let mut track = moov.trak.pop().context("moov has no trak box")?;
        track.edts = None;
        let sample_entries = &mut track.mdia.minf.stbl.stsd.codecs;
        let codec = match sample_entries.pop() {
            Some(codec @ (Codec::Avc1(_) | Codec::Hvc1(_))) => codec,
            // ffmpeg tags H.265 as hev1, and Apple's players accept only hvc1.
            Some(Codec::Hev1(mut hev1)) => {
                for parameter_sets in &mut hev1.hvcc.arrays {
                    parameter_sets.completeness = true;
                }
                Codec::Hvc1(Hvc1 {
                    visual: hev1.visual,
                    hvcc: hev1.hvcc,
                    colr: hev1.colr,
                    pasp: hev1.pasp,
                    ..Hvc1::default()
                })
            }
            _ => bail!("the track's codec is neither H.264 nor H.265"),
        };
        *sample_entries = vec![codec.clone()];
        Ok(Self { moov, track, codec })
    }

    pub fn decode(mut bytes: &[u8]) -> anyhow::Result<Self> {
        Ftyp::decode(&mut bytes)?;
        Self::from_moov(Moov::decode(&mut bytes)?)
    }

    pub fn encode(&self) -> anyhow::Result<Vec<u8>> {
        encode_file_header(*b"iso6", &self.build_moov(self.track.clone()))
    }

    pub fn build_moov(&self, track: Trak) -> Moov {
        Moov {
            trak: vec![track],
            ..self.moov.clone()
        }
    }

    /// Whether `keyframe` carries a sequence parameter set that this init segment lacks, as it
    /// does after the camera changes its resolution.
    pub fn is_outdated_by(&self, keyframe: &[u8]) -> bool {
        split_nal_units(keyframe).any(|unit| match &self.codec {
            Codec::Avc1(avc1) => {
                let known = &avc1.avcc.sequence_parameter_sets;
                unit[0] & 0x1f == H264_SPS_TYPE && !contains_nal_unit(known, unit)
            }
            Codec::Hvc1(hvc1) => {
                let mut arrays = hvc1.hvcc.arrays.iter();
                unit[0] >> 1 == H265_SPS_TYPE
                    && !arrays.any(|array| contains_nal_unit(&array.nalus, unit))
            }
            _ => false,
        })
    }

    /// Has ffmpeg derive an init segment from the parameter sets in `keyframe`.
    pub async fn rebuild_from(&self, keyframe: &[u8], ffmpeg_path: &Path) -> anyhow::Result<Self> {
        let format = if matches!(self.codec, Codec::Avc1(_)) {
            "h264"
        } else {
            "hevc"
        };
        let annex_b = split_nal_units(keyframe)
            .flat_map(|unit| [&ANNEX_B_START_CODE[..], unit])
            .collect::<Vec<_>>()
            .concat();
        let output = run_ffmpeg(ffmpeg_path, format, &annex_b, OUTPUT_ARGUMENTS).await?;
        StreamReader::new(output.as_slice())
            .read_init_segment()
            .await?
            .context("ffmpeg wrote no init segment")
    }
}

/// Yields the non-empty NAL units of a sample, each of which follows a 32-bit length.
fn split_nal_units(mut sample: &[u8]) -> impl Iterator<Item = &[u8]> {
    std::iter::from_fn(move || {
        let (length, remainder) = sample.split_first_chunk()?;
        let (unit, remainder) = remainder.split_at_checked(u32::from_be_bytes(*length) as usize)?;
        sample = remainder;
        Some(unit)
    })
    .filter(|unit| !unit.is_empty())
}

/// Ignores trailing zero bytes, with which some cameras pad a parameter set.
fn contains_nal_unit(units: &[Vec<u8>], expected: &[u8]) -> bool {
    fn trim_padding(unit: &[u8]) -> &[u8] {
        &unit[..unit
            .iter()
            .rposition(|byte| *byte != 0)
            .map_or(0, |index| index + 1)]
    }
    units
        .iter()
        .any(|unit| trim_padding(unit) == trim_padding(expected))
}

/// Encodes an `ftyp` box with the major brand `brand`, followed by `moov`.
pub fn encode_file_header(brand: [u8; 4], moov: &Moov) -> anyhow::Result<Vec<u8>> {
    let mut bytes = Vec::new();
    Ftyp {
        major_brand: brand.into(),
        minor_version: 0,
        compatible_brands: vec![brand.into(), b"mp41".into()],
    }
    .encode(&mut bytes)?;
    moov.encode(&mut bytes)?;
    Ok(bytes)
}
