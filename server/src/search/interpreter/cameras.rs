//! The phrases that name a site's cameras.

use std::collections::BTreeMap;

use super::spelling::Dictionary;
use super::vocabulary::{Keyword, PhraseTable, Term, VOCABULARY};
use super::words::{Word, join_words, split_words};

/// "Out back" names the camera "Back Door", although "back" alone does not.
const DIRECTION_PREFIXES: [&str; 4] = ["out", "around", "in the", "at the"];

pub struct CameraVocabulary {
    pub dictionary: Dictionary,
    /// Maps a phrase to the names of the cameras that it can mean.
    names: PhraseTable<Vec<String>>,
    directions: PhraseTable<Vec<String>>,
}

impl CameraVocabulary {
    pub fn new(camera_names: &[String]) -> Self {
        let mut dictionary = Dictionary::default();
        let (mut full_names, mut partial_names, mut directions) = (vec![], vec![], vec![]);
        for name in camera_names {
            let mut words = split_words(name);
            words.retain(|word| !matches!(word.text.as_str(), "-" | ","));
            dictionary.add_keywords(&words);

            let words = VOCABULARY.normalizer.normalize_words(words);
            full_names.push((join_words(&words), name));
            partial_names.extend(
                list_partial_names(&words)
                    .into_iter()
                    .map(|text| (text, name)),
            );
            if let Some(word) = words.first().filter(|word| is_place_modifier(word)) {
                directions.extend(
                    DIRECTION_PREFIXES.map(|prefix| (format!("{prefix} {}", word.text), name)),
                );
            }
        }

        let mut vocabulary = Self {
            dictionary,
            names: PhraseTable::default(),
            directions: PhraseTable::default(),
        };
        insert_phrases(&mut vocabulary.names, partial_names);
        insert_phrases(&mut vocabulary.names, full_names);
        insert_phrases(&mut vocabulary.directions, directions);
        vocabulary
    }

    /// Returns the word count and the cameras of the phrase that `words` starts with.
    pub fn find_cameras(&self, words: &[Word]) -> Option<(usize, Term)> {
        let direction = self.directions.find_longest_prefix(words);
        let direction =
            direction.filter(|(word_count, _)| !starts_with_noun(&words[*word_count..]));
        let (word_count, names) = self.names.find_longest_prefix(words).or(direction)?;
        Some((word_count, Term::Cameras(names.clone())))
    }
}

fn insert_phrases(table: &mut PhraseTable<Vec<String>>, phrases: Vec<(String, &String)>) {
    let mut names_by_phrase = BTreeMap::<String, Vec<String>>::new();
    for (phrase, name) in phrases {
        names_by_phrase
            .entry(phrase)
            .or_default()
            .push(name.clone());
    }
    for (phrase, names) in names_by_phrase {
        table.insert(&split_words(&phrase), names);
    }
}

/// Lists each run of two or more words, and each single word that has no other meaning.
fn list_partial_names(words: &[Word]) -> Vec<String> {
    let runs = (2..words.len())
        .flat_map(|length| words.windows(length))
        .map(join_words);
    let single_words = words.iter().filter(|word| is_distinctive(word));
    runs.chain(single_words.map(|word| word.text.clone()))
        .collect()
}

/// "Loading" is excluded, because "loading a truck" names no camera.
fn is_distinctive(word: &Word) -> bool {
    word.text.len() > 2
        && word.text.bytes().all(|byte| byte.is_ascii_lowercase())
        && !word.text.ends_with("ing")
        && matches!(
            find_term(std::slice::from_ref(word)),
            None | Some(Term::Keyword(Keyword::Place))
        )
}

fn is_place_modifier(word: &Word) -> bool {
    find_term(std::slice::from_ref(word)) == Some(&Term::Keyword(Keyword::PlaceModifier))
}

fn starts_with_noun(words: &[Word]) -> bool {
    match find_term(words) {
        Some(term) => matches!(
            term,
            Term::Keyword(
                Keyword::WholeSite | Keyword::PlaceModifier | Keyword::Place | Keyword::Unsupported
            )
        ),
        None => words
            .first()
            .is_some_and(|word| !super::time::is_time_word(&word.text)),
    }
}

fn find_term(words: &[Word]) -> Option<&'static Term> {
    VOCABULARY
        .terms
        .find_longest_prefix(words)
        .map(|(_, term)| term)
}
