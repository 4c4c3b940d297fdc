use std::path::PathBuf;
use std::time::Duration;

use futures_util::TryStreamExt;
use sqlx::SqlitePool;
use tempfile::TempDir;
use yardlight_gateway::clock::Clock;
use yardlight_gateway::clock_checkpoint::restore_clock;
use yardlight_gateway::database::open_database;
use yardlight_gateway::recording::{
    Fragment, InitSegment, OUTPUT_ARGUMENTS, Recorder, RecorderSettings, StreamReader, StreamWriter,
};
use yardlight_protocol::{CameraId, Segment, StreamKind, TimeSpan, Timestamp, UploadContent};

use super::clock_video::{
    convert_video, encode_clock_video, read_frame_numbers, write_temporary_file,
};
use crate::support::build_uptime;

/// H.264 without B-frames, with a keyframe every 2 s.
pub const H264: &str = "-c:v libx264 -preset ultrafast -g 20";
pub const DAY: Duration = Duration::from_secs(24 * 60 * 60);

/// The time `seconds` after the start of every test's clock.
pub fn at_second(seconds: u64) -> Timestamp {
    "2027-01-09T12:00:00Z".parse::<Timestamp>().unwrap() + Duration::from_secs(seconds)
}

pub fn span_seconds(from: u64, to: u64) -> TimeSpan {
    TimeSpan {
        from: at_second(from),
        to: at_second(to),
    }
}

/// Clock video as the recorder receives it from ffmpeg.
#[derive(Clone)]
pub struct CameraStream {
    pub init_segment: InitSegment,
    pub fragments: Vec<Fragment>,
}

impl CameraStream {
    pub async fn encode(seconds: u16, encoder_arguments: &str) -> Self {
        let bytes = convert_video(
            encode_clock_video(seconds, encoder_arguments).path(),
            OUTPUT_ARGUMENTS,
        );
        let mut reader = StreamReader::new(bytes.as_slice());
        let init_segment = reader.read_init_segment().await.unwrap().unwrap();
        let mut fragments = Vec::new();
        while let Some(fragment) = reader.read_fragment().await.unwrap() {
            fragments.push(fragment);
        }
        Self {
            init_segment,
            fragments,
        }
    }
}

/// Delivers each fragment at the moment it ends, and returns the end of the last.
pub async fn write_fragments(
    writer: &mut StreamWriter,
    fragments: &[Fragment],
    mut time: Timestamp,
) -> Timestamp {
    for fragment in fragments {
        time = time + fragment.duration();
        writer.write_fragment(fragment.clone(), time).await;
    }
    time
}

/// A recorder with one camera, in a temporary directory.
pub struct TestRecorder {
    pub recorder: Recorder,
    pub camera_id: CameraId,
    /// The stream that `create_writer` and `record` write.
    pub stream_kind: StreamKind,
    pub clock: Clock,
    pub settings: RecorderSettings,
    pub pool: SqlitePool,
    _data_directory: TempDir,
}

impl TestRecorder {
    /// The server has not yet confirmed the clock, which reads `at_second(0)`.
    pub async fn open() -> Self {
        Self::open_in(TempDir::new().unwrap()).await
    }

    pub async fn open_in(data_directory: TempDir) -> Self {
        let settings = RecorderSettings {
            recording_directory: data_directory.path().join("recordings"),
            quota_bytes: None,
            reserved_bytes: 0,
            ffmpeg_path: "ffmpeg".into(),
        };
        let pool = open_database(data_directory.path()).await.unwrap();
        let clock = restore_clock(&pool, at_second(0), build_uptime(1, 0))
            .await
            .unwrap();
        let recorder = Recorder::open(settings.clone(), pool.clone(), clock.clone())
            .await
            .unwrap();
        Self {
            recorder,
            camera_id: CameraId::generate(),
            stream_kind: StreamKind::Main,
            clock,
            settings,
            pool,
            _data_directory: data_directory,
        }
    }

    /// Records `seconds` of clock video from `at_second(0)`.
    pub async fn with_recording(seconds: u16, encoder_arguments: &str) -> Self {
        let test = Self::open().await;
        test.record(
            &CameraStream::encode(seconds, encoder_arguments).await,
            at_second(0),
        )
        .await;
        test
    }

    /// Starts again as a new process would, with the present `settings`.
    pub async fn restart(&mut self) {
        self.restart_in_boot(1, at_second(0)).await;
    }

    pub async fn reboot(&mut self, system_time: Timestamp) {
        self.restart_in_boot(2, system_time).await;
    }

    async fn restart_in_boot(&mut self, boot_number: u32, system_time: Timestamp) {
        let clock = restore_clock(&self.pool, system_time, build_uptime(boot_number, 0));
        self.clock = clock.await.unwrap();
        self.recorder =
            Recorder::open(self.settings.clone(), self.pool.clone(), self.clock.clone())
                .await
                .unwrap();
    }

    pub fn create_writer(&self, stream: &CameraStream) -> StreamWriter {
        StreamWriter::new(
            self.recorder.clone(),
            self.camera_id,
            self.stream_kind,
            stream.init_segment.clone(),
        )
    }

    pub async fn record(&self, stream: &CameraStream, start_time: Timestamp) {
        let mut writer = self.create_writer(stream);
        write_fragments(&mut writer, &stream.fragments, start_time).await;
        writer.close().await;
    }

    pub async fn download(&self, content: UploadContent) -> Option<(Vec<u8>, TimeSpan)> {
        let upload = self
            .recorder
            .prepare_upload(self.camera_id, content)
            .await
            .unwrap()?;
        let bytes: Vec<u8> = upload.body.try_concat().await.unwrap();
        assert_eq!(bytes.len() as u64, upload.prepared.byte_count);
        Some((bytes, upload.prepared.span))
    }

    pub async fn download_clip(&self, span: TimeSpan) -> Option<(Vec<u8>, TimeSpan)> {
        self.download(UploadContent::Mp4 {
            stream: StreamKind::Main,
            span,
        })
        .await
    }

    pub async fn read_clip_frames(&self, span: TimeSpan) -> Vec<u16> {
        let (bytes, _) = self.download_clip(span).await.unwrap();
        read_frame_numbers(write_temporary_file(&bytes).path())
    }

    pub async fn list_segments(&self, from: Timestamp) -> Vec<Segment> {
        self.recorder
            .list_recorded_segments(self.camera_id, StreamKind::Main, from)
            .await
            .unwrap()
    }

    /// Joins an init segment and media segments as an HLS player does.
    pub async fn download_segments(&self, segments: &[Segment]) -> Vec<u8> {
        let (mut bytes, _) = self
            .download(UploadContent::InitSegment { id: segments[0].id })
            .await
            .unwrap();
        for segment in segments {
            bytes.extend(
                self.download(UploadContent::MediaSegment { id: segment.id })
                    .await
                    .unwrap()
                    .0,
            );
        }
        bytes
    }

    pub async fn read_playlist_frames(&self, from: Timestamp) -> Vec<u16> {
        let bytes = self
            .download_segments(&self.list_segments(from).await)
            .await;
        read_frame_numbers(write_temporary_file(&bytes).path())
    }

    /// Covers the first hour after `from`.
    pub async fn get_coverage(&self, from: Timestamp) -> Vec<TimeSpan> {
        let span = TimeSpan {
            from,
            to: from + DAY / 24,
        };
        self.recorder
            .get_coverage(self.camera_id, span)
            .await
            .unwrap()
    }

    pub fn get_file_path(&self, file_id: i64) -> PathBuf {
        self.settings
            .recording_directory
            .join(format!("{}/0/{file_id}-main.mp4", self.camera_id))
    }
}

pub fn find_box(bytes: &[u8], kind: &[u8; 4]) -> Option<usize> {
    bytes.windows(4).position(|window| window == kind)
}
