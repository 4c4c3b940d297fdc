fn main() {
    // SQLx's macros read both, and Cargo does not track files that macros read.
    println!("cargo:rerun-if-changed=migrations");
    println!("cargo:rerun-if-changed=sqlx.toml");
}
