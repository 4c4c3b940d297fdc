import type { Schemas, Site } from '@/lib/api/types';
import { formatInTimeZone, formatZoneAbbreviation, type Instant } from '@/lib/time/site-time';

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

/** What the police or an insurer needs in order to identify the file. */
export function listExportDetails({ site, cameraName }: ExportSubject, file: Schemas['VideoFile']) {
  const formatTimes = (timeZone: string) =>
    [file.startedAt, file.endedAt]
      .map(
        (time) =>
          `${formatInTimeZone(time, timeZone, 'MMM d, yyyy, h:mm:ss a')} ${formatZoneAbbreviation(time, timeZone)}`,
      )
      .join(' to ');
  return [
    { label: 'Site', value: `${site.name}, ${site.address}` },
    { label: 'Camera', value: cameraName },
    { label: 'Site time', value: formatTimes(site.timeZone) },
    { label: 'Universal time', value: formatTimes('UTC') },
    { label: 'SHA-256', value: file.sha256 },
  ];
}
