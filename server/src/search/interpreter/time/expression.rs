//! The syntax tree of a time phrase. It holds no dates yet.

use jiff::civil::Weekday;

use super::HolidayDate;
use super::clock::ClockTime;

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Unit {
    Minute,
    Hour,
    Day,
    Night,
    Weekday(Weekday),
    Weekend,
    Week,
    Month,
    Year,
}

#[derive(Clone, Debug, PartialEq)]
pub enum Period {
    Today,
    /// The latest finished night.
    LastNight,
    /// The window of the previous question.
    Previous,
    Weekday(Weekday),
    Date {
        year: Option<i16>,
        month: Option<i8>,
        day: i8,
    },
    Month {
        year: Option<i16>,
        month: i8,
    },
    Holiday(HolidayDate),
    /// The last `count` units up to now.
    Rolling {
        count: i16,
        unit: Unit,
    },
    /// The unit that is `count` units after the one that contains `anchor`. "Last week" is
    /// -1 week from today.
    Offset {
        count: i16,
        unit: Unit,
        anchor: Box<Period>,
    },
    /// The previous window, moved by `count` units.
    Shifted {
        count: i16,
        unit: Unit,
    },
}

impl Period {
    pub fn offset_by(self, count: i16, unit: Unit) -> Self {
        Self::Offset {
            count,
            unit,
            anchor: Box::new(self),
        }
    }

    fn refers_to_previous_window(&self) -> bool {
        match self {
            Self::Previous | Self::Shifted { .. } => true,
            Self::Offset { anchor, .. } => anchor.refers_to_previous_window(),
            _ => false,
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum DayPart {
    EarlyMorning,
    Morning,
    Lunch,
    Afternoon,
    Daytime,
    Evening,
    Night,
    /// A night that is the latest finished one, unless a day is named.
    Overnight,
}

impl DayPart {
    /// Returns the start and end in hours after the day's midnight.
    pub fn get_hours(self) -> (i16, i16) {
        match self {
            Self::EarlyMorning => (0, 9),
            Self::Morning => (6, 12),
            Self::Lunch => (11, 14),
            Self::Afternoon => (12, 18),
            Self::Daytime => (6, 18),
            Self::Evening => (18, 22),
            Self::Night | Self::Overnight => (18, 30),
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum TimeOfDay {
    Clock(ClockTime),
    Opening,
    Closing,
    MinutesAgo(u32),
    /// The wall-clock times of the previous window.
    Same,
}

/// Such as "friday night at 11". At least one field is set.
#[derive(Clone, Debug, Default, PartialEq)]
pub struct Moment {
    pub period: Option<Period>,
    pub day_part: Option<DayPart>,
    pub time: Option<TimeOfDay>,
}

impl Moment {
    fn refers_to_previous_window(&self) -> bool {
        self.time == Some(TimeOfDay::Same)
            || self
                .period
                .as_ref()
                .is_some_and(Period::refers_to_previous_window)
    }
}

#[derive(Clone, Debug, PartialEq)]
pub enum TimeExpression {
    During(Moment),
    Since(Moment),
    After(Moment),
    Before(Moment),
    Between(Moment, Moment),
}

impl TimeExpression {
    pub fn refers_to_previous_window(&self) -> bool {
        let (Self::During(moment)
        | Self::Since(moment)
        | Self::After(moment)
        | Self::Before(moment)
        | Self::Between(moment, _)) = self;
        moment.refers_to_previous_window()
    }
}
