fn main() {
    // `sqlx::migrate!` embeds this directory, and Cargo does not otherwise notice a new file.
    println!("cargo:rerun-if-changed=migrations");
}
