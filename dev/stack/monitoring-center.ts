import { randomBytes } from 'node:crypto';
import { once } from 'node:events';

import { createAdaptorServer } from '@hono/node-server';
import { Hono } from 'hono';
import { Webhook as WebhookVerifier, WebhookVerificationError } from 'standardwebhooks';

import type { Dispatch, MonitoringSetting, Schemas } from '../../lib/api/types';

import { createApiClient, requireData } from './api-client';
import { findFreePort, LOOPBACK_ADDRESS, startListener } from './network';

export const CENTER_CONDITIONS = ['working', 'down', 'slow', 'erroring'] as const;

export type CenterCondition = (typeof CENTER_CONDITIONS)[number];
export type MonitoringCenter = Awaited<ReturnType<typeof startMonitoringCenter>>;

const OPERATOR_NAME = 'Dana';

/** What a center knows: the webhooks that it accepted, and the replies to its own requests. */
class CenterRecords {
  /** By `webhook-id`, so a repeated delivery counts once. */
  readonly webhooks = new Map<string, Schemas['Webhook']>();
  readonly sites = new Map<string, Schemas['MonitoredSite']>();
  readonly dispatches = new Map<string, Dispatch>();
  readonly settings = new Map<string, MonitoringSetting>();

  storeWebhook(webhookId: string, webhook: Schemas['Webhook']) {
    const { data } = webhook;
    this.webhooks.set(webhookId, webhook);
    this.sites.set(data.site.id, data.site);
    if ('dispatch' in data) this.storeDispatch(data.dispatch);
    if ('monitoring' in data) setLatestRevision(this.settings, data.site.id, data.monitoring);
  }

  storeDispatch(dispatch: Dispatch) {
    setLatestRevision(this.dispatches, dispatch.id, dispatch);
    return dispatch;
  }
}

function setLatestRevision<Value extends { revision: number }>(
  map: Map<string, Value>,
  key: string,
  value: Value,
) {
  if (value.revision > (map.get(key)?.revision ?? 0)) map.set(key, value);
}

/** An operator, who acts only through the operator API. */
function createOperator(serverUrl: string, token: string, records: CenterRecords) {
  const api = createApiClient(serverUrl, token);
  const identity = { operatorName: OPERATOR_NAME };
  return {
    api,

    async loadOpenDispatches() {
      for (const dispatch of await requireData(api.GET('/operator/dispatches')))
        records.storeDispatch(dispatch);
    },

    async startDispatch(request: Omit<Schemas['OperatorDispatchRequest'], 'operatorName'>) {
      return records.storeDispatch(
        await requireData(api.POST('/operator/dispatches', { body: { ...identity, ...request } })),
      );
    },

    async updateDispatch(
      dispatchId: string,
      update: Omit<Schemas['OperatorDispatchUpdate'], 'operatorName'>,
    ) {
      const options = { params: { path: { dispatchId } }, body: { ...identity, ...update } };
      return records.storeDispatch(
        await requireData(api.PATCH('/operator/dispatches/{dispatchId}', options)),
      );
    },

    getSite: (siteId: string) =>
      requireData(api.GET('/operator/sites/{siteId}', { params: { path: { siteId } } })),

    openLiveVideo: (cameraId: string) =>
      requireData(
        api.POST('/operator/cameras/{cameraId}/live', {
          params: { path: { cameraId } },
          body: identity,
        }),
      ),

    openClip: (eventId: string) =>
      requireData(
        api.POST('/operator/events/{eventId}/clip', {
          params: { path: { eventId } },
          body: identity,
        }),
      ),

    addEventNote: (eventId: string, note: string) =>
      requireData(
        api.POST('/operator/events/{eventId}/notes', {
          params: { path: { eventId } },
          body: { ...identity, note },
        }),
      ),
  };
}

/** A stand-in for a monitoring center, built only on the interface of docs/monitoring-center.md. */
export async function startMonitoringCenter(serverUrl: string) {
  const secret = `whsec_${randomBytes(32).toString('base64')}`;
  const operatorToken = randomBytes(32).toString('hex');
  const verifier = new WebhookVerifier(secret);
  const records = new CenterRecords();
  /** Every request with a valid signature, including repeats and those that were not accepted. */
  const attempts: { webhookId: string; webhook: Schemas['Webhook'] }[] = [];
  let condition: CenterCondition = 'working';

  const app = new Hono()
    .post('/webhooks', async (context) => {
      const webhook = verifier.verify(
        await context.req.text(),
        context.req.header(),
      ) as Schemas['Webhook'];
      const webhookId = String(context.req.header('webhook-id'));
      attempts.push({ webhookId, webhook });
      if (condition === 'working') {
        records.storeWebhook(webhookId, webhook);
        return context.body(null, 204);
      }
      if (condition === 'slow') await once(context.req.raw.signal, 'abort');
      return context.body(null, 500);
    })
    .onError((error, context) =>
      context.text(error.message, error instanceof WebhookVerificationError ? 401 : 500),
    );

  const port = await findFreePort();
  const startEndpoint = () =>
    startListener(createAdaptorServer({ fetch: app.fetch, overrideGlobalObjects: false }), port);
  let listener = await startEndpoint();

  return {
    serverSettings: {
      YARDLIGHT_MONITORING_WEBHOOK_URL: `http://${LOOPBACK_ADDRESS}:${port}/webhooks`,
      YARDLIGHT_MONITORING_WEBHOOK_SECRET: secret,
      YARDLIGHT_MONITORING_OPERATOR_TOKEN: operatorToken,
    },
    attempts,
    records,
    operator: createOperator(serverUrl, operatorToken, records),
    getCondition: () => condition,

    /** `down` refuses connections, `slow` never answers, and `erroring` answers 500. */
    async setCondition(nextCondition: CenterCondition) {
      if (nextCondition === 'down') await listener.stop();
      else if (condition === 'down') listener = await startEndpoint();
      condition = nextCondition;
    },

    stop: () => listener.stop(),
  };
}
