import type { Session } from '@/dev/stack/accounts';
import { requireData } from '@/dev/stack/api-client';
import { editDatabase } from '@/dev/stack/database';
import { waitFor } from '@/dev/stack/wait';
import type { SearchResult } from '@/lib/search/search-types';
import { DAY_MS } from '@/lib/time/durations';

import { expect, test } from './support/fixtures';
import { askQuestion, locateResultCards, openSiteTab } from './support/search';

// The long pause makes each car pass once.
const WHITE_CAR_CAMERA = {
  name: 'Front Gate',
  footage: 'front-gate-white-car.mp4',
  idleSeconds: 280,
};
const RED_CAR_CAMERA = { name: 'North Lot', footage: 'north-lot-red-car.mp4', idleSeconds: 280 };

function waitForClips({ api }: Session, siteId: string, cameraCount: number) {
  return waitFor(`ended vehicle events with clips on ${cameraCount} cameras`, async () => {
    const params = { path: { siteId }, query: { type: 'vehicle' as const } };
    const { events } = await requireData(api.GET('/sites/{siteId}/events', { params }));
    const finished = events.filter(({ clipKey, endedAt }) => clipKey && endedAt);
    return new Set(finished.map(({ cameraId }) => cameraId)).size === cameraCount;
  });
}

test('acceptance check 6: "find white cars" returns only the white car, in Chicago time', async ({
  page,
  org,
  openApp,
}) => {
  const { site } = await org.addSiteWithCameras([WHITE_CAR_CAMERA, RED_CAR_CAMERA]);
  await waitForClips(org.owner, site.id, 2);
  await openApp(org.owner);
  await openSiteTab(page, 'Search');

  const response = page.waitForResponse(
    (response) => response.url().endsWith('/search') && response.request().method() === 'POST',
  );
  await askQuestion(page, 'find white cars');

  const results: SearchResult[] = await (await response).json();
  expect(results.map(({ cameraName }) => cameraName)).toEqual([WHITE_CAR_CAMERA.name]);
  const chicagoTime = new Date(results[0]?.at ?? 0)
    .toLocaleTimeString('en-US', {
      timeZone: 'America/Chicago',
      hour: 'numeric',
      minute: '2-digit',
      timeZoneName: 'short',
    })
    .replace(/\s/g, ' ');
  await expect(locateResultCards(page)).toContainText([chicagoTime]);

  await locateResultCards(page).click();
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.played.length))
    .toBeGreaterThan(0);
});

test('acceptance check 7: a search result that is 91 days old opens as expired, without playback', async ({
  page,
  org,
  openApp,
  stack,
}) => {
  const { site } = await org.addSiteWithCameras([WHITE_CAR_CAMERA]);
  await waitForClips(org.owner, site.id, 1);
  await org.stopGateways();
  const params = { path: { siteId: site.id } };
  await requireData(
    org.owner.api.POST('/sites/{siteId}/search', { params, body: { text: 'cars' } }),
  );
  await editDatabase(stack, (database) =>
    database.run(
      `UPDATE events SET started_at = started_at - ?1, last_seen_at = last_seen_at - ?1,
         ended_at = ended_at - ?1 WHERE site_id = ?2`,
      [91 * DAY_MS, site.id],
    ),
  );

  await openApp(org.owner);
  await openSiteTab(page, 'Search');
  await locateResultCards(page).click();

  await expect(page.getByText('Clip expired')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
});
