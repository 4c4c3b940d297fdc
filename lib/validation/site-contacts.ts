import { z } from 'zod';

import type { Schemas } from '@/lib/api/types';

/** A contact with both fields empty is absent. The server checks lengths and phone numbers. */
const contactSchema = z
  .object({ name: z.string().trim(), phoneNumber: z.string().trim() })
  .refine(({ name, phoneNumber }) => name || !phoneNumber, {
    path: ['name'],
    error: 'Enter this contact’s name.',
  })
  .refine(({ name, phoneNumber }) => phoneNumber || !name, {
    path: ['phoneNumber'],
    error: 'Enter this contact’s phone number.',
  })
  .transform((contact) => (contact.name ? contact : null));

export const siteContactsSchema = z.object({
  primaryContact: contactSchema,
  secondaryContact: contactSchema,
  localEmergencyNumber: z.string(),
  alarmPermitNumber: z.string(),
  accessNotes: z.string(),
});

function toContactValues(contact: Schemas['Contact'] | null) {
  return { name: contact?.name ?? '', phoneNumber: contact?.phoneNumber.formatted ?? '' };
}

export function toSiteContactsValues(
  contacts: Schemas['SiteContacts'],
): z.input<typeof siteContactsSchema> {
  return {
    ...contacts,
    primaryContact: toContactValues(contacts.primaryContact),
    secondaryContact: toContactValues(contacts.secondaryContact),
    localEmergencyNumber: contacts.localEmergencyNumber?.formatted ?? '',
  };
}
