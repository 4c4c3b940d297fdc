//! Prints how the search interpreter reads each case of a file, as one JSON line per case.
//! `docs/search.md` gives both formats.

use std::path::PathBuf;

use anyhow::Context;
use clap::Parser;
use serde::Deserialize;
use serde_json::{Value, json};
use yardlight_protocol::Timestamp;
use yardlight_server::search::interpreter::{QuestionContext, SearchCriteria, interpret_question};

#[derive(Parser)]
struct Arguments {
    file: PathBuf,
}

#[derive(Deserialize)]
struct CaseFile {
    context: QuestionContext,
    cases: Vec<Case>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Case {
    text: String,
    previous_text: Option<String>,
}

fn main() -> anyhow::Result<()> {
    let path = Arguments::parse().file;
    let content =
        std::fs::read(&path).with_context(|| format!("cannot read {}", path.display()))?;
    let CaseFile { context, cases } = serde_json::from_slice(&content)
        .with_context(|| format!("cannot parse {}", path.display()))?;
    for case in cases {
        let previous = case
            .previous_text
            .map(|text| interpret_question(&text, None, &context));
        let criteria = interpret_question(&case.text, previous.as_ref(), &context);
        println!("{}", format_criteria(&criteria, &context));
    }
    Ok(())
}

fn format_criteria(criteria: &SearchCriteria, context: &QuestionContext) -> Value {
    let format_time = |time: Timestamp| {
        time.to_zoned(&context.time_zone)
            .strftime("%FT%T%:z")
            .to_string()
    };
    let mut line = json!({
        "objects": criteria.included.objects,
        "colors": criteria.included.colors,
        "behaviors": criteria.included.behaviors,
        "cameras": criteria.included.cameras,
        "from": criteria.from.map(format_time),
        "to": criteria.to.map(format_time),
        "afterHours": criteria.after_hours,
        "excluded": criteria.excluded,
        "unsupportedTerms": criteria.unsupported_terms,
    });
    remove_empty_fields(&mut line);
    line
}

fn remove_empty_fields(value: &mut Value) {
    if let Value::Object(fields) = value {
        fields.values_mut().for_each(remove_empty_fields);
        fields.retain(|_, field| ![json!(null), json!([]), json!({})].contains(field));
    }
}
