use garde::Validate;
use itertools::Itertools;
use jiff::civil::Weekday;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::sites::{BusinessHours, WallTime};

const DAYS_PER_WEEK: i8 = 7;

/// `[start, end)` in site time. An `end` before `start` is on the next day.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, Validate,
)]
#[garde(allow_unvalidated)]
#[schema(as = WeeklySlot)]
pub struct Slot {
    /// 0 is Sunday.
    #[garde(range(min = 0, max = 6))]
    #[schema(minimum = 0, maximum = 6)]
    pub weekday: i8,
    pub start: WallTime,
    #[garde(custom(WallTime::check_range_from(self.start)))]
    pub end: WallTime,
}

impl Slot {
    fn new(weekday: i8, start: WallTime, end: WallTime) -> Self {
        Self {
            weekday,
            start,
            end,
        }
    }

    fn split_at_midnight(self) -> Vec<Self> {
        if self.start <= self.end {
            return vec![self];
        }
        let next_weekday = (self.weekday + 1) % DAYS_PER_WEEK;
        vec![
            Self::new(self.weekday, self.start, WallTime::END_OF_DAY),
            Self::new(next_weekday, WallTime::START_OF_DAY, self.end),
        ]
    }
}

/// Sorted slots, of which none is empty, crosses midnight, or touches another one of its day.
#[derive(Clone, Debug, Default, PartialEq, Eq)]
pub struct WeeklySchedule(Vec<Slot>);

impl WeeklySchedule {
    /// Splits overnight slots at 24:00, and merges those that overlap or touch.
    pub fn from_slots(slots: impl IntoIterator<Item = Slot>) -> Self {
        let merged_slots = slots
            .into_iter()
            .flat_map(Slot::split_at_midnight)
            .filter(|slot| slot.start < slot.end)
            .sorted()
            .coalesce(|first, second| {
                if first.weekday == second.weekday && second.start <= first.end {
                    Ok(Slot {
                        end: first.end.max(second.end),
                        ..first
                    })
                } else {
                    Err((first, second))
                }
            });
        Self(merged_slots.collect())
    }

    /// A new site's schedule, which is armed whenever the business is closed.
    pub fn from_closed_hours(business_hours: &BusinessHours) -> Self {
        let open_slots = Weekday::Sunday
            .cycle_forward()
            .zip(0..DAYS_PER_WEEK)
            .filter_map(|(day, weekday)| {
                let hours = business_hours.get_opening_hours(day)?;
                Some(Slot::new(weekday, hours.open, hours.close))
            });
        Self::from_slots(open_slots).to_complement()
    }

    pub fn as_slots(&self) -> &[Slot] {
        &self.0
    }

    pub fn contains(&self, weekday: i8, time: WallTime) -> bool {
        self.0
            .iter()
            .any(|slot| slot.weekday == weekday && (slot.start..slot.end).contains(&time))
    }

    /// True if the week is always armed or never armed.
    pub fn is_constant(&self) -> bool {
        self.0.is_empty() || self.to_complement().0.is_empty()
    }

    /// The first start or end of a slot after `time`, or the end of the day.
    pub fn find_next_boundary(&self, weekday: i8, time: WallTime) -> WallTime {
        self.list_boundaries(weekday)
            .find(|boundary| *boundary > time)
            .unwrap_or(WallTime::END_OF_DAY)
    }

    fn list_boundaries(&self, weekday: i8) -> impl Iterator<Item = WallTime> {
        self.0
            .iter()
            .filter(move |slot| slot.weekday == weekday)
            .flat_map(|slot| [slot.start, slot.end])
    }

    fn to_complement(&self) -> Self {
        Self::from_slots((0..DAYS_PER_WEEK).flat_map(|weekday| {
            itertools::chain!(
                [WallTime::START_OF_DAY],
                self.list_boundaries(weekday),
                [WallTime::END_OF_DAY]
            )
            .tuples()
            .map(move |(start, end)| Slot::new(weekday, start, end))
        }))
    }
}
