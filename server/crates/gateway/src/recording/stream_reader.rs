//! Reads the fragmented MP4 that ffmpeg writes to a pipe.

use std::io::ErrorKind;

use anyhow::{Context, ensure};
use mp4_atom::{Atom, FourCC, Mdat, Moof, Moov};
use tokio::io::{AsyncRead, AsyncReadExt, BufReader};

use super::fragment::Fragment;
use super::init_segment::InitSegment;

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
        let mut header = [0; BOX_HEADER_SIZE];
        while self.fill_buffer(&mut header).await? {
            let (kind, size) = parse_box_header(header);
            ensure!(
                (BOX_HEADER_SIZE..=MAX_BOX_SIZE).contains(&size),
                "{kind} box size {size} is outside {BOX_HEADER_SIZE}..={MAX_BOX_SIZE}"
            );
            let mut body = vec![0; size - BOX_HEADER_SIZE];
            if self.fill_buffer(&mut body).await? && kind == expected_kind {
                return Ok(Some(body));
            }
        }
        Ok(None)
    }

    /// Returns false if the input ends first.
    async fn fill_buffer(&mut self, buffer: &mut [u8]) -> std::io::Result<bool> {
        match self.0.read_exact(buffer).await {
            Ok(_) => Ok(true),
            Err(error) if error.kind() == ErrorKind::UnexpectedEof => Ok(false),
            Err(error) => Err(error),
        }
    }
}
