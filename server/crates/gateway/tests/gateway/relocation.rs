use yardlight_gateway::cameras::{CameraDefinition, CameraState, relocate_camera};
use yardlight_gateway::onvif::ProbeMatch;
use yardlight_protocol::{CameraKey, CameraOrigin};

fn build_definition(host: &str, endpoint_reference: Option<&str>) -> CameraDefinition {
    CameraDefinition {
        key: CameraKey::from_identity("dock"),
        name: "Dock".to_owned(),
        origin: CameraOrigin::Onvif,
        main_url: format!("rtsp://admin:secret@{host}:8554/main")
            .parse()
            .unwrap(),
        sub_url: format!("rtsp://admin:secret@{host}:8554/sub").parse().ok(),
        channel_token: None,
        endpoint_reference: endpoint_reference.map(str::to_owned),
    }
}

fn build_camera(is_online: bool) -> CameraState {
    CameraState {
        definition: build_definition("192.0.2.1", Some("dock")),
        is_online,
    }
}

fn build_device(host: &str, endpoint_reference: &str) -> ProbeMatch {
    ProbeMatch {
        endpoint_reference: endpoint_reference.to_owned(),
        address: host.parse().unwrap(),
        name: None,
        model: None,
    }
}

#[test]
fn an_offline_camera_moves_to_its_new_address_with_its_key_and_login() {
    let moved = relocate_camera(
        &build_camera(false),
        &[],
        &[build_device("192.0.2.7", "dock")],
    );

    assert_eq!(moved, Some(build_definition("192.0.2.7", Some("dock"))));
}

#[test]
fn an_online_camera_moves_when_it_has_swapped_addresses_with_another() {
    let devices = [
        build_device("192.0.2.1", "gate"),
        build_device("192.0.2.2", "dock"),
    ];

    let moved = relocate_camera(&build_camera(true), &[], &devices);

    assert_eq!(moved.unwrap().host(), "192.0.2.2");
}

#[test]
fn an_online_camera_ignores_its_reference_at_another_address() {
    let moved = relocate_camera(
        &build_camera(true),
        &[],
        &[build_device("192.0.2.7", "dock")],
    );

    assert_eq!(moved, None);
}

#[test]
fn a_camera_added_by_address_learns_its_reference_while_it_is_online() {
    let camera = CameraState {
        definition: build_definition("192.0.2.1", None),
        is_online: true,
    };

    let updated = relocate_camera(&camera, &[], &[build_device("192.0.2.1", "dock")]);

    assert_eq!(updated, Some(build_definition("192.0.2.1", Some("dock"))));
}

#[test]
fn a_camera_does_not_move_to_another_unit_that_has_the_same_reference() {
    let other_unit = CameraState {
        definition: build_definition("192.0.2.7", Some("dock")),
        is_online: true,
    };

    let moved = relocate_camera(
        &build_camera(false),
        &[other_unit],
        &[build_device("192.0.2.7", "dock")],
    );

    assert_eq!(moved, None);
}
