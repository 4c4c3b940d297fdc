import type { Session } from '../stack/accounts';
import { requireData } from '../stack/api-client';

/** Numbers from 555-0100 to 555-0199 are reserved for fiction. */
const DEMO_CONTACTS = {
  primaryContact: { name: 'Maria Ortiz', phoneNumber: '312-555-0142' },
  secondaryContact: { name: 'Sam Lee', phoneNumber: '773-555-0177' },
  localEmergencyNumber: '312-555-0100',
  alarmPermitNumber: 'CH-20417',
  accessNotes: 'Use the north gate, code 4471.',
};

export function saveDemoContacts(owner: Session, siteId: string) {
  return requireData(
    owner.api.PUT('/sites/{siteId}/contacts', {
      params: { path: { siteId } },
      body: DEMO_CONTACTS,
    }),
  );
}
