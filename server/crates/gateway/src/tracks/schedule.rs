use std::collections::{BTreeMap, HashMap, VecDeque};

use yardlight_protocol::TrackId;

/// Increases with every queued report.
pub type ReportId = i64;

/// Orders uploads. Open tracks go before closed ones and newer reports before older ones, so a
/// backlog never delays a live alert. One track's reports go one at a time, in order.
#[derive(Default)]
pub struct UploadSchedule {
    tracks: HashMap<TrackId, PendingTrack>,
    /// The tracks that have no upload in progress.
    ready_tracks: BTreeMap<Urgency, TrackId>,
}

#[derive(Default)]
struct PendingTrack {
    report_ids: VecDeque<ReportId>,
    is_open: bool,
    is_uploading: bool,
}

#[derive(PartialEq, Eq, PartialOrd, Ord)]
struct Urgency {
    is_open: bool,
    next_report_id: ReportId,
}

/// Which tracks an upload worker accepts.
#[derive(Clone, Copy, PartialEq, Eq)]
pub enum TrackFilter {
    Open,
    All,
}

#[derive(Clone, Copy)]
pub struct Upload {
    pub track_id: TrackId,
    pub report_id: ReportId,
}

impl PendingTrack {
    fn urgency(&self) -> Option<Urgency> {
        Some(Urgency {
            is_open: self.is_open,
            next_report_id: *self.report_ids.front()?,
        })
    }
}

impl UploadSchedule {
    pub fn add_report(&mut self, track_id: TrackId, report_id: ReportId, is_open: bool) {
        self.update_track(track_id, |track| {
            track.report_ids.push_back(report_id);
            track.is_open = is_open;
        });
    }

    /// The track stays reserved until `complete_upload` or `abort_upload`.
    pub fn begin_upload(&mut self, filter: TrackFilter) -> Option<Upload> {
        let (urgency, &track_id) = self.ready_tracks.last_key_value()?;
        if filter == TrackFilter::Open && !urgency.is_open {
            return None;
        }
        let report_id = urgency.next_report_id;
        self.update_track(track_id, |track| track.is_uploading = true);
        Some(Upload {
            track_id,
            report_id,
        })
    }

    pub fn complete_upload(&mut self, upload: Upload) {
        self.update_track(upload.track_id, |track| {
            track.report_ids.pop_front();
            track.is_uploading = false;
        });
    }

    pub fn abort_upload(&mut self, upload: Upload) {
        self.update_track(upload.track_id, |track| track.is_uploading = false);
    }

    /// Applies `change` and keeps `ready_tracks` consistent with it.
    fn update_track(&mut self, track_id: TrackId, change: impl FnOnce(&mut PendingTrack)) {
        let mut track = self.tracks.remove(&track_id).unwrap_or_default();
        if let Some(urgency) = track.urgency() {
            self.ready_tracks.remove(&urgency);
        }
        change(&mut track);
        let Some(urgency) = track.urgency() else {
            return;
        };
        if !track.is_uploading {
            self.ready_tracks.insert(urgency, track_id);
        }
        self.tracks.insert(track_id, track);
    }
}
