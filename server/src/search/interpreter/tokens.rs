//! Stage 4: groups words into phrases and gives each its meaning.

use std::ops::Range;

use super::cameras::CameraVocabulary;
use super::vocabulary::{Keyword, Term, VOCABULARY};
use super::words::{Word, join_spans, join_words};

#[derive(Clone, Debug)]
pub struct Token {
    pub term: Term,
    /// The normalized words.
    pub text: String,
    /// The byte range in the lower-cased input.
    pub span: Range<usize>,
}

impl Token {
    pub fn is_keyword(&self, keyword: Keyword) -> bool {
        self.term == Term::Keyword(keyword)
    }
}

pub fn contains_keyword(tokens: &[Token], keyword: Keyword) -> bool {
    tokens.iter().any(|token| token.is_keyword(keyword))
}

pub fn match_phrases(mut words: &[Word], cameras: &CameraVocabulary) -> Vec<Token> {
    let mut tokens = Vec::new();
    while !words.is_empty() {
        let term = VOCABULARY.terms.find_longest_prefix(words);
        let term = term.map(|(word_count, term)| (word_count, term.clone()));
        // A camera's name wins over a vocabulary phrase of the same length.
        let (word_count, term) = [term, cameras.find_cameras(words)]
            .into_iter()
            .flatten()
            .max_by_key(|(word_count, _)| *word_count)
            .unwrap_or((1, Term::Unknown));
        let (phrase, rest) = words.split_at(word_count);
        tokens.push(Token {
            term,
            text: join_words(phrase),
            span: join_spans(phrase),
        });
        words = rest;
    }
    tokens
}

pub fn contains_subject(tokens: &[Token]) -> bool {
    tokens.iter().any(|token| {
        matches!(
            token.term,
            Term::Object(_)
                | Term::ImpliedObject(_)
                | Term::Keyword(Keyword::AnyObject | Keyword::Who)
        )
    })
}
