//! Produces the bytes of each kind of `UploadContent`.

use std::time::Duration;

use futures_util::stream::{self, BoxStream, StreamExt};
use yardlight_protocol::{
    CameraId, PreparedUpload, SegmentId, StreamKind, TimeSpan, Timestamp, UploadContent,
};

use super::ffmpeg::run_ffmpeg;
use super::file_reader::{FileReader, StoredFragment};
use super::mp4::{build_mp4_layout, select_fragments};
use super::recorder::{Recorder, order_streams};
use super::run_blocking;
use super::segments::split_segments;

/// Bounds the open file descriptors of one MP4: an hour from a camera that reconnects every 2 s.
const MAX_MP4_FILE_COUNT: u32 = 1_800;
/// An MP4 uses the other stream if that has more video by both of these margins.
const FALLBACK_MARGIN: Duration = Duration::from_secs(2);
const FALLBACK_RATIO: f64 = 1.1;

#[rustfmt::skip]
const PREVIEW_ARGUMENTS: &[&str] = &[
    "-frames:v", "1",
    "-vf", "scale=480:-2",
    "-pix_fmt", "yuvj420p",
    "-q:v", "7",
    "-threads", "1",
    "-f", "mjpeg",
];

pub struct Upload {
    pub prepared: PreparedUpload,
    /// Reads from disk as it is polled.
    pub body: BoxStream<'static, anyhow::Result<Vec<u8>>>,
}

impl Upload {
    fn from_bytes(bytes: Vec<u8>, span: TimeSpan) -> Self {
        Self {
            prepared: PreparedUpload {
                byte_count: bytes.len() as u64,
                span,
            },
            body: stream::iter([Ok(bytes)]).boxed(),
        }
    }
}

impl Recorder {
    /// Returns `None` if `content` was not recorded by the camera `camera_id`.
    pub async fn prepare_upload(
        &self,
        camera_id: CameraId,
        content: UploadContent,
    ) -> anyhow::Result<Option<Upload>> {
        match content {
            UploadContent::InitSegment { id } => {
                self.prepare_segment(camera_id, id, |reader, _| reader.read_init_segment())
                    .await
            }
            UploadContent::MediaSegment { id } => {
                self.prepare_segment(camera_id, id, read_fragments).await
            }
            UploadContent::Preview { at } => self.prepare_preview(camera_id, at).await,
            UploadContent::Mp4 { stream, span } => self.prepare_mp4(camera_id, stream, span).await,
        }
    }

    async fn prepare_segment(
        &self,
        camera_id: CameraId,
        id: SegmentId,
        read_bytes: fn(&FileReader, &[StoredFragment]) -> anyhow::Result<Vec<u8>>,
    ) -> anyhow::Result<Option<Upload>> {
        let file = self
            .catalog
            .find_file(id.file_id)
            .await?
            .filter(|file| file.camera_id == camera_id);
        let Some(reader) = self.open_readers(file.into_iter().collect()).await?.pop() else {
            return Ok(None);
        };
        run_blocking(move || {
            let Some(&(segment, fragments)) = split_segments(&reader).get(id.index as usize) else {
                return Ok(None);
            };
            let span = TimeSpan {
                from: segment.started_at,
                to: segment.started_at + segment.duration(),
            };
            Ok(Some(Upload::from_bytes(
                read_bytes(&reader, fragments)?,
                span,
            )))
        })
        .await
    }

    async fn prepare_preview(
        &self,
        camera_id: CameraId,
        at: Timestamp,
    ) -> anyhow::Result<Option<Upload>> {
        let _permit = self.preview_permits.acquire().await?;
        let instant = TimeSpan {
            from: at,
            to: at + Duration::from_millis(1),
        };
        let Some(reader) = self
            .open_span(camera_id, StreamKind::Sub, instant, 1)
            .await?
            .pop()
        else {
            return Ok(None);
        };
        let Some(&fragment) = select_fragments(&reader.fragments, instant).first() else {
            return Ok(None);
        };
        let mp4 = run_blocking(move || {
            Ok([
                reader.read_init_segment()?,
                reader.read_boxes(&fragment.entry)?,
            ]
            .concat())
        })
        .await?;
        let jpeg = run_ffmpeg(&self.settings.ffmpeg_path, "mp4", &mp4, PREVIEW_ARGUMENTS).await?;
        Ok(Some(Upload::from_bytes(jpeg, fragment.span)))
    }

    async fn prepare_mp4(
        &self,
        camera_id: CameraId,
        stream: StreamKind,
        span: TimeSpan,
    ) -> anyhow::Result<Option<Upload>> {
        self.correct_file_times().await?;
        let [preferred, other] = order_streams(stream);
        let readers = choose_readers(
            self.open_mp4_readers(camera_id, preferred, span).await?,
            self.open_mp4_readers(camera_id, other, span).await?,
            span,
        );
        let Some(layout) = run_blocking(move || build_mp4_layout(readers, span)).await? else {
            return Ok(None);
        };
        let sample_data = stream::iter(layout.chunks)
            .then(|(reader, entry)| run_blocking(move || reader.read_sample_data(&entry)));
        Ok(Some(Upload {
            prepared: PreparedUpload {
                byte_count: layout.byte_count,
                span: layout.span,
            },
            body: stream::iter([Ok(layout.header)]).chain(sample_data).boxed(),
        }))
    }

    async fn open_mp4_readers(
        &self,
        camera_id: CameraId,
        stream: StreamKind,
        span: TimeSpan,
    ) -> anyhow::Result<Vec<FileReader>> {
        let files = self
            .catalog
            .list_files(camera_id, stream, span, MAX_MP4_FILE_COUNT)
            .await?;
        let mut readers = self.open_readers(files).await?;
        // The catalog does not know where an open file ends.
        readers.retain(|reader| !reader.measure_overlap(span).is_zero());
        Ok(readers)
    }
}

/// A stream that failed during an event would give a clip without its subject.
fn choose_readers(
    preferred: Vec<FileReader>,
    other: Vec<FileReader>,
    span: TimeSpan,
) -> Vec<FileReader> {
    let [preferred_duration, other_duration]: [Duration; 2] = [&preferred, &other].map(|readers| {
        readers
            .iter()
            .map(|reader| reader.measure_overlap(span))
            .sum()
    });
    let has_more_video = other_duration > preferred_duration + FALLBACK_MARGIN
        && other_duration > preferred_duration.mul_f64(FALLBACK_RATIO);
    if preferred.is_empty() || has_more_video {
        other
    } else {
        preferred
    }
}

fn read_fragments(reader: &FileReader, fragments: &[StoredFragment]) -> anyhow::Result<Vec<u8>> {
    let mut bytes = Vec::new();
    for fragment in fragments {
        bytes.append(&mut reader.read_boxes(&fragment.entry)?);
    }
    Ok(bytes)
}
