use futures_util::future::join_all;
use tempfile::TempDir;
use yardlight_server::config::Config;
use yardlight_server::server::Server;

use crate::support::TestApp;
use crate::support::command::{assert_failure, run_subcommand};

async fn assert_second_server_is_refused(app: &TestApp, config: Config) {
    let error = Server::open(config, app.clock.clone()).await.err().unwrap();
    assert!(error.to_string().contains("another server uses"), "{error}");
}

#[tokio::test]
async fn second_server_on_one_database_is_refused() {
    let app = TestApp::start().await;

    assert_second_server_is_refused(&app, app.state.config.clone()).await;
}

#[tokio::test]
async fn second_server_is_refused_through_a_symbolic_link() {
    let app = TestApp::start().await;
    let mut config = app.state.config.clone();
    let link_path = app.directory.path().join("link.sqlite");
    std::os::unix::fs::symlink(&config.database.database_path, &link_path).unwrap();
    config.database.database_path = link_path;

    assert_second_server_is_refused(&app, config).await;
}

#[tokio::test]
async fn processes_that_create_the_database_at_once_all_succeed() {
    let directory = TempDir::new().unwrap();
    let database_path = directory.path().join("yardlight.sqlite");
    let create_org = async |index: u8| {
        let owner = format!("--owner=owner-{index}@example.com");
        run_subcommand(&database_path, &["org", "create", "--name=Yard", &owner]).await
    };

    let outputs = join_all((0..6).map(&create_org)).await;

    for output in outputs {
        assert!(output.status.success(), "{output:?}");
    }
}

#[tokio::test]
async fn database_of_a_newer_release_is_refused() {
    let app = TestApp::start().await;
    app.execute_sql(
        "INSERT INTO _sqlx_migrations (version, description, success, checksum, execution_time)
         VALUES (9999, 'from a newer release', TRUE, x'00', 0)",
    )
    .await;

    let arguments = ["org", "create", "--name=Yard", "--owner=owner@example.com"];
    let output = run_subcommand(&app.state.config.database.database_path, &arguments).await;

    assert_failure(&output, "needs a newer yardlight-server");
}
