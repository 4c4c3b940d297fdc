use std::fmt;
use std::str::FromStr;

use lettre::Address;
use lettre::message::Mailbox;
use serde_with::{DeserializeFromStr, SerializeDisplay};
use utoipa::ToSchema;
use yardlight_protocol::store_as_text;

/// The limit of RFC 5321.
const MAX_LENGTH: usize = 254;

/// An e-mail address. Letter case and surrounding spaces are ignored.
#[derive(Clone, Debug, PartialEq, Eq, SerializeDisplay, DeserializeFromStr, ToSchema)]
#[schema(value_type = String, format = Email)]
pub struct EmailAddress(Address);

store_as_text!(EmailAddress);

#[derive(Debug, thiserror::Error)]
#[error("Enter an e-mail address like name@example.com.")]
pub struct InvalidEmailAddress;

impl EmailAddress {
    pub fn to_mailbox(&self) -> Mailbox {
        Mailbox::new(None, self.0.clone())
    }
}

impl FromStr for EmailAddress {
    type Err = InvalidEmailAddress;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        let normalized = text.trim().to_lowercase();
        if normalized.len() > MAX_LENGTH {
            return Err(InvalidEmailAddress);
        }
        normalized
            .parse()
            .map(Self)
            .map_err(|_| InvalidEmailAddress)
    }
}

impl fmt::Display for EmailAddress {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.0.fmt(formatter)
    }
}
