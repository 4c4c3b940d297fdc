//! Reads the demo footage through ffmpeg and runs the pipeline over it.

mod pipeline;

use std::ops::Range;
use std::path::{Path, PathBuf};
use std::process::Command;

pub use pipeline::{AnalyzedTrack, analyze_frames, get_frame_time, load_detector, read_frames};
use yardlight_protocol::ObjectKind;
use yardlight_vision::{ANALYSIS_FPS, Frame, FrameSize};

/// The analysis size of every demo clip.
pub const FRAME_SIZE: FrameSize = FrameSize {
    width: 640,
    height: 360,
};

/// Added to a start time, each of these samples other frames of a 15 fps demo clip.
pub const FRAME_PHASES_SECONDS: [f32; 3] = [0.0, 0.06, 0.13];

/// Gray at 30% brightness, with sensor noise.
pub const DARKNESS: &str = "hue=s=0,lutyuv=y=16+(val-16)*0.3,noise=c0s=6:c0f=t";

/// The frames of a demo clip between two times in seconds.
pub fn read_clip(name: &str, seconds: Range<f32>) -> Vec<Frame> {
    read_filtered_clip(name, seconds, "null")
}

/// Like `read_clip`, after the ffmpeg `filters`.
pub fn read_filtered_clip(name: &str, seconds: Range<f32>, filters: &str) -> Vec<Frame> {
    render_scene(
        &[(name, seconds)],
        &format!("fps={ANALYSIS_FPS},scale={FRAME_SIZE},{filters}"),
    )
}

/// Runs parts of demo clips through an ffmpeg filter graph that outputs analysis frames.
pub fn render_scene(inputs: &[(&str, Range<f32>)], filter_graph: &str) -> Vec<Frame> {
    let mut command = Command::new("ffmpeg");
    for (name, seconds) in inputs {
        command.args([
            "-ss",
            &seconds.start.to_string(),
            "-to",
            &seconds.end.to_string(),
        ]);
        command
            .args(["-threads", "1", "-i"])
            .arg(get_clip_path(name));
    }
    command.args([
        "-filter_complex_threads",
        "1",
        "-filter_complex",
        filter_graph,
    ]);
    read_frames(command, FRAME_SIZE)
}

/// The frame at `seconds`, repeated for `duration_seconds`, after the `filters`.
pub fn freeze_clip(name: &str, seconds: f32, duration_seconds: u32, filters: &str) -> Vec<Frame> {
    let freeze = format!("trim=end_frame=1,tpad=stop_mode=clone:stop_duration={duration_seconds}");
    read_filtered_clip(name, seconds..seconds + 0.4, &format!("{freeze},{filters}"))
}

pub fn read_frame(name: &str, seconds: f32) -> Frame {
    read_clip(name, seconds..seconds + 0.4).remove(0)
}

fn get_clip_path(name: &str) -> PathBuf {
    Path::new(env!("CARGO_MANIFEST_DIR")).join(format!("../../../dev/footage/{name}.mp4"))
}

/// The confirmed tracks of `frames`, in the order of their first reports.
pub fn find_tracks(frames: Vec<Frame>) -> Vec<AnalyzedTrack> {
    analyze_frames(&mut load_detector(), frames)
}

/// The tracks of `kind` that the server would deliver as an alert.
pub fn find_alerts(frames: Vec<Frame>, kind: ObjectKind) -> Vec<AnalyzedTrack> {
    let mut tracks = find_tracks(frames);
    tracks.retain(|track| {
        track.find_alert().is_some() && track.last_report().object_class.kind() == kind
    });
    tracks
}
