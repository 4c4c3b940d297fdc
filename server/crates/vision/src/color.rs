//! Names the color of a vehicle's paint or a person's upper clothing.

use std::collections::BTreeMap;

use image::{Rgb, RgbImage};
use yardlight_protocol::{BoundingBox, Color, ObjectKind};

use crate::classification::Detection;
use crate::frame::Frame;
use crate::images::Window;
use crate::statistics::select_quantile;

/// The measured part of a box, in fractions of the box.
const PAINT_AREA: BoundingBox = BoundingBox {
    x: 0.15,
    y: 0.15,
    width: 0.7,
    height: 0.7,
};
const UPPER_CLOTHING_AREA: BoundingBox = BoundingBox {
    x: 0.3,
    y: 0.2,
    width: 0.4,
    height: 0.3,
};

const MIN_COLORED_SATURATION: f32 = 0.35;
const MIN_COLORED_CHROMA: f32 = 25.0;
/// With fewer colored pixels than this, the object is white, gray or black.
const MIN_COLORED_FRACTION: f32 = 0.3;
/// A high quantile skips windows, tires and shadows.
const BRIGHTNESS_QUANTILE: f32 = 0.8;
const MIN_WHITE_BRIGHTNESS: f32 = 160.0;
const MIN_GRAY_BRIGHTNESS: f32 = 100.0;
/// Brown is dark orange.
const MIN_ORANGE_BRIGHTNESS: f32 = 140.0;

/// A frame whose chroma planes each span less than this is monochrome, even if it is tinted.
const MIN_CHROMA_RANGE: f32 = 4.0;
const CHROMA_OUTLIER_FRACTION: f32 = 0.005;
const CHROMA_SAMPLING_STEP: usize = 53;

/// Returns `None` for an animal, and in a monochrome frame, as under infrared.
pub fn measure_color(frame: &Frame, detection: &Detection) -> Option<Color> {
    let area = match detection.class.kind() {
        ObjectKind::Vehicle => PAINT_AREA,
        ObjectKind::Person => UPPER_CLOTHING_AREA,
        ObjectKind::Animal => return None,
    };
    if is_monochrome(frame) {
        return None;
    }
    let area = Window::fit(&detection.bounding_box, frame.size()).to_pixels(&area);
    Some(name_color(
        &frame.crop_to_rgb(Window::fit(&area, frame.size())),
    ))
}

fn is_monochrome(frame: &Frame) -> bool {
    let (u_plane, v_plane) = frame.chroma();
    [u_plane, v_plane].iter().all(|plane| {
        let samples = plane.iter().step_by(CHROMA_SAMPLING_STEP);
        let mut values: Vec<f32> = samples.map(|&value| f32::from(value)).collect();
        let lowest = select_quantile(&mut values, CHROMA_OUTLIER_FRACTION);
        let highest = select_quantile(&mut values, 1.0 - CHROMA_OUTLIER_FRACTION);
        highest - lowest < MIN_CHROMA_RANGE
    })
}

fn name_color(image: &RgbImage) -> Color {
    let pixels: Vec<Hsv> = image.pixels().map(Hsv::from).collect();
    let mut pixel_counts = BTreeMap::<Color, usize>::new();
    for pixel in pixels.iter().filter(|pixel| pixel.is_colored()) {
        *pixel_counts.entry(pixel.name_hue()).or_default() += 1;
    }
    let colored_fraction = pixel_counts.values().sum::<usize>() as f32 / pixels.len() as f32;
    if colored_fraction >= MIN_COLORED_FRACTION
        && let Some((&color, _)) = pixel_counts.iter().max_by_key(|&(_, count)| count)
    {
        return color;
    }
    let mut values: Vec<f32> = pixels.iter().map(|pixel| pixel.value).collect();
    match select_quantile(&mut values, BRIGHTNESS_QUANTILE) {
        MIN_WHITE_BRIGHTNESS.. => Color::White,
        MIN_GRAY_BRIGHTNESS.. => Color::Gray,
        _ => Color::Black,
    }
}

struct Hsv {
    hue_degrees: f32,
    /// From 0 to 255, like `value`.
    chroma: f32,
    value: f32,
}

impl From<&Rgb<u8>> for Hsv {
    fn from(pixel: &Rgb<u8>) -> Self {
        let [red, green, blue] = pixel.0.map(f32::from);
        let value = red.max(green).max(blue);
        let chroma = value - red.min(green).min(blue);
        let (base_degrees, difference) = if value == red {
            (0.0, green - blue)
        } else if value == green {
            (120.0, blue - red)
        } else {
            (240.0, red - green)
        };
        let hue_degrees = (base_degrees + 60.0 * difference / chroma.max(1.0)).rem_euclid(360.0);
        Self {
            hue_degrees,
            chroma,
            value,
        }
    }
}

impl Hsv {
    fn is_colored(&self) -> bool {
        self.chroma > MIN_COLORED_CHROMA && self.chroma > MIN_COLORED_SATURATION * self.value
    }

    fn name_hue(&self) -> Color {
        match self.hue_degrees {
            15.0..42.0 if self.value < MIN_ORANGE_BRIGHTNESS => Color::Brown,
            15.0..42.0 => Color::Orange,
            42.0..70.0 => Color::Yellow,
            70.0..175.0 => Color::Green,
            175.0..290.0 => Color::Blue,
            _ => Color::Red,
        }
    }
}
