//! Everything that the server runs in the background.

use std::time::Duration;

use crate::jobs::{JobWorker, PeriodicTask};

pub fn create_job_workers() -> Vec<JobWorker> {
    vec![
        JobWorker::new::<crate::auth::ExpireSignInCode>(),
        JobWorker::new::<crate::auth::SendSignInCode>(),
        JobWorker::new::<crate::clips::DeleteObjects>(),
        JobWorker::new::<crate::delivery::SendDelayedSummary>(),
        JobWorker::new::<crate::dispatches::CheckDispatchDeadline>(),
        JobWorker::new::<crate::dispatches::DeliverDispatchWebhook>(),
        JobWorker::new::<crate::events::StoreSnapshot>(),
        JobWorker::new::<crate::monitoring::AnnounceMonitoringChange>(),
        JobWorker::new::<crate::monitoring::DeliverWebhook>(),
        JobWorker::new::<crate::plan::AnnouncePlanChange>(),
        JobWorker::new::<crate::push::SendApnsPush>(),
        JobWorker::new::<crate::push::SendFcmPush>(),
        JobWorker::new::<crate::staff::SendInvitation>(),
        JobWorker::new::<crate::verification::TimeOutVerification>(),
        JobWorker::new::<crate::verification::VerifyTrack>(),
    ]
}

pub fn create_periodic_tasks() -> Vec<PeriodicTask> {
    vec![
        PeriodicTask::new(
            "check_site_health",
            Duration::from_secs(5),
            crate::health::check_site_health,
        ),
        PeriodicTask::new(
            "delete_abandoned_gateways",
            Duration::from_hours(1),
            crate::gateways::delete_abandoned_gateways,
        ),
        PeriodicTask::new(
            "delete_expired_sessions",
            Duration::from_hours(1),
            crate::auth::delete_expired_sessions,
        ),
        PeriodicTask::new(
            "delete_finished_jobs",
            Duration::from_secs(10),
            crate::jobs::delete_finished_jobs,
        ),
        PeriodicTask::new(
            "delete_old_track_details",
            Duration::from_mins(10),
            crate::tracks::delete_old_track_details,
        ),
        PeriodicTask::new(
            "delete_stale_sign_in_codes",
            Duration::from_hours(1),
            crate::auth::delete_stale_sign_in_codes,
        ),
        PeriodicTask::new(
            "delete_unused_frames",
            Duration::from_secs(10),
            crate::events::delete_unused_frames,
        ),
        PeriodicTask::new("end_silent_events", Duration::from_secs(1), async |state| {
            state
                .run_on_write_thread(crate::events::end_silent_events)
                .await
        }),
        PeriodicTask::new(
            "mark_disconnected_cameras_offline",
            Duration::from_mins(1),
            crate::cameras::mark_disconnected_cameras_offline,
        ),
        PeriodicTask::new(
            "expire_events",
            Duration::from_mins(10),
            crate::clips::expire_events,
        ),
        PeriodicTask::new(
            "start_clip_uploads",
            Duration::from_millis(250),
            crate::clips::start_clip_uploads,
        ),
    ]
}
