//! Media tokens, and the state of the playback that each one starts.
//!
//! A token is signed and not stored, so a camera list that is never played costs no memory. The
//! key is new in each process: after a restart, players request new URLs.

use std::sync::{Arc, Mutex, MutexGuard, OnceLock};
use std::time::Duration;

use anyhow::Context;
use jsonwebtoken::{DecodingKey, EncodingKey, Header, Validation};
use moka::future::Cache;
use moka::policy::EvictionPolicy;
use serde::{Deserialize, Serialize};
use yardlight_protocol::{
    CameraId, Segment, SegmentId, StreamKind, TimeSpan, Timestamp, define_id,
};

use super::LivePlaylist;
use super::exports::VideoFile;
use crate::auth::SessionId;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

/// A token expires this long after it was issued or last used.
const TOKEN_IDLE_TIMEOUT: Duration = Duration::from_mins(5);
const MAX_TOKEN_LIFETIME: Duration = Duration::from_hours(12);
const MAX_PLAYBACK_COUNT: u64 = 10_000;

define_id!(PlaybackId);

#[derive(Clone, Debug, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum Viewer {
    User(SessionId),
    Operator { name: String },
}

/// The one kind of media that a token opens.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
pub enum MediaScope {
    Live(StreamKind),
    Recording,
    Previews,
    Export(TimeSpan),
}

impl MediaScope {
    fn get_file_name(self) -> &'static str {
        match self {
            Self::Live(_) | Self::Recording => "index.m3u8",
            Self::Previews => "preview.jpg",
            Self::Export(_) => "export.mp4",
        }
    }
}

/// The content of a token.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct MediaGrant {
    pub id: PlaybackId,
    pub camera_id: CameraId,
    pub viewer: Viewer,
    pub scope: MediaScope,
    issued_at: Timestamp,
}

impl MediaGrant {
    pub fn new(state: &AppState, camera_id: CameraId, viewer: Viewer, scope: MediaScope) -> Self {
        Self {
            id: PlaybackId::generate(),
            camera_id,
            viewer,
            scope,
            issued_at: state.now(),
        }
    }

    /// The token is in the path, because players do not pass a query string on to segments.
    pub fn create_url(&self, state: &AppState) -> ApiResult<String> {
        let token = jsonwebtoken::encode(
            &Header::default(),
            self,
            &state.video.playbacks.encoding_key,
        )
        .context("cannot sign a media token")?;
        let base_url = state.config.public_url.as_str().trim_end_matches('/');
        Ok(format!(
            "{base_url}/media/{token}/{}",
            self.scope.get_file_name()
        ))
    }
}

pub struct Playback {
    pub grant: MediaGrant,
    live_playlist: Mutex<Option<LivePlaylist>>,
    pub recorded_segments: OnceLock<Vec<Segment>>,
    /// Describes the latest complete download.
    pub exported_file: Mutex<Option<VideoFile>>,
    last_used_at: Mutex<Timestamp>,
}

impl Playback {
    /// `None` until the player first requests a live playlist.
    pub fn lock_live_playlist(&self) -> MutexGuard<'_, Option<LivePlaylist>> {
        self.live_playlist
            .lock()
            .expect("playlist lock is poisoned")
    }

    /// Segment ids can be guessed, and an operator's live token must not open earlier recordings.
    pub fn includes_segment(&self, id: SegmentId) -> bool {
        match self.recorded_segments.get() {
            Some(segments) => segments.iter().any(|segment| segment.id == id),
            None => self
                .lock_live_playlist()
                .as_ref()
                .is_some_and(|playlist| playlist.includes_segment(id)),
        }
    }
}

pub struct Playbacks {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
    playbacks: Cache<PlaybackId, Arc<Playback>>,
}

impl Default for Playbacks {
    fn default() -> Self {
        let secret: [u8; 32] = rand::random();
        // `extend_playback` checks the expiry, which moves with each use.
        let mut validation = Validation::default();
        validation.required_spec_claims.clear();
        Self {
            encoding_key: EncodingKey::from_secret(&secret).expect("the secret has 256 bits"),
            decoding_key: DecodingKey::from_secret(&secret).expect("the secret has 256 bits"),
            validation,
            playbacks: Cache::builder()
                .eviction_policy(EvictionPolicy::lru())
                .max_capacity(MAX_PLAYBACK_COUNT)
                .time_to_idle(TOKEN_IDLE_TIMEOUT)
                .build(),
        }
    }
}

impl Playbacks {
    pub fn verify_token(&self, token: &str) -> ApiResult<MediaGrant> {
        let token = jsonwebtoken::decode(token, &self.decoding_key, &self.validation);
        Ok(token.map_err(|_| create_expired_url_error())?.claims)
    }

    /// Returns the playback of `grant`, which the first call creates, and postpones its expiry.
    pub async fn extend_playback(
        &self,
        grant: &MediaGrant,
        now: Timestamp,
    ) -> ApiResult<Arc<Playback>> {
        let create_playback = async {
            Arc::new(Playback {
                grant: grant.clone(),
                live_playlist: Mutex::default(),
                recorded_segments: OnceLock::new(),
                exported_file: Mutex::default(),
                last_used_at: Mutex::new(grant.issued_at),
            })
        };
        let playback = self.playbacks.get_with(grant.id, create_playback).await;
        let mut last_used_at = playback
            .last_used_at
            .lock()
            .expect("playback lock is poisoned");
        if now > *last_used_at + TOKEN_IDLE_TIMEOUT || now > grant.issued_at + MAX_TOKEN_LIFETIME {
            return Err(create_expired_url_error());
        }
        *last_used_at = now;
        Ok(playback.clone())
    }

    pub async fn find_playback(&self, id: PlaybackId) -> Option<Arc<Playback>> {
        self.playbacks.get(&id).await
    }
}

/// Never 401, which would sign the app out.
pub fn create_expired_url_error() -> ApiError {
    ApiError::new(ErrorCode::MediaUrlExpired, "This video link has expired.")
}
