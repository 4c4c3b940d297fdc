import type { Schemas, Site } from '../../lib/api/types';
import { addCalendarDays } from '../../lib/time/calendar-dates';
import { getSiteDate } from '../../lib/time/site-time';
import type { Session } from '../stack/accounts';
import { requireData } from '../stack/api-client';

/** Adds two upcoming arming exceptions to `site`. */
export async function addDemoExceptions({ api }: Session, site: Site) {
  const getDateIn = (dayCount: number) =>
    addCalendarDays(getSiteDate(Date.now(), site.timeZone), dayCount);
  const exceptions: Schemas['ArmingExceptionInput'][] = [
    {
      note: 'Night inventory',
      armed: false,
      from: getDateIn(3),
      to: getDateIn(3),
      startTime: '18:00',
      endTime: '23:00',
    },
    { note: 'Closed for repaving', armed: true, from: getDateIn(10), to: getDateIn(13) },
  ];
  for (const body of exceptions) {
    await requireData(
      api.POST('/sites/{siteId}/arming/exceptions', {
        params: { path: { siteId: site.id } },
        body,
      }),
    );
  }
}
