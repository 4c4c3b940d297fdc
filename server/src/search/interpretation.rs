//! Combines a question's criteria with the request's range and the retention period.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use yardlight_protocol::{RETENTION_PERIOD, Timestamp};

use super::interpreter::{QuestionContext, SearchCriteria, interpret_question};
use crate::database::store_as_json;

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = SearchInterpretation)]
pub struct Interpretation {
    pub criteria: SearchCriteria,
    /// The start of the range that is searched.
    pub from: Timestamp,
    /// Exclusive. Equal to `from` when nothing can be searched.
    pub to: Timestamp,
    #[schema(required)]
    pub range_limit: Option<RangeLimit>,
}

store_as_json!(Interpretation);

/// Why less is searched than was asked for.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = SearchRangeLimit)]
pub enum RangeLimit {
    /// The range starts more than 90 days ago.
    PartlyExpired,
    /// The range ends more than 90 days ago.
    Expired,
    /// The range is in the future, or the time in the text is outside the request's range.
    Empty,
}

/// `from` and `to` narrow a time that `text` names, and replace one that it would inherit.
pub fn interpret_request(
    text: &str,
    from: Option<Timestamp>,
    to: Option<Timestamp>,
    mut previous: Option<SearchCriteria>,
    context: &QuestionContext,
) -> Interpretation {
    if let Some(previous) = previous.as_mut().filter(|_| from.or(to).is_some()) {
        (previous.from, previous.to) = (from, to);
    }
    let mut criteria = interpret_question(text, previous.as_ref(), context);
    criteria.from = criteria.from.max(from);
    criteria.to = criteria.to.into_iter().chain(to).min();
    clamp_range(criteria, context.now)
}

fn clamp_range(criteria: SearchCriteria, now: Timestamp) -> Interpretation {
    let retention_start = now - RETENTION_PERIOD;
    let requested_from = criteria.from.unwrap_or(retention_start);
    let to = criteria.to.unwrap_or(now).min(now);
    let range_limit = if to <= retention_start {
        Some(RangeLimit::Expired)
    } else if to <= requested_from {
        Some(RangeLimit::Empty)
    } else if requested_from < retention_start {
        Some(RangeLimit::PartlyExpired)
    } else {
        None
    };
    Interpretation {
        criteria,
        from: requested_from.max(retention_start).min(to),
        to,
        range_limit,
    }
}
