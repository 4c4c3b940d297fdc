import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Camera } from '@/lib/api/types';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/lib/time/durations';

import { mockApi } from '../support/api-server';
import { buildCamera, buildEvent, buildSite, buildUser } from '../support/factories';
import { openTab, pressButton, pressControl } from '../support/interactions';
import { mockEvents } from '../support/mock-events';
import { renderApp } from '../support/render';
import { listPlayerUris, loadPlayer } from '../support/video-players';

/** 3:00 AM CDT. */
const NOW = Date.parse('2027-03-16T08:00:00Z');
const EARLIER = '2027-03-16T07:30:00.000Z';
const LIVE_URI = 'live/camera-1/main';

type RenderOptions = Parameters<typeof renderApp>[0];

/** Each recording starts at a keyframe 1 s before the requested time, and lasts 15 minutes. */
function mockRecording() {
  return mockApi('get', '/cameras/{cameraId}/recording', ({ query: { from = '' } }) => ({
    url: `recording/${from}`,
    startedAt: new Date(Date.parse(from) - SECOND_MS).toISOString(),
    endedAt: new Date(Date.parse(from) + 15 * MINUTE_MS).toISOString(),
  }));
}

function renderGrid(cameras: Camera[]) {
  mockApi('get', '/sites/{siteId}/cameras', cameras);
  return renderApp({ routes: [{ name: 'SiteTabs', params: { screen: 'Cameras' } }] });
}

function renderCameraView(at?: string, options?: RenderOptions) {
  return renderApp({
    ...options,
    routes: [{ name: 'CameraView', params: { cameraId: 'camera-1', at } }],
  });
}

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function dragTimeline(translationX: number, velocityX = 0) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('timeline-pan'), [
      { state: State.ACTIVE, translationX: 0 },
      { translationX },
      { state: State.END, translationX, velocityX },
    ]),
  );
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW, advanceTimers: true });
  AppState.currentState = 'active';
  mockEvents([buildEvent()]);
  mockRecording();
  mockApi('get', '/sites/{siteId}/cameras', [
    buildCamera({ oldestRecordingAt: '2027-03-04T00:00:00Z' }),
  ]);
  mockApi('get', '/cameras/{cameraId}/live', ({ pathParams, query }) => ({
    liveUrl: `live/${pathParams.cameraId}/${query.stream}`,
  }));
});

describe('Cameras tab', () => {
  test('only the first six visible tiles play, on the substream', async () => {
    await renderGrid([...'abcdefghijk'].map((id) => buildCamera({ id })));

    fireEvent(await screen.findByTestId('camera-grid'), 'viewableItemsChanged', {
      viewableItems: [1, 2, 3, 4].map((index) => ({ index })),
    });

    await waitFor(() =>
      expect(listPlayerUris()).toEqual([...'bcdefg'].map((id) => `live/${id}/sub`)),
    );
  });

  test('another tab releases the players', async () => {
    await renderGrid([buildCamera()]);
    await loadPlayer('live/camera-1/sub');

    await openTab('Alerts');

    expect(listPlayerUris()).toEqual([]);
  });

  test('an offline tile shows its last-seen time', async () => {
    await renderGrid([buildCamera({ status: 'offline', lastSeenAt: '2027-03-16T06:48:00Z' })]);

    expect(await screen.findByText('Last seen 1:48 AM')).toBeVisible();
  });

  test('acceptance check 9: offline, tiles stay and live video is disabled with its reason', async () => {
    const { goOffline } = await renderGrid([buildCamera()]);
    await loadPlayer('live/camera-1/sub');

    await goOffline();

    expect(
      await screen.findByText('Live video is unavailable while you’re offline.'),
    ).toBeVisible();
    expect(screen.getByRole('button', { name: 'Loading Dock' })).toBeVisible();
    expect(listPlayerUris()).toEqual([]);
  });
});

describe('live video', () => {
  test('a frozen picture loses its LIVE label', async () => {
    await renderCameraView();
    await loadPlayer(LIVE_URI);
    expect(screen.getByText('LIVE')).toBeVisible();

    await advanceTime(2 * SECOND_MS);

    expect(screen.queryByText('LIVE')).toBeNull();
  });

  test('a stalled player is replaced', async () => {
    await renderCameraView();
    const stalledPlayer = await loadPlayer(LIVE_URI);

    await advanceTime(15 * SECOND_MS);

    expect(await loadPlayer(LIVE_URI)).not.toBe(stalledPlayer);
  });

  test('the background releases the player', async () => {
    const addListener = jest.spyOn(AppState, 'addEventListener');
    await renderCameraView();
    await loadPlayer(LIVE_URI);

    AppState.currentState = 'background';
    await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('background')));

    expect(listPlayerUris()).toEqual([]);
  });

  test('rotation gives full screen without restarting the player', async () => {
    const { fakeServices } = await renderCameraView();
    const player = await loadPlayer(LIVE_URI);

    await act(async () => fakeServices.screenOrientation.rotateToLandscape());

    expect(screen.getByRole('button', { name: 'Exit full screen' })).toBeVisible();
    expect(await loadPlayer(LIVE_URI)).toBe(player);
  });

  test('rotation stays unlocked when it opens from another video screen', async () => {
    mockApi('get', '/events/{eventId}', buildEvent({ clipExpired: true }));
    const { fakeServices } = await renderApp({
      routes: [{ name: 'ClipPlayback', params: { eventId: buildEvent().id } }],
    });

    await pressButton('Watch live');
    await loadPlayer(LIVE_URI);

    expect(fakeServices.screenOrientation.lock).toBe('sensor');
  });

  test('low quality plays the substream', async () => {
    await renderCameraView();

    await pressButton('Switch to low quality');

    await waitFor(() => expect(listPlayerUris()).toEqual(['live/camera-1/sub']));
  });

  test('a long keyframe interval shows the delay and the setting to change', async () => {
    mockApi('get', '/sites/{siteId}/cameras', [
      buildCamera({ keyframeIntervalSeconds: 10, hasLongKeyframeInterval: true }),
    ]);
    await renderCameraView();
    await loadPlayer(LIVE_URI);

    expect(screen.getByText('0:35 BEHIND')).toBeVisible();
    expect(screen.getByText(/keyframe \(I-frame\) interval/)).toBeVisible();
  });
});

describe('timeline', () => {
  test('an 18:06 event in Adelaide seeks to 18:06', async () => {
    const at = '2027-03-16T07:36:00.000Z';
    await renderCameraView(at, { sites: [buildSite({ timeZone: 'Australia/Adelaide' })] });

    const player = await loadPlayer(`recording/${at}`);

    expect(player.currentTime).toBe(1);
    expect(screen.getByRole('timer')).toHaveTextContent(/6:06:00 PM/);
  });

  test('a March 12 event keeps its own offset after the clocks change', async () => {
    await renderCameraView('2027-03-12T08:14:00.000Z');

    expect(await screen.findByRole('timer')).toHaveTextContent('2:14:00 AMCST');
  });

  test('the second 1:30 AM of November 1 can be chosen', async () => {
    jest.setSystemTime(Date.parse('2026-11-02T12:00:00Z'));
    await renderCameraView('2026-11-01T06:30:00.000Z');

    await pressButton(/Jump to date and time/);
    await pressControl('radio', '1:30 AM CST');
    await pressButton('Watch');

    await loadPlayer('recording/2026-11-01T07:30:00.000Z');
    await waitFor(() => expect(screen.getByRole('timer')).toHaveTextContent('1:30:00 AMCST'));
  });

  test('a step within the playlist seeks the same player', async () => {
    await renderCameraView(EARLIER);
    const player = await loadPlayer(`recording/${EARLIER}`);

    await pressButton('Forward 10 seconds');

    expect(player.currentTime).toBe(11);
  });

  test('the end of a playlist continues with the next', async () => {
    await renderCameraView(EARLIER);
    const player = await loadPlayer(`recording/${EARLIER}`);

    await act(async () => player.emitEnd());

    expect((await loadPlayer('recording/2027-03-16T07:45:00.000Z')).playing).toBe(true);
  });

  test('a drag stops at 90 days', async () => {
    const requests = mockRecording();
    await renderCameraView();
    await loadPlayer(LIVE_URI);

    await dragTimeline(10_000_000);

    await waitFor(() => expect(requests).toHaveLength(1));
    expect((NOW - Date.parse(requests[0]?.query.from ?? '')) / DAY_MS).toBeCloseTo(90);
  });

  test('a fling continues past the point of release', async () => {
    const requests = mockRecording();
    await renderCameraView(EARLIER);
    await loadPlayer(`recording/${EARLIER}`);

    await dragTimeline(8, 1000);
    await advanceTime(SECOND_MS);

    await waitFor(() => expect(requests).toHaveLength(2));
    expect(Date.parse(requests[1]?.query.from ?? '')).toBeLessThan(
      Date.parse(EARLIER) - 30 * MINUTE_MS,
    );
  });

  test('a tap stops a fling', async () => {
    const requests = mockRecording();
    await renderCameraView(EARLIER);
    await loadPlayer(`recording/${EARLIER}`);

    await act(async () => {
      const { handlerTag } = getByGestureTestId('timeline-pan');
      fireGestureHandler(getByGestureTestId('timeline-pan'), [
        { state: State.ACTIVE, translationX: 0 },
        { translationX: 8 },
        { state: State.END, velocityX: 1000 },
      ]);
      // fireGestureHandler would add an ACTIVE state, which a tap does not have.
      for (const [oldState, state] of [
        [State.UNDETERMINED, State.BEGAN],
        [State.BEGAN, State.FAILED],
      ])
        DeviceEventEmitter.emit('onGestureHandlerStateChange', { handlerTag, oldState, state });
    });
    await advanceTime(SECOND_MS);

    await waitFor(() => expect(requests).toHaveLength(2));
    expect(Date.parse(requests[1]?.query.from ?? '')).toBeGreaterThan(
      Date.parse(EARLIER) - 5 * MINUTE_MS,
    );
  });

  test('a screen reader moves it by one tick', async () => {
    await renderCameraView(EARLIER);
    const timeline = await screen.findByRole('adjustable', { name: 'Timeline' });

    fireEvent(timeline, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    await waitFor(() => expect(timeline).toHaveAccessibilityValue({ text: 'Today, 2:29 AM CDT' }));
  });

  test('Previous event plays from 5 s before it', async () => {
    const { id, type, startedAt } = buildEvent();
    mockApi('get', '/cameras/{cameraId}/timeline/adjacent-events', {
      previous: { id, type, startedAt, lastSeenAt: startedAt },
      next: null,
    });
    await renderCameraView();

    await pressButton('Previous event');

    await waitFor(() => expect(listPlayerUris()).toEqual(['recording/2027-03-16T07:14:02.000Z']));
  });

  test('Go live leaves the recording', async () => {
    await renderCameraView(EARLIER);

    await pressButton('Go live');

    await waitFor(() => expect(listPlayerUris()).toEqual([LIVE_URI]));
  });

  test('the days kept are shown', async () => {
    await renderCameraView();

    expect(await screen.findByText('12 days of recordings kept')).toBeVisible();
  });

  test('with the gateway offline, the screen says so and an event opens its clip', async () => {
    await renderCameraView(undefined, { sites: [buildSite({ isGatewayOnline: false })] });
    expect(await screen.findByText(/Event clips still play/)).toBeVisible();

    await pressButton('Intrusion, 2:14 AM CDT');

    expect(await screen.findByRole('button', { name: /Alert details/ })).toBeOnTheScreen();
  });
});

describe('Save clip', () => {
  test('exports the chosen length from the playhead', async () => {
    const requests = mockApi('post', '/cameras/{cameraId}/exports', {
      id: 'export-1',
      url: 'export.mp4',
    });
    await renderCameraView(EARLIER);

    await pressButton('Save clip');
    await pressControl('radio', '5 min');
    await pressButton('Download');

    await waitFor(() =>
      expect(requests[0]?.body).toEqual({ from: EARLIER, to: '2027-03-16T07:35:00.000Z' }),
    );
  });

  test('is not offered to a viewer', async () => {
    await renderCameraView(undefined, { user: buildUser({ role: 'viewer' }) });
    await loadPlayer(LIVE_URI);

    expect(screen.queryByRole('button', { name: 'Save clip' })).toBeNull();
  });
});
