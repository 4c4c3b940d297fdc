use std::sync::Arc;
use std::time::Duration;

use futures_util::future::join_all;
use sqlx::SqlitePool;
use tokio::sync::{Mutex, watch};
use tokio_util::sync::CancellationToken;
use tokio_util::task::AbortOnDropHandle;
use tracing::Instrument;
use yardlight_protocol::{
    CameraKey, CameraReport, MAX_CAMERAS_PER_GATEWAY, Pairing, RequestError, StatusReport,
};

use super::runner::CameraRunner;
use super::{CameraDefinition, CameraHealth, CameraServices, store};
use crate::config::CameraConfig;
use crate::identity::save_pairing;

/// Bounds the wait for a recording's last write to a disk that hangs.
const STOP_TIMEOUT: Duration = Duration::from_secs(5);

/// Keeps the running cameras equal to the stored ones. Cameras run from the first pairing on,
/// because their ids derive from the site's.
#[derive(Clone)]
pub struct CameraManager {
    database: SqlitePool,
    services: CameraServices,
    state: Arc<Mutex<ManagerState>>,
}

struct ManagerState {
    pairing: Option<Pairing>,
    cameras: Vec<ManagedCamera>,
}

struct ManagedCamera {
    definition: CameraDefinition,
    health: CameraHealth,
    stop: CancellationToken,
    task: Option<AbortOnDropHandle<()>>,
}

#[derive(Clone, Debug)]
pub struct CameraState {
    pub definition: CameraDefinition,
    pub is_online: bool,
}

impl ManagedCamera {
    fn build_report(&self) -> CameraReport {
        let Self {
            definition, health, ..
        } = self;
        let recording = health.recording_status();
        CameraReport {
            key: definition.key,
            name: definition.name.clone(),
            origin: definition.origin,
            host: definition.host().to_owned(),
            is_online: health.is_online(),
            last_frame_at: health.last_frame_at(),
            failure: health.failure(),
            has_substream: definition.sub_url.is_some(),
            keyframe_interval_millis: recording
                .keyframe_interval
                .and_then(|interval| interval.as_millis().try_into().ok()),
            is_lens_covered: health.is_lens_covered(),
            oldest_recording_at: recording.oldest_recording_at,
        }
    }

    async fn stop(&mut self) {
        self.stop.cancel();
        let Some(task) = self.task.take() else { return };
        if !matches!(tokio::time::timeout(STOP_TIMEOUT, task).await, Ok(Ok(()))) {
            tracing::error!(
                camera = self.definition.name,
                "the camera did not stop cleanly"
            );
        }
    }
}

impl CameraManager {
    pub async fn start(
        database: SqlitePool,
        services: CameraServices,
        configs: &[CameraConfig],
        pairing: Option<Pairing>,
    ) -> sqlx::Result<Self> {
        store::import_cameras(&database, configs).await?;
        let cameras = start_stored_cameras(&database, &services, pairing).await?;
        Ok(Self {
            database,
            services,
            state: Arc::new(Mutex::new(ManagerState { pairing, cameras })),
        })
    }

    /// Restarts the cameras under the ids of the new site. Another org inherits none of the
    /// cameras and logins that the previous one entered.
    pub async fn set_pairing(&self, pairing: Pairing) -> sqlx::Result<()> {
        let mut state = self.state.lock().await;
        if state.pairing == Some(pairing) {
            return Ok(());
        }
        if state
            .pairing
            .is_some_and(|previous| previous.org_id != pairing.org_id)
        {
            store::reset_to_imported_cameras(&self.database).await?;
        }
        save_pairing(&self.database, pairing).await?;
        join_all(state.cameras.iter_mut().map(ManagedCamera::stop)).await;
        state.cameras = start_stored_cameras(&self.database, &self.services, Some(pairing)).await?;
        state.pairing = Some(pairing);
        Ok(())
    }

    pub async fn list_cameras(&self) -> Vec<CameraState> {
        let state = self.state.lock().await;
        let to_state = |camera: &ManagedCamera| CameraState {
            definition: camera.definition.clone(),
            is_online: camera.health.is_online(),
        };
        state.cameras.iter().map(to_state).collect()
    }

    /// Adds the camera, or replaces the one with its key. Working streams with unchanged URLs
    /// are not interrupted.
    pub async fn save_camera(&self, definition: CameraDefinition) -> Result<(), RequestError> {
        self.save_locked(&mut *self.state.lock().await, definition)
            .await
    }

    /// Like `save_camera`, unless `previous` has been changed or removed in the meantime.
    pub async fn replace_camera(
        &self,
        previous: &CameraDefinition,
        definition: CameraDefinition,
    ) -> Result<(), RequestError> {
        let mut state = self.state.lock().await;
        if state
            .cameras
            .iter()
            .any(|camera| camera.definition == *previous)
        {
            self.save_locked(&mut state, definition).await?;
        }
        Ok(())
    }

    pub async fn remove_camera(&self, key: CameraKey) -> sqlx::Result<()> {
        let mut state = self.state.lock().await;
        store::remove_camera(&self.database, key).await?;
        if let Some(index) = state.find_index(key) {
            state.cameras.remove(index).stop().await;
        }
        Ok(())
    }

    pub async fn stop_cameras(&self) {
        let mut state = self.state.lock().await;
        join_all(state.cameras.iter_mut().map(ManagedCamera::stop)).await;
    }

    pub async fn build_status_report(&self) -> StatusReport {
        let state = self.state.lock().await;
        StatusReport {
            cameras: state
                .cameras
                .iter()
                .map(ManagedCamera::build_report)
                .collect(),
            disk: self.services.recorder.get_disk_status(),
        }
    }

    async fn save_locked(
        &self,
        state: &mut ManagerState,
        definition: CameraDefinition,
    ) -> Result<(), RequestError> {
        let index = state.find_index(definition.key);
        if index.is_none() && state.cameras.len() >= MAX_CAMERAS_PER_GATEWAY {
            return Err(RequestError::LimitExceeded);
        }
        store::save_camera(&self.database, &definition)
            .await
            .map_err(RequestError::internal)?;

        let Some(camera) = index.map(|index| &mut state.cameras[index]) else {
            state
                .cameras
                .push(start_camera(&self.services, definition, state.pairing));
            return Ok(());
        };
        let has_same_urls = camera.definition.main_url == definition.main_url
            && camera.definition.sub_url == definition.sub_url;
        if has_same_urls && camera.health.failure().is_none() {
            camera.definition = definition;
        } else {
            camera.stop().await;
            *camera = start_camera(&self.services, definition, state.pairing);
        }
        Ok(())
    }
}

impl ManagerState {
    fn find_index(&self, key: CameraKey) -> Option<usize> {
        self.cameras
            .iter()
            .position(|camera| camera.definition.key == key)
    }
}

async fn start_stored_cameras(
    database: &SqlitePool,
    services: &CameraServices,
    pairing: Option<Pairing>,
) -> sqlx::Result<Vec<ManagedCamera>> {
    let mut definitions = store::list_cameras(database).await?;
    if definitions.len() > MAX_CAMERAS_PER_GATEWAY {
        let camera_count = definitions.len();
        tracing::error!(
            camera_count,
            "only the first {MAX_CAMERAS_PER_GATEWAY} cameras run"
        );
        definitions.truncate(MAX_CAMERAS_PER_GATEWAY);
    }
    let start = |definition| start_camera(services, definition, pairing);
    Ok(definitions.into_iter().map(start).collect())
}

fn start_camera(
    services: &CameraServices,
    definition: CameraDefinition,
    pairing: Option<Pairing>,
) -> ManagedCamera {
    let health = CameraHealth::new(services.clock.clone());
    let stop = CancellationToken::new();
    let task = pairing.map(|pairing| {
        let runner = CameraRunner {
            services: services.clone(),
            camera_id: definition.key.to_camera_id(pairing.site_id),
            definition: definition.clone(),
            health: health.clone(),
            frames: watch::Sender::new(None),
            stop: stop.clone(),
        };
        let span = tracing::error_span!("camera", name = definition.name);
        AbortOnDropHandle::new(tokio::spawn(runner.run().instrument(span)))
    });
    ManagedCamera {
        definition,
        health,
        stop,
        task,
    }
}
