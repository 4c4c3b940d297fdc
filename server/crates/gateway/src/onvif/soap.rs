//! SOAP calls on oxvif's envelope, token and transport. Its own client sends HTTP digest and
//! UsernameToken together, which the ONVIF core specification tells clients not to do.

use oxvif::soap::{
    SoapEnvelope, SoapError, WsSecurityToken, XmlNode, find_response, parse_soap_body,
};
use oxvif::transport::{HttpTransport, Transport, TransportError};
use url::Url;
use yardlight_protocol::{CameraFailure, CameraLogin};

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum ServiceKind {
    Device,
    Media,
    Media2,
}

impl ServiceKind {
    pub fn namespace(self) -> &'static str {
        match self {
            Self::Device => "http://www.onvif.org/ver10/device/wsdl",
            Self::Media => "http://www.onvif.org/ver10/media/wsdl",
            Self::Media2 => "http://www.onvif.org/ver20/media/wsdl",
        }
    }

    /// As `SoapEnvelope` declares it.
    fn prefix(self) -> &'static str {
        match self {
            Self::Device => "tds",
            Self::Media => "trt",
            Self::Media2 => "tr2",
        }
    }
}

#[derive(Clone)]
pub struct Service {
    pub kind: ServiceKind,
    pub url: Url,
}

#[derive(Clone, Copy)]
enum AuthScheme {
    HttpDigest,
    UsernameToken,
}

enum CallError {
    /// The form of the refusal shows which scheme the device expects.
    Unauthorized(AuthScheme),
    Failed(CameraFailure),
}

pub struct SoapClient {
    transport: HttpTransport,
    /// Taken when the device first refuses a call.
    unused_login: Option<CameraLogin>,
    token_login: Option<CameraLogin>,
    /// Device time minus system time. A token outside the device's time window is refused.
    pub clock_offset_seconds: i64,
}

impl SoapClient {
    pub fn new(login: Option<CameraLogin>) -> Self {
        Self {
            transport: HttpTransport::new(),
            unused_login: login,
            token_login: None,
            clock_offset_seconds: 0,
        }
    }

    /// Returns the `{operation}Response` element. A refused login is not tried again.
    pub async fn call(
        &mut self,
        service: &Service,
        operation: &str,
        arguments: &str,
    ) -> Result<XmlNode, CameraFailure> {
        loop {
            let scheme = match self.send_request(service, operation, arguments).await {
                Ok(response) => return Ok(response),
                Err(CallError::Failed(failure)) => return Err(failure),
                Err(CallError::Unauthorized(scheme)) => scheme,
            };
            let login = self
                .unused_login
                .take()
                .ok_or(CameraFailure::WrongPassword)?;
            match scheme {
                AuthScheme::HttpDigest => {
                    self.transport =
                        HttpTransport::new().with_credentials(login.username, login.password);
                }
                AuthScheme::UsernameToken => self.token_login = Some(login),
            }
        }
    }

    async fn send_request(
        &self,
        service: &Service,
        operation: &str,
        arguments: &str,
    ) -> Result<XmlNode, CallError> {
        let element = format!("{}:{operation}", service.kind.prefix());
        let mut envelope = SoapEnvelope::new(format!("<{element}>{arguments}</{element}>"));
        if let Some(login) = &self.token_login {
            envelope = envelope.with_security(WsSecurityToken::generate(
                &login.username,
                &login.password,
                self.clock_offset_seconds,
            ));
        }
        let action = format!("{}/{operation}", service.kind.namespace());
        let reply = self
            .transport
            .soap_post(service.url.as_str(), &action, envelope.build())
            .await?;
        let body = parse_soap_body(&reply)?;
        Ok(find_response(&body, &format!("{operation}Response"))?.clone())
    }
}

impl From<TransportError> for CallError {
    fn from(error: TransportError) -> Self {
        match error {
            TransportError::HttpStatus {
                status: 401 | 403, ..
            } => Self::Unauthorized(AuthScheme::HttpDigest),
            TransportError::HttpStatus { .. } => Self::Failed(CameraFailure::OnvifUnavailable),
            TransportError::Http(_) => Self::Failed(CameraFailure::Unreachable),
        }
    }
}

impl From<SoapError> for CallError {
    fn from(error: SoapError) -> Self {
        if let SoapError::Fault {
            subcode, reason, ..
        } = error
            && is_authorization_fault(&format!("{} {reason}", subcode.unwrap_or_default()))
        {
            return Self::Unauthorized(AuthScheme::UsernameToken);
        }
        Self::Failed(CameraFailure::OnvifUnavailable)
    }
}

/// ONVIF prescribes `ter:NotAuthorized`; some devices use the faults of WS-Security instead.
fn is_authorization_fault(description: &str) -> bool {
    let description = description.to_ascii_lowercase().replace(' ', "");
    ["notauthorized", "failedauthentication", "invalidsecurity"]
        .iter()
        .any(|code| description.contains(code))
}

pub fn escape_xml_text(text: &str) -> String {
    text.replace('&', "&amp;")
        .replace('<', "&lt;")
        .replace('>', "&gt;")
}
