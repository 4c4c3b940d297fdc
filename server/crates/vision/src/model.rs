//! Everything that is specific to the detector model, NanoDet-g trained on COCO: the input and
//! output formats, the classes, and the subject size at which it works best.

use image::RgbImage;
use yardlight_protocol::{BoundingBox, ObjectClass};

use crate::classification::{Candidate, Label};

/// Recall is highest for a subject whose longer side is 48 to 100 input pixels. It drops below one
/// half around 150 and 300 pixels, where one output head hands over to the next.
pub const PREFERRED_SUBJECT_SIDE: f32 = 80.0;
/// Recall is high again at this size, at which the model also sees what a person carries.
pub const CLOSE_UP_SUBJECT_SIDE: f32 = 200.0;
/// A smaller subject is treated as this large, in frame pixels: more enlargement only adds blur.
pub const MIN_SUBJECT_SIDE: f32 = 40.0;

pub const INPUT_NAME: &str = "image";
/// Each output's name, and its cell size in input pixels.
pub const HEADS: [(&str, usize); 3] = [
    ("head_stride_8", 8),
    ("head_stride_16", 16),
    ("head_stride_32", 32),
];

pub const INPUT_SIDE_MULTIPLE: usize = 32;
const BGR_MEANS: [f32; 3] = [103.53, 116.28, 123.675];
const BGR_STANDARD_DEVIATIONS: [f32; 3] = [57.375, 57.12, 58.395];

/// An output has one logit per class, then one logit per distance bin for each of the four edges.
const CLASS_COUNT: usize = 80;
const DISTANCE_BIN_COUNT: usize = 11;

const LABELS_BY_CLASS_INDEX: [(usize, Label); 20] = [
    (0, Label::Object(ObjectClass::Person)),
    (1, Label::Bicycle),
    (2, Label::Object(ObjectClass::Car)),
    (3, Label::Object(ObjectClass::Motorcycle)),
    (5, Label::Object(ObjectClass::Bus)),
    (7, Label::Object(ObjectClass::Truck)),
    // On a commercial site, a moving airplane, train or boat is a road vehicle at an unusual angle.
    (4, Label::Object(ObjectClass::Car)),
    (6, Label::Object(ObjectClass::Truck)),
    (8, Label::Object(ObjectClass::Car)),
    (14, Label::Object(ObjectClass::Animal)), // bird
    (15, Label::Object(ObjectClass::Animal)), // cat
    (16, Label::Object(ObjectClass::Animal)), // dog
    (17, Label::Object(ObjectClass::Animal)), // horse
    (18, Label::Object(ObjectClass::Animal)), // sheep
    (19, Label::Object(ObjectClass::Animal)), // cow
    (21, Label::Object(ObjectClass::Animal)), // bear
    (24, Label::Bag),                         // backpack
    (26, Label::Bag),                         // handbag
    (28, Label::Bag),                         // suitcase
    (67, Label::CellPhone),
];

/// Normalized BGR planes, padded with zeros on the right and at the bottom.
pub struct Input {
    pub width: usize,
    pub height: usize,
    pub values: Vec<f32>,
}

pub fn encode_input(image: &RgbImage) -> Input {
    let image_width = image.width() as usize;
    let width = image_width.next_multiple_of(INPUT_SIDE_MULTIPLE);
    let height = (image.height() as usize).next_multiple_of(INPUT_SIDE_MULTIPLE);
    let (pixels, _) = image.as_raw().as_chunks::<3>();
    let mut values = vec![0.0; 3 * width * height];
    for (channel, plane) in values.chunks_exact_mut(width * height).enumerate() {
        let (mean, scale) = (BGR_MEANS[channel], 1.0 / BGR_STANDARD_DEVIATIONS[channel]);
        for (row, image_row) in plane
            .chunks_exact_mut(width)
            .zip(pixels.chunks_exact(image_width))
        {
            for (value, rgb) in row.iter_mut().zip(image_row) {
                *value = (f32::from(rgb[2 - channel]) - mean) * scale;
            }
        }
    }
    Input {
        width,
        height,
        values,
    }
}

/// Decodes one output, whose layout is channel, row, column.
pub fn decode_head(output: &[f32], stride: usize, input: &Input, min_score: f32) -> Vec<Candidate> {
    let column_count = input.width / stride;
    let cell_count = column_count * (input.height / stride);
    let min_logit = (min_score / (1.0 - min_score)).ln();
    let decode_box = |cell: usize| {
        let [left, top, right, bottom] = std::array::from_fn(|edge| {
            let first_channel = CLASS_COUNT + edge * DISTANCE_BIN_COUNT;
            decode_distance(std::array::from_fn(|bin| {
                output[(first_channel + bin) * cell_count + cell]
            }))
        });
        let x = (cell % column_count) as f32 + 0.5;
        let y = (cell / column_count) as f32 + 0.5;
        BoundingBox::from_edges(x - left, y - top, x + right, y + bottom)
            .scale(stride as f32, stride as f32)
    };

    let mut candidates = Vec::new();
    for (class_index, label) in LABELS_BY_CLASS_INDEX {
        let logits = &output[class_index * cell_count..][..cell_count];
        for (cell, &logit) in logits.iter().enumerate() {
            if logit >= min_logit {
                candidates.push(Candidate {
                    label,
                    score: 1.0 / (1.0 + (-logit).exp()),
                    bounding_box: decode_box(cell),
                });
            }
        }
    }
    candidates
}

/// Returns the distance in cells: the expected bin index under the softmax of `logits`.
fn decode_distance(logits: [f32; DISTANCE_BIN_COUNT]) -> f32 {
    let weights = logits.map(f32::exp);
    let weighted_bins = weights
        .iter()
        .enumerate()
        .map(|(bin, weight)| bin as f32 * weight);
    weighted_bins.sum::<f32>() / weights.iter().sum::<f32>()
}
