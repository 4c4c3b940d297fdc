use std::sync::Arc;

use tokio_util::sync::CancellationToken;
use yardlight_protocol::Timestamp;

use crate::auth::SignInLimits;
use crate::clients::mail::Mailer;
use crate::clients::monitoring_center::MonitoringCenter;
use crate::clients::storage::Storage;
use crate::clips::ClipScheduler;
use crate::clock::Clock;
use crate::config::Config;
use crate::database::Database;
use crate::gateways::{GatewayHub, GatewayLimits};
use crate::health::HealthMonitor;
use crate::operations::Metrics;
use crate::passkeys::PasskeyState;
use crate::push::PushProviders;
use crate::rate_limit::RateLimit;
use crate::realtime::Realtime;
use crate::tracks::ReportQueue;
use crate::verification::DetectorPool;
use crate::video::VideoState;
use crate::write_thread::WriteThread;

pub type AppState = Arc<ServerState>;

/// What handlers and jobs share.
pub struct ServerState {
    pub clip_scheduler: ClipScheduler,
    pub clock: Arc<dyn Clock>,
    pub config: Config,
    pub database: Database,
    pub detectors: DetectorPool,
    pub gateway_limits: GatewayLimits,
    pub gateways: GatewayHub,
    pub invitation_limit: RateLimit,
    pub health: HealthMonitor,
    pub mailer: Mailer,
    pub metrics: Metrics,
    pub monitoring_center: Option<MonitoringCenter>,
    pub passkeys: PasskeyState,
    pub push: PushProviders,
    pub realtime: Realtime,
    pub report_queue: ReportQueue,
    pub rule_preview_limit: RateLimit,
    /// Canceled when the server starts to shut down.
    pub shutdown: CancellationToken,
    pub sign_in_limits: SignInLimits,
    pub storage: Storage,
    pub video: VideoState,
    write_thread: WriteThread,
}

impl ServerState {
    pub async fn new(config: Config, clock: Arc<dyn Clock>) -> anyhow::Result<AppState> {
        let realtime = Realtime::default();
        Ok(Arc::new(Self {
            clip_scheduler: ClipScheduler::default(),
            clock,
            database: Database::open(&config.database, realtime.clone()).await?,
            detectors: DetectorPool::new(&config.detector),
            gateway_limits: GatewayLimits::default(),
            gateways: GatewayHub::default(),
            invitation_limit: crate::staff::create_invitation_limit(),
            health: HealthMonitor::default(),
            mailer: Mailer::new(&config.mail)?,
            metrics: Metrics::default(),
            monitoring_center: MonitoringCenter::new(&config.monitoring_center)?,
            passkeys: PasskeyState::new(&config)?,
            push: PushProviders::new(&config)?,
            realtime,
            report_queue: ReportQueue::default(),
            rule_preview_limit: crate::alert_rules::create_preview_limit(),
            shutdown: CancellationToken::new(),
            sign_in_limits: SignInLimits::default(),
            storage: Storage::new(&config.storage),
            video: VideoState::default(),
            write_thread: WriteThread::start()?,
            config,
        }))
    }

    pub fn now(&self) -> Timestamp {
        self.clock.now()
    }

    /// For a transaction that runs for every event or report. It must not use the network.
    pub async fn run_on_write_thread<F>(
        self: &Arc<Self>,
        create_task: impl FnOnce(AppState) -> F,
    ) -> F::Output
    where
        F: Future<Output: Send> + Send + 'static,
    {
        self.write_thread.run(create_task(self.clone())).await
    }
}
