//! An ONVIF device, and a WS-Discovery responder on loopback.

use std::net::{SocketAddr, SocketAddrV4};
use std::sync::Arc;
use std::sync::atomic::{AtomicUsize, Ordering};
use std::time::Duration;

use axum::Router;
use axum::http::header::{AUTHORIZATION, WWW_AUTHENTICATE};
use axum::http::{HeaderMap, StatusCode, Uri};
use axum::response::{IntoResponse, Response};
use base64::prelude::{BASE64_STANDARD, Engine};
use oxvif::soap::XmlNode;
use oxvif::soap::security::compute_digest;
use tokio::net::{TcpListener, UdpSocket};
use yardlight_protocol::{DeviceAddress, Timestamp};

pub const PASSWORD: &str = "correct horse";
const TOKEN_WINDOW_MILLIS: u64 = 60_000;

#[derive(Clone, Copy, Default)]
pub enum Authentication {
    #[default]
    UsernameToken,
    HttpDigest,
}

#[derive(Clone, Copy, Default, PartialEq)]
pub enum Generation {
    /// Has `GetCapabilities` and no `GetServices`.
    Legacy,
    #[default]
    Media,
    Media2,
}

/// The profile token, the channel token, the encoding, the width and the height.
pub type TestProfile = (&'static str, &'static str, &'static str, u32, u32);

/// Advertises the host 127.0.0.9, at which it does not listen.
#[derive(Clone, Default)]
pub struct TestDevice {
    pub authentication: Authentication,
    pub generation: Generation,
    pub clock_lag: Duration,
    pub profiles: Vec<TestProfile>,
    pub rtsp_port: u16,
    pub refused_login_count: Arc<AtomicUsize>,
}

impl TestDevice {
    pub fn with_two_streams() -> Self {
        Self {
            profiles: vec![
                ("main", "1", "H264", 1920, 1080),
                ("sub", "1", "H264", 640, 360),
            ],
            rtsp_port: 554,
            ..Self::default()
        }
    }

    pub async fn serve(self) -> DeviceAddress {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let address = listener.local_addr().unwrap();
        let handler = async move |uri: Uri, headers: HeaderMap, body: String| {
            self.answer_request(uri.path(), &headers, &XmlNode::parse(&body).unwrap())
        };
        tokio::spawn(axum::serve(listener, Router::new().fallback(handler)).into_future());
        address.to_string().parse().unwrap()
    }

    fn answer_request(&self, path: &str, headers: &HeaderMap, envelope: &XmlNode) -> Response {
        let request = &envelope.child("Body").unwrap().children[0];
        let operation = request.local_name.as_str();
        if operation != "GetSystemDateAndTime"
            && let Some(refusal) = self.check_login(headers, envelope)
        {
            return refusal;
        }
        let is_media2 = path == "/onvif/media2";
        let content = match operation {
            "GetSystemDateAndTime" => self.describe_time(),
            "GetServices" if self.generation != Generation::Legacy => self.describe_services(),
            "GetCapabilities" => {
                "<Capabilities><Media><XAddr>http://127.0.0.9/onvif/media</XAddr></Media></Capabilities>".to_owned()
            }
            "GetProfiles" if !is_media2 || request.child("Type").is_some() => {
                self.profiles.iter().map(|profile| describe_profile(*profile, is_media2)).collect()
            }
            "GetStreamUri" => self.describe_stream(request, is_media2),
            _ => return build_fault("ter:ActionNotSupported"),
        };
        wrap_in_envelope(&format!(
            "<{operation}Response>{content}</{operation}Response>"
        ))
        .into_response()
    }

    /// Returns the refusal, if any. A digest device also refuses a request with both schemes.
    fn check_login(&self, headers: &HeaderMap, envelope: &XmlNode) -> Option<Response> {
        let token = envelope.path(&["Header", "Security", "UsernameToken"]);
        match self.authentication {
            Authentication::HttpDigest
                if headers.contains_key(AUTHORIZATION) && token.is_none() =>
            {
                None
            }
            Authentication::HttpDigest => {
                let challenge = r#"Digest realm="camera", nonce="4f1c", qop="auth""#;
                Some((StatusCode::UNAUTHORIZED, [(WWW_AUTHENTICATE, challenge)]).into_response())
            }
            Authentication::UsernameToken
                if token.is_some_and(|token| self.is_valid_token(token)) =>
            {
                None
            }
            Authentication::UsernameToken => {
                self.refused_login_count
                    .fetch_add(usize::from(token.is_some()), Ordering::SeqCst);
                Some(build_fault("ter:NotAuthorized"))
            }
        }
    }

    fn is_valid_token(&self, token: &XmlNode) -> bool {
        let get_text = |name| token.child(name).unwrap().text();
        let nonce = BASE64_STANDARD.decode(get_text("Nonce")).unwrap();
        let digest = BASE64_STANDARD.encode(compute_digest(&nonce, get_text("Created"), PASSWORD));
        let created_at: Timestamp = get_text("Created").parse().unwrap();
        digest == get_text("Password")
            && created_at.as_millis().abs_diff(self.now().as_millis()) < TOKEN_WINDOW_MILLIS
    }

    fn now(&self) -> Timestamp {
        Timestamp::now() - self.clock_lag
    }

    fn describe_time(&self) -> String {
        let format = "<SystemDateAndTime><UTCDateTime>
            <Time><Hour>%-H</Hour><Minute>%-M</Minute><Second>%-S</Second></Time>
            <Date><Year>%Y</Year><Month>%-m</Month><Day>%-d</Day></Date>
            </UTCDateTime></SystemDateAndTime>";
        jiff::Timestamp::from(self.now())
            .strftime(format)
            .to_string()
    }

    fn describe_services(&self) -> String {
        let describe_service = |version, path| {
            format!(
                "<Service><Namespace>http://www.onvif.org/{version}/media/wsdl</Namespace>
                 <XAddr>http://127.0.0.9/onvif/{path}</XAddr></Service>"
            )
        };
        let mut services = describe_service("ver10", "media");
        if self.generation == Generation::Media2 {
            services += &describe_service("ver20", "media2");
        }
        services
    }

    fn describe_stream(&self, request: &XmlNode, is_media2: bool) -> String {
        let (port, token) = (
            self.rtsp_port,
            request.child("ProfileToken").unwrap().text(),
        );
        let uri = format!("<Uri>rtsp://127.0.0.9:{port}/{token}?a=1&amp;b=2</Uri>");
        if is_media2 {
            uri
        } else {
            format!("<MediaUri>{uri}</MediaUri>")
        }
    }
}

/// The first media service cannot describe H.265, and leaves that encoder out.
fn describe_profile(
    (token, channel, encoding, width, height): TestProfile,
    is_media2: bool,
) -> String {
    let encoder = format!(
        "<Encoding>{encoding}</Encoding>
         <Resolution><Width>{width}</Width><Height>{height}</Height></Resolution>"
    );
    let content = match (is_media2, encoding) {
        (true, _) => format!(
            "<Configurations><VideoSource token='{channel}'/>
             <VideoEncoder>{encoder}</VideoEncoder></Configurations>"
        ),
        (false, "H265") => format!("<VideoSourceConfiguration token='{channel}'/>"),
        (false, _) => format!(
            "<VideoSourceConfiguration token='{channel}'/>
             <VideoEncoderConfiguration>{encoder}</VideoEncoderConfiguration>"
        ),
    };
    format!("<Profiles token='{token}'>{content}</Profiles>")
}

fn wrap_in_envelope(body: &str) -> String {
    format!(
        "<s:Envelope xmlns:s='http://www.w3.org/2003/05/soap-envelope'><s:Body>{body}</s:Body></s:Envelope>"
    )
}

fn build_fault(subcode: &str) -> Response {
    let fault = format!(
        "<s:Fault><s:Code><s:Value>s:Sender</s:Value>
         <s:Subcode><s:Value>{subcode}</s:Value></s:Subcode></s:Code></s:Fault>"
    );
    (StatusCode::BAD_REQUEST, wrap_in_envelope(&fault)).into_response()
}

pub fn build_probe_match(endpoint_reference: &str, scopes: &str, addresses: &str) -> String {
    wrap_in_envelope(&format!(
        "<ProbeMatches><ProbeMatch>
         <EndpointReference><Address>{endpoint_reference}</Address></EndpointReference>
         <Scopes>{scopes}</Scopes><XAddrs>{addresses}</XAddrs>
         </ProbeMatch></ProbeMatches>"
    ))
}

/// Answers every probe for `probe_type` with all of `replies`.
pub async fn serve_discovery(probe_type: &'static str, replies: Vec<String>) -> SocketAddrV4 {
    let socket = UdpSocket::bind("127.0.0.1:0").await.unwrap();
    let SocketAddr::V4(address) = socket.local_addr().unwrap() else {
        unreachable!("the socket is bound to an IPv4 address");
    };
    tokio::spawn(async move {
        let mut datagram = [0; 4096];
        while let Ok((size, sender)) = socket.recv_from(&mut datagram).await {
            let probe = XmlNode::parse(str::from_utf8(&datagram[..size]).unwrap()).unwrap();
            if probe.path(&["Body", "Probe", "Types"]).unwrap().text() == probe_type {
                for reply in &replies {
                    socket.send_to(reply.as_bytes(), sender).await.unwrap();
                }
            }
        }
    });
    address
}
