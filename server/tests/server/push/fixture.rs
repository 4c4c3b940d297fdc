use std::time::Duration;

use serde_json::Value;
use yardlight_server::push::{Notification, NotificationTarget, notify_org};

use crate::support::push::{ApnsFailure, TestPhone};
use crate::support::{TestApp, TestOrg};

pub struct Fixture {
    pub app: TestApp,
    pub org: TestOrg,
    /// The owner's phone.
    pub phone: TestPhone,
}

impl Fixture {
    pub async fn start() -> Self {
        let app = TestApp::start().await;
        let org = app.create_org().await;
        Self {
            phone: app.register_phone(&org.owner).await,
            app,
            org,
        }
    }

    /// Returns the number of recipients, after the first delivery attempt.
    pub async fn send_notification(&self, title: &str, replacement_key: &str) -> usize {
        let notification = Notification {
            title: title.to_owned(),
            body: "Body".to_owned(),
            target: NotificationTarget::Alerts {
                site_id: self.org.site_id,
            },
            replacement_key: replacement_key.to_owned(),
            created_at: self.app.now(),
        };
        let mut transaction = self.app.state.database.begin().await.unwrap();
        let recipient_count = notify_org(&mut transaction, self.org.id, notification)
            .await
            .unwrap();
        transaction.commit().await.unwrap();
        self.app.wait_for_idle_jobs().await;
        recipient_count
    }

    /// Leaves a push in the outbox for an hour.
    pub async fn queue_notification(&self, title: &str, replacement_key: &str) {
        let failure = ApnsFailure {
            retry_after_seconds: Some(3600),
            ..ApnsFailure::new(429, "TooManyRequests")
        };
        self.phone.set_failure(Some(failure));
        self.send_notification(title, replacement_key).await;
        self.phone.set_failure(None);
    }

    pub async fn advance_minutes(&self, minute_count: u64) {
        self.app
            .advance_time(Duration::from_mins(minute_count))
            .await;
        self.app.wait_for_idle_jobs().await;
    }

    pub async fn deactivate_plan(&self) {
        let mut transaction = self.app.state.database.begin().await.unwrap();
        sqlx::query("UPDATE orgs SET plan_status = 'inactive'")
            .execute(&mut *transaction)
            .await
            .unwrap();
        transaction.commit().await.unwrap();
    }

    pub async fn get_push_token(&self) -> Value {
        self.org.owner.get("/me").await.expect_success()["pushToken"].take()
    }

    pub fn list_titles(&self) -> Vec<String> {
        self.phone
            .list_pushes()
            .into_iter()
            .map(|push| push.title)
            .collect()
    }
}
