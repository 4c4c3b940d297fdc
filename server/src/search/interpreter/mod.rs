//! Turns a question into search criteria. It is pure: the time and the site are parameters.
//! `docs/search.md` states the conventions that it follows.

mod cameras;
mod collect;
mod criteria;
mod disambiguation;
mod follow_up;
mod normalize;
mod spelling;
mod time;
mod tokens;
mod vocabulary;
mod words;

use serde::Deserialize;
use yardlight_protocol::Timestamp;

pub use criteria::{SearchCriteria, SearchObject, SearchTerms};

use crate::sites::{BusinessHours, SiteTimeZone};
use cameras::CameraVocabulary;
use spelling::SpellChecker;
use vocabulary::VOCABULARY;

/// When and where a question is asked.
#[derive(Clone, Debug, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct QuestionContext {
    pub now: Timestamp,
    pub time_zone: SiteTimeZone,
    pub business_hours: BusinessHours,
    /// Camera names.
    pub cameras: Vec<String>,
}

/// `previous` is the result for the question before this one in the same conversation.
pub fn interpret_question(
    text: &str,
    previous: Option<&SearchCriteria>,
    context: &QuestionContext,
) -> SearchCriteria {
    let text = text.to_lowercase();
    let cameras = CameraVocabulary::new(&context.cameras);

    let words = words::split_words(&text);
    let words = SpellChecker::new(&cameras.dictionary).correct_words(words);
    let words = VOCABULARY.normalizer.normalize_words(words);
    let mut tokens = tokens::match_phrases(&words, &cameras);
    let time_phrase = time::extract_time_phrase(&mut tokens, previous, context);
    disambiguation::disambiguate_tokens(&mut tokens);
    let mut criteria = collect::collect_criteria(&text, &tokens);

    let previous =
        previous.filter(|_| follow_up::is_follow_up(&tokens, &criteria, time_phrase.as_ref()));
    if let Some(time_phrase) = time_phrase {
        (criteria.from, criteria.to) = time_phrase.get_range(previous.is_some());
    }
    match previous {
        Some(previous) => follow_up::merge_criteria(previous, criteria, &tokens),
        None => criteria,
    }
}
