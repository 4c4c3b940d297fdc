//! Stage 8: decides whether a question refines the previous one, and merges the two.

use std::collections::BTreeSet;

use super::time::TimePhrase;
use super::tokens::{Token, contains_keyword, contains_subject};
use super::vocabulary::{Keyword, Term};
use super::{SearchCriteria, SearchTerms};

/// A fragment such as "at the dock" or "what about trucks" is a follow-up. A request that stands
/// alone, such as "show me trucks" or "trucks at the dock", is not.
pub fn is_follow_up(
    tokens: &[Token],
    criteria: &SearchCriteria,
    time: Option<&TimePhrase>,
) -> bool {
    let has = |keyword| contains_keyword(tokens, keyword);
    if time.is_some_and(|phrase| phrase.is_relative) {
        return true;
    }
    if has(Keyword::NewSearch) {
        return false;
    }

    let SearchTerms {
        objects,
        colors,
        behaviors,
        cameras,
    } = &criteria.included;
    let named_keys = [
        !objects.is_empty() || !criteria.unsupported_terms.is_empty(),
        !colors.is_empty(),
        !behaviors.is_empty(),
        !cameras.is_empty(),
        criteria.after_hours.is_some(),
        time.is_some(),
    ];
    let key_count = named_keys.into_iter().filter(|is_named| *is_named).count();
    let is_only_negation = key_count == 0 && has(Keyword::Negation);
    if has(Keyword::Refinement) || has(Keyword::Addition) || is_only_negation {
        return true;
    }
    if has(Keyword::Request) {
        return !contains_subject(tokens) && behaviors.is_empty();
    }
    !contains_subject(tokens) || key_count < 2 || starts_with_continuation(tokens)
}

fn starts_with_continuation(tokens: &[Token]) -> bool {
    use Keyword::{Conjunction, Continuation, Negation};
    tokens.first().is_some_and(|token| {
        matches!(
            token.term,
            Term::Keyword(Conjunction | Continuation | Negation)
        )
    })
}

/// The `fragment` replaces the keys that it names and inherits the rest.
pub fn merge_criteria(
    previous: &SearchCriteria,
    mut fragment: SearchCriteria,
    tokens: &[Token],
) -> SearchCriteria {
    let mut merged = previous.clone();
    clear_lifted_filters(&mut merged, tokens);
    if !contains_keyword(tokens, Keyword::Addition) {
        clear_replaced_keys(&mut merged, &fragment);
    }

    // After "trucks", "not the white trucks" excludes only the color.
    let has_modifier = !fragment.excluded.colors.is_empty()
        || !fragment.excluded.behaviors.is_empty()
        || !fragment.unsupported_terms.is_empty();
    if has_modifier {
        fragment.excluded.objects = &fragment.excluded.objects - &merged.included.objects;
    }

    merged.included.remove_all(&fragment.excluded);
    merged.excluded.remove_all(&fragment.included);
    merged.included.add_all(fragment.included);
    merged.excluded.add_all(fragment.excluded);
    merged.after_hours = fragment.after_hours.or(merged.after_hours);
    merged
        .unsupported_terms
        .retain(|term| !fragment.unsupported_terms.contains(term));
    merged.unsupported_terms.extend(fragment.unsupported_terms);
    // After "yesterday", "today too" covers both days.
    merged.from = merged.from.into_iter().chain(fragment.from).min();
    merged.to = merged.to.max(fragment.to);
    merged
}

fn clear_lifted_filters(criteria: &mut SearchCriteria, tokens: &[Token]) {
    if contains_keyword(tokens, Keyword::AllCameras) {
        criteria.included.cameras.clear();
        criteria.excluded.cameras.clear();
    }
    if contains_keyword(tokens, Keyword::AllColors) {
        criteria.included.colors.clear();
        criteria.excluded.colors.clear();
    }
    if contains_keyword(tokens, Keyword::AllTimes) {
        (criteria.from, criteria.to, criteria.after_hours) = (None, None, None);
    }
}

fn clear_replaced_keys(criteria: &mut SearchCriteria, fragment: &SearchCriteria) {
    clear_if_named(&mut criteria.included.objects, &fragment.included.objects);
    clear_if_named(&mut criteria.included.colors, &fragment.included.colors);
    clear_if_named(
        &mut criteria.included.behaviors,
        &fragment.included.behaviors,
    );
    clear_if_named(&mut criteria.included.cameras, &fragment.included.cameras);
    if fragment.to.is_some() {
        (criteria.from, criteria.to) = (None, None);
    }
    // Unsupported terms describe the subject, so they are replaced with it.
    if !fragment.included.objects.is_empty() || !fragment.unsupported_terms.is_empty() {
        criteria.unsupported_terms.clear();
    }
}

fn clear_if_named<Value>(inherited: &mut BTreeSet<Value>, named: &BTreeSet<Value>) {
    if !named.is_empty() {
        inherited.clear();
    }
}
