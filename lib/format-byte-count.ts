const MEGABYTE = { symbol: 'MB', byteCount: 1e6 };
const LARGER_UNITS = [
  { symbol: 'TB', byteCount: 1e12 },
  { symbol: 'GB', byteCount: 1e9 },
];

/** Formats a size in decimal units, such as "1.8 TB", "640 MB" or "0.4 MB". */
export function formatByteCount(byteCount: number): string {
  const unit = LARGER_UNITS.find((candidate) => byteCount >= candidate.byteCount) ?? MEGABYTE;
  const value = byteCount / unit.byteCount;
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${unit.symbol}`;
}
