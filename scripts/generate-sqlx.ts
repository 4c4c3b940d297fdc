/** Rewrites server/.sqlx, with which SQLx checks queries in builds that have no database. */
import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { Database } from 'node-sqlite3-wasm';

const resolveServerPath = (...segments: string[]) =>
  path.resolve(__dirname, '../server', ...segments);

function createSchemaDatabase(databasePath: string) {
  const database = new Database(databasePath);
  for (const fileName of readdirSync(resolveServerPath('migrations')).sort()) {
    database.exec(readFileSync(resolveServerPath('migrations', fileName), 'utf8'));
  }
  database.close();
}

const temporaryDirectory = mkdtempSync(path.join(os.tmpdir(), 'yardlight-sqlx-'));
const databasePath = path.join(temporaryDirectory, 'schema.sqlite');
const queryDirectory = resolveServerPath('.sqlx');
const dotenvPath = resolveServerPath('.env');
createSchemaDatabase(databasePath);

// A file and not variables: apalis-sqlite's own query macros would also read DATABASE_URL.
const settings = `DATABASE_URL='sqlite://${databasePath}'\nSQLX_OFFLINE_DIR='${queryDirectory}'\n`;
writeFileSync(dotenvPath, settings, { flag: 'wx' });
try {
  rmSync(queryDirectory, { recursive: true, force: true });
  mkdirSync(queryDirectory);
  utimesSync(resolveServerPath('src/lib.rs'), new Date(), new Date());
  execFileSync('cargo', ['check', '--workspace', '--all-targets'], {
    cwd: resolveServerPath(),
    stdio: 'inherit',
  });
} finally {
  rmSync(dotenvPath);
  rmSync(temporaryDirectory, { recursive: true });
}
