use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use yardlight_protocol::SiteId;

use super::summary::SiteSummary;
use super::{Site, SiteInput, queries};
use crate::activity::{Activity, ActivityAction};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::extract::{Json, Member, Owner, SiteMember, SiteOwner};
use crate::gateways::pair_gateway;
use crate::realtime::ServerMessage;
use crate::state::AppState;
use crate::transaction::Transaction;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_sites, create_site))
        .routes(routes!(get_site, update_site))
}

/// List the org's sites by name
#[utoipa::path(
    get, path = "/sites", tag = "sites",
    responses((status = OK, body = Vec<SiteSummary>))
)]
async fn list_sites(
    State(state): State<AppState>,
    Member(user): Member,
) -> ApiResult<Json<Vec<SiteSummary>>> {
    let mut summaries = Vec::new();
    for site in queries::list_org_sites(state.database.reader(), user.org_id).await? {
        summaries.push(SiteSummary::load(&state, site).await?);
    }
    Ok(Json(summaries))
}

/// Add a site; if its pairing fails, nothing is created
#[utoipa::path(
    post, path = "/sites", tag = "sites",
    responses((status = CREATED, body = SiteSummary))
)]
async fn create_site(
    State(state): State<AppState>,
    Owner(user): Owner,
    Json(input): Json<SiteInput>,
) -> ApiResult<(StatusCode, Json<SiteSummary>)> {
    let mut transaction = state.database.begin().await?;
    let site = queries::create_site(&mut transaction, user.org_id, &input, state.now()).await?;
    create_activity(&user, ActivityAction::SiteAdded, &site)
        .insert(&mut transaction, state.now())
        .await?;
    pair_and_commit(&state, transaction, &user, &site, input.get_pairing_code()).await?;
    Ok((
        StatusCode::CREATED,
        Json(SiteSummary::load(&state, site).await?),
    ))
}

/// Get a site
#[utoipa::path(
    get, path = "/sites/{siteId}", tag = "sites",
    params(("siteId" = SiteId, Path)),
    responses((status = OK, body = SiteSummary))
)]
async fn get_site(
    State(state): State<AppState>,
    SiteMember { site, .. }: SiteMember,
) -> ApiResult<Json<SiteSummary>> {
    SiteSummary::load(&state, site).await.map(Json)
}

/// Replace a site's details; if its pairing fails, nothing is changed
#[utoipa::path(
    put, path = "/sites/{siteId}", tag = "sites",
    params(("siteId" = SiteId, Path)),
    responses((status = OK, body = SiteSummary))
)]
async fn update_site(
    State(state): State<AppState>,
    SiteOwner { user, site }: SiteOwner,
    Json(input): Json<SiteInput>,
) -> ApiResult<Json<SiteSummary>> {
    let mut transaction = state.database.begin().await?;
    let site = queries::update_site(&mut transaction, site.id, &input).await?;
    create_activity(&user, ActivityAction::SiteChanged, &site)
        .insert(&mut transaction, state.now())
        .await?;
    pair_and_commit(&state, transaction, &user, &site, input.get_pairing_code()).await?;
    SiteSummary::load(&state, site).await.map(Json)
}

async fn pair_and_commit(
    state: &AppState,
    mut transaction: Transaction,
    user: &CurrentUser,
    site: &Site,
    pairing_code: Option<&str>,
) -> ApiResult<()> {
    if let Some(code) = pairing_code {
        pair_gateway(state, &mut transaction, site.org_id, site.id, code).await?;
        create_activity(user, ActivityAction::GatewayPaired, site)
            .insert(&mut transaction, state.now())
            .await?;
    }
    transaction.publish_to_org(site.org_id, ServerMessage::SiteUpdate { site_id: site.id });
    Ok(transaction.commit().await?)
}

fn create_activity(user: &CurrentUser, action: ActivityAction, site: &Site) -> Activity {
    Activity::from_user(user, action)
        .with_site(site.id)
        .with_subject(&site.name)
}
