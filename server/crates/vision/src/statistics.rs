//! Summary statistics. Each returns 0 for an empty input.

pub fn compute_mean(values: &[f32]) -> f32 {
    values.iter().sum::<f32>() / values.len().max(1) as f32
}

pub fn compute_standard_deviation(values: &[f32]) -> f32 {
    let mean = compute_mean(values);
    let squared_error: f32 = values.iter().map(|value| (value - mean).powi(2)).sum();
    (squared_error / values.len().max(1) as f32).sqrt()
}

/// Returns the value below which `fraction` (0 to 1) of `values` lie. Reorders `values`.
pub fn select_quantile(values: &mut [f32], fraction: f32) -> f32 {
    let Some(last_index) = values.len().checked_sub(1) else {
        return 0.0;
    };
    let index = (last_index as f32 * fraction).round() as usize;
    *values.select_nth_unstable_by(index, f32::total_cmp).1
}

/// Returns `from` at a `weight` of 0, and `to` at 1.
pub fn interpolate(from: f32, to: f32, weight: f32) -> f32 {
    from + (to - from) * weight
}
