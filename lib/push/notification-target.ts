import { z } from 'zod';

import type { Schemas } from '@/lib/api/types';

export type NotificationTarget = Schemas['NotificationTarget'];

const siteId = z.string();

const targetSchema: z.ZodType<NotificationTarget> = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('alerts'), siteId }),
  z.object({ kind: z.literal('cameras'), siteId }),
  z.object({ kind: z.literal('dispatch'), siteId, dispatchId: z.string() }),
  z.object({ kind: z.literal('event'), siteId, eventId: z.string() }),
  z.object({ kind: z.literal('plan') }),
]);

/** Returns undefined for data that names no screen, as from a test alert or a newer server. */
export function parseNotificationTarget(data: unknown): NotificationTarget | undefined {
  return targetSchema.safeParse(data).data;
}
