use crate::support::{TestApp, wait_until};

async fn wait_for_readiness(app: &TestApp) {
    wait_until("readiness", async || {
        app.anonymous.get("/ready").await.status == 200
    })
    .await;
}

/// Dates every heartbeat, present or future, 2 minutes back.
async fn age_heartbeats(app: &TestApp) {
    app.execute_sql(
        "CREATE TRIGGER age_first_heartbeat AFTER INSERT ON Workers
         BEGIN UPDATE Workers SET last_seen = unixepoch() - 120; END;
         CREATE TRIGGER age_heartbeat AFTER UPDATE ON Workers
         BEGIN UPDATE Workers SET last_seen = unixepoch() - 120; END;
         UPDATE Workers SET last_seen = unixepoch() - 120",
    )
    .await;
}

#[tokio::test]
async fn server_whose_workers_stop_writing_is_healthy_but_not_ready() {
    let app = TestApp::start().await;
    wait_for_readiness(&app).await;

    age_heartbeats(&app).await;

    assert_eq!(app.anonymous.get("/health").await.status, 200);
    let response = app.anonymous.get("/ready").await;
    response.assert_error(503, "not_ready");
}

#[tokio::test]
async fn server_that_cannot_read_its_database_is_not_ready() {
    let app = TestApp::start().await;
    wait_for_readiness(&app).await;

    app.state.database.reader().close().await;

    let response = app.anonymous.get("/ready").await;
    response.assert_error(503, "not_ready");
}
