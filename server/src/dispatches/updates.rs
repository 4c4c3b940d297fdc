//! An operator's changes to a dispatch.

use yardlight_protocol::Timestamp;

use super::announcements::{publish_dispatch, push_status};
use super::{Actor, Dispatch, DispatchEntry, DispatchState, EntryKind};
use crate::activity::ActivityAction;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::sites::Site;
use crate::transaction::Transaction;

/// Notes that come with a state change do not count, so a dispatch can always be closed.
const MAX_NOTE_COUNT: usize = 100;

pub struct OperatorUpdate {
    pub operator_name: String,
    /// Without it, a `requested` dispatch becomes `accepted`, and any other keeps its state.
    pub state: Option<DispatchState>,
    pub note: Option<String>,
}

/// Moves the state forward and appends the note. A repeated update changes nothing.
pub async fn apply_operator_update(
    transaction: &mut Transaction,
    site: &Site,
    mut dispatch: Dispatch,
    update: OperatorUpdate,
    now: Timestamp,
) -> ApiResult<Dispatch> {
    let next_state = update
        .state
        .unwrap_or(dispatch.state.max(DispatchState::Accepted));
    let is_state_change = next_state != dispatch.state;
    let kind = if is_state_change {
        check_transition(dispatch.state, next_state)?;
        EntryKind::from(next_state)
    } else if is_new_note(&dispatch, update.note.as_deref()) {
        check_note_count(&dispatch)?;
        EntryKind::Noted
    } else {
        return Ok(dispatch);
    };

    let actor = Actor::Operator {
        name: &update.operator_name,
    };
    let entry = DispatchEntry {
        note: update.note,
        ..DispatchEntry::new(kind, Some(actor), now)
    };
    entry.insert(transaction, dispatch.id).await?;
    actor
        .create_activity(ActivityAction::DispatchUpdated, site, dispatch.service)
        .insert(transaction, now)
        .await?;
    dispatch.state = next_state;
    let dispatch = publish_dispatch(transaction, site, &dispatch).await?;
    if is_state_change {
        push_status(transaction, site, &dispatch, now).await?;
    }
    Ok(dispatch)
}

fn check_transition(current: DispatchState, next: DispatchState) -> ApiResult<()> {
    if !current.can_advance_to(next) {
        let message = format!("The state cannot change from {current} to {next}.");
        return Err(ApiError::new(ErrorCode::Conflict, message).with_field("state"));
    }
    Ok(())
}

fn is_new_note(dispatch: &Dispatch, note: Option<&str>) -> bool {
    let latest_note = dispatch
        .entries
        .iter()
        .rev()
        .find_map(|entry| entry.note.as_deref());
    note.is_some() && note != latest_note
}

fn check_note_count(dispatch: &Dispatch) -> ApiResult<()> {
    if dispatch.count_entries(EntryKind::Noted) >= MAX_NOTE_COUNT {
        let message = format!("A dispatch can have at most {MAX_NOTE_COUNT} notes.");
        return Err(ApiError::invalid_field("note", message));
    }
    Ok(())
}
