use super::fixture::Fixture;
use super::policy::{Caller, describe_outcome, get_expected_outcome};

async fn assert_expected_outcomes(caller: Caller) {
    let responses = Fixture::start().await.send_operations(caller).await;

    let mut mismatches = Vec::new();
    for (operation, response) in &responses {
        let (expected, actual) = (
            get_expected_outcome(operation, caller),
            describe_outcome(response),
        );
        if actual != expected {
            mismatches.push(format!(
                "{}: expected {expected}, got {actual}",
                operation.route
            ));
        }
    }
    assert!(mismatches.is_empty(), "{mismatches:#?}");
}

#[tokio::test]
async fn anonymous_caller_reaches_only_public_routes() {
    assert_expected_outcomes(Caller::Anonymous).await;
}

#[tokio::test]
async fn owner_reaches_every_route_of_the_app() {
    assert_expected_outcomes(Caller::Owner).await;
}

#[tokio::test]
async fn viewer_reaches_no_route_of_owners() {
    assert_expected_outcomes(Caller::Viewer).await;
}

#[tokio::test]
async fn removed_owner_loses_the_session_and_its_media_urls() {
    assert_expected_outcomes(Caller::RemovedOwner).await;
}

#[tokio::test]
async fn inactive_plan_leaves_only_the_account_routes() {
    assert_expected_outcomes(Caller::OwnerOfInactivePlan).await;
}

#[tokio::test]
async fn owner_of_another_org_finds_no_resource() {
    assert_expected_outcomes(Caller::OwnerOfOtherOrg).await;
}

#[tokio::test]
async fn operator_reaches_only_operator_routes() {
    assert_expected_outcomes(Caller::Operator).await;
}

#[tokio::test]
async fn gateway_reaches_only_gateway_routes() {
    assert_expected_outcomes(Caller::Gateway).await;
}

#[tokio::test]
async fn gateway_of_another_site_finds_no_resource() {
    assert_expected_outcomes(Caller::GatewayOfOtherSite).await;
}

#[tokio::test]
async fn unpaired_gateway_reaches_only_its_socket() {
    assert_expected_outcomes(Caller::UnpairedGateway).await;
}

#[tokio::test]
async fn no_response_to_another_org_holds_one_of_the_ids() {
    let fixture = Fixture::start().await;

    let responses = fixture.send_operations(Caller::OwnerOfOtherOrg).await;

    for (operation, response) in responses {
        let text = response.body.to_string();
        for (name, id) in &fixture.resources.ids {
            assert!(!text.contains(id), "{} reveals {name}", operation.route);
        }
    }
}

#[tokio::test]
async fn no_response_may_be_cached() {
    let responses = Fixture::start().await.send_operations(Caller::Owner).await;

    for (operation, response) in responses {
        assert_eq!(
            response.headers["cache-control"], "no-store",
            "{}",
            operation.route
        );
    }
}
