use jiff::civil::Time;
use yardlight_protocol::Timestamp;

use super::WeeklySchedule;
use crate::sites::{BusinessHours, SiteTimeZone};

/// What an exception sets during `[starts_at, ends_at)`.
#[derive(Clone, Copy, Debug)]
pub struct ExceptionPeriod {
    pub starts_at: Timestamp,
    pub ends_at: Timestamp,
    pub armed: bool,
    pub is_business_closed: bool,
}

impl ExceptionPeriod {
    pub fn contains(&self, at: Timestamp) -> bool {
        (self.starts_at..self.ends_at).contains(&at)
    }
}

/// Everything that decides whether one site is armed.
#[derive(Clone, Debug)]
pub struct Schedule {
    pub time_zone: SiteTimeZone,
    pub business_hours: BusinessHours,
    pub week: WeeklySchedule,
    /// In creation order.
    pub exceptions: Vec<ExceptionPeriod>,
}

impl Schedule {
    /// The most recently created exception that contains `at` decides; without one, the week does.
    pub fn is_armed(&self, at: Timestamp) -> bool {
        if let Some(exception) = self.find_exception(at) {
            return exception.armed;
        }
        let site_time = at.to_zoned(&self.time_zone);
        let weekday = site_time.weekday().to_sunday_zero_offset();
        self.week.contains(weekday, site_time.time().into())
    }

    /// Any exception can close the business, so "Arm now" on a holiday does not reopen it.
    pub fn is_after_hours(&self, at: Timestamp) -> bool {
        let is_closed_by_exception = self
            .exceptions
            .iter()
            .any(|exception| exception.is_business_closed && exception.contains(at));
        is_closed_by_exception || !self.business_hours.is_open(&at.to_zoned(&self.time_zone))
    }

    /// The first instant after `at` with the other armed state, or `None` if it never changes.
    pub fn find_next_change(&self, at: Timestamp) -> Option<Timestamp> {
        let is_armed = self.is_armed(at);
        std::iter::successors(Some(at), |at| self.find_next_boundary(*at))
            .find(|boundary| self.is_armed(*boundary) != is_armed)
    }

    fn find_exception(&self, at: Timestamp) -> Option<&ExceptionPeriod> {
        self.exceptions
            .iter()
            .rfind(|exception| exception.contains(at))
    }

    /// The first instant after `at` at which the armed state can change.
    fn find_next_boundary(&self, at: Timestamp) -> Option<Timestamp> {
        let can_week_change_state = self.find_exception(at).is_none() && !self.week.is_constant();
        self.exceptions
            .iter()
            .flat_map(|exception| [exception.starts_at, exception.ends_at])
            .chain(can_week_change_state.then(|| self.find_next_weekly_boundary(at)))
            .filter(|boundary| *boundary > at)
            .min()
    }

    /// The next slot boundary, or an earlier clock change, which can jump into or out of a slot.
    fn find_next_weekly_boundary(&self, at: Timestamp) -> Timestamp {
        let site_time = at.to_zoned(&self.time_zone);
        let weekday = site_time.weekday().to_sunday_zero_offset();
        let boundary = self
            .week
            .find_next_boundary(weekday, site_time.time().into());
        let time_since_midnight = site_time.time().duration_since(Time::MIN).unsigned_abs();
        let slot_boundary = at + (boundary.as_duration() - time_since_midnight);
        match self.time_zone.following(at.into()).next() {
            Some(transition) => slot_boundary.min(transition.timestamp().into()),
            None => slot_boundary,
        }
    }
}
