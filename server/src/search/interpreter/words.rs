//! Stage 1: splits text into words, numbers and punctuation.

use std::ops::Range;
use std::sync::LazyLock;

use deunicode::deunicode;
use itertools::Itertools;
use regex::Regex;
use rust_stemmers::{Algorithm, Stemmer};

static WORD_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(
        r"(?x)
          [0-9]{4}-[0-9]{1,2}-[0-9]{1,2}            # 2027-03-05
        | [0-9]{1,2}-[0-9]{1,2}-[0-9]{2,4}          # 3-5-27
        | [0-9]{1,2}/[0-9]{1,2}(?:/[0-9]{2,4})?     # 3/5, 3/5/27
        | [0-9]{1,2}[:.][0-9]{2}                    # 2:30
        | [ap]\.m\.? | w/o(?-u:\b) | w/ | b/[wt]
        | [a-z]+[0-9]+[a-z][a-z0-9]*                # A code, such as a license plate
        | [0-9]+[a-z]+[0-9][a-z0-9]*
        | [0-9]+
        | [\p{L}\p{M}]+(?:['’][a-z]+)?
        | [-–—,;.?!&+@~/]",
    )
    .expect("WORD_PATTERN is valid")
});

#[derive(Clone, Debug)]
pub struct Word {
    /// Lower-case ASCII without apostrophes.
    pub text: String,
    pub stem: String,
    /// The byte range in the lower-cased input.
    pub span: Range<usize>,
}

impl Word {
    pub fn new(text: &str, span: Range<usize>) -> Self {
        let stem = Stemmer::create(Algorithm::English).stem(text).into_owned();
        Self {
            text: text.to_owned(),
            stem,
            span,
        }
    }

    /// Equal stems are not sufficient: "personal" is not a form of "person".
    pub fn is_inflection_of(&self, base: &Self) -> bool {
        let is_base_form = base.text == base.stem || !base.has_suffix(&["ed", "ing"]);
        let is_plural = self.text.strip_suffix('s') == Some(&base.text);
        self.stem == base.stem && (is_plural || (is_base_form && self.is_inflected()))
    }

    pub fn is_inflected(&self) -> bool {
        self.has_suffix(&["s", "ed", "ing"])
    }

    fn has_suffix(&self, suffixes: &[&str]) -> bool {
        suffixes.iter().any(|suffix| self.text.ends_with(suffix))
    }
}

pub fn join_words(words: &[Word]) -> String {
    words.iter().map(|word| &word.text).join(" ")
}

/// Returns the span from the first of `words` to the last. Panics if `words` is empty.
pub fn join_spans(words: &[Word]) -> Range<usize> {
    words[0].span.start..words[words.len() - 1].span.end
}

pub fn split_words(text: &str) -> Vec<Word> {
    let text = text.to_lowercase();
    WORD_PATTERN
        .find_iter(&text)
        .filter_map(|found| {
            let (before, after) = (&text[..found.start()], &text[found.end()..]);
            let word = match found.as_str() {
                "-" if before.ends_with(char::is_alphabetic)
                    && after.starts_with(char::is_alphabetic) =>
                {
                    return None;
                }
                // A period also ends an abbreviation, as in "dec. 26".
                "." => return None,
                "-" | "–" | "—" => "-".to_owned(),
                ";" | "?" | "!" => ",".to_owned(),
                word => deunicode(word.trim_end_matches('.'))
                    .to_lowercase()
                    .replace('\'', ""),
            };
            Some(Word::new(&word, found.range()))
        })
        .collect()
}
