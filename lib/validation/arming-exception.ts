import { z } from 'zod';

import type { Schemas } from '@/lib/api/types';
import { addCalendarDays } from '@/lib/time/calendar-dates';
import { parseSiteDateTime } from '@/lib/time/site-time';

const valuesSchema = z.object({
  armed: z.boolean(),
  note: z.string().trim().max(100, 'Use at most 100 characters.'),
  from: z.string().min(1, 'Choose the days.'),
  to: z.string(),
  isAllDay: z.boolean(),
  startTime: z.string(),
  endTime: z.string(),
  isBusinessClosed: z.boolean(),
});

export type ArmingExceptionValues = z.infer<typeof valuesSchema>;

/** With one day chosen, an end before the start is on the next day, as in a weekly slot. */
export function getEndDate({ from, to, startTime, endTime }: ArmingExceptionValues): string {
  return from && from === to && endTime < startTime ? addCalendarDays(to, 1) : to;
}

function buildRequestBody(values: ArmingExceptionValues): Schemas['ArmingExceptionInput'] {
  const { isAllDay, startTime, endTime, ...body } = values;
  return isAllDay ? body : { ...body, to: getEndDate(values), startTime, endTime };
}

/** Converts the editor's values to a request body. The server checks the order of the bounds. */
export function createArmingExceptionSchema(timeZone: string) {
  function isUpcoming(values: ArmingExceptionValues): boolean {
    if (values.isAllDay || !values.from) return true;
    return parseSiteDateTime(getEndDate(values), values.endTime, timeZone) > Date.now();
  }
  return valuesSchema
    .refine(isUpcoming, { path: ['endTime'], message: 'This time has passed.' })
    .transform(buildRequestBody);
}
