use std::net::SocketAddr;
use std::sync::Arc;
use std::time::Duration;

use axum::Router;
use clap::Parser;
use tempfile::TempDir;
use tokio::net::TcpListener;
use tokio::sync::OnceCell;
use yardlight_protocol::Timestamp;
use yardlight_server::config::{Config, DatabaseConfig};
use yardlight_server::database::Database;
use yardlight_server::realtime::Realtime;
use yardlight_server::server::Server;
use yardlight_server::state::AppState;

use super::clock::TestClock;
use super::mail::SmtpSink;
use super::push::ApnsSink;
use super::{TestClient, wait_until};

/// The real server on a loopback port, with its own database, S3 server, SMTP sink and clock.
pub struct TestApp {
    pub state: AppState,
    /// A client without a token.
    pub anonymous: TestClient,
    pub apns: ApnsSink,
    pub smtp: SmtpSink,
    pub clock: Arc<TestClock>,
    server: Server,
    pub directory: TempDir,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(|_| {}).await
    }

    pub async fn start_with(configure: impl FnOnce(&mut Config)) -> Self {
        let directory = TempDir::new().unwrap();
        let database_path = directory.path().join("yardlight.sqlite");
        std::fs::write(&database_path, get_empty_database().await).unwrap();
        let smtp = SmtpSink::start().await;
        let s3_router = yardlight_dev_s3::create_router(&directory.path().join("s3")).unwrap();
        let s3_address = serve_on_loopback(s3_router).await;
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let address = listener.local_addr().unwrap();

        let mut config = Config::parse_from([
            "yardlight-server".to_owned(),
            format!("--listen-address={address}"),
            format!("--public-url=http://{address}"),
            format!("--database-path={}", database_path.display()),
            format!("--smtp-url=smtp://{}", smtp.address),
            "--mail-from=Yardlight <alerts@example.com>".to_owned(),
            format!("--s3-endpoint=http://{s3_address}"),
            format!("--s3-bucket={}", yardlight_dev_s3::BUCKET),
            format!("--s3-access-key-id={}", yardlight_dev_s3::ACCESS_KEY_ID),
            format!(
                "--s3-secret-access-key={}",
                yardlight_dev_s3::SECRET_ACCESS_KEY
            ),
        ]);
        let apns = ApnsSink::start().await;
        config.apns = apns.create_config(directory.path());
        configure(&mut config);

        // Only the first test of the process installs the subscriber.
        tracing_subscriber::fmt()
            .with_env_filter("warn")
            .with_test_writer()
            .try_init()
            .ok();
        let clock = Arc::new(TestClock::default());
        let mut server = Server::open(config, clock.clone()).await.unwrap();
        server.start(listener);
        Self {
            state: server.state.clone(),
            anonymous: TestClient::new(format!("http://{address}")),
            apns,
            smtp,
            clock,
            server,
            directory,
        }
    }

    /// Shuts the server down, and starts a new one on the same database and port.
    pub async fn restart(self) -> Self {
        let config = self.state.config.clone();
        self.restart_with(config).await
    }

    pub async fn restart_with(self, config: Config) -> Self {
        self.server.shut_down().await;
        let listener = TcpListener::bind(config.listen_address).await.unwrap();
        let mut server = Server::open(config, self.clock.clone()).await.unwrap();
        server.start(listener);
        Self {
            state: server.state.clone(),
            server,
            ..self
        }
    }

    pub fn now(&self) -> Timestamp {
        self.state.now()
    }

    /// Sets the clock to an RFC 3339 time. Scheduled jobs keep their remaining delay.
    pub fn set_time(&self, time: &str) {
        self.clock.set_time(time.parse().unwrap());
    }

    /// Moves the clock forward, and shortens the delay of scheduled jobs by as much.
    pub async fn advance_time(&self, duration: Duration) {
        self.clock.set_time(self.now() + duration);
        let mut transaction = self.state.database.begin().await.unwrap();
        sqlx::query("UPDATE Jobs SET run_at = run_at - ?")
            .bind(i64::try_from(duration.as_secs()).unwrap())
            .execute(&mut *transaction)
            .await
            .unwrap();
        transaction.commit().await.unwrap();
    }

    /// Runs one or more statements in a transaction.
    pub async fn execute_sql(&self, statements: &'static str) {
        let mut transaction = self.state.database.begin().await.unwrap();
        let query = sqlx::raw_sql(statements);
        query.execute(&mut *transaction).await.unwrap();
        transaction.commit().await.unwrap();
    }

    /// Runs `insertion` with a table `numbers`, whose column `number` counts to `row_count`.
    pub async fn insert_rows(&self, row_count: u32, insertion: &str) {
        let statement = format!(
            "WITH RECURSIVE numbers (number) AS (
                 SELECT 1 UNION ALL SELECT number + 1 FROM numbers LIMIT {row_count}
             ) {insertion}"
        );
        let mut transaction = self.state.database.begin().await.unwrap();
        let query = sqlx::query(sqlx::AssertSqlSafe(statement));
        query.execute(&mut *transaction).await.unwrap();
        transaction.commit().await.unwrap();
    }

    /// The database and its write-ahead log as text, in which to search for secrets.
    pub fn read_database_files(&self) -> String {
        let path = self.state.config.database.database_path.display();
        let files = ["", "-wal"].map(|suffix| std::fs::read(format!("{path}{suffix}")).unwrap());
        String::from_utf8_lossy(&files.concat()).into_owned()
    }

    /// Waits until no job is running or due, so that a test can assert that nothing was sent.
    pub async fn wait_for_idle_jobs(&self) {
        wait_until("the job queues to be idle", async || {
            sqlx::query_scalar(
                "SELECT count(*) = 0 FROM Jobs
                 WHERE status IN ('Queued', 'Running')
                    OR (status IN ('Pending', 'Failed') AND attempts < max_attempts
                        AND run_at <= unixepoch())",
            )
            .fetch_one(self.state.database.reader())
            .await
            .unwrap()
        })
        .await;
    }
}

/// Migrates once for all tests, because that takes longer than most tests do.
async fn get_empty_database() -> &'static [u8] {
    static CONTENT: OnceCell<Vec<u8>> = OnceCell::const_new();
    let create_database = async || {
        let directory = TempDir::new().unwrap();
        let config = DatabaseConfig {
            database_path: directory.path().join("empty.sqlite"),
        };
        Database::open(&config, Realtime::default())
            .await
            .unwrap()
            .close()
            .await;
        std::fs::read(config.database_path).unwrap()
    };
    CONTENT.get_or_init(create_database).await
}

/// Serves `router` until the test ends.
pub async fn serve_on_loopback(router: Router) -> SocketAddr {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let address = listener.local_addr().unwrap();
    tokio::spawn(axum::serve(listener, router).into_future());
    address
}
