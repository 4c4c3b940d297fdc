export interface Coordinates {
  lat: number;
  lng: number;
}

const NUMBER = String.raw`\d+(?:\.\d+)?`;
/** Degrees with optional minutes and seconds, such as `-87.63` or `87°37'47.3"`. */
const ANGLE = String.raw`[+-]?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)?`;
const COORDINATES_PATTERN = new RegExp(`^(${ANGLE}(?: ?[NS])?)[,; ]+(${ANGLE}(?: ?[EW])?)$`, 'i');

/** Replaces what phone keyboards and maps apps substitute for plain characters. */
function normalizeSymbols(text: string): string {
  return text
    .replace(/[−–—]/g, '-')
    .replace(/[‘’′]/g, "'")
    .replace(/[“”″]/g, '"')
    .replace(/[()\s]+/g, ' ')
    .trim();
}

function parseAngle(text: string): number {
  const [degrees = 0, minutes = 0, seconds = 0] = text.match(/[\d.]+/g)?.map(Number) ?? [];
  if (minutes >= 60 || seconds >= 60) return NaN;
  const magnitude = Number((degrees + minutes / 60 + seconds / 3600).toFixed(6));
  return /[-SW]/i.test(text) ? -magnitude : magnitude;
}

/** Reads a latitude and a longitude as maps apps copy them. Returns null for any other text. */
export function parseCoordinates(text: string): Coordinates | null {
  // `41,87` is one number with a decimal comma, not a position in whole degrees.
  if (!/[.°]/.test(text)) return null;
  const angles = COORDINATES_PATTERN.exec(normalizeSymbols(text))?.slice(1) ?? [];
  const [lat = NaN, lng = NaN] = angles.map(parseAngle);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
