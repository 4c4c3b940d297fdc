use yardlight_server::search::interpreter::QuestionContext;

use super::interpreter_support::{
    assert_interpretations, assert_interpretations_in, build_context,
};

#[test]
fn reads_synonyms_and_inflections_of_labels() {
    assert_interpretations(
        "
        Find White Cars => car white
        silver pickups => truck gray
        a dark blue sedan => car blue
        red or black pick-up trucks => truck black red
        18-wheelers and buses => truck bus
        was there a raccoon => animal
        guy in a red jacket carrying a bag => person backpack red
        somebody riding a motorbike => person motorcycle
        anyone hanging around => person loitering
        any intruders => intrusion
        who ran away => person running
        who parked at the gate => parked @Front Gate
        a truck pulling in => truck arriving
        a car that pulled up to the dock => car arriving @Loading Dock
        cars that drove off => car leaving
        vehicles coming and going => vehicle arriving leaving
        three guys => person group
        a crowd => group
    ",
    );
}

#[test]
fn ignores_filler() {
    assert_interpretations(
        "
        hey, could you please check if there's been anybody around? thx => person
        I'd like to see all the footage of trucks => truck
        i'm looking for a green car => car green
        pull up the buses => bus
        did a truck pull up => truck arriving
        someone walking in the north lot => person @North Lot
        may I see the cars => car
        how many cars came through the gate => car @Front Gate
        when was the last time a truck was here => truck
        what happened =>
    ",
    );
}

#[test]
fn corrects_misspellings() {
    assert_interpretations(
        "
        whtie truk => truck white
        vehicals leavng => vehicle leaving
        somone runing => person running
        peolple tresspassing => person intrusion
        motorcyle at teh frnt gate => motorcycle @Front Gate
        yelow cra parkd at the loding dok => car yellow parked @Loading Dock
        shwo me anythng yesturday => 3/15..3/16
        pepole lastnight => person 3/15 18:00..3/16 06:00
        trucks wendsday mornign => truck 3/10 06:00..3/10 12:00
        redcar backdoor => car red @Back Door
    ",
    );
}

#[test]
fn does_not_take_ordinary_words_for_misspellings() {
    assert_interpretations(
        "
        trunk => ?trunk
        crown block => ?crown block
        Gary and Carl => ?gary ?carl
        personal cart => ?personal cart
        littering => ?littering
        a fight => ?fight
        carpet cleaning => ?carpet cleaning
        range => ?range
        packed => ?packed
        flight => ?flight
    ",
    );
}

#[test]
fn names_what_it_cannot_search_for() {
    assert_interpretations(
        "
        white van => vehicle white ?van
        red Ford F-150 => vehicle red ?ford f-150
        black chevy pickup => truck black ?chevy
        a woman in a yellow coat => person yellow ?woman
        kids on bikes => person bicycle ?kids
        customer cars => car ?customer
        someone in a red hat => person ?red hat
        a white man => person ?white man
        black dog => animal ?black
        license plate 7ABC123 => ?license plate 7abc123
        plate XYZ-1234 => ?plate xyz-1234
        when did Mike’s truck leave => truck leaving ?mike’s
        someone trying door handles in the lot => person ?trying door handles
        loitering for more than 10 minutes => loitering ?more than 10 minutes
        the second car => car ?second
        белая машина => ?белая машина
    ",
    );
}

#[test]
fn finds_cameras_by_whole_or_partial_name() {
    assert_interpretations(
        "
        people at the gate or the dock => person @Front Gate @Loading Dock
        the north parking lot cam => @North Lot
        rear door => @Back Door
        anyone out back last night => person @Back Door 3/15 18:00..3/16 06:00
        cars in the parking lot => car
        people at the side door => person ?side door
        people at the front door => person ?front door
        cars in the south lot => car ?south lot
        someone by the dumpsters => person ?dumpsters
    ",
    );
}

#[test]
fn prefers_a_camera_name_to_the_words_in_it() {
    let cameras = [
        "Red Barn",
        "Truck Wash",
        "Dock 1",
        "Dock 2",
        "Camera 7",
        "Café - Patio",
    ];
    let context = QuestionContext {
        cameras: cameras.map(String::from).into(),
        ..build_context()
    };
    assert_interpretations_in(
        &context,
        "
        red trucks at the red barn => truck red @Red Barn
        people at the truck wash => person @Truck Wash
        dock two at 3am => @Dock 2 3/16 02:30..3/16 03:30
        the docks => @Dock 1 @Dock 2
        cam7 => @Camera 7
        the cafe => @Café - Patio
        pattio => @Café - Patio
    ",
    );
}

#[test]
fn limits_a_negation_to_its_list() {
    assert_interpretations(
        "
        vehicles except trucks, buses or motorcycles => vehicle -truck -bus -motorcycle
        cars that aren't white leaving the gate => car leaving @Front Gate -white
        cars but not white cars => car -white
        non-white cars => car -white
        people not wearing red => person -red
        someone with no bag at the dock => person @Loading Dock -backpack
        everything but animals => -animal
        people anywhere but the gate and the dock => person -@Front Gate -@Loading Dock
        don't show me parked ones, just vehicles => vehicle -parked
        vehicles, no vans => vehicle ?vans
    ",
    );
}

#[test]
fn reads_business_hours() {
    assert_interpretations(
        "
        after-hours activity => after-hours
        people while we were closed => person after-hours
        cars outside of business hours => car after-hours
        people outside the back door => person @Back Door
        trucks during business hours yesterday => truck open-hours 3/15..3/16
        anyone after we closed => person after-hours
        anyone after closing last week => person after-hours 3/8..3/15
        after we closed on saturday => 3/13 18:00..3/15 08:00
        after close last night => 3/15 18:00..3/16 08:00
        friday after closing => 3/12 18:00..3/13 08:00
        before we opened this morning => 3/16..3/16 08:00
        before we opened monday => 3/15..3/15 08:00
        since we closed => 3/15 18:00..3/16 15:30
        between closing and opening => 3/15 18:00..3/16 08:00
        around closing time yesterday => 3/15 17:30..3/15 18:30
    ",
    );
}
