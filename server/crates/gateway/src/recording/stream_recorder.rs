//! Queues one stream's fragments for the disk.

use anyhow::{Context, bail};
use tokio::io::AsyncRead;
use tokio::sync::mpsc;
use tokio::sync::mpsc::error::TrySendError;
use tokio::task::JoinHandle;
use yardlight_protocol::{CameraId, StreamKind, Timestamp};

use super::fragment::Fragment;
use super::recorder::Recorder;
use super::stream_reader::StreamReader;
use super::stream_writer::StreamWriter;

/// About 30 s of one connection can wait in memory for a slow disk.
const MAX_QUEUED_FRAGMENT_COUNT: usize = 60;
const MAX_QUEUED_CONNECTION_COUNT: usize = 2;

struct QueuedFragment {
    fragment: Fragment,
    arrival_time: Timestamp,
    follows_loss: bool,
}

struct QueuedConnection {
    writer: StreamWriter,
    fragments: mpsc::Receiver<QueuedFragment>,
}

/// Records the successive connections to one stream. A task of its own does all writing, so a
/// disk that hangs stops neither the analysis nor a reconnection.
pub struct StreamRecorder {
    recorder: Recorder,
    camera_id: CameraId,
    stream: StreamKind,
    connections: mpsc::Sender<QueuedConnection>,
    writer_task: JoinHandle<()>,
}

impl StreamRecorder {
    pub fn start(recorder: Recorder, camera_id: CameraId, stream: StreamKind) -> Self {
        let (connections, receiver) = mpsc::channel(MAX_QUEUED_CONNECTION_COUNT);
        Self {
            recorder,
            camera_id,
            stream,
            connections,
            writer_task: tokio::spawn(write_connections(receiver)),
        }
    }

    /// Reads the output of one ffmpeg process that runs with `OUTPUT_ARGUMENTS`. After an error,
    /// the rest of `input` is unread.
    pub async fn record_connection(&self, input: impl AsyncRead + Unpin) -> anyhow::Result<()> {
        let mut reader = StreamReader::new(input);
        let Some(init_segment) = reader.read_init_segment().await? else {
            return Ok(());
        };
        let writer = StreamWriter::new(
            self.recorder.clone(),
            self.camera_id,
            self.stream,
            init_segment,
        );
        let (sender, fragments) = mpsc::channel(MAX_QUEUED_FRAGMENT_COUNT);
        self.connections
            .try_reserve()
            .context("earlier connections are still waiting for the disk")?
            .send(QueuedConnection { writer, fragments });

        let mut follows_loss = false;
        while let Some(fragment) = reader.read_fragment().await? {
            let arrival_time = self.recorder.clock.local_now();
            match sender.try_send(QueuedFragment {
                fragment,
                arrival_time,
                follows_loss,
            }) {
                Ok(()) => follows_loss = false,
                Err(TrySendError::Full(_)) => {
                    self.report_loss();
                    follows_loss = true;
                }
                Err(TrySendError::Closed(_)) => bail!("the stream writer panicked"),
            }
        }
        Ok(())
    }

    /// Waits until everything that is queued has been written.
    pub async fn close(self) {
        drop(self.connections);
        if let Err(error) = self.writer_task.await {
            tracing::error!(%error, "the stream recorder did not finish");
        }
    }

    /// The disk counts as failing until the writer next succeeds.
    fn report_loss(&self) {
        let mut state = self.recorder.lock_state();
        let stream_state = state
            .streams
            .entry((self.camera_id, self.stream))
            .or_default();
        if !stream_state.has_write_error {
            tracing::error!(stream = %self.stream, "dropping video: the disk is too slow");
        }
        stream_state.has_write_error = true;
    }
}

async fn write_connections(mut connections: mpsc::Receiver<QueuedConnection>) {
    while let Some(connection) = connections.recv().await {
        // A panic ends only this connection's task.
        if let Err(error) = tokio::spawn(write_connection(connection)).await {
            tracing::error!(%error, "cannot write a recording");
        }
    }
}

async fn write_connection(mut connection: QueuedConnection) {
    let mut writer = connection.writer;
    while let Some(queued) = connection.fragments.recv().await {
        if queued.follows_loss {
            writer.end_run().await;
        }
        writer
            .write_fragment(queued.fragment, queued.arrival_time)
            .await;
    }
    writer.close().await;
}
