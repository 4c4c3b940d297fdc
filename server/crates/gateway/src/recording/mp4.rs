//! Presents recorded fragments as one unfragmented MP4, without a temporary file.

use std::sync::Arc;
use std::time::Duration;

use mp4_atom::{
    Atom, Co64, Ctts, CttsEntry, Encode, Header, Mdat, Stbl, StscEntry, Stss, StszSamples,
    SttsEntry,
};
use yardlight_protocol::{TimeSpan, Timestamp};

use super::file_reader::{FileReader, StoredFragment};
use super::fragment::{Sample, TIMESCALE, duration_to_ticks, ticks_to_duration};
use super::fragment_index::IndexEntry;
use super::init_segment::{InitSegment, encode_file_header};

/// Over a longer gap the last frame is held, so that the position still gives the time of day.
const MAX_IGNORED_GAP: Duration = Duration::from_secs(1);

/// The file is `header` followed by the sample data of each of `chunks`.
pub struct Mp4Layout {
    pub header: Vec<u8>,
    pub chunks: Vec<(Arc<FileReader>, IndexEntry)>,
    pub byte_count: u64,
    pub span: TimeSpan,
}

/// Returns the fragments that show `span`, from the keyframe that the first of them needs.
pub fn select_fragments(fragments: &[StoredFragment], span: TimeSpan) -> &[StoredFragment] {
    let first_index = fragments.partition_point(|fragment| fragment.span.from <= span.from);
    let end_index = fragments.partition_point(|fragment| fragment.span.from < span.to);
    let keyframe_index = fragments[..first_index]
        .iter()
        .rposition(|fragment| fragment.entry.starts_with_keyframe);
    fragments
        .get(keyframe_index.unwrap_or(0)..end_index)
        .unwrap_or_default()
}

/// Blocks. Returns `None` if no part of `span` is in `readers`.
pub fn build_mp4_layout(
    readers: Vec<FileReader>,
    span: TimeSpan,
) -> anyhow::Result<Option<Mp4Layout>> {
    let mut builder = None;
    for reader in readers.into_iter().map(Arc::new) {
        let init_segment = InitSegment::decode(&reader.read_init_segment()?)?;
        for fragment in select_fragments(&reader.fragments, span) {
            builder
                .get_or_insert_with(|| Mp4Builder::new(init_segment.clone(), fragment.span.from))
                .append_chunk(&reader, &init_segment, fragment)?;
        }
    }
    builder.map(Mp4Builder::build_layout).transpose()
}

/// Makes each fragment one chunk of the MP4.
struct Mp4Builder {
    init_segment: InitSegment,
    started_at: Timestamp,
    duration_ticks: u64,
    samples: Vec<Sample>,
    sample_table: Stbl,
    chunks: Vec<(Arc<FileReader>, IndexEntry)>,
}

impl Mp4Builder {
    fn new(init_segment: InitSegment, started_at: Timestamp) -> Self {
        Self {
            init_segment,
            started_at,
            duration_ticks: 0,
            samples: Vec::new(),
            sample_table: Stbl::default(),
            chunks: Vec::new(),
        }
    }

    fn ended_at(&self) -> Timestamp {
        self.started_at + ticks_to_duration(self.duration_ticks)
    }

    fn append_chunk(
        &mut self,
        reader: &Arc<FileReader>,
        init_segment: &InitSegment,
        fragment: &StoredFragment,
    ) -> anyhow::Result<()> {
        let gap = fragment.span.from.duration_since(self.ended_at());
        if gap > MAX_IGNORED_GAP
            && fragment.entry.starts_with_keyframe
            && let Some(last) = self.samples.last_mut()
        {
            last.duration_ticks = last.duration_ticks.saturating_add(duration_to_ticks(gap));
            self.duration_ticks += u64::from(duration_to_ticks(gap));
        }
        let codecs = &mut self.sample_table.stsd.codecs;
        if codecs.last() != Some(&init_segment.codec) {
            codecs.push(init_segment.codec.clone());
        }
        let samples = reader.read_samples(&fragment.entry)?;
        self.chunks.push((reader.clone(), fragment.entry));
        self.sample_table.stsc.entries.push(StscEntry {
            first_chunk: self.chunks.len().try_into()?,
            samples_per_chunk: samples.len().try_into()?,
            sample_description_index: codecs.len().try_into()?,
        });
        self.duration_ticks += u64::from(fragment.entry.duration_ticks);
        self.samples.extend(samples);
        Ok(())
    }

    fn build_layout(mut self) -> anyhow::Result<Mp4Layout> {
        fill_sample_table(&mut self.sample_table, &self.samples);
        let data_size: u64 = self
            .chunks
            .iter()
            .map(|(_, entry)| u64::from(entry.data_size))
            .sum();
        // The header's size does not depend on the offsets in it.
        let header_size = self.encode_header(0, data_size)?.len() as u64;
        Ok(Mp4Layout {
            header: self.encode_header(header_size, data_size)?,
            byte_count: header_size + data_size,
            span: TimeSpan {
                from: self.started_at,
                to: self.ended_at(),
            },
            chunks: self.chunks,
        })
    }

    fn encode_header(&self, data_offset: u64, data_size: u64) -> anyhow::Result<Vec<u8>> {
        let mut chunk_offsets = Vec::with_capacity(self.chunks.len());
        let mut offset = data_offset;
        for (_, entry) in &self.chunks {
            chunk_offsets.push(offset);
            offset += u64::from(entry.data_size);
        }
        let mut track = self.init_segment.track.clone();
        track.tkhd.duration = self.duration_ticks;
        track.mdia.mdhd.duration = self.duration_ticks;
        track.mdia.minf.stbl = Stbl {
            co64: Some(Co64 {
                entries: chunk_offsets,
            }),
            ..self.sample_table.clone()
        };
        let mut moov = self.init_segment.build_moov(track);
        moov.mvex = None;
        moov.mvhd.timescale = TIMESCALE;
        moov.mvhd.duration = self.duration_ticks;

        let mut header = encode_file_header(*b"isom", &moov)?;
        Header {
            kind: Mdat::KIND,
            size: Some(data_size.try_into()?),
        }
        .encode(&mut header)?;
        Ok(header)
    }
}

fn fill_sample_table(table: &mut Stbl, samples: &[Sample]) {
    table.stts.entries = samples
        .chunk_by(|left, right| left.duration_ticks == right.duration_ticks)
        .map(|group| SttsEntry {
            sample_count: group.len() as u32,
            sample_delta: group[0].duration_ticks,
        })
        .collect();
    let has_reordering = samples
        .iter()
        .any(|sample| sample.composition_offset_ticks != 0);
    table.ctts = has_reordering.then(|| Ctts {
        entries: samples
            .chunk_by(|left, right| left.composition_offset_ticks == right.composition_offset_ticks)
            .map(|group| CttsEntry {
                sample_count: group.len() as u32,
                sample_offset: group[0].composition_offset_ticks,
            })
            .collect(),
    });
    let keyframe_numbers = (1..).zip(samples).filter(|(_, sample)| sample.is_keyframe);
    table.stss = Some(Stss {
        entries: keyframe_numbers.map(|(number, _)| number).collect(),
    });
    table.stsz.samples = StszSamples::Different {
        sizes: samples.iter().map(|sample| sample.byte_count).collect(),
    };
}
