import { rename } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import type { Phone } from '@/dev/push/phone';
import { saveDemoContacts } from '@/dev/seed/demo-contacts';
import { addDemoExceptions } from '@/dev/seed/demo-exceptions';
import type { Session } from '@/dev/stack/accounts';
import { requireData } from '@/dev/stack/api-client';
import type { Stack } from '@/dev/stack/stack';
import { waitFor } from '@/dev/stack/wait';
import { getChromiumLaunchOptions } from '@/test/e2e/support/chromium';
import { requestDispatch, waitForMonitoredEvent } from '@/test/e2e/support/dispatch';
import type { ObservedSite } from '@/test/e2e/support/faults/observed-site';
import { addVirtualAuthenticator } from '@/test/e2e/support/sign-in';
import type { TestOrg } from '@/test/e2e/support/test-org';

/** Properties that depend on the time, the gateway's connection, or later events and clips. */
const VOLATILE_PROPERTY_PATTERN =
  /(url|LastSeenAt|OldestRecordingAt)$|^(changeSequence|clipKey|snapshotAt|unreadAlertCount|isGatewayOnline|offlineCameraCount)$/i;

async function addPasskey({ server }: Stack, { api }: Session) {
  const { challengeId, options } = await requireData(api.POST('/passkey-challenges'));
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    await page.route('**', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await page.goto(String(server.environment.YARDLIGHT_PASSKEY_ORIGIN));
    await addVirtualAuthenticator(page);
    const credentialJson = await page.evaluate(async (optionsJson) => {
      const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(JSON.parse(optionsJson));
      return JSON.stringify(await navigator.credentials.create({ publicKey }));
    }, JSON.stringify(options));
    const passkey = { challengeId, credential: JSON.parse(credentialJson) };
    await requireData(api.POST('/passkeys', { body: { passkey, deviceName: 'iPhone' } }));
  } finally {
    await browser.close();
  }
}

async function configureSite(owner: Session, { id: siteId, cameraId }: ObservedSite) {
  const { api } = owner;
  const params = { path: { siteId, cameraId } };
  await saveDemoContacts(owner, siteId);
  await addDemoExceptions(owner, await requireData(api.GET('/sites/{siteId}', { params })));
  await requireData(api.PUT('/sites/{siteId}/monitoring', { params, body: { mode: 'always' } }));
  const rule = await requireData(api.GET('/cameras/{cameraId}/alert-rule', { params }));
  const zone = [
    { x: 0, y: 0.1 },
    { x: 1, y: 0.1 },
    { x: 1, y: 1 },
    { x: 0, y: 1 },
  ];
  await requireData(api.PUT('/cameras/{cameraId}/alert-rule', { params, body: { ...rule, zone } }));
}

/** Leaves a reported problem in `site_health`. */
async function interruptRecording({ gateway }: ObservedSite, phone: Phone) {
  const directory = path.join(gateway.dataDirectory, 'recordings');
  await rename(directory, `${directory}-moved`);
  await phone.waitForPush(/Recording has stopped/);
  await rename(`${directory}-moved`, directory);
}

async function readResponses({ server }: Stack, { token }: Session, apiPaths: string[]) {
  const responses: Record<string, unknown> = {};
  for (const apiPath of apiPaths) {
    const headers = { authorization: `Bearer ${token}` };
    const response = await fetch(server.url + apiPath, { headers });
    if (!response.ok) throw new Error(`${apiPath} answered ${response.status}`);
    responses[apiPath] = JSON.parse(await response.text(), (name, value) =>
      VOLATILE_PROPERTY_PATTERN.test(name) ? undefined : value,
    );
  }
  return responses;
}

/** Uses each feature that stores something, and returns the API's view of it, by path. */
export async function addRecords(stack: Stack, org: TestOrg, site: ObservedSite, phone: Phone) {
  const { owner } = org;
  const { id: siteId, cameraId } = site;
  await configureSite(owner, site);
  const { id: eventId } = await waitForMonitoredEvent(stack, siteId);
  await waitFor('the clip', async () => (await site.getEvent(eventId)).clipKey);
  await interruptRecording(site, phone);
  const [camera] = site.gateway.demoCameras.values();
  await camera?.stop();
  await org.addViewer();
  await requireData(owner.api.POST('/auth/code/request', { body: { email: owner.user.email } }));
  await addPasskey(stack, owner);
  await waitFor('the event to end', async () => (await site.getEvent(eventId)).endedAt);

  const params = { path: { siteId, eventId } };
  const confirmation = { userState: 'confirmed' } as const;
  await requireData(owner.api.PATCH('/events/{eventId}', { params, body: confirmation }));
  await requireData(owner.api.POST('/sites/{siteId}/search', { params, body: { text: 'people' } }));
  const dispatch = await requestDispatch(owner, { siteId, cameraId, eventId, service: 'police' });
  await stack.center.operator.updateDispatch(dispatch.id, { state: 'accepted' });
  await stack.center.operator.addEventNote(eventId, 'One person at the dock.');

  const sitePaths = ['', '/arming', '/contacts', '/dispatches', '/monitoring', '/search/history'];
  const responses = await readResponses(stack, owner, [
    ...['/me', '/org', '/passkeys', '/staff', `/cameras/${cameraId}/alert-rule`],
    ...[`/events/${eventId}`, `/events/${eventId}/monitoring`],
    ...sitePaths.map((suffix) => `/sites/${siteId}${suffix}`),
  ]);
  await camera?.process.start();
  return responses;
}
