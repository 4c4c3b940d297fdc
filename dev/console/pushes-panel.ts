import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { html } from 'hono/html';

import type { CapturedPush, PushInbox } from '../push/inbox';

import type { ConsolePanel } from './console';

const VISIBLE_PUSH_COUNT = 10;
const PROVIDER_NAMES = { ios: 'APNs', android: 'FCM' };

export function createPushesPanel({ pushes }: PushInbox): ConsolePanel {
  // The browser preview polls this route for its own pushes.
  const routes = new Hono().get('/pushes/:deviceToken', cors(), (context) =>
    context.json(
      pushes
        .filter(({ deviceToken }) => deviceToken === context.req.param('deviceToken'))
        .slice(-VISIBLE_PUSH_COUNT),
    ),
  );

  return {
    title: 'Pushes',
    routes,
    renderContent: () =>
      pushes.length === 0
        ? html`<p class="muted">Sign in to the app, and its notifications appear here.</p>`
        : html`${pushes.slice(-VISIBLE_PUSH_COUNT).reverse().map(renderPush)}`,
  };
}

function renderPush(push: CapturedPush) {
  return html`<article>
    <h3>${push.title}</h3>
    <p style="white-space: pre-line">${push.body}</p>
    <p class="muted">
      ${PROVIDER_NAMES[push.platform]} ${push.deviceToken.slice(0, 8)} · ${push.urgency} ·
      ${push.receivedAt.toLocaleTimeString()}
    </p>
  </article>`;
}
