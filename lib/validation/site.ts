import { z } from 'zod';

import type { BusinessHours } from '@/lib/sites/business-hours';

const pairingCodeSchema = z.string().trim().max(32, 'This is too long for a pairing code.');

/** An empty pairing code keeps the site's gateway. */
export const existingSiteSchema = z.object({
  name: z.string().trim().min(1, 'Give the site a name.').max(60, 'Use at most 60 characters.'),
  address: z
    .string()
    .trim()
    .min(1, 'Enter the street address.')
    .max(200, 'Use at most 200 characters.'),
  timeZone: z.string(),
  businessHours: z.custom<BusinessHours>(),
  pairingCode: pairingCodeSchema,
});

export const newSiteSchema = existingSiteSchema.extend({
  pairingCode: pairingCodeSchema.min(1, 'Enter the code that your gateway shows.'),
});

export type SiteFormValues = z.infer<typeof existingSiteSchema>;
