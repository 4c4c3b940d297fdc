//! Scenes in which light, weather or a fixed object could cause a false alert or hide a real one.

use std::sync::LazyLock;

use yardlight_protocol::ObjectKind;
use yardlight_vision::Frame;

use crate::support::{
    DARKNESS, find_alerts, freeze_clip, load_detector, read_clip, read_filtered_clip, render_scene,
};

/// Builds a filter that adds light to the picture. `brightness` is an expression of the time `T`
/// and of `X` and `Y` on a 160x90 grid.
fn add_light(brightness: &str, blend_expression: &str) -> String {
    format!(
        "split[scene][copy];[copy]scale=160x90,geq=lum='{brightness}':cb=128:cr=128,scale=640x360[light];\
         [scene][light]lut2=c0='min(235,{blend_expression})'"
    )
}

/// Dims the scene, and moves a beam across it every 3 s that makes it five times as bright.
fn sweep_headlights() -> String {
    add_light(
        "255*exp(-pow((X+30-mod(T,3)*75)/18,2))",
        "16+(x-16)*(0.35+y/180)",
    )
}

/// Infrared, with bright streaks of rain in new places in each frame.
fn add_infrared_rain() -> String {
    let is_drop = "lt(mod(abs(sin(X*12.99+floor((Y+X*3)/7)*78.23+N*3.7))*43758,1),0.02)";
    format!("hue=s=0,{}", add_light(&format!("110*{is_drop}"), "x+y"))
}

/// Infrared, with a blurred insect that flies close to the lens.
fn add_infrared_insect() -> String {
    let blob = "255*exp(-pow((X-80-70*sin(T*2.3))/4,2)-pow((Y-45-35*sin(T*3.7))/9,2))";
    format!("hue=s=0,{}", add_light(blob, "x+y"))
}

/// Infrared, with drifting banks of fog that halve the contrast.
fn add_infrared_fog() -> String {
    let banks = "70+35*sin(X/13+T*1.5+sin(Y/9))+25*sin(Y/7-T*2+X/31)";
    format!("hue=s=0,{}", add_light(banks, "x/2+y"))
}

fn find_alert_seconds(frames: Vec<Frame>, kind: ObjectKind) -> Vec<f32> {
    let alerts = find_alerts(frames, kind)
        .into_iter()
        .filter_map(|track| track.find_alert());
    alerts
        .map(|(at, _)| at.as_millis() as f32 / 1000.0)
        .collect()
}

/// The red car stands in the lot: headlights sweep it twice, then a walker close to the camera
/// passes in front of it. The walker is cut out of another clip by his difference from its start.
static PARKED_CAR_NUISANCES: LazyLock<Vec<Frame>> = LazyLock::new(|| {
    let occlusion = render_scene(
        &[
            ("north-lot-red-car", 10.0..10.4),
            ("loading-dock-person", 11.0..17.0),
            ("loading-dock-person", 0.0..0.4),
        ],
        "[0]fps=5,scale=640x360,trim=end_frame=1,tpad=stop_mode=clone:stop_duration=6[lot];\
         [1]fps=5,crop=320:180:260:200,format=gbrp,split[walker][copy];\
         [2]fps=5,crop=320:180:260:200,format=gbrp[dock];\
         [copy][dock]blend=all_mode=difference,format=gray,lut=c0='255*gt(val,14)',dilation,erosion[mask];\
         [walker][mask]alphamerge,scale=640x360[cutout];[lot][cutout]overlay=y=30",
    );
    [
        freeze_clip("north-lot-red-car", 10.0, 6, &sweep_headlights()),
        occlusion,
    ]
    .concat()
});

#[test]
fn car_that_parks_and_is_then_lit_and_hidden_alerts_once() {
    let arrival = read_clip("north-lot-red-car", 5.0..10.2);
    let rest = vec![arrival.last().unwrap().clone(); 150];
    // The nuisances come once while the car's track is open, and once after it has closed.
    let frames = [
        arrival,
        PARKED_CAR_NUISANCES.clone(),
        rest,
        PARKED_CAR_NUISANCES.clone(),
    ]
    .concat();
    assert_eq!(find_alert_seconds(frames, ObjectKind::Vehicle).len(), 1);
}

#[test]
fn parked_cars_that_are_lit_and_hidden_after_a_restart_do_not_alert() {
    assert_eq!(
        find_alert_seconds(PARKED_CAR_NUISANCES.clone(), ObjectKind::Vehicle),
        [0.0; 0]
    );
}

#[test]
fn parked_cars_seen_by_a_shaking_camera_do_not_alert() {
    let shake = "crop=624:344:8+3*sin(t*9):8+3*sin(t*7):exact=1,scale=640x360";
    let frames = freeze_clip("north-lot-red-car", 10.0, 6, shake);
    assert_eq!(find_alert_seconds(frames, ObjectKind::Vehicle), [0.0; 0]);
}

#[test]
fn car_parked_since_startup_that_pulls_out_slowly_in_the_dark_alerts_once_within_3_seconds() {
    // After 4 s at rest, the car moves at a sixth of its speed: about half a meter a second.
    let filters = format!(
        "setpts=6*PTS,fps=5,scale=640x360,tpad=start_mode=clone:start_duration=4,{DARKNESS}"
    );
    for name in ["north-lot-red-car", "front-gate-white-car"] {
        let alert_seconds = find_alert_seconds(
            render_scene(&[(name, 9.5..11.0)], &filters),
            ObjectKind::Vehicle,
        );
        assert!(
            matches!(alert_seconds[..], [4.0..=7.0]),
            "{name}: {alert_seconds:?}"
        );
    }
}

#[test]
fn car_behind_a_fence_alerts() {
    let fence = "drawgrid=w=30:h=400:t=3:c=white";
    let frames = read_filtered_clip("front-gate-white-car", 4.0..13.0, fence);
    assert!(!find_alerts(frames, ObjectKind::Vehicle).is_empty());
}

#[test]
fn car_behind_dense_bars_is_confirmed_by_its_travel() {
    // The bars keep the edges in the car's box unchanged, so only its steady travel confirms it.
    let fence = "drawgrid=w=24:h=400:t=4:c=black";
    let frames = read_filtered_clip("north-lot-red-car", 5.0..11.0, fence);
    assert!(!find_alerts(frames, ObjectKind::Vehicle).is_empty());
}

#[test]
fn car_that_is_as_faint_as_the_noise_alerts() {
    let filters = "hue=s=0,lutyuv=y=16+(val-16)*0.04,noise=c0s=4:c0f=t";
    let frames = read_filtered_clip("front-gate-white-car", 8.0..10.0, filters);
    assert_eq!(find_alerts(frames, ObjectKind::Vehicle).len(), 1);
}

#[test]
fn fixed_figure_in_fog_and_heavy_noise_does_not_alert() {
    let darkness = "lutyuv=y=16+(val-16)*0.3,noise=c0s=14:c0f=t";
    let filters = format!("{},{darkness}", add_infrared_fog());
    let frames = freeze_clip("loading-dock-person", 14.0, 4, &filters);
    assert_eq!(find_alert_seconds(frames, ObjectKind::Person), [0.0; 0]);
}

#[test]
fn fixed_figure_that_scores_as_a_person_does_not_alert_in_10_minutes() {
    let freeze_figure = |filters: &str| freeze_clip("loading-dock-person", 14.0, 3, filters);
    let still_frame = freeze_figure("null").remove(0);
    let figure = load_detector().detect(&still_frame.to_rgb(), 0.75).unwrap()[0];
    assert_eq!(figure.class.kind(), ObjectKind::Person);

    let nuisances = [
        sweep_headlights(),
        add_infrared_rain(),
        add_infrared_insect(),
        add_infrared_fog(),
    ];
    let frames =
        nuisances.map(|filters| [vec![still_frame.clone(); 735], freeze_figure(&filters)].concat());
    assert_eq!(
        find_alert_seconds(frames.concat(), ObjectKind::Person),
        [0.0; 0]
    );
}

/// The walker comes into view at 6 s.
fn assert_only_the_walker_alerts(filters: &str) {
    let frames = read_filtered_clip("loading-dock-person", 0.0..11.0, filters);
    let alert_seconds = find_alert_seconds(frames, ObjectKind::Person);
    assert!(
        matches!(alert_seconds[..], [6.0..=9.0]),
        "{alert_seconds:?}"
    );
}

#[test]
fn infrared_rain_alerts_only_for_the_walker() {
    assert_only_the_walker_alerts(&add_infrared_rain());
}

#[test]
fn infrared_insect_alerts_only_for_the_walker() {
    assert_only_the_walker_alerts(&add_infrared_insect());
}

#[test]
fn infrared_fog_alerts_only_for_the_walker() {
    assert_only_the_walker_alerts(&add_infrared_fog());
}

#[test]
fn sensor_noise_in_the_dark_alerts_only_for_the_walker() {
    assert_only_the_walker_alerts(DARKNESS);
}
