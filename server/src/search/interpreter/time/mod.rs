//! Stage 5: reads the words about time. Tokens become atoms, atoms become parts, the parts compose
//! one expression, and the site's calendar resolves it.

mod atoms;
mod business_days;
mod calendar;
mod clock;
mod compose;
mod dates;
mod expression;
mod holidays;
mod moments;
mod parts;
mod periods;
mod resolve;

use yardlight_protocol::Timestamp;

pub use atoms::is_time_word;
pub use holidays::HolidayDate;

use super::tokens::Token;
use super::vocabulary::{Keyword, Term};
use super::{QuestionContext, SearchCriteria};
use calendar::{Calendar, Window};
use expression::TimeOfDay;
use parts::{Part, PartValue, Preposition};
use resolve::resolve_expression;

/// The meaning of a question's words about time.
pub struct TimePhrase {
    /// Whether it is relative to the previous question, as "the night before" is.
    pub is_relative: bool,
    window_as_follow_up: Window,
    window_as_new_search: Window,
}

impl TimePhrase {
    fn from_parts(parts: &[Part], calendar: Calendar) -> Option<Self> {
        let expression = compose::compose_expression(parts)?;
        let as_follow_up = resolve_expression(calendar, &expression);
        let as_new_search = resolve_expression(
            Calendar {
                previous: None,
                ..calendar
            },
            &expression,
        );
        Some(Self {
            is_relative: expression.refers_to_previous_window(),
            window_as_follow_up: as_follow_up.or(as_new_search)?,
            window_as_new_search: as_new_search.or(as_follow_up)?,
        })
    }

    /// Returns `from` and `to`.
    pub fn get_range(&self, is_follow_up: bool) -> (Option<Timestamp>, Option<Timestamp>) {
        let window = if is_follow_up {
            self.window_as_follow_up
        } else {
            self.window_as_new_search
        };
        (
            Some(window.from).filter(|from| *from != Timestamp::MIN),
            Some(window.to),
        )
    }
}

/// Marks the tokens that it understands as filler, and the other words about time as unsupported.
pub fn extract_time_phrase(
    tokens: &mut [Token],
    previous: Option<&SearchCriteria>,
    context: &QuestionContext,
) -> Option<TimePhrase> {
    let previous_window = previous.and_then(|criteria| {
        Some(Window {
            from: criteria.from?,
            to: criteria.to?,
        })
    });
    let calendar = Calendar::new(context, previous_window);
    let (token_indexes, atoms): (Vec<_>, Vec<_>) = tokens
        .iter()
        .enumerate()
        .filter_map(|(index, token)| Some((index, atoms::to_atom(token)?)))
        .unzip();
    let parts = parts::find_parts(&atoms);
    let (phrase, used_parts) = resolve_usable_parts(&parts, calendar).unzip();
    let used_parts = used_parts.unwrap_or_default();

    for part in &parts {
        let keyword = if used_parts.contains(part) {
            Keyword::Filler
        } else if is_after_hours(part) {
            Keyword::AfterHours
        } else if part.value == PartValue::Time(TimeOfDay::Same) {
            Keyword::Refinement
        } else {
            Keyword::Unsupported
        };
        let first_index = token_indexes[part.atom_range.start];
        let last_index = token_indexes[part.atom_range.end - 1];
        for token in &mut tokens[first_index..=last_index] {
            token.term = Term::Keyword(keyword);
        }
    }
    phrase
}

/// One window cannot express "except sunday" or "2 to 4am last week". Parts are dropped until it
/// can, which widens the search and never narrows it.
fn resolve_usable_parts(parts: &[Part], calendar: Calendar) -> Option<(TimePhrase, Vec<Part>)> {
    let mut parts = parts.to_vec();
    parts.retain(|part| part.preposition != Some(Preposition::Except));
    // Without a day, "after we closed" means any time outside business hours.
    if matches!(&parts[..], [part] if is_after_closing(part)) {
        return None;
    }
    if let Some(phrase) = TimePhrase::from_parts(&parts, calendar) {
        return Some((phrase, parts));
    }
    parts.retain(|part| matches!(part.value, PartValue::Period(_)));
    Some((TimePhrase::from_parts(&parts, calendar)?, parts))
}

fn is_after_closing(part: &Part) -> bool {
    part.preposition == Some(Preposition::After)
        && part.value == PartValue::Time(TimeOfDay::Closing)
}

fn is_after_hours(part: &Part) -> bool {
    let is_before_opening = part.preposition == Some(Preposition::Before)
        && part.value == PartValue::Time(TimeOfDay::Opening);
    is_before_opening || is_after_closing(part)
}
