use super::fixture::Fixture;
use super::operations::{Operation, load_operations};
use super::policy::{Access, Caller, MediaKind, NOT_FOUND, SUCCESS, URL_EXPIRED, describe_outcome};

fn list_media_operations() -> Vec<(MediaKind, Operation)> {
    let operations = load_operations().into_iter();
    Vec::from_iter(operations.filter_map(|operation| match operation.access {
        Access::Media(kind) => Some((kind, operation)),
        _ => None,
    }))
}

async fn send_with_token(fixture: &Fixture, operation: &Operation, token: &str) -> String {
    let operation = Operation {
        route: operation.route.replace("{token}", token),
        ..operation.clone()
    };
    describe_outcome(
        &fixture
            .send_operation(&fixture.video.app.anonymous, &operation)
            .await,
    )
}

#[tokio::test]
async fn media_token_opens_only_its_own_kind_of_media() {
    let fixture = Fixture::start().await;

    for (kind, operation) in list_media_operations() {
        for (token_kind, token) in &fixture.resources.media_tokens {
            let outcome = send_with_token(&fixture, &operation, token).await;

            let expected = if *token_kind == kind {
                SUCCESS
            } else {
                NOT_FOUND
            };
            assert_eq!(outcome, expected, "{} with {token_kind:?}", operation.route);
        }
    }
}

#[tokio::test]
async fn bearer_token_is_no_media_token() {
    let fixture = Fixture::start().await;

    for caller in [Caller::Owner, Caller::Operator, Caller::Gateway] {
        let token = fixture.create_client(caller).await.token.unwrap();
        for (_, operation) in list_media_operations() {
            let outcome = send_with_token(&fixture, &operation, &token).await;

            assert_eq!(outcome, URL_EXPIRED, "{} as {caller:?}", operation.route);
        }
    }
}

#[tokio::test]
async fn media_token_is_no_bearer_token() {
    let fixture = Fixture::start().await;
    let token = &fixture.resources.media_tokens[&MediaKind::Stream];

    let response = fixture
        .video
        .app
        .anonymous
        .with_token(token)
        .get("/me")
        .await;

    response.assert_error(401, "unauthenticated");
}
