use serde_json::{Value, json};
use yardlight_server::events::EventId;

use crate::support::sighting::SiteHistory;

pub const NOW: &str = "2027-03-16T15:30:00-05:00";
pub const THIS_MORNING: &str = "2027-03-16T09:00:00-05:00";
pub const LAST_NIGHT: &str = "2027-03-15T23:00:00-05:00";

impl SiteHistory {
    pub async fn post_search(&self, body: Value) -> Vec<Value> {
        let response = self.org.owner.post(&self.build_path("/search"), body).await;
        serde_json::from_value(response.expect_success()).unwrap()
    }

    pub async fn find_events(&self, text: &str) -> Vec<EventId> {
        list_event_ids(&self.post_search(json!({ "text": text })).await)
    }

    pub async fn get_interpretation(&self, body: Value) -> Value {
        let path = self.build_path("/search/interpretation");
        self.org.owner.post(&path, body).await.expect_success()
    }
}

pub fn list_event_ids(results: &[Value]) -> Vec<EventId> {
    results
        .iter()
        .map(|result| result["eventId"].as_str().unwrap().parse().unwrap())
        .collect()
}
