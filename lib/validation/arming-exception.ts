import { z } from 'zod';

import type { Schemas } from '@/lib/api/types';
import { ALL_DAY } from '@/lib/arming/weekly-periods';

/** Converts the editor's values to a request body. The server checks the order of the bounds. */
export const armingExceptionSchema = z
  .object({
    armed: z.boolean(),
    note: z.string().trim().max(100, 'Use at most 100 characters.'),
    from: z.string().min(1, 'Choose the days.'),
    to: z.string(),
    isAllDay: z.boolean(),
    startTime: z.string(),
    endTime: z.string(),
    isBusinessClosed: z.boolean(),
  })
  .transform(({ isAllDay, startTime, endTime, ...values }): Schemas['ArmingExceptionInput'] => {
    if (isAllDay) return values;
    // As an end, the picker's 12:00 AM means the end of the last day.
    return { ...values, startTime, endTime: endTime === ALL_DAY.start ? ALL_DAY.end : endTime };
  });

export type ArmingExceptionValues = z.input<typeof armingExceptionSchema>;
