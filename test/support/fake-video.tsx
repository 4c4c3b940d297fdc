// Replaces expo-video, whose native module does not exist in Jest.
import { useEffect, useState } from 'react';

type Listener = (payload: unknown) => void;

export class FakeVideoPlayer {
  currentTime = 0;
  playing = false;
  status = 'loading';
  private readonly listeners = new Map<string, Listener>();

  constructor(readonly uri: string) {}

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  addListener(eventName: string, listener: Listener) {
    this.listeners.set(eventName, listener);
    return { remove: () => void this.listeners.delete(eventName) };
  }

  emitStatus(status: 'readyToPlay' | 'error') {
    this.status = status;
    this.listeners.get('statusChange')?.({ status });
  }

  emitEnd() {
    this.listeners.get('playToEnd')?.(undefined);
  }
}

/** The players that would hold a decoder. */
export const activePlayers = new Set<FakeVideoPlayer>();

export function useVideoPlayer({ uri }: { uri: string }) {
  const [player] = useState(() => new FakeVideoPlayer(uri));
  useEffect(() => {
    activePlayers.add(player);
    return () => void activePlayers.delete(player);
  }, [player]);
  return player;
}

export function VideoView() {
  return null;
}
