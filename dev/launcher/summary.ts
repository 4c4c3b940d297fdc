import path from 'node:path';

import { TEST_LOGINS } from '../seed/test-logins';
import { RECORDER_LOGIN } from '../stack/onvif-recorder';
import { PROJECT_DIRECTORY } from '../stack/paths';
import type { Stack } from '../stack/stack';

const LABEL_WIDTH = 24;

interface AppUrls {
  browser: string;
  /** Undefined without `--host`. */
  phone?: string;
}

function formatRow(label: string, value: string) {
  return `  ${label.padEnd(LABEL_WIDTH)}${value}`;
}

export function formatSummary(stack: Stack, appUrls: AppUrls, pairingCode: string | undefined) {
  return [
    '',
    'Yardlight is running. Ctrl-C stops it.',
    formatRow('App', appUrls.browser),
    formatRow('App on a phone', appUrls.phone ?? 'needs --host; see docs/development.md'),
    formatRow('API', stack.apiUrl),
    formatRow('Dev console', `${stack.consoleUrl} (sign-in codes, pushes, operator)`),
    formatRow('Logs', path.relative(PROJECT_DIRECTORY, path.join(stack.directory, 'logs'))),
    formatRow('Pairing code', pairingCode ?? 'none, because every gateway is paired'),
    formatRow('Demo recorder login', `${RECORDER_LOGIN.username} / ${RECORDER_LOGIN.password}`),
    '',
    'Test logins',
    ...Object.values(TEST_LOGINS).map(({ email, description }) => formatRow(email, description)),
    '',
  ].join('\n');
}
