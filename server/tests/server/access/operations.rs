//! Reads `operations.toml`.

use std::collections::BTreeSet;

use serde::Deserialize;
use serde_json::{Value, json};
use yardlight_server::openapi::build_openapi;

use super::policy::Access;

/// `route`, `query` and `body` can hold placeholders such as `{siteId}`, which the fixture fills.
#[derive(Clone, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Operation {
    /// The method, and the path as the OpenAPI document has it.
    pub route: String,
    pub access: Access,
    #[serde(default)]
    pub query: String,
    pub body: Option<Value>,
    pub content: Option<Content>,
    /// The status and error code that an allowed caller gets, if the request cannot succeed.
    pub error: Option<String>,
    #[serde(default)]
    pub ends_session: bool,
}

/// What a request has in place of a JSON body.
#[derive(Clone, Copy, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Content {
    Jpeg,
    SocketHandshake,
    TrackReport,
}

#[derive(Deserialize)]
struct OperationFile {
    operations: Vec<Operation>,
}

impl Operation {
    pub fn has_resource_id(&self) -> bool {
        format!("{} {}", self.route, json!(self.body)).contains("Id}")
    }
}

pub fn load_operations() -> Vec<Operation> {
    let file: OperationFile = toml::from_str(include_str!("operations.toml")).unwrap();
    file.operations
}

fn list_documented_routes() -> BTreeSet<String> {
    let mut routes = BTreeSet::new();
    for (path, item) in json!(build_openapi().paths).as_object().unwrap() {
        for method in item.as_object().unwrap().keys() {
            routes.insert(format!("{} {path}", method.to_uppercase()));
        }
    }
    routes
}

#[test]
fn every_operation_of_the_openapi_document_has_an_expectation() {
    let listed_routes = load_operations()
        .into_iter()
        .map(|operation| operation.route);

    let differences = &list_documented_routes() ^ &listed_routes.collect();

    assert!(
        differences.is_empty(),
        "tests/server/access/operations.toml and the OpenAPI document differ in {differences:?}"
    );
}
