use std::collections::BTreeSet;

use clap::CommandFactory;
use regex::Regex;
use yardlight_server::config::Config;

#[test]
fn settings_page_names_exactly_the_settings_of_the_server() {
    let page_path = concat!(env!("CARGO_MANIFEST_DIR"), "/../docs/settings.md");
    let page = std::fs::read_to_string(page_path).unwrap();
    let name_pattern = Regex::new("YARDLIGHT_[A-Z0-9_]+").unwrap();
    let command = Config::command();

    let documented_names = name_pattern.find_iter(&page).map(|name| name.as_str());
    let expected_names = command
        .get_arguments()
        .filter_map(|argument| argument.get_env()?.to_str());

    assert_eq!(
        BTreeSet::from_iter(documented_names),
        BTreeSet::from_iter(expected_names)
    );
}
