import { rm } from 'node:fs/promises';
import path from 'node:path';

import { startConsole } from '../console/console';
import { createGatewaysPanel } from '../console/gateways-panel';
import { createMailPanel } from '../console/mail-panel';
import { createOperatorPanel } from '../console/operator-panel';
import { createPushesPanel } from '../console/pushes-panel';
import { startPushReceivers } from '../push/receivers';

import { startApiProxy } from './api-proxy';
import { startDemoCamera, type VideoSource } from './demo-camera';
import { type Gateway, type GatewayOptions, startGateway } from './gateway';
import { startMonitoringCenter } from './monitoring-center';
import { findFreePort, LOOPBACK_ADDRESS } from './network';
import { startOnvifRecorder } from './onvif-recorder';
import type { CargoProfile } from './paths';
import type { Environment } from './processes';
import { startRtspRelay } from './rtsp-relay';
import { S3_SETTINGS, startS3 } from './s3';
import { startServer } from './server';
import { startSmtpSink } from './smtp-sink';

export interface StackOptions {
  /** Receives the database, objects, recordings and logs. */
  directory: string;
  apiPort?: number;
  consolePort?: number;
  /** A gateway stores the address of each camera that is added in the app, port included. */
  rtspPort?: number;
  /** This computer's address on the local network. It opens the API and S3 to that network. */
  publicHost?: string;
  profile?: CargoProfile;
  serverCommandPrefix?: string[];
  /** Overrides the server's settings. */
  serverSettings?: Environment;
}

interface Stoppable {
  stop: () => Promise<unknown>;
}

export type Stack = Awaited<ReturnType<typeof startStack>>;

/** Starts the real server, with a stand-in for each service that it calls, and the dev console. */
export async function startStack(options: StackOptions) {
  const { directory, apiPort = 0, consolePort = 0, profile = 'debug' } = options;
  const publicHost = options.publicHost ?? LOOPBACK_ADDRESS;
  const listenAddress = options.publicHost ? '0.0.0.0' : LOOPBACK_ADDRESS;
  await rm(path.join(directory, 'logs'), { recursive: true, force: true });

  const services: Stoppable[] = [];
  async function addService<Service extends Stoppable>(startup: Promise<Service>) {
    const service = await startup;
    services.push(service);
    return service;
  }

  const serverPort = await findFreePort();
  const apiProxy = await addService(startApiProxy(serverPort, apiPort, listenAddress));
  const apiUrl = `http://${publicHost}:${apiProxy.port}`;
  const push = await addService(startPushReceivers(directory));
  const center = await addService(
    startMonitoringCenter(`http://${LOOPBACK_ADDRESS}:${serverPort}`),
  );
  const relay = await addService(startRtspRelay(options.rtspPort));
  const s3 = await addService(startS3(directory, listenAddress, profile));
  const smtp = await addService(startSmtpSink());

  const settings = {
    ...push.serverSettings,
    ...S3_SETTINGS,
    ...center.serverSettings,
    YARDLIGHT_PUBLIC_URL: apiUrl,
    YARDLIGHT_S3_ENDPOINT: `http://${LOOPBACK_ADDRESS}:${s3.port}`,
    YARDLIGHT_S3_PUBLIC_ENDPOINT: `http://${publicHost}:${s3.port}`,
    YARDLIGHT_SMTP_URL: smtp.url,
    ...options.serverSettings,
  };
  const server = await addService(
    startServer({
      commandPrefix: options.serverCommandPrefix,
      directory,
      port: serverPort,
      profile,
      settings,
    }),
  );
  await center.operator.loadOpenDispatches();

  const gateways: Gateway[] = [];
  const devConsole = await addService(
    startConsole(consolePort, [
      createMailPanel(smtp),
      createPushesPanel(push.inbox),
      createOperatorPanel(center),
      createGatewaysPanel(gateways),
    ]),
  );

  return {
    apiUrl,
    center,
    consoleUrl: `http://${LOOPBACK_ADDRESS}:${devConsole.port}`,
    directory,
    push,
    relay,
    s3,
    server,
    smtp,

    async addGateway(gatewayOptions: GatewayOptions) {
      const environment = { directory, profile, relay, serverUrl: server.url };
      const gateway = await addService(startGateway(environment, gatewayOptions));
      gateways.push(gateway);
      return gateway;
    },

    addDemoCamera: (name: string, source: VideoSource) =>
      addService(startDemoCamera(relay, path.join(directory, 'cameras', name), source)),

    /** Starts a recorder that a gateway with its `gatewaySettings` discovers. */
    addOnvifRecorder: (name: string, channels: VideoSource[]) =>
      addService(startOnvifRecorder(relay, path.join(directory, 'cameras', name), channels)),

    async stop() {
      for (const service of services.toReversed()) await service.stop();
    },
  };
}
