/** Formats `count` with its noun, such as "1 camera" or "1,200 cameras". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}
