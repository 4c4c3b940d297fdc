import { create } from 'zustand';

interface SessionState {
  /** False until the secure store has been read. */
  isRestored: boolean;
  /** Null while signed out. lib/auth/session.ts is the only writer. */
  token: string | null;
}

export const useSessionStore = create<SessionState>(() => ({ isRestored: false, token: null }));
