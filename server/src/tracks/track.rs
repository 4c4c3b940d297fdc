use std::collections::BTreeMap;
use std::time::Duration;

use yardlight_protocol::{
    Color, ObjectClass, ObjectKind, Timestamp, TrackId, TrackPoint, TrackReport,
};

use super::movement::classify_movement;
use super::{Behaviors, PathPoint, TrackPath, TrackProgress, ZoneVisit};
use crate::events::AiVerdict;
use crate::verification::VerificationOutcome;

/// A gateway closes a track some seconds after it loses the object, so a track's predecessor can
/// still be open for this long after the track starts.
const PREDECESSOR_CLOSE_DELAY: Duration = Duration::from_secs(8);
/// How far from its predecessor's last box a track may start, in lengths of that box.
const MAX_PREDECESSOR_DISTANCE: f32 = 2.0;

/// What was measured about a track: a row of `tracks`.
#[derive(Clone, Debug, PartialEq)]
pub struct TrackSummary {
    pub id: TrackId,
    pub object_class: ObjectClass,
    pub color: Option<Color>,
    pub has_bag: bool,
    pub behaviors: Behaviors,
    pub is_after_hours: bool,
    pub verdict: AiVerdict,
    pub verification_outcome: Option<VerificationOutcome>,
    pub score: f32,
    pub best_seen_at: Timestamp,
    pub started_at: Timestamp,
    pub last_seen_at: Timestamp,
}

impl TrackSummary {
    pub fn is_kind(&self, kind: ObjectKind) -> bool {
        self.object_class.kind() == kind
    }

    /// Whether the two differ at most in the time of the last detection.
    pub fn has_same_attributes(&self, other: &Self) -> bool {
        let other = Self {
            last_seen_at: self.last_seen_at,
            ..*other
        };
        *self == other
    }

    pub fn apply_outcome(&mut self, outcome: VerificationOutcome) {
        let outcome = match self.object_class {
            ObjectClass::Animal => VerificationOutcome::NotFound,
            _ => outcome,
        };
        self.verification_outcome = self.verification_outcome.max(Some(outcome));
        self.verdict = self.verdict.max(outcome.to_verdict());
    }

    /// Whether more crops can change the verdict.
    pub fn needs_verification(&self) -> bool {
        self.verdict != AiVerdict::Verified && !self.is_kind(ObjectKind::Animal)
    }
}

#[derive(Clone, Debug)]
pub struct Track {
    pub summary: TrackSummary,
    pub progress: TrackProgress,
    pub path: TrackPath,
}

impl Track {
    /// A track to which `first_report` has not yet been applied.
    pub fn new(first_report: &TrackReport) -> Self {
        let first_point = first_report.points.first();
        let started_at = first_point.map_or(first_report.started_at, |point| point.at);
        Self {
            summary: TrackSummary {
                id: first_report.track_id,
                object_class: first_report.object_class,
                color: None,
                has_bag: false,
                behaviors: Behaviors::default(),
                is_after_hours: false,
                verdict: AiVerdict::Pending,
                verification_outcome: None,
                score: 0.0,
                best_seen_at: started_at,
                started_at,
                last_seen_at: started_at,
            },
            progress: TrackProgress::default(),
            path: TrackPath::default(),
        }
    }

    /// A closed track that is in no event, for a replay under another rule.
    pub fn from_history(summary: TrackSummary, path: TrackPath) -> Self {
        let mut progress = TrackProgress::default();
        progress.is_closed = true;
        Self {
            summary,
            progress,
            path,
        }
    }

    /// Takes over the report's attributes and points, and returns the points.
    pub fn apply_report(&mut self, report: &TrackReport) -> Vec<PathPoint> {
        self.progress.last_sequence = report.sequence;
        self.progress.is_closed = report.is_closed;
        self.summary.color = report.color;
        self.summary.has_bag = report.has_bag;
        self.set_object_class(report.object_class);
        let points = report.points.iter();
        let points = points.map(|point| self.add_point(point)).collect();
        if report.is_closed {
            for behavior in classify_movement(&self.summary, &self.path, report.aspect_ratio) {
                self.summary.behaviors.insert(behavior);
            }
        }
        points
    }

    /// Whether `continue_visit` can still find a predecessor.
    pub fn may_have_predecessor(&self) -> bool {
        self.summary.is_kind(ObjectKind::Person)
            && self.summary.last_seen_at <= self.summary.started_at + PREDECESSOR_CLOSE_DELAY
    }

    /// A person who is hidden for a few seconds reappears as a new track. If one of
    /// `earlier_tracks` is that person's, its dwell time carries over.
    pub fn continue_visit<'a>(&mut self, earlier_tracks: impl IntoIterator<Item = &'a Track>) {
        let started_at = self.summary.started_at;
        let earliest_start = earlier_tracks
            .into_iter()
            .filter(|earlier| earlier.is_predecessor_of(self))
            .filter_map(|earlier| earlier.progress.find_open_visit(started_at))
            .map(|visit| visit.started_at)
            .min();
        if let Some(earliest_start) = earliest_start {
            let visit = self.progress.visit.get_or_insert(ZoneVisit {
                started_at,
                last_seen_at: started_at,
                alerts: BTreeMap::new(),
            });
            visit.started_at = earliest_start;
        }
    }

    /// A track that ends at the border has left the view, and the next one may be another person.
    fn is_predecessor_of(&self, later: &Track) -> bool {
        let last_point = self.path.as_points().last();
        let Some((end, start)) = last_point.zip(later.path.as_points().first()) else {
            return false;
        };
        let max_distance = MAX_PREDECESSOR_DISTANCE * end.bounding_box.longer_side();
        self.progress.is_closed
            && self.summary.is_kind(ObjectKind::Person)
            && self.summary.verdict != AiVerdict::Rejected
            && end.at <= start.at
            && !end.is_at_border()
            && end.measure_distance(start) <= max_distance
    }

    /// A track that can be delivered never becomes an animal, which would hide its alert.
    fn set_object_class(&mut self, object_class: ObjectClass) {
        if object_class != ObjectClass::Animal {
            if self.summary.is_kind(ObjectKind::Animal) {
                // The animal's event stays rejected, so that the track alerts only once.
                self.progress.memberships.clear();
            }
            self.summary.object_class = object_class;
        } else if !self.summary.verdict.is_deliverable() {
            self.summary.object_class = object_class;
            self.summary.behaviors = Behaviors::default();
            self.summary.apply_outcome(VerificationOutcome::NotFound);
        }
    }

    fn add_point(&mut self, point: &TrackPoint) -> PathPoint {
        // A correction of the gateway's clock can date a point before the previous one.
        let at = point.at.max(self.summary.last_seen_at);
        self.summary.last_seen_at = at;
        if point.score > self.summary.score {
            self.summary.score = point.score;
            self.summary.best_seen_at = at;
        }
        let path_point = PathPoint {
            at,
            bounding_box: point.bounding_box,
        };
        self.path.push(path_point);
        path_point
    }
}
