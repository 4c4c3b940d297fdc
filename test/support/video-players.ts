import { act, waitFor } from '@testing-library/react-native';

import { activePlayers, type FakeVideoPlayer } from './fake-video';

export function listPlayerUris(): string[] {
  return [...activePlayers].map(({ uri }) => uri).sort();
}

/** Waits for the player of `uri`, and lets it finish loading. */
export async function loadPlayer(uri: string): Promise<FakeVideoPlayer> {
  const player = await waitFor(() => {
    const match = [...activePlayers].find((candidate) => candidate.uri === uri);
    if (!match) throw new Error(`No player has ${uri}, only: ${listPlayerUris().join(', ')}`);
    return match;
  });
  await act(async () => player.emitStatus('readyToPlay'));
  return player;
}
