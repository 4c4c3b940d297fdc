import { Hono } from 'hono';
import { html } from 'hono/html';

import type { CapturedEmail, SmtpSink } from '../stack/smtp-sink';

import type { ConsolePanel } from './console';

const VISIBLE_EMAIL_COUNT = 10;

export function createMailPanel(smtp: SmtpSink): ConsolePanel {
  const routes = new Hono()
    .get('/mail/latest', (context) => {
      const recipient = context.req.query('to') ?? '';
      const email = smtp.findLatestEmail(recipient);
      if (!email) return context.json({ message: `No e-mail was sent to "${recipient}".` }, 404);
      return context.json({ subject: email.subject, text: email.text });
    })
    .get('/mail/:index', (context) => {
      const email = smtp.emails[Number(context.req.param('index'))];
      return email ? context.html(email.html) : context.notFound();
    });

  return {
    title: 'E-mail',
    routes,
    renderContent: () =>
      smtp.emails.length === 0
        ? html`<p class="muted">Sign-in codes and invitations appear here.</p>`
        : html`${smtp.emails.map(renderEmail).slice(-VISIBLE_EMAIL_COUNT).reverse()}`,
  };
}

function renderEmail(email: CapturedEmail, index: number) {
  return html`<article>
    <h3><a href="/mail/${index}">${email.subject}</a></h3>
    <p class="muted">${email.recipient} · ${email.receivedAt.toLocaleTimeString()}</p>
  </article>`;
}
