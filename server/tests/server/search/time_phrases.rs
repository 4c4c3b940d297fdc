use yardlight_server::search::interpreter::QuestionContext;

use super::interpreter_support::{
    assert_interpretations, assert_interpretations_in, build_context,
};

fn build_context_at(now: &str) -> QuestionContext {
    QuestionContext {
        now: now.parse().unwrap(),
        ..build_context()
    }
}

#[test]
fn reads_days_and_their_parts() {
    assert_interpretations(
        "
        today => 3/16..3/16 15:30
        yesterday's footage => 3/15..3/16
        the day before yesterday => 3/14..3/15
        3 days ago => 3/13..3/14
        two days ago => 3/14..3/15
        a week ago => 3/9..3/10
        this afternoon => 3/16 12:00..3/16 15:30
        yesterday evening => 3/15 18:00..3/15 22:00
        overnight => 3/15 18:00..3/16 06:00
        tonight => 3/15 18:00..3/16 06:00
        two nights ago => 3/14 18:00..3/15 06:00
        the night before last => 3/14 18:00..3/15 06:00
        fri night => 3/12 18:00..3/13 06:00
        the morning of march 3rd => 3/3 06:00..3/3 12:00
        the night of 3/3 => 3/3 18:00..3/4 06:00
    ",
    );
}

#[test]
fn early_morning_starts_at_midnight() {
    assert_interpretations(
        "
        early morning => 3/16..3/16 09:00
        early this morning => 3/16..3/16 09:00
        early yesterday morning => 3/15..3/15 09:00
        early last friday morning => 3/12..3/12 09:00
        friday early in the morning => 3/12..3/12 09:00
        since early this morning => 3/16..3/16 15:30
    ",
    );
}

#[test]
fn takes_the_latest_weekday_that_has_begun() {
    assert_interpretations(
        "
        tuesday => 3/16..3/16 15:30
        last tuesday => 3/9..3/10
        tuesday night => 3/9 18:00..3/10 06:00
        wednesday => 3/10..3/11
        this past thursday afternoon => 3/11 12:00..3/11 18:00
        monday of last week => 3/8..3/9
        last week on friday => 3/12..3/13
        two fridays ago => 3/5..3/6
    ",
    );
}

#[test]
fn reads_calendar_periods() {
    assert_interpretations(
        "
        this week => 3/15..3/16 15:30
        last week => 3/8..3/15
        the week before last => 3/1..3/8
        the week of feb 10 => 2/8..2/15
        last weekend => 3/13..3/15
        this past weekend => 3/13..3/15
        two weekends ago => 3/6..3/8
        so far this month => 3/1..3/16 15:30
        since the start of the month => 3/1..3/16 15:30
        since the beginning of february => 2/1..3/16 15:30
        last month => 2/1..3/1
        in january => 1/1..2/1
        this year => 1/1..3/16 15:30
    ",
    );
}

#[test]
fn reads_rolling_periods() {
    assert_interpretations(
        "
        in the last hour => 3/16 14:30..3/16 15:30
        past half hour => 3/16 15:00..3/16 15:30
        last couple of hours => 3/16 13:30..3/16 15:30
        the past twenty-four hours => 3/15 15:30..3/16 15:30
        last 96h => 3/12 14:30..3/16 15:30
        last four days => 3/12 15:30..3/16 15:30
        over the past week => 3/9 15:30..3/16 15:30
        past 2 wks => 3/2 15:30..3/16 15:30
        about an hour ago => 3/16 14:00..3/16 15:00
    ",
    );
}

#[test]
fn reads_dates() {
    assert_interpretations(
        "
        3/5 => 3/5..3/6
        on 12/24/26 => 12/24..12/25
        2027-02-28 => 2/28..3/1
        Feb. 2nd, 2027 => 2/2..2/3
        the twenty-first of january => 1/21..1/22
        5 march => 3/5..3/6
        on the 20th => 2/20..2/21
        friday the 5th => 3/5..3/6
        february 30 => ?february 30
    ",
    );
}

#[test]
fn reads_holidays() {
    assert_interpretations(
        "
        christmas => 12/25..12/26
        xmas eve night => 12/24 18:00..12/25 06:00
        New Year's Eve => 12/31..1/1
        new years day => 1/1..1/2
        the day after christmas => 12/26..12/27
        MLK day => 1/18..1/19
        presidents' day weekend => 2/13..2/16
        thanksgiving => 11/26..11/27
        cars on black friday => car 11/27..11/28
        easter => 4/5..4/6
        the fourth of july => 7/4..7/5
        since valentine's day => 2/14..3/16 15:30
    ",
    );
}

#[test]
fn reads_clock_times() {
    assert_interpretations(
        "
        at 3am => 3/16 02:30..3/16 03:30
        around 11 p.m. => 3/15 22:30..3/15 23:30
        around noon yesterday => 3/15 11:30..3/15 12:30
        around midnight => 3/15 23:30..3/16 00:30
        friday night at 1 => 3/13 00:30..3/13 01:30
        2ish this morning => 3/16 01:30..3/16 02:30
        at 4 in the morning on monday => 3/15 03:30..3/15 04:30
        two thirty pm => 3/16 14:00..3/16 15:00
        quarter to one last night => 3/16 00:15..3/16 01:15
        thursday 22:15 => 3/11 21:45..3/11 22:45
        march 5 at 930pm => 3/5 21:00..3/5 22:00
    ",
    );
}

#[test]
fn reads_clock_ranges() {
    assert_interpretations(
        "
        monday between 9 and 11 => 3/15 09:00..3/15 11:00
        1-3pm => 3/16 13:00..3/16 15:00
        from 9 to 5 yesterday => 3/15 09:00..3/15 17:00
        between 11 and 1pm => 3/16 11:00..3/16 13:00
        between 10pm and 2am => 3/15 22:00..3/16 02:00
        last night between 11 and 3 => 3/15 23:00..3/16 03:00
        between 1 and 3 friday night => 3/13 01:00..3/13 03:00
        thursday 9pm till midnight => 3/11 21:00..3/12
        between 3 and 5pm today => 3/16 15:00..3/16 15:30
        after 9pm and before 11pm => 3/15 21:00..3/15 23:00
    ",
    );
}

#[test]
fn reads_open_ended_ranges() {
    assert_interpretations(
        "
        since noon => 3/16 12:00..3/16 15:30
        since last night => 3/15 18:00..3/16 15:30
        since the 1st => 3/1..3/16 15:30
        yesterday after 5pm => 3/15 17:00..3/16
        last night after midnight => 3/16..3/16 06:00
        last night before 11 => 3/15 18:00..3/15 23:00
        before 7am today => 3/16..3/16 07:00
        after 10pm => 3/15 22:00..3/16 06:00
        before march 3 => ..3/3
        from 9am until now => 3/16 09:00..3/16 15:30
    ",
    );
}

#[test]
fn reads_ranges_of_days() {
    assert_interpretations(
        "
        jan 4-8 => 1/4..1/9
        from the 1st to the 5th of february => 2/1..2/6
        between 3/1 and 3/3 => 3/1..3/4
        christmas through new year's => 12/25..1/2
        saturday or sunday => 3/13..3/15
        monday to friday => 3/8..3/13
        today and yesterday => 3/15..3/16 15:30
        march 10 to march 20 => 3/10..3/16 15:30
        friday night to monday morning => 3/12 18:00..3/15 12:00
        10pm friday to 6am saturday => 3/12 22:00..3/13 06:00
    ",
    );
}

#[test]
fn reports_the_words_that_one_range_cannot_express() {
    assert_interpretations(
        "
        mornings last week => 3/8..3/15 ?mornings
        last week except sunday => 3/8..3/15 ?sunday
        tomorrow => ?tomorrow
    ",
    );
}

#[test]
fn moves_a_skipped_time_to_the_clock_change() {
    assert_interpretations(
        "
        sunday 1 to 2:30am => 3/14 01:00..3/14 03:00
        sunday 2:15am to 5am => 3/14 03:00..3/14 05:00
    ",
    );
}

#[test]
fn distinguishes_tonight_from_last_night_in_the_small_hours() {
    assert_interpretations_in(
        &build_context_at("2027-03-16T03:00:00-05:00"),
        "
        tonight => 3/15 18:00..3/16 03:00
        last night => 3/14 18:00..3/15 06:00
        this morning => 3/16..3/16 03:00
    ",
    );
}

#[test]
fn distinguishes_this_weekend_from_last_weekend_on_a_sunday() {
    assert_interpretations_in(
        &build_context_at("2027-03-21T10:00:00-05:00"),
        "
        this weekend => 3/20..3/21 10:00
        last weekend => 3/13..3/15
    ",
    );
}
