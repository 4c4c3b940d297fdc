//! The bodies of the webhooks. `docs/monitoring-center.md` describes them for an integrator.

use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::openapi::path::{OperationBuilder, ParameterBuilder, ParameterIn};
use utoipa::openapi::request_body::RequestBodyBuilder;
use utoipa::openapi::{
    Content, HttpMethod, PathItem, Paths, PathsBuilder, Ref, Required, Response,
    SecurityRequirement,
};
use utoipa::{PartialSchema, ToSchema};
use yardlight_protocol::{CameraId, OrgId, SiteId, Timestamp};

use super::MonitoringSetting;
use crate::dispatches::Dispatch;
use crate::error::ApiResult;
use crate::events::{AiVerdict, EventId, EventType};
use crate::plan::load_org;
use crate::site_contacts::{SiteContacts, load_site_contacts};
use crate::sites::{Site, SiteTimeZone};

#[derive(Serialize, ToSchema)]
pub struct Webhook {
    /// When the change happened. A retry has the same body.
    pub timestamp: Timestamp,
    #[serde(flatten)]
    pub content: WebhookContent,
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "type", content = "data")]
pub enum WebhookContent {
    /// A user asks for responders.
    #[serde(rename = "dispatch.requested")]
    DispatchRequested {
        site: MonitoredSite,
        dispatch: Dispatch,
    },

    /// A user asks again. This adds a camera and event, and withdraws any cancellation.
    #[serde(rename = "dispatch.joined")]
    DispatchJoined {
        site: MonitoredSite,
        dispatch: Dispatch,
    },

    /// A user asks to cancel. The dispatch stays open until an operator closes it.
    #[serde(rename = "dispatch.cancel_requested")]
    DispatchCancelRequested {
        site: MonitoredSite,
        dispatch: Dispatch,
    },

    /// No operator acted within 30 minutes, so the dispatch has failed.
    #[serde(rename = "dispatch.expired")]
    DispatchExpired {
        site: MonitoredSite,
        dispatch: Dispatch,
    },

    #[serde(rename = "monitoring.changed")]
    MonitoringChanged {
        site: MonitoredSite,
        monitoring: MonitoringSetting,
    },

    /// An event at a monitored site.
    #[serde(rename = "event.detected", rename_all = "camelCase")]
    EventDetected {
        site: MonitoredSite,
        event: MonitoredEvent,
        /// The event reached the server more than 5 minutes late, after an outage.
        is_delayed: bool,
    },
}

/// A site as the monitoring center sees it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MonitoredSite {
    id: SiteId,
    org_id: OrgId,
    business_name: String,
    name: String,
    address: String,
    time_zone: SiteTimeZone,
    contacts: SiteContacts,
}

impl MonitoredSite {
    pub async fn load(connection: &mut SqliteConnection, site: &Site) -> ApiResult<Self> {
        Ok(Self {
            id: site.id,
            org_id: site.org_id,
            business_name: load_org(&mut *connection, site.org_id).await?.name,
            name: site.name.clone(),
            address: site.address.clone(),
            time_zone: site.time_zone.clone(),
            contacts: load_site_contacts(connection, site.id).await?,
        })
    }
}

/// An event as the monitoring center sees it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MonitoredEvent {
    pub id: EventId,
    pub site_id: SiteId,
    pub camera_id: CameraId,
    pub camera_name: String,
    #[serde(rename = "type")]
    pub event_type: EventType,
    pub started_at: Timestamp,
    pub ai_verdict: AiVerdict,
    pub ai_note: String,
}

/// Describes the request that the center receives, for the `webhooks` of the OpenAPI document.
pub fn describe_webhooks() -> Paths {
    let headers = [
        ("webhook-id", "The same for every attempt of one webhook."),
        (
            "webhook-timestamp",
            "The time of this attempt, in Unix seconds.",
        ),
        (
            "webhook-signature",
            "`v1,` and the base64 of the HMAC-SHA256 of `id.timestamp.body`.",
        ),
    ]
    .map(|(name, description)| {
        ParameterBuilder::new()
            .name(name)
            .parameter_in(ParameterIn::Header)
            .required(Required::True)
            .description(Some(description))
            .schema(Some(String::schema()))
            .build()
    });
    let body = RequestBodyBuilder::new()
        .required(Some(Required::True))
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name(Webhook::name()))),
        );
    let operation = OperationBuilder::new()
        .operation_id(Some("receive_webhook"))
        .tag("operator")
        .summary(Some("A Standard Webhook to the monitoring center"))
        .security(SecurityRequirement::default())
        .parameters(Some(headers))
        .request_body(Some(body.build()))
        .response(
            "2XX",
            Response::new("Received. Any other answer is retried."),
        );
    PathsBuilder::new()
        .path(
            "monitoringCenter",
            PathItem::new(HttpMethod::Post, operation),
        )
        .build()
}
