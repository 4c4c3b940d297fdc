import { readFileSync } from 'node:fs';

import { signIn } from '@/dev/stack/accounts';
import { requireData } from '@/dev/stack/api-client';
import type { Stack } from '@/dev/stack/stack';
import { expect, test } from '@/test/e2e/support/faults/fixtures';
import type { ObservedSite } from '@/test/e2e/support/faults/observed-site';
import type { TestOrg } from '@/test/e2e/support/test-org';

import { createMediaUrls, getMediaToken } from './support/media-urls';
import { buildBearerHeaders, OPENAPI_PATH, runSchemathesis } from './support/schemathesis';

const DESTRUCTIVE_ROUTE_PATTERN = '^DELETE |/sign-out$';
const RESPONSE_LINE_PATTERN = /method=(\w+) route="([^"]+)".* status=(\d+)/g;

/** Their ids exist only with an authenticator or a connected gateway. */
const ROUTES_WITHOUT_RESOURCE = [
  'DELETE /passkeys/{passkeyId}',
  'GET /exports/{exportId}',
  'PUT /gateway/uploads/{uploadId}',
];

/** Creates the resources that paths and bodies name, and returns their ids. */
async function createParameters(stack: Stack, org: TestOrg, site: ObservedSite) {
  const { api, user } = org.owner;
  const ids = { siteId: site.id, cameraId: site.cameraId, eventId: await site.raiseAlert() };
  await expect
    .poll(() => site.getEvent(ids.eventId))
    .toMatchObject({ clipKey: expect.any(String), thumbKey: expect.any(String) });
  const dispatch = await requireData(
    api.POST('/dispatches', { body: { ...ids, service: 'police' } }),
  );
  // Keeps the operator's access to the site after Schemathesis closes the other dispatch.
  await requireData(api.POST('/dispatches', { body: { ...ids, service: 'fire' } }));
  const { exceptions } = await requireData(
    api.POST('/sites/{siteId}/arming/exceptions', {
      params: { path: ids },
      body: { from: '2090-01-01', to: '2090-01-01', armed: true },
    }),
  );
  await signIn(stack, user.email);
  const sessions = await requireData(api.GET('/sessions'));
  return {
    ...ids,
    dispatchId: dispatch.id,
    exceptionId: exceptions[0]?.id,
    sessionId: sessions.find(({ isCurrent }) => !isCurrent)?.id,
    userId: (await org.addViewer()).user.id,
    'body.siteId': ids.siteId,
    'body.cameraId': ids.cameraId,
    'body.eventId': ids.eventId,
  };
}

async function createMediaOverrides(org: TestOrg, site: ObservedSite) {
  const { liveUrl, previewUrl, exportUrl } = await createMediaUrls(org.owner, site.cameraId);
  const playlist = await (await fetch(liveUrl)).text();
  const fileId = /segments\/(\d+)/.exec(playlist)?.[1];
  const urlsByPathPattern = {
    'index.m3u8|/segments/': liveUrl,
    'preview.jpg': previewUrl,
    'export.mp4': exportUrl,
  };
  return Object.entries(urlsByPathPattern).map(([pattern, url]) => ({
    'include-path-regex': pattern,
    parameters: { token: getMediaToken(url), fileId },
  }));
}

async function createTokenOverrides(stack: Stack, org: TestOrg, site: ObservedSite) {
  const tokensByRoutePattern = {
    ' /gateway/': site.getGatewayToken(),
    ' /operator/': stack.center.serverSettings.YARDLIGHT_MONITORING_OPERATOR_TOKEN,
    '^POST /auth/sign-out$': (await org.addViewer()).token,
    '^DELETE /sessions$': (await org.addViewer()).token,
  };
  return Object.entries(tokensByRoutePattern).map(([pattern, token]) => ({
    'include-name-regex': pattern,
    headers: buildBearerHeaders(token),
  }));
}

/** Lists the routes that answered only 401, 403 or 404 in `serverLog`. */
function listUnreachedRoutes(serverLog: string) {
  const { paths }: { paths: Record<string, object> } = JSON.parse(
    readFileSync(OPENAPI_PATH, 'utf8'),
  );
  const reachedRoutes = [...serverLog.matchAll(RESPONSE_LINE_PATTERN)]
    .filter(([, , , status]) => ![401, 403, 404].includes(Number(status)))
    .map(([, method, path]) => `${method} ${path}`);
  return Object.entries(paths)
    .flatMap(([path, item]) => Object.keys(item).map((method) => `${method.toUpperCase()} ${path}`))
    .filter((route) => !reachedRoutes.includes(route))
    .toSorted();
}

test('no request from Schemathesis gives a server error or an undocumented body', async ({
  stack,
  org,
  site,
}) => {
  test.slow();
  const config = {
    headers: buildBearerHeaders(org.owner.token),
    parameters: await createParameters(stack, org, site),
    operations: [
      ...(await createTokenOverrides(stack, org, site)),
      ...(await createMediaOverrides(org, site)),
    ],
  };
  // A running gateway would connect to the camera addresses that Schemathesis invents.
  await site.gateway.stop();
  const logOffset = stack.server.process.readLog().length;

  await runSchemathesis(stack, config, ['--exclude-name-regex', DESTRUCTIVE_ROUTE_PATTERN]);
  await runSchemathesis(stack, config, ['--include-name-regex', DESTRUCTIVE_ROUTE_PATTERN]);

  const serverLog = stack.server.process.readLog().slice(logOffset);
  expect(listUnreachedRoutes(serverLog)).toEqual(ROUTES_WITHOUT_RESOURCE);
});
