//! Runs the gateway's analysis and the server's event and verification code over a video file, as
//! a camera with the default rule at a site that is armed and closed. Prints one JSON line per event.

use std::collections::{BTreeSet, HashMap};
use std::path::PathBuf;

use clap::Parser;
use serde::Serialize;
use yardlight_gateway::analysis::analyze_video_file;
use yardlight_protocol::{Timestamp, TrackId};
use yardlight_server::alert_rules::AlertRule;
use yardlight_server::arming::{Schedule, WeeklySchedule};
use yardlight_server::events::{
    AiVerdict, EventBuilder, EventId, EventType, RuleContext, describe_event, mark_groups,
};
use yardlight_server::sites::BusinessHours;
use yardlight_server::tracks::Track;
use yardlight_server::verification::VerificationOutcome;
use yardlight_vision::{Crop, Detector, TrackUpdate, disable_telemetry, verify_crops};

/// The time that the file's first frame is given.
const START_TIME: Timestamp = Timestamp::MIN;

#[derive(Parser)]
struct Arguments {
    video: PathBuf,
    #[arg(long, env = "YARDLIGHT_MODEL_PATH", default_value = env!("YARDLIGHT_MODEL_PATH"))]
    model_path: PathBuf,
    #[arg(
        long,
        env = "YARDLIGHT_ONNX_RUNTIME_PATH",
        default_value = env!("YARDLIGHT_ONNX_RUNTIME_PATH")
    )]
    onnx_runtime_path: PathBuf,
    /// Also print each event's `aiNote`
    #[arg(long)]
    notes: bool,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct EventLine {
    #[serde(rename = "type")]
    event_type: EventType,
    ai_verdict: AiVerdict,
    labels: Vec<String>,
    start_seconds: f64,
    /// When the event became deliverable, or else when it was rejected.
    verdict_seconds: Option<f64>,
    end_seconds: f64,
    #[serde(skip_serializing_if = "Option::is_none")]
    ai_note: Option<String>,
}

/// Keeps in memory what the server keeps in its database.
struct Analysis<'a> {
    builder: EventBuilder<'a>,
    tracks: HashMap<TrackId, Track>,
    event_tracks: HashMap<EventId, BTreeSet<TrackId>>,
    /// The first time at which an event had a deliverable (true) or a rejected (false) verdict.
    verdict_times: HashMap<(EventId, bool), Timestamp>,
}

impl<'a> Analysis<'a> {
    fn new(rules: &'a RuleContext) -> Self {
        Self {
            builder: EventBuilder::new(rules, Vec::new()),
            tracks: HashMap::new(),
            event_tracks: HashMap::new(),
            verdict_times: HashMap::new(),
        }
    }

    fn apply_update(&mut self, detector: &mut Detector, update: &TrackUpdate, at: Timestamp) {
        let track_id = update.report.track_id;
        let stored_track = self.tracks.remove(&track_id);
        let mut track = stored_track.unwrap_or_else(|| Track::new(&update.report));
        let may_have_predecessor = track.may_have_predecessor();
        let points = track.apply_report(&update.report);
        if may_have_predecessor {
            track.continue_visit(self.tracks.values());
        }
        for point in points {
            for event_id in self.builder.add_detection(&mut track, point, at) {
                let track_ids = self.event_tracks.entry(event_id).or_default();
                track_ids.insert(track_id);
            }
        }
        if track.summary.needs_verification() && !update.crop_jpegs.is_empty() {
            let outcome = verify_update(detector, &track, update);
            track.summary.apply_outcome(outcome);
        }
        self.builder.apply_verdict(&mut track);
        self.tracks.insert(track_id, track);

        for event in self.builder.as_events() {
            if event.verdict != AiVerdict::Pending {
                let key = (event.id, event.verdict.is_deliverable());
                self.verdict_times.entry(key).or_insert(at);
            }
        }
    }

    fn into_lines(mut self, has_notes: bool) -> Vec<EventLine> {
        let to_seconds = |at: Timestamp| at.duration_since(START_TIME).as_millis() as f64 / 1000.0;
        let events = self.builder.take_ended_events(Timestamp::MAX);
        let lines = events.iter().map(|event| {
            let track_ids = self.event_tracks[&event.id].iter();
            let mut tracks: Vec<_> = track_ids
                .map(|id| self.tracks[id].summary.clone())
                .collect();
            mark_groups(&mut tracks);
            let description = describe_event(event, &tracks);
            let verdict_key = (event.id, event.verdict.is_deliverable());
            EventLine {
                event_type: event.event_type,
                ai_verdict: event.verdict,
                labels: description.labels,
                start_seconds: to_seconds(event.started_at),
                verdict_seconds: self
                    .verdict_times
                    .get(&verdict_key)
                    .copied()
                    .map(to_seconds),
                end_seconds: to_seconds(event.last_seen_at),
                ai_note: has_notes.then_some(description.note),
            }
        });
        lines.collect()
    }
}

fn verify_update(
    detector: &mut Detector,
    track: &Track,
    update: &TrackUpdate,
) -> VerificationOutcome {
    let crops: Vec<_> = std::iter::zip(&update.crop_jpegs, &update.report.crops)
        .map(|(jpeg, metadata)| Crop {
            jpeg,
            bounding_box: metadata.bounding_box,
        })
        .collect();
    match verify_crops(detector, track.summary.object_class.kind(), &crops) {
        Ok(verification) => verification.verdict.into(),
        Err(_) => VerificationOutcome::Failed,
    }
}

/// A site without business hours is always closed and always armed.
fn create_default_rules() -> anyhow::Result<RuleContext> {
    let business_hours = BusinessHours::default();
    Ok(RuleContext {
        rule: AlertRule::default(),
        schedule: Schedule {
            time_zone: "UTC".parse()?,
            week: WeeklySchedule::from_closed_hours(&business_hours),
            business_hours,
            exceptions: Vec::new(),
        },
        is_plan_inactive: false,
    })
}

#[tokio::main(flavor = "current_thread")]
async fn print_events(arguments: Arguments) -> anyhow::Result<()> {
    let mut detector = Detector::load(&arguments.model_path, &arguments.onnx_runtime_path)?;
    let ffmpeg_path = "ffmpeg".as_ref();
    let updates =
        analyze_video_file(ffmpeg_path, &arguments.video, &mut detector, START_TIME).await?;
    let rules = create_default_rules()?;
    let mut analysis = Analysis::new(&rules);
    for (at, update) in &updates {
        analysis.apply_update(&mut detector, update, *at);
    }
    for line in analysis.into_lines(arguments.notes) {
        println!("{}", serde_json::to_string(&line)?);
    }
    Ok(())
}

fn main() -> anyhow::Result<()> {
    disable_telemetry();
    print_events(Arguments::parse())
}
