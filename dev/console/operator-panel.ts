import { html } from 'hono/html';

import type { Dispatch, MonitoringSetting, Schemas } from '../../lib/api/types';
import { CENTER_CONDITIONS, type MonitoringCenter } from '../stack/monitoring-center';

import type { ConsolePanel } from './console';
import { createOperatorRoutes } from './operator-routes';

const VISIBLE_DISPATCH_COUNT = 8;
const VISIBLE_EVENT_COUNT = 4;

const NEXT_STATES: Record<Dispatch['state'], Dispatch['state'][]> = {
  requested: ['accepted', 'dispatched', 'closed', 'failed'],
  accepted: ['dispatched', 'closed', 'failed'],
  dispatched: ['closed', 'failed'],
  closed: [],
  failed: [],
};

type Site = Schemas['MonitoredSite'];
type EventWebhook = Extract<Schemas['Webhook'], { type: 'event.detected' }>;

export function createOperatorPanel(center: MonitoringCenter): ConsolePanel {
  return {
    title: 'Monitoring center',
    routes: createOperatorRoutes(center),
    renderContent: () => renderCenter(center),
  };
}

function renderCenter({ records, getCondition }: MonitoringCenter) {
  const dispatches = [...records.dispatches.values()].slice(-VISIBLE_DISPATCH_COUNT).reverse();
  const events = [...records.webhooks.values()].filter(
    (webhook) => webhook.type === 'event.detected',
  );
  const otherConditions = CENTER_CONDITIONS.filter((condition) => condition !== getCondition());
  return html`
    <p class="muted">You are the operator. Help requests and monitored events appear here.</p>
    ${dispatches.map((dispatch) => renderDispatch(dispatch, records.sites.get(dispatch.siteId)))}
    ${events.slice(-VISIBLE_EVENT_COUNT).reverse().map(renderEvent)}
    ${[...records.settings.values()].map((setting) => renderSetting(setting, records.sites.get(setting.siteId)))}
    <article>
      <h3>The webhook endpoint is ${getCondition()}</h3>
      <form method="post" action="/operator/condition">
        ${otherConditions.map((condition) => html`<button name="condition" value="${condition}">Make it ${condition}</button>`)}
      </form>
    </article>
  `;
}

function renderDispatch(dispatch: Dispatch, site: Site | undefined) {
  const { id, siteId, eventId, service, state, location } = dispatch;
  const { businessName, address, coordinates } = location;
  const title = `${businessName}: ${service}, ${state}`;
  const nextStates = NEXT_STATES[state];
  if (nextStates.length === 0) return html`<article class="muted">${title}</article>`;

  const cameraNames = new Set(dispatch.entries.flatMap(({ cameraName }) => cameraName ?? []));
  return html`<article id="dispatch-${id}">
    <h3>${title} ${dispatch.isCancelRequested && html`<mark>Asked to cancel</mark>`}</h3>
    <p>${address} ${coordinates && `(${coordinates.lat}, ${coordinates.lng})`}</p>
    <p>${[...cameraNames].join(', ')} · ${renderVideoLinks(siteId, eventId)}</p>
    ${site && renderContacts(site.contacts)}
    <form method="post" action="/operator/dispatches/${id}">
      <input name="note" aria-label="Note" placeholder="Note" />
      <button>Add note</button>
      ${nextStates.map((nextState) => html`<button name="state" value="${nextState}">Mark ${nextState}</button>`)}
    </form>
  </article>`;
}

function renderContacts(contacts: Site['contacts']) {
  const people = [contacts.primaryContact, contacts.secondaryContact];
  const lines = [
    ...people.map((person) => person && `${person.name}: ${person.phoneNumber.formatted}`),
    contacts.localEmergencyNumber &&
      `Local emergency number: ${contacts.localEmergencyNumber.formatted}`,
    contacts.alarmPermitNumber && `Alarm permit: ${contacts.alarmPermitNumber}`,
    contacts.accessNotes,
  ];
  return lines.filter(Boolean).map((line) => html`<p class="muted">${line}</p>`);
}

function renderEvent({ data: { site, event, isDelayed } }: EventWebhook) {
  return html`<article id="event-${event.id}">
    <h3>
      ${site.name}: ${event.type}, ${event.aiVerdict} ${isDelayed && html`<mark>Delayed</mark>`}
    </h3>
    <p>${event.cameraName} · ${renderVideoLinks(site.id, event.id)}</p>
    <p class="muted">${formatTime(event.startedAt, site)} · ${event.aiNote}</p>
    <form method="post" action="/operator/events/${event.id}">
      <input type="hidden" name="cameraId" value="${event.cameraId}" />
      <input name="note" aria-label="Note" placeholder="Note" />
      <button>Add note</button>
      ${['police', 'fire', 'medical'].map((service) => html`<button name="service" value="${service}">Send ${service}</button>`)}
    </form>
  </article>`;
}

function renderSetting({ siteId, mode, onDemandUntil }: MonitoringSetting, site: Site | undefined) {
  return html`<article>
    <h3>
      ${site?.name}: monitoring ${mode}
      ${onDemandUntil && `until ${formatTime(onDemandUntil, site)}`}
    </h3>
    <p>${mode !== 'off' && renderVideoLinks(siteId, null)}</p>
  </article>`;
}

function renderVideoLinks(siteId: string, eventId: string | null) {
  return html`<a href="/operator/sites/${siteId}/live">Watch live</a>
    ${eventId && html`· <a href="/operator/events/${eventId}/clip">Open clip</a>`}`;
}

function formatTime(instant: string, site: Site | undefined) {
  return new Date(instant).toLocaleTimeString('en-US', {
    timeZone: site?.timeZone,
    timeZoneName: 'short',
  });
}
