use std::fs::File;
use std::path::Path;
use std::process::ExitStatus;

use rustix::process::{Pid, Signal, kill_process};
use tempfile::TempDir;
use tokio::process::{Child, Command};

use super::server::generate_pairing;
use super::{TestServer, wait_until};

/// The gateway binary, with its own server and data directory.
pub struct TestGateway {
    pub server: TestServer,
    process: Child,
    directory: TempDir,
}

impl TestGateway {
    /// `cameras_config` is appended to the configuration file.
    pub async fn start_paired(cameras_config: &str) -> Self {
        Self::start(
            TestServer::start(Some(generate_pairing())).await,
            cameras_config,
        )
    }

    pub fn start(server: TestServer, cameras_config: &str) -> Self {
        Self::start_in(TempDir::new().unwrap(), server, cameras_config)
    }

    /// The data directory is `data` in `directory`.
    pub fn start_in(directory: TempDir, server: TestServer, cameras_config: &str) -> Self {
        let process = spawn_process(directory.path(), &server, cameras_config);
        Self {
            server,
            process,
            directory,
        }
    }

    pub async fn stop(&mut self, signal: Signal) -> ExitStatus {
        let pid = Pid::from_raw(self.process.id().unwrap().cast_signed()).unwrap();
        kill_process(pid, signal).unwrap();
        self.process.wait().await.unwrap()
    }

    pub async fn restart(&mut self, cameras_config: &str) {
        self.stop(Signal::TERM).await;
        self.server.disconnect_gateway();
        self.process = self.spawn_another_process(cameras_config);
    }

    pub fn spawn_another_process(&self, cameras_config: &str) -> Child {
        spawn_process(self.directory.path(), &self.server, cameras_config)
    }

    /// The command line of each child process, as any local user can read it.
    pub fn list_child_command_lines(&self) -> Vec<String> {
        let parent_line = format!("PPid:\t{}\n", self.process.id().unwrap());
        let read_command_line = |entry: std::fs::DirEntry| {
            let read_file = |name| std::fs::read_to_string(entry.path().join(name)).ok();
            read_file("status").filter(|status| status.contains(&parent_line))?;
            read_file("cmdline")
        };
        let entries = std::fs::read_dir("/proc").unwrap().flatten();
        entries.filter_map(read_command_line).collect()
    }

    /// Standard output and standard error.
    pub fn read_output(&self) -> String {
        std::fs::read_to_string(self.directory.path().join("output.log")).unwrap()
    }

    pub async fn wait_for_output(&self, expected: &str) {
        wait_until(expected, async || self.read_output().contains(expected)).await;
    }
}

impl Drop for TestGateway {
    /// The test harness shows this when the test fails.
    fn drop(&mut self) {
        println!("{}", self.read_output());
    }
}

fn spawn_process(directory: &Path, server: &TestServer, cameras_config: &str) -> Child {
    let config = format!(
        "server_url = '{}'
         data_directory = 'data'
         model_path = '{}'
         onnx_runtime_path = '{}'
         detector_thread_count = 1
         discovery.enabled = false
         {cameras_config}",
        server.url,
        env!("YARDLIGHT_MODEL_PATH"),
        env!("YARDLIGHT_ONNX_RUNTIME_PATH"),
    );
    let config_path = directory.join("gateway.toml");
    std::fs::write(&config_path, config).unwrap();
    let log = File::options()
        .create(true)
        .append(true)
        .open(directory.join("output.log"))
        .unwrap();
    Command::new(env!("CARGO_BIN_EXE_yardlight-gateway"))
        .args(["--log-filter", "yardlight_gateway=debug", "--config"])
        .arg(config_path)
        .stdout(log.try_clone().unwrap())
        .stderr(log)
        .kill_on_drop(true)
        .spawn()
        .unwrap()
}
