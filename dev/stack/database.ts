import { Database, type SQLiteValue } from 'node-sqlite3-wasm';

import type { Stack } from './stack';

/** Runs `action` in one transaction. This SQLite build cannot share a file with another process. */
export function withDatabaseFile<Result>(filePath: string, action: (database: Database) => Result) {
  const database = new Database(filePath, { fileMustExist: true });
  try {
    database.exec('PRAGMA locking_mode = EXCLUSIVE; BEGIN');
    const result = action(database);
    database.exec('COMMIT');
    return result;
  } finally {
    database.close();
  }
}

/** Stops the server while `edit` writes data that no API can create, such as past events. */
export async function editDatabase<Result>(
  { server }: Stack,
  edit: (database: Database) => Result,
) {
  await server.process.stop();
  try {
    return withDatabaseFile(server.databasePath, edit);
  } finally {
    await server.process.start();
  }
}

export function insertRow(
  database: Database,
  table: string,
  row: Record<string, SQLiteValue | boolean>,
) {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  database.run(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${placeholders.join()})`,
    Object.values(row),
  );
}
