//! A coarse picture of an object, which tells apart people whose paths cross.

use yardlight_protocol::BoundingBox;

use crate::frame::Frame;
use crate::images::Window;

const BAND_COUNT: usize = 6;
/// The central fraction of the box's width that is measured; the rest is mostly background.
const MEASURED_WIDTH: f32 = 0.5;
/// The weight of the latest detection in a track's appearance.
const APPEARANCE_SAMPLE_WEIGHT: f32 = 0.1;
/// Hue varies less with light and pose than brightness does, so it counts this many times more.
const HUE_WEIGHT: f32 = 3.0;

/// The mean color of each of the box's horizontal bands, from top to bottom.
#[derive(Clone, Copy)]
pub struct Appearance([[f32; 3]; BAND_COUNT]);

impl Appearance {
    pub fn measure(frame: &Frame, bounding_box: &BoundingBox) -> Self {
        let center = bounding_box.center();
        let column = BoundingBox::from_center(
            center,
            bounding_box.width * MEASURED_WIDTH,
            bounding_box.height,
        );
        let height = column.height / BAND_COUNT as f32;
        Self(std::array::from_fn(|index| {
            let band = BoundingBox {
                y: column.y + index as f32 * height,
                height,
                ..column
            };
            let image = frame.crop_to_rgb(Window::fit(&band, frame.size()));
            let [red, green, blue] = std::array::from_fn(|channel| {
                let sum: f32 = image.pixels().map(|pixel| f32::from(pixel[channel])).sum();
                sum / image.pixels().len() as f32
            });
            [
                green,
                (red - green) * HUE_WEIGHT,
                (blue - green) * HUE_WEIGHT,
            ]
        }))
    }

    pub fn blend(&mut self, sample: &Self) {
        for (value, sample) in self
            .0
            .as_flattened_mut()
            .iter_mut()
            .zip(sample.0.as_flattened())
        {
            *value += (sample - *value) * APPEARANCE_SAMPLE_WEIGHT;
        }
    }

    /// Returns 0 for equal appearances, and 1 for black against white.
    pub fn measure_difference(&self, other: &Self) -> f32 {
        let pairs = self.0.as_flattened().iter().zip(other.0.as_flattened());
        pairs.map(|(own, other)| (own - other).abs()).sum::<f32>() / (255.0 * BAND_COUNT as f32)
    }
}
