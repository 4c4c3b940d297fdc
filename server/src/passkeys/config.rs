use std::str::FromStr;

use anyhow::Context;
use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use clap::Args;
use hex::FromHex;
use itertools::Itertools;
use url::Url;
use webauthn_rs::{Webauthn, WebauthnBuilder};

use crate::config::parse_http_url;

#[derive(Clone, Args)]
pub struct PasskeyConfig {
    /// The web origin whose domain passkeys belong to [default: the public URL]
    #[arg(long, env = "YARDLIGHT_PASSKEY_ORIGIN", value_parser = parse_http_url)]
    pub passkey_origin: Option<Url>,
    /// The iOS apps that may use passkeys, as TEAM_ID.BUNDLE_ID, separated by commas
    #[arg(long, env = "YARDLIGHT_IOS_APP_IDS", value_delimiter = ',')]
    pub ios_app_ids: Vec<String>,
    #[arg(
        long,
        env = "YARDLIGHT_ANDROID_PACKAGE",
        default_value = "com.yardlight.app"
    )]
    pub android_package: String,
    /// The SHA-256 fingerprints of the Android app's signing certificates, separated by commas
    #[arg(long, env = "YARDLIGHT_ANDROID_FINGERPRINTS", value_delimiter = ',')]
    pub android_fingerprints: Vec<CertificateFingerprint>,
}

impl PasskeyConfig {
    /// Returns `None` if the origin's host is an IP address, which WebAuthn does not allow.
    pub(super) fn build_webauthn(&self, public_url: &Url) -> anyhow::Result<Option<Webauthn>> {
        let web_origin = self.passkey_origin.as_ref().unwrap_or(public_url);
        let Some(domain) = web_origin.domain() else {
            return Ok(None);
        };
        let ios_origin = Url::parse(&format!("https://{domain}"))?;
        let mut builder = WebauthnBuilder::new(domain, web_origin)?
            .rp_name("Yardlight")
            .append_allowed_origin(&ios_origin);
        for fingerprint in &self.android_fingerprints {
            builder = builder.append_allowed_origin(&Url::parse(&fingerprint.to_android_origin())?);
        }
        builder
            .build()
            .map(Some)
            .context("invalid YARDLIGHT_PASSKEY_ORIGIN")
    }
}

#[derive(Clone)]
pub struct CertificateFingerprint([u8; 32]);

impl CertificateFingerprint {
    pub(super) fn to_colon_hex(&self) -> String {
        format!("{:02X}", self.0.iter().format(":"))
    }

    fn to_android_origin(&self) -> String {
        format!(
            "android:apk-key-hash:{}",
            BASE64_URL_SAFE_NO_PAD.encode(self.0)
        )
    }
}

impl FromStr for CertificateFingerprint {
    type Err = &'static str;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        let bytes = <[u8; 32]>::from_hex(text.trim().replace(':', ""));
        bytes
            .map(Self)
            .map_err(|_| "expected 32 hexadecimal bytes, such as AB:CD:...")
    }
}
