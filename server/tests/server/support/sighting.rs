use std::time::Duration;

use yardlight_protocol::{CameraId, Color, ObjectClass, Timestamp, TrackId};
use yardlight_server::events::{AiVerdict, EventId, EventType};
use yardlight_server::tracks::{Behavior, Behaviors};

use super::{TestApp, TestGateway, TestOrg};

/// A past track and its event.
#[derive(Clone)]
pub struct Sighting {
    /// The index of "Front Gate" or "Loading Dock".
    pub camera_index: usize,
    pub started_at: Timestamp,
    pub duration: Duration,
    pub event_type: EventType,
    pub verdict: AiVerdict,
    pub object_class: ObjectClass,
    pub color: Option<Color>,
    pub has_bag: bool,
    pub behaviors: &'static [Behavior],
    pub is_after_hours: bool,
    /// Of the best detection, which is one second after `started_at`.
    pub score: f32,
}

impl Sighting {
    /// A white car at the front gate, for ten seconds from the RFC 3339 `time`.
    pub fn of_car(time: &str) -> Self {
        Self {
            camera_index: 0,
            started_at: time.parse().unwrap(),
            duration: Duration::from_secs(10),
            event_type: EventType::Vehicle,
            verdict: AiVerdict::Verified,
            object_class: ObjectClass::Car,
            color: Some(Color::White),
            has_bag: false,
            behaviors: &[],
            is_after_hours: false,
            score: 0.75,
        }
    }

    pub fn of_person(time: &str) -> Self {
        Self {
            event_type: EventType::Person,
            object_class: ObjectClass::Person,
            ..Self::of_car(time)
        }
    }
}

/// A site whose events are written straight to the database, at any time in the past.
pub struct SiteHistory {
    pub app: TestApp,
    pub org: TestOrg,
    pub gateway: TestGateway,
}

impl SiteHistory {
    pub async fn start(now: &str) -> Self {
        let app = TestApp::start().await;
        app.set_time(now);
        let org = app.create_org().await;
        let gateway = app
            .pair_gateway(&org, &["Front Gate", "Loading Dock"])
            .await;
        Self { app, org, gateway }
    }

    pub fn build_path(&self, suffix: &str) -> String {
        format!("/sites/{}{suffix}", self.org.site_id)
    }

    pub async fn add_sighting(&self, sighting: Sighting) -> EventId {
        let event_id = self.insert_event(&sighting).await;
        self.link_track(event_id, self.insert_track(&sighting).await)
            .await;
        event_id
    }

    pub async fn insert_event(&self, sighting: &Sighting) -> EventId {
        let event_id = EventId::generate();
        let query = sqlx::query(
            "INSERT INTO events (id, site_id, camera_id, type, ai_verdict, started_at, last_seen_at,
                 ended_at, last_reported_at, is_in_zone, is_type_enabled, is_listed,
                 delivery_reason, subject_track_id, clip_key, thumb_key)
             VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?7, ?7, 1, 1, 1, 'disarmed', ?1, ?1 || '.mp4',
                 ?1 || '.jpg')",
        )
        .bind(event_id)
        .bind(self.org.site_id)
        .bind(self.get_camera_id(sighting))
        .bind(sighting.event_type)
        .bind(sighting.verdict)
        .bind(sighting.started_at)
        .bind(sighting.started_at + sighting.duration);
        self.execute_query(query).await;
        event_id
    }

    pub async fn insert_track(&self, sighting: &Sighting) -> TrackId {
        let track_id = TrackId::generate();
        let query = sqlx::query(
            "INSERT INTO tracks (id, site_id, camera_id, object_class, color, has_bag, behaviors,
                 is_after_hours, verdict, score, best_seen_at, started_at, last_seen_at)
             VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)",
        )
        .bind(track_id)
        .bind(self.org.site_id)
        .bind(self.get_camera_id(sighting))
        .bind(sighting.object_class)
        .bind(sighting.color)
        .bind(sighting.has_bag)
        .bind(Behaviors::from_iter(sighting.behaviors.iter().copied()))
        .bind(sighting.is_after_hours)
        .bind(sighting.verdict)
        .bind(sighting.score)
        .bind(sighting.started_at + Duration::from_secs(1))
        .bind(sighting.started_at)
        .bind(sighting.started_at + sighting.duration);
        self.execute_query(query).await;
        track_id
    }

    pub async fn link_track(&self, event_id: EventId, track_id: TrackId) {
        let query = sqlx::query("INSERT INTO event_tracks (event_id, track_id) VALUES (?, ?)");
        self.execute_query(query.bind(event_id).bind(track_id))
            .await;
    }

    pub async fn execute_query(
        &self,
        query: sqlx::query::Query<'_, sqlx::Sqlite, sqlx::sqlite::SqliteArguments>,
    ) {
        let mut transaction = self.app.state.database.begin().await.unwrap();
        query.execute(&mut *transaction).await.unwrap();
        transaction.commit().await.unwrap();
    }

    fn get_camera_id(&self, sighting: &Sighting) -> CameraId {
        self.gateway.camera_ids[sighting.camera_index]
    }
}
