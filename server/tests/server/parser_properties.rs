//! Properties of the small parsers. Phone numbers and search questions have their own modules.

use std::fmt::{Debug, Display};
use std::net::{IpAddr, Ipv4Addr};
use std::str::FromStr;
use std::time::Duration;

use proptest::prelude::*;
use proptest::sample::select;
use proptest::test_runner::TestCaseResult;
use reqwest::header::{HeaderMap, HeaderName, HeaderValue};
use uuid::Uuid;
use yardlight_protocol::Timestamp;
use yardlight_server::clients::http::parse_retry_after;
use yardlight_server::events::{EventId, PageCursor};
use yardlight_server::extract::ClientAddress;
use yardlight_server::orgs::EmailAddress;
use yardlight_server::sites::{SiteTimeZone, WallTime};
use yardlight_server::token::get_bearer_token;

/// The database stores these types as text, so a value that does not parse back breaks each read.
fn check_round_trip<T: FromStr + Display + Debug + PartialEq>(text: &str) -> TestCaseResult {
    if let Ok(value) = text.parse::<T>() {
        prop_assert_eq!(value.to_string().parse().ok(), Some(value));
    }
    Ok(())
}

fn build_headers(name: &'static str, value: &str) -> HeaderMap {
    HeaderMap::from_iter([(
        HeaderName::from_static(name),
        HeaderValue::from_bytes(value.as_bytes()).unwrap(),
    )])
}

fn generate_time_zone_name() -> impl Strategy<Value = String> {
    select(Vec::from_iter(
        jiff::tz::db().available().map(|name| name.to_string()),
    ))
}

proptest! {
    #[test]
    fn an_accepted_email_address_parses_to_itself(
        text in r#" ?("[ -~]{0,6}"|[a-zA-Z.+'İßΣ]{1,6}|\PC{1,3})@([a-zA-Zİßü-]{1,6}\.[a-z]{2}|\[192\.0\.2\.1\]|\PC{1,3}) ?"#,
    ) {
        check_round_trip::<EmailAddress>(&text)?;
    }

    #[test]
    fn case_and_spaces_do_not_change_an_email_address(text in r"[a-z][a-z0-9+']{0,8}@[a-z]{1,8}\.com") {
        let typed_text = format!(" {}\n", text.to_uppercase());

        prop_assert_eq!(typed_text.parse::<EmailAddress>()?.to_string(), text);
    }

    #[test]
    fn a_wall_time_is_accepted_exactly_within_the_day(hour in 0..30_i16, minute in 0..70_i16) {
        let is_valid = (hour < 24 && minute < 60) || (hour, minute) == (24, 0);

        let time = format!("{hour:02}:{minute:02}").parse::<WallTime>().ok();

        prop_assert_eq!(time.map(WallTime::as_minute_of_day), is_valid.then_some(hour * 60 + minute));
    }

    #[test]
    fn an_accepted_wall_time_parses_to_itself(text in r" ?-?[0-9]{0,3}:[0-9]{0,3} ?|\PC{0,6}") {
        check_round_trip::<WallTime>(&text)?;
    }

    #[test]
    fn a_time_zone_in_lower_case_gets_its_iana_name(name in generate_time_zone_name()) {
        prop_assert_eq!(name.to_lowercase().parse::<SiteTimeZone>()?.to_string(), name);
    }

    #[test]
    fn an_accepted_timestamp_parses_to_itself(
        text in r"(-00)?[0-9]{4}-(0[1-9]|1[0-2])-[0-3][0-9]T[0-2][0-9]:[0-5][0-9]:[0-6]0(\.[0-9]{1,10})?(Z|[+-][0-2][0-9]:[03]0)",
    ) {
        check_round_trip::<Timestamp>(&text)?;
    }

    #[test]
    fn a_page_cursor_keeps_its_id_and_clamps_its_time(millis: i64, id: u128) {
        let event_id = EventId(Uuid::from_u128(id));

        let cursor: PageCursor = format!("{millis}_{event_id}").parse().unwrap();

        prop_assert_eq!((cursor.started_at, cursor.event_id), (Timestamp::from_millis(millis), event_id));
    }

    #[test]
    fn a_bearer_token_is_found_whatever_the_case_and_spacing(
        scheme in "[Bb][Ee][Aa][Rr][Ee][Rr] {1,3}",
        token in "[!-~]{1,64}",
    ) {
        let headers = build_headers("authorization", &format!("{scheme}{token}"));

        prop_assert_eq!(get_bearer_token(&headers), Some(token.as_str()));
    }

    #[test]
    fn retry_after_without_a_date_is_a_number_of_seconds_or_ignored(text in "[0-9]{1,22}|[ -~]{0,20}") {
        let delay = parse_retry_after(&build_headers("retry-after", &text));

        prop_assert_eq!(delay, text.parse().ok().map(Duration::from_secs));
    }

    #[test]
    fn no_text_from_a_client_changes_its_forwarded_address(text in "[ -~é]{0,40}", address: Ipv4Addr) {
        let headers = build_headers("x-forwarded-for", &format!("{text}, {address}"));

        let ClientAddress(actual) = ClientAddress::new(Ipv4Addr::LOCALHOST.into(), &headers, 1);

        prop_assert_eq!(actual, IpAddr::from(address));
    }
}
