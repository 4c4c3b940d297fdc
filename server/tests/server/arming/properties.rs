//! Compares the schedule with a direct reading of its rules, minute by minute, around clock changes.

use std::time::Duration;

use jiff::civil::DateTime;
use proptest::collection::vec;
use proptest::prelude::*;
use proptest::sample::select;
use yardlight_protocol::Timestamp;
use yardlight_server::arming::{ExceptionPeriod, Schedule, Slot, WeeklySchedule};
use yardlight_server::sites::{BusinessHours, OpeningHours, SiteTimeZone, WallTime};

const MINUTES_PER_DAY: i32 = 24 * 60;
const MINUTES_PER_WEEK: i32 = 7 * MINUTES_PER_DAY;
/// The clock change is in the middle of this many minutes.
const WINDOW_MINUTES: u64 = 3 * 24 * 60;

/// Havana and Santiago change at midnight, and Lord Howe changes by 30 minutes.
const TIME_ZONE_NAMES: &[&str] = &[
    "America/Chicago",
    "America/Havana",
    "America/Santiago",
    "Australia/Adelaide",
    "Australia/Lord_Howe",
    "Europe/London",
];

#[derive(Clone, Debug)]
struct Window {
    time_zone: SiteTimeZone,
    start: Timestamp,
}

impl Window {
    fn list_minutes(&self) -> impl Iterator<Item = Timestamp> {
        (0..WINDOW_MINUTES).map(|minute| self.start + Duration::from_mins(minute))
    }

    fn to_wall_clock(&self, at: Timestamp) -> DateTime {
        self.time_zone.to_datetime(at.into())
    }
}

#[derive(Debug)]
struct Scenario {
    window: Window,
    slots: Vec<Slot>,
    exceptions: Vec<ExceptionPeriod>,
}

impl Scenario {
    fn build_schedule(&self) -> Schedule {
        Schedule {
            time_zone: self.window.time_zone.clone(),
            business_hours: BusinessHours::default(),
            week: WeeklySchedule::from_slots(self.slots.clone()),
            exceptions: self.exceptions.clone(),
        }
    }

    fn compute_expected_state(&self, at: Timestamp) -> bool {
        let wall_clock = self.window.to_wall_clock(at);
        let minute = to_minute_of_week(
            wall_clock.weekday().to_sunday_zero_offset(),
            wall_clock.time().into(),
        );
        let mut is_armed = self.slots.iter().any(|slot| {
            let start = to_minute_of_week(slot.weekday, slot.start);
            let end = to_minute_of_week(slot.weekday + i8::from(slot.end < slot.start), slot.end);
            (minute - start).rem_euclid(MINUTES_PER_WEEK) < end - start
        });
        for exception in &self.exceptions {
            if exception.starts_at <= at && at < exception.ends_at {
                is_armed = exception.armed;
            }
        }
        is_armed
    }
}

fn to_minute_of_week(weekday: i8, time: WallTime) -> i32 {
    i32::from(weekday) * MINUTES_PER_DAY + i32::from(time.as_minute_of_day())
}

/// A window around the first or the second clock change of 2027.
fn generate_window() -> impl Strategy<Value = Window> {
    (select(TIME_ZONE_NAMES), 0..2_usize).prop_map(|(name, transition_index)| {
        let time_zone: SiteTimeZone = name.parse().unwrap();
        let mut transitions = time_zone.following("2027-01-01T00:00:00Z".parse().unwrap());
        let transition = Timestamp::from(transitions.nth(transition_index).unwrap().timestamp());
        Window {
            start: transition - Duration::from_mins(WINDOW_MINUTES / 2),
            time_zone,
        }
    })
}

/// Favors midnight and the hours in which clocks change.
fn generate_wall_time() -> impl Strategy<Value = WallTime> {
    prop_oneof![
        0..=MINUTES_PER_DAY,
        0..=180,
        1380..=MINUTES_PER_DAY,
        select(&[0, 60, 120, 180, MINUTES_PER_DAY][..])
    ]
    .prop_map(|minute| {
        format!("{:02}:{:02}", minute / 60, minute % 60)
            .parse()
            .unwrap()
    })
}

fn generate_scenario() -> impl Strategy<Value = Scenario> {
    let slot =
        (0..7_i8, generate_wall_time(), generate_wall_time()).prop_map(|(weekday, start, end)| {
            Slot {
                weekday,
                start,
                end,
            }
        });
    let exception = (0..WINDOW_MINUTES, 1..1500_u64, any::<bool>());
    (generate_window(), vec(slot, 0..10), vec(exception, 0..4)).prop_map(
        |(window, slots, exceptions)| {
            let exceptions = exceptions
                .into_iter()
                .map(|(start_minute, minute_count, armed)| ExceptionPeriod {
                    starts_at: window.start + Duration::from_mins(start_minute),
                    ends_at: window.start + Duration::from_mins(start_minute + minute_count),
                    armed,
                    is_business_closed: false,
                });
            Scenario {
                exceptions: exceptions.collect(),
                window,
                slots,
            }
        },
    )
}

fn generate_business_hours() -> impl Strategy<Value = BusinessHours> {
    let hours = (generate_wall_time(), generate_wall_time())
        .prop_map(|(open, close)| OpeningHours { open, close });
    proptest::array::uniform7(proptest::option::of(hours)).prop_map(
        |[sun, mon, tue, wed, thu, fri, sat]| BusinessHours {
            sun,
            mon,
            tue,
            wed,
            thu,
            fri,
            sat,
        },
    )
}

proptest! {
    #![proptest_config(ProptestConfig { cases: 128, failure_persistence: None, ..ProptestConfig::default() })]

    #[test]
    fn armed_state_matches_the_reference(scenario in generate_scenario()) {
        let schedule = scenario.build_schedule();

        for at in scenario.window.list_minutes() {
            prop_assert_eq!(schedule.is_armed(at), scenario.compute_expected_state(at), "{}", at);
        }
    }

    #[test]
    fn changes_match_the_reference(scenario in generate_scenario()) {
        let schedule = scenario.build_schedule();
        let window = &scenario.window;
        let window_end = window.start + Duration::from_mins(WINDOW_MINUTES);
        let mut expected_changes: Vec<_> = window.list_minutes().collect();
        expected_changes.dedup_by_key(|at| scenario.compute_expected_state(*at));

        let changes: Vec<_> =
            std::iter::successors(Some(window.start), |at| schedule.find_next_change(*at))
                .take_while(|at| *at < window_end)
                .collect();

        prop_assert_eq!(changes, expected_changes);
    }

    #[test]
    fn exception_bound_is_the_first_minute_at_or_past_its_wall_time(
        window in generate_window(),
        time in generate_wall_time(),
    ) {
        let middle = window.start + Duration::from_mins(WINDOW_MINUTES / 2);
        let bound = time.to_datetime(window.to_wall_clock(middle).date());

        let expected = window.list_minutes().find(|at| window.to_wall_clock(*at) >= bound);

        prop_assert_eq!(window.time_zone.find_first_instant(bound).ok(), expected);
    }

    #[test]
    fn default_week_is_armed_exactly_after_hours(
        window in generate_window(),
        business_hours in generate_business_hours(),
    ) {
        let schedule = Schedule {
            time_zone: window.time_zone.clone(),
            week: WeeklySchedule::from_closed_hours(&business_hours),
            business_hours,
            exceptions: Vec::new(),
        };

        for at in window.list_minutes() {
            prop_assert_eq!(schedule.is_armed(at), schedule.is_after_hours(at), "{}", at);
        }
    }
}
