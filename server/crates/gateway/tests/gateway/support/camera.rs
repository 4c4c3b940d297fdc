//! An RTSP camera. For each viewer it runs ffmpeg, and forwards its RTP packets over TCP.

use std::net::SocketAddr;
use std::sync::{Arc, Mutex, MutexGuard};

use base64::prelude::{BASE64_STANDARD, Engine};
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::tcp::OwnedWriteHalf;
use tokio::net::{TcpListener, TcpStream, UdpSocket};
use tokio::process::Command;
use tokio_util::sync::CancellationToken;

const PERSON_CLIP: &str = concat!(
    env!("CARGO_MANIFEST_DIR"),
    "/../../../dev/footage/loading-dock-person.mp4"
);

#[derive(Clone, Copy)]
pub enum TestVideo {
    Still,
    /// The viewer joins this many seconds before the next keyframe.
    LateKeyframe(u32),
    /// Each RTP timestamp is used twice, and they jump back every second.
    FaultyTimestamps,
    WalkingPerson,
    /// Offers a G.711 audio track before the video track.
    WithAudio,
    H265,
    MotionJpeg,
}

impl TestVideo {
    fn create_encoder(self) -> Command {
        let pattern = "-f lavfi -i smptebars=size=160x96:rate=10";
        let h264 = format!("{pattern} -c:v libx264 -preset ultrafast -tune zerolatency");
        let mut command = Command::new("ffmpeg");
        command.args(["-nostdin", "-v", "error", "-re"]);
        let arguments = match self {
            Self::Still | Self::FaultyTimestamps | Self::WithAudio => format!("{h264} -g 10"),
            Self::LateKeyframe(seconds) => {
                format!(
                    "{h264} -g {} -bsf:v noise=amount=0:drop=not(n)",
                    seconds * 10
                )
            }
            Self::WalkingPerson => {
                command.args(["-ss", "4", "-i", PERSON_CLIP]);
                "-c copy -bsf:v h264_mp4toannexb".to_owned()
            }
            Self::H265 => format!(
                "{pattern} -c:v libx265 -preset ultrafast -tune zerolatency \
                 -x265-params log-level=none:keyint=10:pools=none"
            ),
            Self::MotionJpeg => format!("{pattern} -c:v mjpeg -pix_fmt yuvj420p -huffman default"),
        };
        command.args(arguments.split(' '));
        command
    }

    fn build_sdp(self) -> String {
        let media = match self {
            Self::MotionJpeg => "m=video 0 RTP/AVP 26",
            Self::H265 => "m=video 0 RTP/AVP 96\r\na=rtpmap:96 H265/90000",
            _ => "m=video 0 RTP/AVP 96\r\na=rtpmap:96 H264/90000\r\na=fmtp:96 packetization-mode=1",
        };
        let audio = match self {
            Self::WithAudio => "m=audio 0 RTP/AVP 0\r\na=control:audio\r\n",
            _ => "",
        };
        format!(
            "v=0\r\no=- 0 0 IN IP4 127.0.0.1\r\ns=Test\r\nt=0 0\r\n\
             {audio}{media}\r\na=control:video\r\n"
        )
    }
}

#[derive(Default)]
pub struct CameraState {
    /// The password of the user `admin`. `None` admits everyone.
    pub password: Option<String>,
    /// Keeps connections open and sends nothing on them.
    pub is_frozen: bool,
    pub refused_login_count: usize,
    /// The URL of every stream that was played.
    pub played_urls: Vec<String>,
    pub viewer_count: usize,
    disconnection: CancellationToken,
}

/// Serves the same video at `/main` and `/sub`.
#[derive(Clone)]
pub struct TestCamera {
    pub address: SocketAddr,
    video: TestVideo,
    state: Arc<Mutex<CameraState>>,
}

impl TestCamera {
    pub async fn start(video: TestVideo) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let camera = Self {
            address: listener.local_addr().unwrap(),
            video,
            state: Arc::default(),
        };
        let accepting_camera = camera.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(accepting_camera.clone().serve_connection(stream));
            }
        });
        camera
    }

    pub async fn start_with_password(password: &str) -> Self {
        let camera = Self::start(TestVideo::Still).await;
        camera.lock_state().password = Some(password.to_owned());
        camera
    }

    pub fn build_url(&self, path: &str) -> String {
        format!("rtsp://{}/{path}", self.address)
    }

    /// Returns a `[[cameras]]` table for the main stream, followed by `other_settings`.
    pub fn build_config(&self, other_settings: &str) -> String {
        let main_url = self.build_url("main");
        format!("[[cameras]]\nname = 'Dock'\nmain_url = '{main_url}'\n{other_settings}")
    }

    pub fn disconnect_viewers(&self) {
        std::mem::take(&mut self.lock_state().disconnection).cancel();
    }

    pub fn lock_state(&self) -> MutexGuard<'_, CameraState> {
        self.state.lock().unwrap()
    }

    async fn serve_connection(self, stream: TcpStream) -> std::io::Result<()> {
        let (reader, mut writer) = stream.into_split();
        let mut reader = BufReader::new(reader);
        let mut request = String::new();
        while !request.starts_with("PLAY") {
            request.clear();
            while !request.ends_with("\r\n\r\n") {
                if reader.read_line(&mut request).await? == 0 {
                    return Ok(());
                }
            }
            writer
                .write_all(self.build_response(&request).as_bytes())
                .await?;
        }

        self.lock_state().viewer_count += 1;
        let disconnection = self.lock_state().disconnection.clone();
        let mut sink = tokio::io::sink();
        tokio::select! {
            _ = self.send_video(writer) => {}
            _ = tokio::io::copy(&mut reader, &mut sink) => {}
            () = disconnection.cancelled() => {}
        }
        self.lock_state().viewer_count -= 1;
        Ok(())
    }

    fn build_response(&self, request: &str) -> String {
        let find_header = |prefix| request.lines().find_map(|line| line.strip_prefix(prefix));
        let mut words = request.split(' ');
        let (method, url) = (words.next().unwrap(), words.next().unwrap());
        let (status, header, body) = if !self.check_login(find_header("Authorization: Basic ")) {
            (
                "401 Unauthorized",
                "WWW-Authenticate: Basic realm=\"camera\"",
                String::new(),
            )
        } else if !url.contains("/main") && !url.contains("/sub") {
            ("404 Not Found", "Server: test", String::new())
        } else if method == "DESCRIBE" {
            (
                "200 OK",
                "Content-Type: application/sdp",
                self.video.build_sdp(),
            )
        } else if method == "SETUP" {
            (
                "200 OK",
                "Session: 1\r\nTransport: RTP/AVP/TCP;unicast;interleaved=0-1",
                String::new(),
            )
        } else {
            ("200 OK", "Server: test", String::new())
        };
        if method == "PLAY" {
            self.lock_state().played_urls.push(url.to_owned());
        }
        let (sequence, length) = (find_header("CSeq: ").unwrap(), body.len());
        format!(
            "RTSP/1.0 {status}\r\nCSeq: {sequence}\r\n{header}\r\nContent-Length: {length}\r\n\r\n{body}"
        )
    }

    fn check_login(&self, credentials: Option<&str>) -> bool {
        let mut state = self.lock_state();
        let Some(password) = &state.password else {
            return true;
        };
        let is_valid = credentials == Some(&BASE64_STANDARD.encode(format!("admin:{password}")));
        state.refused_login_count += usize::from(credentials.is_some() && !is_valid);
        is_valid
    }

    async fn send_video(&self, mut writer: OwnedWriteHalf) -> std::io::Result<()> {
        let socket = UdpSocket::bind("127.0.0.1:0").await?;
        let _encoder = self
            .video
            .create_encoder()
            .args([
                "-f",
                "rtp",
                "-rtpflags",
                "skip_rtcp",
                "-sdp_file",
                "/dev/null",
            ])
            .arg(format!(
                "udp://{}?localaddr=127.0.0.1",
                socket.local_addr()?
            ))
            .kill_on_drop(true)
            .spawn()?;
        let mut packet = [0; 2048];
        loop {
            let size = socket.recv(&mut packet).await?;
            if matches!(self.video, TestVideo::FaultyTimestamps) {
                let ticks = u32::from_be_bytes(packet[4..8].try_into().unwrap()) % 90_000;
                packet[4..8].copy_from_slice(&(ticks - ticks % 18_000).to_be_bytes());
            }
            if !self.lock_state().is_frozen {
                let length = u16::try_from(size).unwrap().to_be_bytes();
                writer
                    .write_all(&[b"$\0", &length, &packet[..size]].concat())
                    .await?;
            }
        }
    }
}
