import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Stack } from '@/dev/stack/stack';
import { waitFor } from '@/dev/stack/wait';

import { sumMetric } from '../metrics';
import { createTestOrg } from '../test-org';

import { checkInvariants, listDatabaseErrors } from './invariants';
import { addObservedSite, EMPTY_LOT_CAMERA, type ObservedSite } from './observed-site';
import { buildTrack, extractPicture, type Picture } from './scripted-tracks';

const FOOTAGE_CAMERAS = [
  { name: 'Loading Dock', footage: 'loading-dock-person.mp4' },
  { name: 'Front Gate', footage: 'front-gate-white-car.mp4' },
];
const MAX_KILL_INTERVAL_MS = 3000;
const REPORTS_PER_TRACK = 3;
const REPORT_INTERVAL_MS = 50;
const DISMISSAL_INTERVAL_MS = 1000;
const DRAIN_TIMEOUT_MS = 600_000;
/** A summary push is scheduled, so it can follow the draining of the queues by half a minute. */
const MAX_FINAL_CHECK_COUNT = 90;
const FINAL_CHECK_INTERVAL_MS = 1000;

/** Returns a function whose values, from 0 to 1, depend only on `seed`. */
function createRandom(seed: number) {
  let index = 0;
  return () => createHash('sha256').update(`${seed}:${index++}`).digest().readUInt32BE() / 2 ** 32;
}

/** Sends one track after another, and repeats a failed report as a gateway does. */
async function sendTracks(site: ObservedSite, picture: Picture, signal: AbortSignal) {
  const trackIds = new Set<string>();
  let uploads = buildTrack(picture, REPORTS_PER_TRACK);
  while (!signal.aborted) {
    const [upload, ...laterUploads] = uploads;
    if (upload) {
      trackIds.add(upload.report.trackId);
      uploads = await site.uploadReport(upload).then(
        () => laterUploads,
        () => uploads,
      );
    } else {
      uploads = buildTrack(picture, REPORTS_PER_TRACK);
    }
    await sleep(REPORT_INTERVAL_MS);
  }
  return [...trackIds];
}

async function keepDismissingAlerts(site: ObservedSite, signal: AbortSignal) {
  while (!signal.aborted) {
    // The request fails while the server is down.
    await Promise.allSettled([site.dismissAlerts(), sleep(DISMISSAL_INTERVAL_MS)]);
  }
}

/** Returns a function that stops the load and returns the ids of its tracks. */
function startLoad(site: ObservedSite) {
  const controller = new AbortController();
  const pictures = (['person', 'person', 'emptyLot'] as const).map(extractPicture);
  const senders = pictures.map((picture) => sendTracks(site, picture, controller.signal));
  const dismissals = keepDismissingAlerts(site, controller.signal);
  return async () => {
    controller.abort();
    await dismissals;
    return new Set((await Promise.all(senders)).flat());
  };
}

/**
 * Sends SIGKILL to the server or the gateway `killCount` times under load, lets the queues drain,
 * and returns what was lost. `stack` must be new, and its server is stopped afterwards.
 */
export async function runKills(stack: Stack, killCount: number, seed: number) {
  const org = await createTestOrg(stack);
  const phone = await stack.push.registerPhone(org.owner);
  const site = await addObservedSite(stack, org, [EMPTY_LOT_CAMERA, ...FOOTAGE_CAMERAS]);
  const { server } = stack;
  const { gateway } = site;
  const checkState = () => checkInvariants(stack, [...site.acknowledgedTrackIds], phone);
  const getRandom = createRandom(seed);
  const lossesAtKills: string[] = [];
  let serverKillCount = 0;

  const stopLoad = startLoad(site);
  try {
    for (let index = 0; index < killCount; index++) {
      await sleep(getRandom() * MAX_KILL_INTERVAL_MS);
      const target = getRandom() < 0.5 ? server : gateway;
      await target.process.stop('SIGKILL');
      if (target === server) {
        serverKillCount++;
        // These two invariants hold at every instant, and a retry could hide a violation later.
        const { violations } = await checkState();
        lossesAtKills.push(
          ...violations.tracksWithoutExactlyOneEvent,
          ...violations.missingObjects,
        );
      }
      await target.process.start();
    }
    const scriptedTrackIds = await stopLoad();
    const countGatewayTracks = () =>
      [...site.acknowledgedTrackIds].filter((id) => !scriptedTrackIds.has(id)).length;
    await waitFor('a track from the gateway', countGatewayTracks);

    const isDrained = async () => (await sumMetric(stack, 'queue_depth')) === 0;
    await waitFor('the queues to drain', isDrained, DRAIN_TIMEOUT_MS);
    await gateway.process.stop();
    for (let attempt = 0; attempt < MAX_FINAL_CHECK_COUNT; attempt++) {
      if (Object.values((await checkState()).violations).flat().length === 0) break;
      await sleep(FINAL_CHECK_INTERVAL_MS);
    }
    await server.process.stop();

    const { counts, violations } = await checkState();
    return {
      counts: {
        serverKills: serverKillCount,
        gatewayKills: killCount - serverKillCount,
        tracksFromFootage: countGatewayTracks(),
        ...counts,
      },
      violations: {
        ...violations,
        lossesAtKills,
        databaseErrors: [server.databasePath, gateway.databasePath].flatMap(listDatabaseErrors),
      },
    };
  } finally {
    await stopLoad();
    await site.stop();
  }
}
