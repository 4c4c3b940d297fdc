import { act, screen } from '@testing-library/react-native';

import type { Schemas, SiteEvent } from '@/lib/api/types';

import { mockApi, mockApiError } from '../support/api-server';
import { buildEvent } from '../support/factories';
import { pressButton } from '../support/interactions';
import { mockEvents } from '../support/mock-events';
import { renderApp } from '../support/render';
import { listPlayerUris, loadPlayer } from '../support/video-players';

const CLIP_PATH = '/events/{eventId}/clip';
const CLIP: Schemas['Clip'] = {
  url: 'clip-1.mp4',
  clipKey: 'clips/event-1.mp4',
  isComplete: true,
  startedAt: '2027-03-16T07:14:02Z',
  endedAt: '2027-03-16T07:14:36Z',
  byteCount: 4_200_000,
  sha256: 'ab'.repeat(32),
};

function renderClip(overrides: Partial<SiteEvent> = {}, at?: string) {
  mockEvents([buildEvent(overrides)]);
  return renderApp({ routes: [{ name: 'ClipPlayback', params: { eventId: 'event-1', at } }] });
}

function buildUpdate(clipKey: string) {
  return { type: 'event:update', event: buildEvent({ clipKey, changeSequence: 2 }) } as const;
}

beforeEach(() => {
  mockApi('get', CLIP_PATH, CLIP);
  mockApi('post', '/events/{eventId}/clip/export', CLIP);
});

describe('clip player', () => {
  test('starts at the requested moment', async () => {
    await renderClip({}, '2027-03-16T07:14:20Z');

    expect(await loadPlayer(CLIP.url)).toMatchObject({ currentTime: 18, playing: true });
  });

  test('says that the clip is on its way, and plays it when it arrives', async () => {
    mockApiError('get', CLIP_PATH, 409, { code: 'clip_pending', message: 'Pending.' });
    const { emitSocketMessage } = await renderClip({ clipKey: null, endedAt: null });
    expect(await screen.findByText('Clip is on its way')).toBeVisible();

    mockApi('get', CLIP_PATH, CLIP);
    await emitSocketMessage(buildUpdate(CLIP.clipKey));

    expect((await loadPlayer(CLIP.url)).playing).toBe(true);
  });

  test('continues in a longer clip where the first one ends', async () => {
    const { emitSocketMessage } = await renderClip();
    const firstPlayer = await loadPlayer(CLIP.url);
    mockApi('get', CLIP_PATH, {
      ...CLIP,
      url: 'clip-2.mp4',
      clipKey: 'longer',
      endedAt: '2027-03-16T07:15:10Z',
    });
    await emitSocketMessage(buildUpdate('longer'));
    expect(listPlayerUris()).toEqual([CLIP.url]);

    await act(async () => firstPlayer.emitEnd());

    expect(await loadPlayer('clip-2.mp4')).toMatchObject({ currentTime: 34, playing: true });
  });

  test('resumes with a new URL after a player error', async () => {
    await renderClip();
    const firstPlayer = await loadPlayer(CLIP.url);
    firstPlayer.currentTime = 12;
    await screen.findByRole('adjustable', { value: { text: '0:12 of 0:34' } });
    mockApi('get', CLIP_PATH, { ...CLIP, url: 'signed-again.mp4' });

    await act(async () => firstPlayer.emitStatus('error'));

    expect((await loadPlayer('signed-again.mp4')).currentTime).toBe(12);
  });

  test('acceptance check 7: an expired clip shows the expired state and no playback', async () => {
    await renderClip({ clipExpired: true, clipKey: null });

    expect(await screen.findByText('Clip expired')).toBeVisible();
    expect(listPlayerUris()).toEqual([]);
  });

  test('a 410 shows the expired state', async () => {
    mockApiError('get', CLIP_PATH, 410, { code: 'clip_expired', message: 'Expired.' });
    await renderClip();

    expect(await screen.findByText('Clip expired')).toBeVisible();
  });
});

describe('Save clip', () => {
  async function startDownload() {
    await pressButton('Save clip');
    await pressButton('Download');
  }

  test('shares a file named after the site, camera and site time', async () => {
    const { videoSharing } = (await renderClip({ cameraName: 'Dock #2 / "Süd"' })).fakeServices;

    await startDownload();
    await pressButton('Share video');

    const fileName = 'North-Yard_Dock-2-Süd_2027-03-16_02-14-02_CDT.mp4';
    expect(videoSharing.shareVideo).toHaveBeenCalledWith(`file:///${fileName}`, fileName);
  });

  test('shares the site, camera, local and UTC times and SHA-256', async () => {
    const { videoSharing } = (await renderClip()).fakeServices;

    await startDownload();
    await pressButton('Share details');

    expect(videoSharing.shareText.mock.lastCall?.[0].split('\n').slice(1)).toEqual([
      'Site: North Yard, 4100 Foundry Rd, Chicago, IL',
      'Camera: Loading Dock',
      'Site time: Mar 16, 2027, 2:14:02 AM to 2:14:36 AM CDT',
      'Universal time: Mar 16, 2027, 7:14:02 AM to 7:14:36 AM UTC',
      `SHA-256: ${CLIP.sha256}`,
    ]);
  });

  test('shows progress, and Cancel stops the download', async () => {
    const { downloadVideo } = (await renderClip()).fakeServices.videoSharing;
    downloadVideo.mockImplementation(
      (_url, _fileName, { onProgress }) => new Promise(() => onProgress(0.4)),
    );
    await startDownload();
    expect(await screen.findByText('40%')).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(downloadVideo.mock.lastCall?.[2].signal.aborted).toBe(true);
  });

  test('a failed download says what to do, and can be started again', async () => {
    const { downloadVideo } = (await renderClip()).fakeServices.videoSharing;
    downloadVideo.mockRejectedValueOnce(new Error('No space left on device'));
    await startDownload();
    expect(await screen.findByText(/The download stopped/)).toBeOnTheScreen();

    await pressButton('Download');

    expect(await screen.findByText('Clip ready')).toBeOnTheScreen();
  });
});
