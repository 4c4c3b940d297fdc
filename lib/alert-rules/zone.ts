import type { Schemas } from '@/lib/api/types';

/** Coordinates are fractions of the picture, from its top left corner. */
export type ZonePoint = Schemas['Point'];
export type Zone = Schemas['Zone'];

export const MIN_ZONE_POINT_COUNT = 3;
export const MAX_ZONE_POINT_COUNT = 20;

/** The lower part of the picture, where the ground usually is. */
export const INITIAL_ZONE: Zone = [
  { x: 0.15, y: 0.35 },
  { x: 0.85, y: 0.35 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

/** A point this close to a border snaps to it, so that no unwatched strip is left by accident. */
const SNAP_DISTANCE = 0.02;

function normalizeCoordinate(coordinate: number): number {
  if (coordinate < SNAP_DISTANCE) return 0;
  if (coordinate > 1 - SNAP_DISTANCE) return 1;
  return Math.round(coordinate * 1000) / 1000;
}

function normalizePoint({ x, y }: ZonePoint): ZonePoint {
  return { x: normalizeCoordinate(x), y: normalizeCoordinate(y) };
}

export function moveZonePoint(zone: Zone, pointIndex: number, position: ZonePoint): Zone {
  return zone.map((point, index) => (index === pointIndex ? normalizePoint(position) : point));
}

export function removeZonePoint(zone: Zone, pointIndex: number): Zone {
  return zone.filter((_, index) => index !== pointIndex);
}

export function insertZonePoint(zone: Zone, pointIndex: number, position: ZonePoint): Zone {
  return [...zone.slice(0, pointIndex), normalizePoint(position), ...zone.slice(pointIndex)];
}

/** Edge `index` runs from point `index` to the next point. */
export function listZoneEdges(zone: Zone): { start: ZonePoint; end: ZonePoint }[] {
  return zone.map((start, index) => ({ start, end: zone[(index + 1) % zone.length] ?? start }));
}

export function describeZonePoint({ x, y }: ZonePoint): string {
  return `${Math.round(x * 100)}% from the left, ${Math.round(y * 100)}% from the top`;
}
