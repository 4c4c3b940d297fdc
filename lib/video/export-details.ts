import type { Schemas, Site } from '@/lib/api/types';
import {
  formatInTimeZone,
  formatSiteTimeWithSeconds,
  formatZoneAbbreviation,
  type Instant,
} from '@/lib/time/site-time';

/** Keeps a file name under 255 bytes with two names of three-byte characters. */
const MAX_NAME_LENGTH = 32;

interface ExportSubject {
  site: Site;
  cameraName: string;
}

function formatFileNamePart(text: string): string {
  const words = text.match(/[\p{L}\p{N}+]+/gu) ?? [];
  return [...words.join('-')].slice(0, MAX_NAME_LENGTH).join('');
}

/** Returns "North-Yard_Front-Gate_2027-03-12_02-14-07_CST.mp4". */
export function formatExportFileName(
  { site, cameraName }: ExportSubject,
  startTime: Instant,
): string {
  const parts = [
    formatFileNamePart(site.name),
    formatFileNamePart(cameraName),
    formatInTimeZone(startTime, site.timeZone, 'yyyy-MM-dd_HH-mm-ss'),
    formatFileNamePart(formatZoneAbbreviation(startTime, site.timeZone)),
  ];
  return `${parts.filter(Boolean).join('_')}.mp4`;
}

/** Returns "Mar 16, 2027, 2:14:02 AM to 2:14:36 AM CDT", with both dates or zones if they differ. */
function formatFileTimes({ startedAt, endedAt }: Schemas['VideoFile'], timeZone: string): string {
  const formatParts = (instant: string) => ({
    date: `${formatInTimeZone(instant, timeZone, 'MMM d, yyyy')}, `,
    time: formatSiteTimeWithSeconds(instant, timeZone),
    zone: ` ${formatZoneAbbreviation(instant, timeZone)}`,
  });
  const start = formatParts(startedAt);
  const end = formatParts(endedAt);
  const startZone = start.zone === end.zone ? '' : start.zone;
  const endDate = start.date === end.date ? '' : end.date;
  return `${start.date}${start.time}${startZone} to ${endDate}${end.time}${end.zone}`;
}

/** What the police or an insurer needs in order to identify the file. */
export function listExportDetails({ site, cameraName }: ExportSubject, file: Schemas['VideoFile']) {
  return [
    { label: 'Site', value: `${site.name}, ${site.address}` },
    { label: 'Camera', value: cameraName },
    { label: 'Site time', value: formatFileTimes(file, site.timeZone) },
    { label: 'Universal time', value: formatFileTimes(file, 'UTC') },
    { label: 'SHA-256', value: file.sha256 },
  ];
}
