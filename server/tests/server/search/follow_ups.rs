use super::interpreter_support::assert_interpretations;

#[test]
fn a_fragment_replaces_the_keys_that_it_names() {
    assert_interpretations(
        "
        red cars yesterday >> what about trucks => truck red 3/15..3/16
        red cars yesterday >> at the dock? => car red @Loading Dock 3/15..3/16
        red cars yesterday >> how about sunday => car red 3/14..3/15
        red cars yesterday >> no, blue => car blue 3/15..3/16
        red cars yesterday >> trucks instead of cars => truck red 3/15..3/16
        red cars yesterday >> show me only the ones that left => car red leaving 3/15..3/16
        red cars yesterday >> Only after hours => car red after-hours 3/15..3/16
        people at the gate >> same thing at the back door => person @Back Door
        fedex van today >> and yesterday? => vehicle 3/15..3/16 ?fedex van
    ",
    );
}

#[test]
fn a_fragment_can_add_values() {
    assert_interpretations(
        "
        cars at the gate >> trucks too => car truck @Front Gate
        cars at the gate >> also the dock => car @Front Gate @Loading Dock
        cars yesterday >> today as well => car 3/15..3/16 15:30
    ",
    );
}

#[test]
fn a_negation_adds_to_the_excluded_values() {
    assert_interpretations(
        "
        vehicles >> no trucks >> not the white ones => vehicle -truck -white
        trucks >> ignore the parked trucks => truck -parked
        people at the gate >> not the gate => person -@Front Gate
        vehicles except trucks >> include trucks => vehicle truck
    ",
    );
}

#[test]
fn a_fragment_can_lift_a_filter() {
    assert_interpretations(
        "
        red cars at the gate today >> All cameras => car red 3/16..3/16 15:30
        red cars at the gate today >> Any color => car @Front Gate 3/16..3/16 15:30
        red cars at the gate today >> Any time => car red @Front Gate
    ",
    );
}

#[test]
fn a_relative_time_uses_the_previous_window() {
    assert_interpretations(
        "
        cars yesterday >> and the day before => car 3/14..3/15
        cars last night at 2 >> the night before that => car 3/14 18:00..3/15 06:00
        cars friday night >> the next morning => car 3/13 06:00..3/13 12:00
        cars friday >> what about that night => car 3/12 18:00..3/13 06:00
        cars friday >> just the afternoon => car 3/12 12:00..3/12 18:00
        cars last week >> the week before => car 3/1..3/8
        cars past 7 days >> the previous week => car 3/2 15:30..3/9 15:30
        cars over the weekend >> the weekend before => car 3/6..3/8
        cars friday night >> around 2 => car 3/13 01:30..3/13 02:30
        cars friday night >> between 9 and 11 => car 3/12 21:00..3/12 23:00
        cars friday night >> only after midnight => car 3/13..3/13 06:00
        cars at 3am >> an hour earlier => car 3/16 01:30..3/16 02:30
        cars at 3am >> same time on friday => car 3/12 02:30..3/12 03:30
        cars at 3am >> same time last week => car 3/9 02:30..3/9 03:30
        cars at 3am >> after that => car 3/16 03:30..3/16 15:30
    ",
    );
}

#[test]
fn a_full_request_inherits_nothing() {
    assert_interpretations(
        "
        red cars yesterday >> show me trucks => truck
        red cars yesterday >> people at the back door => person @Back Door
        red cars yesterday >> did anyone come in after hours => person arriving after-hours
        red cars yesterday >> what happened last night => 3/15 18:00..3/16 06:00
        red cars friday night >> any loitering around 2 => loitering 3/16 13:30..3/16 14:30
    ",
    );
}

#[test]
fn understands_the_suggestions_of_the_app() {
    assert_interpretations("
        Find white cars this week >> At Front Gate => car white @Front Gate 3/15..3/16 15:30
        Anyone loitering after hours? >> Last 7 days => person loitering after-hours 3/9 15:30..3/16 15:30
        What happened last night? >> A day earlier => 3/14 18:00..3/15 06:00
        Activity at North Lot yesterday >> Last 30 days => @North Lot 2/14 15:30..3/16 15:30
        Vehicles arriving yesterday >> Same search, other dates => vehicle arriving 3/15..3/16
    ");
}
