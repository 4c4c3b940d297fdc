use std::sync::LazyLock;

use reqwest::RequestBuilder;
use reqwest::multipart::Form;
use serde_json::json;

use super::operations::{Content, Operation, load_operations};
use super::policy::{Access, Caller};
use super::resources::Resources;
use crate::support::client::send_request;
use crate::support::monitoring_center::{OPERATOR_TOKEN, TestCenter};
use crate::support::org::build_site_input;
use crate::support::track::{TestTrack, extract_frame};
use crate::support::{TestClient, TestResponse, TestUser};
use crate::video::fixture::Fixture as VideoFixture;

const USER_EMAIL: &str = "second-owner@example.com";

static SMALL_JPEG: LazyLock<Vec<u8>> =
    LazyLock::new(|| extract_frame("north-lot-empty.mp4", 0, 64));

/// An org with `Resources`, on a server that has a monitoring center and passkeys.
pub struct Fixture {
    pub video: VideoFixture,
    pub resources: Resources,
    /// A second owner, who created the resources.
    user: TestUser,
    _center: TestCenter,
}

impl Fixture {
    pub async fn start() -> Self {
        let center = TestCenter::start().await;
        let video = VideoFixture::start_with(|config| {
            config.monitoring_center = center.config.clone();
            config.passkeys.passkey_origin = Some("https://yardlight.example".parse().unwrap());
        })
        .await;
        let invitation = json!({ "email": USER_EMAIL, "role": "owner" });
        video
            .org
            .owner
            .post("/staff", invitation)
            .await
            .expect_success();
        let user = video.app.sign_in(USER_EMAIL).await;
        Self {
            resources: Resources::create(&video, &user).await,
            video,
            user,
            _center: center,
        }
    }

    /// A caller of the fixture's org is `user`, so its session and URLs predate any loss of access.
    pub async fn create_client(&self, caller: Caller) -> TestClient {
        let (app, first_owner) = (&self.video.app, &self.video.org.owner);
        let user_path = format!("/staff/{}", self.user.id);
        match caller {
            Caller::Anonymous => app.anonymous.clone(),
            Caller::Owner => self.user.clone(),
            Caller::Viewer => {
                first_owner
                    .patch(&user_path, json!({ "role": "viewer" }))
                    .await
                    .expect_success();
                self.user.clone()
            }
            Caller::RemovedOwner => {
                first_owner.delete(&user_path).await.expect_success();
                self.user.clone()
            }
            Caller::OwnerOfInactivePlan => {
                app.execute_sql("UPDATE orgs SET plan_status = 'inactive'")
                    .await;
                self.user.clone()
            }
            Caller::OwnerOfOtherOrg => app.create_org().await.owner.clone(),
            Caller::Operator => app.anonymous.with_token(OPERATOR_TOKEN),
            Caller::Gateway => self.video.gateway_client.clone(),
            Caller::GatewayOfOtherSite => {
                let gateway = app.connect_gateway(&["Loading dock"]).await;
                let mut site = build_site_input();
                site["pairingCode"] = json!(gateway.pairing_code);
                first_owner.post("/sites", site).await.expect_success();
                gateway.clone()
            }
            Caller::UnpairedGateway => app.connect_gateway(&[]).await.clone(),
        }
    }

    /// Sends every operation as `caller`.
    pub async fn send_operations(&self, caller: Caller) -> Vec<(Operation, TestResponse)> {
        let mut client = self.create_client(caller).await;
        let mut responses = Vec::new();
        for operation in load_operations() {
            let response = self.send_operation(&client, &operation).await;
            if operation.ends_session && response.status == 204 {
                client = self.video.app.sign_in(USER_EMAIL).await.clone();
            }
            responses.push((operation, response));
        }
        responses
    }

    pub async fn send_operation(&self, client: &TestClient, operation: &Operation) -> TestResponse {
        let (method, path) = operation.route.split_once(' ').unwrap();
        let mut path = self
            .resources
            .fill_placeholders(&format!("{path}?{}", operation.query));
        if let Access::Media(kind) = operation.access {
            path = path.replace("{token}", &self.resources.media_tokens[&kind]);
        }
        let mut request = client.build_request(method.parse().unwrap(), &path);
        if let Some(body) = &operation.body {
            request = request.body(self.resources.fill_placeholders(&body.to_string()));
        }
        if let Some(content) = operation.content {
            request = self.add_content(request, content);
        }
        send_request(request).await
    }

    fn add_content(&self, request: RequestBuilder, content: Content) -> RequestBuilder {
        match content {
            Content::Jpeg => request.body(SMALL_JPEG.clone()),
            Content::SocketHandshake => request
                .header("connection", "upgrade")
                .header("upgrade", "websocket")
                .header("sec-websocket-version", "13")
                .header("sec-websocket-key", "AAAAAAAAAAAAAAAAAAAAAA=="),
            Content::TrackReport => {
                let mut track = TestTrack::create_person();
                track.picture = None;
                let update = track.build_update(&[self.video.app.now()], true);
                request.multipart(Form::new().text("report", json!(update.report).to_string()))
            }
        }
    }
}
