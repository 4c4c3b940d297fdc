use yardlight_protocol::{StreamKind, TimeSpan, Timestamp};
use yardlight_server::clips::{ClipEvent, ClipPlan, ClipQueue, ClipRange, plan_clip};

use super::fixture::{SECOND, build_ended_alert};

fn at_second(seconds: u32) -> Timestamp {
    Timestamp::MIN + SECOND * seconds
}

fn build_range(stream: StreamKind, from: u32, to: u32) -> ClipRange {
    ClipRange {
        stream,
        span: TimeSpan {
            from: at_second(from),
            to: at_second(to),
        },
        is_provisional: false,
    }
}

fn build_open_alert() -> ClipEvent {
    ClipEvent {
        has_ended: false,
        ..build_ended_alert(at_second(100))
    }
}

/// For an open alert from second 100 on, whose stored clip starts at second 95.
fn plan_longer_clip(
    clip_end_second: u32,
    last_seen_second: u32,
    now_second: u32,
) -> Option<ClipPlan> {
    let event = ClipEvent {
        last_seen_at: at_second(last_seen_second),
        ..build_open_alert()
    };
    let previous = build_range(StreamKind::Main, 95, clip_end_second);
    plan_clip(event, Some(previous), at_second(now_second))
}

#[test]
fn first_clip_of_an_alert_waits_until_its_subject_is_on_disk() {
    let plan = plan_clip(build_open_alert(), None, at_second(100)).unwrap();

    assert_eq!(plan.due_at, at_second(101) + SECOND / 2);
}

#[test]
fn first_clip_of_an_alert_runs_to_the_present_in_its_own_queue() {
    let plan = plan_clip(build_open_alert(), None, at_second(102)).unwrap();

    assert_eq!(
        (plan.range, plan.queue),
        (
            build_range(StreamKind::Main, 95, 102),
            ClipQueue::FirstAlertClip
        )
    );
}

#[test]
fn first_clip_of_a_late_alert_is_short() {
    let plan = plan_clip(build_open_alert(), None, at_second(160)).unwrap();

    assert_eq!(plan.range, build_range(StreamKind::Main, 95, 105));
}

#[test]
fn open_event_is_requested_again_when_its_length_has_doubled() {
    let plan = plan_longer_clip(115, 116, 116).unwrap();

    assert_eq!(plan.due_at, at_second(135));
}

#[test]
fn clip_of_a_subject_that_has_left_waits_for_its_last_video() {
    let plan = plan_longer_clip(102, 106, 109).unwrap();

    assert_eq!(plan.due_at, at_second(112));
}

#[test]
fn late_reports_postpone_a_longer_clip_by_at_most_5_s() {
    let plan = plan_longer_clip(102, 111, 114).unwrap();

    assert_eq!(plan.due_at, at_second(114));
}

#[test]
fn open_event_needs_nothing_once_its_clip_has_the_video_after_the_last_detection() {
    assert_eq!(plan_longer_clip(111, 106, 112), None);
}

/// The gateway answered a request for the whole clip with video up to second 113 of 115.
fn plan_after_short_answer(requested_at: Timestamp) -> Option<ClipPlan> {
    let range = build_range(StreamKind::Main, 95, 115);
    let previous = range.with_answer(requested_at, Some(at_second(113)));
    plan_clip(build_open_alert(), Some(previous), requested_at)
}

#[test]
fn clip_that_lacks_its_newest_video_is_requested_again_10_s_after_its_end() {
    let plan = plan_after_short_answer(at_second(116)).unwrap();

    assert_eq!(plan.due_at, at_second(125));
}

#[test]
fn clip_that_is_still_short_10_s_after_its_end_is_complete() {
    assert_eq!(plan_after_short_answer(at_second(125)), None);
}

#[test]
fn longer_clip_of_an_alert_reported_after_an_outage_ends_with_the_alert() {
    let plan = plan_longer_clip(105, 110, 10_000).unwrap();

    assert_eq!(plan.range, build_range(StreamKind::Main, 95, 115));
}

#[test]
fn background_clip_of_an_event_reported_after_an_outage_ends_with_the_event() {
    let event = ClipEvent {
        is_alert: false,
        ..build_open_alert()
    };

    let plan = plan_clip(event, None, at_second(10_000)).unwrap();

    assert_eq!(plan.range, build_range(StreamKind::Sub, 95, 115));
}

#[test]
fn ended_event_waits_for_the_video_after_it() {
    let plan = plan_clip(build_ended_alert(at_second(100)), None, at_second(111)).unwrap();

    assert_eq!(
        (plan.range, plan.due_at),
        (build_range(StreamKind::Main, 95, 115), at_second(116))
    );
}

#[test]
fn complete_clip_needs_nothing() {
    let previous = build_range(StreamKind::Main, 95, 115);

    assert_eq!(
        plan_clip(
            build_ended_alert(at_second(100)),
            Some(previous),
            at_second(200)
        ),
        None
    );
}

#[test]
fn event_that_did_not_alert_uses_the_substream_in_the_background() {
    let event = ClipEvent {
        is_alert: false,
        ..build_open_alert()
    };

    let plan = plan_clip(event, None, at_second(105)).unwrap();

    assert_eq!(
        (plan.range.stream, plan.queue),
        (StreamKind::Sub, ClipQueue::Background)
    );
}

#[test]
fn substream_clip_is_replaced_when_the_event_alerts() {
    let previous = build_range(StreamKind::Sub, 95, 115);

    let plan = plan_clip(
        build_ended_alert(at_second(100)),
        Some(previous),
        at_second(200),
    )
    .unwrap();

    assert_eq!(plan.range, build_range(StreamKind::Main, 95, 115));
}
