//! Carries the gateway's clock from one process to the next.

use std::fs;
use std::time::Duration;

use serde::{Deserialize, Serialize};
use sqlx::SqlitePool;
use sqlx::types::Json;
use yardlight_protocol::Timestamp;

use crate::clock::{Clock, ClockOffset};
use crate::recording::Catalog;
use crate::tracks::set_missing_clock_offsets;

const CHECKPOINT_INTERVAL: Duration = Duration::from_secs(60);

/// The time since the computer booted, which no step of the system clock changes.
#[derive(Serialize, Deserialize)]
pub struct Uptime {
    pub boot_id: String,
    pub duration: Duration,
}

impl Uptime {
    /// Returns `None` if a sandbox hides these files.
    pub fn read() -> Option<Self> {
        let boot_id = fs::read_to_string("/proc/sys/kernel/random/boot_id").ok()?;
        let text = fs::read_to_string("/proc/uptime").ok()?;
        let seconds = text.split_whitespace().next()?.parse().ok()?;
        let duration = Duration::try_from_secs_f64(seconds).ok()?;
        Some(Self { boot_id, duration })
    }
}

#[derive(sqlx::FromRow)]
struct Checkpoint {
    time: Timestamp,
    uptime: Option<Json<Uptime>>,
}

impl Checkpoint {
    /// Returns what the saved clock reads at `uptime`, or `None` after a reboot.
    fn compute_time_at(&self, uptime: &Uptime) -> Option<Timestamp> {
        let saved_uptime = self.uptime.as_ref()?;
        let elapsed = uptime.duration.checked_sub(saved_uptime.duration)?;
        (uptime.boot_id == saved_uptime.boot_id).then(|| self.time + elapsed)
    }
}

/// Within one boot the previous process's clock continues, so the offset that this process
/// measures also corrects that one's video and tracks. After a reboot they keep their times,
/// because nothing tells for how long the computer was off.
pub async fn restore_clock(
    database: &SqlitePool,
    system_time: Timestamp,
    uptime: Option<Uptime>,
) -> sqlx::Result<Clock> {
    let checkpoint: Option<Checkpoint> =
        sqlx::query_as("SELECT time, uptime FROM clock_checkpoint")
            .fetch_optional(database)
            .await?;
    let continued_time = checkpoint
        .as_ref()
        .and_then(|checkpoint| checkpoint.compute_time_at(uptime.as_ref()?));
    let start_time = continued_time.unwrap_or_else(|| estimate_start_time(system_time, checkpoint));
    let clock = Clock::starting_at(start_time);
    if continued_time.is_none() {
        let offset = ClockOffset::default();
        Catalog(database.clone()).correct_times(offset).await?;
        set_missing_clock_offsets(database, offset).await?;
    }
    save_checkpoint(database, start_time, uptime).await;
    Ok(clock)
}

/// Never returns.
pub async fn run_clock_checkpoints(database: SqlitePool, clock: Clock) {
    loop {
        tokio::time::sleep(CHECKPOINT_INTERVAL).await;
        save_checkpoint(&database, clock.now(), Uptime::read()).await;
    }
}

/// A system time before the checkpoint is stale, as on a board without a clock battery. Starting
/// after the checkpoint keeps new video from overlapping what is already recorded.
fn estimate_start_time(system_time: Timestamp, checkpoint: Option<Checkpoint>) -> Timestamp {
    match checkpoint {
        Some(checkpoint) if system_time < checkpoint.time => checkpoint.time + CHECKPOINT_INTERVAL,
        _ => system_time,
    }
}

async fn save_checkpoint(database: &SqlitePool, time: Timestamp, uptime: Option<Uptime>) {
    let result =
        sqlx::query("INSERT OR REPLACE INTO clock_checkpoint (id, time, uptime) VALUES (1, ?, ?)")
            .bind(time)
            .bind(uptime.map(Json))
            .execute(database)
            .await;
    if let Err(error) = result {
        tracing::warn!(%error, "cannot save the clock checkpoint");
    }
}
