use std::net::SocketAddr;
use std::sync::Arc;
use std::time::Duration;

use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio::task::JoinSet;

use crate::clock::Clock;
use crate::config::Config;
use crate::router::build_router;
use crate::state::{AppState, ServerState};
use crate::workers::{create_job_workers, create_periodic_tasks};

/// Jobs that are still running after this time are requeued at the next start.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(10);

/// The running API and its workers. Dropping it aborts them.
pub struct Server {
    pub state: AppState,
    tasks: JoinSet<()>,
}

impl Server {
    pub async fn start(
        config: Config,
        clock: Arc<dyn Clock>,
        listener: TcpListener,
    ) -> anyhow::Result<Self> {
        let state = ServerState::new(config, clock).await?;
        let mut tasks = JoinSet::new();
        for worker in create_job_workers() {
            tasks.spawn(worker.run(state.clone()));
        }
        for periodic_task in create_periodic_tasks() {
            tasks.spawn(periodic_task.run(state.clone()));
        }
        tasks.spawn(serve_api(listener, state.clone()));
        Ok(Self { state, tasks })
    }

    /// Stops accepting work, and waits for the running requests and jobs.
    pub async fn shut_down(self) {
        self.state.shutdown.cancel();
        let completion = async {
            self.tasks.join_all().await;
            self.state.database.close().await;
        };
        if tokio::time::timeout(SHUTDOWN_TIMEOUT, completion)
            .await
            .is_err()
        {
            tracing::warn!(timeout = ?SHUTDOWN_TIMEOUT, "aborted unfinished requests and jobs");
        }
    }
}

async fn serve_api(listener: TcpListener, state: AppState) {
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!("cannot set TCP_NODELAY: {error}");
        }
    });
    let shutdown = state.shutdown.clone().cancelled_owned();
    let service = build_router(state).into_make_service_with_connect_info::<SocketAddr>();
    if let Err(error) = axum::serve(listener, service)
        .with_graceful_shutdown(shutdown)
        .await
    {
        tracing::error!("the API stopped: {error}");
    }
}
