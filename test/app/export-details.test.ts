import { listExportDetails } from '@/lib/video/export-details';

import { buildSite } from '../support/factories';

test.each([
  [
    'midnight',
    '2027-03-16T04:50:00Z',
    '2027-03-16T05:10:00Z',
    'Mar 15, 2027, 11:50:00 PM to Mar 16, 2027, 12:10:00 AM CDT',
  ],
  [
    'a clock change',
    '2026-11-01T06:50:00Z',
    '2026-11-01T07:10:00Z',
    'Nov 1, 2026, 1:50:00 AM CDT to 1:10:00 AM CST',
  ],
])(
  'the site time of a clip across %s is unambiguous',
  (_description, startedAt, endedAt, expected) => {
    const file = { startedAt, endedAt, byteCount: 1, sha256: '' };

    const details = listExportDetails({ site: buildSite(), cameraName: 'Front Gate' }, file);

    expect(details).toContainEqual({ label: 'Site time', value: expected });
  },
);
