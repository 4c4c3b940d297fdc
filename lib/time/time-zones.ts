import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';

const MAX_RESULT_COUNT = 30;

const SUGGESTED_TIME_ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'Pacific/Honolulu',
];

interface TimeZoneOption {
  /** The IANA name. */
  name: string;
  /** Every IANA name with the same rules in the same country, including `name`. */
  aliases: string[];
  label: string;
  locationText: string;
  keywords: string;
}

function getCityName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Lower-cases `text` and removes its diacritics and underscores. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('_', ' ')
    .toLowerCase();
}

const TIME_ZONE_OPTIONS: TimeZoneOption[] = rawTimeZones.map((zone) => ({
  name: zone.name,
  aliases: zone.group,
  label: `${zone.alternativeName} (${getCityName(zone.name)})`,
  locationText: `${zone.countryName} · ${zone.mainCities.slice(0, 2).join(', ')}`,
  keywords: [
    ...zone.group,
    zone.alternativeName,
    zone.abbreviation,
    zone.countryName,
    ...zone.mainCities,
  ].join(' '),
}));

function findOption(timeZone: string): TimeZoneOption | undefined {
  return TIME_ZONE_OPTIONS.find(({ aliases }) => aliases.includes(timeZone));
}

/** Returns a readable name, such as "Central Time (Chicago)". */
export function describeTimeZone(timeZone: string): string {
  return findOption(timeZone)?.label ?? getCityName(timeZone);
}

/** Finds zones by city, country or name. Blank text lists `selectedTimeZone` and the US zones. */
export function searchTimeZones(searchText: string, selectedTimeZone: string): TimeZoneOption[] {
  const suggestions = new Set(
    [selectedTimeZone, ...SUGGESTED_TIME_ZONES].flatMap((name) => findOption(name) ?? []),
  );
  const words = normalizeText(searchText)
    .split(/[\s,]+/)
    .filter(Boolean);
  if (words.length === 0) return [...suggestions];
  return [...new Set([...suggestions, ...TIME_ZONE_OPTIONS])]
    .filter(({ keywords }) => {
      const normalizedKeywords = normalizeText(keywords);
      return words.every((word) => normalizedKeywords.includes(word));
    })
    .slice(0, MAX_RESULT_COUNT);
}
