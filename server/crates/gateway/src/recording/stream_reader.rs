//! Reads the fragmented MP4 that ffmpeg writes to a pipe.

use std::io::ErrorKind;

use anyhow::{Context, ensure};
use mp4_atom::{Atom, FourCC, Mdat, Moof, Moov};
use tokio::io::{AsyncRead, BufReader};

use super::fragment::Fragment;
use super::init_segment::InitSegment;
use crate::pipe::read_bytes;

pub const BOX_HEADER_SIZE: usize = 8;
const MAX_BOX_SIZE: usize = 64 * 1024 * 1024;

/// Returns a box's type and its size, which includes the header.
pub fn parse_box_header(header: [u8; BOX_HEADER_SIZE]) -> (FourCC, usize) {
    let fields = u64::from_be_bytes(header);
    (FourCC::from(fields as u32), (fields >> 32) as usize)
}

/// Each method returns `None` at the end of the input, also when that is inside a box, as it is
/// when ffmpeg is killed.
pub struct StreamReader<R>(BufReader<R>);

impl<R: AsyncRead + Unpin> StreamReader<R> {
    pub fn new(input: R) -> Self {
        Self(BufReader::new(input))
    }

    pub async fn read_init_segment(&mut self) -> anyhow::Result<Option<InitSegment>> {
        let Some(body) = self.read_box(Moov::KIND).await? else {
            return Ok(None);
        };
        let moov = Moov::decode_body(&mut body.as_slice()).context("invalid moov box")?;
        InitSegment::from_moov(moov).map(Some)
    }

    pub async fn read_fragment(&mut self) -> anyhow::Result<Option<Fragment>> {
        let Some(body) = self.read_box(Moof::KIND).await? else {
            return Ok(None);
        };
        let moof = Moof::decode_body(&mut body.as_slice()).context("invalid moof box")?;
        let data = self.read_box(Mdat::KIND).await?;
        data.map(|data| Fragment::from_boxes(&moof, data))
            .transpose()
    }

    /// Returns the body of the next box of type `expected_kind`.
    async fn read_box(&mut self, expected_kind: FourCC) -> anyhow::Result<Option<Vec<u8>>> {
        while let Some(header) = self.read_field(BOX_HEADER_SIZE).await? {
            let (kind, size) = parse_box_header(header.as_slice().try_into()?);
            ensure!(
                (BOX_HEADER_SIZE..=MAX_BOX_SIZE).contains(&size),
                "{kind} box size {size} is outside {BOX_HEADER_SIZE}..={MAX_BOX_SIZE}"
            );
            let body = self.read_field(size - BOX_HEADER_SIZE).await?;
            if kind == expected_kind {
                return Ok(body);
            }
        }
        Ok(None)
    }

    async fn read_field(&mut self, byte_count: usize) -> std::io::Result<Option<Vec<u8>>> {
        match read_bytes(&mut self.0, byte_count).await {
            Err(error) if error.kind() == ErrorKind::UnexpectedEof => Ok(None),
            result => result.map(Some),
        }
    }
}
