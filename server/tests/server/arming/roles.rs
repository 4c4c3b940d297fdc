use serde_json::json;

use super::fixture::{Fixture, TUESDAY_NOON, build_tuesday_exception};

#[tokio::test]
async fn acceptance_check_10_viewer_cannot_change_the_schedule() {
    let fixture = Fixture::start_at(TUESDAY_NOON).await;
    let arming = fixture.add_exception(build_tuesday_exception(true)).await;
    let exception_path = fixture.build_first_exception_path(&arming);
    let viewer = &fixture.org.viewer;

    let responses = [
        viewer
            .put(&fixture.build_path("/slots"), json!({ "slots": [] }))
            .await,
        viewer
            .post(
                &fixture.build_path("/exceptions"),
                build_tuesday_exception(false),
            )
            .await,
        viewer
            .put(&exception_path, build_tuesday_exception(false))
            .await,
        viewer.delete(&exception_path).await,
        viewer
            .post(&fixture.build_path("/override"), json!({ "armed": false }))
            .await,
        viewer.delete(&fixture.build_path("/override")).await,
    ];

    responses
        .iter()
        .for_each(|response| response.assert_error(403, "forbidden"));
}
