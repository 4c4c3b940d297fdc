//! Combines the parts of a time phrase into one expression.

use super::expression::{Moment, Period, TimeExpression};
use super::parts::{Part, PartValue, Preposition};

/// Returns `None` if `parts` is empty or describes more than two moments.
pub fn compose_expression(parts: &[Part]) -> Option<TimeExpression> {
    let (start, rest) = take_moment(parts)?;
    if rest.is_empty() {
        return Some(apply_preposition(start, parts));
    }
    let (end, rest) = take_moment(rest)?;
    rest.is_empty().then(|| compose_range(start, end))
}

/// Reads parts up to the end of a range or the second part of one kind.
fn take_moment(parts: &[Part]) -> Option<(Moment, &[Part])> {
    let mut moment = Moment::default();
    for (index, part) in parts.iter().enumerate() {
        let is_range_end = matches!(part.preposition, Some(Preposition::To | Preposition::Until));
        match &part.value {
            _ if is_range_end && index > 0 => return Some((moment, &parts[index..])),
            PartValue::Period(period) if moment.period.is_none() => {
                moment.period = Some(period.clone())
            }
            PartValue::DayPart(day_part) if moment.day_part.is_none() => {
                moment.day_part = Some(*day_part)
            }
            PartValue::Time(time) if moment.time.is_none() => moment.time = Some(*time),
            _ => return Some((moment, &parts[index..])),
        }
    }
    (!parts.is_empty()).then_some((moment, &[]))
}

fn apply_preposition(moment: Moment, parts: &[Part]) -> TimeExpression {
    let has = |preposition| {
        parts
            .iter()
            .any(|part| part.preposition == Some(preposition))
    };
    if has(Preposition::Since) {
        TimeExpression::Since(moment)
    } else if has(Preposition::After) {
        TimeExpression::After(moment)
    } else if has(Preposition::Before) || has(Preposition::Until) {
        TimeExpression::Before(moment)
    } else {
        TimeExpression::During(moment)
    }
}

/// Gives each end the month that only the other names, as in "the 1st to the 5th of january".
fn compose_range(mut start: Moment, mut end: Moment) -> TimeExpression {
    if let (
        Some(Period::Date {
            month: start_month,
            day: start_day,
            ..
        }),
        Some(Period::Date {
            month: end_month,
            day: end_day,
            ..
        }),
    ) = (&mut start.period, &mut end.period)
        && start_day <= end_day
    {
        *start_month = start_month.or(*end_month);
        *end_month = end_month.or(*start_month);
    }
    TimeExpression::Between(start, end)
}
