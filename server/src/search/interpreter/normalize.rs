//! Stage 3: writes number words as digits and replaces synonyms with one canonical phrase.

use std::collections::BTreeMap;

use super::vocabulary::PhraseTable;
use super::words::{Word, join_spans, split_words};

pub struct Normalizer {
    numbers: PhraseTable<String>,
    synonyms: PhraseTable<String>,
}

impl Normalizer {
    pub fn new(
        variants_by_phrase: &BTreeMap<String, Vec<String>>,
        cardinals: &BTreeMap<String, u8>,
        ordinals: &BTreeMap<String, u8>,
    ) -> Self {
        let mut synonyms = PhraseTable::default();
        for (phrase, variants) in variants_by_phrase {
            // The phrase is its own variant, which turns "fridays" into "friday".
            for variant in variants.iter().chain([phrase]) {
                synonyms.insert(&split_words(variant), phrase.clone());
            }
        }
        Self {
            numbers: build_number_table(cardinals, ordinals),
            synonyms,
        }
    }

    pub fn normalize_words(&self, words: Vec<Word>) -> Vec<Word> {
        replace_phrases(&replace_phrases(&words, &self.numbers), &self.synonyms)
    }
}

/// Maps "twenty four" to "24", and "twenty first" to "21 th", which is how "21st" is normalized.
fn build_number_table(
    cardinals: &BTreeMap<String, u8>,
    ordinals: &BTreeMap<String, u8>,
) -> PhraseTable<String> {
    let mut table = PhraseTable::default();
    for (numbers, suffix) in [(cardinals, ""), (ordinals, " th")] {
        for (name, value) in numbers {
            table.insert_exact(&split_words(name), format!("{value}{suffix}"));
            for (tens_name, tens) in cardinals {
                if *value < 10 && *tens >= 20 {
                    let words = split_words(&format!("{tens_name} {name}"));
                    table.insert_exact(&words, format!("{}{suffix}", tens + value));
                }
            }
        }
    }
    table
}

fn replace_phrases(mut words: &[Word], replacements: &PhraseTable<String>) -> Vec<Word> {
    let mut output = Vec::new();
    while let Some(first_word) = words.first() {
        if let Some((word_count, replacement)) = replacements.find_longest_prefix(words) {
            let span = join_spans(&words[..word_count]);
            output.extend(
                replacement
                    .split(' ')
                    .map(|text| Word::new(text, span.clone())),
            );
            words = &words[word_count..];
        } else {
            output.push(first_word.clone());
            words = &words[1..];
        }
    }
    output
}
