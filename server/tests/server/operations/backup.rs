use std::fs;
use std::os::unix::fs::PermissionsExt;
use std::path::{Path, PathBuf};
use std::process::Output;

use tempfile::TempDir;
use yardlight_server::config::DatabaseConfig;
use yardlight_server::database::Database;
use yardlight_server::realtime::Realtime;

use crate::support::TestApp;
use crate::support::command::{assert_failure, run_subcommand};

async fn run_backup(database_path: &Path, output_path: &Path) -> Output {
    run_subcommand(database_path, &["backup", output_path.to_str().unwrap()]).await
}

async fn write_backup(app: &TestApp) -> PathBuf {
    let output_path = app.directory.path().join("Monday's backup.sqlite");
    let output = run_backup(&app.state.config.database.database_path, &output_path).await;
    assert!(output.status.success(), "{output:?}");
    output_path
}

#[tokio::test]
async fn backup_during_a_write_transaction_has_only_committed_rows() {
    let app = TestApp::start().await;
    let org = app.create_org().await;
    let mut transaction = app.state.database.begin().await.unwrap();
    let update = sqlx::query("UPDATE orgs SET name = 'Uncommitted'");
    update.execute(&mut *transaction).await.unwrap();

    let backup_path = write_backup(&app).await;

    let restored = TestApp::start_with(|config| config.database.database_path = backup_path).await;
    let owner = restored.sign_in(&org.owner.email).await;
    let restored_org = owner.get("/org").await.expect_success();
    assert_eq!(restored_org["name"], "Lakeside Auto Group");
}

#[tokio::test]
async fn only_the_file_owner_can_read_the_database_and_its_backup() {
    // `TestApp` copies its database from a template, so this test has the server create one.
    let directory = TempDir::new().unwrap();
    let config = DatabaseConfig {
        database_path: directory.path().join("new.sqlite"),
    };
    Database::open(&config, Realtime::default()).await.unwrap();
    let app = TestApp::start().await;

    let backup_path = write_backup(&app).await;

    for path in [&config.database_path, &backup_path] {
        let mode = fs::metadata(path).unwrap().permissions().mode();
        assert_eq!(mode & 0o777, 0o600, "{path:?}");
    }
}

#[tokio::test]
async fn backup_does_not_overwrite_a_file() {
    let app = TestApp::start().await;
    let database_path = &app.state.config.database.database_path;

    let output = run_backup(database_path, database_path).await;

    assert_failure(&output, "already exists");
}

#[tokio::test]
async fn backup_of_a_missing_database_fails_and_creates_nothing() {
    let directory = TempDir::new().unwrap();
    let database_path = directory.path().join("mistyped.sqlite");

    let output = run_backup(&database_path, &directory.path().join("backup.sqlite")).await;

    assert_failure(&output, "cannot open YARDLIGHT_DATABASE_PATH");
    assert_eq!(fs::read_dir(&directory).unwrap().count(), 0);
}
