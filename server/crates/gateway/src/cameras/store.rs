use sqlx::SqlitePool;
use sqlx::types::Json;
use yardlight_protocol::CameraKey;

use super::CameraDefinition;
use crate::config::CameraConfig;

/// Applies what changed in the configuration file since the last import. An unchanged entry
/// keeps what the owner did to it in the app.
pub async fn import_cameras(database: &SqlitePool, configs: &[CameraConfig]) -> sqlx::Result<()> {
    let keys: Vec<CameraKey> = configs.iter().map(CameraConfig::key).collect();
    let mut transaction = database.begin_with("BEGIN IMMEDIATE").await?;
    sqlx::query(
        "DELETE FROM cameras
         WHERE imported_definition IS NOT NULL AND key NOT IN (SELECT value FROM json_each(?))",
    )
    .bind(Json(keys))
    .execute(&mut *transaction)
    .await?;
    for config in configs {
        sqlx::query(
            "INSERT INTO cameras (key, definition, imported_definition) VALUES (?1, ?2, ?2)
             ON CONFLICT (key) DO UPDATE SET definition = ?2, imported_definition = ?2
             WHERE imported_definition IS NOT ?2",
        )
        .bind(config.key())
        .bind(Json(CameraDefinition::from(config)))
        .execute(&mut *transaction)
        .await?;
    }
    transaction.commit().await
}

pub async fn list_cameras(database: &SqlitePool) -> sqlx::Result<Vec<CameraDefinition>> {
    let definitions: Vec<Json<CameraDefinition>> = sqlx::query_scalar(
        "SELECT definition FROM cameras WHERE definition IS NOT NULL ORDER BY rowid",
    )
    .fetch_all(database)
    .await?;
    Ok(definitions.into_iter().map(|json| json.0).collect())
}

pub async fn save_camera(database: &SqlitePool, definition: &CameraDefinition) -> sqlx::Result<()> {
    sqlx::query(
        "INSERT INTO cameras (key, definition) VALUES (?1, ?2)
         ON CONFLICT (key) DO UPDATE SET definition = ?2",
    )
    .bind(definition.key)
    .bind(Json(definition))
    .execute(database)
    .await?;
    Ok(())
}

pub async fn remove_camera(database: &SqlitePool, key: CameraKey) -> sqlx::Result<()> {
    sqlx::query("UPDATE cameras SET definition = NULL WHERE key = ?")
        .bind(key)
        .execute(database)
        .await?;
    Ok(())
}

/// Discards every camera, login and removal that came from the app.
pub async fn reset_to_imported_cameras(database: &SqlitePool) -> sqlx::Result<()> {
    sqlx::query("UPDATE cameras SET definition = imported_definition")
        .execute(database)
        .await?;
    Ok(())
}
