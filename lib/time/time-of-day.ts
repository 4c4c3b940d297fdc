/** Converts HH:mm to minutes after midnight. */
export function parseTimeOfDay(time: string): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Converts minutes after midnight to HH:mm. */
export function serializeTimeOfDay(totalMinutes: number): string {
  return [Math.floor(totalMinutes / 60), totalMinutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Formats HH:mm as "6:30 PM". Both 00:00 and 24:00 give "12:00 AM". */
export function formatTimeOfDay(time: string): string {
  const hours = Math.floor(parseTimeOfDay(time) / 60) % 24;
  return `${hours % 12 || 12}:${time.slice(3, 5)} ${hours < 12 ? 'AM' : 'PM'}`;
}
