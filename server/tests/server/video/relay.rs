use futures_util::future::join_all;
use serde_json::json;
use yardlight_protocol::{SegmentId, TimeSpan, Timestamp, UploadContent};
use yardlight_server::orgs::PlanStatus;
use yardlight_server::plan::{PlanChange, change_plan};

use super::fixture::{DAY, Fixture, SECOND, get_text};

const FIRST_SEGMENT: UploadContent = UploadContent::MediaSegment {
    id: SegmentId {
        file_id: 1,
        index: 0,
    },
};

async fn get_live_url(fixture: &Fixture) -> String {
    get_text(
        &fixture.get_camera_route("").await.expect_success(),
        "liveUrl",
    )
}

/// Resolves the first segment's URI as a player does.
async fn get_segment_url(fixture: &Fixture, playlist_url: &str) -> String {
    let playlist = fixture.download_text(playlist_url).await;
    let uri = playlist
        .lines()
        .find(|line| !line.starts_with('#'))
        .unwrap();
    url::Url::parse(playlist_url)
        .unwrap()
        .join(uri)
        .unwrap()
        .into()
}

#[tokio::test]
async fn ten_viewers_cost_one_upload() {
    let fixture = Fixture::start().await;

    let contents = join_all((0..10).map(async |_| {
        let segment_url = get_segment_url(&fixture, &get_live_url(&fixture).await).await;
        fixture.download_content(&segment_url).await
    }))
    .await;

    assert_eq!(contents, [FIRST_SEGMENT; 10]);
    assert_eq!(fixture.recorder.list_uploads().len(), 1);
}

#[tokio::test]
async fn gateway_is_asked_only_for_what_a_player_requests() {
    let fixture = Fixture::start().await;
    let live_url = get_live_url(&fixture).await;
    assert_eq!(fixture.recorder.lock_script().requests, []);

    fixture.download_text(&live_url).await;

    assert_eq!(fixture.recorder.list_uploads(), []);
}

#[tokio::test]
async fn playlist_has_the_hls_type_and_is_compressed() {
    let fixture = Fixture::start().await;
    let request = fixture.app.anonymous.http.get(get_live_url(&fixture).await);

    let response = request
        .header("accept-encoding", "gzip")
        .send()
        .await
        .unwrap();

    assert!(response.url().as_str().ends_with(".m3u8"));
    assert_eq!(
        response.headers()["content-type"],
        "application/vnd.apple.mpegurl"
    );
    assert_eq!(response.headers()["content-encoding"], "gzip");
}

#[tokio::test]
async fn media_url_expires_5_minutes_after_its_last_use() {
    let fixture = Fixture::start().await;
    let (used_url, unused_url) = (get_live_url(&fixture).await, get_live_url(&fixture).await);

    fixture.app.advance_time(SECOND * 200).await;
    fixture.download_text(&used_url).await;
    fixture.app.advance_time(SECOND * 200).await;

    assert_eq!(fixture.request_url(&used_url).await.status, 200);
    fixture
        .request_url(&unused_url)
        .await
        .assert_error(403, "media_url_expired");
}

#[tokio::test]
async fn cached_segment_ends_with_the_session() {
    let fixture = Fixture::start().await;
    let segment_url = get_segment_url(&fixture, &get_live_url(&fixture).await).await;
    fixture.download_text(&segment_url).await;

    fixture
        .org
        .viewer
        .post("/auth/sign-out", json!({}))
        .await
        .expect_success();

    fixture
        .request_url(&segment_url)
        .await
        .assert_error(403, "media_url_expired");
}

#[tokio::test]
async fn media_url_ends_with_the_plan() {
    let fixture = Fixture::start().await;
    let live_url = get_live_url(&fixture).await;

    let mut transaction = fixture.app.state.database.begin().await.unwrap();
    let change = PlanChange {
        status: Some(PlanStatus::Inactive),
        ..PlanChange::default()
    };
    change_plan(&mut transaction, fixture.org.id, change, fixture.app.now())
        .await
        .unwrap();
    transaction.commit().await.unwrap();

    fixture
        .request_url(&live_url)
        .await
        .assert_error(402, "plan_inactive");
}

#[tokio::test]
async fn altered_token_is_refused() {
    let fixture = Fixture::start().await;
    let live_url = get_live_url(&fixture).await;
    let other_url = get_live_url(&fixture).await;
    let get_signature = |url: &str| url.rsplit('.').nth(1).unwrap().to_owned();

    let altered_url = live_url.replace(&get_signature(&live_url), &get_signature(&other_url));

    fixture
        .request_url(&altered_url)
        .await
        .assert_error(403, "media_url_expired");
}

#[tokio::test]
async fn live_token_opens_no_segment_outside_its_playlist() {
    let fixture = Fixture::start().await;
    let segment_url = get_segment_url(&fixture, &get_live_url(&fixture).await).await;

    let response = fixture
        .request_url(&segment_url.replace("/segments/1/", "/segments/0/"))
        .await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn offline_gateway_is_named() {
    let fixture = Fixture::start().await;
    fixture.disconnect_gateway().await;

    fixture
        .request_url(&get_live_url(&fixture).await)
        .await
        .assert_error(409, "gateway_offline");
}

async fn get_recording_url(fixture: &Fixture) -> String {
    let response = fixture
        .get_camera_route(&format!("/recording?from={}", fixture.app.now()))
        .await;
    get_text(&response.expect_success(), "url")
}

#[tokio::test]
async fn recorded_playlist_leads_to_its_segments() {
    let fixture = Fixture::start().await;

    let segment_url = get_segment_url(&fixture, &get_recording_url(&fixture).await).await;

    assert_eq!(fixture.download_content(&segment_url).await, FIRST_SEGMENT);
}

#[tokio::test]
async fn segment_older_than_90_days_is_not_served() {
    let fixture = Fixture::start().await;
    fixture.recorder.lock_script().coverage = Some(TimeSpan {
        from: Timestamp::MIN,
        to: fixture.app.now() - DAY * 91,
    });

    let segment_url = get_segment_url(&fixture, &get_recording_url(&fixture).await).await;

    fixture
        .request_url(&segment_url)
        .await
        .assert_error(404, "not_recorded");
}

#[tokio::test]
async fn repeated_watching_is_one_activity_entry() {
    let fixture = Fixture::start().await;

    fixture.download_text(&get_live_url(&fixture).await).await;
    get_recording_url(&fixture).await;

    assert_eq!(
        fixture.list_activity_subjects("video_watched").await,
        ["Loading dock"]
    );
}
