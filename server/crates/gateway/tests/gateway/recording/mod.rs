mod camera_faults;
mod clips;
mod clock_video;
mod segments;
mod storage;
mod test_recorder;
mod timekeeping;
mod uplink;
