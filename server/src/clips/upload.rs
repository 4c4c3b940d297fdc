//! Copies one clip from the gateway to object storage.

use anyhow::{Context, ensure};
use sha2::{Digest, Sha256};
use sqlx::SqliteConnection;
use tempfile::NamedTempFile;
use tokio::io::AsyncWriteExt;
use yardlight_protocol::{StreamKind, UploadContent};

use super::requests::{ClipRequest, load_request, record_answer, request_clips};
use super::{ClipPlan, ClipRange, DeleteObjects};
use crate::clients::storage::{ByteStream, SIGNED_URL_LIFETIME};
use crate::error::ErrorCode;
use crate::events::{EventId, publish_change};
use crate::state::AppState;
use crate::transaction::Transaction;
use crate::video::{VideoFile, request_upload};

/// Over 10 minutes at 20 Mbit/s.
const MAX_CLIP_BYTES: u64 = 2_000_000_000;
/// A slow disk at the site holds the newest video back, but a camera that failed never sends it.
const MAX_SHORT_CLIP_RETRY_COUNT: i64 = 2;

struct StoredClip {
    key: String,
    version: i64,
    stream: StreamKind,
    file: VideoFile,
}

/// The object is stored before a row names it. After a crash between the two, the retry has the
/// same version and overwrites it.
pub async fn upload_clip(state: &AppState, event_id: EventId) -> anyhow::Result<()> {
    let requested_at = state.now();
    let request = load_request(state.database.reader(), event_id, requested_at).await?;
    let Some(plan) = request.plan.filter(|plan| plan.due_at <= requested_at) else {
        return state
            .run_on_write_thread(|state| reschedule_request(state, event_id))
            .await;
    };
    let clip = copy_to_storage(state, event_id, &request, plan).await?;
    let video_end = clip.as_ref().map(|clip| clip.file.ended_at);
    let range = plan.range.with_answer(requested_at, video_end);
    state
        .run_on_write_thread(|state| store_answer(state, event_id, range, clip))
        .await
}

async fn reschedule_request(state: AppState, event_id: EventId) -> anyhow::Result<()> {
    let mut transaction = state.database.begin_with_low_priority().await?;
    request_clips(&mut transaction, event_id, state.now()).await?;
    transaction.commit().await
}

async fn store_answer(
    state: AppState,
    event_id: EventId,
    range: ClipRange,
    clip: Option<StoredClip>,
) -> anyhow::Result<()> {
    let mut transaction = state.database.begin_with_low_priority().await?;
    record_answer(&mut transaction, event_id, range, state.now()).await?;
    if let Some(clip) = clip {
        attach_clip(&state, &mut transaction, event_id, clip).await?;
    }
    transaction.commit().await
}

/// Returns `None` if the gateway recorded no part of the range.
async fn copy_to_storage(
    state: &AppState,
    event_id: EventId,
    request: &ClipRequest,
    plan: ClipPlan,
) -> anyhow::Result<Option<StoredClip>> {
    let ClipRange { stream, span, .. } = plan.range;
    let content = UploadContent::Mp4 { stream, span };
    let priority = plan.queue.to_upload_priority();
    let mut upload =
        match request_upload(state, request.source, content, priority, MAX_CLIP_BYTES).await {
            Err(error) if error.code == ErrorCode::NotRecorded => return Ok(None),
            result => result?,
        };
    ensure!(
        upload.prepared.span.to >= plan.min_end
            || request.failure_count >= MAX_SHORT_CLIP_RETRY_COUNT,
        "the recording ends before the event's subject appears"
    );
    // A file bounds the memory, and lets the S3 client retry without a second upload.
    let (file, path) = NamedTempFile::new()
        .context("cannot create a temporary file")?
        .into_parts();
    let mut file = tokio::fs::File::from_std(file);
    let mut hasher = Sha256::new();
    while let Some(chunk) = upload.read_chunk().await? {
        hasher.update(&chunk);
        file.write_all(&chunk).await?;
    }
    file.flush().await?;

    let key = format!(
        "sites/{}/clips/{event_id}-{}.mp4",
        request.source.site_id, request.version
    );
    state
        .storage
        .put_object(&key, "video/mp4", ByteStream::from_path(&path).await?)
        .await?;
    Ok(Some(StoredClip {
        key,
        version: request.version,
        stream,
        file: VideoFile::from_upload(&upload, hasher),
    }))
}

async fn attach_clip(
    state: &AppState,
    transaction: &mut Transaction,
    event_id: EventId,
    clip: StoredClip,
) -> anyhow::Result<()> {
    let event = sqlx::query!(
        "SELECT clip_key, clip_expired FROM events WHERE id = ?",
        event_id
    )
    .fetch_one(&mut **transaction)
    .await?;
    if event.clip_expired {
        return transaction
            .enqueue_job(&DeleteObjects {
                keys: vec![clip.key],
            })
            .await;
    }
    if let Some(key) = event.clip_key {
        // A player may read the replaced object until its signed URL expires.
        transaction
            .schedule_job(&DeleteObjects { keys: vec![key] }, SIGNED_URL_LIFETIME)
            .await?;
    }
    save_clip(transaction, event_id, &clip).await?;
    publish_change(state, transaction, event_id).await.map(drop)
}

async fn save_clip(
    connection: &mut SqliteConnection,
    event_id: EventId,
    clip: &StoredClip,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE events SET clip_key = ? WHERE id = ?",
        clip.key,
        event_id
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "INSERT OR REPLACE INTO clips
             (event_id, version, stream, started_at, ended_at, byte_count, sha256)
         VALUES (?, ?, ?, ?, ?, ?, ?)",
        event_id,
        clip.version,
        clip.stream,
        clip.file.started_at,
        clip.file.ended_at,
        clip.file.byte_count,
        clip.file.sha256
    )
    .execute(connection)
    .await?;
    Ok(())
}
