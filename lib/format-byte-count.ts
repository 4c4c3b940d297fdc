const UNITS = [
  { symbol: 'TB', byteCount: 1e12 },
  { symbol: 'GB', byteCount: 1e9 },
];

/** Formats a size in the decimal units in which disks are sold, such as "1.8 TB" or "640 MB". */
export function formatByteCount(byteCount: number): string {
  const unit = UNITS.find((candidate) => byteCount >= candidate.byteCount);
  if (!unit) return `${Math.round(byteCount / 1e6)} MB`;
  const value = byteCount / unit.byteCount;
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${unit.symbol}`;
}
