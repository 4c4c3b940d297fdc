use std::path::PathBuf;
use std::pin::pin;

use futures_util::future::try_join_all;
use futures_util::poll;
use yardlight_server::config::DatabaseConfig;
use yardlight_server::database::Database;
use yardlight_server::realtime::Realtime;

async fn open_database(database_path: PathBuf) -> Database {
    let config = DatabaseConfig { database_path };
    let database = Database::open(&config, Realtime::default()).await.unwrap();
    commit_statement(&database, "CREATE TABLE numbers (number)")
        .await
        .unwrap();
    database
}

async fn commit_statement(database: &Database, statement: &'static str) -> anyhow::Result<()> {
    let mut transaction = database.begin().await?;
    sqlx::query(statement).execute(&mut *transaction).await?;
    transaction.commit().await
}

async fn insert_row(database: &Database) -> anyhow::Result<()> {
    commit_statement(database, "INSERT INTO numbers VALUES (1)").await
}

#[tokio::test]
async fn concurrent_commits_all_complete() {
    let directory = tempfile::tempdir().unwrap();
    let database = open_database(directory.path().join("test.sqlite")).await;

    try_join_all((0..50).map(|_| insert_row(&database)))
        .await
        .unwrap();

    let count_query = sqlx::query_scalar("SELECT count(*) FROM numbers");
    let row_count: i64 = count_query.fetch_one(database.reader()).await.unwrap();
    assert_eq!(row_count, 50);
}

#[tokio::test]
async fn commit_fails_if_the_log_cannot_be_synced() {
    let directory = tempfile::tempdir().unwrap();
    let database = open_database(directory.path().join("test.sqlite")).await;
    std::fs::remove_file(directory.path().join("test.sqlite-wal")).unwrap();

    let error = insert_row(&database).await.unwrap_err();

    assert!(error.to_string().starts_with("cannot sync"), "{error:#}");
}

#[tokio::test]
async fn log_is_found_behind_a_symbolic_link() {
    let directory = tempfile::tempdir().unwrap();
    let link_path = directory.path().join("link.sqlite");
    std::fs::write(directory.path().join("target.sqlite"), []).unwrap();
    std::os::unix::fs::symlink("target.sqlite", &link_path).unwrap();
    let database = open_database(link_path).await;

    assert!(insert_row(&database).await.is_ok());
}

#[tokio::test]
async fn transaction_waits_behind_only_one_of_low_priority() {
    let directory = tempfile::tempdir().unwrap();
    let database = open_database(directory.path().join("test.sqlite")).await;
    let open_transaction = database.begin().await.unwrap();
    let mut uploads = pin!(try_join_all((0..10).map(async |_| {
        let mut transaction = database.begin_with_low_priority().await?;
        let insertion = sqlx::query("INSERT INTO numbers VALUES (1)");
        insertion.execute(&mut *transaction).await?;
        transaction.commit().await
    })));
    let mut request = pin!(commit_statement(
        &database,
        "INSERT INTO numbers VALUES (2)"
    ));
    assert!(poll!(&mut uploads).is_pending() && poll!(&mut request).is_pending());

    drop(open_transaction);
    tokio::try_join!(uploads, request).unwrap();

    let order_query = sqlx::query_scalar("SELECT rowid FROM numbers WHERE number = 2");
    let position: i64 = order_query.fetch_one(database.reader()).await.unwrap();
    assert_eq!(position, 2);
}
