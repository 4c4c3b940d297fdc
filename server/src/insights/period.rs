use std::ops::Range;

use jiff::ToSpan;
use jiff::civil::Date;
use yardlight_protocol::Timestamp;

use crate::sites::SiteTimeZone;

/// Whole days of site time, of which the last is today.
pub struct Period {
    /// Oldest first.
    pub days: Vec<(Date, Range<Timestamp>)>,
    pub time_range: Range<Timestamp>,
    /// As many days before, up to the present time of day on the last, since today is incomplete.
    pub previous_time_range: Range<Timestamp>,
}

impl Period {
    pub fn ending_today(
        day_count: u8,
        time_zone: &SiteTimeZone,
        now: Timestamp,
    ) -> anyhow::Result<Self> {
        let length = i16::from(day_count).days();
        let site_time = now.to_zoned(time_zone).datetime();
        let end_date = site_time.date().tomorrow()?;
        let first_date = end_date - length;
        let find_midnight = |date: Date| time_zone.find_first_instant(date.into());

        let days = first_date
            .series(1.day())
            .take(day_count.into())
            .map(|date| Ok((date, find_midnight(date)?..find_midnight(date.tomorrow()?)?)))
            .collect::<anyhow::Result<_>>()?;
        Ok(Self {
            days,
            time_range: find_midnight(first_date)?..find_midnight(end_date)?,
            previous_time_range: find_midnight(first_date - length)?
                ..time_zone.find_first_instant(site_time - length)?,
        })
    }
}
