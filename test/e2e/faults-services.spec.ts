import { test as base, expect } from '@playwright/test';

import { requireData } from '@/dev/stack/api-client';
import type { Stack } from '@/dev/stack/stack';
import { waitFor } from '@/dev/stack/wait';

import { startFaultProxy } from './support/faults/fault-proxy';
import { addObservedSite } from './support/faults/observed-site';
import { sumMetric } from './support/metrics';
import { withTemporaryStack } from './support/temporary-stack';
import { createTestOrg, generateEmail } from './support/test-org';

const SERVICES = [
  { name: 'S3', setting: 'S3_ENDPOINT', protocol: 'http', queue: 'store_snapshot' },
  { name: 'SMTP', setting: 'SMTP_URL', protocol: 'smtp', queue: 'send_invitation' },
  { name: 'APNs', setting: 'APNS_URL', protocol: 'http2', queue: 'send_apns_push' },
  { name: 'FCM', setting: 'FCM_URL', protocol: 'http', queue: 'send_fcm_push' },
  { name: 'center', setting: 'MONITORING_WEBHOOK_URL', protocol: 'http', queue: 'deliver_webhook' },
] as const;

type ServiceName = (typeof SERVICES)[number]['name'];

/** Restarts the server with a fault proxy in front of each service. */
async function insertProxies({ server }: Stack) {
  const entries = await Promise.all(
    SERVICES.map(async ({ name, setting, protocol }) => {
      const variable = `YARDLIGHT_${setting}`;
      const proxy = await startFaultProxy(String(server.environment[variable]), protocol);
      return { name, variable, proxy };
    }),
  );
  await server.changeSettings(
    Object.fromEntries(entries.map(({ variable, proxy }) => [variable, proxy.url])),
  );
  return entries;
}

/** A monitored site with an iPhone and an Android phone. */
async function startScene(stack: Stack) {
  const proxies = await insertProxies(stack);
  const org = await createTestOrg(stack);
  const { api } = org.owner;
  const iosPhone = await stack.push.registerPhone(org.owner, 'ios');
  const androidPhone = await stack.push.registerPhone(await org.addViewer(), 'android');
  const site = await addObservedSite(stack, org);
  const params = { path: { siteId: site.id } };
  await requireData(api.PUT('/sites/{siteId}/monitoring', { params, body: { mode: 'always' } }));

  return {
    getProxy(serviceName: ServiceName) {
      const entry = proxies.find(({ name }) => name === serviceName);
      if (!entry) throw new Error(`No proxy for ${serviceName}`);
      return entry.proxy;
    },

    countFailures: (queue: string) => sumMetric(stack, `job_failures_total{queue="${queue}"}`),

    /** Raises an alert and sends an invitation. Returns, by service, whether its part arrived. */
    async useEveryService(): Promise<Record<ServiceName, () => boolean | Promise<boolean>>> {
      const email = generateEmail('guard');
      await requireData(api.POST('/staff', { body: { email, role: 'viewer' } }));
      const eventId = await site.raiseAlert();
      return {
        async S3() {
          const { thumbKey, clipKey } = await site.getEvent(eventId);
          return thumbKey !== null && clipKey !== null;
        },
        SMTP: () => stack.smtp.findLatestEmail(email) !== undefined,
        APNs: () => iosPhone.listPushedEventIds().includes(eventId),
        FCM: () => androidPhone.listPushedEventIds().includes(eventId),
        center: () =>
          [...stack.center.records.webhooks.values()].some(
            (webhook) => webhook.type === 'event.detected' && webhook.data.event.id === eventId,
          ),
      };
    },

    stop: () => Promise.all([site.stop(), ...proxies.map(({ proxy }) => proxy.stop())]),
  };
}

const test = base.extend<object, { scene: Awaited<ReturnType<typeof startScene>> }>({
  scene: [
    ({}, provide) =>
      withTemporaryStack({}, async (stack) => {
        const scene = await startScene(stack);
        await provide(scene);
        await scene.stop();
      }),
    { scope: 'worker' },
  ],
});

for (const { name, queue } of SERVICES) {
  for (const fault of ['down', 'slow', 'erroring'] as const) {
    test(`${name} ${fault}: the other services deliver, and it catches up`, async ({ scene }) => {
      const proxy = scene.getProxy(name);
      const initialFailureCount = await scene.countFailures(queue);
      const endFault = await proxy.faults[fault]();

      const hasArrived = await scene.useEveryService();

      for (const other of SERVICES.filter((service) => service.name !== name)) {
        await waitFor(`delivery to ${other.name}`, hasArrived[other.name]);
      }
      await waitFor(
        `a held or failed request to ${name}`,
        async () =>
          proxy.hasHeldRequest() || (await scene.countFailures(queue)) > initialFailureCount,
      );
      expect(await hasArrived[name]()).toBe(false);

      await endFault();

      await waitFor(`delivery to ${name}`, hasArrived[name]);
    });
  }
}

test('the server replaces a hanging connection to any service', async ({ scene }) => {
  const proxies = SERVICES.map(({ name }) => scene.getProxy(name));
  const faultEnders = await Promise.all(proxies.map(({ faults }) => faults.hanging()));
  const hasArrived = await scene.useEveryService();
  await waitFor('a held request to each', () => proxies.every((proxy) => proxy.hasHeldRequest()));

  await Promise.all(faultEnders.map((endFault) => endFault()));

  for (const { name } of SERVICES) {
    await expect.poll(hasArrived[name], { message: name, timeout: 90_000 }).toBe(true);
  }
});
