use std::ops::Deref;
use std::time::Duration;

use serde_json::{Value, json};
use uuid::Uuid;
use yardlight_protocol::{OrgId, SiteId};
use yardlight_server::auth::{SessionId, create_session};
use yardlight_server::orgs::{self, EmailAddress, NewOrg, PlanStatus, Role, UserId};
use yardlight_server::sites;

use super::{TestApp, TestClient};

/// A signed-in user, which dereferences to its API client.
pub struct TestUser {
    pub id: UserId,
    pub session_id: SessionId,
    pub email: String,
    client: TestClient,
}

impl Deref for TestUser {
    type Target = TestClient;

    fn deref(&self) -> &TestClient {
        &self.client
    }
}

/// An org with an active plan, the monitoring add-on, and one site in Chicago that is open from
/// 08:00 to 18:00, Monday to Saturday.
pub struct TestOrg {
    pub id: OrgId,
    pub site_id: SiteId,
    pub owner: TestUser,
    pub viewer: TestUser,
}

impl TestApp {
    pub async fn create_org(&self) -> TestOrg {
        let org = NewOrg {
            name: "Lakeside Auto Group".to_owned(),
            owner_email: generate_email("owner"),
            plan_status: PlanStatus::Active,
            plan_renews_at: self.now() + Duration::from_hours(30 * 24),
            monitoring_addon: true,
        };
        let viewer_email = generate_email("viewer");
        let mut transaction = self.state.database.begin().await.unwrap();
        let id = orgs::create_org(&mut transaction, &org, self.now())
            .await
            .unwrap();
        orgs::create_user(
            &mut transaction,
            id,
            &viewer_email,
            Role::Viewer,
            self.now(),
        )
        .await
        .unwrap();
        transaction.commit().await.unwrap();

        let owner = self.sign_in(&org.owner_email.to_string()).await;
        let viewer = self.sign_in(&viewer_email.to_string()).await;
        TestOrg {
            id,
            site_id: self.create_site(id).await,
            owner,
            viewer,
        }
    }

    /// Opens a new session for an existing user, without the e-mailed code.
    pub async fn sign_in(&self, email: &str) -> TestUser {
        let mut transaction = self.state.database.begin().await.unwrap();
        let id = orgs::find_user_by_email(&mut *transaction, &email.parse().unwrap())
            .await
            .unwrap()
            .unwrap();
        let (user, token) = create_session(&mut transaction, id, None, self.now())
            .await
            .unwrap();
        transaction.commit().await.unwrap();
        TestUser {
            id,
            session_id: user.session_id,
            email: email.to_owned(),
            client: self.anonymous.with_token(&token),
        }
    }

    async fn create_site(&self, org_id: OrgId) -> SiteId {
        let input = serde_json::from_value(build_site_input()).unwrap();
        let mut transaction = self.state.database.begin().await.unwrap();
        let site = sites::create_site(&mut transaction, org_id, &input, self.now())
            .await
            .unwrap();
        transaction.commit().await.unwrap();
        site.id
    }
}

/// The request body that describes a `TestOrg`'s site.
pub fn build_site_input() -> Value {
    let day = json!({ "open": "08:00", "close": "18:00" });
    json!({
        "name": "North Yard",
        "address": "4100 Foundry Rd, Chicago, IL",
        "timeZone": "America/Chicago",
        "businessHours": { "mon": day, "tue": day, "wed": day, "thu": day, "fri": day, "sat": day },
    })
}

fn generate_email(prefix: &str) -> EmailAddress {
    format!("{prefix}-{}@example.com", Uuid::new_v4().simple())
        .parse()
        .unwrap()
}
