import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createAdaptorServer } from '@hono/node-server';
import { Hono } from 'hono';
import { csrf } from 'hono/csrf';
import { html, raw } from 'hono/html';

import { startListener } from '../stack/network';

const STYLES = readFileSync(path.join(__dirname, 'console.css'), 'utf8');

/** Replaces each panel whose HTML changed, except one in which a field is being edited. */
const REFRESH_SCRIPT = `
  const renderedHtml = new Map();
  setInterval(() => {
    document.querySelectorAll('[data-panel]').forEach(async (panel) => {
      const panelHtml = await (await fetch('/panels/' + panel.dataset.panel)).text();
      if (panelHtml === renderedHtml.get(panel) || panel.querySelector(':is(input, select, textarea):focus')) return;
      renderedHtml.set(panel, panelHtml);
      panel.innerHTML = panelHtml;
    });
  }, 1000);`;

export type Html = ReturnType<typeof html>;

export interface ConsolePanel {
  title: string;
  renderContent: () => Html;
  /** The panel's own routes, such as the targets of its forms. */
  routes?: Hono;
}

/** Serves one page that shows what the stand-ins received. */
export function startConsole(port: number, panels: ConsolePanel[]) {
  const app = new Hono().use(csrf());
  app.get('/', (context) => context.html(renderPage(panels)));
  panels.forEach((panel, index) => {
    app.get(`/panels/${index}`, (context) => context.html(panel.renderContent()));
    if (panel.routes) app.route('/', panel.routes);
  });
  return startListener(
    createAdaptorServer({ fetch: app.fetch, overrideGlobalObjects: false }),
    port,
  );
}

function renderPage(panels: ConsolePanel[]) {
  const sections = panels.map(
    (panel, index) =>
      html`<section aria-label="${panel.title}">
        <h2>${panel.title}</h2>
        <div data-panel="${index}">${panel.renderContent()}</div>
      </section>`,
  );
  const body = html`<main>${sections}</main>
    <script>
      ${raw(REFRESH_SCRIPT)};
    </script>`;
  return renderDocument('Yardlight dev console', body);
}

export function renderDocument(title: string, body: Html) {
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>${title}</title>
      <style>
        ${raw(STYLES)}
      </style>
      <h1>${title}</h1>
      ${body}
    </html>`;
}
