import { createHash } from 'node:crypto';
import dgram from 'node:dgram';
import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';

import { startDemoCamera, type VideoSource } from './demo-camera';
import { LOOPBACK_ADDRESS, startListener } from './network';
import type { RtspRelay } from './rtsp-relay';

export const RECORDER_LOGIN = { username: 'admin', password: 'demo-4321' };

const SCOPES = ['name/Demo%20recorder', 'hardware/NVR-4'];

/**
 * An ONVIF recorder with a demo camera on each channel. It answers discovery probes on a
 * loopback port, so nothing is sent to the local network.
 */
export async function startOnvifRecorder(
  relay: RtspRelay,
  directoryPrefix: string,
  channels: VideoSource[],
) {
  const cameras = await Promise.all(
    channels.map((source, index) => startDemoCamera(relay, `${directoryPrefix}-${index}`, source)),
  );
  const streamUrls = cameras.map(({ url }) => url);
  const listener = await startListener(
    http.createServer(async (request, response) => {
      const { status, body } = answerRequest(await text(request), streamUrls);
      response
        .writeHead(status, { 'content-type': 'application/soap+xml' })
        .end(wrapInEnvelope(body));
    }),
  );

  const probeMatch = wrapInEnvelope(`<ProbeMatches><ProbeMatch>
    <EndpointReference><Address>urn:example:demo-recorder</Address></EndpointReference>
    <Scopes>${SCOPES.map((scope) => `onvif://www.onvif.org/${scope}`).join(' ')}</Scopes>
    <XAddrs>http://${LOOPBACK_ADDRESS}:${listener.port}/onvif/device_service</XAddrs>
  </ProbeMatch></ProbeMatches>`);
  const socket = dgram.createSocket('udp4', (_probe, sender) =>
    socket.send(probeMatch, sender.port, sender.address),
  );
  await once(socket.bind(0, LOOPBACK_ADDRESS), 'listening');

  return {
    address: `${LOOPBACK_ADDRESS}:${listener.port}`,
    /** Lets a gateway discover the recorder. */
    gatewaySettings: {
      discovery: {
        destination: `${LOOPBACK_ADDRESS}:${socket.address().port}`,
        interface: LOOPBACK_ADDRESS,
      },
    },
    async stop() {
      await socket[Symbol.asyncDispose]();
      await Promise.all([listener, ...cameras].map((service) => service.stop()));
    },
  };
}

function answerRequest(xml: string, streamUrls: string[]) {
  const operation = /<s:Body><\w+:(\w+)/.exec(xml)?.[1];
  if (!hasValidToken(xml)) return buildFault('NotAuthorized');
  const content = buildContent(operation, xml, streamUrls);
  if (content === undefined) return buildFault('ActionNotSupported');
  return { status: 200, body: `<${operation}Response>${content}</${operation}Response>` };
}

function buildContent(operation: string | undefined, xml: string, streamUrls: string[]) {
  switch (operation) {
    case 'GetCapabilities':
      return `<Capabilities><Media><XAddr>http://${LOOPBACK_ADDRESS}/onvif/media</XAddr></Media></Capabilities>`;
    case 'GetProfiles':
      return streamUrls.map((_, index) => buildProfile(index)).join('');
    case 'GetStreamUri':
      return `<MediaUri><Uri>${streamUrls[Number(readElement(xml, 'ProfileToken'))]}</Uri></MediaUri>`;
    default:
      return undefined;
  }
}

function buildProfile(index: number) {
  return `<Profiles token="${index}"><VideoSourceConfiguration token="${index}"/>
    <VideoEncoderConfiguration><Encoding>H264</Encoding>
      <Resolution><Width>960</Width><Height>540</Height></Resolution>
    </VideoEncoderConfiguration></Profiles>`;
}

function hasValidToken(xml: string) {
  const digest = createHash('sha1')
    .update(readElement(xml, 'Nonce'), 'base64')
    .update(readElement(xml, 'Created') + RECORDER_LOGIN.password)
    .digest('base64');
  return (
    readElement(xml, 'Username') === RECORDER_LOGIN.username &&
    readElement(xml, 'Password') === digest
  );
}

function readElement(xml: string, name: string) {
  return new RegExp(`<\\w+:${name}(?: [^>]*)?>([^<]*)`).exec(xml)?.[1] ?? '';
}

function buildFault(subcode: string) {
  return {
    status: 400,
    body: `<Fault><Code><Subcode><Value>ter:${subcode}</Value></Subcode></Code></Fault>`,
  };
}

function wrapInEnvelope(body: string) {
  return `<Envelope xmlns="http://www.w3.org/2003/05/soap-envelope"><Body>${body}</Body></Envelope>`;
}
