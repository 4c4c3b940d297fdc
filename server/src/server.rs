use std::net::SocketAddr;
use std::sync::Arc;
use std::time::Duration;

use axum::Router;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio::task::JoinSet;
use tokio_util::sync::CancellationToken;

use crate::clock::Clock;
use crate::config::Config;
use crate::database_lock::DatabaseLock;
use crate::router::build_router;
use crate::state::{AppState, ServerState};
use crate::workers::{create_job_workers, create_periodic_tasks};

/// Jobs that are still running after this time are requeued at the next start.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(10);

/// The running API and its workers. Dropping it aborts them.
pub struct Server {
    pub state: AppState,
    tasks: JoinSet<()>,
    _database_lock: DatabaseLock,
}

impl Server {
    /// Locks and migrates the database. Nothing runs until `start`.
    pub async fn open(config: Config, clock: Arc<dyn Clock>) -> anyhow::Result<Self> {
        let database_lock = DatabaseLock::acquire_for_serving(&config.database)?;
        Ok(Self {
            state: ServerState::new(config, clock).await?,
            tasks: JoinSet::new(),
            _database_lock: database_lock,
        })
    }

    /// Starts the workers, and the API on `listener`.
    pub fn start(&mut self, listener: TcpListener) {
        for worker in create_job_workers() {
            self.tasks.spawn(worker.run(self.state.clone()));
        }
        for periodic_task in create_periodic_tasks() {
            self.tasks.spawn(periodic_task.run(self.state.clone()));
        }
        self.serve_routes(listener, build_router(self.state.clone()));
    }

    /// Serves `router` on `listener` until shutdown.
    pub fn serve_routes(&mut self, listener: TcpListener, router: Router) {
        let shutdown = self.state.shutdown.clone();
        self.tasks
            .spawn(accept_requests(listener, router, shutdown));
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

async fn accept_requests(listener: TcpListener, router: Router, shutdown: CancellationToken) {
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!("cannot set TCP_NODELAY: {error}");
        }
    });
    let service = router.into_make_service_with_connect_info::<SocketAddr>();
    if let Err(error) = axum::serve(listener, service)
        .with_graceful_shutdown(shutdown.cancelled_owned())
        .await
    {
        tracing::error!("a listener stopped: {error}");
    }
}
