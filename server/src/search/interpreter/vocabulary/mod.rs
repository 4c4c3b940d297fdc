//! The words that the interpreter knows, loaded from the TOML files in this directory.

mod phrase_table;

use std::collections::{BTreeMap, HashSet};
use std::sync::LazyLock;

use itertools::chain;
use serde::Deserialize;
use yardlight_protocol::Color;

pub use phrase_table::PhraseTable;

use super::SearchObject;
use super::normalize::Normalizer;
use super::spelling::Dictionary;
use super::time::HolidayDate;
use super::words::split_words;
use crate::tracks::Behavior;

pub static VOCABULARY: LazyLock<Vocabulary> = LazyLock::new(|| {
    let source = concat!(
        include_str!("labels.toml"),
        include_str!("grammar.toml"),
        include_str!("calendar.toml"),
    );
    Vocabulary::from(toml::from_str::<VocabularyFile>(source).expect("the vocabulary is valid"))
});

/// The meaning of a phrase.
#[derive(Clone, Debug, PartialEq)]
pub enum Term {
    Object(SearchObject),
    /// A narrower kind of an object than the detector can tell apart, such as a van.
    ImpliedObject(SearchObject),
    Color(Color),
    Behavior(Behavior),
    /// The names of the cameras that the phrase can mean.
    Cameras(Vec<String>),
    Holiday(HolidayDate),
    Keyword(Keyword),
    Unknown,
}

/// `grammar.toml` describes each variant.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Keyword {
    Filler,
    Time,
    Unsupported,
    AfterHours,
    BusinessHours,
    Negation,
    NegatingPrefix,
    Outside,
    Replacement,
    Conjunction,
    Separator,
    Request,
    NewSearch,
    AnyObject,
    Who,
    Refinement,
    Addition,
    Continuation,
    AllCameras,
    AllColors,
    AllTimes,
    Shade,
    UpperClothing,
    Uncolored,
    WholeSite,
    PlaceModifier,
    Place,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct VocabularyFile {
    objects: BTreeMap<SearchObject, Vec<String>>,
    implied_objects: BTreeMap<SearchObject, Vec<String>>,
    colors: BTreeMap<Color, Vec<String>>,
    behaviors: BTreeMap<Behavior, Vec<String>>,
    synonyms: BTreeMap<String, Vec<String>>,
    keywords: BTreeMap<Keyword, Vec<String>>,
    cardinals: BTreeMap<String, u8>,
    ordinals: BTreeMap<String, u8>,
    holidays: Vec<Holiday>,
}

#[derive(Deserialize)]
struct Holiday {
    names: Vec<String>,
    date: HolidayDate,
}

impl VocabularyFile {
    fn list_phrases(&self) -> Vec<(&str, Term)> {
        let holidays = self.holidays.iter();
        chain!(
            label_groups(&self.keywords, Term::Keyword),
            label_groups(&self.objects, Term::Object),
            label_groups(&self.implied_objects, Term::ImpliedObject),
            label_groups(&self.colors, Term::Color),
            label_groups(&self.behaviors, Term::Behavior),
            holidays.map(|holiday| (Term::Holiday(holiday.date), &holiday.names)),
        )
        .flat_map(|(term, phrases)| {
            phrases
                .iter()
                .map(move |text| (text.as_str(), term.clone()))
        })
        .collect()
    }
}

fn label_groups<Key: Copy>(
    groups: &BTreeMap<Key, Vec<String>>,
    to_term: fn(Key) -> Term,
) -> impl Iterator<Item = (Term, &Vec<String>)> {
    groups
        .iter()
        .map(move |(key, phrases)| (to_term(*key), phrases))
}

pub struct Vocabulary {
    pub dictionary: Dictionary,
    /// English words and names that resemble a word of `dictionary`, and are no misspelling of it.
    pub ordinary_words: HashSet<&'static str>,
    pub normalizer: Normalizer,
    pub terms: PhraseTable<Term>,
}

impl From<VocabularyFile> for Vocabulary {
    fn from(file: VocabularyFile) -> Self {
        let normalizer = Normalizer::new(&file.synonyms, &file.cardinals, &file.ordinals);
        let mut dictionary = Dictionary::default();
        let mut terms = PhraseTable::default();

        for (phrase, term) in file.list_phrases() {
            let words = split_words(phrase);
            dictionary.add_words(&words);
            match term {
                Term::Behavior(_) => dictionary.add_verb(&words[0]),
                Term::Object(_)
                | Term::Color(_)
                | Term::Keyword(Keyword::Place | Keyword::PlaceModifier | Keyword::Time)
                    if words.len() == 1 =>
                {
                    dictionary.add_keywords(&words);
                }
                _ => {}
            }
            let words = normalizer.normalize_words(words);
            // "Check" and "try" are filler, but "checking" and "trying" describe an action.
            let is_function_word = matches!(
                term,
                Term::Keyword(Keyword::Filler | Keyword::Continuation | Keyword::Refinement)
            );
            if is_function_word && words.len() == 1 {
                terms.insert_exact(&words, term);
            } else {
                terms.insert(&words, term);
            }
        }
        for phrase in file.synonyms.keys() {
            dictionary.add_keywords(&split_words(phrase));
        }
        let synonyms = file.synonyms.values().flatten();
        for phrase in chain!(synonyms, file.cardinals.keys(), file.ordinals.keys()) {
            dictionary.add_words(&split_words(phrase));
        }

        Self {
            dictionary,
            ordinary_words: include_str!("ordinary_words.txt")
                .lines()
                .filter(|line| !line.starts_with('#'))
                .flat_map(str::split_whitespace)
                .collect(),
            normalizer,
            terms,
        }
    }
}
