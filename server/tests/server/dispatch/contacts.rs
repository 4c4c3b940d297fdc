use proptest::prelude::*;
use serde_json::{Value, json};
use yardlight_server::site_contacts::PhoneNumber;

use super::fixture::Fixture;
use crate::support::TestResponse;

fn build_contacts() -> Value {
    json!({
        "primaryContact": { "name": " Maria Ortiz ", "phoneNumber": "312.555.0142" },
        "secondaryContact": { "name": "Sam Lee", "phoneNumber": "773 555 0177 x12" },
        "alarmPermitNumber": "CH-20417",
        "accessNotes": "Gate code 4471.\nA dog is in the yard.",
        "localEmergencyNumber": "1-312-555-0100",
    })
}

async fn save_contacts(fixture: &Fixture, contacts: Value) -> TestResponse {
    fixture
        .org
        .owner
        .put(&fixture.build_site_path("/contacts"), contacts)
        .await
}

#[test]
fn a_phone_number_is_accepted_as_people_type_it() {
    let spellings = [
        "3125550142",
        "(312) 555-0142",
        "(312)555-0142",
        " 312.555.0142 ",
        "312/555-0142",
        "1-312-555-0142",
        "+1 312 555 0142",
        "tel:+13125550142",
        "Cell: 312 555 0142",
        "312-555-0142 (after hours)",
        "312-555-0142 mobile",
        "312-555-0142 (ext 7)",
        "312–555–0142",
        "\u{202d}+1 (312)\u{a0}555\u{2011}0142\u{202c}",
        "312-JKL-0142",
        "312-555-0142 ext. 7",
    ];

    for text in spellings {
        assert_eq!(
            PhoneNumber::parse(text)
                .map(|number| number.dialable)
                .as_deref(),
            Ok("+13125550142"),
            "{text:?}"
        );
    }
}

#[test]
fn an_international_number_keeps_its_digits() {
    let cases = [
        ("+33 1 99 00 12 34", "+33199001234"),
        ("+44 (0)20 7946 0958", "+442079460958"),
        ("011 44 20 7946 0958", "+442079460958"),
    ];

    for (text, expected) in cases {
        assert_eq!(
            PhoneNumber::parse(text)
                .map(|number| number.dialable)
                .as_deref(),
            Ok(expected),
            "{text:?}"
        );
    }
}

#[test]
fn a_number_that_cannot_be_dialed_is_refused() {
    for text in [
        "",
        "555-0142",
        "911",
        "312 555 01423",
        "call Maria",
        &"3".repeat(51),
    ] {
        assert!(PhoneNumber::parse(text).is_err(), "{text:?}");
    }
}

#[test]
fn an_emergency_number_can_be_a_short_code() {
    assert_eq!(
        PhoneNumber::parse_emergency_number(" 9-1-1 ")
            .unwrap()
            .dialable,
        "911"
    );
}

proptest! {
    #![proptest_config(ProptestConfig::with_cases(64))]

    /// The form sends `formatted` back when another field is edited.
    #[test]
    fn a_formatted_number_parses_to_itself(text in r"(\+1|\+44|\+49|)[2-9][0-9]{9}( x[0-9]{1,4})?|\PC{0,30}") {
        if let Ok(number) = PhoneNumber::parse(&text) {
            prop_assert_eq!(PhoneNumber::parse(&number.formatted), Ok(number));
        }
    }
}

#[tokio::test]
async fn the_center_receives_the_contacts_with_a_dispatch() {
    let fixture = Fixture::start().await;
    save_contacts(&fixture, build_contacts())
        .await
        .expect_success();

    fixture.request_police().await;

    let expected = json!({
        "primaryContact": {
            "name": "Maria Ortiz",
            "phoneNumber": { "dialable": "+13125550142", "formatted": "(312) 555-0142" },
        },
        "secondaryContact": {
            "name": "Sam Lee",
            "phoneNumber": { "dialable": "+17735550177", "formatted": "(773) 555-0177 ext. 12" },
        },
        "alarmPermitNumber": "CH-20417",
        "accessNotes": "Gate code 4471.\nA dog is in the yard.",
        "localEmergencyNumber": { "dialable": "+13125550100", "formatted": "(312) 555-0100" },
    });
    assert_eq!(
        fixture.center.take_webhook_data("dispatch.requested").await["site"]["contacts"],
        expected
    );
}

#[tokio::test]
async fn a_viewer_reads_the_contacts_but_cannot_change_them() {
    let fixture = Fixture::start().await;
    let saved = save_contacts(&fixture, build_contacts())
        .await
        .expect_success();
    let path = fixture.build_site_path("/contacts");

    fixture
        .org
        .viewer
        .put(&path, json!({}))
        .await
        .assert_error(403, "forbidden");

    assert_eq!(fixture.org.viewer.get(&path).await.expect_success(), saved);
}

#[tokio::test]
async fn empty_fields_clear_the_contacts() {
    let fixture = Fixture::start().await;
    let initial = fixture
        .org
        .owner
        .get(&fixture.build_site_path("/contacts"))
        .await
        .expect_success();
    save_contacts(&fixture, build_contacts())
        .await
        .expect_success();

    let response = save_contacts(
        &fixture,
        json!({ "primaryContact": null, "localEmergencyNumber": " " }),
    )
    .await;

    assert_eq!(response.expect_success(), initial);
}

#[tokio::test]
async fn every_invalid_phone_number_is_named() {
    let fixture = Fixture::start().await;
    let mut contacts = build_contacts();
    contacts["secondaryContact"]["phoneNumber"] = json!("555-0177");
    contacts["localEmergencyNumber"] = json!("police");

    let response = save_contacts(&fixture, contacts).await;

    response.assert_invalid_field("secondaryContact.phoneNumber");
    response.assert_invalid_field("localEmergencyNumber");
}

#[tokio::test]
async fn access_notes_have_a_limit() {
    let fixture = Fixture::start().await;

    save_contacts(&fixture, json!({ "accessNotes": "x".repeat(501) }))
        .await
        .assert_invalid_field("accessNotes");
}
