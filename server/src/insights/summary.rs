//! Adds quarter hours of UTC up to the days and hours of site time.

use jiff::civil::Date;
use jiff::tz::TimeZone;
use serde::Serialize;
use utoipa::ToSchema;
use yardlight_protocol::Timestamp;

use super::counts::{Bucket, TypeCounts};
use super::period::Period;

#[derive(Serialize, ToSchema)]
pub struct DayActivity {
    #[schema(value_type = String, format = Date)]
    date: Date,
    from: Timestamp,
    /// Exclusive.
    to: Timestamp,
    counts: TypeCounts,
}

pub fn count_by_day(buckets: &[Bucket], period: &Period) -> Vec<DayActivity> {
    let mut days: Vec<_> = period
        .days
        .iter()
        .map(|(date, time_range)| DayActivity {
            date: *date,
            from: time_range.start,
            to: time_range.end,
            counts: TypeCounts::default(),
        })
        .collect();
    for bucket in buckets {
        let index = days.partition_point(|day| day.to.as_millis() <= bucket.start_millis);
        days[index].counts += bucket.counts;
    }
    days
}

/// The first index is the weekday, from Sunday. An hour that occurs twice is one cell.
pub fn count_by_weekday_and_hour(buckets: &[Bucket], time_zone: &TimeZone) -> [[i64; 24]; 7] {
    let mut counts = [[0; 24]; 7];
    for bucket in buckets {
        let site_time = time_zone.to_datetime(Timestamp::from_millis(bucket.start_millis).into());
        let weekday = site_time.weekday().to_sunday_zero_offset();
        counts[weekday as usize][site_time.hour() as usize] += bucket.counts.get_total();
    }
    counts
}
