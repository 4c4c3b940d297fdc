//! The gateway's token and its latest pairing.

use sqlx::SqlitePool;
use yardlight_protocol::{OrgId, Pairing, SiteId};

#[derive(sqlx::FromRow)]
pub struct Identity {
    pub token: String,
    org_id: Option<OrgId>,
    site_id: Option<SiteId>,
}

impl Identity {
    pub fn pairing(&self) -> Option<Pairing> {
        Some(Pairing {
            org_id: self.org_id?,
            site_id: self.site_id?,
        })
    }
}

fn generate_token() -> String {
    hex::encode(rand::random::<[u8; 32]>())
}

/// Generates the token on the first call.
pub async fn load_identity(database: &SqlitePool) -> sqlx::Result<Identity> {
    sqlx::query("INSERT OR IGNORE INTO identity (id, token) VALUES (1, ?)")
        .bind(generate_token())
        .execute(database)
        .await?;
    sqlx::query_as("SELECT token, org_id, site_id FROM identity")
        .fetch_one(database)
        .await
}

pub async fn replace_token(database: &SqlitePool) -> sqlx::Result<String> {
    let token = generate_token();
    sqlx::query("UPDATE identity SET token = ?")
        .bind(&token)
        .execute(database)
        .await?;
    Ok(token)
}

pub async fn save_pairing(database: &SqlitePool, pairing: Pairing) -> sqlx::Result<()> {
    sqlx::query("UPDATE identity SET org_id = ?, site_id = ?")
        .bind(pairing.org_id)
        .bind(pairing.site_id)
        .execute(database)
        .await?;
    Ok(())
}
