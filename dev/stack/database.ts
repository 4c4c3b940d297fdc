import { Database, type SQLiteValue } from 'node-sqlite3-wasm';

import type { Stack } from './stack';

/**
 * Runs `edit` in one transaction, for data that no API can create, such as past events. The server
 * is stopped meanwhile, because this SQLite build cannot share a database with another process.
 */
export async function editDatabase<Result>(
  { server }: Stack,
  edit: (database: Database) => Result,
) {
  await server.process.stop();
  const database = new Database(server.databasePath, { fileMustExist: true });
  try {
    database.exec('PRAGMA locking_mode = EXCLUSIVE; BEGIN');
    const result = edit(database);
    database.exec('COMMIT');
    return result;
  } finally {
    database.close();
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
