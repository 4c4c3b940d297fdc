import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { stringify } from 'smol-toml';

import { type DemoCamera, startDemoCamera, type VideoSource } from './demo-camera';
import { type CargoProfile, getBinaryPath, MODEL_PATH, ONNX_RUNTIME_PATH } from './paths';
import { startProcess } from './processes';
import type { RtspRelay } from './rtsp-relay';

const RECORDING_QUOTA_GIGABYTES = 1;
const PAIRING_LINE_PATTERN = /^(Pairing code: (?<code>\S+)|Paired with site)/gm;

/** A demo camera to start, or the address of a stream that is already running. */
export type GatewayCamera = { name: string } & (VideoSource | { mainUrl: string; subUrl?: string });

export interface GatewayOptions {
  /** Names the data directory: a gateway that is started under the same name stays paired. */
  name: string;
  cameras: GatewayCamera[];
  commandPrefix?: string[];
  /** Overrides keys of the TOML file. */
  settings?: Record<string, unknown>;
}

interface GatewayEnvironment {
  directory: string;
  profile: CargoProfile;
  relay: RtspRelay;
  serverUrl: string;
}

export type Gateway = Awaited<ReturnType<typeof startGateway>>;

/** Starts the real yardlight-gateway and its demo cameras. */
export async function startGateway(
  { directory, profile, relay, serverUrl }: GatewayEnvironment,
  { name, cameras, commandPrefix, settings }: GatewayOptions,
) {
  const demoCameras = new Map<string, DemoCamera>();
  const cameraEntries = await Promise.all(
    cameras.map(async (camera, index) => {
      if ('mainUrl' in camera) {
        return { name: camera.name, main_url: camera.mainUrl, sub_url: camera.subUrl };
      }
      const cameraDirectory = path.join(directory, 'cameras', `${name}-${index}`);
      const demoCamera = await startDemoCamera(relay, cameraDirectory, camera);
      demoCameras.set(camera.name, demoCamera);
      return { name: camera.name, main_url: demoCamera.url };
    }),
  );

  const dataDirectory = path.join(directory, 'gateways', name);
  const configPath = `${dataDirectory}.toml`;
  await mkdir(dataDirectory, { recursive: true });
  await writeFile(
    configPath,
    stringify({
      server_url: serverUrl,
      data_directory: dataDirectory,
      model_path: MODEL_PATH,
      onnx_runtime_path: ONNX_RUNTIME_PATH,
      recording_quota_gigabytes: RECORDING_QUOTA_GIGABYTES,
      discovery: { enabled: false },
      cameras: cameraEntries,
      ...settings,
    }),
  );
  const process = await startProcess({
    command: getBinaryPath('gateway', profile),
    args: ['--config', configPath],
    commandPrefix,
    logPath: path.join(directory, `logs/gateway-${name}.log`),
  });

  const findLatestPairingLine = () => [...process.readLog().matchAll(PAIRING_LINE_PATTERN)].at(-1);
  const findPairingCode = () => findLatestPairingLine()?.groups?.code;

  return {
    name,
    dataDirectory,
    databasePath: path.join(dataDirectory, 'gateway.db'),
    demoCameras,
    process,
    /** Returns undefined before the gateway has registered and after it is paired. */
    findPairingCode,
    waitForRegistration: () => process.waitWhileRunning('the registration', findLatestPairingLine),
    waitForPairingCode: () => process.waitWhileRunning('the pairing code', findPairingCode),
    async stop() {
      await process.stop();
      await Promise.all([...demoCameras.values()].map((camera) => camera.stop()));
    },
  };
}
