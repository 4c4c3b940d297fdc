use std::path::PathBuf;
use std::sync::{Arc, Mutex};

use anyhow::Context;
use clap::Args;
use tokio::sync::Semaphore;
use yardlight_vision::{Detector, VisionError};

pub const MAX_THREAD_COUNT: u8 = 8;

#[derive(Clone, Args)]
pub struct DetectorConfig {
    /// The detector's ONNX file
    #[arg(long, env = "YARDLIGHT_MODEL_PATH")]
    pub model_path: PathBuf,
    /// ONNX Runtime's shared library
    #[arg(long, env = "YARDLIGHT_ONNX_RUNTIME_PATH")]
    pub onnx_runtime_path: PathBuf,
    /// How many tracks are verified at once
    #[arg(
        long,
        env = "YARDLIGHT_VERIFIER_THREAD_COUNT",
        default_value_t = choose_thread_count(),
        value_parser = clap::value_parser!(u8).range(1..=i64::from(MAX_THREAD_COUNT))
    )]
    pub verifier_thread_count: u8,
}

/// Leaves a core for the database and the requests, whose many short steps would otherwise each
/// wait for a detector's time slice.
fn choose_thread_count() -> u8 {
    let core_count = std::thread::available_parallelism().map_or(1, usize::from);
    if core_count > 2 { 2 } else { 1 }
}

/// Lends detectors to blocking threads, in the order of the requests.
pub struct DetectorPool {
    config: DetectorConfig,
    idle_detectors: Arc<Mutex<Vec<Detector>>>,
    thread_permits: Semaphore,
}

impl DetectorPool {
    /// Loads each detector when it is first needed.
    pub fn new(config: &DetectorConfig) -> Self {
        Self {
            config: config.clone(),
            idle_detectors: Arc::default(),
            thread_permits: Semaphore::new(config.verifier_thread_count.into()),
        }
    }

    /// Loads one detector, so that a wrong setting stops the start and not the first alert.
    pub async fn preload_detector(&self) -> anyhow::Result<()> {
        let outcome = self.run_blocking(|_| Ok(())).await;
        outcome.context("invalid YARDLIGHT_MODEL_PATH or YARDLIGHT_ONNX_RUNTIME_PATH")
    }

    pub async fn run_blocking<T: Send + 'static>(
        &self,
        task: impl FnOnce(&mut Detector) -> Result<T, VisionError> + Send + 'static,
    ) -> anyhow::Result<T> {
        let _permit = self.thread_permits.acquire().await?;
        let (config, idle_detectors) = (self.config.clone(), self.idle_detectors.clone());
        let thread = tokio::task::spawn_blocking(move || {
            let lock_detectors = || idle_detectors.lock().expect("the lock is not poisoned");
            let idle_detector = lock_detectors().pop();
            let mut detector = match idle_detector {
                Some(detector) => detector,
                None => Detector::load(&config.model_path, &config.onnx_runtime_path)?,
            };
            let outcome = task(&mut detector);
            lock_detectors().push(detector);
            outcome
        });
        Ok(thread.await??)
    }
}
