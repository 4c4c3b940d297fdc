import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { stringify } from 'smol-toml';

import { SERVER_DIRECTORY } from '@/dev/stack/paths';
import { runCommand } from '@/dev/stack/processes';
import type { Stack } from '@/dev/stack/stack';

export const OPENAPI_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');

const SEED = process.env.SCHEMATHESIS_SEED ?? '1';
const EXAMPLES_PER_OPERATION = process.env.SCHEMATHESIS_EXAMPLES ?? '15';

export function buildBearerHeaders(token: string) {
  return { Authorization: `Bearer ${token}` };
}

/** `config` is the content of schemathesis.toml. A failed check throws, with the report. */
export async function runSchemathesis(stack: Stack, config: object, filterArgs: string[]) {
  const configPath = path.join(stack.directory, 'schemathesis.toml');
  const phases = { coverage: { 'unexpected-methods': ['TRACE'] } };
  await writeFile(configPath, stringify({ ...config, phases, cache: { enabled: false } }));
  const args = [
    ...['--config-file', configPath, 'run', OPENAPI_PATH, '--url', stack.server.url],
    ...['--checks', 'not_a_server_error,response_schema_conformance'],
    ...['--phases', 'coverage,fuzzing', '--seed', SEED, '--max-examples', EXAMPLES_PER_OPERATION],
    ...['--generation-database', 'none', '--suppress-health-check', 'all', '--no-shrink'],
    ...['--max-redirects', '0', '--request-timeout', '60', ...filterArgs],
  ];
  const environment = { HYPOTHESIS_STORAGE_DIRECTORY: path.join(stack.directory, 'hypothesis') };
  await runCommand('schemathesis', args, environment).catch((error: Error & { stdout: string }) => {
    throw new Error(`${error.message}\n${error.stdout}`);
  });
}
