import type { Camera } from '@/lib/api/types';

/** The number of concurrent hardware decoders that Android's media performance classes require. */
const MAX_PLAYER_COUNT = 6;
const MAX_SINGLE_COLUMN_COUNT = 3;

/** A few tiles each take a row. Of more, one or two take a row and the rest form pairs. */
export function arrangeTileRows<Tile>(tiles: readonly Tile[]): Tile[][] {
  const wideTileCount =
    tiles.length <= MAX_SINGLE_COLUMN_COUNT ? tiles.length : 2 - (tiles.length % 2);
  const rows = tiles.slice(0, wideTileCount).map((tile) => [tile]);
  for (let index = wideTileCount; index < tiles.length; index += 2)
    rows.push(tiles.slice(index, index + 2));
  return rows;
}

export function selectStreamingCameraIds(visibleCameras: readonly Camera[]): string[] {
  return visibleCameras
    .filter(({ status }) => status === 'online')
    .slice(0, MAX_PLAYER_COUNT)
    .map(({ id }) => id);
}
