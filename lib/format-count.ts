/** Returns "1,200". */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** Formats `count` with its noun, such as "1 camera" or "1,200 cameras". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
