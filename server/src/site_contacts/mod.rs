//! What a monitoring center needs to know about a site besides its address.

mod phone_number;
mod routes;

use serde::{Deserialize, Serialize};
use sqlx::{SqliteConnection, SqliteExecutor};
use utoipa::ToSchema;
use yardlight_protocol::SiteId;

pub use phone_number::PhoneNumber;
pub use routes::create_router;

use crate::database::store_as_json;

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Contact {
    pub name: String,
    pub phone_number: PhoneNumber,
}

store_as_json!(Contact);

#[derive(Clone, Debug, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SiteContacts {
    /// The person whom an operator calls first.
    #[schema(required)]
    pub primary_contact: Option<Contact>,
    #[schema(required)]
    pub secondary_contact: Option<Contact>,
    pub alarm_permit_number: String,
    /// How responders get in, and what they should watch for.
    pub access_notes: String,
    /// The direct line of the site's emergency services. 911 reaches those of the caller's town.
    #[schema(required)]
    pub local_emergency_number: Option<PhoneNumber>,
}

pub async fn load_site_contacts(
    executor: impl SqliteExecutor<'_>,
    site_id: SiteId,
) -> sqlx::Result<SiteContacts> {
    let contacts = sqlx::query_as!(
        SiteContacts,
        "SELECT primary_contact, secondary_contact, alarm_permit_number, access_notes,
                local_emergency_number
         FROM site_contacts WHERE site_id = ?",
        site_id
    )
    .fetch_optional(executor)
    .await?;
    Ok(contacts.unwrap_or_default())
}

async fn save_site_contacts(
    connection: &mut SqliteConnection,
    site_id: SiteId,
    contacts: &SiteContacts,
) -> sqlx::Result<()> {
    sqlx::query!(
        "REPLACE INTO site_contacts (site_id, primary_contact, secondary_contact,
                                     alarm_permit_number, access_notes, local_emergency_number)
         VALUES (?, ?, ?, ?, ?, ?)",
        site_id,
        contacts.primary_contact,
        contacts.secondary_contact,
        contacts.alarm_permit_number,
        contacts.access_notes,
        contacts.local_emergency_number
    )
    .execute(connection)
    .await?;
    Ok(())
}
