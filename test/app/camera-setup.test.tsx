import { screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { READ_ONLY_MESSAGE } from '@/lib/api/errors';
import type { Camera, Schemas } from '@/lib/api/types';
import { parseCoordinates } from '@/lib/cameras/coordinates';
import type { DeviceChannel, DiscoveredDevice } from '@/lib/cameras/devices';

import { mockApi, mockApiError, mockResponse } from '../support/api-server';
import { buildCamera, buildSite, buildUser } from '../support/factories';
import { pressButton, pressControl, typeText } from '../support/interactions';
import { renderApp } from '../support/render';

const CAMERAS_PATH = '/sites/{siteId}/cameras';
const LOGIN = { username: 'admin', password: ' a@b:/#? ' };
const RECORDER: DiscoveredDevice = {
  address: 'http://192.0.2.20/onvif/device_service',
  host: '192.0.2.20',
  name: 'Shop recorder',
  model: 'NVR-4',
  addedCameraCount: 0,
};
const GATEWAY: Schemas['Gateway'] = {
  id: 'gateway-1',
  isOnline: true,
  lastSeenAt: '2027-03-16T07:00:00Z',
  diskHealth: 'healthy',
  diskUsedBytes: 640e9,
  diskCapacityBytes: 1.8e12,
};

function buildChannel(token: string, overrides: Partial<DeviceChannel> = {}): DeviceChannel {
  return {
    token,
    isAdded: false,
    mainStream: { width: 1920, height: 1080 },
    substream: null,
    ...overrides,
  };
}

async function signInToRecorder() {
  mockApi('get', '/sites/{siteId}/devices', [RECORDER]);
  await renderApp({ routes: [{ name: 'AddCamera' }] });
  await pressButton(/Shop recorder/);
  await typeText('Username', LOGIN.username);
  await typeText('Password', LOGIN.password);
  await pressButton('Continue');
}

function openCameraSettings(overrides: Partial<Camera> = {}, user = buildUser()) {
  const camera = buildCamera(overrides);
  mockApi('get', CAMERAS_PATH, [camera]);
  return renderApp({ user, routes: [{ name: 'CameraSettings', params: { cameraId: camera.id } }] });
}

describe('Cameras and gateway', () => {
  beforeEach(() => {
    mockApi('get', '/sites/{siteId}/gateway', GATEWAY);
    mockApi('get', CAMERAS_PATH, [buildCamera({ status: 'offline', failure: 'wrong_password' })]);
  });

  it('names why a camera is offline', async () => {
    await renderApp({ routes: [{ name: 'ManageCameras' }] });

    expect(await screen.findByRole('button', { name: /Loading Dock/ })).toHaveTextContent(
      /Wrong password/,
    );
  });

  it('replaces the storage figures with a warning when the disk fails', async () => {
    const { emitSocketMessage } = await renderApp({ routes: [{ name: 'ManageCameras' }] });
    await screen.findByText('640 GB of 1.8 TB used');

    mockApi('get', '/sites/{siteId}/gateway', { ...GATEWAY, diskHealth: 'failing' });
    await emitSocketMessage({ type: 'site:update', siteId: 'site-1' });

    expect(await screen.findByText('The gateway can’t write to its disk')).toBeOnTheScreen();
  });

  it('says why no camera can be added while the gateway is offline', async () => {
    await renderApp({
      sites: [buildSite({ isGatewayOnline: false })],
      routes: [{ name: 'ManageCameras' }],
    });

    await screen.findByText('Cameras can be added once the gateway is online.');
    expect(screen.getByRole('button', { name: 'Add camera' })).toBeDisabled();
  });
});

describe('adding a discovered recorder', () => {
  it('adds only the selected new channels, with their names and the password as typed', async () => {
    mockApi('post', '/sites/{siteId}/devices/channels', [
      buildChannel('a', { isAdded: true }),
      buildChannel('b'),
      buildChannel('c'),
      buildChannel('d', { mainStream: null }),
    ]);
    const requests = mockApi('post', CAMERAS_PATH, buildCamera());
    await signInToRecorder();

    await typeText('Name of channel 2', ' Front Gate ');
    await pressControl('checkbox', /Channel 3/);
    await pressButton('Add 1 camera');

    await screen.findByText('1 camera added');
    const source = { type: 'onvif', address: RECORDER.address, channelToken: 'b' };
    expect(requests.map(({ body }) => body)).toEqual([
      { name: 'Front Gate', login: LOGIN, source },
    ]);
  });

  it('shows a refused password and keeps what was typed', async () => {
    const message = 'The camera refused this username or password.';
    mockApiError('post', '/sites/{siteId}/devices/channels', 422, {
      code: 'camera_wrong_password',
      message,
      fields: { 'login.password': message },
    });

    await signInToRecorder();

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(LOGIN.password);
  });

  describe('when the first of two channels fails', () => {
    async function addChannels(code: Schemas['ErrorCode']) {
      mockApi('post', '/sites/{siteId}/devices/channels', [buildChannel('a'), buildChannel('b')]);
      const requests = mockResponse('post', CAMERAS_PATH, (): Response =>
        requests.length === 1
          ? HttpResponse.json({ code, message: 'The cause.' }, { status: 422 })
          : HttpResponse.json(buildCamera()),
      );
      await signInToRecorder();
      await pressButton('Add 2 cameras');
      return requests;
    }

    it('adds the second, and retries only the first', async () => {
      const requests = await addChannels('camera_no_video');

      await screen.findByText('1 camera couldn’t be added.');
      await pressButton('Add 1 camera');

      await screen.findByText('2 cameras added');
      expect(requests.map(({ body }) => body)).toMatchObject([
        { name: 'Camera 1' },
        { name: 'Camera 2' },
        { name: 'Camera 1' },
      ]);
    });

    it('does not repeat a refused login for the second', async () => {
      const requests = await addChannels('camera_wrong_password');

      await screen.findAllByText('The cause.');
      await screen.findByRole('button', { name: 'Add 2 cameras', disabled: false });
      expect(requests).toHaveLength(1);
    });
  });
});

it('shows the server’s objection to an RTSP address', async () => {
  const message = 'Start the address with rtsp:// or rtsps://.';
  mockApiError('post', CAMERAS_PATH, 422, {
    code: 'validation_failed',
    message,
    fields: { 'source.mainUrl': message },
  });
  await renderApp({ routes: [{ name: 'AddRtspCamera' }] });

  await typeText('Name', 'Front Gate');
  await typeText('Main stream', 'http://192.0.2.20');
  await pressButton('Test and add');

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

describe('Camera settings', () => {
  it('saves a name and pasted coordinates', async () => {
    const requests = mockApi('put', '/cameras/{cameraId}', buildCamera());
    await openCameraSettings();

    await typeText('Name', 'Back Door');
    await typeText('Coordinates (optional)', '41.8781° N, 87.6298° W');
    await pressButton('Save');

    await screen.findByText('Camera saved');
    expect(requests[0]?.body).toEqual({ name: 'Back Door', lat: 41.8781, lng: -87.6298 });
  });

  it('keeps the stored login when only the IP address changes', async () => {
    const requests = mockApi('patch', '/cameras/{cameraId}/connection', buildCamera());
    await openCameraSettings();

    await pressButton(/Connection/);
    await typeText('IP address', '192.0.2.21');
    await pressButton('Test and save');

    await screen.findByText('Camera connected');
    expect(requests[0]?.body).toEqual({ host: '192.0.2.21' });
  });

  it('tells the owner which camera setting shortens the live delay', async () => {
    await openCameraSettings({ hasLongKeyframeInterval: true });

    expect(
      await screen.findByText(/set the keyframe \(I-frame\) interval to 2 seconds/),
    ).toBeOnTheScreen();
  });

  it('removes the camera after a confirmation', async () => {
    const requests = mockApi('delete', '/cameras/{cameraId}', null);
    await openCameraSettings();

    await pressButton('Remove camera');
    expect(requests).toHaveLength(0);
    await pressButton('Remove');

    await screen.findByText('Camera removed');
    expect(requests).toHaveLength(1);
  });

  it('is read-only for a viewer', async () => {
    await openCameraSettings({}, buildUser({ role: 'viewer' }));

    await screen.findByText(READ_ONLY_MESSAGE);
    expect(screen.queryByRole('button', { name: /Save|Remove|Connection/ })).toBeNull();
  });
});

describe('parseCoordinates', () => {
  it.each([
    '41.878,-87.63',
    ' 41.878 -87.63\n',
    '(+41.878000, −87.630000)',
    '41.878° N, 87.63° W',
    `41°52'40.8"N 87°37'48.0"W`,
    '41° 52′ 40.8″ n, 87° 37’ 48” w',
  ])('reads %j', (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: 41.878, lng: -87.63 });
  });

  it.each([
    '41.878',
    '41,878',
    '91.5, 10.5',
    '41.5, 181.5',
    '87.63 W, 41.878 N',
    `41°75'N 87°W`,
    'Chicago',
  ])('refuses %j', (text) => {
    expect(parseCoordinates(text)).toBeNull();
  });
});
