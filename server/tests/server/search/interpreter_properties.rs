use proptest::prelude::*;
use proptest::sample::{select, subsequence};
use yardlight_protocol::Timestamp;
use yardlight_server::search::interpreter::{QuestionContext, interpret_question};

use super::interpreter_support::build_context;

/// Words that reach every rule of the grammar, with numbers at and beyond their limits.
const GRAMMAR_WORDS: &str = "last past this that next previous same the a of at on in from between \
    and to until since before after ago earlier not except only too , - am pm noon midnight now \
    time half quarter closing opening minute hour day night week weekend month year morning \
    overnight today yesterday friday march may easter th 0 1 2 12 24 31 930 2027 9999 32767 99999 \
    2:30 25:61 3/5 13/45 2/29 0000-01-01 9999-12-31 white car van gate people";

fn generate_question() -> impl Strategy<Value = String> {
    let words: Vec<_> = GRAMMAR_WORDS.split_whitespace().collect();
    prop_oneof![
        4 => prop::collection::vec(select(words), 1..8).prop_map(|words| words.join(" ")),
        1 => "\\PC{0,60}",
    ]
}

fn generate_context() -> impl Strategy<Value = QuestionContext> {
    let zones = [
        "America/Chicago",
        "Australia/Adelaide",
        "America/Havana",
        "Pacific/Kiritimati",
    ];
    (
        1_700_000_000_000..2_000_000_000_000_i64,
        select(zones.to_vec()),
    )
        .prop_map(|(millis, zone)| QuestionContext {
            now: Timestamp::from_millis(millis),
            time_zone: zone.parse().unwrap(),
            ..build_context()
        })
}

proptest! {
    #[test]
    fn a_range_is_never_empty_or_in_the_future(
        previous_text in generate_question(),
        text in generate_question(),
        context in generate_context(),
    ) {
        let previous = interpret_question(&previous_text, None, &context);
        let criteria = interpret_question(&text, Some(&previous), &context);
        prop_assert!(criteria.from.is_none() || criteria.from < criteria.to);
        prop_assert!(criteria.to <= Some(context.now));
    }

    #[test]
    fn unsupported_terms_are_spans_of_the_question(text in generate_question()) {
        for term in interpret_question(&text, None, &build_context()).unsupported_terms {
            prop_assert!(text.to_lowercase().contains(&term));
        }
    }

    #[test]
    fn the_order_of_independent_phrases_does_not_matter(
        phrases in subsequence(
            vec!["red trucks", "leaving", "at the dock", "last friday", "around 3pm", "after hours"],
            1..=6,
        ).prop_shuffle(),
    ) {
        let context = build_context();
        let mut sorted_phrases = phrases.clone();
        sorted_phrases.sort_unstable();
        prop_assert_eq!(
            interpret_question(&phrases.join(" "), None, &context),
            interpret_question(&sorted_phrases.join(" "), None, &context)
        );
    }
}
