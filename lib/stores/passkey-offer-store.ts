import { create } from 'zustand';

/** `isPending` is true from a sign-in by code until the user declines or the app restarts. */
export const usePasskeyOfferStore = create(() => ({ isPending: false }));

export function setPasskeyOfferPending(isPending: boolean): void {
  usePasskeyOfferStore.setState({ isPending });
}
