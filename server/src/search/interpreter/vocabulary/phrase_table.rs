use std::collections::HashMap;

use crate::search::interpreter::words::Word;

/// Maps sequences of words to values.
pub struct PhraseTable<Value> {
    entries_by_first_stem: HashMap<String, Vec<Entry<Value>>>,
}

struct Entry<Value> {
    words: Vec<Word>,
    allows_inflection: bool,
    value: Value,
}

impl<Value> Default for PhraseTable<Value> {
    fn default() -> Self {
        Self {
            entries_by_first_stem: HashMap::new(),
        }
    }
}

impl<Value> PhraseTable<Value> {
    /// The phrase also matches with inflected words, as "pull in" matches "pulling in".
    pub fn insert(&mut self, words: &[Word], value: Value) {
        self.insert_entry(Entry {
            words: words.to_vec(),
            allows_inflection: true,
            value,
        });
    }

    pub fn insert_exact(&mut self, words: &[Word], value: Value) {
        self.insert_entry(Entry {
            words: words.to_vec(),
            allows_inflection: false,
            value,
        });
    }

    fn insert_entry(&mut self, entry: Entry<Value>) {
        if let Some(first_word) = entry.words.first() {
            let key = first_word.stem.clone();
            self.entries_by_first_stem
                .entry(key)
                .or_default()
                .push(entry);
        }
    }

    /// Returns the word count and value of the longest phrase that `words` starts with. Among
    /// equally long ones, an exact match wins, and then the last inserted.
    pub fn find_longest_prefix(&self, words: &[Word]) -> Option<(usize, &Value)> {
        self.entries_by_first_stem
            .get(&words.first()?.stem)?
            .iter()
            .filter(|entry| entry.is_prefix_of(words, entry.allows_inflection))
            .max_by_key(|entry| (entry.words.len(), entry.is_prefix_of(words, false)))
            .map(|entry| (entry.words.len(), &entry.value))
    }
}

impl<Value> Entry<Value> {
    fn is_prefix_of(&self, words: &[Word], allows_inflection: bool) -> bool {
        self.words.len() <= words.len()
            && self.words.iter().zip(words).all(|(expected, actual)| {
                actual.text == expected.text
                    || (allows_inflection && actual.is_inflection_of(expected))
            })
    }
}
