use std::io::{self, ErrorKind};

use tokio::io::{AsyncRead, AsyncReadExt};

/// Like `read_exact`, without the cost of zeroing a buffer for every frame and fragment.
pub async fn read_bytes(reader: impl AsyncRead + Unpin, byte_count: usize) -> io::Result<Vec<u8>> {
    let mut bytes = Vec::with_capacity(byte_count);
    let mut reader = reader.take(byte_count as u64);
    while bytes.len() < byte_count {
        if reader.read_buf(&mut bytes).await? == 0 {
            return Err(ErrorKind::UnexpectedEof.into());
        }
    }
    Ok(bytes)
}
