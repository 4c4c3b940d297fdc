use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder};

use crate::error::ApiError;
use crate::router::collect_routes;

/// The bearer tokens of the app, of a gateway and of the monitoring center.
const SECURITY_SCHEMES: [&str; 3] = ["session", "gateway", "operator"];

/// Lists the schemas that no request or response body refers to: socket messages, and enums that
/// appear only in query strings.
#[derive(OpenApi)]
#[openapi(
    info(title = "Yardlight API"),
    security(("session" = [])),
    components(schemas(
        ApiError,
        crate::events::EventScope,
        crate::monitoring::Webhook,
        crate::push::NotificationTarget,
        crate::push::Urgency,
        crate::realtime::ClientMessage,
        crate::realtime::ServerMessage,
        yardlight_protocol::ControlMessage,
        yardlight_protocol::GatewayMessage,
        yardlight_protocol::PreparedUpload,
        yardlight_protocol::Segment,
    ))
)]
struct ApiDocument;

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    let mut document = ApiDocument::openapi().merge_from(collect_routes().into_openapi());
    document.info.license = None;
    document.webhooks = Some(crate::monitoring::describe_webhooks());
    let components = document.components.get_or_insert_default();
    for name in SECURITY_SCHEMES {
        let scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
        components.add_security_scheme(name, scheme);
    }
    add_error_responses(&mut document);
    document
}

fn add_error_responses(document: &mut utoipa::openapi::OpenApi) {
    let response = ResponseBuilder::new()
        .description("An error")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ApiError"))),
        )
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            operation
                .responses
                .responses
                .insert("default".to_owned(), response.clone().into());
        }
    }
}
