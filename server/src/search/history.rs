//! Each user's past searches of a site.

use sqlx::types::Json;
use sqlx::{SqliteConnection, SqliteExecutor};
use yardlight_protocol::{SiteId, Timestamp, define_id};

use super::interpretation::Interpretation;
use super::ranking::Match;
use crate::orgs::UserId;

const MAX_STORED_SEARCH_COUNT: u16 = 200;

define_id!(SearchId);

/// Identifies one history. Users do not see each other's questions.
#[derive(Clone, Copy)]
pub struct Conversation {
    pub user_id: UserId,
    pub site_id: SiteId,
}

pub struct StoredSearch {
    pub id: SearchId,
    pub text: String,
    pub interpretation: Interpretation,
    pub matches: Json<Vec<Match>>,
    pub created_at: Timestamp,
}

/// Replaces a search with the same id, and deletes the oldest ones beyond the limit.
pub async fn store_search(
    connection: &mut SqliteConnection,
    conversation: Conversation,
    search: &StoredSearch,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT OR REPLACE INTO search_queries
             (id, user_id, site_id, text, interpretation, matches, created_at)
         VALUES (?, ?, ?, ?, ?, ?, ?)",
        search.id,
        conversation.user_id,
        conversation.site_id,
        search.text,
        search.interpretation,
        search.matches,
        search.created_at
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "DELETE FROM search_queries WHERE sequence IN (
             SELECT sequence FROM search_queries WHERE user_id = ? AND site_id = ?
             ORDER BY sequence DESC LIMIT -1 OFFSET ?
         )",
        conversation.user_id,
        conversation.site_id,
        MAX_STORED_SEARCH_COUNT
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn find_interpretation(
    executor: impl SqliteExecutor<'_>,
    conversation: Conversation,
    search_id: SearchId,
) -> sqlx::Result<Option<Interpretation>> {
    sqlx::query_scalar!(
        "SELECT interpretation FROM search_queries WHERE user_id = ? AND site_id = ? AND id = ?",
        conversation.user_id,
        conversation.site_id,
        search_id
    )
    .fetch_optional(executor)
    .await
}

/// Returns up to `limit` searches, newest first, that are older than `before`.
pub async fn list_searches(
    executor: impl SqliteExecutor<'_>,
    conversation: Conversation,
    before: Option<SearchId>,
    limit: u16,
) -> sqlx::Result<Vec<StoredSearch>> {
    sqlx::query_as!(
        StoredSearch,
        "SELECT id, text, interpretation, matches, created_at FROM search_queries
         WHERE user_id = ?1 AND site_id = ?2 AND (?3 IS NULL OR sequence < (
             SELECT sequence FROM search_queries WHERE user_id = ?1 AND site_id = ?2 AND id = ?3
         ))
         ORDER BY sequence DESC LIMIT ?4",
        conversation.user_id,
        conversation.site_id,
        before,
        limit
    )
    .fetch_all(executor)
    .await
}

pub async fn delete_searches(
    connection: &mut SqliteConnection,
    conversation: Conversation,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM search_queries WHERE user_id = ? AND site_id = ?",
        conversation.user_id,
        conversation.site_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
