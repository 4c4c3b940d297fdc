use std::sync::LazyLock;

use deunicode::deunicode;
use phonenumber::{Mode, country};
use regex::Regex;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::database::store_as_json;

const MAX_TEXT_LENGTH: usize = 50;
const NORTH_AMERICA_CALLING_CODE: u16 = 1;
const SHORT_CODE_LENGTH: usize = 3;

/// Words that people write beside a number, which the parser would read as keypad letters.
static LABEL_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?i)\([a-z ]+\)|\b(cell|mobile|home|work|office)\b").expect("the pattern is valid")
});

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub struct PhoneNumber {
    /// What to dial: the E.164 form without the extension, or an emergency short code.
    #[schema(examples("+13125550142"))]
    pub dialable: String,
    /// What to show, with the extension.
    #[schema(examples("(312) 555-0142 ext. 12"))]
    pub formatted: String,
}

store_as_json!(PhoneNumber);

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
#[error(
    "Enter a phone number with its area code, like (312) 555-0142. Outside the US, start with +."
)]
pub struct InvalidPhoneNumber;

impl PhoneNumber {
    /// Accepts any punctuation, keypad letters, a label and an extension. The default country is the US.
    pub fn parse(text: &str) -> Result<Self, InvalidPhoneNumber> {
        if text.chars().count() > MAX_TEXT_LENGTH {
            return Err(InvalidPhoneNumber);
        }
        // Text that is pasted from an address book has Unicode dashes and direction marks.
        let ascii_text = deunicode(text);
        let text = LABEL_PATTERN.replace_all(&ascii_text, "");
        // With a default country, the parser strips that country's prefix 1 from +33 1 23 45 67 89.
        let default_country = (!text.contains('+')).then_some(country::US);
        let number = phonenumber::parse(default_country, text)
            .ok()
            .filter(phonenumber::is_valid)
            .ok_or(InvalidPhoneNumber)?;
        let display_mode = match number.code().value() {
            NORTH_AMERICA_CALLING_CODE => Mode::National,
            _ => Mode::International,
        };
        Ok(Self {
            dialable: number.format().mode(Mode::E164).to_string(),
            formatted: number.format().mode(display_mode).to_string(),
        })
    }

    /// Like `parse`, and also accepts a short code such as 911 or 112.
    pub fn parse_emergency_number(text: &str) -> Result<Self, InvalidPhoneNumber> {
        let code: String = text
            .chars()
            .filter(|character| character.is_alphanumeric())
            .collect();
        if code.len() == SHORT_CODE_LENGTH && code.bytes().all(|byte| byte.is_ascii_digit()) {
            return Ok(Self {
                dialable: code.clone(),
                formatted: code,
            });
        }
        Self::parse(text)
    }
}
