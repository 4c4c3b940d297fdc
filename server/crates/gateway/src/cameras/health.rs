use std::sync::{Arc, Mutex, MutexGuard};
use std::time::Duration;

use yardlight_protocol::{CameraFailure, StreamKind, Timestamp};

use crate::clock::Clock;
use crate::recording::RecordingStatus;

/// A stream without data for this long is stalled, and a camera without frames is offline.
pub const STALL_TIMEOUT: Duration = Duration::from_secs(10);

/// What a camera's tasks observe. Clones share it.
#[derive(Clone)]
pub struct CameraHealth {
    clock: Clock,
    state: Arc<Mutex<HealthState>>,
}

/// Times are by `Clock::local_now`.
#[derive(Default)]
struct HealthState {
    main_stream: StreamHealth,
    substream: StreamHealth,
    last_frame_at: Option<Timestamp>,
    is_lens_covered: bool,
    recording_status: RecordingStatus,
}

#[derive(Default)]
struct StreamHealth {
    last_data_at: Option<Timestamp>,
    failure: Option<CameraFailure>,
}

impl HealthState {
    fn stream_mut(&mut self, kind: StreamKind) -> &mut StreamHealth {
        match kind {
            StreamKind::Main => &mut self.main_stream,
            StreamKind::Sub => &mut self.substream,
        }
    }
}

impl CameraHealth {
    pub fn new(clock: Clock) -> Self {
        Self {
            clock,
            state: Arc::default(),
        }
    }

    pub fn record_frame(&self) {
        self.lock_state().last_frame_at = Some(self.clock.local_now());
    }

    pub fn record_data(&self, kind: StreamKind) {
        *self.lock_state().stream_mut(kind) = StreamHealth {
            last_data_at: Some(self.clock.local_now()),
            failure: None,
        };
    }

    pub fn record_failure(&self, kind: StreamKind, failure: CameraFailure) {
        *self.lock_state().stream_mut(kind) = StreamHealth {
            last_data_at: None,
            failure: Some(failure),
        };
    }

    pub fn set_lens_covered(&self, is_covered: bool) {
        self.lock_state().is_lens_covered = is_covered;
    }

    pub fn set_recording_status(&self, status: RecordingStatus) {
        self.lock_state().recording_status = status;
    }

    pub fn recording_status(&self) -> RecordingStatus {
        self.lock_state().recording_status
    }

    /// Whether decoded frames reach the analyzer.
    pub fn is_online(&self) -> bool {
        self.is_recent(self.lock_state().last_frame_at)
    }

    pub fn is_receiving(&self, kind: StreamKind) -> bool {
        self.is_recent(self.lock_state().stream_mut(kind).last_data_at)
    }

    pub fn is_lens_covered(&self) -> bool {
        self.lock_state().is_lens_covered
    }

    pub fn stream_failure(&self, kind: StreamKind) -> Option<CameraFailure> {
        self.lock_state().stream_mut(kind).failure
    }

    pub fn failure(&self) -> Option<CameraFailure> {
        let state = self.lock_state();
        let is_stalled = state.last_frame_at.is_some() && !self.is_recent(state.last_frame_at);
        let stream_failure = state.main_stream.failure.or(state.substream.failure);
        stream_failure.or(is_stalled.then_some(CameraFailure::NoVideo))
    }

    /// In corrected time.
    pub fn last_frame_at(&self) -> Option<Timestamp> {
        let offset = self.clock.offset().unwrap_or_default();
        self.lock_state()
            .last_frame_at
            .map(|at| offset.apply_to(at))
    }

    fn is_recent(&self, time: Option<Timestamp>) -> bool {
        time.is_some_and(|time| self.clock.local_now().duration_since(time) < STALL_TIMEOUT)
    }

    fn lock_state(&self) -> MutexGuard<'_, HealthState> {
        self.state.lock().expect("camera health lock is poisoned")
    }
}
