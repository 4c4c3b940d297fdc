//! Stage 2: corrects misspelled words and separates words that were typed without a space.

use std::collections::{BTreeMap, HashSet};

use itertools::Itertools;
use strsim::osa_distance;

use super::vocabulary::VOCABULARY;
use super::words::Word;

const MIN_CORRECTED_LENGTH: usize = 3;
/// A shorter word has too many neighbors for an arbitrary edit to identify it.
const MIN_LENGTH_FOR_ANY_EDIT: usize = 5;
/// The ending "ing" counts as one letter, because so many words share it.
const MIN_LENGTH_FOR_TWO_EDITS: usize = 7;

/// The words that a misspelling can be corrected to.
#[derive(Default)]
pub struct Dictionary {
    is_keyword_by_word: BTreeMap<String, bool>,
    stems: HashSet<String>,
}

impl Dictionary {
    pub fn add_words(&mut self, words: &[Word]) {
        for word in words {
            self.is_keyword_by_word
                .entry(word.text.clone())
                .or_default();
            self.stems.insert(word.stem.clone());
        }
    }

    /// A keyword wins over filler that is equally close, and its plural is corrected too.
    pub fn add_keywords(&mut self, words: &[Word]) {
        for word in words {
            self.add_forms(word, [word.text.clone(), format!("{}s", word.text)]);
        }
    }

    pub fn add_verb(&mut self, verb: &Word) {
        self.add_keywords(std::slice::from_ref(verb));
        let root = verb.text.trim_end_matches('e');
        let last_letter = root.chars().last().unwrap_or_default();
        self.add_forms(
            verb,
            [
                format!("{root}ed"),
                format!("{root}ing"),
                format!("{root}{last_letter}ing"),
            ],
        );
    }

    /// Adds those of `forms` that the stemmer reduces to `word`.
    fn add_forms(&mut self, word: &Word, forms: impl IntoIterator<Item = String>) {
        self.stems.insert(word.stem.clone());
        let forms = forms
            .into_iter()
            .filter(|form| Word::new(form, 0..0).stem == word.stem);
        self.is_keyword_by_word
            .extend(forms.map(|form| (form, true)));
    }
}

pub struct SpellChecker<'a> {
    dictionaries: [&'a Dictionary; 2],
}

impl<'a> SpellChecker<'a> {
    pub fn new(camera_words: &'a Dictionary) -> Self {
        Self {
            dictionaries: [camera_words, &VOCABULARY.dictionary],
        }
    }

    pub fn correct_words(&self, words: Vec<Word>) -> Vec<Word> {
        words
            .into_iter()
            .flat_map(|word| self.correct_word(word))
            .collect()
    }

    fn correct_word(&self, word: Word) -> Vec<Word> {
        if VOCABULARY.ordinary_words.contains(word.text.as_str()) {
            return vec![word];
        }
        match self.suggest_correction(&word) {
            Some(texts) => texts
                .iter()
                .map(|text| Word::new(text, word.span.clone()))
                .collect(),
            None => vec![word],
        }
    }

    /// Returns the one or two known words that `word` is a misspelling of.
    fn suggest_correction(&self, word: &'a Word) -> Option<Vec<&'a str>> {
        let is_correctable = word.text.len() >= MIN_CORRECTED_LENGTH
            && word.text.bytes().all(|byte| byte.is_ascii_lowercase());
        if !is_correctable || self.contains_word(&word.text) || self.contains_base_form(word) {
            return None;
        }
        let closest_word = self.find_closest_word(&word.text);
        // "Redcar" is two words, but "loiterin" is not "loiter in".
        match closest_word {
            Some((1, text)) => Some(vec![text]),
            _ => self
                .split_compound(&word.text)
                .or(closest_word.map(|(_, text)| vec![text])),
        }
    }

    fn contains_word(&self, text: &str) -> bool {
        self.dictionaries
            .iter()
            .any(|dictionary| dictionary.is_keyword_by_word.contains_key(text))
    }

    fn contains_keyword(&self, text: &str) -> bool {
        self.dictionaries
            .iter()
            .any(|dictionary| dictionary.is_keyword_by_word.get(text) == Some(&true))
    }

    fn contains_base_form(&self, word: &Word) -> bool {
        word.is_inflected()
            && self
                .dictionaries
                .iter()
                .any(|dictionary| dictionary.stems.contains(&word.stem))
    }

    /// Returns the edit distance and the word.
    fn find_closest_word(&self, typed: &str) -> Option<(usize, &'a str)> {
        self.dictionaries
            .into_iter()
            .flat_map(|dictionary| &dictionary.is_keyword_by_word)
            .filter(|(known, _)| is_plausible_misspelling(typed, known))
            .map(|(known, is_keyword)| (osa_distance(typed, known), known, is_keyword))
            .min_by_key(|&(distance, known, is_keyword)| {
                (distance, !is_anagram(typed, known), !is_keyword)
            })
            .map(|(distance, known, _)| (distance, known.as_str()))
    }

    fn split_compound(&self, typed: &'a str) -> Option<Vec<&'a str>> {
        (MIN_CORRECTED_LENGTH..=typed.len() - MIN_CORRECTED_LENGTH)
            .map(|index| typed.split_at(index))
            .find(|(first, second)| self.contains_word(first) && self.contains_keyword(second))
            .map(|(first, second)| vec![first, second])
    }
}

fn is_plausible_misspelling(typed: &str, known: &str) -> bool {
    if typed.len().abs_diff(known.len()) > 2 || typed.bytes().next() != known.bytes().next() {
        return false;
    }
    match osa_distance(typed, known) {
        1 => {
            let has_omission = typed.len() < known.len();
            let has_doubled_letter = typed.bytes().dedup().eq(known.bytes().dedup());
            known.len() >= MIN_LENGTH_FOR_ANY_EDIT
                || has_omission
                || has_doubled_letter
                || is_anagram(typed, known)
        }
        2 => [typed, known]
            .iter()
            .all(|word| word.replace("ing", "_").len() >= MIN_LENGTH_FOR_TWO_EDITS),
        _ => false,
    }
}

fn is_anagram(first: &str, second: &str) -> bool {
    first.bytes().sorted().eq(second.bytes().sorted())
}
