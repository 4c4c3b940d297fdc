use itertools::{Itertools, chain};
use serde_json::json;
use yardlight_protocol::Timestamp;
use yardlight_server::search::interpreter::{
    QuestionContext, SearchCriteria, SearchTerms, interpret_question,
};

/// A Tuesday afternoon in Chicago, two days after clocks went forward. The site is open from 08:00
/// to 18:00, Monday to Saturday.
pub fn build_context() -> QuestionContext {
    let day = json!({ "open": "08:00", "close": "18:00" });
    serde_json::from_value(json!({
        "now": "2027-03-16T15:30:00-05:00",
        "timeZone": "America/Chicago",
        "businessHours": { "mon": day, "tue": day, "wed": day, "thu": day, "fri": day, "sat": day },
        "cameras": ["Front Gate", "Loading Dock", "North Lot", "Back Door"],
    }))
    .unwrap()
}

#[track_caller]
pub fn assert_interpretations(table: &str) {
    assert_interpretations_in(&build_context(), table);
}

/// Each line of `table` is `question => expected`, or `question >> follow-up => expected`, where
/// `expected` is in the notation of `describe_criteria`.
#[track_caller]
pub fn assert_interpretations_in(context: &QuestionContext, table: &str) {
    let mut failures = Vec::new();
    for line in table.lines().filter(|line| !line.trim().is_empty()) {
        let (questions, expected) = line.split_once("=>").unwrap();
        let criteria = questions.split(">>").fold(None, |previous, text| {
            Some(interpret_question(text.trim(), previous.as_ref(), context))
        });
        let actual = describe_criteria(&criteria.unwrap(), context);
        if actual != expected.trim() {
            failures.push(format!("{}\n    actual: {actual}", line.trim()));
        }
    }
    assert!(failures.is_empty(), "\n{}", failures.join("\n"));
}

/// For example: `car white @Front Gate -parked after-hours 3/15 18:00..3/16 06:00 ?fedex`.
fn describe_criteria(criteria: &SearchCriteria, context: &QuestionContext) -> String {
    let format_time = |time: Option<Timestamp>| {
        let zoned = time.map(|time| time.to_zoned(&context.time_zone));
        let text = zoned.map(|zoned| zoned.strftime("%-m/%-d %H:%M").to_string());
        text.unwrap_or_default().replace(" 00:00", "")
    };
    chain!(
        list_terms(&criteria.included),
        list_terms(&criteria.excluded).map(|term| format!("-{term}")),
        criteria.after_hours.map(|is_after| if is_after {
            "after-hours"
        } else {
            "open-hours"
        }
        .to_owned()),
        criteria.to.map(|_| format!(
            "{}..{}",
            format_time(criteria.from),
            format_time(criteria.to)
        )),
        criteria
            .unsupported_terms
            .iter()
            .map(|term| format!("?{term}")),
    )
    .join(" ")
}

fn list_terms(terms: &SearchTerms) -> impl Iterator<Item = String> {
    chain!(
        terms
            .objects
            .iter()
            .map(|object| format!("{object:?}").to_lowercase()),
        terms.colors.iter().map(|color| color.as_ref().to_owned()),
        terms
            .behaviors
            .iter()
            .map(|behavior| behavior.as_ref().to_owned()),
        terms.cameras.iter().map(|name| format!("@{name}")),
    )
}
