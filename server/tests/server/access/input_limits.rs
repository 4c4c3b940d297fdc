//! Every JSON body has a limit, and so has each string and list in it.

use serde_json::{Value, json};

use super::fixture::Fixture;
use super::operations::{Operation, load_operations};
use super::policy::{Access, Caller, describe_outcome};

/// Returns the JSON pointers of `value`, which is at `pointer`, and of everything in it.
fn list_pointers(value: &Value, pointer: &str) -> Vec<String> {
    let mut pointers = vec![pointer.to_owned()];
    if let Some(first_item) = value.get(0) {
        pointers.extend(list_pointers(first_item, &format!("{pointer}/0")));
    }
    for (key, field) in value.as_object().into_iter().flatten() {
        pointers.extend(list_pointers(field, &format!("{pointer}/{key}")));
    }
    pointers
}

/// Sends each body once for each of its values that `replace_value` gives a replacement for.
async fn assert_refusals(expected: &str, replace_value: fn(&Value) -> Option<Value>) {
    let fixture = Fixture::start().await;
    for operation in load_operations() {
        let Some(valid_body) = &operation.body else {
            continue;
        };
        let caller = match operation.access {
            Access::Operator => Caller::Operator,
            _ => Caller::Owner,
        };
        let client = fixture.create_client(caller).await;
        for pointer in list_pointers(valid_body, "") {
            let mut body = valid_body.clone();
            let value = body.pointer_mut(&pointer).unwrap();
            let Some(replacement) = replace_value(value) else {
                continue;
            };
            *value = replacement;

            let request = Operation {
                body: Some(body),
                ..operation.clone()
            };
            let response = fixture.send_operation(&client, &request).await;

            assert_eq!(
                describe_outcome(&response),
                expected,
                "{} at {pointer}",
                operation.route
            );
        }
    }
}

#[tokio::test]
async fn every_body_over_64_kib_is_refused() {
    assert_refusals("413 payload_too_large", |value| {
        value.is_object().then(|| json!("a".repeat(64 * 1024)))
    })
    .await;
}

#[tokio::test]
async fn every_string_over_1024_characters_is_refused() {
    assert_refusals("422 validation_failed", |value| {
        Some(json!(format!("{}{}", value.as_str()?, "a".repeat(1026))))
    })
    .await;
}

#[tokio::test]
async fn every_list_over_128_items_is_refused() {
    assert_refusals("422 validation_failed", |value| {
        Some(json!(vec![value.get(0)?; 129]))
    })
    .await;
}
