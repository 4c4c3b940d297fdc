//! Video with a burned-in clock: each frame shows its number as 16 black or white bars.

use std::ffi::OsStr;
use std::io::Write;
use std::process::Command;

pub const FRAMES_PER_SECOND: u16 = 10;
const BAR_COUNT: usize = 16;

/// Runs ffmpeg and returns its standard output. Any decoding error fails the test.
fn run_ffmpeg(command: &mut Command) -> Vec<u8> {
    let output = command.args(["-nostdin", "-v", "error"]).output().unwrap();
    assert_eq!(String::from_utf8_lossy(&output.stderr), "");
    assert!(output.status.success());
    output.stdout
}

/// `encoder_arguments` are separated by spaces. Returns an MPEG-TS file, whose keyframes carry
/// their parameter sets as a camera's do.
pub fn encode_clock_video(seconds: u16, encoder_arguments: &str) -> tempfile::NamedTempFile {
    let source = format!(
        "color=s={BAR_COUNT}x2:r={FRAMES_PER_SECOND}:d={seconds},\
         geq=lum='255*mod(floor(N/pow(2,X)),2)':cb=128:cr=128,scale=128:72:flags=neighbor"
    );
    write_temporary_file(&run_ffmpeg(
        Command::new("ffmpeg")
            .args(["-f", "lavfi", "-i", &source, "-threads", "1"])
            .args(encoder_arguments.split(' '))
            .args(["-f", "mpegts", "pipe:1"]),
    ))
}

pub fn convert_video(input: impl AsRef<OsStr>, output_arguments: &[&str]) -> Vec<u8> {
    run_ffmpeg(
        Command::new("ffmpeg")
            .arg("-i")
            .arg(input)
            .args(output_arguments)
            .arg("pipe:1"),
    )
}

/// Decodes a file or URL, and reads the clock of each frame in presentation order.
pub fn read_frame_numbers(input: impl AsRef<OsStr>) -> Vec<u16> {
    let filter = format!("scale={BAR_COUNT}:1:flags=area,format=gray");
    convert_video(
        input,
        &[
            "-vf",
            &filter,
            "-fps_mode",
            "passthrough",
            "-enc_time_base",
            "1:90000",
            "-f",
            "rawvideo",
        ],
    )
    .chunks(BAR_COUNT)
    .map(|bars| {
        bars.iter()
            .rev()
            .fold(0, |number, bar| number * 2 + u16::from(*bar > 127))
    })
    .collect()
}

pub fn write_temporary_file(bytes: &[u8]) -> tempfile::NamedTempFile {
    let mut file = tempfile::NamedTempFile::new().unwrap();
    file.write_all(bytes).unwrap();
    file
}
