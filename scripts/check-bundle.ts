// Checks the output of `expo export --source-maps` for iOS and Android.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 7_000_000;

function checkBundle(platform: string): void {
  const directory = path.join('dist/_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  assert(fileName, `${directory} has no Hermes bytecode file`);
  const bytecode = readFileSync(path.join(directory, fileName));
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(path.join(directory, `${fileName}.map`), 'utf8'),
  );
  const { sources } = sourceMap;

  assert(
    sources.includes('/lib/services/device-services.ts'),
    `${platform} bundle lacks the device services`,
  );
  const developmentSources = sources.filter((source) => /^\/(dev|test)\//.test(source));
  assert.deepEqual(
    developmentSources,
    [],
    `${platform} bundle contains ${developmentSources.join(', ')}`,
  );
  assert(
    bytecode.includes('--color-background'),
    `${platform} bundle lacks the compiled NativeWind styles`,
  );
  assert(
    bytecode.length <= MAX_BYTECODE_BYTES,
    `${platform} bundle has ${bytecode.length} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
  );
  console.log(
    `${platform}: ${bytecode.length} bytes, ${sources.length} modules, none from dev/ or test/`,
  );
}

['ios', 'android'].forEach(checkBundle);
