use std::fs::File;
use std::path::Path;

use anyhow::{Context, bail};
use rustix::process::{Resource, Rlimit, getrlimit, setrlimit};
use tokio::task::JoinSet;
use tokio_util::sync::CancellationToken;
use yardlight_protocol::Timestamp;
use yardlight_vision::Detector;

use crate::analysis::DetectorPool;
use crate::cameras::{CameraManager, CameraServices, CameraSetup, run_relocation};
use crate::clock_checkpoint::{Uptime, restore_clock, run_clock_checkpoints};
use crate::config::Config;
use crate::control::ControlClient;
use crate::database::{create_private_directory, open_database};
use crate::identity::load_identity;
use crate::onvif::Discovery;
use crate::recording::{Recorder, RecorderSettings};
use crate::server_client::ServerClient;
use crate::stream::Ffmpeg;
use crate::tracks::{TrackQueue, TrackUploader};
use crate::uplink::Uplink;

/// Runs until `shutdown` is canceled. Then it ends ffmpeg, closes open tracks and saves the queue.
pub async fn run_gateway(config: Config, shutdown: CancellationToken) -> anyhow::Result<()> {
    raise_descriptor_limit();
    let ffmpeg = Ffmpeg::inspect(&config.ffmpeg_path).await?;
    let detectors = load_detectors(&config)?;
    let _directory_lock = lock_directory(&config.data_directory)?;
    let database = open_database(&config.data_directory).await?;
    let identity = load_identity(&database).await?;
    let clock = restore_clock(&database, Timestamp::now(), Uptime::read()).await?;

    let server = ServerClient::new(config.server_url.clone(), identity.token.clone())?;
    let recorder = Recorder::open(
        RecorderSettings::from(&config),
        database.clone(),
        clock.clone(),
    )
    .await?;
    let tracks = TrackQueue::open(database.clone(), clock.clone()).await?;
    let uplink = Uplink::default();
    let discovery = Discovery::new(config.discovery);
    let services = CameraServices {
        ffmpeg: ffmpeg.clone(),
        clock: clock.clone(),
        recorder: recorder.clone(),
        detectors,
        tracks: tracks.clone(),
        server: server.clone(),
    };
    let cameras = CameraManager::start(
        database.clone(),
        services,
        &config.cameras,
        identity.pairing(),
    )
    .await?;
    let uploader = TrackUploader {
        queue: tracks.clone(),
        server: server.clone(),
        uplink: uplink.clone(),
        clock: clock.clone(),
    };
    let control = ControlClient {
        database: database.clone(),
        server,
        clock: clock.clone(),
        setup: CameraSetup {
            cameras: cameras.clone(),
            discovery: discovery.clone(),
            ffmpeg,
        },
        recorder: recorder.clone(),
        uplink,
    };

    let cameras_stopped = CancellationToken::new();
    let persistence = tokio::spawn(tracks.run_persistence(cameras_stopped.clone()));
    let mut endless_tasks = JoinSet::new();
    endless_tasks.spawn(control.run());
    endless_tasks.spawn(uploader.run());
    endless_tasks.spawn(recorder.run_retention());
    endless_tasks.spawn(run_relocation(cameras.clone(), discovery));
    endless_tasks.spawn(run_clock_checkpoints(database, clock));
    let ended_task = shutdown
        .run_until_cancelled(endless_tasks.join_next())
        .await
        .flatten();

    tracing::info!("shutting down");
    endless_tasks.shutdown().await;
    cameras.stop_cameras().await;
    cameras_stopped.cancel();
    persistence.await?;
    // Exiting lets the service manager restart a gateway that has lost one of its parts.
    if let Some(result) = ended_task {
        bail!("a background task ended: {result:?}");
    }
    Ok(())
}

/// systemd's default soft limit is 1,024 descriptors, and each camera takes about 12.
fn raise_descriptor_limit() {
    let maximum = getrlimit(Resource::Nofile).maximum;
    let limit = Rlimit {
        current: maximum,
        maximum,
    };
    if let Err(error) = setrlimit(Resource::Nofile, limit) {
        tracing::warn!(%error, "cannot raise RLIMIT_NOFILE");
    }
}

fn load_detectors(config: &Config) -> anyhow::Result<DetectorPool> {
    let detectors = (0..config.detector_thread_count.get())
        .map(|_| Detector::load(&config.model_path, &config.onnx_runtime_path))
        .collect::<Result<_, _>>()
        .context("cannot load the detector from `model_path` and `onnx_runtime_path`")?;
    Ok(DetectorPool::new(detectors))
}

/// The lock lasts until the returned file is closed.
fn lock_directory(directory: &Path) -> anyhow::Result<File> {
    let file = create_private_directory(directory)
        .and_then(|()| File::open(directory))
        .with_context(|| format!("cannot open `data_directory` {}", directory.display()))?;
    file.try_lock().with_context(|| {
        format!(
            "another gateway uses `data_directory` {}",
            directory.display()
        )
    })?;
    Ok(file)
}
