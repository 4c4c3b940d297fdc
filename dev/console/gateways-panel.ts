import { html } from 'hono/html';

import type { Gateway } from '../stack/gateway';

import type { ConsolePanel } from './console';

export function createGatewaysPanel(gateways: Gateway[]): ConsolePanel {
  return { title: 'Gateways', renderContent: () => html`${gateways.map(renderGateway)}` };
}

function renderGateway(gateway: Gateway) {
  const pairingCode = gateway.findPairingCode();
  return html`<article>
    <h3>${gateway.name}: ${pairingCode ? `pairing code ${pairingCode}` : 'paired'}</h3>
    <p class="muted">${[...gateway.demoCameras.keys()].sort().join(', ')}</p>
  </article>`;
}
