use futures_util::FutureExt;
use yardlight_gateway::uplink::Uplink;
use yardlight_protocol::UploadPriority::{AlertClip, Background, Playback, Track};

#[tokio::test]
async fn upload_pauses_until_a_more_urgent_one_ends() {
    for (urgent, other) in [
        (Track, Playback),
        (Playback, AlertClip),
        (AlertClip, Background),
    ] {
        let uplink = Uplink::default();
        let other_upload = uplink.begin(other);
        let urgent_upload = uplink.begin(urgent);
        assert_eq!(
            urgent_upload.yield_to_urgent_uploads().now_or_never(),
            Some(())
        );
        assert_eq!(other_upload.yield_to_urgent_uploads().now_or_never(), None);

        drop(urgent_upload);

        assert_eq!(
            other_upload.yield_to_urgent_uploads().now_or_never(),
            Some(())
        );
    }
}
